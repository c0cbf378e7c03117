voyage:
  cases:
    - { de: N, vers: S, cap: sud, cote: est, s: -1 }
    - { de: S, vers: N, cap: nord, cote: ouest, s: 1 }
    - { de: N, vers: S, cap: sud, cote: ouest, s: 1 }
  draw: { a: [ 5, 10, 15 ], b: [ 28, 30, 32 ], m: [ 40, 45, 50 ], n: [ 10, 12, 14 ] }
  prompt: |
    Un navire part du point de latitude $<<a>>°$ <<de>> et de longitude $<<b>>°$ O. Il suit un méridien vers le <<cap>> sur $<<m>>°$, puis un parallèle vers l'<<cote>> sur $<<n>>°$. Où arrive-t-il ?
  right: $<<m - a>>°$ <<vers>> et $<<b + s * n>>°$ O
  wrong:
    - choice: $<<m + a>>°$ <<vers>> et $<<b + s * n>>°$ O
      mistake: |
        Tu as ajouté les <<a>> premiers degrés. Ils servent à rejoindre l'équateur : il faut les soustraire.
    - choice: $<<m - a>>°$ <<vers>> et $<<b - s * n>>°$ O
      mistake: |
        Tu as suivi le parallèle dans le mauvais sens : vers l'<<cote>>, une longitude ouest <<s > 0 ? 'augmente' : 'diminue'>>.
    - choice: $<<m + a>>°$ <<vers>> et $<<b - s * n>>°$ O
      mistake: |
        Tu as additionné $<<a>>°$ et $<<m>>°$ malgré le passage de l'équateur, puis confondu l'est et l'ouest.
  explanation: |
    Il parcourt $<<a>>°$ jusqu'à l'équateur, puis encore $<<m - a>>°$ vers le <<cap>>. Sa longitude ouest devient $<<b>>° <<signed(s * n)>>° = <<b + s * n>>°$.
saladier:
  cases:
    - { mot: diamètre, n: 2 }
    - { mot: rayon, n: 1 }
  draw: { r: [ 9, 10, 11, 12, 13, 15, 16, 17, 18 ] }
  let:
    m: n * r
    v: 2 / 3 * PI * r ** 3 / 1000
  prompt: |
    Un saladier est une demi-sphère de <<m>> cm de <<mot>>. Quelle est sa contenance, au dixième de litre près ?
  right: <<fixed(v, 1)>> L
  wrong:
    - choice: <<fixed(2 * v, 1)>> L
      when: n == 2 || r < 16
      mistake: |
        Tu as calculé le volume de la boule entière.
    - choice: <<fixed(8 * v, 1)>> L
      when: n == 2
      mistake: |
        Tu as pris le diamètre pour le rayon.
    - choice: <<fixed(v / r, 1)>> L
      mistake: |
        Tu as calculé avec $<<r>>^2$ au lieu de $<<r>>^3$.
    - choice: <<fixed(10 * v, 1)>> L
      mistake: |
        Tu as divisé les centimètres cubes par 100, et non par 1 000.
    - choice: <<fixed(0.75 * v, 1)>> L
      mistake: |
        Tu as oublié le facteur $\frac{4}{3}$ du volume de la boule.
    - choice: <<fixed(v / 8, 1)>> L
      when: n == 1
      mistake: |
        Tu as divisé le rayon par 2, comme si c'était un diamètre.
  explanation: |
    Le rayon mesure <<r>> cm. Le volume est $\frac{2}{3} \times \pi \times <<r>>^3 \approx <<round(1000 * v, 0)>>$ cm³, soit environ <<fixed(v, 1)>> L.
  check:
    value: \frac{2}{3}\pi \times (<<m>>/<<n>>)^3/1000
    round: 1
tube:
  cases:
    - { n: 4, mot: Quatre, r: 2.1 }
    - { n: 5, mot: Cinq, r: 2.8 }
  let:
    b: 4 / 3 * PI * r ** 3
    t: 2 * n * PI * r ** 3
    v: round(t - n * b, 0)
  prompt: |
    <<mot>> balles de rayon <<r>> cm sont empilées dans un tube cylindrique. Elles touchent la paroi, le fond et le couvercle. Quel volume reste libre, au centimètre cube près ?
  drawing: tube
  right: <<v>> cm³
  wrong:
    - choice: <<round(t - b, 0)>> cm³
      mistake: |
        Tu n'as retiré qu'une seule balle.
    - choice: <<round(n * b, 0)>> cm³
      mistake: |
        Tu as calculé le volume occupé par les balles.
    - choice: <<round(t - n * b / r, 0)>> cm³
      mistake: |
        Tu as utilisé $r^2$ dans le volume des balles.
    - choice: <<round(t, 0)>> cm³
      mistake: |
        C'est le volume du tube vide : tu n'as pas retiré les balles.
    - choice: <<round(t - 0.75 * n * b, 0)>> cm³
      mistake: |
        Tu as oublié le facteur $\frac{4}{3}$ dans le volume des balles.
  explanation: |
    Le tube a pour hauteur <<2 * n>> rayons, soit <<2 * n * r>> cm. Il reste $\pi \times <<r>>^2 \times <<2 * n * r>> - <<n>> \times \frac{4}{3} \times \pi \times <<r>>^3 \approx <<v>>$ cm³.
  check:
    value: \pi \times <<r>>^2 \times 2 \times <<n>> \times <<r>> - <<n>> \times \frac{4}{3}\pi \times <<r>>^3
    round: 0
bocal:
  draw: { R: 10..30 by 0.5, r: 5..24 by 0.5 }
  let:
    h: sqrt(abs(R * R - r * r))
  where: r < 0.85 * R && whole(2 * h, 0)
  prompt: |
    Un bocal est une sphère de rayon <<R>> cm dont on a retiré le haut par une coupe horizontale, au-dessus du centre. L'ouverture est un cercle de rayon <<r>> cm. Quelle est la hauteur du bocal ?
  right: <<R + h>> cm
  wrong:
    - choice: <<h>> cm
      mistake: |
        C'est la distance du centre à l'ouverture : tu as oublié la moitié inférieure.
    - choice: <<2 * R - r>> cm
      mistake: |
        Tu as calculé $<<R>> - <<r>>$ au lieu d'utiliser le théorème de Pythagore.
    - choice: <<R - h>> cm
      mistake: |
        Tu as calculé la hauteur de la partie retirée.
    - choice: <<2 * R>> cm
      mistake: |
        Tu as donné la hauteur de la sphère entière, avant la coupe.
  explanation: |
    D'après le théorème de Pythagore, l'ouverture est à $\sqrt{<<R>>^2 - <<r>>^2} = <<h>>$ cm du centre. La hauteur est $<<R>> + <<h>> = <<R + h>>$ cm.
  check: <<R>> + \sqrt{<<R>>^2 - <<r>>^2}
rondin:
  cases:
    - { R: 13, d: 5, a: 12, h: 45 }
    - { R: 15, d: 12, a: 9, h: 20 }
  prompt: |
    Un cylindre a pour rayon <<R>> cm et pour hauteur <<h>> cm. On le coupe par un plan parallèle à son axe, à <<d>> cm de celui-ci. La figure montre sa base. Quelle est l'aire de la section ?
  drawing: rondin
  right: <<2 * a * h>> cm²
  wrong:
    - choice: <<a * h>> cm²
      mistake: |
        Tu as pris $AH$ pour largeur, alors que ce n'est que la moitié de $AB$.
    - choice: <<2 * R * h>> cm²
      mistake: |
        Tu as pris le diamètre pour largeur, mais le plan ne passe pas par l'axe.
    - choice: <<2 * d * h>> cm²
      mistake: |
        Tu as doublé la distance à l'axe au lieu de calculer $AB$.
    - choice: <<2 * (R - d) * h>> cm²
      mistake: |
        Pour $AH$, tu as soustrait les longueurs au lieu de leurs carrés.
  explanation: |
    Dans $OHA$ rectangle en $H$, $AH = \sqrt{<<R>>^2 - <<d>>^2} = <<a>>$ cm. La section est un rectangle de <<2 * a>> cm sur <<h>> cm, d'aire <<2 * a * h>> cm².
  check: 2\sqrt{<<R>>^2 - <<d>>^2} \times <<h>>
bronze:
  - draw: { H: [ 120, 150, 160, 180, 200 ], k: [ 0.1, 0.2, 0.25 ], M: 120..800 by 20 }
    let:
      h: H * k
      m: M * k ** 3
    where: whole(m, 1) && M > 60 * (H / 100) ** 3 && M < 130 * (H / 100) ** 3
    prompt: |
      Une statue en bronze plein mesure <<price(H / 100)>> m et pèse <<M>> kg. On en fait une réduction haute de <<h>> cm, en bronze plein elle aussi. Quelle est la masse de cette réduction ?
    right: <<m>> kg
    wrong:
      - choice: <<M * k>> kg
        mistake: |
          Tu as multiplié par le rapport. La masse suit le volume, et non la hauteur.
      - choice: <<M * k * k>> kg
        mistake: |
          Tu as multiplié par le carré du rapport, comme pour une aire.
      - choice: <<3 * M * k>> kg
        mistake: |
          Tu as multiplié le rapport par 3 au lieu de l'élever au cube.
    explanation: |
      Le rapport est $<<h>> \div <<H>> = <<k>>$. La masse est proportionnelle au volume : elle vaut $<<M>> \times <<k>>^3 = <<m>>$ kg.
    check: <<M>> \times (<<h>>/<<H>>)^3
  - draw: { h: [ 30, 35, 40 ], k: [ 4, 5, 6 ], m: [ 2, 3, 4, 5 ] }
    let:
      H: h * k
    prompt: |
      Une statuette en bronze plein mesure <<h>> cm et pèse <<m>> kg. On en fait un agrandissement haut de <<price(H / 100)>> m, en bronze plein lui aussi. Quelle est sa masse ?
    right: <<m * k ** 3>> kg
    wrong:
      - choice: <<m * k>> kg
        mistake: |
          Tu as multiplié par le rapport. La masse suit le volume, et non la hauteur.
      - choice: <<m * k * k>> kg
        mistake: |
          Tu as multiplié par le carré du rapport, comme pour une aire.
      - choice: <<3 * m * k>> kg
        mistake: |
          Tu as calculé $<<k>> \times 3$ au lieu de $<<k>>^3$.
      - choice: <<(m * k) ** 3>> kg
        mistake: |
          Tu as élevé au cube le produit $<<m>> \times <<k>>$, et pas seulement le rapport.
    explanation: |
      Le rapport est $<<H>> \div <<h>> = <<k>>$. La masse est proportionnelle au volume : elle vaut $<<m>> \times <<k>>^3 = <<m * k ** 3>>$ kg.
    check: <<m>> \times (<<H>>/<<h>>)^3
glacier:
  draw: { a: 20..36 by 2, b: 12..18, h: 8..12, d: [ 4, 5, 6 ] }
  let:
    r: d / 2
    v: round(4 / 3 * PI * r ** 3, 2)
    B: a * b * h
    q: B / (4 / 3 * PI * r ** 3)
  where: q % 1 > 0.2 && q % 1 < 0.85
  prompt: |
    Un bac de glace plein est un pavé droit de <<a>> cm sur <<b>> cm sur <<h>> cm. Combien de boules entières de <<d>> cm de diamètre peut-on en tirer, sans perte ?
  right: <<floor(q)>>
  wrong:
    - choice: <<floor(q / 8)>>
      mistake: |
        Tu as pris <<d>> cm pour le rayon.
    - choice: <<floor(q * r)>>
      mistake: |
        Tu as élevé le rayon au carré, et non au cube.
    - choice: <<ceil(q)>>
      mistake: |
        Tu as arrondi par excès : la dernière boule serait incomplète.
    - choice: <<floor(q / 3)>>
      mistake: |
        Tu as oublié de diviser par 3 dans le volume d'une boule.
    - choice: <<floor(B / d ** 3)>>
      mistake: |
        Tu as divisé par le volume d'un cube d'arête <<d>> cm, et non par celui d'une boule.
  explanation: |
    Le bac contient <<B>> cm³. Une boule a pour volume $\frac{4}{3} \times \pi \times <<r>>^3 \approx <<v>>$ cm³. Comme $<<B>> \div <<v>> \approx <<fixed(B / v, 1)>>$, on fait <<floor(q)>> boules entières.
  check: \lfloor <<a>> \times <<b>> \times <<h>>/(\frac{4}{3}\pi \times (<<d>>/2)^3) \rfloor
meridien:
  cases:
    - { cote: S, s: 1 }
    - { cote: N, s: -1 }
  draw: { a: 36..60, b: 6..30 }
  let:
    t: a + s * b
    u: 2 * PI * 6370 / 360
    D: round(u * t, -2)
  where: t > 12 && round(u * t, 0) % 50 != 0
  prompt: |
    Deux villes sont sur un même méridien, aux latitudes $<<a>>°$ N et $<<b>>°$ <<cote>>. On assimile la Terre à une boule de rayon 6 370 km. Quelle distance les sépare le long de ce méridien, à la centaine de kilomètres près ?
  right: <<D>> km
  wrong:
    - choice: <<round(u * (a - b), -2)>> km
      when: s > 0
      mistake: |
        Tu as soustrait les latitudes, alors que les villes sont de part et d'autre de l'équateur.
    - choice: <<round(u * (a + b), -2)>> km
      when: s < 0
      mistake: |
        Tu as additionné les latitudes, alors que les deux villes sont au nord de l'équateur.
    - choice: <<round(u * t / 2, -2)>> km
      mistake: |
        Tu as pris $\pi r$ pour la longueur d'un tour complet.
    - choice: <<round(u * t * 2, -2)>> km
      mistake: |
        Tu as divisé par 180, alors qu'un tour complet fait $360°$.
    - choice: <<round(u * a, -2)>> km
      mistake: |
        Tu as calculé la distance de la première ville à l'équateur.
  explanation: |
    L'angle au centre mesure $<<a>>° <<signed(s * b)>>° = <<t>>°$. La distance est $2 \times \pi \times 6370 \times \frac{<<t>>}{360} \approx <<round(u * t, 0)>>$ km, soit environ <<D>> km.
  check:
    value: 2\pi \times 6370 \times (<<a>> + <<s>> \times <<b>>)/360
    round: -2
tronc:
  cases:
    - { c: 12, h: 16, b: 12 }
    - { c: 15, h: 25, b: 10 }
  let:
    s: h - b
    k: s / h
    V: c * c * h / 3
  prompt: |
    Une pyramide a une base carrée de côté <<c>> cm et une hauteur de <<h>> cm. On la coupe parallèlement à sa base, à <<b>> cm au-dessus de celle-ci, et on retire la pointe. Quel volume reste-t-il ?
  drawing: pyramide-coupee
  right: <<V - V * k ** 3>> cm³
  wrong:
    - choice: <<V - V * k>> cm³
      mistake: |
        Tu as multiplié le volume par le rapport, et non par son cube.
    - choice: <<V - V * (b / h) ** 3>> cm³
      mistake: |
        Tu as pris $\frac{<<b>>}{<<h>>}$ pour rapport, mais la pointe mesure <<s>> cm de haut.
    - choice: <<V * k ** 3>> cm³
      mistake: |
        Tu as calculé le volume de la pointe retirée.
    - choice: <<V - V * k * k>> cm³
      mistake: |
        Tu as utilisé le carré du rapport, comme pour une aire.
  explanation: |
    La pyramide a pour volume $\frac{<<c>>^2 \times <<h>>}{3} = <<V>>$ cm³. La pointe en est une réduction de rapport $\frac{<<s>>}{<<h>>} = <<k>>$. Il reste $<<V>> - <<V>> \times <<k>>^3 = <<V - V * k ** 3>>$ cm³.
  check: <<c>>^2 \times <<h>>/3 \times (1 - ((<<h>> - <<b>>)/<<h>>)^3)
niveau:
  draw: { r: [ 1.5, 3, 4.5, 6, 7.5, 9 ], R: 2..20 by 0.5 }
  let:
    v: 4 * r ** 3 / 3
    h: v / R ** 2
  where: R > r && whole(h, 2) && h > 0.3
  prompt: |
    On plonge une boule d'acier de rayon <<r>> cm dans un récipient cylindrique de rayon <<R>> cm qui contient de l'eau. Elle est entièrement immergée et rien ne déborde. De combien le niveau monte-t-il ?
  right: <<h>> cm
  wrong:
    - choice: <<h / r>> cm
      when: whole(h / r, 2)
      mistake: |
        Tu as utilisé $r^2$ dans le volume de la boule.
    - choice: <<2 * r>> cm
      mistake: |
        Tu as donné le diamètre de la boule, qui n'occupe pas toute la largeur du récipient.
    - choice: <<3 * h>> cm
      mistake: |
        Tu as oublié de diviser par 3 dans le volume de la boule.
    - choice: <<0.75 * h>> cm
      when: whole(0.75 * h, 2)
      mistake: |
        Tu as oublié le facteur $\frac{4}{3}$ dans le volume de la boule.
    - choice: <<v / (2 * R)>> cm
      when: whole(v / (2 * R), 2)
      mistake: |
        Tu as divisé par le périmètre de la base, et non par son aire.
  explanation: |
    La boule déplace $\frac{4}{3} \times \pi \times <<r>>^3 = <<v>>\pi$ cm³ d'eau. La base du récipient a une aire de $<<R * R>>\pi$ cm². Le niveau monte de $<<v>> \div <<R * R>> = <<h>>$ cm.
  check: (4/3) \times <<r>>^3/<<R>>^2
