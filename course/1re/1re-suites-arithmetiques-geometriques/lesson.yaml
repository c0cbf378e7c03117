- id: arithmetique
  kind: definition
  title: Suites arithmétiques
  keywords: [raison, terme général, formule explicite]
  body: |
    Une suite $(u_n)$ est **arithmétique** lorsqu'il existe un réel $r$, sa **raison**, tel que pour tout $n$ :
    $$u_{n+1} = u_n + r$$
    **Terme général.** Pour tous rangs $n$ et $p$ :
    $$u_n = u_0 + nr$$
    $$u_n = u_p + (n - p)r$$
    **Démonstration.** Les $n$ différences $u_1 - u_0$, $u_2 - u_1$, …, $u_n - u_{n-1}$ valent toutes $r$. Dans leur somme, les termes intermédiaires s'éliminent : il reste $u_n - u_0 = nr$. En retranchant $u_p - u_0 = pr$, on obtient la seconde formule.
    Avec $u_1 = 5$ et $r = 3$, on obtient $u_{20} = 5 + 19 \times 3 = 62$.
    Deux termes donnent la raison : si une suite arithmétique vérifie $v_2 = 1$ et $v_6 = 29$, alors $29 = 1 + 4r$, donc $r = 7$.
  figure: sauts
  mood: warning
  tutor: |
    Du 1er au 20e étage, tu ne montes que 19 étages. Si la suite commence à $u_1$, c'est donc $n - 1$ qui compte les raisons, et non $n$.
- id: geometrique
  kind: definition
  title: Suites géométriques
  keywords: [raison, terme général, intérêts composés]
  body: |
    Une suite $(u_n)$ est **géométrique** lorsqu'il existe un réel $q$, sa **raison**, tel que pour tout $n$ :
    $$u_{n+1} = q \times u_n$$
    **Terme général** (pour $q \ne 0$). Pour tous rangs $n$ et $p$ :
    $$u_n = u_0 \times q^n$$
    $$u_n = u_p \times q^{n-p}$$
    **Démonstration.** Posons $w_n = \frac{u_n}{q^n}$. Alors $w_{n+1} = \frac{qu_n}{q^{n+1}} = w_n$ : cette suite est constante. Donc $w_n = w_0$ et $w_n = w_p$. En multipliant par $q^n$, on obtient les deux formules.
    Avec $u_1 = 5$ et $q = 2$, on obtient $u_6 = 5 \times 2^5 = 160$.
    Si une suite géométrique vérifie $v_1 = 2$ et $v_3 = 50$, alors $50 = 2q^2$, donc $q = 5$ ou $q = -5$. Si tous les termes sont positifs, $q = 5$ et $v_0 = \frac{2}{5}$.
    **Taux constant.** Une hausse de $t$ % à chaque étape donne la raison $1 + \frac{t}{100}$. Une baisse de $t$ % donne la raison $1 - \frac{t}{100}$.
  mood: warning
  tutor: |
    Une hausse de 3 % donne $q = 1,03$. Avec $0,03$, tes 100 € deviendraient 3 € : drôle de placement ! La raison contient ce que tu avais déjà, plus ce que tu gagnes.
- id: reconnaitre
  kind: method
  title: Reconnaître la nature d'une suite
  keywords: [montrer qu'une suite est géométrique, montrer qu'une suite est arithmétique]
  body: |
    Étudions les suites définies sur $\N$ par $a_n = 7 - 4n$, $b_n = 2 \times 3^{n+1}$ et $c_n = n^2 + 1$.
  steps:
    - |
      Calcule trois termes pour conjecturer : $7$, $3$, $-1$ pour $(a_n)$ ; $6$, $18$, $54$ pour $(b_n)$ ; $1$, $2$, $5$ pour $(c_n)$.
    - |
      Pour prouver qu'une suite est arithmétique, montre que la différence ne dépend pas de $n$. « Pour tout $n$, $a_{n+1} - a_n = 7 - 4(n + 1) - 7 + 4n = -4$, donc $(a_n)$ est arithmétique de raison $-4$. »
    - |
      Pour prouver qu'elle est géométrique, fais apparaître un facteur constant. « Pour tout $n$, $b_{n+1} = 2 \times 3^{n+2} = 3b_n$, donc $(b_n)$ est géométrique de raison $3$. »
    - |
      Pour réfuter, un contre-exemple suffit. Comme $2 - 1 \ne 5 - 2$ et $\frac{2}{1} \ne \frac{5}{2}$, la suite $(c_n)$ n'est ni arithmétique ni géométrique.
  tutor: |
    Pour dire non, des nombres suffisent. Pour dire oui, il me faut la lettre $n$. Et la plupart des suites n'appartiennent à aucune des deux familles.
- id: variations
  kind: diagram
  title: Sens de variation et graphique
  body: |
    **Suite arithmétique.** Comme $u_{n+1} - u_n = r$, elle est strictement croissante si $r > 0$, strictement décroissante si $r < 0$ et constante si $r = 0$. Ses points sont alignés sur une droite de pente $r$ : l'évolution est **linéaire**. Par exemple, les points $(0 ; 1)$ et $(2 ; 7)$ donnent $r = \frac{7 - 1}{2} = 3$.
    **Suite géométrique** avec $u_0 > 0$ et $q > 0$. La différence $u_{n+1} - u_n = u_0 q^n(q - 1)$ a le signe de $q - 1$. La suite est strictement croissante si $q > 1$, strictement décroissante si $0 < q < 1$ et constante si $q = 1$. Pour $q \ne 1$, l'évolution est dite **exponentielle**.
    Si $u_0 < 0$, les sens sont inversés : $-8 \times 0,5^n$ donne $-8$, $-4$, $-2$, une suite croissante. Si $q < 0$ et $u_0 \ne 0$, les signes alternent : la suite n'est pas monotone.
  figure: quatre-allures
  tutor: |
    Doubler ne fait pas toujours monter : $-1$, $-2$, $-4$, c'est une dette qui se creuse. Pour une suite géométrique, je regarde la raison et le signe du premier terme.
- id: somme-arithmetique
  kind: definition
  title: Somme des premiers entiers
  keywords: [somme d'une suite arithmétique, somme de Gauss]
  body: |
    Pour tout entier $n \ge 1$ :
    $$1 + 2 + \dots + n = \frac{n(n + 1)}{2}$$
    **Démonstration.** Écrivons cette somme $S$ dans les deux sens.
    $$S = 1 + 2 + \dots + n$$
    $$S = n + (n - 1) + \dots + 1$$
    En ajoutant terme à terme, on obtient $n$ paires valant chacune $n + 1$. Donc $2S = n(n + 1)$.
    Quand cette somme vaut-elle $36$ ? On résout $n^2 + n - 72 = 0$, dont la seule solution positive est $n = 8$.
    Par la même démonstration, la somme de $N$ termes consécutifs d'une suite arithmétique est :
    $$N \times \frac{\text{premier} + \text{dernier}}{2}$$
  figure: deux-escaliers
  tutor: |
    Deux escaliers identiques s'emboîtent en un rectangle. Sur le dessin, il compte $5 \times 6$ carreaux : chaque escalier en a donc $15$.
- id: somme-geometrique
  kind: definition
  title: Somme de puissances
  keywords: [somme d'une suite géométrique]
  body: |
    Pour tout réel $q \ne 1$ et tout entier $n \ge 1$ :
    $$1 + q + \dots + q^n = \frac{1 - q^{n+1}}{1 - q}$$
    **Démonstration.** Notons $S$ cette somme et multiplions-la par $q$.
    $$qS = q + q^2 + \dots + q^{n+1}$$
    Dans $S - qS$, tout s'annule sauf deux termes : $(1 - q)S = 1 - q^{n+1}$. On divise par $1 - q$, qui est non nul.
    En mettant le premier terme en facteur, la somme de $N$ termes consécutifs d'une suite géométrique de raison $q \ne 1$ est :
    $$\text{premier} \times \frac{1 - q^N}{1 - q}$$
    Par exemple, $3 + 6 + 12 + 24 + 48 = 3 \times \frac{1 - 2^5}{1 - 2} = 93$.
  mood: thinking
  tutor: |
    L'exposant de la formule compte les termes. En cas de doute, j'essaie avec un seul terme : la fraction vaut $1$, et je retrouve bien le premier.
- id: calculer-somme
  kind: method
  title: Calculer une somme de termes consécutifs
  body: |
    Soit $u_n = 4 + 3n$ pour tout $n \in \N$. Calculons $S = u_0 + u_1 + \dots + u_{10}$.
  steps:
    - |
      Identifie la nature de la suite : elle est arithmétique de raison $3$.
    - |
      Compte les termes. De $u_p$ à $u_n$, il y en a $n - p + 1$. Ici, $10 - 0 + 1 = 11$.
    - |
      Calcule les termes utiles : $u_0 = 4$ et $u_{10} = 34$.
    - |
      Applique la formule qui correspond à la nature de la suite.
      $$S = 11 \times \frac{4 + 34}{2} = 209$$
    - |
      Si le dernier rang n'est pas donné, cherche-le d'abord. Pour $4 + 7 + \dots + 61$, l'équation $4 + 3n = 61$ donne $n = 19$ : il y a $20$ termes, et la somme vaut $650$.
  mood: warning
  tutor: |
    Numérote les doigts d'une main de 0 à 4 : tu as toujours cinq doigts. De $u_0$ à $u_n$, il y a $n + 1$ termes, pas $n$.
- id: modeliser
  kind: example
  title: Choisir un modèle
  keywords: [croissance linéaire, croissance exponentielle]
  body: |
    Deux clubs ont chacun 1 000 membres en 2026. Le club A en gagne 110 par an ; le club B grandit de 10 % par an. Comparons leurs effectifs $a_n$ et $b_n$ en $2026 + n$.
  steps:
    - |
      Pour A, l'**accroissement** est constant. La suite est arithmétique de raison $110$ : $a_n = 1000 + 110n$.
    - |
      Pour B, le **taux** est constant. La suite est géométrique de raison $1,1$ : $b_n = 1000 \times 1,1^n$.
    - |
      On calcule les premiers termes.
      | $n$ | 0 | 1 | 2 | 3 |
      | $a_n$ | 1 000 | 1 110 | 1 220 | 1 330 |
      | $b_n$ | 1 000 | 1 100 | 1 210 | 1 331 |
    - |
      Le club B passe devant en 2029. Il gagne ensuite plus de 133 membres par an, et l'écart se creuse.
  tutor: |
    Je guette l'unité dans l'énoncé. Autant d'euros ou d'habitants à chaque étape : j'ajoute. Autant de pour cent : je multiplie.
- id: seuil
  kind: method
  title: Trouver un seuil avec une boucle
  keywords: [Python, algorithme de seuil, while]
  body: |
    Une algue couvre 16 m² et sa surface augmente de 50 % par semaine. Cherchons quand elle dépassera 100 m².
    ```python
    u = 16
    n = 0
    while u <= 100:
        u = 1.5 * u
        n = n + 1
    print(n)
    ```
    ```output
    5
    ```
  steps:
    - |
      Initialise le terme et son rang.
    - |
      Après `while`, écris le **contraire** de l'objectif. On veut $u_n > 100$ : on continue tant que $u_n \le 100$.
    - |
      Dans la boucle, calcule le terme suivant et augmente le rang. Ici, `u` vaut $24$, $36$, $54$, $81$, puis $121,5$.
    - |
      Interprète le rang affiché : « La surface dépasse 100 m² au bout de 5 semaines. »
    - |
      Si le seuil porte sur un **total**, ajoute une variable `s` qui cumule les termes. Ici, on cherche quand $u_0 + \dots + u_n$ dépasse $100$ : c'est au rang $3$, où cette somme vaut $130$.
      ```python
      u = 16
      s = u
      n = 0
      while s <= 100:
          u = 1.5 * u
          s = s + u
          n = n + 1
      print(n, s)
      ```
      ```output
      3 130.0
      ```
  tutor: |
    La boucle est un enfant en voiture : tant qu'on n'est pas arrivé, elle recommence. Donne-lui donc la condition pour continuer.
- id: auxiliaire
  kind: example
  title: Se ramener à une suite géométrique
  keywords: [suite auxiliaire, suite arithmético-géométrique]
  body: |
    Soit $u_0 = 7$ et, pour tout $n \in \N$, $u_{n+1} = 3u_n - 4$. On pose $v_n = u_n - 2$. Cherchons $u_n$ en fonction de $n$.
  steps:
    - |
      On exprime $v_{n+1}$ grâce à la relation : $v_{n+1} = u_{n+1} - 2 = 3u_n - 6$.
    - |
      On factorise : $v_{n+1} = 3(u_n - 2) = 3v_n$. La suite $(v_n)$ est géométrique de raison $3$.
    - |
      Son premier terme est $v_0 = 7 - 2 = 5$, donc $v_n = 5 \times 3^n$.
    - |
      On revient à $u_n = v_n + 2$.
      $$u_n = 5 \times 3^n + 2$$
  mood: thinking
  tutor: |
    Ici, on multiplie puis on retranche : aucune formule ne s'applique directement. Mais l'écart avec $2$, lui, triple à chaque fois. L'énoncé te fournira cette suite auxiliaire.
