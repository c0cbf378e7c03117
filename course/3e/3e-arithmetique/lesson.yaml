- id: division-euclidienne
  kind: definition
  title: Division euclidienne, multiples et diviseurs
  body: |
    Faire la **division euclidienne** d'un entier positif $a$ par un entier $b$ strictement positif, c'est trouver le quotient $q$ et le reste $r$, entiers, tels que :
    $$a = b \times q + r \quad \text{avec} \quad 0 \le r < b$$
    Par exemple, $158 = 12 \times 13 + 2$. Avec 158 œufs, on remplit 13 boîtes de 12, et il en reste 2. Pour tout ranger, il faut donc 14 boîtes ; la dernière garde $12 - 2 = 10$ places vides.
    Quand le reste est nul, $a$ est un **multiple** de $b$, et $b$ est un **diviseur** de $a$. Ainsi $156 = 12 \times 13$ : 12 et 13 sont des diviseurs de 156.
  tutor: |
    Le reste, ce sont les œufs qui ne remplissent pas une boîte. S'il t'en reste 12 ou plus avec des boîtes de 12, tu as oublié de remplir une boîte.
- id: criteres
  kind: definition
  title: Les critères de divisibilité
  body: |
    Certains diviseurs d'un entier se repèrent en regardant ses chiffres.
    | Divisible par | Quand |
    | 2 | son chiffre des unités est pair |
    | 5 | il se termine par 0 ou 5 |
    | 10 | il se termine par 0 |
    | 3 | la somme de ses chiffres est un multiple de 3 |
    | 9 | la somme de ses chiffres est un multiple de 9 |
    Pour 4 185, la somme des chiffres est 18. Ce nombre est donc divisible par 3 et par 9, ainsi que par 5, mais pas par 2.
    **Un chiffre caché.** Cherchons un multiple de 3 à trois chiffres qui commence par 7 et finit par 1. Comme $7 + 1 = 8$, la somme de ses chiffres peut valoir 9, 12 ou 15 : c'est 711, 741 ou 771. Seul 711 est divisible par 9.
  tutor: |
    Deux familles, deux réflexes. Pour 2, 5 et 10, un coup d'œil au dernier chiffre suffit. Pour 3 et 9, tous les chiffres ont leur mot à dire.
- id: premiers
  kind: diagram
  title: Les nombres premiers, briques des entiers
  body: |
    Un **nombre premier** a exactement deux diviseurs : 1 et lui-même. Le nombre 1 n'est donc pas premier. Jusqu'à 30, les nombres premiers sont 2, 3, 5, 7, 11, 13, 17, 19, 23 et 29.
    Tout entier supérieur ou égal à 2 est premier ou s'écrit comme un **produit de facteurs premiers**, d'une seule façon à l'ordre près. Les deux arbres partent différemment, mais finissent sur les mêmes facteurs.
    $$60 = 2^2 \times 3 \times 5$$
    En multipliant certains de ces facteurs, on obtient un **diviseur** de 60, comme $2^2 \times 5 = 20$. Mais $9 = 3 \times 3$ n'en est pas un : il n'y a qu'un facteur 3.
    **Le nombre 47 est-il premier ?** Il n'est divisible ni par 2, ni par 3, ni par 5. Deux facteurs d'au moins 7 donneraient au moins 49. Donc 47 est premier.
  figure: deux-arbres
  tutor: |
    Démonte une construction en briques par le haut ou par le côté : à la fin, tu as le même tas de briques. Cette liste est la carte d'identité du nombre.
- id: decomposer
  kind: method
  title: Décomposer en facteurs premiers
  keywords: [décomposition en produit de facteurs premiers]
  body: |
    Décomposons 1 638.
  steps:
    - |
      Divise par 2 tant que c'est possible : $1 638 = 2 \times 819$.
    - |
      Passe à 3 : $819 = 3 \times 273$, puis $273 = 3 \times 91$.
    - |
      Essaie les nombres premiers suivants. Le nombre 91 n'est pas divisible par 5, mais $91 = 7 \times 13$, et 13 est premier.
    - |
      Écris le produit, avec des puissances pour les facteurs répétés.
      $$1 638 = 2 \times 3^2 \times 7 \times 13$$
  mood: warning
  tutor: |
    Avant de t'arrêter, inspecte chaque facteur. Un 9, un 15 ou un 91 se casse encore ! Les nombres 51, 57, 87 et 91 adorent se déguiser en nombres premiers.
- id: irreductible
  kind: method
  title: Rendre une fraction irréductible
  keywords: [simplifier une fraction]
  body: |
    Une fraction est **irréductible** quand son numérateur et son dénominateur n'ont pas d'autre diviseur commun que 1. Rendons irréductible $\frac{252}{588}$.
  steps:
    - |
      Décompose les deux nombres.
      $$252 = 2^2 \times 3^2 \times 7$$
      $$588 = 2^2 \times 3 \times 7^2$$
    - |
      Écris la fraction avec tous les facteurs.
      $$\frac{2 \times 2 \times 3 \times 3 \times 7}{2 \times 2 \times 3 \times 7 \times 7}$$
    - |
      Simplifie par **tous** les facteurs communs, puis conclus : $\frac{252}{588} = \frac{3}{7}$.
  mood: warning
  tutor: |
    Simplifiée ne veut pas dire irréductible. En divisant par 4, tu obtiens $\frac{63}{147}$ : c'est mieux, mais il reste un 3 et un 7 en commun. La décomposition les montre tous.
- id: partage
  kind: example
  title: Faire le plus de lots identiques
  keywords: [PGCD, plus grand diviseur commun]
  body: |
    Une fleuriste a 126 roses et 90 tulipes. Elle veut composer le plus grand nombre possible de bouquets identiques, en utilisant toutes les fleurs. Combien en fera-t-elle ?
  figure: facteurs-communs
  steps:
    - |
      Le nombre de bouquets doit diviser 126 et 90. On cherche leur **plus grand diviseur commun**, ou PGCD.
    - |
      On décompose : $126 = 2 \times 3^2 \times 7$ et $90 = 2 \times 3^2 \times 5$.
    - |
      On multiplie les facteurs communs, autant de fois qu'ils figurent dans les deux nombres : $2 \times 3 \times 3 = 18$.
    - |
      Elle fera 18 bouquets, chacun de $126 \div 18 = 7$ roses et de $90 \div 18 = 5$ tulipes.
    - |
      **Et avec 10 bouquets au plus ?** Les diviseurs communs sont les diviseurs du PGCD : 1, 2, 3, 6, 9 et 18. Elle ferait alors 9 bouquets.
  tutor: |
    Regarde le schéma : les facteurs du milieu font le nombre de bouquets, et ceux qui restent de chaque côté donnent le contenu d'un bouquet.
- id: rendez-vous
  kind: example
  title: Trouver le prochain rendez-vous
  keywords: [PPCM, plus petit multiple commun, engrenage]
  body: |
    Un tramway part toutes les 12 min et un bus toutes les 18 min. Ils partent ensemble à 7 h. À quelle heure repartiront-ils ensemble pour la première fois ?
  figure: departs
  steps:
    - |
      La durée cherchée est un multiple de 12 et de 18. On veut le **plus petit multiple commun** non nul, ou PPCM.
    - |
      On décompose : $12 = 2^2 \times 3$ et $18 = 2 \times 3^2$.
    - |
      Pour être un multiple des deux, il faut contenir deux facteurs 2 et deux facteurs 3 : $2^2 \times 3^2 = 36$.
    - |
      Ils repartiront ensemble 36 min plus tard, à 7 h 36.
    - |
      **Dans un engrenage** de 12 et 18 dents, les roues retrouvent de même leur position après 36 dents. La petite a fait $36 \div 12 = 3$ tours, et la grande $36 \div 18 = 2$ tours.
  tutor: |
    Le produit $12 \times 18$ est bien un rendez-vous, mais c'est le sixième ! Pour contrôler, récite la table de 18 et arrête-toi au premier multiple de 12.
- id: diviseur-ou-multiple
  kind: method
  title: Diviseur commun ou multiple commun ?
  body: |
    Les deux types de problèmes se ressemblent. Pour choisir, regarde ce que l'on fait des nombres de l'énoncé.
  steps:
    - |
      On les **partage** ou on les **découpe** sans reste (lots, équipes, carreaux) : le nombre cherché est un diviseur commun.
    - |
      On les **répète** jusqu'à ce qu'ils coïncident (horaires, tours, dents) : le nombre cherché est un multiple commun.
    - |
      Contrôle ton résultat. Un diviseur commun ne dépasse pas le plus petit des deux nombres ; un multiple commun non nul vaut au moins le plus grand.
    - |
      Essaie avec des plaques de 20 cm sur 8 cm. Les plus grands carrés identiques pour en **découper** une sans chute ont 4 cm de côté : c'est le PGCD. Le plus petit carré à **assembler**, plaques dans le même sens, a 40 cm de côté : c'est le PPCM. Il demande $2 \times 5 = 10$ plaques.
  mood: warning
  tutor: |
    Les noms sont trompeurs : le « plus grand » diviseur commun est un petit nombre, et le « plus petit » multiple commun est un grand nombre. Fie-toi à l'histoire, pas à l'adjectif.
