calculator: false
questions:
  - id: somme-puissances-dix
    section: calculer
    points: 1.5
    prompt: |
      Donne l'écriture décimale de $10^3 + 10^0 + 10^{-2}$.
    right: $1001,01$
    wrong:
      - choice: $1000,01$
        mistake: |
          Tu as pris 0 pour $10^0$, qui vaut 1.
      - choice: $901$
        mistake: |
          Tu as pris $-100$ pour $10^{-2}$. Ce nombre est positif : c'est un centième.
      - choice: $10$
        mistake: |
          Tu as additionné les exposants. Dans une somme, on calcule chaque terme séparément.
    explanation: |
      On écrit chaque terme sous forme décimale.
      $$1000 + 1 + 0,01 = 1001,01$$
    check: 10^3 + 10^0 + 10^{-2}
  - id: priorites-signes
    section: priorites
    points: 2
    prompt: |
      Calcule $-3^4 + 2 \times (-5)^2$.
    right: $-31$
    wrong:
      - choice: $131$
        mistake: |
          Tu as pris 81 pour $-3^4$. Sans parenthèses, l'exposant ne porte pas sur le signe moins.
      - choice: $19$
        mistake: |
          Tu as multiplié 2 par $-5$ avant d'élever au carré. La puissance est prioritaire.
      - choice: $-32$
        mistake: |
          Tu as multiplié chaque nombre par son exposant, en calculant $-12 + 2 \times (-10)$.
    explanation: |
      Les puissances passent en premier : $-3^4 = -81$ et $(-5)^2 = 25$.
      $$-81 + 2 \times 25 = -81 + 50 = -31$$
    check: -3^4 + 2 \times (-5)^2
  - id: cadenas
    section: puissance
    points: 1.5
    prompt: |
      Un cadenas a 4 molettes. Sur chacune, on choisit un symbole parmi 5. Combien de codes différents peut-on former ?
    right: $625$
    wrong:
      - choice: $20$
        mistake: |
          Tu as calculé $5 \times 4$. Chaque nouvelle molette multiplie le nombre de codes par 5.
      - choice: $1024$
        mistake: |
          Tu as calculé $4^5$ : ce serait 5 molettes de 4 symboles.
      - choice: $125$
        mistake: |
          $5^3$ est le nombre de codes avec trois molettes. Il en manque une.
    explanation: |
      Il y a 5 choix pour la première molette. Pour chacun, il y en a 5 pour la deuxième, et ainsi de suite.
      $$5^4 = 5 \times 5 \times 5 \times 5 = 625$$
    check: 5^4
  - id: reecrire
    section: ecrire
    points: 2
    prompt: |
      Quelle est la notation scientifique de $406 \times 10^{-5}$ ?
    right: $4,06 \times 10^{-3}$
    wrong:
      - choice: $4,06 \times 10^{-7}$
        mistake: |
          Tu as diminué l'exposant de 2. Le premier facteur devient 100 fois plus petit : pour compenser, l'exposant doit augmenter.
      - choice: $40,6 \times 10^{-4}$
        mistake: |
          Tu n'as décalé la virgule que d'un rang. La valeur est bonne, mais 40,6 a deux chiffres avant la virgule.
      - choice: $4,06 \times 10^{-5}$
        mistake: |
          Tu as divisé 406 par 100 sans changer l'exposant : ce n'est plus le même nombre.
    explanation: |
      On passe par l'écriture décimale, où le 4 est au troisième rang après la virgule.
      $$406 \times 10^{-5} = 0,00406 = 4,06 \times 10^{-3}$$
    check:
      value: 406 \times 10^{-5}
      form: scientific
  - id: plus-fine
    section: comparer
    points: 2
    prompt: |
      Voici les épaisseurs de quatre films plastiques. Laquelle est la plus petite ?
    right: $0,8 \times 10^{-5}$ m
    wrong:
      - choice: $250 \times 10^{-7}$ m
        mistake: |
          Tu as comparé les exposants avant de passer en notation scientifique. Ce nombre vaut $2,5 \times 10^{-5}$.
      - choice: $0,03 \times 10^{-3}$ m
        mistake: |
          Tu n'as comparé que les premiers facteurs. Ce nombre vaut $3 \times 10^{-5}$.
      - choice: $1,2 \times 10^{-4}$ m
        mistake: |
          Attention aux exposants négatifs : $-4$ est plus grand que $-5$ et que $-6$. C'est le film le plus épais.
    explanation: |
      En notation scientifique, les épaisseurs en mètres se rangent ainsi : $8 \times 10^{-6}$, puis $2,5 \times 10^{-5}$, $3 \times 10^{-5}$ et $1,2 \times 10^{-4}$.
      La plus petite est $8 \times 10^{-6} = 0,8 \times 10^{-5}$.
    check:
      pick: smallest
  - id: poussiere
    section: prefixes
    points: 2
    prompt: |
      Un grain de poussière mesure 650 nanomètres. Quelle est sa taille en mètres, en notation scientifique ?
    right: $6,5 \times 10^{-7}$ m
    wrong:
      - choice: $6,5 \times 10^{-4}$ m
        mistake: |
          Tu as utilisé $10^{-6}$, qui correspond à micro. Nano correspond à $10^{-9}$.
      - choice: $6,5 \times 10^{-11}$ m
        mistake: |
          L'exposant a changé dans le mauvais sens : 650 nanomètres, c'est plus que $10^{-9}$ m.
      - choice: $650 \times 10^{-9}$ m
        mistake: |
          La conversion est juste, mais 650 n'est pas compris entre 1 et 10.
    explanation: |
      Un nanomètre vaut $10^{-9}$ m. De plus, $650 = 6,5 \times 100$, et cent milliardièmes font $10^{-7}$.
      $$650 \times 10^{-9} = 6,5 \times 10^{-7}$$
    check:
      value: 650 \times 10^{-9}
      form: scientific
  - id: carte-memoire
    section: prefixes
    points: 2
    prompt: |
      Une carte mémoire a une capacité de 32 gigaoctets. Combien de photos de 4 mégaoctets peut-elle contenir ?
    right: $8000$
    wrong:
      - choice: $8$
        mistake: |
          Tu as divisé 32 par 4 sans convertir dans la même unité.
      - choice: $8000000$
        mistake: |
          Tu as compté un million de mégaoctets par gigaoctet. Il n'y en a que mille.
      - choice: $128000$
        mistake: |
          La conversion est juste, mais tu as multiplié par 4 au lieu de diviser.
    explanation: |
      On convertit tout en octets, puis on simplifie par $10^6$.
      $$\frac{32 \times 10^9}{4 \times 10^6} = \frac{32 \times 1000}{4} = 8000$$
    check: \frac{32 \times 10^9}{4 \times 10^6}
  - id: bacteries
    section: puissance
    points: 2
    prompt: |
      Dans une culture, le nombre de bactéries double toutes les 20 minutes. À midi, il y en a 500.
      Combien y en a-t-il à 14 h ?
    right: $3,2 \times 10^4$
    wrong:
      - choice: $6 \times 10^3$
        mistake: |
          Tu as multiplié par $2 \times 6$. Six doublements multiplient par $2^6$.
      - choice: $2 \times 10^3$
        mistake: |
          Tu as doublé une fois par heure. Il y a trois doublements en une heure.
      - choice: $1,8 \times 10^4$
        mistake: |
          Tu as multiplié par $6^2$ au lieu de $2^6$.
    explanation: |
      Deux heures contiennent six périodes de 20 minutes : il y a six doublements.
      $$500 \times 2^6 = 500 \times 64 = 32000 = 3,2 \times 10^4$$
    check: 500 \times 2^{120/20}
  - id: globules
    section: calculer
    points: 2.5
    prompt: |
      Un millimètre cube de sang contient environ $5 \times 10^6$ globules rouges. Un litre vaut $10^6$ mm³.
      Combien de globules rouges y a-t-il environ dans 5 litres de sang ? Réponds en notation scientifique.
    right: $2,5 \times 10^{13}$
    wrong:
      - choice: $25 \times 10^{12}$
        mistake: |
          La valeur est juste, mais 25 dépasse 10 : ce n'est pas une notation scientifique.
      - choice: $2,5 \times 10^{37}$
        mistake: |
          Tu as multiplié les exposants. Six facteurs 10, puis six autres, cela en fait douze.
      - choice: $2,5 \times 10^7$
        mistake: |
          C'est le nombre de globules dans 5 mm³. Il faut convertir les litres.
    explanation: |
      5 litres font $5 \times 10^6$ mm³. Dans le produit, on regroupe les douze facteurs 10.
      $$5 \times 10^6 \times 5 \times 10^6 = 25 \times 10^{12} = 2,5 \times 10^{13}$$
    check:
      value: 5 \times 10^6 \times 5 \times 10^6
      form: scientific
  - id: atomes-alignes
    section: ordre-de-grandeur
    points: 2.5
    prompt: |
      Un atome d'hydrogène a un diamètre d'environ 0,11 nanomètre. On imagine de tels atomes alignés côte à côte sur 0,98 millimètre.
      Quel est l'ordre de grandeur du nombre d'atomes ?
    right: $10^7$
    wrong:
      - choice: $10^4$
        mistake: |
          Tu as compté mille nanomètres dans un millimètre. Il y en a un million.
      - choice: $10^{10}$
        mistake: |
          C'est le nombre d'atomes sur un mètre, et non sur un millimètre.
      - choice: $10^{-7}$
        mistake: |
          Tu as divisé le diamètre par la longueur. C'est la longueur que l'on partage.
    explanation: |
      La longueur est proche de 1 mm, soit un million de nanomètres. Un atome mesure environ 0,1 nanomètre : on en aligne donc 10 par nanomètre.
      $$10 \times 10^6 = 10^7$$
    check:
      test: X \div 2 < \frac{0,98 \times 10^{-3}}{0,11 \times 10^{-9}} \land \frac{0,98 \times 10^{-3}}{0,11 \times 10^{-9}} < 2X
