- id: completer-arbre
  stars: 1
  statement: |
    Complète l'arbre, puis calcule $P(A \cap B)$ et $P(B)$.
  figure: a-completer
  hint: |
    Les probabilités des branches issues d'un même nœud ont pour somme 1.
  answer: |
    $P(A \cap B) = 0,18$ et $P(B) = 0,5$.
  solution: |
    Il manque $P(\overline{A}) = 0,8$, $P_A(\overline{B}) = 0,1$ et $P_{\overline{A}}(B) = 0,4$.
    On a $P(A \cap B) = 0,2 \times 0,9 = 0,18$.
    Comme $A$ et $\overline{A}$ forment une partition, $P(B) = 0,18 + 0,8 \times 0,4 = 0,5$.
- id: de-independance
  stars: 1
  statement: |
    On lance un dé équilibré à six faces. On note $A$ : « le résultat est pair », $B$ : « il vaut au moins 5 » et $C$ : « il vaut au moins 4 ». L'évènement $A$ est-il indépendant de $B$ ? de $C$ ?
  hint: |
    Écris les issues de chaque intersection.
  answer: |
    $A$ est indépendant de $B$, mais pas de $C$.
  solution: |
    $A \cap B = \{6\}$ a pour probabilité $\frac{1}{6}$, et $P(A) \times P(B) = \frac{1}{2} \times \frac{1}{3} = \frac{1}{6}$. Donc $A$ et $B$ sont indépendants.
    $A \cap C = \{4 ; 6\}$ a pour probabilité $\frac{1}{3}$, alors que $P(A) \times P(C) = \frac{1}{4}$. Donc $A$ et $C$ ne le sont pas.
- id: reveils
  stars: 1
  statement: |
    Hugo règle deux réveils qui fonctionnent de façon indépendante. Le premier sonne avec la probabilité $0,9$, le second avec la probabilité $0,8$. Calcule la probabilité que les deux sonnent, puis qu'au moins un sonne.
  hint: |
    Pour la seconde question, décris l'évènement contraire.
  answer: |
    $0,72$ et $0,98$.
  solution: |
    Par indépendance, les deux sonnent avec la probabilité $0,9 \times 0,8 = 0,72$.
    Aucun ne sonne avec la probabilité $0,1 \times 0,2 = 0,02$. Au moins un sonne donc avec la probabilité $1 - 0,02 = 0,98$.
- id: courriels
  stars: 2
  statement: |
    Parmi les courriels reçus par Awa, 20 % sont indésirables. Son filtre bloque 90 % des indésirables et 5 % des autres. On choisit un courriel au hasard.
    a. Calcule la probabilité qu'il soit bloqué.
    b. Il est bloqué. Quelle est la probabilité qu'il soit indésirable ?
  hint: |
    Au premier niveau de l'arbre, place la nature du courriel.
  answer: |
    a. $0,22$ ; b. $\frac{9}{11}$.
  solution: |
    Notons $I$ : « indésirable » et $B$ : « bloqué ».
    a. $I$ et $\overline{I}$ forment une partition. D'après la formule des probabilités totales, $P(B) = 0,2 \times 0,9 + 0,8 \times 0,05 = 0,22$.
    b. $P_B(I) = \frac{P(I \cap B)}{P(B)} = \frac{0,18}{0,22} = \frac{9}{11}$.
- id: graines
  stars: 2
  statement: |
    On sème trois graines. Chacune germe avec la probabilité $\frac{3}{4}$, indépendamment des autres. Calcule la probabilité qu'exactement deux germent, puis qu'au moins deux germent.
  hint: |
    Dessine l'arbre. Quelle graine peut être celle qui ne germe pas ?
  answer: |
    $\frac{27}{64}$ et $\frac{27}{32}$.
  solution: |
    On répète trois fois, de façon indépendante, une épreuve dont le succès est « la graine germe ».
    Les chemins SSE, SES et ESS donnent $3 \times \left(\frac{3}{4}\right)^2 \times \frac{1}{4} = \frac{27}{64}$.
    Pour « au moins deux », on ajoute SSS, de probabilité $\left(\frac{3}{4}\right)^3 = \frac{27}{64}$. On obtient $\frac{54}{64} = \frac{27}{32}$.
- id: reunion
  stars: 2
  statement: |
    On donne $P(A) = 0,4$ et $P(A \cup B) = 0,7$. Calcule $P(B)$ :
    a. si $A$ et $B$ sont incompatibles ;
    b. si $A$ et $B$ sont indépendants.
  hint: |
    Pose $x = P(B)$ et exprime $P(A \cap B)$ dans chaque cas.
  answer: |
    a. $0,3$ ; b. $0,5$.
  solution: |
    Avec $x = P(B)$, on a $0,7 = 0,4 + x - P(A \cap B)$.
    a. Ici $P(A \cap B) = 0$, donc $x = 0,3$.
    b. Ici $P(A \cap B) = 0,4x$, donc $0,6x = 0,3$ et $x = 0,5$.
- id: sondage
  stars: 3
  statement: |
    Pour un sondage discret, chaque personne lance un dé équilibré en secret. Si elle obtient 1 ou 2, elle répond « oui ». Sinon, elle répond sincèrement à la question « Avez-vous déjà fraudé dans le bus ? ». On note $p$ la proportion de fraudeurs et on interroge une personne au hasard.
    a. Exprime en fonction de $p$ la probabilité qu'elle réponde « oui ».
    b. Cette probabilité vaut $\frac{1}{2}$. Calcule $p$.
    c. Une personne a répondu « oui ». Quelle est la probabilité qu'elle ait fraudé ?
  hint: |
    Commence l'arbre par le dé. Pour la dernière question, que répond toujours un fraudeur ?
  answer: |
    a. $\frac{1}{3} + \frac{2}{3}p$ ; b. $p = \frac{1}{4}$ ; c. $\frac{1}{2}$.
  solution: |
    Notons $D$ : « le dé donne 1 ou 2 », $O$ : « répondre oui » et $F$ : « avoir fraudé ». Le dé est indépendant de $F$.
    a. $D$ et $\overline{D}$ forment une partition, donc $P(O) = \frac{1}{3} \times 1 + \frac{2}{3}p$.
    b. $\frac{2}{3}p = \frac{1}{2} - \frac{1}{3} = \frac{1}{6}$, donc $p = \frac{1}{4}$.
    c. Un fraudeur répond toujours « oui », donc $P(F \cap O) = P(F) = \frac{1}{4}$. Ainsi $P_O(F) = \frac{1}{4} \div \frac{1}{2} = \frac{1}{2}$.
- id: festival
  stars: 3
  statement: |
    Dans un festival, 50 % des visiteurs viennent en train, 30 % en voiture et les autres à vélo. On sait que 40 % des visiteurs venus en train campent, ainsi que 20 % de ceux venus en voiture. En tout, 40 % des visiteurs campent. On en choisit un au hasard.
    a. Quelle est la probabilité qu'il campe sachant qu'il est venu à vélo ?
    b. « Venir en train » et « camper » sont-ils indépendants ?
    c. On choisit trois visiteurs, ce que l'on assimile à des tirages avec remise. Quelle est la probabilité qu'au moins un campe ?
  hint: |
    Écris la formule des probabilités totales avec une inconnue sur une branche.
  answer: |
    a. $0,7$ ; b. oui ; c. $0,784$.
  solution: |
    a. Notons $x$ cette probabilité. Les trois moyens de transport forment une partition, donc $0,5 \times 0,4 + 0,3 \times 0,2 + 0,2x = 0,4$. Ainsi $0,2x = 0,14$ et $x = 0,7$.
    b. La probabilité de camper sachant qu'on est venu en train vaut $0,4$, comme celle de camper. Ces évènements sont indépendants.
    c. Les tirages sont indépendants. Personne ne campe avec la probabilité $0,6^3 = 0,216$. La probabilité cherchée est $1 - 0,216 = 0,784$.
- id: transmission
  stars: 3
  statement: |
    Un capteur envoie un bit, 0 ou 1. À chaque envoi, ce bit est inversé avec la probabilité $0,1$, indépendamment des autres envois. Par sécurité, le capteur envoie trois fois le même bit, et le récepteur garde la valeur majoritaire.
    a. Calcule la probabilité qu'exactement deux envois soient inversés.
    b. Calcule la probabilité que le récepteur se trompe.
    c. Les trois bits reçus sont identiques. Quelle est la probabilité qu'ils soient faux ?
  hint: |
    Combien faut-il d'inversions pour tromper la majorité ?
  answer: |
    a. $0,027$ ; b. $0,028$ ; c. $\frac{1}{730}$.
  solution: |
    a. Trois chemins de l'arbre ont exactement deux inversions : $3 \times 0,1^2 \times 0,9 = 0,027$.
    b. Le récepteur se trompe s'il y a deux ou trois inversions : $0,027 + 0,1^3 = 0,028$. C'est moins que $0,1$, le risque d'un envoi unique.
    c. Les bits sont identiques s'il y a zéro ou trois inversions, avec la probabilité $0,9^3 + 0,1^3 = 0,73$. La probabilité cherchée est $\frac{0,001}{0,73} = \frac{1}{730}$.
