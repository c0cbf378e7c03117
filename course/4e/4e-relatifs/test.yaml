calculator: false
questions:
  - id: somme-decimaux
    section: longue-somme
    points: 1.5
    prompt: |
      Calcule $-4,5 - (-7) + (-3,5) - 6$.
    right: $-7$
    wrong:
      - choice: $-21$
        mistake: |
          Tu as retiré 7. Soustraire $-7$, c'est ajouter 7.
      - choice: $0$
        mistake: |
          Tu as ajouté 3,5. Ajouter $-3,5$, c'est retirer 3,5.
      - choice: $7$
        mistake: |
          Tu as calculé $14 - 7$ au lieu de $7 - 14$ : les termes négatifs l'emportent.
    explanation: |
      On simplifie l'écriture, puis on regroupe les termes de même signe.
      $$-4,5 + 7 - 3,5 - 6 = 7 - 14 = -7$$
    check: -4,5 - (-7) + (-3,5) - 6
  - id: produit-astucieux
    section: plusieurs-facteurs
    points: 1.5
    prompt: |
      Calcule $(-0,5) \times (-9) \times 4 \times (-10) \times (-1)$.
    right: $180$
    wrong:
      - choice: $-180$
        mistake: |
          Tu as compté un nombre impair de signes moins. Il y a cinq facteurs, mais quatre seulement sont négatifs.
      - choice: $1800$
        mistake: |
          Tu as multiplié par 5 au lieu de 0,5 : $0,5 \times 4 = 2$.
      - choice: $179$
        mistake: |
          Tu as soustrait 1 à 180. Le facteur $-1$ agit sur le signe, pas sur la distance à zéro.
    explanation: |
      Il y a quatre facteurs négatifs : le produit est positif.
      $$0,5 \times 4 \times 9 \times 10 \times 1 = 180$$
    check: (-0,5) \times (-9) \times 4 \times (-10) \times (-1)
  - id: facteur-cache
    section: diviser
    points: 1.5
    prompt: |
      En multipliant un nombre par $-0,5$, Noam obtient 14. Quel est ce nombre ?
    right: $-28$
    wrong:
      - choice: $28$
        mistake: |
          Tu as divisé par 0,5, sans le signe moins. Pour obtenir 14, il faut deux facteurs de même signe.
      - choice: $-7$
        mistake: |
          Tu as multiplié 14 par $-0,5$. Pour retrouver un facteur, on divise.
      - choice: $14,5$
        mistake: |
          Tu as soustrait $-0,5$, comme si Noam avait fait une addition.
    explanation: |
      Le nombre cherché est le quotient $14 \div (-0,5) = -28$. On vérifie : $-28 \times (-0,5) = 14$.
    check:
      solve: -0,5x = 14
  - id: signes-sur-droite
    section: multiplier
    points: 2
    prompt: |
      Les nombres $a$, $b$ et $c$ sont placés sur cette droite graduée. Lequel de ces calculs donne un résultat positif ?
    figure: trois-nombres
    right: $a \times b \times c$
    wrong:
      - choice: $a + b$
        mistake: |
          Tu as appliqué la règle des signes à une somme. La somme de deux nombres négatifs est négative.
      - choice: $c \div b$
        mistake: |
          $c$ et $b$ sont de signes contraires : leur quotient est négatif, même si $c$ est le plus éloigné de zéro.
      - choice: $a - c$
        mistake: |
          On part d'un nombre négatif et on retire un nombre positif : le résultat reste négatif.
    explanation: |
      $a$ et $b$ sont à gauche de zéro, donc négatifs, et $c$ est positif. Le produit $a \times b \times c$ a deux facteurs négatifs : il est positif.
    check:
      test: X > 0
      let:
        - a = -4
        - b = -1,5
        - c = 3
  - id: temperature-moyenne
    section: diviser
    points: 2
    prompt: |
      Une station météo du Jura relève la température, en degrés Celsius, cinq matins de suite : $-8$ ; $-11$ ; $0$ ; $3$ ; $-4$.
      Quelle est la moyenne de ces températures ?
    right: $-4$ °C
    wrong:
      - choice: $-5$ °C
        mistake: |
          Tu as divisé par 4. Le matin à 0 °C compte aussi : il y a cinq relevés.
      - choice: $-5,2$ °C
        mistake: |
          Tu as compté 3 comme un nombre négatif. La somme vaut $-20$, et non $-26$.
      - choice: $4$ °C
        mistake: |
          Tu as perdu le signe de la somme, qui est négative. Divisée par 5, elle donne un nombre négatif.
    explanation: |
      On divise la somme des températures par le nombre de relevés.
      $$\frac{-8 - 11 + 0 + 3 - 4}{5} = \frac{-20}{5} = -4$$
    check: \frac{-8 - 11 + 0 + 3 - 4}{5}
  - id: parentheses-et-quotient
    section: priorites
    points: 2
    prompt: |
      Calcule $-12 - 24 \div (3 - 7) \times 3$.
    right: $6$
    wrong:
      - choice: $-10$
        mistake: |
          Tu as multiplié $-4$ par 3 avant de diviser. Divisions et multiplications se font de gauche à droite.
      - choice: $27$
        mistake: |
          Tu as calculé $-12 - 24$ avant la division, qui est prioritaire.
      - choice: $-30$
        mistake: |
          Tu as retiré 18. Or $24 \div (-4) \times 3 = -18$, et soustraire $-18$ revient à ajouter 18.
    explanation: |
      Les parenthèses d'abord, puis la division et la multiplication, de gauche à droite.
      $$-12 - 24 \div (-4) \times 3 = -12 - (-6) \times 3 = -12 + 18 = 6$$
    check: -12 - \frac{24}{3 - 7} \times 3
  - id: deux-carres
    section: carres
    points: 2
    prompt: |
      Calcule $\frac{-6^2 - (-2)^2}{-1 - 3}$.
    right: $10$
    wrong:
      - choice: $-8$
        mistake: |
          Tu as pris 36 pour $-6^2$. Sans parenthèses, ce nombre vaut $-36$.
      - choice: $8$
        mistake: |
          Tu as ajouté 4 au numérateur. Le carré $(-2)^2$ vaut 4, et il faut le soustraire.
      - choice: $-10$
        mistake: |
          Tu as gardé un signe moins. Le numérateur et le dénominateur sont tous deux négatifs : le quotient est positif.
    explanation: |
      On a $-6^2 = -36$ et $(-2)^2 = 4$.
      $$\frac{-36 - 4}{-4} = \frac{-40}{-4} = 10$$
    check: \frac{-6^2 - (-2)^2}{-1 - 3}
  - id: expression-deux-lettres
    section: substituer
    points: 2.5
    prompt: |
      Calcule $3x^2 - xy$ pour $x = -2$ et $y = -5$.
    right: $2$
    wrong:
      - choice: $-22$
        mistake: |
          Tu as pris $-4$ pour le carré de $-2$. Avec les parenthèses, $(-2)^2 = 4$.
      - choice: $22$
        mistake: |
          Le produit $xy$ vaut 10, et il faut le soustraire : tu l'as ajouté.
      - choice: $26$
        mistake: |
          Tu as élevé $3x$ au carré. Le carré ne porte que sur $x$.
    explanation: |
      On écrit les valeurs négatives entre parenthèses.
      $$3 \times (-2)^2 - (-2) \times (-5) = 12 - 10 = 2$$
    check: 3 \times (-2)^2 - (-2) \times (-5)
  - id: ballon-sonde
    section: priorites
    points: 2.5
    prompt: |
      Un ballon-sonde est à 2 km d'altitude, où il fait $-3$ °C. On admet que la température baisse de 6,5 °C chaque fois qu'il monte de 1 km.
      Quelle température mesure-t-il à 8 km d'altitude ?
    right: $-42$ °C
    wrong:
      - choice: $-55$ °C
        mistake: |
          Tu as compté 8 km de montée. Le ballon part de 2 km : il ne monte que de 6 km.
      - choice: $-36$ °C
        mistake: |
          Tu as pris 3 °C comme température de départ, au lieu de $-3$ °C.
      - choice: $-57$ °C
        mistake: |
          Tu as multiplié $-3 - 6,5$ par 6. Seule la baisse se répète à chaque kilomètre.
    explanation: |
      Le ballon monte de $8 - 2 = 6$ km. La température varie donc six fois de $-6,5$ °C.
      $$-3 + 6 \times (-6,5) = -3 - 39 = -42$$
    check: -3 - (8 - 2) \times 6,5
  - id: quarante-cinq-facteurs
    section: plusieurs-facteurs
    points: 2.5
    prompt: |
      On multiplie 45 nombres non nuls. Parmi eux, il y a deux fois plus de nombres négatifs que de nombres positifs. Que peut-on dire du produit ?
    right: Positif, car 30 facteurs sont négatifs
    wrong:
      - choice: Négatif, car 45 est un nombre impair
        mistake: |
          Tu as compté tous les facteurs. Pour le signe, on ne compte que les négatifs.
      - choice: Négatif, car 15 facteurs sont négatifs
        mistake: |
          Tu as échangé les deux groupes : 15 est le nombre de facteurs positifs.
      - choice: Négatif, car les négatifs sont plus nombreux
        mistake: |
          Tu as donné au produit le signe le plus fréquent. Ce qui compte, c'est que le nombre de facteurs négatifs soit pair ou impair.
    explanation: |
      Les 45 facteurs forment trois parts égales : une de positifs, deux de négatifs. Il y a donc $45 \div 3 \times 2 = 30$ facteurs négatifs. Comme 30 est pair, le produit est positif.
    check:
      claims:
        Positif, car: (-1)^{45 \times 2 / 3} > 0
        Négatif, car: (-1)^{45 \times 2 / 3} < 0
