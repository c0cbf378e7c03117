- id: deux-fractions
  stars: 1
  statement: |
    Calcule, et donne une fraction irréductible.
    a. $\frac{2}{3} + \frac{1}{3} \times \frac{9}{4}$
    b. $\left(1 - \frac{3}{5}\right) \div \frac{8}{15}$
  hint: |
    Dans chaque calcul, repère l'opération qui passe en premier.
  answer: |
    a. $\frac{17}{12}$ ; b. $\frac{3}{4}$.
  solution: |
    a. $\frac{2}{3} + \frac{3}{4} = \frac{8}{12} + \frac{9}{12} = \frac{17}{12}$.
    b. $\frac{2}{5} \times \frac{15}{8} = \frac{30}{40} = \frac{3}{4}$.
- id: sans-exposant
  stars: 1
  statement: |
    Écris sans exposant ni radical : $4^{-2}$ ; $(-2)^5$ ; $9^0$ ; $10^{-3}$ ; $\sqrt{121}$.
  hint: |
    Un exposant négatif demande un inverse.
  answer: |
    $\frac{1}{16}$ ; $-32$ ; 1 ; 0,001 ; 11.
  solution: |
    $4^{-2} = \frac{1}{4^2} = \frac{1}{16}$.
    Il y a cinq facteurs négatifs, donc $(-2)^5 = -32$.
    $9^0 = 1$ et $10^{-3} = 0,001$.
    Enfin, $\sqrt{121} = 11$, car $11^2 = 121$.
- id: ecrire-scientifique
  stars: 1
  statement: |
    Donne la notation scientifique de $52 700 000$, de $0,000 008$ et de $460 \times 10^{-5}$.
  hint: |
    Le premier facteur ne doit avoir qu'un chiffre, non nul, avant la virgule.
  answer: |
    $5,27 \times 10^7$ ; $8 \times 10^{-6}$ ; $4,6 \times 10^{-3}$.
  solution: |
    $52 700 000 = 5,27 \times 10^7$ et $0,000 008 = 8 \times 10^{-6}$.
    $460 \times 10^{-5} = 4,6 \times 10^2 \times 10^{-5} = 4,6 \times 10^{-3}$.
- id: une-puissance
  stars: 2
  statement: |
    Écris sous la forme d'une seule puissance, en comptant les facteurs.
    a. $5^4 \times 5^{-6}$
    b. $(3^2)^4$
    c. $2^3 \times 7^3$
  hint: |
    Remplace chaque puissance par le produit, ou l'inverse de produit, qu'elle abrège.
  answer: |
    a. $5^{-2}$ ; b. $3^8$ ; c. $14^3$.
  solution: |
    a. $\frac{5^4}{5^6} = \frac{1}{5^2} = 5^{-2}$.
    b. Il y a quatre groupes de deux facteurs 3 : $(3^2)^4 = 3^8$.
    c. On associe chaque 2 à un 7 : $14 \times 14 \times 14 = 14^3$.
- id: globules
  stars: 2
  statement: |
    Un litre de sang contient environ $5 \times 10^{12}$ globules rouges, larges chacun de $7 \times 10^{-6}$ m. Un adulte a environ 5 L de sang.
    Quelle longueur, en kilomètres, obtiendrait-on en alignant tous ses globules rouges ? Donne-la en notation scientifique.
  hint: |
    Calcule d'abord le nombre de globules, puis la longueur en mètres.
  answer: |
    $1,75 \times 10^5$ km.
  solution: |
    Il y a $5 \times 5 \times 10^{12} = 25 \times 10^{12}$ globules.
    $$25 \times 10^{12} \times 7 \times 10^{-6} = 175 \times 10^6$$
    Cela fait $175 \times 10^6$ m, soit $175 \times 10^3 = 1,75 \times 10^5$ km.
- id: meme-aire
  stars: 2
  calculator: true
  statement: |
    Un champ carré a la même aire qu'un champ rectangulaire de 80 m sur 30 m.
    a. Donne la valeur exacte de son côté, puis l'arrondi au décimètre.
    b. Lequel des deux champs demande le moins de clôture ?
  hint: |
    Quel nombre positif, multiplié par lui-même, donne cette aire ?
  answer: |
    a. $\sqrt{2 400}$ m, soit environ 49,0 m ; b. le champ carré.
  solution: |
    a. L'aire est $80 \times 30 = 2 400$ m². Le côté mesure $\sqrt{2 400} \approx 49,0$ m.
    b. Le périmètre du carré est $4 \times \sqrt{2 400} \approx 196$ m, contre 220 m pour le rectangle.
- id: heritage
  stars: 3
  statement: |
    Un propriétaire vend le quart de son terrain, puis les $\frac{4}{9}$ de ce qui reste. Il partage la partie non vendue à parts égales entre ses deux enfants, qui reçoivent chacun 15 ha.
    a. Quelle fraction du terrain de départ chaque enfant reçoit-il ?
    b. Quelle était l'aire de ce terrain ?
  hint: |
    Après chaque vente, cherche la fraction qui est gardée.
  answer: |
    a. $\frac{5}{24}$ ; b. 72 ha.
  solution: |
    a. Il garde les $\frac{5}{9}$ des $\frac{3}{4}$ du terrain, soit $\frac{5}{9} \times \frac{3}{4} = \frac{5}{12}$. Chaque enfant en reçoit la moitié, soit $\frac{5}{24}$.
    b. L'aire du terrain était $15 \div \frac{5}{24} = 15 \times \frac{24}{5} = 72$ ha.
- id: bacteries
  stars: 3
  calculator: true
  statement: |
    Dans une culture, le nombre de bactéries double toutes les 20 min. À midi, il y en a $4,8 \times 10^4$.
    a. Combien y en aura-t-il à 15 h ? Réponds en notation scientifique.
    b. Combien y en avait-il à 11 h ?
    c. Les comptages ont lieu toutes les 20 min. À quelle heure compte-t-on pour la première fois plus d'un million de bactéries ?
  hint: |
    Compte les doublements. Remonter le temps correspond à un exposant négatif.
  answer: |
    a. $2,4576 \times 10^7$ ; b. 6 000 ; c. à 13 h 40.
  solution: |
    a. En 3 h, il y a 9 doublements : $4,8 \times 10^4 \times 2^9 = 2,4576 \times 10^7$.
    b. Trois doublements plus tôt : $4,8 \times 10^4 \times 2^{-3} = 6 000$.
    c. Après 4 doublements, il y en a 768 000 ; après 5, il y en a 1 536 000. Cinq doublements prennent 1 h 40 min : il est 13 h 40.
- id: carre-incline
  stars: 3
  statement: |
    Le grand carré a 7 cm de côté. On découpe à ses coins quatre triangles rectangles identiques, ce qui laisse un carré coloré.
    a. Calcule l'aire du carré coloré par soustraction.
    b. Donne la valeur exacte de son côté, et encadre-la par deux entiers consécutifs.
    c. Son périmètre dépasse-t-il 22 cm ? Réponds sans calculatrice.
  figure: carre-penche
  hint: |
    Pour la dernière question, cherche l'aire d'un carré dont le périmètre est 22 cm.
  answer: |
    a. 29 cm² ; b. $\sqrt{29}$ cm, entre 5 et 6 ; c. non.
  solution: |
    a. Chaque triangle a une aire de $2 \times 5 \div 2 = 5$ cm². Il reste $49 - 4 \times 5 = 29$ cm².
    b. Le côté mesure $\sqrt{29}$ cm. Comme $25 < 29 < 36$, on a $5 < \sqrt{29} < 6$.
    c. Un carré de périmètre 22 cm a un côté de 5,5 cm et une aire de 30,25 cm². Le carré coloré est plus petit : son périmètre est inférieur à 22 cm.
