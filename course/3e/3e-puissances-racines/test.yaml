calculator: false
questions:
  - id: signes-et-exposants
    section: exposants
    points: 1.5
    prompt: |
      Combien vaut $-2^4 + (-3)^2 + 5^0$ ?
    right: $-6$
    wrong:
      - choice: $26$
        mistake: |
          Tu as compté 16 pour $-2^4$. Sans parenthèses, l'exposant 4 ne porte pas sur le signe moins.
      - choice: $-7$
        mistake: |
          Tu as remplacé $5^0$ par 0. Il vaut 1.
      - choice: $-24$
        mistake: |
          Tu as compté $-9$ pour $(-3)^2$. Le carré de $-3$ est positif.
    explanation: |
      $-16 + 9 + 1 = -6$.
    check: -2^4 + (-3)^2 + 5^0
  - id: fraction-etagee
    section: enchainer-fractions
    points: 2
    prompt: |
      Combien vaut $\left(2 + \frac{1}{3}\right) \div \left(\frac{3}{2} - \frac{1}{3}\right)$ ?
    right: $2$
    wrong:
      - choice: $\frac{49}{18}$
        mistake: |
          Tu as multiplié les deux parenthèses.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as inversé la première parenthèse, au lieu de la seconde.
      - choice: $\frac{6}{7}$
        mistake: |
          Tu as trouvé $\frac{3}{3}$ dans la première parenthèse. Or 2 vaut six tiers.
    explanation: |
      $\frac{7}{3} \div \frac{7}{6} = \frac{7}{3} \times \frac{6}{7} = 2$.
    check: (2 + \frac{1}{3}) \div (\frac{3}{2} - \frac{1}{3})
  - id: compter-facteurs
    section: simplifier
    points: 2
    prompt: |
      À quoi $\frac{(5^2)^3 \times 5}{5^9}$ est-il égal ?
    right: $5^{-2}$
    wrong:
      - choice: $5^{-3}$
        mistake: |
          Tu as oublié le 5 isolé, ou compté cinq facteurs dans $(5^2)^3$.
      - choice: $5^2$
        mistake: |
          Tu as soustrait les exposants dans le mauvais ordre. Il y a plus de facteurs en bas qu'en haut : l'exposant est négatif.
      - choice: $5^{16}$
        mistake: |
          Tu as ajouté les facteurs du dénominateur, au lieu de simplifier.
    explanation: |
      Le numérateur compte $3 \times 2 + 1 = 7$ facteurs 5. Après simplification, il en reste deux au dénominateur.
    check: \frac{(5^2)^3 \times 5}{5^9}
  - id: moitie-puissance
    section: escalier
    points: 2
    prompt: |
      Un fichier de $2^{30}$ octets est découpé en 8 morceaux de même taille. Combien d'octets chaque morceau contient-il ?
    right: $2^{27}$
    wrong:
      - choice: $2^{22}$
        mistake: |
          Tu as retiré 8 à l'exposant. Diviser par 8, c'est retirer trois facteurs 2.
      - choice: $2^{10}$
        mistake: |
          Tu as divisé l'exposant par 3, au lieu de lui retirer 3.
      - choice: $2^{26}$
        mistake: |
          Tu as écrit 8 comme $2^4$, mais $2^4 = 16$.
    explanation: |
      Comme $8 = 2^3$, on simplifie par trois facteurs 2 : il en reste 27.
    check: \frac{2^{30}}{8}
  - id: somme-scientifique
    section: calcul-scientifique
    points: 2
    prompt: |
      Une sonde a parcouru $3,2 \times 10^6$ km, puis encore $5 \times 10^5$ km. Quelle distance a-t-elle parcourue en tout ?
    right: $3,7 \times 10^6$ km
    wrong:
      - choice: $8,2 \times 10^6$ km
        mistake: |
          Tu as additionné des millions et des centaines de milliers, sans les convertir.
      - choice: $8,2 \times 10^{11}$ km
        mistake: |
          Tu as ajouté les exposants, comme dans un produit.
      - choice: $3,25 \times 10^6$ km
        mistake: |
          Tu as ajouté 0,05 million. Cinq cent mille font 0,5 million.
    explanation: |
      $5 \times 10^5 = 0,5 \times 10^6$. La somme vaut donc $3,7 \times 10^6$.
    check: 3200000 + 500000
  - id: atomes
    section: calcul-scientifique
    points: 2.5
    prompt: |
      Un atome de carbone a une masse d'environ $2 \times 10^{-26}$ kg. Combien d'atomes y a-t-il dans un diamant de 1 g, fait de carbone pur ?
    right: $5 \times 10^{22}$
    wrong:
      - choice: $5 \times 10^{25}$
        mistake: |
          Tu as oublié de convertir le gramme en kilogrammes.
      - choice: $2 \times 10^{-29}$
        mistake: |
          Tu as multiplié les deux masses, au lieu de les diviser.
      - choice: $5 \times 10^{24}$
        mistake: |
          En passant de 0,5 à 5, tu as augmenté l'exposant de 1 au lieu de le diminuer.
    explanation: |
      Un gramme vaut $10^{-3}$ kg.
      $$\frac{10^{-3}}{2 \times 10^{-26}} = 0,5 \times 10^{23} = 5 \times 10^{22}$$
    check:
      solve: x \times 2 \times 10^{-26} = 0,001
  - id: plus-petit
    section: scientifique
    points: 1.5
    prompt: |
      Voici la taille de quatre microbes, en mètres. Lequel est le plus petit ?
    right: $90 \times 10^{-9}$
    wrong:
      - choice: $1,2 \times 10^{-7}$
        mistake: |
          Tu as pris le seul nombre déjà en notation scientifique. Une fois converti, un autre a l'exposant $-8$.
      - choice: $0,04 \times 10^{-5}$
        mistake: |
          Tu n'as comparé que les premiers facteurs. Ce nombre vaut $4 \times 10^{-7}$.
      - choice: $3 000 \times 10^{-10}$
        mistake: |
          Tu n'as regardé que les exposants. Ce nombre vaut $3 \times 10^{-7}$.
    explanation: |
      $90 \times 10^{-9} = 9 \times 10^{-8}$. Les trois autres ont l'exposant $-7$ en notation scientifique.
    check:
      pick: smallest
  - id: deux-carres
    section: racine
    points: 2
    prompt: |
      Un carré a pour aire la somme des aires de deux carrés, de côtés 3 cm et 5 cm. Combien mesure son côté ?
    right: $\sqrt{34}$ cm
    wrong:
      - choice: $8$ cm
        mistake: |
          Tu as additionné les côtés. Ce carré aurait une aire de 64 cm².
      - choice: $17$ cm
        mistake: |
          Tu as pris la moitié de l'aire, au lieu de sa racine carrée.
      - choice: $\sqrt{8}$ cm
        mistake: |
          Tu as additionné les côtés sous le radical. Il y faut la somme des aires.
    explanation: |
      Son aire est $9 + 25 = 34$ cm², donc son côté mesure $\sqrt{34}$ cm.
    check:
      test: X^2 = 3^2 + 5^2
  - id: tsunami
    section: freinage
    points: 2
    prompt: |
      Au large, la vitesse d'un tsunami, en mètres par seconde, vaut environ $\sqrt{10p}$, où $p$ est la profondeur en mètres. Quelle est sa vitesse par 4 000 m de fond ?
    right: 200 m/s
    wrong:
      - choice: 20 000 m/s
        mistake: |
          Tu as pris la moitié de 40 000.
      - choice: 2 000 m/s
        mistake: |
          Le carré de 2 000 est 4 000 000 : il y a un zéro de trop.
      - choice: 20 m/s
        mistake: |
          Tu as divisé la profondeur par 10, au lieu de la multiplier.
    explanation: |
      $\sqrt{10 \times 4 000} = \sqrt{40 000} = 200$, car $200^2 = 40 000$.
    check: \sqrt{10 \times 4000}
  - id: bouteilles
    section: enchainer-fractions
    points: 2.5
    prompt: |
      Un tonneau de 60 L est plein de jus de pomme. On en vend les $\frac{2}{5}$, puis le quart du reste. Ce qui reste ensuite est mis en bouteilles de $\frac{3}{4}$ L. Combien de bouteilles remplit-on ?
    right: $36$
    wrong:
      - choice: $28$
        mistake: |
          Tu as retiré le quart du tonneau plein, et non le quart du reste.
      - choice: $27$
        mistake: |
          C'est le nombre de litres. Une bouteille contient moins d'un litre.
      - choice: $48$
        mistake: |
          Tu as oublié la seconde vente.
    explanation: |
      Il reste $60 \times \frac{3}{5} \times \frac{3}{4} = 27$ L. On remplit $27 \div \frac{3}{4} = 36$ bouteilles.
    check: \frac{60 \times (1 - \frac{2}{5}) \times (1 - \frac{1}{4})}{0,75}
