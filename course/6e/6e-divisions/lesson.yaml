- id: paquets
  kind: diagram
  title: Partager ou faire des paquets
  body: |
    Une division répond à deux sortes de questions.
    - **Combien de paquets ?** Avec 23 billes, on remplit des sacs de 5. On obtient 4 sacs, et il reste 3 billes.
    - **Combien pour chacun ?** On partage 23 billes équitablement entre 5 enfants. Chacun en reçoit 4, et il reste 3 billes.
    Dans les deux cas, on cherche combien de fois 5 est contenu dans 23.
  figure: billes
  tutor: |
    Pour diviser, je récite une table de multiplication : 5, 10, 15, 20… Stop ! 25 serait trop grand. Je m'arrête toujours avant de dépasser.
- id: division-euclidienne
  kind: definition
  title: La division euclidienne
  keywords: [dividende, diviseur, quotient, reste]
  body: |
    On divise un nombre entier, le **dividende**, par un nombre entier autre que 0, le **diviseur**. Effectuer la **division euclidienne**, c'est trouver deux nombres entiers, le **quotient** et le **reste**, qui respectent ces deux règles :
    - le dividende est égal au diviseur multiplié par le quotient, plus le reste ;
    - le reste est **plus petit que le diviseur**.
    Pour le dividende 23 et le diviseur 5, le quotient est 4 et le reste est 3.
    On écrit $23 = (5 \times 4) + 3$, avec $3 < 5$.
    L'égalité $23 = (5 \times 3) + 8$ est vraie aussi. Mais elle ne donne pas la division euclidienne de 23 par 5, car 8 dépasse 5. On la corrige en faisant un paquet de plus : le quotient passe de 3 à 4, et il reste $8 - 5 = 3$.
    Dans une division par 5, le plus grand reste possible est 4. Avec ce reste et un quotient de 9, le dividende est $(5 \times 9) + 4 = 49$.
  mood: warning
  tutor: |
    Il te reste 8 billes et tu fais des sacs de 5 ? Alors tu peux encore remplir un sac ! Un reste trop grand veut dire que ton quotient est trop petit.
- id: poser
  kind: method
  title: Poser une division euclidienne
  body: |
    Divisons 893 par 24. On partage les rangs un par un, en commençant par la gauche.
  figure: division-893
  steps:
    - |
      Prends à gauche du dividende juste assez de chiffres pour atteindre le diviseur. 8 est trop petit, donc prends 89 dizaines.
    - |
      Dans 89, combien de fois 24 ? 3 fois, car $3 \times 24 = 72$ et $4 \times 24 = 96$. Écris 3 au quotient et soustrais : $89 - 72 = 17$.
    - |
      Abaisse le chiffre suivant, 3, et recommence. Dans 173, il y a 7 fois 24, car $7 \times 24 = 168$. Écris 7 au quotient. Il reste 5.
    - |
      Vérifie : $(24 \times 37) + 5 = 893$ et $5 < 24$. Conclus : « Le quotient est 37 et le reste est 5. »
  tutor: |
    Personne n'apprend la table de 24 par cœur ! Écris-la au brouillon, en ajoutant 24 à chaque fois : 24, 48, 72, 96… Tu n'auras plus qu'à y piocher.
- id: zero-au-quotient
  kind: example
  title: Un zéro dans le quotient
  body: |
    Effectue la division euclidienne de 2 459 par 12.
  steps:
    - |
      On prévoit la taille du quotient : $12 \times 100 = 1200$ et $12 \times 1000 = 12000$. Le quotient est entre 100 et 1 000, donc il a trois chiffres.
    - |
      Dans 24, il y a 2 fois 12, et il reste 0. On écrit 2 au quotient.
    - |
      On abaisse le 5. Dans 5, il y a **0 fois** 12. On écrit **0** au quotient, et il reste 5.
    - |
      On abaisse le 9. Dans 59, il y a 4 fois 12, et il reste 11.
      ![](division-2459)
    - |
      Le quotient est 204 et le reste est 11. On vérifie : $(12 \times 204) + 11 = 2459$ et $11 < 12$.
  mood: warning
  tutor: |
    Un chiffre abaissé, un chiffre au quotient, même si c'est zéro ! Si tu l'oublies, tu reçois 24 bonbons au lieu de 204. Ce serait dommage.
- id: multiples-diviseurs
  kind: definition
  title: Multiples et diviseurs
  body: |
    Quand le reste d'une division euclidienne est **0**, on dit que le dividende est un **multiple** du diviseur. Par exemple, $42 = 6 \times 7$. Ces trois phrases veulent dire la même chose :
    - 42 est un **multiple** de 6 ;
    - 42 est **divisible** par 6 ;
    - 6 est un **diviseur** de 42.
    Les multiples de 6 sont 0, 6, 12, 18, 24… La liste ne s'arrête jamais.
    Pour trouver tous les diviseurs de 20, on cherche les produits de deux entiers égaux à 20 : $1 \times 20$, $2 \times 10$ et $4 \times 5$. Les diviseurs de 20 sont 1, 2, 4, 5, 10 et 20.
  figure: multiples-de-six
  tutor: |
    Un kangourou part de 0 et fait des bonds de 6. Tous les nombres où il atterrit sont des multiples de 6. Il tombera pile sur 42, mais il sautera par-dessus 43.
- id: criteres
  kind: definition
  title: Divisible par 2, par 5 ou par 10
  keywords: [critères de divisibilité, pair, impair]
  body: |
    Pour savoir si un nombre entier est divisible par 2, par 5 ou par 10, il suffit de regarder son **chiffre des unités**. Ces règles sont des **critères de divisibilité**.
    | Divisible par | Chiffre des unités |
    | 2 | 0, 2, 4, 6 ou 8 |
    | 5 | 0 ou 5 |
    | 10 | 0 |
    Un entier divisible par 2 est **pair**. Les autres entiers sont **impairs**.
    Ainsi, 738 est divisible par 2, mais pas par 5. Le nombre 1 490 est divisible à la fois par 2, par 5 et par 10.
  mood: thinking
  tutor: |
    Pourquoi le dernier chiffre suffit-il ? Chaque dizaine se range parfaitement en paquets de 2, de 5 ou de 10. Seules les unités peuvent laisser un reste !
- id: division-decimale
  kind: method
  title: Poser une division décimale
  keywords: [division à virgule]
  body: |
    Dans une **division décimale**, on continue à partager le reste, en dixièmes, puis en centièmes… Divisons 29,4 par 4.
  figure: division-decimale
  steps:
    - |
      Partage la partie entière. Dans 29, il y a 7 fois 4, et il reste 1.
    - |
      Au moment d'abaisser le chiffre des dixièmes, **écris la virgule au quotient**. Dans 14 dixièmes, il y a 3 fois 4, et il reste 2.
    - |
      S'il n'y a plus de chiffre à abaisser, abaisse un zéro, car $29,4 = 29,40$. Dans 20, il y a 5 fois 4, et il reste 0.
    - |
      Conclus : $29,4 \div 4 = 7,35$. Vérifie : $7,35 \times 4 = 29,4$.
    - |
      Parfois, le reste n'arrive jamais à 0. Donne alors un arrondi, en calculant un chiffre de plus que demandé. La division de 20 par 3 donne 6,666… Au centième, $20 \div 3 \approx 6,67$.
  mood: warning
  tutor: |
    Le reste ne se recopie pas après la virgule ! Partage 13 € entre 2 amis : 6 € chacun, et il reste 1 €. Cet euro se partage aussi. Chacun a 6,50 €, et non 6,10 €.
- id: diviser-par-dix
  kind: definition
  title: Diviser par 10, 100 ou 1 000
  body: |
    Quand on divise un nombre par 10, chacun de ses chiffres prend une valeur 10 fois plus petite : il glisse d'**un rang vers la droite**. Par 100, il glisse de **deux rangs**. Par 1 000, il glisse de **trois rangs**.
    $$86,5 \div 10 = 8,65$$
    $$86,5 \div 100 = 0,865$$
    $$86,5 \div 1000 = 0,0865$$
    On écrit des zéros aux rangs restés vides. Cela revient à multiplier par 0,1, par 0,01 ou par 0,001.
  tutor: |
    Tu hésites sur le sens ? Imagine un trésor partagé entre 100 pirates. La part de chacun est forcément bien plus petite que le trésor !
- id: interpreter
  kind: example
  title: Une division, plusieurs réponses
  body: |
    Selon la question, la réponse est le quotient, le reste, ou le quotient plus 1. Voici cinq problèmes qui utilisent $75 = (6 \times 12) + 3$.
  steps:
    - |
      **On range 75 œufs par boîtes de 6. Combien de boîtes sont pleines ?** C'est le quotient : 12 boîtes.
    - |
      **Combien d'œufs sont en dehors des boîtes pleines ?** C'est le reste : 3 œufs.
    - |
      **75 skieurs attendent des cabines de 6 places. Combien en faut-il au minimum ?** Après 12 cabines, 3 skieurs attendent encore. Il faut donc 13 cabines. Elles offrent $13 \times 6 = 78$ places, dont $78 - 75 = 3$ restent libres. Avec 76 skieurs, le reste serait 4, mais il y aurait 2 places libres.
    - |
      **6 amis se partagent équitablement 75 €. Combien reçoit chacun ?** Les euros se partagent en centimes, donc on poursuit la division : $75 \div 6 = 12,5$. Chacun reçoit 12,50 €.
    - |
      **Une guirlande répète 6 couleurs dans le même ordre. Quelle est celle de l'ampoule numéro 75 ?** Après 12 séries complètes, on compte encore 3 ampoules : c'est la troisième couleur.
  mood: thinking
  tutor: |
    À la fin, je me demande toujours ce que devient le reste. On peut couper une ficelle ou partager un euro. Mais on ne laisse pas trois skieurs dans la neige !
