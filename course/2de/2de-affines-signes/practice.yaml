calculator: false
questions:
  - id: decroissante
    section: variations
    prompt: |
      Quelle fonction est strictement décroissante sur $\R$ ?
    right: $f(x) = 9 - 2x$
    wrong:
      - choice: $f(x) = 2x - 9$
        mistake: |
          Tu as regardé le signe de $p$. Seul le coefficient de $x$ compte.
      - choice: $f(x) = 0,1x$
        mistake: |
          Tu as pris un petit coefficient pour le signe d'une baisse. Or 0,1 est positif : la fonction croît, lentement.
      - choice: $f(x) = -5 + x$
        mistake: |
          Tu as pris le premier nombre écrit pour $m$. Ici, $m = 1$.
    explanation: |
      Dans $9 - 2x$, le coefficient de $x$ est $-2$, qui est strictement négatif.
    check:
      test: X(1) < X(0)
  - id: lire-droite
    section: affine
    prompt: |
      Quelle fonction affine est représentée ?
    figure: p-droite
    right: $f(x) = 3x - 2$
    wrong:
      - choice: $f(x) = -2x + 3$
        mistake: |
          Tu as échangé $m$ et $p$.
      - choice: $f(x) = \frac{1}{3}x - 2$
        mistake: |
          Tu as divisé le déplacement horizontal par le déplacement vertical.
      - choice: $f(x) = x - 2$
        mistake: |
          Tu as pris $f(1)$ pour $m$. De $-2$ à 1, on monte de 3.
    explanation: |
      La droite coupe l'axe des ordonnées en $-2$. Quand on avance de 1, elle monte de 3. Donc $p = -2$ et $m = 3$.
    check:
      test: X(0) = -2 \land X(1) = 1
  - id: zero
    section: dresser
    prompt: |
      Pour quelle valeur de $x$ l'expression $4x + 14$ s'annule-t-elle ?
    right: $-3,5$
    wrong:
      - choice: $3,5$
        mistake: |
          Tu as calculé $\frac{p}{m}$ en oubliant le signe moins.
      - choice: $-\frac{2}{7}$
        mistake: |
          Tu as divisé 4 par $-14$ au lieu de $-14$ par 4.
      - choice: $14$
        mistake: |
          C'est l'image de 0, et non son antécédent.
    explanation: |
      L'équation $4x + 14 = 0$ donne $4x = -14$, soit $x = -3,5$.
    check:
      solve: 4x + 14 = 0
  - id: taux
    section: determiner
    prompt: |
      Une fonction affine vérifie $f(2) = 5$ et $f(6) = 17$. Quel est son taux d'accroissement ?
    right: $3$
    wrong:
      - choice: $\frac{1}{3}$
        mistake: |
          Ton quotient est à l'envers. La variation des images doit être au numérateur.
      - choice: $12$
        mistake: |
          Tu n'as calculé que la variation des images. Il reste à diviser par la variation de $x$, qui vaut 4.
      - choice: $2,5$
        mistake: |
          Tu as divisé 5 par 2, comme si la fonction était linéaire.
    explanation: |
      Le taux vaut $\frac{17 - 5}{6 - 2} = \frac{12}{4} = 3$.
    check: \frac{17 - 5}{6 - 2}
  - id: reconnaitre
    section: signe
    prompt: |
      Quelle fonction a ce tableau de signes ?
    figure: p-tableau
    right: $f(x) = -5x + 10$
    wrong:
      - choice: $f(x) = 5x - 10$
        mistake: |
          Tu n'as vérifié que le zéro. Cette fonction est croissante : moins, puis plus.
      - choice: $f(x) = -5x - 10$
        mistake: |
          Tu as oublié le signe moins de $-\frac{p}{m}$ : elle s'annule en $-2$.
      - choice: $f(x) = -5x + 2$
        mistake: |
          Tu as pris le 2 du tableau pour $p$. C'est la valeur qui annule $f$.
    explanation: |
      Il faut $f(2) = 0$ et $m < 0$. Or $-5 \times 2 + 10 = 0$ et $-5 < 0$.
    check:
      test: X(2) = 0 \land X(0) > 0
  - id: positive
    section: dresser
    prompt: |
      Quel est l'ensemble des réels $x$ pour lesquels $-3x - 18$ est strictement positif ?
    right: $]-\infty ; -6[$
    wrong:
      - choice: $]-6 ; +\infty[$
        mistake: |
          Tu as écrit « moins, puis plus », alors que $m$ est négatif.
      - choice: $]-\infty ; 6[$
        mistake: |
          Tu as perdu un signe : $-3x = 18$ donne $-6$, et non 6.
      - choice: $]-\infty ; 0[$
        mistake: |
          Tu n'as étudié que le signe de $-3x$. Il faut tenir compte de $-18$.
    explanation: |
      L'expression s'annule en $-6$. Comme $m < 0$, elle est strictement positive avant cette valeur.
    check:
      solve: -3x - 18 > 0
  - id: double-barre
    section: quotient
    prompt: |
      D'après ce tableau, quel est l'ensemble des solutions de $Q(x) \ge 0$ ?
    figure: p-double-barre
    right: $[-4 ; 1[$
    wrong:
      - choice: $[-4 ; 1]$
        mistake: |
          Tu as inclus 1. La double barre indique que $Q(1)$ n'existe pas.
      - choice: $]-4 ; 1[$
        mistake: |
          Tu as exclu le zéro avec la valeur interdite. L'inégalité est large et $Q(-4) = 0$ : $-4$ est solution.
      - choice: $[0 ; +\infty[$
        mistake: |
          Tu as confondu le signe de $x$ et celui de $Q(x)$.
    explanation: |
      Le signe plus est entre $-4$ et 1. On inclut le zéro et on exclut la valeur interdite.
    unchecked: read on the figure
  - id: produit-negatif
    section: produit
    prompt: |
      Résous dans $\R$ l'inéquation $(x - 1)(x + 7) < 0$.
    right: $]-7 ; 1[$
    wrong:
      - choice: $]-1 ; 7[$
        mistake: |
          Les facteurs s'annulent en 1 et en $-7$ : tu as pris les opposés.
      - choice: $]-\infty ; -7[$
        mistake: |
          Tu as cherché où les deux facteurs sont négatifs. Leur produit y est positif.
      - choice: $]-\infty ; 1[$
        mistake: |
          Tu n'as étudié que le premier facteur.
    explanation: |
      Le produit est strictement négatif quand les facteurs sont non nuls et de signes contraires : entre $-7$ et 1, bornes exclues.
    check:
      solve: (x - 1)(x + 7) < 0
  - id: produit-positif
    section: inequation
    prompt: |
      Résous dans $\R$ l'inéquation $x(8 - x) \ge 0$.
    right: $[0 ; 8]$
    wrong:
      - choice: $]-\infty ; 0] \cup [8 ; +\infty[$
        mistake: |
          Tu as inversé les signes d'un facteur. Le facteur $8 - x$ est décroissant : plus, puis moins.
      - choice: $]-\infty ; 8]$
        mistake: |
          Tu as oublié la ligne du facteur $x$.
      - choice: $]0 ; 8[$
        mistake: |
          Tu as exclu les bornes. L'inégalité est large : les deux zéros sont solutions.
    explanation: |
      Le facteur $x$ est positif après 0, et $8 - x$ avant 8. Les signes du produit sont moins, plus, moins. On garde $[0 ; 8]$.
    check:
      solve: x(8 - x) \ge 0
  - id: quotient
    section: quotient
    prompt: |
      Résous dans $\R$ l'inéquation $\frac{x + 3}{x - 6} \le 0$.
    right: $[-3 ; 6[$
    wrong:
      - choice: $[-3 ; 6]$
        mistake: |
          Tu as inclus 6, qui annule le dénominateur.
      - choice: $]-3 ; 6]$
        mistake: |
          Tu as exclu $-3$ au lieu de 6. La valeur interdite vient du dénominateur, pas du numérateur.
      - choice: $]-\infty ; -3]$
        mistake: |
          Tu n'as regardé que le signe du numérateur.
    explanation: |
      Le numérateur et le dénominateur sont de signes contraires entre $-3$ et 6. Le quotient est nul en $-3$ et n'existe pas en 6.
    check:
      solve: \frac{x + 3}{x - 6} \le 0
