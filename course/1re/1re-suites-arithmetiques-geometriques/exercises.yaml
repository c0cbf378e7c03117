- id: terme-arithmetique
  stars: 1
  statement: |
    La suite $(u_n)$ est arithmétique, de premier terme $u_0 = 50$ et de raison $-4$.
    Exprime $u_n$ en fonction de $n$, calcule $u_{15}$ et donne le sens de variation.
  hint: |
    Combien de fois ajoutes-tu la raison pour aller du rang $0$ au rang $n$ ?
  parts:
    q1:
      section: arithmetique
      ask: $u_n$
      expected: 50 - 4n
      check: 50 + n \times (-4)
      nudge: Ajoute $n$ fois la raison au premier terme.
      wrong:
        54 - 4n: 'La suite commence au rang 0 : il y a $n$ pas, et non $n - 1$.'
    q2:
      ask: $u_{15}$
      expected: -10
      check: 50 + 15 \times (-4)
      nudge: Prends $n = 15$ dans ton terme général.
      wrong:
        -6: Tu n'as ajouté que 14 fois la raison.
    q3:
      section: variations
      ask: La suite est…
      right: Décroissante
      nudge: Regarde le signe de la raison.
      wrong:
        Croissante: Le signe du premier terme ne donne pas le sens de variation.
        Non monotone: Les termes changent de signe, mais leur différence reste la même.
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
  parts:
    q1:
      section: geometrique
      ask: $v_n$
      expected: 96×(1/2)^(n - 1)
      check: \frac{96}{2^{n-1}}
      nudge: Combien de multiplications séparent le rang 1 du rang $n$ ?
      wrong:
        96×(1/2)^n: Pour $n = 1$, ta formule donne 48 au lieu de 96.
    q2:
      ask: $v_7$
      expected: 1,5
      check: 96 \times (\frac{1}{2})^{7-1}
      nudge: À chaque rang, le terme est divisé par 2.
      wrong:
        0,75: Tu as divisé sept fois. De $v_1$ à $v_7$, il y a six pas.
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
  parts:
    a1:
      section: modeliser
      ask: La nature
      right: Géométrique
      nudge: Le loyer gagne-t-il la même somme chaque année ?
      wrong:
        Arithmétique: Les 2 % portent sur un loyer qui change chaque année.
    a2:
      ask: La raison
      expected: 1,02
      check: 1 + \frac{2}{100}
      nudge: Cherche le coefficient multiplicateur de cette hausse.
      wrong:
        0,02: C'est le taux, sans le loyer de départ.
        1,2: Cela ferait une hausse de 20 %.
    b1:
      ask: La nature
      right: Arithmétique
      nudge: La perte dépend-elle de ce qui reste dans la cuve ?
      wrong:
        Géométrique: On retire un volume fixe, pas un pourcentage.
    b2:
      ask: La raison
      expected: -15
      check: (200 - 15) - 200
      nudge: Quel nombre ajoutes-tu au volume à chaque heure ?
      wrong:
        15: Avec cette raison, la cuve se remplirait.
    c1:
      ask: La nature
      right: Géométrique
      nudge: Ici, est-ce la somme perdue ou le taux qui reste fixe ?
      wrong:
        Arithmétique: La somme perdue diminue avec la valeur de la voiture.
    c2:
      ask: La raison
      expected: 0,85
      check: 1 - \frac{15}{100}
      nudge: Quelle part de sa valeur la voiture garde-t-elle ?
      wrong:
        0,15: C'est la part perdue.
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
  parts:
    a1:
      section: arithmetique
      ask: La raison
      expected: 4
      check: \frac{35 - 11}{10 - 4}
      nudge: Divise l'écart des termes par l'écart des rangs.
      wrong:
        24: Cet écart contient plusieurs raisons.
    a2:
      ask: $u_0$
      expected: -5
      check: 11 - 4 \times \frac{35 - 11}{10 - 4}
      nudge: Recule depuis $u_4$ jusqu'au rang 0.
      wrong:
        -1: "C'est $u_1$ : recule encore d'un rang."
    b:
      right: Oui
      nudge: 'Résous $u_n = 203$ : la solution est-elle un entier naturel ?'
      wrong:
        Non: Ce n'est pas 203 qui doit être un multiple de la raison, mais $203 - u_0$.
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
  parts:
    q1:
      section: calculer-somme
      ask: $S$
      expected: 1090
      check:
        python: print(sum(range(7, 103, 5)))
      nudge: Multiplie le nombre de termes par la moyenne des extrêmes.
      wrong:
        1035,5: Il y a 19 pas, donc un terme de plus.
        2180: Tu as oublié la division par 2.
    q2:
      ask: $T$
      expected: 1275
      check:
        python: print(sum(5*2**k for k in range(20) if 5*2**k <= 640))
      nudge: Écris 640 sous la forme $5 \times 2^n$ pour compter les termes.
      wrong:
        635: 'Il te manque le dernier terme : les exposants commencent à 0.'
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
  parts:
    a:
      section: modeliser
      expected: 256×0,75^n
      check: 256 \times (1 - \frac{25}{100})^n
      nudge: Par quel nombre la hauteur est-elle multipliée à chaque rebond ?
      wrong:
        256×0,25^n: La raison est la part de hauteur conservée.
        256 - 64n: La perte ne vaut 64 cm qu'au premier rebond.
    b1:
      section: seuil
      ask: La condition de la boucle
      right: '`h >= 100`'
      nudge: Écris le contraire de la condition d'arrêt.
      wrong:
        '`h < 100`': 'Cette condition est fausse dès le départ : la boucle ne tournerait pas.'
        '`n < 100`': Le seuil porte sur la hauteur, pas sur le rang.
    b2:
      ask: L'instruction dans la boucle
      right: '`h = 0.75 * h`'
      nudge: Un tour de boucle représente un rebond.
      wrong:
        '`h = 0.25 * h`': Tu gardes la part perdue.
        '`h = h - 0.25`': Tu retires 0,25 cm, et non 25 % de la hauteur.
    b3:
      ask: Le nombre affiché
      expected: 4
      check:
        python: print(next(n for n in range(50) if 256 * 0.75**n < 100))
      nudge: Calcule les hauteurs successives jusqu'à passer sous le seuil.
      wrong:
        81: C'est la hauteur atteinte. Le programme affiche `n`.
        3: Après trois rebonds, la balle monte encore à 108 cm.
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
  parts:
    a1:
      section: modeliser
      ask: La relation de récurrence
      right: $u_{n+1} = 0,8u_n + 10$
      nudge: "Suis l'ordre de la journée : l'élimination, puis la dose."
      wrong:
        $u_{n+1} = 0,2u_n + 10$: Tu as gardé la part éliminée.
        $u_{n+1} = 0,8(u_n + 10)$: La nouvelle dose arrive après l'élimination.
    a2:
      ask: $u_1$, puis $u_2$
      expected: 26 ; 30,8
      check: (0,8 \times 20 + 10 ; 0,8(0,8 \times 20 + 10) + 10)
      nudge: La masse de départ est $u_0 = 20$.
      wrong:
        26 ; 32: Le deuxième jour, les 20 % portent sur $u_1$.
    b1:
      section: auxiliaire
      ask: La démonstration
      criteria:
        - On obtient $v_{n+1} = 0,8u_n - 40$.
        - En factorisant, $v_{n+1} = 0,8(u_n - 50) = 0,8v_n$.
      nudge: Pars de $v_{n+1} = u_{n+1} - 50$.
    b2:
      ask: La raison, puis $v_0$
      expected: 0,8 ; -30
      check: (\frac{26 - 50}{20 - 50} ; 20 - 50)
      nudge: La définition de $v_n$ donne le premier terme à partir de $u_0$.
      wrong:
        0,8 ; 20: Tu as donné $u_0$ à la place de $v_0$.
    c1:
      ask: $u_n$
      expected: 50 - 30×0,8^n
      check: 20 \times 0,8^n + 10 \times \frac{1 - 0,8^n}{1 - 0,8}
      nudge: Écris le terme général de $(v_n)$, puis reviens à $u_n$.
      wrong:
        -30×0,8^n: C'est $v_n$.
    c2:
      ask: La masse peut-elle atteindre 50 mg ?
      right: Non
      nudge: Le terme $v_n$ peut-il s'annuler ?
      wrong:
        Oui: La masse s'en rapproche, mais $0,8^n$ n'est jamais nul.
    d:
      section: variations
      ask: La suite est…
      right: Croissante
      nudge: Factorise $u_{n+1} - u_n$ pour lire son signe.
      wrong:
        Décroissante: La puissance décroît, mais un nombre négatif la multiplie.
        Non monotone: La différence de deux termes consécutifs garde le même signe.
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
  parts:
    a:
      section: arithmetique
      expected: 4n + 8
      check: 12 + 4(n - 1)
      nudge: Le premier terme est ici $p_1$.
      wrong:
        4n + 12: Ta formule donne 16 places au premier rang.
    b:
      section: somme-arithmetique
      criteria:
        - On additionne $n$ termes d'une suite arithmétique, de $12$ à $4n + 8$.
        - La somme vaut $n \times \frac{12 + 4n + 8}{2} = 2n^2 + 10n$.
      nudge: Repère le premier terme, le dernier et le nombre de termes.
    c:
      section: calculer-somme
      expected: 15
      unit: rangs
      check:
        python: print(next(n for n in range(99) if sum(12 + 4*k for k in range(n)) >= 600))
      nudge: Compare à 600 la somme de la question b.
      wrong:
        148: Tu as cherché un rang qui aurait 600 places à lui seul.
        16: Avoir exactement 600 places suffit.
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
  parts:
    a1:
      section: reconnaitre
      ask: La nature de la suite
      right: Géométrique
      nudge: Écris les trois premières aires, et compare-les.
      wrong:
        Arithmétique: Les différences $a_2 - a_1$ et $a_3 - a_2$ ne sont pas égales.
    a2:
      section: geometrique
      ask: $a_n$
      expected: (1/2)^n
      check: \frac{1}{2} \times 0,5^{n-1}
      nudge: Pars de $a_1$ et compte les étapes jusqu'au rang $n$.
      wrong:
        (1/2)^(n + 1): Le premier terme est $a_1$, pas $a_0$.
    b1:
      section: somme-geometrique
      ask: La démonstration
      criteria:
        - La somme compte $n$ termes, de premier terme $0,5$ et de raison $0,5$.
        - On simplifie $0,5 \times \frac{1 - 0,5^n}{1 - 0,5}$.
      nudge: Applique la formule d'une somme géométrique, en comptant bien ses termes.
    b2:
      ask: La limite conjecturée
      expected: 1
      keys: + ∞
      check: \lim_{x \to +\infty} (1 - \frac{1}{2^x})
      nudge: Que devient la partie blanche du carré ?
      wrong:
        0: C'est la limite de l'aire qui reste blanche.
    c:
      section: seuil
      ask: Le numéro de l'étape
      expected: 7
      check:
        python: print(next(n for n in range(50) if 1 - 1/2**n > 0.99))
      nudge: Il doit rester moins d'un centième du carré.
      wrong:
        6: Il reste alors $\frac{1}{64}$ du carré, soit plus de 1 %.
  solution: |
    a. Après l'étape $n$, il reste une aire égale à $a_n$, dont on colorie la moitié. La suite est géométrique de raison $\frac{1}{2}$, avec $a_1 = \frac{1}{2}$ : $a_n = \frac{1}{2^n}$.
    b. La somme compte $n$ termes.
    $$S_n = 0,5 \times \frac{1 - 0,5^n}{1 - 0,5}$$
    Donc $S_n = 1 - \frac{1}{2^n}$. Comme $2^n$ devient très grand, la limite semble être $1$.
    c. La condition $S_n > 0,99$ équivaut à $2^n > 100$. Or $2^6 = 64$, $2^7 = 128$ et les puissances de $2$ croissent : c'est vrai à partir de l'étape 7.
