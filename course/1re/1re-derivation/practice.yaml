calculator: false
questions:
  - id: puissance-sept
    section: puissances
    prompt: |
      Soit $f(x) = x^7$. Quelle est l'expression de $f'(x)$ ?
    right: $7x^6$
    wrong:
      - choice: $7x^7$
        mistake: |
          Tu as fait passer l'exposant devant sans le changer. Il doit aussi diminuer de 1.
      - choice: $x^6$
        mistake: |
          Il manque le facteur 7 : l'ancien exposant devient un coefficient.
      - choice: $6x^6$
        mistake: |
          Tu as mis le nouvel exposant en coefficient. C'est celui de départ, 7, qui passe devant.
    explanation: |
      La dérivée de $x \mapsto x^n$ est $x \mapsto nx^{n - 1}$. Avec $n = 7$, on obtient $f'(x) = 7x^6$.
    check: \frac{d}{dx}(x^7)
  - id: polynome
    section: somme
    prompt: |
      Soit $f(x) = 4x^3 - 5x^2 + x - 9$. Quelle est l'expression de $f'(x)$ ?
    right: $12x^2 - 10x + 1$
    wrong:
      - choice: $12x^2 - 10x - 8$
        mistake: |
          Tu as gardé la constante $-9$, alors que sa dérivée est nulle.
      - choice: $12x^2 - 10x$
        mistake: |
          Tu as traité le terme $x$ comme une constante. Sa dérivée vaut 1.
      - choice: $4x^2 - 5x + 1$
        mistake: |
          Tu as diminué les exposants sans multiplier les coefficients par 3 et par 2.
    explanation: |
      On dérive terme à terme : $f'(x) = 4 \times 3x^2 - 5 \times 2x + 1 - 0$, soit $12x^2 - 10x + 1$.
    check: \frac{d}{dx}(4x^3 - 5x^2 + x - 9)
  - id: inverse-en-un-point
    section: usuelles
    prompt: |
      Soit $f$ la fonction inverse. Combien vaut $f'(-4)$ ?
    right: $-\frac{1}{16}$
    wrong:
      - choice: $\frac{1}{16}$
        mistake: |
          Tu as perdu le signe moins de $-\frac{1}{x^2}$. Comme $(-4)^2$ est positif, il reste.
      - choice: $-\frac{1}{4}$
        mistake: |
          Tu as calculé l'image $f(-4)$, sans dériver.
      - choice: $0$
        mistake: |
          Tu as dérivé le nombre $f(-4)$ comme une constante. On dérive d'abord la fonction, puis on remplace $x$.
    explanation: |
      Pour $x \ne 0$, $f'(x) = -\frac{1}{x^2}$. Donc $f'(-4) = -\frac{1}{(-4)^2} = -\frac{1}{16}$.
    check:
      let:
        - f(x) = \frac{1}{x}
      value: f'(-4)
  - id: racine-en-un-point
    section: usuelles
    prompt: |
      Soit $f(x) = 10\sqrt{x}$. Combien vaut $f'(25)$ ?
    right: $1$
    wrong:
      - choice: $50$
        mistake: |
          C'est $f(25)$. Il faut remplacer $x$ dans la dérivée.
      - choice: $2$
        mistake: |
          La dérivée de la racine carrée est $\frac{1}{2\sqrt{x}}$ : tu as oublié le 2 du dénominateur.
      - choice: $\frac{1}{10}$
        mistake: |
          Tu n'as dérivé que $\sqrt{x}$. Le coefficient 10 multiplie la fonction : il multiplie aussi sa dérivée.
    explanation: |
      Pour $x > 0$, $f'(x) = 10 \times \frac{1}{2\sqrt{x}} = \frac{5}{\sqrt{x}}$. Donc $f'(25) = \frac{5}{5} = 1$.
    check:
      let:
        - f(x) = 10\sqrt{x}
      value: f'(25)
  - id: valeur-absolue
    section: non-derivable
    prompt: |
      Pourquoi la fonction valeur absolue n'est-elle pas dérivable en $0$ ?
    figure: valeur-absolue
    right: Ses pentes à gauche et à droite diffèrent
    wrong:
      - choice: Elle n'est pas définie en zéro
        mistake: |
          Elle y est bien définie : $|0| = 0$. C'est la fonction inverse qui ne l'est pas.
      - choice: Sa courbe a une tangente verticale à l'origine
        mistake: |
          Tu as confondu avec la racine carrée. Ici, la courbe est formée de deux demi-droites obliques.
      - choice: Elle s'annule en zéro
        mistake: |
          La fonction carré s'annule aussi en $0$, et elle y est pourtant dérivable.
    explanation: |
      Le taux $\frac{|h|}{h}$ vaut $-1$ pour $h < 0$ et $1$ pour $h > 0$. Il ne se rapproche pas d'un même réel des deux côtés : il n'a pas de limite en $0$.
  - id: puissance-negative
    section: puissances
    prompt: |
      Soit $f(x) = \frac{1}{x^5}$, pour $x \ne 0$. Quelle est l'expression de $f'(x)$ ?
    right: $-\frac{5}{x^6}$
    wrong:
      - choice: $-\frac{5}{x^4}$
        mistake: |
          Tu as ajouté 1 à l'exposant $-5$. Il diminue de 1 et devient $-6$.
      - choice: $\frac{1}{5x^4}$
        mistake: |
          Tu as dérivé le dénominateur sur place. La dérivée d'un inverse n'est pas l'inverse de la dérivée.
      - choice: $\frac{5}{x^6}$
        mistake: |
          Tu as multiplié par $5$. L'exposant qui passe devant est $-5$, avec son signe.
    explanation: |
      On écrit $f(x) = x^{-5}$. Alors $f'(x) = -5x^{-6} = -\frac{5}{x^6}$.
    check: \frac{d}{dx}(\frac{1}{x^5})
  - id: produit-valeurs
    section: produit
    prompt: |
      On sait que $u(1) = 2$, $u'(1) = -3$, $v(1) = 5$ et $v'(1) = 4$. On pose $f = uv$. Combien vaut $f'(1)$ ?
    right: $-7$
    wrong:
      - choice: $-12$
        mistake: |
          Tu as multiplié les deux nombres dérivés. La formule est $u'v + uv'$.
      - choice: $-23$
        mistake: |
          Tu as calculé $u'v - uv'$. La soustraction appartient à la formule du quotient.
      - choice: $14$
        mistake: |
          Tu as calculé $uu' + vv'$. Chaque dérivée doit multiplier l'autre fonction.
    explanation: |
      $f'(1) = u'(1)v(1) + u(1)v'(1)$, soit $-3 \times 5 + 2 \times 4 = -7$.
    check:
      let:
        - f(x) = (2 - 3(x - 1))(5 + 4(x - 1))
      value: f'(1)
  - id: inverse-fonction
    section: inverse
    prompt: |
      Soit $f(x) = \frac{1}{3x^2 + 2}$. Quelle est l'expression de $f'(x)$ ?
    right: $-\frac{6x}{(3x^2 + 2)^2}$
    wrong:
      - choice: $-\frac{1}{(3x^2 + 2)^2}$
        mistake: |
          Il manque $v'(x)$ au numérateur : ici, le dénominateur n'a pas pour dérivée 1.
      - choice: $\frac{6x}{(3x^2 + 2)^2}$
        mistake: |
          Tu as oublié le signe moins de la formule $-\frac{v'}{v^2}$.
      - choice: $-\frac{6x}{3x^2 + 2}$
        mistake: |
          Tu as oublié d'élever le dénominateur au carré.
    explanation: |
      On pose $v(x) = 3x^2 + 2$, qui ne s'annule pas. Comme $v'(x) = 6x$, la formule $-\frac{v'}{v^2}$ donne $f'(x) = -\frac{6x}{(3x^2 + 2)^2}$.
    check: \frac{d}{dx}(\frac{1}{3x^2 + 2})
  - id: quotient-affines
    section: quotient
    prompt: |
      Soit $f(x) = \frac{3x - 1}{x + 2}$ sur $]-2 ; +\infty[$. Quelle est l'expression de $f'(x)$ ?
    right: $\frac{7}{(x + 2)^2}$
    wrong:
      - choice: $\frac{-7}{(x + 2)^2}$
        mistake: |
          Tu as calculé $uv' - u'v$. Le numérateur commence par $u'v$.
      - choice: $\frac{5}{(x + 2)^2}$
        mistake: |
          Tu as calculé $6 - 1$ au numérateur. Le signe moins porte sur toute la parenthèse : $-(3x - 1) = -3x + 1$.
      - choice: $3$
        mistake: |
          Tu as divisé $u'$ par $v'$. La dérivée d'un quotient n'est pas le quotient des dérivées.
    explanation: |
      Avec $u(x) = 3x - 1$ et $v(x) = x + 2$, le numérateur $u'v - uv'$ vaut $3(x + 2) - (3x - 1) = 7$. On le divise par $(x + 2)^2$.
    check: \frac{d}{dx}(\frac{3x - 1}{x + 2})
  - id: tangente-cubique
    section: tangentes
    prompt: |
      Soit $f(x) = x^3 - 4x$. Quelle est l'équation de la tangente à sa courbe au point d'abscisse $-1$ ?
    right: $y = -x + 2$
    wrong:
      - choice: $y = -x + 4$
        mistake: |
          Tu as écrit $x - 1$ pour $x - a$. Avec $a = -1$, c'est $x + 1$.
      - choice: $y = 3x + 2$
        mistake: |
          Tu as pris l'image $f(-1) = 3$ pour pente, en l'échangeant avec $f'(-1)$.
      - choice: $y = -7x - 4$
        mistake: |
          Tu as trouvé $f'(-1) = -7$ en prenant $-1$ pour carré de $-1$. Or $(-1)^2 = 1$.
    explanation: |
      On a $f'(x) = 3x^2 - 4$, donc $f'(-1) = -1$. De plus, $f(-1) = 3$. L'équation est $y = -(x + 1) + 3$, soit $y = -x + 2$.
    check:
      let:
        - f(x) = x^3 - 4x
      equation: y = f'(-1) \times (x + 1) + f(-1)
