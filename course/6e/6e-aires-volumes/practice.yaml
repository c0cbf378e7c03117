calculator: false
questions:
  - id: nom-solide
    section: solides
    prompt: |
      Comment s'appelle ce solide ?
    figure: tente
    right: Un prisme droit
    wrong:
      - choice: Une pyramide
        mistake: |
          Tu as remarqué les triangles. Mais dans une pyramide, ils se rejoignent tous en un même sommet.
      - choice: Un pavé droit
        mistake: |
          Il y a bien des rectangles, mais un pavé droit n'a aucune face triangulaire.
      - choice: Un cône
        mistake: |
          Un cône a pour base un disque. Ici, aucun bord n'est arrondi.
    explanation: |
      Ce solide a deux bases triangulaires superposables, reliées par trois rectangles. C'est un prisme droit.
  - id: compter-carreaux
    section: aire
    prompt: |
      Quelle est l'aire de cette figure, en carreaux ?
    figure: maison
    right: 12 carreaux
    wrong:
      - choice: 14 carreaux
        mistake: |
          Tu as compté chaque demi-carreau comme un carreau entier.
      - choice: 10 carreaux
        mistake: |
          Tu as laissé de côté les demi-carreaux du toit.
      - choice: 16 carreaux
        mistake: |
          C'est l'aire du grand carré qui entoure la figure. Ses deux coins du haut sont vides.
    explanation: |
      La figure contient 10 carreaux entiers et 4 demi-carreaux, qui font 2 carreaux. Son aire est de 12 carreaux.
    check: 4 \times 2 + \frac{4 \times 2}{2}
  - id: aire-rectangle
    section: rectangle
    prompt: |
      Quelle est l'aire d'un rectangle de 8 cm sur 6 cm ?
    right: 48 cm²
    wrong:
      - choice: 28 cm²
        mistake: |
          Tu as additionné les quatre côtés : c'est le calcul du périmètre.
      - choice: 14 cm²
        mistake: |
          Tu as additionné les deux dimensions au lieu de les multiplier.
      - choice: 96 cm²
        mistake: |
          Tu as doublé le produit. Le « fois 2 » appartient à la formule du périmètre.
    explanation: |
      On multiplie la longueur par la largeur : $8 \times 6 = 48$. L'aire est 48 cm².
    check: 8 \times 6
  - id: aire-carre
    section: aire-et-perimetre
    prompt: |
      On recouvre de gazon tout un jardin carré de 9 m de côté. Quelle quantité de gazon faut-il ?
    right: 81 m²
    wrong:
      - choice: 36 m²
        mistake: |
          Tu as calculé 4 fois 9, la longueur du tour. Le gazon recouvre l'intérieur.
      - choice: 18 m²
        mistake: |
          Tu as calculé 9 plus 9, au lieu de 9 fois 9.
      - choice: 9 m²
        mistake: |
          Tu as gardé le nombre du côté. Le carré contient 9 rangées de 9 m², pas une seule.
    explanation: |
      Le gazon recouvre la surface, donc on cherche l'aire du carré : $9 \times 9 = 81$. Il faut 81 m² de gazon.
    check: 9 \times 9
  - id: metres-carres
    section: convertir
    prompt: |
      Une voile a une aire de 7 m². Combien cela fait-il de décimètres carrés ?
    right: 700 dm²
    wrong:
      - choice: 70 dm²
        mistake: |
          Tu as multiplié par 10, comme pour des longueurs. Un mètre carré contient 10 rangées de 10 dm².
      - choice: 0,07 dm²
        mistake: |
          Tu as divisé par 100. Le décimètre carré est plus petit : il en faut davantage.
      - choice: 70 000 dm²
        mistake: |
          Tu as multiplié deux fois par 100, ce qui donne des centimètres carrés.
    explanation: |
      Un mètre carré contient 100 décimètres carrés. On calcule $7 \times 100 = 700$. L'aire de la voile est 700 dm².
    check: 7 \times 10 \times 10
  - id: volume-pave
    section: volume
    prompt: |
      Ce pavé plein est fait de cubes de 1 cm d'arête. Quel est son volume ?
    figure: pave
    right: 24 cm³
    wrong:
      - choice: 18 cm³
        mistake: |
          Tu n'as compté que les cubes visibles. Six autres sont cachés à l'étage du bas.
      - choice: 26 cm³
        mistake: |
          Tu as compté les carrés visibles. Or un même cube peut montrer plusieurs faces.
      - choice: 12 cm³
        mistake: |
          C'est le volume d'un seul étage. Il y en a deux.
    explanation: |
      Un étage contient 3 rangées de 4 cubes, soit 12 cubes. Avec 2 étages, cela fait 24 cubes. Le volume est 24 cm³.
    check: 4 \times 3 \times 2
  - id: meme-aire
    section: decouper
    prompt: |
      On coupe un carré de 36 cm² en deux triangles. On les assemble, sans les superposer, en un grand triangle. Quelle est son aire ?
    figure: carre-coupe
    right: 36 cm²
    wrong:
      - choice: 18 cm²
        mistake: |
          C'est l'aire d'un seul morceau. Le grand triangle contient les deux.
      - choice: 72 cm²
        mistake: |
          Tu as doublé l'aire. Chacun des deux morceaux ne mesure que la moitié de 36 cm².
      - choice: 27 cm²
        mistake: |
          Tu as enlevé un quart de l'aire en passant de 4 côtés à 3. Pourtant, aucun morceau n'a disparu.
    explanation: |
      On a gardé tous les morceaux, sans les superposer. La forme a changé, mais pas l'aire : elle vaut toujours 36 cm².
    check: 2 \times \frac{36}{2}
  - id: vue-de-face
    section: vues
    prompt: |
      Quel dessin est la vue de face de cet assemblage ?
    figure: choisir-vue
    right: Le dessin 3
    wrong:
      - choice: Le dessin 1
        mistake: |
          Ce dessin montre les cases occupées au sol : c'est la vue de dessus.
      - choice: Le dessin 2
        mistake: |
          La haute pile y est à droite : c'est ce que l'on verrait de derrière.
      - choice: Le dessin 4
        mistake: |
          Ce dessin n'a que deux colonnes : c'est la vue de droite.
    explanation: |
      De face, on voit trois colonnes. De gauche à droite, elles sont hautes de 3 cubes, 2 cubes et 1 cube. C'est le dessin 3.
    unchecked: read on the figure
  - id: cubes-caches
    section: compter-cubes
    prompt: |
      Ces cubes de 1 cm d'arête sont empilés sans trou. Quel est le volume de l'assemblage ?
    figure: coin
    right: 10 cm³
    wrong:
      - choice: 6 cm³
        mistake: |
          Tu n'as compté qu'un cube par pile. Certaines piles en contiennent deux ou trois.
      - choice: 27 cm³
        mistake: |
          Ce serait le volume d'un grand cube complet. Ici, les étages ne sont pas remplis.
      - choice: 9 cm³
        mistake: |
          Il te manque un cube caché : la pile du coin en contient trois.
    explanation: |
      L'étage du haut contient 1 cube, celui du milieu 3 cubes et celui du bas 6 cubes. Cela fait 10 cubes, donc 10 cm³.
    check: 3 + 2 + 1 + 2 + 1 + 1
  - id: carton-troue
    section: aire-composee
    prompt: |
      Dans un carton rectangulaire de 10 cm sur 7 cm, on découpe un carré de 3 cm de côté. Quelle aire de carton reste-t-il ?
    figure: carton
    right: 61 cm²
    wrong:
      - choice: 79 cm²
        mistake: |
          Tu as ajouté l'aire du carré, alors qu'on l'enlève.
      - choice: 58 cm²
        mistake: |
          Tu as enlevé 12, le périmètre du carré, au lieu de son aire.
      - choice: 67 cm²
        mistake: |
          Tu as enlevé 3, le côté du carré. Son aire vaut 3 fois 3.
    explanation: |
      Le rectangle a une aire de 70 cm² et le carré une aire de 9 cm². On soustrait : il reste 61 cm².
    check: 10 \times 7 - 3 \times 3
