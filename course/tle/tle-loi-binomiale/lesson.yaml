- id: arbres
  kind: definition
  title: Arbres et probabilités totales
  keywords: [probabilité conditionnelle, arbre pondéré, sachant que]
  body: |
    Si $P(A) \ne 0$, la probabilité de $B$ **sachant** $A$ est :
    $$P_A(B) = \frac{P(A \cap B)}{P(A)}$$
    Dans un arbre, on **multiplie** les probabilités le long d'un chemin. Celles des branches issues d'un même nœud ont pour somme $1$.
    **Probabilités totales.** Si $A_1$, …, $A_n$ forment une partition de l'univers, $P(B)$ est la somme des $P(A_i \cap B)$, car ces évènements sont deux à deux incompatibles et leur réunion est $B$. En particulier :
    $$P(B) = P(A \cap B) + P(\overline{A} \cap B)$$
    Cette formule retrouve aussi une branche inconnue $x = P_{\overline{A}}(B)$. Si $P(A) = 0,2$, $P_A(B) = 0,9$ et $P(B) = 0,5$, alors $0,18 + 0,8x = 0,5$, donc $x = 0,4$.
  tutor: |
    Imagine de l'eau qui se partage à chaque embranchement. Pour savoir combien il en arrive en $B$, recueille celle de tous les tuyaux qui y mènent.
- id: inverser
  kind: example
  title: Remonter un arbre
  keywords: [formule de Bayes, inverser un arbre]
  body: |
    Il pleut 30 % des matins (évènement $A$). Maëlys est en retard (évènement $R$) avec la probabilité $0,2$ s'il pleut, et $0,1$ sinon. Ce matin, elle est en retard. Quelle est la probabilité qu'il pleuve ?
  figure: velo
  steps:
    - |
      On cherche $P_R(A)$. D'abord, $P(A \cap R) = 0,3 \times 0,2 = 0,06$.
    - |
      Les évènements $A$ et $\overline{A}$ forment une partition de l'univers. D'après la formule des probabilités totales :
      $$P(R) = 0,06 + 0,7 \times 0,1 = 0,13$$
    - |
      On en déduit $P_R(A) = \frac{0,06}{0,13} \approx 0,462$.
  mood: thinking
  tutor: |
    Sur cent matins, compte environ treize retards, dont six sous la pluie. Ce que tu sais déjà va au dénominateur.
- id: bernoulli
  kind: definition
  title: Épreuves indépendantes, schéma de Bernoulli
  body: |
    Des épreuves successives sont **indépendantes** lorsque les résultats des unes ne changent pas les probabilités des autres. Une issue est une liste de résultats ; sa probabilité est le **produit** de leurs probabilités. Avec un dé équilibré, obtenir un six, puis deux fois autre chose, a pour probabilité $\frac{1}{6} \times \frac{5}{6} \times \frac{5}{6} = \frac{25}{216}$.
    Une **épreuve de Bernoulli** n'a que deux issues : le **succès** $S$, de probabilité $p$, et l'échec. La variable qui vaut $1$ en cas de succès et $0$ sinon suit la **loi de Bernoulli** de paramètre $p$.
    Un **schéma de Bernoulli** est la répétition de $n$ épreuves de Bernoulli **identiques et indépendantes**. La variable $X$ qui compte les succès suit la **loi binomiale** de paramètres $n$ et $p$, notée $\mathcal{B}(n ; p)$.
  tutor: |
    Le « succès » n'est pas forcément une bonne nouvelle. Si tu comptes les pannes, le succès, c'est la panne.
- id: justifier
  kind: method
  title: Justifier une loi binomiale
  body: |
    Dans un très grand stock, 4 % des piles sont usées. On en prélève $25$ au hasard, ce que l'on assimile à un tirage avec remise. On note $X$ le nombre de piles usées.
  steps:
    - |
      Décris l'épreuve : « Prélever une pile est une épreuve de Bernoulli, dont le succès, obtenir une pile usée, a pour probabilité $0,04$. »
    - |
      Décris la répétition : « On la répète $25$ fois, de façon identique et indépendante, car le tirage est assimilé à un tirage avec remise. »
    - |
      Conclus : « $X$ compte les succès, donc suit la loi binomiale de paramètres $n = 25$ et $p = 0,04$. »
    - |
      Sans remise dans un petit lot, reviens à un arbre. Pour 2 piles tirées parmi 7, dont 2 usées, deux chemins donnent exactement une pile usée.
      $$\frac{2}{7} \times \frac{5}{6} + \frac{5}{7} \times \frac{2}{6} = \frac{10}{21}$$
  mood: warning
  tutor: |
    Tire trois chaussettes d'un tiroir sans les remettre : chaque tirage modifie le suivant. La loi n'est pas binomiale. Il faut une remise, ou un stock si grand que cela ne change presque rien.
- id: formule
  kind: diagram
  title: La probabilité de k succès
  keywords: [formule de la loi binomiale]
  body: |
    **Théorème.** Si $X$ suit la loi $\mathcal{B}(n ; p)$, avec $0 < p < 1$, alors pour tout entier $k$ de $0$ à $n$ :
    $$P(X = k) = \binom{n}{k} p^k (1 - p)^{n - k}$$
    **Démonstration.** Par indépendance, un chemin à $k$ succès et $n - k$ échecs a pour probabilité $p^k (1 - p)^{n - k}$. Choisir un tel chemin, c'est choisir les $k$ places des succès parmi $n$ : il y en a $\binom{n}{k}$. On additionne leurs probabilités.
    Dans l'arbre ci-dessous, trois chemins donnent deux succès :
    $$P(X = 2) = 3 \times 0,4^2 \times 0,6 = 0,288$$
  figure: schema
  mood: warning
  tutor: |
    Sans le coefficient binomial, tu ne comptes qu'un chemin. Or l'échec peut arriver en premier, en deuxième ou en dernier.
- id: calculer
  kind: example
  title: Calculer une probabilité exacte
  body: |
    Idriss réussit un lancer franc avec la probabilité $0,7$. Il tente $6$ lancers indépendants. Quelle est la probabilité qu'il en réussisse exactement $4$ ?
  steps:
    - |
      Le nombre $X$ de lancers réussis suit la loi $\mathcal{B}(6 ; 0,7)$.
    - |
      Il y a $\binom{6}{4} = 15$ façons de placer les quatre succès.
    - |
      Chaque chemin comporte quatre succès et deux échecs.
      $$15 \times 0,7^4 \times 0,3^2 \approx 0,324$$
      La probabilité cherchée vaut environ $0,324$.
    - |
      Et pour que sa quatrième réussite arrive juste au sixième lancer ? Il faut trois succès parmi les cinq premiers lancers, puis un succès.
      $$\binom{5}{3} \times 0,7^3 \times 0,3^2 \times 0,7 \approx 0,216$$
  tutor: |
    Additionne tes deux exposants : tu dois retrouver le nombre de lancers.
- id: cumul
  kind: method
  title: Calculer des probabilités cumulées
  keywords: [au moins, au plus, binomFRép, calculatrice]
  body: |
    La calculatrice donne $P(X \le k)$ : cherche « binomiale cumulée » ou « binomFRép ». On y ramène les autres questions.
    | En mots | Calcul |
    | au plus $k$ | $P(X \le k)$ |
    | moins de $k$ | $P(X \le k - 1)$ |
    | plus de $k$ | $1 - P(X \le k)$ |
    | au moins $k$ | $1 - P(X \le k - 1)$ |
    Cherchons la probabilité d'au moins $6$ succès pour la loi $\mathcal{B}(10 ; 0,4)$.
  figure: cumul
  steps:
    - |
      Liste les valeurs à garder : de $6$ à $10$. Le contraire est donc $X \le 5$.
    - |
      Calcule $1 - P(X \le 5)$ : tu obtiens $P(X \ge 6) \approx 0,166$.
    - |
      Pour un encadrement, retire seulement les valeurs trop petites : $P(3 \le X \le 6)$ vaut $P(X \le 6) - P(X \le 2)$, soit environ $0,778$.
    - |
      Avec « sachant que », forme un quotient. Comme $X \ge 6$ entraîne $X \ge 3$, la probabilité d'au moins $6$ succès sachant qu'il y en a au moins $3$ est :
      $$\frac{P(X \ge 6)}{P(X \ge 3)} \approx 0,200$$
  mood: warning
  tutor: |
    Avec $1 - P(X \le 6)$, tu jetterais la barre du $6$, que tu voulais garder. Écris les entiers en ligne et place la coupure entre deux d'entre eux.
- id: au-moins-un
  kind: method
  title: Obtenir au moins un succès
  body: |
    Une pochette contient une carte rare avec la probabilité $0,08$, indépendamment des autres. Combien faut-il en ouvrir pour avoir au moins une carte rare avec une probabilité d'au moins $0,9$ ?
  steps:
    - |
      Passe au contraire, « aucun succès ». Avec $n$ pochettes :
      $$P(X \ge 1) = 1 - 0,92^n$$
    - |
      Traduis la condition : $1 - 0,92^n \ge 0,9$ équivaut à $0,92^n \le 0,1$.
    - |
      La suite $(0,92^n)$ est décroissante. Un tableau de valeurs donne $0,92^{27} \approx 0,105$ et $0,92^{28} \approx 0,097$.
      Si tu as étudié le logarithme : comme $\ln(0,92) < 0$, la condition équivaut à $n \ge \frac{\ln(0,1)}{\ln(0,92)}$, et ce quotient vaut environ $27,6$.
    - |
      Conclus : il faut au moins $28$ pochettes.
  tutor: |
    Il y a une foule de façons de gagner au moins une fois, et une seule de toujours perdre. Calcule celle-là.
- id: seuil
  kind: example
  title: Chercher un seuil
  body: |
    Une cantine attend $40$ élèves. Chacun choisit le plat végétarien avec la probabilité $0,3$, indépendamment des autres. Combien de ces plats faut-il prévoir pour en avoir assez avec une probabilité d'au moins $0,95$ ?
  steps:
    - |
      La demande $X$ suit la loi $\mathcal{B}(40 ; 0,3)$. On cherche le plus petit entier $k$ tel que $P(X \le k) \ge 0,95$.
    - |
      On cumule les probabilités jusqu'à atteindre le seuil.
      ```python
      from math import comb
      k = 0
      s = 0.7**40
      while s < 0.95:
          k = k + 1
          c = comb(40, k)
          s = s + c * 0.3**k * 0.7**(40-k)
      print(k)
      ```
      ```output
      17
      ```
    - |
      On contrôle : $P(X \le 16) \approx 0,937$ et $P(X \le 17) \approx 0,968$. Il faut $17$ plats. La demande est dans l'intervalle $[0 ; 17]$ avec une probabilité supérieure à $0,95$.
  tutor: |
    Pour justifier un seuil, montre deux valeurs : la dernière qui échoue et la première qui réussit.
- id: intervalle
  kind: method
  title: Trouver un intervalle qui contient X à 95 %
  keywords: [intervalle de fluctuation, intervalle bilatéral]
  body: |
    La demande $X$ de la cantine suit la loi $\mathcal{B}(40 ; 0,3)$. Cherchons deux entiers $a$ et $b$ tels que $P(a \le X \le b) \ge 0,95$, en laissant au plus 2,5 % de chaque côté.
  steps:
    - |
      Prends pour $a$ le plus petit entier tel que $P(X \le a) > 0,025$. Comme $P(X \le 6) \approx 0,024$ et $P(X \le 7) \approx 0,055$, $a = 7$.
    - |
      Prends pour $b$ le plus petit entier tel que $P(X \le b) \ge 0,975$. Comme $P(X \le 17) \approx 0,968$ et $P(X \le 18) \approx 0,985$, $b = 18$.
    - |
      Contrôle : $P(X \le 18) - P(X \le 6) \approx 0,961$. Conclus : « La demande est dans $[7 ; 18]$ avec une probabilité d'au moins $0,95$. »
  tutor: |
    Je rogne les deux bouts du diagramme, là où les barres sont minuscules. Un midi à 22 plats reste possible, mais il me ferait douter de $p = 0,3$.
- id: surreservation
  kind: example
  title: Le problème de la surréservation
  keywords: [surbooking, Python]
  body: |
    Un car a $50$ places. Chaque client se présente avec la probabilité $0,8$, indépendamment des autres. Combien de billets peut-on vendre avec un risque d'au plus $0,05$ de manquer de places ?
  steps:
    - |
      Pour $n$ billets, le nombre $X$ de clients présents suit la loi $\mathcal{B}(n ; 0,8)$. Le risque $P(X \ge 51)$ grandit avec $n$.
    - |
      On vend un billet de plus tant que le risque reste acceptable.
      ```python
      from math import comb

      def risque(n):
          s = 0
          for k in range(51, n + 1):
              c = comb(n, k)
              s += c * 0.8**k * 0.2**(n-k)
          return s

      n = 50
      while risque(n + 1) <= 0.05:
          n = n + 1
      print(n)
      ```
      ```output
      57
      ```
    - |
      On peut vendre $57$ billets : le risque vaut alors environ $0,045$, contre $0,084$ pour $58$ billets.
  tutor: |
    Cette fois, l'inconnue est $n$. Une seule table ne suffit plus : chaque billet ajouté change la loi.
- id: galton
  kind: example
  title: Simuler une planche de Galton
  keywords: [Python, algorithme, simulation d'un échantillon]
  body: |
    Une bille traverse $4$ rangées de clous. À chaque clou, elle part à droite avec la probabilité $0,5$, de façon indépendante. Sa case d'arrivée, de $0$ à $4$, est son nombre de rebonds à droite : il suit la loi $\mathcal{B}(4 ; 0,5)$.
  steps:
    - |
      Le test `random() < p` est vrai avec la probabilité $p$ : il simule une épreuve. On lâche un **échantillon** de $1600$ billes et on compte celles de chaque case.
      ```python
      from random import random

      def binomiale(n, p):
          x = 0
          for i in range(n):
              if random() < p:
                  x = x + 1
          return x

      cases = [0, 0, 0, 0, 0]
      for bille in range(1600):
          cases[binomiale(4, 0.5)] += 1
      print(cases)
      ```
      ```output
      [103, 414, 583, 407, 93]
      ```
    - |
      Les effectifs fluctuent d'une simulation à l'autre autour de ceux que prévoit la loi : $100$, $400$, $600$, $400$ et $100$.
  tutor: |
    Rien n'attire les billes vers le centre. Simplement, six chemins y mènent, contre un seul pour chaque bord.
