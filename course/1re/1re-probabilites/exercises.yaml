- id: completer-arbre
  stars: 1
  statement: |
    Complète l'arbre, puis calcule $P(A \cap B)$ et $P(B)$.
  figure: a-completer
  hint: |
    Les probabilités des branches issues d'un même nœud ont pour somme 1.
  parts:
    q1:
      section: conditionnelles
      ask: $P(\overline{A})$, $P_A(\overline{B})$, puis $P_{\overline{A}}(B)$
      expected: 0,8 ; 0,1 ; 0,4
      check: (1 - 0,2 ; 1 - 0,9 ; 1 - 0,6)
      nudge: À chaque nœud, cherche ce qui manque à la branche connue pour faire 1.
    q2:
      ask: $P(A \cap B)$
      expected: 0,18
      check: 0,2 \times 0,9
      nudge: Suis le chemin qui passe par $A$, puis par $B$.
      wrong:
        0,9: C'est le poids de la seconde branche seulement.
    q3:
      section: totales
      ask: $P(B)$
      expected: 0,5
      check: 0,2 \times 0,9 + (1 - 0,2)(1 - 0,6)
      nudge: Repère tous les chemins qui finissent en $B$.
      wrong:
        0,66: La branche qui porte 0,6 mène à $\overline{B}$.
  solution: |
    Il manque $P(\overline{A}) = 0,8$, $P_A(\overline{B}) = 0,1$ et $P_{\overline{A}}(B) = 0,4$.
    On a $P(A \cap B) = 0,2 \times 0,9 = 0,18$.
    Comme $A$ et $\overline{A}$ forment une partition, $P(B) = 0,18 + 0,8 \times 0,4 = 0,5$.
- id: de-independance
  stars: 1
  statement: |
    On lance un dé équilibré à six faces. On note $A$ : « le résultat est pair », $B$ : « il vaut au moins 5 » et $C$ : « il vaut au moins 4 ». L'évènement $A$ est-il indépendant de $B$ ? de $C$ ?
  hint: |
    Écris les issues de chaque intersection.
  parts:
    q1:
      section: tester
      ask: $A$ et $B$ sont-ils indépendants ?
      right: Oui
      nudge: Compare $P(A \cap B)$ au produit $P(A) \times P(B)$.
      wrong:
        Non: "Avoir une issue commune n'empêche pas l'indépendance : fais le calcul."
    q2:
      ask: $A$ et $C$ sont-ils indépendants ?
      right: Non
      nudge: Parmi les résultats 4, 5 et 6, la part des nombres pairs est-elle encore la moitié ?
      wrong:
        Oui: $A \cap C$ contient deux issues. Compare sa probabilité au produit.
  solution: |
    $A \cap B = \{6\}$ a pour probabilité $\frac{1}{6}$, et $P(A) \times P(B) = \frac{1}{2} \times \frac{1}{3} = \frac{1}{6}$. Donc $A$ et $B$ sont indépendants.
    $A \cap C = \{4 ; 6\}$ a pour probabilité $\frac{1}{3}$, alors que $P(A) \times P(C) = \frac{1}{4}$. Donc $A$ et $C$ ne le sont pas.
- id: reveils
  stars: 1
  statement: |
    Hugo règle deux réveils qui fonctionnent de façon indépendante. Le premier sonne avec la probabilité $0,9$, le second avec la probabilité $0,8$. Calcule la probabilité que les deux sonnent, puis qu'au moins un sonne.
  hint: |
    Pour la seconde question, décris l'évènement contraire.
  parts:
    q1:
      section: deux-epreuves
      ask: Les deux sonnent
      expected: 0,72
      check: 0,9 \times 0,8
      nudge: Quelle opération traduit « et » pour deux évènements indépendants ?
      wrong:
        1,7: Tu as additionné. Une probabilité ne dépasse pas 1.
    q2:
      ask: Au moins un sonne
      expected: 0,98
      check: 1 - (1 - 0,9)(1 - 0,8)
      nudge: Calcule d'abord la probabilité que les deux restent muets.
      wrong:
        0,26: Tu as écarté le cas où les deux sonnent.
        0,28: Tu as pris le contraire de « les deux sonnent ».
  solution: |
    Par indépendance, les deux sonnent avec la probabilité $0,9 \times 0,8 = 0,72$.
    Aucun ne sonne avec la probabilité $0,1 \times 0,2 = 0,02$. Au moins un sonne donc avec la probabilité $1 - 0,02 = 0,98$.
- id: courriels
  stars: 2
  statement: |
    Parmi les courriels reçus par Awa, 20 % sont indésirables. Son filtre bloque 90 % des indésirables et 5 % des autres. On choisit un courriel au hasard.
    a. Calcule la probabilité qu'il soit bloqué.
    b. Il est bloqué. Quelle est la probabilité qu'il soit indésirable ?
  hint: |
    Au premier niveau de l'arbre, place la nature du courriel.
  parts:
    a:
      section: appliquer
      expected: 0,22
      check: 0,2 \times 0,9 + 0,8 \times 0,05
      nudge: 'Un courriel bloqué est indésirable ou non : additionne ces deux chemins.'
      wrong:
        0,95: Tu as additionné les taux sans les pondérer.
        0,18: Le filtre bloque aussi des courriels ordinaires.
    b:
      section: inverser
      ask: La valeur exacte
      expected: 9/11
      check: \frac{0,2 \times 0,9}{0,2 \times 0,9 + 0,8 \times 0,05}
      nudge: Quelle part des courriels bloqués vient du chemin « indésirable » ?
      wrong:
        0,9: C'est la probabilité qu'il soit bloqué sachant qu'il est indésirable.
  solution: |
    Notons $I$ : « indésirable » et $B$ : « bloqué ».
    a. $I$ et $\overline{I}$ forment une partition. D'après la formule des probabilités totales, $P(B) = 0,2 \times 0,9 + 0,8 \times 0,05 = 0,22$.
    b. $P_B(I) = \frac{P(I \cap B)}{P(B)} = \frac{0,18}{0,22} = \frac{9}{11}$.
- id: graines
  stars: 2
  statement: |
    On sème trois graines. Chacune germe avec la probabilité $\frac{3}{4}$, indépendamment des autres. Calcule la probabilité qu'exactement deux germent, puis qu'au moins deux germent.
  hint: |
    Dessine l'arbre. Quelle graine peut être celle qui ne germe pas ?
  parts:
    q1:
      section: bernoulli
      ask: Exactement deux, en valeur exacte
      expected: 27/64
      check: 3 \times (\frac{3}{4})^2 \times \frac{1}{4}
      nudge: Calcule la probabilité d'un chemin à deux succès, puis compte ces chemins.
      wrong:
        9/64: Tu n'as compté qu'un chemin. L'échec a trois places possibles.
    q2:
      ask: Au moins deux, en valeur exacte
      expected: 27/32
      check: 3 \times (\frac{3}{4})^2 \times \frac{1}{4} + (\frac{3}{4})^3
      nudge: Quel chemin faut-il ajouter à ceux que tu viens de compter ?
      wrong:
        63/64: C'est la probabilité qu'au moins une graine germe.
  solution: |
    On répète trois fois, de façon indépendante, une épreuve dont le succès est « la graine germe ».
    Les chemins SSE, SES et ESS donnent $3 \times \left(\frac{3}{4}\right)^2 \times \frac{1}{4} = \frac{27}{64}$.
    Pour « au moins deux », on ajoute SSS, de probabilité $\left(\frac{3}{4}\right)^3 = \frac{27}{64}$. On obtient $\frac{54}{64} = \frac{27}{32}$.
- id: reunion
  stars: 2
  statement: |
    On donne $P(A) = 0,4$ et $P(A \cup B) = 0,7$. Calcule $P(B)$ :
    a. si $A$ et $B$ sont incompatibles ;
    b. si $A$ et $B$ sont indépendants.
  hint: |
    Pose $x = P(B)$ et exprime $P(A \cap B)$ dans chaque cas.
  parts:
    a:
      section: independance
      expected: 0,3
      check:
        solve: 0,4 + x = 0,7
      nudge: Que devient la formule de la réunion quand l'intersection est vide ?
    b:
      expected: 0,5
      check:
        solve: 0,4 + x - 0,4x = 0,7
      nudge: Remplace la probabilité de l'intersection par un produit, puis résous l'équation.
      wrong:
        1,75: Le produit donne la probabilité de l'intersection, pas celle de la réunion.
        0,3: Cette fois, l'intersection n'est pas vide.
  solution: |
    Avec $x = P(B)$, on a $0,7 = 0,4 + x - P(A \cap B)$.
    a. Ici $P(A \cap B) = 0$, donc $x = 0,3$.
    b. Ici $P(A \cap B) = 0,4x$, donc $0,6x = 0,3$ et $x = 0,5$.
- id: sondage
  stars: 3
  statement: |
    Pour un sondage discret, chaque personne lance un dé équilibré en secret. Si elle obtient 1 ou 2, elle répond « oui ». Sinon, elle répond sincèrement à la question « Avez-vous déjà fraudé dans le bus ? ». On note $p$ la proportion de fraudeurs et on interroge une personne au hasard.
    a. Exprime en fonction de $p$ la probabilité qu'elle réponde « oui ».
    b. Cette probabilité vaut $\frac{1}{2}$. Calcule $p$.
    c. Une personne a répondu « oui ». Quelle est la probabilité qu'elle ait fraudé ?
  hint: |
    Commence l'arbre par le dé. Pour la dernière question, que répond toujours un fraudeur ?
  parts:
    a:
      section: appliquer
      expected: 1/3 + 2p/3
      check: \frac{2}{6} + \frac{4}{6}p
      nudge: Un « oui » est soit imposé par le dé, soit sincère.
      wrong:
        1/3 + p: "La réponse n'est sincère que pour quatre faces du dé : pondère $p$."
    b:
      expected: 1/4
      check:
        solve: \frac{2}{6} + \frac{4}{6}p = \frac{1}{2}
      nudge: Écris une équation avec ton expression, puis isole $p$.
      wrong:
        1/6: Il reste à diviser par le coefficient de $p$.
    c:
      section: inverser
      expected: 1/2
      check: \frac{(0,5 - \frac{2}{6}) \div \frac{4}{6}}{0,5}
      nudge: Un fraudeur dit « oui » quel que soit le dé. Que vaut alors la probabilité de l'intersection ?
      wrong:
        1/3: Tu as oublié les fraudeurs à qui le dé impose de dire « oui ».
  solution: |
    Notons $D$ : « le dé donne 1 ou 2 », $O$ : « répondre oui » et $F$ : « avoir fraudé ». Le dé est indépendant de $F$.
    a. $D$ et $\overline{D}$ forment une partition, donc $P(O) = \frac{1}{3} \times 1 + \frac{2}{3}p$.
    b. $\frac{2}{3}p = \frac{1}{2} - \frac{1}{3} = \frac{1}{6}$, donc $p = \frac{1}{4}$.
    c. Un fraudeur répond toujours « oui », donc $P(F \cap O) = P(F) = \frac{1}{4}$. Ainsi $P_O(F) = \frac{1}{4} \div \frac{1}{2} = \frac{1}{2}$.
- id: festival
  stars: 3
  statement: |
    Dans un festival, 50 % des visiteurs viennent en train, 30 % en voiture et les autres à vélo. On sait que 40 % des visiteurs venus en train campent, ainsi que 20 % de ceux venus en voiture. En tout, 40 % des visiteurs campent. On en choisit un au hasard.
    a. Quelle est la probabilité qu'il campe sachant qu'il est venu à vélo ?
    b. « Venir en train » et « camper » sont-ils indépendants ?
    c. On choisit trois visiteurs, ce que l'on assimile à des tirages avec remise. Quelle est la probabilité qu'au moins un campe ?
  hint: |
    Écris la formule des probabilités totales avec une inconnue sur une branche.
  parts:
    a:
      section: totales
      expected: 0,7
      check:
        solve: 0,5 \times 0,4 + 0,3 \times 0,2 + 0,2x = 0,4
      nudge: Retire du total des campeurs ceux du train et de la voiture.
      wrong:
        0,14: C'est la probabilité de « vélo et camping ». Divise par celle du vélo.
    b:
      section: tester
      right: Oui
      nudge: Savoir qu'un visiteur a pris le train change-t-il sa probabilité de camper ?
      wrong:
        Non: Compare la part des campeurs dans le train et dans tout le festival.
    c:
      section: bernoulli
      expected: 0,784
      check: 1 - (1 - 0,4)^3
      nudge: Passe par l'évènement « aucun des trois ne campe ».
      wrong:
        0,216: C'est la probabilité que personne ne campe.
        0,432: Tu n'as compté que les cas à un seul campeur.
  solution: |
    a. Notons $x$ cette probabilité. Les trois moyens de transport forment une partition, donc $0,5 \times 0,4 + 0,3 \times 0,2 + 0,2x = 0,4$. Ainsi $0,2x = 0,14$ et $x = 0,7$.
    b. La probabilité de camper sachant qu'on est venu en train vaut $0,4$, comme celle de camper. Ces évènements sont indépendants.
    c. Les tirages sont indépendants. Personne ne campe avec la probabilité $0,6^3 = 0,216$. La probabilité cherchée est $1 - 0,216 = 0,784$.
- id: transmission
  stars: 3
  statement: |
    Un capteur envoie un bit, 0 ou 1. À chaque envoi, ce bit est inversé avec la probabilité $0,1$, indépendamment des autres envois. Par sécurité, le capteur envoie trois fois le même bit, et le récepteur garde la valeur majoritaire.
    a. Calcule la probabilité qu'exactement deux envois soient inversés.
    b. Calcule la probabilité que le récepteur se trompe.
    c. Les trois bits reçus sont identiques. Quelle est la probabilité qu'ils soient faux ?
  hint: |
    Combien faut-il d'inversions pour tromper la majorité ?
  parts:
    a:
      section: bernoulli
      expected: 0,027
      check: 3 \times 0,1^2 \times 0,9
      nudge: Lequel des trois envois peut rester intact ? Compte les chemins.
      wrong:
        0,009: C'est la probabilité d'un seul des chemins.
    b:
      expected: 0,028
      check: 3 \times 0,1^2 \times 0,9 + 0,1^3
      nudge: Liste les nombres d'inversions qui donnent une majorité fausse.
      wrong:
        0,027: Trois inversions trompent aussi le récepteur.
        0,271: Une seule inversion ne trompe pas la majorité.
    c:
      section: inverser
      ask: La valeur exacte
      expected: 1/730
      check: \frac{0,1^3}{0,1^3 + 0,9^3}
      nudge: Deux chemins donnent trois bits identiques. Quelle est la part du mauvais ?
      wrong:
        0,001: Il reste à diviser par la probabilité de trois bits identiques.
        1/729: Le dénominateur doit compter les deux chemins.
  solution: |
    a. Trois chemins de l'arbre ont exactement deux inversions : $3 \times 0,1^2 \times 0,9 = 0,027$.
    b. Le récepteur se trompe s'il y a deux ou trois inversions : $0,027 + 0,1^3 = 0,028$. C'est moins que $0,1$, le risque d'un envoi unique.
    c. Les bits sont identiques s'il y a zéro ou trois inversions, avec la probabilité $0,9^3 + 0,1^3 = 0,73$. La probabilité cherchée est $\frac{0,001}{0,73} = \frac{1}{730}$.
