kilometres:
  - draw: { n: [2, 4, 5, 7], t: [2, 4, 7, 8] }
    let:
      a: n + t / 10
    where: n != t
    prompt: |
      Une piste cyclable mesure <<a>> km. Quelle est sa longueur en mètres ?
    right: <<1000 * a>> m
    wrong:
      - choice: <<100 * a>> m
        mistake: |
          Tu as multiplié par 100. Le préfixe « kilo » veut dire mille.
      - choice: <<1000 * n + t>> m
        mistake: |
          Tu as lu le <<t>> comme <<t>> m. Il représente <<t>> dixièmes de kilomètre, soit <<100 * t>> m.
      - choice: <<a / 1000>> m
        mistake: |
          Tu as divisé par 1 000. Le mètre est plus petit que le kilomètre : il en faut davantage.
      - choice: <<10000 * a>> m
        mistake: |
          Tu as enlevé la virgule, puis écrit trois zéros : cela multiplie par 10 000.
    explanation: |
      Un kilomètre vaut 1 000 mètres. On calcule $<<a>> \times 1000 = <<1000 * a>>$.
    check:
      value: <<a>>
      unit: km
  - draw: { a: [450, 650, 750, 850] }
    prompt: |
      Un sentier mesure <<a>> m. Quelle est sa longueur en kilomètres ?
    right: <<a / 1000>> km
    wrong:
      - choice: <<a / 100>> km
        mistake: |
          Tu as divisé par 100. Le préfixe « kilo » veut dire mille.
      - choice: <<a / 10>> km
        mistake: |
          Tu as divisé par 10, ce qui donne des décamètres.
      - choice: <<a * 1000>> km
        mistake: |
          Tu as multiplié par 1 000. Le kilomètre est plus grand que le mètre : il en faut moins.
    explanation: |
      Il faut 1 000 mètres pour faire un kilomètre. On calcule $<<a>> \div 1000 = <<a / 1000>>$.
    check:
      value: <<a>>
      unit: m
bouteille:
  - draw: { a: [250, 330, 450] }
    prompt: |
      Une gourde contient <<a>> mL d'eau. Combien cela fait-il de litres ?
    right: <<a / 1000>> L
    wrong:
      - choice: <<a / 100>> L
        mistake: |
          Tu as confondu « milli », le millième, et « centi », le centième.
      - choice: <<a / 10>> L
        mistake: |
          Tu as confondu « milli », le millième, et « déci », le dixième.
      - choice: <<a * 1000>> L
        mistake: |
          Tu as multiplié par 1 000. « Milli » veut dire millième, et non mille.
    explanation: |
      Le préfixe « milli » veut dire millième. <<a>> millièmes de litre font <<a / 1000>> L.
    check: <<a>> \div 1000
  - draw: { a: [12, 15, 18] }
    prompt: |
      Une carafe contient <<a>> dL d'eau. Combien cela fait-il de litres ?
    right: <<a / 10>> L
    wrong:
      - choice: <<a / 100>> L
        mistake: |
          Tu as confondu « déci », le dixième, et « centi », le centième.
      - choice: <<a / 1000>> L
        mistake: |
          Tu as divisé par 1 000, comme pour des millilitres.
      - choice: <<a * 10>> L
        mistake: |
          Tu as confondu « déci », le dixième, et « déca », qui veut dire dix.
    explanation: |
      Le préfixe « déci » veut dire dixième. <<a>> dixièmes de litre font <<a / 10>> L.
    check: <<a>> \div 10
carre:
  - draw: { a: [6, 8, 9, 12] }
    prompt: |
      Quel est le périmètre d'un carré de <<a>> cm de côté ?
    right: <<4 * a>> cm
    wrong:
      - choice: <<2 * a>> cm
        mistake: |
          Tu n'as compté que deux côtés : c'est la moitié du tour.
      - choice: <<a * a>> cm
        mistake: |
          Tu as multiplié le côté par lui-même. Le tour est formé de 4 côtés, pas de <<a>>.
      - choice: <<a + 4>> cm
        mistake: |
          Tu as ajouté 4 au lieu de multiplier par 4.
      - choice: <<3 * a>> cm
        mistake: |
          Tu n'as additionné que trois côtés. Il en manque un pour fermer le tour.
    explanation: |
      Le carré a 4 côtés de même longueur : $4 \times <<a>> = <<4 * a>>$. Son périmètre est <<4 * a>> cm.
    check: <<a>> + <<a>> + <<a>> + <<a>>
  - draw: { p: [24, 32, 36] }
    prompt: |
      Un carré a un périmètre de <<p>> cm. Combien mesure son côté ?
    right: <<p / 4>> cm
    wrong:
      - choice: <<4 * p>> cm
        mistake: |
          Tu as multiplié par 4, mais <<p>> cm est déjà le tour complet.
      - choice: <<p / 2>> cm
        mistake: |
          Tu as divisé par 2 : c'est la longueur de deux côtés.
      - choice: <<p - 4>> cm
        mistake: |
          Tu as enlevé 4 au lieu de diviser par 4.
    explanation: |
      Le carré a 4 côtés de même longueur : $<<p>> \div 4 = <<p / 4>>$. Chacun mesure <<p / 4>> cm.
    check: <<p>> \div 4
rectangle:
  draw: { a: 7..12, b: 3..6 }
  where: a > b + 1
  prompt: |
    Ce rectangle mesure <<a>> m de long et <<b>> m de large. Quel est son périmètre ?
  drawing: rectangle-variable
  right: <<2 * (a + b)>> m
  wrong:
    - choice: <<a + b>> m
      mistake: |
        Tu n'as additionné que les deux longueurs écrites. Le rectangle a quatre côtés.
    - choice: <<a * b>> m
      mistake: |
        Tu as multiplié la longueur par la largeur. Pour le tour, on additionne les côtés.
    - choice: <<2 * a + b>> m
      mistake: |
        Tu as doublé la longueur, mais pas la largeur.
    - choice: <<a + 2 * b>> m
      mistake: |
        Tu as doublé la largeur, mais pas la longueur.
  explanation: |
    Une longueur et une largeur font <<a + b>> m : c'est la moitié du tour. Le périmètre est le double, soit <<2 * (a + b)>> m.
  check: <<a>> + <<b>> + <<a>> + <<b>>
triangle-unites:
  draw: { a: 4..7, b: 7..9, c: [35, 55, 65, 75] }
  let:
    s: a + b + c / 10
  where: a < b && a + c / 10 > b + 1
  prompt: |
    Les côtés d'un triangle mesurent <<a>> cm, <<b>> cm et <<c>> mm. Quel est son périmètre ?
  right: <<s>> cm
  wrong:
    - choice: <<a + b + c>> cm
      mistake: |
        Tu as additionné des centimètres et des millimètres sans convertir.
    - choice: <<a + b + c / 100>> cm
      mistake: |
        Tu as divisé <<c>> par 100. Or un centimètre ne contient que 10 millimètres.
    - choice: <<10 * s>> cm
      mistake: |
        Ton calcul est fait en millimètres : <<10 * s>> mm, ce n'est pas <<10 * s>> cm.
  explanation: |
    On convertit d'abord : <<c>> mm font <<c / 10>> cm. Puis on additionne : $<<a>> + <<b>> + <<c / 10>> = <<s>>$.
  check: <<a>> + <<b>> + \frac{<<c>>}{10}
assiette:
  cases:
    - { thing: Une tarte ronde, d: 30, unit: cm }
    - { thing: Une piscine ronde, d: 4, unit: m }
  prompt: |
    <<thing>> a un diamètre de <<d>> <<unit>>. Quel est son périmètre ? Prends 3,14 pour $\pi$.
  right: Environ <<3.14 * d>> <<unit>>
  wrong:
    - choice: Environ <<1.57 * d>> <<unit>>
      mistake: |
        Tu as multiplié $\pi$ par le rayon : cela ne donne qu'un demi-tour.
    - choice: Environ <<6.28 * d>> <<unit>>
      mistake: |
        Tu as doublé <<d>> <<unit>> comme si c'était le rayon. C'est déjà le diamètre.
    - choice: Environ <<3.14 + d>> <<unit>>
      mistake: |
        Tu as ajouté 3,14 au diamètre au lieu de multiplier.
    - choice: Environ <<3 * d + 0.14>> <<unit>>
      mistake: |
        Tu n'as multiplié que le 3 de 3,14. Il faut aussi multiplier les 14 centièmes.
  explanation: |
    On multiplie le diamètre par pi : $3,14 \times <<d>> = <<3.14 * d>>$. Le périmètre est d'environ <<3.14 * d>> <<unit>>.
  check: 3,14 \times <<d>>
bassin:
  draw: { r: [5, 10] }
  drawing: bassin-variable
  right: Environ <<6.28 * r>> m
  wrong:
    - choice: Environ <<3.14 * r>> m
      mistake: |
        Tu as pris <<r>> m pour le diamètre. C'est le rayon : il faut d'abord le doubler.
    - choice: Environ <<2 * r>> m
      mistake: |
        Tu as trouvé le diamètre. Il reste à le multiplier par $\pi$.
    - choice: Environ <<3.14 * r * r>> m
      mistake: |
        Tu as calculé <<r>> fois <<r>> pour le diamètre, au lieu de 2 fois <<r>>.
    - choice: Environ <<2 * r + 3.14>> m
      mistake: |
        Tu as ajouté 3,14 au diamètre au lieu de multiplier.
  explanation: |
    Le rayon mesure <<r>> m, donc le diamètre mesure <<2 * r>> m. Puis $3,14 \times <<2 * r>> = <<6.28 * r>>$. Le périmètre est d'environ <<6.28 * r>> m.
  check: 2 \times 3,14 \times <<r>>
diametre-triple:
  - draw: { a: [20, 30, 50], k: [4, 5] }
    prompt: |
      Un cercle mesure <<a>> cm de long. Un autre cercle a un diamètre <<k>> fois plus grand. Quelle est sa longueur ?
    right: <<a * k>> cm
    wrong:
      - choice: <<a + k>> cm
        mistake: |
          Tu as ajouté <<k>>. « <<k>> fois plus grand » demande de multiplier.
      - choice: <<2 * a * k>> cm
        mistake: |
          Tu as multiplié par <<k>>, puis doublé. Il n'y a pas de rayon à doubler ici.
      - choice: <<3.14 * a * k>> cm
        mistake: |
          Tu as aussi multiplié par 3,14, comme si <<a>> cm était un diamètre.
      - choice: <<a / k>> cm
        mistake: |
          Tu as divisé par <<k>>. Un cercle plus grand est aussi plus long.
    explanation: |
      La longueur d'un cercle est proportionnelle à son diamètre. On calcule $<<a>> \times <<k>> = <<a * k>>$. Elle vaut <<a * k>> cm.
    check: \pi \times (<<k>> \times \frac{<<a>>}{\pi})
  - draw: { a: [60, 120], k: [3, 4] }
    prompt: |
      Un cercle mesure <<a>> cm de long. Un autre cercle a un diamètre <<k>> fois plus petit. Quelle est sa longueur ?
    right: <<a / k>> cm
    wrong:
      - choice: <<a - k>> cm
        mistake: |
          Tu as enlevé <<k>>. « <<k>> fois plus petit » demande de diviser.
      - choice: <<a * k>> cm
        mistake: |
          Tu as multiplié par <<k>>. Un cercle plus petit est aussi plus court.
      - choice: <<(3.14 * a) / k>> cm
        mistake: |
          Tu as aussi multiplié par 3,14, comme si <<a>> cm était un diamètre.
    explanation: |
      La longueur d'un cercle est proportionnelle à son diamètre. On calcule $<<a>> \div <<k>> = <<a / k>>$. Elle vaut <<a / k>> cm.
    check: \pi \times (\frac{<<a>>}{\pi} \div <<k>>)
carre-et-triangle:
  draw: { a: [5, 6, 7, 10], b: 3..4 }
  prompt: |
    Cette figure est formée d'un rectangle et d'un triangle équilatéral. Quel est son périmètre ?
  drawing: rectangle-triangle
  right: <<2 * a + 3 * b>> cm
  wrong:
    - choice: <<2 * a + 4 * b>> cm
      mistake: |
        Tu as compté le trait intérieur, qui ne fait pas partie du contour.
    - choice: <<2 * a + 5 * b>> cm
      mistake: |
        Tu as additionné les deux périmètres : le trait intérieur est alors compté deux fois.
    - choice: <<2 * a + 2 * b>> cm
      mistake: |
        C'est le périmètre du rectangle seul. Le contour passe par la pointe du triangle.
    - choice: <<4 * a + b>> cm
      mistake: |
        Tu as pris <<a>> cm pour les côtés du triangle. D'après le codage, ils mesurent <<b>> cm.
  explanation: |
    Le contour suit 2 côtés de <<a>> cm et 3 côtés de <<b>> cm. Cela fait <<2 * a + 3 * b>> cm.
  check: 2 \times <<a>> + 3 \times <<b>>
demi-disque:
  draw: { d: [4, 6, 20] }
  prompt: |
    Ce demi-disque a un diamètre de <<d>> cm. Calcule son périmètre, en prenant 3,14 pour $\pi$.
  drawing: demi-disque-variable
  right: Environ <<2.57 * d>> cm
  wrong:
    - choice: Environ <<1.57 * d>> cm
      mistake: |
        C'est la longueur de la partie arrondie. Pour finir le tour, il faut aussi suivre le diamètre.
    - choice: Environ <<4.14 * d>> cm
      mistake: |
        Tu as ajouté le diamètre au cercle entier, au lieu du demi-cercle.
    - choice: Environ <<2.07 * d>> cm
      mistake: |
        Tu as ajouté un rayon. Le bord droit est un diamètre entier.
    - choice: Environ <<3.14 * d>> cm
      mistake: |
        C'est la longueur du cercle entier. Il faut en prendre la moitié, puis ajouter le bord droit.
  explanation: |
    Le cercle entier mesure environ <<3.14 * d>> cm, et sa moitié <<1.57 * d>> cm. On ajoute le bord droit de <<d>> cm : environ <<2.57 * d>> cm.
  check: \frac{3,14 \times <<d>>}{2} + <<d>>
