aretes-pyramide:
  - prompt: |
      Maya construit le squelette d'une pyramide à base carrée et celui d'un prisme droit à base triangulaire. Elle utilise une paille par arête. Combien de pailles lui faut-il en tout ?
    figure: pyramide-et-prisme
    right: 17 pailles
    wrong:
      - choice: 11 pailles
        mistake: |
          Tu as compté les sommets : 5 pour la pyramide et 6 pour le prisme.
      - choice: 10 pailles
        mistake: |
          Tu as compté les faces : 5 pour chaque solide.
      - choice: 13 pailles
        mistake: |
          Pour la pyramide, tu n'as compté que les 4 arêtes qui montent. Sa base en a 4 autres.
    explanation: |
      La pyramide a 4 arêtes autour de sa base et 4 qui montent. Le prisme en a 3 par base et 3 entre les bases. Il faut $8 + 9 = 17$ pailles.
    check: 2 \times 4 + 3 \times 3
  - prompt: |
      Maya construit le squelette d'une pyramide à base carrée et celui d'un prisme droit à base triangulaire. Elle met une boule de pâte à chaque sommet. Combien de boules lui faut-il en tout ?
    figure: pyramide-et-prisme
    right: 11 boules
    wrong:
      - choice: 17 boules
        mistake: |
          Tu as compté les arêtes : 8 pour la pyramide et 9 pour le prisme.
      - choice: 10 boules
        mistake: |
          Tu as compté les faces, ou bien oublié un sommet.
      - choice: 7 boules
        mistake: |
          Pour la pyramide, tu n'as compté que la pointe. Les 4 coins de sa base sont aussi des sommets.
    explanation: |
      La pyramide a 4 sommets à sa base et un à sa pointe. Le prisme en a 3 par base. Il faut $5 + 6 = 11$ boules.
    check: 4 + 1 + 2 \times 3
comparer-figures:
  - figure: coin-enleve
    right: Aire plus petite, même périmètre
    wrong:
      - choice: Aire plus petite, périmètre plus petit
        mistake: |
          Tu as pensé qu'enlever un morceau raccourcit le tour. Les bords du creux remplacent exactement ceux du coin.
      - choice: Même aire, même périmètre
        mistake: |
          Tu as pensé qu'un même périmètre donne la même aire. Il manque pourtant 4 carreaux.
      - choice: Même aire, périmètre plus petit
        mistake: |
          Tu as échangé l'aire, qui compte les carreaux, et le périmètre, qui mesure le tour.
    explanation: |
      L'aire passe de 15 carreaux à 11 carreaux. Les deux figures ont un périmètre de 16 côtés de carreau.
  - figure: deux-rectangles
    right: Même aire, périmètre plus grand
    wrong:
      - choice: Même aire, même périmètre
        mistake: |
          Tu as pensé qu'une même aire donne le même périmètre. Compte les côtés de carreau de chaque contour.
      - choice: Aire plus grande, périmètre plus grand
        mistake: |
          Tu as jugé l'aire d'après la longueur. La figure 2 est plus longue, mais moins haute.
      - choice: Aire plus grande, même périmètre
        mistake: |
          Tu as échangé l'aire, qui compte les carreaux, et le périmètre, qui mesure le tour.
    explanation: |
      Les deux figures ont une aire de 12 carreaux. Le périmètre passe de 14 à 16 côtés de carreau.
piece-de-puzzle:
  draw: { a: 6..8, b: 4..5 }
  drawing: puzzle-variable
  right: <<a * b>> cm²
  wrong:
    - choice: <<a * b - 2>> cm²
      mistake: |
        Tu n'as gardé que les carreaux entiers. Les morceaux de carreau comptent aussi.
    - choice: <<(a + 1) * b>> cm²
      mistake: |
        C'est l'aire du rectangle de <<a + 1>> cm sur <<b>> cm qui entoure la figure. Il contient des parties vides.
    - choice: <<a * b + 2>> cm²
      mistake: |
        Tu as compté comme entiers les quatre carreaux traversés par un arc.
    - choice: <<2 * (a + b)>> cm²
      mistake: |
        Tu as calculé le périmètre du rectangle reconstitué, pas son aire.
    - choice: <<(a - 1) * b>> cm²
      mistake: |
        Tu as laissé de côté les deux colonnes qui ont un bord arrondi.
  explanation: |
    On découpe le demi-disque qui dépasse et on le place dans le creux. On obtient un rectangle de <<a>> cm sur <<b>> cm, de même aire : $<<a>> \times <<b>> = <<a * b>>$ cm².
  check: <<a>> \times <<b>>
banderole:
  draw: { a: 1.5..6.5 by 0.5, b: 40..90 by 10 }
  let:
    m: b / 100
  prompt: |
    Une banderole rectangulaire mesure <<a>> m de long et <<b>> cm de large. Quelle est son aire ?
  right: <<a * m>> m²
  wrong:
    - choice: <<a * b>> m²
      mistake: |
        Tu as multiplié des mètres par des centimètres sans convertir.
    - choice: <<2 * (a + m)>> m²
      mistake: |
        Tu as calculé le périmètre, qui vaut <<2 * (a + m)>> m.
    - choice: <<(a * b) / 10>> m²
      mistake: |
        Tu as converti <<b>> cm en <<b / 10>> m, au lieu de <<m>> m.
    - choice: <<(a * m) / 10>> m²
      mistake: |
        Tu as converti <<b>> cm en <<m / 10>> m, au lieu de <<m>> m.
    - choice: <<a + m>> m²
      mistake: |
        Tu as additionné les deux dimensions au lieu de les multiplier.
  explanation: |
    <<b>> cm = <<m>> m. L'aire de la banderole est $<<a>> \times <<m>> = <<a * m>>$ m².
  check: <<a>> \times \frac{<<b>>}{100}
perimetre-vers-aire:
  draw: { a: 6..17, b: 2..9 }
  let:
    c: (a + b) / 2
  where: whole(c) && a > b && c > 4 && c < 13
  prompt: |
    Un carré a le même périmètre qu'un rectangle de <<a>> cm sur <<b>> cm. Quelle est l'aire de ce carré ?
  right: <<c * c>> cm²
  wrong:
    - choice: <<a * b>> cm²
      mistake: |
        C'est l'aire du rectangle. Deux figures de même périmètre n'ont pas forcément la même aire.
    - choice: <<4 * c>> cm²
      mistake: |
        Tu as donné le périmètre. Il sert à trouver le côté du carré, puis son aire.
    - choice: <<(c * c) / 4>> cm²
      when: whole(c / 2)
      mistake: |
        Tu as pris $<<a>> + <<b>> = <<a + b>>$ pour le périmètre. Ce n'est que la moitié du tour.
    - choice: <<4 * c * c>> cm²
      mistake: |
        Tu as divisé le périmètre par 2 pour trouver le côté. Un carré a 4 côtés.
    - choice: <<c>> cm²
      mistake: |
        Tu as trouvé le côté du carré. Il reste à calculer son aire.
  explanation: |
    Le périmètre est $2 \times (<<a>> + <<b>>) = <<4 * c>>$ cm. Le côté du carré mesure $<<4 * c>> \div 4 = <<c>>$ cm. Son aire est $<<c>> \times <<c>> = <<c * c>>$ cm².
  check: (\frac{2 \times (<<a>> + <<b>>)}{4})^2
mosaique:
  draw: { a: [0.6, 0.7, 0.8, 0.9, 1.1, 1.3, 1.4, 1.5, 1.6], b: [20, 25, 50] }
  let:
    k: 100 / b
    n: 100 * a * k
  prompt: |
    Un plateau de table a une aire de <<a>> m². On le recouvre entièrement de petits carreaux de <<b>> cm² chacun, sans perte ni espace. Combien de carreaux faut-il ?
  right: <<n>> carreaux
  wrong:
    - choice: <<n / 10>> carreaux
      mistake: |
        Tu as converti <<a>> m² en <<10 * a>> dm². Or 1 m² = 100 dm².
    - choice: <<a * b>> carreaux
      when: whole(a * b)
      mistake: |
        Tu as multiplié <<a>> par <<b>>, sans convertir. On cherche combien de fois le petit carreau tient dans le plateau.
    - choice: <<100 * a>> carreaux
      mistake: |
        Tu as compté un carreau par décimètre carré. Il en faut <<k>>.
    - choice: <<10000 * a>> carreaux
      mistake: |
        C'est l'aire du plateau en centimètres carrés. Il reste à diviser par <<b>>.
  explanation: |
    <<a>> m² = <<100 * a>> dm². Comme 1 dm² = 100 cm², il faut <<k>> carreaux pour couvrir 1 dm². Il faut donc $<<100 * a>> \times <<k>> = <<n>>$ carreaux.
  check: \frac{<<a>> \times 10000}{<<b>>}
parquet:
  draw: { a: [7, 9], b: 5..6, c: 3..5, d: 2..3, cost: [20, 30] }
  let:
    area: a * b - (a - c) * (b - d)
  prompt: |
    Voici le plan d'un salon dont les murs se rencontrent à angle droit. On recouvre son sol d'un parquet à <<cost>> € le mètre carré. Quel est le prix du parquet ?
  drawing: salon-variable
  right: <<area * cost>> €
  wrong:
    - choice: <<a * b * cost>> €
      mistake: |
        Tu as compté tout le rectangle de <<a>> m sur <<b>> m, sans enlever le coin.
    - choice: <<2 * (a + b) * cost>> €
      mistake: |
        Tu as utilisé le périmètre, <<2 * (a + b)>> m. Le parquet recouvre la surface.
    - choice: <<(a * d + b * c) * cost>> €
      mistake: |
        Tu as additionné un rectangle de <<a>> m sur <<d>> m et un autre de <<c>> m sur <<b>> m. Une partie est comptée deux fois.
    - choice: <<a * d * cost>> €
      mistake: |
        Tu n'as compté que le rectangle du bas, de <<a>> m sur <<d>> m.
  explanation: |
    Le coin manquant mesure $<<a>> - <<c>> = <<a - c>>$ m sur $<<b>> - <<d>> = <<b - d>>$ m. L'aire du salon est $(<<a>> \times <<b>>) - (<<a - c>> \times <<b - d>>) = <<area>>$ m². Le parquet coûte $<<area>> \times <<cost>> = <<area * cost>>$ €.
  check: (<<a>> \times <<d>> + <<c>> \times (<<b>> - <<d>>)) \times <<cost>>
plan-des-piles:
  cases:
    - { back: [2, 5, 3], front: [4, 1, 2] }
    - { back: [3, 4, 1], front: [2, 3, 3] }
  let:
    seen: back.map((h, x) => max(h, front[x]))
  drawing: plan-piles-variable
  right: <<sum(seen)>> carrés
  wrong:
    - choice: <<sum(front)>> carrés
      mistake: |
        Tu n'as regardé que la rangée de devant. Les piles plus hautes de l'arrière dépassent.
    - choice: <<sum(back) + sum(front)>> carrés
      mistake: |
        C'est le nombre total de cubes. De face, ceux de devant en cachent d'autres.
    - choice: 6 carrés
      mistake: |
        C'est le nombre de carrés de la vue de dessus.
    - choice: <<max(...back) + max(...front)>> carrés
      mistake: |
        Tu as pris la plus haute pile de chaque rangée : c'est la vue de côté.
  explanation: |
    De face, on voit dans chaque colonne la hauteur de la pile la plus haute : <<seen[0]>> à gauche, <<seen[1]>> au milieu et <<seen[2]>> à droite. La vue contient $<<list(seen, ' + ')>> = <<sum(seen)>>$ carrés.
  check:
    python: print(sum(map(max, <<back>>, <<front>>)))
comparer-volumes:
  draw: { a: 4..5, b: 2..3, h: 2..3, c: 3..4 }
  let:
    v: a * b * h
    w: c ** 3
    seen1: v - (a - 1) * (b - 1) * (h - 1)
    seen2: w - (c - 1) ** 3
  where: w > v && c > h && v != 20
  drawing: deux-solides-variable
  right: <<w - v>> cm³
  wrong:
    - choice: <<w + v>> cm³
      mistake: |
        Tu as additionné les volumes. On cherche leur différence.
    - choice: <<seen2 - seen1>> cm³
      when: seen2 > seen1
      mistake: |
        Tu as comparé les cubes visibles, <<seen2>> et <<seen1>>. Les cubes cachés comptent aussi.
    - choice: <<c - h>> cm³
      mistake: |
        Tu as comparé les hauteurs des deux solides, et non leurs volumes.
    - choice: <<w>> cm³
      mistake: |
        C'est le volume du solide 2. Il reste à enlever celui du solide 1.
    - choice: <<v>> cm³
      mistake: |
        C'est le volume du solide 1, pas l'écart entre les deux.
  explanation: |
    Le solide 1 a <<h>> étages de <<a * b>> cubes : son volume est <<v>> cm³. Le solide 2 a <<c>> étages de <<c * c>> cubes : son volume est <<w>> cm³. La différence est $<<w>> - <<v>> = <<w - v>>$ cm³.
  check: <<c>> \times <<c>> \times <<c>> - <<a>> \times <<b>> \times <<h>>
completer-pave:
  cases:
    - { a: 5, h: 3, rows: [[3, 3, 3, 2, 2], [2, 2, 2, 1, 1]] }
    - { a: 3, h: 4, rows: [[4, 3, 2], [2, 1, 1]] }
    - { a: 4, h: 4, rows: [[4, 4, 3, 2], [3, 2, 1, 1]] }
  let:
    n: sum(rows.flat())
    v: 2 * a * h
  prompt: |
    Ces cubes sont empilés sans trou. Combien faut-il en ajouter pour obtenir un pavé plein de <<a>> cubes de long, 2 cubes de large et <<h>> cubes de haut ?
  drawing: piles
  right: <<v - n>> cubes
  wrong:
    - choice: <<n>> cubes
      mistake: |
        C'est le nombre de cubes déjà posés, pas le nombre de cubes à ajouter.
    - choice: <<v>> cubes
      mistake: |
        C'est le nombre de cubes du pavé terminé. Une partie est déjà en place.
    - choice: <<v - 2 * a>> cubes
      mistake: |
        Tu n'as retiré qu'un cube par pile, soit <<2 * a>> cubes. Il faut compter aussi les cubes du dessous.
    - choice: <<a * h - sum(rows[1])>> cubes
      mistake: |
        Tu n'as complété que la rangée de devant.
  explanation: |
    Le pavé complet a <<h>> étages de <<2 * a>> cubes, soit <<v>> cubes. Il y a déjà <<sum(rows[0])>> cubes à l'arrière et <<sum(rows[1])>> à l'avant. Il en manque $<<v>> - <<n>> = <<v - n>>$.
  check: <<a>> \times 2 \times <<h>> - (<<list(rows.flat(), ' + ')>>)
