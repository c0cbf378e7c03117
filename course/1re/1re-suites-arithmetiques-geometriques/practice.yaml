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
          Tu as ajouté sept fois la raison. De $u_0$ à $u_8$, on l'ajoute huit fois.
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
          Tu as pris le taux pour la raison. Ce nombre ne donne que l'augmentation, sans la population déjà présente.
      - choice: $1,4$
        mistake: |
          Tu as écrit 0,4 pour 4 %. Ce coefficient correspond à une hausse de 40 %.
      - choice: $0,96$
        mistake: |
          Tu as retiré le taux au lieu de l'ajouter. Ce coefficient correspond à une baisse de 4 %.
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
          Tu as calculé $(2 \times 3)^3$. L'exposant porte sur la raison seule, pas sur le premier terme.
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
          Tu as pris $9$ pour $u_0$. La suite commence au rang $1$ : on ajoute $n - 1$ raisons, et non $n$.
      - choice: $2n + 8$
        mistake: |
          Tu as développé $2(n - 1)$ en $2n - 1$. Le facteur $2$ multiplie aussi $-1$.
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
          Tu as confondu arithmétique et géométrique. Ici, on ajoute $4$ à chaque rang.
      - choice: $4^n + 3$
        mistake: |
          Tu as vu $n$ en exposant, mais les termes $4$, $7$ et $19$ n'ont pas un quotient constant.
      - choice: $3n^4$
        mistake: |
          Tu as pris $n^4$ pour $4^n$. Dans une suite géométrique, le rang est en exposant.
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
          Tu as calculé $40 \times 41$. Il reste à diviser par $2$.
      - choice: $780$
        mistake: |
          Tu as utilisé $n - 1$ à la place de $n + 1$.
      - choice: $800$
        mistake: |
          Tu as calculé la moitié de $40 \times 40$. Le premier et le dernier terme ont pour somme $41$, et non $40$.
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
          Tu as compté neuf termes. Il y en a dix, car le premier est $2^0$.
      - choice: $-1023$
        mistake: |
          Tu n'as gardé que le numérateur $1 - 1024$. Le dénominateur $1 - 2$ est négatif, lui aussi.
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
          Tu as compté $20$ termes. De $u_0$ à $u_{20}$, il y en a $21$.
      - choice: $1050$
        mistake: |
          Tu as oublié de diviser par $2$. On multiplie par la moyenne des termes extrêmes, pas par leur somme.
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
          Tu as quitté la boucle trop tôt. Après trois tours, `u` vaut 108 : la boucle continue.
      - choice: $324$
        mistake: |
          C'est le terme atteint, alors que le programme affiche son rang.
      - choice: $5$
        mistake: |
          Tu as compté la valeur initiale comme un tour. Elle a le rang $0$.
    explanation: |
      Les termes calculés sont $12$, $36$, $108$ et $324$. La boucle s'arrête après quatre tours.
    check:
      python: ''
