calculator: false
questions:
  - id: deux-membres
    section: premier-degre
    prompt: |
      Quelle est la solution de $6x - 5 = 2x + 11$ ?
    right: $4$
    wrong:
      - choice: $1,5$
        mistake: |
          Tu as calculé $11 - 5$. Pour éliminer $-5$, il faut ajouter 5.
      - choice: $2$
        mistake: |
          Tu as ajouté $2x$ à gauche au lieu de le soustraire.
      - choice: $12$
        mistake: |
          Dans $4x = 16$, tu as soustrait 4. Il faut diviser par 4.
    explanation: |
      On soustrait $2x$ et on ajoute 5 : $4x = 16$, donc $x = 4$.
    check:
      solve: 6x - 5 = 2x + 11
  - id: carre
    section: carre
    prompt: |
      Résous dans $\R$ l'équation $x^2 = 14$.
    right: $\{-\sqrt{14} ; \sqrt{14}\}$
    wrong:
      - choice: $\{\sqrt{14}\}$
        mistake: |
          Il manque la solution négative, qui a le même carré.
      - choice: $\{-7 ; 7\}$
        mistake: |
          Tu as pris la moitié de 14. Or $7^2 = 49$.
      - choice: $\varnothing$
        mistake: |
          Tu n'as cherché que des entiers. Deux réels ont bien 14 pour carré.
    explanation: |
      Comme $14 > 0$, il y a deux solutions opposées : $-\sqrt{14}$ et $\sqrt{14}$.
    check:
      solve: x^2 = 14
  - id: produit
    section: produit
    prompt: |
      Résous dans $\R$ l'équation $(x - 6)(3x + 12) = 0$.
    right: $\{-4 ; 6\}$
    wrong:
      - choice: $\{-6 ; 4\}$
        mistake: |
          Les signes sont inversés : $x - 6$ s'annule pour $x = 6$.
      - choice: $\{-12 ; 6\}$
        mistake: |
          Tu as négligé le coefficient de $x$. Après $3x = -12$, il reste à diviser par 3.
      - choice: $\{6\}$
        mistake: |
          Tu n'as annulé que le premier facteur. Le second peut lui aussi être nul.
    explanation: |
      Le produit est nul lorsque $x - 6 = 0$ ou $3x + 12 = 0$, soit $x = 6$ ou $x = -4$.
    check:
      solve: (x - 6)(3x + 12) = 0
  - id: diviser-positif
    section: inequation
    prompt: |
      Résous dans $\R$ l'inéquation $5x + 3 \le -7$.
    right: $]-\infty ; -2]$
    wrong:
      - choice: $[-2 ; +\infty[$
        mistake: |
          Tu as retourné l'inégalité. On divise par 5, qui est positif : le sens ne change pas, même si $-10$ est négatif.
      - choice: $]-\infty ; -2[$
        mistake: |
          Tu as ouvert le crochet. L'inégalité est large : $-2$ est solution.
      - choice: $]-\infty ; -0,8]$
        mistake: |
          Tu as ajouté 3 à droite au lieu de le soustraire.
    explanation: |
      On obtient $5x \le -10$, puis $x \le -2$ en divisant par 5.
    check:
      solve: 5x + 3 \le -7
  - id: diviser-negatif
    section: inequation
    prompt: |
      Résous dans $\R$ l'inéquation $-4x < 20$.
    right: $]-5 ; +\infty[$
    wrong:
      - choice: $]-\infty ; -5[$
        mistake: |
          Tu as divisé par $-4$ sans changer le sens.
      - choice: $]5 ; +\infty[$
        mistake: |
          Tu as divisé par 4 au lieu de $-4$. Le sens est bon, mais le quotient de 20 par $-4$ est négatif.
      - choice: $]-\infty ; 24[$
        mistake: |
          Tu as ajouté 4, alors que $-4$ multiplie $x$.
    explanation: |
      Diviser par $-4$, qui est négatif, change le sens : $x > -5$.
    check:
      solve: -4x < 20
  - id: garder-zero
    section: produit
    prompt: |
      Résous dans $\R$ l'équation $x^2 = 9x$.
    right: $\{0 ; 9\}$
    wrong:
      - choice: $\{9\}$
        mistake: |
          En divisant par $x$, tu as perdu la solution 0.
      - choice: $\{-3 ; 3\}$
        mistake: |
          Tu as résolu $x^2 = 9$, en oubliant le $x$ de droite.
      - choice: $\{-9 ; 0\}$
        mistake: |
          Tu as déplacé $9x$ sans changer son signe. On soustrait $9x$ : le second facteur est $x - 9$, et non $x + 9$.
    explanation: |
      L'équation équivaut à $x(x - 9) = 0$, donc à $x = 0$ ou $x = 9$.
    check:
      solve: x^2 = 9x
  - id: quotient-nul
    section: quotient
    prompt: |
      Résous dans $\R$ l'équation $\frac{2x - 8}{x + 1} = 0$.
    right: $\{4\}$
    wrong:
      - choice: $\{-1 ; 4\}$
        mistake: |
          Tu as aussi annulé le dénominateur. Or $-1$ est une valeur interdite.
      - choice: $\{-4\}$
        mistake: |
          Tu as gardé le signe de $-8$ en le changeant de membre. L'équation $2x - 8 = 0$ donne $2x = 8$, et non $2x = -8$.
      - choice: $\{9\}$
        mistake: |
          Tu as résolu $2x - 8 = x + 1$. Le produit de $x + 1$ par 0 vaut 0, et non $x + 1$.
    explanation: |
      Pour $x \ne -1$, le quotient est nul lorsque $2x - 8 = 0$, soit $x = 4$.
    check:
      solve: \frac{2x - 8}{x + 1} = 0
  - id: encadrer
    section: encadrements
    prompt: |
      Le réel $x$ parcourt $[2 ; 5]$. Quel intervalle le nombre $1 - 3x$ parcourt-il ?
    right: $[-14 ; -5]$
    wrong:
      - choice: $[7 ; 16]$
        mistake: |
          Tu as multiplié par 3 au lieu de $-3$.
      - choice: $[-15 ; -6]$
        mistake: |
          C'est l'intervalle de $-3x$ : il reste à ajouter 1.
      - choice: $[-10 ; -4]$
        mistake: |
          Tu as réduit $1 - 3x$ en $-2x$, alors que 1 n'est pas un terme en $x$.
    explanation: |
      On multiplie par $-3$ en changeant le sens : $-15 \le -3x \le -6$. On ajoute ensuite 1 à chaque membre.
    check: |
      [1 - 3 \times 5 ; 1 - 3 \times 2]
  - id: budget
    section: modeliser
    prompt: |
      Un club dispose de 200 €. Il commande des maillots à 15 € pièce et paie 28 € de livraison en tout. Combien de maillots peut-il acheter au maximum ?
    right: $11$
    wrong:
      - choice: $12$
        mistake: |
          Tu as arrondi au-dessus : 12 maillots livrés coûtent 208 €.
      - choice: $13$
        mistake: |
          Tu as oublié la livraison.
      - choice: $15$
        mistake: |
          Tu as ajouté la livraison au budget au lieu de la retirer.
    explanation: |
      On résout $15n + 28 \le 200$, soit $15n \le 172$. Comme $15 \times 11 = 165$ et $15 \times 12 = 180$, le maximum est 11.
    check:
      test: 15X + 28 \le 200 \land 15(X + 1) + 28 > 200
  - id: quotient-un
    section: comparer
    prompt: |
      Deux réels strictement positifs $A$ et $B$ vérifient $\frac{A}{B} = 0,97$. Que peut-on affirmer ?
    right: $A < B$
    wrong:
      - choice: $A > B$
        mistake: |
          Tu as comparé le quotient à 0. C'est à 1 qu'il faut le comparer.
      - choice: $A - B = 0,97$
        mistake: |
          Tu as confondu le quotient et la différence.
      - choice: $B = 0,97A$
        mistake: |
          Les lettres sont échangées : on a $A = 0,97B$.
    explanation: |
      On a $\frac{A}{B} < 1$. En multipliant par $B$, strictement positif, on obtient $A < B$.
    unchecked: a deduction about two unknown numbers
