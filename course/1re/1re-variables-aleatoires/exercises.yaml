- id: loi-incomplete
  stars: 1
  statement: |
    Voici la loi du nombre $X$ de livres empruntés par un lecteur.
    | $x_i$ | $0$ | $1$ | $2$ | $3$ |
    | $P(X = x_i)$ | $0,1$ | $0,4$ | $p$ | $0,2$ |
    Calcule $p$, puis $P(X \le 2)$ et $E(X)$.
  hint: |
    Que vaut la somme des probabilités d'une loi ?
  answer: |
    $p = 0,3$ ; $P(X \le 2) = 0,8$ ; $E(X) = 1,6$.
  solution: |
    La somme des probabilités vaut $1$, donc $p = 1 - 0,7 = 0,3$.
    $P(X \le 2) = 0,1 + 0,4 + 0,3 = 0,8$.
    $E(X) = 0,4 \times 1 + 0,3 \times 2 + 0,2 \times 3 = 1,6$ : un lecteur emprunte en moyenne 1,6 livre.
- id: mot
  stars: 1
  statement: |
    On choisit au hasard un mot de la phrase « Le chat dort sur le lit ». On note $X$ son nombre de lettres. Donne la loi de $X$ et son espérance.
  hint: |
    Écris le nombre de lettres sous chacun des six mots.
  answer: |
    $2$, $3$ et $4$ ont chacun pour probabilité $\frac{1}{3}$ ; $E(X) = 3$.
  solution: |
    Les six mots ont 2, 4, 4, 3, 2 et 3 lettres. Chaque valeur apparaît deux fois sur six.
    | $x_i$ | $2$ | $3$ | $4$ |
    | $P(X = x_i)$ | $\frac{1}{3}$ | $\frac{1}{3}$ | $\frac{1}{3}$ |
    $$E(X) = \frac{2}{3} + \frac{3}{3} + \frac{4}{3} = 3$$
- id: premier-ecart-type
  stars: 1
  statement: |
    Une variable aléatoire $X$ vaut $1$ avec la probabilité $0,9$ et $11$ avec la probabilité $0,1$. Calcule son espérance, sa variance et son écart type.
  hint: |
    Calcule l'espérance, puis l'écart de chaque valeur à cette espérance.
  answer: |
    $E(X) = 2$, $V(X) = 9$ et $\sigma(X) = 3$.
  solution: |
    $E(X) = 0,9 + 1,1 = 2$.
    Les écarts à l'espérance sont $-1$ et $9$, donc $V(X) = 0,9 \times 1 + 0,1 \times 81 = 9$.
    Enfin, $\sigma(X) = \sqrt{9} = 3$.
- id: tombola
  stars: 2
  statement: |
    Une tombola vend 200 billets à 2 €. Un billet rapporte 100 €, dix rapportent 10 € et les autres rien. Zoé achète un billet au hasard. On note $G$ son gain algébrique.
    a. Donne la loi de $G$ et calcule $E(G)$.
    b. Quel prix du billet rendrait le jeu équitable ?
  hint: |
    Le billet est payé dans tous les cas.
  answer: |
    a. $E(G) = -1$ ; b. 1 €.
  solution: |
    a. On retire 2 € à chaque lot.
    | $g$ | $-2$ | $8$ | $98$ |
    | $P(G = g)$ | $\frac{189}{200}$ | $\frac{10}{200}$ | $\frac{1}{200}$ |
    $$E(G) = \frac{-378 + 80 + 98}{200} = -1$$
    b. Baisser le prix de 1 € ajoute $1$ à l'espérance, qui devient nulle. Le billet devrait coûter 1 €.
- id: trajets
  stars: 2
  statement: |
    En tram, le trajet d'Élias dure 18 ou 22 min, avec la même probabilité. En voiture, il dure 15 min avec la probabilité $0,8$, et 40 min sinon. Compare les espérances et les écarts types. Que lui conseilles-tu pour un rendez-vous dans 25 min ?
  hint: |
    Les écarts à l'espérance sont simples : utilise la définition de la variance.
  answer: |
    Même espérance, 20 min ; écarts types de 2 min et 10 min : le tram.
  solution: |
    En tram, l'espérance vaut $20$ et la variance $0,5 \times 4 + 0,5 \times 4 = 4$. L'écart type est de 2 min.
    En voiture, l'espérance vaut $0,8 \times 15 + 0,2 \times 40 = 20$ et la variance $0,8 \times 25 + 0,2 \times 400 = 100$. L'écart type est de 10 min.
    Le tram est plus régulier et arrive toujours à temps. En voiture, Élias serait en retard avec la probabilité $0,2$.
- id: lire-simulation
  stars: 2
  statement: |
    Cette fonction simule une variable aléatoire $X$.
    ```python
    from random import random

    def points():
        r = random()
        if r < 0.5:
            return 0
        if r < 0.8:
            return 2
        return 7
    ```
    a. Donne la loi de $X$.
    b. On additionne les résultats de 10 000 appels. De quel nombre le total devrait-il être proche ?
  hint: |
    Découpe l'intervalle $[0 ; 1[$ en trois morceaux et mesure-les.
  answer: |
    a. $0$, $2$, $7$, de probabilités $0,5$ ; $0,3$ ; $0,2$. b. 20 000.
  solution: |
    a. La fonction renvoie $0$ si $r$ est dans $[0 ; 0,5[$, $2$ s'il est dans $[0,5 ; 0,8[$ et $7$ sinon. Les probabilités sont les longueurs des intervalles : $0,5$, puis $0,3$ et $0,2$.
    b. $E(X) = 0,6 + 1,4 = 2$. La moyenne d'un grand échantillon est en général proche de $2$, donc le total devrait être proche de 20 000.
- id: surreservation
  stars: 3
  statement: |
    Une navette a 3 places, mais la compagnie vend 4 billets à 20 €, non remboursables. Chaque client se présente avec la probabilité $\frac{2}{3}$, indépendamment des autres. Si les quatre viennent, la compagnie verse 81 € à celui qui reste à quai. On note $R$ la recette, indemnité déduite.
    a. Détermine la loi de $R$.
    b. Calcule $E(R)$. En moyenne, vaut-il mieux vendre 3 ou 4 billets ?
    c. Pour quelle indemnité les deux choix se vaudraient-ils ?
  hint: |
    La recette ne prend que deux valeurs. Un seul chemin de l'arbre pose un problème.
  answer: |
    b. $E(R) = 64$ : 4 billets ; c. 101,25 €.
  solution: |
    a. Les quatre clients viennent avec la probabilité $\left(\frac{2}{3}\right)^4 = \frac{16}{81}$. Alors $R = 80 - 81 = -1$. Sinon, $R = 80$, avec la probabilité $\frac{65}{81}$.
    b. $E(R) = \frac{-16 + 80 \times 65}{81} = 64$. Trois billets rapportent 60 € : en moyenne, il vaut mieux en vendre quatre.
    c. Avec une indemnité de $x$ euros, $E(R) = 80 - \frac{16}{81}x$. Cette espérance vaut $60$ pour $x = \frac{20 \times 81}{16} = 101,25$.
- id: urne-variable
  stars: 3
  statement: |
    Une urne contient 2 boules vertes et $n$ noires, avec $n \ge 1$. On tire deux boules au hasard, avec remise. On gagne 4 € si elles sont de même couleur, et on perd 5 € sinon. On note $G$ le gain algébrique.
    a. Montre que $P(G = -5) = \frac{4n}{(n + 2)^2}$.
    b. Exprime $E(G)$ en fonction de $n$.
    c. Pour quels $n$ le jeu est-il équitable ? défavorable au joueur ?
  hint: |
    Fais un arbre. Le signe de l'espérance sera celui d'un trinôme.
  answer: |
    Équitable pour $n = 1$ ou $n = 4$ ; défavorable pour $n = 2$ ou $n = 3$.
  solution: |
    a. Deux chemins donnent des couleurs différentes, chacun de probabilité $\frac{2}{n + 2} \times \frac{n}{n + 2}$. Leur somme est $\frac{4n}{(n + 2)^2}$.
    b. De même, $P(G = 4) = \frac{4 + n^2}{(n + 2)^2}$. Donc :
    $$E(G) = \frac{4n^2 - 20n + 16}{(n + 2)^2}$$
    c. Le numérateur s'écrit $4(n - 1)(n - 4)$. Il est nul pour $n = 1$ et $n = 4$ : le jeu est alors équitable. Il est strictement négatif entre ses racines, donc le jeu est défavorable pour $n = 2$ et $n = 3$.
- id: tests-groupes
  stars: 3
  statement: |
    Un laboratoire analyse l'eau de trois puits. Chacun est pollué avec la probabilité $0,1$, indépendamment des autres. On teste d'abord le mélange des trois prélèvements. S'il est sain, on s'arrête. Sinon, on teste chacun des trois puits. Les tests sont fiables, et $X$ est leur nombre total.
    a. Détermine la loi de $X$.
    b. Calcule $E(X)$. La méthode est-elle avantageuse ?
    c. Chaque test coûte 100 €, et le déplacement 50 €. Calcule l'espérance du coût.
  hint: |
    Le mélange n'est sain que si les trois puits le sont. N'oublie pas de compter le premier test.
  answer: |
    b. $E(X) = 1,813$ : oui ; c. 231,30 €.
  solution: |
    a. $X = 1$ si les trois puits sont sains : $P(X = 1) = 0,9^3 = 0,729$. Sinon $X = 4$, donc $P(X = 4) = 0,271$.
    b. $E(X) = 0,729 + 4 \times 0,271 = 1,813$. En moyenne, c'est moins que les 3 tests d'une analyse puits par puits.
    c. Le coût est $100X + 50$. Par linéarité, son espérance vaut $181,3 + 50 = 231,3$, soit 231,30 €.
