nom-solide:
  - figure: solide-pointu
    right: Une pyramide
    wrong:
      - choice: Un prisme droit
        mistake: |
          Tu as vu une base polygonale. Mais un prisme a deux bases, et pas de pointe.
      - choice: Un cône
        mistake: |
          Tu as remarqué la pointe. Mais la base d'un cône est un disque.
      - choice: Un pavé droit
        mistake: |
          Tu as vu des faces planes. Mais celles d'un pavé sont toutes des rectangles.
    explanation: |
      Sa base est un polygone, et ses autres faces sont des triangles de même sommet. C'est une pyramide.
  - figure: solide-arrondi
    right: Un cylindre
    wrong:
      - choice: Un cône
        mistake: |
          Tu as remarqué un disque. Mais un cône n'en a qu'un, et finit en pointe.
      - choice: Un prisme droit
        mistake: |
          Tu as vu deux bases superposables. Mais celles d'un prisme sont des polygones.
      - choice: Une boule
        mistake: |
          Tu as vu une surface arrondie. Mais une boule n'a aucune face plane.
    explanation: |
      Ce solide a pour bases deux disques superposables. C'est un cylindre.
compter-carreaux:
  draw: { width: 5..6, walls: 1..3, roof: 1..2 }
  let:
    n: width * walls + roof * (width - roof - 1)
    area: n + roof
  drawing: maison-variable
  right: <<area>> carreaux
  wrong:
    - choice: <<n + 2 * roof>> carreaux
      mistake: |
        Tu as compté chaque demi-carreau comme un carreau entier.
    - choice: <<n>> carreaux
      mistake: |
        Tu as laissé de côté les demi-carreaux du toit.
    - choice: <<width * (walls + roof)>> carreaux
      when: roof > 1
      mistake: |
        C'est l'aire du rectangle qui entoure la figure. Ses deux coins du haut sont vides.
    - choice: <<width * walls>> carreaux
      mistake: |
        Tu as compté le rectangle du bas, en oubliant le toit.
  explanation: |
    Il y a <<n>> carreaux entiers et <<2 * roof>> demi-carreaux, qui font <<roof>> <<plural(roof, 'carreau', 'carreaux')>>. L'aire est de <<area>> carreaux.
  check: <<width>> \times (<<walls>> + <<roof>>) - <<roof>> \times <<roof>>
aire-rectangle:
  draw: { a: 7..12, b: 3..7 }
  where: a > b && a * b != 48
  prompt: |
    Quelle est l'aire d'un rectangle de <<a>> cm sur <<b>> cm ?
  right: <<a * b>> cm²
  wrong:
    - choice: <<2 * (a + b)>> cm²
      mistake: |
        Tu as additionné les quatre côtés : c'est le calcul du périmètre.
    - choice: <<a + b>> cm²
      mistake: |
        Tu as additionné les deux dimensions au lieu de les multiplier.
    - choice: <<2 * a * b>> cm²
      mistake: |
        Tu as doublé le produit. Le « fois 2 » appartient à la formule du périmètre.
    - choice: <<a * (b - 1)>> cm²
      mistake: |
        Tu as pris la ligne voisine dans la table : c'est <<a>> fois <<b - 1>>.
  explanation: |
    On multiplie la longueur par la largeur : $<<a>> \times <<b>> = <<a * b>>$. L'aire est <<a * b>> cm².
  check: <<a>> \times <<b>>
aire-carre:
  - draw: { a: [5, 6, 7, 8, 11] }
    prompt: |
      On recouvre de gazon tout un jardin carré de <<a>> m de côté. Quelle quantité de gazon faut-il ?
    right: <<a * a>> m²
    wrong:
      - choice: <<4 * a>> m²
        mistake: |
          Tu as calculé 4 fois <<a>>, la longueur du tour. Le gazon recouvre l'intérieur.
      - choice: <<2 * a>> m²
        mistake: |
          Tu as calculé <<a>> plus <<a>>, au lieu de <<a>> fois <<a>>.
      - choice: <<a>> m²
        mistake: |
          Tu as gardé le côté. Ce carré contient <<a>> rangées de <<a>> m², pas une seule.
    explanation: |
      On cherche l'aire du carré : $<<a>> \times <<a>> = <<a * a>>$. Il faut <<a * a>> m² de gazon.
    check: <<a>> \times <<a>>
  - draw: { a: 6..8 }
    prompt: |
      On pose une bordure tout autour d'un jardin carré de <<a>> m de côté. Combien en faut-il ?
    right: <<4 * a>> m
    wrong:
      - choice: <<a * a>> m²
        mistake: |
          Tu as calculé l'aire. La bordure suit seulement le tour.
      - choice: <<2 * a>> m
        mistake: |
          Tu n'as compté que deux côtés sur les quatre.
      - choice: <<a + 4>> m
        mistake: |
          Tu as ajouté 4 au lieu de multiplier par 4.
    explanation: |
      La bordure suit le tour, donc on cherche le périmètre : $4 \times <<a>> = <<4 * a>>$. Il en faut <<4 * a>> m.
    check: 4 \times <<a>>
metres-carres:
  - draw: { a: [3, 4, 6, 9, 12] }
    prompt: |
      Un tapis a une aire de <<a>> m². Combien cela fait-il de décimètres carrés ?
    right: <<100 * a>> dm²
    wrong:
      - choice: <<10 * a>> dm²
        mistake: |
          Tu as multiplié par 10, comme pour les longueurs. Un mètre carré contient 10 rangées de 10 dm².
      - choice: <<a / 100>> dm²
        mistake: |
          Tu as divisé par 100. Le décimètre carré est plus petit : il en faut davantage.
      - choice: <<10000 * a>> dm²
        mistake: |
          Tu as multiplié deux fois par 100, ce qui donne des centimètres carrés.
      - choice: <<a / 10>> dm²
        mistake: |
          Tu as divisé par 10 à cause de « déci ». Un mètre carré contient 100 dm².
    explanation: |
      Un mètre carré contient 100 décimètres carrés. On calcule $<<a>> \times 100 = <<100 * a>>$.
    check: <<a>> \times 10 \times 10
  - draw: { a: 300..900 by 100 }
    prompt: |
      Une feuille a une aire de <<a>> cm². Combien cela fait-il de décimètres carrés ?
    right: <<a / 100>> dm²
    wrong:
      - choice: <<a / 10>> dm²
        mistake: |
          Tu as divisé par 10, comme pour les longueurs. Un décimètre carré contient 100 cm².
      - choice: <<a * 100>> dm²
        mistake: |
          Tu as multiplié par 100. Le décimètre carré est plus grand : il en faut moins.
      - choice: <<a * 10>> dm²
        mistake: |
          Tu as multiplié par 10. Il faut grouper les centimètres carrés par 100.
      - choice: <<a / 10000>> dm²
        mistake: |
          Tu as divisé deux fois par 100, ce qui donne des mètres carrés.
    explanation: |
      Il faut 100 centimètres carrés pour faire un décimètre carré. On calcule $<<a>> \div 100 = <<a / 100>>$.
    check: <<a>> \div 100
volume-pave:
  draw: { a: 3..5, b: 2..4, h: 2..4 }
  let:
    v: a * b * h
    hidden: (a - 1) * (b - 1) * (h - 1)
  where: a > b && v != 24
  drawing: pave-variable
  right: <<v>> cm³
  wrong:
    - choice: <<v - hidden>> cm³
      mistake: |
        Tu n'as compté que les cubes visibles. Il y en a <<hidden>> autres, cachés.
    - choice: <<a * b + a * h + b * h>> cm³
      mistake: |
        Tu as compté les carrés visibles. Or un même cube peut montrer plusieurs faces, ou aucune.
    - choice: <<a * b>> cm³
      mistake: |
        C'est le volume d'un seul étage. Il y en a <<h>>.
    - choice: <<a + b + h>> cm³
      mistake: |
        Tu as additionné les trois dimensions. Compte les cubes d'un étage, puis les étages.
  explanation: |
    Un étage contient <<b>> rangées de <<a>> cubes, soit <<a * b>> cubes. Avec <<h>> étages, cela fait <<v>> cubes, donc <<v>> cm³.
  check: <<a>> \times <<b>> \times <<h>>
meme-aire:
  - draw: { a: [8, 32, 50] }
    prompt: |
      Les deux moitiés de ce carré font <<a>> cm² chacune. On les assemble en un grand triangle. Quelle est son aire ?
    figure: carre-coupe
    right: <<2 * a>> cm²
    wrong:
      - choice: <<a>> cm²
        mistake: |
          C'est l'aire d'un seul morceau. Le grand triangle contient les deux.
      - choice: <<a / 2>> cm²
        mistake: |
          Tu as partagé en deux une aire qui est déjà celle d'une moitié.
      - choice: <<4 * a>> cm²
        mistake: |
          Tu as compté les quatre triangles du dessin. Ce sont les deux mêmes morceaux, déplacés.
    explanation: |
      Le grand triangle contient les deux morceaux de <<a>> cm². Son aire vaut <<2 * a>> cm², comme celle du carré.
    check: 2 \times <<a>>
  - draw: { a: [16, 64, 100] }
    prompt: |
      Ce grand triangle de <<a>> cm² est fait des deux moitiés d'un carré. Quelle était l'aire du carré ?
    figure: carre-coupe
    right: <<a>> cm²
    wrong:
      - choice: <<a / 2>> cm²
        mistake: |
          C'est l'aire d'un seul morceau. Le carré contenait les deux.
      - choice: <<2 * a>> cm²
        mistake: |
          Tu as doublé, mais le grand triangle contient déjà les deux morceaux.
      - choice: <<4 * a>> cm²
        mistake: |
          Tu as multiplié par 4, comme pour le périmètre d'un carré.
    explanation: |
      Les deux figures sont faites des mêmes morceaux. Elles ont donc la même aire : <<a>> cm².
    check: 2 \times \frac{<<a>>}{2}
vue-de-face:
  - cases:
      - { back: [2, 3, 1], front: [1, 1, 0], order: [face, droite, dessus, derriere] }
    drawing: quatre-vues
    right: Le dessin 1
    wrong:
      - choice: Le dessin 4
        mistake: |
          La pile la plus basse y est à gauche : c'est ce que l'on verrait de derrière.
      - choice: Le dessin 3
        mistake: |
          Ce dessin montre les cases occupées au sol : c'est la vue de dessus.
      - choice: Le dessin 2
        mistake: |
          Ce dessin n'a que deux colonnes : c'est la vue de droite.
    explanation: |
      De face, les colonnes sont hautes de 2 cubes, 3 cubes et 1 cube, de gauche à droite. C'est le dessin 1.
  - cases:
      - { back: [3, 2, 2], front: [1, 0, 0], order: [derriere, face, droite, dessus] }
    prompt: |
      Quel dessin est la vue de dessus de cet assemblage ?
    drawing: quatre-vues
    right: Le dessin 4
    wrong:
      - choice: Le dessin 2
        mistake: |
          Ce dessin montre la hauteur des piles : c'est la vue de face.
      - choice: Le dessin 1
        mistake: |
          C'est la vue de derrière. De dessus, on ne voit pas la hauteur des piles.
      - choice: Le dessin 3
        mistake: |
          Ce dessin n'a que deux colonnes : c'est la vue de droite.
    explanation: |
      De dessus, on voit un carré par pile : trois à l'arrière, et un à l'avant, à gauche. C'est le dessin 4.
cubes-caches:
  cases:
    - { rows: [[3, 3, 2], [2, 1, 1], [1, 0, 0]] }
    - { rows: [[3, 2, 2], [2, 2, 1], [1, 1, 0]] }
  let:
    piles: rows.flat().filter(Boolean)
    n: sum(piles)
    low: piles.length
    top: piles.filter((h) => h == 3).length
  drawing: piles
  right: <<n>> cm³
  wrong:
    - choice: <<low>> cm³
      mistake: |
        Tu n'as compté qu'un cube par pile. Certaines piles en contiennent deux ou trois.
    - choice: 27 cm³
      mistake: |
        Ce serait le volume d'un grand cube complet. Ici, les étages ne sont pas remplis.
    - choice: <<n - low>> cm³
      mistake: |
        Tu as oublié l'étage du bas, qui porte les deux autres.
    - choice: <<n - top>> cm³
      mistake: |
        Tu as oublié <<counted(top, 'cube')>>. Compte étage par étage, avec les cubes cachés.
  explanation: |
    L'étage du haut contient <<counted(top, 'cube')>>, celui du milieu <<n - low - top>> cubes et celui du bas <<low>> cubes. Cela fait <<n>> cm³.
  check: <<list(piles, ' + ')>>
carton-troue:
  draw: { a: 9..12, b: 8..9, c: [3, 5] }
  where: a > b
  prompt: |
    Dans un carton rectangulaire de <<a>> cm sur <<b>> cm, on découpe un carré de <<c>> cm de côté. Quelle aire reste-t-il ?
  drawing: carton-variable
  right: <<a * b - c * c>> cm²
  wrong:
    - choice: <<a * b - c>> cm²
      mistake: |
        Tu as enlevé <<c>>, le côté du carré. Son aire vaut <<c>> fois <<c>>.
    - choice: <<a * b + c * c>> cm²
      mistake: |
        Tu as ajouté l'aire du carré, alors qu'on l'enlève.
    - choice: <<a * b - 4 * c>> cm²
      mistake: |
        Tu as enlevé <<4 * c>>, le périmètre du carré, au lieu de son aire.
    - choice: <<a * b>> cm²
      mistake: |
        C'est l'aire du carton entier. Il reste à enlever le carré.
  explanation: |
    Le rectangle a une aire de <<a * b>> cm² et le carré une aire de <<c * c>> cm². On soustrait : il reste <<a * b - c * c>> cm².
  check: <<a>> \times <<b>> - <<c>> \times <<c>>
