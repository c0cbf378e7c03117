- id: meme-denominateur
  kind: definition
  title: Ajouter ou enlever des parts de même taille
  keywords: [additionner des fractions, soustraire des fractions]
  body: |
    Pour additionner deux fractions de **même dénominateur**, on additionne les numérateurs et on **garde le dénominateur**.
    $$\frac{2}{7} + \frac{3}{7} = \frac{2 + 3}{7} = \frac{5}{7}$$
    Pour les soustraire, on soustrait les numérateurs et on garde le dénominateur.
    $$\frac{8}{9} - \frac{4}{9} = \frac{8 - 4}{9} = \frac{4}{9}$$
    Un nombre entier peut s'écrire comme une fraction. Par exemple, une unité vaut 5 cinquièmes, et 4 unités valent 20 cinquièmes.
    $$1 - \frac{2}{5} = \frac{5}{5} - \frac{2}{5} = \frac{3}{5}$$
    Pour savoir ce qui manque à $\frac{7}{5}$ pour atteindre 4, on soustrait aussi.
    $$4 - \frac{7}{5} = \frac{20}{5} - \frac{7}{5} = \frac{13}{5}$$
  figure: septiemes
  tutor: |
    2 billes plus 3 billes font 5 billes. De même, 2 septièmes plus 3 septièmes font 5 septièmes. Le dénominateur est le nom de ce que tu comptes !
- id: denominateur-multiple
  kind: method
  title: Quand un dénominateur est un multiple de l'autre
  keywords: [mettre au même dénominateur]
  body: |
    Calculons $\frac{1}{4} + \frac{3}{8}$. Les parts n'ont pas la même taille : il faut d'abord recouper les plus grosses. La méthode est la même pour une soustraction.
  figure: quarts-huitiemes
  steps:
    - |
      Repère le dénominateur qui est un multiple de l'autre : $8 = 4 \times 2$.
    - |
      Transforme l'autre fraction en une fraction égale qui a ce dénominateur.
      $$\frac{1}{4} = \frac{1 \times 2}{4 \times 2} = \frac{2}{8}$$
    - |
      Calcule avec les numérateurs, et rédige en montrant la transformation.
      $$\frac{1}{4} + \frac{3}{8} = \frac{2}{8} + \frac{3}{8} = \frac{5}{8}$$
  tutor: |
    Je sors mon couteau laser : je coupe chaque quart en deux. Il y a toujours autant de gâteau, mais maintenant, toutes les parts se ressemblent. Je peux les compter.
- id: petits-denominateurs
  kind: example
  title: Quand il faut transformer les deux fractions
  keywords: [dénominateur commun]
  body: |
    Gabin mange la moitié d'une tablette de chocolat, et sa sœur en mange le tiers. Quelle fraction de la tablette ont-ils mangée à eux deux ?
  steps:
    - |
      On doit calculer $\frac{1}{2} + \frac{1}{3}$. Mais 3 n'est pas un multiple de 2.
    - |
      On cherche un nombre qui est à la fois dans la table de 2 et dans celle de 3 : le nombre 6 convient.
    - |
      On écrit tout en sixièmes : $\frac{1}{2} = \frac{3}{6}$ et $\frac{1}{3} = \frac{2}{6}$.
      ![](sixiemes)
    - |
      On additionne.
      $$\frac{1}{2} + \frac{1}{3} = \frac{3}{6} + \frac{2}{6} = \frac{5}{6}$$
      Ils ont mangé les cinq sixièmes de la tablette.
  mood: warning
  tutor: |
    N'additionne jamais les dénominateurs ! Tu trouverais $\frac{2}{5}$, soit moins que la moitié. Or Gabin a déjà mangé la moitié à lui tout seul.
- id: fois-un-entier
  kind: definition
  title: Multiplier une fraction par un entier
  body: |
    Prendre 3 fois deux cinquièmes, c'est répéter une addition.
    $$3 \times \frac{2}{5} = \frac{2}{5} + \frac{2}{5} + \frac{2}{5} = \frac{6}{5}$$
    Pour multiplier une fraction par un nombre entier, on **multiplie le numérateur** par ce nombre et on **garde le dénominateur**. L'ordre des facteurs n'a pas d'importance.
    $$\frac{2}{5} \times 3 = \frac{2 \times 3}{5} = \frac{6}{5}$$
  figure: trois-bonds
  mood: warning
  tutor: |
    Si tu multiplies aussi le bas, tu obtiens $\frac{6}{15}$, qui est égal à $\frac{2}{5}$. Tu n'as pas avancé ! Il faut trois fois plus de parts, sans les rétrécir.
- id: fraction-quantite
  kind: method
  title: Prendre une fraction d'une quantité
  body: |
    Prendre une fraction d'une quantité, c'est **multiplier** cette quantité par la fraction. Dans une classe de 28 élèves, les trois quarts mangent à la cantine. Combien sont-ils ?
  figure: cantine
  steps:
    - |
      Divise la quantité par le dénominateur pour trouver une part : $28 \div 4 = 7$. Un quart de la classe, c'est 7 élèves.
    - |
      Multiplie par le numérateur pour prendre le bon nombre de parts : $7 \times 3 = 21$.
    - |
      Rédige le calcul, puis une phrase : « 21 élèves mangent à la cantine. »
      $$\frac{3}{4} \times 28 = (28 \div 4) \times 3 = 21$$
    - |
      Si la division ne tombe pas juste, multiplie d'abord. Les deux tiers de 5 m font $\frac{2}{3} \times 5 = \frac{10}{3}$ m.
    - |
      Si l'énoncé dit « **de ce qui reste** », calcule d'abord ce reste. Dans la classe, il reste $28 - 21 = 7$ élèves. Si les $\frac{2}{7}$ de ce reste rentrent à vélo, cela fait $(7 \div 7) \times 2 = 2$ élèves.
  tutor: |
    Dessine une barre, c'est mon astuce préférée. Coupe-la en parts égales et écris ce que vaut une part. La réponse apparaît presque toute seule.
- id: pourcentage
  kind: diagram
  title: Un pourcentage, c'est sur cent
  body: |
    Un **pourcentage** est une fraction de dénominateur 100. L'écriture 35 % se lit « 35 pour cent ».
    $$35 \% = \frac{35}{100} = 0,35$$
    Certains pourcentages sont à connaître par cœur.
    | Pourcentage | C'est… |
    | 10 % | un dixième |
    | 25 % | un quart |
    | 50 % | la moitié |
    | 75 % | trois quarts |
    | 100 % | le tout |
  figure: trente-cinq
  tutor: |
    Imagine ma batterie découpée en 100 petites cases. À 35 %, il y a 35 cases allumées. À 100 %, elles le sont toutes, et je suis en pleine forme !
- id: proportion
  kind: method
  title: Écrire une proportion en pourcentage
  body: |
    Une **proportion** compare une partie au tout. Dans un club de 20 enfants, 9 portent des lunettes. Quel pourcentage des enfants cela représente-t-il ?
  steps:
    - |
      Écris la fraction, avec la partie en haut et le tout en bas : $\frac{9}{20}$.
    - |
      Cherche une fraction égale de dénominateur 100. Ici, $20 \times 5 = 100$.
      $$\frac{9}{20} = \frac{9 \times 5}{20 \times 5} = \frac{45}{100}$$
    - |
      Conclus : « 45 % des enfants du club portent des lunettes. »
    - |
      Parfois, il faut d'abord diviser. Pour 12 enfants sur 30, écris $\frac{12}{30} = \frac{4}{10} = \frac{40}{100}$, soit 40 %. C'est moins que 45 % : la proportion 12 sur 30 est plus petite que 9 sur 20.
  mood: thinking
  tutor: |
    Le club n'a pas 100 enfants ? Je l'imagine copié 5 fois. J'ai alors 100 enfants, et je n'ai plus qu'à compter les lunettes.
- id: appliquer
  kind: method
  title: Appliquer un pourcentage
  body: |
    Prendre 15 % d'une quantité, c'est la multiplier par $\frac{15}{100}$. Un gâteau de 400 g contient 15 % de beurre. Quelle est la masse de beurre ?
  steps:
    - |
      Divise la quantité par 100 pour trouver 1 % : $400 \div 100 = 4$.
    - |
      Multiplie par 15 pour trouver 15 % : $4 \times 15 = 60$.
    - |
      Rédige le calcul, puis une phrase : « Le gâteau contient 60 g de beurre. »
      $$\frac{15}{100} \times 400 = (400 \div 100) \times 15 = 60$$
    - |
      Pense aux raccourcis : pour prendre 50 %, divise par 2. Pour 25 %, divise par 4. Pour 10 %, divise par 10.
  tutor: |
    De tête, je passe par 10 %. Ici, cela fait 40 g. Pour 5 %, j'en prends la moitié, 20 g. Je réunis les deux : 60 g !
- id: reduction
  kind: example
  title: Calculer un prix après une réduction
  keywords: [soldes, remise, promotion]
  body: |
    Un blouson coûte 45 €. Le magasin fait une réduction de 20 %. Quel est le nouveau prix ?
  steps:
    - |
      La réduction vaut 20 % **du prix**. On calcule d'abord 10 % de 45 € : $45 \div 10 = 4,5$.
    - |
      20 %, c'est le double : $2 \times 4,5 = 9$. La réduction est de 9 €.
      ![](blouson)
    - |
      On enlève la réduction au prix de départ : $45 - 9 = 36$. Le blouson coûte maintenant 36 €.
  mood: warning
  tutor: |
    20 % de moins, ce n'est pas 20 € de moins ! Sinon, un ballon à 20 € deviendrait gratuit. Demande-toi toujours : 20 % de quoi ?
