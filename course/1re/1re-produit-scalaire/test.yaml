calculator: false
questions:
  - id: trois-points
    section: coordonnees
    points: 1.5
    prompt: |
      Dans un repère orthonormé, on donne $A(-2 ; 3)$, $B(1 ; -1)$ et $C(6 ; 1)$. Que vaut $\vec{BA} \cdot \vec{BC}$ ?
    right: $-7$
    wrong:
      - choice: $7$
        mistake: |
          Tu as utilisé $\vec{AB}$ au lieu de $\vec{BA}$.
      - choice: $-26$
        mistake: |
          C'est le déterminant des deux vecteurs.
      - choice: $-9$
        mistake: |
          Tu as multiplié les coordonnées des points $A$ et $C$, sans calculer les vecteurs.
    explanation: |
      On a $\vec{BA}\coord{-3}{4}$ et $\vec{BC}\coord{5}{2}$. Le produit vaut $-15 + 8 = -7$.
    check:
      value: \vec{BA} \cdot \vec{BC}
      let: ['A = (-2 ; 3)', 'B = (1 ; -1)', 'C = (6 ; 1)']
  - id: equilateral
    section: choisir
    points: 1.5
    prompt: |
      $ABC$ est un triangle équilatéral de côté $4$. Que vaut $\vec{AB} \cdot \vec{BC}$ ?
    right: $-8$
    wrong:
      - choice: $8$
        mistake: |
          Tu as pris l'angle du triangle, $60°$. Ramenés à la même origine, ces vecteurs font un angle de $120°$.
      - choice: $-8\sqrt{3}$
        mistake: |
          Tu as pris le sinus de $60°$. Son cosinus vaut $\frac{1}{2}$, et non $\frac{\sqrt{3}}{2}$.
      - choice: $4$
        mistake: |
          Tu as appliqué la relation de Chasles, qui concerne la somme, puis pris $AC$.
    explanation: |
      $\vec{AB} \cdot \vec{BC} = -\vec{BA} \cdot \vec{BC}$, ce qui donne $-4 \times 4 \times \frac{1}{2} = -8$.
    check:
      value: \vec{AB} \cdot \vec{BC}
      let: ['A = (0 ; 0)', 'B = (4 ; 0)', 'C = (2 ; 2\sqrt{3})']
  - id: parametre
    section: orthogonalite
    points: 2
    prompt: |
      Dans un repère orthonormé, pour quels réels $m$ les vecteurs $\vec{u}\coord{m}{2}$ et $\vec{v}\coord{m - 1}{-3}$ sont-ils orthogonaux ?
    right: $-2$ et $3$
    wrong:
      - choice: $\frac{2}{5}$
        mistake: |
          Tu as annulé le déterminant : pour cette valeur, les vecteurs sont colinéaires.
      - choice: $-3$ et $2$
        mistake: |
          Les signes des racines sont inversés : leur somme doit valoir $1$.
      - choice: $0$ et $1$
        mistake: |
          Tu n'as annulé que le produit des abscisses.
    explanation: |
      Le produit scalaire vaut $m^2 - m - 6$. Ce trinôme a pour discriminant $25$ et pour racines $-2$ et $3$.
    check:
      solve: m \times (m - 1) + 2 \times (-3) = 0
  - id: rectangle
    section: choisir
    points: 2
    prompt: |
      $ABCD$ est un rectangle avec $AB = 8$ et $AD = 3$. Le point $E$ est le milieu de $[AB]$. Que vaut $\vec{AC} \cdot \vec{DE}$ ?
    figure: rectangle-milieu
    right: $23$
    wrong:
      - choice: $41$
        mistake: |
          Tu as calculé $32 + 9$. $\vec{DE}$ descend alors que $\vec{AC}$ monte : le produit de leurs ordonnées est négatif.
      - choice: $32$
        mistake: |
          Tu as projeté les deux vecteurs sur $(AB)$, ce qui oublie leurs parties verticales.
      - choice: $55$
        mistake: |
          Tu as utilisé $\vec{DB}$. Le point $E$ n'est qu'à 4 unités de $A$.
    explanation: |
      Dans le repère orthonormé où $A(0 ; 0)$, $B(8 ; 0)$ et $D(0 ; 3)$, on a $\vec{AC}\coord{8}{3}$ et $\vec{DE}\coord{4}{-3}$. Le produit vaut $32 - 9 = 23$.
    check:
      value: \vec{AC} \cdot \vec{DE}
      let: ['A = (0 ; 0)', 'C = (8 ; 3)', 'D = (0 ; 3)', 'E = (4 ; 0)']
  - id: norme-difference
    section: bilinearite
    points: 2
    prompt: |
      On donne $\lVert \vec{u} \rVert = 2$, $\lVert \vec{v} \rVert = 5$ et $\vec{u} \cdot \vec{v} = -2$. Que vaut $\lVert 2\vec{u} - \vec{v} \rVert$ ?
    right: $7$
    wrong:
      - choice: $\sqrt{33}$
        mistake: |
          Tu as retiré 8. Retrancher $4 \times (-2)$ revient à ajouter 8.
      - choice: $\sqrt{41}$
        mistake: |
          Il manque le double produit dans le développement.
      - choice: $49$
        mistake: |
          C'est le carré de la norme.
    explanation: |
      Le carré de la norme vaut $4\lVert \vec{u} \rVert^2 - 4\vec{u} \cdot \vec{v} + \lVert \vec{v} \rVert^2$, soit $16 + 8 + 25 = 49$. La norme vaut $7$.
    check: \lVert 2(2 ; 0) - (-1 ; \sqrt{24}) \rVert
  - id: parcelle
    section: resoudre-triangle
    points: 2
    prompt: |
      Une parcelle triangulaire a des côtés de 40 m, 50 m et 60 m. Quel est le cosinus de son plus grand angle ?
    right: $\frac{1}{8}$
    wrong:
      - choice: $-\frac{1}{8}$
        mistake: |
          Un signe s'est perdu en isolant le cosinus. Comme $60^2 < 40^2 + 50^2$, l'angle est aigu.
      - choice: $\frac{1}{4}$
        mistake: |
          Tu as divisé par $40 \times 50$, en oubliant le facteur 2.
      - choice: $\frac{3}{4}$
        mistake: |
          C'est le cosinus du plus petit angle. Le plus grand fait face au côté de 60 m.
    explanation: |
      Le plus grand angle $\alpha$ est opposé au plus grand côté. En dizaines de mètres, $36 = 16 + 25 - 40\cos\alpha$, donc $\cos\alpha = \frac{5}{40} = \frac{1}{8}$.
    check:
      solve: 60^2 = 40^2 + 50^2 - 2 \times 40 \times 50 \times c
  - id: diagonale
    section: al-kashi
    points: 2
    prompt: |
      $ABCD$ est un parallélogramme avec $AB = 6$, $AD = 4$ et $\widehat{BAD} = 60°$. Quelle est la longueur $AC$ ?
    figure: parallelogramme
    right: $2\sqrt{19}$
    wrong:
      - choice: $2\sqrt{7}$
        mistake: |
          C'est la longueur $BD$. La diagonale $[AC]$ fait face à un angle de $120°$.
      - choice: $2\sqrt{13}$
        mistake: |
          Ce serait la diagonale d'un rectangle : il manque le terme avec le cosinus.
      - choice: $8$
        mistake: |
          Tu as ajouté le produit scalaire une seule fois, au lieu de deux.
    explanation: |
      $\vec{AC} = \vec{AB} + \vec{AD}$ et $\vec{AB} \cdot \vec{AD} = 12$. Donc $AC^2 = 36 + 24 + 16 = 76$ et $AC = 2\sqrt{19}$.
    check: \sqrt{(6 + 4\cos(60°))^2 + (4\sin(60°))^2}
  - id: rayon
    section: cercle
    points: 2
    prompt: |
      On donne $AB = 6$. Les points $M$ tels que $\vec{MA} \cdot \vec{MB} = 16$ forment un cercle. Quel est son rayon ?
    right: $5$
    wrong:
      - choice: $\sqrt{7}$
        mistake: |
          Tu as calculé $16 - 9$. De $MI^2 - 9 = 16$, on tire $MI^2$ en ajoutant 9.
      - choice: $2\sqrt{13}$
        mistake: |
          Tu as utilisé $AB^2$ sans le diviser par 4.
      - choice: $3$
        mistake: |
          Tu as pris la moitié de $AB$. Le cercle de diamètre $[AB]$ correspond à un produit scalaire nul.
    explanation: |
      Avec $I$ milieu de $[AB]$, l'égalité s'écrit $MI^2 - 9 = 16$, soit $MI = 5$.
    check:
      test: (X + 3)(X - 3) = 16
  - id: pied-hauteur
    section: projection
    points: 2.5
    prompt: |
      Dans un repère orthonormé, on donne $A(1 ; -2)$, $B(5 ; 1)$ et $C(0 ; 6)$. On note $H$ le projeté orthogonal de $C$ sur $(AB)$. Que vaut $AH$ ?
    right: $4$
    wrong:
      - choice: $20$
        mistake: |
          C'est le produit $AB \times AH$ : il reste à diviser par $AB$.
      - choice: $0,8$
        mistake: |
          Tu as divisé par $AB^2$ au lieu de $AB$.
      - choice: $7$
        mistake: |
          Tu as utilisé le déterminant, ce qui donne la hauteur $CH$.
    explanation: |
      Avec $\vec{AB}\coord{4}{3}$ et $\vec{AC}\coord{-1}{8}$, le produit scalaire vaut $20$. Il est positif, donc égal à $AB \times AH$. Comme $AB = 5$, on obtient $AH = 4$.
    check:
      value: \frac{\vec{AB} \cdot \vec{AC}}{AB}
      let: ['A = (1 ; -2)', 'B = (5 ; 1)', 'C = (0 ; 6)']
  - id: angle-du-carre
    section: angle
    points: 2.5
    prompt: |
      $ABCD$ est un carré de côté $2$. Les points $I$ et $J$ sont les milieux de $[AB]$ et de $[BC]$. Que vaut $\cos\widehat{IDJ}$ ?
    figure: carre-angle
    right: $\frac{4}{5}$
    wrong:
      - choice: $\frac{3}{5}$
        mistake: |
          Tu as mis le déterminant au numérateur, à la place du produit scalaire.
      - choice: $\frac{4}{25}$
        mistake: |
          Tu as divisé par les carrés des longueurs. Chacune vaut $\sqrt{5}$.
      - choice: $\frac{\sqrt{3}}{2}$
        mistake: |
          Tu as supposé l'angle droit partagé en trois angles de $30°$, ce qui est faux.
    explanation: |
      Dans le repère orthonormé où $A(0 ; 0)$, $B(2 ; 0)$ et $D(0 ; 2)$, on a $\vec{DI}\coord{1}{-2}$ et $\vec{DJ}\coord{2}{-1}$. Leur produit scalaire vaut $4$ et $DI = DJ = \sqrt{5}$, donc le cosinus vaut $\frac{4}{5}$.
    check:
      value: \frac{\vec{DI} \cdot \vec{DJ}}{DI \times DJ}
      let: ['D = (0 ; 2)', 'I = (1 ; 0)', 'J = (2 ; 1)']
