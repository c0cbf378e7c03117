- id: proportion
  kind: definition
  title: Une partie, un tout, une proportion
  keywords: [calculer un pourcentage, sous-population]
  body: |
    Une population $E$ compte $n_E$ individus, et l'une de ses parties $A$ en compte $n_A$. La **proportion** de $A$ dans $E$ est le nombre :
    $$p = \frac{n_A}{n_E}$$
    Elle est comprise entre 0 et 1, et s'écrit sous forme de fraction, de décimal ou de pourcentage : $\frac{7}{20} = 0,35 = 35\%$.
    Dès que deux des trois nombres sont connus, on trouve le troisième : $n_A = p \times n_E$ et, si $p \ne 0$, $n_E = \frac{n_A}{p}$.
  tutor: |
    Un pourcentage seul ne dit rien. Demande-toi toujours « de quoi ? » : dans « 35 % des élèves », le tout est l'ensemble des élèves. C'est son effectif qui va au dénominateur.
- id: retrouver-le-tout
  kind: example
  title: Retrouver l'effectif total
  body: |
    Les 126 internes d'un lycée représentent 15 % de ses élèves. Combien ce lycée compte-t-il d'élèves ?
  steps:
    - |
      On connaît la partie, 126, et la proportion, 0,15. On cherche le tout, noté $n$.
    - |
      On traduit l'énoncé : $0,15 \times n = 126$.
    - |
      On divise : $n = \frac{126}{0,15} = 840$. Le lycée compte 840 élèves.
  mood: thinking
  tutor: |
    Calculer 15 % de 126 donnerait un lycée plus petit que son internat. Un regard sur l'ordre de grandeur suffit pour choisir entre multiplier et diviser.
- id: proportion-de-proportion
  kind: diagram
  title: Un pourcentage de pourcentage
  keywords: [proportion de proportion]
  body: |
    Si $B$ est une partie de $A$, elle-même partie de $E$, alors **les proportions se multiplient** : avec $p_1$ la proportion de $A$ dans $E$ et $p_2$ celle de $B$ dans $A$, la proportion de $B$ dans $E$ est $p_1 \times p_2$. En effet, $\frac{n_A}{n_E} \times \frac{n_B}{n_A} = \frac{n_B}{n_E}$.
    Dans une médiathèque, 40 % des documents sont des bandes dessinées, et 30 % de ces bandes dessinées sont des mangas. Sur la figure, chaque case vaut 1 % des documents.
    $$0,4 \times 0,3 = 0,12$$
    Les mangas représentent 12 % des documents. Dans l'autre sens, une division redonne leur part parmi les bandes dessinées : $\frac{0,12}{0,4} = 0,3$.
  figure: mangas
  tutor: |
    Pense à des poupées russes : la plus petite est une part d'une part. Le résultat est donc plus petit que chacun des deux pourcentages.
- id: taux
  kind: definition
  title: Variation absolue et taux d'évolution
  keywords: [variation relative, taux de variation, pourcentage d'augmentation]
  body: |
    Une quantité strictement positive passe d'une valeur de départ $V_D$ à une valeur d'arrivée $V_A$.
    - Sa **variation absolue** est $V_A - V_D$. Elle s'exprime dans l'unité de la quantité.
    - Sa **variation relative**, ou **taux d'évolution**, est le nombre sans unité :
    $$t = \frac{V_A - V_D}{V_D}$$
    Un taux positif traduit une hausse, un taux négatif une baisse. Un prix qui passe de 80 € à 68 € varie de $-12$ €, soit un taux de $\frac{-12}{80} = -0,15$ : il baisse de 15 %.
  tutor: |
    Deux euros de plus, c'est énorme pour une baguette et invisible pour un vélo. Le taux mesure l'écart à l'échelle du point de départ : on divise donc toujours par la valeur de départ.
- id: coefficient
  kind: definition
  title: Le coefficient multiplicateur
  keywords: [CM, augmentation, réduction, soldes, prix initial]
  body: |
    Faire évoluer une quantité d'un taux $t$, c'est la multiplier par le **coefficient multiplicateur** $C = 1 + t$. En effet, la définition du taux donne $V_A = V_D + t \times V_D$, soit :
    $$V_A = C \times V_D$$
    | Évolution | Taux | Coefficient |
    | Hausse de 4 % | 0,04 | 1,04 |
    | Baisse de 30 % | $-0,3$ | 0,7 |
    | Hausse de 150 % | 1,5 | 2,5 |
    Un coefficient supérieur à 1 correspond à une hausse, un coefficient entre 0 et 1 à une baisse. On revient au taux par $t = C - 1$, et à la valeur de départ par $V_D = \frac{V_A}{C}$.
    Un sac payé 56 € après une baisse de 30 % coûtait donc $\frac{56}{0,7} = 80$ €.
  tutor: |
    Le taux dit ce qui change, le coefficient dit ce qu'il y a à la fin. Après une remise de 30 %, il reste 70 % du prix à payer.
- id: successives
  kind: method
  title: Enchaîner des évolutions
  keywords: [évolutions successives, taux global]
  body: |
    Quand une quantité subit plusieurs évolutions successives, **les coefficients se multiplient**. Cherchons l'évolution globale d'un prix qui augmente de 20 %, puis baisse de 30 %.
  figure: deux-etapes
  steps:
    - |
      Traduis chaque évolution par son coefficient : 1,2 puis 0,7.
    - |
      Multiplie-les pour obtenir le coefficient global : $C = 1,2 \times 0,7 = 0,84$.
    - |
      Retire 1 pour revenir au taux, puis conclus : $t = 0,84 - 1 = -0,16$. Le prix a baissé de 16 %.
    - |
      **Pour remonter, divise.** Si le prix final est 42 €, le prix initial était $\frac{42}{0,84} = 50$ €. Et pour arriver à une baisse globale de 37 %, il faudrait un troisième coefficient de $\frac{0,63}{0,84} = 0,75$ : encore 25 % de baisse.
    - |
      **Deux fois le même taux.** Si un prix passe de 200 € à 338 € en deux hausses de même coefficient $c$, alors $c^2 = \frac{338}{200} = 1,69$. Comme $c > 0$, $c = 1,3$ : chaque hausse est de 30 %.
  mood: warning
  tutor: |
    Les taux ne s'additionnent pas : la baisse n'est pas de 10 %. Les 30 % sont pris sur un prix déjà gonflé, donc ils retirent davantage.
- id: reciproque
  kind: method
  title: Trouver l'évolution réciproque
  keywords: [taux réciproque, annuler une hausse]
  body: |
    L'**évolution réciproque** ramène de la valeur d'arrivée à la valeur de départ. Comme $V_D = \frac{1}{C} \times V_A$, son coefficient est l'inverse de celui de l'aller :
    $$C' = \frac{1}{C}$$
    Quelle baisse annule une hausse de 25 % ?
  figure: aller-retour
  steps:
    - |
      Écris le coefficient de l'aller : $C = 1,25$.
    - |
      Prends son inverse : $C' = \frac{1}{1,25} = 0,8$.
    - |
      Reviens au taux : $t' = 0,8 - 1 = -0,2$. Il faut une baisse de 20 %.
    - |
      **Pour un quotient**, divise les coefficients. Si une cagnotte augmente de 10 % et le nombre de gagnants de 25 %, la part de chacun est multipliée par $\frac{1,1}{1,25} = 0,88$ : elle baisse de 12 %.
  mood: warning
  tutor: |
    Une baisse de 25 % n'annule pas une hausse de 25 %. De 100, tu montes à 125 ; un quart de 125 en moins, et te voilà à 93,75. Le retour part de plus haut que l'aller.
- id: points
  kind: example
  title: Des points ou des pour cent ?
  keywords: [points de pourcentage]
  body: |
    Dans une ville, la part des trajets faits à vélo est passée de 8 % à 10 %. Un journal titre : « Le vélo progresse de 2 % ». Qu'en penser ?
  steps:
    - |
      La quantité qui évolue est elle-même un pourcentage. Sa variation absolue s'exprime en **points de pourcentage** : $10 - 8 = 2$ points.
    - |
      Son taux d'évolution se calcule comme d'habitude : $\frac{10 - 8}{8} = 0,25$.
    - |
      Le titre est faux : la part du vélo a gagné 2 points, c'est-à-dire qu'elle a augmenté de 25 %.
    - |
      Si le total des trajets a aussi augmenté de 4 %, le **nombre** de trajets à vélo a été multiplié par $1,25 \times 1,04 = 1,3$ : il a augmenté de 30 %.
  mood: warning
  tutor: |
    Si tu soustrais deux pourcentages, tu obtiens des points. Pour avoir le droit de dire « pour cent », il te reste à diviser par le pourcentage de départ.
