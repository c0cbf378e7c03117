- id: partage
  kind: definition
  title: Une fraction pour partager
  keywords: [numérateur, dénominateur]
  body: |
    On partage une unité en 8 **parts égales** : chaque part est un huitième de l'unité. Si on prend 3 de ces parts, on a trois huitièmes de l'unité. On écrit la **fraction** $\frac{3}{8}$.
    - Le nombre du bas est le **dénominateur**. Il indique en combien de parts égales l'unité est partagée.
    - Le nombre du haut est le **numérateur**. Il indique combien de parts on prend.
    Pour les dénominateurs 2, 3 et 4, on dit des **demis**, des **tiers** et des **quarts**. Ensuite, on dit des cinquièmes, des sixièmes, des septièmes…
  figure: trois-huitiemes
  tutor: |
    Imagine une pizza. Le nombre du bas, c'est le travail du couteau : il fait 8 parts pareilles. Le nombre du haut, c'est ton appétit : tu en manges 3 !
- id: quotient
  kind: definition
  title: Une fraction est un quotient
  body: |
    On partage 3 galettes identiques entre 4 enfants. Chacun reçoit un quart de chaque galette, donc trois quarts de galette : $3 \div 4 = \frac{3}{4}$.
    Si $a$ et $b$ sont deux nombres entiers, et si $b$ n'est pas égal à 0, la fraction $\frac{a}{b}$ est le **quotient** de $a$ par $b$. C'est le nombre qui, multiplié par $b$, donne $a$.
    $$\frac{a}{b} = a \div b$$
    $$b \times \frac{a}{b} = a$$
    Une fraction est donc un nombre. Ce nombre peut être :
    - entier, comme $\frac{18}{6} = 3$ ;
    - décimal sans être entier, comme $\frac{2}{5} = 0,4$ ;
    - non décimal, comme $\frac{1}{3}$ : la division de 1 par 3 ne s'arrête jamais.
  figure: galettes
  mood: warning
  tutor: |
    Le trait de fraction n'est pas une virgule déguisée ! $\frac{2}{5}$ ne vaut pas 2,5. Partage 2 € entre 5 amis : chacun reçoit 0,40 €, sûrement pas 2,50 €.
- id: multiplication-a-trou
  kind: example
  title: Compléter une multiplication à trou
  body: |
    Par quel nombre faut-il multiplier 6 pour obtenir 11 ?
  steps:
    - |
      Aucun nombre entier ne convient : $6 \times 1 = 6$ est trop petit et $6 \times 2 = 12$ est trop grand.
    - |
      Le nombre qui, multiplié par 6, donne 11 est le quotient de 11 par 6. Il s'écrit $\frac{11}{6}$.
    - |
      La division de 11 par 6 donne 1,833… et ne s'arrête pas. Pour donner la valeur exacte, on garde donc la fraction.
    - |
      On conclut : le nombre cherché est $\frac{11}{6}$, car $6 \times \frac{11}{6} = 11$.
  mood: thinking
  tutor: |
    Quel nombre va en haut ? Si j'hésite, j'essaie avec un cas facile. Pour aller de 2 à 10, je multiplie par 5, c'est-à-dire par $\frac{10}{2}$. Le nombre à atteindre est en haut !
- id: demi-droite
  kind: diagram
  title: Les fractions sur une demi-droite graduée
  keywords: [abscisse, placer une fraction]
  body: |
    Pour placer $\frac{7}{4}$, on partage **chaque unité** en 4 parts égales, puis on compte 7 parts à partir de 0. On arrive au point A : on dit que l'**abscisse** de A est $\frac{7}{4}$.
    Pour lire l'abscisse du point B, on compte les parts entre 0 et 1 : il y en a 4, c'est le dénominateur. Puis on compte les parts entre 0 et B : il y en a 9, c'est le numérateur. L'abscisse de B est $\frac{9}{4}$.
    Si le 0 n'est pas dessiné, on part d'un entier. B est un quart après 2, et 2 unités font 8 quarts : on retrouve 9 quarts.
  figure: quarts
  tutor: |
    Fais comme une grenouille : pars de 0 et compte tes bonds, pas les traits. Ici, il lui faut 4 bonds pour arriver à 1. Chaque bond vaut donc un quart.
- id: fractions-egales
  kind: definition
  title: Des fractions égales
  keywords: [simplifier une fraction, fractions équivalentes]
  body: |
    Une fraction ne change pas de valeur quand on **multiplie** son numérateur et son dénominateur par **un même nombre**, autre que 0.
    $$\frac{2}{3} = \frac{2 \times 4}{3 \times 4} = \frac{8}{12}$$
    Les parts sont 4 fois plus petites, mais on en prend 4 fois plus.
    On peut aussi les **diviser** par un même nombre, autre que 0.
    $$\frac{15}{20} = \frac{15 \div 5}{20 \div 5} = \frac{3}{4}$$
  figure: bandes-egales
  mood: warning
  tutor: |
    Avec une addition, ça ne marche pas ! Pars de $\frac{1}{2}$ et ajoute 2 en haut et en bas : tu obtiens $\frac{3}{4}$. Ton verre à moitié plein se serait rempli tout seul !
- id: changer-denominateur
  kind: method
  title: Changer de dénominateur
  body: |
    On veut écrire $\frac{4}{7}$ sous la forme d'une fraction de dénominateur 21.
  steps:
    - |
      Cherche comment passer de l'ancien dénominateur au nouveau, par une multiplication ou une division : $7 \times 3 = 21$.
    - |
      Fais la même opération au numérateur : $4 \times 3 = 12$.
    - |
      Rédige en montrant les deux opérations.
      $$\frac{4}{7} = \frac{4 \times 3}{7 \times 3} = \frac{12}{21}$$
    - |
      Parfois, il faut diviser, puis multiplier. Pour écrire $\frac{6}{9}$ avec le dénominateur 15, passe par des tiers.
      $$\frac{6}{9} = \frac{2}{3} = \frac{10}{15}$$
  tutor: |
    Le numérateur et le dénominateur sont des jumeaux très jaloux. Tu multiplies l'un par 3 ? L'autre réclame aussitôt la même chose !
- id: comparer
  kind: method
  title: Comparer deux fractions
  body: |
    Comparer deux fractions, c'est dire laquelle est la plus grande, ou si elles sont égales. Observe-les d'abord pour choisir le chemin le plus court.
  figure: tiers-cinquieme
  steps:
    - |
      **Même dénominateur ?** La plus grande est celle qui a le plus grand numérateur : $\frac{5}{9} > \frac{2}{9}$.
    - |
      **Même numérateur**, autre que 0 ? La plus grande est celle qui a le plus petit dénominateur, car ses parts sont plus grosses : $\frac{1}{3} > \frac{1}{5}$.
    - |
      **Sinon, compare chacune à 1.** Une fraction est inférieure à 1 quand son numérateur est inférieur à son dénominateur. Elle est supérieure à 1 quand son numérateur est supérieur à son dénominateur. Ainsi, $\frac{6}{7} < 1 < \frac{5}{4}$.
    - |
      **Si cela ne suffit pas**, écris-les avec le même dénominateur. Pour $\frac{3}{5}$ et $\frac{7}{10}$, rédige ainsi : $\frac{3}{5} = \frac{6}{10}$ et $\frac{6}{10} < \frac{7}{10}$, donc $\frac{3}{5} < \frac{7}{10}$.
  mood: warning
  tutor: |
    5 est plus grand que 3, et pourtant un cinquième est plus petit qu'un tiers. Préfères-tu partager ton gâteau préféré à trois ou à cinq ?
- id: nombre-mixte
  kind: method
  title: Écrire un nombre mixte et encadrer
  body: |
    Un **nombre mixte** est la somme d'un nombre entier et d'une fraction inférieure à 1. Cette écriture montre entre quels entiers se trouve une fraction. Prenons $\frac{17}{5}$.
  figure: dix-sept-cinquiemes
  steps:
    - |
      Il faut 5 cinquièmes pour faire une unité. Effectue donc la division euclidienne de 17 par 5 : $17 = (5 \times 3) + 2$.
    - |
      Le quotient donne les unités entières, et le reste donne les parts en plus.
      $$\frac{17}{5} = 3 + \frac{2}{5}$$
    - |
      Encadre la fraction par deux entiers **consécutifs**, c'est-à-dire qui se suivent.
      $$3 < \frac{17}{5} < 4$$
    - |
      Pour revenir à la fraction, recompte les parts : 3 unités font 15 cinquièmes. Avec 2 de plus, cela fait 17 cinquièmes.
  tutor: |
    Je range 17 parts de tarte dans des moules de 5 parts. Je remplis 3 moules, et il me reste 2 parts. J'ai donc plus de 3 tartes, mais moins de 4.
- id: ranger
  kind: example
  title: Ranger des fractions et des nombres mixtes
  keywords: [ordre croissant, intercaler]
  body: |
    Range dans l'ordre croissant $\frac{11}{4}$ ; $\frac{5}{6}$ ; $2 + \frac{5}{8}$ et $\frac{4}{3}$.
  steps:
    - |
      $\frac{5}{6}$ est inférieur à 1, car $5 < 6$.
    - |
      On fait apparaître les unités entières des autres fractions : $\frac{4}{3} = 1 + \frac{1}{3}$ et $\frac{11}{4} = 2 + \frac{3}{4}$.
    - |
      Deux nombres sont entre 2 et 3. Pour les départager, on compare $\frac{3}{4}$ et $\frac{5}{8}$. Comme $\frac{3}{4} = \frac{6}{8}$, on a $\frac{5}{8} < \frac{3}{4}$.
    - |
      On conclut avec les écritures de l'énoncé.
      $$\frac{5}{6} < \frac{4}{3} < 2 + \frac{5}{8} < \frac{11}{4}$$
    - |
      Pour glisser une fraction entre $\frac{5}{8}$ et $\frac{6}{8}$, on recoupe les parts en deux. Ces fractions deviennent $\frac{10}{16}$ et $\frac{12}{16}$, donc $\frac{11}{16}$ convient.
  mood: thinking
  tutor: |
    Je range d'abord les nombres par étage : entre 0 et 1, entre 1 et 2, entre 2 et 3. Ensuite, il ne me reste qu'à comparer les voisins de palier.
