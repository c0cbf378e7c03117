supplement:
  draw: { a: 13..167 }
  where: a % 10 != 0 && abs(a - 90) > 8
  prompt: |
    Deux angles sont supplémentaires. L'un mesure $<<a>>°$. Combien mesure l'autre ?
  right: $<<180 - a>>°$
  wrong:
    - choice: $<<90 - a>>°$
      when: a < 90
      mistake: |
        Tu as complété à $90°$ au lieu de $180°$.
    - choice: $<<360 - a>>°$
      mistake: |
        Tu as complété à $360°$, un tour entier.
    - choice: $<<190 - a>>°$
      mistake: |
        Tu as oublié une retenue : $<<a>> + <<190 - a>> = 190$.
    - choice: $<<a>>°$
      mistake: |
        Tu as pris deux angles égaux. « Supplémentaires » veut dire que leur somme fait $180°$.
  explanation: |
    La somme doit faire $180°$. L'autre angle mesure $180° - <<a>>° = <<180 - a>>°$.
  check: 180 - <<a>>
en-face:
  - draw: { a: 22..148 }
    where: abs(a - 90) > 5
    prompt: |
      Deux droites se coupent et forment un angle de $<<a>>°$. Combien mesure l'angle qui lui est opposé par le sommet ?
    right: $<<a>>°$
    wrong:
      - choice: $<<180 - a>>°$
        mistake: |
          Tu as calculé la mesure d'un angle voisin, pas celle de l'angle d'en face.
      - choice: $<<90 - a>>°$
        when: a < 90
        mistake: |
          Tu as complété à $90°$, mais il n'y a pas d'angle droit.
      - choice: $<<2 * a>>°$
        mistake: |
          C'est la somme des deux angles opposés.
      - choice: $<<360 - a>>°$
        mistake: |
          Tu as complété à $360°$ : c'est la somme des trois autres angles.
    explanation: |
      Deux angles opposés par le sommet ont toujours la même mesure : ici, $<<a>>°$.
    check: 180 - (180 - <<a>>)
  - draw: { s: 44..172 by 4 }
    prompt: |
      Deux angles opposés par le sommet mesurent $<<s>>°$ à eux deux. Combien mesure chacun ?
    right: $<<s / 2>>°$
    wrong:
      - choice: $<<s>>°$
        mistake: |
          C'est la somme des deux angles : il reste à la partager.
      - choice: $<<180 - s>>°$
        mistake: |
          Tu as complété à $180°$, alors que deux angles opposés par le sommet sont égaux.
      - choice: $<<180 - s / 2>>°$
        mistake: |
          C'est la mesure de chacun des deux autres angles du croisement.
    explanation: |
      Deux angles opposés par le sommet sont égaux. Chacun mesure $<<s>>° \div 2 = <<s / 2>>°$.
    check:
      solve: x + x = <<s>>
nom-paire:
  - cases:
      - { slant: 62, top: [sw], bottom: [ne] }
    drawing: paires-a-nommer
    right: Alternes-internes
    wrong:
      - choice: Correspondants
        mistake: |
          Tu as confondu les deux noms. Des angles correspondants sont du même côté de la sécante.
      - choice: Opposés par le sommet
        mistake: |
          Tu les as vus tournés en sens contraire, mais ils n'ont pas le même sommet.
      - choice: Adjacents
        mistake: |
          Tu les as vus tous deux contre la sécante, mais des angles adjacents ont le même sommet.
    explanation: |
      Il y en a un à chaque croisement, entre les deux droites et de part et d'autre de la sécante : ils sont alternes-internes.
  - cases:
      - { slant: 122, top: [nw, se], bottom: [] }
    drawing: paires-a-nommer
    right: Opposés par le sommet
    wrong:
      - choice: Alternes-internes
        mistake: |
          Tu as vu qu'ils sont de part et d'autre de la sécante, mais ils sont au même croisement.
      - choice: Correspondants
        mistake: |
          Tu as donné le nom de deux angles situés à deux croisements différents.
      - choice: Adjacents
        mistake: |
          Tu as vu leur sommet commun, mais il faudrait aussi un côté commun.
    explanation: |
      Ils ont le même sommet, et les côtés de l'un prolongent ceux de l'autre : ils sont opposés par le sommet.
trouver-alterne:
  cases:
    - { slant: 66, marked: sw, letters: [c, d, a, b], key: c, inner: d, outer: b, same: a }
    - { slant: 74, marked: se, letters: [b, a, d, c], key: a, inner: b, outer: d, same: c }
  drawing: angles-lettres
  right: L'angle $<<key>>$
  wrong:
    - choice: L'angle $<<inner>>$
      mistake: |
        Tu as pris un angle entre les droites, mais sans changer de côté de la sécante.
    - choice: L'angle $<<outer>>$
      mistake: |
        Tu as changé de côté de la sécante, mais cet angle n'est pas entre les droites.
    - choice: L'angle $<<same>>$
      mistake: |
        Tu as pris l'angle correspondant : il a la même place à l'autre croisement.
  explanation: |
    À l'autre croisement, l'angle situé entre les droites et de l'autre côté de la sécante est l'angle $<<key>>$.
z-direct:
  cases:
    - { a: 118, given: sw, sought: ne, pair: alternes-internes }
    - { a: 68, given: ne, sought: ne, pair: correspondants }
  drawing: croisements
  right: $<<a>>°$
  wrong:
    - choice: $<<180 - a>>°$
      mistake: |
        Tu as pris le supplémentaire, alors que ces deux angles sont égaux.
    - choice: $<<abs(90 - a)>>°$
      mistake: |
        Tu as calculé l'écart avec $90°$, sans angle droit sur la figure.
    - choice: $<<a / 2>>°$
      mistake: |
        Tu as partagé $<<a>>°$ entre les deux angles, alors que chacun a cette mesure.
    - choice: $<<2 * a>>°$
      mistake: |
        C'est la somme des deux angles marqués.
  explanation: |
    Les deux angles sont <<pair>> et les droites sont parallèles. Ils mesurent donc tous les deux $<<a>>°$.
sans-paralleles:
  - cases:
      - { a: 65 }
    prompt: |
      Une sécante coupe deux droites et forme deux angles correspondants. Le premier mesure $<<a>>°$. On ne sait rien d'autre. Que peut-on dire du second ?
    right: On ne peut pas savoir
    wrong:
      - choice: Il mesure forcément $<<a>>°$
        mistake: |
          Tu as supposé les droites parallèles, mais l'énoncé ne le dit pas.
      - choice: Il mesure forcément $<<180 - a>>°$
        mistake: |
          Tu as complété à $180°$, comme pour deux angles qui forment un angle plat.
      - choice: Il est forcément aigu
        mistake: |
          Tu as imaginé deux droites presque parallèles. La seconde peut pencher bien davantage.
    explanation: |
      Des angles correspondants ne sont égaux que si les droites sont parallèles. Ici, on l'ignore.
  - cases:
      - a: 35
        facts: Une sécante coupe deux droites parallèles et forme deux angles alternes-internes
        why: Les droites sont parallèles, donc les angles alternes-internes sont égaux
      - a: 70
        facts: Deux angles sont opposés par le sommet
        why: Deux angles opposés par le sommet sont toujours égaux, sans autre condition
      - a: 55
        facts: Une sécante coupe deux droites parallèles et forme deux angles correspondants
        why: Les droites sont parallèles, donc les angles correspondants sont égaux
    prompt: |
      <<facts>>. Le premier mesure $<<a>>°$. On ne sait rien d'autre. Que peut-on dire du second ?
    right: Il mesure forcément $<<a>>°$
    wrong:
      - choice: On ne peut pas savoir
        mistake: |
          Tu as cru qu'il manquait une donnée. <<why>>.
      - choice: Il mesure forcément $<<180 - a>>°$
        mistake: |
          Tu as pris le supplémentaire, alors que ces angles sont égaux.
      - choice: Il mesure forcément $<<90 - a>>°$
        mistake: |
          Tu as complété à $90°$, alors que ces angles sont égaux.
    explanation: |
      <<why>>. Le second mesure aussi $<<a>>°$.
trois-adjacents:
  cases:
    - { a: 45, b: 28 }
    - { a: 74, b: 65 }
  drawing: eventails
  right: $<<180 - a - b>>°$
  wrong:
    - choice: $<<a + b>>°$
      mistake: |
        C'est la somme des deux angles connus.
    - choice: $<<180 - b>>°$
      mistake: |
        Tu n'as retiré que l'angle de $<<b>>°$.
    - choice: $<<180 - a>>°$
      mistake: |
        Tu n'as retiré que l'angle de $<<a>>°$.
    - choice: $60°$
      mistake: |
        Tu as partagé l'angle plat en trois parts égales.
  explanation: |
    Les trois angles forment un angle plat : $\widehat{COD} = 180° - <<a>>° - <<b>>° = <<180 - a - b>>°$.
  check: 180 - <<a>> - <<b>>
meme-cote:
  cases:
    - { a: 124, given: ABH, sought: FAB, via: EAB }
    - { a: 72, given: GBA, sought: EAB, via: FAB }
  prompt: |
    Les droites $(EF)$ et $(GH)$ sont parallèles. Combien mesure $\widehat{<<sought>>}$ ?
  drawing: angles-nommes
  right: $<<180 - a>>°$
  wrong:
    - choice: $<<a>>°$
      mistake: |
        Tu as pris ces angles pour des alternes-internes, mais ils sont du même côté de la sécante.
    - choice: $<<abs(90 - a)>>°$
      mistake: |
        Tu as calculé l'écart avec $90°$. Un angle plat mesure $180°$.
    - choice: $<<360 - a>>°$
      mistake: |
        Tu as complété à $360°$. Un angle plat mesure $180°$.
    - choice: $<<190 - a>>°$
      mistake: |
        Tu as oublié une retenue dans $180 - <<a>>$.
  explanation: |
    $\widehat{<<via>>}$ et $\widehat{<<given>>}$ sont alternes-internes entre deux parallèles, donc $\widehat{<<via>>} = <<a>>°$. Puis $\widehat{<<sought>>} = 180° - <<a>>° = <<180 - a>>°$.
  check: 180 - <<a>>
deux-degres:
  - cases:
      - { a: 64, pair: alternes-internes }
      - { a: 117, pair: correspondants }
    prompt: |
      Deux droites coupées par une sécante forment deux angles <<pair>> de $<<a>>°$ chacun. Comment sont ces deux droites ?
    right: Parallèles, car ces angles sont égaux
    wrong:
      - choice: Sécantes, car ces angles ne sont pas droits
        mistake: |
          Tu as cru qu'il fallait des angles droits. Il suffit que les deux angles soient égaux.
      - choice: Sécantes, car $<<a>> + <<a>> \ne 180$
        mistake: |
          Tu as cherché une somme de $180°$, au lieu de comparer les deux mesures.
      - choice: On ne peut pas savoir sans dessin
        mistake: |
          Tu as voulu juger sur un dessin. Les mesures suffisent, et elles sont plus sûres.
    explanation: |
      Les angles <<pair>> ont la même mesure, donc les deux droites sont parallèles.
  - cases:
      - { a: 74, b: 106 }
    prompt: |
      Deux droites coupées par une sécante forment des angles alternes-internes de $<<a>>°$ et $<<b>>°$. Comment sont ces deux droites ?
    right: Sécantes, car ces angles diffèrent
    wrong:
      - choice: Parallèles, car $<<a>> + <<b>> = 180$
        mistake: |
          Tu as cherché une somme de $180°$. Pour des parallèles, ces angles doivent être égaux.
      - choice: Parallèles, car ces angles sont alternes-internes
        mistake: |
          Tu as jugé d'après leur nom, qui ne décrit que leur position.
      - choice: On ne peut pas savoir sans dessin
        mistake: |
          Tu as voulu juger sur un dessin. Il suffit de comparer les deux mesures.
    explanation: |
      Avec des parallèles, les angles alternes-internes seraient égaux. Ils ne le sont pas, donc les droites sont sécantes.
regler:
  cases:
    - { a: 122, given: SAE, sought: ABH, via: GBA, pair: correspondant }
    - { a: 76, given: EAB, sought: GBA, via: ABH, pair: alterne-interne }
  prompt: |
    Quelle doit être la mesure de $\widehat{<<sought>>}$ pour que $(EF)$ et $(GH)$ soient parallèles ?
  drawing: angles-nommes
  right: $<<180 - a>>°$
  wrong:
    - choice: $<<a>>°$
      mistake: |
        C'est la mesure que doit avoir $\widehat{<<via>>}$, le voisin de l'angle cherché.
    - choice: $<<abs(90 - a)>>°$
      mistake: |
        Tu as calculé l'écart avec $90°$, au lieu de compléter à $180°$.
    - choice: $<<360 - a>>°$
      mistake: |
        Tu as complété à $360°$ au lieu de $180°$.
    - choice: $<<190 - a>>°$
      mistake: |
        Tu as oublié une retenue dans $180 - <<a>>$.
  explanation: |
    Il faut que l'angle <<pair>> $\widehat{<<via>>}$ mesure $<<a>>°$. Alors $\widehat{<<sought>>} = 180° - <<a>>° = <<180 - a>>°$.
  check: 180 - <<a>>
