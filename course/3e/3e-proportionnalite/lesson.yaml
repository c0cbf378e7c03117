- id: coefficient
  kind: definition
  title: Une évolution, une multiplication
  body: |
    **Augmenter** une quantité de $t$ %, c'est la multiplier par $1 + \frac{t}{100}$. La **diminuer** de $t$ %, c'est la multiplier par $1 - \frac{t}{100}$. Ce nombre est le **coefficient multiplicateur**.
    | Évolution | On obtient | Coefficient |
    | Hausse de 5 % | 105 % | 1,05 |
    | Hausse de 50 % | 150 % | 1,5 |
    | Baisse de 15 % | 85 % | 0,85 |
    Un pull à 40 € soldé de 15 % coûte $40 \times 0,85 = 34$ €.
  mood: warning
  tutor: |
    Cinq pour cent, c'est cinq centièmes : le coefficient est 1,05. Si tu écris 1,5, ta petite hausse devient une hausse de moitié !
- id: valeur-de-depart
  kind: example
  title: Retrouver la valeur de départ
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
  mood: thinking
  tutor: |
    Retirer 8 % de 27 € ne marche pas : la hausse avait été calculée sur l'ancien prix, pas sur le nouveau.
- id: taux
  kind: method
  title: Calculer un pourcentage d'évolution
  body: |
    Un village passe de 800 à 680 habitants. De quel pourcentage sa population a-t-elle évolué ?
  steps:
    - |
      Divise la valeur d'arrivée par la valeur de départ : $680 \div 800 = 0,85$. C'est le coefficient.
    - |
      Compare-le à 1 : il manque 0,15. La population a baissé de 15 %.
    - |
      Contrôle en divisant l'écart par la valeur **de départ** : $120 \div 800 = 0,15$.
  mood: warning
  tutor: |
    Ne divise jamais l'écart par la valeur d'arrivée. Les 100 %, c'est toujours la photo « avant ».
- id: ratio
  kind: diagram
  title: Lire un ratio
  body: |
    Deux nombres $a$ et $b$ sont **dans le ratio** 2 : 3 quand $\frac{a}{2} = \frac{b}{3}$. Le premier contient 2 parts et le second 3 parts, toutes de même taille.
    De même, $a$, $b$ et $c$ sont dans le ratio 2 : 3 : 5 quand $\frac{a}{2} = \frac{b}{3} = \frac{c}{5}$. Il y a alors 10 parts en tout, et $a$ représente $\frac{2}{10}$ du total.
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
  tutor: |
    Tout le problème tient dans une question : combien vaut une part ? Que l'on te donne le total, une quantité ou un écart, commence par là.
- id: grandeurs-quotients
  kind: definition
  title: Vitesse, débit, masse volumique
  body: |
    Une **grandeur quotient** s'obtient en divisant une grandeur par une autre.
    - La **vitesse moyenne** est la distance divisée par la durée : $v = \frac{d}{t}$, en km/h ou en m/s.
    - Le **débit** est le volume écoulé divisé par la durée, par exemple en L/min.
    - La **masse volumique** est la masse divisée par le volume, en g/cm³ ou en kg/m³.
    Une **grandeur produit** s'obtient par multiplication : un radiateur de 2 kW allumé pendant 3 h consomme 6 kWh.
  tutor: |
    Pas besoin d'apprendre les formules : l'unité te les souffle. Des grammes **par** centimètre cube, ce sont des grammes divisés par des centimètres cubes.
- id: debit
  kind: example
  title: Vider un bassin
  body: |
    Une pompe débite 40 L/min. Combien de temps lui faut-il pour vider un bassin de 5,4 m³ ?
  steps:
    - |
      On accorde les unités. Comme 1 m³ contient 1 000 L, le bassin contient 5 400 L.
    - |
      On cherche combien de fois 40 L tiennent dans ce volume : $5 400 \div 40 = 135$ min.
    - |
      On convertit : $135 = 2 \times 60 + 15$. Il faut 2 h 15 min.
  tutor: |
    Fais aussi le calcul sur les unités. Des litres divisés par des litres par minute, cela donne des minutes : c'est bien ce qu'on cherche.
- id: convertir
  kind: method
  title: Convertir une unité composée
  body: |
    Convertissons 72 km/h en mètres par seconde.
  steps:
    - |
      Traduis par une phrase : on parcourt 72 km en 1 h.
    - |
      Convertis chaque grandeur séparément : on parcourt 72 000 m en 3 600 s.
    - |
      Divise : $72 000 \div 3 600 = 20$ m/s. Cela revient à diviser par 3,6 ; dans l'autre sens, on multiplie par 3,6.
  mood: warning
  tutor: |
    Multiplier ou diviser par 3,6 ? Pense à un champion de sprint : 10 m/s, c'est 36 km/h. Le nombre en km/h est toujours le plus grand des deux.
