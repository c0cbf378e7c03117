calculator: false
questions:
  - id: vecteur-egal
    section: egaux-opposes
    prompt: |
      Quel vecteur de la figure est égal à $\vec{u}$ ?
    figure: p-egal
    right: $\vec{GH}$
    wrong:
      - choice: $\vec{AB}$
        mistake: |
          Tu n'as comparé que les longueurs. Ce vecteur a la même norme que $\vec{u}$, mais pas la même direction : il descend.
      - choice: $\vec{CD}$
        mistake: |
          Tu as négligé le sens de la flèche. Ce vecteur est l'opposé de $\vec{u}$.
      - choice: $\vec{EF}$
        mistake: |
          Tu as échangé les déplacements : celui-ci fait 1 carreau à droite et 3 en haut.
    explanation: |
      Le vecteur $\vec{u}$ déplace un point de 3 carreaux vers la droite et de 1 vers le haut. Seul $\vec{GH}$ donne le même déplacement.
    check:
      value: (3 ; 1)
      let: ['A = (5 ; 6)', 'B = (8 ; 5)', 'C = (3 ; 3)', 'D = (0 ; 2)', 'E = (8 ; 0)', 'F = (9 ; 3)', 'G = (3 ; 0)', 'H = (6 ; 1)']
  - id: cote-oppose
    section: parallelogramme
    prompt: |
      $MNPQ$ est un parallélogramme non aplati. À quel vecteur $\vec{NP}$ est-il égal ?
    right: $\vec{MQ}$
    wrong:
      - choice: $\vec{QM}$
        mistake: |
          C'est le bon côté, mais parcouru dans le mauvais sens.
      - choice: $\vec{PN}$
        mistake: |
          Tu as échangé l'origine et l'extrémité, ce qui donne le vecteur opposé.
      - choice: $\vec{MN}$
        mistake: |
          Tu as pris un côté consécutif à $[NP]$. Seul le côté opposé a la même direction.
    explanation: |
      Le côté opposé à $[NP]$ est $[MQ]$. La translation qui transforme $N$ en $P$ transforme $M$ en $Q$, donc $\vec{NP} = \vec{MQ}$.
    check:
      value: \vec{NP}
      let: ['M = (0 ; 0)', 'N = (4 ; 0)', 'P = (5 ; 2)', 'Q = (1 ; 2)']
  - id: somme-desordre
    section: chasles
    prompt: |
      $R$, $S$ et $T$ sont trois points non alignés. À quel vecteur la somme $\vec{RS} + \vec{TR}$ est-elle égale ?
    right: $\vec{TS}$
    wrong:
      - choice: $\vec{ST}$
        mistake: |
          Tu as barré les deux $R$ sans remettre les vecteurs bout à bout. Le trajet part de $T$.
      - choice: $\vec{0}$
        mistake: |
          Tu as gardé la première et la dernière lettre, mais $S$ et $T$ ne se raccordent pas.
      - choice: $\vec{RT}$
        mistake: |
          Tu as relié les origines des deux vecteurs, au lieu de les mettre bout à bout.
    explanation: |
      On change l'ordre des termes, puis on applique la relation de Chasles : $\vec{TR} + \vec{RS} = \vec{TS}$.
    check:
      value: \vec{RS} + \vec{TR}
      let: ['R = (0 ; 0)', 'S = (4 ; 1)', 'T = (1 ; 3)']
  - id: norme-multiple
    section: produit
    prompt: |
      Un vecteur $\vec{u}$ a pour norme 5. Quelle est la norme de $-3\vec{u}$ ?
    right: $15$
    wrong:
      - choice: $-15$
        mistake: |
          Tu as gardé le signe moins, qui change seulement le sens du vecteur. Une norme est une longueur.
      - choice: $2$
        mistake: |
          Tu as calculé $5 - 3$, alors que le vecteur est multiplié par $-3$.
      - choice: $5$
        mistake: |
          Tu as seulement retourné le vecteur. Sa longueur est aussi triplée.
    explanation: |
      La norme est multipliée par la valeur absolue du coefficient : $|-3| \times 5 = 15$.
    check: '|-3| \times 5'
  - id: egalite-milieu
    section: milieu
    prompt: |
      $K$ est le milieu d'un segment $[EF]$ de longueur non nulle. À quel vecteur $\vec{KE}$ est-il égal ?
    right: $-\frac{1}{2}\vec{EF}$
    wrong:
      - choice: $\vec{KF}$
        mistake: |
          Tu as oublié de comparer les sens. Les longueurs $KE$ et $KF$ sont égales, mais les vecteurs sont opposés.
      - choice: $\frac{1}{2}\vec{EF}$
        mistake: |
          Tu as exprimé $\vec{EK}$. Pour aller de $K$ à $E$, il faut le sens contraire.
      - choice: $-2\vec{EF}$
        mistake: |
          Tu as inversé le rapport : $KE$ est la moitié de $EF$, pas son double.
    explanation: |
      Comme $K$ est le milieu de $[EF]$, on a $\vec{EK} = \frac{1}{2}\vec{EF}$. Le vecteur $\vec{KE}$ est son opposé.
    check:
      value: \vec{KE}
      let: ['E = (0 ; 0)', 'F = (4 ; 2)', 'K = (2 ; 1)']
  - id: coefficient-droite
    section: colinearite
    prompt: |
      La droite est régulièrement graduée. Quel est le réel $k$ tel que $\vec{AC} = k\vec{AB}$ ?
    figure: p-droite
    right: $-\frac{2}{5}$
    wrong:
      - choice: $\frac{2}{5}$
        mistake: |
          Tu n'as calculé que le rapport des longueurs. Les deux vecteurs sont de sens contraires : le coefficient est négatif.
      - choice: $-\frac{5}{2}$
        mistake: |
          Tu as exprimé $\vec{AB}$ en fonction de $\vec{AC}$.
      - choice: $-\frac{2}{7}$
        mistake: |
          Tu as comparé $AC$ à la longueur totale $CB$, au lieu de $AB$.
    explanation: |
      De $A$ à $B$, on avance de 5 graduations. De $A$ à $C$, on recule de 2. Donc $\vec{AC} = -\frac{2}{5}\vec{AB}$.
    check:
      solve: 1 - 3 = k(8 - 3)
  - id: somme-reseau
    section: somme
    prompt: |
      La figure est formée de parallélogrammes superposables. À quel vecteur la somme $\vec{IE} + \vec{FH}$ est-elle égale ?
    figure: reseau
    right: $\vec{IG}$
    wrong:
      - choice: $\vec{IH}$
        mistake: |
          Tu as appliqué la relation de Chasles alors que les vecteurs ne sont pas bout à bout.
      - choice: $\vec{GI}$
        mistake: |
          La somme va du point de départ au point d'arrivée, pas l'inverse.
      - choice: $\vec{KE}$
        mistake: |
          Tu as reporté $\vec{FH}$ à l'envers : c'est la différence $\vec{IE} - \vec{FH}$.
    explanation: |
      On remplace $\vec{FH}$ par son représentant d'origine $E$, qui est $\vec{EG}$. Alors $\vec{IE} + \vec{EG} = \vec{IG}$.
    check:
      value: \vec{IE} + \vec{FH}
      let: ['I = (0 ; 0)', 'K = (2 ; 0)', 'E = (0 ; 1)', 'F = (1 ; 1)', 'G = (2 ; 1)', 'H = (3 ; 1)']
  - id: difference
    section: chasles
    prompt: |
      $M$, $N$ et $P$ sont trois points non alignés. Simplifie $\vec{MP} - \vec{MN} + \vec{PM}$.
    right: $\vec{NM}$
    wrong:
      - choice: $\vec{MN}$
        mistake: |
          Tu as perdu le signe moins : $-\vec{MN}$ est l'opposé de $\vec{MN}$.
      - choice: $\vec{NP}$
        mistake: |
          Tu as simplifié les deux premiers termes, puis oublié le troisième.
      - choice: $\vec{0}$
        mistake: |
          Tu as oublié le terme du milieu. Seuls $\vec{MP}$ et $\vec{PM}$ s'annulent.
    explanation: |
      Comme $-\vec{MN} = \vec{NM}$, l'expression s'écrit $\vec{NM} + \vec{MP} + \vec{PM}$. Or $\vec{MP} + \vec{PM} = \vec{0}$ : il reste $\vec{NM}$.
    check:
      value: \vec{MP} - \vec{MN} + \vec{PM}
      let: ['M = (0 ; 0)', 'N = (4 ; 1)', 'P = (1 ; 3)']
  - id: diagonale-rectangle
    section: norme-somme
    prompt: |
      $ABCD$ est un rectangle tel que $AB = 8$ et $AD = 6$. Que vaut $\lVert \vec{AB} + \vec{AD} \rVert$ ?
    right: $10$
    wrong:
      - choice: $14$
        mistake: |
          Tu as additionné les normes, alors que les vecteurs n'ont pas la même direction.
      - choice: $100$
        mistake: |
          C'est le carré de la norme : il reste à prendre la racine carrée.
      - choice: $2\sqrt{7}$
        mistake: |
          Tu as soustrait les carrés. La diagonale est l'hypoténuse : il faut les ajouter.
    explanation: |
      D'après la règle du parallélogramme, $\vec{AB} + \vec{AD} = \vec{AC}$. Dans le triangle $ABC$ rectangle en $B$, $AC = \sqrt{8^2 + 6^2} = 10$.
    check: \sqrt{8^2 + 6^2}
  - id: lire-decomposition
    section: decomposer
    prompt: |
      Exprime $\vec{w}$ en fonction de $\vec{u}$ et $\vec{v}$.
    figure: p-decomposer
    right: $3\vec{u} - \vec{v}$
    wrong:
      - choice: $3\vec{u} + \vec{v}$
        mistake: |
          Tu as parcouru $\vec{v}$ dans le mauvais sens. Le vecteur $\vec{w}$ descend alors que $\vec{v}$ monte : le coefficient de $\vec{v}$ est négatif.
      - choice: $5\vec{u} - 2\vec{v}$
        mistake: |
          Tu as compté des carreaux. Il faut compter combien de fois on reporte $\vec{u}$ et $\vec{v}$.
      - choice: $-\vec{u} + 3\vec{v}$
        mistake: |
          Tu as échangé les coefficients des deux vecteurs.
    explanation: |
      Le vecteur $\vec{w}$ fait 5 carreaux à droite et 2 en bas. Pour descendre de 2, on utilise $-\vec{v}$, qui fait aussi reculer de 1. Il reste 6 carreaux vers la droite, soit $3\vec{u}$.
    check:
      value: (5 ; -2)
      let: ['\vec{u} = (2 ; 0)', '\vec{v} = (1 ; 2)']
