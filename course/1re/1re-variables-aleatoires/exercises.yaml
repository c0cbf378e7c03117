- id: loi-incomplete
  stars: 1
  statement: |
    Voici la loi du nombre $X$ de livres empruntés par un lecteur.
    | $x_i$ | $0$ | $1$ | $2$ | $3$ |
    | $P(X = x_i)$ | $0,1$ | $0,4$ | $p$ | $0,2$ |
    Calcule $p$, puis $P(X \le 2)$ et $E(X)$.
  hint: |
    Que vaut la somme des probabilités d'une loi ?
  parts:
    q1:
      section: variable
      ask: $p$
      expected: 0,3
      check:
        solve: 0,1 + 0,4 + p + 0,2 = 1
      nudge: 'Additionne les probabilités connues : que manque-t-il ?'
      wrong:
        0,7: C'est la somme des trois autres probabilités.
    q2:
      section: lire-loi
      ask: $P(X \le 2)$
      expected: 0,8
      check: 1 - 0,2
      nudge: Repère les colonnes où le lecteur emprunte deux livres ou moins.
      wrong:
        0,5: "L'inégalité est large : la valeur 2 compte."
    q3:
      section: esperance
      ask: $E(X)$
      expected: 1,6
      check: 0,4 + 2(1 - 0,1 - 0,4 - 0,2) + 3 \times 0,2
      nudge: Multiplie dans chaque colonne, puis additionne.
      wrong:
        1,5: C'est la moyenne des valeurs sans leurs probabilités.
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
  parts:
    q1:
      section: trouver-loi
      ask: Les valeurs de $X$
      expected: '{2 ; 3 ; 4}'
      check:
        python: print(sorted({len(m) for m in "Le chat dort sur le lit".split()}))
      nudge: Compte les lettres de chaque mot, et ne garde chaque longueur qu'une fois.
    q2:
      ask: Leurs probabilités exactes, de la plus petite valeur à la plus grande
      expected: 1/3 ; 1/3 ; 1/3
      check:
        python: |-
          L = [len(m) for m in "Le chat dort sur le lit".split()]
          print([L.count(k) / len(L) for k in sorted(set(L))])
      nudge: Pour chaque longueur, combien de mots sur les six conviennent ?
      wrong:
        1/6 ; 1/6 ; 1/6: Plusieurs mots ont la même longueur. La somme doit valoir 1.
    q3:
      section: esperance
      ask: $E(X)$
      expected: '3'
      check: \frac{2 + 4 + 4 + 3 + 2 + 3}{6}
      nudge: Pondère chaque longueur par sa probabilité.
      wrong:
        '9': Tu as additionné les valeurs sans les pondérer.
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
  parts:
    q1:
      section: esperance
      ask: $E(X)$
      expected: '2'
      check: 0,9 + 11 \times 0,1
      nudge: Chaque valeur pèse autant que sa probabilité.
      wrong:
        '6': Les deux valeurs ne sont pas équiprobables.
    q2:
      section: calculer-variance
      ask: $V(X)$
      expected: '9'
      check: 0,9 + 0,1 \times 11^2 - (0,9 + 11 \times 0,1)^2
      nudge: Élève au carré les écarts à l'espérance, puis pondère-les.
      wrong:
        '13': "C'est $E(X^2)$ : il reste à retirer $E(X)^2$."
    q3:
      ask: $\sigma(X)$
      expected: '3'
      check: (11 - 1)\sqrt{0,9 \times 0,1}
      nudge: Quelle opération ramène la variance à l'unité de $X$ ?
      wrong:
        '81': Tu as élevé la variance au carré, au lieu d'en prendre la racine.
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
  parts:
    a1:
      section: trouver-loi
      ask: Les valeurs de $G$
      expected: '{-2 ; 8 ; 98}'
      check: \{0 - 2 ; 10 - 2 ; 100 - 2\}
      nudge: Retire le prix du billet à chaque somme reçue.
      wrong:
        '{0 ; 10 ; 100}': Ce sont les lots, avant de payer le billet.
    a2:
      ask: Leurs probabilités, du plus petit gain au plus grand
      expected: 189/200 ; 1/20 ; 1/200
      check: (\frac{200 - 10 - 1}{200} ; \frac{10}{200} ; \frac{1}{200})
      nudge: Compte les billets de chaque sorte, perdants compris.
      wrong:
        19/20 ; 1/20 ; 1/200: Il y a onze billets gagnants, pas dix.
    a3:
      section: esperance
      ask: $E(G)$
      expected: '-1'
      unit: €
      check: \frac{100 + 10 \times 10}{200} - 2
      nudge: Additionne les trois produits, en gardant le signe de la perte.
      wrong:
        0,89: Tu as oublié la perte des billets sans lot.
    b:
      section: equitable
      expected: '1'
      unit: €
      check: \frac{100 + 10 \times 10}{200}
      nudge: Dans un jeu équitable, la vente des billets paie tout juste les lots.
      wrong:
        0,55: Il y a dix lots de 10 €, pas un seul.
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
  parts:
    q1:
      section: esperance
      ask: 'Les espérances en minutes : tram, puis voiture'
      expected: 20 ; 20
      check: (\frac{18 + 22}{2} ; 0,8 \times 15 + 0,2 \times 40)
      nudge: Écris la loi de chaque durée avant de calculer.
      wrong:
        20 ; 27,5: En voiture, les deux durées n'ont pas la même probabilité.
    q2:
      section: calculer-variance
      ask: Les écarts types, dans le même ordre
      expected: 2 ; 10
      check: (\frac{22 - 18}{2} ; (40 - 15)\sqrt{0,8 \times 0,2})
      nudge: Pour chaque trajet, fais la moyenne pondérée des carrés des écarts, puis sa racine.
      wrong:
        4 ; 100: Ce sont les variances.
    q3:
      section: variance
      ask: Ton conseil
      right: Le tram
      nudge: Cherche le risque de dépasser 25 minutes dans chaque cas.
      wrong:
        La voiture: Elle est souvent plus rapide, mais peut prendre 40 minutes.
        Peu importe: Deux espérances égales ne donnent pas le même risque de retard.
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
  parts:
    a:
      section: simuler
      ask: $P(X = 0)$, $P(X = 2)$, puis $P(X = 7)$
      expected: 0,5 ; 0,3 ; 0,2
      check: (0,5 ; 0,8 - 0,5 ; 1 - 0,8)
      nudge: Pour quelles valeurs de `r` atteint-on chaque `return` ?
      wrong:
        0,5 ; 0,8 ; 0,2: Le second test n'est atteint que si le premier a échoué.
    b:
      expected: '20000'
      check: 10000 \times (2(0,8 - 0,5) + 7(1 - 0,8))
      nudge: Combien un appel rapporte-t-il en moyenne ? Passe ensuite au total.
      wrong:
        '2': C'est la moyenne d'un appel. On demande le total.
        '30000': Les trois résultats ne sont pas équiprobables.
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
  parts:
    a1:
      section: trouver-loi
      ask: Les valeurs de $R$
      expected: '{-1 ; 80}'
      check: \{4 \times 20 - 81 ; 4 \times 20\}
      nudge: Les quatre billets sont toujours encaissés. Que se passe-t-il ensuite ?
      wrong:
        '{-1 ; 60}': Le billet d'un absent n'est pas remboursé.
    a2:
      ask: Leurs probabilités exactes, en commençant par la plus petite recette
      expected: 16/81 ; 65/81
      check: ((\frac{2}{3})^4 ; 1 - (\frac{2}{3})^4)
      nudge: Calcule la probabilité que les quatre clients viennent.
      wrong:
        1/81 ; 80/81: Tu as pris la probabilité de quatre absences.
    b1:
      section: esperance
      ask: $E(R)$
      expected: '64'
      unit: €
      check: 4 \times 20 - 81 \times (\frac{2}{3})^4
      nudge: Pondère les deux recettes, en gardant le dénominateur 81.
      wrong:
        39,5: Les deux recettes ne sont pas équiprobables.
    b2:
      ask: Le meilleur choix en moyenne
      right: Vendre 4 billets
      nudge: Que rapportent trois billets, sans aucun risque ?
      wrong:
        Vendre 3 billets: C'est plus sûr, mais on compare ici les recettes moyennes.
    c:
      expected: 101,25
      unit: €
      check:
        solve: 4 \times 20 - (\frac{2}{3})^4 \times x = 3 \times 20
      nudge: Note $x$ l'indemnité et égale les deux recettes moyennes.
      wrong:
        '20': "L'indemnité n'est pas versée à chaque voyage : pondère-la."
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
  parts:
    a:
      section: trouver-loi
      criteria:
        - 'Tu repères les deux chemins : verte puis noire, et noire puis verte.'
        - Chacun a pour probabilité $\frac{2}{n + 2} \times \frac{n}{n + 2}$, et tu les additionnes.
      nudge: Dans quels ordres peut-on tirer deux couleurs différentes ?
    b:
      section: esperance
      expected: (4n² - 20n + 16)/(n + 2)²
      form: any
      check: 4 \times \frac{4 + n^2}{(n + 2)^2} - 5 \times \frac{4n}{(n + 2)^2}
      nudge: Trouve la probabilité de gagner, puis pondère les deux gains.
      wrong:
        (4n² + 20n + 16)/(n + 2)²: La perte de 5 € compte négativement.
    c1:
      section: equitable
      ask: Les valeurs de $n$ pour un jeu équitable
      expected: '{1 ; 4}'
      check:
        solve: 4(4 + x^2) - 5 \times 4x = 0
      nudge: Un quotient s'annule quand son numérateur s'annule.
    c2:
      ask: Les valeurs de $n$ pour un jeu défavorable, une à une
      expected: '{2 ; 3}'
      check:
        python: print([n for n in range(1, 100) if 4 * (4 + n * n) < 5 * 4 * n])
      nudge: Étudie le signe du trinôme, sans oublier que $n$ est entier.
      wrong:
        '{1 ; 2 ; 3 ; 4}': "Aux racines, l'espérance est nulle : le jeu n'est pas défavorable."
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
  parts:
    a1:
      section: trouver-loi
      ask: Les valeurs de $X$
      expected: '{1 ; 4}'
      check: \{1 ; 1 + 3\}
      nudge: Compte les tests quand le mélange est sain, puis quand il ne l'est pas.
      wrong:
        '{1 ; 3}': Le test du mélange compte aussi dans le second cas.
    a2:
      ask: Leurs probabilités, en commençant par la plus petite valeur
      expected: 0,729 ; 0,271
      check: (0,9^3 ; 1 - 0,9^3)
      nudge: Quelle est la probabilité que les trois puits soient sains à la fois ?
      wrong:
        0,7 ; 0,3: Tu as additionné les risques, mais plusieurs puits peuvent être pollués ensemble.
    b1:
      section: esperance
      ask: $E(X)$
      expected: 1,813
      check: 0,9^3 + 4(1 - 0,9^3)
      nudge: Pondère les deux nombres de tests, sans arrondir.
      wrong:
        2,5: Le mélange est bien plus souvent sain que pollué.
    b2:
      ask: La méthode est-elle avantageuse en moyenne ?
      right: Oui
      nudge: Combien de tests faudrait-il sans faire de mélange ?
      wrong:
        Non: Tu regardes le pire cas. Compare plutôt les nombres moyens de tests.
    c:
      section: linearite
      expected: 231,3
      unit: €
      check: 100(0,9^3 + 4(1 - 0,9^3)) + 50
      nudge: Écris le coût en fonction de $X$, puis utilise la linéarité.
      wrong:
        181,3: Il manque le déplacement.
  solution: |
    a. $X = 1$ si les trois puits sont sains : $P(X = 1) = 0,9^3 = 0,729$. Sinon $X = 4$, donc $P(X = 4) = 0,271$.
    b. $E(X) = 0,729 + 4 \times 0,271 = 1,813$. En moyenne, c'est moins que les 3 tests d'une analyse puits par puits.
    c. Le coût est $100X + 50$. Par linéarité, son espérance vaut $181,3 + 50 = 231,3$, soit 231,30 €.
