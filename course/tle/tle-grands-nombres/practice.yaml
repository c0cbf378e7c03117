calculator: false
questions:
  - id: esperance
    section: linearite
    prompt: |
      On sait que $E(X) = 5$ et $E(Y) = 2$. Que vaut $E(3X - Y + 4)$ ?
    right: $17$
    wrong:
      - choice: $13$
        mistake: |
          Tu as oublié d'ajouter $4$. La constante compte dans une espérance.
      - choice: $21$
        mistake: |
          Tu as ajouté $E(Y)$ au lieu de la retirer.
      - choice: $47$
        mistake: |
          Tu as élevé le coefficient 3 au carré, ce qui ne se fait que dans une variance.
    explanation: |
      Par linéarité, on obtient $3 \times 5 - 2 + 4 = 17$.
    check:
      value: '3 \times 5 - 2 + 4'
  - id: multiple
    section: variance
    prompt: |
      Une variable $X$ a pour variance $3$. Que vaut $V(4X + 1)$ ?
    right: $48$
    wrong:
      - choice: $12$
        mistake: |
          Tu as multiplié la variance par $4$, au lieu de $4^2$.
      - choice: $49$
        mistake: |
          Tu as ajouté $1$ à la variance. Ajouter une constante ne change pas la dispersion.
      - choice: $13$
        mistake: |
          Tu as appliqué la règle de l'espérance.
    explanation: |
      La constante disparaît et le coefficient sort au carré : $4^2 \times 3 = 48$.
    check:
      value: '4^2 \times 3'
  - id: ecarts-types
    section: decomposer
    prompt: |
      Deux variables indépendantes ont pour écarts types $5$ et $12$. Quel est l'écart type de leur somme ?
    right: $13$
    wrong:
      - choice: $17$
        mistake: |
          Ce sont les variances qui s'ajoutent, pas les écarts types.
      - choice: $169$
        mistake: |
          C'est la variance : il manque la racine carrée.
      - choice: $\sqrt{17}$
        mistake: |
          Tu as pris les écarts types pour des variances.
    explanation: |
      Par indépendance, la variance vaut $25 + 144 = 169$. L'écart type est $13$.
    check:
      value: \sqrt{5^2 + 12^2}
  - id: variance-binomiale
    section: binomiale
    prompt: |
      La variable $X$ suit la loi $\mathcal{B}(150 ; 0,4)$. Quelle est sa variance ?
    right: $36$
    wrong:
      - choice: $60$
        mistake: |
          C'est l'espérance $np$.
      - choice: $6$
        mistake: |
          C'est l'écart type.
      - choice: $24$
        mistake: |
          Tu as multiplié deux fois par $p$, au lieu de $p$ puis $1 - p$.
    explanation: |
      La variance est $np(1 - p)$, soit $150 \times 0,4 \times 0,6 = 36$.
    check:
      value: '150 \times 0,4 \times (1 - 0,4)'
  - id: difference
    section: variance
    prompt: |
      Les variables $X$ et $Y$ sont indépendantes, de variances $10$ et $6$. Que vaut $V(X - Y)$ ?
    right: $16$
    wrong:
      - choice: $4$
        mistake: |
          Tu as soustrait les variances. Retirer une quantité aléatoire indépendante ajoute de la dispersion.
      - choice: $64$
        mistake: |
          Tu as élevé les variances au carré, puis tu les as soustraites.
      - choice: $136$
        mistake: |
          Tu as calculé $10^2 + 6^2$. Les nombres donnés sont déjà des variances.
    explanation: |
      On a $V(-Y) = V(Y)$. Par indépendance, la variance vaut $10 + 6 = 16$.
    check:
      value: '10 + (-1)^2 \times 6'
  - id: moyenne
    section: echantillon
    prompt: |
      Une loi a pour écart type $10$. Quel est l'écart type de la moyenne d'un échantillon de taille $25$ ?
    right: $2$
    wrong:
      - choice: $0,4$
        mistake: |
          Tu as divisé l'écart type par $n$, au lieu de $\sqrt{n}$.
      - choice: $50$
        mistake: |
          C'est l'écart type de la somme.
      - choice: $10$
        mistake: |
          Tu as gardé l'écart type d'une seule valeur. L'espérance est conservée, mais la dispersion diminue.
    explanation: |
      L'écart type de la moyenne vaut $\frac{10}{\sqrt{25}} = 2$.
    check:
      value: \sqrt{\frac{10^2}{25}}
  - id: majorant
    section: tchebychev
    prompt: |
      Une variable $X$ a pour espérance $30$ et pour variance $4$. Quel majorant de $P(|X - 30| \ge 5)$ l'inégalité de Bienaymé-Tchebychev donne-t-elle ?
    right: $0,16$
    wrong:
      - choice: $0,8$
        mistake: |
          Tu as divisé par $5$. Il faut diviser par le carré de l'écart.
      - choice: $0,08$
        mistake: |
          Tu as mis l'écart type au numérateur, à la place de la variance.
      - choice: $0,84$
        mistake: |
          Tu as retranché le majorant de 1. Ce nombre minore la probabilité de l'évènement contraire.
    explanation: |
      Le majorant est $\frac{V}{\delta^2}$, soit $\frac{4}{25} = 0,16$.
    check:
      value: \frac{4}{5^2}
  - id: interpreter
    section: minorer
    prompt: |
      Une variable $X$ a pour espérance $12$ et pour variance $1,6$. Que peut-on affirmer de $P(8 < X < 16)$ ?
    right: Elle vaut au moins $0,9$
    wrong:
      - choice: Elle vaut exactement $0,9$
        mistake: |
          Tu as pris la borne fournie par l'inégalité pour une valeur exacte.
      - choice: Elle vaut au plus $0,1$
        mistake: |
          Tu as majoré la probabilité de sortir de l'intervalle. Il reste à passer à l'évènement contraire.
      - choice: Elle vaut au plus $0,9$
        mistake: |
          Tu as gardé le sens de l'inégalité. Il change quand on passe à l'évènement contraire.
    explanation: |
      On majore $P(|X - 12| \ge 4)$ par $\frac{1,6}{16} = 0,1$. Le contraire a une probabilité d'au moins $0,9$.
  - id: sens-loi
    section: grands-nombres
    prompt: |
      On lance un très grand nombre de fois un dé équilibré à six faces. Que dit la loi des grands nombres ?
    right: La moyenne est très probablement proche de $3,5$
    wrong:
      - choice: La moyenne finit par valoir exactement $3,5$
        mistake: |
          Tu as pris une tendance pour une égalité. La moyenne continue de fluctuer : seuls les grands écarts deviennent improbables.
      - choice: Une face en retard a plus de chances de sortir ensuite
        mistake: |
          Tu attends du hasard qu'il rattrape son retard. Les lancers sont indépendants : le dé n'a pas de mémoire.
      - choice: La somme des résultats est de moins en moins dispersée
        mistake: |
          Tu as confondu la somme et la moyenne. La variance de la somme augmente avec le nombre de lancers.
    explanation: |
      Pour tout écart fixé, la probabilité que la moyenne s'éloigne de $3,5$ d'au moins cet écart tend vers $0$.
  - id: taille
    section: concentration
    prompt: |
      Une loi a pour espérance $\mu$ et pour variance $5$. À partir de quelle taille $n$ l'inégalité de concentration garantit-elle $P(|M_n - \mu| \ge 0,5) \le 0,1$, où $M_n$ est la moyenne de l'échantillon ?
    right: $200$
    wrong:
      - choice: $100$
        mistake: |
          Tu as oublié d'élever $0,5$ au carré.
      - choice: $1000$
        mistake: |
          Tu as élevé $5$ au carré, alors que c'est déjà la variance.
      - choice: $20$
        mistake: |
          Tu as oublié de diviser par le risque $0,1$.
    explanation: |
      Il suffit que $\frac{5}{0,25n} \le 0,1$, soit $n \ge 200$.
    check:
      solve: \frac{5}{n \times 0,5^2} = 0,1
