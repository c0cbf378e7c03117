calculator: false
questions:
  - id: potager
    section: partage
    points: 1.5
    prompt: |
      Ce potager rectangulaire est partagé en carrés identiques. Les fraisiers occupent la partie coloriée. Quelle fraction du potager occupent-ils ?
    figure: potager
    right: $\frac{2}{5}$
    wrong:
      - choice: $\frac{2}{3}$
        mistake: |
          Tu as comparé les 6 carrés coloriés aux 9 autres. Il faut les comparer aux 15 carrés du potager.
      - choice: $\frac{3}{5}$
        mistake: |
          C'est la fraction du potager où il n'y a pas de fraisiers.
      - choice: $\frac{1}{6}$
        mistake: |
          Tu as mis le nombre de carrés coloriés au dénominateur. Il va au numérateur, au-dessus du total.
    explanation: |
      Les fraisiers occupent 6 carrés sur 15. On divise le numérateur et le dénominateur par 3.
      $$\frac{6}{15} = \frac{6 \div 3}{15 \div 3} = \frac{2}{5}$$
    check: \frac{6}{3 \times 5}
  - id: dalles
    section: multiplication-a-trou
    points: 1.5
    prompt: |
      Mises bout à bout, 12 dalles identiques forment une allée de 8 m. Quelle est la longueur exacte d'une dalle ?
    right: $\frac{2}{3}$ m
    wrong:
      - choice: $\frac{3}{2}$ m
        mistake: |
          Tu as divisé 12 par 8. Ce sont les 8 m que l'on partage en 12.
      - choice: $0,66$ m
        mistake: |
          Tu as coupé le quotient aux centièmes. Ce n'est qu'une valeur approchée : $12 \times 0,66 = 7,92$.
      - choice: $\frac{1}{12}$ m
        mistake: |
          Tu as partagé 1 m en 12. Or l'allée mesure 8 m.
    explanation: |
      On cherche le nombre qui, multiplié par 12, donne 8. C'est le quotient de 8 par 12.
      $$\frac{8}{12} = \frac{8 \div 4}{12 \div 4} = \frac{2}{3}$$
      Une dalle mesure $\frac{2}{3}$ m.
    check:
      solve: 12x = 8
  - id: sans-origine
    section: demi-droite
    points: 2
    prompt: |
      Voici un morceau d'une demi-droite graduée. Quelle est l'abscisse du point P ?
    figure: point-p
    right: $\frac{23}{6}$
    wrong:
      - choice: $\frac{5}{6}$
        mistake: |
          Tu as oublié les 3 unités qui précèdent : le dessin ne commence pas à 0.
      - choice: $\frac{35}{10}$
        mistake: |
          Tu as lu 3,5, comme si chaque part valait un dixième. Ici, l'unité n'a que 6 parts.
      - choice: $\frac{8}{6}$
        mistake: |
          Tu as ajouté 3 et 5. Mais 3 unités font 18 sixièmes, pas 3 sixièmes.
    explanation: |
      Entre 3 et 4, il y a 6 parts égales. P est 5 parts après 3. Comme 3 unités font 18 sixièmes :
      $$3 + \frac{5}{6} = \frac{23}{6}$$
    check: 3 + \frac{5}{6}
  - id: intrus
    section: fractions-egales
    points: 2
    prompt: |
      Trois de ces écritures désignent le même nombre que $\frac{6}{10}$. Quel est l'intrus ?
    right: $\frac{8}{12}$
    wrong:
      - choice: $\frac{3}{5}$
        mistake: |
          On a aussi le droit de diviser : $\frac{6 \div 2}{10 \div 2} = \frac{3}{5}$.
      - choice: $\frac{9}{15}$
        mistake: |
          Il fallait deux étapes : diviser par 2 en haut et en bas, puis multiplier par 3. Cette fraction est bien égale à $\frac{6}{10}$.
      - choice: $0,6$
        mistake: |
          Ce n'est pas une écriture en fraction, mais c'est le même nombre : six dixièmes.
    explanation: |
      On a $\frac{6}{10} = 0,6$ et $\frac{6}{10} = \frac{3}{5} = \frac{9}{15}$.
      Pour obtenir $\frac{8}{12}$, on a ajouté 2 en haut et en bas, ce qui change la valeur : $\frac{8}{12} = \frac{2}{3} = \frac{10}{15}$.
    check:
      test: X \ne \frac{6}{10}
  - id: tirs-au-panier
    section: changer-denominateur
    points: 2
    prompt: |
      Au basket, Awa a réussi 12 tirs sur 16. Robin a tenté 20 tirs, et il en a réussi la même fraction qu'Awa. Combien de tirs a-t-il réussis ?
    right: 15 tirs
    wrong:
      - choice: 16 tirs
        mistake: |
          Tu as ajouté 4 au numérateur et au dénominateur : les fractions obtenues ne sont pas égales.
      - choice: 12 tirs
        mistake: |
          C'est le même nombre de tirs réussis, mais pas la même fraction : Robin en a tenté plus.
      - choice: 5 tirs
        mistake: |
          C'est le nombre de tirs que Robin a manqués.
    explanation: |
      On divise le numérateur et le dénominateur par 4, puis on les multiplie par 5.
      $$\frac{12}{16} = \frac{3}{4} = \frac{15}{20}$$
      Robin a réussi 15 tirs.
    check:
      solve: \frac{x}{20} = \frac{12}{16}
  - id: louches
    section: nombre-mixte
    points: 2
    prompt: |
      Une marmite contient $4 + \frac{3}{8}$ litres de soupe. Une louche contient $\frac{1}{8}$ de litre. Combien de louches pleines peut-on servir ?
    right: 35 louches
    wrong:
      - choice: 7 louches
        mistake: |
          Tu as ajouté 4 et 3. Or chaque litre entier donne 8 louches.
      - choice: 32 louches
        mistake: |
          Tu as servi les 4 litres, mais il reste encore 3 huitièmes de litre.
      - choice: 43 louches
        mistake: |
          Tu as compté 10 louches par litre. Un litre contient 8 huitièmes de litre.
    explanation: |
      Les 4 litres font $4 \times 8 = 32$ huitièmes de litre. Avec 3 de plus, on obtient $4 + \frac{3}{8} = \frac{35}{8}$.
      On peut servir 35 louches.
    check: (4 + \frac{3}{8}) \div \frac{1}{8}
  - id: encadrement
    section: nombre-mixte
    points: 2
    prompt: |
      Quel encadrement de $\frac{59}{7}$ est correct ?
    right: $8 < \frac{59}{7} < 9$
    wrong:
      - choice: $5 < \frac{59}{7} < 6$
        mistake: |
          Tu as lu 5,9, comme s'il s'agissait de dixièmes. Ce sont des septièmes.
      - choice: $7 < \frac{59}{7} < 8$
        mistake: |
          Tu as pris le quotient 8 pour le plus grand des deux entiers. Avec le reste, la fraction dépasse 8.
      - choice: $56 < \frac{59}{7} < 63$
        mistake: |
          Tu as encadré le numérateur. Il reste à diviser 56 et 63 par 7.
    explanation: |
      On a $59 = (7 \times 8) + 3$, donc $\frac{59}{7} = 8 + \frac{3}{7}$. Ce nombre est entre 8 et 9.
    check:
      statement: true
  - id: lecteurs
    section: comparer
    points: 2
    prompt: |
      Quatre amis lisent le même roman. Voici la fraction du livre que chacun a déjà lue. Laquelle est la plus grande ?
    right: $\frac{5}{6}$
    wrong:
      - choice: $\frac{19}{24}$
        mistake: |
          Elle s'écrit avec les plus grands nombres, mais ses parts sont les plus petites. Écris tout en vingt-quatrièmes.
      - choice: $\frac{2}{3}$
        mistake: |
          Tu as choisi le plus petit dénominateur. Cela ne suffit que si les numérateurs sont égaux.
      - choice: $\frac{5}{8}$
        mistake: |
          Tu l'as crue supérieure à $\frac{5}{6}$ parce que $8 > 6$. Les huitièmes sont plus petits que les sixièmes.
    explanation: |
      On écrit tout en vingt-quatrièmes : $\frac{5}{6} = \frac{20}{24}$, $\frac{2}{3} = \frac{16}{24}$ et $\frac{5}{8} = \frac{15}{24}$. La fraction $\frac{19}{24}$ a déjà ce dénominateur.
      Le plus grand numérateur est 20 : la plus grande fraction est $\frac{5}{6}$.
    check:
      pick: largest
  - id: ordre-croissant
    section: ranger
    points: 2.5
    prompt: |
      Trois planches mesurent, en mètres, $\frac{9}{5}$, $\frac{13}{10}$ et $1 + \frac{1}{2}$. Quel rangement de ces longueurs est correct ?
    right: $\frac{13}{10} < 1 + \frac{1}{2} < \frac{9}{5}$
    wrong:
      - choice: $1 + \frac{1}{2} < \frac{9}{5} < \frac{13}{10}$
        mistake: |
          Tu as rangé les numérateurs, alors que les parts n'ont pas la même taille.
      - choice: $\frac{13}{10} < \frac{9}{5} < 1 + \frac{1}{2}$
        mistake: |
          Tu as cru que seul le nombre mixte dépasse 1. Or $\frac{9}{5} = 1 + \frac{4}{5}$.
      - choice: $\frac{9}{5} < 1 + \frac{1}{2} < \frac{13}{10}$
        mistake: |
          Ces nombres vont du plus grand au plus petit. Or le signe utilisé se lit « est inférieur à ».
    explanation: |
      On écrit tout en dixièmes : $\frac{9}{5} = \frac{18}{10}$ et $1 + \frac{1}{2} = \frac{15}{10}$.
      Comme $13 < 15 < 18$, on obtient $\frac{13}{10} < 1 + \frac{1}{2} < \frac{9}{5}$.
    check:
      statement: true
  - id: meche
    section: ranger
    points: 2.5
    prompt: |
      Pour percer une étagère, Noé cherche une mèche dont le diamètre, en centimètres, est plus grand que $\frac{3}{5}$ et plus petit que $\frac{4}{5}$. Quel diamètre convient ?
    right: $\frac{13}{20}$ cm
    wrong:
      - choice: $\frac{7}{20}$ cm
        mistake: |
          Tu as doublé les numérateurs pour choisir 7, entre 6 et 8. Pour passer de 5 à 20, il faut multiplier par 4.
      - choice: $\frac{8}{10}$ cm
        mistake: |
          Cette fraction est égale à $\frac{4}{5}$ : elle n'est pas plus petite.
      - choice: $4$ cm
        mistake: |
          Tu as lu les fractions comme 3,5 et 4,5. Elles sont toutes les deux inférieures à 1.
    explanation: |
      On coupe les parts plus finement : $\frac{3}{5} = \frac{12}{20}$ et $\frac{4}{5} = \frac{16}{20}$.
      Comme 13 est entre 12 et 16, la mèche de $\frac{13}{20}$ cm convient.
    check:
      test: \frac{3}{5} < X \land X < \frac{4}{5}
