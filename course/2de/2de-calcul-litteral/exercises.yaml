- id: exposants
  stars: 1
  statement: |
    Écris chaque nombre comme une seule puissance.
    a. $7^5 \times 7^{-8}$
    b. $\frac{(3^4)^2}{3^{-2}}$
    c. $2^6 \times 5^6$
  hint: |
    Regarde ce qui est commun : le nombre élevé à la puissance, ou l'exposant ?
  answer: |
    a. $7^{-3}$ ; b. $3^{10}$ ; c. $10^6$.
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
  answer: |
    a. 8 ; b. 11 ; c. $5\sqrt{7}$.
  solution: |
    a. $\sqrt{2 \times 32} = \sqrt{64} = 8$.
    b. $\sqrt{(-11)^2} = |-11| = 11$.
    c. Comme $63 = 9 \times 7$ et $28 = 4 \times 7$, la somme vaut $3\sqrt{7} + 2\sqrt{7} = 5\sqrt{7}$.
- id: developper
  stars: 1
  statement: |
    Développe.
    a. $(x + 9)^2$
    b. $(4x - 1)^2$
    c. $(6 - 5x)(6 + 5x)$
  hint: |
    Choisis l'identité, puis note ce que valent $a$ et $b$.
  answer: |
    a. $x^2 + 18x + 81$ ; b. $16x^2 - 8x + 1$ ; c. $36 - 25x^2$.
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
  answer: |
    a. $(3x - 7)^2$ ; b. $(2x + 7)(2x - 1)$ ; c. $(x + 2)(4x - 1)$.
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
  answer: |
    a. $v = \sqrt{\frac{2E}{m}}$ ; b. 6 m/s.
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
  answer: |
    L'aire vaut 3 cm² et $BC = 2\sqrt{6}$ cm.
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
  answer: |
    a. $\frac{1}{n(n + 1)}$ ; b. $S = \frac{99}{100}$.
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
  answer: |
    Départ à 15 m ; maximum de 20 m ; au sol après 3 s.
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
  answer: |
    Le carré vaut $a + b + 2\sqrt{ab}$, qui dépasse strictement $a + b$.
  solution: |
    a. La première identité donne $a + 2\sqrt{a}\sqrt{b} + b$, soit $a + b + 2\sqrt{ab}$.
    b. Le carré de $\sqrt{a + b}$ vaut $a + b$. Comme $2\sqrt{ab} > 0$, on a :
    $$(\sqrt{a + b})^2 < (\sqrt{a} + \sqrt{b})^2$$
    Les réels $\sqrt{a + b}$ et $\sqrt{a} + \sqrt{b}$ sont positifs, donc rangés comme leurs carrés. L'inégalité est démontrée.
