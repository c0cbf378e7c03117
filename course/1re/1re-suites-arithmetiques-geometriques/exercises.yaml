- id: terme-arithmetique
  stars: 1
  statement: |
    La suite $(u_n)$ est arithmétique, de premier terme $u_0 = 50$ et de raison $-4$.
    Exprime $u_n$ en fonction de $n$, calcule $u_{15}$ et donne le sens de variation.
  hint: |
    Combien de fois ajoutes-tu la raison pour aller du rang $0$ au rang $n$ ?
  answer: |
    $u_n = 50 - 4n$ ; $u_{15} = -10$ ; strictement décroissante.
  solution: |
    Pour tout $n \in \N$, $u_n = u_0 + nr = 50 - 4n$.
    $$u_{15} = 50 - 4 \times 15 = -10$$
    La raison est strictement négative, donc la suite est strictement décroissante.
- id: terme-geometrique
  stars: 1
  statement: |
    La suite $(v_n)$ est géométrique, de premier terme $v_1 = 96$ et de raison $\frac{1}{2}$.
    Exprime $v_n$ en fonction de $n$, puis calcule $v_7$.
  hint: |
    Attention au rang du premier terme.
  answer: |
    $v_n = 96 \times \left(\frac{1}{2}\right)^{n-1}$ et $v_7 = 1,5$.
  solution: |
    La suite commence au rang $1$, donc pour tout $n \ge 1$ :
    $$v_n = 96 \times \left(\frac{1}{2}\right)^{n-1}$$
    $$v_7 = \frac{96}{2^6} = 1,5$$
- id: trois-situations
  stars: 1
  statement: |
    Donne la nature et la raison de la suite qui modélise chaque situation.
    a. Un loyer augmente de 2 % par an.
    b. Une cuve perd 15 L par heure.
    c. Une voiture perd 15 % de sa valeur par an.
  hint: |
    Demande-toi si c'est la quantité gagnée ou perdue qui est fixe, ou bien le taux.
  answer: |
    a. $q = 1,02$ ; b. $r = -15$ ; c. $q = 0,85$.
  solution: |
    a. On multiplie chaque année par $1 + 0,02$ : la suite est géométrique de raison $1,02$.
    b. On retire chaque heure la même quantité : la suite est arithmétique de raison $-15$.
    c. On multiplie chaque année par $1 - 0,15$ : la suite est géométrique de raison $0,85$.
- id: deux-termes
  stars: 2
  statement: |
    Une suite arithmétique $(u_n)$ vérifie $u_4 = 11$ et $u_{10} = 35$.
    a. Détermine sa raison et $u_0$.
    b. Le nombre $203$ est-il un terme de la suite ?
  hint: |
    Compte les raisons qui séparent les deux termes connus.
  answer: |
    $r = 4$, $u_0 = -5$ ; oui, $u_{52} = 203$.
  solution: |
    a. On a $u_{10} = u_4 + 6r$, soit $6r = 24$ et $r = 4$. Puis $u_0 = 11 - 4 \times 4 = -5$.
    b. L'équation $-5 + 4n = 203$ donne $n = 52$, qui est un entier naturel. Donc $203$ est le terme de rang $52$.
- id: deux-sommes
  stars: 2
  statement: |
    Calcule ces sommes de termes consécutifs d'une suite arithmétique ou géométrique.
    $$S = 7 + 12 + 17 + \dots + 102$$
    $$T = 5 + 10 + 20 + \dots + 640$$
  hint: |
    Pour compter les termes, cherche le rang du dernier en appelant $u_0$ le premier.
  answer: |
    $S = 1090$ et $T = 1275$.
  solution: |
    Pour $S$, la suite est arithmétique de raison $5$. Comme $102 = 7 + 19 \times 5$, il y a $20$ termes.
    $$S = 20 \times \frac{7 + 102}{2} = 1090$$
    Pour $T$, la suite est géométrique de raison $2$. Comme $640 = 5 \times 2^7$, il y a $8$ termes.
    $$T = 5 \times \frac{1 - 2^8}{1 - 2} = 1275$$
- id: balle
  stars: 2
  statement: |
    Une balle est lâchée de 256 cm. À chaque rebond, sa hauteur maximale diminue de 25 %. On note $h_n$ cette hauteur, en cm, après $n$ rebonds.
    a. Exprime $h_n$ en fonction de $n$.
    b. Complète le programme pour qu'il affiche le premier rang tel que $h_n < 100$. Qu'affiche-t-il ?
    ```python
    h = 256
    n = 0
    while ...:
        h = ...
        n = n + 1
    print(n)
    ```
  hint: |
    La boucle continue tant que l'objectif n'est pas atteint. Pour les calculs, retire un quart à chaque fois.
  answer: |
    $h_n = 256 \times 0,75^n$ ; le programme affiche 4.
  solution: |
    a. La suite est géométrique de raison $0,75$ et $h_0 = 256$, donc $h_n = 256 \times 0,75^n$.
    b. On écrit `while h >= 100:` puis `h = 0.75 * h`.
    Les hauteurs successives sont $192$, $144$, $108$ et $81$. Le programme affiche 4.
- id: medicament
  stars: 3
  statement: |
    Un patient reçoit 20 mg d'un médicament. Chaque jour, il élimine 20 % de la quantité présente, puis reçoit 10 mg. On note $u_n$ la masse présente, en mg, après $n$ jours.
    a. Exprime $u_{n+1}$ en fonction de $u_n$. Calcule $u_1$ et $u_2$.
    b. Démontre que la suite définie par $v_n = u_n - 50$ est géométrique.
    c. Exprime $u_n$ en fonction de $n$. La masse peut-elle atteindre 50 mg ?
    d. Étudie le sens de variation de $(u_n)$.
  hint: |
    Calcule $v_{n+1}$ en fonction de $u_n$, puis factorise par le coefficient de $u_n$.
  answer: |
    $u_n = 50 - 30 \times 0,8^n$ ; la masse croît sans atteindre 50 mg.
  solution: |
    a. On a $u_{n+1} = 0,8u_n + 10$, donc $u_1 = 26$ et $u_2 = 30,8$.
    b. Pour tout $n$, $v_{n+1} = 0,8u_n - 40 = 0,8(u_n - 50) = 0,8v_n$. La suite est géométrique de raison $0,8$, avec $v_0 = -30$.
    c. Ainsi $u_n = 50 - 30 \times 0,8^n$. Comme $0,8^n > 0$, on a toujours $u_n < 50$ : la masse n'atteint jamais 50 mg.
    d. Pour tout $n$, $u_{n+1} - u_n = 30 \times 0,8^n(1 - 0,8) = 6 \times 0,8^n$, qui est strictement positif. La suite est strictement croissante.
- id: gradins
  stars: 3
  statement: |
    Le premier rang d'un théâtre compte 12 places, et chaque rang en compte 4 de plus que le précédent. On note $p_n$ le nombre de places du rang $n$.
    a. Exprime $p_n$ en fonction de $n$.
    b. Démontre que les $n$ premiers rangs offrent $2n^2 + 10n$ places.
    c. Combien de rangs faut-il au minimum pour asseoir 600 personnes ? On donne $35^2 = 1225$.
  hint: |
    La dernière question est une inéquation du second degré : simplifie-la par $2$.
  answer: |
    $p_n = 4n + 8$ ; il faut 15 rangs.
  solution: |
    a. La suite est arithmétique de raison $4$ : $p_n = 12 + 4(n - 1) = 4n + 8$.
    b. La somme compte $n$ termes. Elle vaut $n \times \frac{12 + 4n + 8}{2} = 2n^2 + 10n$.
    c. L'inéquation $2n^2 + 10n \ge 600$ équivaut à $n^2 + 5n - 300 \ge 0$. Le discriminant vaut $1225$, et les racines sont $-20$ et $15$.
    Le trinôme est positif à l'extérieur des racines. Comme $n \ge 1$, il faut au minimum 15 rangs.
- id: carre-colorie
  stars: 3
  statement: |
    On colorie la moitié d'un carré d'aire $1$, puis, à chaque étape, la moitié de ce qui reste. On note $a_n$ l'aire coloriée à l'étape $n$, et $S_n = a_1 + \dots + a_n$.
    a. Donne la nature de $(a_n)$ et son terme général.
    b. Démontre que $S_n = 1 - \frac{1}{2^n}$ et conjecture sa limite.
    c. À partir de quelle étape plus de 99 % du carré est-il colorié ?
  figure: moities
  hint: |
    Pour c, traduis la condition par une inégalité sur $2^n$.
  answer: |
    $a_n = \frac{1}{2^n}$ ; la limite semble être $1$ ; à partir de l'étape 7.
  solution: |
    a. Après l'étape $n$, il reste une aire égale à $a_n$, dont on colorie la moitié. La suite est géométrique de raison $\frac{1}{2}$, avec $a_1 = \frac{1}{2}$ : $a_n = \frac{1}{2^n}$.
    b. La somme compte $n$ termes.
    $$S_n = 0,5 \times \frac{1 - 0,5^n}{1 - 0,5}$$
    Donc $S_n = 1 - \frac{1}{2^n}$. Comme $2^n$ devient très grand, la limite semble être $1$.
    c. La condition $S_n > 0,99$ équivaut à $2^n > 100$. Or $2^6 = 64$, $2^7 = 128$ et les puissances de $2$ croissent : c'est vrai à partir de l'étape 7.
