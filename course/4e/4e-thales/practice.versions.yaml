rapport-photo:
  - draw: { a: [15, 20, 25, 30], k: [0.2, 0.4, 0.8] }
    let:
      b: a * k
    prompt: |
      Une photo de <<a>> cm de large est réduite : sa largeur passe à <<b>> cm. Quel est le rapport de réduction ?
    right: $<<k>>$
    wrong:
      - choice: $<<1 / k>>$
        mistake: |
          Tu as divisé dans le mauvais sens. Le rapport d'une réduction est inférieur à 1.
      - choice: $<<a - b>>$
        mistake: |
          Tu as soustrait les largeurs. Le rapport est un quotient.
      - choice: $<<1 - k>>$
        mistake: |
          C'est la part de la largeur qui a disparu, et non celle qui reste.
    explanation: |
      On divise la nouvelle longueur par celle de départ : $<<b>> \div <<a>> = <<k>>$. Toutes les longueurs sont multipliées par <<k>>.
    check: <<b>>/<<a>>
  - draw: { a: [6, 8, 10], k: [2.5] }
    let:
      b: a * k
    prompt: |
      Une photo de <<a>> cm de large est agrandie : sa largeur passe à <<b>> cm. Quel est le rapport d'agrandissement ?
    right: $<<k>>$
    wrong:
      - choice: $<<1 / k>>$
        mistake: |
          Tu as divisé dans le mauvais sens. Le rapport d'un agrandissement est supérieur à 1.
      - choice: $<<b - a>>$
        mistake: |
          Tu as soustrait les largeurs. Le rapport est un quotient.
      - choice: $<<k - 1>>$
        mistake: |
          Tu n'as divisé que la largeur ajoutée, au lieu de la nouvelle largeur entière.
    explanation: |
      On divise la nouvelle longueur par celle de départ : $<<b>> \div <<a>> = <<k>>$. Toutes les longueurs sont multipliées par <<k>>.
    check: <<b>>/<<a>>
angle-agrandi:
  - draw: { angle: [36, 40], side: [5, 7] }
    prompt: |
      Un triangle a un côté de <<side>> cm et un angle de $<<angle>>°$. Que deviennent-ils dans un agrandissement de rapport 2 ?
    right: <<2 * side>> cm et $<<angle>>°$
    wrong:
      - choice: <<2 * side>> cm et $<<2 * angle>>°$
        mistake: |
          Tu as multiplié l'angle par 2, comme une longueur.
      - choice: <<side + 2>> cm et $<<angle>>°$
        mistake: |
          Tu as ajouté 2 à la longueur, au lieu de la multiplier par 2.
      - choice: <<side + 2>> cm et $<<angle + 2>>°$
        mistake: |
          Tu as ajouté 2 partout. La longueur est multipliée par 2, et l'angle ne change pas.
    explanation: |
      Le côté est deux fois plus long : <<2 * side>> cm. Un agrandissement conserve la forme, donc l'angle mesure toujours $<<angle>>°$.
  - draw: { angle: [45, 54], side: [12, 15] }
    prompt: |
      Un triangle a un côté de <<side>> cm et un angle de $<<angle>>°$. Que deviennent-ils dans une réduction de rapport $\frac{1}{3}$ ?
    right: <<side / 3>> cm et $<<angle>>°$
    wrong:
      - choice: <<side / 3>> cm et $<<angle / 3>>°$
        mistake: |
          Tu as divisé l'angle par 3, alors qu'il ne dépend pas de la taille du triangle.
      - choice: <<2 * side / 3>> cm et $<<angle>>°$
        mistake: |
          Tu as retiré un tiers du côté. Il faut en garder un tiers.
      - choice: <<2 * side / 3>> cm et $<<2 * angle / 3>>°$
        mistake: |
          Tu as retiré un tiers partout. On garde un tiers du côté, et l'angle ne change pas.
    explanation: |
      Le côté est trois fois plus court : <<side / 3>> cm. Une réduction conserve la forme, donc l'angle mesure toujours $<<angle>>°$.
quotient-egal:
  - cases:
      - { names: KLMUV, turn: 120 }
    prompt: |
      Sur la figure, les droites $(UV)$ et $(LM)$ sont parallèles. Quel quotient est égal à $\frac{KM}{KV}$ ?
    drawing: paralleles
    right: $\frac{KL}{KU}$
    wrong:
      - choice: $\frac{KU}{KL}$
        mistake: |
          Tu as mis le petit triangle en haut, alors que $KM$ appartient au grand.
      - choice: $\frac{KL}{UL}$
        mistake: |
          Tu as pris le morceau $[UL]$, qui n'est pas un côté du petit triangle.
      - choice: $\frac{KU}{UL}$
        mistake: |
          Tu as comparé les deux morceaux de $[KL]$. Il faut un côté de chaque triangle.
    explanation: |
      Le grand triangle $KLM$ fournit les numérateurs, et le petit les dénominateurs. Le côté $[KL]$ correspond au côté $[KU]$.
  - cases:
      - { names: DEFIJ, turn: 20 }
    prompt: |
      Sur la figure, les droites $(IJ)$ et $(EF)$ sont parallèles. Quel quotient est égal à $\frac{DJ}{DF}$ ?
    drawing: paralleles
    right: $\frac{IJ}{EF}$
    wrong:
      - choice: $\frac{DI}{IE}$
        mistake: |
          Tu as pris le morceau $[IE]$ à la place du côté entier $[DE]$.
      - choice: $\frac{EF}{IJ}$
        mistake: |
          Tu as mis le grand triangle en haut, alors que $DJ$ appartient au petit.
      - choice: $\frac{DI}{DF}$
        mistake: |
          Tu as associé $[DI]$ à $[DF]$, alors que $I$ est sur $[DE]$.
    explanation: |
      Le petit triangle $DIJ$ fournit les numérateurs, et le grand les dénominateurs. Le côté $[IJ]$ correspond au côté $[EF]$.
condition-manquante:
  - prompt: |
      Dans un triangle $RST$, $E$ est sur $[TR]$ et $F$ sur $[TS]$. Quelle condition permet d'appliquer le théorème de Thalès ?
    right: $(EF)$ et $(RS)$ sont perpendiculaires à $(TR)$
    wrong:
      - choice: $(EF)$ et $(RS)$ sont perpendiculaires entre elles
        mistake: |
          Tu as confondu perpendiculaires et parallèles.
      - choice: Le triangle $RST$ est rectangle en $T$
        mistake: |
          Tu as pris la condition du théorème de Pythagore.
      - choice: $[ER]$ et $[FS]$ ont la même longueur
        mistake: |
          Tu as pensé que deux morceaux égaux rendaient les droites parallèles. Il faut des quotients égaux.
    explanation: |
      Deux droites perpendiculaires à une même troisième sont parallèles. C'est justement la condition qui manquait au théorème.
  - prompt: |
      Dans un triangle $ABC$, $M$ est sur $[AB]$ et $(MN)$ est parallèle à $(AC)$. Quelle information manque pour appliquer le théorème de Thalès ?
    right: $N$ est sur $[BC]$
    wrong:
      - choice: $N$ est sur $[AC]$
        mistake: |
          Tu as repris les lettres du cours. Ici, $(MN)$ est parallèle à $(AC)$ : le sommet commun est $B$.
      - choice: $M$ est le milieu de $[AB]$
        mistake: |
          Tu as précisé la place de $M$, mais c'est celle de $N$ qui manque.
      - choice: $ABC$ est rectangle
        mistake: |
          Tu as pris la condition du théorème de Pythagore.
    explanation: |
      Les triangles doivent être emboîtés, avec $B$ pour sommet commun. Il faut donc que $N$ soit sur le côté $[BC]$.
petit-cote:
  cases:
    - { am: 6, ab: 9, bc: 12 }
    - { am: 5, ab: 15, bc: 21 }
  let:
    mn: am * bc / ab
  prompt: |
    Sur la figure, $(MN)$ est parallèle à $(BC)$. On a $AM = <<am>>$ cm, $AB = <<ab>>$ cm et $BC = <<bc>>$ cm. Calcule $MN$.
  drawing: petits-cotes
  right: <<mn>> cm
  wrong:
    - choice: <<bc - ab + am>> cm
      mistake: |
        Tu as retiré <<ab - am>> cm, comme de <<ab>> à <<am>>. Les longueurs sont proportionnelles : il faut multiplier.
    - choice: <<ab * bc / am>> cm
      mistake: |
        Tu as inversé un quotient. $[MN]$ doit être plus court que $[BC]$.
    - choice: <<am * bc / (ab - am)>> cm
      mistake: |
        Tu as utilisé le morceau $MB = <<ab - am>>$ cm à la place du côté entier $AB$.
    - choice: <<am * ab / bc>> cm
      mistake: |
        Tu as multiplié <<am>> par <<ab>> au lieu de <<am>> par <<bc>> dans le produit en croix.
  explanation: |
    D'après le théorème de Thalès, $\frac{<<am>>}{<<ab>>} = \frac{MN}{<<bc>>}$. On multiplie <<am>> par <<bc>>, puis on divise par <<ab>>. On trouve $MN = <<mn>>$ cm.
  check:
    solve: <<am>>/<<ab>> = x/<<bc>>
aire-logo:
  draw: { area: [4, 5, 7, 8], k: [3, 4, 10] }
  where: area != k
  prompt: |
    Un logo a une aire de <<area>> cm². On l'agrandit avec le rapport <<k>>. Quelle est sa nouvelle aire ?
  right: <<area * k * k>> cm²
  wrong:
    - choice: <<area * k>> cm²
      mistake: |
        Tu as multiplié par <<k>>. Ce sont les longueurs qui sont multipliées par <<k>>, pas l'aire.
    - choice: <<area * k * 2>> cm²
      mistake: |
        Tu as multiplié par <<2 * k>>, mais le carré de <<k>> est <<k * k>>.
    - choice: <<area * k ** 3>> cm²
      mistake: |
        Tu as utilisé le cube du rapport, qui sert pour les volumes.
    - choice: <<k * k>> cm²
      mistake: |
        C'est le carré du rapport : il reste à le multiplier par l'aire de départ.
  explanation: |
    Les aires sont multipliées par le carré du rapport, ici <<k * k>>. La nouvelle aire est $<<area>> \times <<k * k>> = <<area * k * k>>$ cm².
  check: <<area>> \times <<k>>^2
grand-cote:
  cases:
    - { dg: 4, ge: 8, gh: 5 }
    - { dg: 6, ge: 9, gh: 8 }
  let:
    k: (dg + ge) / dg
  prompt: |
    Sur la figure, $(GH)$ est parallèle à $(EF)$. On a $DG = <<dg>>$ cm, $GE = <<ge>>$ cm et $GH = <<gh>>$ cm. Calcule $EF$.
  drawing: grands-cotes
  right: <<k * gh>> cm
  wrong:
    - choice: <<gh * ge / dg>> cm
      mistake: |
        Tu as pris <<ge>> cm pour le côté du grand triangle. Ce côté est $[DE]$, qui mesure <<dg + ge>> cm.
    - choice: <<k>> cm
      mistake: |
        C'est le rapport d'agrandissement. Il reste à multiplier $GH$ par ce nombre.
    - choice: <<gh / k>> cm
      mistake: |
        Tu as réduit $[GH]$ au lieu de l'agrandir.
    - choice: <<gh + ge>> cm
      mistake: |
        Tu as ajouté <<ge>> cm à $GH$, au lieu de multiplier par le rapport.
    - choice: <<gh * (dg + ge)>> cm
      mistake: |
        Dans le produit en croix, tu as oublié de diviser par <<dg>>.
  explanation: |
    Le côté $[DE]$ mesure $<<dg>> + <<ge>> = <<dg + ge>>$ cm, soit <<k>> fois $DG$. D'après le théorème de Thalès, la longueur $EF$ vaut $<<k>> \times <<gh>> = <<k * gh>>$ cm.
  check:
    solve: <<dg>>x = <<gh>>(<<dg>> + <<ge>>)
volume-bougie:
  - draw: { v: [20, 30, 40] }
    prompt: |
      Une bougie a un volume de <<v>> cm³. On en fait un agrandissement de rapport 3. Quel est le volume de la grande bougie ?
    right: <<27 * v>> cm³
    wrong:
      - choice: <<3 * v>> cm³
        mistake: |
          Tu as multiplié une seule fois par 3, comme pour une longueur.
      - choice: <<9 * v>> cm³
        mistake: |
          Tu as multiplié par 9, mais le cube de 3 est 27.
      - choice: <<v + 27>> cm³
        mistake: |
          Tu as ajouté le cube du rapport, au lieu de multiplier par ce cube.
    explanation: |
      Le volume est multiplié par le cube du rapport, c'est-à-dire par 27. On obtient $<<v>> \times 27 = <<27 * v>>$ cm³.
    check: <<v>> \times 3^3
  - draw: { v: [270, 540] }
    prompt: |
      Une bougie a un volume de <<v>> cm³. On en fait une réduction de rapport $\frac{1}{3}$. Quel est le volume de la petite bougie ?
    right: <<v / 27>> cm³
    wrong:
      - choice: <<v / 3>> cm³
        mistake: |
          Tu as divisé une seule fois par 3, comme pour une longueur.
      - choice: <<v / 9>> cm³
        mistake: |
          Tu as divisé par 9, mais le cube de 3 est 27.
      - choice: <<2 * v / 3>> cm³
        mistake: |
          Tu as retiré un tiers du volume. Ce sont les longueurs qui sont divisées par 3.
    explanation: |
      Le volume est multiplié par le cube du rapport, donc divisé par 27. On obtient $<<v>> \div 27 = <<v / 27>>$ cm³.
    check: <<v>> \times (1/3)^3
placer-le-point:
  cases:
    - { oi: 8, oa: 12, ob: 15, part: deux tiers }
    - { oi: 8, oa: 10, ob: 15, part: quatre cinquièmes }
  let:
    oj: oi * ob / oa
  prompt: |
    Sur ce schéma, $OI = <<oi>>$ cm, $OA = <<oa>>$ cm et $OB = <<ob>>$ cm. Quelle longueur $OJ$ rend $(IJ)$ parallèle à $(AB)$ ?
  drawing: points-a-placer
  right: <<oj>> cm
  wrong:
    - choice: <<ob - oa + oi>> cm
      mistake: |
        Tu as retiré <<oa - oi>> cm sur chaque côté. Il faut des quotients égaux, pas des écarts égaux.
    - choice: <<oi>> cm
      mistake: |
        Tu as pris $OJ = OI$. Cela ne conviendrait que si $OA$ et $OB$ étaient égales.
    - choice: <<ob - oj>> cm
      mistake: |
        C'est la longueur $JB$, celle de l'autre morceau du côté.
  explanation: |
    La longueur $OI$ vaut les <<part>> de $OA$. Si $OJ$ vaut les <<part>> de <<ob>> cm, soit <<oj>> cm, la réciproque du théorème de Thalès s'applique.
  check:
    solve: <<oi>>/<<oa>> = x/<<ob>>
rapport-depuis-aires:
  draw: { a: [2, 3, 4], k: [3, 6, 10] }
  let:
    b: a * k * k
  where: a != k
  prompt: |
    On agrandit un dessin : son aire passe de <<a>> cm² à <<b>> cm². Par combien ses longueurs sont-elles multipliées ?
  right: Par <<k>>
  wrong:
    - choice: Par <<k * k>>
      mistake: |
        C'est l'aire qui est multipliée par <<k * k>>. Ce nombre est le carré du rapport.
    - choice: Par <<k * k / 2>>
      mistake: |
        Tu as pris la moitié de <<k * k>> au lieu de sa racine carrée.
    - choice: Par <<b - a>>
      mistake: |
        Tu as soustrait les aires. Il faut les diviser, puis prendre la racine carrée.
  explanation: |
    L'aire est multipliée par $<<b>> \div <<a>> = <<k * k>>$. Le rapport est le nombre positif dont le carré vaut <<k * k>> : c'est <<k>>.
  check: \sqrt{<<b>>/<<a>>}
