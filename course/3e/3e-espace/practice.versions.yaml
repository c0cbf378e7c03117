interieur:
  - draw: { r: 6..15, a: 1..4, b: 1..3 }
    prompt: |
      Un point $P$ appartient à une boule de centre $O$ et de diamètre <<2 * r>> cm, mais pas à la sphère qui la limite. Quelle peut être la distance $OP$ ?
    right: <<r - a>> cm
    wrong:
      - choice: <<r>> cm
        mistake: |
          Tu as choisi le rayon : à cette distance, le point est sur la sphère.
      - choice: <<2 * r>> cm
        mistake: |
          Tu as choisi le diamètre : à cette distance du centre, on est hors de la boule.
      - choice: <<r + b>> cm
        mistake: |
          Tu as comparé cette distance au diamètre. Elle dépasse le rayon, <<r>> cm.
    explanation: |
      Le rayon mesure <<r>> cm. Le point est à l'intérieur de la sphère, donc $OP < <<r>>$ cm.
    check:
      test: X < <<2 * r>>/2
  - draw: { r: 6..18 by 2, a: 1..2 }
    let:
      d: 2 * r
    prompt: |
      Un point $P$ appartient à une sphère de centre $O$ et de diamètre <<d>> cm. Quelle est la distance $OP$ ?
    right: <<r>> cm
    wrong:
      - choice: <<d>> cm
        mistake: |
          Tu as gardé le diamètre, alors que $[OP]$ est un rayon.
      - choice: <<r - a>> cm
        mistake: |
          Tu as confondu sphère et boule : à cette distance, le point est à l'intérieur.
      - choice: <<2 * d>> cm
        mistake: |
          Tu as doublé le diamètre au lieu d'en prendre la moitié.
    explanation: |
      Tous les points de la sphère sont à un rayon du centre : $OP = <<d>> \div 2 = <<r>>$ cm.
    check: <<d>>/2
coordonnees:
  cases:
    - { lat: 60, ns: S, lon: 30, eo: E }
    - { lat: 30, ns: S, lon: 60, eo: O }
  drawing: planisphere
  right: $<<lat>>°$ <<ns>> et $<<lon>>°$ <<eo>>
  wrong:
    - choice: $<<lon>>°$ <<ns>> et $<<lat>>°$ <<eo>>
      mistake: |
        Tu as échangé les deux mesures : la latitude se lit à partir de l'équateur.
    - choice: "$<<lat>>°$ <<ns>> et $<<lon>>°$ <<eo == 'E' ? 'O' : 'E'>>"
      when: eo == 'E'
      mistake: |
        Tu as confondu l'est et l'ouest : l'est est à droite de Greenwich.
    - choice: "$<<lon>>°$ <<ns>> et $<<lat>>°$ <<eo == 'E' ? 'O' : 'E'>>"
      when: eo == 'E'
      mistake: |
        Tu as échangé les deux mesures, et confondu l'est et l'ouest.
    - choice: $<<lat>>°$ N et $<<lon>>°$ <<eo>>
      when: eo == 'O'
      mistake: |
        Tu as confondu le nord et le sud : le point est sous l'équateur.
    - choice: $<<lon>>°$ N et $<<lat>>°$ <<eo>>
      when: eo == 'O'
      mistake: |
        Tu as échangé les deux mesures, et lu « nord » sous l'équateur.
  explanation: |
    Le point est sur le parallèle $<<lat>>°$ sud et sur le méridien $<<lon>>°$ <<eo == 'E' ? 'est' : 'ouest'>>.
buche:
  - prompt: |
      On tranche un fromage cylindrique selon un plan perpendiculaire à son axe. Quelle est la forme de la section ?
    right: Un disque
    wrong:
      - choice: Un rectangle
        mistake: |
          Tu as coupé parallèlement à l'axe, et non perpendiculairement.
      - choice: Un ovale
        mistake: |
          Tu as pensé au dessin en perspective, qui aplatit les disques.
      - choice: Un carré
        mistake: |
          Tu as pensé au cylindre vu de côté. Ici, la coupe est parallèle aux bases.
    explanation: |
      Un plan perpendiculaire à l'axe est parallèle aux bases : la section est un disque de même rayon qu'elles.
  - prompt: |
      On scie une pyramide à base carrée à mi-hauteur, parallèlement à sa base. Quelle est la forme de la section ?
    right: Un carré
    wrong:
      - choice: Un triangle
        mistake: |
          Tu as donné la forme d'une face latérale, pas celle de la surface sciée.
      - choice: Un trapèze
        mistake: |
          Tu as regardé de côté le morceau du bas, au lieu de la surface sciée.
      - choice: Une pyramide
        mistake: |
          Tu as décrit le morceau retiré. Une section est une figure plane.
    explanation: |
      Une section parallèle à la base est une réduction de cette base : c'est un carré.
  - prompt: |
      On scie un cube selon un plan qui contient deux arêtes opposées et passe par son centre. Quelle est la forme de la section ?
    right: Un rectangle non carré
    wrong:
      - choice: Un carré
        mistake: |
          Tu as gardé la forme d'une face. Or la diagonale d'une face est plus longue qu'une arête.
      - choice: Un triangle rectangle
        mistake: |
          Tu as regardé une moitié de face, et non la surface sciée.
      - choice: Un losange non carré
        mistake: |
          Tu as pensé au dessin en perspective, qui déforme les angles droits.
    explanation: |
      La section a quatre angles droits. Sa largeur est une arête, et sa longueur la diagonale d'une face.
volume-exact:
  cases:
    - { mot: rayon, n: 1 }
    - { mot: diamètre, n: 2 }
  draw: { r: [ 1.5, 3, 4.5, 6, 12, 15, 18, 21 ] }
  let:
    m: n * r
    v: 4 * r ** 3 / 3
  prompt: |
    Quel est le volume exact d'une boule de <<mot>> <<m>> cm ?
  right: $<<v>>\pi$ cm³
  wrong:
    - choice: $<<8 * v>>\pi$ cm³
      when: n == 2
      mistake: |
        Tu as mis le diamètre à la place du rayon.
    - choice: $<<v / r>>\pi$ cm³
      mistake: |
        Tu as utilisé $r^2$ au lieu de $r^3$.
    - choice: $<<4 * r>>\pi$ cm³
      mistake: |
        Tu as calculé $<<r>> \times 3$ au lieu de $<<r>>^3$.
    - choice: $<<3 * v>>\pi$ cm³
      mistake: |
        Tu as oublié de diviser par 3.
    - choice: $<<r ** 3>>\pi$ cm³
      mistake: |
        Tu as oublié le facteur $\frac{4}{3}$.
    - choice: $<<24 * v>>\pi$ cm³
      when: n == 2
      mistake: |
        Tu as gardé le diamètre, et oublié de diviser par 3.
  explanation: |
    Le rayon mesure <<r>> cm et $<<r>>^3 = <<r ** 3>>$. Donc $V = \frac{4}{3} \times \pi \times <<r ** 3>> = <<v>>\pi$ cm³.
  check: \frac{4}{3}\pi \times (<<m>>/<<n>>)^3
litres:
  draw: { a: 50..120 by 10, b: 25..45 by 5, h: 30..60 by 10 }
  let:
    v: a * b * h / 1000
  where: whole(v, 0) && a > h
  prompt: |
    Un aquarium est un pavé droit de <<a>> cm sur <<b>> cm sur <<h>> cm. Quelle est sa contenance ?
  right: <<v>> L
  wrong:
    - choice: <<10 * v>> L
      mistake: |
        Tu as divisé par 100, alors qu'un litre vaut 1 000 cm³.
    - choice: <<1000 * v>> L
      mistake: |
        Tu as gardé le nombre de centimètres cubes : ce sont des millilitres.
    - choice: <<v / 3>> L
      when: v % 3 == 0
      mistake: |
        Tu as divisé par 3, comme pour une pyramide.
    - choice: <<100 * v>> L
      mistake: |
        Tu as divisé par 10, comme pour passer des centimètres aux décimètres.
    - choice: <<a + b + h>> L
      mistake: |
        Tu as additionné les trois dimensions au lieu de les multiplier.
  explanation: |
    Le volume est $<<a>> \times <<b>> \times <<h>> = <<1000 * v>>$ cm³, soit <<v>> dm³, donc <<v>> L.
  check: <<a>> \times <<b>> \times <<h>>/1000
balle:
  cases:
    - { mot: diamètre, n: 2 }
    - { mot: rayon, n: 1 }
  draw: { r: [ 1.5, 1.8, 2.1, 2.5, 3.2, 3.5, 4, 4.5, 5 ] }
  let:
    m: n * r
    v: 4 / 3 * PI * r ** 3
  prompt: |
    Une balle a un <<mot>> de <<m>> cm. Quel est son volume, au dixième de centimètre cube près ?
  right: <<fixed(v, 1)>> cm³
  wrong:
    - choice: <<fixed(8 * v, 1)>> cm³
      when: n == 2
      mistake: |
        Tu as utilisé le diamètre à la place du rayon.
    - choice: <<fixed(v / r, 1)>> cm³
      mistake: |
        Tu as élevé le rayon au carré, et non au cube.
    - choice: <<fixed(0.75 * v, 1)>> cm³
      mistake: |
        Tu as oublié le facteur $\frac{4}{3}$.
    - choice: <<fixed(3 * v, 1)>> cm³
      mistake: |
        Tu as multiplié par 4 sans diviser par 3.
    - choice: <<fixed(v / 8, 1)>> cm³
      when: n == 1
      mistake: |
        Tu as divisé <<m>> par 2, mais c'était déjà le rayon.
  explanation: |
    Le rayon mesure <<r>> cm, donc $V = \frac{4}{3} \times \pi \times <<r>>^3 \approx <<fixed(v, 1)>>$ cm³.
  check:
    value: \frac{4}{3}\pi (<<m>>/<<n>>)^3
    round: 1
tripler:
  draw: { v: [ 5, 10, 12, 15, 25, 30, 40, 50 ], k: 2..5 }
  where: v * k ** 3 <= 1300
  prompt: |
    Un flacon contient <<v>> mL. On multiplie toutes ses dimensions par <<k>>. Combien contient le nouveau flacon ?
  right: <<v * k ** 3>> mL
  wrong:
    - choice: <<v * k>> mL
      mistake: |
        Tu as multiplié le volume par <<k>>, comme une longueur.
    - choice: <<v * k * k>> mL
      mistake: |
        Tu as multiplié par $<<k>>^2$, comme pour une aire.
    - choice: <<v * k * 3>> mL
      mistake: |
        Tu as calculé $<<k>> \times 3$ au lieu de $<<k>>^3$.
    - choice: <<v ** 3>> mL
      when: v < 20
      mistake: |
        Tu as élevé le volume au cube, au lieu du rapport.
  explanation: |
    Le volume est multiplié par $<<k>>^3 = <<k ** 3>>$ : on obtient $<<v>> \times <<k ** 3>> = <<v * k ** 3>>$ mL.
  check: <<v>> \times <<k>>^3
rayon-section:
  - cases:
      - { R: 17, h: 8, r: 15 }
    prompt: |
      Une sphère de centre $O$ et de rayon <<R>> cm est coupée par un plan situé à <<h>> cm de $O$. Quel est le rayon de la section ?
    drawing: sphere-coupee
    right: <<r>> cm
    wrong:
      - choice: <<R - h>> cm
        mistake: |
          Tu as soustrait les longueurs au lieu de leurs carrés.
      - choice: $\sqrt{<<R * R + h * h>>}$ cm
        mistake: |
          Tu as additionné les carrés, mais l'hypoténuse est le rayon de la sphère.
      - choice: <<r * r>> cm
        mistake: |
          Tu as trouvé $HM^2$ : il reste à prendre la racine carrée.
    explanation: |
      Dans $OHM$ rectangle en $H$, $HM^2 = <<R>>^2 - <<h>>^2 = <<r * r>>$. Le rayon de la section est de <<r>> cm.
    check: \sqrt{<<R>>^2 - <<h>>^2}
  - cases:
      - { R: 15, h: 9, r: 12 }
    prompt: |
      Une sphère de centre $O$ et de rayon <<R>> cm est coupée par un plan situé à <<h>> cm de $O$. Quel est le **diamètre** de la section ?
    drawing: sphere-coupee
    right: <<2 * r>> cm
    wrong:
      - choice: <<2 * R>> cm
        mistake: |
          Tu as donné le diamètre de la sphère, mais le plan ne passe pas par son centre.
      - choice: $2\sqrt{<<R * R + h * h>>}$ cm
        mistake: |
          Tu as additionné les carrés, mais l'hypoténuse est $[OM]$.
      - choice: <<2 * r * r>> cm
        mistake: |
          Tu as doublé $HM^2$ sans prendre d'abord sa racine carrée.
    explanation: |
      Dans $OHM$ rectangle en $H$, $HM^2 = <<R>>^2 - <<h>>^2 = <<r * r>>$. La section a un rayon de <<r>> cm, donc un diamètre de <<2 * r>> cm.
    check: 2\sqrt{<<R>>^2 - <<h>>^2}
pyramide-coupee:
  cases:
    - { h: 15, c: 10, s: 6 }
    - { h: 24, c: 20, s: 18 }
  let:
    k: s / h
    a: (c * k) ** 2
  prompt: |
    Une pyramide de hauteur <<h>> cm a une base carrée de côté <<c>> cm. On la coupe parallèlement à sa base, à <<s>> cm du sommet. Quelle est l'aire de la section ?
  drawing: pyramide-coupee
  right: <<a>> cm²
  wrong:
    - choice: <<c * c * k>> cm²
      mistake: |
        Tu as multiplié l'aire de la base par le rapport, et non par son carré.
    - choice: <<(c - c * k) ** 2>> cm²
      mistake: |
        Tu as mesuré les <<s>> cm depuis la base.
    - choice: <<a * k>> cm²
      mistake: |
        Tu as utilisé le cube du rapport, qui sert pour les volumes.
    - choice: <<c * c>> cm²
      mistake: |
        Tu as calculé l'aire de la base, sans la réduire.
  explanation: |
    Le rapport est $\frac{<<s>>}{<<h>>} = <<k>>$. La section est un carré de côté $<<c>> \times <<k>> = <<c * k>>$ cm, donc d'aire <<a>> cm².
  check: (<<c>> \times <<s>>/<<h>>)^2
observatoire:
  cases:
    - { r: 4, h: 6 }
    - { r: 6, h: 7 }
  let:
    c: PI * r * r * h
    b: 2 / 3 * PI * r ** 3
  prompt: |
    Un observatoire est un cylindre de rayon <<r>> m et de hauteur <<h>> m, surmonté d'une demi-boule de même rayon. Quel est son volume, au mètre cube près ?
  drawing: observatoire
  right: <<round(c + b, 0)>> m³
  wrong:
    - choice: <<round(c + b / r, 0)>> m³
      mistake: |
        Tu as utilisé $r^2$ au lieu de $r^3$ pour la demi-boule.
    - choice: <<round(c + 2 * b, 0)>> m³
      mistake: |
        Tu as compté une boule entière.
    - choice: <<round(c, 0)>> m³
      mistake: |
        C'est le volume du cylindre seul : tu as oublié la coupole.
    - choice: <<round(c / 3 + b, 0)>> m³
      mistake: |
        Tu as divisé le volume du cylindre par 3, comme pour un cône.
  explanation: |
    On ajoute les deux volumes : $\pi \times <<r>>^2 \times <<h>> + \frac{2}{3} \times \pi \times <<r>>^3 \approx <<round(c + b, 0)>>$ m³.
  check:
    value: \pi \times <<r>>^2 \times <<h>> + \frac{2}{3}\pi \times <<r>>^3
    round: 0
