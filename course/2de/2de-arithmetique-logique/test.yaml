calculator: false
questions:
  - id: calcul-irreductible
    section: irreductible
    points: 2
    prompt: |
      Écris $\frac{2^3 \times 15 \times 7}{6^2 \times 35}$ sous forme irréductible.
    right: $\frac{2}{3}$
    wrong:
      - choice: $\frac{6}{9}$
        mistake: |
          Tu n'as pas fini de simplifier. La valeur est juste, mais il reste un facteur commun 3.
      - choice: $2$
        mistake: |
          Tu as remplacé $6^2$ par 12 au lieu de 36.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as remplacé $2^3$ par 6 au lieu de 8.
    explanation: |
      Le numérateur vaut $2^3 \times 3 \times 5 \times 7$ et le dénominateur $2^2 \times 3^2 \times 5 \times 7$. Il reste un facteur 2 en haut et un facteur 3 en bas.
    check:
      value: \frac{2^3 \times 15 \times 7}{6^2 \times 35}
      form: irreducible
  - id: produit-impairs
    section: carre-impair
    points: 2
    prompt: |
      Soit $k$ et $p$ deux entiers. On écrit le produit $(2k + 1)(2p + 1)$ sous la forme $2m + 1$. Que vaut $m$ ?
    right: $2kp + k + p$
    wrong:
      - choice: $2kp$
        mistake: |
          Il manque les produits $2k \times 1$ et $1 \times 2p$ dans ton développement.
      - choice: $kp + k + p$
        mistake: |
          Tu as écrit $2kp$ pour $2k \times 2p$. Ce produit vaut $4kp$.
      - choice: $4kp + 2k + 2p$
        mistake: |
          C'est $2m$ : il reste à mettre 2 en facteur.
    explanation: |
      Le produit vaut $4kp + 2k + 2p + 1$, soit $2(2kp + k + p) + 1$. Le produit de deux entiers impairs est donc impair.
    check: \frac{(2k + 1)(2p + 1) - 1}{2}
  - id: tombola
    section: et-ou
    points: 2
    prompt: |
      Les billets d'une tombola sont numérotés de 1 à 60. Un billet gagne si son numéro est multiple de 4 ou multiple de 6. Combien de billets gagnent ?
    right: $20$
    wrong:
      - choice: $25$
        mistake: |
          Les multiples de 12 sont dans les deux listes : tu les as comptés deux fois.
      - choice: $15$
        mistake: |
          Tu as écarté les numéros qui vérifient les deux conditions. Ils gagnent aussi.
      - choice: $23$
        mistake: |
          Tu n'as retiré que les doublons multiples de 24. Or 12, 36 et 60 sont aussi dans les deux listes.
    explanation: |
      Il y a 15 multiples de 4 et 10 multiples de 6. Les 5 multiples de 12 sont communs aux deux listes. On compte donc $15 + 10 - 5 = 20$ billets.
    check:
      python: print(sum(n % 4 == 0 or n % 6 == 0 for n in range(1, 61)))
  - id: nier-et
    section: negation
    points: 2
    prompt: |
      Quel est l'ensemble des réels $x$ qui vérifient la **négation** de « $x > -2$ et $x \le 5$ » ?
    right: $]-\infty ; -2] \cup ]5 ; +\infty[$
    wrong:
      - choice: $]-\infty ; -2[ \cup [5 ; +\infty[$
        mistake: |
          Tu as seulement retourné les deux symboles. La négation d'une inégalité stricte est large, et celle d'une inégalité large est stricte.
      - choice: $\varnothing$
        mistake: |
          Tu as nié les deux inégalités en gardant le « et ». Il doit devenir « ou ».
      - choice: $]-2 ; 5]$
        mistake: |
          Tu as oublié de nier. Ces réels vérifient la proposition, et non sa négation.
    explanation: |
      Il suffit que l'une des deux conditions échoue. La négation est « $x \le -2$ ou $x > 5$ », ce qui donne une réunion d'intervalles.
    check: |
      \R \setminus (]-2 ; +\infty[ \cap ]-\infty ; 5])
  - id: alarme
    section: implication
    points: 1.5
    prompt: |
      Dans un musée, cette règle est toujours vraie : « Si la vitrine est ouverte, alors le voyant est allumé. » Quelle déduction est certaine ?
    right: Voyant éteint, donc vitrine fermée.
    wrong:
      - choice: Voyant allumé, donc vitrine ouverte.
        mistake: |
          Tu utilises la réciproque. Le voyant peut être allumé pour une autre raison.
      - choice: Vitrine fermée, donc voyant éteint.
        mistake: |
          Tu as nié les deux propositions sans les échanger. La règle ne dit rien du cas où la vitrine est fermée.
      - choice: Voyant éteint, donc vitrine ouverte.
        mistake: |
          Tu n'as nié que « le voyant est allumé ». Pour former la contraposée, il faut nier les deux propositions.
    explanation: |
      La contraposée d'une implication vraie est vraie : si le voyant n'est pas allumé, alors la vitrine n'est pas ouverte.
  - id: refuter
    section: negation
    points: 1.5
    prompt: |
      Capucine affirme : « Pour tout entier naturel $n$, si $n$ est premier, alors $2n + 1$ est premier. » Quelle valeur de $n$ prouve qu'elle a tort ?
    right: $7$
    wrong:
      - choice: $4$
        mistake: |
          Tu n'as regardé que la conclusion. On obtient 9, qui n'est pas premier, mais 4 ne vérifie pas l'hypothèse.
      - choice: $11$
        mistake: |
          Tu as choisi un exemple au lieu d'un contre-exemple. On obtient 23, qui est premier : ce cas ne la contredit pas.
      - choice: $6$
        mistake: |
          Tu as lu l'implication à l'envers. Ici, 13 est premier et 6 ne l'est pas : c'est un contre-exemple à la réciproque.
    explanation: |
      Le nombre 7 est premier, mais $2 \times 7 + 1 = 15$ ne l'est pas. L'hypothèse est vraie et la conclusion fausse.
    check:
      test: \isprime(X) \land \gcd(2X + 1 ; 6) > 1
  - id: quatre-impairs
    section: demontrer
    points: 2
    prompt: |
      Quel est le plus grand entier qui divise **toutes** les sommes de quatre entiers impairs consécutifs ?
    right: $8$
    wrong:
      - choice: $4$
        mistake: |
          Tu n'as mis que 4 en facteur. Il divise toutes ces sommes, mais ce n'est pas le plus grand.
      - choice: $16$
        mistake: |
          Tu as conclu sur l'exemple $1 + 3 + 5 + 7$. La somme suivante vaut 24.
      - choice: $2$
        mistake: |
          La somme est bien paire, mais ta factorisation n'est pas terminée.
    explanation: |
      Les entiers s'écrivent $2k + 1$, $2k + 3$, $2k + 5$ et $2k + 7$, avec $k$ entier. Leur somme vaut $8k + 16 = 8(k + 2)$, un multiple de 8. Aucun entier plus grand ne divise à la fois les sommes 16 et 24.
    check:
      python: |
        from math import gcd
        print(gcd(*[n + n + 2 + n + 4 + n + 6 for n in range(1, 99, 2)]))
  - id: restes
    section: cas
    points: 2.5
    prompt: |
      En distinguant les cas où l'entier $n$ est pair ou impair, trouve l'ensemble des restes possibles dans la division euclidienne de $n^2 + 2$ par 4.
    right: $\{2 ; 3\}$
    wrong:
      - choice: $\{0 ; 1\}$
        mistake: |
          Ce sont les restes de $n^2$. Il faut encore ajouter 2.
      - choice: $\{2\}$
        mistake: |
          Tu n'as traité que le cas où $n$ est pair.
      - choice: $\{0 ; 1 ; 2 ; 3\}$
        mistake: |
          Ce sont les restes d'un entier quelconque. Ici, certains ne sont jamais atteints.
    explanation: |
      Si $n = 2k$, alors $n^2 + 2 = 4k^2 + 2$ : le reste est 2. Si $n = 2k + 1$, alors $n^2 + 2 = 4(k^2 + k) + 3$ : le reste est 3.
    check: \{(0^2 + 2) \bmod 4 ; (1^2 + 2) \bmod 4 ; (2^2 + 2) \bmod 4 ; (3^2 + 2) \bmod 4\}
  - id: cartes
    section: implication
    points: 2.5
    prompt: |
      Chaque carte porte une lettre sur une face et un entier sur l'autre. On veut contrôler la règle : « Si la lettre est une voyelle, alors l'entier est pair. » Quelles cartes faut-il retourner, sans en retourner d'inutile ?
    figure: t-cartes
    right: E et 7
    wrong:
      - choice: E et 4
        mistake: |
          En retournant 4, tu testes la réciproque. La règle autorise n'importe quelle lettre derrière un nombre pair.
      - choice: E seulement
        mistake: |
          Tu as oublié la contraposée : derrière un nombre impair, il ne doit pas y avoir de voyelle.
      - choice: Les quatre cartes
        mistake: |
          Tu retournes deux cartes de trop. La règle n'impose rien derrière une consonne, ni derrière un nombre pair.
    explanation: |
      Un contre-exemple serait une carte portant une voyelle et un entier impair. Seules les cartes E et 7 peuvent en être un.
  - id: racine-six
    section: absurde
    points: 2
    prompt: |
      Pour prouver par l'absurde que $\sqrt{6}$ est irrationnel, on suppose que $\sqrt{6} = \frac{p}{q}$, fraction irréductible. On montre que $p$ est pair et on écrit $p = 2k$. À quoi est alors égal $3q^2$ ?
    right: $2k^2$
    wrong:
      - choice: $k^2$
        mistake: |
          Tu n'as pas élevé le facteur 2 au carré. Le carré de $2k$ est $4k^2$, et non $2k^2$.
      - choice: $4k^2$
        mistake: |
          C'est la valeur de $6q^2$ : il reste à diviser par 2.
      - choice: $k$
        mistake: |
          Tu as oublié d'élever $p$ au carré.
    explanation: |
      En élevant au carré, $6q^2 = p^2 = 4k^2$, donc $3q^2 = 2k^2$. Ainsi $3q^2$ est pair, ce qui oblige $q$ à être pair. La fraction se simplifierait par 2 : c'est la contradiction.
    check: 3 \times (\frac{2k}{\sqrt{6}})^2
