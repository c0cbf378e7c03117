- id: trois-angles
  stars: 1
  statement: |
    Nomme avec trois lettres chacun des angles 1, 2 et 3. Précise s'il est aigu, droit ou obtus.
  figure: trois-angles
  hint: |
    Suis un côté de l'angle jusqu'au sommet, puis repars sur l'autre côté. Note les trois points rencontrés.
  answer: |
    1 : $\widehat{PLM}$, droit ; 2 : $\widehat{LMN}$, aigu ; 3 : $\widehat{MNP}$, obtus.
  solution: |
    - L'angle 1 a pour sommet $L$ : c'est $\widehat{PLM}$. Le codage indique qu'il est droit.
    - L'angle 2 a pour sommet $M$ : c'est $\widehat{LMN}$. Il est moins ouvert qu'un angle droit, donc aigu.
    - L'angle 3 a pour sommet $N$ : c'est $\widehat{MNP}$. Il est plus ouvert qu'un angle droit, donc obtus.
    Chaque nom peut aussi s'écrire dans l'autre sens, comme $\widehat{MLP}$.
- id: lire-deux-angles
  stars: 1
  statement: |
    Lis sur le rapporteur les mesures des angles $\widehat{AOC}$ et $\widehat{BOD}$.
  figure: lire-deux-angles
  hint: |
    Pour le premier angle, pars du zéro placé sur $[OA)$. Pour le second, pars de l'autre zéro.
  answer: |
    $\widehat{AOC} = 30°$ et $\widehat{BOD} = 80°$.
  solution: |
    À partir du zéro placé sur $[OA)$, on lit 30 sur le côté $[OC)$ : $\widehat{AOC} = 30°$.
    À partir du zéro placé sur $[OB)$, on lit 80 sur le côté $[OD)$ : $\widehat{BOD} = 80°$.
    Ces deux angles sont aigus, ce qui s'accorde avec les mesures lues.
- id: tracer-partager
  stars: 1
  statement: |
    Trace un angle $\widehat{EFG}$ de $130°$, puis sa bissectrice $[FH)$. Combien mesure $\widehat{EFH}$ ?
  hint: |
    Repère le sommet et demande-toi si l'angle doit être aigu ou obtus.
  answer: |
    $\widehat{EFH} = 65°$.
  solution: |
    On trace $[FE)$. On place le centre du rapporteur sur $F$, un zéro sur $[FE)$, et on fait un repère à 130 pour tracer $[FG)$.
    La bissectrice partage l'angle en deux angles égaux : $130° \div 2 = 65°$. On fait un repère à 65 pour tracer $[FH)$.
    ![](tracer-partager)
- id: carrefour
  stars: 2
  statement: |
    Deux routes droites $(RS)$ et $(TU)$ se croisent en $I$. Calcule $\widehat{SIU}$ et $\widehat{TIS}$, en justifiant.
  figure: carrefour
  hint: |
    Cherche l'angle situé en face de l'angle connu, puis un angle plat.
  answer: |
    $\widehat{SIU} = 117°$ et $\widehat{TIS} = 63°$.
  solution: |
    $\widehat{SIU}$ et $\widehat{RIT}$ sont opposés par le sommet, donc $\widehat{SIU} = 117°$.
    $\widehat{RIT}$ et $\widehat{TIS}$ forment un angle plat : ils sont supplémentaires.
    $$\widehat{TIS} = 180° - 117° = 63°$$
- id: alignes
  stars: 2
  statement: |
    Les points $K$, $O$ et $N$ sont-ils alignés ? Justifie par un calcul.
  figure: alignes
  hint: |
    Que vaut l'angle marqué d'un carré ? Quelle mesure faut-il pour un angle plat ?
  answer: |
    Non, car $\widehat{KON} = 177°$.
  solution: |
    Les trois angles sont côte à côte, donc leurs mesures s'ajoutent. Celui du milieu est droit.
    $$\widehat{KON} = 49° + 90° + 38° = 177°$$
    L'angle $\widehat{KON}$ n'est pas plat : les points $K$, $O$ et $N$ ne sont pas alignés.
- id: eventail
  stars: 2
  statement: |
    Un éventail est formé de 8 angles égaux, placés côte à côte. Chacun mesure $18°$.
    a. Quel angle forme l'éventail ouvert ? Est-il aigu ou obtus ?
    b. Combien d'angles de $18°$ faudrait-il ajouter pour obtenir un angle plat ?
    c. Un éventail de même forme a des branches deux fois plus longues. Quel angle forme-t-il ?
  figure: eventail
  hint: |
    Les mesures d'angles adjacents s'ajoutent. Pour la fin, demande-toi ce que mesure un angle.
  answer: |
    a. $144°$, obtus ; b. 2 ; c. $144°$.
  solution: |
    a. $8 \times 18° = 144°$. Cette mesure est entre $90°$ et $180°$ : l'angle est obtus.
    b. Il manque $180° - 144° = 36°$. Comme $2 \times 18° = 36°$, il faut ajouter 2 angles.
    c. La longueur des côtés ne change pas l'ouverture : l'angle mesure toujours $144°$.
- id: deux-bissectrices
  stars: 3
  statement: |
    Les points $A$, $O$ et $B$ sont alignés et $\widehat{AOC} = 56°$. $[OM)$ est la bissectrice de $\widehat{AOC}$ et $[ON)$ est celle de $\widehat{COB}$.
    a. Calcule $\widehat{MON}$.
    b. Trouverait-on le même résultat avec une autre mesure de $\widehat{AOC}$ ? Explique.
  figure: deux-bissectrices
  hint: |
    Calcule $\widehat{COB}$, puis les deux angles qui composent $\widehat{MON}$.
  answer: |
    a. $90°$ ; b. oui, c'est toujours la moitié d'un angle plat.
  solution: |
    a. $\widehat{AOB}$ est plat, donc $\widehat{COB} = 180° - 56° = 124°$.
    Grâce aux bissectrices, $\widehat{MOC} = 56° \div 2 = 28°$ et $\widehat{CON} = 124° \div 2 = 62°$.
    $$\widehat{MON} = 28° + 62° = 90°$$
    b. Oui. On prend la moitié de chacun des deux angles qui forment l'angle plat. On obtient donc toujours la moitié de $180°$ : un angle droit.
- id: aiguilles
  stars: 3
  statement: |
    Sur une horloge, les 12 nombres partagent un angle plein en 12 angles égaux.
    a. Quel angle saillant forment les aiguilles à 5 h ?
    b. Quel angle saillant forment-elles à 3 h 30, comme sur la figure ?
  figure: aiguilles
  hint: |
    Cherche l'angle entre deux nombres voisins. À 3 h 30, où se trouve exactement la petite aiguille ?
  answer: |
    a. $150°$ ; b. $75°$.
  solution: |
    Comme $12 \times 30° = 360°$, il y a $30°$ entre deux nombres voisins.
    a. À 5 h, les aiguilles sont sur le 12 et le 5 : $5 \times 30° = 150°$.
    b. À 3 h 30, la grande aiguille est sur le 6. La petite est à mi-chemin entre le 3 et le 4, donc à $15°$ du 4. Du 4 au 6, il y a $60°$.
    L'angle mesure $15° + 60° = 75°$.
- id: trois-droites
  stars: 3
  statement: |
    Les droites $(AD)$, $(BE)$ et $(CF)$ se coupent en $O$.
    a. Calcule $\widehat{BOC}$, puis $\widehat{COD}$.
    b. $[OC)$ est-elle la bissectrice de $\widehat{BOD}$ ?
  figure: trois-droites
  hint: |
    Quel angle est opposé par le sommet à $\widehat{EOF}$ ? Utilise ensuite l'angle plat $\widehat{AOD}$.
  answer: |
    a. $67°$ et $67°$ ; b. oui.
  solution: |
    a. $\widehat{BOC}$ et $\widehat{EOF}$ sont opposés par le sommet, donc $\widehat{BOC} = 67°$.
    L'angle $\widehat{AOD}$ est plat.
    $$\widehat{COD} = 180° - (46° + 67°) = 67°$$
    b. $[OC)$ partage $\widehat{BOD}$ en deux angles adjacents de même mesure. C'est donc sa bissectrice.
