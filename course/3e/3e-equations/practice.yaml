calculator: false
questions:
  - id: annuler
    section: regles
    prompt: |
      Quelle est la solution de l'équation $4x + 12 = 0$ ?
    right: $-3$
    wrong:
      - choice: $3$
        mistake: |
          Tu as changé 12 de membre sans changer son signe. On obtient $4x = -12$.
      - choice: $-16$
        mistake: |
          Dans $4x = -12$, tu as soustrait 4. Comme il multiplie $x$, il faut diviser par 4.
      - choice: $-\frac{1}{3}$
        mistake: |
          Tu as divisé 4 par $-12$. C'est $-12$ qu'il faut diviser par 4.
    explanation: |
      On soustrait 12 : $4x = -12$. On divise par 4 : $x = -3$.
    check:
      solve: 4x + 12 = 0
  - id: carre-parfait
    section: carre
    prompt: |
      Donne toutes les solutions de l'équation $x^2 = 64$.
    right: $-8$ et $8$
    wrong:
      - choice: $8$ seulement
        mistake: |
          Il manque la solution négative : $(-8)^2 = 64$ aussi.
      - choice: $32$ seulement
        mistake: |
          Tu as résolu $2x = 64$. Le carré n'est pas le double.
      - choice: $-32$ et $32$
        mistake: |
          Tu as pris la moitié de 64 au lieu de sa racine carrée. Il y a bien deux solutions opposées.
    explanation: |
      Comme $64 > 0$, il y a deux solutions : $-\sqrt{64} = -8$ et $\sqrt{64} = 8$.
    check:
      solve: x^2 = 64
  - id: reconnaitre-produit
    section: produit-nul
    prompt: |
      Laquelle de ces équations est une équation produit nul ?
    right: $3x(x - 7) = 0$
    wrong:
      - choice: $3x(x - 7) = 1$
        mistake: |
          Le membre de gauche est un produit, mais il n'est pas égal à 0.
      - choice: $3x + (x - 7) = 0$
        mistake: |
          Le signe plus fait du membre de gauche une somme.
      - choice: $3x \times x - 7 = 0$
        mistake: |
          Sans parenthèses, la dernière opération est la soustraction de 7 : c'est une différence.
    explanation: |
      Il faut un produit d'un côté et 0 de l'autre. Dans $3x(x - 7) = 0$, les facteurs sont $3x$ et $x - 7$.
    unchecked: asks for the structure of an equation
  - id: deux-facteurs
    section: resoudre-produit
    prompt: |
      Résous l'équation $(x + 9)(x - 4) = 0$.
    right: $-9$ et $4$
    wrong:
      - choice: $9$ et $-4$
        mistake: |
          Tu as recopié les nombres des parenthèses. Or $x + 9$ s'annule pour $-9$.
      - choice: $9$ et $4$
        mistake: |
          Tu as gardé le signe écrit dans le premier facteur. Pour $x = 9$, il vaut 18, et non 0.
      - choice: $-2,5$
        mistake: |
          Tu as additionné les deux parenthèses, alors qu'elles sont multipliées.
    explanation: |
      Le produit est nul lorsque $x + 9 = 0$ ou $x - 4 = 0$. Les solutions sont $-9$ et 4.
    check:
      solve: (x + 9)(x - 4) = 0
  - id: inconnue-deux-cotes
    section: premier-degre
    prompt: |
      Quel nombre est solution de $7x - 6 = 3x + 14$ ?
    right: $5$
    wrong:
      - choice: $2$
        mistake: |
          Un terme a changé de membre sans changer de signe : tu as obtenu $4x = 8$ ou $10x = 20$.
      - choice: $0,8$
        mistake: |
          Tu as obtenu $10x = 8$. Il fallait soustraire $3x$ et ajouter 6, dans les deux membres.
      - choice: $16$
        mistake: |
          À la dernière étape, $4x = 20$, tu as soustrait 4 au lieu de diviser par 4.
    explanation: |
      On soustrait $3x$ : $4x - 6 = 14$. On ajoute 6 : $4x = 20$. Donc $x = 5$.
    check:
      solve: 7x - 6 = 3x + 14
  - id: carre-negatif
    section: isoler-carre
    prompt: |
      Quelles sont les solutions de l'équation $x^2 + 25 = 0$ ?
    right: Aucune solution
    wrong:
      - choice: $-5$ et $5$
        mistake: |
          Ce sont les solutions de $x^2 = 25$. Ici, on obtient $x^2 = -25$.
      - choice: $-5$ seulement
        mistake: |
          Tu as pris $-25$ pour le carré de $-5$. Or $(-5)^2 = 25$.
      - choice: $-12,5$ seulement
        mistake: |
          Tu as pris la moitié de $-25$, comme si $x^2$ signifiait $2x$.
    explanation: |
      L'équation s'écrit $x^2 = -25$. Un carré est toujours positif ou nul : aucun nombre ne convient.
    check:
      solve: x^2 + 25 = 0
  - id: developper-dabord
    section: parentheses
    prompt: |
      Résous l'équation $5(x - 2) = 3x + 8$.
    right: $9$
    wrong:
      - choice: $5$
        mistake: |
          Tu n'as multiplié que $x$ par 5. Le membre de gauche est $5x - 10$, et non $5x - 2$.
      - choice: $-1$
        mistake: |
          Pour annuler $-10$, il faut ajouter 10 aux deux membres. Tu l'as soustrait à droite.
      - choice: $2,25$
        mistake: |
          Tu as ajouté $3x$ à gauche au lieu de le soustraire, d'où $8x = 18$.
    explanation: |
      On développe : $5x - 10 = 3x + 8$. On obtient $2x = 18$, donc $x = 9$.
    check:
      solve: 5(x - 2) = 3x + 8
  - id: facteurs-a-resoudre
    section: resoudre-produit
    prompt: |
      Pour quelles valeurs de $x$ le produit $(2x - 7)(3x + 6)$ est-il nul ?
    right: $3,5$ et $-2$
    wrong:
      - choice: $7$ et $-6$
        mistake: |
          Tu as trouvé $2x = 7$ et $3x = -6$, mais il reste à diviser.
      - choice: $-3,5$ et $2$
        mistake: |
          Les signes sont inversés : $2x - 7 = 0$ donne $2x = 7$.
      - choice: $5$ et $-9$
        mistake: |
          Tu as soustrait 2 et 3, alors qu'ils multiplient $x$.
    explanation: |
      Il faut $2x - 7 = 0$ ou $3x + 6 = 0$, c'est-à-dire $2x = 7$ ou $3x = -6$. On trouve 3,5 et $-2$.
    check:
      solve: (2x - 7)(3x + 6) = 0
  - id: ne-pas-diviser
    section: factoriser
    prompt: |
      Trouve tous les nombres $x$ tels que $x^2 = 9x$.
    right: $0$ et $9$
    wrong:
      - choice: $9$ seulement
        mistake: |
          En divisant par $x$, tu as perdu la solution 0.
      - choice: $-3$ et $3$
        mistake: |
          Tu as résolu $x^2 = 9$. Le membre de droite est $9x$.
      - choice: $0$ et $-9$
        mistake: |
          Tu as recopié le signe moins du facteur $x - 9$. Ce facteur s'annule pour 9.
    explanation: |
      On écrit $x^2 - 9x = 0$, puis $x(x - 9) = 0$. Donc $x = 0$ ou $x = 9$.
    check:
      solve: x^2 = 9x
  - id: ages
    section: probleme
    prompt: |
      Nora a 14 ans et son père 44 ans. Dans combien d'années l'âge du père sera-t-il le double de celui de Nora ?
    right: 16 ans
    wrong:
      - choice: 8 ans
        mistake: |
          Tu n'as fait vieillir que Nora, jusqu'à la moitié de 44 ans. Son père vieillit lui aussi.
      - choice: 30 ans
        mistake: |
          C'est l'âge qu'aura Nora ce jour-là, pas le nombre d'années à attendre.
      - choice: 60 ans
        mistake: |
          C'est l'âge qu'aura alors le père. Relis ce que désigne l'inconnue.
    explanation: |
      Dans $x$ années, on veut $44 + x = 2(14 + x)$, soit $44 + x = 28 + 2x$. Donc $x = 16$. Ils auront alors 30 ans et 60 ans.
    check:
      solve: 44 + x = 2(14 + x)
