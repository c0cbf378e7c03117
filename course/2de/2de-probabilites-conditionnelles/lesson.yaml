- id: sachant-que
  kind: definition
  title: La probabilité de B sachant A
  keywords: [probabilité conditionnelle, sachant que]
  body: |
    Soit $A$ un évènement de probabilité non nulle. La **probabilité de $B$ sachant $A$** est la probabilité que $B$ se réalise quand on sait que $A$ est réalisé :
    $$P_A(B) = \frac{P(A \cap B)}{P(A)}$$
    Par exemple, si $P(A) = 0,5$ et $P(A \cap B) = 0,35$, alors $P_A(B) = \frac{0,35}{0,5} = 0,7$.
    Quand les issues sont équiprobables, cela revient à compter à l'intérieur de $A$ :
    $$P_A(B) = \frac{\mathrm{Card}(A \cap B)}{\mathrm{Card}(A)}$$
    Un dé équilibré a donné un nombre pair. Il ne reste que 2, 4 et 6 : la probabilité d'avoir un 6 passe de $\frac{1}{6}$ à $\frac{1}{3}$.
  tutor: |
    Une information agit comme un zoom : tout ce qui est hors de $A$ sort de l'image, et $A$ devient le nouvel univers. Ce que tu sais s'écrit en petit, en bas.
- id: traduire
  kind: method
  title: Traduire une phrase
  body: |
    On choisit au hasard un élève. On note $I$ l'évènement « il est interne » et $S$ l'évènement « il fait du sport ». Pour traduire un pourcentage, il faut savoir sur quel groupe il porte.
  steps:
    - |
      S'il porte sur tous les élèves et sur un seul caractère, c'est une probabilité simple. « 20 % des élèves sont internes » : $P(I) = 0,2$.
    - |
      S'il porte sur tous les élèves et sur deux caractères à la fois, c'est une intersection. « 15 % des élèves sont des internes sportifs » : $P(I \cap S) = 0,15$.
    - |
      S'il porte sur un groupe restreint, c'est une probabilité conditionnelle, et ce groupe va en indice. « 75 % des internes font du sport » : $P_I(S) = 0,75$.
    - |
      Deux de ces données suffisent à retrouver la troisième : $P_I(S) = \frac{0,15}{0,2} = 0,75$. Un interne ne fait donc pas de sport avec la probabilité $1 - 0,75 = 0,25$.
  mood: warning
  tutor: |
    « Et » n'est pas « sachant ». Dans les deux cas tu comptes les internes sportifs, mais tu les compares une fois à tout le lycée, l'autre fois à l'internat seul.
- id: dans-un-tableau
  kind: example
  title: Calculer dans un tableau
  body: |
    Une messagerie a reçu 500 courriels. On en choisit un au hasard. On note $F$ l'évènement « il est frauduleux » et $L$ l'évènement « il contient un lien ». Calculons $P_F(L)$ et $P_L(F)$.
    | | $L$ | $\overline{L}$ | Total |
    | $F$ | 45 | 5 | 50 |
    | $\overline{F}$ | 135 | 315 | 450 |
    | Total | 180 | 320 | 500 |
  steps:
    - |
      Sachant $F$, on ne regarde que la ligne de $F$ : $P_F(L) = \frac{45}{50} = 0,9$.
    - |
      Sachant $L$, on ne regarde que la colonne de $L$ : $P_L(F) = \frac{45}{180} = 0,25$.
    - |
      Presque tous les courriels frauduleux contiennent un lien, mais seul un courriel à lien sur quatre est frauduleux.
  mood: warning
  tutor: |
    On ne retourne pas un « sachant que ». Presque tous les basketteurs professionnels sont grands ; bien peu de gens grands sont basketteurs professionnels.
- id: arbre
  kind: diagram
  title: Lire un arbre pondéré
  keywords: [arbre de probabilités]
  body: |
    Un **arbre pondéré** décrit une situation en deux étapes.
    - Les premières branches portent $P(A)$ et $P(\overline{A})$.
    - Les suivantes portent des **probabilités conditionnelles** : on sait par quel nœud on est passé.
    - Les probabilités des branches issues d'un même nœud ont pour somme 1. Ainsi $P_A(\overline{B}) = 1 - P_A(B)$.
    Un **chemin** complet représente l'intersection des évènements qu'il traverse.
  figure: arbre-general
  tutor: |
    Vois l'arbre comme un réseau de tuyaux. À chaque embranchement, toute l'eau qui arrive se partage : les parts font donc toujours 100 %.
- id: construire
  kind: method
  title: Construire un arbre
  body: |
    Un matin, il pleut avec la probabilité 0,3. S'il pleut, Nour prend le bus avec la probabilité 0,8 ; sinon, elle le prend avec la probabilité 0,1.
  figure: pluie-bus
  steps:
    - |
      Nomme les évènements : $A$ pour « il pleut », $B$ pour « Nour prend le bus ».
    - |
      Place en premier l'évènement dont tu connais la probabilité sans condition, ici $A$, avec son contraire.
    - |
      Reporte les données : $P(A) = 0,3$, $P_A(B) = 0,8$ et $P_{\overline{A}}(B) = 0,1$.
    - |
      Complète chaque nœud pour que ses branches totalisent 1 : on trouve 0,7, puis 0,2 et 0,9.
    - |
      Pour utiliser l'arbre, multiplie le long d'un chemin. Il pleut et Nour ne prend pas le bus avec la probabilité $0,3 \times 0,2 = 0,06$. Si elle est alors en retard une fois sur deux, ajoute un troisième niveau : ce chemin a pour probabilité $0,06 \times 0,5 = 0,03$.
  mood: thinking
  tutor: |
    Les nombres 0,8 et 0,1 ne font pas 1, et c'est normal : ils ne partent pas du même nœud. L'un parle des jours de pluie, l'autre des jours secs.
- id: chemin
  kind: definition
  title: Multiplier le long d'un chemin
  keywords: [règle du produit, probabilité d'une intersection]
  body: |
    La probabilité d'un chemin est **le produit** des probabilités de ses branches. C'est la définition, écrite autrement : si $P(A) \ne 0$,
    $$P(A \cap B) = P(A) \times P_A(B)$$
    La probabilité qu'il pleuve et que Nour prenne le bus est $0,3 \times 0,8 = 0,24$. Celle qu'il ne pleuve pas et qu'elle le prenne est $0,7 \times 0,1 = 0,07$.
    **Retrouver un facteur.** L'égalité s'écrit aussi en commençant par $B$ : $P(A \cap B) = P(B) \times P_B(A)$. Si l'on sait que Nour prend le bus 31 % des matins, alors $0,24 = 0,31 \times P_B(A)$, d'où $P_B(A) = \frac{24}{31}$.
  mood: warning
  tutor: |
    Additionner le long du chemin donnerait 1,1 : impossible. Tu prends 80 % de 30 % des matins. C'est un pourcentage de pourcentage, donc un produit.
- id: sans-remise
  kind: example
  title: Deux tirages sans remise
  body: |
    Une boîte contient 4 chocolats noirs et 6 au lait. On en mange un au hasard, puis un second. Quelle est la probabilité de manger deux chocolats noirs ?
  figure: chocolats
  steps:
    - |
      On note $N_1$ et $N_2$ les évènements « le premier est noir » et « le second est noir ». On a $P(N_1) = \frac{4}{10}$.
    - |
      Si le premier est noir, il reste 9 chocolats, dont 3 noirs : $P_{N_1}(N_2) = \frac{3}{9}$.
    - |
      On multiplie le long du chemin.
      $$P(N_1 \cap N_2) = \frac{4}{10} \times \frac{3}{9} = \frac{2}{15}$$
    - |
      « **Au moins un** chocolat au lait » est le contraire de « deux noirs ». Sa probabilité est $1 - \frac{2}{15} = \frac{13}{15}$.
  tutor: |
    Avant chaque branche, ouvre la boîte en pensée et recompte. Ce qui a été mangé manque au numérateur s'il est de la bonne sorte, et toujours au dénominateur.
- id: tests
  kind: definition
  title: Le vocabulaire des tests
  keywords: [sensibilité, spécificité, faux positif, faux négatif, dépistage]
  body: |
    On note $M$ l'évènement « la personne est malade » et $T$ l'évènement « son test est positif ».
    - La **sensibilité** du test est $P_M(T)$ : son aptitude à repérer les malades.
    - Sa **spécificité** est $P_{\overline{M}}(\overline{T})$ : son aptitude à écarter les personnes saines.
    - Un **faux positif** est une personne saine dont le test est positif : $\overline{M} \cap T$.
    - Un **faux négatif** est un malade dont le test est négatif : $M \cap \overline{T}$.
    **Exemple.** Un test est positif pour 46 malades sur 50, et négatif pour 240 personnes saines sur 250. Sa sensibilité est $\frac{46}{50} = 0,92$ et sa spécificité $\frac{240}{250} = 0,96$. Sur 3 000 personnes saines, on attend donc $0,04 \times 3\,000 = 120$ faux positifs.
  tutor: |
    Un détecteur de fumée sensible ne rate aucun incendie. Un détecteur spécifique ne sonne pas pour une tartine grillée. Ce sont deux qualités distinctes.
- id: inverser
  kind: method
  title: Suis-je malade si mon test est positif ?
  keywords: [inverser le conditionnement, valeur prédictive]
  body: |
    Une maladie touche 1 % d'une population. Un test a une sensibilité de 90 % et une spécificité de 95 %. On cherche $P_T(M)$, qui n'est aucune de ces données.
  steps:
    - |
      Imagine une population de 10 000 personnes. Elle compte 100 malades et 9 900 personnes saines.
    - |
      Remplis le tableau : 90 % des malades sont positifs, et 95 % des personnes saines sont négatives.
      | | $T$ | $\overline{T}$ | Total |
      | $M$ | 90 | 10 | 100 |
      | $\overline{M}$ | 495 | 9 405 | 9 900 |
      | Total | 585 | 9 415 | 10 000 |
    - |
      Lis la colonne des positifs : $P_T(M) = \frac{90}{585} \approx 0,15$. Une personne positive n'est malade que dans 15 % des cas environ.
  mood: thinking
  tutor: |
    Le test est bon, mais la maladie est rare : 5 % d'une foule de gens sains pèsent plus que 90 % d'une poignée de malades. C'est pourquoi on confirme un dépistage.
