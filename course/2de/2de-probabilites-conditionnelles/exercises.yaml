- id: trois-phrases
  stars: 1
  statement: |
    On choisit au hasard un client d'une crêperie. $G$ est l'évènement « il prend une galette » et $D$ l'évènement « il prend un dessert ». Traduis chaque phrase par une probabilité.
    a. 48 % des clients prennent une galette et un dessert.
    b. 60 % de ceux qui prennent une galette prennent un dessert.
    c. Parmi ceux qui ne prennent pas de galette, 95 % prennent un dessert.
  hint: |
    Dans chaque phrase, cherche le groupe qui représente 100 %.
  answer: |
    a. $P(G \cap D) = 0,48$ ; b. $P_G(D) = 0,6$ ; c. $P_{\overline{G}}(D) = 0,95$.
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
  answer: |
    0,15 ; 0,25 ; 0,75.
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
  answer: |
    $x = 0,6$ ; $y = 0,85$ ; $z = 0,3$ ; $P(\overline{A} \cap B) = 0,18$.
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
  answer: |
    Double faute : 0,07 ; balle en jeu : 0,93.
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
  answer: |
    a. 0,75 ; b. 0,5.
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
  answer: |
    a. $\frac{3}{28}$ ; b. $\frac{25}{28}$.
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
  answer: |
    a. 0,98 et 0,99 ; b. 98 vraies alertes et 199 fausses ; c. environ 0,67.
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
  answer: |
    a. $\frac{1}{2}$ ; b. $\frac{1}{3}$.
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
  answer: |
    a. Les deux membres valent $P(A \cap B)$ ; b. $P(A) = P(B)$ ; c. 30 %.
  solution: |
    a. Comme $P(A \cap B) \ne 0$, ni $P(A)$ ni $P(B)$ n'est nulle. Par définition, chacun des deux produits vaut $P(A \cap B)$.
    b. Les quotients $\frac{P(A \cap B)}{P(A)}$ et $\frac{P(A \cap B)}{P(B)}$ ont le même numérateur non nul. Ils sont égaux si et seulement si $P(A) = P(B)$.
    c. Avec $E$ pour « étudiant » et $V$ pour « à vélo » : $0,1 \times 0,6 = 0,2 \times P_V(E)$. Donc $P_V(E) = 0,3$.
