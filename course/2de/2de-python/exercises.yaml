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
  answer: |
    `x` vaut 9 et `y` vaut 4 : les valeurs ont été échangées.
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
  answer: |
    a. `5`, entier ; b. `3.0`, flottant ; c. `False`, booléen ; d. `"10"`, chaîne.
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
  answer: |
    53 et 50 : la livraison coûte 6 €, et elle est offerte à partir de 50 €.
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
  answer: |
    a. `0`, `n + 1` et `s + k ** 2` ; b. 55.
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
  answer: |
    Une boucle `while h >= 15` ; il faut 5 rebonds.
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
  answer: |
    `c = 0` va avant la boucle, `return c` après, et il faut `range(1, n + 1)` ; le résultat est 4.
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
  answer: |
    a. `2.6` ; b. $2,6 \le \sqrt{7} < 2,7$ ; c. remplacer les deux `10` par `1000`.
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
  answer: |
    Une boucle `while noe <= aya` ; 6 mois.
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
  answer: |
    a. `while randint(1, 6) != 6` avec un compteur qui part de 1 ; b. une boucle `for` qui additionne `attente()`, puis une division par `n`.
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
