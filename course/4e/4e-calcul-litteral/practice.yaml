calculator: false
questions:
  - id: trois-fois-a
    section: ecritures
    prompt: |
      Comment écrit-on plus simplement $a + a + a$ ?
    right: $3a$
    wrong:
      - choice: $a^3$
        mistake: |
          Tu as confondu somme et produit : $a^3$ vaut $a \times a \times a$. Ici, on additionne.
      - choice: $a + 3$
        mistake: |
          Tu as ajouté le nombre de termes à $a$. Prendre trois fois $a$, c'est le multiplier par 3.
      - choice: $3a^3$
        mistake: |
          Tu as compté les trois termes deux fois, en facteur et en exposant. Une addition ne crée pas d'exposant.
    explanation: |
      On additionne trois termes égaux à $a$. Cela fait trois fois $a$, que l'on écrit $3a$.
    check: a + a + a
  - id: reconnaitre-produit
    section: somme-ou-produit
    prompt: |
      Laquelle de ces expressions est un produit ?
    right: $5(x + 9)$
    wrong:
      - choice: $5x + 9$
        mistake: |
          Elle contient un produit, mais on termine par l'addition : c'est une somme.
      - choice: $5(x + 9) + 1$
        mistake: |
          Après la multiplication, il reste à ajouter 1 : c'est une somme.
      - choice: $9 - 5 \times x$
        mistake: |
          La multiplication est écrite à la fin, mais elle se calcule en premier. C'est une différence.
    explanation: |
      On cherche la dernière opération effectuée. Quand on ajoute d'abord 9 à $x$, puis qu'on multiplie le tout par 5, on obtient un produit.
    unchecked: asks for the structure of an expression, not its value
  - id: produit-monomes
    section: ecritures
    prompt: |
      Quel est le produit de $2x$ par $7x$ ?
    right: $14x^2$
    wrong:
      - choice: $14x$
        mistake: |
          Tu n'as gardé qu'un facteur $x$. Il y en a deux : leur produit est $x^2$.
      - choice: $9x$
        mistake: |
          C'est la somme de $2x$ et de $7x$.
      - choice: $9x^2$
        mistake: |
          Tu as bien multiplié les lettres, mais tu as additionné 2 et 7.
    explanation: |
      On multiplie les nombres : 2 fois 7 font 14. Puis les lettres : $x$ fois $x$ donne $x^2$. Le produit est $14x^2$.
    check: 2x \times 7x
  - id: aire-rectangle
    section: distributivite
    prompt: |
      Un rectangle a pour largeur 4 et pour longueur $x + 5$. Quelle expression donne son aire ?
    figure: rectangle-quatre
    right: $4x + 20$
    wrong:
      - choice: $4x + 5$
        mistake: |
          Tu n'as multiplié que $x$ par 4. Le second morceau a pour aire $4 \times 5$.
      - choice: $2x + 18$
        mistake: |
          C'est le périmètre du rectangle, pas son aire.
      - choice: $20x$
        mistake: |
          Tu as réduit $x + 5$ en $5x$. Garde la somme et multiplie chacun de ses termes par 4.
    explanation: |
      On multiplie chaque morceau de la longueur par 4. Les deux aires sont $4x$ et 20. L'aire totale est $4x + 20$.
    check: 4(x + 5)
  - id: reduire-somme
    section: reduire
    prompt: |
      Réduis l'expression $9x + 2 - 4x + 6$.
    right: $5x + 8$
    wrong:
      - choice: $13x$
        mistake: |
          Tu as regroupé $5x$ et 8, qui ne sont pas de la même famille.
      - choice: $13x + 8$
        mistake: |
          Tu as ajouté $4x$. Le terme $-4x$ garde son signe moins quand on le déplace.
      - choice: $5x - 4$
        mistake: |
          Tu as soustrait 6. Le signe moins ne concerne que $4x$.
    explanation: |
      Pour les termes en $x$, on a $9x - 4x = 5x$. Les nombres seuls donnent 8. On obtient $5x + 8$.
    check: 9x + 2 - 4x + 6
  - id: facteur-negatif
    section: developper
    prompt: |
      Développe le produit de $-3$ par la différence $x - 6$.
    right: $-3x + 18$
    wrong:
      - choice: $-3x - 18$
        mistake: |
          Tu as gardé le signe moins. Le produit de $-3$ par $-6$ est positif.
      - choice: $-3x - 6$
        mistake: |
          Tu n'as multiplié que $x$. Il faut aussi multiplier le second terme par $-3$.
      - choice: $-3x - 9$
        mistake: |
          Tu as additionné $-3$ et $-6$ au lieu de les multiplier.
    explanation: |
      $-3$ fois $x$ donne $-3x$. Puis $-3$ fois $-6$ donne 18, car les deux facteurs sont négatifs. On obtient $-3x + 18$.
    check: -3(x - 6)
  - id: factoriser-nombre
    section: factoriser
    prompt: |
      Quelle est une forme factorisée de $6x + 15$ ?
    right: $3(2x + 5)$
    wrong:
      - choice: $3(2x + 15)$
        mistake: |
          Il faut aussi diviser 15 par 3. En développant, tu trouverais $6x + 45$.
      - choice: $6(x + 9)$
        mistake: |
          Tu as retiré 6 à 15. On cherche un facteur commun, pas un terme.
      - choice: $3x(2 + 5)$
        mistake: |
          Tu as mis $x$ en facteur, mais cette lettre n'apparaît pas dans 15.
    explanation: |
      $6x$, c'est 3 fois $2x$. Et 15, c'est 3 fois 5. On met donc 3 en facteur, devant la somme $2x + 5$.
    check:
      value: 6x + 15
      form: factorised
  - id: moins-parenthese
    section: parentheses
    prompt: |
      Supprime les parenthèses dans la différence $10 - (x - 4)$, puis réduis.
    right: $14 - x$
    wrong:
      - choice: $6 - x$
        mistake: |
          Tu n'as pas changé le signe de $-4$. Soustraire $-4$, c'est ajouter 4.
      - choice: $14 + x$
        mistake: |
          Tu n'as changé que le signe de $-4$. Celui de $x$ change aussi : on le soustrait.
      - choice: $40 - 10x$
        mistake: |
          Tu as distribué $-10$. Ici, 10 n'est pas un facteur : c'est un terme.
    explanation: |
      Le moins devant les parenthèses change le signe des deux termes. On obtient $10 - x + 4$, c'est-à-dire $14 - x$.
    check: 10 - (x - 4)
  - id: contre-exemple
    section: prouver
    prompt: |
      Léon affirme que $x^2 + 2$ est toujours égal à $3x$. Quelle remarque est juste ?
    right: Il a tort, comme le montre $x = 0$.
    wrong:
      - choice: Il a raison, comme le montre $x = 1$.
        mistake: |
          Tu as conclu sur un seul exemple. Cela ne prouve pas une égalité pour tous les nombres.
      - choice: Il a raison, car cela marche pour 1 et pour 2.
        mistake: |
          Tu as pris deux exemples pour une preuve. Il faudrait que cela marche pour tous les nombres.
      - choice: Il a tort, comme le montre $x = 2$.
        mistake: |
          Tu as choisi un nombre pour lequel les deux expressions valent 6 : ce n'est pas un contre-exemple.
    explanation: |
      Quand $x$ vaut 0, la première expression vaut 2 et la seconde vaut 0. Ce seul contre-exemple prouve que Léon a tort.
  - id: traduire-programme
    section: programmes
    prompt: |
      On choisit un nombre $x$. On ajoute 7, on double le résultat, puis on retire $x$. Quelle expression obtient-on ?
    right: $x + 14$
    wrong:
      - choice: $x + 7$
        mistake: |
          Tu n'as doublé que $x$. C'est toute la somme $x + 7$ qui est doublée.
      - choice: $14$
        mistake: |
          Tu n'as doublé que 7. Il y a $2x$ avant la dernière étape, donc il reste un $x$.
      - choice: $16$
        mistake: |
          Tu as réduit $2x - x$ en 2. Deux fois $x$ moins une fois $x$, cela fait $x$.
    explanation: |
      Le double de la somme $x + 7$ vaut $2x + 14$. En retirant $x$, il reste $x + 14$.
    check: 2(x + 7) - x
