- id: radian
  kind: definition
  title: Cercle trigonométrique et radian
  keywords: [longueur d'un arc, cercle trigo]
  body: |
    Dans un repère orthonormé $(O ; I, J)$, le **cercle trigonométrique** est le cercle de centre $O$ et de rayon $1$, orienté dans le **sens direct** : le sens inverse des aiguilles d'une montre.
    La mesure en **radians** d'un angle de sommet $O$ est la longueur de l'arc qu'il intercepte sur ce cercle. Le cercle a pour longueur $2\pi$ : un tour mesure $2\pi$ rad, un angle plat $\pi$ rad et un angle droit $\frac{\pi}{2}$ rad.
    Sur un cercle de rayon $R$, toutes ces longueurs sont multipliées par $R$. Un angle au centre de $\alpha$ **radians** intercepte un arc de longueur :
    $$\ell = R \times \alpha$$
    Avec $R = 10$ cm et $\alpha = \frac{2\pi}{5}$, l'arc mesure $10 \times \frac{2\pi}{5} = 4\pi$ cm.
  figure: radian
  mood: warning
  tutor: |
    $\pi$ n'est qu'un demi-tour ! Coupe une ficelle de la longueur du rayon : il en faut un peu plus de trois pour longer un demi-cercle, et un peu plus de six pour le tour complet.
- id: convertir
  kind: method
  title: Convertir un angle, calculer un arc
  keywords: [degrés en radians, radians en degrés]
  body: |
    Les mesures en degrés et en radians sont **proportionnelles**.
    | Degrés | $30$ | $45$ | $60$ | $180$ |
    | Radians | $\frac{\pi}{6}$ | $\frac{\pi}{4}$ | $\frac{\pi}{3}$ | $\pi$ |
  steps:
    - |
      Des degrés aux radians, multiplie par $\frac{\pi}{180}$ et simplifie. Pour $40°$, on obtient $\frac{40\pi}{180} = \frac{2\pi}{9}$ rad.
    - |
      Des radians aux degrés, multiplie par $\frac{180}{\pi}$. Pour $\frac{3\pi}{10}$ rad, on obtient $\frac{3 \times 180}{10} = 54$ degrés.
    - |
      Pour un arc, multiplie le rayon par l'angle **en radians**. Avec un rayon de 18 cm et un angle de $40°$, l'arc mesure $18 \times \frac{2\pi}{9} = 4\pi$ cm.
    - |
      Pour une rotation régulière, pars de la fraction de tour. Un manège qui fait un tour en 40 s tourne, en 15 s, de $\frac{15}{40} \times 2\pi = \frac{3\pi}{4}$ rad.
  tutor: |
    Je lis « $\pi$ » comme « un angle plat ». Alors $\frac{\pi}{4}$, c'est le quart d'un angle plat : $45°$. Plus besoin de formule.
- id: enroulement
  kind: diagram
  title: Enrouler la droite des réels
  keywords: [point image, modulo 2 pi]
  body: |
    On enroule autour du cercle une droite graduée, tangente en $I$ et d'origine $I$. Chaque réel $x$ arrive sur un point $M$, son **point image**.
    - Si $x \ge 0$, on part de $I$ et on parcourt la longueur $x$ dans le sens direct.
    - Si $x < 0$, on parcourt la longueur $-x$ dans l'autre sens.
    Comme un tour mesure $2\pi$, deux réels ont le même point image si et seulement si leur différence s'écrit $2k\pi$, avec $k$ entier relatif. Ainsi, $J$ est l'image de $\frac{\pi}{2}$, de $\frac{5\pi}{2}$ et de $-\frac{3\pi}{2}$.
  figure: enroulement
  tutor: |
    Sur une piste ronde, le réel est ton compteur et le point est ta position. Un tour de plus change le compteur, mais te ramène au même endroit.
- id: placer
  kind: method
  title: Placer un réel sur le cercle
  keywords: [mesure principale]
  body: |
    Plaçons le point image $M$ de $\frac{29\pi}{6}$.
  figure: sixiemes
  steps:
    - |
      Écris un tour avec le même dénominateur : $2\pi = \frac{12\pi}{6}$.
    - |
      Retire ou ajoute des tours entiers pour arriver dans $]-\pi ; \pi]$.
      $$\frac{29\pi}{6} = \frac{5\pi}{6} + 2 \times 2\pi$$
    - |
      Partage chaque demi-cercle en 6 arcs égaux. Depuis $I$, compte 5 arcs dans le sens direct, car $\frac{5\pi}{6}$ est positif.
    - |
      Conclus : « Les réels $\frac{29\pi}{6}$ et $\frac{5\pi}{6}$ diffèrent de deux tours : ils ont le même point image $M$. »
    - |
      Pour un réel négatif, ajoute des tours : $-\frac{13\pi}{6} + 2\pi = -\frac{\pi}{6}$. Depuis $I$, compte alors un arc dans le sens des aiguilles d'une montre.
  mood: warning
  tutor: |
    Retire $2\pi$, $4\pi$, $6\pi$… mais jamais $3\pi$ ou $5\pi$. Un nombre impair de demi-tours t'envoie de l'autre côté du cercle.
- id: cos-sin
  kind: definition
  title: Cosinus et sinus d'un réel
  body: |
    Soit $M$ le point image d'un réel $x$. Le **cosinus** de $x$ est l'**abscisse** de $M$, et le **sinus** de $x$ est son **ordonnée**.
    Pour tout réel $x$ et tout entier relatif $k$ :
    - $-1 \le \cos x \le 1$ et $-1 \le \sin x \le 1$ ;
    - $\cos(x + 2k\pi) = \cos x$ et $\sin(x + 2k\pi) = \sin x$.
    Comme $OM^2 = 1$, on a aussi :
    $$(\cos x)^2 + (\sin x)^2 = 1$$
    On écrit souvent $\cos^2 x$ pour $(\cos x)^2$.
    Cette relation simplifie des développements : $(\cos x - \sin x)^2 = 1 - 2\cos x \times \sin x$. Si $\cos x - \sin x = \frac{1}{3}$, on en tire $\cos x \times \sin x = \frac{4}{9}$.
  figure: cos-sin
  tutor: |
    Suis l'ordre alphabétique : abscisse avant ordonnée, cosinus avant sinus. À gauche de $O$, le cosinus est négatif. En dessous, c'est le sinus.
- id: triangle-rectangle
  kind: diagram
  title: Le lien avec le triangle rectangle
  keywords: [SOH CAH TOA]
  body: |
    Pour $0 < x < \frac{\pi}{2}$, notons $H$ le projeté orthogonal de $M$ sur $(OI)$. Le triangle $OHM$ est rectangle en $H$, son angle en $O$ mesure $x$ rad et $OM = 1$.
    $$\cos\widehat{HOM} = \frac{OH}{OM} = OH$$
    $$\sin\widehat{HOM} = \frac{HM}{OM} = HM$$
    Or $OH$ et $HM$ sont les coordonnées de $M$ : on retrouve le cosinus et le sinus du collège. Si l'hypoténuse mesure $R$, les côtés de l'angle droit mesurent $R\cos x$ et $R\sin x$.
    Ainsi, un bras de 8 m qui pivote autour d'un axe situé à 10 m du sol a son extrémité à la hauteur $10 + 8\sin x$, où $x$ est compté depuis l'horizontale. Pour $x = \frac{\pi}{6}$, de sinus $\frac{1}{2}$, cela fait 14 m. La formule reste vraie quand le bras continue de tourner : pour $\frac{7\pi}{6}$, de sinus $-\frac{1}{2}$, on trouve 6 m.
  figure: triangle
  mood: thinking
  tutor: |
    Le triangle rectangle ne connaît que les angles aigus. Le cercle garde tout ce que tu savais, et te laisse continuer à tourner.
- id: valeurs
  kind: definition
  title: Les valeurs remarquables
  keywords: [tableau des cosinus et sinus, angles remarquables]
  body: |
    | $x$ | $\cos x$ | $\sin x$ |
    | $0$ | $1$ | $0$ |
    | $\frac{\pi}{6}$ | $\frac{\sqrt{3}}{2}$ | $\frac{1}{2}$ |
    | $\frac{\pi}{4}$ | $\frac{\sqrt{2}}{2}$ | $\frac{\sqrt{2}}{2}$ |
    | $\frac{\pi}{3}$ | $\frac{1}{2}$ | $\frac{\sqrt{3}}{2}$ |
    | $\frac{\pi}{2}$ | $0$ | $1$ |
    | $\pi$ | $-1$ | $0$ |
    **Preuve pour $\frac{\pi}{4}$.** Le triangle $OHM$ est rectangle isocèle, donc $2OH^2 = 1$. Ainsi $OH = HM = \frac{\sqrt{2}}{2}$.
    **Preuve pour $\frac{\pi}{3}$.** Le triangle $OIM$ est isocèle avec un angle de $60°$, donc équilatéral. Le pied $H$ de sa hauteur est le milieu de $[OI]$ : $OH = \frac{1}{2}$. Puis $HM^2 = 1 - \frac{1}{4}$, donc $HM = \frac{\sqrt{3}}{2}$.
    **Preuve pour $\frac{\pi}{6}$.** Sur cette même figure, l'angle $\widehat{OMH}$ mesure $\frac{\pi}{6}$ : son cosinus est $HM$ et son sinus $OH$.
  figure: preuves
  mood: warning
  tutor: |
    On échange vite $\frac{\pi}{6}$ et $\frac{\pi}{3}$. Dessine ! À $\frac{\pi}{6}$, le point est encore bas : son sinus est donc la petite valeur, $\frac{1}{2}$.
- id: associes
  kind: diagram
  title: Les angles associés
  body: |
    Les symétries du cercle donnent ces résultats, pour tout réel $x$.
    | Réel | Cosinus | Sinus |
    | $-x$ | $\cos x$ | $-\sin x$ |
    | $\pi - x$ | $-\cos x$ | $\sin x$ |
    | $\pi + x$ | $-\cos x$ | $-\sin x$ |
    | $\frac{\pi}{2} - x$ | $\sin x$ | $\cos x$ |
    | $\frac{\pi}{2} + x$ | $-\sin x$ | $\cos x$ |
    Les trois premières lignes se lisent sur le rectangle de la figure. La quatrième vient de la symétrie par rapport à la droite d'équation $y = x$, qui échange les coordonnées. La dernière s'en déduit en remplaçant $x$ par $-x$.
    **Exemples.** Comme $\frac{6\pi}{7} = \pi - \frac{\pi}{7}$, on a $\cos\frac{6\pi}{7} = -\cos\frac{\pi}{7}$. Et pour tout réel $x$, $\sin(-x) + 3\sin(\pi - x) = -\sin x + 3\sin x = 2\sin x$.
  figure: associes
  mood: warning
  tutor: |
    Le signe moins ne sort pas d'un cosinus ! Les points images de $x$ et de $-x$ sont sur la même verticale. Ils ont la même abscisse, donc $\cos(-x) = \cos x$.
- id: calculer
  kind: example
  title: Se ramener à une valeur connue
  keywords: [équation trigonométrique]
  body: |
    Calculons le cosinus et le sinus de $\frac{4\pi}{3}$.
  figure: quatre-tiers
  steps:
    - |
      On écrit $\frac{4\pi}{3} = \pi + \frac{\pi}{3}$ : le point image est diamétralement opposé à celui de $\frac{\pi}{3}$.
    - |
      Les abscisses sont opposées : $\cos\frac{4\pi}{3} = -\frac{1}{2}$.
    - |
      Les ordonnées aussi : $\sin\frac{4\pi}{3} = -\frac{\sqrt{3}}{2}$.
    - |
      Le cercle se lit aussi à l'envers. Quels réels de $[0 ; 2\pi[$ ont pour cosinus $-\frac{1}{2}$ ? La verticale d'abscisse $-\frac{1}{2}$ coupe le cercle en deux points : on trouve $\frac{2\pi}{3}$ et $\frac{4\pi}{3}$.
    - |
      Pour un sinus, on trace une horizontale. Sur $[0 ; 2\pi[$, $2\sin x - 1 = 0$ donne $\sin x = \frac{1}{2}$, donc $x = \frac{\pi}{6}$ ou $x = \frac{5\pi}{6}$. Si l'on sait de plus que $\cos x < 0$, il ne reste que $\frac{5\pi}{6}$.
    - |
      Au-delà d'un tour, on retire d'abord $2\pi$ : $\cos\frac{11\pi}{4} = \cos\frac{3\pi}{4} = -\frac{\sqrt{2}}{2}$.
  tutor: |
    Je me pose deux questions. Quel dénominateur, une fois la fraction simplifiée ? Il me donne les valeurs. Quel quart du cercle ? Il me donne les signes.
- id: sinus-vers-cosinus
  kind: example
  title: Retrouver le cosinus à partir du sinus
  body: |
    Un réel $x$ de $[\frac{\pi}{2} ; \pi]$ vérifie $\sin x = \frac{2}{3}$. Calculons $\cos x$.
  steps:
    - |
      On sait que $\cos^2 x + \sin^2 x = 1$, donc $\cos^2 x = 1 - \frac{4}{9} = \frac{5}{9}$.
    - |
      Deux nombres ont ce carré : $\frac{\sqrt{5}}{3}$ et $-\frac{\sqrt{5}}{3}$.
    - |
      Le point image de $x$ est dans le quart de cercle en haut à gauche, donc $\cos x \le 0$. Ainsi $\cos x = -\frac{\sqrt{5}}{3}$.
  mood: thinking
  tutor: |
    Le carré efface le signe. Si l'énoncé te donne un intervalle, c'est justement pour que tu le retrouves.
- id: archimede
  kind: example
  title: Approcher pi par la méthode d'Archimède
  keywords: [algorithme, Python, approximation de pi]
  body: |
    On admet que la longueur $2\pi$ du cercle trigonométrique est comprise entre les périmètres de deux polygones réguliers : l'un **inscrit**, dont les sommets sont sur le cercle, l'autre **circonscrit**, dont les côtés lui sont tangents. Encadrons $\pi$ en doublant plusieurs fois le nombre $n$ de côtés.
  steps:
    - |
      On part de l'hexagone inscrit, de côté $c = 1$. D'après le théorème de Pythagore, la distance $h$ du centre au milieu d'un côté vérifie $h^2 = 1 - \frac{c^2}{4}$.
    - |
      Le demi-périmètre inscrit est $p = \frac{nc}{2}$. Agrandi dans le rapport $\frac{1}{h}$, le polygone devient circonscrit. Donc $p < \pi < \frac{p}{h}$.
    - |
      On ajoute un sommet au milieu de chaque arc. Le nouveau côté est l'hypoténuse d'un triangle rectangle dont les autres côtés mesurent $\frac{c}{2}$ et $1 - h$.
      ```python
      from math import sqrt

      n = 6
      c = 1
      h = sqrt(1 - c**2 / 4)
      while n < 96:
          n = 2 * n
          c = sqrt(c**2 / 4 + (1 - h)**2)
          h = sqrt(1 - c**2 / 4)
      p = n * c / 2
      print(round(p, 5), round(p / h, 5))
      ```
      ```output
      3.14103 3.14271
      ```
    - |
      Avec 96 côtés, on obtient $3,141 < \pi < 3,143$.
  tutor: |
    Le cercle est pris dans un étau, et chaque tour de boucle le resserre. Archimède est allé jusqu'à 96 côtés, en calculant ses racines carrées à la main.
