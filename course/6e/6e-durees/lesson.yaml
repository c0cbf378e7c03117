- id: lire-heure
  kind: diagram
  title: Lire l'heure
  keywords: [horloge, montre, aiguilles]
  body: |
    Un **horaire** repère un instant de la journée. Sur une horloge :
    - la **petite aiguille** donne les heures : on lit le dernier nombre qu'elle a atteint ;
    - la **grande aiguille** donne les minutes : d'un nombre au suivant, il s'écoule 5 minutes.
    Ici, la petite aiguille est entre le 4 et le 5. La grande est sur le 8, et $8 \times 5 = 40$.
    Le matin, il est 4 h 40. L'après-midi, on ajoute 12 heures : il est 16 h 40. On dit aussi « cinq heures moins vingt ».
  figure: horloge-lecon
  tutor: |
    La petite aiguille est presque sur le 5 ? Presque, ce n'est pas assez ! Tant qu'elle n'y est pas, il est encore 4 heures et quelques minutes.
- id: unites
  kind: definition
  title: De la seconde au millénaire
  keywords: [unités de temps, siècle, année bissextile]
  body: |
    Une **durée** est le temps qui s'écoule entre deux instants. On la mesure en secondes (s), en minutes (min), en heures (h) ou avec des unités plus grandes.
    | Unité | Elle vaut |
    | 1 minute | 60 s |
    | 1 heure | 60 min, soit 3 600 s |
    | 1 jour | 24 h |
    | 1 semaine | 7 jours |
    | 1 année | 12 mois |
    | 1 décennie | 10 ans |
    | 1 siècle | 100 ans |
    | 1 millénaire | 1 000 ans |
    Un mois compte 30 ou 31 jours, sauf février, qui en a 28 ou 29. Une année compte 365 jours, ou 366 si elle est **bissextile**.
  tutor: |
    L'horaire répond à la question « Quand ? » : la récré sonne à 10 h 05. La durée répond à « Combien de temps ? » : elle dure 15 min. Toujours trop court !
- id: vers-petite-unite
  kind: method
  title: Convertir dans une unité plus petite
  keywords: [heures en minutes, minutes en secondes, conversion]
  body: |
    Pour passer des heures aux minutes, ou des minutes aux secondes, on **multiplie par 60**.
    Convertissons 3 h 25 min en minutes.
  steps:
    - |
      Convertis les heures : $3 \times 60 = 180$, donc 3 h font 180 min.
    - |
      Ajoute les minutes qui étaient déjà là : $180 + 25 = 205$.
    - |
      Conclus avec les unités : 3 h 25 min = 205 min.
    - |
      Pour aller jusqu'aux secondes, multiplie encore par 60. Ainsi, 2 h 3 min 10 s = 123 min 10 s, soit $(123 \times 60) + 10 = 7390$ s.
  tutor: |
    Imagine chaque heure comme une boîte de 60 billes. Ouvre les 3 boîtes, puis ajoute les 25 billes qui traînent sur la table.
- id: vers-grande-unite
  kind: method
  title: Convertir dans une unité plus grande
  keywords: [minutes en heures, secondes en minutes, conversion]
  body: |
    Pour passer des secondes aux minutes, ou des minutes aux heures, on fait une **division euclidienne par 60**.
    Convertissons 500 s en minutes et secondes.
  steps:
    - |
      Cherche combien de fois 60 tient dans 500.
      $$500 = (60 \times 8) + 20$$
    - |
      Le quotient, 8, est le nombre de minutes. Le reste, 20, est le nombre de secondes.
    - |
      Vérifie que le reste est plus petit que 60, puis conclus : 500 s = 8 min 20 s.
    - |
      Des heures aux jours, divise par 24. Comme $80 = (24 \times 3) + 8$, 80 h font 3 jours et 8 h.
  tutor: |
    La table de 60, tu la connais déjà : c'est celle de 6 avec un zéro. 60, 120, 180, 240… Pour passer des heures aux jours, fais des paquets de 24.
- id: fractions-heure
  kind: diagram
  title: Les fractions d'heure
  body: |
    En une heure, la grande aiguille fait un tour complet. Une fraction d'heure est donc une fraction de **60 minutes**.
    - Un quart d'heure dure 15 min, car $60 \div 4 = 15$.
    - Une demi-heure dure 30 min, car $60 \div 2 = 30$.
    - Trois quarts d'heure durent 45 min, car $3 \times 15 = 45$.
    - Un dixième d'heure dure 6 min, car $60 \div 10 = 6$.
  figure: quarts-heure
  mood: warning
  tutor: |
    Un quart d'heure, ce n'est pas 25 minutes ! 25, c'est le quart de 100. Coupe le cadran comme une pizza en quatre : chaque part contient 15 minutes.
- id: heures-decimales
  kind: example
  title: Une durée avec une virgule
  keywords: [heures décimales]
  body: |
    Dans une durée comme 1,5 h, la partie décimale est une **fraction d'heure**.
    | En heures | Fraction | En minutes |
    | 0,1 h | $\frac{1}{10}$ h | 6 min |
    | 0,25 h | $\frac{1}{4}$ h | 15 min |
    | 0,5 h | $\frac{1}{2}$ h | 30 min |
    | 0,75 h | $\frac{3}{4}$ h | 45 min |
    Une batterie se recharge en 2,3 h. Écrivons cette durée en heures et minutes.
  steps:
    - |
      On sépare les heures entières : 2,3 h, c'est 2 heures et 3 dixièmes d'heure.
    - |
      Un dixième d'heure dure 6 min, et $3 \times 6 = 18$.
    - |
      La batterie se recharge en **2 h 18 min**.
  mood: warning
  tutor: |
    1,5 h ne fait pas 1 h 50 min ! Pense à 1,5 baguette : une baguette et demie. Donc 1,5 h, c'est une heure et demie, soit 1 h 30 min.
- id: horaire-fin
  kind: method
  title: Trouver un horaire de fin
  keywords: [additionner des durées, heure d'arrivée]
  body: |
    Pour trouver la fin, on **ajoute** la durée à l'horaire de début. On additionne deux durées de la même façon.
    Un spectacle commence à 14 h 45 et dure 1 h 35 min.
  steps:
    - |
      Ajoute les heures entre elles, puis les minutes entre elles.
      14 h 45 min + 1 h 35 min = 15 h 80 min
    - |
      S'il y a 60 minutes ou plus, échange 60 min contre 1 h.
      80 min = 1 h 20 min, donc 15 h 80 min = 16 h 20 min.
    - |
      Réponds par une phrase : le spectacle se termine à 16 h 20.
    - |
      Les autres unités s'échangent de la même façon : 2 min 40 s + 1 min 35 s = 3 min 75 s, soit 4 min 15 s. Et après minuit, enlève 24 h : 3 h après 23 h 20, il est 2 h 20, et non 26 h 20.
  mood: warning
  tutor: |
    Avec le temps, la retenue arrive à 60, pas à 100. Tu as déjà vu un réveil afficher 15 h 80 ? Moi non plus, et j'ai des cousins réveils !
- id: calculer-duree
  kind: method
  title: Calculer une durée par bonds
  body: |
    Un train part à 8 h 40 et arrive à 11 h 15. Pour trouver la durée du trajet, on avance par bonds sur une ligne du temps.
  figure: bonds-train
  steps:
    - |
      Va jusqu'à l'heure ronde suivante : de 8 h 40 à 9 h, il y a 20 min.
    - |
      Compte les heures entières : de 9 h à 11 h, il y a 2 h.
    - |
      Termine le chemin : de 11 h à 11 h 15, il y a 15 min.
    - |
      Additionne les bonds : 20 min + 2 h + 15 min = 2 h 35 min. Le trajet dure 2 h 35 min.
    - |
      Pour un train de nuit, fais étape à minuit. De 22 h 30 à minuit, il y a 1 h 30 min. S'il arrive à 5 h 10, ajoute 5 h 10 min : il a roulé 6 h 40 min.
  tutor: |
    Les heures rondes sont comme des pierres pour traverser une rivière. Et si ton trajet passe par minuit, pose aussi un pied dessus : 24 h, c'est 0 h le lendemain.
- id: horaire-debut
  kind: example
  title: Retrouver un horaire de début
  keywords: [soustraire des durées, heure de départ]
  body: |
    Une randonnée s'est terminée à 17 h 10. Elle a duré 2 h 25 min. À quelle heure a-t-elle commencé ?
    On **recule** de 2 h 25 min à partir de l'horaire de fin.
  steps:
    - |
      On recule de 2 h : on arrive à 15 h 10. Il reste 25 min à enlever.
    - |
      On recule de 10 min pour atteindre 15 h, puis encore de 15 min : on arrive à 14 h 45.
      ![](bonds-arriere)
    - |
      On peut aussi soustraire, en échangeant d'abord 1 h contre 60 min : 17 h 10 min = 16 h 70 min.
      On calcule $16 - 2 = 14$ pour les heures et $70 - 25 = 45$ pour les minutes.
    - |
      La randonnée a commencé à **14 h 45**.
  mood: thinking
  tutor: |
    Pour vérifier, je repasse le film à l'endroit. Je pars de 14 h 45, j'avance de 2 h 25 min… et je retombe bien sur 17 h 10.
