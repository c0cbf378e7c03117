taux-numerique:
  draw: { k: -7..5, a: -3..3, b: 2..6 }
  let:
    A: a * a + k * a
    B: b * b + k * b
    t: a + b + k
  where: b - a > 1 && abs(t) > 1
  prompt: |
    Soit $f(x) = <<poly(1, k, 0)>>$. Quel est le taux de variation de $f$ entre $<<a>>$ et $<<b>>$ ?
  right: $<<t>>$
  wrong:
    - choice: $<<B - A>>$
      mistake: |
        C'est la différence des images. Il reste à la diviser par $<<b>> - <<a>>$.
    - choice: $<<frac(1, t)>>$
      mistake: |
        Tu as écrit le quotient à l'envers : la différence des images va au numérateur.
    - choice: $<<frac(A + B, b - a)>>$
      mistake: |
        Tu as additionné les images au lieu de les soustraire.
    - choice: $<<-t>>$
      mistake: |
        Tu as soustrait les images dans un ordre et les abscisses dans l'autre.
  explanation: |
    On a $f(<<a>>) = <<A>>$ et $f(<<b>>) = <<B>>$. Le taux vaut $\frac{<<B>> - <<A>>}{<<b>> - <<a>>} = <<t>>$.
  check:
    let:
      - f(x) = <<poly(1, k, 0)>>
    value: \frac{f(<<b>>) - f(<<a>>)}{<<b>> - <<a>>}
limite-du-taux:
  draw: { a: 2..6, k: [ -5, -4, -2, 2, 3, 4, 6 ], m: -9..9, first: [ 0, 1 ] }
  let:
    T: "first ? terms(m, [k, 'h']) : poly(k, m, 'h')"
  prompt: |
    Pour tout $h \ne 0$, une fonction $f$ vérifie $\frac{f(<<a>> + h) - f(<<a>>)}{h} = <<T>>$. Combien vaut $f'(<<a>>)$ ?
  right: $<<m>>$
  wrong:
    - choice: $<<k * a + m>>$
      mistake: |
        Tu as remplacé $h$ par <<a>>. Ce nombre est l'abscisse étudiée ; $h$, lui, tend vers $0$.
    - choice: $<<k>>$
      mistake: |
        Tu as gardé le coefficient de $h$. Or le terme $<<k>>h$ tend vers $0$.
    - choice: $0$
      mistake: |
        Tu as donné la limite de $h$, et non celle du taux tout entier.
    - choice: $<<k + m>>$
      mistake: |
        Tu as effacé la lettre $h$ en gardant son coefficient. Tout le terme $<<k>>h$ tend vers $0$.
  explanation: |
    Le nombre dérivé est la limite du taux quand $h$ tend vers $0$. Alors $<<k>>h$ tend vers $0$, donc $<<T>>$ tend vers $<<m>>$.
  check: \lim_{h \to 0} (<<T>>)
pente-lue:
  cases:
    - { a: 2, y: 1, b: 3, z: 4, bend: 1, sides: [ se, e ] }
    - { a: 1, y: 4, b: 3, z: 3, bend: -0.5, sides: [ ne, ne ] }
  prompt: |
    La droite $(AB)$ est tangente en $A$ à la courbe de $f$. Combien vaut $f'(<<a>>)$ ?
  drawing: pentes-simples
  right: $<<frac(z - y, b - a)>>$
  wrong:
    - choice: $<<y>>$
      mistake: |
        Tu as lu $f(<<a>>)$, l'ordonnée de $A$. Le nombre dérivé est la pente de la tangente.
    - choice: $<<frac(y - z, b - a)>>$
      mistake: |
        Tu as inversé le signe : la tangente <<z > y ? 'monte' : 'descend'>> de gauche à droite.
    - choice: $<<frac(b - a, z - y)>>$
      mistake: |
        Tu as divisé l'écart des abscisses par celui des ordonnées. C'est l'inverse.
  explanation: |
    On lit $A(<<a>> ; <<y>>)$ et $B(<<b>> ; <<z>>)$. La pente de la tangente est $f'(<<a>>) = \frac{<<z>> - <<y>>}{<<b>> - <<a>>} = <<frac(z - y, b - a)>>$.
  check: \frac{<<z>> - <<y>>}{<<b>> - <<a>>}
second-point:
  draw: { a: -3..4, y: -3..5, p: -5..5, q: 2..5 }
  where: gcd(abs(p), q) == 1 && y * q != p * a
  prompt: |
    On sait que $f(<<a>>) = <<y>>$ et $f'(<<a>>) = <<frac(p, q)>>$. Par quel point passe la tangente à la courbe de $f$ au point d'abscisse $<<a>>$ ?
  right: $(<<a + q>> ; <<y + p>>)$
  wrong:
    - choice: $(<<a + abs(p)>> ; <<y + sign(p) * q>>)$
      mistake: |
        Tu as échangé les déplacements horizontal et vertical, ce qui donne une pente de $<<frac(q, p)>>$.
    - choice: $(<<q>> ; <<p>>)$
      mistake: |
        Tu as fait le bon déplacement, mais depuis l'origine. Il faut partir du point de contact.
    - choice: $(<<a + q>> ; <<y - p>>)$
      mistake: |
        Tu as inversé le déplacement vertical : avec cette pente, la tangente <<p > 0 ? 'monte' : 'descend'>>.
  explanation: |
    On part du point de contact $(<<a>> ; <<y>>)$. On avance de <<q>> et on <<p > 0 ? 'monte' : 'descend'>> de <<abs(p)>> : on arrive au point $(<<a + q>> ; <<y + p>>)$.
  check:
    test: X_2 - <<y>> = <<frac(p, q)>> \times (X_1 - <<a>>)
equation-donnees:
  draw: { a: -4..4, y: -7..7, m: -5..5 }
  prompt: |
    On sait que $f(<<a>>) = <<y>>$ et $f'(<<a>>) = <<m>>$. Quelle est l'équation de la tangente à la courbe de $f$ au point d'abscisse $<<a>>$ ?
  right: $y = <<poly(m, y - m * a)>>$
  wrong:
    - choice: $y = <<poly(m, y)>>$
      mistake: |
        Tu as écrit $x$ à la place de $<<poly(1, -a)>>$ : cette droite ne passe pas par le point $(<<a>> ; <<y>>)$.
    - choice: $y = <<poly(y, m - y * a)>>$
      mistake: |
        Tu as échangé $f(<<a>>)$ et $f'(<<a>>)$. La pente est le nombre dérivé.
    - choice: $y = <<poly(m, y + m * a)>>$
      mistake: |
        Tu as écrit $<<poly(1, a)>>$. La formule contient $x - a$, donc $<<poly(1, -a)>>$.
    - choice: $y = <<poly(y, m)>>$
      mistake: |
        Tu as pris l'image pour pente et le nombre dérivé pour ordonnée à l'origine.
  explanation: |
    L'équation est $y = f'(a)(x - a) + f(a)$, soit $y = <<m>>(<<poly(1, -a)>>) <<signed(y)>>$. En développant, $y = <<poly(m, y - m * a)>>$.
  check:
    equation: y - <<y>> = <<m>>(x - <<a>>)
image-par-tangente:
  draw: { a: [ -4, -3, -2, 2, 3, 4, 5 ], m: -5..5, p: -9..9 }
  prompt: |
    La tangente à la courbe de $f$ au point d'abscisse $<<a>>$ a pour équation $y = <<poly(m, p)>>$. Combien vaut $f(<<a>>)$ ?
  right: $<<m * a + p>>$
  wrong:
    - choice: $<<m>>$
      mistake: |
        Tu as donné la pente de la tangente : c'est $f'(<<a>>)$, et non $f(<<a>>)$.
    - choice: $<<p>>$
      mistake: |
        C'est l'ordonnée du point de la tangente d'abscisse $0$. Le contact a lieu à l'abscisse $<<a>>$.
    - choice: $<<p - m * a>>$
      when: m < 0 || a < 0
      mistake: |
        Tu as perdu un signe : $<<m>> \times <<a>> = <<m * a>>$.
    - choice: $<<m * a>>$
      mistake: |
        Tu as oublié le terme constant $<<p>>$ de l'équation.
  explanation: |
    Le point de contact appartient à la fois à la courbe et à la tangente. Son ordonnée est donc $f(<<a>>) = <<m>> \times <<a>> <<signed(p)>> = <<m * a + p>>$.
  check: <<m>> \times <<a>> + <<p>>
taux-avec-h:
  draw: { k: [ -3, -2, 2, 4, 5 ], a: [ -3, -2, -1, 1, 3, 4, 5 ] }
  let:
    m: 2 * k * a
  prompt: |
    Soit $f(x) = <<k>>x^2$ et $h \ne 0$. Quel est le taux de variation de $f$ entre $<<a>>$ et $<<a>> + h$ ?
  right: $<<m>> <<signed(k)>>h$
  wrong:
    - choice: $<<m>>h <<signed(k)>>h^2$
      mistake: |
        C'est $f(<<a>> + h) - f(<<a>>)$. Il faut encore diviser par $h$.
    - choice: $<<k>>h$
      mistake: |
        Tu as oublié le double produit : $(<<a>> + h)^2 = <<a * a>> <<signed(2 * a)>>h + h^2$.
    - choice: $<<m>> <<signed(k)>>h^2$
      mistake: |
        Tu n'as divisé par $h$ que le premier terme du numérateur.
    - choice: $<<k>>h^2$
      mistake: |
        Tu as oublié le double produit du carré, puis la division par $h$.
    - choice: $<<k * a>> <<signed(k)>>h$
      mistake: |
        Dans le développement du carré, tu as oublié le facteur 2 du double produit.
  explanation: |
    On a $f(<<a>>) = <<k * a * a>>$ et $f(<<a>> + h) = <<k * a * a>> <<signed(m)>>h <<signed(k)>>h^2$. Le taux vaut $\frac{<<m>>h <<signed(k)>>h^2}{h} = <<m>> <<signed(k)>>h$.
  check: \frac{<<k>>(<<a>> + h)^2 - <<k>> \times <<a>>^2}{h}
estimer-image:
  draw: { a: 2..8, y: 5..20, m: [ -6, -5, -3, -2, 2, 3, 4, 7 ], h: [ -0.2, -0.1, 0.1, 0.2 ] }
  prompt: |
    On sait que $f(<<a>>) = <<y>>$ et $f'(<<a>>) = <<m>>$. Quelle estimation de $f(<<a + h>>)$ l'approximation linéaire en $<<a>>$ donne-t-elle ?
  right: $<<y + m * h>>$
  wrong:
    - choice: $<<y - m * h>>$
      mistake: |
        Tu as inversé le signe de la correction, qui vaut $<<m>> \times <<h>> = <<m * h>>$.
    - choice: $<<y + m>>$
      mistake: |
        Tu as ajouté $f'(<<a>>)$ sans le multiplier par l'écart $h = <<h>>$.
    - choice: $<<y + m * (a + h)>>$
      mistake: |
        Tu as multiplié $f'(<<a>>)$ par $<<a + h>>$, au lieu de l'écart $h = <<h>>$.
    - choice: $<<y + h>>$
      mistake: |
        Tu as ajouté l'écart $h$ sans le multiplier par $f'(<<a>>)$.
  explanation: |
    Avec $h = <<h>>$, on calcule $f(<<a>>) + f'(<<a>>) \times h$, soit $<<y>> <<signed(m)>> \times <<h>> = <<y + m * h>>$.
  check: <<y>> + <<m>> \times (<<a + h>> - <<a>>)
debit-cuve:
  cases:
    - { a: 2, y: 150, b: 4, z: 250 }
    - { a: 4, y: 200, b: 8, z: 250 }
  let:
    m: (z - y) / (b - a)
  prompt: |
    La courbe donne le volume $V(t)$ d'eau dans une cuve, en litres, après $t$ minutes. La droite $(AB)$ est sa tangente en $A$. Quel est le débit instantané $V'(<<a>>)$ ?
  drawing: cuves
  right: <<m>> L/min
  wrong:
    - choice: <<m / 25>> L/min
      mistake: |
        Tu as compté les carreaux. Or un carreau vaut 2 min en abscisse et 50 L en ordonnée.
    - choice: <<y / a>> L/min
      mistake: |
        Tu as divisé $V(<<a>>)$ par <<a>> : c'est le débit moyen depuis le début.
    - choice: <<y>> L/min
      mistake: |
        Tu as lu le volume $V(<<a>>)$. Le débit est la pente de la tangente.
  explanation: |
    On lit $A(<<a>> ; <<y>>)$ et $B(<<b>> ; <<z>>)$. Donc $V'(<<a>>) = \frac{<<z>> - <<y>>}{<<b>> - <<a>>} = <<m>>$ : à cet instant, le débit est de <<m>> L/min.
  check: \frac{<<z>> - <<y>>}{<<b>> - <<a>>}
vitesse-luge:
  draw: { k: 1..6, a: [ 2, 4, 5, 6 ] }
  let:
    d: a * a + k * a
    v: 2 * a + k
  prompt: |
    Une luge parcourt $d(t) = <<poly(1, k, 0, 't')>>$ mètres en $t$ secondes. Quelle est sa vitesse instantanée à l'instant $t = <<a>>$ ?
  right: <<v>> m/s
  wrong:
    - choice: <<a + k>> m/s
      mistake: |
        C'est la vitesse moyenne pendant les <<a>> premières secondes. Or la luge accélère.
    - choice: <<d>> m/s
      mistake: |
        Tu as calculé $d(<<a>>)$, qui est une distance. La vitesse est $d'(<<a>>)$.
    - choice: <<v + 1>> m/s
      mistake: |
        C'est la vitesse moyenne entre les instants <<a>> et <<a + 1>>. Il faut faire tendre $h$ vers $0$.
    - choice: <<k>> m/s
      mistake: |
        Tu as oublié le double produit en développant $(<<a>> + h)^2$.
    - choice: <<2 * a>> m/s
      mistake: |
        Tu n'as fait varier que $t^2$. Le terme $<<term(k, 't')>>$ augmente lui aussi.
  explanation: |
    On a $d(<<a>>) = <<d>>$ et $d(<<a>> + h) = <<d>> + <<v>>h + h^2$. La vitesse moyenne entre $<<a>>$ et $<<a>> + h$ vaut $<<v>> + h$. Elle tend vers $<<v>>$ quand $h$ tend vers $0$.
  check:
    let:
      - f(x) = x^2 + <<k>> \times x
    value: f'(<<a>>)
