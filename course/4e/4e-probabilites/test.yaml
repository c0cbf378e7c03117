calculator: true
questions:
  - id: diviseur-de-trente-six
    section: calculer
    points: 1.5
    prompt: |
      On tire au hasard un jeton parmi 25 jetons numérotés de 1 à 25. Quelle est la probabilité que son numéro soit un diviseur de 36 ?
    right: $0,32$
    wrong:
      - choice: $0,36$
        mistake: |
          Tu as compté les neuf diviseurs de 36, mais aucun jeton ne porte le numéro 36.
      - choice: $0,28$
        mistake: |
          Il te manque un diviseur : n'oublie ni 1 ni 18.
      - choice: $0,08$
        mistake: |
          Tu as divisé les 8 issues favorables par 100. Il n'y a que 25 jetons.
    explanation: |
      Les issues favorables sont 1, 2, 3, 4, 6, 9, 12 et 18. La probabilité est $\frac{8}{25} = 0,32$.
    check:
      python: print(sum(36 % n == 0 for n in range(1, 26)) / 25)
  - id: contraire-douze-faces
    section: contraire
    points: 1.5
    prompt: |
      On lance un dé équilibré à 12 faces, numérotées de 1 à 12. On note $A$ l'évènement « obtenir plus de 7 ». Que vaut $P(\overline{A})$ ?
    right: $\frac{7}{12}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as pris « moins de 7 » pour contraire, en oubliant l'issue 7.
      - choice: $\frac{5}{12}$
        mistake: |
          C'est $P(A)$. La barre désigne l'évènement contraire.
      - choice: $\frac{12}{5}$
        mistake: |
          Tu as pris l'inverse de $P(A)$. Ce nombre dépasse 1 : ce n'est pas une probabilité.
    explanation: |
      $A$ est réalisé par 8, 9, 10, 11 et 12. Donc $P(\overline{A}) = 1 - \frac{5}{12} = \frac{7}{12}$.
    check: 1 - \frac{12 - 7}{12}
  - id: roue-angles
    section: issues-inegales
    points: 2
    prompt: |
      Sur cette roue équilibrée, la probabilité de chaque secteur est proportionnelle à son angle. Quelle est la probabilité de gagner un lot, quel qu'il soit ?
    figure: roue-lots
    right: 37,5 %
    wrong:
      - choice: 62,5 %
        mistake: |
          C'est la probabilité de ne rien gagner.
      - choice: 135 %
        mistake: |
          Tu as donné l'angle sans le diviser par 360. Une probabilité ne dépasse pas 100 %.
      - choice: 60 %
        mistake: |
          Tu as divisé par l'angle du secteur perdant, au lieu du tour complet.
    explanation: |
      Les secteurs gagnants couvrent $90 + 45 = 135$ degrés sur 360. La probabilité est $\frac{135}{360} = 0,375$, soit 37,5 %.
    check: \frac{90 + 45}{360}
  - id: tableau-velos
    section: passer-au-contraire
    points: 2
    prompt: |
      Un loueur choisit au hasard un vélo dans son stock.
      | Vélos | Ville | VTT |
      | Classiques | 26 | 18 |
      | Électriques | 24 | 12 |
      Quelle est la probabilité que ce vélo ne soit pas un VTT électrique ?
    right: $0,85$
    wrong:
      - choice: $0,15$
        mistake: |
          C'est la probabilité d'obtenir un VTT électrique. Il faut celle du contraire.
      - choice: $0,325$
        mistake: |
          Tu n'as gardé que les vélos de ville classiques. Les VTT classiques et les vélos de ville électriques conviennent aussi.
      - choice: $0,75$
        mistake: |
          Tu as compté 3 cases sur 4, mais elles n'ont pas le même effectif.
    explanation: |
      Il y a $26 + 18 + 24 + 12 = 80$ vélos, dont 12 VTT électriques. La probabilité du contraire est $1 - \frac{12}{80} = 0,85$.
    check: \frac{26 + 18 + 24}{26 + 18 + 24 + 12}
  - id: quatre-urnes
    section: comparer
    points: 2
    prompt: |
      On gagne en tirant au hasard une boule noire. Quelle urne faut-il choisir ?
      | Urne | A | B | C | D |
      | Noires | 3 | 18 | 9 | 14 |
      | Blanches | 5 | 32 | 11 | 21 |
    right: L'urne C
    wrong:
      - choice: L'urne A
        mistake: |
          Elle a le moins de boules blanches, mais la probabilité d'y gagner n'est que 0,375.
      - choice: L'urne B
        mistake: |
          Elle a le plus de boules noires, mais leur proportion, 0,36, est la plus faible.
      - choice: L'urne D
        mistake: |
          Tu as vu plus de boules noires que dans l'urne C, mais 14 sur 35 ne donnent que 0,4.
    explanation: |
      Les probabilités sont $\frac{3}{8} = 0,375$ pour A, $\frac{18}{50} = 0,36$ pour B, $\frac{9}{20} = 0,45$ pour C et $\frac{14}{35} = 0,4$ pour D. La plus grande est celle de l'urne C.
    check:
      claims:
        urne A: 3/8 = \max(3/8 ; 18/50 ; 9/20 ; 14/35)
        urne B: 18/50 = \max(3/8 ; 18/50 ; 9/20 ; 14/35)
        urne C: 9/20 = \max(3/8 ; 18/50 ; 9/20 ; 14/35)
        urne D: 14/35 = \max(3/8 ; 18/50 ; 9/20 ; 14/35)
  - id: trois-ecritures
    section: ecritures
    points: 2
    prompt: |
      Un distributeur donne une figurine : un dragon, un chevalier ou une fée. La probabilité d'obtenir un dragon est $\frac{1}{8}$, celle d'obtenir un chevalier est de 35 %. Quelle est celle d'obtenir une fée ?
    right: $0,525$
    wrong:
      - choice: $0,475$
        mistake: |
          C'est la probabilité de ne pas obtenir une fée.
      - choice: $0,57$
        mistake: |
          Tu as remplacé $\frac{1}{8}$ par 8 %. Or $1 \div 8 = 0,125$.
      - choice: $0,65$
        mistake: |
          Tu n'as retiré que la probabilité du chevalier.
    explanation: |
      On écrit tout sous forme décimale : $\frac{1}{8} = 0,125$ et 35 % vaut 0,35.
      La probabilité d'obtenir une fée est $1 - 0,125 - 0,35 = 0,525$.
    check:
      solve: \frac{1}{8} + \frac{35}{100} + x = 1
  - id: chocolats-restants
    section: calculer
    points: 2
    prompt: |
      Une boîte contenait 12 chocolats noirs, 10 au lait et 8 blancs. Gabin a mangé 3 chocolats noirs et 2 chocolats blancs. Sa sœur prend alors un chocolat au hasard. Quelle est la probabilité qu'il soit noir ?
    right: 36 %
    wrong:
      - choice: 30 %
        mistake: |
          Tu as divisé par l'ancien total, 30. Il reste bien 9 chocolats noirs, mais le total a lui aussi diminué.
      - choice: 40 %
        mistake: |
          Tu as oublié les chocolats mangés. Recompte les chocolats noirs et le total après le passage de Gabin.
      - choice: 48 %
        mistake: |
          Tu as gardé les 12 chocolats noirs du départ. Il n'en reste que 9 sur 25.
    explanation: |
      Il reste $12 - 3 = 9$ chocolats noirs sur $30 - 5 = 25$ chocolats. La probabilité est $\frac{9}{25} = 0,36$, soit 36 %.
    check: \frac{12 - 3}{12 + 10 + 8 - 3 - 2}
  - id: prevoir-les-lots
    section: frequences
    points: 2
    prompt: |
      À un jeu, on lance un dé équilibré à 8 faces, numérotées de 1 à 8. On perd si l'on obtient au plus 5 ; sinon, on gagne un lot. Combien de lots environ seront gagnés en 1 200 parties ?
    right: $450$
    wrong:
      - choice: $750$
        mistake: |
          C'est environ le nombre de parties perdues.
      - choice: $600$
        mistake: |
          Tu as compté une partie sur deux, ou rangé le 5 parmi les faces gagnantes. Or il fait perdre.
      - choice: $150$
        mistake: |
          Tu n'as compté qu'une face gagnante. Il y en a trois.
    explanation: |
      On gagne avec 6, 7 ou 8, donc avec la probabilité $\frac{3}{8}$. Sur un grand nombre de parties, la fréquence en est proche : environ $\frac{3}{8} \times 1 200 = 450$ lots seront gagnés.
    check: 1200 \times (1 - \frac{5}{8})
  - id: canards-gagnants
    section: passer-au-contraire
    points: 2.5
    prompt: |
      À la pêche aux canards, on attrape un canard au hasard. La probabilité qu'il soit gagnant est 0,3. Le bassin contient 42 canards perdants. Combien contient-il de canards gagnants ?
    right: $18$
    wrong:
      - choice: $60$
        mistake: |
          C'est le nombre total de canards. Il reste à retirer les perdants.
      - choice: $98$
        mistake: |
          Tu as associé les 42 perdants à la probabilité 0,3, qui est celle des gagnants.
      - choice: $14$
        mistake: |
          Tu as pris un tiers de 42. Les gagnants font trois dixièmes du total, et 42 n'est pas le total.
    explanation: |
      La probabilité de perdre est $1 - 0,3 = 0,7$. Les 42 perdants représentent 70 % des canards : il y en a $42 \div 0,7 = 60$ en tout.
      Le bassin contient $60 - 42 = 18$ canards gagnants.
    check:
      solve: x = 0,3(x + 42)
  - id: de-pipe
    section: issues-inegales
    points: 2.5
    prompt: |
      Un dé à six faces, numérotées de 1 à 6, est truqué. Les faces 1 à 5 ont toutes la même probabilité, et celle du 6 est trois fois plus grande. Quelle est la probabilité d'obtenir un nombre pair ?
    right: $\frac{5}{8}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as raisonné comme avec un dé équilibré. Trois faces sur six sont paires, mais il n'y a pas équiprobabilité.
      - choice: $\frac{5}{6}$
        mistake: |
          Tu as gardé $\frac{1}{6}$ pour les faces 1 à 5 : la somme des probabilités dépasserait 1.
      - choice: $\frac{3}{8}$
        mistake: |
          C'est la probabilité du 6 seul. Il faut ajouter celles du 2 et du 4.
    explanation: |
      On note $p$ la probabilité de la face 1. La somme des probabilités vaut 1, donc $5p + 3p = 1$ et $p = \frac{1}{8}$.
      La probabilité d'obtenir 2, 4 ou 6 est $\frac{1}{8} + \frac{1}{8} + \frac{3}{8} = \frac{5}{8}$.
    check: \frac{1 + 1 + 3}{1 + 1 + 1 + 1 + 1 + 3}
