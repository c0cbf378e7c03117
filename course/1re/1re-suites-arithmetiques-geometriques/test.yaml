calculator: false
questions:
  - id: terme-lointain
    section: arithmetique
    points: 1.5
    prompt: |
      Une suite arithmétique vérifie $u_3 = 20$ et $u_8 = 5$. Que vaut $u_{20}$ ?
    right: $-31$
    wrong:
      - choice: $-40$
        mistake: |
          Tu as pris $u_3$ pour $u_0$ : du rang $3$ au rang $20$, il y a $17$ raisons.
      - choice: $71$
        mistake: |
          Tu as soustrait les termes à l'envers. La suite décroît : sa raison est $-3$, et non $3$.
      - choice: $-175$
        mistake: |
          Tu as pris l'écart $-15$ pour la raison. Il correspond à cinq raisons.
    explanation: |
      On a $5r = 5 - 20$, donc $r = -3$. Puis $u_{20} = u_8 + 12r = 5 - 36 = -31$.
    check:
      value: |
        20 + (20 - 3) \times \frac{5 - 20}{8 - 3}
  - id: raison-cachee
    section: reconnaitre
    points: 1.5
    prompt: |
      Pour tout $n \in \N$, $u_n = \frac{3^{2n+1}}{2^n}$. Quelle est la raison de cette suite géométrique ?
    right: $\frac{9}{2}$
    wrong:
      - choice: $\frac{3}{2}$
        mistake: |
          Tu n'as multiplié le numérateur que par $3$. Quand $n$ augmente de $1$, l'exposant $2n + 1$ augmente de $2$.
      - choice: $3$
        mistake: |
          C'est le premier terme, $u_0$.
      - choice: $\frac{27}{2}$
        mistake: |
          C'est $u_1$ : il faut encore le diviser par $u_0$.
    explanation: |
      Comme $3^{2n+1} = 3 \times 9^n$, on a $u_n = 3 \times \left(\frac{9}{2}\right)^n$.
    check:
      value: |
        \frac{3^3}{2^1} \div \frac{3^1}{2^0}
  - id: journal
    section: modeliser
    points: 2
    prompt: |
      Un magazine vend 5 000 exemplaires de son numéro 1. Les ventes baissent ensuite de 8 % à chaque numéro. Quelle expression modélise les ventes du numéro $n$ ?
    right: $5000 \times 0,92^{n-1}$
    wrong:
      - choice: $5000 \times 0,92^n$
        mistake: |
          Pour $n = 1$, ta formule a déjà appliqué une baisse.
      - choice: $5000 \times 0,08^{n-1}$
        mistake: |
          Tu as pris la part perdue pour raison. Il faut la part conservée.
      - choice: $5000 - 400(n - 1)$
        mistake: |
          Tu as retiré le même nombre à chaque numéro. La baisse porte sur les ventes précédentes : elle ne vaut 400 que la première fois.
    explanation: |
      La suite est géométrique de raison $1 - 0,08 = 0,92$. Du numéro 1 au numéro $n$, il y a $n - 1$ baisses.
    check:
      value: |
        5000 \times (1 - \frac{8}{100})^{n-1}
  - id: laquelle-croissante
    section: variations
    points: 1.5
    prompt: |
      Lequel de ces termes généraux définit sur $\N$ une suite croissante ?
    right: $-5 \times 0,4^n$
    wrong:
      - choice: $-5 \times 4^n$
        mistake: |
          Tu n'as regardé que la raison. Elle dépasse $1$, mais le premier terme est négatif : la suite décroît.
      - choice: $5 \times 0,4^n$
        mistake: |
          Tu as confondu « positive » et « croissante ». Avec un premier terme positif et une raison entre $0$ et $1$, la suite décroît.
      - choice: $5 \times (-4)^n$
        mistake: |
          Tu as regardé les termes sans leurs signes. La raison est négative : ils alternent.
    explanation: |
      La suite de terme général $0,4^n$ décroît. Multiplier par $-5$ inverse l'ordre : on obtient $-5$, $-2$, $-0,8$, etc.
    unchecked: monotonicity of four sequences
  - id: raison-positive
    section: geometrique
    points: 2
    prompt: |
      Une suite géométrique à termes strictement positifs vérifie $u_2 = 36$ et $u_4 = 81$. Que vaut $u_0$ ?
    right: $16$
    wrong:
      - choice: $-9$
        mistake: |
          Tu as raisonné comme pour une suite arithmétique, en retirant $45$.
      - choice: $24$
        mistake: |
          C'est $u_1$ : il faut diviser une seconde fois par la raison.
      - choice: $\frac{64}{9}$
        mistake: |
          Tu as pris $\frac{81}{36}$ pour la raison. C'est son carré.
    explanation: |
      On a $q^2 = \frac{81}{36} = \frac{9}{4}$. Comme $u_2 = u_0 \times q^2$, on trouve $u_0 = 36 \times \frac{4}{9} = 16$.
    check:
      solve: |
        x \times \frac{81}{36} = 36
  - id: forage
    section: calculer-somme
    points: 2
    prompt: |
      Pour creuser un puits, le premier mètre coûte 50 € et chaque mètre coûte 10 € de plus que le précédent. Combien coûte un puits de 20 m ?
    right: |
      2 900 €
    wrong:
      - choice: |
          3 000 €
        mistake: |
          Tu as compté une hausse de trop. Le vingtième mètre coûte 240 € : il n'y a que 19 augmentations.
      - choice: |
          240 €
        mistake: |
          C'est le prix du dernier mètre seulement.
      - choice: |
          2 755 €
        mistake: |
          Tu as compté 19 termes dans la somme au lieu de 20.
    explanation: |
      Le dernier mètre coûte $50 + 19 \times 10 = 240$ euros. Le total est $20 \times \frac{50 + 240}{2} = 2900$ euros.
    check:
      python: |
        print(sum(50 + 10*k for k in range(20)))
  - id: somme-litterale
    section: somme-geometrique
    points: 2.5
    prompt: |
      Une suite géométrique a pour premier terme $u_0 = 6$ et pour raison $4$. Que vaut $u_0 + u_1 + \dots + u_n$ ?
    right: $2(4^{n+1} - 1)$
    wrong:
      - choice: $2(4^n - 1)$
        mistake: |
          Tu as compté $n$ termes. De $u_0$ à $u_n$, il y en a $n + 1$.
      - choice: $6(4^{n+1} - 1)$
        mistake: |
          Il manque la division par $q - 1 = 3$.
      - choice: $2(1 - 4^{n+1})$
        mistake: |
          Tu as divisé par $3$ au lieu de $1 - 4$. Une somme de termes positifs est positive.
    explanation: |
      La somme vaut $6 \times \frac{1 - 4^{n+1}}{1 - 4} = 2(4^{n+1} - 1)$.
    check:
      value: |
        6 \times \frac{1 - 4^{n+1}}{1 - 4}
  - id: cumul-python
    section: seuil
    points: 2
    prompt: |
      Une vidéo est vue 300 fois le jour 1, puis, chaque jour, deux fois plus que la veille. Qu'affiche ce programme ?
      ```python
      u = 300
      s = 300
      n = 1
      while s < 9000:
          u = 2 * u
          s = s + u
          n = n + 1
      print(n)
      ```
    right: $5$
    wrong:
      - choice: $6$
        mistake: |
          Tu as comparé `u` au seuil. La condition porte sur le cumul `s`.
      - choice: $4$
        mistake: |
          Tu as donné le nombre de tours. Or `n` part de 1.
      - choice: $9300$
        mistake: |
          C'est le cumul final. Le programme affiche le numéro du jour.
    explanation: |
      Le cumul vaut $300$, $900$, $2100$, $4500$, puis $9300$ le jour 5. La boucle s'arrête alors.
    check:
      python: ''
  - id: suite-auxiliaire
    section: auxiliaire
    points: 2.5
    prompt: |
      On pose $u_0 = 14$ et $u_{n+1} = 0,5u_n + 3$ pour tout $n \in \N$. À l'aide de la suite définie par $v_n = u_n - 6$, détermine $u_n$.
    right: $8 \times 0,5^n + 6$
    wrong:
      - choice: $14 \times 0,5^n + 6$
        mistake: |
          Tu as pris $u_0$ pour $v_0$. Le premier terme de $(v_n)$ est $14 - 6$.
      - choice: $8 \times 0,5^n - 6$
        mistake: |
          Tu as retiré $6$ une seconde fois. De $v_n = u_n - 6$, on tire $u_n = v_n + 6$.
      - choice: $14 \times 0,5^n$
        mistake: |
          Tu as traité $(u_n)$ comme une suite géométrique. Le terme $3$ l'en empêche : passe par $(v_n)$.
    explanation: |
      On a $v_{n+1} = 0,5u_n - 3 = 0,5v_n$ et $v_0 = 8$. Donc $v_n = 8 \times 0,5^n$, puis on ajoute $6$.
    check:
      value: |
        (14 - 6) \times 0,5^n + 6
  - id: tuyaux
    section: somme-arithmetique
    points: 2.5
    prompt: |
      On empile 210 tuyaux : un seul au sommet, deux sur la rangée en dessous, puis trois, etc. Toutes les rangées sont complètes. Combien y a-t-il de rangées ? On donne $41^2 = 1681$.
    right: $20$
    wrong:
      - choice: $21$
        mistake: |
          Tu as utilisé $\frac{n(n - 1)}{2}$, ou pris $b$ pour $-b$ dans la formule des racines.
      - choice: $14$
        mistake: |
          Tu as résolu $n(n + 1) = 210$, sans la division par $2$.
      - choice: $40$
        mistake: |
          Tu as oublié le dénominateur. Dans la formule des racines, il reste à diviser $-1 + 41$ par $2$.
    explanation: |
      L'équation $\frac{n(n + 1)}{2} = 210$ s'écrit $n^2 + n - 420 = 0$. Son discriminant vaut $1681$ et sa racine positive est $\frac{-1 + 41}{2} = 20$.
    check:
      python: |
        print(next(n for n in range(300) if sum(range(n + 1)) == 210))
