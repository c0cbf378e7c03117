- id: calculer-puissances
  stars: 1
  statement: |
    Écris chaque puissance sous la forme d'un produit, puis calcule-la.
    a. $4^3$
    b. $(-5)^2$
    c. $(-1)^5$
    d. $0,2^3$
  hint: |
    L'exposant donne le nombre de facteurs. Compte ceux qui sont négatifs pour trouver le signe.
  answer: |
    $64$ ; $25$ ; $-1$ ; $0,008$.
  solution: |
    a. $4^3 = 4 \times 4 \times 4 = 64$
    b. $(-5)^2 = (-5) \times (-5) = 25$
    c. $(-1) \times (-1) \times (-1) \times (-1) \times (-1) = -1$, car il y a cinq facteurs négatifs.
    d. $0,2^3 = 0,2 \times 0,2 \times 0,2 = 0,008$
- id: ecritures-decimales
  stars: 1
  statement: |
    Donne l'écriture décimale de chaque nombre.
    a. $10^7$
    b. $10^{-5}$
    c. $2,08 \times 10^3$
    d. $91 \times 10^{-4}$
  hint: |
    Un exposant négatif annonce une division par 10, 100, 1 000…
  answer: |
    $10000000$ ; $0,00001$ ; $2080$ ; $0,0091$.
  solution: |
    a. On écrit 1 suivi de sept zéros : $10^7 = 10000000$.
    b. Le 1 est au cinquième rang après la virgule : $10^{-5} = 0,00001$.
    c. $2,08 \times 1000 = 2080$
    d. $91 \div 10000 = 0,0091$
- id: mesures-scientifiques
  stars: 1
  statement: |
    Écris ces mesures en notation scientifique, sans changer d'unité.
    a. La distance moyenne de la Terre à la Lune : 384 400 km.
    b. L'épaisseur d'un cheveu : $0,00007$ m.
    c. L'altitude de l'Everest : 8 849 m.
  hint: |
    Place la virgule après le premier chiffre non nul, puis cherche le rang de ce chiffre dans le nombre de départ.
  answer: |
    $3,844 \times 10^5$ km ; $7 \times 10^{-5}$ m ; $8,849 \times 10^3$ m.
  solution: |
    a. Le 3 est le chiffre des centaines de milliers : $384400 = 3,844 \times 10^5$.
    b. Le 7 est au cinquième rang après la virgule : $0,00007 = 7 \times 10^{-5}$.
    c. Le premier 8 est le chiffre des milliers : $8849 = 8,849 \times 10^3$.
- id: priorites
  stars: 2
  statement: |
    Calcule en détaillant.
    $$A = 7 - 2 \times 3^3$$
    $$B = (4 - 6)^5 + 6^2$$
    $$C = -10^2 + 10^{-1}$$
  hint: |
    Commence par les parenthèses, puis les puissances. Dans $C$, le premier signe moins est-il concerné par le carré ?
  answer: |
    $A = -47$, $B = 4$ et $C = -99,9$.
  solution: |
    Dans $A$, on calcule la puissance, puis le produit.
    $$A = 7 - 2 \times 27 = 7 - 54 = -47$$
    Dans $B$, l'exposant 5 est impair : la puissance de $-2$ est négative.
    $$B = (-2)^5 + 36 = -32 + 36 = 4$$
    Dans $C$, le carré ne porte que sur 10.
    $$C = -100 + 0,1 = -99,9$$
- id: microscope
  stars: 2
  statement: |
    Écris ces tailles en mètres, en notation scientifique, puis range-les dans l'ordre croissant.
    - Un globule rouge : 7,5 micromètres.
    - Un virus : 120 nanomètres.
    - Un grain de pollen : 0,03 mm.
    - Une bactérie : $0,000002$ m.
  hint: |
    Remplace chaque préfixe par sa puissance de 10. Tu peux passer par l'écriture décimale.
  answer: |
    En mètres : $1,2 \times 10^{-7}$ (virus) ; $2 \times 10^{-6}$ (bactérie) ; $7,5 \times 10^{-6}$ (globule) ; $3 \times 10^{-5}$ (pollen).
  solution: |
    - Globule rouge : $7,5 \times 10^{-6}$ m.
    - Virus : $120 \times 10^{-9} = 1,2 \times 10^{-7}$ m.
    - Pollen : $0,03 \times 10^{-3} = 3 \times 10^{-5}$ m.
    - Bactérie : $2 \times 10^{-6}$ m.
    On range les exposants : $-7 < -6 < -5$. Pour l'exposant $-6$, on compare $2 < 7,5$.
    Du plus petit au plus grand, on a le virus, la bactérie, le globule rouge et le grain de pollen.
- id: triangles
  stars: 2
  statement: |
    On part d'un triangle coloré. À chaque étape, on remplace chaque triangle coloré par trois triangles colorés plus petits.
    a. Combien y a-t-il de triangles colorés à l'étape 4 ? Écris ce nombre comme une puissance, puis calcule-le.
    b. À partir de quelle étape y en a-t-il plus de 2 000 ?
  figure: triangles
  hint: |
    Par combien le nombre de triangles colorés est-il multiplié d'une étape à la suivante ?
  answer: |
    $3^4 = 81$ triangles ; à partir de l'étape 7.
  solution: |
    a. Le nombre de triangles colorés est multiplié par 3 à chaque étape. À l'étape 4, il y en a $3^4 = 81$.
    b. On continue : $3^5 = 243$, $3^6 = 729$ et $3^7 = 2187$. On dépasse 2 000 à partir de l'étape 7.
- id: lumiere
  stars: 3
  statement: |
    La lumière parcourt environ $3 \times 10^5$ km par seconde. La Terre est à environ 150 millions de kilomètres du Soleil.
    a. Écris cette distance en notation scientifique.
    b. Combien de temps la lumière du Soleil met-elle pour nous parvenir ? Réponds en minutes et secondes.
    c. Quelle distance la lumière parcourt-elle en une heure ? Donne sa notation scientifique, puis un ordre de grandeur.
  hint: |
    La durée est le quotient de la distance par la vitesse. Une heure compte 3 600 secondes.
  answer: |
    $1,5 \times 10^8$ km ; 8 min 20 s ; $1,08 \times 10^9$ km, soit environ $10^9$ km.
  solution: |
    a. $150000000 = 1,5 \times 10^8$. La distance est de $1,5 \times 10^8$ km.
    b. On divise la distance par la vitesse, en simplifiant par $10^5$.
    $$\frac{1500 \times 10^5}{3 \times 10^5} = 500$$
    Il faut 500 s. Comme $500 = 8 \times 60 + 20$, cela fait 8 min 20 s.
    c. $3600 \times 300000 = 1080000000$. La lumière parcourt $1,08 \times 10^9$ km, soit environ $10^9$ km : un milliard de kilomètres.
- id: pliage
  stars: 3
  calculator: true
  statement: |
    Une feuille a une épaisseur de 100 micromètres. On imagine qu'on peut la plier en deux autant de fois que l'on veut : à chaque pli, l'épaisseur double.
    a. Écris l'épaisseur de la feuille en mètres, sous la forme d'une puissance de 10.
    b. Calcule l'épaisseur après 10 plis, en centimètres.
    c. Combien de plis faut-il au minimum pour dépasser les 330 m de la tour Eiffel ?
  hint: |
    Après $n$ plis, l'épaisseur de départ est multipliée par $2^n$. Fais des essais à la calculatrice.
  answer: |
    $10^{-4}$ m ; 10,24 cm ; 22 plis.
  solution: |
    a. $100 \times 10^{-6} = 0,0001 = 10^{-4}$. L'épaisseur est de $10^{-4}$ m.
    b. $2^{10} \times 10^{-4} = 0,1024$. On obtient 0,1024 m, soit 10,24 cm.
    c. On fait des essais, en mètres.
    $$2^{21} \times 10^{-4} \approx 210$$
    $$2^{22} \times 10^{-4} \approx 419$$
    21 plis ne suffisent pas : il en faut 22.
- id: nombre-de-chiffres
  stars: 3
  statement: |
    On pose $N = 2^9 \times 5^7$.
    Sans calculer $2^9$ ni $5^7$, trouve la notation scientifique de $N$. Combien de chiffres son écriture décimale a-t-elle ?
  hint: |
    Imagine tous les facteurs écrits, et associe un 2 avec un 5 autant de fois que possible.
  answer: |
    $N = 4 \times 10^7$, qui a 8 chiffres.
  solution: |
    $N$ contient neuf facteurs 2 et sept facteurs 5. On forme sept paires $2 \times 5$, qui valent chacune 10. Il reste deux facteurs 2.
    $$N = 2 \times 2 \times 10^7 = 4 \times 10^7$$
    Donc $N = 40000000$ : il s'écrit avec 8 chiffres.
