- id: trois-affectations
  stars: 1
  statement: |
    Quelles sont les valeurs de `x` et de `y` à la fin de ce programme ? Qu'a-t-il fait ?
    ```python
    x = 4
    y = 9
    x = x + y
    y = x - y
    x = x - y
    ```
  hint: |
    Après chaque ligne, écris les deux valeurs. Utilise toujours les plus récentes.
  parts:
    q1:
      section: variables
      ask: '`x`, puis `y`'
      expected: 9 ; 4
      check: ((4 + 9) - (4 + 9 - 9) ; 4 + 9 - 9)
      nudge: 'Fais un tableau : à chaque ligne, seule la variable de gauche change.'
      wrong:
        13 ; 4: Il reste la dernière ligne à exécuter.
        -5 ; -5: Tu as réutilisé les valeurs de départ, qui ont été remplacées.
    q2:
      ask: L'effet du programme
      right: Il échange les deux valeurs.
      wrong:
        Il rétablit les valeurs de départ.: Regarde dans quelle variable se trouve chaque nombre.
        Il met la plus grande valeur dans `x`.: Essaie en partant de `x = 9` et `y = 4`.
      nudge: Recommence avec deux autres nombres, puis compare le début et la fin.
  solution: |
    On suit les variables à partir de la ligne 2.
    | Ligne | 2 | 3 | 4 | 5 |
    | `x` | 4 | 13 | 13 | 9 |
    | `y` | 9 | 9 | 4 | 4 |
    Le programme a échangé les valeurs de `x` et de `y`.
- id: valeur-et-type
  stars: 1
  statement: |
    Donne la valeur et le type de chaque expression.
    a. `23 // 4`
    b. `12 / 4`
    c. `23 % 2 == 0`
    d. `"1" + "0"`
  hint: |
    Repère d'abord la dernière opération effectuée : un calcul, une comparaison ou un assemblage de textes ?
  parts:
    a:
      section: types
      right: '`5`, un entier'
      wrong:
        '`5.75`, un flottant': C'est `23 / 4`, avec une seule barre.
        '`3`, un entier': C'est le reste, que donne `23 % 4`.
        '`5.0`, un flottant': Entre deux entiers, `//` ne produit pas de flottant.
      nudge: Pose la division euclidienne de 23 par 4.
    b:
      right: '`3.0`, un flottant'
      wrong:
        '`3`, un entier': Ce serait le résultat de `12 // 4`.
        '`0`, un entier': C'est le reste de la division.
      nudge: Le type que donne `/` ne dépend pas des nombres divisés.
    c:
      right: '`False`, un booléen'
      wrong:
        '`True`, un booléen': "23 est impair : son reste n'est pas nul."
        '`1`, un entier': C'est le reste. Il est ensuite comparé à 0.
        '`0`, un entier': "`==` compare, il n'affecte rien."
      nudge: Calcule `23 % 2`, puis regarde ce qu'en fait `==`.
    d:
      right: '`"10"`, une chaîne'
      wrong:
        '`1`, un entier': Les guillemets font de ces chiffres des textes.
        '`"1"`, une chaîne': Entre deux textes, `+` ne fait pas d'addition.
        '`10`, un entier': Assembler deux textes ne donne pas un nombre.
      nudge: Que fait `+` entre deux valeurs écrites entre guillemets ?
  solution: |
    a. Comme $23 = 4 \times 5 + 3$, le quotient est l'entier `5`.
    b. La division `/` donne toujours un flottant, ici `3.0`.
    c. Le reste de la division de 23 par 2 est 1, et non 0 : la comparaison donne le booléen `False`.
    d. Les deux chaînes sont mises bout à bout : on obtient la chaîne `"10"`.
- id: frais-de-port
  stars: 1
  statement: |
    Cette fonction renvoie le total à payer pour une commande de `m` euros.
    ```python
    def total(m):
        if m >= 50:
            return m
        else:
            return m + 6
    ```
    Que renvoient `total(47)` et `total(50)` ? Décris la règle du marchand.
  hint: |
    Pour chaque appel, commence par dire si la condition est vraie.
  parts:
    q1:
      section: conditions
      ask: '`total(47)`'
      expected: 53
      check:
        python: print(total(47))
      nudge: Teste `47 >= 50` pour savoir quel bloc s'exécute.
      wrong:
        47: "La condition est fausse : c'est le bloc `else` qui s'exécute."
    q2:
      ask: '`total(50)`'
      expected: 50
      check:
        python: print(total(50))
      nudge: Le symbole `>=` accepte-t-il l'égalité ?
      wrong:
        56: "L'inégalité est large : la condition est vraie."
    q3:
      ask: La règle
      right: 6 € de frais, offerts dès 50 €
      wrong:
        6 € de frais, ajoutés dès 50 €: Le `+ 6` est dans le bloc `else`.
        6 % de frais, offerts dès 50 €: '`m + 6` ajoute une somme fixe, pas un pourcentage.'
      nudge: Dans quel cas le total dépasse-t-il la commande, et de combien ?
  solution: |
    Pour 47, la condition est fausse : la fonction renvoie $47 + 6 = 53$.
    Pour 50, la condition est vraie, car l'inégalité est large : elle renvoie 50.
    Le marchand ajoute 6 € de livraison aux commandes de moins de 50 €.
- id: pile-oranges
  stars: 2
  statement: |
    Des oranges sont empilées en pyramide : 1 au sommet, 4 à l'étage du dessous, puis 9, et $k^2$ à l'étage numéro $k$.
    a. Complète la fonction pour qu'elle renvoie le nombre d'oranges d'une pile de `n` étages.
    ```python
    def oranges(n):
        s = ...
        for k in range(1, ...):
            s = ...
        return s
    ```
    b. Que renvoie `oranges(5)` ?
  hint: |
    La variable `s` accumule les étages. Vérifie que le dernier étage est bien compté.
  parts:
    a1:
      section: boucle-for
      ask: La valeur de départ de `s`
      expected: 0
      unchecked: a blank of the listing
      nudge: Combien d'oranges a-t-on comptées avant le premier tour ?
      wrong:
        1: "L'orange du sommet sera ajoutée au premier tour : elle compterait deux fois."
    a2:
      ask: La borne du `range`
      expected: n + 1
      unchecked: a blank of the listing
      nudge: Quelle doit être la dernière valeur de `k` ?
      wrong:
        n: 'La borne de droite est exclue : il manquerait le dernier étage.'
    a3:
      ask: La ligne dans la boucle
      right: '`s = s + k ** 2`'
      wrong:
        '`s = k ** 2`': Cette ligne efface les étages déjà comptés.
        '`s = s + k * 2`': Une seule étoile donne le double.
        '`s = s + n ** 2`': Tous les étages auraient la taille du dernier.
      nudge: À chaque tour, le total grandit du nombre d'oranges de l'étage en cours.
    b:
      expected: 55
      check: \sum_{k=1}^{5} k^2
      nudge: Écris le nombre d'oranges de chaque étage, puis fais le total.
      wrong:
        30: Il manque le cinquième étage.
        25: C'est le dernier étage seul.
  solution: |
    a. La somme part de 0, et `k` doit atteindre `n` : la borne de droite est donc `n + 1`.
    ```python
    def oranges(n):
        s = 0
        for k in range(1, n + 1):
            s = s + k ** 2
        return s

    print(oranges(5))
    ```
    ```output
    55
    ```
    b. En effet, $1 + 4 + 9 + 16 + 25 = 55$.
- id: balle
  stars: 2
  statement: |
    Une balle est lâchée de 320 cm. À chaque rebond, elle remonte à la moitié de la hauteur précédente.
    Écris un programme qui affiche le nombre de rebonds nécessaires pour qu'elle remonte à moins de 15 cm, puis donne ce nombre.
  hint: |
    Tu ne connais pas le nombre de tours. À quelle condition faut-il laisser la balle rebondir encore ?
  parts:
    q1:
      section: seuil
      ask: Le programme
      criteria:
        - La hauteur part de 320 et un compteur de 0.
        - Dans une boucle `while h >= 15`, la hauteur est divisée par 2 et le compteur augmente de 1.
        - Le compteur est affiché après la boucle.
      nudge: 'Prévois deux variables : la hauteur et le nombre de rebonds.'
    q2:
      ask: Le nombre de rebonds
      expected: 5
      check:
        python: print(next(n for n in range(20) if 320 / 2 ** n < 15))
      nudge: Écris les hauteurs successives, jusqu'à passer sous le seuil.
      wrong:
        4: La balle remonte alors encore à 20 cm.
        10: C'est la dernière hauteur, pas le nombre de rebonds.
  solution: |
    L'objectif est $h < 15$ : on continue tant que $h \ge 15$.
    ```python
    h = 320
    n = 0
    while h >= 15:
        h = h / 2
        n = n + 1
    print(n)
    ```
    ```output
    5
    ```
    Les hauteurs successives sont 160, 80, 40, 20, puis 10 cm.
- id: fonction-a-reparer
  stars: 2
  statement: |
    Cette fonction devrait renvoyer le nombre de diviseurs positifs de `n`, mais `diviseurs(6)` renvoie 1.
    ```python
    def diviseurs(n):
        for d in range(1, n):
            c = 0
            if n % d == 0:
                c = c + 1
            return c
    ```
    Trouve ses trois erreurs. Que doit renvoyer `diviseurs(6)` ?
  hint: |
    Demande-toi, pour chaque ligne, si elle doit être exécutée une fois ou à chaque tour. Regarde aussi la dernière valeur de `d`.
  parts:
    q1:
      section: fonctions
      ask: Les trois corrections
      right:
        - Placer `c = 0` avant la boucle
        - Placer `return c` après la boucle
        - Écrire `range(1, n + 1)`
      wrong:
        Écrire `range(0, n)`: Python diviserait par 0 dès le premier tour.
        Écrire `d % n == 0`: Ce test chercherait les multiples de `n`.
        Placer `c = c + 1` après la boucle: Le compteur doit augmenter à chaque diviseur trouvé.
      nudge: Suis l'appel ligne à ligne. Combien de tours ont lieu, et que deviendrait `c` au suivant ?
    q2:
      ask: Le résultat attendu
      expected: 4
      check:
        python: print(sum(6 % d == 0 for d in range(1, 7)))
      nudge: Écris la liste des diviseurs positifs de 6.
      wrong:
        3: N'oublie ni 1, ni 6 lui-même.
  solution: |
    Le compteur doit être initialisé une seule fois, avant la boucle. Le `return` doit attendre la fin de la boucle. Enfin, `n` est un diviseur de lui-même : `d` doit l'atteindre.
    ```python
    def diviseurs(n):
        c = 0
        for d in range(1, n + 1):
            if n % d == 0:
                c = c + 1
        return c

    print(diviseurs(6))
    ```
    ```output
    4
    ```
    Les diviseurs de 6 sont 1, 2, 3 et 6.
- id: balayage
  stars: 3
  calculator: true
  statement: |
    On considère cette fonction.
    ```python
    def cherche(a):
        k = 0
        while (k / 10) ** 2 <= a:
            k = k + 1
        return (k - 1) / 10
    ```
    a. Que renvoie `cherche(7)` ?
    b. Quel encadrement de $\sqrt{7}$ peut-on en déduire ?
    c. Comment modifier la fonction pour obtenir un encadrement d'amplitude 0,001 ?
  hint: |
    Inutile de faire tous les tours : cherche le premier nombre à un chiffre après la virgule dont le carré dépasse 7.
  parts:
    a:
      section: seuil
      expected: 2,6
      check:
        python: print(cherche(7))
      nudge: Trouve la valeur de `k` qui arrête la boucle, puis lis bien la dernière ligne.
      wrong:
        2,7: La fonction retire 1 à `k` avant de diviser.
        27: C'est la valeur finale de `k`, pas celle qui est renvoyée.
    b:
      ask: Les deux bornes données par le balayage, dans l'ordre croissant
      expected: 2,6 ; 2,7
      check: (\lfloor 10\sqrt{7} \rfloor / 10 ; (\lfloor 10\sqrt{7} \rfloor + 1) / 10)
      nudge: Utilise le dernier nombre qui a réussi le test et le premier qui l'a raté.
      wrong:
        6,76 ; 7,29: Ces carrés encadrent 7, et non sa racine.
    c:
      right: Remplacer les deux `10` par `1000`
      wrong:
        Remplacer les deux `10` par `100`: Tu avancerais de centième en centième.
        Remplacer les deux `10` par `0.001`: Diviser par 0,001 ferait des pas de 1 000.
        Remplacer le premier `10` par `1000`: La dernière ligne doit utiliser le même pas que le test.
      nudge: De combien `k / 10` avance-t-il à chaque tour ? Quel pas veux-tu ?
  solution: |
    a. On a $2,6^2 = 6,76$ et $2,7^2 = 7,29$. La boucle s'arrête donc quand `k` vaut 27, et la fonction renvoie `2.6`.
    b. Des nombres positifs sont rangés dans le même ordre que leurs carrés, donc $2,6 \le \sqrt{7} < 2,7$.
    c. On balaie de millième en millième, en remplaçant les deux `10` par `1000`.
- id: deux-epargnes
  stars: 3
  calculator: true
  statement: |
    Aya possède 500 € et y ajoute 40 € chaque mois. Noé possède 20 €, et espère doubler cette somme chaque mois.
    a. Écris une fonction sans argument qui renvoie le nombre de mois au bout duquel Noé serait strictement plus riche qu'Aya.
    b. Détermine ce nombre avec un tableau de suivi.
  hint: |
    Il te faut trois variables, toutes mises à jour dans la même boucle.
  parts:
    a:
      section: seuil
      criteria:
        - Trois variables partent de 500, 20 et 0.
        - Dans une boucle `while noe <= aya`, on ajoute 40 à `aya`, on double `noe` et on compte un mois.
        - Le compteur est renvoyé après la boucle.
      nudge: La condition du `while` est le contraire de « Noé est strictement plus riche ».
    b:
      section: tableau-de-suivi
      expected: 6
      unit: mois
      check:
        python: print(next(n for n in range(20) if 20 * 2 ** n > 500 + 40 * n))
      nudge: Mets à jour les deux sommes chaque mois, avant de les comparer.
      wrong:
        5: Noé a alors 640 €, mais l'épargne d'Aya a grandi aussi.
  solution: |
    a. On continue tant que Noé n'a pas dépassé Aya.
    ```python
    def mois():
        aya = 500
        noe = 20
        n = 0
        while noe <= aya:
            aya = aya + 40
            noe = 2 * noe
            n = n + 1
        return n

    print(mois())
    ```
    ```output
    6
    ```
    b. Voici les derniers tours.
    | `n` | 3 | 4 | 5 | 6 |
    | `aya` | 620 | 660 | 700 | 740 |
    | `noe` | 160 | 320 | 640 | 1 280 |
    Noé dépasserait Aya au bout de 6 mois.
- id: attendre-un-six
  stars: 3
  statement: |
    Pour sortir un pion de l'écurie, il faut obtenir un 6 avec un dé.
    a. Écris une fonction `attente()` qui simule des lancers jusqu'au premier 6 et renvoie le nombre de lancers effectués.
    b. Écris une fonction `moyenne(n)` qui renvoie la durée moyenne de `n` attentes.
  hint: |
    L'une des deux boucles est bornée, l'autre non. La seconde fonction peut appeler la première.
  parts:
    a:
      section: simulation
      criteria:
        - Une boucle `while` relance `randint(1, 6)` tant que le résultat n'est pas 6.
        - Le compteur renvoyé inclut le lancer gagnant.
      nudge: 'Teste ton idée : si le 6 sort tout de suite, que renvoie ta fonction ?'
    b:
      criteria:
        - Une boucle `for` ajoute `n` fois un nouvel appel à `attente()` à une somme partie de 0.
        - Après la boucle, la fonction renvoie cette somme divisée par `n`.
      nudge: Cette fois, le nombre de répétitions est connu. Accumule les durées dans une variable.
  solution: |
    a. On relance tant que le dé ne donne pas 6. Le compteur part de 1, pour compter le lancer gagnant.
    ```python
    from random import randint

    def attente():
        c = 1
        while randint(1, 6) != 6:
            c = c + 1
        return c
    ```
    b. On additionne `n` durées, puis on divise par `n`.
    ```python
    def moyenne(n):
        s = 0
        for i in range(n):
            s = s + attente()
        return s / n
    ```
    Pour `n` grand, on observe un résultat proche de 6.
