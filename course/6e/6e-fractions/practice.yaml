calculator: false
questions:
  - id: bande-coloriee
    section: partage
    prompt: |
      Cette bande est partagée en parts égales. Quelle fraction de la bande est coloriée ?
    figure: bande-sept
    right: $\frac{4}{7}$
    wrong:
      - choice: $\frac{4}{3}$
        mistake: |
          Tu as mis les parts non coloriées au dénominateur. Il faut y compter toutes les parts.
      - choice: $\frac{3}{7}$
        mistake: |
          C'est la fraction de la bande qui n'est pas coloriée.
      - choice: $\frac{7}{4}$
        mistake: |
          Les deux nombres sont échangés : le nombre total de parts s'écrit en bas.
    explanation: |
      La bande a 7 parts égales, donc on compte en septièmes. Comme 4 parts sont coloriées, la fraction est $\frac{4}{7}$.
    unchecked: read on the figure
  - id: brioches
    section: quotient
    prompt: |
      On partage équitablement 2 brioches identiques entre 9 enfants. Quelle fraction de brioche reçoit chaque enfant ?
    right: $\frac{2}{9}$
    wrong:
      - choice: $\frac{9}{2}$
        mistake: |
          Tu as partagé 9 brioches entre 2 enfants. Ce que l'on partage va au numérateur.
      - choice: $\frac{1}{9}$
        mistake: |
          Tu n'as partagé qu'une seule des deux brioches.
      - choice: $\frac{2}{11}$
        mistake: |
          Tu as additionné les brioches et les enfants. Chaque brioche est coupée en 9, pas en 11.
    explanation: |
      Chaque enfant reçoit un neuvième de chacune des deux brioches. Sa part est le quotient de 2 par 9, soit $\frac{2}{9}$.
    check: 2 \div 9
  - id: ecriture-decimale
    section: quotient
    prompt: |
      Quelle est l'écriture décimale de la fraction $\frac{7}{2}$ ?
    right: $3,5$
    wrong:
      - choice: $7,2$
        mistake: |
          Tu as remplacé le trait de fraction par une virgule. Ce trait indique une division.
      - choice: $3,1$
        mistake: |
          Tu as écrit le reste après la virgule. Ce reste, 1, doit encore être partagé en 2.
      - choice: $14$
        mistake: |
          Tu as multiplié 7 par 2 au lieu de diviser.
    explanation: |
      Cette fraction est le quotient de 7 par 2. La moitié de 7 est 3,5.
    check: 7 \div 2
  - id: nombre-manquant
    section: multiplication-a-trou
    prompt: |
      Par quel nombre faut-il multiplier 9 pour obtenir 13 ?
    right: $\frac{13}{9}$
    wrong:
      - choice: $\frac{9}{13}$
        mistake: |
          Tu as écrit la fraction à l'envers. Le résultat à atteindre doit être au numérateur.
      - choice: $4$
        mistake: |
          Tu as cherché ce qu'il faut ajouter à 9. Ici, on multiplie : $9 \times 4 = 36$.
      - choice: $1,4$
        mistake: |
          Tu as arrêté la division en route : $9 \times 1,4 = 12,6$. Seule la fraction est exacte.
    explanation: |
      Le nombre cherché est le quotient de 13 par 9. On a bien $9 \times \frac{13}{9} = 13$.
    check:
      solve: 9x = 13
  - id: abscisse-m
    section: demi-droite
    prompt: |
      Quelle est l'abscisse du point M sur cette demi-droite graduée ?
    figure: point-m
    right: $\frac{5}{3}$
    wrong:
      - choice: $\frac{2}{3}$
        mistake: |
          Tu as compté les parts à partir de 1. Il faut partir de 0.
      - choice: $\frac{5}{4}$
        mistake: |
          Tu as compté les 4 traits de 0 à 1. Compte plutôt les parts : il y en a 3.
      - choice: $\frac{5}{9}$
        mistake: |
          Tu as compté les parts de tout le dessin. Le dénominateur est le nombre de parts dans une seule unité.
    explanation: |
      L'unité est partagée en 3 parts égales. Le point M est à 5 parts de l'origine : son abscisse est $\frac{5}{3}$.
    unchecked: read on the figure
  - id: la-plus-grande
    section: comparer
    prompt: |
      Laquelle de ces fractions est la plus grande ?
    right: $\frac{3}{4}$
    wrong:
      - choice: $\frac{3}{10}$
        mistake: |
          Tu as choisi le plus grand dénominateur. Or, partager en 10 donne ici les plus petites parts.
      - choice: $\frac{3}{8}$
        mistake: |
          Tu as cru qu'un plus grand dénominateur agrandit la fraction. Il donne au contraire des parts plus petites.
      - choice: $\frac{1}{4}$
        mistake: |
          Les quarts sont bien les plus grosses parts, mais regarde aussi le numérateur : on n'en prend qu'un.
    explanation: |
      Les quarts sont plus gros que les huitièmes et les dixièmes. Et trois quarts, c'est plus qu'un quart. La plus grande est $\frac{3}{4}$.
    check:
      pick: largest
  - id: fraction-egale
    section: fractions-egales
    prompt: |
      Quelle fraction est égale à $\frac{2}{7}$ ?
    right: $\frac{6}{21}$
    wrong:
      - choice: $\frac{5}{10}$
        mistake: |
          Tu as ajouté 3 en haut et en bas. Cela change la valeur : il faut multiplier.
      - choice: $\frac{2}{21}$
        mistake: |
          Seul le dénominateur a été multiplié par 3. Le numérateur doit l'être aussi.
      - choice: $\frac{6}{7}$
        mistake: |
          Tu prends trois fois plus de parts, sans les rendre plus petites.
    explanation: |
      On multiplie le numérateur et le dénominateur par le même nombre, ici 3. On obtient $\frac{6}{21}$.
    check: \frac{2}{7}
  - id: nouveau-numerateur
    section: changer-denominateur
    prompt: |
      On écrit une fraction égale à $\frac{5}{8}$, avec 32 pour dénominateur. Quel est son numérateur ?
    right: $20$
    wrong:
      - choice: $29$
        mistake: |
          Tu as ajouté 24 en haut et en bas. Cherche plutôt par combien 8 a été multiplié.
      - choice: $4$
        mistake: |
          Tu as donné le nombre par lequel on multiplie. Il reste à multiplier 5 par 4.
      - choice: $9$
        mistake: |
          Tu as bien trouvé le nombre 4, mais tu l'as ajouté à 5 au lieu de multiplier.
    explanation: |
      Pour passer de 8 à 32, on multiplie par 4. On fait de même au numérateur : $5 \times 4 = 20$.
    check:
      solve: \frac{x}{32} = \frac{5}{8}
  - id: vers-nombre-mixte
    section: nombre-mixte
    prompt: |
      Quel nombre mixte est égal à $\frac{23}{4}$ ?
    right: $5 + \frac{3}{4}$
    wrong:
      - choice: $2 + \frac{3}{4}$
        mistake: |
          Tu as séparé les chiffres de 23. Il faut 4 quarts pour faire une unité, pas 10.
      - choice: $3 + \frac{5}{4}$
        mistake: |
          Le quotient et le reste sont échangés : c'est le quotient qui donne les unités.
      - choice: $5 + \frac{3}{23}$
        mistake: |
          Tu as mis 23 au dénominateur. Les 3 parts qui restent sont toujours des quarts.
    explanation: |
      Avec 20 quarts, on forme 5 unités, et il reste 3 quarts. On obtient $5 + \frac{3}{4}$.
    check: \frac{23}{4}
  - id: entre-deux-et-trois
    section: ranger
    prompt: |
      Quelle fraction est comprise entre 2 et 3 ?
    right: $\frac{16}{7}$
    wrong:
      - choice: $\frac{2}{3}$
        mistake: |
          Tu as retrouvé les deux entiers dans l'écriture de la fraction. Pourtant, elle est inférieure à 1.
      - choice: $\frac{25}{7}$
        mistake: |
          Tu as lu 25 septièmes comme 2,5. Il suffit de 21 septièmes pour faire 3 unités.
      - choice: $\frac{7}{16}$
        mistake: |
          Tu as divisé 16 par 7. Cette fraction est le quotient de 7 par 16, inférieur à 1.
    explanation: |
      Deux unités font 14 septièmes, et trois unités font 21 septièmes. Comme 16 est entre 14 et 21, $\frac{16}{7}$ convient.
    check:
      test: 2 < X \land X < 3
