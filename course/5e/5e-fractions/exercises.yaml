- id: trous
  stars: 1
  statement: |
    Trouve le nombre manquant.
    a. $\frac{3}{7} = \frac{?}{28}$
    b. $\frac{45}{35} = \frac{9}{?}$
    c. $6 = \frac{?}{4}$
  hint: |
    Cherche par combien on a multiplié ou divisé le nombre que tu connais des deux côtés.
  answer: |
    a. 12 ; b. 7 ; c. 24.
  solution: |
    a. On multiplie en haut et en bas par 4 : $\frac{3}{7} = \frac{12}{28}$.
    b. On divise en haut et en bas par 5 : $\frac{45}{35} = \frac{9}{7}$.
    c. Chaque unité contient 4 quarts : $6 = \frac{24}{4}$.
- id: premiers-calculs
  stars: 1
  statement: |
    Calcule, et simplifie le résultat le plus possible.
    a. $\frac{5}{12} + \frac{1}{12}$
    b. $\frac{9}{10} - \frac{1}{2}$
    c. $1 + \frac{2}{7}$
  hint: |
    Les parts ont-elles la même taille ? Sinon, il suffit ici de transformer un seul des deux termes.
  answer: |
    a. $\frac{1}{2}$ ; b. $\frac{2}{5}$ ; c. $\frac{9}{7}$.
  solution: |
    a. $\frac{5}{12} + \frac{1}{12} = \frac{6}{12} = \frac{1}{2}$.
    b. $\frac{9}{10} - \frac{5}{10} = \frac{4}{10} = \frac{2}{5}$.
    c. $\frac{7}{7} + \frac{2}{7} = \frac{9}{7}$.
- id: costumes
  stars: 1
  statement: |
    a. Écris $\frac{9}{25}$ sous forme de pourcentage, puis de nombre décimal.
    b. Écris 60 % sous forme d'une fraction simplifiée le plus possible.
  hint: |
    Dans les deux cas, passe par le dénominateur 100.
  answer: |
    a. 36 % et 0,36 ; b. $\frac{3}{5}$.
  solution: |
    a. $\frac{9}{25} = \frac{36}{100}$, soit 36 % ou 0,36.
    b. On simplifie par 20 : $\frac{60}{100} = \frac{3}{5}$.
- id: lancers-francs
  stars: 2
  statement: |
    À l'entraînement, Awa réussit 5 lancers sur 8, Bilal 7 sur 12 et Chloé 4 sur 6. Classe-les du plus adroit au moins adroit.
  hint: |
    Cherche un nombre qui soit à la fois dans les tables de 8, de 12 et de 6.
  answer: |
    Chloé, Awa, Bilal.
  solution: |
    On choisit le dénominateur 24 : $\frac{5}{8} = \frac{15}{24}$, $\frac{7}{12} = \frac{14}{24}$ et $\frac{4}{6} = \frac{16}{24}$.
    Le classement est donc Chloé, Awa, puis Bilal, qui a pourtant marqué le plus de paniers.
- id: trois-termes
  stars: 2
  statement: |
    Calcule, et simplifie si c'est possible.
    a. $\frac{3}{4} + \frac{2}{5}$
    b. $\frac{7}{6} - \frac{4}{9}$
    c. $2 - \left(\frac{1}{3} + \frac{5}{12}\right)$
  hint: |
    Pour chaque calcul, commence par chercher un petit dénominateur commun.
  answer: |
    a. $\frac{23}{20}$ ; b. $\frac{13}{18}$ ; c. $\frac{5}{4}$.
  solution: |
    a. $\frac{15}{20} + \frac{8}{20} = \frac{23}{20}$.
    b. $\frac{21}{18} - \frac{8}{18} = \frac{13}{18}$.
    c. La parenthèse vaut $\frac{4}{12} + \frac{5}{12} = \frac{9}{12} = \frac{3}{4}$. Puis $\frac{8}{4} - \frac{3}{4} = \frac{5}{4}$.
- id: cocktail
  stars: 2
  statement: |
    Une recette mélange $\frac{1}{2}$ L de jus d'orange, $\frac{1}{3}$ L de jus d'ananas et $\frac{1}{5}$ L de limonade. Le mélange tient-il dans une carafe d'un litre ?
  hint: |
    Calcule le volume total, puis compare son numérateur à son dénominateur.
  answer: |
    Non : il fait $\frac{31}{30}$ L.
  solution: |
    $$\frac{1}{2} + \frac{1}{3} + \frac{1}{5} = \frac{15 + 10 + 6}{30} = \frac{31}{30}$$
    Le numérateur dépasse le dénominateur : il y a un peu plus d'un litre. La carafe déborde.
- id: vitrail
  stars: 3
  statement: |
    Ce vitrail carré a été partagé en coupant toujours une partie en deux moitiés.
    a. Quelle fraction du vitrail est colorée ?
    b. L'aire du vitrail est 96 dm². Quelle est l'aire de la partie blanche ?
  figure: vitrail
  hint: |
    Trouve la fraction que représente chaque morceau, du plus grand au plus petit.
  answer: |
    a. $\frac{11}{16}$ ; b. 30 dm².
  solution: |
    a. Les trois morceaux colorés représentent un demi, un huitième et un seizième du carré.
    $$\frac{8}{16} + \frac{2}{16} + \frac{1}{16} = \frac{11}{16}$$
    b. La partie blanche en représente $\frac{5}{16}$. Un seizième vaut $96 \div 16 = 6$ dm², donc son aire est $5 \times 6 = 30$ dm².
- id: tirelire
  stars: 3
  statement: |
    Romane dépense le quart de ses économies pour un jeu, et les $\frac{2}{5}$ de ses économies pour des rollers. Il lui reste 42 €.
    Combien avait-elle au départ ?
  hint: |
    Quelle fraction de ses économies les 42 € représentent-ils ?
  answer: |
    120 €.
  solution: |
    Elle a dépensé $\frac{5}{20} + \frac{8}{20} = \frac{13}{20}$ de ses économies. Il en reste $\frac{7}{20}$.
    Sept vingtièmes valent 42 €, donc un vingtième vaut 6 €. Elle avait $20 \times 6 = 120$ €.
- id: deux-robinets
  stars: 3
  statement: |
    Seul, un robinet remplit un bassin en 6 h. Seul, un autre le remplit en 12 h.
    a. Quelle fraction du bassin remplissent-ils ensemble en une heure ?
    b. En combien de temps le remplissent-ils ensemble ?
    c. Avec un troisième robinet en plus, il suffit de 3 h. En combien de temps ce robinet remplirait-il seul le bassin ?
  hint: |
    Les durées ne s'additionnent pas. Ce qui s'additionne, c'est ce que chacun verse en une heure.
  answer: |
    a. $\frac{1}{4}$ ; b. 4 h ; c. 12 h.
  solution: |
    a. En une heure, ils versent $\frac{1}{6} + \frac{1}{12} = \frac{3}{12} = \frac{1}{4}$ du bassin.
    b. Il faut quatre quarts pour le remplir, donc 4 h.
    c. À trois, ils versent $\frac{1}{3}$ du bassin par heure. Le troisième en verse $\frac{1}{3} - \frac{1}{4} = \frac{1}{12}$ : seul, il mettrait 12 h.
