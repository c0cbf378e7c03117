- id: carre
  kind: diagram
  title: La fonction carré
  keywords: [parabole, x²]
  body: |
    La **fonction carré** est définie sur $\R$ par $x \mapsto x^2$. Elle est positive et ne s'annule qu'en 0.
    Sa courbe est une **parabole** de sommet l'origine. Comme $(-x)^2 = x^2$, elle est symétrique par rapport à l'axe des ordonnées, dans un repère orthogonal.
    ![](parabole)
    **Propriété.** La fonction carré est strictement décroissante sur $]-\infty ; 0]$ et strictement croissante sur $[0 ; +\infty[$.
    **Démonstration.** Soit $a < b$. On factorise :
    $$b^2 - a^2 = (b - a)(b + a)$$
    Comme $b - a > 0$, ce produit a le signe de $b + a$. Si $0 \le a < b$, il est strictement positif, donc $a^2 < b^2$. Si $a < b \le 0$, il est strictement négatif, donc $a^2 > b^2$.
  figure: variations-carre
  mood: warning
  tutor: |
    Chez les négatifs, le carré renverse l'ordre : $-5 < -2$, mais $25 > 4$. Le plus grand carré revient toujours au nombre le plus éloigné de zéro.
- id: resoudre-carre
  kind: method
  title: Résoudre avec la fonction carré
  body: |
    L'équation $x^2 = k$ a deux solutions si $k > 0$, qui sont $-\sqrt{k}$ et $\sqrt{k}$. Elle a pour seule solution 0 si $k = 0$, et n'en a aucune si $k < 0$.
    Résolvons l'inéquation $x^2 < 9$.
  figure: carre-neuf
  steps:
    - |
      Dessine la parabole à main levée et la droite horizontale d'ordonnée 9.
    - |
      Résous l'équation $x^2 = 9$ : les points d'intersection ont pour abscisses $-3$ et 3.
    - |
      Lis les abscisses des points de la parabole situés strictement sous la droite.
      $$S = ]-3 ; 3[$$
    - |
      Pour $x^2 \ge 9$, tu garderais au contraire les deux parties extérieures.
      $$S = ]-\infty ; -3] \cup [3 ; +\infty[$$
    - |
      Pour $1 \le x^2 < 9$, garde les points situés entre les droites d'ordonnées 1 et 9. Il y a un morceau de chaque côté.
      $$S = ]-3 ; -1] \cup [1 ; 3[$$
  mood: warning
  tutor: |
    $x^2 < 9$ ne veut pas dire $x < 3$. Essaie $-10$ : il est bien inférieur à 3, mais son carré vaut 100. La parabole remonte aussi à gauche !
- id: inverse
  kind: diagram
  title: La fonction inverse
  keywords: [hyperbole, 1/x]
  body: |
    La **fonction inverse** est définie par $x \mapsto \frac{1}{x}$ sur l'ensemble des réels non nuls, noté $\R^*$. Le nombre $\frac{1}{x}$ a le signe de $x$ et n'est jamais nul.
    Sa courbe est une **hyperbole**, symétrique par rapport à l'origine.
    ![](hyperbole)
    **Propriété.** La fonction inverse est strictement décroissante sur $]-\infty ; 0[$, et strictement décroissante sur $]0 ; +\infty[$.
    **Démonstration.** Soit $a < b$ deux réels non nuls et de même signe.
    $$\frac{1}{a} - \frac{1}{b} = \frac{b - a}{ab}$$
    On a $b - a > 0$ et $ab > 0$, donc $\frac{1}{a} > \frac{1}{b}$.
    **Exemple.** Parcourir 60 km à $v$ km/h prend $\frac{60}{v}$ heures. Si $15 \le v \le 20$, alors $\frac{1}{20} \le \frac{1}{v} \le \frac{1}{15}$ : le trajet dure entre 3 h et 4 h.
    Dans le tableau, la double barre signale la valeur interdite.
  figure: variations-inverse
  mood: warning
  tutor: |
    Deux toboggans séparés ne font pas un grand toboggan. La fonction inverse n'est pas décroissante sur $\R^*$ : $-2 < 2$, et pourtant $-\frac{1}{2} < \frac{1}{2}$. Ne traverse jamais zéro.
- id: resoudre-inverse
  kind: method
  title: Résoudre avec la fonction inverse
  body: |
    Si $k \ne 0$, l'équation $\frac{1}{x} = k$ a pour unique solution $\frac{1}{k}$. L'équation $\frac{1}{x} = 0$ n'a pas de solution.
    Résolvons l'inéquation $\frac{1}{x} < 2$.
  figure: inverse-deux
  steps:
    - |
      Dessine les deux branches de l'hyperbole et la droite d'ordonnée 2. Elles se coupent à l'abscisse $\frac{1}{2}$.
    - |
      Examine la branche de gauche. Si $x < 0$, alors $\frac{1}{x}$ est négatif, donc inférieur à 2 : tous ces réels conviennent.
    - |
      Examine la branche de droite. Elle est strictement sous la droite pour $x > \frac{1}{2}$.
    - |
      Réunis les deux résultats, en excluant toujours 0.
      $$S = ]-\infty ; 0[ \cup \left]\frac{1}{2} ; +\infty\right[$$
    - |
      Avec un nombre négatif, c'est la branche de gauche qui est coupée. Pour $\frac{1}{x} > -4$, garde $x < -\frac{1}{4}$ et toute la branche de droite, $x > 0$.
  mood: thinking
  tutor: |
    Envie de tout multiplier par $x$ ? Tu ne connais pas son signe, donc tu ne sais pas si l'inégalité se retourne. Le croquis t'oblige à penser aux deux branches.
- id: valeur-absolue
  kind: definition
  title: La fonction valeur absolue
  body: |
    La **fonction valeur absolue** est définie sur $\R$ par $x \mapsto |x|$, avec $|x| = x$ si $x \ge 0$ et $|x| = -x$ si $x < 0$. Elle est positive et ne s'annule qu'en 0.
    Elle est strictement décroissante sur $]-\infty ; 0]$, où elle vaut $-x$, et strictement croissante sur $[0 ; +\infty[$, où elle vaut $x$. Sa courbe est formée de deux demi-droites.
    Pour $k > 0$ :
    - $|x| = k$ équivaut à $x = -k$ ou $x = k$ ;
    - $|x| < k$ équivaut à $-k < x < k$ ;
    - $|x| > k$ équivaut à $x < -k$ ou $x > k$.
    Pour $k < 0$, ni $|x| = k$ ni $|x| < k$ n'ont de solution.
    Isole toujours $|x|$ : l'équation $1 - 3|x| = -5$ donne $|x| = 2$, donc $x = -2$ ou $x = 2$.
  figure: absolue
  tutor: |
    Lis $|x|$ comme « la distance de $x$ à zéro ». Et ne crois pas que $-x$ soit forcément négatif : si $x$ vaut $-7$, alors $-x$ vaut 7.
- id: racine
  kind: definition
  title: La fonction racine carrée
  body: |
    La **fonction racine carrée** est définie sur $[0 ; +\infty[$ par $x \mapsto \sqrt{x}$. Elle est positive et **strictement croissante** sur cet intervalle. En effet, les réels positifs $\sqrt{a}$ et $\sqrt{b}$ sont rangés comme leurs carrés $a$ et $b$.
    Pour $k > 0$ :
    - $\sqrt{x} = k$ équivaut à $x = k^2$ ;
    - $\sqrt{x} < k$ équivaut à $0 \le x < k^2$ ;
    - $\sqrt{x} > k$ équivaut à $x > k^2$.
    Pour $k < 0$, ni $\sqrt{x} = k$ ni $\sqrt{x} < k$ n'ont de solution.
    Par exemple, $11 - 4\sqrt{x} > 3$ équivaut à $-4\sqrt{x} > -8$, puis à $\sqrt{x} < 2$, qui a pour ensemble de solutions $[0 ; 4[$.
  figure: racine
  mood: warning
  tutor: |
    À gauche de zéro, il n'y a pas de courbe du tout. Un ensemble de solutions qui commence à $-\infty$ doit donc t'alerter : la racine carrée d'un nombre strictement négatif n'existe pas.
- id: cube
  kind: definition
  title: La fonction cube
  keywords: [x³, x au cube]
  body: |
    La **fonction cube** est définie sur $\R$ par $x \mapsto x^3$. On admet qu'elle est **strictement croissante** sur $\R$. Le nombre $x^3$ a le signe de $x$. Sa courbe est symétrique par rapport à l'origine.
    On admet aussi que, pour tout réel $k$, l'équation $x^3 = k$ a **une seule** solution. Si on la note $a$, alors $x^3 < k$ équivaut à $x < a$.
    Par exemple, $(-2)^3 = -8$. L'équation $x^3 = -8$ a donc pour solution $-2$, et l'inéquation $x^3 < -8$ a pour ensemble de solutions $]-\infty ; -2[$.
    Pour $5 - 3x^3 < 29$, on isole le cube : $-3x^3 < 24$, donc $x^3 > -8$, soit $x > -2$.
  figure: cube
  tutor: |
    Le cube est plus simple que le carré : il garde le signe et il garde l'ordre, partout. Apprends à reconnaître 8, 27, 64, 125 et 1000, les cubes de 2, 3, 4, 5 et 10.
- id: comparer
  kind: method
  title: Comparer deux images
  body: |
    Sans calculatrice, comparons $\frac{1}{-\pi}$ et $\frac{1}{-3}$.
  steps:
    - |
      Reconnais la fonction : ce sont les images de $-\pi$ et de $-3$ par la fonction inverse.
    - |
      Range les nombres de départ et situe-les par rapport à zéro : $-\pi < -3 < 0$.
    - |
      Cite le sens de variation, **avec son intervalle** : « La fonction inverse est strictement décroissante sur $]-\infty ; 0[$. »
    - |
      Conclus, en changeant le sens de l'inégalité puisque la fonction est décroissante.
      $$\frac{1}{-\pi} > \frac{1}{-3}$$
    - |
      Avec deux fonctions, avance en deux temps. De $-\pi < -3 < 0$, le carré donne $\pi^2 > 9$. Ces nombres sont strictement positifs, donc l'inverse donne $\frac{1}{\pi^2} < \frac{1}{9}$.
  mood: thinking
  tutor: |
    Et si les deux nombres sont de part et d'autre de zéro ? Pour les inverses, le signe suffit à trancher. Pour les carrés, remplace le négatif par son opposé : son carré ne change pas.
- id: encadrer
  kind: example
  title: Encadrer un carré
  body: |
    On sait que $-3 \le x \le 2$. Donner le meilleur encadrement possible de $x^2$.
  figure: encadrer
  steps:
    - |
      La fonction carré n'est pas monotone sur $[-3 ; 2]$. On coupe donc l'intervalle en 0.
    - |
      Si $-3 \le x \le 0$, la fonction est décroissante, donc $9 \ge x^2 \ge 0$.
    - |
      Si $0 \le x \le 2$, elle est croissante, donc $0 \le x^2 \le 4$.
    - |
      Dans tous les cas, $0 \le x^2 \le 9$. Les deux bornes sont atteintes, en 0 et en $-3$ : on ne peut pas faire mieux.
    - |
      On peut poursuivre, une opération à la fois : $1 \le x^2 + 1 \le 10$. La fonction inverse est décroissante sur $]0 ; +\infty[$, donc :
      $$\frac{1}{10} \le \frac{1}{x^2 + 1} \le 1$$
  mood: warning
  tutor: |
    En élevant seulement les bornes au carré, tu répondrais « entre 4 et 9 ». Mais pour aller de $-3$ à 2, on passe par le fond de la parabole.
- id: positions
  kind: diagram
  title: Comparer un nombre positif et son carré
  keywords: [position relative des courbes]
  body: |
    **Propriété.** Soit $x$ un réel positif.
    - Si $0 < x < 1$, alors $x^2 < x$.
    - Si $x > 1$, alors $x^2 > x$.
    - Si $x = 0$ ou $x = 1$, alors $x^2 = x$.
    **Démonstration.** On étudie le signe de la différence :
    $$x^2 - x = x(x - 1)$$
    Elle est nulle en 0 et en 1. Pour $x > 0$, elle a le signe de $x - 1$ : négative avant 1, positive après.
    En multipliant ces inégalités par $x > 0$, on obtient aussi $x^3 < x^2$ sur $]0 ; 1[$ et $x^3 > x^2$ sur $]1 ; +\infty[$.
    Enfin, la racine carrée conserve l'ordre : sur $]0 ; 1[$, $x^2 < x$ donne $x < \sqrt{x}$.
  figure: positions
  tutor: |
    Élever au carré n'agrandit pas toujours. La moitié d'une moitié de pizza, c'est un quart de pizza : $0,5^2 = 0,25$.
- id: freinage
  kind: example
  title: Utiliser une fonction de référence
  body: |
    On modélise la distance de freinage d'une voiture, en mètres, par $d = 0,005v^2$, où $v$ est sa vitesse en km/h. À quelles vitesses cette distance est-elle strictement inférieure à 32 m ?
  steps:
    - |
      On traduit la question : $0,005v^2 < 32$.
    - |
      On isole le carré, en divisant par 0,005 qui est strictement positif : $v^2 < 6400$.
    - |
      Comme $\sqrt{6400} = 80$, cela équivaut à $-80 < v < 80$.
    - |
      Ici, $v$ est positive. La distance de freinage est inférieure à 32 m lorsque la voiture roule à moins de 80 km/h.
  tutor: |
    Épluche l'inéquation jusqu'à ce qu'il ne reste que $x^2$, $\frac{1}{x}$ ou $\sqrt{x}$ d'un côté. À partir de là, tu connais la courbe par cœur.
