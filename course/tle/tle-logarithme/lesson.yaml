- id: definition
  kind: definition
  title: La réciproque de l'exponentielle
  keywords: [ln, logarithme népérien]
  body: |
    La fonction exponentielle est continue et strictement croissante sur $\R$, de limites 0 et $+\infty$. Pour tout réel $a > 0$, l'équation $\e^x = a$ a donc une unique solution. On l'appelle **logarithme népérien** de $a$ et on la note $\ln a$.
    La fonction $\ln$ est ainsi définie sur $]0 ; +\infty[$. Pour $a > 0$ et $b$ réel :
    $$\ln a = b \iff a = \e^b$$
    - Pour tout réel $x > 0$, $\e^{\ln x} = x$.
    - Pour tout réel $x$, $\ln(\e^x) = x$.
    - En particulier, $\ln 1 = 0$ et $\ln \e = 1$.
    Par exemple, la solution de $\e^x = 5$ est $\ln 5 \approx 1,61$. Celle de $\ln x = -2$ est $\e^{-2}$.
  tutor: |
    Quand je vois $\ln 5$, j'entends une question : « À quelle puissance faut-il élever $\e$ pour obtenir 5 ? » Un logarithme est un exposant. Et aucun exposant ne donnera jamais 0 ou $-5$.
- id: courbe
  kind: diagram
  title: Courbe, variations et signe
  body: |
    Dans un repère orthonormé, les courbes de $\ln$ et de $\exp$ sont **symétriques** par rapport à la droite d'équation $y = x$, car $(a ; b)$ est sur l'une lorsque $(b ; a)$ est sur l'autre.
    La fonction $\ln$ est **strictement croissante** sur $]0 ; +\infty[$. En effet, $a < b$ s'écrit $\e^{\ln a} < \e^{\ln b}$, et l'exponentielle conserve l'ordre. Pour tous réels $a > 0$ et $b > 0$ :
    $$\ln a = \ln b \iff a = b$$
    $$\ln a < \ln b \iff a < b$$
    Comme $\ln 1 = 0$, on a $\ln x < 0$ pour $0 < x < 1$, et $\ln x > 0$ pour $x > 1$.
    Ainsi, $\ln(x - 3)$ existe pour $x > 3$, s'annule en 4 et devient ensuite positif : sa courbe est celle de $\ln$, décalée de 3 vers la droite.
  figure: symetrie
  mood: thinking
  tutor: |
    Distingue l'entrée et la sortie. Ce qui entre dans $\ln$ doit être strictement positif. Ce qui en sort peut très bien être négatif : $\ln 0,5 \approx -0,69$.
- id: proprietes
  kind: definition
  title: Les règles de calcul
  keywords: [propriétés algébriques, relation fonctionnelle]
  body: |
    **Relation fonctionnelle.** Pour tous réels $a > 0$ et $b > 0$ :
    $$\ln(ab) = \ln a + \ln b$$
    **Démonstration.** On a $\e^{\ln a + \ln b} = \e^{\ln a} \times \e^{\ln b} = ab$. Par définition, l'exposant $\ln a + \ln b$ est donc le logarithme de $ab$.
    On en déduit, pour $a > 0$, $b > 0$ et $n$ entier relatif :
    $$\ln\left(\frac{1}{b}\right) = -\ln b$$
    $$\ln\left(\frac{a}{b}\right) = \ln a - \ln b$$
    $$\ln(a^n) = n\ln a$$
    $$\ln(\sqrt{a}) = \frac{1}{2}\ln a$$
    Les deux premières viennent des produits $b \times \frac{1}{b} = 1$ et $a \times \frac{1}{b}$, la dernière de $\sqrt{a} \times \sqrt{a} = a$. Celle de la puissance est admise.
  mood: warning
  tutor: |
    Il n'existe pas de règle pour $\ln(a + b)$. Teste avec $a = b = 1$ : $\ln(1 + 1) \approx 0,69$, alors que $\ln 1 + \ln 1 = 0$. Le logarithme change les produits en sommes, pas les sommes en sommes.
- id: simplifier
  kind: example
  title: Transformer une écriture
  body: |
    Exprimons $A = \ln 72 - \ln(\sqrt{3})$ à l'aide de $\ln 2$ et de $\ln 3$, puis simplifions $B = \e^{2\ln 5 - \ln 10}$.
  steps:
    - |
      On décompose : $72 = 2^3 \times 3^2$, donc $\ln 72 = 3\ln 2 + 2\ln 3$.
    - |
      Comme $\ln(\sqrt{3}) = \frac{1}{2}\ln 3$, il reste :
      $$A = 3\ln 2 + \frac{3}{2}\ln 3$$
    - |
      Pour $B$, on écrit l'exposant comme un seul logarithme.
      $$2\ln 5 - \ln 10 = \ln\left(\frac{25}{10}\right)$$
    - |
      Ainsi $B = \e^{\ln 2,5} = 2,5$.
    - |
      Devant une somme sous le logarithme, on factorise d'abord : $\e^x + 5 = \e^x(1 + 5\e^{-x})$.
      $$\ln(\e^x + 5) = x + \ln(1 + 5\e^{-x})$$
  tutor: |
    Les règles se lisent dans les deux sens. Pour comparer des expressions, je décompose. Pour me débarrasser du logarithme, je regroupe tout sous un seul $\ln$.
- id: equations
  kind: method
  title: Résoudre une équation
  keywords: [ensemble de définition, conditions d'existence]
  body: |
    Résolvons l'équation $\ln x + \ln(x - 3) = \ln 10$.
  steps:
    - |
      Cherche d'abord les **conditions d'existence**, sur l'équation de départ : il faut $x > 0$ et $x - 3 > 0$. On résout donc dans $]3 ; +\infty[$.
    - |
      Ramène-toi à la forme $\ln A = \ln B$.
      $$\ln(x(x - 3)) = \ln 10$$
    - |
      Résous $A = B$. L'équation $x^2 - 3x - 10 = 0$ a pour discriminant 49 et pour racines $-2$ et 5.
    - |
      Garde seulement les valeurs permises : « $-2$ n'appartient pas à $]3 ; +\infty[$, donc $S = \{5\}$. »
    - |
      Si un membre est un simple nombre $k$, utilise la définition : $\ln A = k$ équivaut à $A = \e^k$. De même, pour $k > 0$, $\e^A = k$ équivaut à $A = \ln k$. Par exemple, $\e^{-4t} = 0,2$ donne $-4t = \ln 0,2$, soit $t = -\frac{\ln 0,2}{4}$.
    - |
      Si $(\ln x)^2$ apparaît, pose $X = \ln x$, pour $x > 0$. Ainsi, $(\ln x)^2 - 5\ln x + 6 = 0$ devient $X^2 - 5X + 6 = 0$. On trouve $X = 2$ ou $X = 3$, donc $x = \e^2$ ou $x = \e^3$.
  mood: warning
  tutor: |
    Sans la première étape, tu aurais gardé $-2$, alors que $\ln(-2)$ n'existe pas. Regrouper les logarithmes peut faire apparaître de fausses solutions : le domaine se cherche avant tout calcul.
- id: inequations
  kind: example
  title: Résoudre une inéquation
  body: |
    Résolvons l'inéquation $\ln(6 - 2x) \le 1$.
  steps:
    - |
      Elle a un sens lorsque $6 - 2x > 0$, c'est-à-dire $x < 3$.
    - |
      On écrit $1 = \ln \e$. Comme $\ln$ est strictement croissante, l'inéquation équivaut, pour $x < 3$, à $6 - 2x \le \e$.
    - |
      On obtient $-2x \le \e - 6$, puis $x \ge 3 - \frac{\e}{2}$.
    - |
      On réunit les deux contraintes.
      $$S = \left[3 - \frac{\e}{2} ; 3\right[$$
  tutor: |
    Appliquer $\ln$ ou $\exp$ conserve l'ordre, car ces fonctions sont croissantes. Ici, une borne vient du calcul et l'autre du domaine : celle du domaine est exclue.
- id: seuil
  kind: method
  title: Trouver un seuil quand l'inconnue est un exposant
  keywords: [q puissance n, plus petit entier n]
  body: |
    Un filtre laisse passer 80 % des particules. Combien de filtres faut-il superposer pour en laisser passer moins de 5 % ? On cherche le plus petit entier $n$ tel que $0,8^n < 0,05$.
  steps:
    - |
      Isole la puissance, si ce n'est pas déjà fait, et vérifie que les deux membres sont strictement positifs.
    - |
      Applique la fonction $\ln$, strictement croissante : l'exposant descend.
      $$n\ln 0,8 < \ln 0,05$$
    - |
      Regarde le signe avant de diviser : « $0,8 < 1$, donc $\ln 0,8 < 0$ et l'inégalité change de sens. »
      $$n > \frac{\ln 0,05}{\ln 0,8}$$
    - |
      Calcule $\frac{\ln 0,05}{\ln 0,8} \approx 13,4$ et prends le premier entier qui convient : il faut 14 filtres.
    - |
      Contrôle : $0,8^{13} \approx 0,055$ et $0,8^{14} \approx 0,044$.
  mood: warning
  tutor: |
    $\ln 0,8$ est un nombre négatif qui cache son signe moins. Si tu oublies de retourner l'inégalité, tu trouves $n < 13,4$ : zéro filtre suffirait ! Et n'arrondis pas au plus proche : 13 ne convient pas.
- id: derivee
  kind: definition
  title: Dérivée de ln et de ln u
  body: |
    **Propriété.** La fonction $\ln$ est dérivable sur $]0 ; +\infty[$ et :
    $$\ln'(x) = \frac{1}{x}$$
    **Démonstration**, en admettant la dérivabilité. Pour $x > 0$, $\e^{\ln x} = x$. En dérivant chaque membre, on obtient $\ln'(x) \times \e^{\ln x} = 1$, soit $\ln'(x) \times x = 1$.
    Sa dérivée seconde $-\frac{1}{x^2}$ est négative : $\ln$ est **concave**. Sa courbe est sous sa tangente au point d'abscisse 1, donc $\ln x \le x - 1$ pour tout $x > 0$.
    **Composée.** Si $u$ est dérivable et **strictement positive** sur un intervalle $I$, alors $\ln u$ est dérivable sur $I$, et la dérivée d'une composée donne :
    $$(\ln u)' = \frac{u'}{u}$$
    Par exemple, $x \mapsto \ln(x^2 + 5)$ a pour dérivée $x \mapsto \frac{2x}{x^2 + 5}$ sur $\R$.
  figure: tangente
  tutor: |
    Dans $\frac{u'}{u}$, le dénominateur est positif par hypothèse. Le signe vient donc de $u'$ seul : $\ln u$ varie dans le même sens que $u$. C'est un contrôle rapide de ton tableau.
- id: limites
  kind: definition
  title: Limites et croissances comparées
  body: |
    On admet les limites de $\ln$ aux bornes de son ensemble de définition :
    $$\lim_{x \to 0^+} \ln x = -\infty$$
    $$\lim_{x \to +\infty} \ln x = +\infty$$
    L'axe des ordonnées est donc asymptote à la courbe de $\ln$.
    **Croissances comparées.** Pour tout entier $n \ge 1$ :
    $$\lim_{x \to +\infty} \frac{\ln x}{x^n} = 0$$
    $$\lim_{x \to 0^+} x^n \ln x = 0$$
    **Démonstration pour $x\ln x$.** Posons $t = -\ln x$, de sorte que $x = \e^{-t}$ et $x\ln x = -\frac{t}{\e^t}$. Quand $x$ tend vers 0, $t$ tend vers $+\infty$. Or $\frac{\e^t}{t}$ tend alors vers $+\infty$, donc $x\ln x$ tend vers 0. Les autres cas sont admis.
    **Exemple.** En $+\infty$, $\ln x - 5x = x\left(\frac{\ln x}{x} - 5\right)$ tend vers $-\infty$, car la parenthèse tend vers $-5$.
    Enfin, le nombre dérivé de $\ln$ en 1 donne :
    $$\lim_{h \to 0} \frac{\ln(1 + h)}{h} = 1$$
  mood: thinking
  tutor: |
    Le logarithme d'un milliard ne vaut même pas 21. Pourtant, $\ln x$ finit par dépasser n'importe quel nombre, mais très lentement. Dans un produit ou un quotient indéterminé, la puissance de $x$ l'emporte sur $\ln x$.
- id: etude
  kind: example
  title: Étudier une fonction avec un logarithme
  body: |
    Étudions la fonction $f$ définie sur $]0 ; +\infty[$ par $f(x) = x\ln x - 2x$.
  steps:
    - |
      **En 0.** Par croissance comparée, $x\ln x$ tend vers 0. Comme $2x$ aussi, $f(x)$ tend vers 0.
    - |
      **En $+\infty$.** La différence est indéterminée, alors on factorise : $f(x) = x(\ln x - 2)$. Les deux facteurs tendent vers $+\infty$, donc $f(x)$ aussi.
    - |
      **Dérivée.** $f$ est dérivable sur $]0 ; +\infty[$, et $x\ln x$ se dérive comme un produit.
      $$f'(x) = \ln x + x \times \frac{1}{x} - 2 = \ln x - 1$$
    - |
      **Signe.** $f'(x) > 0$ équivaut à $\ln x > 1$, soit $x > \e$.
    - |
      **Tableau.** Le minimum est $f(\e) = \e - 2\e = -\e$.
      ![](tableau-etude)
  tutor: |
    Résoudre $f'(x) = 0$ te dit où placer le zéro, mais pas de quel côté mettre le plus. Avec un logarithme, résous directement l'inéquation $f'(x) > 0$.
- id: briggs
  kind: example
  title: Calculer un logarithme comme Briggs
  keywords: [Python, algorithme]
  body: |
    L'algorithme de Briggs approche $\ln x$, pour $x > 0$, à l'aide de racines carrées successives.
  steps:
    - |
      Chaque racine carrée rapproche le nombre de 1 et divise son logarithme par 2. Or, tout près de 1, la courbe de $\ln$ suit sa tangente : $\ln t \approx t - 1$.
    - |
      Après $n$ racines carrées, on applique cette approximation, puis on multiplie par $2^n$.
      ```python
      from math import sqrt

      def briggs(x):
          n = 0
          while abs(x - 1) > 0.000001:
              x = sqrt(x)
              n = n + 1
          return (x - 1) * 2**n

      print(round(briggs(5), 4))
      ```
      ```output
      1.6094
      ```
  tutor: |
    Briggs extrayait toutes ces racines à la main. Ses tables en valaient la peine : avec elles, une longue multiplication devenait une addition.
