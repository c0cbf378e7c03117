calculator: false
questions:
  - id: premier-suivant
    section: reconnaitre
    points: 1.5
    prompt: |
      Quel est le plus petit nombre premier strictement supérieur à 73 ?
    right: $79$
    wrong:
      - choice: $75$
        mistake: |
          75 est l'impair suivant, mais il est divisible par 3 et par 5.
      - choice: $77$
        mistake: |
          Il manque le test par 7 : $77 = 7 \times 11$.
      - choice: $83$
        mistake: |
          83 est premier, mais tu as sauté 79, qui l'est aussi.
    explanation: |
      74, 76 et 78 sont pairs, 75 est divisible par 5 et 77 par 7. Le nombre 79, inférieur à 100, n'est divisible ni par 2, ni par 3, ni par 5, ni par 7 : il est premier.
    check:
      python: print(next(n for n in range(74, 200) if all(n % d for d in range(2, n))))
  - id: affirmation
    section: nombre-premier
    points: 1.5
    prompt: |
      Laquelle de ces affirmations est vraie ?
    right: La somme de deux nombres premiers peut être un nombre premier.
    wrong:
      - choice: Tous les nombres premiers sont impairs.
        mistake: |
          Il y a une exception : 2 est premier et pair.
      - choice: Tous les nombres impairs supérieurs à 2 sont premiers.
        mistake: |
          Tu as confondu impair et premier : 25 est impair, mais il est divisible par 5.
      - choice: Le produit de deux nombres premiers peut être un nombre premier.
        mistake: |
          Ce produit est divisible par 1, par lui-même et par chacun de ses facteurs : il a au moins trois diviseurs.
    explanation: |
      Un exemple suffit pour montrer que c'est possible : $2 + 11 = 13$, et les nombres 2, 11 et 13 sont premiers.
  - id: decomposer-grand
    section: decomposer
    points: 2
    prompt: |
      Décompose 468 en produit de facteurs premiers.
    right: $2^2 \times 3^2 \times 13$
    wrong:
      - choice: $4 \times 9 \times 13$
        mistake: |
          Tu t'arrêtes trop tôt : ni 4 ni 9 ne sont premiers.
      - choice: $2^2 \times 3 \times 39$
        mistake: |
          Tu as pris 39 pour un nombre premier. Or $39 = 3 \times 13$.
      - choice: $2 \times 3^2 \times 13$
        mistake: |
          Ce produit vaut 234 : l'une des deux divisions par 2 a été oubliée.
    explanation: |
      On divise successivement par 2, 2, 3 et 3. Les quotients sont 234, 117, 39 et 13, qui est premier.
      $$468 = 2 \times 2 \times 3 \times 3 \times 13 = 2^2 \times 3^2 \times 13$$
    check:
      value: 468
      form: primes
  - id: decomposer-produit
    section: arbre
    points: 2
    prompt: |
      Sans calculer le produit $45 \times 42$, trouve sa décomposition en produit de facteurs premiers.
    right: $2 \times 3^3 \times 5 \times 7$
    wrong:
      - choice: $2 \times 3^2 \times 5 \times 7$
        mistake: |
          Il manque un facteur 3 : il y en a deux dans 45 et un autre dans 42.
      - choice: $2 \times 3 \times 5 \times 7 \times 9$
        mistake: |
          Tu as laissé le facteur 9, qui n'est pas premier. Remplace-le par $3 \times 3$.
      - choice: $2 \times 5 \times 7$
        mistake: |
          Tu as supprimé les facteurs 3, comme dans une fraction. Dans un produit, on garde tous les facteurs.
    explanation: |
      On a $45 = 3 \times 3 \times 5$ et $42 = 2 \times 3 \times 7$. Le produit réunit tous ces facteurs, dont trois facteurs 3.
      $$45 \times 42 = 2 \times 3^3 \times 5 \times 7$$
    check:
      value: 45 \times 42
      form: primes
  - id: demi-pensionnaires
    section: simplifier
    points: 2
    prompt: |
      Dans un collège de 420 élèves, 294 sont demi-pensionnaires. Quelle fraction, simplifiée le plus possible, donne la proportion de demi-pensionnaires ?
    right: $\frac{7}{10}$
    wrong:
      - choice: $\frac{49}{70}$
        mistake: |
          Tu as simplifié par 2 et par 3, mais il reste le facteur commun 7.
      - choice: $\frac{3}{10}$
        mistake: |
          C'est la proportion des élèves qui ne sont pas demi-pensionnaires.
      - choice: $\frac{1}{10}$
        mistake: |
          Tu as supprimé les deux facteurs 7 du numérateur, alors qu'il n'y en a qu'un au dénominateur.
    explanation: |
      On décompose, puis on simplifie par 2, par 3 et par 7.
      $$\frac{294}{420} = \frac{2 \times 3 \times 7 \times 7}{2 \times 2 \times 3 \times 5 \times 7} = \frac{7}{10}$$
    check:
      value: \frac{294}{420}
      form: irreducible
  - id: numerateur-manquant
    section: fractions-egales
    points: 2
    prompt: |
      Pour quel entier $n$ les fractions $\frac{34}{51}$ et $\frac{n}{57}$ sont-elles égales ?
    right: $38$
    wrong:
      - choice: $40$
        mistake: |
          Tu as ajouté 6 au numérateur et au dénominateur, ce qui change la valeur de la fraction.
      - choice: $19$
        mistake: |
          Tu as donné le nombre par lequel on multiplie le dénominateur simplifié. Il reste à multiplier 2 par 19.
      - choice: $34$
        mistake: |
          Tu as gardé le numérateur. Si le dénominateur change, il doit changer aussi.
    explanation: |
      On simplifie par 17, puis on utilise $57 = 3 \times 19$.
      $$\frac{34}{51} = \frac{2 \times 17}{3 \times 17} = \frac{2}{3} = \frac{2 \times 19}{3 \times 19} = \frac{38}{57}$$
    check:
      solve: \frac{34}{51} = \frac{n}{57}
  - id: compter-diviseurs
    section: partage
    points: 2
    prompt: |
      Décompose 182 en produit de facteurs premiers. Combien ce nombre a-t-il de diviseurs ?
    right: $8$
    wrong:
      - choice: $3$
        mistake: |
          Tu n'as compté que les diviseurs premiers. Leurs produits et 1 divisent aussi 182.
      - choice: $4$
        mistake: |
          C'est ce que donne $2 \times 91$ si l'on s'arrête là. Or 91 n'est pas premier.
      - choice: $6$
        mistake: |
          Il manque 1 et 182, qui sont aussi des diviseurs.
    explanation: |
      $182 = 2 \times 7 \times 13$. Ses diviseurs sont 1, 2, 7, 13, puis les produits 14, 26, 91 et 182. Il y en a 8.
    check:
      python: print(sum(182 % d == 0 for d in range(1, 183)))
  - id: navettes
    section: rendez-vous
    points: 2
    prompt: |
      Deux navettes quittent un port ensemble à 8 h. L'une repart ensuite toutes les 18 minutes, l'autre toutes les 30 minutes.
      Combien de minutes après 8 h repartent-elles ensemble pour la première fois ?
    right: 90 min
    wrong:
      - choice: 6 min
        mistake: |
          Tu as cherché un diviseur commun. Les départs se répètent : il faut un multiple commun.
      - choice: 48 min
        mistake: |
          Tu as additionné les durées. 48 n'est un multiple ni de 18 ni de 30.
      - choice: 540 min
        mistake: |
          Tu as multiplié 18 par 30. C'est un multiple commun, mais pas le plus petit.
    explanation: |
      $18 = 2 \times 3 \times 3$ et $30 = 2 \times 3 \times 5$. Le plus petit multiple commun non nul contient un 2, deux 3 et un 5.
      $$2 \times 3 \times 3 \times 5 = 90$$
    check: \lcm(18 ; 30)
  - id: equipes
    section: partage
    points: 2.5
    prompt: |
      Un tournoi réunit 90 filles et 105 garçons. On forme le plus grand nombre possible d'équipes mixtes, toutes de même composition. Tout le monde joue.
      Combien y a-t-il de personnes dans une équipe ?
    right: $13$
    wrong:
      - choice: $15$
        mistake: |
          C'est le nombre d'équipes. Il reste à trouver leur composition.
      - choice: $39$
        mistake: |
          Tu as formé 5 équipes. On peut en former davantage, car 3 est aussi un facteur commun.
      - choice: $6$
        mistake: |
          Tu n'as compté que les filles d'une équipe.
    explanation: |
      $90 = 2 \times 3 \times 3 \times 5$ et $105 = 3 \times 5 \times 7$. On forme au plus $3 \times 5 = 15$ équipes.
      Chacune compte $90 \div 15 = 6$ filles et $105 \div 15 = 7$ garçons, soit 13 personnes.
    check: \frac{90 + 105}{\gcd(90 ; 105)}
  - id: terrasse
    section: partage
    points: 2.5
    prompt: |
      On recouvre cette terrasse rectangulaire de dalles carrées identiques, sans découpe ni espace. Leur côté est un nombre entier de centimètres, le plus grand possible.
      Combien faut-il de dalles ?
    figure: terrasse
    right: $88$
    wrong:
      - choice: $30$
        mistake: |
          Tu as donné le côté d'une dalle, en centimètres. Il reste à compter les dalles.
      - choice: $19$
        mistake: |
          Tu as additionné 11 et 8. Il y a 8 rangées de 11 dalles : il faut multiplier.
      - choice: $792$
        mistake: |
          Tu as pris des dalles de 10 cm. Le facteur 3 est lui aussi commun aux deux dimensions.
    explanation: |
      $330 = 2 \times 3 \times 5 \times 11$ et $240 = 2 \times 2 \times 2 \times 2 \times 3 \times 5$. Le plus grand côté possible est $2 \times 3 \times 5 = 30$ cm.
      On pose 11 dalles dans la longueur et 8 dans la largeur, soit $11 \times 8 = 88$ dalles.
    check: \frac{330 \times 240}{\gcd(330 ; 240) \times \gcd(330 ; 240)}
