calculator: true
questions:
  - id: hexagone
    section: somme
    points: 1.5
    prompt: |
      $ABCDEF$ est un hexagone régulier de centre $O$. À quel vecteur la somme $\vec{AB} + \vec{CD}$ est-elle égale ?
    figure: t-hexagone
    right: $\vec{AO}$
    wrong:
      - choice: $\vec{AD}$
        mistake: |
          Il manque $\vec{BC}$ pour appliquer la relation de Chasles de $A$ jusqu'à $D$.
      - choice: $\vec{OA}$
        mistake: |
          Tu as retourné le résultat : le trajet part de $A$.
      - choice: $2\vec{AB}$
        mistake: |
          Tu as remplacé $\vec{CD}$ par $\vec{AB}$. Ils ont la même norme, mais pas la même direction.
    explanation: |
      $BCDO$ est un losange, donc $\vec{CD} = \vec{BO}$. Ainsi $\vec{AB} + \vec{CD} = \vec{AB} + \vec{BO} = \vec{AO}$.
    check:
      value: \vec{AB} + \vec{CD}
      let: ['O = (0 ; 0)', 'A = (2 ; 0)', 'B = (1 ; \sqrt{3})', 'C = (-1 ; \sqrt{3})', 'D = (-2 ; 0)']
  - id: somme-constante
    section: chasles
    points: 2
    prompt: |
      $ABC$ est un triangle et $M$ un point quelconque. À quoi le vecteur $3\vec{MA} - \vec{MB} - 2\vec{MC}$ est-il égal ?
    right: $-\vec{AB} - 2\vec{AC}$
    wrong:
      - choice: $\vec{AB} + 2\vec{AC}$
        mistake: |
          Tu as écrit $\vec{MA} - \vec{MB} = \vec{AB}$. Cette différence vaut $\vec{BA}$.
      - choice: $-\vec{AB} - \vec{AC}$
        mistake: |
          Tu n'as pas doublé $\vec{AC}$. Le facteur 2 multiplie les deux termes de $\vec{MA} + \vec{AC}$.
      - choice: $\vec{0}$
        mistake: |
          Tu as calculé $3 - 1 - 2$. Or ces coefficients portent sur trois vecteurs différents.
    explanation: |
      On passe par $A$ : le vecteur s'écrit $3\vec{MA} - (\vec{MA} + \vec{AB}) - 2(\vec{MA} + \vec{AC})$. Les termes en $\vec{MA}$ s'annulent et il reste $-\vec{AB} - 2\vec{AC}$.
    check:
      value: 3\vec{MA} - \vec{MB} - 2\vec{MC}
      let: ['A = (0 ; 0)', 'B = (4 ; 1)', 'C = (1 ; 3)', 'M = (7 ; -5)']
  - id: coefficient-manquant
    section: colinearite
    points: 1.5
    prompt: |
      Les vecteurs $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires. Pour quel réel $k$ les vecteurs $2\vec{u} - 5\vec{v}$ et $-6\vec{u} + k\vec{v}$ sont-ils colinéaires ?
    right: $15$
    wrong:
      - choice: $-15$
        mistake: |
          Tu as multiplié $-5$ par 3. On passe de 2 à $-6$ en multipliant par $-3$.
      - choice: $-13$
        mistake: |
          Tu as retiré 8 à chaque coefficient. La colinéarité demande de les multiplier par un même réel.
      - choice: $\frac{5}{3}$
        mistake: |
          Tu as divisé $-5$ par $-3$ au lieu de le multiplier.
    explanation: |
      Les coefficients de $\vec{u}$ imposent que le second vecteur soit le premier multiplié par $-3$. Donc $k = -3 \times (-5) = 15$.
    check:
      solve: \frac{k}{-5} = \frac{-6}{2}
  - id: nature-quadrilatere
    section: parallelogramme
    points: 2
    prompt: |
      Un quadrilatère non aplati $ABCD$ vérifie $\vec{AB} = \vec{DC}$. De plus, $\vec{AB} + \vec{AD}$ et $\vec{AB} - \vec{AD}$ ont la même norme. Que peut-on affirmer ?
    right: C'est un rectangle.
    wrong:
      - choice: C'est un losange.
        mistake: |
          Tu as pris ces normes pour celles de deux côtés. Ce sont celles des diagonales.
      - choice: C'est un carré.
        mistake: |
          Tu as supposé en plus que $AB = AD$, mais rien ne l'impose : un rectangle de 5 sur 2 vérifie les deux conditions.
      - choice: C'est impossible.
        mistake: |
          Tu as confondu « même norme » et « même vecteur ». Deux vecteurs distincts peuvent avoir la même norme.
    explanation: |
      $\vec{AB} = \vec{DC}$, donc $ABCD$ est un parallélogramme. Alors $\vec{AB} + \vec{AD} = \vec{AC}$, et $\vec{AB} - \vec{AD} = \vec{DB}$. Ses diagonales ont la même longueur : c'est un rectangle.
  - id: point-equilibre
    section: produit
    points: 2
    prompt: |
      Un mobile est suspendu en un point $G$ de sa tige $[AB]$. Il est en équilibre lorsque $2\vec{GA} + 3\vec{GB} = \vec{0}$. La tige mesure 40 cm. Quelle est alors la distance $AG$ ?
    right: 24 cm
    wrong:
      - choice: 16 cm
        mistake: |
          C'est la distance $GB$. Le point $G$ est plus proche de $B$, qui a le plus grand coefficient.
      - choice: 20 cm
        mistake: |
          Tu as placé $G$ au milieu. Il faudrait pour cela deux coefficients égaux.
      - choice: 60 cm
        mistake: |
          Tu as remplacé $\vec{GB}$ par $\vec{AB}$, en oubliant le terme $\vec{GA}$ de la relation de Chasles.
    explanation: |
      Avec $\vec{GB} = \vec{GA} + \vec{AB}$, on obtient $5\vec{GA} + 3\vec{AB} = \vec{0}$, soit $\vec{AG} = \frac{3}{5}\vec{AB}$. Donc $AG = \frac{3}{5} \times 40 = 24$ cm.
    check:
      solve: 2(0 - x) + 3(40 - x) = 0
  - id: papillon
    section: colinearite
    points: 2
    prompt: |
      Les droites $(BM)$ et $(CN)$ se coupent en $A$, et $(MN)$ est parallèle à $(BC)$. On donne $AB = 7$ et $AM = 3$. Quel est le réel $k$ tel que $\vec{MN} = k\vec{BC}$ ?
    figure: t-papillon
    right: $-\frac{3}{7}$
    wrong:
      - choice: $\frac{3}{7}$
        mistake: |
          Tu as oublié le signe. Le rapport des longueurs est correct, mais $\vec{MN}$ et $\vec{BC}$ sont de sens contraires.
      - choice: $-\frac{7}{3}$
        mistake: |
          Tu as inversé le rapport : $[MN]$ est plus court que $[BC]$.
      - choice: $-\frac{3}{10}$
        mistake: |
          Tu as divisé $AM$ par $MB$. Dans le théorème de Thalès, les deux longueurs partent de $A$.
    explanation: |
      D'après le théorème de Thalès, $\frac{MN}{BC} = \frac{AM}{AB} = \frac{3}{7}$. Les vecteurs ont la même direction et des sens contraires, donc $k = -\frac{3}{7}$.
    check:
      solve: -3 = 7k
  - id: bac-riviere
    section: norme-somme
    points: 2
    prompt: |
      Inès pagaie perpendiculairement à la berge, à 2,5 m/s par rapport à l'eau. Le courant, parallèle à la berge, a une vitesse de 1,2 m/s. Son kayak suit la somme de ces deux vecteurs vitesse. Quel angle aigu sa trajectoire fait-elle **avec la berge**, au degré près ?
    figure: t-riviere
    right: 64°
    wrong:
      - choice: 26°
        mistake: |
          C'est l'angle avec la perpendiculaire à la berge.
      - choice: 61°
        mistake: |
          Tu as utilisé un cosinus avec 2,5 pour hypoténuse. Or l'hypoténuse est la somme des deux vecteurs.
      - choice: 43°
        mistake: |
          Tu as pris $2,5 + 1,2 = 3,7$ pour norme de la somme, puis utilisé un sinus.
    explanation: |
      Mis bout à bout, les deux vecteurs forment les côtés de l'angle droit d'un triangle rectangle. Pour l'angle $\alpha$ avec la berge, le côté opposé vaut 2,5 et le côté adjacent 1,2. Donc $\tan \alpha = \frac{2,5}{1,2}$ et $\alpha \approx 64°$.
    check:
      value: \arctan(2,5 / 1,2) \times 180 / \pi
      round: 0
  - id: decomposer-parallelogramme
    section: decomposer
    points: 2
    prompt: |
      $ABCD$ est un parallélogramme, $M$ est le milieu de $[BC]$ et $\vec{DN} = \frac{1}{3}\vec{DC}$. Exprime $\vec{MN}$ en fonction de $\vec{AB}$ et $\vec{AD}$.
    figure: t-decomposer
    right: $-\frac{2}{3}\vec{AB} + \frac{1}{2}\vec{AD}$
    wrong:
      - choice: $-\frac{1}{3}\vec{AB} + \frac{1}{2}\vec{AD}$
        mistake: |
          Tu as mesuré le tiers depuis $C$, au lieu de $D$. Depuis $C$, il faut parcourir les deux tiers du côté.
      - choice: $\frac{2}{3}\vec{AB} + \frac{1}{2}\vec{AD}$
        mistake: |
          Tu as pris $\vec{NC}$ pour $\vec{CN}$. De $C$ vers $N$, on va dans le sens contraire de $\vec{AB}$.
      - choice: $\frac{2}{3}\vec{AB} - \frac{1}{2}\vec{AD}$
        mistake: |
          Tu as décomposé $\vec{NM}$, le vecteur opposé.
    explanation: |
      On passe par $C$ : $\vec{MN} = \vec{MC} + \vec{CN}$. Or $\vec{MC} = \frac{1}{2}\vec{BC} = \frac{1}{2}\vec{AD}$ et $\vec{CN} = \frac{2}{3}\vec{CD} = -\frac{2}{3}\vec{AB}$.
    check:
      value: \vec{MN}
      let: ['A = (0 ; 0)', 'B = (6 ; 0)', 'D = (0 ; 4)', 'M = (6 ; 2)', 'N = (2 ; 4)']
  - id: remorqueurs
    section: milieu
    points: 2.5
    prompt: |
      Deux remorqueurs tirent un navire. Leurs forces, de 50 kN chacune, sont représentées par $\vec{OA}$ et $\vec{OB}$, avec $\widehat{AOB} = 50°$. En utilisant le milieu $I$ de $[AB]$, calcule la norme de $\vec{OA} + \vec{OB}$, arrondie au kN.
    figure: t-remorqueurs
    right: 91 kN
    wrong:
      - choice: 100 kN
        mistake: |
          Tu as additionné les normes. Or les deux forces n'ont pas la même direction.
      - choice: 45 kN
        mistake: |
          Tu as calculé $OI$. La somme est égale à $2\vec{OI}$.
      - choice: 64 kN
        mistake: |
          Tu as utilisé 50° dans le triangle $OIA$, dont l'angle en $O$ ne mesure que 25°.
    explanation: |
      On a $\vec{OA} + \vec{OB} = 2\vec{OI}$. Le triangle $OAB$ est isocèle en $O$, donc $OIA$ est rectangle en $I$ et $\widehat{AOI} = 25°$. La norme vaut $2 \times 50 \times \cos(25°) \approx 91$ kN.
    check:
      value: \sqrt{(50 + 50\cos(50°))^2 + (50\sin(50°))^2}
      round: 0
  - id: alignement-parametre
    section: alignement
    points: 2.5
    prompt: |
      $ABCD$ est un parallélogramme non aplati. On pose $\vec{AE} = 4\vec{AB}$ et $\vec{AF} = k\vec{AD}$. Pour quel réel $k$ les points $E$, $C$ et $F$ sont-ils alignés ?
    right: $\frac{4}{3}$
    wrong:
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as trouvé le coefficient de $\vec{DF}$. Pour $\vec{AF}$, il faut encore ajouter $\vec{AD}$.
      - choice: $4$
        mistake: |
          Tu as repris le coefficient de $\vec{AB}$. Avec cette valeur, $(EF)$ est parallèle à $(BD)$, mais ne passe pas par $C$.
      - choice: $\frac{3}{4}$
        mistake: |
          Tu as inversé le rapport. Le point $F$ doit se trouver au-delà de $D$, donc $k > 1$.
    explanation: |
      On a $\vec{EC} = -3\vec{AB} + \vec{AD}$ et $\vec{EF} = -4\vec{AB} + k\vec{AD}$. Les coefficients de $\vec{AB}$ montrent que ces vecteurs sont colinéaires si et seulement si $\vec{EF} = \frac{4}{3}\vec{EC}$. Donc $k = \frac{4}{3}$.
    check:
      solve: (1 - 4)(k - 0) = (0 - 4)(1 - 0)
