calculator: false
questions:
  - id: multiple-douze
    section: multiples
    prompt: |
      Lequel de ces entiers est un multiple de 12 ?
    right: $-60$
    wrong:
      - choice: $4$
        mistake: |
          Tu as confondu multiple et diviseur : 4 divise 12.
      - choice: $112$
        mistake: |
          Tu as regardé seulement les deux derniers chiffres. Or $112 = 12 \times 9 + 4$.
      - choice: $42$
        mistake: |
          Être multiple de 2 et de 6 ne suffit pas : $42 = 12 \times 3 + 6$.
    explanation: |
      On a $-60 = -5 \times 12$, et $-5$ est un entier. Un multiple peut être négatif.
    check:
      test: X \bmod 12 = 0
  - id: toujours-impair
    section: multiples
    prompt: |
      Quel nombre est impair pour tout entier $n$ ?
    right: $6n + 5$
    wrong:
      - choice: $3n$
        mistake: |
          Tu n'as regardé que le facteur 3. Il est impair, mais $n = 2$ donne 6.
      - choice: $n + 1$
        mistake: |
          Tu as supposé $n$ pair. Ajouter 1 ne donne un impair que si l'on part d'un nombre pair.
      - choice: $5n + 2$
        mistake: |
          Ce nombre est impair pour $n = 1$, mais pas pour $n = 2$ : un exemple ne suffit pas.
    explanation: |
      On écrit $6n + 5 = 2(3n + 2) + 1$. Comme $3n + 2$ est entier, ce nombre est toujours impair.
    unchecked: parity for every integer, shown by factorising
  - id: fraction
    section: irreductible
    prompt: |
      Quelle est la forme irréductible de $\frac{90}{126}$ ?
    right: $\frac{5}{7}$
    wrong:
      - choice: $\frac{45}{63}$
        mistake: |
          Tu as simplifié par 2, mais il reste le diviseur commun 9.
      - choice: $\frac{15}{21}$
        mistake: |
          Tu as arrêté de simplifier trop tôt. Après la division par 6, on peut encore simplifier par 3.
      - choice: $\frac{10}{14}$
        mistake: |
          Tu as divisé par 9, mais 10 et 14 sont tous les deux pairs.
    explanation: |
      On a $90 = 2 \times 3^2 \times 5$ et $126 = 2 \times 3^2 \times 7$. On simplifie par 18 : il reste $\frac{5}{7}$.
    check:
      value: \frac{90}{126}
      form: irreducible
  - id: et
    section: et-ou
    prompt: |
      Quel entier rend vraie la proposition « $n$ est multiple de 4 et $n > 20$ » ?
    right: $28$
    wrong:
      - choice: $16$
        mistake: |
          Tu n'as vérifié que la première condition. Le mot « et » exige les deux.
      - choice: $34$
        mistake: |
          Tu as pris 34 pour un multiple de 4. Se terminer par 4 ne suffit pas.
      - choice: $20$
        mistake: |
          Tu as lu $n \ge 20$. L'inégalité est stricte : 20 ne la vérifie pas.
    explanation: |
      On a $28 = 4 \times 7$ et $28 > 20$ : les deux conditions sont vraies.
    check:
      test: X \bmod 4 = 0 \land X > 20
  - id: ou
    section: et-ou
    prompt: |
      Combien d'entiers de 1 à 10 sont pairs ou multiples de 5 ?
    right: $6$
    wrong:
      - choice: $5$
        mistake: |
          Tu as écarté 10, qui vérifie les deux conditions. Le « ou » l'accepte.
      - choice: $7$
        mistake: |
          Tu as compté 10 deux fois.
      - choice: $1$
        mistake: |
          Tu as compté les entiers à la fois pairs et multiples de 5.
    explanation: |
      Il faut au moins une des deux conditions. Les entiers 2, 4, 5, 6, 8 et 10 conviennent : il y en a 6.
    check:
      python: print(sum(n % 2 == 0 or n % 5 == 0 for n in range(1, 11)))
  - id: nier-tous
    section: negation
    prompt: |
      Quelle est la négation de « Tous les casiers sont fermés » ?
    right: Au moins un casier est ouvert.
    wrong:
      - choice: Tous les casiers sont ouverts.
        mistake: |
          Tu en demandes trop : un seul casier ouvert rend déjà la phrase fausse.
      - choice: Au moins un casier est fermé.
        mistake: |
          Tu as bien changé « tous », mais il faut aussi nier « fermé ».
      - choice: Exactement un casier est ouvert.
        mistake: |
          Tu as dit « exactement un » pour « au moins un ». La phrase est fausse aussi lorsque plusieurs casiers sont ouverts.
    explanation: |
      La phrase est fausse dès qu'il existe un contre-exemple, c'est-à-dire au moins un casier ouvert.
  - id: contre-exemple
    section: implication
    prompt: |
      Quel entier est un contre-exemple à « Si un entier est multiple de 3, alors il est multiple de 9 » ?
    right: $24$
    wrong:
      - choice: $27$
        mistake: |
          Tu as choisi un exemple qui confirme la phrase : il est multiple de 3 et de 9.
      - choice: $19$
        mistake: |
          Tu n'as pas vérifié l'hypothèse : 19 n'est pas multiple de 3.
      - choice: $0$
        mistake: |
          Zéro est multiple de tous les entiers, donc de 9 aussi.
    explanation: |
      Un contre-exemple vérifie l'hypothèse, mais pas la conclusion. Or $24 = 3 \times 8$ est multiple de 3 sans être multiple de 9.
    check:
      test: X \bmod 3 = 0 \land X \bmod 9 \ne 0
  - id: reciproque
    section: implication
    prompt: |
      Quelle est la réciproque de « Si $x > 5$, alors $x > 2$ » ?
    right: Si $x > 2$, alors $x > 5$.
    wrong:
      - choice: Si $x \le 2$, alors $x \le 5$.
        mistake: |
          Tu as échangé et nié les propositions : c'est la contraposée.
      - choice: Si $x < 5$, alors $x < 2$.
        mistake: |
          Tu as retourné les inégalités. Ce sont les deux propositions qu'il faut échanger.
      - choice: Si $x > 5$, alors $x \le 2$.
        mistake: |
          Tu as nié la conclusion, alors que la réciproque ne nie rien.
    explanation: |
      On échange l'hypothèse et la conclusion. Ici, la réciproque est fausse, comme le montre $x = 3$.
    unchecked: the wording of a converse
  - id: somme-impairs
    section: demontrer
    prompt: |
      Soit $k$ et $p$ deux entiers. À quoi est égale la somme des nombres impairs $2k + 1$ et $2p + 1$ ?
    right: $2(k + p + 1)$
    wrong:
      - choice: $2(k + p) + 1$
        mistake: |
          Tu n'as compté qu'un seul des deux termes égaux à 1.
      - choice: $2(k + p + 2)$
        mistake: |
          Tu as laissé le 2 tel quel dans la parenthèse. En mettant 2 en facteur, le terme 2 devient 1.
      - choice: $4kp + 2$
        mistake: |
          Tu as multiplié $2k$ par $2p$ au lieu de les additionner.
    explanation: |
      La somme vaut $2k + 2p + 2 = 2(k + p + 1)$. Cela prouve que la somme de deux entiers impairs est paire.
    check: (2k + 1) + (2p + 1)
  - id: debut-absurde
    section: absurde
    prompt: |
      On veut démontrer par l'absurde que $\frac{2}{7}$ n'est pas décimal. Que suppose-t-on au départ ?
    right: Qu'il est décimal.
    wrong:
      - choice: Qu'il n'est pas décimal.
        mistake: |
          C'est la conclusion visée : on ne peut pas la supposer.
      - choice: Qu'il est irrationnel.
        mistake: |
          Tu as pris « irrationnel » pour la négation de « non décimal ». Suppose exactement le contraire de la conclusion.
      - choice: Qu'il est entier.
        mistake: |
          Tu prouverais seulement qu'il n'est pas entier, ce qui ne suffit pas.
    explanation: |
      On suppose la négation de ce que l'on veut prouver : $\frac{2}{7} = \frac{a}{10^n}$, avec $a$ et $n$ entiers naturels. On cherche ensuite une contradiction.
