calculator: false
questions:
  - id: rangement
    section: comparer
    points: 1.5
    prompt: |
      Quel rangement est correct ?
    right: $-\frac{7}{9} < -\frac{13}{18} < -\frac{2}{3}$
    wrong:
      - choice: $-\frac{2}{3} < -\frac{13}{18} < -\frac{7}{9}$
        mistake: |
          Tu as rangé les distances à zéro. Pour des nombres négatifs, l'ordre est inversé.
      - choice: $-\frac{13}{18} < -\frac{7}{9} < -\frac{2}{3}$
        mistake: |
          Tu as rangé les numérateurs alors que les dénominateurs sont différents.
      - choice: $-\frac{2}{3} < -\frac{7}{9} < -\frac{13}{18}$
        mistake: |
          Tu as suivi l'ordre des dénominateurs, ou celui des numérateurs sans leur signe. Il faut d'abord un dénominateur commun.
    explanation: |
      On a $-\frac{7}{9} = \frac{-14}{18}$ et $-\frac{2}{3} = \frac{-12}{18}$. On conclut avec $-14 < -13 < -12$.
    check:
      statement: true
  - id: trois-termes
    section: additionner
    points: 1.5
    prompt: |
      Calcule $\frac{-5}{6} - \frac{3}{-8} + 1$.
    right: $\frac{13}{24}$
    wrong:
      - choice: $-\frac{5}{24}$
        mistake: |
          Tu as retiré $\frac{3}{8}$. Soustraire $\frac{3}{-8}$, c'est ajouter $\frac{3}{8}$.
      - choice: $-\frac{5}{12}$
        mistake: |
          Tu as ajouté 1 au numérateur. En vingt-quatrièmes, 1 s'écrit $\frac{24}{24}$.
      - choice: $\frac{53}{24}$
        mistake: |
          Le signe moins de la première fraction a été oublié.
    explanation: |
      Soustraire $\frac{3}{-8}$ revient à ajouter $\frac{3}{8}$. On prend 24 comme dénominateur commun.
      $$\frac{-20}{24} + \frac{9}{24} + \frac{24}{24} = \frac{13}{24}$$
    check: \frac{-5}{6} - \frac{3}{-8} + 1
  - id: produit-trois-facteurs
    section: multiplier
    points: 1.5
    prompt: |
      Calcule $\frac{-16}{21} \times \frac{35}{-24} \times (-3)$.
    right: $-\frac{10}{3}$
    wrong:
      - choice: $\frac{10}{3}$
        mistake: |
          Un signe moins t'a échappé. Les trois facteurs sont négatifs, donc le produit est négatif.
      - choice: $-\frac{10}{27}$
        mistake: |
          Tu as multiplié le dénominateur par 3. L'entier multiplie le numérateur.
      - choice: $-\frac{17}{9}$
        mistake: |
          Tu as soustrait 3 au produit des deux fractions, au lieu de multiplier par $-3$.
    explanation: |
      Il y a trois facteurs négatifs : le produit est négatif. On simplifie par 8, par 7 et par 3.
      $$-\frac{8 \times 2 \times 7 \times 5 \times 3}{7 \times 3 \times 8 \times 3} = -\frac{10}{3}$$
    check: \frac{-16}{21} \times \frac{35}{-24} \times (-3)
  - id: inverse-somme
    section: inverse
    points: 2
    prompt: |
      Quel est l'inverse de la somme $\frac{1}{2} + \frac{1}{5}$ ?
    right: $\frac{10}{7}$
    wrong:
      - choice: $7$
        mistake: |
          Tu as additionné les inverses, 2 et 5. Il faut calculer la somme avant de l'inverser.
      - choice: $-\frac{7}{10}$
        mistake: |
          C'est l'opposé de la somme. Son inverse a le même signe qu'elle.
      - choice: $\frac{7}{2}$
        mistake: |
          Tu as trouvé $\frac{2}{7}$ pour la somme, en additionnant les dénominateurs.
    explanation: |
      La somme vaut $\frac{5}{10} + \frac{2}{10} = \frac{7}{10}$. Son inverse est $\frac{10}{7}$.
    check: \frac{1}{\frac{1}{2} + \frac{1}{5}}
  - id: facteur-inconnu
    section: diviser
    points: 2
    prompt: |
      Par quel nombre faut-il multiplier $-\frac{9}{14}$ pour obtenir $\frac{6}{7}$ ?
    right: $-\frac{4}{3}$
    wrong:
      - choice: $-\frac{3}{4}$
        mistake: |
          Tu as divisé dans le mauvais sens, ou inversé la mauvaise fraction. C'est $\frac{6}{7}$ que l'on divise.
      - choice: $\frac{4}{3}$
        mistake: |
          En prenant l'inverse, tu as aussi changé le signe. L'inverse d'un nombre négatif est négatif.
      - choice: $-\frac{27}{49}$
        mistake: |
          Tu as multiplié les deux fractions. Un facteur manquant se trouve par une division.
    explanation: |
      On divise $\frac{6}{7}$ par $-\frac{9}{14}$.
      $$\frac{6}{7} \times \left(-\frac{14}{9}\right) = -\frac{2 \times 3 \times 2 \times 7}{7 \times 3 \times 3} = -\frac{4}{3}$$
    check:
      solve: -\frac{9}{14} x = \frac{6}{7}
  - id: difference-quotient
    section: enchainer
    points: 2
    prompt: |
      Calcule $\frac{7}{6} - \frac{5}{6} \div \frac{2}{3}$.
    right: $-\frac{1}{12}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as effectué la soustraction en premier. La division est prioritaire.
      - choice: $\frac{11}{18}$
        mistake: |
          Tu as multiplié par $\frac{2}{3}$ au lieu de multiplier par son inverse.
      - choice: $\frac{11}{30}$
        mistake: |
          Tu as inversé $\frac{5}{6}$. Il faut inverser le diviseur, $\frac{2}{3}$.
    explanation: |
      On commence par la division.
      $$\frac{7}{6} - \frac{5}{6} \times \frac{3}{2} = \frac{14}{12} - \frac{15}{12} = -\frac{1}{12}$$
    check: \frac{7}{6} - \frac{5}{6} \times \frac{3}{2}
  - id: quotient-de-sommes
    section: simplifier
    points: 2
    prompt: |
      Calcule le quotient de $2 + \frac{1}{3}$ par $2 - \frac{5}{6}$.
    right: $2$
    wrong:
      - choice: $-\frac{2}{5}$
        mistake: |
          Tu as supprimé les deux 2. Ce sont des termes : on ne peut pas simplifier par eux.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as inversé le premier nombre au lieu du second.
      - choice: $\frac{49}{18}$
        mistake: |
          Tu as multiplié $\frac{7}{3}$ par $\frac{7}{6}$, sans prendre l'inverse.
    explanation: |
      On calcule d'abord $2 + \frac{1}{3} = \frac{7}{3}$ et $2 - \frac{5}{6} = \frac{7}{6}$.
      $$\frac{7}{3} \div \frac{7}{6} = \frac{7}{3} \times \frac{6}{7} = 2$$
    check: \frac{2 + \frac{1}{3}}{2 - \frac{5}{6}}
  - id: aire-fanion
    section: multiplier
    points: 2.5
    prompt: |
      Dans un panneau carré de 1 m de côté, on découpe le triangle rectangle coloré. Quelle est l'aire de la partie restante ?
    figure: panneau
    right: $\frac{2}{3}$ m²
    wrong:
      - choice: $\frac{1}{3}$ m²
        mistake: |
          C'est l'aire du triangle. Il reste à la soustraire de celle du carré.
      - choice: $\frac{11}{60}$ m²
        mistake: |
          Tu as additionné la base et la hauteur du triangle avant de diviser par 2. Il faut les multiplier.
      - choice: $\frac{1}{30}$ m²
        mistake: |
          Tu as multiplié les longueurs restantes, $\frac{1}{6}$ et $\frac{1}{5}$. La partie restante n'est pas un rectangle.
    explanation: |
      L'aire du triangle, en m², est la moitié du produit de sa base par sa hauteur.
      $$\frac{1}{2} \times \frac{5}{6} \times \frac{4}{5} = \frac{1}{3}$$
      Le carré a une aire de 1 m². Il reste $1 - \frac{1}{3} = \frac{2}{3}$ m².
    check: 1 - \frac{1}{2} \times \frac{5}{6} \times \frac{4}{5}
  - id: voyage
    section: probleme
    points: 2.5
    prompt: |
      Pour un voyage scolaire, la mairie paie les $\frac{2}{5}$ du coût. Une tombola finance le quart du reste. Les familles paient ce qui manque.
      Quelle fraction du coût total les familles paient-elles ?
    right: $\frac{9}{20}$
    wrong:
      - choice: $\frac{7}{20}$
        mistake: |
          Tu as retiré le quart du coût total, au lieu du quart du reste.
      - choice: $\frac{3}{20}$
        mistake: |
          C'est la part financée par la tombola.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as retiré le quart de la part de la mairie, au lieu du quart du reste.
    explanation: |
      Après la part de la mairie, il reste $\frac{3}{5}$ du coût. La tombola en finance un quart, donc les familles en paient les trois quarts.
      $$\frac{3}{4} \times \frac{3}{5} = \frac{9}{20}$$
    check: (1 - \frac{2}{5}) \times (1 - \frac{1}{4})
  - id: roman
    section: probleme
    points: 2.5
    prompt: |
      Samedi, Éléa lit le tiers d'un roman. Dimanche, elle lit les $\frac{3}{5}$ des pages restantes. Il lui reste alors 48 pages à lire.
      Combien de pages le roman compte-t-il ?
    right: 180 pages
    wrong:
      - choice: 720 pages
        mistake: |
          Tu as compté les $\frac{3}{5}$ du roman entier pour dimanche, au lieu des $\frac{3}{5}$ du reste.
      - choice: 120 pages
        mistake: |
          C'est ce qu'il restait à lire samedi soir, soit les deux tiers du roman.
      - choice: 360 pages
        mistake: |
          Tu as pris les 120 pages qui restaient samedi soir pour le tiers du roman. Elles en sont les deux tiers.
    explanation: |
      Dimanche soir, il reste les $\frac{2}{5}$ des $\frac{2}{3}$ du roman, soit $\frac{2}{5} \times \frac{2}{3} = \frac{4}{15}$ du roman.
      Un quinzième représente $48 \div 4 = 12$ pages. Le roman en compte $15 \times 12 = 180$.
    check:
      solve: x - \frac{x}{3} - \frac{3}{5} \times (x - \frac{x}{3}) = 48
