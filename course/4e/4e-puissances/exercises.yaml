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
  parts:
    a1:
      section: puissance
      ask: Le produit
      expected: 4×4×4
      form: same
      check: 4^3
      nudge: L'exposant compte les facteurs.
      wrong:
        4×3: L'exposant n'est pas un facteur.
    a2:
      ask: Sa valeur
      expected: 64
      check: 4^3
      nudge: Multiplie les deux premiers facteurs, puis continue.
      wrong:
        12: Les facteurs se multiplient, ils ne s'ajoutent pas.
    b1:
      ask: Le produit
      right: $(-5) \times (-5)$
      nudge: Tout le contenu des parenthèses se répète.
      wrong:
        $(-5) \times 2$: Un carré n'est pas un double.
        $-(5 \times 5)$: 'Le signe moins est dans la parenthèse : il se répète aussi.'
    b2:
      ask: Sa valeur
      expected: 25
      check: (-5)^2
      nudge: Applique la règle des signes à ton produit.
      wrong:
        -25: Deux facteurs négatifs donnent un produit positif.
    c1:
      ask: Le produit
      right: Cinq facteurs égaux à $-1$
      nudge: Quel nombre est répété, et combien de fois ?
      wrong:
        Un facteur $-1$ et un facteur 5: 'Le 5 est un exposant : il compte les facteurs.'
        Six facteurs égaux à $-1$: L'exposant compte les facteurs, pas les signes $\times$.
    c2:
      ask: Sa valeur
      expected: -1
      check: (-1)^5
      nudge: Le nombre de facteurs négatifs est-il pair ou impair ?
      wrong:
        -5: Tu as multiplié par l'exposant.
    d1:
      ask: Le produit
      expected: 0,2×0,2×0,2
      form: same
      check: 0,2^3
      nudge: Un décimal se répète comme un entier.
      wrong:
        0,2×3: Ce produit est un triple, pas un cube.
    d2:
      ask: Sa valeur
      expected: 0,008
      check: 0,2^3
      nudge: Compte les chiffres après la virgule dans tous les facteurs.
      wrong:
        0,8: Chaque facteur apporte un chiffre après la virgule.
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
  parts:
    a:
      section: puissances-de-dix
      expected: 10 000 000
      form: decimal
      check: 10^7
      nudge: Chaque facteur 10 apporte un zéro.
      wrong:
        70: Il y a sept facteurs 10, pas sept dizaines.
        100 000 000: Les sept zéros se placent après 1, pas après 10.
    b:
      expected: 0,00001
      form: decimal
      check: 10^{-5}
      nudge: L'exposant donne le rang du 1 après la virgule.
      wrong:
        -100000: Un exposant négatif donne un inverse, pas un nombre négatif.
        0,000001: Ton 1 est au sixième rang.
    c:
      section: ecriture-decimale
      expected: 2080
      form: decimal
      check: 2,08 \times 10^3
      nudge: Le chiffre des unités devient celui des milliers.
      wrong:
        208000: "On n'ajoute pas trois zéros : les chiffres glissent de trois rangs."
    d:
      expected: 0,0091
      form: decimal
      check: 91 \times 10^{-4}
      nudge: Cela revient à diviser par 10 000.
      wrong:
        0,00091: C'est le 1, chiffre des unités, qui va au quatrième rang.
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
  parts:
    a:
      section: ecrire
      expected: 3,844×10^5
      unit: km
      form: scientific
      check: '384400'
      nudge: Garde un seul chiffre avant la virgule. Quel était son rang ?
      wrong:
        3,844×10^2: L'exposant ne compte pas les zéros, mais les rangs.
    b:
      expected: 7×10^-5
      unit: m
      form: scientific
      check: 0,00007
      nudge: À quel rang après la virgule se trouve le 7 ?
      wrong:
        7×10^5: Un nombre entre 0 et 1 a un exposant négatif.
        7×10^-4: Compte aussi le rang du 7 lui-même.
    c:
      expected: 8,849×10^3
      unit: m
      form: scientific
      check: '8849'
      nudge: Le premier chiffre compte des milliers.
      wrong:
        8,849×10^4: L'exposant n'est pas le nombre de chiffres.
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
  parts:
    q1:
      section: priorites
      ask: $A$
      expected: -47
      check: 7-2 \times 3^3
      nudge: La puissance d'abord, puis le produit.
      wrong:
        135: La soustraction se fait en dernier.
        -209: L'exposant ne porte que sur 3.
    q2:
      ask: $B$
      expected: 4
      check: (4-6)^5+6^2
      nudge: Calcule la parenthèse, puis cherche le signe de sa puissance.
      wrong:
        68: Cinq facteurs négatifs donnent un produit négatif.
    q3:
      ask: $C$
      expected: -99,9
      check: -(10^2)+10^{-1}
      nudge: Sans parenthèses, sur quoi porte le carré ?
      wrong:
        100,1: Le signe moins n'est pas élevé au carré.
        -110: $10^{-1}$ est l'inverse de 10, pas son opposé.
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
  parts:
    q1:
      section: prefixes
      ask: Le globule rouge
      expected: 7,5×10^-6
      unit: m
      form: scientific
      check: 7,5/1000000
      nudge: « Micro » veut dire un millionième.
      wrong:
        7,5×10^-3: Ce serait 7,5 millimètres.
    q2:
      ask: Le virus
      expected: 1,2×10^-7
      unit: m
      form: scientific
      check: 120 \times 10^{-9}
      nudge: Remplace « nano » par sa puissance de 10, puis transforme 120.
      wrong:
        1,2×10^-11: En passant de 120 à 1,2, l'exposant doit augmenter.
    q3:
      ask: Le grain de pollen
      expected: 3×10^-5
      unit: m
      form: scientific
      check: 0,03/1000
      nudge: Convertis d'abord les millimètres en mètres.
      wrong:
        3×10^-2: Cette taille est encore en millimètres.
    q4:
      section: ecrire
      ask: La bactérie
      expected: 2×10^-6
      unit: m
      form: scientific
      check: 0,000002
      nudge: "L'unité est déjà la bonne : repère le rang du 2."
      wrong:
        2×10^-5: Il y a cinq zéros après la virgule, et le 2 vient ensuite.
    q5:
      section: comparer
      ask: L'ordre croissant
      order:
        - Le virus
        - La bactérie
        - Le globule rouge
        - Le grain de pollen
      nudge: Compare les exposants. S'ils sont égaux, compare les nombres placés devant.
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
  parts:
    a1:
      section: puissance
      ask: La puissance
      expected: 3^4
      form: power
      check: 3 \times 3 \times 3 \times 3
      nudge: Par combien multiplie-t-on à chaque étape, et combien de fois ?
      wrong:
        4^3: L'exposant est le nombre d'étapes.
    a2:
      ask: Sa valeur
      expected: 81
      unit: triangles
      check: 9 \times 3 \times 3
      nudge: Repars des neuf triangles de l'étape 2.
      wrong:
        27: C'est l'étape 3.
    b:
      ask: Le numéro de l'étape
      expected: 7
      check:
        python: print(min(n for n in range(20) if 3**n>2000))
      nudge: Continue à tripler en notant le numéro de chaque étape.
      wrong:
        6: À cette étape, il n'y a que 729 triangles.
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
  parts:
    a:
      section: ecrire
      expected: 1,5×10^8
      unit: km
      form: scientific
      check: 150 \times 10^6
      nudge: Écris d'abord 150 millions en chiffres.
      wrong:
        1,5×10^6: Cela ne fait qu'un million et demi.
    b:
      section: calculer
      expected: 8 min 20 s
      form: same
      check:
        value: 150 \times 10^6/(3 \times 10^5)/60
        unit: min
      nudge: 'Divise la distance par la vitesse : tu obtiens des secondes.'
      wrong:
        8 min 33 s: Les décimales d'un nombre de minutes ne sont pas des secondes.
    c1:
      section: ecrire
      ask: La notation scientifique
      expected: 1,08×10^9
      unit: km
      form: scientific
      check: 3600 \times 3 \times 10^5
      nudge: Combien de secondes y a-t-il dans une heure ?
      wrong:
        1,8×10^7: C'est la distance parcourue en une minute.
    c2:
      section: ordre-de-grandeur
      ask: L'ordre de grandeur
      right: Un milliard de kilomètres
      nudge: Cherche la puissance de 10 la plus proche de ton résultat.
      wrong:
        Un million de kilomètres: Un million, c'est $10^6$.
        Dix milliards de kilomètres: Le nombre placé devant ta puissance est plus proche de 1 que de 10.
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
  parts:
    a:
      section: prefixes
      expected: 10^-4
      unit: m
      form: power
      check: 100 \times 10^{-6}
      nudge: Écris 100 et « micro » comme des puissances de 10.
      wrong:
        10^-8: Multiplier par 100 fait augmenter l'exposant.
        10^-6: C'est un seul micromètre.
    b:
      section: puissance
      expected: 10,24
      unit: cm
      check: 2^{10} \times 100 \times 10^{-6} \times 100
      nudge: Doubler dix fois, c'est multiplier par quelle puissance ?
      wrong:
        0,2: Doubler dix fois ne revient pas à multiplier par 20.
        0,1024: Ce sont des mètres.
    c:
      expected: 22
      unit: plis
      check:
        python: print(min(n for n in range(40) if 2**n/10000>330))
      nudge: Essaie 20 plis à la calculatrice, puis ajuste.
      wrong:
        21: On n'atteint qu'environ 210 m.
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
  parts:
    q1:
      section: notation-scientifique
      ask: La notation scientifique
      expected: 4×10^7
      form: scientific
      check: 2^9 \times 5^7
      nudge: Associe chaque facteur 5 à un facteur 2.
      wrong:
        1×10^16: Il faut un 2 et un 5 pour faire un seul facteur 10.
        2×10^7: Il reste deux facteurs 2, à multiplier entre eux.
    q2:
      section: ecriture-decimale
      ask: Le nombre de chiffres
      expected: 8
      unit: chiffres
      check:
        python: print(len(str(2**9*5**7)))
      nudge: Écris $N$ en entier à partir de sa notation scientifique.
      wrong:
        7: Tu n'as compté que les zéros.
  solution: |
    $N$ contient neuf facteurs 2 et sept facteurs 5. On forme sept paires $2 \times 5$, qui valent chacune 10. Il reste deux facteurs 2.
    $$N = 2 \times 2 \times 10^7 = 4 \times 10^7$$
    Donc $N = 40000000$ : il s'écrit avec 8 chiffres.
