calculator: false
questions:
  - id: triangle-centre
    section: proprietes
    points: 2
    prompt: |
      $ABCD$ est un parallélogramme de centre $O$, avec $AB = 7$ cm, $AC = 12$ cm et $BD = 8$ cm. Quel est le périmètre du triangle $OCD$ ?
    right: 17 cm
    wrong:
      - choice: 27 cm
        mistake: |
          Tu as compté les diagonales entières.
      - choice: 19 cm
        mistake: |
          Tu as pris $OD = OC$, mais les diagonales ne sont pas égales.
      - choice: 10 cm
        mistake: |
          Tu as oublié le côté $[CD]$.
    explanation: |
      $OC = 12 \div 2 = 6$ cm, $OD = 8 \div 2 = 4$ cm et $CD = AB = 7$ cm. Le périmètre est $6 + 4 + 7 = 17$ cm.
    check:
      value: 12 \div 2 + 8 \div 2 + 7
  - id: menuisiere
    section: caracteriser
    points: 1.5
    prompt: |
      Une menuisière a monté un cadre non croisé dont les côtés opposés sont égaux deux à deux. Quelle vérification lui garantit que c'est un rectangle ?
    right: Les diagonales sont égales
    wrong:
      - choice: Les diagonales ont le même milieu
        mistake: |
          C'est déjà vrai de tous les parallélogrammes.
      - choice: Les diagonales sont perpendiculaires
        mistake: |
          Cela prouverait que le cadre est un losange.
      - choice: Les côtés opposés sont parallèles
        mistake: |
          Un cadre penché a aussi ses côtés opposés parallèles.
    explanation: |
      Les côtés opposés sont égaux, donc le cadre est un parallélogramme. Si ses diagonales ont la même longueur, c'est un rectangle.
  - id: nom-ordre
    section: reconnaitre
    points: 1.5
    prompt: |
      $M$ est le milieu du côté $[ST]$ d'un triangle $RST$. Le point $V$ est le symétrique de $R$ par rapport à $M$. Quel quadrilatère est un parallélogramme ?
    right: $RSVT$
    wrong:
      - choice: $RSTV$
        mistake: |
          Tu as suivi l'ordre alphabétique. Les diagonales seraient $[RT]$ et $[SV]$, qui n'ont pas le même milieu.
      - choice: $RVST$
        mistake: |
          $[RV]$ doit être une diagonale, pas un côté.
      - choice: $RSMT$
        mistake: |
          $S$, $M$ et $T$ sont alignés : ce contour est un triangle.
    explanation: |
      $[RV]$ et $[ST]$ ont le même milieu : ce sont les diagonales. Dans le nom, $R$ et $V$ ne se suivent donc pas.
    unchecked: the choices are names of quadrilaterals
  - id: nature-angles
    section: caracteriser
    points: 2
    prompt: |
      $EFGH$ est un parallélogramme de centre $O$, avec $\widehat{OEF} = 32°$ et $\widehat{OFE} = 58°$. Quelle est sa nature ?
    right: Un losange non carré
    wrong:
      - choice: Un rectangle non carré
        mistake: |
          L'angle droit est entre les diagonales, et non entre deux côtés.
      - choice: Un carré
        mistake: |
          Tu as conclu dès l'angle droit en $O$. Il faudrait aussi $OE = OF$, donc deux angles égaux dans $OEF$.
      - choice: Ni un losange ni un rectangle
        mistake: |
          Tu n'as regardé que les deux angles donnés. Calcule l'angle en $O$ : il est droit.
    explanation: |
      $\widehat{EOF} = 180° - 32° - 58° = 90°$ : les diagonales sont perpendiculaires, c'est un losange. $OEF$ n'est pas isocèle, donc les diagonales sont inégales : ce n'est pas un carré.
  - id: angle-rectangle
    section: particuliers
    points: 2
    prompt: |
      $KLMN$ est un rectangle de centre $O$. Combien mesure $\widehat{KOL}$ ?
    figure: rectangle
    right: $126°$
    wrong:
      - choice: $90°$
        mistake: |
          Tu as supposé les diagonales perpendiculaires, comme dans un losange.
      - choice: $153°$
        mistake: |
          Tu n'as retiré qu'un des deux angles à la base de $KOL$.
      - choice: $54°$
        mistake: |
          C'est $\widehat{LOM}$, l'angle voisin.
    explanation: |
      Les diagonales ont même milieu et même longueur, donc $KOL$ est isocèle en $O$. Ainsi, $\widehat{KOL} = 180° - 2 \times 27° = 126°$.
    check:
      value: 180 - 2 \times 27
  - id: cloture
    section: proprietes
    points: 1.5
    prompt: |
      Un enclos en forme de parallélogramme a un périmètre de 54 m. Un de ses côtés mesure 16 m. Combien mesure un côté qui lui est consécutif ?
    right: 11 m
    wrong:
      - choice: 22 m
        mistake: |
          C'est la somme des deux côtés restants.
      - choice: 19 m
        mistake: |
          Tu n'as retiré qu'un côté de 16 m avant de diviser par 2.
      - choice: 13,5 m
        mistake: |
          Tu as divisé par 4, comme pour un losange.
    explanation: |
      Deux côtés mesurent 16 m. Les deux autres se partagent $54 - 32 = 22$ m : chacun mesure 11 m.
    check:
      solve: 2 \times 16 + 2x = 54
  - id: seconde-hauteur
    section: aire
    points: 2.5
    prompt: |
      Dans le parallélogramme $ABCD$, $AB = 12$ cm et $BC = 8$ cm. La hauteur associée à $[AB]$ mesure 6 cm. Combien mesure la hauteur associée à $[BC]$ ?
    right: 9 cm
    wrong:
      - choice: 4 cm
        mistake: |
          Tu as associé la hauteur de 6 cm au côté de 8 cm.
      - choice: 4,5 cm
        mistake: |
          Tu as divisé l'aire par 2, comme pour un triangle.
      - choice: 12 cm
        mistake: |
          Tu as pris $12 \times 8$ pour aire : c'est le produit des côtés.
    explanation: |
      L'aire est $12 \times 6 = 72$ cm². Avec la base $[BC]$, la hauteur mesure $72 \div 8 = 9$ cm.
    check:
      solve: 8x = 12 \times 6
  - id: carreaux
    section: conversions
    points: 2.5
    prompt: |
      Un carreau a la forme d'un parallélogramme de base 25 cm et de hauteur associée 16 cm. Son autre côté mesure 20 cm. Combien de carreaux faut-il pour couvrir 6 m², sans compter les chutes ?
    right: 150 carreaux
    wrong:
      - choice: 120 carreaux
        mistake: |
          Tu as multiplié les deux côtés pour obtenir l'aire d'un carreau.
      - choice: 300 carreaux
        mistake: |
          Tu as divisé l'aire d'un carreau par 2.
      - choice: 15 carreaux
        mistake: |
          Tu as converti 6 m² en 6 000 cm². Cela fait 60 000 cm².
    explanation: |
      Un carreau couvre $25 \times 16 = 400$ cm². Comme 6 m² font 60 000 cm², il en faut $60000 \div 400 = 150$.
    check:
      value: 6 \times 10000 \div (25 \times 16)
  - id: plaque
    section: composee
    points: 2.5
    prompt: |
      Dans une plaque en forme de parallélogramme, on découpe un trou carré de 20 cm de côté. Quelle est l'aire restante ?
    figure: plaque
    right: 50 dm²
    wrong:
      - choice: 54 dm²
        mistake: |
          Tu n'as pas retiré le trou.
      - choice: 500 dm²
        mistake: |
          Tu as divisé par 10 pour convertir. Un décimètre carré vaut 100 cm².
      - choice: 23 dm²
        mistake: |
          Tu as divisé l'aire de la plaque par 2, comme pour un triangle.
    explanation: |
      En décimètres, la base mesure 9, la hauteur 6 et le côté du trou 2. Il reste $9 \times 6 - 2 \times 2 = 50$ dm².
    check:
      value: (90 \times 60 - 20 \times 20) \div 100
  - id: champ
    section: composee
    points: 2
    prompt: |
      Ce champ est formé du parallélogramme $ABCD$ et du triangle $BEC$. Les points $A$, $B$ et $E$ sont alignés. Quelle est son aire en hectares ?
    figure: champ
    right: 2,5 ha
    wrong:
      - choice: 3 ha
        mistake: |
          Tu n'as pas divisé par 2 pour le triangle.
      - choice: 25 ha
        mistake: |
          Tu as compté 1 000 m² par hectare. Un hectare vaut 10 000 m².
      - choice: 2 ha
        mistake: |
          Tu as oublié le triangle.
    explanation: |
      Le parallélogramme couvre $160 \times 125 = 20000$ m². Le triangle, de même hauteur, couvre $80 \times 125 \div 2 = 5000$ m². Le total est 25 000 m², soit 2,5 ha.
    check:
      value: (160 \times 125 + 80 \times 125 \div 2) \div 10000
