- id: vocabulaire
  kind: definition
  title: Équation, inconnue, solution
  body: |
    Une **équation** est une égalité qui contient un nombre que l'on ne connaît pas, désigné par une lettre : l'**inconnue**.
    Dans l'équation $4x + 1 = x + 7$, l'inconnue est $x$. Le **membre de gauche** est $4x + 1$ et le **membre de droite** est $x + 7$.
    Une **solution** est une valeur de l'inconnue qui rend l'égalité vraie. **Résoudre** une équation, c'est trouver toutes ses solutions.
  tutor: |
    Une équation, c'est une devinette écrite en abrégé. Quand je lis $x + 3 = 10$, j'entends : « J'ajoute 3 à mon nombre secret et j'obtiens 10. Quel est ce nombre ? »
- id: tester
  kind: method
  title: Tester si un nombre est solution
  body: |
    Le nombre $-2$ est-il solution de l'équation $5x + 4 = x - 4$ ? Pour le savoir, on calcule les deux membres **séparément**.
  steps:
    - |
      Remplace $x$ par $-2$ dans le membre de gauche : $5 \times (-2) + 4 = -10 + 4 = -6$.
    - |
      Fais de même dans le membre de droite : $-2 - 4 = -6$.
    - |
      Compare, puis conclus : « Les deux membres sont égaux, donc $-2$ est solution de l'équation. »
    - |
      Si les résultats sont différents, le nombre n'est pas solution. Pour $x = 1$, on trouve $9$ à gauche et $-3$ à droite : $1$ n'est pas solution.
  tutor: |
    Tu essaies une clé dans une serrure : elle ouvre ou elle n'ouvre pas. N'écris pas de signe égal entre les deux membres avant d'avoir essayé !
- id: balance
  kind: diagram
  title: Une balance en équilibre
  body: |
    Les deux boîtes ont la même masse, $x$ kg. L'équilibre de la balance se traduit par l'équation $2x + 3 = 11$.
    On retire 3 kg de **chaque** plateau : $2x = 8$. On garde ensuite la moitié de **chaque** plateau : $x = 4$.
    Une boîte pèse 4 kg.
  figure: balance-etapes
  mood: warning
  tutor: |
    Retire 3 kg d'un seul côté, et tout bascule ! Passer de $2x + 3 = 11$ à $2x = 11$, c'est oublier le plateau de droite. Ce que tu fais à un membre, fais-le à l'autre.
- id: regles
  kind: definition
  title: Les deux règles pour résoudre
  keywords: [isoler x, changer de côté]
  body: |
    **Règle 1.** On ne change pas les solutions d'une équation quand on **ajoute** ou quand on **soustrait** un même nombre à ses deux membres.
    Dans $x - 6 = -2$, on ajoute 6 aux deux membres : $x = -2 + 6$, donc $x = 4$.
    **Règle 2.** On ne change pas les solutions d'une équation quand on **multiplie** ou quand on **divise** ses deux membres par un même nombre **non nul**.
    Dans $-3x = 21$, on divise les deux membres par $-3$ : $x = \frac{21}{-3}$, donc $x = -7$.
    Dans $\frac{x}{4} = 5$, on multiplie les deux membres par 4 : $x = 20$.
  mood: warning
  tutor: |
    Un terme ne saute pas tel quel de l'autre côté ! Avec $x + 9 = 2$, on n'obtient pas $x = 2 + 9$. Pour effacer « plus 9 », je soustrais 9 partout : $x = 2 - 9$.
- id: deux-etapes
  kind: method
  title: Résoudre en deux étapes
  keywords: [résoudre une équation, trouver x]
  body: |
    Pour résoudre une équation de la forme $ax + b = c$, on isole d'abord le terme en $x$, puis $x$ lui-même. Résolvons $6x - 5 = 13$.
  steps:
    - |
      Ajoute 5 aux deux membres pour isoler $6x$.
      $$6x - 5 + 5 = 13 + 5$$
      $$6x = 18$$
    - |
      Divise les deux membres par 6.
      $$x = \frac{18}{6} = 3$$
    - |
      Vérifie dans l'équation de départ : $6 \times 3 - 5 = 13$.
    - |
      Conclus : « La solution de l'équation est 3. »
    - |
      Si $x$ est divisé par un nombre, termine par une multiplication. $\frac{x}{5} + 2 = 6$ donne $\frac{x}{5} = 4$, puis $x = 4 \times 5 = 20$.
  tutor: |
    Le matin, tu mets tes chaussettes, puis tes chaussures. Le soir, tu retires d'abord les chaussures. Ici aussi, on défait en premier ce qui a été fait en dernier : le « moins 5 ».
- id: solution-fraction
  kind: example
  title: Quand la solution est une fraction
  body: |
    Résolvons l'équation $7x + 8 = 11$.
  steps:
    - |
      On soustrait 8 aux deux membres : $7x = 3$.
    - |
      On divise les deux membres par 7 : $x = \frac{3}{7}$.
    - |
      La division de 3 par 7 ne s'arrête jamais. On garde donc la fraction : 0,43 ne serait qu'une valeur approchée.
    - |
      On vérifie : $7 \times \frac{3}{7} + 8 = 3 + 8 = 11$. La solution est $\frac{3}{7}$.
    - |
      Si le nombre qui multiplie $x$ est négatif, il garde son signe. $4 - 3x = 9$ donne $-3x = 5$, puis $x = -\frac{5}{3}$.
  mood: warning
  tutor: |
    $5x = 2$ ne donne pas $\frac{5}{2}$ ! Si 5 bonbons coûtent 2 €, un bonbon coûte $\frac{2}{5}$ €. Le nombre qui multiplie $x$ va au dénominateur, même quand c'est le plus grand.
- id: deux-membres
  kind: method
  title: L'inconnue dans les deux membres
  keywords: [x des deux côtés]
  body: |
    Pour résoudre une équation de la forme $ax + b = cx + d$, on regroupe les termes en $x$ dans un seul membre. Résolvons $8x + 3 = 5x - 12$.
  steps:
    - |
      Soustrais $5x$ aux deux membres.
      $$8x + 3 - 5x = 5x - 12 - 5x$$
      $$3x + 3 = -12$$
    - |
      Soustrais 3 aux deux membres.
      $$3x = -15$$
    - |
      Divise les deux membres par 3.
      $$x = -5$$
    - |
      Vérifie : $8 \times (-5) + 3 = -37$ et $5 \times (-5) - 12 = -37$. Conclus : « La solution de l'équation est $-5$. »
  mood: thinking
  tutor: |
    Je peux retirer 5 boîtes de chaque plateau sans connaître leur masse : l'équilibre tient toujours. Et je retombe sur une équation que je sais déjà résoudre !
- id: parentheses
  kind: example
  title: Une équation avec des parenthèses
  body: |
    Résolvons l'équation $2(x - 4) = 7 - 3x$.
  steps:
    - |
      On développe le membre de gauche : $2x - 8 = 7 - 3x$.
    - |
      Pour faire disparaître $-3x$ à droite, on ajoute $3x$ aux deux membres : $5x - 8 = 7$.
    - |
      On ajoute 8 aux deux membres : $5x = 15$. On les divise par 5 : $x = 3$.
    - |
      On vérifie : $2 \times (3 - 4) = -2$ et $7 - 3 \times 3 = -2$. La solution est 3.
  tutor: |
    Déballe les paquets avant de ranger : développe, réduis, et résous seulement après. Le facteur devant la parenthèse multiplie tout ce qu'elle contient.
- id: mise-en-equation
  kind: method
  title: Mettre un problème en équation
  keywords: [mise en équation]
  body: |
    Le rectangle et le triangle équilatéral de la figure ont le même périmètre. Les longueurs sont en centimètres. Combien mesure un côté du triangle ?
  figure: memes-perimetres
  steps:
    - |
      **Choisis l'inconnue.** On note $x$ la longueur d'un côté du triangle, en cm. C'est aussi la longueur du rectangle.
    - |
      **Traduis l'énoncé.** Le périmètre du triangle est $3x$ et celui du rectangle est $2x + 2 \times 3,5$. Ils sont égaux, donc $3x = 2x + 7$.
    - |
      **Résous.** On soustrait $2x$ aux deux membres : $x = 7$.
    - |
      **Vérifie avec l'énoncé.** Triangle : $3 \times 7 = 21$. Rectangle : $2 \times 7 + 2 \times 3,5 = 21$.
    - |
      **Réponds par une phrase.** Un côté du triangle mesure 7 cm.
    - |
      **S'il y a deux quantités inconnues**, écris-les avec la même lettre. Deux colis pèsent 31 kg en tout, et l'un pèse 5 kg de plus que l'autre : $x + (x + 5) = 31$. Donc $2x = 26$ et $x = 13$. Ils pèsent 13 kg et 18 kg.
  tutor: |
    Dans l'énoncé, je chasse les mots « même », « autant », « en tout ». C'est là que se cache le signe égal.
- id: interpreter
  kind: example
  title: Interpréter la solution
  body: |
    Au bowling, on paie 3 € pour les chaussures, puis 6 € par partie. Sacha affirme avoir payé exactement 30 €. Est-ce possible ?
  steps:
    - |
      On note $n$ le nombre de parties. Le prix payé, en euros, est $6n + 3$. On résout donc $6n + 3 = 30$.
    - |
      On soustrait 3 aux deux membres : $6n = 27$. Donc $n = \frac{27}{6} = 4,5$.
    - |
      L'équation a une solution, 4,5. Mais un nombre de parties est un nombre entier : Sacha se trompe.
    - |
      Avec 30 €, il peut faire 4 parties au maximum, et il paie alors $6 \times 4 + 3 = 27$ euros.
  mood: thinking
  tutor: |
    L'équation ne sait pas de quoi parle ton problème. Toi, si ! Une demi-personne ou une longueur négative doit te faire relire l'énoncé.
