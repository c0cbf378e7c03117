calculator: false
questions:
  - id: nommer-trace
    section: notations
    prompt: |
      Comment se note le tracé de cette figure ?
    figure: nommer-trace
    right: $[NM)$
    wrong:
      - choice: $[MN)$
        mistake: |
          Tu as pris $M$ pour origine. L'origine s'écrit en premier, contre le crochet.
      - choice: $[MN]$
        mistake: |
          Un segment s'arrêterait aux deux points. Ici, le trait continue après $M$.
      - choice: $(MN)$
        mistake: |
          Une droite continuerait des deux côtés. Ici, le trait s'arrête en $N$.
    explanation: |
      Le trait part de $N$, passe par $M$ et continue. C'est la demi-droite d'origine $N$ qui passe par $M$.
    unchecked: read on the figure
  - id: rayon-assiette
    section: cercle
    prompt: |
      Une assiette ronde a un diamètre de 24 cm. Quel est son rayon ?
    right: 12 cm
    wrong:
      - choice: 48 cm
        mistake: |
          Tu as doublé, mais le rayon est plus court que le diamètre.
      - choice: 24 cm
        mistake: |
          Tu as confondu rayon et diamètre. Le rayon s'arrête au centre.
      - choice: 6 cm
        mistake: |
          Tu as pris la moitié deux fois. Une seule suffit.
    explanation: |
      Un diamètre est formé de deux rayons. Le rayon est donc la moitié de 24 cm, soit 12 cm.
    check: 24 \div 2
  - id: trouver-corde
    section: cercle
    prompt: |
      Le point $O$ est le centre de ce cercle. Quel segment est une corde, mais pas un diamètre ?
    figure: trouver-corde
    right: $[KL]$
    wrong:
      - choice: $[GK]$
        mistake: |
          Cette corde passe par le centre : c'est un diamètre.
      - choice: $[OH]$
        mistake: |
          Ce segment part du centre : c'est un rayon.
      - choice: $[GP]$
        mistake: |
          Le point $P$ n'est pas sur le cercle. Une corde a ses deux extrémités sur le cercle.
    explanation: |
      Les points $K$ et $L$ sont sur le cercle, et le segment qui les joint ne passe pas par le centre.
    unchecked: read on the figure
  - id: longueur-entiere
    section: milieu
    prompt: |
      Le point $I$ est le milieu du segment $[EF]$, et $EI = 7$ cm. Quelle est la longueur $EF$ ?
    right: 14 cm
    wrong:
      - choice: 3,5 cm
        mistake: |
          Tu as pris la moitié de 7 cm, qui est déjà la moitié du segment.
      - choice: 7 cm
        mistake: |
          C'est la longueur $IF$. Le segment entier contient les deux moitiés.
      - choice: 21 cm
        mistake: |
          Tu as compté 7 cm pour chacun des trois points. Il n'y a que deux morceaux de 7 cm.
    explanation: |
      Le milieu partage le segment en deux morceaux de 7 cm. Le segment entier mesure donc 14 cm.
    check: 2 \times 7
  - id: deux-angles-droits
    section: paralleles-perpendiculaires
    prompt: |
      D'après le codage, quelles droites sont parallèles ?
    figure: quatre-droites
    right: $(d_1)$ et $(d_3)$
    wrong:
      - choice: $(d_1)$ et $(d_4)$
        mistake: |
          Ces droites forment un angle droit : elles sont perpendiculaires.
      - choice: $(d_1)$ et $(d_2)$
        mistake: |
          Elles ne se touchent pas sur le dessin, mais se coupent si on les prolonge.
      - choice: $(d_2)$ et $(d_4)$
        mistake: |
          Ces droites se coupent : elles sont sécantes.
    explanation: |
      Les droites $(d_1)$ et $(d_3)$ sont toutes les deux perpendiculaires à la droite $(d_4)$. Elles sont donc parallèles.
    unchecked: read on the figure
  - id: morceau-restant
    section: distance
    prompt: |
      Le point $K$ appartient au segment $[JL]$. On a $JL = 16$ cm et $JK = 5$ cm. Quelle est la longueur $KL$ ?
    right: 11 cm
    wrong:
      - choice: 21 cm
        mistake: |
          Tu as additionné. Un morceau ne peut pas être plus long que le segment entier.
      - choice: 8 cm
        mistake: |
          Tu as pris la moitié de 16, mais $K$ n'est pas le milieu.
      - choice: 5 cm
        mistake: |
          Tu as repris la longueur $JK$. Rien ne dit que les deux morceaux ont la même longueur.
    explanation: |
      Les deux morceaux mesurent 16 cm en tout. On enlève le premier : $16 - 5 = 11$. Il reste 11 cm.
    check: 16 - 5
  - id: milieu-code
    section: codage
    prompt: |
      D'après le codage, quel point est le milieu d'un segment tracé ?
    figure: milieu-code
    right: Le point $R$
    wrong:
      - choice: Le point $B$
        mistake: |
          $B$ est à la même distance de $A$ et de $C$, mais il n'est pas sur $[AC]$.
      - choice: Le point $S$
        mistake: |
          Tu as jugé à l'œil : $S$ est bien sur $[AD]$, mais aucun codage ne dit que $SA = SD$.
      - choice: Le point $D$
        mistake: |
          Le petit carré indique un angle droit, pas un milieu.
    explanation: |
      Le point $R$ est sur le segment $[CD]$. Les marques montrent qu'il est à la même distance de $C$ et de $D$.
    unchecked: read on the figure
  - id: dans-le-disque
    section: disque
    prompt: |
      Un point est dans un disque de rayon 4,5 cm, sans être sur son bord. Quelle peut être sa distance au centre ?
    right: 4,25 cm
    wrong:
      - choice: 4,5 cm
        mistake: |
          À cette distance, le point est sur le cercle, donc sur le bord.
      - choice: 4,6 cm
        mistake: |
          Cette distance dépasse le rayon : le point est dehors.
      - choice: 9 cm
        mistake: |
          C'est le diamètre. On compare la distance au centre avec le rayon.
    explanation: |
      La distance au centre doit être plus petite que le rayon. C'est le cas de 4,25 cm, qui est inférieur à 4,5 cm.
    check:
      test: X < 4,5
  - id: chevre
    section: zones
    prompt: |
      Une chèvre peut s'éloigner de son piquet de 6 m au maximum. Quelle zone peut-elle brouter ?
    right: Un disque de rayon 6 m
    wrong:
      - choice: Un cercle de rayon 6 m
        mistake: |
          Tu as confondu le disque et le cercle, qui n'en est que le bord. La chèvre peut aussi brouter plus près du piquet.
      - choice: Un disque de diamètre 6 m
        mistake: |
          Tu as confondu rayon et diamètre. Les 6 m se mesurent à partir du centre : c'est le rayon.
      - choice: Un carré de côté 6 m
        mistake: |
          Elle va aussi loin dans toutes les directions : la zone est ronde.
    explanation: |
      La chèvre atteint tous les points situés à 6 m ou moins du piquet. Ils forment un disque de rayon 6 m.
  - id: cercles-colles
    section: calcul-longueur
    prompt: |
      Ces cercles de centres $A$ et $B$ se touchent. Leurs diamètres mesurent 10 cm et 6 cm. Quelle est la distance $AB$ ?
    figure: cercles-colles
    right: 8 cm
    wrong:
      - choice: 16 cm
        mistake: |
          Tu as ajouté les diamètres. D'un centre au bord, il n'y a qu'un rayon.
      - choice: 2 cm
        mistake: |
          Tu as soustrait les rayons, alors qu'ils sont bout à bout.
      - choice: 11 cm
        mistake: |
          Tu as pris le rayon du grand cercle, mais le diamètre du petit.
    explanation: |
      Les rayons mesurent 5 cm et 3 cm. Mis bout à bout, ils relient les deux centres : $5 + 3 = 8$.
    check: 10/2 + 6/2
