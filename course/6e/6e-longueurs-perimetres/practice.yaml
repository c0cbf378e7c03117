calculator: false
questions:
  - id: kilometres
    section: convertir
    prompt: |
      Un chemin de randonnée mesure 3,6 km. Quelle est sa longueur en mètres ?
    right: 3 600 m
    wrong:
      - choice: 360 m
        mistake: |
          Tu as multiplié par 100. Le préfixe « kilo » veut dire mille.
      - choice: 3 006 m
        mistake: |
          Tu as compté le 6 comme 6 m. Il représente 6 dixièmes de kilomètre, soit 600 m.
      - choice: 0,0036 m
        mistake: |
          Tu as divisé par 1 000. Le mètre est plus petit que le kilomètre : il en faut davantage.
    explanation: |
      Un kilomètre vaut 1 000 mètres. On calcule $3,6 \times 1000 = 3600$. Le chemin mesure 3 600 m.
    check:
      value: 3,6
      unit: km
  - id: bouteille
    section: prefixes
    prompt: |
      Une bouteille contient 75 cL de jus. Combien cela fait-il de litres ?
    right: 0,75 L
    wrong:
      - choice: 7,5 L
        mistake: |
          Tu as confondu « centi », le centième, et « déci », le dixième.
      - choice: 0,075 L
        mistake: |
          Tu as divisé par 1 000, comme pour des millilitres. Ici, ce sont des centilitres.
      - choice: 7 500 L
        mistake: |
          Tu as multiplié par 100. Le litre est plus grand que le centilitre : il en faut moins.
    explanation: |
      Le préfixe « centi » veut dire centième. 75 centilitres, ce sont 75 centièmes de litre, soit 0,75 L.
    check: 75 \div 100
  - id: carre
    section: carre-rectangle
    prompt: |
      Quel est le périmètre d'un carré de 7 cm de côté ?
    right: 28 cm
    wrong:
      - choice: 49 cm
        mistake: |
          Tu as multiplié le côté par lui-même. Le tour est formé de 4 côtés, pas de 7.
      - choice: 14 cm
        mistake: |
          Tu n'as compté que deux côtés. Le tour du carré en a quatre.
      - choice: 11 cm
        mistake: |
          Tu as ajouté 4 au lieu de multiplier par 4.
    explanation: |
      Le carré a 4 côtés de même longueur : $4 \times 7 = 28$. Son périmètre est 28 cm.
    check: 7 + 7 + 7 + 7
  - id: rectangle
    section: carre-rectangle
    prompt: |
      Ce rectangle mesure 9 m de long et 4 m de large. Quel est son périmètre ?
    figure: rectangle
    right: 26 m
    wrong:
      - choice: 13 m
        mistake: |
          Tu n'as additionné que les deux longueurs écrites. Le rectangle a quatre côtés.
      - choice: 36 m
        mistake: |
          Tu as multiplié la longueur par la largeur. Pour le tour, on additionne les côtés.
      - choice: 22 m
        mistake: |
          Tu as doublé la longueur, mais pas la largeur.
    explanation: |
      Une longueur et une largeur font 13 m : c'est la moitié du tour. Le périmètre est le double, soit 26 m.
    check: 9 + 4 + 9 + 4
  - id: triangle-unites
    section: polygone
    prompt: |
      Les côtés d'un triangle mesurent 6 cm, 8 cm et 45 mm. Quel est son périmètre ?
    right: 18,5 cm
    wrong:
      - choice: 59 cm
        mistake: |
          Tu as additionné des centimètres et des millimètres sans convertir.
      - choice: 14,45 cm
        mistake: |
          Tu as divisé 45 par 100. Or un centimètre ne contient que 10 millimètres.
      - choice: 185 cm
        mistake: |
          Ton calcul est fait en millimètres : 185 mm, ce n'est pas 185 cm.
    explanation: |
      On convertit d'abord : 45 mm font 4,5 cm. Puis on additionne : $6 + 8 + 4,5 = 18,5$. Le périmètre est 18,5 cm.
    check: 6 + 8 + \frac{45}{10}
  - id: assiette
    section: calculer-disque
    prompt: |
      Une assiette ronde a un diamètre de 20 cm. Quel est son périmètre ? Prends 3,14 pour $\pi$.
    right: Environ 62,8 cm
    wrong:
      - choice: Environ 31,4 cm
        mistake: |
          Tu as multiplié $\pi$ par le rayon : cela ne donne qu'un demi-tour.
      - choice: Environ 125,6 cm
        mistake: |
          Tu as doublé 20 cm comme si c'était le rayon. C'est déjà le diamètre.
      - choice: Environ 23,14 cm
        mistake: |
          Tu as ajouté 3,14 au diamètre au lieu de multiplier.
    explanation: |
      On multiplie le diamètre par pi : $3,14 \times 20 = 62,8$. Le périmètre est d'environ 62,8 cm.
    check: 3,14 \times 20
  - id: bassin
    section: calculer-disque
    prompt: |
      Voici un bassin rond de centre $O$. Quel est son périmètre ? Prends 3,14 comme valeur du nombre $\pi$.
    figure: bassin
    right: Environ 18,84 m
    wrong:
      - choice: Environ 9,42 m
        mistake: |
          Tu as pris le rayon pour le diamètre. Double le rayon avant de multiplier par $\pi$.
      - choice: Environ 6 m
        mistake: |
          Tu as trouvé le diamètre. Il reste à le multiplier par $\pi$.
      - choice: Environ 28,26 m
        mistake: |
          Tu as calculé 3 fois 3 pour le diamètre, au lieu de 2 fois 3.
    explanation: |
      Le rayon mesure 3 m, donc le diamètre mesure 6 m. Puis $3,14 \times 6 = 18,84$. Le périmètre est d'environ 18,84 m.
    check: 2 \times 3,14 \times 3
  - id: diametre-triple
    section: disque
    prompt: |
      Un cercle mesure 40 cm de long. Un autre cercle a un diamètre 3 fois plus grand. Quelle est sa longueur ?
    right: 120 cm
    wrong:
      - choice: 43 cm
        mistake: |
          Tu as ajouté 3. Or « 3 fois plus grand » demande de multiplier par 3.
      - choice: 240 cm
        mistake: |
          Tu as triplé, puis doublé. Il n'y a pas de rayon à doubler ici.
      - choice: 376,8 cm
        mistake: |
          Tu as aussi multiplié par 3,14, comme si 40 cm était un diamètre. C'est déjà la longueur du cercle.
    explanation: |
      La longueur d'un cercle est proportionnelle à son diamètre. Si le diamètre triple, elle triple aussi : $40 \times 3 = 120$. Elle vaut 120 cm.
    check: \pi \times (3 \times \frac{40}{\pi})
  - id: carre-et-triangle
    section: figure-composee
    prompt: |
      Cette figure est formée d'un carré de 5 cm de côté et d'un triangle équilatéral. Quel est son périmètre ?
    figure: carre-triangle
    right: 25 cm
    wrong:
      - choice: 30 cm
        mistake: |
          Tu as compté le trait intérieur, qui ne fait pas partie du contour.
      - choice: 35 cm
        mistake: |
          En additionnant les périmètres du carré et du triangle, tu comptes deux fois le trait intérieur.
      - choice: 20 cm
        mistake: |
          C'est le périmètre du carré seul. Le contour passe par la pointe du triangle.
    explanation: |
      Le contour suit 3 côtés du carré et 2 côtés du triangle. Cela fait 5 côtés de 5 cm, soit 25 cm.
    check: 3 \times 5 + 2 \times 5
  - id: demi-disque
    section: avec-demi-cercle
    prompt: |
      Ce demi-disque a un diamètre de 10 cm. Calcule son périmètre, en prenant 3,14 pour $\pi$.
    figure: demi-disque
    right: Environ 25,7 cm
    wrong:
      - choice: Environ 15,7 cm
        mistake: |
          C'est la longueur de la partie arrondie. Pour finir le tour, il faut aussi suivre le diamètre.
      - choice: Environ 41,4 cm
        mistake: |
          Tu as ajouté le diamètre au cercle entier, au lieu du demi-cercle.
      - choice: Environ 20,7 cm
        mistake: |
          Tu as ajouté un rayon. Le bord droit est un diamètre entier.
    explanation: |
      Le cercle entier mesure environ 31,4 cm, donc sa moitié mesure environ 15,7 cm. On ajoute le bord droit de 10 cm : environ 25,7 cm.
    check: \frac{3,14 \times 10}{2} + 10
