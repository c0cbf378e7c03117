- id: sphere-boule
  kind: definition
  title: Sphère et boule
  body: |
    La **sphère** de centre $O$ et de rayon $r$ est formée des points $M$ de l'espace tels que $OM = r$.
    La **boule** de centre $O$ et de rayon $r$ est formée des points $M$ tels que $OM \le r$ : c'est la sphère et tout son intérieur.
    Un **grand cercle** est un cercle de la sphère qui a le même centre et le même rayon qu'elle.
  figure: sphere
  tutor: |
    Une bulle de savon, c'est une sphère : rien qu'une peau. Une bille, c'est une boule : elle est pleine. Comme le cercle et le disque, avec une dimension de plus.
- id: reperage
  kind: diagram
  title: Latitude et longitude
  keywords: [coordonnées géographiques, méridien, équateur]
  body: |
    On assimile la Terre à une boule. Les **parallèles** sont les cercles situés dans des plans parallèles à celui de l'équateur. Les **méridiens** sont les demi-cercles qui joignent les pôles.
    - La **latitude** se mesure à partir de l'équateur : de $0°$ à $90°$, vers le nord (N) ou le sud (S).
    - La **longitude** se mesure à partir du méridien de Greenwich : de $0°$ à $180°$, vers l'est (E) ou l'ouest (O).
    Le point $M$ a pour latitude $40°$ N et pour longitude $50°$ E.
    S'il descend de $60°$ le long de son méridien, il franchit l'équateur après $40°$ et arrive à $20°$ S. Sa longitude ne change pas.
    Un tour de Terre, soit $360°$, mesure environ 40 000 km. Ce trajet mesure donc $\frac{60}{360} \times 40 000 \approx 6 700$ km.
  figure: globe
  mood: warning
  tutor: |
    Pour ne pas les échanger : l**at**itude ressemble à « altitude », elle dit si tu montes ou si tu descends sur le globe. Et $120°$ ne peut être qu'une longitude.
- id: volume-boule
  kind: method
  title: Calculer le volume d'une boule
  keywords: [volume d'une sphère]
  body: |
    Le volume d'une boule de rayon $r$ est :
    $$V = \frac{4}{3} \times \pi \times r^3$$
    Calculons celui d'une boule de 12 cm de diamètre.
  steps:
    - |
      Trouve le rayon : $r = 12 \div 2 = 6$ cm.
    - |
      Remplace dans la formule, avec $6^3 = 6 \times 6 \times 6 = 216$.
    - |
      Donne la valeur exacte en gardant $\pi$.
      $$V = \frac{4}{3} \times \pi \times 216 = 288\pi$$
    - |
      Arrondis si on te le demande, et écris l'unité : $V \approx 905$ cm³.
  mood: warning
  tutor: |
    Ta main a l'habitude d'écrire $r^2$, à cause du disque. Regarde l'unité : pour obtenir des cm³, il faut trois longueurs multipliées, donc $r^3$.
- id: formulaire
  kind: definition
  title: Les autres volumes et leurs unités
  keywords: [formules de volume, cône, pyramide, cylindre, litre]
  body: |
    On note $B$ l'aire de la base et $h$ la hauteur.
    | Solide | Volume |
    | Pavé, prisme droit | $B \times h$ |
    | Cylindre | $\pi r^2 \times h$ |
    | Pyramide | $\frac{B \times h}{3}$ |
    | Cône | $\frac{\pi r^2 \times h}{3}$ |
    Pour convertir :
    - 1 dm³ = 1 L et 1 cm³ = 1 mL ;
    - 1 L = 1 000 cm³ ;
    - 1 m³ = 1 000 L.
    Par exemple, un pavé de 50 cm sur 20 cm sur 30 cm a un volume de $5 \times 2 \times 3 = 30$ dm³ : il contient 30 L.
  tutor: |
    Deux familles seulement. Le solide monte tout droit ? Base fois hauteur. Il finit en pointe ? Pareil, puis tu divises par 3.
- id: assemblage
  kind: example
  title: Le volume d'un assemblage
  body: |
    Un réservoir est formé d'un cylindre de rayon 30 cm et de hauteur 80 cm, surmonté d'une demi-boule de même rayon. Quelle est sa contenance, au litre près ?
  figure: reservoir
  steps:
    - |
      On veut des litres, donc on travaille en décimètres : $r = 3$ dm et $h = 8$ dm.
    - |
      Le cylindre a pour volume $\pi \times 3^2 \times 8 = 72\pi$ dm³.
    - |
      La demi-boule a pour volume $\frac{1}{2} \times \frac{4}{3} \times \pi \times 3^3 = 18\pi$ dm³.
    - |
      Au total, $72\pi + 18\pi = 90\pi \approx 283$ dm³. Le réservoir contient environ 283 L.
    - |
      **Un objet entièrement immergé** déplace son propre volume d'eau. Dans un cylindre, on divise ce volume par l'aire du fond pour trouver la hausse du niveau. Tant que l'eau reste dans la partie cylindrique, une pierre de 14 dm³ la fait monter de $14 \div (9\pi) \approx 0,5$ dm.
  mood: thinking
  tutor: |
    Démonte le solide comme un jeu de construction. Une pièce en plus s'ajoute, un trou se soustrait. Et garde $\pi$ jusqu'à la dernière ligne.
- id: sections
  kind: diagram
  title: Sections d'un pavé et d'un cylindre
  keywords: [section plane, coupe]
  body: |
    La **section** d'un solide par un plan est la surface obtenue en le coupant par ce plan.
    - Pavé droit, plan parallèle à une face : un **rectangle** de mêmes dimensions que cette face.
    - Pavé droit, plan parallèle à une arête : un **rectangle**.
    - Cylindre, plan parallèle aux bases : un **disque** de même rayon que les bases.
    - Cylindre, plan parallèle à l'axe : un **rectangle**, dont un côté a pour longueur la hauteur.
    **Exemple.** Un cylindre de rayon 5 cm et de hauteur 7 cm est coupé parallèlement à son axe, à 4 cm de celui-ci. Sur la base, la coupe trace une corde. Le centre, le milieu de la corde et l'une de ses extrémités forment un triangle rectangle.
    D'après le théorème de Pythagore, la demi-corde mesure $\sqrt{5^2 - 4^2} = 3$ cm. La section est un rectangle de 6 cm sur 7 cm.
  figure: sections
  tutor: |
    Coupe le solide, trempe-le dans la peinture et tamponne une feuille : voilà la section. La perspective, elle, déforme les rectangles en parallélogrammes.
- id: section-sphere
  kind: method
  title: Calculer le rayon d'une section de sphère
  body: |
    La section d'une sphère par un plan est un **cercle** ; celle d'une boule est un **disque**. Si le plan passe par le centre, on obtient un grand cercle de la sphère.
    Une sphère de centre $O$ et de rayon 5 cm est coupée par un plan situé à 3 cm de $O$. On cherche le rayon de la section, de centre $H$.
  figure: section-sphere
  steps:
    - |
      Place un point $M$ sur la section. Il est sur la sphère, donc $OM = 5$ cm.
    - |
      La droite $(OH)$ est perpendiculaire au plan : le triangle $OHM$ est rectangle en $H$.
    - |
      Applique le théorème de Pythagore.
      $$HM^2 = 5^2 - 3^2 = 16$$
    - |
      Conclus : la section est un cercle de rayon 4 cm.
    - |
      **Si tu connais le rayon de la section**, le même triangle donne sa distance au centre : $OH^2 = 5^2 - 4^2 = 9$, donc $OH = 3$ cm. Le grand morceau de sphère a pour hauteur $5 + 3 = 8$ cm.
  tutor: |
    Tranche une orange : plus tu t'éloignes du centre, plus la rondelle est petite. Si ton résultat dépasse le rayon de la sphère, reprends ton calcul.
- id: agrandir
  kind: definition
  title: Agrandir ou réduire un solide
  keywords: [agrandissement, réduction, maquette]
  body: |
    Dans un agrandissement ou une réduction de rapport $k$ :
    - les longueurs sont multipliées par $k$ ;
    - les aires sont multipliées par $k^2$ ;
    - les volumes sont multipliés par $k^3$.
    Ainsi, sur une maquette à l'échelle $\frac{1}{10}$, les aires sont divisées par 100 et les volumes par 1 000.
    **Exemple.** Une citerne haute de 2 m contient 1 600 L. Sa maquette, haute de 50 cm, a des longueurs divisées par $200 \div 50 = 4$. Elle contient $1 600 \div 4^3 = 25$ L.
  figure: cubes
  mood: warning
  tutor: |
    Deux fois plus grand, donc deux fois plus de volume ? Compte les cubes ! Deux fois plus large, deux fois plus profond, deux fois plus haut : il y en a huit.
- id: section-cone
  kind: example
  title: Couper un cône ou une pyramide
  keywords: [tronc de cône, section plane]
  body: |
    La section d'un cône ou d'une pyramide par un plan parallèle à la base est une **réduction de la base**. Le petit solide obtenu est une réduction du grand.
    Un cône a pour hauteur $SO = 15$ cm et pour rayon 6 cm. On le coupe parallèlement à sa base, à 10 cm du sommet. Étudions le petit cône.
  figure: section-cone
  steps:
    - |
      Le rapport se calcule depuis le sommet : $k = \frac{SI}{SO} = \frac{10}{15} = \frac{2}{3}$.
    - |
      La section est un disque de rayon $\frac{2}{3} \times 6 = 4$ cm.
    - |
      Le grand cône a pour volume $\frac{\pi \times 6^2 \times 15}{3} = 180\pi$ cm³.
    - |
      Le petit a pour volume $\left(\frac{2}{3}\right)^3 \times 180\pi \approx 168$ cm³.
    - |
      Sous la coupe, il reste $180\pi - \frac{8}{27} \times 180\pi \approx 398$ cm³.
  tutor: |
    Le petit cône, c'est le chapeau pointu. Le morceau du bas, appelé tronc de cône, n'est pas une réduction : son volume s'obtient par soustraction.
