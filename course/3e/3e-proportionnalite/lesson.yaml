- id: coefficient
  kind: definition
  title: Une évolution, une multiplication
  keywords: [coefficient multiplicateur, pourcentage, augmentation, réduction, soldes]
  body: |
    **Augmenter** une quantité de $t$ %, c'est la multiplier par $1 + \frac{t}{100}$. La **diminuer** de $t$ %, c'est la multiplier par $1 - \frac{t}{100}$. Ce nombre est le **coefficient multiplicateur**.
    | Évolution | On obtient | Coefficient |
    | Hausse de 5 % | 105 % | 1,05 |
    | Hausse de 50 % | 150 % | 1,5 |
    | Baisse de 15 % | 85 % | 0,85 |
    Un pull à 40 € soldé de 15 % coûte $40 \times 0,85 = 34$ €.
    **Deux évolutions de suite.** S'il baisse encore de 20 %, il coûte $34 \times 0,8 = 27,20$ €. En tout, son prix a été multiplié par $0,85 \times 0,8 = 0,68$ : il a baissé de 32 %, et non de 35 %.
  mood: warning
  tutor: |
    Cinq pour cent, c'est cinq centièmes : le coefficient est 1,05. Si tu écris 1,5, ta petite hausse devient une hausse de moitié !
- id: valeur-de-depart
  kind: example
  title: Retrouver la valeur de départ
  keywords: [prix initial, prix avant remise]
  body: |
    Après une hausse de 8 %, un abonnement coûte 27 €. Combien coûtait-il avant ?
  figure: retour-arriere
  steps:
    - |
      L'ancien prix a été multiplié par 1,08.
    - |
      Pour revenir en arrière, on divise par ce coefficient : $27 \div 1,08 = 25$.
    - |
      L'abonnement coûtait 25 €. On vérifie : 8 % de 25 € font bien 2 €.
    - |
      **Après une baisse**, on divise aussi. Un jeu vendu 42 € après une remise de 25 % coûtait $42 \div 0,75 = 56$ €.
  mood: thinking
  tutor: |
    Retirer 8 % de 27 € ne marche pas : la hausse avait été calculée sur l'ancien prix, pas sur le nouveau.
- id: taux
  kind: method
  title: Calculer un pourcentage d'évolution
  keywords: [taux d'évolution]
  body: |
    Un village passe de 800 à 680 habitants. De quel pourcentage sa population a-t-elle évolué ?
  steps:
    - |
      Divise la valeur d'arrivée par la valeur de départ : $680 \div 800 = 0,85$. C'est le coefficient.
    - |
      Compare-le à 1 : il manque 0,15. La population a baissé de 15 %.
    - |
      Contrôle en divisant l'écart par la valeur **de départ** : $120 \div 800 = 0,15$.
    - |
      Un coefficient supérieur à 1 signale une **hausse**. De 800 à 920 habitants, on trouve $920 \div 800 = 1,15$, soit 15 % de plus.
  mood: warning
  tutor: |
    Ne divise jamais l'écart par la valeur d'arrivée. Les 100 %, c'est toujours la photo « avant ».
- id: ratio
  kind: diagram
  title: Lire un ratio
  body: |
    Deux nombres $a$ et $b$ sont **dans le ratio** 2 : 3 quand $\frac{a}{2} = \frac{b}{3}$. Le premier contient 2 parts et le second 3 parts, toutes de même taille.
    De même, $a$, $b$ et $c$ sont dans le ratio 2 : 3 : 5 quand $\frac{a}{2} = \frac{b}{3} = \frac{c}{5}$. Il y a alors 10 parts en tout, et $a$ représente $\frac{2}{10}$ du total.
    **Exemple.** Du riz et de l'eau sont dans le ratio 2 : 3. Avec 45 cL d'eau, une part vaut $45 \div 3 = 15$ cL : il y a 30 cL de riz. Pour passer au ratio 2 : 4, on garde le riz et on ajoute une part d'eau, soit 15 cL.
  figure: dix-parts
  tutor: |
    Un ratio est une recette en louches. Peu importe la taille de la louche, pourvu que tu gardes la même jusqu'au bout.
- id: partager
  kind: method
  title: Partager selon un ratio
  body: |
    Un maçon prépare 120 kg d'un mélange de ciment, de sable et de gravier dans le ratio 1 : 2 : 3.
  steps:
    - |
      Compte les parts : $1 + 2 + 3 = 6$.
    - |
      Calcule la valeur d'une part : $120 \div 6 = 20$ kg.
    - |
      Multiplie par chaque nombre du ratio : 20 kg de ciment, 40 kg de sable et 60 kg de gravier. Vérifie que la somme fait 120 kg.
    - |
      **Si tu connais seulement un écart**, compte-le en parts. Il y a 40 kg de gravier de plus que de ciment, pour $3 - 1 = 2$ parts : une part vaut bien 20 kg.
  tutor: |
    Tout le problème tient dans une question : combien vaut une part ? Que l'on te donne le total, une quantité ou un écart, commence par là.
- id: grandeurs-quotients
  kind: definition
  title: Vitesse, débit, masse volumique
  keywords: [grandeurs composées, grandeur quotient, grandeur produit, kWh]
  body: |
    Une **grandeur quotient** s'obtient en divisant une grandeur par une autre.
    - La **vitesse moyenne** est la distance divisée par la durée : $v = \frac{d}{t}$, en km/h ou en m/s. Pour 7 km en 12 min, soit $12 \div 60 = 0,2$ h, elle vaut $7 \div 0,2 = 35$ km/h.
    - Le **débit** est le volume écoulé divisé par la durée, par exemple en L/min.
    - La **masse volumique** est la masse divisée par le volume, en g/cm³ ou en kg/m³. À 2,5 g/cm³, un bloc de verre de 40 cm³ pèse $2,5 \times 40 = 100$ g.
    **Sur un aller-retour**, on divise la distance totale par la durée totale. Monter 6 km à 3 km/h prend 2 h, et redescendre à 6 km/h prend 1 h. La vitesse moyenne est $12 \div 3 = 4$ km/h, et non 4,5 km/h.
    Une **grandeur produit** s'obtient par multiplication : un radiateur de 2 kW allumé pendant 3 h consomme 6 kWh.
  tutor: |
    Pas besoin d'apprendre les formules : l'unité te les souffle. Des grammes **par** centimètre cube, ce sont des grammes divisés par des centimètres cubes.
- id: debit
  kind: example
  title: Vider un bassin
  keywords: [débit]
  body: |
    Une pompe débite 40 L/min. Combien de temps lui faut-il pour vider un bassin de 5,4 m³ ?
  steps:
    - |
      On accorde les unités. Comme 1 m³ contient 1 000 L, le bassin contient 5 400 L.
    - |
      On cherche combien de fois 40 L tiennent dans ce volume : $5 400 \div 40 = 135$ min.
    - |
      On convertit : $135 = 2 \times 60 + 15$. Il faut 2 h 15 min.
    - |
      **Si le quotient a une virgule**, on convertit sa partie décimale. Pour 130 L, il faut $130 \div 40 = 3,25$ min. Comme $0,25 \times 60 = 15$, cela fait 3 min 15 s.
  tutor: |
    Fais aussi le calcul sur les unités. Des litres divisés par des litres par minute, cela donne des minutes : c'est bien ce qu'on cherche.
- id: convertir
  kind: method
  title: Convertir une unité composée
  keywords: [km/h en m/s, convertir une vitesse]
  body: |
    Convertissons 72 km/h en mètres par seconde.
  steps:
    - |
      Traduis par une phrase : on parcourt 72 km en 1 h.
    - |
      Convertis chaque grandeur séparément : on parcourt 72 000 m en 3 600 s.
    - |
      Divise : $72 000 \div 3 600 = 20$ m/s. Cela revient à diviser par 3,6 ; dans l'autre sens, on multiplie par 3,6.
    - |
      Tu peux alors calculer avec des secondes : en 3 s, on parcourt $20 \times 3 = 60$ m.
    - |
      Fais de même pour une **masse volumique** de 1,2 g/cm³. Un mètre cube contient 1 000 000 cm³, donc il pèse 1 200 000 g : cela donne 1 200 kg/m³.
  mood: warning
  tutor: |
    Multiplier ou diviser par 3,6 ? Pense à un champion de sprint : 10 m/s, c'est 36 km/h. Le nombre en km/h est toujours le plus grand des deux.
