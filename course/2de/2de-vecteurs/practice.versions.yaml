vecteur-egal:
  cases:
    - { u: [2, -1], moves: [[-2, 1], [2, -1], [2, 1], [1, -2]], starts: [[7, 4], [3, 1], [7, 0], [0, 2]], key: CD, back: AB, mirror: EF, swap: GH }
    - { u: [-3, 2], moves: [[-2, 3], [-3, -2], [-3, 2], [3, -2]], starts: [[7, 4], [3, 3], [12, 4], [6, 2]], key: EF, back: GH, mirror: CD, swap: AB }
  drawing: fleches
  right: $\vec{<<key>>}$
  wrong:
    - choice: $\vec{<<back>>}$
      mistake: |
        Tu n'as pas regardé la pointe de la flèche : c'est l'opposé de $\vec{u}$.
    - choice: $\vec{<<mirror>>}$
      mistake: |
        Tu as compté les carreaux sans voir que ce vecteur <<u[1] > 0 ? 'descend' : 'monte'>>.
    - choice: $\vec{<<swap>>}$
      mistake: |
        Tu as échangé les nombres de carreaux horizontaux et verticaux.
  explanation: |
    Le vecteur $\vec{u}$ déplace un point de <<abs(u[0])>> carreaux vers la <<u[0] > 0 ? 'droite' : 'gauche'>> et de <<abs(u[1])>> vers le <<u[1] > 0 ? 'haut' : 'bas'>>. Seul $\vec{<<key>>}$ donne le même déplacement.
  check:
    value: (<<list(u)>>)
    let:
      - A = (0 ; 0)
      - B = (<<list(moves[0])>>)
      - C = (0 ; 0)
      - D = (<<list(moves[1])>>)
      - E = (0 ; 0)
      - F = (<<list(moves[2])>>)
      - G = (0 ; 0)
      - H = (<<list(moves[3])>>)
cote-oppose:
  - draw: { shape: [RSTU, EFGH, KLMN, ACBD, EGHF, RTUS], i: 0..3, way: [1, 3] }
    let:
      a: shape[i]
      b: shape[(i + way) % 4]
      c: shape[(i + 2) % 4]
      d: shape[(i + 3 * way) % 4]
    prompt: |
      $<<shape[0]>><<shape[1]>><<shape[2]>><<shape[3]>>$ est un parallélogramme non aplati. À quel vecteur $\vec{<<a>><<b>>}$ est-il égal ?
    right: $\vec{<<d>><<c>>}$
    wrong:
      - choice: $\vec{<<c>><<d>>}$
        mistake: |
          C'est le bon côté, mais parcouru dans le mauvais sens.
      - choice: $\vec{<<b>><<a>>}$
        mistake: |
          Tu as échangé l'origine et l'extrémité, ce qui donne le vecteur opposé.
      - choice: $\vec{<<b>><<c>>}$
        mistake: |
          Tu as pris le côté suivant : il n'a pas la même direction.
      - choice: $\vec{<<a>><<c>>}$
        mistake: |
          Tu as pris une diagonale, au lieu du côté opposé.
    explanation: |
      Le côté opposé à $[<<a>><<b>>]$ est $[<<d>><<c>>]$. La translation qui transforme $<<a>>$ en $<<b>>$ transforme $<<d>>$ en $<<c>>$.
    check:
      value: \vec{<<a>><<b>>}
      let:
        - <<shape[0]>> = (0 ; 0)
        - <<shape[1]>> = (4 ; 0)
        - <<shape[2]>> = (5 ; 2)
        - <<shape[3]>> = (1 ; 2)
  - cases:
      - { a: M, b: N, c: P, d: Q }
      - { a: Q, b: P, c: N, d: M }
    prompt: |
      $MNPQ$ est un parallélogramme non aplati, de centre $O$. À quel vecteur $\vec{<<a>>O}$ est-il égal ?
    right: $\vec{O<<c>>}$
    wrong:
      - choice: $\vec{<<c>>O}$
        mistake: |
          C'est la bonne demi-diagonale, mais parcourue dans le mauvais sens.
      - choice: $\vec{O<<a>>}$
        mistake: |
          Tu as échangé l'origine et l'extrémité, ce qui donne le vecteur opposé.
      - choice: $\vec{<<b>>O}$
        mistake: |
          Tu as pris un vecteur de même extrémité, mais il suit l'autre diagonale.
    explanation: |
      Les diagonales se coupent en leur milieu. $O$ est le milieu de $[<<a>><<c>>]$, donc $\vec{<<a>>O} = \vec{O<<c>>}$.
    check:
      value: \vec{<<a>>O}
      let:
        - M = (0 ; 0)
        - N = (4 ; 0)
        - P = (6 ; 2)
        - Q = (2 ; 2)
        - O = (3 ; 1)
somme-desordre:
  cases:
    - { given: '\vec{SU} + \vec{RT} + \vec{UR}', chain: '\vec{SU} + \vec{UR} + \vec{RT}', a: S, b: U, y: R, z: T }
    - { given: '\vec{RU} + \vec{TR} + \vec{US}', chain: '\vec{TR} + \vec{RU} + \vec{US}', a: T, b: R, y: U, z: S }
    - { given: '\vec{RS} + \vec{ST} + \vec{UR}', chain: '\vec{UR} + \vec{RS} + \vec{ST}', a: U, b: R, y: S, z: T }
    - { given: '\vec{SU} + \vec{RT} + \vec{TS}', chain: '\vec{RT} + \vec{TS} + \vec{SU}', a: R, b: T, y: S, z: U }
    - { given: '\vec{UR} + \vec{TU} + \vec{ST}', chain: '\vec{ST} + \vec{TU} + \vec{UR}', a: S, b: T, y: U, z: R }
    - { given: '\vec{RV} + \vec{TS} + \vec{VT} + \vec{SU}', chain: '\vec{RV} + \vec{VT} + \vec{TS} + \vec{SU}', a: R, b: V, y: S, z: U }
    - { given: '\vec{VR} + \vec{RT} + \vec{US} + \vec{SV}', chain: '\vec{US} + \vec{SV} + \vec{VR} + \vec{RT}', a: U, b: S, y: R, z: T }
    - { given: '\vec{US} + \vec{TU} + \vec{VR} + \vec{SV}', chain: '\vec{TU} + \vec{US} + \vec{SV} + \vec{VR}', a: T, b: U, y: V, z: R }
    - { given: '\vec{UT} + \vec{SR} + \vec{RU} + \vec{VS}', chain: '\vec{VS} + \vec{SR} + \vec{RU} + \vec{UT}', a: V, b: S, y: U, z: T }
  prompt: |
    Les points étant quelconques, simplifie $<<given>>$.
  right: $\vec{<<a>><<z>>}$
  wrong:
    - choice: $\vec{<<z>><<a>>}$
      mistake: |
        Tu as barré les lettres répétées sans remettre les vecteurs bout à bout. Le trajet part de $<<a>>$.
    - choice: $\vec{<<a>><<y>>}$
      mistake: |
        Tu as oublié un terme : il reste à aller de $<<y>>$ à $<<z>>$.
    - choice: $\vec{<<b>><<z>>}$
      mistake: |
        Tu as laissé de côté le terme qui mène de $<<a>>$ à $<<b>>$.
    - choice: $\vec{<<y>><<a>>}$
      mistake: |
        Tu as oublié l'étape de $<<y>>$ à $<<z>>$, et écrit l'arrivée avant le départ.
    - choice: $\vec{0}$
      mistake: |
        Tu as cru que le trajet se refermait. Il part de $<<a>>$ et finit en $<<z>>$.
  explanation: |
    On met les termes bout à bout, puis on applique la relation de Chasles : $<<chain>> = \vec{<<a>><<z>>}$.
  check:
    value: <<given>>
    let:
      - R = (0 ; 0)
      - S = (4 ; 1)
      - T = (1 ; 3)
      - U = (9 ; 7)
      - V = (-6 ; 13)
norme-multiple:
  draw: { n: 3..12, k: [-6, -5, -4, -2, -1.5, -0.5, -2.5] }
  where: whole(n * k) && n + k > 0
  prompt: |
    Un vecteur $\vec{u}$ a pour norme <<n>>. Quelle est la norme de $<<k>>\vec{u}$ ?
  right: $<<-k * n>>$
  wrong:
    - choice: $<<k * n>>$
      mistake: |
        Tu as gardé le signe moins. Il change le sens du vecteur, mais une norme est une longueur.
    - choice: $<<n + k>>$
      mistake: |
        Tu as calculé $<<n>> - <<-k>>$, alors que le vecteur est multiplié par <<k>>.
    - choice: $<<n>>$
      mistake: |
        Tu as seulement retourné le vecteur. Sa longueur est aussi multipliée par <<-k>>.
    - choice: $<<k * k * n>>$
      mistake: |
        Tu as pris le carré du coefficient, au lieu de sa valeur absolue.
  explanation: |
    La norme est multipliée par la valeur absolue du coefficient : $|<<k>>| \times <<n>> = <<-k * n>>$.
  check: '|<<k>>| \times <<n>>'
egalite-milieu:
  cases:
    - { asked: EK, base: FE }
    - { asked: KF, base: EF }
    - { asked: FK, base: EF }
    - { asked: KE, base: FE }
    - { asked: EF, base: KF }
    - { asked: EF, base: KE }
    - { asked: FE, base: FK }
    - { asked: FE, base: EK }
    - { asked: EF, base: FK }
  let:
    x: |-
      'EKF'.indexOf(asked[1]) - 'EKF'.indexOf(asked[0])
    y: |-
      'EKF'.indexOf(base[1]) - 'EKF'.indexOf(base[0])
    size: |-
      abs(x) > abs(y) ? 'le double' : 'la moitié'
    way: |-
      x * y > 0 ? 'de même sens' : 'de sens contraires'
  prompt: |
    $K$ est le milieu d'un segment $[EF]$ de longueur non nulle. Exprime $\vec{<<asked>>}$ en fonction de $\vec{<<base>>}$.
  right: $<<frac(x, y)>>\vec{<<base>>}$
  wrong:
    - choice: $<<frac(-x, y)>>\vec{<<base>>}$
      mistake: |
        Tu as lu l'un des vecteurs à l'envers : ils sont <<way>>.
    - choice: $<<frac(y, x)>>\vec{<<base>>}$
      mistake: |
        Tu as inversé le rapport : $<<asked>>$ est <<size>> de $<<base>>$.
    - choice: $<<frac(-y, x)>>\vec{<<base>>}$
      mistake: |
        Tu as inversé le rapport des longueurs, et lu l'un des vecteurs à l'envers.
  explanation: |
    La longueur $<<asked>>$ est <<size>> de $<<base>>$, et les deux vecteurs sont <<way>> : le coefficient est $<<frac(x, y)>>$.
  check:
    value: \vec{<<asked>>}
    let:
      - E = (0 ; 0)
      - F = (4 ; 2)
      - K = (2 ; 1)
coefficient-droite:
  cases:
    - { a: 8, b: 5, c: 1 }
    - { a: 5, b: 1, c: 8 }
  let:
    u: b - a
    v: c - a
  drawing: graduee
  right: $<<frac(v, u)>>$
  wrong:
    - choice: $<<frac(-v, u)>>$
      mistake: |
        Tu n'as regardé que le sens de $\vec{AC}$. Les deux vecteurs sont <<u * v > 0 ? 'de même sens' : 'de sens contraires'>>.
    - choice: $<<frac(u, v)>>$
      mistake: |
        Tu as exprimé $\vec{AB}$ en fonction de $\vec{AC}$.
    - choice: $<<frac(c - b, u)>>$
      mistake: |
        Tu as compté les graduations de $B$ à $C$, au lieu de partir de $A$.
  explanation: |
    De $A$ à $B$, on recule de <<-u>> graduations. De $A$ à $C$, on <<v > 0 ? 'avance' : 'recule'>> de <<abs(v)>>. Donc $\vec{AC} = <<frac(v, u)>>\vec{AB}$.
  check:
    solve: <<c>> - <<a>> = k(<<b>> - <<a>>)
somme-reseau:
  cases:
    - { a: A, b: F, c: J, d: L, e: H, less: FI }
    - { a: L, b: G, c: B, d: E, e: J, less: LD }
  prompt: |
    La figure est formée de parallélogrammes superposables. À quel vecteur la somme $\vec{<<a>><<b>>} + \vec{<<c>><<d>>}$ est-elle égale ?
  figure: reseau
  right: $\vec{<<a>><<e>>}$
  wrong:
    - choice: $\vec{<<a>><<d>>}$
      mistake: |
        Tu as appliqué la relation de Chasles alors que les vecteurs ne sont pas bout à bout.
    - choice: $\vec{<<e>><<a>>}$
      mistake: |
        Tu as retourné le résultat : la somme va du point de départ au point d'arrivée.
    - choice: $\vec{<<less>>}$
      mistake: |
        Tu as reporté $\vec{<<c>><<d>>}$ à l'envers : c'est la différence des deux vecteurs.
  explanation: |
    On remplace $\vec{<<c>><<d>>}$ par son représentant d'origine $<<b>>$, qui est $\vec{<<b>><<e>>}$. Alors $\vec{<<a>><<b>>} + \vec{<<b>><<e>>} = \vec{<<a>><<e>>}$.
  check:
    value: \vec{<<a>><<b>>} + \vec{<<c>><<d>>}
    let:
      - A = (0 ; 2)
      - B = (1 ; 2)
      - D = (3 ; 2)
      - E = (0 ; 1)
      - F = (1 ; 1)
      - G = (2 ; 1)
      - H = (3 ; 1)
      - I = (0 ; 0)
      - J = (1 ; 0)
      - L = (3 ; 0)
difference:
  cases:
    - { given: '\vec{MP} - \vec{NP} + \vec{NQ}', chain: '\vec{MP} + \vec{PN} + \vec{NQ}', a: M, b: P, y: N, z: Q }
    - { given: '\vec{NQ} + \vec{QM} - \vec{PM}', chain: '\vec{NQ} + \vec{QM} + \vec{MP}', a: N, b: Q, y: M, z: P }
    - { given: '\vec{NM} - \vec{NP} - \vec{QM}', chain: '\vec{PN} + \vec{NM} + \vec{MQ}', a: P, b: N, y: M, z: Q }
    - { given: '\vec{QM} + \vec{PN} - \vec{PM}', chain: '\vec{QM} + \vec{MP} + \vec{PN}', a: Q, b: M, y: P, z: N }
    - { given: '\vec{QP} + \vec{PN} - \vec{QM}', chain: '\vec{MQ} + \vec{QP} + \vec{PN}', a: M, b: Q, y: P, z: N }
    - { given: '\vec{QM} - \vec{PN} - \vec{QP}', chain: '\vec{NP} + \vec{PQ} + \vec{QM}', a: N, b: P, y: Q, z: M }
    - { given: '\vec{QN} - \vec{QM} + \vec{PM}', chain: '\vec{PM} + \vec{MQ} + \vec{QN}', a: P, b: M, y: Q, z: N }
    - { given: '\vec{QN} - \vec{MN} - \vec{PM}', chain: '\vec{QN} + \vec{NM} + \vec{MP}', a: Q, b: N, y: M, z: P }
    - { given: '\vec{MP} - \vec{MN} + \vec{PQ}', chain: '\vec{NM} + \vec{MP} + \vec{PQ}', a: N, b: M, y: P, z: Q }
  prompt: |
    Les points étant quelconques, simplifie $<<given>>$.
  right: $\vec{<<a>><<z>>}$
  wrong:
    - choice: $\vec{<<z>><<a>>}$
      mistake: |
        Tu as retourné les vecteurs ajoutés, au lieu de ceux qui sont soustraits. Le trajet part de $<<a>>$.
    - choice: $\vec{<<a>><<y>>}$
      mistake: |
        Tu as oublié un terme : il reste à aller de $<<y>>$ à $<<z>>$.
    - choice: $\vec{<<b>><<z>>}$
      mistake: |
        Tu as laissé de côté le terme qui mène de $<<a>>$ à $<<b>>$.
    - choice: $\vec{<<y>><<a>>}$
      mistake: |
        Tu as oublié l'étape de $<<y>>$ à $<<z>>$, et écrit l'arrivée avant le départ.
    - choice: $\vec{0}$
      mistake: |
        Tu as cru que le trajet se refermait. Il part de $<<a>>$ et finit en $<<z>>$.
  explanation: |
    Soustraire un vecteur, c'est ajouter son opposé. On met ensuite les termes bout à bout : $<<chain>> = \vec{<<a>><<z>>}$.
  check:
    value: <<given>>
    let:
      - M = (0 ; 0)
      - N = (4 ; 1)
      - P = (1 ; 3)
      - Q = (9 ; 7)
diagonale-rectangle:
  cases:
    - { op: '+', diagonal: AC }
    - { op: '-', diagonal: DB }
  draw: { a: 3..12, b: 2..6 }
  let:
    n: a * a + b * b
  where: a > b && (a < 8 || whole(sqrt(n)))
  prompt: |
    $ABCD$ est un rectangle tel que $AB = <<a>>$ et $AD = <<b>>$. Que vaut $\lVert \vec{AB} <<op>> \vec{AD} \rVert$ ?
  right: $<<root(n)>>$
  wrong:
    - choice: |-
        $<<op == '+' ? a + b : a - b>>$
      mistake: |
        Tu as <<op == '+' ? 'additionné' : 'soustrait'>> les normes, alors que les vecteurs n'ont pas la même direction.
    - choice: $<<n>>$
      mistake: |
        C'est le carré de la norme : il reste à prendre la racine carrée.
    - choice: $<<root(a * a - b * b)>>$
      mistake: |
        Tu as soustrait les carrés. La diagonale est l'hypoténuse : il faut les ajouter.
    - choice: $<<root(a + b)>>$
      mistake: |
        Sous la racine, tu as oublié d'élever les longueurs au carré.
  explanation: |
    On a $\vec{AB} <<op>> \vec{AD} = \vec{<<diagonal>>}$. D'après le théorème de Pythagore, cette diagonale mesure $\sqrt{<<a>>^2 + <<b>>^2} = <<root(n)>>$.
  check: \sqrt{<<a>>^2 + <<b>>^2}
lire-decomposition:
  cases:
    - { x: -4, y: 4, grid: [-5, 3, -1, 5] }
    - { x: 6, y: -4, grid: [-1, 7, -5, 3] }
  let:
    b: y / 2
    a: (x - b) / 2
    U: |-
      '\\vec{u}'
    V: |-
      '\\vec{v}'
  drawing: combinaison
  right: $<<terms([a, U], [b, V])>>$
  wrong:
    - choice: $<<terms([x, U], [y, V])>>$
      mistake: |
        Tu as compté des carreaux. Il faut compter combien de fois on reporte $\vec{u}$ et $\vec{v}$.
    - choice: $<<terms([x / 2, U], [b, V])>>$
      mistake: |
        Tu as oublié que $\vec{v}$ déplace aussi horizontalement.
    - choice: $<<terms([b, U], [a, V])>>$
      mistake: |
        Tu as échangé les coefficients des deux vecteurs.
  explanation: |
    Pour <<y > 0 ? 'monter' : 'descendre'>> de <<abs(y)>> carreaux, on utilise $<<b>>\vec{v}$, qui déplace aussi de <<abs(b)>> vers la <<b > 0 ? 'droite' : 'gauche'>>. Il reste <<abs(2 * a)>> carreaux vers la <<a > 0 ? 'droite' : 'gauche'>>, soit $<<a>>\vec{u}$.
  check:
    value: (<<x>> ; <<y>>)
    let:
      - \vec{u} = (2 ; 0)
      - \vec{v} = (1 ; 2)
