- id: principes
  kind: diagram
  title: Principe additif, principe multiplicatif
  keywords: [cardinal, produit cartésien]
  body: |
    **Dénombrer** un ensemble fini $E$, c'est trouver son nombre d'éléments, appelé **cardinal** et noté $\text{Card}(E)$.
    **Principe additif.** Si des ensembles finis sont deux à deux **disjoints**, le cardinal de leur réunion est la somme de leurs cardinaux. Si $A$ et $B$ ont des éléments communs, on retire $\text{Card}(A \cap B)$ à la somme, pour ne pas les compter deux fois. Avec 9 germanistes et 7 latinistes, dont 3 étudient les deux langues, on compte $9 + 7 - 3 = 13$ élèves.
    **Principe multiplicatif.** Le **produit cartésien** $E \times F$ est l'ensemble des couples $(x ; y)$, avec $x \in E$ et $y \in F$. Son cardinal est le produit des cardinaux de $E$ et de $F$. Cela s'étend à plus de deux ensembles.
    Avec $E = \{a ; b\}$ et $F = \{1 ; 2 ; 3\}$, il y a $2 \times 3 = 6$ couples.
  figure: arbre-des-couples
  mood: warning
  tutor: |
    Deux entrées et trois plats. Une entrée **ou** un plat : 5 choix. Une entrée **puis** un plat : 6 menus. Des choix successifs se multiplient, ils ne s'additionnent pas.
- id: k-uplets
  kind: definition
  title: Les listes avec répétition possible
  keywords: [k-uplet, p-liste, tirage avec remise]
  body: |
    Soit $E$ un ensemble à $n$ éléments et $k$ un entier, $k \ge 1$. Un $k$**-uplet** de $E$ est une liste **ordonnée** de $k$ éléments de $E$, distincts ou non. Leur ensemble se note $E^k$.
    **Propriété.** Le nombre de $k$-uplets de $E$ est :
    $$n^k$$
    En effet, il y a $n$ choix pour chacune des $k$ places.
    Un mot de 5 lettres écrit avec A, B et C est un 5-uplet d'un ensemble à 3 éléments. Il en existe $3^5 = 243$. C'est aussi le modèle des tirages **successifs avec remise**.
  mood: warning
  tutor: |
    Tu hésites entre $3^5$ et $5^3$ ? Dessine une case par décision à prendre, et écris dedans le nombre de choix. Cinq cases marquées 3 : c'est $3^5$.
- id: parties
  kind: definition
  title: Les parties d'un ensemble
  keywords: [sous-ensembles]
  body: |
    Une **partie** de $E$ est un ensemble dont tous les éléments appartiennent à $E$. Elle s'écrit entre accolades, sans ordre ni répétition : $\{a ; c\}$ et $\{c ; a\}$ sont la même partie. L'ensemble vide et $E$ lui-même sont des parties de $E$.
    **Propriété.** Un ensemble à $n$ éléments a $2^n$ parties.
    **Démonstration.** On numérote les éléments. On code une partie en écrivant 1 pour chaque élément pris, et 0 pour les autres. Il y a donc autant de parties que de $n$-uplets de $\{0 ; 1\}$, soit $2^n$.
    Dans $E = \{a ; b ; c\}$, la partie $\{a ; c\}$ a pour code $(1 ; 0 ; 1)$. Il y a $2^3 = 8$ parties, dont 7 non vides. En retirant aussi les 3 parties à un élément, il en reste 4 qui ont au moins deux éléments.
  tutor: |
    Imagine un interrupteur par élément : allumé, il est dans la partie. Chaque nouvel interrupteur double le nombre de réglages. Tout éteindre en est un aussi.
- id: sans-repetition
  kind: definition
  title: Listes sans répétition et permutations
  keywords: [arrangements, factorielle, tirage sans remise]
  body: |
    Pour $n \ge 1$, la **factorielle** de $n$ est $n! = 1 \times 2 \times \dots \times n$. Par convention, $0! = 1$.
    **Propriété.** Pour $1 \le k \le n$, le nombre de $k$-uplets d'éléments **distincts** d'un ensemble à $n$ éléments est un produit de $k$ facteurs :
    $$n(n - 1) \times \dots \times (n - k + 1) = \frac{n!}{(n - k)!}$$
    En effet, il y a $n$ choix pour la première place, $n - 1$ pour la deuxième, et ainsi de suite. Ces listes, aussi appelées arrangements, décrivent les tirages **successifs sans remise**.
    Une **permutation** est une liste qui range les $n$ éléments, chacun une fois. Il y en a $n!$. Pour ranger 5 livres en gardant deux tomes côte à côte, on colle ceux-ci en un bloc : $4!$ ordres pour les 4 objets, et 2 dans le bloc, soit 48 rangements.
    Avec 8 nageuses et sans ex æquo, il y a $8! = 40320$ classements complets, et $8 \times 7 \times 6 = 336$ podiums.
  figure: cases
  tutor: |
    La médaillée d'or ne peut plus gagner l'argent : à chaque case, un choix disparaît. Compte les facteurs plutôt que d'apprendre le dernier : trois places, trois facteurs.
- id: combinaisons
  kind: definition
  title: Les combinaisons
  keywords: [coefficient binomial, k parmi n, tirage simultané]
  body: |
    Pour $0 \le k \le n$, une **combinaison** de $k$ éléments d'un ensemble à $n$ éléments est une partie à $k$ éléments. Leur nombre est le **coefficient binomial** « $k$ parmi $n$ » :
    $$\binom{n}{k} = \frac{n!}{k! \times (n - k)!}$$
    En effet, chaque combinaison s'ordonne de $k!$ façons : il y a $k!$ fois moins de combinaisons que de listes sans répétition. C'est le modèle des tirages **simultanés**.
    Pour choisir 3 nageuses parmi 8, sans les classer :
    $$\binom{8}{3} = \frac{8 \times 7 \times 6}{3 \times 2 \times 1} = 56$$
    Pour séparer 6 nageuses en deux trios sans nom, choisir un trio ou choisir l'autre donne le même partage. Il y en a donc $\binom{6}{3} \div 2 = 10$.
    **À connaître.** $\binom{n}{0} = 1$, $\binom{n}{1} = n$ et $\binom{n}{2} = \frac{n(n - 1)}{2}$.
  mood: warning
  tutor: |
    Lina, Zoé et Awa, ou bien Awa, Lina et Zoé : deux podiums, mais une seule équipe. Si tu comptes l'ordre alors qu'il ne joue aucun rôle, chaque trio est compté six fois.
- id: choisir-le-modele
  kind: method
  title: Choisir le bon modèle
  body: |
    Un sac contient 9 jetons numérotés de 1 à 9. On en tire 4. Le nombre de tirages dépend de la façon de tirer.
  steps:
    - |
      **Écris un résultat possible**, par exemple 2, 7, 5, 9.
    - |
      **L'ordre compte-t-il ?** Échange deux éléments : si le résultat change, c'est une liste. Sinon, c'est une partie.
    - |
      **Un élément peut-il revenir ?** Cherche dans l'énoncé « avec remise », « distincts », « simultanément ».
    - |
      **Nomme l'objet, puis calcule.**
      | Tirage | Objet | Nombre |
      | successif avec remise | 4-uplet | $9^4$ |
      | successif sans remise | 4-uplet sans répétition | $\frac{9!}{5!}$ |
      | simultané | combinaison | $\binom{9}{4}$ |
    - |
      **Rédige.** « Un tirage simultané est une combinaison de 4 jetons parmi 9. Il y en a $\binom{9}{4} = 126$. » Les deux autres modèles donnent 6 561 et 3 024.
  mood: thinking
  tutor: |
    Un doute sur ton modèle ? Refais le problème en tout petit, avec 2 jetons parmi 3, et écris tous les résultats. Ta formule doit retrouver ce nombre.
- id: contraintes
  kind: method
  title: Compter avec une contrainte
  keywords: [au moins un, complémentaire]
  body: |
    Un club compte 7 filles et 5 garçons. On forme une équipe de 4 personnes. Combien d'équipes ont exactement 2 filles ? Au moins un garçon ? Au moins 3 garçons ?
  steps:
    - |
      **« Exactement » : choisis groupe par groupe, puis multiplie.** On prend 2 filles, puis 2 garçons.
      $$\binom{7}{2} \times \binom{5}{2} = 21 \times 10 = 210$$
    - |
      **« Au moins un » : passe par le complémentaire.** De toutes les équipes, on retire celles qui n'ont aucun garçon.
      $$\binom{12}{4} - \binom{7}{4} = 495 - 35 = 460$$
    - |
      **Sinon, sépare en cas disjoints, puis additionne.** « Au moins 3 garçons » signifie exactement 3 garçons, ou bien exactement 4.
      $$\binom{5}{3} \times \binom{7}{1} + \binom{5}{4} = 70 + 5 = 75$$
    - |
      **Pour une probabilité**, si toutes les équipes sont équiprobables, divise par leur nombre. Celle d'avoir au moins un garçon est $\frac{460}{495} \approx 0,93$.
    - |
      **Dans une liste, choisis d'abord les places.** Pour un mot de 4 lettres avec exactement deux E, place les E, puis remplis les deux autres cases sans E.
      $$\binom{4}{2} \times 25^2 = 3750$$
  mood: warning
  tutor: |
    « Je choisis un garçon, puis trois personnes quelconques » est un piège. L'équipe où jouent Noé et Ali serait comptée deux fois : une fois à partir de Noé, une fois à partir d'Ali.
- id: chemins
  kind: example
  title: Des chemins aux mots
  keywords: [anagrammes]
  body: |
    Un robot va de A à B sur ce quadrillage. Chaque pas le mène d'un carreau vers la droite (D) ou vers le haut (H). Combien de trajets peut-il suivre ?
  figure: trajet
  steps:
    - |
      Tout trajet compte 5 pas vers la droite et 3 vers le haut. Il se code par un mot de 8 lettres : celui de la figure est DDHDHHDD.
    - |
      Un tel mot est entièrement déterminé par les places de ses trois H.
    - |
      Ces places forment une partie à 3 éléments de l'ensemble des 8 places. Il y a donc $\binom{8}{3} = 56$ trajets.
    - |
      On pouvait aussi choisir les places des cinq D. On trouve bien $\binom{8}{5} = 56$.
    - |
      Pour passer par le point situé 2 carreaux à droite de A et 1 plus haut, on enchaîne deux trajets : $\binom{3}{1} \times \binom{5}{2} = 30$ possibilités. Il reste $56 - 30 = 26$ trajets qui évitent ce point.
    - |
      On compte de même les **anagrammes** de PAPAYE : 2 places parmi 6 pour les P, 2 parmi les 4 restantes pour les A, puis 2 ordres pour Y et E. Il y en a $15 \times 6 \times 2 = 180$.
  mood: thinking
  tutor: |
    Un mot est ordonné, et pourtant voilà une combinaison. C'est que je choisis des places pour des lettres identiques : échanger deux H ne change rien.
- id: pascal
  kind: diagram
  title: Symétrie et triangle de Pascal
  keywords: [relation de Pascal, formule de Pascal]
  body: |
    **Symétrie.** Choisir $k$ éléments revient à choisir les $n - k$ que l'on laisse. Pour $0 \le k \le n$ :
    $$\binom{n}{k} = \binom{n}{n - k}$$
    **Relation de Pascal.** Pour $1 \le k \le n - 1$ :
    $$\binom{n}{k} = \binom{n - 1}{k - 1} + \binom{n - 1}{k}$$
    **Démonstration par dénombrement.** Fixons un élément $a$. Les parties à $k$ éléments qui contiennent $a$ se complètent par $k - 1$ éléments pris parmi les $n - 1$ autres. Celles qui ne le contiennent pas ont leurs $k$ éléments parmi ces $n - 1$. Les deux cas sont disjoints : on additionne.
    **Somme d'une ligne.** En classant les $2^n$ parties selon leur nombre d'éléments, on obtient :
    $$\sum_{k=0}^{n} \binom{n}{k} = 2^n$$
    Dans le **triangle de Pascal**, $\binom{n}{k}$ se lit à la ligne $n$, dans la colonne $k$.
  figure: triangle-de-pascal
  tutor: |
    Additionne deux voisins, et écris le résultat sous celui de droite : 4 et 6 donnent 10. Lignes et colonnes se comptent à partir de 0 : la ligne 5 est celle qui commence par 1, puis 5.
- id: pascal-calcul
  kind: example
  title: Démontrer la relation de Pascal par le calcul
  body: |
    Soit $1 \le k \le n - 1$. Calculons la somme de $A = \binom{n - 1}{k - 1}$ et de $B = \binom{n - 1}{k}$.
  steps:
    - |
      On écrit les factorielles.
      $$A = \frac{(n - 1)!}{(k - 1)! \times (n - k)!}$$
      $$B = \frac{(n - 1)!}{k! \times (n - k - 1)!}$$
    - |
      On multiplie en haut et en bas par $k$ dans $A$, et par $n - k$ dans $B$. Les dénominateurs deviennent égaux.
      $$A + B = \frac{(n - 1)! \times (k + n - k)}{k! \times (n - k)!}$$
    - |
      Le numérateur vaut $(n - 1)! \times n = n!$. Donc $A + B = \binom{n}{k}$.
  tutor: |
    Toute la preuve tient dans un geste, répété trois fois : une factorielle multipliée par l'entier suivant donne la factorielle suivante.
- id: calculer
  kind: example
  title: Calculer sans calculatrice
  body: |
    Calculons $\binom{20}{18}$ et $\binom{7}{3}$, puis cherchons combien de joueurs participent à un tournoi de 45 matchs où chacun rencontre une fois chaque autre.
  steps:
    - |
      Par symétrie, on se ramène à un petit $k$ :
      $$\binom{20}{18} = \binom{20}{2} = \frac{20 \times 19}{2} = 190$$
    - |
      Avec la ligne 6 du triangle et la relation de Pascal :
      $$\binom{7}{3} = \binom{6}{2} + \binom{6}{3} = 15 + 20 = 35$$
    - |
      Une rencontre est une combinaison de 2 joueurs parmi $n$. Donc $\frac{n(n - 1)}{2} = 45$, soit $n^2 - n - 90 = 0$.
    - |
      Les solutions sont $-9$ et 10. Il y a 10 joueurs.
    - |
      Avec des trios, on simplifie avant de résoudre. Pour $n \ge 3$, $\binom{n}{3} = 2\binom{n}{2}$ s'écrit $\frac{n(n - 1)(n - 2)}{6} = n(n - 1)$. On divise par $n(n - 1)$, non nul : $n - 2 = 6$, donc $n = 8$.
  tutor: |
    Ne calcule jamais $20!$ à la main : presque tous ses facteurs se simplifient. Écris $k$ facteurs en haut, $k$ facteurs en bas, et simplifie avant de multiplier.
- id: python
  kind: example
  title: Coefficients, parties et permutations en Python
  body: |
    Construisons une ligne du triangle de Pascal, les paires d'un ensemble, puis une permutation au hasard.
  steps:
    - |
      **La ligne** $n$ se déduit de la précédente : on additionne les voisins, entre deux 1.
      ```python
      def ligne(n):
          L = [1]
          for i in range(n):
              M = [1]
              for k in range(i):
                  M.append(L[k] + L[k + 1])
              L = M + [1]
          return L

      print(ligne(6))
      ```
      ```output
      [1, 6, 15, 20, 15, 6, 1]
      ```
    - |
      **Les parties à 2 éléments.** On impose $i < j$ pour n'écrire chacune qu'une fois. Pour 3 éléments, on ajouterait une boucle partant de `j + 1`.
      ```python
      E = "abcd"
      P = []
      for i in range(4):
          for j in range(i + 1, 4):
              P.append(E[i] + E[j])
      print(P)
      ```
      ```output
      ['ab', 'ac', 'ad', 'bc', 'bd', 'cd']
      ```
    - |
      **Une permutation aléatoire** est un tirage sans remise : `pop(i)` retire l'élément d'indice `i` et le renvoie. Voici un résultat possible.
      ```python
      from random import randint
      E = [1, 2, 3, 4, 5]
      P = []
      while len(E) > 0:
          i = randint(0, len(E) - 1)
          P.append(E.pop(i))
      print(P)
      ```
      ```output
      [4, 5, 1, 3, 2]
      ```
  tutor: |
    Tout énumérer ne marche qu'en petit. À un milliard par seconde, il me faudrait 77 ans pour écrire les permutations de 20 objets.
