- id: multiples
  kind: definition
  title: Multiples, nombres pairs et impairs
  keywords: [diviseur, divisibilité, nombre premier, parité]
  body: |
    Soit $a$ et $b$ deux entiers relatifs. On dit que $a$ est un **multiple** de $b$ s'il existe un entier $k$ tel que $a = kb$. Si $b \ne 0$, on dit aussi que $b$ est un **diviseur** de $a$, ou que $a$ est **divisible** par $b$.
    Ainsi, $-56$ est un multiple de 7, car $-56 = -8 \times 7$.
    - Un entier est **pair** s'il s'écrit $2k$, avec $k$ entier.
    - Un entier est **impair** s'il s'écrit $2k + 1$, avec $k$ entier.
    Tout entier est soit pair, soit impair. Le nombre 0 est pair.
    Un entier naturel est **premier** s'il a exactement deux diviseurs positifs : 1 et lui-même. Les plus petits sont 2, 3, 5, 7, 11 et 13. Le nombre 1 n'est pas premier.
  figure: jetons
  tutor: |
    Range des chaussettes par paires. La lettre $k$ compte les paires. Et le $+1$ des nombres impairs ? C'est la chaussette qui reste toute seule.
- id: demontrer
  kind: method
  title: Démontrer avec des lettres
  body: |
    Démontrons que, pour tout entier $a$, **la somme de deux multiples de $a$ est un multiple de $a$**.
  steps:
    - |
      Traduis les données, avec une lettre différente pour chaque nombre : « Soit $m$ et $n$ deux multiples de $a$. Il existe des entiers $k$ et $p$ tels que $m = ka$ et $n = pa$. »
    - |
      Calcule, puis factorise pour faire apparaître la forme voulue.
      $$m + n = ka + pa$$
      $$m + n = (k + p)a$$
    - |
      Vérifie que le facteur obtenu est entier : « $k + p$ est une somme d'entiers, donc un entier. »
    - |
      Conclus : « $m + n$ est donc un multiple de $a$. »
    - |
      Des entiers **consécutifs** s'écrivent, eux, avec une seule lettre. Trois impairs qui se suivent sont $2k + 1$, $2k + 3$ et $2k + 5$. Leur somme $6k + 9 = 3(2k + 3)$ est toujours un multiple de 3.
  mood: warning
  tutor: |
    Tu as essayé dix exemples et tout marche ? Il en reste une infinité ! Des exemples donnent une idée, pas une preuve. Les lettres, elles, traitent tous les cas d'un coup.
- id: carre-impair
  kind: example
  title: Le carré d'un nombre impair
  body: |
    Démontrons que **le carré d'un entier impair est impair**.
  steps:
    - |
      Soit $n$ un entier impair. Il existe un entier $k$ tel que $n = 2k + 1$.
    - |
      On développe par double distributivité.
      $$n^2 = (2k + 1)(2k + 1)$$
      $$n^2 = 4k^2 + 4k + 1$$
    - |
      On met 2 en facteur dans les deux premiers termes.
      $$n^2 = 2(2k^2 + 2k) + 1$$
    - |
      Comme $2k^2 + 2k$ est un entier, $n^2$ est impair.
    - |
      De même, le carré d'un entier pair est pair, car $(2k)^2 = 2 \times 2k^2$.
  mood: thinking
  tutor: |
    Avant de calculer, écris ta destination au brouillon : « 2 fois un entier, plus 1 ». Tu sauras tout de suite quoi mettre en facteur.
- id: irreductible
  kind: method
  title: Rendre une fraction irréductible
  keywords: [simplifier une fraction, décomposition en facteurs premiers]
  body: |
    Une fraction est **irréductible** si son numérateur et son dénominateur n'ont pas d'autre diviseur positif commun que 1. Simplifions $\frac{168}{180}$.
  steps:
    - |
      Décompose chaque nombre en produit de facteurs premiers, en divisant par 2, puis 3, puis 5…
      $$168 = 2^3 \times 3 \times 7$$
      $$180 = 2^2 \times 3^2 \times 5$$
    - |
      Repère tous les facteurs communs : $2^2 \times 3 = 12$.
    - |
      Divise le numérateur et le dénominateur par ce nombre.
      $$\frac{168}{180} = \frac{14}{15}$$
    - |
      Contrôle : $14 = 2 \times 7$ et $15 = 3 \times 5$ n'ont plus de facteur premier commun.
  tutor: |
    Les facteurs premiers sont les briques d'un nombre. Démonte le haut et le bas, puis retire les briques identiques, deux par deux.
- id: et-ou
  kind: diagram
  title: Les mots « et » et « ou »
  keywords: [connecteurs logiques, ou inclusif]
  body: |
    Une **proposition** est un énoncé qui est soit vrai, soit faux. Soit $P$ et $Q$ deux propositions.
    - « $P$ **et** $Q$ » est vraie lorsque les deux sont vraies, et seulement dans ce cas.
    - « $P$ **ou** $Q$ » est vraie lorsque **l'une au moins** est vraie, et seulement dans ce cas.
    Sur la figure, $A$ est l'ensemble des multiples de 2 et $B$ celui des multiples de 3. La zone colorée est $A \cup B$ : les multiples de 2 **ou** de 3. Elle contient 4, 9 et aussi 6.
    Parmi les quatre nombres placés, seul 6 est multiple de 2 **et** de 3 : il appartient à $A \cap B$.
    **Compter.** De 1 à 30, il y a 15 multiples de 2 et 10 multiples de 3. Les 5 multiples de 6 sont dans les deux listes. Il y a donc $15 + 10 - 5 = 20$ multiples de 2 ou de 3.
  figure: ou
  mood: warning
  tutor: |
    Au restaurant, « fromage ou dessert » t'oblige à choisir. En maths, tu as le droit de prendre les deux ! Le « ou » reste vrai quand les deux propositions sont vraies.
- id: negation
  kind: definition
  title: Négation et contre-exemple
  body: |
    La **négation** de $P$, notée « non $P$ », est vraie quand $P$ est fausse, et fausse quand $P$ est vraie.
    | Proposition | Négation |
    | $x > 3$ | $x \le 3$ |
    | $P$ et $Q$ | (non $P$) ou (non $Q$) |
    | $P$ ou $Q$ | (non $P$) et (non $Q$) |
    | Tous sont pairs | Au moins un est impair |
    | Au moins un est pair | Tous sont impairs |
    Par exemple, la négation de « $x \ge 1$ et $x < 8$ » est « $x < 1$ ou $x \ge 8$ ».
    Pour prouver qu'une affirmation commençant par « pour tout » est fausse, il suffit d'un cas où elle échoue : un **contre-exemple**.
    Ainsi, « tout nombre premier est impair » est faux, car 2 est premier et pair.
  mood: thinking
  tutor: |
    Je prétends que tous les robots sont bleus. Pour me contredire, inutile de tous les repeindre : montre-moi un seul robot rouge.
- id: implication
  kind: diagram
  title: Implication, réciproque et contraposée
  keywords: [si alors]
  body: |
    L'**implication** « si $P$, alors $Q$ » affirme que $Q$ est vraie chaque fois que $P$ est vraie. Un contre-exemple est un cas où $P$ est vraie et $Q$ fausse.
    Prenons : « Si un entier est multiple de 10, alors il est multiple de 5. » C'est vrai : l'ensemble $A$ des multiples de 10 est inclus dans l'ensemble $B$ des multiples de 5.
    - Sa **réciproque** est « si $Q$, alors $P$ » : « Si un entier est multiple de 5, alors il est multiple de 10. » Elle est fausse ici, comme le montre 15.
    - Sa **contraposée** est « si non $Q$, alors non $P$ » : « Si un entier n'est pas multiple de 5, alors il n'est pas multiple de 10. »
    Une implication et sa contraposée sont toujours **toutes deux vraies ou toutes deux fausses**.
  figure: implication
  mood: warning
  tutor: |
    Si c'est un chat, alors il a des moustaches. Mais un phoque a des moustaches sans être un chat ! Une implication ne te donne jamais sa réciproque en cadeau.
- id: equivalence
  kind: example
  title: Démontrer une équivalence
  keywords: [si et seulement si, ssi, double implication]
  body: |
    Lorsqu'une implication et sa réciproque sont vraies, $P$ et $Q$ sont **équivalentes**. On dit « $P$ **si et seulement si** $Q$ » et on note $P \Leftrightarrow Q$. Une simple implication se note $P \Rightarrow Q$.
    Démontrons qu'un entier $n$ est pair si et seulement si $n^2$ est pair.
  steps:
    - |
      **Premier sens.** Si $n$ est pair, alors $n = 2k$ avec $k$ entier. Donc $n^2 = 2 \times 2k^2$ est pair.
    - |
      **Réciproque.** Il faut prouver : « Si $n^2$ est pair, alors $n$ est pair. »
    - |
      Sa contraposée est : « Si $n$ est impair, alors $n^2$ est impair. » Nous l'avons déjà démontrée, donc la réciproque est vraie.
    - |
      Les deux sens sont vrais : l'équivalence est démontrée.
  tutor: |
    « Si et seulement si », c'est un billet aller-retour : il y a deux trajets à faire. Si l'un est bloqué, essaie de passer par sa contraposée.
- id: cas
  kind: example
  title: Raisonner par disjonction des cas
  body: |
    On sépare le problème en plusieurs cas qui couvrent **toutes** les possibilités. Démontrons que, pour tout entier $n$, le produit $n(n + 1)$ est pair.
  steps:
    - |
      **Si $n$ est pair**, alors $n = 2k$ avec $k$ entier. Le produit vaut $2k(2k + 1)$ : c'est le double d'un entier.
    - |
      **Si $n$ est impair**, alors $n = 2k + 1$ avec $k$ entier, et $n + 1 = 2(k + 1)$. Le produit vaut $2(k + 1)(2k + 1)$ : c'est encore le double d'un entier.
    - |
      Tout entier est pair ou impair. Dans tous les cas, $n(n + 1)$ est pair.
    - |
      Les cas servent aussi à trouver un **reste**. Si $n = 2k$, alors $n^2 = 4k^2$. Si $n = 2k + 1$, alors $n^2 = 4(k^2 + k) + 1$. Dans la division par 4, un carré a donc pour reste 0 ou 1.
  tutor: |
    Tu ne sais pas par quelle porte $n$ va entrer ? Surveille toutes les portes. La preuve ne tient que si tu n'en oublies aucune.
- id: absurde
  kind: method
  title: Raisonner par l'absurde
  keywords: [racine de 2 irrationnel, contradiction]
  body: |
    Pour démontrer une proposition **par l'absurde**, on suppose qu'elle est fausse et on en déduit une contradiction.
    **Le nombre $\frac{1}{3}$ n'est pas décimal.** Supposons qu'il le soit : $\frac{1}{3} = \frac{a}{10^n}$, avec $a$ et $n$ entiers naturels. Alors $10^n = 3a$ est un multiple de 3. Or la somme de ses chiffres vaut 1, qui n'est pas un multiple de 3. C'est contradictoire, donc $\frac{1}{3}$ n'est pas décimal.
    Démontrons de même que **$\sqrt{2}$ est irrationnel**.
  steps:
    - |
      Suppose le contraire : $\sqrt{2} = \frac{p}{q}$, fraction **irréductible**, avec $p$ et $q$ entiers naturels non nuls.
    - |
      Élève au carré : $p^2 = 2q^2$. Ainsi $p^2$ est pair, donc $p$ est pair. Écris $p = 2k$, avec $k$ entier.
    - |
      Remplace : $4k^2 = 2q^2$, donc $q^2 = 2k^2$. Ainsi $q^2$ est pair, donc $q$ est pair.
    - |
      Signale la contradiction : la fraction se simplifie par 2, alors qu'elle est irréductible.
    - |
      Conclus : la supposition est fausse, donc $\sqrt{2}$ est irrationnel.
  mood: thinking
  tutor: |
    Fais comme un détective : « Admettons que le suspect dise vrai. Il était alors dans deux villes à la fois. Impossible ! Donc il ment. »
