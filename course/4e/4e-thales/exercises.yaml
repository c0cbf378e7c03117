- id: ecrire-quotients
  stars: 1
  statement: |
    Dans le triangle $TUV$, $X$ est sur $[VT]$, $Y$ est sur $[VU]$, et $(XY)$ est parallèle à $(TU)$. Écris les trois quotients égaux donnés par le théorème de Thalès.
  figure: ex-quotients
  hint: |
    Quel sommet appartient à la fois au petit et au grand triangle ? Pars de lui.
  parts:
    q1:
      section: theoreme
      right: $\frac{VX}{VT} = \frac{VY}{VU} = \frac{XY}{TU}$
      nudge: Repère le sommet commun, puis associe les côtés des deux triangles.
      wrong:
        $\frac{VX}{XT} = \frac{VY}{YU} = \frac{XY}{TU}$: $[XT]$ n'est un côté d'aucun des deux triangles.
        $\frac{VX}{VT} = \frac{VY}{VU} = \frac{TU}{XY}$: Le petit triangle doit rester au numérateur.
        $\frac{VX}{VU} = \frac{VY}{VT} = \frac{XY}{TU}$: '$X$ est sur $[VT]$ : $VX$ va avec $VT$.'
  solution: |
    Les triangles emboîtés sont $VXY$ et $VTU$, de sommet commun $V$. Comme $(XY)$ et $(TU)$ sont parallèles, le théorème de Thalès s'applique.
    On place les côtés de $VXY$ aux numérateurs et les côtés correspondants de $VTU$ aux dénominateurs :
    $$\frac{VX}{VT} = \frac{VY}{VU} = \frac{XY}{TU}$$
- id: agrandir-triangle
  stars: 1
  statement: |
    Un triangle $ABC$ est tel que $AB = 4$ cm, $AC = 3$ cm et $\widehat{BAC} = 70°$. Le triangle $A'B'C'$ en est un agrandissement, avec $A'B' = 10$ cm.
    Donne le rapport, la longueur $A'C'$ et la mesure de $\widehat{B'A'C'}$, puis construis $A'B'C'$.
  hint: |
    Par quel nombre faut-il multiplier $AB$ pour obtenir $A'B'$ ? Demande-toi ensuite ce qui change et ce qui ne change pas.
  parts:
    q1:
      section: agrandir-reduire
      ask: Le rapport
      expected: 2,5
      check: 10/4
      nudge: Compare les deux côtés correspondants que tu connais.
      wrong:
        6: Un agrandissement multiplie les longueurs, il ne leur ajoute rien.
        0,4: Un agrandissement a un rapport supérieur à 1.
    q2:
      ask: $A'C'$
      expected: 7,5
      unit: cm
      check: 3 \times 10/4
      nudge: Toutes les longueurs suivent le même rapport.
      wrong:
        9: Tu as ajouté 6 cm au lieu de multiplier.
    q3:
      ask: $\widehat{B'A'C'}$
      expected: 70
      unit: °
      unchecked: an enlargement keeps the given angle
      nudge: Le triangle agrandi garde la même forme.
      wrong:
        175: Le rapport n'agit pas sur les angles.
    q4:
      section: construire
      ask: La construction
      criteria:
        - $[A'B']$ mesure 10 cm et l'angle en $A'$ mesure 70°.
        - $C'$ est sur l'autre côté de cet angle, à 7,5 cm de $A'$.
      nudge: Trace le côté donné, puis place ton rapporteur en $A'$.
  solution: |
    Le rapport est $k = \frac{10}{4} = 2,5$.
    Donc $A'C' = 3 \times 2,5 = 7,5$ cm.
    Un agrandissement conserve les angles : $\widehat{B'A'C'} = 70°$.
    On trace $[A'B']$ de 10 cm, puis un angle de $70°$ de sommet $A'$. Sur son second côté, on place $C'$ à 7,5 cm de $A'$.
- id: premiere-longueur
  stars: 1
  statement: |
    Dans le triangle $PQR$, $D$ est sur $[PQ]$, $E$ est sur $[PR]$, et $(DE)$ est parallèle à $(QR)$. On donne $PD = 6$ cm, $PQ = 8$ cm et $PR = 10$ cm. Calcule $PE$.
  figure: ex-longueur
  hint: |
    Écris les trois quotients, puis barre celui dont tu ne connais aucune longueur.
  parts:
    q1:
      section: calculer-longueur
      expected: 7,5
      unit: cm
      check:
        solve: 6/8=x/10
      nudge: Écris les quotients à partir du sommet $P$, puis garde les deux utiles.
      wrong:
        8: "Les longueurs sont proportionnelles : on n'enlève pas 2 cm partout."
        40/3: $PE$ doit être plus petite que $PR$.
  solution: |
    $D$ est sur $[PQ]$, $E$ est sur $[PR]$, et $(DE)$ est parallèle à $(QR)$. D'après le théorème de Thalès :
    $$\frac{PD}{PQ} = \frac{PE}{PR} = \frac{DE}{QR}$$
    Donc $\frac{6}{8} = \frac{PE}{10}$, d'où $PE = \frac{6 \times 10}{8} = 7,5$ cm.
- id: escabeau
  stars: 2
  statement: |
    Un escabeau $SAB$ est maintenu par une chaîne tendue $[CD]$ parallèle au sol $(AB)$. On donne $SC = 90$ cm, $CA = 60$ cm et $CD = 48$ cm.
    Quel est l'écartement $AB$ de ses pieds ?
  figure: escabeau
  hint: |
    Le segment $[CA]$ est-il un côté de l'un des deux triangles ?
  parts:
    q1:
      section: morceau-de-cote
      expected: 80
      unit: cm
      check: 48 \times (90+60)/90
      nudge: Calcule d'abord la longueur du montant entier, $SA$.
      wrong:
        32: $[CA]$ n'est qu'un morceau du côté $[SA]$.
        28,8: Les pieds sont plus écartés que la chaîne n'est longue.
  solution: |
    Le point $C$ est sur $[SA]$, donc $SA = 90 + 60 = 150$ cm.
    De plus, $D$ est sur $[SB]$ et $(CD)$ est parallèle à $(AB)$. D'après le théorème de Thalès :
    $$\frac{SC}{SA} = \frac{SD}{SB} = \frac{CD}{AB}$$
    Donc $\frac{90}{150} = \frac{48}{AB}$, d'où $AB = \frac{150 \times 48}{90} = 80$.
    Les pieds sont écartés de 80 cm.
- id: paralleles-ou-non
  stars: 2
  statement: |
    Dans un triangle $ABC$, on a $AB = 9$ cm et $AC = 12$ cm. Le point $M$ de $[AB]$ est à 3 cm de $A$. Les points $N$ et $P$ de $[AC]$ sont tels que $AN = 4$ cm et $AP = 4,2$ cm.
    a. Les droites $(MN)$ et $(BC)$ sont-elles parallèles ?
    b. Et les droites $(MP)$ et $(BC)$ ?
  hint: |
    Calcule séparément chaque quotient, sans arrondir, ou compare des produits en croix.
  parts:
    a:
      section: tester-paralleles
      right: Oui
      nudge: Calcule séparément $\frac{AM}{AB}$ et $\frac{AN}{AC}$.
      wrong:
        Non: Simplifie les deux fractions avant de les comparer.
    b:
      right: Non
      nudge: Refais le test avec $AP$, en valeurs exactes.
      wrong:
        Oui: 'Des quotients proches ne suffisent pas : compare les produits en croix.'
  solution: |
    a. $M$ est sur $[AB]$ et $N$ est sur $[AC]$. D'une part, $\frac{AM}{AB} = \frac{3}{9} = \frac{1}{3}$. D'autre part, $\frac{AN}{AC} = \frac{4}{12} = \frac{1}{3}$.
    Les quotients sont égaux. D'après la réciproque du théorème de Thalès, $(MN)$ et $(BC)$ sont parallèles.
    b. On a $\frac{AP}{AC} = \frac{4,2}{12} = 0,35$, et $0,35 \ne \frac{1}{3}$.
    Si $(MP)$ et $(BC)$ étaient parallèles, les quotients seraient égaux. Ces droites ne sont donc pas parallèles.
- id: moule-gateau
  stars: 2
  calculator: true
  statement: |
    Un moule à gâteau de 16 cm de diamètre contient 0,8 L de pâte. Pour le tapisser, il faut 400 cm² de papier cuisson. Un second moule, de 24 cm de diamètre, est un agrandissement du premier.
    Calcule l'aire de papier nécessaire pour le grand moule, puis sa contenance.
  hint: |
    Trouve le rapport avec les diamètres. L'aire et le volume ne sont pas multipliés par le même nombre.
  parts:
    q1:
      section: aires-volumes
      ask: L'aire de papier
      expected: 900
      unit: cm²
      check: 400 \times (24/16)^2
      nudge: Trouve le rapport grâce aux diamètres. Comment agit-il sur une aire ?
      wrong:
        600: Les aires sont multipliées par le carré du rapport.
    q2:
      ask: La contenance
      expected: 2,7
      unit: L
      check: 0,8 \times (24/16)^3
      nudge: Le moule grandit dans ses trois dimensions.
      wrong:
        1,2: Le rapport seul ne vaut que pour les longueurs.
        1,8: Pour un volume, il faut le cube du rapport.
  solution: |
    Le rapport d'agrandissement est $k = \frac{24}{16} = 1,5$.
    Les aires sont multipliées par $k^2$. Il faut $400 \times 1,5^2 = 900$ cm² de papier.
    Les volumes sont multipliés par $k^3$. Le grand moule contient $0,8 \times 1,5^3 = 2,7$ L.
- id: voile
  stars: 3
  calculator: true
  statement: |
    Une voile est un triangle $SMB$ rectangle en $M$, avec $SM = 6$ m et $MB = 2,5$ m. Une couture $[CD]$ relie le point $C$ de $[SM]$ au point $D$ de $[SB]$. On donne $SC = 3,6$ m et $SD = 3,9$ m.
    a. Calcule $SB$.
    b. Démontre que la couture est parallèle à $(MB)$.
    c. Calcule la longueur de la couture.
  figure: voile
  hint: |
    Chaque question a son outil : un angle droit pour la première, deux quotients à comparer pour la deuxième.
  parts:
    a:
      section: calculer-longueur
      expected: 6,5
      unit: m
      check: \sqrt{6^2+2,5^2}
      nudge: 'La voile a un angle droit : quel autre théorème peux-tu utiliser ?'
      wrong:
        8,5: Le théorème de Pythagore additionne des carrés.
        42,25: C'est $SB^2$.
    b:
      section: reciproque
      criteria:
        - $C$ est sur $[SM]$ et $D$ sur $[SB]$.
        - Calculés séparément, $\frac{SC}{SM}$ et $\frac{SD}{SB}$ valent tous deux 0,6.
        - On conclut par la réciproque du théorème de Thalès.
      nudge: Tu connais quatre longueurs qui partent de $S$. Compare deux quotients.
    c:
      section: calculer-longueur
      expected: 1,5
      unit: m
      check: 2,5 \times 3,6/6
      nudge: 'Le parallélisme est prouvé : écris le troisième quotient.'
      wrong:
        0,6: C'est le rapport de réduction. Applique-le à $MB$.
  solution: |
    a. $SMB$ est rectangle en $M$. D'après le théorème de Pythagore, $SB^2 = 6^2 + 2,5^2 = 42,25$. Donc $SB = \sqrt{42,25} = 6,5$ m.
    b. $C$ est sur $[SM]$ et $D$ est sur $[SB]$. D'une part, $\frac{SC}{SM} = \frac{3,6}{6} = 0,6$. D'autre part, $\frac{SD}{SB} = \frac{3,9}{6,5} = 0,6$.
    D'après la réciproque du théorème de Thalès, $(CD)$ et $(MB)$ sont parallèles.
    c. On peut maintenant appliquer le théorème de Thalès : $\frac{CD}{MB} = \frac{SC}{SM} = 0,6$.
    Donc $CD = 0,6 \times 2,5 = 1,5$ m.
- id: riviere
  stars: 3
  statement: |
    Pour mesurer la largeur $RA$ d'une rivière, Bilal vise un rocher $R$ sur l'autre rive et plante quatre piquets. Les points $R$, $A$, $B$ sont alignés, ainsi que $R$, $C$, $D$. Les droites $(AC)$ et $(BD)$ sont perpendiculaires à $(RB)$.
    Il mesure $AB = 5$ m, $AC = 12$ m et $BD = 16$ m. Quelle est la largeur de la rivière ?
  figure: riviere
  hint: |
    Note $x$ la largeur en mètres et exprime $RB$ avec $x$. Un produit en croix te donnera une équation.
  parts:
    q1:
      section: morceau-de-cote
      expected: 15
      unit: m
      check:
        solve: 16x=12(x+5)
      nudge: Pose $RA = x$, exprime $RB$, puis écris les produits en croix.
      wrong:
        3,75: Le côté du grand triangle est $[RB]$, pas $[AB]$.
        20: C'est $RB$, qui dépasse la rive.
  solution: |
    $(AC)$ et $(BD)$ sont perpendiculaires à la même droite, donc parallèles. De plus, $A$ est sur $[RB]$ et $C$ est sur $[RD]$. D'après le théorème de Thalès, $\frac{RA}{RB} = \frac{AC}{BD}$.
    Notons $x$ la longueur $RA$ en mètres. Alors $RB = x + 5$, et :
    $$\frac{x}{x + 5} = \frac{12}{16}$$
    Les produits en croix sont égaux :
    $$16x = 12(x + 5)$$
    $$16x = 12x + 60$$
    $$4x = 60$$
    Donc $x = 15$ : la rivière a une largeur de 15 m.
- id: partage-terrain
  stars: 3
  statement: |
    Un terrain triangulaire $ABC$ a une aire de 1000 m², et $AB = 50$ m. On le partage par une clôture $[MN]$ parallèle à $(BC)$, avec $M$ sur $[AB]$ et $N$ sur $[AC]$.
    a. Inès place $M$ à 25 m de $A$. Les deux parcelles ont-elles la même aire ?
    b. Où faut-il placer $M$ pour que la parcelle $AMN$ mesure 640 m² ?
  hint: |
    Le triangle $AMN$ est une réduction de $ABC$. Par quel nombre son aire est-elle multipliée ?
  parts:
    a:
      section: aires-volumes
      right: Non, $AMN$ est trois fois plus petite.
      nudge: $AMN$ est une réduction du terrain. Calcule son aire, puis celle du reste.
      wrong:
        Oui, car $M$ est le milieu de $[AB]$.: Diviser les longueurs par 2 ne divise pas l'aire par 2.
        Non, $AMN$ est deux fois plus petite.: Quelle fraction du terrain $AMN$ occupe-t-elle ? Et l'autre parcelle ?
    b:
      ask: La distance $AM$
      expected: 40
      unit: m
      check: 50 \times \sqrt{640/1000}
      nudge: Le quotient des aires donne le carré du rapport.
      wrong:
        32: 0,64 est le carré du rapport, pas le rapport.
  solution: |
    Comme $(MN)$ est parallèle à $(BC)$, le théorème de Thalès montre que $AMN$ est une réduction de $ABC$, de rapport $k = \frac{AM}{AB}$.
    a. Ici $k = \frac{25}{50} = 0,5$. L'aire de $AMN$ vaut $1000 \times 0,5^2 = 250$ m². L'autre parcelle mesure $1000 - 250 = 750$ m² : elle est trois fois plus grande.
    b. On veut $k^2 = \frac{640}{1000} = 0,64$. Comme $k$ est positif, $k = \sqrt{0,64} = 0,8$.
    Donc $AM = 0,8 \times 50 = 40$ m.
