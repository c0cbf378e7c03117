calculator: false
questions:
  - id: fratries
    section: moyenne-ponderee
    prompt: |
      On a demandé à 10 élèves combien ils ont de frères et sœurs. Quelle est la moyenne de cette série ?
      | Réponse | 0 | 1 | 2 | 5 |
      | Effectif | 2 | 4 | 3 | 1 |
    right: $1,5$
    wrong:
      - choice: $2$
        mistake: |
          Tu as fait la moyenne des quatre réponses possibles, sans leurs effectifs.
      - choice: $3,75$
        mistake: |
          Tu as divisé la somme par le nombre de colonnes, au lieu du nombre d'élèves.
      - choice: $2,5$
        mistake: |
          Tu as fait la moyenne des effectifs.
    explanation: |
      La somme des réponses est $0 + 4 + 6 + 5 = 15$, pour 10 élèves : la moyenne est 1,5.
    check: \mean(0 ; 0 ; 1 ; 1 ; 1 ; 1 ; 2 ; 2 ; 2 ; 5)
  - id: mediane-six
    section: quartiles
    prompt: |
      Quelle est la médiane de la série 14 ; 3 ; 20 ; 6 ; 9 ; 8 ?
    right: $8,5$
    wrong:
      - choice: $13$
        mistake: |
          Tu as pris le milieu de la liste sans la ranger.
      - choice: $10$
        mistake: |
          C'est la moyenne de la série.
      - choice: $3,5$
        mistake: |
          Tu as fait la moyenne des rangs 3 et 4. Il faut celle des valeurs de ces rangs.
    explanation: |
      La série rangée est 3 ; 6 ; 8 ; 9 ; 14 ; 20. La médiane est $\frac{8 + 9}{2} = 8,5$.
    check: \median(14 ; 3 ; 20 ; 6 ; 9 ; 8)
  - id: troisieme-quartile
    section: quartiles
    prompt: |
      Quel est le troisième quartile de la série 2 ; 4 ; 5 ; 8 ; 10 ; 11 ; 13 ; 17 ; 20 ?
    right: $13$
    wrong:
      - choice: $7$
        mistake: |
          C'est le rang du quartile, pas sa valeur.
      - choice: $11$
        mistake: |
          Tu as pris le rang 6. Six valeurs sur neuf font moins de 75 %.
      - choice: $15$
        mistake: |
          Tu as pris les trois quarts du maximum. Un quartile se repère par son rang.
    explanation: |
      Il y a 9 valeurs, et $\frac{3 \times 9}{4} = 6,75$. Le troisième quartile est la septième valeur, 13.
    check:
      python: |
        s = [2, 4, 5, 8, 10, 11, 13, 17, 20]
        print(min(v for v in s if sum(w <= v for w in s) >= 0.75 * len(s)))
  - id: lire-ecart
    section: boite
    prompt: |
      Quel est l'écart interquartile de la série résumée par ce diagramme ?
    figure: boite-notes
    right: $8$
    wrong:
      - choice: $16$
        mistake: |
          C'est l'étendue, d'un bout à l'autre des moustaches.
      - choice: $12$
        mistake: |
          C'est la médiane, qui ne mesure pas une dispersion.
      - choice: $6$
        mistake: |
          Tu as arrêté ta lecture à la médiane. La boîte continue jusqu'au troisième quartile.
    explanation: |
      La boîte va de $Q_1 = 6$ à $Q_3 = 14$. L'écart interquartile est $14 - 6 = 8$.
    check: 14 - 6
  - id: morceau-long
    section: boite
    prompt: |
      Ce diagramme résume 200 notes. Environ combien d'entre elles sont comprises entre 6 et 12 ?
    figure: boite-notes
    right: $50$
    wrong:
      - choice: $75$
        mistake: |
          Tu as compté proportionnellement à la longueur. Un morceau long est plus étalé, pas plus peuplé.
      - choice: $100$
        mistake: |
          C'est le contenu de la boîte entière, de 6 à 14.
      - choice: $25$
        mistake: |
          Tu as donné le pourcentage au lieu de l'effectif. Il s'agit de 25 % des notes, et il y en a 200.
    explanation: |
      Entre le premier quartile et la médiane se trouve environ un quart des notes, soit 50.
    check: 200 \times (0,5 - 0,25)
  - id: bonus
    section: linearite
    prompt: |
      Des notes ont pour moyenne 9 et pour écart type 3. On ajoute 2 points à chaque note. Que deviennent la moyenne et l'écart type, dans cet ordre ?
    right: 11 et 3
    wrong:
      - choice: 11 et 5
        mistake: |
          Tu as aussi ajouté 2 à l'écart type. Toutes les notes montent ensemble : leurs écarts ne bougent pas.
      - choice: 9 et 5
        mistake: |
          C'est la position de la série qui change, pas sa dispersion.
      - choice: 18 et 6
        mistake: |
          Ce serait le résultat si l'on multipliait chaque note par 2.
    explanation: |
      La moyenne augmente de 2 et passe à 11. Les écarts à la moyenne sont inchangés, donc l'écart type reste 3.
    check: (\mean(6 + 2 ; 12 + 2) ; \frac{(12 + 2) - (6 + 2)}{2})
  - id: calcul-ecart-type
    section: ecart-type
    prompt: |
      Quel est l'écart type de la série 1 ; 1 ; 7 ; 7 ?
    right: $3$
    wrong:
      - choice: $9$
        mistake: |
          C'est la variance : il reste à prendre sa racine carrée.
      - choice: $6$
        mistake: |
          Tu as trouvé l'étendue, ou oublié de diviser par 4 avant de prendre la racine.
      - choice: $0$
        mistake: |
          Tu as additionné les écarts sans les élever au carré : ils se compensent toujours.
    explanation: |
      La moyenne est 4, et chaque écart a pour carré 9. La variance vaut 9, donc $\sigma = \sqrt{9} = 3$.
    check: \sqrt{\mean(1 ; 1 ; 49 ; 49) - \mean(1 ; 1 ; 7 ; 7)^2}
  - id: faute-de-frappe
    section: valeur-extreme
    prompt: |
      Dans une série de 15 prix tous différents, le plus élevé, 48 €, est saisi par erreur comme 480 €. Quels indicateurs restent justes ?
    right: La médiane et les quartiles
    wrong:
      - choice: La moyenne et la médiane
        mistake: |
          Tu as cru la moyenne insensible à une seule erreur. Elle utilise la somme des prix, qui augmente de 432 €.
      - choice: La médiane et l'écart type
        mistake: |
          L'écart type tient compte de chaque valeur, et surtout des plus éloignées.
      - choice: Aucun, car ils sont tous faussés
        mistake: |
          Tu as supposé que chaque indicateur utilise tous les prix. Le prix mal saisi reste le dernier du classement : les autres rangs ne bougent pas.
    explanation: |
      La médiane et les quartiles sont les valeurs de rangs 8, 4 et 12. Modifier le quinzième prix en l'augmentant ne les change pas.
  - id: centres
    section: classes
    prompt: |
      Avec les centres des classes, à combien estime-t-on la distance moyenne parcourue par ces 10 cyclistes ?
    figure: cyclistes
    right: 32 km
    wrong:
      - choice: 30 km
        mistake: |
          Tu as fait la moyenne des trois centres, sans leurs effectifs.
      - choice: 42 km
        mistake: |
          Tu as utilisé la borne de droite de chaque classe.
      - choice: 22 km
        mistake: |
          Tu as utilisé la borne de gauche de chaque classe.
    explanation: |
      Les centres sont 10, 30 et 50.
      $$\frac{2 \times 10 + 5 \times 30 + 3 \times 50}{10} = 32$$
    check: \frac{2 \times \mean(0 ; 20) + 5 \times \mean(20 ; 40) + 3 \times \mean(40 ; 60)}{2 + 5 + 3}
  - id: mediane-polygone
    section: frequences-cumulees
    prompt: |
      Voici le polygone des fréquences cumulées de la masse de colis. À combien estime-t-on la masse médiane ?
    figure: colis
    right: 3 kg
    wrong:
      - choice: 4 kg
        mistake: |
          C'est le milieu de l'axe horizontal. À 4 kg, le cumul atteint déjà 70 %.
      - choice: 2 kg
        mistake: |
          Tu as pris le début de la classe médiane. À 2 kg, le cumul n'est que de 30 %.
      - choice: 50 kg
        mistake: |
          Tu as donné le pourcentage dont on part, 50. La médiane se lit sur l'autre axe.
    explanation: |
      Le cumul passe de 30 % à 70 % entre 2 kg et 4 kg. Il atteint 50 % à mi-chemin, soit à 3 kg.
    check:
      solve: 30 + \frac{70 - 30}{4 - 2}(x - 2) = 50
