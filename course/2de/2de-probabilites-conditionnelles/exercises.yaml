- id: trois-phrases
  stars: 1
  statement: |
    On choisit au hasard un client d'une crêperie. $G$ est l'évènement « il prend une galette » et $D$ l'évènement « il prend un dessert ». Traduis chaque phrase par une probabilité.
    a. 48 % des clients prennent une galette et un dessert.
    b. 60 % de ceux qui prennent une galette prennent un dessert.
    c. Parmi ceux qui ne prennent pas de galette, 95 % prennent un dessert.
  hint: |
    Dans chaque phrase, cherche le groupe qui représente 100 %.
  parts:
    a:
      section: traduire
      right: $P(G \cap D) = 0,48$
      wrong:
        $P_G(D) = 0,48$: La phrase ne se limite pas à ceux qui prennent une galette.
        $P(G \cup D) = 0,48$: La réunion traduit un « ou ».
      nudge: Ces 48 % portent-ils sur tous les clients, ou sur un groupe ?
    b:
      right: $P_G(D) = 0,6$
      wrong:
        $P_D(G) = 0,6$: Tu as pris pour référence ceux qui prennent un dessert.
        $P(G \cap D) = 0,6$: Il faudrait que les 60 % portent sur tous les clients.
      nudge: Les mots « de ceux qui » annoncent la condition.
    c:
      right: $P_{\overline{G}}(D) = 0,95$
      wrong:
        $P_D(\overline{G}) = 0,95$: C'est le groupe dans lequel on se place qui va en indice.
        $P(\overline{G} \cap D) = 0,95$: « Parmi » restreint la population.
        $P_G(\overline{D}) = 0,95$: La négation porte sur la galette.
      nudge: Écris d'abord l'évènement qui suit le mot « parmi ».
  solution: |
    a. Le pourcentage porte sur tous les clients : $P(G \cap D) = 0,48$.
    b. Il porte sur ceux qui prennent une galette : $P_G(D) = 0,6$.
    c. Il porte sur ceux qui n'en prennent pas : $P_{\overline{G}}(D) = 0,95$.
- id: tirs-au-but
  stars: 1
  statement: |
    Un gardien a noté 80 tirs au but. On en choisit un au hasard. $G$ est l'évènement « il est tiré à gauche » et $A$ l'évènement « il est arrêté ».
    | | $A$ | $\overline{A}$ | Total |
    | $G$ | 12 | 36 | 48 |
    | $\overline{G}$ | 4 | 28 | 32 |
    | Total | 16 | 64 | 80 |
    Calcule $P(G \cap A)$, $P_G(A)$ et $P_A(G)$.
  hint: |
    Les trois quotients ont le même numérateur.
  parts:
    q1:
      section: dans-un-tableau
      ask: $P(G \cap A)$
      expected: 0,15
      check: 12/80
      nudge: Repère la case commune. Ici, on ne sait rien du tir choisi.
      wrong:
        0,65: C'est la probabilité de la réunion.
    q2:
      ask: $P_G(A)$
      expected: 0,25
      check: 12/48
      nudge: Ne regarde que la ligne des tirs à gauche.
      wrong:
        0,2: "C'est $P(A)$ : tu n'as pas utilisé la condition."
    q3:
      ask: $P_A(G)$
      expected: 0,75
      check: 12/16
      nudge: On sait que le tir est arrêté. Combien de tirs restent possibles ?
      wrong:
        0,25: 'Tu as divisé par les tirs à gauche : la condition est inversée.'
  solution: |
    Parmi les 80 tirs : $P(G \cap A) = \frac{12}{80} = 0,15$.
    Parmi les 48 tirs à gauche : $P_G(A) = \frac{12}{48} = 0,25$.
    Parmi les 16 tirs arrêtés : $P_A(G) = \frac{12}{16} = 0,75$.
- id: arbre-a-trous
  stars: 1
  statement: |
    Trouve les probabilités $x$, $y$ et $z$ de cet arbre, puis calcule $P(\overline{A} \cap B)$.
  figure: trois-inconnues
  hint: |
    Regarde les branches qui partent d'un même nœud.
  parts:
    q1:
      section: arbre
      ask: $x$, $y$ et $z$, dans cet ordre
      expected: 0,6 ; 0,85 ; 0,3
      check: (1 - 0,4 ; 1 - 0,15 ; 1 - 0,7)
      nudge: Que vaut la somme de deux branches issues du même nœud ?
      wrong:
        0,6 ; 0,25 ; 0,3: Les branches issues de $A$ totalisent 1, et non 0,4.
    q2:
      section: chemin
      ask: $P(\overline{A} \cap B)$
      expected: 0,18
      check: (1 - 0,4)(1 - 0,7)
      nudge: Suis le chemin qui passe par $\overline{A}$, puis par $B$.
      wrong:
        0,9: Le long d'un chemin, on multiplie.
  solution: |
    À chaque nœud, la somme vaut 1 : $x = 1 - 0,4 = 0,6$, $y = 1 - 0,15 = 0,85$ et $z = 1 - 0,7 = 0,3$.
    On multiplie le long du chemin : $P(\overline{A} \cap B) = 0,6 \times 0,3 = 0,18$.
- id: service-tennis
  stars: 2
  statement: |
    Au tennis, Célia réussit son premier service dans 65 % des cas. Quand elle le manque, elle réussit le second dans 80 % des cas. Manquer les deux est une double faute.
    a. Représente la situation par un arbre pondéré.
    b. Calcule la probabilité d'une double faute, puis celle de mettre la balle en jeu.
  hint: |
    Après un premier service réussi, l'arbre s'arrête.
  parts:
    a:
      section: construire
      criteria:
        - Le premier service porte 0,65 (réussi) et 0,35 (manqué).
        - Seule la branche « manqué » continue, avec 0,8 et 0,2.
      nudge: Dans quel cas Célia sert-elle une seconde fois ?
    b1:
      section: chemin
      ask: Une double faute
      expected: 0,07
      check: (1 - 0,65)(1 - 0,8)
      nudge: Suis le chemin des deux services manqués.
      wrong:
        0,2: Cette probabilité suppose le premier service déjà manqué.
        0,55: Tu as additionné les deux branches au lieu de les multiplier.
    b2:
      ask: La balle en jeu
      expected: 0,93
      check: 0,65 + 0,35 \times 0,8
      nudge: Quel est le seul cas où la balle n'est pas mise en jeu ?
      wrong:
        0,28: Tu as oublié le cas où le premier service est réussi.
  solution: |
    a. On note $R_1$ et $R_2$ les réussites du premier et du second service.
    ![](services)
    b. La double faute correspond au chemin du bas : $0,35 \times 0,2 = 0,07$. Mettre la balle en jeu est l'évènement contraire, de probabilité $1 - 0,07 = 0,93$.
- id: graines
  stars: 2
  statement: |
    Une graine de tournesol germe avec la probabilité 0,8. La probabilité qu'elle germe et donne une fleur est 0,6. Une graine qui ne germe pas ne fleurit jamais.
    a. Une graine vient de germer. Quelle est la probabilité qu'elle donne une fleur ?
    b. Une graine n'a pas donné de fleur. Quelle est la probabilité qu'elle ait pourtant germé ?
  hint: |
    Pour la seconde question, imagine 100 graines et compte celles qui restent sans fleur.
  parts:
    a:
      section: sachant-que
      expected: 0,75
      check: 0,6/0,8
      nudge: Rapporte les graines qui fleurissent à celles qui germent.
      wrong:
        0,48: "0,6 est déjà la probabilité de l'intersection : il ne faut pas multiplier."
    b:
      section: inverser
      expected: 0,5
      check: (0,8 - 0,6)/(1 - 0,6)
      nudge: Cherche la part des graines sans fleur, puis celle des graines qui germent sans fleurir.
      wrong:
        0,25: C'est la probabilité de ne pas fleurir sachant qu'elle a germé.
        0,2: C'est l'intersection. Rapporte-la aux graines sans fleur.
  solution: |
    a. Avec $G$ pour « germer » et $F$ pour « fleurir » : $P_G(F) = \frac{0,6}{0,8} = 0,75$.
    b. Sur 100 graines, 80 germent et 60 fleurissent. Il y en a 40 sans fleur, dont 20 ont germé : $P_{\overline{F}}(G) = \frac{20}{40} = 0,5$.
- id: delegues
  stars: 2
  statement: |
    Dans un groupe de 5 filles et 3 garçons, on tire au sort un porte-parole, puis, parmi les autres, son suppléant.
    a. Calcule la probabilité que ce soient deux garçons.
    b. Déduis-en la probabilité qu'au moins une fille soit désignée.
  hint: |
    Après le premier tirage, le groupe n'est plus le même.
  parts:
    a:
      section: sans-remise
      ask: La valeur exacte
      expected: 3/28
      check: \binom{3}{2}/\binom{8}{2}
      nudge: Une fois un garçon désigné, combien reste-t-il de garçons, et de personnes ?
      wrong:
        9/64: Le porte-parole ne peut pas être tiré une seconde fois.
    b:
      ask: La valeur exacte
      expected: 25/28
      check: 5/8 + 3/8 \times 5/7
      nudge: Quel est le contraire de « au moins une fille » ?
      wrong:
        5/14: C'est la probabilité de désigner deux filles. Une seule suffit.
  solution: |
    a. Le porte-parole est un garçon avec la probabilité $\frac{3}{8}$. Il reste alors 2 garçons sur 7 personnes.
    $$\frac{3}{8} \times \frac{2}{7} = \frac{3}{28}$$
    b. C'est l'évènement contraire : $1 - \frac{3}{28} = \frac{25}{28}$.
- id: portique
  stars: 3
  calculator: true
  statement: |
    À la sortie d'un magasin, 0,5 % des clients portent un antivol actif. Le portique sonne pour 98 % d'entre eux, et aussi pour 1 % des autres clients.
    a. Donne la sensibilité et la spécificité du portique.
    b. Dresse un tableau croisé pour 20 000 clients.
    c. Le portique sonne. Quelle est la probabilité, arrondie au centième, que ce soit une fausse alerte ?
  hint: |
    Commence par le nombre de clients qui portent un antivol. La dernière question ne concerne que les sonneries.
  parts:
    a1:
      section: tests
      ask: La sensibilité
      expected: 0,98
      unchecked: given by the statement
      nudge: Elle se lit parmi les clients qui portent un antivol.
      wrong:
        0,005: C'est la part des clients qui portent un antivol.
    a2:
      ask: La spécificité
      expected: 0,99
      check: 1 - 1/100
      nudge: Sans antivol, avec quelle probabilité le portique reste-t-il muet ?
      wrong:
        0,01: C'est la probabilité qu'il sonne à tort.
    b1:
      section: dans-un-tableau
      ask: 'Avec antivol : les effectifs « sonne », puis « muet »'
      expected: 98 ; 2
      check: (20000 \times 0,005 \times 0,98 ; 20000 \times 0,005 \times 0,02)
      nudge: Calcule 0,5 % des clients, puis partage ce groupe.
      wrong:
        980 ; 20: 0,5 % s'écrit 0,005, et non 0,05.
    b2:
      ask: 'Sans antivol : les effectifs « sonne », puis « muet »'
      expected: 199 ; 19701
      check: (20000 \times 0,995 \times 0,01 ; 20000 \times 0,995 \times 0,99)
      nudge: Retire d'abord du total les porteurs d'antivol.
      wrong:
        200 ; 19800: Tu as pris 1 % de tous les clients.
    c:
      section: inverser
      expected: 0,67
      round: 2
      check: \frac{0,995 \times 0,01}{0,995 \times 0,01 + 0,005 \times 0,98}
      nudge: "Compte toutes les sonneries : c'est ton dénominateur."
      wrong:
        0,01: C'est la probabilité de sonner sachant qu'il n'y a pas d'antivol.
        0,33: C'est la probabilité d'une vraie alerte.
  solution: |
    a. La sensibilité est 0,98 et la spécificité $1 - 0,01 = 0,99$.
    b. Il y a $0,005 \times 20 000 = 100$ clients avec antivol.
    | | Sonne | Muet | Total |
    | Antivol | 98 | 2 | 100 |
    | Sans | 199 | 19 701 | 19 900 |
    | Total | 297 | 19 703 | 20 000 |
    c. Parmi les 297 sonneries, 199 sont de fausses alertes : $\frac{199}{297} \approx 0,67$.
- id: deux-pieces
  stars: 3
  statement: |
    Sam lance deux pièces équilibrées, l'une de 1 € et l'autre de 2 €, sans te les montrer. Calcule la probabilité qu'il ait obtenu deux piles dans chacun des cas suivants.
    a. Tu lui demandes si la pièce de 1 € a donné pile, et il répond oui.
    b. Tu lui demandes si au moins une pièce a donné pile, et il répond oui.
  hint: |
    Écris les quatre issues, puis barre celles que chaque réponse rend impossibles.
  parts:
    a:
      section: sachant-que
      expected: 1/2
      check:
        python: |-
          kept = [a + b for a in 'PF' for b in 'PF' if a == 'P']
          print(kept.count('PP') / len(kept))
      nudge: Garde les issues où la pièce de 1 € donne pile.
      wrong:
        1/4: Tu n'as pas utilisé la réponse de Sam.
    b:
      ask: La valeur exacte
      expected: 1/3
      check:
        python: |-
          kept = [a + b for a in 'PF' for b in 'PF' if 'P' in a + b]
          print(kept.count('PP') / len(kept))
      nudge: Quelles issues cette réponse élimine-t-elle vraiment ?
      wrong:
        1/2: 'Tu ne sais pas quelle pièce a donné pile : PF et FP restent possibles.'
  solution: |
    En notant d'abord la pièce de 1 €, les quatre issues équiprobables sont PP, PF, FP et FF.
    a. Il reste PP et PF : la probabilité est $\frac{1}{2}$.
    b. Seule FF est écartée. Il reste PP, PF et FP : la probabilité est $\frac{1}{3}$. Cette information est moins précise, donc elle élimine moins d'issues.
- id: quand-egales
  stars: 3
  statement: |
    $A$ et $B$ sont deux évènements tels que $P(A \cap B) \ne 0$.
    a. Démontre que $P(A) \times P_A(B) = P(B) \times P_B(A)$.
    b. À quelle condition a-t-on $P_A(B) = P_B(A)$ ?
    c. Dans une ville, 10 % des habitants sont étudiants, 20 % roulent à vélo, et 60 % des étudiants roulent à vélo. Quelle proportion des cyclistes les étudiants représentent-ils ?
  hint: |
    Les deux produits calculent la même probabilité.
  parts:
    a:
      section: chemin
      criteria:
        - $P(A)$ et $P(B)$ ne sont pas nulles.
        - Par définition d'une probabilité conditionnelle, chaque membre vaut $P(A \cap B)$.
      nudge: Remplace chaque probabilité conditionnelle par un quotient.
    b:
      section: inverser
      right: $P(A) = P(B)$
      wrong:
        $P(A) + P(B) = 1$: Avec 0,3 et 0,7, les deux quotients auraient des dénominateurs différents.
        $P(A \cap B) = P(A)$: Cela donne $P_A(B) = 1$, sans rien imposer à $P_B(A)$.
      nudge: Quand deux quotients de même numérateur non nul sont-ils égaux ?
    c:
      expected: 30
      unit: '%'
      check:
        solve: 20x = 10 \times 60
      nudge: "Applique l'égalité de la question a : tu connais trois de ses quatre nombres."
      wrong:
        6: C'est la part des étudiants à vélo parmi tous les habitants.
        50: Tous les étudiants ne roulent pas à vélo.
  solution: |
    a. Comme $P(A \cap B) \ne 0$, ni $P(A)$ ni $P(B)$ n'est nulle. Par définition, chacun des deux produits vaut $P(A \cap B)$.
    b. Les quotients $\frac{P(A \cap B)}{P(A)}$ et $\frac{P(A \cap B)}{P(B)}$ ont le même numérateur non nul. Ils sont égaux si et seulement si $P(A) = P(B)$.
    c. Avec $E$ pour « étudiant » et $V$ pour « à vélo » : $0,1 \times 0,6 = 0,2 \times P_V(E)$. Donc $P_V(E) = 0,3$.
