calculator: false
questions:
  - id: racine-64
    section: racine
    prompt: |
      Combien vaut $\sqrt{64}$ ?
    right: $8$
    wrong:
      - choice: $32$
        mistake: |
          Tu as pris la moitié. Or $32 \times 32$ dépasse largement 64.
      - choice: $-8$
        mistake: |
          Son carré vaut bien 64, mais une racine carrée est positive.
      - choice: $16$
        mistake: |
          Tu as divisé par 4, comme pour passer du périmètre au côté.
    explanation: |
      Le nombre 8 est positif, et $8^2 = 64$.
    check:
      test: X^2 = 64 \land X > 0
  - id: exposant-negatif
    section: exposants
    prompt: |
      Combien vaut $3^{-2}$ ?
    right: $\frac{1}{9}$
    wrong:
      - choice: $-9$
        mistake: |
          Tu as pris l'opposé de $3^2$. Le signe de l'exposant demande l'inverse.
      - choice: $-6$
        mistake: |
          Tu as multiplié 3 par l'exposant.
      - choice: $0,03$
        mistake: |
          Tu as calculé $3 \times 10^{-2}$.
    explanation: |
      $3^{-2} = \frac{1}{3^2} = \frac{1}{9}$.
    check: 3^{-2}
  - id: produit-puissances
    section: simplifier
    prompt: |
      À quoi $2^3 \times 2^5$ est-il égal ?
    right: $2^8$
    wrong:
      - choice: $2^{15}$
        mistake: |
          Tu as multiplié les exposants. Trois facteurs, puis cinq autres, cela fait huit facteurs.
      - choice: $4^8$
        mistake: |
          Tu as aussi multiplié 2 par 2. Les facteurs restent des 2 : seul leur nombre change.
      - choice: $4^{15}$
        mistake: |
          Tu as multiplié les nombres entre eux, et les exposants entre eux.
    explanation: |
      On multiplie en tout $3 + 5 = 8$ facteurs égaux à 2.
    check: 8 \times 32
  - id: petit-nombre
    section: scientifique
    prompt: |
      Quelle est la notation scientifique de $0,0039$ ?
    right: $3,9 \times 10^{-3}$
    wrong:
      - choice: $39 \times 10^{-4}$
        mistake: |
          La valeur est juste, mais 39 n'est pas entre 1 et 10.
      - choice: $3,9 \times 10^{3}$
        mistake: |
          Tu as oublié le signe de l'exposant. Un nombre entre 0 et 1 a un exposant négatif.
      - choice: $3,9 \times 10^{-2}$
        mistake: |
          Tu as compté les zéros après la virgule. Le 3 est au rang des millièmes.
    explanation: |
      Ce nombre vaut 3,9 millièmes, et un millième s'écrit $10^{-3}$.
    check:
      value: 0,0039
      form: scientific
  - id: encadrer-racine
    section: racine
    prompt: |
      Quel encadrement est vrai ?
    right: $7 < \sqrt{55} < 8$
    wrong:
      - choice: $27 < \sqrt{55} < 28$
        mistake: |
          Tu as encadré la moitié de 55.
      - choice: $5 < \sqrt{55} < 6$
        mistake: |
          Tu as divisé par 10. Le carré de 6 ne vaut que 36.
      - choice: $49 < \sqrt{55} < 64$
        mistake: |
          Tu as encadré le nombre sous le radical par deux carrés. Il reste à prendre leurs racines.
    explanation: |
      $49 < 55 < 64$, avec $49 = 7^2$ et $64 = 8^2$.
    check:
      statement: true
  - id: priorite-fractions
    section: enchainer-fractions
    prompt: |
      Combien vaut $\frac{3}{4} + \frac{1}{4} \times \frac{2}{5}$ ?
    right: $\frac{17}{20}$
    wrong:
      - choice: $\frac{2}{5}$
        mistake: |
          Tu as additionné d'abord, alors que la multiplication est prioritaire.
      - choice: $\frac{5}{24}$
        mistake: |
          Après le produit, tu as additionné les numérateurs et les dénominateurs.
      - choice: $\frac{11}{8}$
        mistake: |
          Tu as retourné la dernière fraction, comme pour une division.
    explanation: |
      $\frac{3}{4} + \frac{2}{20} = \frac{15}{20} + \frac{2}{20} = \frac{17}{20}$.
    check: \frac{3}{4} + \frac{1}{4} \times \frac{2}{5}
  - id: quotient-puissances
    section: simplifier
    prompt: |
      À quoi $\frac{6^2}{6^6}$ est-il égal ?
    right: $6^{-4}$
    wrong:
      - choice: $6^4$
        mistake: |
          Tu as soustrait les exposants dans le mauvais ordre. Les quatre facteurs qui restent sont au dénominateur.
      - choice: $6^{-3}$
        mistake: |
          Tu as divisé 6 par 2. On retire deux facteurs sur six.
      - choice: $1^{-4}$
        mistake: |
          Tu as aussi divisé 6 par 6, alors que les facteurs restants sont toujours des 6.
    explanation: |
      On simplifie par deux facteurs 6 : il reste $\frac{1}{6^4} = 6^{-4}$.
    check: \frac{6^2}{6^6}
  - id: sous-le-radical
    section: freinage
    prompt: |
      Combien vaut $\sqrt{100 - 36}$ ?
    right: $8$
    wrong:
      - choice: $4$
        mistake: |
          Tu as pris la racine de chaque terme. Il faut d'abord soustraire.
      - choice: $32$
        mistake: |
          Tu as pris la moitié de 64.
      - choice: $64$
        mistake: |
          Tu n'as fait que la soustraction. Il reste à prendre la racine carrée.
    explanation: |
      $\sqrt{100 - 36} = \sqrt{64} = 8$.
    check: \sqrt{100 - 36}
  - id: diviser-difference
    section: enchainer-fractions
    prompt: |
      Combien vaut $\left(\frac{1}{2} - \frac{2}{3}\right) \div \frac{5}{6}$ ?
    right: $-\frac{1}{5}$
    wrong:
      - choice: $\frac{1}{5}$
        mistake: |
          Tu as perdu le signe de la différence. Un demi est plus petit que deux tiers : la parenthèse est négative.
      - choice: $-\frac{5}{36}$
        mistake: |
          Tu as multiplié par $\frac{5}{6}$, et non par son inverse.
      - choice: $-5$
        mistake: |
          Tu as inversé la première fraction, au lieu de la seconde.
    explanation: |
      La parenthèse vaut $-\frac{1}{6}$, et $-\frac{1}{6} \times \frac{6}{5} = -\frac{1}{5}$.
    check: (\frac{1}{2} - \frac{2}{3}) \div \frac{5}{6}
  - id: produit-scientifique
    section: calcul-scientifique
    prompt: |
      Quelle est la notation scientifique de $4 \times 10^5 \times 6 \times 10^{-2}$ ?
    right: $2,4 \times 10^4$
    wrong:
      - choice: $2,4 \times 10^2$
        mistake: |
          Tu as diminué l'exposant en passant de 24 à 2,4. Il faut l'augmenter pour compenser.
      - choice: $24 \times 10^3$
        mistake: |
          La valeur est juste, mais 24 dépasse 10.
      - choice: $2,4 \times 10^{-9}$
        mistake: |
          Tu as multiplié les exposants 5 et $-2$.
    explanation: |
      $4 \times 6 \times 10^5 \times 10^{-2} = 24 \times 10^3 = 2,4 \times 10^4$.
    check:
      value: 4 \times 10^5 \times 6 \times 10^{-2}
      form: scientific
