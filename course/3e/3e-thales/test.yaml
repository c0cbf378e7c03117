calculator: true
questions:
  - id: longueur-totale
    section: papillon
    points: 2
    prompt: |
      Les segments $[JL]$ et $[KM]$ se coupent en $V$, et $(JK) \parallel (LM)$. On donne $VJ = 3,6$ cm, $VK = 4,5$ cm et $VL = 6$ cm. Calcule $KM$.
    figure: t-total
    right: 12 cm
    wrong:
      - choice: 7,5 cm
        mistake: |
          C'est $VM$ : il reste à ajouter $VK$.
      - choice: 9,3 cm
        mistake: |
          Tu as associé $VK$ à $VL$, ce qui donne 4,8 cm pour $VM$.
      - choice: 7,2 cm
        mistake: |
          Tu as inversé le rapport, ce qui donne 2,7 cm pour $VM$.
    explanation: |
      D'après le théorème de Thalès, $\frac{VJ}{VL} = \frac{VK}{VM}$, donc $VM = \frac{6 \times 4,5}{3,6} = 7,5$ cm. Ainsi $KM = 4,5 + 7,5 = 12$ cm.
    check: 4,5 + 6 \times 4,5/3,6
  - id: chambre-noire
    section: papillon
    points: 1.5
    prompt: |
      Dans une chambre noire, la lumière passe par un petit trou $T$. Un arbre vertical de 6 m, situé à 15 m du trou, forme une image renversée sur un écran vertical placé 20 cm derrière le trou. Quelle est la hauteur de l'image ?
    figure: t-chambre
    right: 8 cm
    wrong:
      - choice: 50 cm
        mistake: |
          Tu as multiplié 20 cm par $\frac{15}{6}$ au lieu de $\frac{6}{15}$.
      - choice: 8 m
        mistake: |
          Tu as calculé avec 20 m au lieu de 20 cm.
      - choice: 4,5 cm
        mistake: |
          Tu as calculé $6 \times 15 \div 20$ : les produits en croix sont mal posés.
    explanation: |
      L'arbre et l'écran sont parallèles. D'après le théorème de Thalès, l'image mesure $\frac{6 \times 0,2}{15} = 0,08$ m, soit 8 cm.
    check:
      value: 6 \times 0,2/15
      unit: m
  - id: toboggan
    section: emboites
    points: 2
    prompt: |
      Un toboggan rectiligne $[SP]$ descend du sommet $S$ d'un poteau vertical $[SH]$ de 2,4 m jusqu'au sol, en $P$. On a $HP = 4$ m. On place sous le toboggan un renfort vertical, à 1,5 m du poteau. Quelle est la hauteur du renfort ?
    figure: t-toboggan
    right: 1,5 m
    wrong:
      - choice: 0,9 m
        mistake: |
          Tu as utilisé 1,5 m, mais les longueurs se mesurent depuis le sommet commun $P$.
      - choice: 3,84 m
        mistake: |
          Le rapport est à l'envers : le renfort est plus court que le poteau.
      - choice: 1,44 m
        mistake: |
          Tu as pris $\frac{1,5}{2,5}$ pour rapport : ce sont deux morceaux de $[HP]$.
    explanation: |
      Le renfort est parallèle au poteau et se trouve à $4 - 1,5 = 2,5$ m de $P$. D'après le théorème de Thalès, il mesure $2,4 \times \frac{2,5}{4} = 1,5$ m.
    check: 2,4 \times (4 - 1,5)/4
  - id: quatre-reglages
    section: non-paralleles
    points: 2
    prompt: |
      Deux tiges $[AC]$ et $[BD]$ se croisent en $O$, avec $OA = 21$ cm et $OC = 27$ cm. Quelles longueurs $OB$ et $OD$, dans cet ordre, rendent $(AB)$ et $(CD)$ parallèles ?
    right: 28 cm et 36 cm
    wrong:
      - choice: 39 cm et 50 cm
        mistake: |
          Les quotients ont le même arrondi, 0,78, mais $21 \times 50 \ne 27 \times 39$.
      - choice: 30 cm et 36 cm
        mistake: |
          Tu as conservé l'écart de 6 cm. C'est le quotient qui doit rester le même.
      - choice: 45 cm et 35 cm
        mistake: |
          Tu as inversé un quotient : $OB$ doit être plus petite que $OD$.
    explanation: |
      Il faut $\frac{OB}{OD} = \frac{21}{27}$. Les produits en croix $21 \times 36 = 756$ et $27 \times 28 = 756$ sont égaux. Les points étant dans le même ordre, la réciproque du théorème de Thalès s'applique.
    check:
      test: X_1/X_2 = 21/27
  - id: perimetre
    section: cotes
    points: 1.5
    prompt: |
      Un massif triangulaire a des côtés de 4,5 m, 6 m et 9 m. Un second massif, semblable au premier, a un périmètre de 26 m. Combien mesure son plus grand côté ?
    right: 12 m
    wrong:
      - choice: 15,5 m
        mistake: |
          Tu as ajouté à ce côté tout l'écart entre les périmètres.
      - choice: 6,75 m
        mistake: |
          Tu as inversé le rapport : le second massif est le plus grand.
      - choice: 8 m
        mistake: |
          C'est le côté moyen, homologue de celui de 6 m.
    explanation: |
      Le premier périmètre est $4,5 + 6 + 9 = 19,5$ m. Il est multiplié par le même rapport que les côtés. Le plus grand côté mesure $9 \times \frac{26}{19,5} = 12$ m.
    check: 9 \times 26/(4,5+6+9)
  - id: miroir
    section: semblables
    points: 2
    prompt: |
      Nour voit le sommet $S$ d'une tour verticale dans un miroir $M$ posé sur le sol horizontal. Elle se tient droite, l'œil $O$ à 1,6 m du sol, les pieds $P$ à 2 m du miroir et à 27 m du pied $T$ de la tour. Les angles $\widehat{OMP}$ et $\widehat{SMT}$ sont égaux. Le dessin n'est pas à l'échelle. Quelle est la hauteur de la tour ?
    figure: t-miroir
    right: 20 m
    wrong:
      - choice: 21,6 m
        mistake: |
          Tu as utilisé $PT$ au lieu de $MT$.
      - choice: 31,25 m
        mistake: |
          Tu as associé $[OP]$ à $[MT]$ : ces côtés ne sont pas homologues.
      - choice: 12,5 m
        mistake: |
          C'est le rapport d'agrandissement : il reste à le multiplier par $OP$.
    explanation: |
      Les triangles $OPM$ et $STM$ ont un angle droit et un autre angle égal : ils sont semblables. Comme $MT = 25$ m, le rapport est $25 \div 2 = 12,5$, et $ST = 1,6 \times 12,5 = 20$ m.
    check: 1,6 \times (27-2)/2
  - id: ordre-points
    section: reciproque
    points: 2
    prompt: |
      Deux droites $(EF)$ et $(GH)$ sont sécantes en $S$. Le point $E$ est entre $S$ et $F$, et le point $S$ est entre $G$ et $H$. On donne $SE = 3$ cm, $SF = 7,5$ cm, $SG = 2$ cm et $SH = 5$ cm. Les droites $(EG)$ et $(FH)$ sont-elles parallèles ?
    right: Non, à cause de l'ordre des points
    wrong:
      - choice: Oui, d'après la réciproque de Thalès
        mistake: |
          Tu n'as vérifié que les quotients. Ils sont égaux, mais les points ne sont pas alignés dans le même ordre.
      - choice: Non, car les quotients sont différents
        mistake: |
          Tu as mal associé les longueurs : $\frac{SE}{SF}$ et $\frac{SG}{SH}$ valent tous deux 0,4.
      - choice: Oui, d'après le théorème de Thalès
        mistake: |
          Le théorème suppose les droites parallèles : il ne peut pas le prouver.
    explanation: |
      On a bien $\frac{3}{7,5} = \frac{2}{5}$. Mais la parallèle à $(FH)$ passant par $E$ coupe $(GH)$ entre $S$ et $H$. Le point $G$ est de l'autre côté de $S$ : $(EG)$ n'est donc pas cette parallèle.
  - id: reciproque-puis-longueur
    section: prouver
    points: 2
    prompt: |
      Dans un triangle $ABC$, $D$ est sur $[AB]$ et $E$ est sur $[AC]$. On donne $AD = 4,2$ cm, $DB = 2,8$ cm, $AE = 5,4$ cm, $EC = 3,6$ cm et $DE = 6$ cm. Quel est le périmètre du quadrilatère $DBCE$ ?
    right: 22,4 cm
    wrong:
      - choice: 16,4 cm
        mistake: |
          Tu as oublié le côté $[DE]$, ou pris $\frac{DB}{AD}$ pour rapport, ce qui donne 4 cm pour $BC$.
      - choice: 26 cm
        mistake: |
          C'est le périmètre du triangle $ABC$.
      - choice: 21,4 cm
        mistake: |
          Tu as pris $\frac{AD}{DB}$ pour rapport, ce qui donne 9 cm pour $BC$.
    explanation: |
      On a $\frac{4,2}{7} = \frac{5,4}{9} = 0,6$, avec des points dans le même ordre, donc $(DE) \parallel (BC)$. Le théorème de Thalès donne alors $BC = 6 \div 0,6 = 10$ cm. Le périmètre est $2,8 + 10 + 3,6 + 6 = 22,4$ cm.
    check: 2,8 + 3,6 + 6 + 6 \times (4,2+2,8)/4,2
  - id: aire-aile
    section: rapport
    points: 2.5
    prompt: |
      Un logo est formé de deux triangles $OAB$ et $OCD$ : les segments $[AC]$ et $[BD]$ se coupent en $O$, et $(AB) \parallel (CD)$. On donne $OA = 4$ cm et $AC = 10$ cm. L'aire de $OAB$ est de 8 cm². Quelle est l'aire totale du logo ?
    right: 26 cm²
    wrong:
      - choice: 20 cm²
        mistake: |
          Tu as multiplié l'aire par le rapport 1,5, et non par son carré.
      - choice: 58 cm²
        mistake: |
          Tu as pris $\frac{AC}{OA}$ pour rapport, alors que le côté homologue de $[OA]$ est $[OC]$.
      - choice: 18 cm²
        mistake: |
          C'est l'aire du seul triangle $OCD$.
    explanation: |
      Les triangles sont semblables et $OC = 6$ cm : le rapport est $6 \div 4 = 1,5$. L'aire de $OCD$ est $8 \times 1,5^2 = 18$ cm², et celle du logo $8 + 18 = 26$ cm².
    check: 8 + 8 \times ((10-4)/4)^2
  - id: angle-commun
    section: rapport
    points: 2.5
    prompt: |
      Dans le triangle $ABC$, $M$ est sur $[AB]$ et $N$ est sur $[AC]$, de sorte que $\widehat{AMN} = \widehat{ACB}$. On donne $AM = 4$ cm, $AB = 10$ cm et $AC = 8$ cm. Calcule $AN$.
    figure: t-commun
    right: 5 cm
    wrong:
      - choice: 3,2 cm
        mistake: |
          Tu as appliqué le théorème de Thalès, mais $(MN)$ et $(BC)$ ne sont pas parallèles.
      - choice: 6 cm
        mistake: |
          Tu as retiré 4 cm à $AB$ au lieu d'utiliser un rapport.
      - choice: 20 cm
        mistake: |
          Tu as inversé le rapport : $AMN$ est le petit triangle.
    explanation: |
      Les triangles ont l'angle en $A$ en commun et un autre angle égal : ils sont semblables. Le sommet $M$ correspond à $C$, et $N$ à $B$. Donc $\frac{AN}{AB} = \frac{AM}{AC}$ et $AN = \frac{10 \times 4}{8} = 5$ cm.
    check:
      solve: x/10 = 4/8
