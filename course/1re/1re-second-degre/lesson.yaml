- id: discriminant
  kind: definition
  title: Le discriminant
  keywords: [delta, b² - 4ac]
  body: |
    Une **équation du second degré** est une équation qui peut s'écrire $ax^2 + bx + c = 0$, où $a$, $b$ et $c$ sont des réels, avec $a \ne 0$. Ses solutions sont les **racines** du trinôme $ax^2 + bx + c$.
    Le **discriminant** de ce trinôme est le réel noté $\Delta$, qui se lit « delta » :
    $$\Delta = b^2 - 4ac$$
    Pour $3x^2 - 5x - 2$, on a $a = 3$, $b = -5$ et $c = -2$.
    $$\Delta = (-5)^2 - 4 \times 3 \times (-2)$$
    $$\Delta = 25 + 24 = 49$$
  mood: warning
  tutor: |
    Quand $b$ est négatif, mets-le entre parenthèses : $(-5)^2 = 25$. Un carré n'est jamais négatif. Si ton calcul de $\Delta$ commence par $-25$, tu peux déjà le barrer.
- id: solutions
  kind: definition
  title: Les solutions selon le signe du discriminant
  keywords: [delta, racines, racine double, x1 et x2]
  body: |
    **Théorème.** Soit l'équation $ax^2 + bx + c = 0$, avec $a \ne 0$, de discriminant $\Delta$.
    **Si** $\Delta > 0$, elle a deux solutions :
    $$x_1 = \frac{-b - \sqrt{\Delta}}{2a}$$
    $$x_2 = \frac{-b + \sqrt{\Delta}}{2a}$$
    **Si** $\Delta = 0$, elle a une seule solution, dite racine double : $x_0 = -\frac{b}{2a}$.
    **Si** $\Delta < 0$, elle n'a aucune solution réelle.
    **Démonstration.** En multipliant par $4a$, non nul, on obtient l'équation équivalente $4a^2x^2 + 4abx = -4ac$. On ajoute $b^2$ aux deux membres pour faire apparaître un carré :
    $$(2ax + b)^2 = \Delta$$
    Si $\Delta < 0$, cette égalité est impossible. Si $\Delta = 0$, elle équivaut à $2ax + b = 0$. Si $\Delta > 0$, elle équivaut à $2ax + b = -\sqrt{\Delta}$ ou $2ax + b = \sqrt{\Delta}$. Il reste à isoler $x$.
    **Exemple.** L'équation $4x^2 + mx + 1 = 0$ a pour discriminant $m^2 - 16$. Pour $m = 4$, il est nul : la seule solution est $-\frac{4}{8} = -\frac{1}{2}$. Il n'y a aucune solution lorsque $m^2 < 16$, soit pour $m \in ]-4 ; 4[$.
  mood: thinking
  tutor: |
    Tu connais déjà ces trois cas : $x^2 = 9$ a deux solutions, $x^2 = 0$ en a une et $x^2 = -9$ n'en a pas. Le discriminant joue le rôle du nombre de droite, pour toutes les équations du second degré.
- id: resoudre
  kind: method
  title: Résoudre une équation du second degré
  body: |
    Résolvons dans $\R$ l'équation $2x^2 + 5x = 12$.
  steps:
    - |
      Regroupe tout dans un membre, puis relève les coefficients.
      $$2x^2 + 5x - 12 = 0$$
      Ici, $a = 2$, $b = 5$ et $c = -12$.
    - |
      Calcule le discriminant : $\Delta = 5^2 - 4 \times 2 \times (-12) = 121$.
    - |
      Annonce le nombre de solutions : « Comme $\Delta > 0$, l'équation a deux solutions. » Note que $\sqrt{121} = 11$.
    - |
      Applique les formules, avec $2a = 4$.
      $$x_1 = \frac{-5 - 11}{4} = -4$$
      $$x_2 = \frac{-5 + 11}{4} = \frac{3}{2}$$
    - |
      Contrôle avec le produit des racines : $-4 \times \frac{3}{2} = -6$, qui est bien $\frac{c}{a}$. Conclus : $S = \left\{-4 ; \frac{3}{2}\right\}$.
  mood: warning
  tutor: |
    Le dénominateur est $2a$, pas $2$. Tant que $a$ vaut 1, l'oubli ne se voit pas, et la mauvaise habitude s'installe. Je calcule $2a$ à part, avant d'écrire mes fractions.
- id: racines-irrationnelles
  kind: example
  title: Quand le discriminant n'est pas un carré parfait
  body: |
    Résolvons $-x^2 + 6x - 4 = 0$ en donnant les valeurs exactes des solutions.
  steps:
    - |
      On a $a = -1$, $b = 6$ et $c = -4$, donc $\Delta = 6^2 - 4 \times (-1) \times (-4) = 20$. Il y a deux solutions.
    - |
      On simplifie la racine carrée : $\sqrt{20} = \sqrt{4 \times 5} = 2\sqrt{5}$.
    - |
      Le dénominateur est $2a = -2$. Il divise **les deux termes** du numérateur.
      $$x_1 = \frac{-6 - 2\sqrt{5}}{-2} = 3 + \sqrt{5}$$
      $$x_2 = \frac{-6 + 2\sqrt{5}}{-2} = 3 - \sqrt{5}$$
    - |
      On conclut : $S = \{3 - \sqrt{5} ; 3 + \sqrt{5}\}$. Comme $a$ est négatif, c'est $x_1$ qui est la plus grande solution.
  tutor: |
    Une racine carrée qui reste n'annonce pas une erreur. $3 + \sqrt{5}$ est un nombre comme un autre, un peu plus grand que 5. Laisse-le ainsi : il est exact.
- id: raccourcis
  kind: method
  title: Factoriser sans le discriminant
  keywords: [racine évidente, identités remarquables]
  body: |
    Avant de calculer $\Delta$, cherche une factorisation directe. Une fois le trinôme factorisé, il reste une équation produit nul.
  steps:
    - |
      **Un facteur commun ?** C'est le cas lorsque $c = 0$. Ainsi, $4x^2 - 7x = x(4x - 7)$ a pour racines $0$ et $\frac{7}{4}$.
    - |
      **Une différence de deux carrés ?** $9x^2 - 16 = (3x - 4)(3x + 4)$ a pour racines $\frac{4}{3}$ et $-\frac{4}{3}$.
    - |
      **Un carré développé ?** $x^2 + 14x + 49 = (x + 7)^2$ a pour racine double $-7$.
    - |
      **Une racine évidente ?** Essaie $1$, $-1$, $2$ et $-2$. Le trinôme $5x^2 - 8x + 3$ s'annule en $1$. Le produit des racines vaut $\frac{3}{5}$, donc l'autre racine est $\frac{3}{5}$. Il se factorise en $(x - 1)(5x - 3)$.
  mood: warning
  tutor: |
    Devant $4x^2 = 7x$, résiste à l'envie de diviser par $x$ : tu perdrais la solution $0$. Passe tout à gauche et mets $x$ en facteur. C'est aussi rapide, et rien ne disparaît.
- id: factoriser
  kind: definition
  title: Factoriser avec le discriminant
  keywords: [forme factorisée]
  body: |
    **Propriété.** Soit $f(x) = ax^2 + bx + c$, avec $a \ne 0$.
    - Si $\Delta > 0$, alors $f(x) = a(x - x_1)(x - x_2)$, où $x_1$ et $x_2$ sont les racines.
    - Si $\Delta = 0$, alors $f(x) = a(x - x_0)^2$, où $x_0$ est la racine double.
    - Si $\Delta < 0$, $f(x)$ ne s'écrit pas comme un produit de facteurs du premier degré à coefficients réels.
    **Démonstration.** En développant, on vérifie que $4a \times f(x) = (2ax + b)^2 - \Delta$. Si $\Delta \ge 0$, cette différence de deux carrés vaut $2a(x - x_1) \times 2a(x - x_2)$, avec $x_1 = x_2$ si $\Delta = 0$ ; on divise par $4a$. Si $\Delta < 0$, un facteur du premier degré donnerait une racine, or il n'y en a pas.
    **Exemple.** Pour $f(x) = 3x^2 - 5x - 2$, on a trouvé $\Delta = 49$. Les racines sont $\frac{5 - 7}{6} = -\frac{1}{3}$ et $\frac{5 + 7}{6} = 2$.
    $$f(x) = 3\left(x + \frac{1}{3}\right)(x - 2)$$
    En distribuant 3 dans la première parenthèse, $f(x) = (3x + 1)(x - 2)$.
  tutor: |
    Mon contrôle express : je multiplie les deux premiers termes des parenthèses, puis les deux derniers. Ici, je retrouve $3x^2$ et $-2$. Si le facteur $a$ manquait, je le verrais aussitôt.
- id: six-paraboles
  kind: diagram
  title: Les six positions d'une parabole
  body: |
    Deux signes suffisent pour esquisser la parabole d'équation $y = ax^2 + bx + c$.
    - Le signe de $a$ donne son orientation : vers le haut si $a > 0$, vers le bas si $a < 0$.
    - Le signe de $\Delta$ donne le nombre de ses points communs avec l'axe des abscisses : deux, un seul ou aucun.
    Le trinôme est positif là où la parabole est au-dessus de l'axe, et négatif là où elle est en dessous.
  figure: six-cas
  tutor: |
    N'apprends pas six dessins par cœur. Pose-toi deux questions : un bol ou une colline ? Combien de contacts avec l'axe ? Trois secondes de croquis au brouillon, et tu vois tous les signes.
- id: signe
  kind: definition
  title: Signe d'un trinôme
  keywords: [tableau de signes, signe de a]
  body: |
    **Théorème.** Soit $f(x) = ax^2 + bx + c$, avec $a \ne 0$.
    **Si** $\Delta > 0$, $f(x)$ est du signe de $a$ à l'extérieur des racines, et du signe contraire entre elles. Par exemple, pour $3x^2 - 5x - 2$ :
    ![](signe-deux-racines)
    **Si** $\Delta = 0$, $f(x)$ est du signe de $a$ pour tout réel $x$, et ne s'annule qu'en $x_0$.
    **Si** $\Delta < 0$, $f(x)$ est du signe de $a$ pour tout réel $x$, et ne s'annule jamais.
    Les deux premiers cas se lisent sur la forme factorisée. Dans le dernier, $4a \times f(x) = (2ax + b)^2 - \Delta$ est strictement positif : $a$ et $f(x)$ ont donc le même signe.
    **Exemple.** Pour $x^2 + x + 3$, on a $\Delta = -11$ et $a = 1$. Donc $x^2 + x + 3 > 0$ pour tout réel $x$.
    **Dans un quotient**, le trinôme occupe une ligne du tableau de signes. Pour $\frac{3x^2 - 5x - 2}{x - 1}$, on ajoute celle de $x - 1$, négatif avant la valeur interdite $1$. Le quotient est positif ou nul sur $\left[-\frac{1}{3} ; 1\right[$ et sur $[2 ; +\infty[$.
  mood: warning
  tutor: |
    $\Delta < 0$ ne signifie pas que le trinôme est négatif ! Cela dit seulement que la parabole ne touche pas l'axe. Vole-t-elle au-dessus ou reste-t-elle en dessous ? C'est $a$ qui répond.
- id: inequation
  kind: method
  title: Résoudre une inéquation du second degré
  keywords: [position relative]
  body: |
    Résolvons $-x^2 + 2x + 5 \le x - 1$. Cela revient à chercher où la parabole d'équation $y = -x^2 + 2x + 5$ est en dessous de la droite d'équation $y = x - 1$, points communs compris.
  figure: parabole-droite
  steps:
    - |
      Regroupe tout dans un membre pour comparer à zéro.
      $$-x^2 + x + 6 \le 0$$
    - |
      Cherche les racines. On a $\Delta = 1 + 24 = 25$, d'où $\frac{-1 - 5}{-2} = 3$ et $\frac{-1 + 5}{-2} = -2$.
    - |
      Range-les dans l'ordre croissant et dresse le tableau de signes, sachant que $a = -1$ est négatif. On note $d(x)$ le trinôme.
      ![](signe-difference)
    - |
      Garde les intervalles qui conviennent. L'inégalité est large, donc les racines sont incluses.
      $$S = ]-\infty ; -2] \cup [3 ; +\infty[$$
  mood: thinking
  tutor: |
    Les racines ne sont que les frontières : la réponse, c'est le territoire. Pour vérifier, j'essaie un nombre. Avec $x = 0$, l'inéquation de départ est fausse, et $0$ n'est pas dans $S$ : tout va bien.
- id: se-ramener
  kind: example
  title: Se ramener au second degré
  keywords: [équation bicarrée, changement de variable]
  body: |
    Certaines équations cachent un trinôme. En voici trois.
  steps:
    - |
      **Avec un quotient.** L'équation $x + \frac{10}{x} = 7$ n'a de sens que pour $x \ne 0$. En multipliant par $x$, elle devient $x^2 - 7x + 10 = 0$.
    - |
      On trouve $\Delta = 9$, puis les racines $2$ et $5$. Aucune n'est la valeur interdite, donc $S = \{2 ; 5\}$.
    - |
      **Avec un changement d'inconnue.** Dans $x^4 + x^2 - 6 = 0$, on pose $X = x^2$. L'équation devient $X^2 + X - 6 = 0$, de solutions $-3$ et $2$.
    - |
      On revient à $x$. L'équation $x^2 = -3$ n'a pas de solution et $x^2 = 2$ en a deux : $S = \{-\sqrt{2} ; \sqrt{2}\}$.
    - |
      **Avec deux dénominateurs.** Une addition de 60 € est partagée entre $n$ amis. Avec deux convives de plus, chacun paierait 5 € de moins : $\frac{60}{n} - \frac{60}{n + 2} = 5$. On multiplie par $n(n + 2)$ : $120 = 5n(n + 2)$, soit $n^2 + 2n - 24 = 0$. Des racines $-6$ et $4$, on garde $n = 4$.
  mood: warning
  tutor: |
    Multiplier par $x$ convient pour une équation, si $x \ne 0$. Dans une inéquation, c'est risqué : $x$ peut être négatif. Là, mets tout au même dénominateur et fais un tableau de signes.
- id: probleme
  kind: example
  title: Modéliser un problème
  keywords: [mise en équation]
  body: |
    On découpe un carré de 2 cm de côté à chaque coin d'une plaque rectangulaire, puis on relève les bords pour former une boîte. La longueur de la plaque dépasse sa largeur de 3 cm. La boîte a un volume de 80 cm³. Quelles sont les dimensions de la plaque ?
  figure: plaque
  steps:
    - |
      **Inconnue.** On note $x$ la largeur de la plaque, en centimètres. Pour découper les coins, il faut $x > 4$.
    - |
      **Équation.** Le fond de la boîte mesure $x - 4$ sur $x - 1$, et sa hauteur est $2$. Donc $2(x - 4)(x - 1) = 80$.
    - |
      **Résolution.** On divise par 2 et on développe : $x^2 - 5x - 36 = 0$. On a $\Delta = 25 + 144 = 169$, d'où les racines $\frac{5 - 13}{2} = -4$ et $\frac{5 + 13}{2} = 9$.
    - |
      **Conclusion.** Seule la valeur $9$ vérifie $x > 4$. La plaque mesure 9 cm sur 12 cm. On contrôle le volume : $5 \times 8 \times 2 = 80$.
  tutor: |
    L'équation ne sait pas que $x$ est une longueur : elle te propose $-4$ sans rougir. C'est à toi de trier. Écris les contraintes dès le début, elles serviront à la fin.
