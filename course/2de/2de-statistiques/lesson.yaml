- id: moyenne-ponderee
  kind: definition
  title: La moyenne pondérée
  keywords: [moyenne avec coefficients]
  body: |
    Une série prend les valeurs $x_1$, …, $x_p$ avec les effectifs $n_1$, …, $n_p$. Sa **moyenne** est :
    $$\overline{x} = \frac{n_1 x_1 + \dots + n_p x_p}{n_1 + \dots + n_p}$$
    Les effectifs peuvent être remplacés par des coefficients ou par des fréquences. Voici le nombre de buts marqués par une équipe en 20 matchs.
    | Buts | 0 | 1 | 2 | 5 |
    | Matchs | 5 | 8 | 6 | 1 |
    $$\overline{x} = \frac{0 + 8 + 12 + 5}{20} = 1,25$$
    **Réunir deux groupes.** Si l'équipe marque ensuite 2 buts en moyenne sur 10 autres matchs, chaque moyenne pèse autant que son effectif : $\frac{20 \times 1,25 + 10 \times 2}{30} = 1,5$.
  tutor: |
    Pose les valeurs sur une règle, avec autant de jetons que leur effectif. La moyenne est l'endroit où placer ton doigt pour que la règle tienne en équilibre.
- id: quartiles
  kind: method
  title: Trouver la médiane et les quartiles
  keywords: [Q1, Q3, écart interquartile, effectifs cumulés]
  body: |
    La **médiane** partage la série rangée en deux moitiés. Le **premier quartile** $Q_1$ est la plus petite valeur de la série telle qu'au moins 25 % des données lui soient inférieures ou égales. Le **troisième quartile** $Q_3$ se définit de même avec 75 %.
    L'**écart interquartile** $Q_3 - Q_1$ mesure la dispersion du cœur de la série.
  steps:
    - |
      Range les valeurs dans l'ordre croissant et compte-les. Voici $N = 10$ temps de trajet, en minutes : 5 ; 8 ; 10 ; 12 ; 14 ; 16 ; 20 ; 25 ; 30 ; 45.
    - |
      Si $N$ est impair, la médiane est la valeur du milieu. S'il est pair, c'est la moyenne des deux valeurs du milieu : $\frac{14 + 16}{2} = 15$ min.
    - |
      Calcule $\frac{N}{4}$ et $\frac{3N}{4}$, et passe à l'entier supérieur s'ils ne sont pas entiers. Ici, 2,5 et 7,5 donnent les rangs 3 et 8.
    - |
      Lis les valeurs qui occupent ces rangs : $Q_1 = 10$ et $Q_3 = 25$. L'écart interquartile est de 15 min.
    - |
      Avec un tableau ou un diagramme en bâtons, **cumule les effectifs**.
      | Âge | 14 | 15 | 16 | 17 |
      | Effectif | 3 | 9 | 6 | 2 |
      | Cumul | 3 | 12 | 18 | 20 |
      Sur 20 valeurs, on cherche les rangs 5 et 15. Les rangs 4 à 12 portent l'âge 15, les rangs 13 à 18 l'âge 16 : $Q_1 = 15$ et $Q_3 = 16$.
  tutor: |
    Le calcul te donne un numéro de place dans la file. Le quartile, c'est la valeur assise à cette place : va la chercher.
- id: boite
  kind: diagram
  title: Lire un diagramme en boîte
  keywords: [boîte à moustaches, étendue]
  body: |
    Un **diagramme en boîte** résume une série par cinq nombres : le minimum, $Q_1$, la médiane, $Q_3$ et le maximum. La boîte va de $Q_1$ à $Q_3$ et contient environ la moitié des données. Deux traits, les **moustaches**, la relient au minimum et au maximum, dont l'écart est l'**étendue**.
    Voici celui des dix temps de trajet. Chacun des quatre morceaux regroupe environ un quart des valeurs. Les bords de la boîte donnent $Q_3 - Q_1 = 25 - 10 = 15$ min. Si ce diagramme résumait 80 trajets, environ 20 dureraient entre 15 et 25 min.
  figure: boite-trajets
  mood: warning
  tutor: |
    Un morceau plus long ne contient pas plus de valeurs. Ce sont quatre wagons avec autant de passagers : dans le plus long, ils sont simplement plus espacés.
- id: ecart-type
  kind: definition
  title: L'écart type
  keywords: [variance, dispersion, sigma]
  body: |
    La **variance** $V$ est la moyenne des carrés des écarts à la moyenne. L'**écart type** est $\sigma = \sqrt{V}$ : il s'exprime dans l'unité des données. Plus il est grand, plus les valeurs sont dispersées autour de la moyenne.
    La série 3 ; 9 ; 11 ; 17 a pour moyenne 10. Les écarts sont $-7$, $-1$, 1 et 7.
    $$V = \frac{49 + 1 + 1 + 49}{4} = 25$$
    Donc $\sigma = 5$.
    **Avec des effectifs**, on pondère les carrés. Quatre fois la valeur 1 et une fois la valeur 6 ont pour moyenne 2. Alors $V = \frac{4 \times (-1)^2 + 1 \times 4^2}{5} = 4$ et $\sigma = 2$.
    Pour une longue série, on utilise le mode statistique de la calculatrice.
  tutor: |
    Deux archers peuvent avoir le même tir moyen, en plein centre. Celui dont les flèches sont groupées a le petit écart type : c'est lui, le régulier.
- id: linearite
  kind: definition
  title: Transformer toutes les valeurs
  keywords: [linéarité de la moyenne]
  body: |
    On admet les propriétés suivantes.
    **Linéarité de la moyenne.** Si chaque valeur $x$ est remplacée par $ax + b$, la moyenne devient $a\overline{x} + b$.
    - Ajouter un même nombre à toutes les valeurs décale la moyenne, la médiane et les quartiles. L'écart type et l'écart interquartile **ne changent pas**.
    - Multiplier toutes les valeurs par $a > 0$ multiplie tous ces indicateurs par $a$.
    Des prix ont pour moyenne 30 €. Après une hausse de 10 %, puis l'ajout de 2 € de frais, leur moyenne est $1,1 \times 30 + 2 = 35$ €. Si leur écart type était de 10 €, il devient $1,1 \times 10 = 11$ € : les frais n'y changent rien.
  mood: warning
  tutor: |
    Si toute la classe monte sur une estrade, chacun gagne 20 cm, mais les écarts de taille restent les mêmes. Ajouter une constante ne disperse rien.
- id: valeur-extreme
  kind: example
  title: Ajouter ou retirer une valeur
  keywords: [valeur extrême, valeur aberrante]
  body: |
    Cinq amis ont reçu 10 €, 15 €, 20 €, 25 € et 30 € d'argent de poche. Un sixième les rejoint : il a reçu 200 €. Que deviennent la moyenne et la médiane ?
  steps:
    - |
      Au départ, la somme vaut 100 €. La moyenne et la médiane valent toutes deux 20 €.
    - |
      Pour mettre à jour une moyenne, on repasse par la somme : $\frac{100 + 200}{6} = 50$ €.
    - |
      La nouvelle médiane est $\frac{20 + 25}{2} = 22,5$ €.
    - |
      La moyenne a gagné 30 €, la médiane seulement 2,50 €. La médiane et l'écart interquartile résistent aux valeurs extrêmes ; la moyenne et l'écart type y sont sensibles.
    - |
      La somme sert aussi à retrouver une valeur. L'un des six s'en va, et la moyenne passe à 57 € : il avait reçu $6 \times 50 - 5 \times 57 = 15$ €.
  mood: warning
  tutor: |
    Remplace les 200 € par un million : la moyenne s'envole, et la médiane reste à 22,50 €. Elle ne regarde que le classement.
- id: comparer
  kind: example
  title: Comparer deux séries
  body: |
    Les diagrammes résument l'autonomie, en heures, de deux modèles de batterie. Comparons-les.
  figure: batteries
  steps:
    - |
      On choisit un couple d'indicateurs : médiane et écart interquartile, ou bien moyenne et écart type. Les boîtes donnent le premier.
    - |
      **Position.** La médiane vaut 10 h pour A et 12 h pour B : le modèle B tient en général plus longtemps.
    - |
      **Dispersion.** L'écart interquartile vaut $11 - 9 = 2$ h pour A et $14 - 8 = 6$ h pour B : le modèle A est plus régulier.
    - |
      **Proportions.** Pour A, $Q_3 = 11$ : au moins 75 % de ces batteries tiennent 11 h ou moins.
  mood: thinking
  tutor: |
    Une comparaison tient en deux phrases : où est le centre, et à quel point on s'en écarte. « Plus homogène » ne veut pas dire « meilleur ».
- id: classes
  kind: method
  title: Estimer une moyenne à partir de classes
  keywords: [histogramme, centre de classe]
  body: |
    Les données continues sont souvent regroupées en **classes**. Dans un **histogramme**, l'aire de chaque rectangle est proportionnelle à l'effectif de sa classe ; si les classes ont la même amplitude, il suffit de lire les hauteurs.
    Voici la durée de 50 appels téléphoniques.
  figure: appels
  steps:
    - |
      Remplace chaque classe par son **centre** : 2 pour $[0 ; 4[$, puis 6, 10 et 14.
    - |
      Multiplie chaque centre par l'effectif, et additionne.
      $$10 \times 2 + 20 \times 6 + 15 \times 10 + 5 \times 14 = 360$$
    - |
      Divise par l'effectif total : $\frac{360}{50} = 7,2$. On estime la durée moyenne à 7,2 min.
  tutor: |
    En regroupant, on a perdu le détail. Prendre le centre, c'est parier que les valeurs sont bien réparties dans leur classe : le résultat n'est qu'une estimation.
- id: frequences-cumulees
  kind: method
  title: Estimer une médiane avec les fréquences cumulées
  keywords: [polygone des fréquences cumulées, FCC, classe médiane]
  body: |
    La **fréquence cumulée croissante** en un nombre est la proportion des données qui lui sont inférieures. Reprenons les 50 appels, en supposant les durées régulièrement réparties dans chaque classe.
  figure: polygone
  steps:
    - |
      Cumule les fréquences jusqu'à la borne **de droite** de chaque classe.
      | Durée (min) | 4 | 8 | 12 | 16 |
      | Cumul (%) | 20 | 60 | 90 | 100 |
    - |
      Place ces points, en partant de 0 % à la première borne, et relie-les par des segments.
    - |
      Pars de 50 % sur l'axe vertical, rejoins le polygone, puis lis l'abscisse : la médiane est estimée à 7 min. On estime de même les quartiles, avec 25 % et 75 %.
    - |
      **Par le calcul**, de 4 à 8 min, le cumul gagne 40 points. Il en faut 30 pour atteindre 50 % : la médiane est estimée à $4 + \frac{30}{40} \times 4 = 7$ min.
    - |
      Pour compter entre deux bornes, soustrais les cumuls. De 4 à 12 min, on passe de 20 % à 90 % : cela fait 70 % des 50 appels, soit 35.
  tutor: |
    Ce polygone est une jauge qui se remplit : il ne redescend jamais. La médiane est l'instant où la jauge est à moitié pleine.
