calculator: false
questions:
  - id: expression
    section: determiner
    points: 1.5
    prompt: |
      La fonction affine $f$ vérifie $f(-2) = 9$ et $f(4) = -3$. Quelle est son expression ?
    right: $f(x) = -2x + 5$
    wrong:
      - choice: $f(x) = -2x + 9$
        mistake: |
          Tu as pris $f(-2)$ pour $p$. Or $p$ est l'image de 0.
      - choice: $f(x) = -0,5x + 8$
        mistake: |
          Tu as inversé le quotient qui donne $m$.
      - choice: $f(x) = -6x - 3$
        mistake: |
          Tu as divisé par $4 - 2$. La variation de $x$ vaut $4 - (-2) = 6$.
    explanation: |
      On calcule $m = \frac{-3 - 9}{4 - (-2)} = -2$. Puis $-8 + p = -3$ donne $p = 5$.
    check:
      test: X(-2) = 9 \land X(4) = -3
  - id: altitude
    section: determiner
    points: 2
    prompt: |
      Sur une montagne, on modélise la température par une fonction affine de l'altitude. Il fait 9 °C à 500 m et 3 °C à 1 500 m. À partir de quelle altitude la température devient-elle négative ?
    right: 2 000 m
    wrong:
      - choice: 1 500 m
        mistake: |
          Tu as pris 9 °C pour la température à l'altitude 0.
      - choice: 2 500 m
        mistake: |
          Tu as ajouté encore 1 000 m. Cela fait perdre 6 °C, alors qu'il suffit d'en perdre 3.
      - choice: 2 250 m
        mistake: |
          Tu as divisé la baisse de 6 °C par 1 500, au lieu de l'écart de 1 000 m.
    explanation: |
      Le taux vaut $\frac{3 - 9}{1500 - 500} = -0,006$. La température à l'altitude $x$ est $-0,006x + 12$. Elle décroît et s'annule pour $x = 2000$.
    check:
      solve: 9 + \frac{3 - 9}{1500 - 500}(x - 500) = 0
  - id: parametre
    section: variations
    points: 1.5
    prompt: |
      Pour quels réels $k$ la fonction $f$ définie par $f(x) = (6 - 2k)x - 5$ est-elle strictement croissante ?
    right: $]-\infty ; 3[$
    wrong:
      - choice: $]3 ; +\infty[$
        mistake: |
          Tu as gardé le sens en divisant par $-2$. L'expression $6 - 2k$ est positive avant 3, et non après.
      - choice: $]-\infty ; 3]$
        mistake: |
          Tu as inclus $k = 3$, qui rend la fonction constante.
      - choice: $]-\infty ; 0,5[$
        mistake: |
          Tu as inclus $-5$ dans le coefficient, alors qu'il ne multiplie pas $x$.
    explanation: |
      Il faut et il suffit que le coefficient de $x$ soit strictement positif : $6 - 2k > 0$, soit $k < 3$.
    check:
      solve: 6 - 2k > 0
  - id: produit
    section: inequation
    points: 2
    prompt: |
      Résous dans $\R$ l'inéquation $(4x + 2)(9 - 3x) < 0$.
    right: $]-\infty ; -0,5[ \cup ]3 ; +\infty[$
    wrong:
      - choice: $]-0,5 ; 3[$
        mistake: |
          Tu as gardé la zone où le produit est positif. Revois la ligne de $9 - 3x$ : plus, puis moins.
      - choice: $]-\infty ; -3[ \cup ]0,5 ; +\infty[$
        mistake: |
          Tu as placé les zéros en $\frac{p}{m}$ au lieu de $-\frac{p}{m}$.
      - choice: $]-\infty ; -2[ \cup ]3 ; +\infty[$
        mistake: |
          L'équation $4x = -2$ donne $-0,5$ : tu as inversé le quotient.
    explanation: |
      Les facteurs s'annulent en $-0,5$ et en 3. Les signes du produit sont moins, plus, moins. On garde les deux intervalles extérieurs, sans les zéros.
    check:
      solve: (4x + 2)(9 - 3x) < 0
  - id: retrouver
    section: quotient
    points: 2
    prompt: |
      Quelle expression de $f(x)$ correspond à ce tableau ?
    figure: t-tableau
    right: $\frac{5 - x}{x + 2}$
    wrong:
      - choice: $\frac{x - 5}{x + 2}$
        mistake: |
          Tu as placé les deux valeurs sans contrôler les signes. Ce quotient est négatif pour $x = 0$.
      - choice: $\frac{x + 2}{5 - x}$
        mistake: |
          Tu as échangé le zéro et la valeur interdite.
      - choice: $(5 - x)(x + 2)$
        mistake: |
          Tu as lu la double barre comme un zéro. Ce produit existe en $-2$ : il n'aurait pas de double barre.
    explanation: |
      Le dénominateur s'annule en $-2$ et le numérateur en 5. Enfin, $f(0)$ doit être positif, ce qui est le cas de $\frac{5}{2}$.
    unchecked: read on the figure
  - id: deux-droites
    section: produit
    points: 2
    prompt: |
      Les droites représentent deux fonctions affines $f$ et $g$. Résous $f(x) \times g(x) \ge 0$.
    figure: t-droites
    right: $[-1 ; 3]$
    wrong:
      - choice: $[1 ; +\infty[$
        mistake: |
          Tu as résolu $f(x) \ge g(x)$.
      - choice: $[-1 ; +\infty[$
        mistake: |
          Tu n'as tenu compte que du signe de $f$.
      - choice: $]-\infty ; -1] \cup [3 ; +\infty[$
        mistake: |
          Tu as retenu les zones où les droites sont de part et d'autre de l'axe. Le produit y est négatif.
    explanation: |
      La fonction $f$ est positive à partir de $-1$, et $g$ jusqu'à 3. Elles ne sont jamais négatives ensemble. Le produit est donc positif ou nul sur $[-1 ; 3]$.
    check:
      solve: (x + 1)(3 - x) \ge 0
  - id: factoriser
    section: ramener
    points: 2
    prompt: |
      Résous dans $\R$ l'inéquation $(x - 2)^2 \le 5(x - 2)$.
    right: $[2 ; 7]$
    wrong:
      - choice: $]-\infty ; 7]$
        mistake: |
          Tu as divisé par $x - 2$ sans connaître son signe.
      - choice: $[-3 ; 2]$
        mistake: |
          Tu as ajouté 5 au lieu de le retirer. En regroupant, on soustrait $5(x - 2)$ : le second facteur est $x - 7$.
      - choice: $]-\infty ; 2] \cup [7 ; +\infty[$
        mistake: |
          Tu as gardé les colonnes où le produit est positif.
    explanation: |
      On regroupe et on factorise : $(x - 2)(x - 7) \le 0$. Les signes sont plus, moins, plus. On garde l'intervalle central avec ses bornes.
    check:
      solve: (x - 2)^2 \le 5(x - 2)
  - id: quotient-un
    section: ramener
    points: 2.5
    prompt: |
      Résous dans $\R$ l'inéquation $\frac{5}{x + 1} \ge 1$.
    right: $]-1 ; 4]$
    wrong:
      - choice: $]-\infty ; 4]$
        mistake: |
          Tu as multiplié par $x + 1$, qui peut être négatif.
      - choice: $[-1 ; 4]$
        mistake: |
          Tu as inclus $-1$, qui annule le dénominateur.
      - choice: $]-1 ; 6]$
        mistake: |
          Le numérateur est $5 - (x + 1)$, soit $4 - x$ : n'oublie pas les parenthèses.
    explanation: |
      Pour $x \ne -1$, on se ramène à $\frac{4 - x}{x + 1} \ge 0$. Les signes sont moins, plus, moins, avec une double barre en $-1$ et un zéro en 4.
    check:
      solve: \frac{5}{x + 1} \ge 1
  - id: trois-lignes
    section: quotient
    points: 2.5
    prompt: |
      Résous dans $\R$ l'inéquation $\frac{x^2 - 9}{1 - x} \ge 0$.
    right: $]-\infty ; -3] \cup ]1 ; 3]$
    wrong:
      - choice: $[-3 ; 1[ \cup [3 ; +\infty[$
        mistake: |
          Tu as donné à $1 - x$ les signes de $x - 1$.
      - choice: $]-\infty ; -3] \cup [1 ; 3]$
        mistake: |
          Tu as gardé la valeur interdite. Le quotient n'existe pas en 1 : le crochet doit y être ouvert.
      - choice: $]1 ; 3]$
        mistake: |
          Tu as oublié que $x^2 - 9$ change aussi de signe en $-3$.
    explanation: |
      Le numérateur est $(x + 3)(x - 3)$. Avec les valeurs $-3$, 1 et 3, les signes du quotient sont plus, moins, plus, moins. On inclut $-3$ et 3, mais pas 1.
    check:
      solve: \frac{x^2 - 9}{1 - x} \ge 0
  - id: spectacle
    section: inequation
    points: 2
    prompt: |
      Une troupe fixe le prix du billet à $x$ euros, avec $0 \le x \le 30$. Elle attend $300 - 10x$ spectateurs, et chacun lui coûte 6 €. Pour quels prix son bénéfice est-il strictement positif ?
    right: $]6 ; 30[$
    wrong:
      - choice: $]6 ; 30]$
        mistake: |
          Tu as inclus la borne 30. À 30 €, la salle est vide et le bénéfice est nul.
      - choice: $]0 ; 30[$
        mistake: |
          Tu as étudié la recette, sans retirer le coût par spectateur.
      - choice: $[0 ; 6[$
        mistake: |
          Tu as inversé les signes d'un facteur. Entre 6 et 30, $x - 6$ et $300 - 10x$ sont tous deux positifs.
    explanation: |
      Le bénéfice est $(x - 6)(300 - 10x)$. Le premier facteur est strictement positif après 6, le second avant 30. Le produit est nul en ces deux valeurs.
    check:
      solve: x(300 - 10x) - 6(300 - 10x) > 0
      in: '[0 ; 30]'
