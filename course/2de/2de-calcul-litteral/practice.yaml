calculator: false
questions:
  - id: exposant-negatif
    section: puissances
    prompt: |
      Que vaut $4^{-2}$ ?
    right: $\frac{1}{16}$
    wrong:
      - choice: $-16$
        mistake: |
          Un exposant négatif indique un inverse, pas un opposé.
      - choice: $-8$
        mistake: |
          Tu as multiplié 4 par l'exposant.
      - choice: $\frac{1}{8}$
        mistake: |
          L'inverse est bien vu, mais $4^2$ vaut $4 \times 4$.
    explanation: |
      C'est l'inverse de $4^2$ : $4^{-2} = \frac{1}{4^2} = \frac{1}{16}$.
    check: 4^{-2}
  - id: quotient-puissances
    section: puissances
    prompt: |
      Simplifie $\frac{a^6}{a^{-2}}$, où $a$ est un réel non nul.
    right: $a^8$
    wrong:
      - choice: $a^4$
        mistake: |
          Tu as calculé $6 - 2$. Il faut soustraire $-2$, ce qui revient à ajouter 2.
      - choice: $a^{-3}$
        mistake: |
          Tu as divisé les exposants au lieu de les soustraire.
      - choice: $a^{-12}$
        mistake: |
          Tu as multiplié les exposants. Pour un quotient, on les soustrait.
    explanation: |
      L'exposant du quotient est $6 - (-2) = 8$.
    check: \frac{a^6}{a^{-2}}
  - id: racine-somme
    section: racines
    prompt: |
      Que vaut $\sqrt{(-6)^2 + 8^2}$ ?
    right: $10$
    wrong:
      - choice: $14$
        mistake: |
          Tu as calculé $\sqrt{36} + \sqrt{64}$. Une racine ne se coupe pas sur une somme.
      - choice: $2$
        mistake: |
          Tu as effacé la racine et les carrés pour calculer $-6 + 8$.
      - choice: $\sqrt{28}$
        mistake: |
          Tu as compté $-36$ pour le carré de $-6$. Il vaut 36.
    explanation: |
      On calcule d'abord sous la racine : $\sqrt{36 + 64} = \sqrt{100} = 10$.
    check: \sqrt{(-6)^2 + 8^2}
  - id: extraire
    section: simplifier-racines
    prompt: |
      Quel nombre est égal à $\sqrt{45}$ ?
    right: $3\sqrt{5}$
    wrong:
      - choice: $9\sqrt{5}$
        mistake: |
          Tu as sorti 9 sans prendre sa racine carrée.
      - choice: $5\sqrt{3}$
        mistake: |
          Tu as échangé les nombres : c'est 5 qui reste sous la racine.
      - choice: $22,5$
        mistake: |
          Tu as pris la moitié de 45, pas sa racine carrée.
    explanation: |
      Comme $45 = 9 \times 5$, on a $\sqrt{45} = \sqrt{9} \times \sqrt{5} = 3\sqrt{5}$.
    check: \sqrt{45}
  - id: carre-difference
    section: identites
    prompt: |
      Développe $(x - 7)^2$.
    right: $x^2 - 14x + 49$
    wrong:
      - choice: $x^2 - 49$
        mistake: |
          C'est le développement de $(x - 7)(x + 7)$. Le carré contient un double produit.
      - choice: $x^2 - 7x + 49$
        mistake: |
          Tu as oublié de doubler le produit $7x$.
      - choice: $x^2 - 14x - 49$
        mistake: |
          Tu as soustrait le dernier terme. C'est un carré : il est positif.
    explanation: |
      La deuxième identité donne $x^2 - 2 \times x \times 7 + 7^2$, soit $x^2 - 14x + 49$.
    check: (x - 7)^2
  - id: carre-somme
    section: developper
    prompt: |
      Développe $(5x + 3)^2$.
    right: $25x^2 + 30x + 9$
    wrong:
      - choice: $5x^2 + 30x + 9$
        mistake: |
          Tu n'as élevé que $x$ au carré. Dans $(5x)^2$, le facteur 5 est lui aussi élevé au carré.
      - choice: $25x^2 + 9$
        mistake: |
          Il manque le double produit.
      - choice: $25x^2 + 15x + 9$
        mistake: |
          Tu as calculé $5x \times 3$ sans le doubler.
    explanation: |
      On additionne $(5x)^2 = 25x^2$, le double produit $2 \times 5x \times 3 = 30x$ et $3^2 = 9$.
    check: (5x + 3)^2
  - id: deux-carres
    section: factoriser
    prompt: |
      Factorise $16x^2 - 81$.
    right: $(4x - 9)(4x + 9)$
    wrong:
      - choice: $(4x - 9)^2$
        mistake: |
          Tu as écrit le carré d'une différence, qui contiendrait le double produit $-72x$.
      - choice: $(16x - 9)(16x + 9)$
        mistake: |
          Tu as gardé 16 au lieu de sa racine carrée. Le terme $16x^2$ est le carré de $4x$, pas de $16x$.
      - choice: $(9 - 4x)(9 + 4x)$
        mistake: |
          Tu as échangé les deux carrés. L'ordre compte : ce produit vaut $81 - 16x^2$.
    explanation: |
      On reconnaît $(4x)^2 - 9^2$, une différence de deux carrés.
    check: 16x^2 - 81
  - id: simplifier
    section: fractions
    prompt: |
      Pour $x \ne 0$, simplifie $\frac{x^2 + 8x}{x}$.
    right: $x + 8$
    wrong:
      - choice: $x^2 + 8$
        mistake: |
          Tu n'as divisé que le second terme par $x$.
      - choice: $9x$
        mistake: |
          Tu n'as divisé que le premier terme, ce qui donne $x + 8x$.
      - choice: $10$
        mistake: |
          Tu as confondu $x^2$ et $2x$.
    explanation: |
      Le numérateur s'écrit $x(x + 8)$. On peut alors simplifier par le facteur $x$.
    check: \frac{x^2 + 8x}{x}
  - id: perimetre
    section: isoler
    prompt: |
      Le périmètre d'un rectangle de côtés $a$ et $b$ est $p = 2(a + b)$. Exprime $a$ en fonction de $p$ et de $b$.
    right: $\frac{p}{2} - b$
    wrong:
      - choice: $\frac{p - b}{2}$
        mistake: |
          Tu as retiré $b$ trop tôt. Le facteur 2 multiplie aussi $b$ : divise par 2 avant de soustraire.
      - choice: $2p - b$
        mistake: |
          Tu as multiplié $p$ par 2. Pour défaire une multiplication par 2, il faut diviser.
      - choice: $\frac{p}{2} + b$
        mistake: |
          Tu as ajouté $b$. Pour l'ôter de $a + b$, il faut le soustraire.
    explanation: |
      On divise par 2 : $a + b = \frac{p}{2}$. Puis on soustrait $b$ aux deux membres.
    check:
      test: 2(X + b) = p
  - id: plus-petite-valeur
    section: choisir
    prompt: |
      Pour tout réel $x$, on pose $A = x^2 + 4x - 5$. On a aussi $A = (x + 2)^2 - 9$ et $A = (x - 1)(x + 5)$. Quelle est la plus petite valeur de $A$ ?
    right: $-9$
    wrong:
      - choice: $-5$
        mistake: |
          C'est la valeur de $A$ pour $x = 0$, mais $A$ descend plus bas.
      - choice: $-2$
        mistake: |
          C'est la valeur de $x$ qui rend $A$ minimal, pas la valeur de $A$.
      - choice: $0$
        mistake: |
          Tu as donné le minimum du carré seul. On lui retire ensuite 9.
    explanation: |
      Comme $(x + 2)^2 \ge 0$, on a $A \ge -9$. Cette valeur est atteinte pour $x = -2$.
    check:
      python: print(min((k/10)**2 + 4*k/10 - 5 for k in range(-100, 100)))
