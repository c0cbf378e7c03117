- id: grands-nombres
  kind: definition
  title: Les grands nombres entiers
  keywords: [millions, milliards, écrire en chiffres, numération]
  body: |
    Avec dix **chiffres**, de 0 à 9, on écrit tous les **nombres** entiers. La valeur d'un chiffre dépend de son **rang**, c'est-à-dire de sa place.
    Pour lire un grand nombre, on groupe ses chiffres par trois à partir de la droite. Chaque groupe est une **classe**, avec ses centaines, ses dizaines et ses unités.
    | Milliards | Millions | Milliers | Unités |
    | 4 | 072 | 500 | 318 |
    Le nombre 4 072 500 318 se lit « quatre milliards soixante-douze millions cinq cent mille trois cent dix-huit ». Son chiffre des dizaines de millions est 7.
    Un **million**, c'est mille milliers. Un **milliard**, c'est mille millions.
  tutor: |
    Un grand nombre est un train, et chaque wagon a trois places. Derrière le wagon de tête, une place vide reçoit toujours un 0. Voilà pourquoi j'écris 072, et pas 72 !
- id: dixiemes-centiemes
  kind: diagram
  title: Dixièmes, centièmes et millièmes
  body: |
    On partage une unité en parts égales.
    - Avec 10 parts, chacune est un **dixième** : $\frac{1}{10} = 0,1$.
    - Avec 100 parts, chacune est un **centième** : $\frac{1}{100} = 0,01$.
    - Avec 1 000 parts, chacune est un **millième** : $\frac{1}{1000} = 0,001$.
    Un dixième vaut donc 10 centièmes, et un centième vaut 10 millièmes. Et **10 dixièmes font une unité** : en ajoutant un dixième à 5,9, on obtient 5 unités et 10 dixièmes, soit 6, et non 5,10.
    Ici, le grand carré est l'unité. On a colorié 4 dixièmes et 7 centièmes, soit 47 centièmes en tout : c'est le nombre 0,47.
    Avec 16 dixièmes de plus, on aurait 20 dixièmes et 7 centièmes. Or 20 dixièmes font 2 unités : ce serait le nombre 2,07.
  figure: carre-unite
  tutor: |
    Pense à ta tirelire. Si l'unité est 1 €, la pièce de 10 centimes est un dixième, et la petite pièce de 1 centime est un centième.
- id: rangs
  kind: definition
  title: La valeur de chaque chiffre
  keywords: [partie entière, partie décimale, tableau de numération, nombre à virgule]
  body: |
    Dans une **écriture décimale**, la virgule se place juste après le chiffre des unités. Chaque rang vaut dix fois moins que son voisin de gauche. Observons 352,681.
    | Chiffre | Rang | Valeur |
    | 3 | centaines | 300 |
    | 5 | dizaines | 50 |
    | 2 | unités | 2 |
    | 6 | dixièmes | 0,6 |
    | 8 | centièmes | 0,08 |
    | 1 | millièmes | 0,001 |
    Sa **partie entière** est 352 et sa **partie décimale** est 0,681.
    Son **chiffre** des dizaines est 5. Mais son **nombre** de dizaines est 35 : on compte aussi les 30 dizaines contenues dans les 3 centaines.
    Après la virgule, un zéro placé tout à la fin ne change rien : $7,4 = 7,40$. Mais un zéro suivi d'un chiffre autre que 0 est indispensable : $7,04 \ne 7,4$.
    Pour écrire 4 dizaines et 9 centièmes, on met donc des zéros aux rangs vides : 40,09.
  mood: warning
  tutor: |
    Dizaine et dixième se ressemblent, mais quelle différence ! Une dizaine de gâteaux, c'est dix gâteaux entiers. Un dixième de gâteau, c'est une toute petite part.
- id: ecritures
  kind: method
  title: Passer d'une écriture à une autre
  keywords: [fraction décimale, décomposer, nombre mixte]
  body: |
    Une **fraction décimale** a un nombre entier en haut, et 1, 10, 100, 1 000… en bas. Un **nombre décimal** est un nombre qui peut s'écrire ainsi. Les entiers sont donc aussi des nombres décimaux : $6 = \frac{60}{10}$.
    Cherchons d'autres écritures de 5,83.
  steps:
    - |
      Repère le rang du dernier chiffre. Ici, le 3 est au rang des centièmes.
    - |
      Compte tout en centièmes pour obtenir une **fraction décimale**.
      $$5,83 = \frac{583}{100}$$
    - |
      Mets la partie entière à part pour obtenir un **nombre mixte** : un entier plus une fraction inférieure à 1.
      $$5,83 = 5 + \frac{83}{100}$$
    - |
      Tu peux aussi **décomposer** le nombre rang par rang.
      $$5,83 = 5 + \frac{8}{10} + \frac{3}{100}$$
    - |
      Dans l'autre sens, place le dernier chiffre au rang annoncé, et mets des zéros aux rangs vides. Pour 29 millièmes, le 9 va au rang des millièmes.
      $$\frac{29}{1000} = 0,029$$
  tutor: |
    Au lieu de dire « cinq virgule quatre-vingt-trois », dis « cinq unités et quatre-vingt-trois centièmes ». Tu entends ? La fraction est déjà dans ta phrase.
- id: demi-droite
  kind: diagram
  title: Se repérer sur une demi-droite graduée
  keywords: [abscisse]
  body: |
    Sur une demi-droite graduée, chaque point est repéré par un nombre : son **abscisse**. L'**origine** a pour abscisse 0.
    Pour lire ou placer un nombre, cherche d'abord ce que vaut un petit intervalle. Ici, l'unité est partagée en 10 : on avance de dixième en dixième. L'abscisse de A est 1,3.
    ![](dixiemes)
    Agrandissons le morceau entre 1,3 et 1,4. Ce dixième est partagé en 10 : on avance de centième en centième. Pour placer B, d'abscisse 1,36, on compte 6 intervalles après 1,3.
    En partageant encore en 10 le morceau entre 1,36 et 1,37, on avancerait de millième en millième : 1,361 ; 1,362…
  figure: centiemes
  mood: thinking
  tutor: |
    J'allume ma loupe ! À chaque zoom, un intervalle se coupe en dix, et je découvre un chiffre de plus après la virgule.
- id: comparer
  kind: method
  title: Comparer deux nombres décimaux
  body: |
    Le signe $<$ se lit « est inférieur à ». Le signe $>$ se lit « est supérieur à ». Comparons 3,14 et 3,5.
  steps:
    - |
      Compare les parties entières. Si elles sont différentes, la plus grande donne le plus grand nombre. Ici, elles valent 3 toutes les deux.
    - |
      Compare alors les chiffres des dixièmes. S'ils sont égaux, passe aux centièmes, puis aux millièmes.
    - |
      Arrête-toi à la première différence et rédige : « Les parties entières sont égales, et 1 dixième est inférieur à 5 dixièmes, donc $3,14 < 3,5$. »
    - |
      Pour vérifier, écris autant de chiffres après chaque virgule : $3,14 < 3,50$.
  mood: warning
  tutor: |
    « 14 est plus grand que 5, donc 3,14 gagne » : c'est le piège ! Pense à des prix. Entre 3,14 € et 3,50 €, lequel est le plus élevé ?
- id: ranger
  kind: example
  title: Ranger une liste de nombres
  keywords: [ordre croissant, ordre décroissant]
  body: |
    L'ordre **croissant** va du plus petit au plus grand. L'ordre **décroissant** va du plus grand au plus petit.
    Quatre chatons pèsent 1,2 kg ; 0,98 kg ; 1,085 kg et 1,19 kg. Range ces masses dans l'ordre croissant.
  steps:
    - |
      Seul 0,98 a une partie entière égale à 0 : c'est le plus petit nombre.
    - |
      On écrit les autres avec trois chiffres après la virgule : 1,200 ; 1,085 et 1,190.
    - |
      On compare leurs parties décimales, toutes en millièmes : $85 < 190 < 200$.
    - |
      On conclut avec les nombres de l'énoncé.
      $$0,98 < 1,085 < 1,19 < 1,2$$
  tutor: |
    Sur ton brouillon, empile les nombres, virgule sous virgule. Barre chacun dès qu'il est rangé : tu n'oublieras aucun chaton !
- id: encadrer-intercaler
  kind: definition
  title: Encadrer et intercaler
  body: |
    **Encadrer** un nombre, c'est donner un nombre plus petit et un nombre plus grand que lui. Encadrons 8,257.
    - À l'unité, par deux entiers qui se suivent : $8 < 8,257 < 9$.
    - Au dixième : $8,2 < 8,257 < 8,3$.
    - Au centième : $8,25 < 8,257 < 8,26$.
    **Intercaler** un nombre entre deux autres, c'est trouver un nombre compris entre les deux. Entre deux nombres décimaux différents, c'est **toujours** possible. Par exemple : $2,7 < 2,74 < 2,8$.
  figure: intercaler
  mood: warning
  tutor: |
    Tu crois qu'il n'y a rien entre 2,7 et 2,8 ? Écris-les 2,70 et 2,80. Surprise : 2,71, puis 2,72 et bien d'autres se cachaient là !
- id: arrondir
  kind: method
  title: Arrondir un nombre
  keywords: [valeur approchée]
  body: |
    L'**arrondi à l'unité** d'un nombre est l'entier le plus proche de lui. De même, on peut arrondir **au dixième** ou **au centième** le plus proche. Arrondissons 6,472 au dixième.
  figure: arrondi
  steps:
    - |
      Encadre le nombre au rang demandé : $6,4 < 6,472 < 6,5$.
    - |
      Regarde le chiffre du rang suivant. Ici, c'est le chiffre des centièmes : 7.
    - |
      Si c'est 0, 1, 2, 3 ou 4, garde le plus petit nombre de l'encadrement. Si c'est 5, 6, 7, 8 ou 9, prends le plus grand.
    - |
      Conclus : « L'arrondi au dixième de 6,472 est 6,5. » On écrit $6,472 \approx 6,5$. Ce signe se lit « est environ égal à ».
    - |
      À l'envers, quels nombres ont pour arrondi au dixième 6,5 ? Avec deux chiffres après la virgule, ce sont ceux de 6,45 à 6,54. En effet, 6,44 donne 6,4 et 6,55 donne 6,6.
  tutor: |
    Il pleut, et ton nombre est entre deux abris : il court vers le plus proche. S'il est pile au milieu, on a décidé qu'il irait vers le plus grand.
- id: trois-arrondis
  kind: example
  title: Trois arrondis du même nombre
  body: |
    Un sentier mesure 12,496 km. Arrondis ce nombre à l'unité, au dixième, puis au centième.
  steps:
    - |
      **À l'unité.** Le nombre est entre 12 et 13. Son chiffre des dixièmes est 4, donc l'arrondi est 12.
    - |
      **Au dixième.** Il est entre 12,4 et 12,5. Son chiffre des centièmes est 9, donc l'arrondi est 12,5.
    - |
      **Au centième.** Il est entre 12,49 et 12,50, car après 49 centièmes viennent 50 centièmes. Son chiffre des millièmes est 6, donc l'arrondi est 12,50.
    - |
      **Avec une retenue.** Arrondissons maintenant 3,97 au dixième. Un dixième de plus que 3,9, c'est 3 unités et 10 dixièmes, soit 4,0. Donc $3,9 < 3,97 < 4,0$ et, à cause du 7, l'arrondi est 4,0.
  mood: warning
  tutor: |
    Repars toujours du nombre de départ. Si tu arrondis d'abord à 12,5, puis à 13, tu te trompes d'abri : 12,496 est plus près de 12.
