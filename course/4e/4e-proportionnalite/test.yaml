calculator: true
questions:
  - id: cable-electrique
    section: quatrieme
    points: 1.5
    prompt: |
      Un câble de 12 m pèse 900 g. Un rouleau du même câble pèse 2,7 kg, sans son support. Quelle longueur de câble contient-il ?
    right: 36 m
    wrong:
      - choice: 4 m
        mistake: |
          Tu as calculé $\frac{12 \times 900}{2 700}$ : mauvaise diagonale. Un câble plus lourd est plus long.
      - choice: 0,036 m
        mistake: |
          Tu as mélangé grammes et kilogrammes dans le même calcul.
      - choice: 32,4 m
        mistake: |
          Tu as multiplié 12 par 2,7, comme si 12 m pesaient 1 kg.
    explanation: |
      La masse est proportionnelle à la longueur, et 2,7 kg font 2 700 g. Le rouleau contient $\frac{12 \times 2 700}{900} = 36$ mètres de câble.
    check: \frac{12}{0,9} \times 2,7
  - id: pompe-graphique
    section: graphique
    points: 1.5
    prompt: |
      Le graphique donne le volume d'eau fourni par une pompe en fonction de la durée. Son débit reste constant. Quel volume fournit-elle en 1 h 10 min ?
    figure: pompe
    right: 525 L
    wrong:
      - choice: 825 L
        mistake: |
          Tu as converti 1 h 10 min en 110 min. Cela fait 70 min.
      - choice: 2 100 L
        mistake: |
          Tu as compté 30 L par minute. La pompe les fournit en 4 min.
      - choice: 495 L
        mistake: |
          Tu as multiplié 450 L/h par 1,10 h. Or 10 min ne font pas 0,10 h.
    explanation: |
      Le tracé est une droite passant par l'origine : le volume est proportionnel à la durée. On lit 30 L pour 4 min.
      En 70 min, la pompe fournit $\frac{30 \times 70}{4} = 525$ litres.
    check: \frac{60}{8} \times (60 + 10)
  - id: prix-avant-remise
    section: pourcentages
    points: 2
    prompt: |
      Grâce à une remise de 30 %, Élias économise 25,20 € sur une paire de rollers. Combien la paie-t-il ?
    right: 58,80 €
    wrong:
      - choice: 84 €
        mistake: |
          C'est le prix avant la remise. Il reste à retirer les 25,20 €.
      - choice: 17,64 €
        mistake: |
          Tu as appliqué la remise à 25,20 €. Ce montant est la remise elle-même.
      - choice: 109,20 €
        mistake: |
          Tu as ajouté la remise au prix de départ au lieu de la retirer.
    explanation: |
      30 % du prix de départ font 25,20 €. Ce prix est donc $\frac{25,20 \times 100}{30} = 84$ euros.
      Élias paie $84 - 25,20 = 58,80$ euros.
    check: \frac{25,2}{0,3} - 25,2
  - id: deux-clubs
    section: pourcentages
    points: 2
    prompt: |
      Un club de judo compte 120 membres, dont 25 % de filles. Un club de karaté compte 80 membres, dont 60 % de filles. Les deux clubs, sans membre commun, fusionnent. Quel est le pourcentage de filles dans le nouveau club ?
    right: 39 %
    wrong:
      - choice: 42,5 %
        mistake: |
          Tu as fait la moyenne des pourcentages, alors que les clubs n'ont pas le même effectif.
      - choice: 85 %
        mistake: |
          Tu as additionné des pourcentages qui portent sur des groupes différents. Compte d'abord les filles de chaque club.
      - choice: 78 %
        mistake: |
          Tu as donné le nombre de filles. Il faut le rapporter aux 200 membres.
    explanation: |
      Il y a $120 \times 0,25 = 30$ filles au judo et $80 \times 0,6 = 48$ filles au karaté.
      Cela fait 78 filles sur 200 membres, et $\frac{78}{200} = 0,39$, soit 39 %.
    check: \frac{120 \times 0,25 + 80 \times 0,6}{120 + 80}
  - id: aire-sur-plan
    section: echelles
    points: 2
    prompt: |
      Sur un plan à l'échelle $\frac{1}{200}$, une salle est un rectangle de 6 cm sur 4,5 cm. Quelle est son aire réelle ?
    right: 108 m²
    wrong:
      - choice: 54 m²
        mistake: |
          Tu as multiplié l'aire du plan par 2. Ce sont les deux longueurs qu'il faut convertir, avant de les multiplier.
      - choice: 42 m²
        mistake: |
          Tu as calculé le périmètre réel, qui vaut 42 m.
      - choice: 10 800 m²
        mistake: |
          Tu as converti 200 cm en 20 m. Sur ce plan, 1 cm représente 2 m.
    explanation: |
      1 cm sur le plan représente 200 cm, soit 2 m. La salle mesure donc 12 m sur 9 m.
      Son aire est $12 \times 9 = 108$ m².
    check: \frac{6 \times 200}{100} \times \frac{4,5 \times 200}{100}
  - id: beton
    section: ratios
    points: 2
    prompt: |
      Dans un mélange pour béton, les masses de ciment, de sable et de gravier sont dans le ratio $2 : 3 : 5$. On utilise 90 kg de sable. Quelle est la masse totale de ce mélange ?
    right: 300 kg
    wrong:
      - choice: 900 kg
        mistake: |
          Tu as pris 90 kg pour une part. Le sable représente 3 parts.
      - choice: 210 kg
        mistake: |
          Tu as additionné le ciment et le gravier, en oubliant le sable.
      - choice: 27 kg
        mistake: |
          Tu as pris trois dixièmes de 90 kg, comme si 90 kg était la masse totale.
    explanation: |
      Le sable fait 3 parts, donc une part pèse $90 \div 3 = 30$ kg.
      Le mélange compte $2 + 3 + 5 = 10$ parts : il pèse 300 kg.
    check: \frac{90}{3} \times (2 + 3 + 5)
  - id: heure-arrivee
    section: vitesse
    points: 2
    prompt: |
      Un car part à 7 h 45. Il parcourt 188 km à la vitesse moyenne de 80 km/h. À quelle heure arrive-t-il ?
    right: 10 h 06
    wrong:
      - choice: 10 h 20
        mistake: |
          Tu as lu 2,35 h comme 2 h 35 min. Il faut multiplier 0,35 par 60.
      - choice: 9 h 06
        mistake: |
          45 min et 21 min font 1 h 06 min : tu as oublié cette heure de retenue.
      - choice: 10 h 13
        mistake: |
          Tu as pris le reste de 188 divisé par 80 pour des minutes. Ce sont 28 km qui restent à parcourir.
    explanation: |
      Le trajet dure $\frac{188}{80} = 2,35$ h. Comme $0,35 \times 60 = 21$, cela fait 2 h 21 min.
      Parti à 7 h 45, le car arrive à 10 h 06.
    check:
      value: 7 + \frac{45}{60} + \frac{188}{80}
      unit: h
  - id: temps-de-reaction
    section: conversions
    points: 2
    prompt: |
      Une voiture roule à 126 km/h. Son conducteur quitte la route des yeux pendant 3 s. Quelle distance parcourt-elle pendant ce temps ?
    right: 105 m
    wrong:
      - choice: 378 m
        mistake: |
          Tu as multiplié des km/h par des secondes, sans convertir la vitesse en m/s.
      - choice: 35 m
        mistake: |
          C'est la distance parcourue en une seule seconde.
      - choice: 6 300 m
        mistake: |
          Tu as divisé par 60 : c'est la distance parcourue en 3 minutes.
    explanation: |
      La voiture parcourt 126 000 m en 3 600 s, et $\frac{126 000}{3 600} = 35$. Elle roule à 35 m/s.
      En 3 s, elle parcourt $35 \times 3 = 105$ mètres.
    check: \frac{126000}{3600} \times 3
  - id: poutre-chene
    section: grandeurs-composees
    points: 2.5
    prompt: |
      Une poutre est un pavé droit de 4 m de long, 20 cm de large et 15 cm de haut. Son bois a une masse volumique de 750 kg/m³. Quelle est sa masse ?
    right: 90 kg
    wrong:
      - choice: 6 250 kg
        mistake: |
          Tu as divisé 750 par le volume. Chaque mètre cube pèse 750 kg : il faut multiplier.
      - choice: 900 kg
        mistake: |
          Une conversion est fausse d'un facteur 10 : 20 cm font 0,2 m et 15 cm font 0,15 m.
      - choice: 22,5 kg
        mistake: |
          Tu as oublié la longueur : $0,2 \times 0,15$ est une aire, pas un volume.
    explanation: |
      Le volume de la poutre est $4 \times 0,2 \times 0,15 = 0,12$ m³.
      Sa masse est $750 \times 0,12 = 90$ kg.
    check: 750 \times 4 \times \frac{20}{100} \times \frac{15}{100}
  - id: vider-citerne
    section: conversions
    points: 2.5
    prompt: |
      On vide une citerne contenant 8,1 m³ d'eau avec deux pompes qui fonctionnent en même temps. L'une débite 45 L/min, l'autre 1,8 m³/h. Combien de temps faut-il ?
    right: 1 h 48 min
    wrong:
      - choice: 1 h 08 min
        mistake: |
          Tu as lu 108 min, ou 1,8 h, comme 1 h 08 min. Une heure compte 60 minutes.
      - choice: 7 h 30 min
        mistake: |
          Tu as additionné les durées que mettrait chaque pompe seule. Ce sont les débits qui s'ajoutent.
      - choice: 3 h 45 min
        mistake: |
          Tu as fait la moyenne des durées de chaque pompe seule. Ensemble, elles vont plus vite que chacune d'elles.
    explanation: |
      1,8 m³/h, c'est 1 800 L en 60 min, soit 30 L/min. Le débit total est de $45 + 30 = 75$ L/min.
      Pour 8 100 L, il faut $8 100 \div 75 = 108$ minutes, soit 1 h 48 min.
    check:
      value: \frac{8100}{45 + \frac{1800}{60}}
      unit: min
