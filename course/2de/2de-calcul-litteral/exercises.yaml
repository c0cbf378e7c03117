- id: exposants
  stars: 1
  statement: |
    Écris chaque nombre comme une seule puissance.
    a. $7^5 \times 7^{-8}$
    b. $\frac{(3^4)^2}{3^{-2}}$
    c. $2^6 \times 5^6$
  hint: |
    Regarde ce qui est commun : le nombre élevé à la puissance, ou l'exposant ?
  parts:
    a:
      section: puissances
      expected: 7^-3
      form: power
      check: 7^5 \times 7^{-8}
      nudge: Dans un produit de puissances d'un même nombre, que fait-on des exposants ?
      wrong:
        7^13: Tu as soustrait les exposants, comme pour un quotient.
    b:
      expected: 3^10
      form: power
      check: \frac{(3^4)^2}{3^{-2}}
      nudge: Écris d'abord le numérateur avec un seul exposant.
      wrong:
        3^6: Soustraire $-2$ revient à ajouter 2.
    c:
      expected: 10^6
      form: power
      check: 2^6 \times 5^6
      nudge: Associe chaque facteur 2 à un facteur 5.
      wrong:
        10^12: "L'exposant commun se garde : il ne s'additionne pas."
  solution: |
    a. On ajoute les exposants : $7^{5 - 8} = 7^{-3}$.
    b. Le numérateur vaut $3^8$. Le quotient vaut $3^{8 - (-2)} = 3^{10}$.
    c. Les exposants sont égaux : $(2 \times 5)^6 = 10^6$.
- id: racines
  stars: 1
  statement: |
    Simplifie.
    a. $\sqrt{2} \times \sqrt{32}$
    b. $\sqrt{(-11)^2}$
    c. $\sqrt{63} + \sqrt{28}$
  hint: |
    Fais apparaître des carrés d'entiers sous les racines.
  parts:
    a:
      section: racines
      expected: '8'
      form: root
      check: \sqrt{2} \times \sqrt{32}
      nudge: Regroupe le produit sous une seule racine.
      wrong:
        '64': Il reste à prendre la racine carrée.
        √34: Tu as additionné les nombres sous les racines.
    b:
      expected: '11'
      form: root
      check: \sqrt{(-11)^2}
      nudge: Calcule le carré avant de prendre la racine.
      wrong:
        '-11': Une racine carrée n'est jamais négative.
    c:
      section: simplifier-racines
      expected: 5√7
      form: root
      check: \sqrt{63} + \sqrt{28}
      nudge: Écris 63, puis 28, comme le produit d'un carré par un même entier.
      wrong:
        √91: Une somme de racines ne se regroupe pas sous une seule racine.
        13√7: Tu as sorti 9 et 4 sans prendre leurs racines.
  solution: |
    a. $\sqrt{2 \times 32} = \sqrt{64} = 8$.
    b. $\sqrt{(-11)^2} = |-11| = 11$.
    c. Comme $63 = 9 \times 7$ et $28 = 4 \times 7$, la somme vaut $3\sqrt{7} + 2\sqrt{7} = 5\sqrt{7}$.
- id: developper
  stars: 1
  statement: |
    Développe et réduis.
    a. $(x + 9)^2$
    b. $(4x - 1)^2$
    c. $(6 - 5x)(6 + 5x)$
  hint: |
    Choisis l'identité, puis note ce que valent $a$ et $b$.
  parts:
    a:
      section: identites
      expected: x² + 18x + 81
      form: expanded
      check: (x + 9)^2
      nudge: "Le carré d'une somme a trois termes : deux carrés et un double produit."
      wrong:
        x² + 81: Tu as oublié le double produit.
        x² + 9x + 81: Le produit $9x$ doit être doublé.
    b:
      section: developper
      expected: 16x² - 8x + 1
      form: expanded
      check: (4x - 1)^2
      nudge: Applique $(a - b)^2$ en gardant $4x$ entre parenthèses.
      wrong:
        4x² - 8x + 1: Dans $(4x)^2$, le 4 est aussi élevé au carré.
        16x² - 1: C'est le développement de $(4x - 1)(4x + 1)$.
    c:
      expected: 36 - 25x²
      form: expanded
      check: (6 - 5x)(6 + 5x)
      nudge: Les deux facteurs ne diffèrent que par un signe. Quelle identité est-ce ?
      wrong:
        36 - 5x²: Le carré porte sur $5x$ tout entier.
  solution: |
    a. Le double produit est $2 \times x \times 9$. On obtient $x^2 + 18x + 81$.
    b. On a $(4x)^2 = 16x^2$ et $2 \times 4x \times 1 = 8x$. On obtient $16x^2 - 8x + 1$.
    c. La troisième identité donne $6^2 - (5x)^2 = 36 - 25x^2$.
- id: factoriser
  stars: 2
  statement: |
    Factorise.
    a. $9x^2 - 42x + 49$
    b. $(2x + 3)^2 - 16$
    c. $x^2 - 4 + (x + 2)(3x + 1)$
  hint: |
    Dans la dernière, factorise d'abord les deux premiers termes.
  parts:
    a:
      section: factoriser
      expected: (3x - 7)²
      form: factorised
      check: 9x^2 - 42x + 49
      nudge: Repère deux carrés, puis contrôle le double produit.
      wrong:
        (3x - 7)(3x + 7): Ce produit n'a pas de terme en $x$.
        (3x + 7)²: Le double produit est précédé d'un moins.
    b:
      expected: (2x + 7)(2x - 1)
      form: factorised
      check: (2x + 3)^2 - 16
      nudge: Écris 16 comme un carré, sans développer la parenthèse.
      wrong:
        (2x + 19)(2x - 13): Tu as pris 16 pour $b$, alors que c'est $b^2$.
    c:
      expected: (x + 2)(4x - 1)
      form: factorised
      check: x^2 - 4 + (x + 2)(3x + 1)
      nudge: La différence $x^2 - 4$ cache un facteur que l'on retrouve plus loin.
      wrong:
        (x + 2)(4x - 3): "Dans $x^2 - 4$, le nombre 4 est le carré de 2 : l'autre facteur n'est pas $x - 4$."
  solution: |
    a. On reconnaît $(3x)^2$, $7^2$ et le double produit $42x$, précédé d'un moins : $(3x - 7)^2$.
    b. C'est une différence de carrés : $(2x + 3 + 4)(2x + 3 - 4)$, soit $(2x + 7)(2x - 1)$.
    c. Comme $x^2 - 4 = (x + 2)(x - 2)$, le facteur $x + 2$ est commun. On obtient $(x + 2)(x - 2 + 3x + 1)$, soit $(x + 2)(4x - 1)$.
- id: energie
  stars: 2
  statement: |
    L'énergie cinétique d'un objet, en joules, est $E = \frac{1}{2}mv^2$, où $m > 0$ est sa masse en kg et $v \ge 0$ sa vitesse en m/s.
    a. Exprime $v$ en fonction de $E$ et de $m$.
    b. Une cycliste et son vélo pèsent 80 kg et ont une énergie de 1 440 joules. Quelle est leur vitesse ?
  hint: |
    Isole d'abord le carré de la vitesse.
  parts:
    a:
      section: isoler
      right: $\sqrt{\frac{2E}{m}}$
      wrong:
        $\sqrt{\frac{E}{2m}}$: Pour défaire le facteur $\frac{1}{2}$, on multiplie par 2.
        $\frac{2E}{m}$: "C'est $v^2$ : il reste une étape."
        $\frac{\sqrt{2E}}{m}$: La racine doit porter aussi sur $m$.
      nudge: 'Défais les opérations une à une : la moitié, le facteur $m$, puis le carré.'
    b:
      expected: '6'
      unit: m/s
      check:
        solve: \frac{1}{2} \times 80 \times v^2 = 1440
        in: '[0 ; 100]'
      nudge: Remplace $E$ et $m$ par leurs valeurs dans ta formule.
      wrong:
        '3': Tu as divisé l'énergie par 2 au lieu de la doubler.
        '36': C'est le carré de la vitesse.
  solution: |
    a. On multiplie par 2, puis on divise par $m$ : $v^2 = \frac{2E}{m}$. Comme $v \ge 0$, on a $v = \sqrt{\frac{2E}{m}}$.
    b. On remplace : $v = \sqrt{\frac{2880}{80}} = \sqrt{36} = 6$. La vitesse est de 6 m/s.
- id: triangle
  stars: 2
  statement: |
    Le triangle $ABC$ est rectangle en $A$. Les longueurs sont en centimètres. Calcule son aire, puis la valeur exacte de $BC$.
  figure: e-triangle
  hint: |
    Les trois identités remarquables vont servir, ainsi que le théorème de Pythagore.
  parts:
    q1:
      section: identites
      ask: L'aire
      expected: '3'
      unit: cm²
      check: \frac{(3 + \sqrt{3})(3 - \sqrt{3})}{2}
      nudge: Le produit des côtés de l'angle droit est de la forme $(a + b)(a - b)$.
      wrong:
        '6': C'est l'aire du rectangle. Le triangle en est la moitié.
    q2:
      section: developper
      ask: $BC$
      expected: 2√6
      unit: cm
      check: \sqrt{(3 + \sqrt{3})^2 + (3 - \sqrt{3})^2}
      nudge: Développe $AB^2$ et $AC^2$, puis additionne-les.
      wrong:
        '6': Tu as additionné les longueurs. Le théorème de Pythagore additionne leurs carrés.
        '24': C'est $BC^2$.
  solution: |
    On a $(3 + \sqrt{3})(3 - \sqrt{3}) = 9 - 3 = 6$. L'aire en est la moitié : 3 cm².
    Ensuite, $AB^2 = 12 + 6\sqrt{3}$ et $AC^2 = 12 - 6\sqrt{3}$.
    D'après le théorème de Pythagore, $BC^2 = AB^2 + AC^2 = 24$. Donc $BC = \sqrt{24} = 2\sqrt{6}$ cm.
- id: somme-inverses
  stars: 3
  statement: |
    a. Pour $n$ entier naturel non nul, écris $\frac{1}{n} - \frac{1}{n + 1}$ comme un seul quotient.
    b. Déduis-en la valeur de la somme $S$ des nombres $\frac{1}{1 \times 2}$, $\frac{1}{2 \times 3}$, $\frac{1}{3 \times 4}$, et ainsi de suite jusqu'à $\frac{1}{99 \times 100}$.
  hint: |
    Remplace chaque terme de la somme par une différence, puis observe les termes voisins.
  parts:
    a:
      section: fractions
      right: $\frac{1}{n(n + 1)}$
      wrong:
        $\frac{-1}{n(n + 1)}$: Le premier numérateur devient $n + 1$, et le second $n$.
        $\frac{2n + 1}{n(n + 1)}$: Tu as additionné les numérateurs.
        $\frac{1}{2n + 1}$: Le dénominateur commun est un produit, pas une somme.
      check: \frac{1}{n} - \frac{1}{n + 1}
      nudge: Multiplie chaque fraction, en haut et en bas, par le dénominateur de l'autre.
    b:
      expected: 99/100
      check: \sum_{k=1}^{99} \frac{1}{k(k + 1)}
      nudge: Écris les trois premiers termes comme des différences. Qu'est-ce qui s'élimine ?
      wrong:
        98/99: La dernière différence se termine par $\frac{1}{100}$.
  solution: |
    a. Le dénominateur commun est $n(n + 1)$.
    $$\frac{(n + 1) - n}{n(n + 1)} = \frac{1}{n(n + 1)}$$
    b. Les termes s'écrivent $1 - \frac{1}{2}$, puis $\frac{1}{2} - \frac{1}{3}$, et ainsi de suite jusqu'à $\frac{1}{99} - \frac{1}{100}$. Chaque fraction intermédiaire est retirée, puis ajoutée. Il reste :
    $$S = 1 - \frac{1}{100} = \frac{99}{100}$$
- id: ballon
  stars: 3
  statement: |
    Un ballon est lancé d'un balcon. Jusqu'à ce qu'il touche le sol, sa hauteur en mètres après $t$ secondes est $h = 20 - 5(t - 1)^2$.
    a. Montre que $h = -5t^2 + 10t + 15$ et que $h = 5(3 - t)(t + 1)$.
    b. En choisissant la bonne forme, trouve la hauteur de départ, la hauteur maximale et l'instant où le ballon touche le sol.
  hint: |
    Pour factoriser, commence par mettre 5 en facteur. Au sol, la hauteur est nulle.
  let:
    - h(t) = 20 - 5(t - 1)^2
  parts:
    a:
      section: developper
      criteria:
        - On développe $20 - 5(t^2 - 2t + 1)$ pour obtenir $-5t^2 + 10t + 15$.
        - On factorise $5(2^2 - (t - 1)^2)$, ou on développe $5(3 - t)(t + 1)$ pour retrouver la même expression.
      nudge: Développe le carré entre parenthèses avant de multiplier par $-5$.
    b1:
      section: choisir
      ask: La hauteur de départ
      expected: '15'
      unit: m
      check: h(0)
      nudge: Que vaut $t$ au moment du lancer ?
      wrong:
        '25': Le carré de $-1$ est positif.
    b2:
      ask: La hauteur maximale
      expected: '20'
      unit: m
      check:
        python: print(max(5 * (3 - k/10) * (k/10 + 1) for k in range(31)))
      nudge: Dans quelle forme retire-t-on un nombre toujours positif ou nul ?
      wrong:
        '1': C'est l'instant où le ballon est au plus haut, pas sa hauteur.
    b3:
      ask: L'instant où il touche le sol
      expected: '3'
      unit: s
      check:
        solve: h(t) = 0
        in: '[0 ; 100]'
      nudge: Choisis la forme qui donne une équation produit nul.
      wrong:
        '-1': Cet instant serait avant le lancer.
  solution: |
    a. On développe : $h = 20 - 5(t^2 - 2t + 1)$, soit $-5t^2 + 10t + 15$.
    On factorise : $h = 5(2^2 - (t - 1)^2)$, soit $5(2 - t + 1)(2 + t - 1)$, donc $h = 5(3 - t)(t + 1)$.
    b. Pour $t = 0$, la forme développée donne 15 m.
    Comme $5(t - 1)^2 \ge 0$, on a $h \le 20$, avec égalité pour $t = 1$ : le maximum est de 20 m.
    La forme factorisée s'annule pour $t = 3$ ou $t = -1$. Comme $t \ge 0$, le ballon touche le sol après 3 s.
- id: racine-somme
  stars: 3
  statement: |
    Soit $a$ et $b$ deux réels strictement positifs.
    a. Développe $(\sqrt{a} + \sqrt{b})^2$.
    b. Déduis-en que $\sqrt{a + b} < \sqrt{a} + \sqrt{b}$. Tu peux utiliser le fait que deux réels positifs sont rangés dans le même ordre que leurs carrés.
  hint: |
    Quel est le signe du double produit ?
  parts:
    a:
      section: identites
      right: $a + b + 2\sqrt{ab}$
      wrong:
        $a + b$: Tu as oublié le double produit.
        $a + b + \sqrt{ab}$: Le produit des racines doit être doublé.
        $a + b + 2ab$: Dans le double produit, les racines restent.
      nudge: Applique le carré d'une somme à $\sqrt{a}$ et $\sqrt{b}$.
    b:
      section: racines
      criteria:
        - On écrit $(\sqrt{a + b})^2 = a + b$.
        - Comme $2\sqrt{ab} > 0$, ce carré est strictement inférieur à celui de la question a.
        - Les deux nombres sont positifs, donc rangés comme leurs carrés.
      nudge: Calcule le carré de chaque membre, puis leur différence.
  solution: |
    a. La première identité donne $a + 2\sqrt{a}\sqrt{b} + b$, soit $a + b + 2\sqrt{ab}$.
    b. Le carré de $\sqrt{a + b}$ vaut $a + b$. Comme $2\sqrt{ab} > 0$, on a :
    $$(\sqrt{a + b})^2 < (\sqrt{a} + \sqrt{b})^2$$
    Les réels $\sqrt{a + b}$ et $\sqrt{a} + \sqrt{b}$ sont positifs, donc rangés comme leurs carrés. L'inégalité est démontrée.
