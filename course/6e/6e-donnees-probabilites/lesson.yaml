- id: recueillir
  kind: method
  title: Ranger une enquête dans un tableau
  keywords: [effectif, statistiques, tableau à double entrée]
  body: |
    Pour mener une enquête, on choisit une question précise et on note une réponse par personne. Ces réponses sont les **données**.
    On a demandé à 10 élèves : « Comment viens-tu au collège ? » Voici leurs réponses :
    bus, vélo, bus, à pied, bus, à pied, vélo, bus, à pied, bus.
  steps:
    - |
      Prévois une colonne pour chaque réponse possible, et donne un titre à chaque ligne.
    - |
      Barre les réponses une à une en les comptant. Le nombre de fois où une réponse apparaît est son **effectif**.
      | Transport | Bus | Vélo | À pied |
      | Effectif | 5 | 2 | 3 |
    - |
      Vérifie l'**effectif total** : $5 + 2 + 3 = 10$. On retrouve bien les 10 élèves interrogés.
    - |
      Un tableau **à double entrée** croise deux questions. Une case vide se retrouve grâce à un total.
      | Élèves | Bus | Vélo | À pied |
      | Filles | 3 | 1 | 2 |
      | Garçons | ? | 1 | 1 |
      5 élèves prennent le bus, dont 3 filles. Il y a donc $5 - 3 = 2$ garçons dans le bus.
  tutor: |
    Je fais un petit bâton par réponse, et je les attache par paquets de cinq. Si mon total est faux, c'est qu'une réponse s'est échappée !
- id: filtrer
  kind: example
  title: Filtrer un tableau
  body: |
    **Filtrer** un tableau, c'est garder seulement les lignes qui respectent une condition, appelée **critère**.
    Voici les animaux d'un refuge. Quels sont les chats de plus de 3 ans ?
    | Nom | Espèce | Âge (ans) |
    | Plume | chat | 5 |
    | Rocky | chien | 7 |
    | Moka | chat | 3 |
    | Filou | chien | 1 |
    | Zélie | chat | 9 |
  steps:
    - |
      Premier critère : être un chat. On garde Plume, Moka et Zélie.
    - |
      Second critère : avoir plus de 3 ans. Moka a 3 ans tout juste, donc on l'écarte.
    - |
      Les chats de plus de 3 ans sont **Plume et Zélie**.
      Avec le critère « **au moins** 3 ans », qui veut dire « 3 ans ou plus », on aurait aussi gardé Moka.
  mood: thinking
  tutor: |
    Un filtre, c'est une passoire. S'il y a deux critères, j'utilise deux passoires, l'une après l'autre.
- id: barres
  kind: method
  title: Lire un diagramme en barres
  keywords: [diagramme en bâtons, graphique]
  body: |
    Dans un **diagramme en barres**, la hauteur de chaque barre est proportionnelle au nombre qu'elle représente.
    Combien de mangas ont été empruntés au CDI ?
  figure: emprunts
  steps:
    - |
      Lis les titres des axes. L'axe vertical donne ici le nombre d'emprunts.
    - |
      Cherche ce que vaut une graduation. Entre 0 et 20, il y a 4 intervalles : chacun vaut $20 \div 4 = 5$ emprunts.
    - |
      Pars du haut de la barre et va horizontalement jusqu'à l'axe. La barre des mangas s'arrête 3 graduations au-dessus de 20.
      $$20 + (3 \times 5) = 35$$
    - |
      Conclus : « 35 mangas ont été empruntés. »
  mood: warning
  tutor: |
    Tu as lu 23 ? Piège ! Une graduation ne vaut pas toujours 1. Certains escaliers montent de 5 en 5, d'autres de 100 en 100. Mesure la marche avant de grimper.
- id: circulaire
  kind: diagram
  title: Le diagramme circulaire
  keywords: [camembert]
  body: |
    Dans un **diagramme circulaire**, le disque entier représente l'effectif total. Chaque part, appelée **secteur**, est d'autant plus grande que son effectif est grand.
    Ici, 40 élèves ont choisi leur fruit préféré.
    - La fraise occupe la **moitié** du disque, soit 50 %. Elle a été choisie par $40 \div 2 = 20$ élèves.
    - La pomme occupe le **quart** du disque, soit 25 %. Elle a été choisie par $40 \div 4 = 10$ élèves.
    - Le kiwi et la poire se partagent le dernier quart à égalité : 5 élèves chacun.
    Une part permet aussi de retrouver le total. Le secteur du kiwi, 5 élèves, tient 8 fois dans le disque : il y a $8 \times 5 = 40$ élèves.
  figure: fruits
  tutor: |
    C'est une tarte aux réponses ! Cherche d'abord les parts faciles : un angle plat, c'est la moitié de la tarte. Un angle droit, c'est le quart.
- id: courbe
  kind: diagram
  title: Lire une courbe
  keywords: [graphique]
  body: |
    Une **courbe** montre comment une grandeur évolue, souvent au cours du temps.
    Pour lire la température à 10 h, on part de 10 sur l'axe horizontal. On monte jusqu'à la courbe, puis on va horizontalement jusqu'à l'axe vertical. On lit **12 °C**. Pour savoir quand la température atteint 12 °C pour la première fois, on fait le chemin inverse : de 12 sur l'axe vertical jusqu'à la courbe, puis on descend lire 10 h.
    - Quand la courbe monte, la température augmente. Quand elle descend, la température diminue.
    - Le point le plus haut donne la température maximale : 18 °C, à 14 h.
    Pour une durée, on lit deux heures et on soustrait : la température met $14 - 10 = 4$ h pour passer de 12 °C à 18 °C.
  figure: temperatures
  tutor: |
    Je me déplace comme la tour aux échecs : tout droit vers le haut, puis tout droit sur le côté. Jamais en diagonale !
- id: probabilite
  kind: definition
  title: Une probabilité, entre 0 et 1
  keywords: [hasard, chance, issue, évènement, expérience aléatoire]
  body: |
    Quand on lance un dé, on connaît les résultats possibles, mais on ne peut pas prévoir lequel sortira. C'est une **expérience aléatoire**. Ses résultats possibles sont les **issues**.
    Un **évènement** est quelque chose qui peut se réaliser ou non, comme « obtenir un nombre pair ».
    Sa **probabilité** est un nombre **compris entre 0 et 1** qui mesure ses chances de se réaliser.
    - Un évènement **impossible** a pour probabilité 0 : obtenir 7 avec un dé numéroté de 1 à 6.
    - Un évènement **certain** a pour probabilité 1 : obtenir moins de 10 avec ce dé.
    - « Une chance sur deux » correspond à la probabilité $\frac{1}{2}$, soit 0,5 ou 50 %.
  figure: echelle
  tutor: |
    Vois ça comme ma jauge de batterie. Vide : aucune chance. Pleine : c'est sûr et certain. Et elle ne peut pas être plus que pleine !
- id: calculer
  kind: method
  title: Calculer une probabilité
  body: |
    Quand **toutes les issues ont la même chance** de se produire, il suffit de compter. C'est le cas avec un dé équilibré, ou avec des boules que l'on ne peut pas distinguer au toucher.
    Un sac contient 3 boules rouges et 7 boules bleues. On en tire une au hasard. Quelle est la probabilité qu'elle soit rouge ?
  figure: sac
  steps:
    - |
      Compte **toutes** les issues. Il y a $3 + 7 = 10$ boules, qui ont toutes la même chance d'être tirées.
    - |
      Compte les issues **favorables**, celles qui réalisent l'évènement. Il y a 3 boules rouges.
    - |
      Écris la fraction : les issues favorables au numérateur, toutes les issues au dénominateur.
    - |
      Conclus : « Il y a 3 chances sur 10 de tirer une boule rouge. La probabilité est $\frac{3}{10}$, soit 0,3 ou 30 %. »
    - |
      Si le contenu du sac change, recompte tout. Une fois une boule rouge retirée, il reste 2 rouges sur 9 boules : la probabilité devient $\frac{2}{9}$.
  mood: warning
  tutor: |
    « Rouge ou bleue, donc une chance sur deux » ? Eh non ! Au loto aussi, on gagne ou on perd, et pourtant on perd presque toujours. Compte les boules, pas les couleurs.
- id: roue
  kind: example
  title: Une roue de loterie
  body: |
    Cette roue équilibrée est partagée en 8 secteurs identiques. On gagne si elle s'arrête sur un nombre plus grand que 6. Quelle est la probabilité de gagner ? Et celle de perdre ?
  figure: roue-huit
  steps:
    - |
      Les secteurs sont identiques : il y a 8 issues qui ont la même chance.
    - |
      Les issues gagnantes sont 7 et 8. Il y en a 2.
    - |
      La probabilité de gagner est $\frac{2}{8} = \frac{1}{4}$, soit 0,25 ou 25 %.
    - |
      Les 6 autres issues font perdre. La probabilité de perdre est $\frac{6}{8} = \frac{3}{4}$, soit 75 %.
    - |
      Et si l'on tourne deux fois une roue à deux secteurs identiques, A et B ? L'ordre compte : les issues sont AA, AB, BA et BB. On a 2 chances sur 4 d'obtenir deux lettres différentes.
  mood: thinking
  tutor: |
    J'écris toujours la liste des issues, puis j'entoure celles qui me font gagner. Je n'ai plus qu'à lire : « tant d'entourées sur tant d'écrites ».
- id: repeter
  kind: example
  title: Répéter une expérience
  body: |
    Une classe lance une pièce équilibrée de nombreuses fois. Comparons ses résultats à la probabilité d'obtenir pile.
    | Lancers | 10 | 100 | 1 000 |
    | Nombre de « pile » | 7 | 46 | 508 |
  steps:
    - |
      Pile et face ont la même chance. La probabilité d'obtenir pile est $\frac{1}{2} = 0,5$.
    - |
      Sur 10 lancers, la **proportion** de « pile » est $\frac{7}{10} = 0,7$. C'est assez loin de 0,5, et cela n'a rien d'anormal avec si peu de lancers.
    - |
      Sur 100 lancers, elle vaut $\frac{46}{100} = 0,46$. Sur 1 000 lancers, elle vaut $\frac{508}{1000} = 0,508$.
    - |
      Sur un **très grand nombre** d'essais, la proportion observée est en général **proche de la probabilité**. Elle lui est rarement égale.
      Mais on ne peut jamais prévoir le lancer suivant : à chaque lancer, la probabilité d'obtenir pile reste 0,5.
    - |
      On peut donc faire des estimations. Avec une chance sur 4 de gagner, on s'attend à environ $800 \div 4 = 200$ victoires en 800 parties.
      À l'inverse, une roue à 10 secteurs identiques fait gagner 703 fois sur 1 000. C'est environ 7 fois sur 10 : elle a sans doute 7 secteurs gagnants.
  mood: warning
  tutor: |
    Cinq fois pile de suite, alors face « doit » sortir ? Pas du tout. Moi, j'ai une mémoire, mais la pièce n'en a pas ! C'est toujours une chance sur deux.
