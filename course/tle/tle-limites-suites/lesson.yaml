- id: limite-finie
  kind: diagram
  title: Limite finie
  keywords: [suite convergente, convergence]
  body: |
    Une suite $(u_n)$ a pour **limite** le réel $\ell$ lorsque tout intervalle ouvert contenant $\ell$ contient tous les termes à partir d'un certain rang. On écrit :
    $$\lim_{n \to +\infty} u_n = \ell$$
    On dit que la suite **converge** vers $\ell$. On admet que cette limite est unique. Une suite qui ne converge pas **diverge**.
    **À connaître (admis).** Les suites de termes $\frac{1}{\sqrt{n}}$ et $\frac{1}{n^k}$, où $k$ est un entier supérieur ou égal à 1, convergent vers 0.
    La suite ci-dessous converge vers 3. Ses termes sont dans $]2,5 ; 3,5[$ à partir du rang 5.
  figure: bande
  tutor: |
    Choisis une bande autour de la limite, aussi fine que tu veux. Les points finissent par y entrer et n'en ressortent plus. Ils n'ont pas besoin de toucher la limite.
- id: limite-infinie
  kind: definition
  title: Limite infinie
  keywords: [suite divergente, divergence]
  body: |
    Une suite $(u_n)$ **tend vers** $+\infty$ lorsque, pour tout réel $A$, l'intervalle $[A ; +\infty[$ contient tous les termes à partir d'un certain rang. Elle **tend vers** $-\infty$ lorsque $(-u_n)$ tend vers $+\infty$.
    **Exemple.** Soit $A > 0$. Dès que $n \ge \sqrt{A}$, on a $n^2 \ge A$. Donc $n^2$ tend vers $+\infty$. Pour $A = 40$, le rang 7 convient.
    **À connaître (admis).** Les suites de termes $\sqrt{n}$ et $n^k$, où $k$ est un entier supérieur ou égal à 1, tendent vers $+\infty$.
    Certaines suites n'ont **pas de limite** : $(-1)^n$ vaut tour à tour 1 et $-1$.
  figure: seuil
  mood: thinking
  tutor: |
    Place la barre aussi haut que tu veux : la suite finit par passer au-dessus et y reste. Note qu'il y a deux façons de diverger : partir à l'infini, ou n'avoir aucune limite.
- id: operations
  kind: definition
  title: Opérations sur les limites
  keywords: [formes indéterminées, FI]
  body: |
    **Propriétés (admises).** Si $(u_n)$ et $(v_n)$ convergent vers $\ell$ et $\ell'$, leur somme tend vers $\ell + \ell'$, leur produit vers $\ell \times \ell'$ et, si $\ell' \ne 0$, leur quotient vers $\frac{\ell}{\ell'}$.
    Pour les autres cas, $\infty$ désigne une limite infinie, et FI une **forme indéterminée**. Le signe d'un produit ou d'un quotient suit la règle des signes.
    | $u_n$ | $v_n$ | $u_n + v_n$ |
    | $\ell$ ou $+\infty$ | $+\infty$ | $+\infty$ |
    | $\ell$ ou $-\infty$ | $-\infty$ | $-\infty$ |
    | $+\infty$ | $-\infty$ | FI |
    Pour le produit et le quotient :
    | $u_n$ | $v_n$ | $u_n v_n$ | $\frac{u_n}{v_n}$ |
    | $\ell \ne 0$ | $\infty$ | $\infty$ | $0$ |
    | $\infty$ | $\ell' \ne 0$ | $\infty$ | $\infty$ |
    | $\infty$ | $\infty$ | $\infty$ | FI |
    | $0$ | $\infty$ | FI | $0$ |
    | $0$ | $0$ | $0$ | FI |
    Enfin, si $u_n$ a une limite non nulle, finie ou infinie, et si $v_n$ tend vers 0 en gardant un signe strict constant, le quotient a une limite infinie.
    **Exemple.** $2 + \frac{5}{n}$ tend vers 2 et $1 - n$ vers $-\infty$ : leur produit tend vers $-\infty$.
  mood: warning
  tutor: |
    « L'infini moins l'infini » ne fait pas 0. Compare $(n + 7) - n$, qui vaut 7, et $2n - n$, qui tend vers $+\infty$. Indéterminée ne veut pas dire sans limite : il faut changer d'écriture.
- id: indetermination
  kind: method
  title: Lever une indétermination
  keywords: [forme indéterminée, terme dominant, quantité conjuguée]
  body: |
    Cherchons les limites de $u_n = n^2 - 8n$ et de $v_n = \frac{3n^2 + n}{5n^2 - 2}$.
  steps:
    - |
      **Repère la forme.** Pour $u_n$, c'est une différence de deux termes qui tendent vers $+\infty$. Pour $v_n$, le numérateur et le dénominateur tendent tous deux vers $+\infty$. Les règles ne concluent pas.
    - |
      **Factorise par le terme dominant**, ici la plus grande puissance de $n$. Pour $n \ge 1$ :
      $$u_n = n^2\left(1 - \frac{8}{n}\right)$$
    - |
      **Conclus en citant l'opération.** « $n^2$ tend vers $+\infty$ et $1 - \frac{8}{n}$ tend vers 1. Par produit, $u_n$ tend vers $+\infty$. »
    - |
      **Dans un quotient**, factorise en haut et en bas, puis simplifie, ici par $n^2$.
      $$v_n = \frac{3 + \frac{1}{n}}{5 - \frac{2}{n^2}}$$
      « Le numérateur tend vers 3 et le dénominateur vers 5. Par quotient, $v_n$ tend vers $\frac{3}{5}$. »
    - |
      **Pour une différence de racines**, multiplie et divise par leur somme. Ici, le dénominateur obtenu tend vers $+\infty$, donc la limite est 0.
      $$\sqrt{n + 1} - \sqrt{n} = \frac{1}{\sqrt{n + 1} + \sqrt{n}}$$
    - |
      **Si les termes dominants se compensent**, réduis d'abord au même dénominateur : $\frac{n^2}{n + 2} - n = \frac{-2n}{n + 2}$, qui tend vers $-2$.
  tutor: |
    Pour deviner qui domine, imagine $n$ égal à un million. Face à $n^2$, mille milliards, les huit millions de $8n$ ne pèsent presque rien. La factorisation transforme cette intuition en preuve.
- id: comparaison
  kind: definition
  title: Comparaison et théorème des gendarmes
  keywords: [théorème d'encadrement]
  body: |
    **Théorème de comparaison.** On suppose que $u_n \le v_n$ à partir d'un certain rang.
    - Si $u_n$ tend vers $+\infty$, alors $v_n$ aussi.
    - Si $v_n$ tend vers $-\infty$, alors $u_n$ aussi.
    **Démonstration du premier point.** Soit $A$ un réel. À partir d'un certain rang, $u_n \ge A$. À partir d'un autre, $v_n \ge u_n$. À partir du plus grand des deux, $v_n \ge A$. Le second point s'en déduit en passant aux opposés.
    **Théorème des gendarmes** (admis). Si $u_n \le v_n \le w_n$ à partir d'un certain rang, et si $(u_n)$ et $(w_n)$ convergent vers le **même** réel $\ell$, alors $(v_n)$ converge vers $\ell$.
  tutor: |
    Pour aller à l'infini, une seule suite suffit, si elle pousse du bon côté. Pour une limite finie, il faut un gendarme de chaque côté, et ils doivent aller au même endroit.
- id: encadrer
  kind: example
  title: Encadrer ce qui oscille
  body: |
    Déterminons les limites de $u_n = 2n + \cos n$ et de $v_n = 5 + \frac{(-1)^n}{n}$, pour $n \ge 1$.
  steps:
    - |
      Ni $\cos n$ ni $(-1)^n$ n'ont de limite, mais tous deux restent entre $-1$ et 1.
    - |
      On a $u_n \ge 2n - 1$, et $2n - 1$ tend vers $+\infty$. Par comparaison, $u_n$ tend vers $+\infty$.
    - |
      On divise $-1 \le (-1)^n \le 1$ par $n$, strictement positif, puis on ajoute 5.
      $$5 - \frac{1}{n} \le v_n \le 5 + \frac{1}{n}$$
    - |
      Les deux membres extrêmes tendent vers 5. D'après le théorème des gendarmes, $(v_n)$ converge vers 5.
  mood: thinking
  tutor: |
    Un sinus, un cosinus ou $(-1)^n$ dans une limite ? Ma première ligne est presque toujours la même : je l'encadre entre $-1$ et 1.
- id: geometriques
  kind: diagram
  title: Limite des puissances d'un réel
  keywords: [limite d'une suite géométrique, q puissance n]
  body: |
    | Valeur de $q$ | Limite de $q^n$ |
    | $q > 1$ | $+\infty$ |
    | $q = 1$ | $1$ |
    | $-1 < q < 1$ | $0$ |
    | $q \le -1$ | pas de limite |
    **Démonstration pour** $q > 1$. On écrit $q = 1 + a$, avec $a > 0$. D'après l'inégalité de Bernoulli, $q^n \ge 1 + na$. Or $1 + na$ tend vers $+\infty$, donc $q^n$ aussi, par comparaison. Les autres cas sont admis.
    En particulier, $\e^n$ tend vers $+\infty$, et son inverse $\e^{-n}$ tend vers 0.
    Pour une suite géométrique $u_0 \times q^n$, on tient compte de $u_0$ : ainsi $-2 \times 1,3^n$ tend vers $-\infty$.
    Entre plusieurs puissances, on factorise par celle qui domine : $4^n - 3^n = 4^n(1 - 0,75^n)$ tend vers $+\infty$, car $0,75^n$ tend vers 0.
  figure: puissances
  tutor: |
    La frontière est 1, et elle ne pardonne pas. Perdre 1 % à chaque étape mène vers 0. Gagner 1 % à chaque étape mène à l'infini.
- id: somme-geometrique
  kind: example
  title: Une somme qui a une limite finie
  body: |
    Un pendule parcourt 30 cm à son premier balancement. Chaque balancement mesure ensuite 80 % du précédent. Que devient la distance totale $D_n$, en cm, parcourue en $n$ balancements ?
  steps:
    - |
      $D_n$ est la somme de $n$ termes d'une suite géométrique de premier terme 30 et de raison 0,8.
      $$D_n = 30 \times \frac{1 - 0,8^n}{1 - 0,8}$$
      $$D_n = 150(1 - 0,8^n)$$
    - |
      Comme $-1 < 0,8 < 1$, $0,8^n$ tend vers 0.
    - |
      Par somme et produit, $D_n$ tend vers 150. La distance totale s'approche de 150 cm sans les dépasser.
  mood: warning
  tutor: |
    Cette suite augmente à chaque étape, et pourtant elle reste sous 150. Être croissante ne veut donc pas dire tendre vers $+\infty$ : les pas peuvent devenir minuscules.
- id: convergence-monotone
  kind: definition
  title: Le théorème de convergence monotone
  keywords: [croissante majorée, décroissante minorée, limite monotone]
  body: |
    **Théorème** (admis). Toute suite croissante et majorée converge. Toute suite décroissante et minorée converge.
    On admet aussi deux résultats sur la limite. Si une suite convergente est majorée par $M$, sa limite vérifie $\ell \le M$. Une suite croissante qui converge est majorée par sa limite.
    **Propriété.** Une suite croissante non majorée tend vers $+\infty$. De même, une suite décroissante non minorée tend vers $-\infty$.
    **Démonstration** du cas croissant. Soit $A$ un réel. Comme $A$ ne majore pas la suite, il existe un rang $p$ tel que $u_p > A$. La suite est croissante, donc $u_n \ge u_p > A$ pour tout $n \ge p$.
  figure: plafond
  mood: warning
  tutor: |
    « Croissante et majorée par 6, donc elle converge vers 6 » : non ! Elle est aussi majorée par 7 ou par 1 000. Le théorème dit que la limite existe, pas ce qu'elle vaut.
- id: trouver-la-limite
  kind: method
  title: Prouver la convergence, puis calculer la limite
  body: |
    On pose $u_0 = 0,5$ et $u_{n+1} = u_n - u_n^2$. Une récurrence montre que $0 \le u_n \le 1$ pour tout $n$. Étudions la limite de cette suite.
  steps:
    - |
      **Établis le sens de variation.** $u_{n+1} - u_n = -u_n^2$, qui est négatif : la suite est décroissante.
    - |
      **Cite le théorème.** « La suite est décroissante et minorée par 0, donc elle converge vers un réel $\ell$. »
    - |
      **Passe à la limite dans la relation.** D'une part, $u_{n+1}$ tend vers $\ell$. D'autre part, par produit et somme, $u_n - u_n^2$ tend vers $\ell - \ell^2$. La limite est unique, donc :
      $$\ell = \ell - \ell^2$$
    - |
      **Résous.** On obtient $\ell^2 = 0$ : la suite converge vers 0. S'il y a plusieurs solutions, trie-les grâce à l'encadrement des termes.
  tutor: |
    Pourquoi $u_{n+1}$ a-t-il la même limite que $u_n$ ? Ce sont les mêmes nombres, lus avec un cran d'avance. Ils vont forcément au même endroit.
- id: seuil
  kind: method
  title: Écrire un algorithme de seuil
  keywords: [Python, boucle while]
  body: |
    On pose $u_0 = 200$ et $u_{n+1} = 1,1u_n + 30$. On admet que la suite tend vers $+\infty$. Cherchons le premier rang $n$ tel que $u_n \ge 500$.
  steps:
    - |
      **Initialise** deux variables : le rang `n` et le terme `u`.
    - |
      **Écris la condition contraire du but.** On veut $u_n \ge 500$, donc on continue tant que `u < 500`.
    - |
      **Fais avancer ensemble** le terme et le rang, puis renvoie le rang.
      ```python
      def seuil():
          n = 0
          u = 200
          while u < 500:
              u = 1.1 * u + 30
              n = n + 1
          return n

      print(seuil())
      ```
      ```output
      5
      ```
    - |
      **Contrôle.** $u_4 \approx 432$ et $u_5 \approx 505$. La limite de la suite garantit que la boucle s'arrête, quel que soit le seuil.
  mood: warning
  tutor: |
    `while` veut dire « tant que », pas « jusqu'à ce que ». Si tu écris le but comme condition, la boucle ne démarre même pas et la fonction renvoie 0.
- id: constantes
  kind: example
  title: Approcher des nombres célèbres
  keywords: [Python, algorithme, méthode de Héron, nombre d'or, pi]
  body: |
    Une suite convergente fournit des valeurs approchées de sa limite. On admet les limites suivantes.
  steps:
    - |
      En partant de 1, la relation de **Héron** $u_{n+1} = \frac{1}{2}\left(u_n + \frac{2}{u_n}\right)$ mène à $\sqrt{2}$, et $v_{n+1} = \sqrt{1 + v_n}$ au **nombre d'or** $\frac{1 + \sqrt{5}}{2}$.
      ```python
      from math import sqrt
      u, v = 1, 1
      for n in range(15):
          u = (u + 2 / u) / 2
          v = sqrt(1 + v)
      print(round(u, 6), round(v, 6))
      ```
      ```output
      1.414214 1.618034
      ```
    - |
      Les sommes $1 - \frac{1}{2} + \frac{1}{3} - \dots$ tendent vers $\ln 2$, le réel dont l'exponentielle vaut 2, et les sommes $4 - \frac{4}{3} + \frac{4}{5} - \dots$ vers $\pi$. Enfin, $\left(1 + \frac{1}{n}\right)^n$ tend vers $\e$.
      ```python
      n = 20000
      s, p = 0, 0
      for k in range(n):
          s = s + (-1)**k / (k + 1)
          p = p + 4 * (-1)**k / (2*k + 1)
      print(round(s, 3), round(p, 3))
      print(round((1 + 1 / n)**n, 3))
      ```
      ```output
      0.693 3.142
      2.718
      ```
  tutor: |
    Converger ne dit rien de la vitesse. Héron donne six décimales en quatre tours ; pour en avoir trois de $\pi$, il faut ici des milliers de termes.
