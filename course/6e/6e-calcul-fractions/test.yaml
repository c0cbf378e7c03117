calculator: false
questions:
  - id: bidon
    section: denominateur-multiple
    points: 1.5
    prompt: |
      Un bidon contient $\frac{7}{4}$ L de peinture. Un peintre en utilise $\frac{5}{12}$ L. Quelle quantité reste-t-il ?
    right: $\frac{16}{12}$ L
    wrong:
      - choice: $\frac{2}{8}$ L
        mistake: |
          Tu as soustrait les numérateurs entre eux, puis les dénominateurs entre eux.
      - choice: $\frac{2}{12}$ L
        mistake: |
          Tu as changé les quarts en douzièmes sans multiplier le numérateur par 3.
      - choice: $\frac{26}{12}$ L
        mistake: |
          Tu as ajouté la peinture utilisée au lieu de l'enlever.
    explanation: |
      Comme $12 = 4 \times 3$, on écrit tout en douzièmes.
      $$\frac{7}{4} - \frac{5}{12} = \frac{21}{12} - \frac{5}{12} = \frac{16}{12}$$
      Il reste $\frac{16}{12}$ L de peinture.
    check: \frac{7}{4} - \frac{5}{12}
  - id: tours-du-lac
    section: fois-un-entier
    points: 1.5
    prompt: |
      Le tour d'un étang mesure $\frac{3}{5}$ km. Idriss fait 4 tours le matin et 3 tours le soir. Quelle distance parcourt-il en tout ?
    right: 4,2 km
    wrong:
      - choice: 0,6 km
        mistake: |
          Tu as multiplié le haut et le bas par 7. Or $\frac{21}{35}$ km, c'est toujours un seul tour.
      - choice: 24,5 km
        mistake: |
          Tu as lu $\frac{3}{5}$ comme 3,5. Cette fraction vaut 0,6.
      - choice: 2,4 km
        mistake: |
          Il manque les 3 tours du soir.
    explanation: |
      Idriss fait 7 tours.
      $$7 \times \frac{3}{5} = \frac{21}{5} = 4,2$$
      Il parcourt 4,2 km.
    check: (4 + 3) \times \frac{3}{5}
  - id: jardin
    section: petits-denominateurs
    points: 2
    prompt: |
      Un jardin est occupé pour $\frac{1}{4}$ par des fleurs et pour $\frac{1}{3}$ par des légumes. Le reste est en pelouse. Quelle fraction du jardin la pelouse occupe-t-elle ?
    right: $\frac{5}{12}$
    wrong:
      - choice: $\frac{7}{12}$
        mistake: |
          C'est la part des fleurs et des légumes. Il faut l'enlever au jardin entier.
      - choice: $\frac{5}{7}$
        mistake: |
          Tu as trouvé $\frac{2}{7}$ pour les fleurs et les légumes, en additionnant les dénominateurs.
      - choice: $\frac{10}{12}$
        mistake: |
          Tu as compté un douzième pour les fleurs et un pour les légumes, sans transformer les numérateurs.
    explanation: |
      Les fleurs et les légumes occupent $\frac{1}{4} + \frac{1}{3} = \frac{3}{12} + \frac{4}{12} = \frac{7}{12}$ du jardin.
      Il reste $\frac{12}{12} - \frac{7}{12} = \frac{5}{12}$ du jardin pour la pelouse.
    check: 1 - (\frac{1}{4} + \frac{1}{3})
  - id: terme-manquant
    section: meme-denominateur
    points: 2
    prompt: |
      Quelle fraction faut-il ajouter à $\frac{11}{8}$ pour obtenir 3 ?
    right: $\frac{13}{8}$
    wrong:
      - choice: $\frac{8}{8}$
        mistake: |
          Tu as calculé $11 - 3$. Mais 3 unités font 24 huitièmes, et non 3 huitièmes.
      - choice: $\frac{35}{8}$
        mistake: |
          Tu as ajouté 3 à la fraction, au lieu de chercher ce qui lui manque pour atteindre 3.
      - choice: $\frac{5}{8}$
        mistake: |
          Tu as complété jusqu'à 2 unités seulement, soit 16 huitièmes. Il en faut 24 pour faire 3.
    explanation: |
      On écrit 3 en huitièmes, puis on calcule l'écart.
      $$3 - \frac{11}{8} = \frac{24}{8} - \frac{11}{8} = \frac{13}{8}$$
    check:
      solve: \frac{11}{8} + x = 3
  - id: pages-restantes
    section: fraction-quantite
    points: 2
    prompt: |
      Un roman compte 252 pages. Louna en a lu les $\frac{4}{7}$. Combien de pages lui reste-t-il à lire ?
    right: 108 pages
    wrong:
      - choice: 144 pages
        mistake: |
          C'est le nombre de pages déjà lues.
      - choice: 216 pages
        mistake: |
          Tu n'as enlevé qu'un septième du livre, au lieu de quatre.
      - choice: 189 pages
        mistake: |
          Tu as divisé 252 par le numérateur, 4. Le livre est partagé en 7 parts.
    explanation: |
      Un septième du livre compte $252 \div 7 = 36$ pages. Louna a lu $4 \times 36 = 144$ pages.
      Il lui reste $252 - 144 = 108$ pages à lire.
    check: 252 - \frac{4}{7} \times 252
  - id: carrelage
    section: proportion
    points: 2
    prompt: |
      Ce carrelage est formé de carreaux identiques. Quel pourcentage des carreaux est colorié ?
    figure: carrelage
    right: 35 %
    wrong:
      - choice: 14 %
        mistake: |
          Tu as pris le nombre de carreaux pour un pourcentage. Il y a 14 carreaux coloriés sur 40, et non sur 100.
      - choice: 65 %
        mistake: |
          C'est le pourcentage des carreaux qui ne sont pas coloriés.
      - choice: 74 %
        mistake: |
          Tu as ajouté 60 en haut et en bas de $\frac{14}{40}$, ce qui change la proportion.
    explanation: |
      Il y a 14 carreaux coloriés sur $5 \times 8 = 40$. On divise par 2 en haut et en bas, puis on multiplie par 5.
      $$\frac{14}{40} = \frac{7}{20} = \frac{35}{100}$$
      Cela représente 35 % des carreaux.
    check: \frac{14}{5 \times 8}
  - id: cereales
    section: appliquer
    points: 2
    prompt: |
      Des céréales contiennent 18 % de sucre. Pendant 5 jours, Paul en mange 50 g chaque matin. Quelle masse de sucre ces céréales lui apportent-elles en tout ?
    right: 45 g
    wrong:
      - choice: 9 g
        mistake: |
          C'est le sucre d'un seul matin.
      - choice: 90 g
        mistake: |
          Tu as compté 18 g par matin. Il y a 18 g de sucre dans 100 g de céréales, pas dans 50 g.
      - choice: 205 g
        mistake: |
          Tu as enlevé le sucre : c'est la masse des autres ingrédients.
    explanation: |
      Paul mange 250 g de céréales, car $5 \times 50 = 250$.
      $$\frac{18}{100} \times 250 = 2,5 \times 18 = 45$$
      Elles lui apportent 45 g de sucre.
    check: \frac{18}{100} \times 5 \times 50
  - id: meilleur-score
    section: proportion
    points: 2
    prompt: |
      Quatre archers comparent la proportion de leurs flèches qui ont touché la cible. Quelle proportion est la plus grande ?
    right: $\frac{17}{20}$
    wrong:
      - choice: $\frac{41}{50}$
        mistake: |
          Cet archer a touché 41 fois la cible, mais sur 50 tirs : cela fait 82 %.
      - choice: $\frac{4}{5}$
        mistake: |
          Il n'a manqué qu'une flèche, mais il en a tiré très peu : cela fait 80 %.
      - choice: 84 %
        mistake: |
          84 est le plus grand nombre écrit, mais il faut d'abord mettre les autres proportions sur 100.
    explanation: |
      On écrit tout sur 100 : $\frac{17}{20} = \frac{85}{100}$, $\frac{41}{50} = \frac{82}{100}$ et $\frac{4}{5} = \frac{80}{100}$.
      La plus grande proportion est $\frac{17}{20}$, soit 85 %, juste devant 84 %.
    check:
      pick: largest
  - id: soldes
    section: reduction
    points: 2.5
    prompt: |
      Jade choisit un pull à 38 € et un pantalon à 32 €. À la caisse, elle obtient 30 % de réduction sur le total. Combien paie-t-elle ?
    right: 49 €
    wrong:
      - choice: 40 €
        mistake: |
          Tu as enlevé 30 €. La réduction est de 30 % de 70 €.
      - choice: 21 €
        mistake: |
          C'est ce que Jade économise, pas ce qu'elle paie.
      - choice: 69,70 €
        mistake: |
          Tu as enlevé 0,30 €. Il fallait multiplier le total par 0,30 pour connaître la réduction.
    explanation: |
      Le total est de 70 €, car $38 + 32 = 70$. Comme 10 % de 70 € font 7 €, la réduction est de 21 €.
      Jade paie 49 €, car $70 - 21 = 49$.
    check: (38 + 32) - \frac{30}{100} \times (38 + 32)
  - id: recolte
    section: fraction-quantite
    points: 2.5
    prompt: |
      Un apiculteur récolte 240 kg de miel. Il en vend les $\frac{5}{8}$ au marché. Puis il offre 20 % **de ce qui reste** à une association. Quelle masse de miel garde-t-il ?
    right: 72 kg
    wrong:
      - choice: 42 kg
        mistake: |
          Tu as pris 20 % des 240 kg. Le pourcentage s'applique aux 90 kg restants.
      - choice: 70 kg
        mistake: |
          Tu as enlevé 20 kg, au lieu de 20 % du reste.
      - choice: 120 kg
        mistake: |
          Tu as continué avec les 150 kg vendus, au lieu des 90 kg qui restent.
    explanation: |
      Il vend 150 kg, car $(240 \div 8) \times 5 = 150$. Il reste donc 90 kg.
      Il offre 20 % de 90 kg, soit 18 kg, car $(90 \div 10) \times 2 = 18$.
      Il garde 72 kg, car $90 - 18 = 72$.
    check: (240 - \frac{5}{8} \times 240) \times (1 - \frac{20}{100})
