- id: variable
  kind: definition
  title: Variable aléatoire et loi
  keywords: [loi de probabilité]
  body: |
    Une **variable aléatoire** $X$ sur un univers fini est une fonction qui associe un nombre réel à chaque issue.
    L'évènement $\{X = a\}$ réunit les issues auxquelles $X$ associe $a$. Donner la **loi** de $X$, c'est donner ses valeurs $x_1$, …, $x_r$ et les probabilités $p_i = P(X = x_i)$. La somme de ces probabilités vaut $1$.
    Cette roue a dix secteurs égaux. Si $X$ est le lot obtenu, en euros, sa loi est :
    | $x_i$ | $0$ | $2$ | $7$ |
    | $P(X = x_i)$ | $0,5$ | $0,4$ | $0,1$ |
    Si la dernière probabilité manquait, la somme la redonnerait : $1 - 0,5 - 0,4 = 0,1$.
  figure: roue
  tutor: |
    $X$ colle une étiquette chiffrée sur chaque issue. Ici, dix secteurs, mais seulement trois étiquettes différentes : la loi a donc trois colonnes.
- id: trouver-loi
  kind: method
  title: Déterminer une loi
  keywords: [gain algébrique]
  body: |
    Une urne contient une boule rouge et deux bleues. On mise 2 €, puis on tire deux boules au hasard, avec remise. Chaque rouge tirée rapporte 4 €. On note $X$ le **gain algébrique** : la somme reçue moins la mise.
  figure: tirages
  steps:
    - |
      Liste les valeurs. On reçoit 0 €, 4 € ou 8 €, donc $X$ vaut $-2$, $2$ ou $6$.
    - |
      Regroupe les issues qui donnent chaque valeur. Deux chemins donnent $X = 2$, donc $P(X = 2) = 2 \times \frac{1}{3} \times \frac{2}{3} = \frac{4}{9}$.
    - |
      Présente la loi dans un tableau.
      | $x_i$ | $-2$ | $2$ | $6$ |
      | $P(X = x_i)$ | $\frac{4}{9}$ | $\frac{4}{9}$ | $\frac{1}{9}$ |
    - |
      Vérifie la somme : $\frac{4}{9} + \frac{4}{9} + \frac{1}{9} = 1$.
    - |
      **Si l'on s'arrête en route**, les chemins n'ont pas tous la même longueur. Tire avec remise jusqu'à la première rouge, trois fois au plus, et note $N$ le nombre de tirages. Alors $P(N = 1) = \frac{1}{3}$ et $P(N = 2) = \frac{2}{3} \times \frac{1}{3} = \frac{2}{9}$. Après deux bleues, le troisième tirage est le dernier, quelle que soit sa couleur : $P(N = 3) = \frac{4}{9}$.
    - |
      **Avec deux dés** équilibrés à six faces, compte parmi les 36 couples. Le plus petit résultat $Y$ vaut $5$ pour $(5 ; 5)$, $(5 ; 6)$ et $(6 ; 5)$, donc $P(Y = 5) = \frac{3}{36}$.
  mood: warning
  tutor: |
    N'oublie pas la mise ! Elle quitte ta poche même quand tu gagnes. Recevoir 4 € après en avoir payé 2, c'est ne gagner que 2 €.
- id: lire-loi
  kind: diagram
  title: Lire une loi
  body: |
    Ce diagramme donne la loi du nombre $X$ de buts marqués par une équipe en un match.
    - $P(X = 2)$ est la hauteur d'un seul bâton : $0,25$.
    - $P(X \le 2)$ réunit les valeurs $0$, $1$ et $2$ : $0,2 + 0,35 + 0,25 = 0,8$.
    - $P(X < 2)$ exclut la valeur $2$ : $0,2 + 0,35 = 0,55$.
    - $P(X > 2)$ s'obtient par le contraire : $1 - 0,8 = 0,2$.
  figure: buts
  tutor: |
    « Au plus 2 » se note $X \le 2$, « au moins 2 » se note $X \ge 2$. Dans les deux cas, le bâton du 2 fait partie du lot.
- id: esperance
  kind: definition
  title: L'espérance
  keywords: [gain moyen, E(X)]
  body: |
    L'**espérance** de $X$ est la moyenne de ses valeurs, **pondérées** par leurs probabilités :
    $$E(X) = p_1 x_1 + p_2 x_2 + \dots + p_r x_r$$
    Sur un grand nombre de répétitions indépendantes, la moyenne des valeurs obtenues est en général proche de $E(X)$.
    Pour la roue qui donne 0 €, 2 € ou 7 € :
    $$E(X) = 0,5 \times 0 + 0,4 \times 2 + 0,1 \times 7 = 1,5$$
    Elle rapporte en moyenne 1,50 € par partie, bien qu'aucun lot ne vaille 1,50 €.
    **Si la règle change**, recalcule les valeurs et garde les probabilités. Avec des lots plafonnés à 4 €, l'espérance devient $0,4 \times 2 + 0,1 \times 4 = 1,2$.
    **Retrouver une probabilité.** Une variable d'espérance $2$ vaut $5$ avec la probabilité $p$, et $1$ sinon. Alors $5p + (1 - p) = 2$, donc $p = 0,25$.
  mood: warning
  tutor: |
    La moyenne simple de 0, 2 et 7 donnerait 3. C'est trop beau : le 7 ne sort qu'une fois sur dix ! Les probabilités jouent le rôle des coefficients sur ton bulletin.
- id: linearite
  kind: definition
  title: Linéarité de l'espérance
  body: |
    Pour tous réels $a$ et $b$, la variable $aX + b$ associe $ax_i + b$ aux issues où $X$ vaut $x_i$. Alors :
    $$E(aX + b) = aE(X) + b$$
    **Preuve.** On additionne les termes $p_i(ax_i + b) = ap_i x_i + bp_i$. La somme des $p_i x_i$ vaut $E(X)$, et celle des $p_i$ vaut $1$.
    Par exemple, une course de taxi coûte 4 €, plus 2 € par kilomètre. Si la distance $X$ a pour espérance 6 km, le prix $2X + 4$ a pour espérance $2 \times 6 + 4 = 16$ euros.
  tutor: |
    Double tous les lots, la moyenne double. Ajoute 1 € à chacun, elle gagne 1 €. Pas besoin de refaire le tableau.
- id: equitable
  kind: example
  title: Un jeu est-il équitable ?
  body: |
    Un jeu est **équitable** lorsque l'espérance du gain algébrique est nulle. Il est favorable au joueur si elle est strictement positive, défavorable si elle est strictement négative.
    On mise 3 € et on lance un dé équilibré. Le 6 rapporte 9 €, le 5 rapporte 6 €, les autres faces ne rapportent rien.
  steps:
    - |
      La somme reçue $X$ a pour espérance $\frac{1}{6} \times 9 + \frac{1}{6} \times 6 = 2,5$.
    - |
      Le gain algébrique est $G = X - 3$. Par linéarité, $E(G) = 2,5 - 3 = -0,5$.
    - |
      Le jeu est défavorable : sur un grand nombre de parties, on perd en moyenne 0,50 € par partie. L'organisateur, lui, peut espérer $300 \times 0,5 = 150$ euros en 300 parties.
    - |
      Avec une mise de $m$ euros, $E(G) = 2,5 - m$. Le jeu serait équitable pour une mise de 2,50 €.
    - |
      On peut aussi garder la mise et changer le lot $L$ du 6 : $\frac{L}{6} + 1 - 3 = 0$ donne $L = 12$ euros.
  mood: thinking
  tutor: |
    Équitable ne veut pas dire « une chance sur deux de gagner ». Un gros lot rare peut compenser beaucoup de petites pertes.
- id: variance
  kind: definition
  title: Variance et écart type
  keywords: [König-Huygens, sigma, V(X)]
  body: |
    Notons $\mu = E(X)$. La **variance** de $X$ est la moyenne pondérée des carrés des écarts à $\mu$ :
    $$V(X) = p_1(x_1 - \mu)^2 + \dots + p_r(x_r - \mu)^2$$
    Elle est toujours positive. L'**écart type** est $\sigma(X) = \sqrt{V(X)}$. Il a la même unité que $X$ et mesure la dispersion autour de l'espérance.
    **Formule de König-Huygens.** En notant $E(X^2)$ la somme des $p_i x_i^2$ :
    $$V(X) = E(X^2) - E(X)^2$$
    **Preuve.** On développe $p_i(x_i - \mu)^2 = p_i x_i^2 - 2\mu p_i x_i + \mu^2 p_i$. En additionnant, on obtient $E(X^2) - 2\mu^2 + \mu^2$.
    **Exemple.** Si $E(X) = 2$ et $E(X^2) = 13$, alors $V(X) = 13 - 4 = 9$ et $\sigma(X) = 3$. Dans l'autre sens, l'écart type et l'espérance redonnent $E(X^2) = 3^2 + 2^2 = 13$.
  tutor: |
    Gagner ou perdre 1 € à pile ou face, ou bien 100 € : même espérance nulle, mais pas le même frisson. Les écarts types, 1 € et 100 €, mesurent ce risque.
- id: calculer-variance
  kind: method
  title: Calculer un écart type à la main
  body: |
    Calculons l'écart type de la variable $X$ dont voici la loi.
    | $x_i$ | $-2$ | $1$ | $3$ |
    | $P(X = x_i)$ | $0,1$ | $0,3$ | $0,6$ |
  steps:
    - |
      Calcule l'espérance : $E(X) = -0,2 + 0,3 + 1,8 = 1,9$.
    - |
      Élève les **valeurs** au carré, sans toucher aux probabilités.
      $$E(X^2) = 0,1 \times 4 + 0,3 \times 1 + 0,6 \times 9 = 6,1$$
    - |
      Applique la formule de König-Huygens : $V(X) = 6,1 - 1,9^2 = 6,1 - 3,61 = 2,49$.
    - |
      Prends la racine carrée, en valeur exacte : $\sigma(X) = \sqrt{2,49}$.
  mood: warning
  tutor: |
    $E(X^2)$ n'est pas $E(X)^2$ : ici, $6,1$ contre $3,61$. Leur différence, c'est justement la variance. Si tu la trouves négative, cherche l'erreur.
- id: programmer-indicateurs
  kind: example
  title: Programmer l'espérance et l'écart type
  keywords: [algorithme, Python, variance]
  body: |
    Confions à Python la loi précédente. La liste `X` contient les valeurs, et la liste `P` leurs probabilités, dans le même ordre.
  steps:
    - |
      Une seule boucle accumule les $p_i x_i$ dans `e` et les $p_i x_i^2$ dans `e2`. À la sortie, ces variables valent $E(X)$ et $E(X^2)$.
    - |
      La formule de König-Huygens donne la variance, et `sqrt` sa racine carrée.
      ```python
      from math import sqrt

      def indicateurs(X, P):
          e = 0
          e2 = 0
          for i in range(len(X)):
              e = e + P[i] * X[i]
              e2 = e2 + P[i] * X[i]**2
          v = e2 - e**2
          return [e, v, sqrt(v)]

      X = [-2, 1, 3]
      P = [0.1, 0.3, 0.6]
      for r in indicateurs(X, P):
          print(round(r, 2))
      ```
      ```output
      1.9
      2.49
      1.58
      ```
    - |
      On retrouve $E(X) = 1,9$ et $V(X) = 2,49$, puis $\sigma(X) \approx 1,58$ : `round(r, 2)` arrondit au centième.
  tutor: |
    Les deux listes sont les deux lignes de ton tableau, et `i` est le doigt qui passe de colonne en colonne. Teste toujours un programme sur un cas déjà fait à la main.
- id: simuler
  kind: example
  title: Simuler un échantillon
  keywords: [simulation, Python, random]
  body: |
    Un **échantillon de taille** $n$ de $X$ est la liste des valeurs obtenues en $n$ répétitions indépendantes. Ici, $X$ vaut $5$ avec la probabilité $0,2$, et $0$ sinon.
    ```python
    from random import random

    def tirage():
        if random() < 0.2:
            return 5
        return 0

    def moyenne(n):
        total = 0
        for i in range(n):
            total = total + tirage()
        return total / n
    ```
  steps:
    - |
      `random()` donne un nombre au hasard dans $[0 ; 1[$. Il est inférieur à $0,2$ avec la probabilité $0,2$ : la fonction `tirage` simule donc $X$.
    - |
      `moyenne(n)` additionne $n$ tirages et divise par $n$ : c'est la moyenne d'un échantillon.
    - |
      On a $E(X) = 0,2 \times 5 = 1$. L'appel `moyenne(10000)` donne en général un nombre proche de $1$, qui varie d'un appel à l'autre.
  tutor: |
    L'espérance se calcule, et elle ne bouge pas. La moyenne d'un échantillon s'observe, et elle fluctue. La seconde sert à estimer la première.
- id: fluctuation
  kind: diagram
  title: Comparer les moyennes à l'espérance
  keywords: [fluctuation d'échantillonnage]
  body: |
    Chaque point est la moyenne d'un échantillon simulé de la variable précédente. Son espérance est $\mu = 1$, sa variance $5 - 1 = 4$ et son écart type $\sigma = 2$.
    Plus la taille $n$ est grande, plus les moyennes se resserrent autour de $\mu$. Pour $n$ assez grand, on observe que, dans environ 95 % des échantillons, la moyenne $m$ vérifie :
    $$|m - \mu| \le \frac{2\sigma}{\sqrt{n}}$$
    Cette marge vaut $0,8$ pour $n = 25$ et $0,2$ pour $n = 400$. Dans ce dernier cas, la condition s'écrit $m \in [0,8 ; 1,2]$.
  figure: echantillons
  mood: thinking
  tutor: |
    La précision coûte cher. À cause de la racine carrée, il faut quatre fois plus de tirages pour diviser la marge par deux.
- id: compter-echantillons
  kind: example
  title: Simuler de nombreux échantillons
  keywords: [algorithme, Python, échantillonnage]
  body: |
    Gardons la variable d'espérance $\mu = 1$ et d'écart type $\sigma = 2$. Sur $N = 500$ échantillons de taille $n = 200$, quelle proportion vérifie $|m - \mu| \le \frac{2\sigma}{\sqrt{n}}$ ?
  steps:
    - |
      La boucle intérieure simule un échantillon. La boucle extérieure recommence `N` fois, et `c` compte les moyennes assez proches de $1$. La fonction `abs` donne la valeur absolue, et `seed(1)` fixe les tirages.
      ```python
      from random import random, seed
      from math import sqrt

      def proportion(N, n):
          marge = 2 * 2 / sqrt(n)
          c = 0
          for j in range(N):
              s = 0
              for i in range(n):
                  if random() < 0.2:
                      s = s + 5
              if abs(s / n - 1) <= marge:
                  c = c + 1
          return c / N

      seed(1)
      print(proportion(500, 200))
      ```
      ```output
      0.956
      ```
    - |
      La proportion est proche de 95 %. Avec d'autres tirages, elle changerait un peu.
  mood: warning
  tutor: |
    Ne mélange pas les deux lettres. Le petit $n$ règle la largeur de la marge. Le grand $N$ dit seulement combien de fois tu refais l'expérience.
- id: frequence-lettres
  kind: example
  title: La fréquence des lettres d'un texte
  keywords: [algorithme, Python]
  body: |
    On choisit une lettre au hasard dans un texte. La probabilité d'obtenir un « e » est la fréquence de cette lettre. Calculons-la pour une phrase française et pour sa traduction anglaise.
  steps:
    - |
      Un texte se parcourt comme une liste. On ne garde que ses lettres grâce au test `isalpha()`, puis celles qu'on cherche.
      ```python
      def frequence(lettre, t):
          L = [c for c in t if c.isalpha()]
          B = [c for c in L if c == lettre]
          return round(len(B) / len(L), 2)

      fr = "le robot aime les nombres"
      en = "the robot likes numbers"
      print(frequence("e", fr))
      print(frequence("e", en))
      ```
      ```output
      0.19
      0.15
      ```
    - |
      Il y a 4 « e » sur 21 lettres en français, et 3 sur 20 en anglais. Ces échantillons sont trop petits pour comparer les deux langues : il faudrait des pages entières.
  tutor: |
    C'est ainsi qu'on perce un code où chaque lettre est remplacée par un symbole. Dans un long message en français, le plus fréquent cache sans doute le « e ».
