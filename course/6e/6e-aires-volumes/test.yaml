calculator: false
questions:
  - id: aretes-pyramide
    section: solides
    points: 1
    prompt: |
      Maya construit le squelette d'une pyramide à base carrée et celui d'un cube. Elle utilise une paille par arête. Combien de pailles lui faut-il en tout ?
    figure: squelettes
    right: 20 pailles
    wrong:
      - choice: 13 pailles
        mistake: |
          Tu as compté les sommets : 5 pour la pyramide et 8 pour le cube.
      - choice: 11 pailles
        mistake: |
          Tu as compté les faces : 5 pour la pyramide et 6 pour le cube.
      - choice: 16 pailles
        mistake: |
          Pour la pyramide, tu n'as compté que les 4 arêtes qui montent. Sa base en a 4 autres.
    explanation: |
      La pyramide a 4 arêtes autour de sa base et 4 qui montent vers la pointe. Le cube a 12 arêtes. Il faut $8 + 12 = 20$ pailles.
    check: 2 \times 4 + 3 \times 4
  - id: comparer-figures
    section: aire-et-perimetre
    points: 2
    prompt: |
      Par rapport à la figure 1, que peut-on dire de la figure 2 ?
    figure: encoche
    right: Aire plus petite, périmètre plus grand
    wrong:
      - choice: Aire plus petite, périmètre plus petit
        mistake: |
          Tu as pensé qu'enlever un morceau raccourcit le tour. Or le contour doit descendre dans le creux, puis remonter.
      - choice: Aire plus petite, même périmètre
        mistake: |
          Les deux figures ont la même largeur et la même hauteur, mais les bords du creux ajoutent 4 côtés de carreau.
      - choice: Aire plus grande, périmètre plus grand
        mistake: |
          Tu as pensé que l'aire suivait le périmètre. Un contour plus long n'entoure pas forcément plus de carreaux.
    explanation: |
      La figure 1 a une aire de 12 carreaux et un périmètre de 14 côtés de carreau. La figure 2 a une aire de 8 carreaux et un périmètre de 18 côtés de carreau.
  - id: piece-de-puzzle
    section: decouper
    points: 2
    prompt: |
      Chaque carreau a une aire de 1 cm². Les bords arrondis sont deux demi-cercles identiques. Quelle est l'aire de la figure ?
    figure: puzzle
    right: 20 cm²
    wrong:
      - choice: 24 cm²
        mistake: |
          C'est l'aire du rectangle de 6 cm sur 4 cm qui entoure la figure. Il contient des parties vides.
      - choice: 18 cm²
        mistake: |
          Tu n'as gardé que les carreaux entiers. Les morceaux de carreau comptent aussi.
      - choice: 22 cm²
        mistake: |
          Tu as compté comme entiers les quatre carreaux traversés par un arc.
    explanation: |
      On découpe le demi-disque qui dépasse et on le place dans le creux. On obtient un rectangle de 5 cm sur 4 cm, de même aire : $5 \times 4 = 20$ cm².
    check: 5 \times 4
  - id: banderole
    section: rectangle
    points: 2
    prompt: |
      Une banderole rectangulaire mesure 3,5 m de long et 60 cm de large. Quelle est son aire ?
    right: 2,1 m²
    wrong:
      - choice: 210 m²
        mistake: |
          Tu as multiplié des mètres par des centimètres sans convertir.
      - choice: 8,2 m²
        mistake: |
          Tu as calculé le périmètre, qui vaut 8,2 m.
      - choice: 21 m²
        mistake: |
          Tu as converti 60 cm en 6 m, au lieu de 0,6 m.
    explanation: |
      60 cm = 0,6 m. L'aire de la banderole est $3,5 \times 0,6 = 2,1$ m².
    check: 3,5 \times \frac{60}{100}
  - id: perimetre-vers-aire
    section: rectangle
    points: 2
    prompt: |
      Un carré a le même périmètre qu'un rectangle de 11 cm sur 5 cm. Quelle est l'aire de ce carré ?
    right: 64 cm²
    wrong:
      - choice: 55 cm²
        mistake: |
          C'est l'aire du rectangle. Deux figures de même périmètre n'ont pas forcément la même aire.
      - choice: 32 cm²
        mistake: |
          Tu as donné le périmètre. Il sert à trouver le côté du carré, puis son aire.
      - choice: 16 cm²
        mistake: |
          Tu as pris $11 + 5 = 16$ pour le périmètre, d'où un côté de 4 cm. Ce n'est que la moitié du tour.
    explanation: |
      Le périmètre est $2 \times (11 + 5) = 32$ cm. Le côté du carré mesure $32 \div 4 = 8$ cm. Son aire est $8 \times 8 = 64$ cm².
    check: (\frac{2 \times (11 + 5)}{4})^2
  - id: mosaique
    section: convertir
    points: 2.5
    prompt: |
      Un plateau de table a une aire de 1,2 m². On le recouvre entièrement de petits carreaux de 50 cm² chacun, sans perte ni espace. Combien de carreaux faut-il ?
    right: 240 carreaux
    wrong:
      - choice: 24 carreaux
        mistake: |
          Tu as converti 1,2 m² en 12 dm². Or 1 m² = 100 dm².
      - choice: 60 carreaux
        mistake: |
          Tu as multiplié 1,2 par 50, sans convertir. On cherche combien de fois le petit carreau tient dans le plateau.
      - choice: 120 carreaux
        mistake: |
          Tu as compté un carreau par décimètre carré. Mais 50 cm², c'est la moitié de 1 dm².
    explanation: |
      1,2 m² = 120 dm². Comme 1 dm² = 100 cm², il faut 2 carreaux pour couvrir 1 dm². Il faut donc $120 \times 2 = 240$ carreaux.
    check: \frac{1,2 \times 10000}{50}
  - id: parquet
    section: aire-composee
    points: 2.5
    prompt: |
      Voici le plan d'un salon dont les murs se rencontrent à angle droit. On recouvre son sol d'un parquet à 20 € le mètre carré. Quel est le prix du parquet ?
    figure: salon
    right: 780 €
    wrong:
      - choice: 960 €
        mistake: |
          Tu as compté tout le rectangle de 8 m sur 6 m, sans enlever le coin.
      - choice: 560 €
        mistake: |
          Tu as utilisé le périmètre, 28 m. Le parquet recouvre la surface.
      - choice: 1 080 €
        mistake: |
          Tu as additionné un rectangle de 8 m sur 3 m et un autre de 5 m sur 6 m. Ils se chevauchent : une partie est comptée deux fois.
    explanation: |
      Le coin manquant mesure $8 - 5 = 3$ m sur $6 - 3 = 3$ m. L'aire du salon est $(8 \times 6) - (3 \times 3) = 39$ m². Le parquet coûte $39 \times 20 = 780$ €.
    check: (8 \times 3 + 5 \times (6 - 3)) \times 20
  - id: plan-des-piles
    section: vues
    points: 2
    prompt: |
      Voici la vue de dessus d'un assemblage. Chaque nombre indique combien de cubes sont empilés sur la case. Combien de carrés la vue de face contient-elle ?
    figure: plan-piles
    right: 9 carrés
    wrong:
      - choice: 13 carrés
        mistake: |
          C'est le nombre total de cubes. De face, ceux de devant en cachent d'autres.
      - choice: 6 carrés
        mistake: |
          C'est le nombre de carrés de la vue de dessus.
      - choice: 5 carrés
        mistake: |
          Tu n'as regardé que la rangée de devant. Les piles plus hautes de l'arrière dépassent.
    explanation: |
      De face, on voit dans chaque colonne la hauteur de la pile la plus haute : 4 à gauche, 2 au milieu et 3 à droite. La vue contient $4 + 2 + 3 = 9$ carrés.
    check: \max(4 ; 2) + \max(1 ; 2) + \max(3 ; 1)
  - id: comparer-volumes
    section: volume
    points: 2
    prompt: |
      Ces deux solides pleins sont faits de cubes de 1 cm d'arête. De combien le volume du solide 2 dépasse-t-il celui du solide 1 ?
    figure: deux-solides
    right: 7 cm³
    wrong:
      - choice: 3 cm³
        mistake: |
          Tu as comparé les cubes visibles, 19 et 16. Les cubes cachés comptent aussi.
      - choice: 1 cm³
        mistake: |
          Tu as comparé les hauteurs des deux solides, et non leurs volumes.
      - choice: 47 cm³
        mistake: |
          Tu as additionné les volumes. On cherche leur différence.
    explanation: |
      Le solide 1 a 2 étages de 10 cubes : son volume est 20 cm³. Le solide 2 a 3 étages de 9 cubes : son volume est 27 cm³. La différence est $27 - 20 = 7$ cm³.
    check: 3 \times 3 \times 3 - 5 \times 2 \times 2
  - id: completer-pave
    section: compter-cubes
    points: 2
    prompt: |
      Ces cubes sont empilés sans trou. Combien faut-il en ajouter pour obtenir un pavé plein de 4 cubes de long, 2 cubes de large et 3 cubes de haut ?
    figure: a-completer
    right: 9 cubes
    wrong:
      - choice: 15 cubes
        mistake: |
          C'est le nombre de cubes déjà posés, pas le nombre de cubes à ajouter.
      - choice: 24 cubes
        mistake: |
          C'est le nombre de cubes du pavé terminé. Une partie est déjà en place.
      - choice: 16 cubes
        mistake: |
          Tu n'as retiré qu'un cube par pile, soit 8 cubes. Il faut compter aussi les cubes du dessous.
    explanation: |
      Le pavé complet a 3 étages de 8 cubes, soit 24 cubes. À l'arrière, il y a déjà $3 + 3 + 2 + 2 = 10$ cubes et, à l'avant, $2 + 1 + 1 + 1 = 5$ cubes. Il en manque $24 - 15 = 9$.
    check: 4 \times 2 \times 3 - (3 + 3 + 2 + 2 + 2 + 1 + 1 + 1)
