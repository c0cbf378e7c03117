hexagone:
  cases:
    - { a: F, b: O, c: D, d: C, e: B }
    - { a: D, b: E, c: F, d: A, e: O }
  prompt: |
    $ABCDEF$ est un hexagone régulier de centre $O$. À quel vecteur la somme $\vec{<<a>><<b>>} + \vec{<<c>><<d>>}$ est-elle égale ?
  figure: t-hexagone
  right: $\vec{<<a>><<e>>}$
  wrong:
    - choice: $\vec{<<a>><<d>>}$
      mistake: |
        Tu as appliqué la relation de Chasles, mais $<<b>>$ et $<<c>>$ ne se raccordent pas.
    - choice: $\vec{<<e>><<a>>}$
      mistake: |
        Tu as retourné le résultat : le trajet part de $<<a>>$.
    - choice: $2\vec{<<a>><<b>>}$
      mistake: |
        Tu as cru les deux vecteurs égaux. Ils ont la même norme, mais pas la même direction.
  explanation: |
    Sur la figure, $\vec{<<c>><<d>>} = \vec{<<b>><<e>>}$. La somme vaut donc $\vec{<<a>><<b>>} + \vec{<<b>><<e>>} = \vec{<<a>><<e>>}$.
  check:
    value: \vec{<<a>><<b>>} + \vec{<<c>><<d>>}
    let:
      - O = (0 ; 0)
      - A = (2 ; 0)
      - B = (1 ; \sqrt{3})
      - C = (-1 ; \sqrt{3})
      - D = (-2 ; 0)
      - E = (-1 ; -\sqrt{3})
      - F = (1 ; -\sqrt{3})
somme-constante:
  draw: { b: -5..4, c: [-4, -3, -2, 2, 3] }
  let:
    a: -b - c
    B: |-
      '\\vec{AB}'
    C: |-
      '\\vec{AC}'
    given: terms([a, '\\vec{MA}'], [b, '\\vec{MB}'], [c, '\\vec{MC}'])
  where: a > 0
  prompt: |
    $ABC$ est un triangle et $M$ un point quelconque. À quoi le vecteur $<<given>>$ est-il égal ?
  right: $<<terms([b, B], [c, C])>>$
  wrong:
    - choice: $<<terms([-b, B], [-c, C])>>$
      mistake: |
        Tu as écrit $\vec{MB} = \vec{MA} - \vec{AB}$, et de même pour $\vec{MC}$. La relation de Chasles donne une somme.
    - choice: $<<terms([b, B], [sign(c), C])>>$
      mistake: |
        Tu as oublié que le facteur <<abs(c)>> multiplie les deux termes de $\vec{MA} + \vec{AC}$.
    - choice: $<<terms([-b, B], [-sign(c), C])>>$
      mistake: |
        Tu as retourné $\vec{AB}$ et $\vec{AC}$, et oublié le facteur <<abs(c)>> devant $\vec{AC}$.
    - choice: $\vec{0}$
      mistake: |
        Tu as additionné les coefficients, mais ils portent sur trois vecteurs différents.
  explanation: |
    On passe par $A$ : $\vec{MB} = \vec{MA} + \vec{AB}$ et $\vec{MC} = \vec{MA} + \vec{AC}$. Comme $<<a>> <<signed(b)>> <<signed(c)>> = 0$, les termes en $\vec{MA}$ s'annulent. Il reste $<<terms([b, B], [c, C])>>$.
  check:
    value: <<given>>
    let:
      - A = (0 ; 0)
      - B = (4 ; 1)
      - C = (1 ; 3)
      - M = (7 ; -5)
coefficient-manquant:
  draw: { a: 2..5, b: -7..7, m: [-4, -3, -2, 2, 3, 4] }
  let:
    c: a * m
  where: abs(b) > 1 && abs(b) != a
  prompt: |
    Les vecteurs $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires. Pour quel réel $k$ les vecteurs $<<a>>\vec{u} <<signed(b)>>\vec{v}$ et $<<c>>\vec{u} + k\vec{v}$ sont-ils colinéaires ?
  right: $<<m * b>>$
  wrong:
    - choice: $<<b + c - a>>$
      mistake: |
        Tu as <<c > a ? 'ajouté' : 'retiré'>> <<abs(c - a)>> à chaque coefficient. La colinéarité demande de les multiplier par un même réel.
    - choice: $<<-m * b>>$
      when: b < 0 || m < 0
      mistake: |
        Tu as perdu un signe dans le produit de <<b>> par <<m>>.
    - choice: $<<frac(b, m)>>$
      mistake: |
        Tu as divisé <<b>> par <<m>> au lieu de le multiplier.
    - choice: $<<b * c>>$
      mistake: |
        Tu as fait le produit en croix sans diviser ensuite par <<a>>.
  explanation: |
    Les coefficients de $\vec{u}$ imposent que le second vecteur soit le premier multiplié par <<m>>. Donc $k = <<m>> \times <<b>> = <<m * b>>$.
  check:
    solve: \frac{k}{<<b>>} = \frac{<<c>>}{<<a>>}
nature-quadrilatere:
  - prompt: |
      Un quadrilatère non aplati $ABCD$ vérifie $\vec{AB} + \vec{AD} = \vec{AC}$. De plus, $\vec{AB}$ et $\vec{AC} - \vec{AB}$ ont la même norme. Que peut-on affirmer ?
    right: C'est un losange.
    wrong:
      - choice: C'est un rectangle.
        mistake: |
          Tu as cru comparer les diagonales. Or $\vec{AC} - \vec{AB} = \vec{BC}$ : c'est un côté.
      - choice: C'est un carré.
        mistake: |
          Tu as ajouté un angle droit, que rien n'impose.
      - choice: C'est impossible.
        mistake: |
          Tu as soustrait les normes. La norme d'une différence n'est pas la différence des normes.
    explanation: |
      La première égalité fait de $ABCD$ un parallélogramme. Comme $\vec{AC} - \vec{AB} = \vec{BC}$, on a $AB = BC$ : c'est un losange.
  - prompt: |
      Un quadrilatère non aplati $ABCD$ vérifie $\vec{AB} = 2(\vec{AC} - \vec{AD})$. Que peut-on affirmer ?
    right: C'est un trapèze.
    wrong:
      - choice: C'est un parallélogramme.
        mistake: |
          Tu as confondu vecteurs colinéaires et vecteurs égaux : $[AB]$ est deux fois plus long que $[DC]$.
      - choice: Il est croisé.
        mistake: |
          Tu as écrit $\vec{AC} - \vec{AD} = \vec{CD}$. Cette différence vaut $\vec{DC}$.
      - choice: C'est impossible.
        mistake: |
          Tu as supposé que deux côtés parallèles ont toujours la même longueur.
    explanation: |
      L'égalité s'écrit $\vec{AB} = 2\vec{DC}$. Les côtés $[AB]$ et $[DC]$ sont parallèles, de longueurs différentes : c'est un trapèze.
  - prompt: |
      Quatre points non alignés vérifient $\vec{AB} + \vec{AC} = \vec{AD}$. Quel quadrilatère est un parallélogramme ?
    right: Le quadrilatère $ABDC$
    wrong:
      - choice: Le quadrilatère $ABCD$
        mistake: |
          Tu as suivi l'ordre alphabétique. Or la somme $\vec{AD}$ donne une diagonale, pas un côté.
      - choice: Le quadrilatère $ACBD$
        mistake: |
          Tu as pris $[AB]$ pour diagonale. C'est la somme $\vec{AD}$ qui en donne une.
      - choice: Aucun en général
        mistake: |
          Tu n'as pas reconnu la règle du parallélogramme, pour deux vecteurs de même origine.
    explanation: |
      On a $\vec{AB} = \vec{AD} - \vec{AC} = \vec{CD}$, donc $ABDC$ est un parallélogramme.
point-equilibre:
  draw: { a: 2..7, b: 2..7, n: [30, 35, 42, 45, 48, 50, 56, 60, 70, 72] }
  let:
    x: n * b / (a + b)
  where: gcd(a, b) == 1 && whole(x)
  prompt: |
    Un mobile est suspendu en un point $G$ de sa tige $[AB]$. Il est en équilibre lorsque $<<a>>\vec{GA} + <<b>>\vec{GB} = \vec{0}$. La tige mesure <<n>> cm. Quelle est alors la distance $AG$ ?
  right: <<x>> cm
  wrong:
    - choice: <<n - x>> cm
      mistake: |
        C'est la distance $GB$. Le point $G$ est plus proche de $<<a > b ? 'A' : 'B'>>$, qui a le plus grand coefficient.
    - choice: <<n / 2>> cm
      mistake: |
        Tu as pris le milieu, qui ne convient que si les deux coefficients sont égaux.
    - choice: <<n * b / a>> cm
      when: whole(n * b / a, 1)
      mistake: |
        Tu as remplacé $\vec{GB}$ par $\vec{AB}$, en oubliant le terme $\vec{GA}$ de la relation de Chasles.
    - choice: <<x / b>> cm
      mistake: |
        En développant $<<b>>(\vec{GA} + \vec{AB})$, tu n'as pas multiplié $\vec{AB}$ par <<b>>.
  explanation: |
    Avec $\vec{GB} = \vec{GA} + \vec{AB}$, on obtient $<<a + b>>\vec{GA} + <<b>>\vec{AB} = \vec{0}$, soit $\vec{AG} = <<frac(b, a + b)>>\vec{AB}$. Donc $AG = <<frac(b, a + b)>> \times <<n>> = <<x>>$ cm.
  check:
    solve: <<a>>(0 - x) + <<b>>(<<n>> - x) = 0
papillon:
  cases:
    - { b: 9, m: 6 }
    - { b: 4, m: 5 }
  prompt: |
    Les droites $(BM)$ et $(CN)$ se coupent en $A$, et $(MN)$ est parallèle à $(BC)$. On donne $AB = <<b>>$ et $AM = <<m>>$. Quel est le réel $k$ tel que $\vec{MN} = k\vec{BC}$ ?
  drawing: papillon
  right: $<<frac(-m, b)>>$
  wrong:
    - choice: $<<frac(m, b)>>$
      mistake: |
        Tu as trouvé le rapport des longueurs, mais $\vec{MN}$ et $\vec{BC}$ sont de sens contraires.
    - choice: $<<frac(-b, m)>>$
      mistake: |
        Tu as inversé le rapport : $[MN]$ est plus <<m < b ? 'court' : 'long'>> que $[BC]$.
    - choice: $<<frac(-m, m + b)>>$
      mistake: |
        Tu as divisé $AM$ par $MB$. Dans le théorème de Thalès, les deux longueurs partent de $A$.
  explanation: |
    D'après le théorème de Thalès, $\frac{MN}{BC} = \frac{AM}{AB} = <<frac(m, b)>>$. Les vecteurs ont la même direction et des sens contraires, donc $k = <<frac(-m, b)>>$.
  check:
    solve: -<<m>> = <<b>>k
bac-riviere:
  cases:
    - { v: 1.8, c: 1.4 }
    - { v: 2.2, c: 1.3 }
  let:
    angle: round(atan(v / c) / DEGREE)
  prompt: |
    Inès pagaie perpendiculairement à la berge, à <<v>> m/s par rapport à l'eau. Le courant, parallèle à la berge, a une vitesse de <<c>> m/s. Son kayak suit la somme de ces deux vecteurs vitesse. Quel angle aigu sa trajectoire fait-elle **avec la berge**, au degré près ?
  drawing: riviere
  right: <<angle>>°
  wrong:
    - choice: <<90 - angle>>°
      mistake: |
        C'est l'angle avec la perpendiculaire à la berge.
    - choice: <<round(acos(c / v) / DEGREE)>>°
      mistake: |
        Tu as utilisé un cosinus avec <<v>> pour hypoténuse. Or l'hypoténuse est la somme des deux vecteurs.
    - choice: <<round(asin(v / (v + c)) / DEGREE)>>°
      mistake: |
        Tu as pris $<<v>> + <<c>> = <<v + c>>$ pour norme de la somme, puis utilisé un sinus.
    - choice: <<round(acos(c / (v + c)) / DEGREE)>>°
      mistake: |
        Tu as additionné les deux vitesses pour obtenir l'hypoténuse, puis utilisé un cosinus.
  explanation: |
    Mis bout à bout, les deux vecteurs forment les côtés de l'angle droit d'un triangle rectangle. Pour l'angle $\alpha$ avec la berge, $\tan \alpha = \frac{<<v>>}{<<c>>}$, donc $\alpha \approx <<angle>>°$.
  check:
    value: \arctan(<<v>> / <<c>>) \times 180 / \pi
    round: 0
decomposer-parallelogramme:
  cases:
    - { p: 1, q: 4, place: au quart }
    - { p: 3, q: 5, place: aux trois cinquièmes }
  let:
    k: frac(q - p, q)
  prompt: |
    $ABCD$ est un parallélogramme, $M$ est le milieu de $[BC]$ et $\vec{DN} = \frac{<<p>>}{<<q>>}\vec{DC}$. Exprime $\vec{MN}$ en fonction de $\vec{AB}$ et $\vec{AD}$.
  drawing: trajet
  right: $-<<k>>\vec{AB} + \frac{1}{2}\vec{AD}$
  wrong:
    - choice: $-<<frac(p, q)>>\vec{AB} + \frac{1}{2}\vec{AD}$
      mistake: |
        Tu as repris la fraction mesurée depuis $D$, alors que le trajet passe par $C$.
    - choice: $<<k>>\vec{AB} - \frac{1}{2}\vec{AD}$
      mistake: |
        Tu as décomposé $\vec{NM}$, le vecteur opposé.
    - choice: $<<frac(p, q)>>\vec{AB} - \frac{1}{2}\vec{AD}$
      mistake: |
        Tu as parcouru le trajet de $N$ vers $M$, en prenant $DN$ pour $NC$.
    - choice: $<<frac(p, q)>>\vec{AB} + \frac{1}{2}\vec{AD}$
      mistake: |
        Tu as ajouté $\vec{MC}$ et $\vec{DN}$, qui ne sont pas bout à bout.
  explanation: |
    On passe par $C$ : $\vec{MN} = \vec{MC} + \vec{CN}$. Or $\vec{MC} = \frac{1}{2}\vec{AD}$ et $\vec{CN} = <<k>>\vec{CD} = -<<k>>\vec{AB}$.
  check:
    value: \vec{MN}
    let:
      - A = (0 ; 0)
      - B = (<<q>> ; 0)
      - D = (0 ; 4)
      - M = (<<q>> ; 2)
      - N = (<<p>> ; 4)
remorqueurs:
  cases:
    - { force: 80, angle: 70 }
    - { force: 60, angle: 40 }
  let:
    half: force * cos(angle * DEGREE / 2)
  prompt: |
    Deux remorqueurs tirent un navire. Leurs forces, de <<force>> kN chacune, sont représentées par $\vec{OA}$ et $\vec{OB}$, avec $\widehat{AOB} = <<angle>>°$. En utilisant le milieu $I$ de $[AB]$, calcule la norme de $\vec{OA} + \vec{OB}$, arrondie au kN.
  drawing: remorqueurs
  right: <<round(2 * half)>> kN
  wrong:
    - choice: <<round(half)>> kN
      mistake: |
        Tu as calculé $OI$. La somme est égale à $2\vec{OI}$.
    - choice: <<2 * force>> kN
      mistake: |
        Tu as ajouté les normes, mais les forces n'ont pas la même direction.
    - choice: <<round(2 * force * cos(angle * DEGREE))>> kN
      mistake: |
        Tu as utilisé <<angle>>° dans le triangle $OIA$, dont l'angle en $O$ ne mesure que <<angle / 2>>°.
    - choice: <<round(2 * force * sin(angle * DEGREE / 2))>> kN
      mistake: |
        Tu as utilisé un sinus, ce qui donne $AB$. Le côté $[OI]$ est adjacent à l'angle.
  explanation: |
    On a $\vec{OA} + \vec{OB} = 2\vec{OI}$. Le triangle $OAB$ est isocèle en $O$, donc $OIA$ est rectangle en $I$ et $\widehat{AOI} = <<angle / 2>>°$. La norme vaut $2 \times <<force>> \times \cos(<<angle / 2>>°) \approx <<round(2 * half)>>$ kN.
  check:
    value: \sqrt{(<<force>> + <<force>>\cos(<<angle>>°))^2 + (<<force>>\sin(<<angle>>°))^2}
    round: 0
alignement-parametre:
  draw: { n: [-5, -4, -3, -2, 3, 5, 6, 7, 8] }
  prompt: |
    $ABCD$ est un parallélogramme non aplati. On pose $\vec{AE} = <<n>>\vec{AB}$ et $\vec{AF} = k\vec{AD}$. Pour quel réel $k$ les points $E$, $C$ et $F$ sont-ils alignés ?
  right: $<<frac(n, n - 1)>>$
  wrong:
    - choice: $<<frac(n - 1, n)>>$
      mistake: |
        Tu as inversé le rapport, en exprimant $\vec{EC}$ en fonction de $\vec{EF}$.
    - choice: $<<frac(1, n - 1)>>$
      mistake: |
        Tu as trouvé le coefficient de $\vec{DF}$. Pour $\vec{AF}$, il faut encore ajouter $\vec{AD}$.
    - choice: $<<n>>$
      mistake: |
        Tu as repris le coefficient qui définit $E$ : $(EF)$ serait parallèle à $(BD)$, sans passer par $C$.
    - choice: $<<frac(n, n + 1)>>$
      mistake: |
        Tu as écrit $\vec{EC} = <<-n - 1>>\vec{AB} + \vec{AD}$, en retirant $\vec{AB}$ au lieu de l'ajouter.
  explanation: |
    On a $\vec{EC} = <<1 - n>>\vec{AB} + \vec{AD}$ et $\vec{EF} = <<-n>>\vec{AB} + k\vec{AD}$. Les coefficients de $\vec{AB}$ montrent que ces vecteurs sont colinéaires si et seulement si $\vec{EF} = <<frac(n, n - 1)>>\vec{EC}$. Donc $k = <<frac(n, n - 1)>>$.
  check:
    solve: (1 - <<n>>)(k - 0) = (0 - <<n>>)(1 - 0)
