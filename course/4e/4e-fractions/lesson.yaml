- id: signe
  kind: definition
  title: Des fractions avec des signes
  keywords: [nombre rationnel, fraction négative]
  body: |
    Un **nombre rationnel** est un nombre qui peut s'écrire $\frac{a}{b}$, où $a$ et $b$ sont des entiers relatifs et $b \ne 0$. C'est un quotient : la règle des signes s'applique.
    $$\frac{-3}{4} = \frac{3}{-4} = -\frac{3}{4}$$
    $$\frac{-3}{-4} = \frac{3}{4}$$
    Un quotient ne change pas quand on multiplie ou divise son numérateur et son dénominateur par **un même nombre non nul**.
    $$\frac{10}{-15} = \frac{10 \div (-5)}{-15 \div (-5)} = \frac{-2}{3}$$
  tutor: |
    Un signe moins tout seul peut habiter en haut, en bas ou devant : c'est le même nombre. Moi, je ne le laisse jamais à la cave. Avec un dénominateur positif, tout devient plus simple.
- id: comparer
  kind: method
  title: Comparer et ranger
  body: |
    Deux fractions de **même dénominateur positif** sont rangées dans le même ordre que leurs numérateurs.
    Rangeons dans l'ordre croissant $-\frac{1}{2}$, $\frac{1}{3}$ et $\frac{5}{-6}$. La droite graduée en sixièmes permet de contrôler le résultat.
  figure: sixiemes
  steps:
    - |
      Écris les fractions avec un même dénominateur positif, ici 6. On obtient $\frac{-3}{6}$, $\frac{2}{6}$ et $\frac{-5}{6}$.
    - |
      Range les numérateurs : $-5 < -3 < 2$.
    - |
      Conclus avec les nombres de l'énoncé.
      $$\frac{5}{-6} < -\frac{1}{2} < \frac{1}{3}$$
    - |
      Contrôle sur la droite. Chaque unité est partagée en 6 : le point situé 5 intervalles **à gauche** de 0 a pour abscisse $-\frac{5}{6}$. C'est bien le plus à gauche des trois.
  tutor: |
    Chez les négatifs, pense à un plongeur : plus il est loin de la surface, plus il est bas. Le nombre négatif le plus éloigné de zéro est donc le plus petit.
- id: additionner
  kind: method
  title: Additionner et soustraire
  keywords: [dénominateur commun, réduire au même dénominateur]
  body: |
    Quand deux fractions ont **le même dénominateur**, on additionne ou on soustrait leurs numérateurs, et on garde ce dénominateur. Pour $c \ne 0$ :
    $$\frac{a}{c} + \frac{b}{c} = \frac{a + b}{c}$$
    $$\frac{a}{c} - \frac{b}{c} = \frac{a - b}{c}$$
    Calculons $A = \frac{1}{6} - \frac{7}{10}$.
  steps:
    - |
      Cherche un multiple commun aux dénominateurs. Parmi 10, 20, 30…, le premier multiple de 6 est 30.
    - |
      Écris les deux fractions avec ce dénominateur.
      $$A = \frac{1 \times 5}{6 \times 5} - \frac{7 \times 3}{10 \times 3} = \frac{5}{30} - \frac{21}{30}$$
    - |
      Calcule le numérateur, puis simplifie si c'est possible.
      $$A = \frac{-16}{30} = -\frac{8}{15}$$
  mood: warning
  tutor: |
    N'additionne jamais les dénominateurs ! Une demi-pizza plus une demi-pizza, cela fait une pizza entière, pas deux quarts. Le dénominateur donne seulement la taille des parts.
- id: fraction-de-fraction
  kind: diagram
  title: Prendre une fraction d'une fraction
  body: |
    Des légumes occupent les $\frac{4}{5}$ d'un jardin : ce sont les quatre colonnes colorées. Les $\frac{2}{3}$ de ce potager sont plantés de carottes, marquées C.
    Le jardin compte $3 \times 5 = 15$ cases, et les carottes en occupent $2 \times 4 = 8$.
    **Prendre une fraction d'un nombre, c'est multiplier ce nombre par la fraction.**
    $$\frac{2}{3} \times \frac{4}{5} = \frac{8}{15}$$
  figure: jardin
  mood: thinking
  tutor: |
    Tu as vu ? On a multiplié, et le résultat est plus petit qu'au départ ! C'est normal : on a pris un morceau d'un morceau.
- id: multiplier
  kind: method
  title: Multiplier des fractions
  body: |
    On multiplie **les numérateurs entre eux** et **les dénominateurs entre eux**. Pour $b$ et $d$ non nuls :
    $$\frac{a}{b} \times \frac{c}{d} = \frac{a \times c}{b \times d}$$
    Un entier est une fraction de dénominateur 1 : $5 \times \frac{2}{7} = \frac{5}{1} \times \frac{2}{7} = \frac{10}{7}$.
    Calculons $B = \frac{-14}{15} \times \frac{25}{21}$.
  steps:
    - |
      Trouve le signe. Il y a un seul facteur négatif : $B$ est négatif.
    - |
      Décompose les nombres avant d'effectuer les produits.
      $$B = -\frac{2 \times 7 \times 5 \times 5}{3 \times 5 \times 3 \times 7}$$
    - |
      Simplifie par les facteurs communs, 5 et 7, puis termine.
      $$B = -\frac{2 \times 5}{3 \times 3} = -\frac{10}{9}$$
  tutor: |
    Bonne nouvelle : pour multiplier, pas besoin de dénominateur commun ! Et en simplifiant d'abord, tu évites les grands nombres. Même mes circuits préfèrent ça.
- id: simplifier
  kind: definition
  title: Ce que l'on a le droit de simplifier
  body: |
    **Simplifier**, c'est diviser tout le numérateur et tout le dénominateur par un même nombre non nul. On simplifie donc par un **facteur** commun.
    $$\frac{3 \times 5}{3 \times 7} = \frac{5}{7}$$
    On ne peut pas supprimer un **terme** d'une somme. On calcule d'abord la somme, puis on simplifie.
    $$\frac{3 + 5}{3 + 7} = \frac{8}{10} = \frac{4}{5}$$
  mood: warning
  tutor: |
    Un plus ou un moins entre les nombres ? Pose ton stylo à barrer ! En barrant les 1 de $\frac{1 + 2}{1 + 4}$, tu trouverais un demi. Or cette fraction vaut trois cinquièmes.
- id: inverse
  kind: definition
  title: L'inverse d'un nombre
  body: |
    Deux nombres sont **inverses** l'un de l'autre lorsque leur **produit vaut 1**. Ils ont donc le même signe. Le nombre 0 n'a pas d'inverse.
    Si $a$ et $b$ sont non nuls, l'inverse de $a$ est $\frac{1}{a}$ et l'inverse de $\frac{a}{b}$ est $\frac{b}{a}$.
    | Nombre | Inverse | Opposé |
    | $4$ | $\frac{1}{4}$ | $-4$ |
    | $-\frac{2}{9}$ | $-\frac{9}{2}$ | $\frac{2}{9}$ |
    Pour l'inverse d'une somme, on calcule d'abord la somme : $\frac{1}{3} + \frac{1}{4} = \frac{7}{12}$ a pour inverse $\frac{12}{7}$, et non $3 + 4$.
  mood: warning
  tutor: |
    Inverse et opposé ne sont pas jumeaux ! L'inverse fait le poirier et garde son signe. L'opposé reste debout et change de signe.
- id: diviser
  kind: method
  title: Diviser par une fraction
  body: |
    **Diviser par un nombre non nul, c'est multiplier par son inverse.** Pour $b$, $c$ et $d$ non nuls :
    $$\frac{a}{b} \div \frac{c}{d} = \frac{a}{b} \times \frac{d}{c}$$
    Par exemple, dans 3 litres, il y a 12 quarts de litre : $3 \div \frac{1}{4} = 3 \times 4 = 12$.
    Calculons $C = \frac{5}{6} \div \frac{-10}{9}$.
  steps:
    - |
      Repère le diviseur, écrit après le signe $\div$. Son inverse est $-\frac{9}{10}$.
    - |
      Recopie la première fraction et multiplie-la par cet inverse.
      $$C = \frac{5}{6} \times \left(-\frac{9}{10}\right)$$
    - |
      Trouve le signe, simplifie et termine.
      $$C = -\frac{5 \times 3 \times 3}{2 \times 3 \times 2 \times 5} = -\frac{3}{4}$$
    - |
      Une division donne aussi un facteur manquant. Le nombre qui, multiplié par $\frac{3}{5}$, donne $\frac{2}{7}$ est $\frac{2}{7} \div \frac{3}{5} = \frac{2}{7} \times \frac{5}{3} = \frac{10}{21}$.
  mood: warning
  tutor: |
    La première fraction ne bouge pas d'un boulon ! Seule la deuxième se retourne. Si tu te trompes de fraction, tu obtiens l'inverse de la bonne réponse.
- id: enchainer
  kind: example
  title: Enchaîner les opérations
  keywords: [priorités opératoires]
  body: |
    Les priorités restent les mêmes : les parenthèses, puis les multiplications et les divisions, enfin les additions et les soustractions.
    Calculons $D = \frac{1}{4} - \frac{3}{4} \div \left(2 - \frac{1}{2}\right)$.
  steps:
    - |
      Dans les parenthèses, on écrit 2 sous la forme $\frac{4}{2}$.
      $$D = \frac{1}{4} - \frac{3}{4} \div \frac{3}{2}$$
    - |
      La division est prioritaire. On multiplie par l'inverse de $\frac{3}{2}$, puis on simplifie par 3.
      $$D = \frac{1}{4} - \frac{3}{4} \times \frac{2}{3} = \frac{1}{4} - \frac{2}{4}$$
    - |
      On termine par la soustraction.
      $$D = -\frac{1}{4}$$
  tutor: |
    Deux dénominateurs identiques au début du calcul, c'est souvent un appât. Avant de mordre, lis la ligne jusqu'au bout et cherche qui a la priorité.
- id: probleme
  kind: example
  title: Résoudre un problème avec un reste
  body: |
    Samia parcourt le quart d'une randonnée le matin, puis les $\frac{2}{5}$ du reste avant le goûter. Il lui reste alors 9 km. Quelle est la longueur de la randonnée ?
  steps:
    - |
      Le trajet entier est représenté par 1. À midi, il en reste $1 - \frac{1}{4} = \frac{3}{4}$.
    - |
      De midi au goûter, Samia parcourt $\frac{2}{5} \times \frac{3}{4} = \frac{3}{10}$ du trajet.
    - |
      Il lui reste alors $\frac{3}{4} - \frac{3}{10} = \frac{15}{20} - \frac{6}{20} = \frac{9}{20}$ du trajet.
    - |
      Neuf vingtièmes du trajet mesurent 9 km, donc un vingtième mesure 1 km. La randonnée mesure **20 km**.
  mood: thinking
  tutor: |
    Devant chaque fraction, je demande : « de quoi ? » Du trajet entier, ou du reste ? Ces deux petits mots, « du reste », changent tout le calcul.
