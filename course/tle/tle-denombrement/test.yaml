calculator: true
questions:
  - id: references-de-colis
    section: choisir-le-modele
    points: 1.5
    prompt: |
      La référence d'un colis est formée de 2 lettres distinctes, parmi 26, suivies de 3 chiffres quelconques. Le bloc de chiffres 000 est interdit. Combien de références existe-t-il ?
    right: $649350$
    wrong:
      - choice: $649999$
        mistake: |
          Tu n'as retiré qu'une référence. Le bloc 000 est interdit après chaque couple de lettres.
      - choice: $324675$
        mistake: |
          Tu as choisi les lettres sans ordre, alors que AB et BA donnent deux références.
      - choice: $473850$
        mistake: |
          Tu as interdit le chiffre 0 partout. Seul le bloc 000 est exclu.
    explanation: |
      Il y a $26 \times 25 = 650$ couples de lettres distinctes et $10^3 - 1 = 999$ blocs de chiffres. On obtient $650 \times 999 = 649350$ références.
    check: 26 \times 25 \times (10^3 - 1)
  - id: repartir-en-ateliers
    section: k-uplets
    points: 1.5
    prompt: |
      Sept élèves s'inscrivent chacun à un seul atelier parmi trois. Combien y a-t-il de répartitions dans lesquelles ils ne sont pas tous au même atelier ?
    right: $2184$
    wrong:
      - choice: $340$
        mistake: |
          Tu as pris $7^3$. Ce sont les élèves qui choisissent : sept facteurs égaux à 3.
      - choice: $2186$
        mistake: |
          Tu n'as retiré qu'un cas. Il y a trois façons d'être tous ensemble, une par atelier.
      - choice: $207$
        mistake: |
          Avec $7 \times 6 \times 5$, tu ne places qu'un élève dans chaque atelier.
    explanation: |
      Une répartition est un 7-uplet d'un ensemble de 3 ateliers. On retire les 3 cas où tous font le même choix : $3^7 - 3 = 2184$.
    check:
      python: |
        from itertools import product
        print(sum(len(set(t)) > 1 for t in product(range(3), repeat=7)))
  - id: photo-de-groupe
    section: sans-repetition
    points: 2
    prompt: |
      Huit amis s'alignent pour une photo. Jade et Malo veulent être côte à côte. Combien d'alignements respectent ce souhait ?
    right: $10080$
    wrong:
      - choice: $5040$
        mistake: |
          Jade peut être à gauche ou à droite de Malo : il manque un facteur 2.
      - choice: $1440$
        mistake: |
          Tu as fixé les places du duo. Il peut occuper 7 paires de places voisines.
      - choice: $11520$
        mistake: |
          Tu as compté 8 paires de places voisines. Sur une ligne de 8 places, il n'y en a que 7.
    explanation: |
      On choisit l'une des 7 paires de places voisines, puis l'ordre du duo, puis on range les 6 autres amis : $7 \times 2 \times 6! = 10080$.
    check:
      python: |
        from itertools import permutations
        print(sum(abs(p[0] - p[1]) == 1 for p in permutations(range(8))))
  - id: controle-qualite
    section: contraintes
    points: 2
    prompt: |
      Un lot de 20 ampoules en contient 3 défectueuses. On en prélève 4 simultanément. Combien de prélèvements contiennent au moins une ampoule défectueuse ?
    right: $2465$
    wrong:
      - choice: $2907$
        mistake: |
          Tu as choisi une défectueuse, puis 3 ampoules parmi 19 : certains prélèvements sont ainsi comptés plusieurs fois.
      - choice: $2040$
        mistake: |
          Tu as compté ceux qui en contiennent exactement une.
      - choice: $2380$
        mistake: |
          Ce sont les prélèvements sans défaut. Il reste à les retirer du total.
    explanation: |
      On retire du total les prélèvements faits parmi les 17 bonnes ampoules :
      $$\binom{20}{4} - \binom{17}{4} = 4845 - 2380 = 2465$$
    check:
      python: |
        from itertools import combinations
        print(sum(min(c) < 3 for c in combinations(range(20), 4)))
  - id: carrefour-ferme
    section: chemins
    points: 2.5
    prompt: |
      Une livreuse va de A à B en suivant les rues, toujours vers la droite ou vers le haut. Le carrefour C est fermé. Combien de trajets lui reste-t-il ?
    figure: quartier
    right: $120$
    wrong:
      - choice: $90$
        mistake: |
          Ce sont les trajets qui passent par C, ceux qu'il faut éviter.
      - choice: $189$
        mistake: |
          Tu as additionné les trajets de A à C et ceux de C à B. Ces deux choix se suivent : ils se multiplient.
      - choice: $204$
        mistake: |
          Tu n'as retiré que les 6 trajets de A à C. Chacun se prolonge de plusieurs façons jusqu'à B.
    explanation: |
      Un trajet compte 10 pas, dont 4 vers le haut : il y en a $\binom{10}{4} = 210$. Ceux qui passent par C sont au nombre de $\binom{4}{2} \times \binom{6}{2} = 90$. Il en reste $210 - 90 = 120$.
    check:
      python: |
        from itertools import combinations
        print(sum(sum(i < 4 for i in c) != 2 for c in combinations(range(10), 4)))
  - id: retrouver-l-effectif
    section: calculer
    points: 2
    prompt: |
      Dans un club de $n$ membres, avec $n \ge 3$, on peut former 5 fois plus de groupes de trois personnes que de groupes de deux. Que vaut $n$ ?
    right: $17$
    wrong:
      - choice: $7$
        mistake: |
          Tu as compté des listes ordonnées, sans diviser par $3!$ ni par $2!$.
      - choice: $15$
        mistake: |
          C'est la valeur de $n - 2$ : il reste à ajouter 2.
      - choice: $32$
        mistake: |
          Pour les groupes de deux, tu as oublié de diviser $n(n - 1)$ par 2.
    explanation: |
      $$\frac{n(n - 1)(n - 2)}{6} = 5 \times \frac{n(n - 1)}{2}$$
      On simplifie par $n(n - 1)$, non nul. Il reste $n - 2 = 15$, donc $n = 17$.
    check:
      test: \binom{X}{3} = 5\binom{X}{2}
  - id: au-moins-deux-options
    section: pascal
    points: 2
    prompt: |
      Un vélo est vendu avec 9 options indépendantes. Une cliente en veut au moins 2, mais ne les veut pas toutes. Combien de configurations lui conviennent ?
    right: $501$
    wrong:
      - choice: $502$
        mistake: |
          Tu as gardé la configuration qui réunit les 9 options.
      - choice: $509$
        mistake: |
          Tu n'as retiré qu'une configuration à une seule option, alors qu'il y en a 9.
      - choice: $465$
        mistake: |
          Tu as aussi retiré les 36 configurations à 2 options, alors qu'elles conviennent.
    explanation: |
      Il y a $2^9 = 512$ parties. On retire la partie vide, les 9 parties à un élément et la partie complète : $512 - 1 - 9 - 1 = 501$.
    check: \sum_{k=2}^{8} \binom{9}{k}
  - id: code-a-deux-sept
    section: contraintes
    points: 2
    prompt: |
      Un code est une suite de 5 chiffres, de 0 à 9. Combien de codes contiennent exactement deux fois le chiffre 7 ?
    right: $7290$
    wrong:
      - choice: $729$
        mistake: |
          Tu as oublié de choisir les places des deux 7.
      - choice: $10000$
        mistake: |
          Tu as laissé 10 choix aux trois autres chiffres. Ils ne peuvent pas être des 7 : il en reste 9 pour chacun.
      - choice: $14580$
        mistake: |
          Tu as ordonné les deux places. Échanger les deux 7 ne change pas le code.
    explanation: |
      On choisit les 2 places des 7, puis un chiffre différent de 7 pour chacune des 3 autres : $\binom{5}{2} \times 9^3 = 7290$.
    check:
      python: print(sum(str(n).count('7') == 2 for n in range(10**5)))
  - id: loterie
    section: contraintes
    points: 2.5
    prompt: |
      À une loterie, on coche 4 numéros parmi 15. Puis 4 numéros gagnants sont tirés simultanément, au hasard. Quelle est la probabilité d'avoir au moins 3 bons numéros ?
    right: $\frac{3}{91}$
    wrong:
      - choice: $\frac{44}{1365}$
        mistake: |
          C'est la probabilité d'en avoir exactement 3. Il manque le tirage aux 4 bons numéros.
      - choice: $\frac{16}{455}$
        mistake: |
          En complétant 3 bons numéros par un des 12 autres, tu comptes 4 fois le tirage parfait.
      - choice: $\frac{1}{273}$
        mistake: |
          Tu as oublié le mauvais numéro : avec exactement 3 bons, il reste à choisir le quatrième parmi les 11 non cochés.
    explanation: |
      Il y a $\binom{15}{4} = 1365$ tirages équiprobables. Parmi eux, $\binom{4}{3} \times 11 = 44$ donnent exactement 3 bons numéros, et un seul en donne 4. La probabilité vaut $\frac{45}{1365} = \frac{3}{91}$.
    check: \frac{\binom{4}{3} \times \binom{11}{1} + \binom{4}{4}}{\binom{15}{4}}
  - id: deux-equipes
    section: combinaisons
    points: 2
    prompt: |
      Dix amis se séparent en deux équipes de cinq. Les équipes n'ont ni nom ni couleur : seul compte qui joue avec qui. Combien de partages sont possibles ?
    right: $126$
    wrong:
      - choice: $252$
        mistake: |
          Chaque partage est compté deux fois : choisir cinq amis ou les cinq autres donne les mêmes équipes.
      - choice: $30240$
        mistake: |
          Tu as choisi cinq joueurs dans un ordre, qui ne joue ici aucun rôle.
      - choice: $1024$
        mistake: |
          Avec $2^{10}$, tu as compté toutes les parties du groupe, sans imposer cinq joueurs par équipe.
    explanation: |
      Fixons l'un des amis. Un partage est déterminé par ses 4 équipiers, choisis parmi les 9 autres : il y en a $\binom{9}{4} = 126$. C'est aussi la moitié de $\binom{10}{5}$.
    check:
      python: |
        from itertools import combinations
        amis = frozenset(range(10))
        print(len({frozenset([frozenset(c), amis - frozenset(c)]) for c in combinations(amis, 5)}))
