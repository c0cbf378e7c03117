faces-depuis-aretes:
  - draw: { n: 5..15 }
    let:
      edges: 2 * n
    where: n != 9
    prompt: |
      Une pyramide possède <<edges>> arêtes. Combien a-t-elle de faces en tout ?
    right: $<<n + 1>>$
    wrong:
      - choice: $<<n>>$
        mistake: |
          Tu as compté les faces latérales sans ajouter la base.
      - choice: $<<edges + 1>>$
        mistake: |
          Tu as supposé que la base avait <<edges>> côtés. La moitié des arêtes sont latérales.
      - choice: $<<n + 2>>$
        mistake: |
          Tu as ajouté deux bases, comme pour un prisme.
    explanation: |
      Il y a autant d'arêtes latérales que de côtés à la base, donc la base a $<<edges>> \div 2 = <<n>>$ côtés. La pyramide a <<n>> faces latérales et une base, soit <<n + 1>> faces.
    check: <<edges>>/2 + 1
  - cases:
      - { what: faces, odd: la base }
      - { what: sommets, odd: le sommet principal }
    draw: { count: 6..13 }
    let:
      n: count - 1
    prompt: |
      Une pyramide possède <<count>> <<what>> en tout. Combien a-t-elle d'arêtes ?
    right: $<<2 * n>>$
    wrong:
      - choice: $<<2 * count>>$
        mistake: |
          Tu as doublé <<count>> sans mettre d'abord à part <<odd>>.
      - choice: $<<n>>$
        mistake: |
          Tu n'as compté qu'une sorte d'arêtes : celles de la base, ou les arêtes latérales.
      - choice: $<<3 * n>>$
        mistake: |
          Tu as compté trois arêtes par face latérale, mais deux faces voisines en partagent une.
      - choice: $<<3 * count>>$
        mistake: |
          Tu as multiplié le nombre de <<what>> par 3. Une même arête est alors comptée plusieurs fois.
    explanation: |
      En mettant à part <<odd>>, il reste <<n>> <<what>> : la base a donc <<n>> côtés. Il y a autant d'arêtes latérales, soit $2 \times <<n>> = <<2 * n>>$ arêtes en tout.
    check: 2 \times (<<count>> - 1)
centre-de-face:
  - cases:
      - { a: 10, b: 6, c: 4, face: EFGH, caption: Le plafond EFGH }
    prompt: |
      Une salle est un pavé droit $ABCDEFGH$. Dans le repère d'origine $A$, en mètres, on a $B(<<a>> ; 0 ; 0)$, $D(0 ; <<b>> ; 0)$ et $E(0 ; 0 ; <<c>>)$. On fixe une lampe au centre du plafond $EFGH$. Quelles sont ses coordonnées ?
    drawing: salles
    right: $(<<a / 2>> ; <<b / 2>> ; <<c>>)$
    wrong:
      - choice: $(<<a / 2>> ; <<b / 2>> ; <<c / 2>>)$
        mistake: |
          C'est le centre de la salle. Tous les points du plafond ont pour altitude <<c>>.
      - choice: $(<<a / 2>> ; <<c>> ; <<b / 2>>)$
        mistake: |
          Tu as échangé l'ordonnée et l'altitude.
      - choice: $(<<a / 2>> ; <<b>> ; <<c / 2>>)$
        mistake: |
          C'est le centre du mur du fond, $DCGH$.
    explanation: |
      Le plafond est à l'altitude <<c>>. Son centre est à mi-longueur, $<<a>> \div 2 = <<a / 2>>$, et à mi-profondeur, $<<b>> \div 2 = <<b / 2>>$.
    check: ((0 + <<a>>)/2 ; (0 + <<b>>)/2 ; (<<c>> + <<c>>)/2)
  - cases:
      - { a: 9, b: 7, c: 4, face: DCGH, caption: 'Le mur DCGH, au fond,' }
    prompt: |
      Une salle est un pavé droit $ABCDEFGH$. Dans le repère d'origine $A$, en mètres, on a $B(<<a>> ; 0 ; 0)$, $D(0 ; <<b>> ; 0)$ et $E(0 ; 0 ; <<c>>)$. On plante un clou au centre du mur $DCGH$. Quelles sont ses coordonnées ?
    drawing: salles
    right: $(<<a / 2>> ; <<b>> ; <<c / 2>>)$
    wrong:
      - choice: $(<<a / 2>> ; <<b / 2>> ; <<c / 2>>)$
        mistake: |
          C'est le centre de la salle. Tous les points du mur $DCGH$ ont pour ordonnée <<b>>.
      - choice: $(<<a / 2>> ; <<c / 2>> ; <<b>>)$
        mistake: |
          Tu as échangé l'ordonnée et l'altitude.
      - choice: $(<<a>> ; <<b / 2>> ; <<c / 2>>)$
        mistake: |
          C'est le centre du mur de droite, $BCGF$.
    explanation: |
      Le mur $DCGH$ est à l'ordonnée <<b>>. Son centre est à mi-longueur, $<<a>> \div 2 = <<a / 2>>$, et à mi-hauteur, $<<c>> \div 2 = <<c / 2>>$.
    check: ((0 + <<a>>)/2 ; (<<b>> + <<b>>)/2 ; (0 + <<c>>)/2)
tas-de-sel:
  draw: { d: 4..9, cm: 130..320 by 10 }
  let:
    r: d / 2
    h: cm / 100
    v: PI * r * r * h / 3
    m: 1.2 * v
  where: h > 0.55 * r && h < 0.8 * r && round(round(v, 2) * 1.2) == round(m) && cm != 180 && !whole(round(v, 2) * 2.4)
  prompt: |
    Dans un marais salant, un tas de sel forme un cône de <<d>> m de diamètre et de <<cm>> cm de haut. Un mètre cube de ce sel pèse 1,2 tonne. Quelle est la masse du tas, arrondie à la tonne ?
  right: <<round(m)>> tonnes
  wrong:
    - choice: <<round(4 * m)>> tonnes
      mistake: |
        Tu as pris <<d>> m pour le rayon, alors que c'est le diamètre.
    - choice: <<round(3 * m)>> tonnes
      mistake: |
        Tu as calculé le volume d'un cylindre : il manque la division par 3.
    - choice: <<round(v)>> tonnes
      mistake: |
        C'est le volume en m³. Il reste à le multiplier par 1,2.
    - choice: <<round(1.5 * m)>> tonnes
      mistake: |
        Dans le volume du cône, tu as divisé par 2 au lieu de diviser par 3.
    - choice: <<round(v / 1.2)>> tonnes
      mistake: |
        Tu as divisé le volume par 1,2 au lieu de le multiplier.
  explanation: |
    Le rayon mesure <<r>> m et la hauteur <<h>> m. Le volume est $\frac{\pi \times <<r>>^2 \times <<h>>}{3} \approx <<fixed(v, 2)>>$ m³. La masse est d'environ $<<round(v, 2)>> \times 1,2 \approx <<round(m)>>$ tonnes.
  check:
    value: \pi \times (<<d>>/2)^2 \times <<cm>> / 100 / 3 \times 1,2
    round: 0
barnum:
  cases:
    - { c: 3, wall: 2, total: 3.2 }
    - { c: 6, wall: 3, total: 5.5 }
  let:
    area: c * c
    roof: total - wall
    v: area * wall + area * roof / 3
  prompt: |
    Une tente de réception est formée d'un pavé droit de <<wall>> m de haut, à base carrée de <<c>> m de côté, surmonté d'une pyramide de même base. Sa hauteur **totale** est de <<total>> m. Quel est son volume ?
  drawing: tentes
  right: <<v>> m³
  wrong:
    - choice: <<area * total>> m³
      mistake: |
        Tu as oublié de diviser par 3 le volume du toit.
    - choice: <<area * wall + area * total / 3>> m³
      mistake: |
        Tu as pris <<total>> m pour la hauteur de la pyramide, qui ne mesure que <<roof>> m.
    - choice: <<area * total / 3>> m³
      mistake: |
        Tu as tout divisé par 3, alors que seul le toit est une pyramide.
    - choice: <<area * wall + area * roof / 2>> m³
      mistake: |
        Pour le toit, tu as divisé par 2 au lieu de diviser par 3.
  explanation: |
    Le pavé a un volume de $<<c>>^2 \times <<wall>> = <<area * wall>>$ m³. La pyramide a une hauteur de $<<total>> - <<wall>> = <<roof>>$ m et un volume de $\frac{<<c>>^2 \times <<roof>>}{3} = <<area * roof / 3>>$ m³. Le total est de <<v>> m³.
  check: <<c>>^2 \times <<wall>> + <<c>>^2 \times (<<total>> - <<wall>>) / 3
tipi:
  cases:
    - { r: 1.6, h: 3, pole: 3.4 }
    - { r: 2.7, h: 3.6, pole: 4.5 }
  let:
    d: 2 * r
    third: PI * r * r / 3
  prompt: |
    Un tipi est un cône de <<d>> m de diamètre. Ses perches mesurent <<pole>> m du sol au sommet, le long de la toile. Quel est son volume, arrondi au dixième de m³ ?
  drawing: tipis
  right: <<fixed(third * h, 1)>> m³
  wrong:
    - choice: <<fixed(third * pole, 1)>> m³
      mistake: |
        Tu as pris la longueur d'une perche pour la hauteur. Une perche est une génératrice.
    - choice: <<fixed(3 * third * h, 1)>> m³
      mistake: |
        La hauteur est juste, mais tu n'as pas divisé par 3.
    - choice: <<fixed(third * hypot(pole, r), 1)>> m³
      mistake: |
        Tu as additionné les carrés pour trouver la hauteur, alors que la perche est l'hypoténuse.
    - choice: <<fixed(third * (pole - r), 1)>> m³
      mistake: |
        Tu as pris $<<pole>> - <<r>>$ pour la hauteur, sans passer par les carrés.
  explanation: |
    Le rayon mesure <<r>> m. D'après le théorème de Pythagore, la hauteur vaut $\sqrt{<<pole>>^2 - <<r>>^2} = <<h>>$ m.
    Le volume est $\frac{\pi \times <<r>>^2 \times <<h>>}{3} \approx <<fixed(third * h, 1)>>$ m³.
  check:
    value: \pi \times (<<d>>/2)^2 \times \sqrt{<<pole>>^2 - (<<d>>/2)^2} / 3
    round: 1
du-patron-au-volume:
  draw: { c: [18, 24, 30] }
  let:
    base: c * c / 8
    v: base * c / 3
  prompt: |
    Ce carré de <<c>> cm de côté est le patron d'un tétraèdre : on le plie le long des pointillés, $I$ et $J$ étant les milieux de $[AB]$ et $[BC]$. Les points $A$, $B$ et $C$ se rejoignent. La base est alors $IBJ$ et la hauteur est $[AD]$. Quel est le volume du tétraèdre ?
  drawing: carres-plies
  right: <<v>> cm³
  wrong:
    - choice: <<2 * v>> cm³
      mistake: |
        Tu as pris $<<c / 2>> \times <<c / 2>>$ pour l'aire de la base, qui est un triangle et non un carré.
    - choice: <<3 * v>> cm³
      mistake: |
        Tu as calculé le volume d'un prisme, sans diviser par 3.
    - choice: <<8 * v>> cm³
      mistake: |
        Tu as pris tout le carré pour base. Il représente les quatre faces réunies.
    - choice: <<v / 2>> cm³
      mistake: |
        Tu as pris <<c / 2>> cm pour la hauteur, alors que $[AD]$ est un côté entier du carré.
  explanation: |
    La base $IBJ$ est un triangle rectangle d'aire $\frac{<<c / 2>> \times <<c / 2>>}{2} = <<base>>$ cm². La hauteur mesure <<c>> cm. Le volume est $\frac{<<base>> \times <<c>>}{3} = <<v>>$ cm³.
  check: ((<<c>>/2)^2 / 2) \times <<c>> / 3
rayon-depuis-patron:
  draw: { slant: [9, 12, 15, 16, 20, 24, 27], angle: [80, 100, 108, 135, 144, 150, 160] }
  let:
    r: slant * angle / 360
  where: whole(r)
  prompt: |
    On enroule ce secteur de disque, de rayon <<slant>> cm et d'angle $<<angle>>°$, pour former un cône, bord contre bord. Quel est le rayon de la base du cône ?
  drawing: secteurs
  right: <<r>> cm
  wrong:
    - choice: <<2 * r>> cm
      mistake: |
        Tu as divisé la longueur de l'arc par $\pi$ : cela donne le diamètre de la base.
    - choice: <<slant>> cm
      mistake: |
        Tu as gardé le rayon du secteur. Il devient la génératrice du cône.
    - choice: <<slant - r>> cm
      mistake: |
        Tu as utilisé l'angle de $<<360 - angle>>°$, celui de la partie manquante du disque.
    - choice: <<r / 2>> cm
      mistake: |
        Tu as pris $\pi \times <<slant>>$ pour le tour du disque entier : il manque le facteur 2.
  explanation: |
    L'arc mesure $\frac{<<angle>>}{360} \times 2 \times \pi \times <<slant>> = <<2 * r>>\pi$ cm. Il devient le cercle de base, de longueur $2 \times \pi \times r$. Donc $r = <<r>>$ cm.
  check: <<slant>> \times <<angle>> / 360
coupes-de-jus:
  draw: { big: [10, 12, 14, 16], level: 10..25, small: [6, 8, 10], h: 6..12 }
  let:
    jug: big * big * level / 4
    glass: small * small * h / 12
    n: jug / glass
    flat: 3 * big * level / small / h
  where: big > small && PI * jug <= 3000 && whole(glass) && whole(n / 3) && n > 5 && n <= 36 && n != 15
  prompt: |
    Une carafe cylindrique de <<big>> cm de diamètre contient du jus sur <<level>> cm de hauteur. On remplit à ras bord des verres coniques de <<small>> cm de diamètre et de <<h>> cm de hauteur. Combien de verres peut-on remplir ?
  right: <<n>> verres
  wrong:
    - choice: <<n / 3>> verres
      mistake: |
        Tu as utilisé la même formule pour les deux récipients. Seul le volume du cône se divise par 3.
    - choice: <<floor(flat)>> verres
      mistake: |
        Tu as oublié d'élever les rayons au carré.
    - choice: <<4 * n>> verres
      mistake: |
        Tu as pris le diamètre de la carafe pour son rayon.
    - choice: <<floor(n / 4)>> verres
      mistake: |
        Tu as pris le diamètre d'un verre pour son rayon.
    - choice: <<2 * n / 3>> verres
      mistake: |
        Pour le volume d'un verre, tu as divisé par 2 au lieu de diviser par 3.
  explanation: |
    Le volume de jus est $\pi \times <<big / 2>>^2 \times <<level>> = <<jug>>\pi$ cm³. Celui d'un verre est $\frac{\pi \times <<small / 2>>^2 \times <<h>>}{3} = <<glass>>\pi$ cm³. On remplit $<<jug>> \div <<glass>> = <<n>>$ verres.
  check: (\pi \times (<<big>>/2)^2 \times <<level>>) / (\pi \times (<<small>>/2)^2 \times <<h>> / 3)
presse-papier:
  cases:
    - { a: 7.2, b: 5.4, h: 6, edge: 7.5 }
    - { a: 4.8, b: 3.6, h: 4, edge: 5 }
  let:
    diagonal: hypot(a, b)
    third: a * b / 3
  prompt: |
    Un presse-papiers est une pyramide $SABCD$ dont la base est un rectangle de centre $O$, avec $AB = <<a>>$ cm et $BC = <<b>>$ cm. Sa hauteur est $[SO]$ et l'arête $[SA]$ mesure <<edge>> cm. Quel est son volume, arrondi au cm³ ?
  drawing: presse-papiers
  right: <<round(third * h)>> cm³
  wrong:
    - choice: <<round(third * edge)>> cm³
      mistake: |
        Tu as utilisé l'arête $[SA]$ comme hauteur.
    - choice: <<round(third * sqrt(edge * edge - a * a / 4))>> cm³
      mistake: |
        Tu as pris la moitié de $AB$ pour $OA$. Or $[OA]$ est une demi-diagonale.
    - choice: <<round(a * b * h)>> cm³
      mistake: |
        Tu as trouvé la bonne hauteur, puis oublié le tiers.
    - choice: <<round(third * (edge - diagonal / 2))>> cm³
      mistake: |
        Tu as pris $SA - OA$ pour la hauteur, ou divisé l'aire de la base par 2.
  explanation: |
    D'après le théorème de Pythagore, $AC = \sqrt{<<a>>^2 + <<b>>^2} = <<diagonal>>$ cm, donc $OA = <<diagonal / 2>>$ cm. Dans $SOA$ rectangle en $O$, $SO = \sqrt{<<edge>>^2 - <<diagonal / 2>>^2} = <<h>>$ cm.
    Le volume est $\frac{<<a>> \times <<b>> \times <<h>>}{3} \approx <<round(third * h)>>$ cm³.
  check:
    value: <<a>> \times <<b>> \times \sqrt{<<edge>>^2 - (<<a>>^2 + <<b>>^2)/4} / 3
    round: 0
volume-par-coordonnees:
  draw: { left: 1..3, right: 5..10, depth: 4..7, low: 1..4, top: 6..12 }
  let:
    a: right - left
    h: top - low
    v: a * depth * h / 3
  where: whole(a * depth / 3) && h > 3
  prompt: |
    Dans un pavé droit muni d'un repère d'unité 1 cm, une pyramide a pour base le rectangle de sommets $K(<<left>> ; 0 ; <<low>>)$, $L(<<right>> ; 0 ; <<low>>)$, $M(<<right>> ; <<depth>> ; <<low>>)$ et $N(<<left>> ; <<depth>> ; <<low>>)$. Son sommet est $S(4 ; 3 ; <<top>>)$. Quel est son volume ?
  right: <<v>> cm³
  wrong:
    - choice: <<a * depth * top / 3>> cm³
      mistake: |
        Tu as pris l'altitude de $S$ pour hauteur, mais la base est déjà à l'altitude <<low>>.
    - choice: <<3 * v>> cm³
      mistake: |
        Tu as multiplié l'aire de la base par la hauteur sans diviser par 3.
    - choice: <<right * depth * top / 3>> cm³
      mistake: |
        Tu as lu les dimensions <<right>>, <<depth>> et <<top>> directement. Il faut calculer des écarts entre coordonnées.
    - choice: <<a * depth>> cm³
      mistake: |
        Tu as donné l'aire de la base, ou pris l'ordonnée de $S$ pour hauteur.
  explanation: |
    Les côtés de la base mesurent $KL = <<right>> - <<left>> = <<a>>$ cm et $LM = <<depth>>$ cm. La base est horizontale, à l'altitude <<low>>, donc la hauteur vaut $<<top>> - <<low>> = <<h>>$ cm.
    Le volume est $\frac{<<a>> \times <<depth>> \times <<h>>}{3} = <<v>>$ cm³.
  check: (<<right>> - <<left>>) \times <<depth>> \times (<<top>> - <<low>>) / 3
