triangle-centre:
  cases:
    - { side: AB, opposite: CD, P: C, Q: D }
    - { side: BC, opposite: AD, P: A, Q: D }
    - { side: AD, opposite: BC, P: C, Q: B }
  draw: { s: 4..11, a: 3..9, b: 3..9 }
  where: a != b && s < a + b - 1 && s > abs(a - b) + 1
  prompt: |
    $ABCD$ est un parallélogramme de centre $O$, avec $<<side>> = <<s>>$ cm, $AC = <<2 * a>>$ cm et $BD = <<2 * b>>$ cm. Quel est le périmètre du triangle $O<<opposite>>$ ?
  right: <<a + b + s>> cm
  wrong:
    - choice: <<2 * a + 2 * b + s>> cm
      mistake: |
        Tu as compté les diagonales entières.
    - choice: <<2 * a + s>> cm
      mistake: |
        Tu as pris deux fois la moitié de $[AC]$, mais les diagonales ne sont pas égales.
    - choice: <<a + b>> cm
      mistake: |
        Tu as oublié le côté $[<<opposite>>]$.
    - choice: <<a + 2 * b + s>> cm
      mistake: |
        Tu as oublié de prendre la moitié de $[BD]$.
  explanation: |
    $O<<P>> = <<2 * a>> \div 2 = <<a>>$ cm, $O<<Q>> = <<2 * b>> \div 2 = <<b>>$ cm et $<<opposite>> = <<side>> = <<s>>$ cm. Le périmètre est $<<a>> + <<b>> + <<s>> = <<a + b + s>>$ cm.
  check: <<2 * a>> \div 2 + <<2 * b>> \div 2 + <<s>>
menuisiere:
  - prompt: |
      Un vitrier a taillé une pièce en forme de parallélogramme. Quelle vérification lui garantit que c'est un losange ?
    right: Les diagonales sont perpendiculaires
    wrong:
      - choice: Les diagonales ont la même longueur
        mistake: |
          Tu as choisi le test du rectangle.
      - choice: Les diagonales ont le même milieu
        mistake: |
          Tu as choisi une propriété de tous les parallélogrammes.
      - choice: Deux côtés consécutifs sont perpendiculaires
        mistake: |
          Tu as placé l'angle droit entre les côtés : cela donne un rectangle.
    explanation: |
      Un parallélogramme dont les diagonales sont perpendiculaires est un losange.
  - prompt: |
      Une jardinière a tracé un massif dont les quatre côtés sont égaux. Quelle vérification lui garantit que c'est un carré ?
    right: Un de ses angles est droit
    wrong:
      - choice: Ses diagonales sont perpendiculaires
        mistake: |
          Tu as choisi une propriété de tous les losanges, même aplatis.
      - choice: Ses angles opposés sont égaux
        mistake: |
          Tu as choisi une propriété de tous les parallélogrammes.
      - choice: Ses diagonales ont le même milieu
        mistake: |
          Tu as vérifié que c'est un parallélogramme, ce qu'on savait déjà.
    explanation: |
      Avec quatre côtés égaux, le massif est un losange. S'il a un angle droit, c'est aussi un rectangle, donc un carré.
  - prompt: |
      Un carreleur a découpé une dalle rectangulaire. Quelle vérification lui garantit que c'est un carré ?
    right: Deux côtés consécutifs sont égaux
    wrong:
      - choice: Deux côtés opposés sont égaux
        mistake: |
          Tu as comparé des côtés qui sont égaux dans tous les rectangles.
      - choice: Deux angles opposés sont égaux
        mistake: |
          Tu as comparé des angles qui sont déjà droits tous les deux.
      - choice: Les deux diagonales sont égales
        mistake: |
          Tu as choisi le test du rectangle, et la dalle en est déjà un.
    explanation: |
      Un rectangle qui a deux côtés consécutifs égaux a ses quatre côtés égaux : c'est un carré.
nom-ordre:
  cases:
    - { tri: EFG, A: E, B: F, C: G, M: I, D: H }
    - { tri: JKL, A: L, B: J, C: K, M: O, D: P }
    - { tri: ABC, A: C, B: B, C: A, M: N, D: D }
  prompt: |
    $<<M>>$ est le milieu du côté $[<<B>><<C>>]$ d'un triangle $<<tri>>$. Le point $<<D>>$ est le symétrique de $<<A>>$ par rapport à $<<M>>$. Quel quadrilatère est un parallélogramme ?
  right: $<<B + A + C + D>>$
  wrong:
    - choice: $<<B + C + A + D>>$
      mistake: |
        Tu as pris $[<<B>><<C>>]$ pour un côté, alors que c'est une diagonale.
    - choice: $<<B + A + D + C>>$
      mistake: |
        Tu as écrit $<<D>>$ juste après $<<A>>$, alors que ces sommets sont opposés.
    - choice: $<<B + M + C + D>>$
      mistake: |
        Tu as pris le centre $<<M>>$ pour un sommet.
    - choice: $<<A + B + C + D>>$
      mistake: |
        Tu as fait le tour du triangle, puis ajouté $<<D>>$ : ce quadrilatère est croisé.
  explanation: |
    $[<<A>><<D>>]$ et $[<<B>><<C>>]$ ont le même milieu : ce sont les diagonales. Dans le nom, $<<A>>$ et $<<D>>$ ne se suivent donc pas.
nature-angles:
  - cases:
      - { a: 37 }
    prompt: |
      $EFGH$ est un parallélogramme de centre $O$, avec $\widehat{OEF} = <<a>>°$ et $\widehat{OFE} = <<a>>°$. Quelle est sa nature ?
    right: Un rectangle non carré
    wrong:
      - choice: Un losange non carré
        mistake: |
          Tu as déduit de ces angles égaux que les côtés de $EFGH$ sont égaux. Ce sont $[OE]$ et $[OF]$ qui le sont.
      - choice: Un carré
        mistake: |
          Tu as supposé les diagonales perpendiculaires, mais l'angle en $O$ mesure $<<180 - 2 * a>>°$.
      - choice: Ni un losange ni un rectangle
        mistake: |
          Tu n'as pas vu que $OEF$ est isocèle en $O$.
    explanation: |
      $OEF$ a deux angles égaux, donc $OE = OF$ : les diagonales sont égales, c'est un rectangle. Comme $\widehat{EOF} = <<180 - 2 * a>>°$, ce n'est pas un carré.
  - prompt: |
      $EFGH$ est un parallélogramme de centre $O$, avec $\widehat{OEF} = 45°$ et $\widehat{OFE} = 45°$. Quelle est sa nature ?
    right: Un carré
    wrong:
      - choice: Un losange non carré
        mistake: |
          Tu as trouvé l'angle droit en $O$, sans voir que $OEF$ est aussi isocèle.
      - choice: Un rectangle non carré
        mistake: |
          Tu as vu que $OEF$ est isocèle, sans calculer son angle en $O$.
      - choice: Ni un losange ni un rectangle
        mistake: |
          Tu as cherché un angle droit parmi les données. Il faut calculer l'angle en $O$.
    explanation: |
      $\widehat{EOF} = 180° - 45° - 45° = 90°$ : les diagonales sont perpendiculaires. $OEF$ est isocèle en $O$, donc elles sont aussi égales. C'est un carré.
  - cases:
      - { a: 41, b: 59 }
    prompt: |
      $EFGH$ est un parallélogramme de centre $O$, avec $\widehat{OEF} = <<a>>°$ et $\widehat{OFE} = <<b>>°$. Quelle est sa nature ?
    right: Ni un losange ni un rectangle
    wrong:
      - choice: Un losange non carré
        mistake: |
          Tu as cru l'angle en $O$ droit, mais $<<a>> + <<b>> = <<a + b>>$, et non 90.
      - choice: Un rectangle non carré
        mistake: |
          Tu as supposé $OE = OF$. Il faudrait pour cela des angles égaux en $E$ et en $F$.
      - choice: Un carré
        mistake: |
          Tu as supposé les diagonales égales et perpendiculaires. Il faudrait deux angles de $45°$.
    explanation: |
      $\widehat{EOF} = 180° - <<a>>° - <<b>>° = <<180 - a - b>>°$ : ce n'est pas un losange. $OEF$ n'est pas isocèle, donc les diagonales sont inégales : ce n'est pas un rectangle.
angle-rectangle:
  - cases:
      - { a: 34, sought: KOL }
    drawing: rectangles
    right: $<<180 - 2 * a>>°$
    wrong:
      - choice: $90°$
        mistake: |
          Tu as supposé les diagonales perpendiculaires, comme dans un losange.
      - choice: $<<180 - a>>°$
        mistake: |
          Tu n'as retiré qu'un des deux angles à la base de $KOL$.
      - choice: $<<2 * a>>°$
        mistake: |
          C'est $\widehat{LOM}$, l'angle voisin.
      - choice: $<<90 - a / 2>>°$
        mistake: |
          Tu as fait comme si $KOL$ était isocèle en $K$.
    explanation: |
      Les diagonales ont même milieu et même longueur, donc $KOL$ est isocèle en $O$. Ainsi, $\widehat{KOL} = 180° - 2 \times <<a>>° = <<180 - 2 * a>>°$.
    check: 180 - 2 \times <<a>>
  - cases:
      - { a: 29, sought: LOM }
    prompt: |
      $KLMN$ est un rectangle de centre $O$. Combien mesure $\widehat{LOM}$ ?
    drawing: rectangles
    right: $<<2 * a>>°$
    wrong:
      - choice: $<<180 - 2 * a>>°$
        mistake: |
          C'est $\widehat{KOL}$, l'angle voisin.
      - choice: $90°$
        mistake: |
          Tu as supposé les diagonales perpendiculaires, comme dans un losange.
      - choice: $<<90 - a>>°$
        mistake: |
          C'est $\widehat{OLM}$, dont le sommet est $L$.
    explanation: |
      $KOL$ est isocèle en $O$, donc $\widehat{KOL} = 180° - 2 \times <<a>>° = <<180 - 2 * a>>°$. Comme $K$, $O$ et $M$ sont alignés, $\widehat{LOM} = 180° - <<180 - 2 * a>>° = <<2 * a>>°$.
    check: 180 - (180 - <<a>> - <<a>>)
cloture:
  draw: { a: 9..28, x: 7..25 }
  where: abs(a - x) > 2
  prompt: |
    Un enclos en forme de parallélogramme a un périmètre de <<2 * (a + x)>> m. Un de ses côtés mesure <<a>> m. Combien mesure un côté qui lui est consécutif ?
  right: <<x>> m
  wrong:
    - choice: <<2 * x>> m
      mistake: |
        C'est la somme des deux côtés restants.
    - choice: <<x + a / 2>> m
      mistake: |
        Tu n'as retiré qu'un côté de <<a>> m avant de diviser par 2.
    - choice: <<(a + x) / 2>> m
      mistake: |
        Tu as divisé par 4, comme pour un losange.
    - choice: <<a + 2 * x>> m
      mistake: |
        Tu as seulement retiré <<a>> m : c'est la longueur des trois autres côtés.
  explanation: |
    Deux côtés mesurent <<a>> m. Les deux autres se partagent $<<2 * (a + x)>> - <<2 * a>> = <<2 * x>>$ m : chacun mesure <<x>> m.
  check:
    solve: 2 \times <<a>> + 2x = <<2 * (a + x)>>
seconde-hauteur:
  draw: { a: 5..20, b: 5..20, h: 3..12 }
  let:
    x: a * h / b
  where: h < b && x > 2 && whole(x) && distinct(a, b, h, x) && a * h <= 120 && whole(b * h / a, 1)
  prompt: |
    Dans le parallélogramme $ABCD$, $AB = <<a>>$ cm et $BC = <<b>>$ cm. La hauteur associée à $[AB]$ mesure <<h>> cm. Combien mesure la hauteur associée à $[BC]$ ?
  right: <<x>> cm
  wrong:
    - choice: <<b * h / a>> cm
      mistake: |
        Tu as associé la hauteur de <<h>> cm au côté de <<b>> cm.
    - choice: <<x / 2>> cm
      mistake: |
        Tu as divisé l'aire par 2, comme pour un triangle.
    - choice: <<a>> cm
      mistake: |
        Tu as pris $<<a>> \times <<b>>$ pour aire : c'est le produit des côtés.
    - choice: <<h>> cm
      mistake: |
        Tu as gardé la même hauteur, alors que la base a changé.
  explanation: |
    L'aire est $<<a>> \times <<h>> = <<a * h>>$ cm². Avec la base $[BC]$, la hauteur mesure $<<a * h>> \div <<b>> = <<x>>$ cm.
  check:
    solve: <<b>>x = <<a>> \times <<h>>
carreaux:
  cases:
    - { b: 20, h: 10, s: 12.5 }
    - { b: 25, h: 8, s: 10 }
    - { b: 40, h: 20, s: 25 }
    - { b: 25, h: 12, s: 20 }
    - { b: 50, h: 20, s: 25 }
  draw: { area: 2..12 }
  let:
    n: area * 10000 / (b * h)
  where: whole(n / 10) && whole(area * 10000 / (b * s))
  prompt: |
    Un carreau a la forme d'un parallélogramme de base <<b>> cm et de hauteur associée <<h>> cm. Son autre côté mesure <<s>> cm. Combien de carreaux faut-il pour couvrir <<area>> m², sans compter les chutes ?
  right: <<n>> carreaux
  wrong:
    - choice: <<n * h / s>> carreaux
      mistake: |
        Tu as multiplié les deux côtés pour obtenir l'aire d'un carreau.
    - choice: <<2 * n>> carreaux
      mistake: |
        Tu as divisé l'aire d'un carreau par 2.
    - choice: <<n / 10>> carreaux
      mistake: |
        Tu as compté 1 000 cm² dans un mètre carré, au lieu de 10 000.
    - choice: <<b * h>> carreaux
      when: b * h != n
      mistake: |
        C'est l'aire d'un carreau en cm², pas le nombre de carreaux.
    - choice: <<n / 100>> carreaux
      when: whole(n / 100) && n > 100
      mistake: |
        Tu as compté 100 cm² dans un mètre carré, comme pour des longueurs.
  explanation: |
    Un carreau couvre $<<b>> \times <<h>> = <<b * h>>$ cm². Comme <<area>> m² font <<area * 10000>> cm², il en faut $<<area * 10000>> \div <<b * h>> = <<n>>$.
  check: <<area>> \times 10000 \div (<<b>> \times <<h>>)
plaque:
  cases:
    - { b: 12, h: 7, s: 3 }
    - { b: 14, h: 8, s: 4 }
  let:
    rest: b * h - s * s
  prompt: |
    Dans une plaque en forme de parallélogramme, on découpe un trou carré de <<10 * s>> cm de côté. Quelle est l'aire restante ?
  drawing: plaques
  right: <<rest>> dm²
  wrong:
    - choice: <<b * h>> dm²
      mistake: |
        Tu n'as pas retiré le trou.
    - choice: <<10 * rest>> dm²
      mistake: |
        Tu as divisé les cm² par 10. Un décimètre carré vaut 100 cm².
    - choice: <<b * h / 2 - s * s>> dm²
      mistake: |
        Tu as divisé l'aire de la plaque par 2, comme pour un triangle.
    - choice: <<b * h - s>> dm²
      mistake: |
        Tu as retiré le côté du trou, au lieu de son aire.
  explanation: |
    En décimètres, la base mesure <<b>>, la hauteur <<h>> et le côté du trou <<s>>. Il reste $<<b>> \times <<h>> - <<s>> \times <<s>> = <<rest>>$ dm².
  check: (<<10 * b>> \times <<10 * h>> - <<10 * s>>^2) \div 100
champ:
  cases:
    - { b: 150, e: 60, h: 100 }
    - { b: 250, e: 140, h: 200 }
  let:
    all: b * h + e * h / 2
  drawing: champs
  right: <<all / 10000>> ha
  wrong:
    - choice: <<(b + e) * h / 10000>> ha
      mistake: |
        Tu n'as pas divisé par 2 pour le triangle.
    - choice: <<all / 1000>> ha
      mistake: |
        Tu as divisé par 1 000. Un hectare vaut 10 000 m².
    - choice: <<b * h / 10000>> ha
      mistake: |
        Tu as oublié le triangle.
    - choice: <<all / 100>> ha
      mistake: |
        Tu as divisé par 100. Un hectare est un carré de 100 m de côté, soit 10 000 m².
  explanation: |
    Le parallélogramme couvre $<<b>> \times <<h>> = <<b * h>>$ m². Le triangle, de même hauteur, couvre $<<e>> \times <<h>> \div 2 = <<e * h / 2>>$ m². Le total est <<all>> m², soit <<all / 10000>> ha.
  check: (<<b>> \times <<h>> + <<e>> \times <<h>> \div 2) \div 10000
