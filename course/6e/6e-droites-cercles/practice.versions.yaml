nommer-trace:
  - cases:
      - { alt: 'Un trait droit s’arrête au point M, à gauche. Vers la droite, il passe par N et continue.', from: 3, to: 10 }
    drawing: nommer-trace-variable
    right: $[MN)$
    wrong:
      - choice: $[NM)$
        mistake: |
          Tu as pris $N$ pour origine. Le trait part de $M$, qui s'écrit contre le crochet.
      - choice: $[MN]$
        mistake: |
          C'est la notation d'un segment. Ici, le trait continue après $N$.
      - choice: $(NM)$
        mistake: |
          C'est la notation d'une droite. Ici, le trait s'arrête en $M$.
    explanation: |
      Le trait part de $M$, passe par $N$ et continue. C'est la demi-droite d'origine $M$ qui passe par $N$.
  - cases:
      - { alt: 'Un trait droit passe par M et par N, et continue des deux côtés.', from: 0, to: 10 }
    drawing: nommer-trace-variable
    right: $(MN)$
    wrong:
      - choice: $[MN]$
        mistake: |
          C'est la notation d'un segment. Ici, le trait dépasse les deux points.
      - choice: $[MN)$
        mistake: |
          Tu as fait partir le trait de $M$. Il continue aussi de ce côté.
      - choice: $[NM)$
        mistake: |
          Tu as fait partir le trait de $N$. Il continue aussi de ce côté.
    explanation: |
      Le trait continue des deux côtés. C'est une droite : on la note entre parenthèses.
rayon-assiette:
  - draw: { d: [28, 32, 36] }
    prompt: |
      Une pizza ronde a un diamètre de <<d>> cm. Quel est son rayon ?
    right: <<d / 2>> cm
    wrong:
      - choice: <<2 * d>> cm
        mistake: |
          Tu as doublé, mais le rayon est plus court que le diamètre.
      - choice: <<d>> cm
        mistake: |
          Tu as confondu rayon et diamètre. Le rayon s'arrête au centre.
      - choice: <<d / 4>> cm
        mistake: |
          Tu as pris la moitié deux fois. Une seule suffit.
      - choice: <<d - 2>> cm
        mistake: |
          Tu as enlevé 2 au lieu de diviser par 2.
    explanation: |
      Un diamètre est formé de deux rayons. Le rayon est donc la moitié de <<d>> cm, soit <<d / 2>> cm.
    check: <<d>> \div 2
  - draw: { r: [9, 11, 13] }
    prompt: |
      Une assiette ronde a un rayon de <<r>> cm. Quel est son diamètre ?
    right: <<2 * r>> cm
    wrong:
      - choice: <<r / 2>> cm
        mistake: |
          Tu as pris la moitié, mais le diamètre est plus long que le rayon.
      - choice: <<r>> cm
        mistake: |
          Tu as confondu rayon et diamètre. Le diamètre traverse toute l'assiette.
      - choice: <<r + 2>> cm
        mistake: |
          Tu as ajouté 2 au lieu de multiplier par 2.
      - choice: <<r * r>> cm
        mistake: |
          Tu as calculé <<r>> fois <<r>>, au lieu de 2 fois <<r>>.
    explanation: |
      Un diamètre est formé de deux rayons. Il mesure le double de <<r>> cm, soit <<2 * r>> cm.
    check: 2 \times <<r>>
trouver-corde:
  - cases:
      - { angles: [215, 160, 60, 340], segments: [GP, HK, HL, OK] }
    prompt: |
      Le point $O$ est le centre de ce cercle. Quel segment est un diamètre ?
    drawing: segments-du-cercle
    right: $[HL]$
    wrong:
      - choice: $[OK]$
        mistake: |
          Ce segment s'arrête au centre : c'est un rayon.
      - choice: $[HK]$
        mistake: |
          C'est une corde, mais elle ne passe pas par le centre.
      - choice: $[GP]$
        mistake: |
          Tu as choisi un segment qui s'arrête en $P$, à l'intérieur. Un diamètre traverse tout le disque.
    explanation: |
      Les points $H$ et $L$ sont sur le cercle, et le segment qui les joint passe par le centre.
  - cases:
      - { angles: [100, 25, 310, 205], segments: [GL, HL, KP, OG] }
    prompt: |
      Le point $O$ est le centre de ce cercle. Quel segment est un rayon ?
    drawing: segments-du-cercle
    right: $[OG]$
    wrong:
      - choice: $[HL]$
        mistake: |
          Tu as confondu rayon et diamètre : ce segment traverse tout le disque.
      - choice: $[GL]$
        mistake: |
          Ce segment joint deux points du cercle : c'est une corde.
      - choice: $[KP]$
        mistake: |
          Tu as pris $P$ pour le centre. Un rayon part de $O$.
    explanation: |
      Un rayon joint le centre à un point du cercle. Ici, il va de $O$ à $G$.
longueur-entiere:
  - draw: { a: [6, 8, 9, 13] }
    prompt: |
      Le point $I$ est le milieu du segment $[EF]$, et $IF = <<a>>$ cm. Quelle est la longueur $EF$ ?
    right: <<2 * a>> cm
    wrong:
      - choice: <<a / 2>> cm
        mistake: |
          Tu as pris la moitié de <<a>> cm, qui est déjà la moitié du segment.
      - choice: <<a>> cm
        mistake: |
          C'est la longueur $EI$. Le segment entier contient les deux moitiés.
      - choice: <<3 * a>> cm
        mistake: |
          Tu as compté les trois points, mais il n'y a que deux morceaux de <<a>> cm.
      - choice: <<a + 2>> cm
        mistake: |
          Tu as ajouté 2 au lieu de multiplier par 2.
    explanation: |
      Le milieu partage le segment en deux morceaux de <<a>> cm. Le segment entier mesure donc <<2 * a>> cm.
    check: 2 \times <<a>>
  - draw: { a: [18, 24, 30] }
    prompt: |
      Le point $I$ est le milieu du segment $[EF]$, et $EF = <<a>>$ cm. Quelle est la longueur $EI$ ?
    right: <<a / 2>> cm
    wrong:
      - choice: <<2 * a>> cm
        mistake: |
          Tu as doublé, mais <<a>> cm est déjà la longueur du segment entier.
      - choice: <<a>> cm
        mistake: |
          C'est la longueur du segment entier. On s'arrête au milieu.
      - choice: <<a / 3>> cm
        mistake: |
          Tu as divisé par 3. Il y a trois points, mais seulement deux morceaux.
      - choice: <<a - 2>> cm
        mistake: |
          Tu as enlevé 2 au lieu de diviser par 2.
    explanation: |
      Le milieu partage le segment en deux morceaux égaux. La moitié de <<a>> cm est <<a / 2>> cm.
    check: <<a>> \div 2
deux-angles-droits:
  - cases:
      - { a: 2, b: 1, c: 4, d: 3, turn: -55 }
    drawing: quatre-droites-variable
    right: $(d_2)$ et $(d_4)$
    wrong:
      - choice: $(d_2)$ et $(d_3)$
        mistake: |
          Tu as confondu parallèles et perpendiculaires : ces droites forment un angle droit.
      - choice: $(d_1)$ et $(d_4)$
        mistake: |
          Tu as vu qu'elles ne se touchent pas sur le dessin. Elles se coupent si on les prolonge.
      - choice: $(d_1)$ et $(d_3)$
        mistake: |
          Tu as choisi deux droites qui se coupent : elles sont sécantes.
    explanation: |
      Les droites $(d_2)$ et $(d_4)$ sont toutes les deux perpendiculaires à la droite $(d_3)$. Elles sont donc parallèles.
  - cases:
      - { a: 3, b: 4, c: 1, d: 2, turn: -20 }
    prompt: |
      D'après le codage, quelles droites sont perpendiculaires ?
    drawing: quatre-droites-variable
    right: $(d_2)$ et $(d_3)$
    wrong:
      - choice: $(d_1)$ et $(d_3)$
        mistake: |
          Tu as confondu perpendiculaires et parallèles : ces droites ne se coupent pas.
      - choice: $(d_2)$ et $(d_4)$
        mistake: |
          Tu as vu qu'elles se coupent, mais aucun angle droit n'est codé.
      - choice: $(d_1)$ et $(d_4)$
        mistake: |
          Tu as choisi deux droites qui se coupent plus loin, sans former d'angle droit.
    explanation: |
      Un petit carré code un angle droit entre les droites $(d_2)$ et $(d_3)$. Elles sont donc perpendiculaires.
morceau-restant:
  - draw: { a: 18..26 by 2, b: [7, 9, 14, 15, 17] }
    where: a - b > 3
    prompt: |
      Le point $K$ appartient au segment $[JL]$. On a $JL = <<a>>$ cm et $KL = <<b>>$ cm. Quelle est la longueur $JK$ ?
    right: <<a - b>> cm
    wrong:
      - choice: <<a + b>> cm
        mistake: |
          Tu as additionné. Un morceau ne peut pas être plus long que le segment entier.
      - choice: <<a / 2>> cm
        mistake: |
          Tu as pris la moitié de <<a>>, mais $K$ n'est pas le milieu.
      - choice: <<b>> cm
        mistake: |
          Tu as repris la longueur $KL$. Rien ne dit que les deux morceaux sont égaux.
    explanation: |
      Les deux morceaux mesurent <<a>> cm en tout. On calcule $<<a>> - <<b>> = <<a - b>>$. Il reste <<a - b>> cm.
    check: <<a>> - <<b>>
  - draw: { a: [8, 9, 13], b: 4..7 }
    prompt: |
      Le point $K$ appartient au segment $[JL]$. On a $JK = <<a>>$ cm et $KL = <<b>>$ cm. Quelle est la longueur $JL$ ?
    right: <<a + b>> cm
    wrong:
      - choice: <<a - b>> cm
        mistake: |
          Tu as soustrait, alors que les deux morceaux sont bout à bout.
      - choice: <<2 * a>> cm
        mistake: |
          Tu as doublé $JK$, mais $K$ n'est pas le milieu.
      - choice: <<2 * b>> cm
        mistake: |
          Tu as doublé $KL$, mais $K$ n'est pas le milieu.
      - choice: <<(a + b) / 2>> cm
        mistake: |
          Tu as pris la moitié du total. On demande le segment entier.
    explanation: |
      Les deux morceaux sont bout à bout : $<<a>> + <<b>> = <<a + b>>$. Le segment mesure <<a + b>> cm.
    check: <<a>> + <<b>>
milieu-code:
  - figure: milieu-triangle
    right: Le point $S$
    wrong:
      - choice: Le point $A$
        mistake: |
          Tu as vu que $AB = AC$, mais $A$ n'est pas sur $[BC]$.
      - choice: Le point $R$
        mistake: |
          Tu as jugé à l'œil : aucun codage ne dit que $RA = RS$.
      - choice: Le point $B$
        mistake: |
          Tu as vu des marques de chaque côté de $B$. Elles sont différentes, et $B$ est un sommet.
    explanation: |
      Le point $S$ est sur le segment $[BC]$. Les marques montrent qu'il est à la même distance de $B$ et de $C$.
  - figure: milieu-ligne
    right: Le point $D$
    wrong:
      - choice: Le point $E$
        mistake: |
          Tu as vu que $ED = EF$, mais $E$ n'est pas sur $[DF]$.
      - choice: Le point $B$
        mistake: |
          Tu as jugé à l'œil : aucun codage ne dit que $BA = BC$.
      - choice: Le point $C$
        mistake: |
          Tu as pris le petit carré pour la marque d'un milieu. Il indique un angle droit.
    explanation: |
      Le point $D$ est sur le segment $[CE]$. Les marques montrent qu'il est à la même distance de $C$ et de $E$.
dans-le-disque:
  - draw: { r: [3.4, 5.3, 6.4] }
    prompt: |
      Un point est dans un disque de rayon <<r>> cm, sans être sur son bord. Quelle peut être sa distance au centre ?
    right: <<r - 0.2>> cm
    wrong:
      - choice: <<r>> cm
        mistake: |
          C'est le rayon : le point serait sur le bord.
      - choice: <<r + 0.05>> cm
        mistake: |
          Tu as choisi une distance un peu plus grande que le rayon : le point serait dehors.
      - choice: <<2 * r - 1>> cm
        mistake: |
          Tu as comparé avec le diamètre. Il faut comparer avec le rayon.
    explanation: |
      La distance au centre doit être plus petite que le rayon. C'est le cas de <<r - 0.2>> cm.
    check:
      test: X < <<r>>
  - draw: { r: [3.6, 5.7, 7.6] }
    prompt: |
      Un point est à l'extérieur d'un disque de rayon <<r>> cm. Quelle peut être sa distance au centre ?
    right: <<r + 0.2>> cm
    wrong:
      - choice: <<r - 0.15>> cm
        mistake: |
          Tu as comparé les parties décimales comme des entiers. Or $<<r - 0.15>> < <<fixed(r, 2)>>$.
      - choice: <<r>> cm
        mistake: |
          C'est le rayon : le point serait sur le bord, qui fait partie du disque.
      - choice: <<floor(r)>> cm
        mistake: |
          Tu as choisi une distance plus petite que le rayon : le point serait dedans.
    explanation: |
      La distance au centre doit être plus grande que le rayon. C'est le cas de <<r + 0.2>> cm.
    check:
      test: X > <<r>>
chevre:
  - draw: { r: [4, 5, 7] }
    prompt: |
      Un poney tourne autour d'un piquet, toujours à <<r>> m exactement. Quelle figure décrit-il ?
    right: Un cercle de rayon <<r>> m
    wrong:
      - choice: Un disque de rayon <<r>> m
        mistake: |
          Tu as compté l'intérieur, mais le poney ne se rapproche jamais du piquet.
      - choice: Un cercle de diamètre <<r>> m
        mistake: |
          Tu as pris <<r>> m pour le diamètre. Depuis le centre, on mesure un rayon.
      - choice: Un disque de diamètre <<r>> m
        mistake: |
          Tu as compté l'intérieur, et pris le rayon pour le diamètre.
    explanation: |
      Les points situés à exactement <<r>> m du piquet forment un cercle de rayon <<r>> m.
  - draw: { r: [4, 5, 8] }
    prompt: |
      Un arroseur mouille tout autour de lui, jusqu'à <<r>> m. Quelle zone arrose-t-il ?
    right: Un disque de diamètre <<2 * r>> m
    wrong:
      - choice: Un disque de diamètre <<r>> m
        mistake: |
          Tu as pris <<r>> m pour le diamètre. Depuis le centre, on mesure un rayon.
      - choice: Un cercle de diamètre <<2 * r>> m
        mistake: |
          Tu n'as gardé que le bord. L'intérieur est arrosé aussi.
      - choice: Un cercle de diamètre <<r>> m
        mistake: |
          Tu n'as gardé que le bord, et tu as pris le rayon pour le diamètre.
    explanation: |
      La zone arrosée est un disque de rayon <<r>> m. Son diamètre est le double, soit <<2 * r>> m.
cercles-colles:
  draw: { a: 6..9, b: 3..5 }
  where: a > b + 1
  prompt: |
    Ces cercles de centres $A$ et $B$ se touchent. Leurs diamètres mesurent <<2 * a>> cm et <<2 * b>> cm. Quelle est la distance $AB$ ?
  drawing: cercles-colles-variable
  right: <<a + b>> cm
  wrong:
    - choice: <<2 * a + 2 * b>> cm
      mistake: |
        Tu as ajouté les diamètres. D'un centre au bord, il n'y a qu'un rayon.
    - choice: <<a - b>> cm
      mistake: |
        Tu as soustrait les rayons, alors qu'ils sont bout à bout.
    - choice: <<a + 2 * b>> cm
      mistake: |
        Tu as pris le rayon du grand cercle, mais le diamètre du petit.
    - choice: <<2 * a + b>> cm
      mistake: |
        Tu as pris le rayon du petit cercle, mais le diamètre du grand.
  explanation: |
    Les rayons mesurent <<a>> cm et <<b>> cm. Mis bout à bout, ils relient les deux centres : $<<a>> + <<b>> = <<a + b>>$.
  check: <<2 * a>>/2 + <<2 * b>>/2
