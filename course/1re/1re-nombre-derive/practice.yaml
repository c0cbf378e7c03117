calculator: false
questions:
  - id: taux-numerique
    section: taux
    prompt: |
      Soit $f(x) = x^2 + x$. Quel est le taux de variation de $f$ entre $1$ et $4$ ?
    right: $6$
    wrong:
      - choice: $18$
        mistake: |
          C'est la différence des images. Il reste à la diviser par $4 - 1$.
      - choice: $\frac{1}{6}$
        mistake: |
          Le quotient est à l'envers : la différence des images va au numérateur.
      - choice: $\frac{22}{3}$
        mistake: |
          Tu as additionné les images au lieu de les soustraire.
    explanation: |
      On a $f(1) = 2$ et $f(4) = 20$. Le taux vaut $\frac{20 - 2}{4 - 1} = 6$.
    check:
      let:
        - f(x) = x^2 + x
      value: \frac{f(4) - f(1)}{4 - 1}
  - id: limite-du-taux
    section: nombre-derive
    prompt: |
      Pour tout $h \ne 0$, une fonction $f$ vérifie $\frac{f(2 + h) - f(2)}{h} = 3h - 7$. Combien vaut $f'(2)$ ?
    right: $-7$
    wrong:
      - choice: $-1$
        mistake: |
          Tu as remplacé $h$ par 2. Le nombre 2 est l'abscisse étudiée ; $h$, lui, tend vers $0$.
      - choice: $3$
        mistake: |
          Tu as gardé le coefficient de $h$. Or le terme $3h$ tend vers $0$.
      - choice: $0$
        mistake: |
          C'est $h$ qui tend vers $0$, et non le taux tout entier.
    explanation: |
      Le nombre dérivé est la limite du taux quand $h$ tend vers $0$. Alors $3h$ tend vers $0$, donc $3h - 7$ tend vers $-7$.
    check: \lim_{h \to 0} (3h - 7)
  - id: pente-lue
    section: lire
    prompt: |
      La droite $(AB)$ est tangente en $A$ à la courbe de $f$. Combien vaut $f'(1)$ ?
    figure: pente-simple
    right: $-2$
    wrong:
      - choice: $3$
        mistake: |
          Tu as lu $f(1)$, l'ordonnée de $A$. Le nombre dérivé est la pente de la tangente.
      - choice: $2$
        mistake: |
          Tu as lu la pente sans son signe. La tangente descend de gauche à droite : sa pente est négative.
      - choice: $-\frac{1}{2}$
        mistake: |
          Tu as divisé l'écart des abscisses par celui des ordonnées. C'est l'inverse.
    explanation: |
      On lit $A(1 ; 3)$ et $B(3 ; -1)$. La pente de la tangente est $f'(1) = \frac{-1 - 3}{3 - 1} = -2$.
    check: \frac{-1 - 3}{3 - 1}
  - id: second-point
    section: tracer
    prompt: |
      On sait que $f(2) = 1$ et $f'(2) = \frac{3}{4}$. Par quel point passe la tangente à la courbe de $f$ au point d'abscisse $2$ ?
    right: $(6 ; 4)$
    wrong:
      - choice: $(5 ; 5)$
        mistake: |
          Tu as avancé de 3 et monté de 4, ce qui donne une pente de $\frac{4}{3}$.
      - choice: $(4 ; 3)$
        mistake: |
          Tu as fait le bon déplacement, mais depuis l'origine. Il faut partir du point de contact.
      - choice: $\left(2 ; \frac{3}{4}\right)$
        mistake: |
          Tu as pris $f'(2)$ pour une ordonnée. Le point d'abscisse 2 a pour ordonnée $f(2)$.
    explanation: |
      On part du point de contact $(2 ; 1)$. Avec une pente de $\frac{3}{4}$, on avance de 4 et on monte de 3 : on arrive au point $(6 ; 4)$.
    check:
      test: X_2 - 1 = \frac{3}{4} \times (X_1 - 2)
  - id: equation-donnees
    section: equation
    prompt: |
      On sait que $f(2) = 5$ et $f'(2) = 3$. Quelle est l'équation de la tangente à la courbe de $f$ au point d'abscisse $2$ ?
    right: $y = 3x - 1$
    wrong:
      - choice: $y = 3x + 5$
        mistake: |
          Tu as écrit $x$ à la place de $x - 2$ : cette droite ne passe pas par le point $(2 ; 5)$.
      - choice: $y = 5x - 7$
        mistake: |
          Tu as échangé $f(2)$ et $f'(2)$. La pente est le nombre dérivé.
      - choice: $y = 3x + 11$
        mistake: |
          Tu as écrit $x + 2$ dans la formule. Elle contient $x - a$, donc $x - 2$.
    explanation: |
      L'équation est $y = f'(2)(x - 2) + f(2)$, soit $y = 3(x - 2) + 5$. En développant, $y = 3x - 1$.
    check:
      equation: y - 5 = 3(x - 2)
  - id: image-par-tangente
    section: tangente
    prompt: |
      La tangente à la courbe de $f$ au point d'abscisse $3$ a pour équation $y = -4x + 7$. Combien vaut $f(3)$ ?
    right: $-5$
    wrong:
      - choice: $-4$
        mistake: |
          Tu as donné le coefficient directeur, qui est $f'(3)$. Pour $f(3)$, remplace $x$ par $3$.
      - choice: $7$
        mistake: |
          C'est l'ordonnée du point de la tangente d'abscisse $0$. Le contact a lieu à l'abscisse $3$.
      - choice: $19$
        mistake: |
          Un signe s'est perdu : $-4 \times 3 = -12$.
    explanation: |
      Le point de contact appartient à la fois à la courbe et à la tangente. Son ordonnée est donc $f(3) = -4 \times 3 + 7 = -5$.
    check: -4 \times 3 + 7
  - id: taux-avec-h
    section: calculer
    prompt: |
      Soit $f(x) = 3x^2$ et $h \ne 0$. Quel est le taux de variation de $f$ entre $2$ et $2 + h$ ?
    right: $12 + 3h$
    wrong:
      - choice: $3h$
        mistake: |
          Le double produit manque : $(2 + h)^2 = 4 + 4h + h^2$.
      - choice: $12h + 3h^2$
        mistake: |
          C'est $f(2 + h) - f(2)$. Il faut encore diviser par $h$.
      - choice: $12 + 3h^2$
        mistake: |
          Tu n'as divisé par $h$ que le premier terme du numérateur.
    explanation: |
      On a $f(2) = 12$ et $f(2 + h) = 12 + 12h + 3h^2$. Le taux vaut $\frac{12h + 3h^2}{h} = 12 + 3h$.
    check: \frac{3(2 + h)^2 - 3 \times 2^2}{h}
  - id: estimer-image
    section: approximation
    prompt: |
      On sait que $f(5) = 12$ et $f'(5) = -4$. Quelle estimation de $f(5,1)$ l'approximation linéaire en $5$ donne-t-elle ?
    right: $11,6$
    wrong:
      - choice: $12,4$
        mistake: |
          Tu as ajouté $0,4$. Le nombre dérivé est négatif : la correction $-4 \times 0,1$ fait baisser l'estimation.
      - choice: $8$
        mistake: |
          Tu as ajouté $f'(5)$ sans le multiplier par l'écart $h = 0,1$.
      - choice: $-8,4$
        mistake: |
          Tu as multiplié $f'(5)$ par $5,1$. Il faut le multiplier par l'écart entre $5$ et $5,1$.
    explanation: |
      Avec $h = 0,1$, on calcule $f(5) + f'(5) \times h$, soit $12 - 4 \times 0,1 = 11,6$.
    check: 12 + (-4) \times (5,1 - 5)
  - id: debit-cuve
    section: lire
    prompt: |
      La courbe donne le volume $V(t)$ d'eau dans une cuve, en litres, après $t$ minutes. La droite $(AB)$ est sa tangente en $A$. Quel est le débit instantané $V'(4)$ ?
    figure: cuve
    right: 25 L/min
    wrong:
      - choice: 1 L/min
        mistake: |
          Tu as compté les carreaux. Or un carreau vaut 2 min en abscisse et 50 L en ordonnée.
      - choice: 50 L/min
        mistake: |
          Tu as bien lu 100 L de plus entre $A$ et $B$, mais les deux carreaux horizontaux valent 4 min.
      - choice: 150 L/min
        mistake: |
          Tu as lu le volume $V(4)$. Le débit est la pente de la tangente.
    explanation: |
      On lit $A(4 ; 150)$ et $B(8 ; 250)$. Donc $V'(4) = \frac{250 - 150}{8 - 4} = 25$ : à cet instant, le débit est de 25 L/min.
    check: \frac{250 - 150}{8 - 4}
  - id: vitesse-luge
    section: interpreter
    prompt: |
      Une luge parcourt $d(t) = t^2 + 4t$ mètres en $t$ secondes. Quelle est sa vitesse instantanée à l'instant $t = 3$ ?
    right: 10 m/s
    wrong:
      - choice: 21 m/s
        mistake: |
          Tu as calculé $d(3)$, qui est une distance. La vitesse est $d'(3)$.
      - choice: 7 m/s
        mistake: |
          C'est la vitesse moyenne pendant les trois premières secondes. Or la luge accélère.
      - choice: 11 m/s
        mistake: |
          C'est la vitesse moyenne entre les instants 3 et 4. Il faut faire tendre $h$ vers $0$, et non prendre $h = 1$.
    explanation: |
      On a $d(3) = 21$ et $d(3 + h) = 21 + 10h + h^2$. La vitesse moyenne entre $3$ et $3 + h$ vaut $10 + h$. Elle tend vers $10$ quand $h$ tend vers $0$.
    check:
      let:
        - f(x) = x^2 + 4x
      value: f'(3)
