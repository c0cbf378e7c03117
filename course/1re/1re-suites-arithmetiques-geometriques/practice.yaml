calculator: false
questions:
  - id: rang-huit
    section: arithmetique
    prompt: |
      Une suite arithmétique a pour premier terme $u_0 = 6$ et pour raison $5$. Que vaut $u_8$ ?
    right: $46$
    wrong:
      - choice: $41$
        mistake: |
          De $u_0$ à $u_8$, on ajoute huit fois la raison, pas sept.
      - choice: $53$
        mistake: |
          Tu as échangé le premier terme et la raison.
      - choice: $40$
        mistake: |
          Il manque le premier terme.
    explanation: |
      On applique $u_n = u_0 + nr$ : $u_8 = 6 + 8 \times 5 = 46$.
    check:
      python: |
        print(6 + sum(5 for k in range(8)))
  - id: raison-hausse
    section: geometrique
    prompt: |
      Une population augmente de 4 % par an. Quelle est la raison de la suite géométrique qui la modélise ?
    right: $1,04$
    wrong:
      - choice: $0,04$
        mistake: |
          Ce nombre ne donne que l'augmentation, sans la population déjà présente.
      - choice: $1,4$
        mistake: |
          Ce coefficient correspond à une hausse de 40 %.
      - choice: $0,96$
        mistake: |
          Ce coefficient correspond à une baisse de 4 %.
    explanation: |
      Augmenter de 4 %, c'est multiplier par $1 + \frac{4}{100} = 1,04$.
    check:
      value: |
        1 + \frac{4}{100}
  - id: rang-trois
    section: geometrique
    prompt: |
      Une suite géométrique a pour premier terme $u_0 = 2$ et pour raison $3$. Que vaut $u_3$ ?
    right: $54$
    wrong:
      - choice: $216$
        mistake: |
          L'exposant porte sur la raison seule, pas sur le premier terme.
      - choice: $11$
        mistake: |
          Tu as ajouté la raison au lieu de multiplier par elle.
      - choice: $18$
        mistake: |
          Tu as donné $u_2$, ou calculé $3 \times 3$ pour $3^3$. Il faut multiplier trois fois par $3$.
    explanation: |
      On applique $u_n = u_0 \times q^n$ : $u_3 = 2 \times 27 = 54$.
    check:
      value: |
        2 \times 3^3
  - id: raison-graphique
    section: variations
    prompt: |
      Voici les premiers termes d'une suite arithmétique. Quelle est sa raison ?
    figure: points-alignes
    right: $-2$
    wrong:
      - choice: $2$
        mistake: |
          Tu as soustrait dans le mauvais ordre. Les termes diminuent : la raison est négative.
      - choice: $9$
        mistake: |
          C'est le premier terme, $u_0$.
      - choice: $-\frac{1}{2}$
        mistake: |
          Tu as divisé l'écart des rangs par l'écart des termes.
    explanation: |
      On lit $u_0 = 9$ et $u_1 = 7$, donc $r = 7 - 9 = -2$.
    unchecked: read on the figure
  - id: depart-un
    section: arithmetique
    prompt: |
      Une suite arithmétique a pour premier terme $u_1 = 9$ et pour raison $2$. Quel est son terme général ?
    right: $2n + 7$
    wrong:
      - choice: $2n + 9$
        mistake: |
          La suite commence au rang $1$ : on ajoute $n - 1$ raisons, et non $n$.
      - choice: $2n + 8$
        mistake: |
          Dans $2(n - 1)$, le facteur $2$ multiplie aussi $-1$.
      - choice: $9 \times 2^{n-1}$
        mistake: |
          C'est la formule d'une suite géométrique.
    explanation: |
      On a $u_n = 9 + 2(n - 1) = 2n + 7$. Pour $n = 1$, on retrouve bien $9$.
    check:
      value: |
        9 + 2(n - 1)
  - id: laquelle-geometrique
    section: reconnaitre
    prompt: |
      Lequel de ces termes généraux définit sur $\N$ une suite géométrique ?
    right: $\frac{3}{4^n}$
    wrong:
      - choice: $4n + 3$
        mistake: |
          Ici, on ajoute $4$ à chaque rang : la suite est arithmétique.
      - choice: $4^n + 3$
        mistake: |
          Tu as vu $n$ en exposant, mais les termes $4$, $7$ et $19$ n'ont pas un quotient constant.
      - choice: $3n^4$
        mistake: |
          Le rang doit être en exposant. Ici, $u_0 = 0$ et $u_1 = 3$ : aucune raison ne convient.
    explanation: |
      On peut écrire $\frac{3}{4^n} = 3 \times \left(\frac{1}{4}\right)^n$ : la suite est géométrique de raison $\frac{1}{4}$.
    unchecked: nature of four sequences
  - id: quarante-entiers
    section: somme-arithmetique
    prompt: |
      Que vaut la somme $1 + 2 + 3 + \dots + 40$ ?
    right: $820$
    wrong:
      - choice: $1640$
        mistake: |
          Il reste à diviser par $2$.
      - choice: $780$
        mistake: |
          Tu as utilisé $n - 1$ à la place de $n + 1$.
      - choice: $800$
        mistake: |
          Le premier et le dernier terme ont pour somme $41$, et non $40$.
    explanation: |
      La somme vaut $\frac{40 \times 41}{2} = 820$.
    check:
      python: |
        print(sum(range(1, 41)))
  - id: puissances-de-deux
    section: somme-geometrique
    prompt: |
      Sachant que $2^{10} = 1024$, que vaut $1 + 2 + 2^2 + \dots + 2^9$ ?
    right: $1023$
    wrong:
      - choice: $511$
        mistake: |
          Il y a dix termes, et non neuf : le premier est $2^0$.
      - choice: $-1023$
        mistake: |
          Le dénominateur $1 - 2$ est négatif, lui aussi.
      - choice: $1024$
        mistake: |
          Tu as oublié le $1$ du numérateur.
    explanation: |
      La somme compte dix termes : elle vaut $\frac{1 - 2^{10}}{1 - 2} = 1023$.
    check:
      python: |
        print(sum(2**k for k in range(10)))
  - id: somme-depuis-zero
    section: calculer-somme
    prompt: |
      Pour tout $n \in \N$, $u_n = 2n + 5$. Que vaut $u_0 + u_1 + \dots + u_{20}$ ?
    right: $525$
    wrong:
      - choice: $500$
        mistake: |
          De $u_0$ à $u_{20}$, il y a $21$ termes, pas $20$.
      - choice: $1050$
        mistake: |
          On multiplie par la moyenne des termes extrêmes, pas par leur somme.
      - choice: $45$
        mistake: |
          C'est seulement le dernier terme.
    explanation: |
      La suite est arithmétique, avec $u_0 = 5$ et $u_{20} = 45$. La somme vaut $21 \times \frac{5 + 45}{2} = 525$.
    check:
      python: |
        print(sum(2*n + 5 for n in range(21)))
  - id: boucle-triple
    section: seuil
    prompt: |
      Qu'affiche ce programme ?
      ```python
      u = 4
      n = 0
      while u < 300:
          u = 3 * u
          n = n + 1
      print(n)
      ```
    right: $4$
    wrong:
      - choice: $3$
        mistake: |
          Après trois tours, `u` vaut 108 : la boucle continue.
      - choice: $324$
        mistake: |
          C'est le terme atteint, alors que le programme affiche son rang.
      - choice: $5$
        mistake: |
          La valeur initiale a le rang $0$ : elle ne compte pas comme un tour.
    explanation: |
      Les termes calculés sont $12$, $36$, $108$ et $324$. La boucle s'arrête après quatre tours.
    check:
      python: ''
