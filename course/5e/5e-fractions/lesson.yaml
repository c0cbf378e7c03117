- id: egales
  kind: definition
  title: Des fractions égales
  body: |
    Une fraction ne change pas de valeur quand on multiplie ou divise **son numérateur et son dénominateur par un même nombre** non nul.
    $$\frac{2}{3} = \frac{2 \times 4}{3 \times 4} = \frac{8}{12}$$
    Pour compléter $\frac{2}{3} = \frac{?}{12}$, on cherche donc comment passer de 3 à 12 : on multiplie par 4. On fait de même en haut.
  figure: tiers-douziemes
  mood: warning
  tutor: |
    Quand tu recoupes les parts en quatre, tu en as quatre fois plus. Si tu changes seulement le dénominateur, tu gardes deux parts devenues minuscules : on t'a volé du gâteau !
- id: simplifier
  kind: method
  title: Simplifier une fraction
  body: |
    **Simplifier**, c'est écrire une fraction égale avec des entiers plus petits. Une durée de 42 min, c'est $\frac{42}{60}$ d'une heure : simplifions cette fraction le plus possible.
  steps:
    - |
      Cherche un diviseur commun avec les critères de divisibilité. Les deux nombres sont pairs : $\frac{42}{60} = \frac{21}{30}$.
    - |
      Recommence. Les nombres 21 et 30 sont dans la table de 3 : $\frac{21}{30} = \frac{7}{10}$.
    - |
      Arrête-toi quand 1 est le seul diviseur commun, et conclus : $\frac{42}{60} = \frac{7}{10}$.
  tutor: |
    Tu peux descendre l'escalier marche par marche, ou sauter en divisant tout de suite par 6. On arrive au même palier.
- id: comparer
  kind: method
  title: Comparer deux fractions
  keywords: [ranger des fractions]
  body: |
    De deux fractions de **même dénominateur**, la plus grande a le plus grand numérateur. Comparons $\frac{3}{4}$ et $\frac{7}{10}$.
  steps:
    - |
      Cherche un multiple commun aux dénominateurs. Dans la table de 10, le premier multiple de 4 est 20.
    - |
      Écris les deux fractions avec ce dénominateur : $\frac{3}{4} = \frac{15}{20}$ et $\frac{7}{10} = \frac{14}{20}$.
    - |
      Compare les numérateurs, puis conclus : $15 > 14$, donc $\frac{3}{4} > \frac{7}{10}$.
    - |
      Pour trouver une fraction **entre les deux**, recoupe les parts : entre $\frac{28}{40}$ et $\frac{30}{40}$, il y a $\frac{29}{40}$.
  mood: warning
  tutor: |
    Sept parts ne font pas toujours plus que trois : tout dépend de leur taille ! Parfois, il y a un raccourci : si une fraction dépasse 1 et pas l'autre, c'est déjà gagné.
- id: memes-parts
  kind: diagram
  title: Pour additionner, il faut des parts de même taille
  body: |
    Quand deux fractions ont le même dénominateur, on **additionne ou soustrait les numérateurs**, et on **garde le dénominateur**.
    Un demi et un tiers ne sont pas des parts de même taille. On les recoupe d'abord en sixièmes.
    $$\frac{1}{2} + \frac{1}{3} = \frac{3}{6} + \frac{2}{6} = \frac{5}{6}$$
  figure: demi-plus-tiers
  mood: warning
  tutor: |
    Trois pommes plus deux pommes font cinq pommes. Trois sixièmes plus deux sixièmes font cinq sixièmes. Le dénominateur est le nom des parts : on ne l'additionne jamais.
- id: additionner
  kind: method
  title: Additionner ou soustraire deux fractions
  keywords: [dénominateur commun, mettre au même dénominateur, réduire au même dénominateur]
  body: |
    Calculons $A = \frac{5}{6} - \frac{3}{8}$.
  steps:
    - |
      Récite la table du plus grand dénominateur jusqu'à rencontrer un multiple de l'autre : 8, 16, **24**.
    - |
      Transforme chaque fraction, en haut comme en bas.
      $$A = \frac{5 \times 4}{6 \times 4} - \frac{3 \times 3}{8 \times 3} = \frac{20}{24} - \frac{9}{24}$$
    - |
      Calcule le numérateur, et simplifie si c'est possible : $A = \frac{11}{24}$.
  tutor: |
    En panne de dénominateur commun ? Le produit des deux dénominateurs marche toujours. Tu auras parfois un peu plus à simplifier à la fin.
- id: avec-un-entier
  kind: example
  title: Un entier et une fraction
  body: |
    Un bidon contient 3 L d'huile. On en verse $\frac{4}{5}$ L. Combien en reste-t-il ?
  steps:
    - |
      Un litre contient 5 cinquièmes, donc $3 = \frac{15}{5}$.
    - |
      On soustrait : $3 - \frac{4}{5} = \frac{15}{5} - \frac{4}{5} = \frac{11}{5}$.
    - |
      Il reste $\frac{11}{5}$ L, c'est-à-dire 2,2 L.
    - |
      **Avec des parenthèses**, on commence par elles.
      $$2 - (\frac{1}{2} - \frac{1}{5}) = 2 - \frac{3}{10} = \frac{20}{10} - \frac{3}{10} = \frac{17}{10}$$
  tutor: |
    Pour payer en pièces, il faut d'abord faire la monnaie de ton billet. Change l'entier en cinquièmes, et le calcul devient facile.
- id: trois-ecritures
  kind: definition
  title: Fraction, décimal, pourcentage
  body: |
    Une fraction est un quotient : $\frac{3}{8} = 3 \div 8 = 0,375$. Un **pourcentage** est une écriture de dénominateur 100 : $\frac{7}{20} = \frac{35}{100} = 35\%$.
    | Fraction | Décimal | Pour cent |
    | $\frac{1}{2}$ | 0,5 | 50 % |
    | $\frac{1}{4}$ | 0,25 | 25 % |
    | $\frac{1}{5}$ | 0,2 | 20 % |
    Dans l'autre sens, $45\% = \frac{45}{100} = \frac{9}{20}$. Pour comparer, on choisit une seule écriture : $\frac{3}{8}$ dépasse 35 %, car $0,375 > 0,35$.
    Certaines divisions ne s'arrêtent jamais. Ainsi, $\frac{1}{3}$ n'a pas d'écriture décimale : 0,33 n'en est qu'une valeur approchée.
  mood: thinking
  tutor: |
    Un même nombre, trois costumes. La fraction est exacte, le décimal se range vite, et le pourcentage parle à tout le monde. Choisis celui qui t'arrange.
- id: probleme
  kind: example
  title: Trouver la part qui reste
  keywords: [fraction d'une quantité, fraction d'un nombre]
  body: |
    Sur un trajet de 120 km, Élio parcourt les $\frac{2}{5}$ de la distance le matin, et $\frac{1}{3}$ de la distance l'après-midi. Combien de kilomètres lui reste-t-il ?
  steps:
    - |
      Il a parcouru $\frac{2}{5} + \frac{1}{3} = \frac{6}{15} + \frac{5}{15} = \frac{11}{15}$ du trajet.
    - |
      Le trajet entier, c'est $\frac{15}{15}$. Il en reste donc $\frac{4}{15}$.
      ![](trajet)
    - |
      Un quinzième de 120 km vaut $120 \div 15 = 8$ km. Il reste $4 \times 8 = 32$ km.
    - |
      **Et pour retrouver le tout ?** Sur un autre trajet, les $\frac{4}{15}$ restants font 20 km. Un quinzième vaut $20 \div 4 = 5$ km, donc le trajet mesure $15 \times 5 = 75$ km.
  tutor: |
    Le nombre le plus utile de ce problème n'est pas écrit dans l'énoncé : c'est 1, le trajet tout entier.
