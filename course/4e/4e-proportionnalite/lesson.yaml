- id: produits-en-croix
  kind: definition
  title: Proportionnalité et produits en croix
  keywords: [coefficient de proportionnalité]
  body: |
    Deux grandeurs sont **proportionnelles** quand on obtient les valeurs de l'une en multipliant celles de l'autre par un même nombre non nul, le **coefficient de proportionnalité**.
    | Masse (kg) | 4 | 6 |
    | Prix (€) | 10 | 15 |
    Ici, le coefficient est $\frac{10}{4} = \frac{15}{6} = 2,5$ : c'est le prix d'un kilogramme, en euros.
    **Propriété.** Pour des nombres $a$, $b$, $c$ et $d$, avec $b$ et $d$ non nuls, si $\frac{a}{b} = \frac{c}{d}$, alors $a \times d = b \times c$. La réciproque est vraie aussi.
    Dans un tableau de proportionnalité, les **produits en croix** sont donc égaux : $4 \times 15 = 10 \times 6$.
  tutor: |
    Mon premier réflexe : « Si j'en prends deux fois plus, est-ce que je paie deux fois plus ? » Pour les pommes au kilo, oui. Mais à 28 ans, tu ne mesureras pas deux fois ta taille de 14 ans !
- id: quatrieme
  kind: method
  title: Calculer une quatrième proportionnelle
  keywords: [produit en croix, règle de trois]
  body: |
    Un tissu est vendu au mètre, et 6 m coûtent 21 €. Combien coûtent 10 m ? On connaît trois nombres ; celui qui manque est la **quatrième proportionnelle**.
  figure: croix-tissu
  steps:
    - |
      Vérifie que les grandeurs sont proportionnelles, puis range-les dans un tableau, une grandeur par ligne. Note $x$ le nombre cherché.
    - |
      Écris l'égalité des produits en croix : $6 \times x = 21 \times 10$.
    - |
      Divise par le nombre qui multiplie $x$.
      $$x = \frac{21 \times 10}{6} = 35$$
    - |
      Conclus : « 10 m de tissu coûtent 35 €. » C'est cohérent : pour plus de tissu, on paie plus cher.
  mood: warning
  tutor: |
    Ne multiplie pas deux voisins ! Cherche la seule diagonale complète : ici, 21 et 10. Multiplie ces deux nombres, puis divise par celui qui reste.
- id: graphique
  kind: diagram
  title: Reconnaître la proportionnalité sur un graphique
  body: |
    Dans un repère, une situation de proportionnalité est représentée par des points **alignés avec l'origine**. Réciproquement, des points situés sur une droite oblique passant par l'origine représentent une situation de proportionnalité.
    - Le tracé A est une droite qui passe par l'origine : il y a proportionnalité.
    - Le tracé B est une droite qui ne passe pas par l'origine : il n'y a pas proportionnalité.
    - Le tracé C passe par l'origine, mais il est courbe : il n'y a pas proportionnalité.
    Quand il y a proportionnalité, un point autre que l'origine suffit pour calculer. Si l'on lit 14 L pour 4 min, le coefficient est $14 \div 4 = 3,5$ : en 30 min, on obtient $3,5 \times 30 = 105$ L.
  figure: trois-traces
  tutor: |
    Pose ta règle sur l'origine et fais-la pivoter. Si elle peut toucher tous les points à la fois, c'est gagné.
- id: pourcentages
  kind: example
  title: Quatre calculs de pourcentages
  keywords: [remise, soldes, réduction]
  body: |
    Un pourcentage est une proportion ramenée à un total de 100. Prendre $t\,\%$ d'une quantité, c'est la multiplier par $\frac{t}{100}$.
  steps:
    - |
      **Appliquer un pourcentage.** Un sac à 60 € est soldé avec 15 % de remise. La remise est de $60 \times \frac{15}{100} = 9$ euros. Le sac coûte donc $60 - 9 = 51$ euros.
    - |
      **Calculer un pourcentage.** Sur 40 tirs, Lila en a réussi 26. On calcule $\frac{26}{40} = 0,65 = \frac{65}{100}$. Elle a réussi 65 % de ses tirs.
    - |
      **Retrouver le total.** Les 54 externes d'un collège représentent 12 % des élèves.
      | Externes | 12 | 54 |
      | Élèves | 100 | $x$ |
      Le collège compte $\frac{100 \times 54}{12} = 450$ élèves.
    - |
      **Réunir deux groupes.** On repasse par les effectifs. Avec 10 % de gauchers parmi 30 élèves et 25 % parmi 20 autres, il y a $3 + 5 = 8$ gauchers sur 50, soit 16 %.
  mood: thinking
  tutor: |
    Je demande toujours : « Pour cent de quoi ? » Quand tu sais quelle quantité joue le rôle de 100, le tableau se remplit tout seul.
- id: echelles
  kind: example
  title: Utiliser une échelle
  body: |
    Sur une carte, les longueurs sont proportionnelles aux longueurs réelles. L'**échelle** est le quotient d'une longueur sur la carte par la longueur réelle, exprimées **dans la même unité**.
    Sur une carte à l'échelle $\frac{1}{25 000}$, un sentier mesure 14 cm. Quelle est sa longueur réelle ?
  steps:
    - |
      1 cm sur la carte représente 25 000 cm dans la réalité, soit 250 m.
    - |
      Le sentier mesure $14 \times 250 = 3 500$ mètres, soit 3,5 km.
    - |
      Dans l'autre sens, on divise. Un lac long de 2 km, soit 2 000 m, mesure $2 000 \div 250 = 8$ centimètres sur la carte.
    - |
      Pour trouver une échelle, on convertit d'abord. Sur un plan où 4 cm représentent 2 m, soit 200 cm, l'échelle est $\frac{4}{200} = \frac{1}{50}$.
    - |
      Pour une aire, on calcule d'abord les longueurs réelles. Sur ce plan, un rectangle de 8 cm sur 6 cm représente une pièce de 4 m sur 3 m, soit 12 m².
  tutor: |
    Une échelle n'a pas d'unité : si tu entres des centimètres, il sort des centimètres. Traduis-la tout de suite en une phrase qui commence par « 1 cm représente ».
- id: ratios
  kind: method
  title: Partager selon un ratio
  body: |
    Deux nombres $a$ et $b$ sont dans le **ratio** $2 : 3$ (on lit « 2 pour 3 ») lorsque $\frac{a}{2} = \frac{b}{3}$. De même, $a$, $b$ et $c$ sont dans le ratio $2 : 3 : 7$ lorsque $\frac{a}{2} = \frac{b}{3} = \frac{c}{7}$.
    Partageons 45 € entre Anna et Idir dans le ratio $2 : 3$.
  figure: barre-ratio
  steps:
    - |
      Compte toutes les parts : $2 + 3 = 5$.
    - |
      Calcule la valeur d'une part : $45 \div 5 = 9$ euros.
    - |
      Distribue. Anna reçoit $2 \times 9 = 18$ euros et Idir reçoit $3 \times 9 = 27$ euros.
    - |
      Vérifie le total : $18 + 27 = 45$.
    - |
      Si tu connais ce que reçoit une personne, pars de là. Avec le même ratio, si Idir reçoit 21 €, une part vaut $21 \div 3 = 7$ euros et le total $5 \times 7 = 35$ euros.
  mood: warning
  tutor: |
    « 2 pour 3 » ne veut pas dire « deux tiers du total » ! Compte les cases du dessin : il y en a cinq. Anna reçoit donc $\frac{2}{5}$ de la somme.
- id: grandeurs-composees
  kind: definition
  title: Grandeurs quotients et grandeurs produits
  keywords: [débit, masse volumique, énergie, kWh]
  body: |
    Une **grandeur quotient** s'obtient en divisant une grandeur par une autre.
    - La **vitesse moyenne** est le quotient de la distance par la durée : $v = \frac{d}{t}$. Ainsi, $d = v \times t$ et $t = \frac{d}{v}$.
    - Le **débit** est le quotient du volume écoulé par la durée. 60 L en 5 min donnent un débit de 12 L/min. Pour 300 L, il faut alors $300 \div 12 = 25$ min.
    - La **masse volumique** est le quotient de la masse par le volume. 10 cm³ d'aluminium pèsent 27 g : cela fait 2,7 g/cm³. Un bloc de 200 cm³ pèse donc $2,7 \times 200 = 540$ g.
    Une **grandeur produit** s'obtient en multipliant des grandeurs. C'est le cas d'une aire, ou de l'**énergie** électrique, produit de la puissance par la durée.
    Un four de 2 kW (kilowatts), soit 2 000 W, consomme en 3 h une énergie de $2 \times 3 = 6$ kWh (kilowattheures).
  tutor: |
    Un trou de mémoire ? L'unité te souffle la formule. Dans km/h, la barre dit : des kilomètres divisés par des heures. Dans kWh, pas de barre : on multiplie.
- id: vitesse
  kind: example
  title: Calculer avec une vitesse
  keywords: [vitesse moyenne, distance, durée]
  body: |
    Une cycliste parcourt 42 km en 1 h 45 min. Quelle est sa vitesse moyenne ? À cette vitesse, combien de temps lui faut-il pour parcourir 54 km ?
  steps:
    - |
      On exprime la durée en heures. Comme $\frac{45}{60} = 0,75$, le trajet dure 1,75 h.
    - |
      On divise la distance par la durée : $v = \frac{42}{1,75} = 24$. Sa vitesse moyenne est de 24 km/h.
    - |
      Pour 54 km, on divise la distance par la vitesse : $t = \frac{54}{24} = 2,25$. Il lui faut 2,25 h.
    - |
      On convertit la partie décimale en minutes : $0,25 \times 60 = 15$. Il lui faut 2 h 15 min.
    - |
      Pour une distance, on multiplie la vitesse par la durée. En 50 min, elle parcourt $24 \times \frac{50}{60} = 20$ km.
  mood: warning
  tutor: |
    1 h 20 min, ce n'est pas 1,20 h ! Une heure compte 60 minutes, pas 100. Pense à tout mettre en minutes : 80 min, cela fait $\frac{80}{60}$ d'heure.
- id: conversions
  kind: method
  title: Convertir une vitesse ou un débit
  keywords: [km/h en m/s, m/s en km/h]
  body: |
    Une unité composée contient deux unités : on les convertit **l'une après l'autre**. Convertissons 54 km/h en m/s.
  steps:
    - |
      Traduis par une phrase : on parcourt 54 km en 1 h.
    - |
      Convertis chaque grandeur : on parcourt 54 000 m en 3 600 s.
    - |
      Divise : $\frac{54 000}{3 600} = 15$. La vitesse est de 15 m/s.
    - |
      Procède de même pour un débit. 25 L/min, c'est $25 \times 60 = 1 500$ litres en 1 h. Comme 1 m³ vaut 1 000 L, cela fait 1,5 m³/h.
  tutor: |
    Garde un repère en tête : un sprinteur à 10 m/s file à 36 km/h. Des m/s aux km/h, on multiplie donc par 3,6. Au retour, on divise.
