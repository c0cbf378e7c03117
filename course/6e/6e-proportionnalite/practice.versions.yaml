cartes-fois-plus:
  - draw: { k: [ 4, 6 ], q: [ 5, 7, 8 ] }
    let:
      n: k * q
    prompt: |
      Jade a <<n>> cartes. Hugo en a <<k>> fois moins. Combien de cartes Hugo a-t-il ?
    right: <<q>> cartes
    wrong:
      - choice: <<n - k>> cartes
        mistake: |
          Tu as calculé « <<k>> de moins ». Avec « <<k>> fois moins », on divise.
      - choice: <<n * k>> cartes
        mistake: |
          Tu as multiplié, comme pour « fois plus ». Or Hugo a moins de cartes que Jade.
      - choice: <<n + k>> cartes
        mistake: |
          Tu as ajouté <<k>> : cela fait « <<k>> de plus », pas « <<k>> fois moins ».
    explanation: |
      Pour en avoir <<k>> fois moins, on divise par <<k>> : $<<n>> \div <<k>> = <<q>>$. Hugo a <<q>> cartes.
    check: <<n>> \div <<k>>
  - draw: { k: [ 4, 5 ], q: [ 3, 4 ] }
    let:
      n: k * q
    prompt: |
      Jade a <<n>> cartes. Hugo en a <<k>> fois plus. Combien de cartes Hugo a-t-il ?
    right: <<n * k>> cartes
    wrong:
      - choice: <<n + k>> cartes
        mistake: |
          Tu as calculé « <<k>> de plus ». Avec « <<k>> fois plus », on multiplie.
      - choice: <<q>> cartes
        mistake: |
          Tu as divisé, comme pour « fois moins ». Or Hugo a plus de cartes que Jade.
      - choice: <<n - k>> cartes
        mistake: |
          Tu as enlevé <<k>> : cela fait « <<k>> de moins », pas « <<k>> fois plus ».
    explanation: |
      Pour en avoir <<k>> fois plus, on multiplie par <<k>> : $<<n>> \times <<k>> = <<n * k>>$. Hugo a <<n * k>> cartes.
    check: <<n>> \times <<k>>
quelles-grandeurs:
  - right: Le côté d'un carré et son périmètre
    wrong:
      - choice: L'âge d'un enfant et sa taille
        mistake: |
          Les deux augmentent, mais à 12 ans on n'est pas deux fois plus grand qu'à 6 ans.
      - choice: Le nombre de pages d'un livre et son prix
        mistake: |
          Un gros livre coûte souvent plus cher, mais deux fois plus de pages ne doublent pas forcément le prix.
      - choice: L'heure de la journée et la température
        mistake: |
          Il fait souvent plus chaud à 14 h qu'à 7 h, mais la température ne double pas forcément.
    explanation: |
      Un carré a 4 côtés égaux. On multiplie toujours le côté par le même nombre, 4, pour obtenir le périmètre.
  - right: Le nombre de pièces de 2 € et leur valeur
    wrong:
      - choice: Le nombre d'œufs dans l'eau et leur durée de cuisson
        mistake: |
          Tu as pensé que deux fois plus d'œufs demandent deux fois plus de temps. Ils cuisent tous ensemble.
      - choice: Le nombre de peintres et la durée du chantier
        mistake: |
          Les deux sont liés, mais avec plus de peintres, le chantier dure moins longtemps.
      - choice: La durée des révisions et la note au contrôle
        mistake: |
          Réviser aide, mais réviser deux fois plus ne double pas forcément la note.
    explanation: |
      Chaque pièce vaut 2 €. On multiplie toujours le nombre de pièces par 2 pour obtenir leur valeur en euros.
oranges:
  draw: { n: [ 7, 8, 10 ], a: 3..4, k: [ 2, 3, 5 ] }
  where: n % a > 0 && k != a
  prompt: |
    Il faut <<n>> oranges pour remplir <<a>> verres de jus. Combien en faut-il pour remplir <<a * k>> verres ?
  right: <<n * k>> oranges
  wrong:
    - choice: <<n + a * k - a>> oranges
      mistake: |
        Tu as ajouté <<a * k - a>> oranges pour <<a * k - a>> verres de plus. Mais une orange ne suffit pas à remplir un verre.
    - choice: <<n * a * k>> oranges
      mistake: |
        Tu as compté <<n>> oranges par verre, alors qu'elles en remplissent <<a>>.
    - choice: <<n + k>> oranges
      mistake: |
        Il y a bien <<k>> fois plus de verres, mais tu as ajouté <<k>> au lieu de multiplier par <<k>>.
    - choice: <<k>> oranges
      mistake: |
        Tu as trouvé qu'il y a <<k>> fois plus de verres. Il reste à multiplier <<n>> par <<k>>.
  explanation: |
    <<a * k>> verres, c'est <<k>> fois plus que <<a>> verres. Il faut donc <<k>> fois plus d'oranges : $<<n>> \times <<k>> = <<n * k>>$.
  check: <<n>> \times \frac{<<a * k>>}{<<a>>}
riz:
  draw: { a: [ 2, 3, 5 ], k: [ 2, 3, 4 ], g: [ 60, 80 ] }
  let:
    m: a * k * g
  where: a != k
  prompt: |
    Une recette prévoit <<m>> g de riz pour <<a * k>> personnes. Quelle masse de riz faut-il pour <<a>> personnes ?
  right: <<a * g>> g
  wrong:
    - choice: <<m / a>> g
      mistake: |
        Tu as divisé par <<a>>. Or, pour passer de <<a * k>> personnes à <<a>>, on divise par <<k>>.
    - choice: <<m - a * k + a>> g
      mistake: |
        Tu as retiré <<a * k - a>> g pour <<a * k - a>> personnes de moins. Il faut chercher combien de fois moins il y a de personnes.
    - choice: <<m * k>> g
      mistake: |
        Tu as multiplié par <<k>>, alors qu'il y a moins de personnes à nourrir.
    - choice: <<g>> g
      mistake: |
        C'est la masse pour une seule personne. Il reste à la multiplier par <<a>>.
  explanation: |
    Il y a <<k>> fois moins de personnes, donc il faut <<k>> fois moins de riz : $<<m>> \div <<k>> = <<a * g>>$. Il en faut <<a * g>> g.
  check: \frac{<<m>>}{<<a * k>>} \times <<a>>
corde:
  - draw: { a: [ 4, 6 ], b: [ 10, 14 ], u: [ 2.5, 3.5 ] }
    let:
      p: a * u
      q: b * u
    prompt: |
      Une corde est vendue au mètre : <<a>> m coûtent <<p>> € et <<b>> m coûtent <<q>> €. Combien coûtent <<a + b>> m ?
    right: <<p + q>> €
    wrong:
      - choice: <<q + a>> €
        mistake: |
          Tu as ajouté <<a>> € pour <<a>> m de plus. Or ces <<a>> m coûtent <<p>> €.
      - choice: <<p * q>> €
        mistake: |
          Tu as multiplié les deux prix. Quand on réunit deux achats, on additionne leurs prix.
      - choice: <<p * (a + b)>> €
        mistake: |
          Tu as compté <<p>> € par mètre, mais c'est le prix de <<a>> m.
      - choice: <<q - p>> €
        mistake: |
          Tu as soustrait les prix : cela donne le prix de <<b - a>> m.
      - choice: <<p + b>> €
        mistake: |
          Tu as ajouté <<b>> € pour <<b>> m de plus. Or ces <<b>> m coûtent <<q>> €.
    explanation: |
      <<a + b>> m, c'est <<a>> m plus <<b>> m. On additionne les deux prix : $<<p>> + <<q>> = <<p + q>>$. La corde coûte <<p + q>> €.
    check: \frac{<<p>>}{<<a>>} \times <<a + b>>
  - draw: { a: [ 4, 6 ], b: [ 14, 20 ], u: [ 1.5, 2.5 ] }
    let:
      p: a * u
      q: b * u
    prompt: |
      Une corde est vendue au mètre : <<a>> m coûtent <<p>> € et <<b>> m coûtent <<q>> €. Combien coûtent <<b - a>> m ?
    right: <<q - p>> €
    wrong:
      - choice: <<q - a>> €
        mistake: |
          Tu as enlevé <<a>> € pour <<a>> m de moins. Or ces <<a>> m coûtent <<p>> €.
      - choice: <<p + q>> €
        mistake: |
          Tu as additionné les prix : cela donne le prix de <<a + b>> m.
      - choice: <<p * (b - a)>> €
        mistake: |
          Tu as compté <<p>> € par mètre, mais c'est le prix de <<a>> m.
    explanation: |
      <<b - a>> m, c'est <<b>> m moins <<a>> m. On soustrait les prix : $<<q>> - <<p>> = <<q - p>>$. La corde coûte <<q - p>> €.
    check: \frac{<<p>>}{<<a>>} \times <<b - a>>
ballons:
  draw: { a: 4..6, b: [ 3, 7, 9 ], u: [ 6, 8, 9 ] }
  where: gcd(a, b) == 1 && abs(a - b) > 1 && distinct(a, b, u)
  prompt: |
    <<a>> ballons identiques coûtent <<a * u>> €. Combien coûtent <<b>> de ces ballons, sans promotion ?
  right: <<b * u>> €
  wrong:
    - choice: <<a * u + b - a>> €
      mistake: |
        Tu as <<b > a ? 'ajouté' : 'enlevé'>> <<abs(b - a)>> € pour <<abs(b - a)>> ballons de <<b > a ? 'plus' : 'moins'>> : cherche plutôt le prix d'un ballon.
    - choice: <<a * u * b>> €
      mistake: |
        Tu as pris <<a * u>> € pour le prix d'un seul ballon.
    - choice: <<u>> €
      mistake: |
        C'est le prix d'un ballon. Il reste à le multiplier par <<b>>.
    - choice: <<u + b>> €
      mistake: |
        Un ballon coûte bien <<u>> €, mais tu as ajouté <<b>> au lieu de multiplier.
  explanation: |
    Un ballon coûte <<a * u>> divisé par <<a>>, soit <<u>> €. On multiplie par <<b>> : les ballons coûtent <<b * u>> €.
  check: \frac{<<a * u>>}{<<a>>} \times <<b>>
phare:
  draw: { across: [ 3, 4, 6 ], down: 2..3, side: [ 50, 300, 400 ] }
  let:
    n: across + down
  where: n != 7 && across != down
  prompt: |
    Sur ce plan, le côté d'un carreau représente <<side>> m. Quelle est la longueur réelle du chemin entre le port et le phare ?
  drawing: phares
  right: <<n * side>> m
  wrong:
    - choice: <<across * side>> m
      mistake: |
        Tu n'as compté que la partie horizontale du chemin. Il reste <<down>> côtés de carreau.
    - choice: <<n + side>> m
      mistake: |
        Tu as additionné <<n>> et <<side>>. Chacun des <<n>> côtés de carreau représente <<side>> m.
    - choice: <<n * side / 10>> m
      mistake: |
        Un zéro s'est perdu : tu as multiplié <<n>> par <<side / 10>> et non par <<side>>.
    - choice: <<(n + 1) * side>> m
      mistake: |
        Tu as compté les <<n + 1>> points du quadrillage sur le chemin, au lieu des côtés de carreau.
  explanation: |
    Le chemin suit <<n>> côtés de carreau, et chacun représente <<side>> m. On multiplie : il mesure <<n * side>> m.
  check: (<<across>> + <<down>>) \times <<side>>
manege:
  draw: { a: 3..4, p: [ 7, 9, 10 ], k: [ 2, 4, 5 ] }
  where: p % a > 0 && a != k
  prompt: |
    <<a>> tours de manège coûtent <<p>> €. Quel prix pour <<a * k>> tours serait proportionnel à ce tarif ?
  right: <<p * k>> €
  wrong:
    - choice: <<p + a * k - a>> €
      mistake: |
        Tu as ajouté autant d'euros que de tours. Cherche plutôt par combien le nombre de tours est multiplié.
    - choice: <<p * a * k>> €
      mistake: |
        Tu as fait payer <<p>> € chaque tour, alors que c'est le prix de <<a>> tours.
    - choice: <<p + k>> €
      mistake: |
        Tu as ajouté <<k>> €. Avec <<k>> fois plus de tours, le prix est multiplié par <<k>>.
  explanation: |
    S'il y a proportionnalité, <<k>> fois plus de tours coûtent <<k>> fois plus cher. Le prix serait de <<p * k>> €.
  check: <<p>> \times \frac{<<a * k>>}{<<a>>}
plan-couloir:
  - draw: { k: [ 3, 4 ], n: [ 6, 7, 9 ] }
    prompt: |
      Sur un plan, 1 cm représente <<k>> m. Un couloir mesure <<n * k>> m en réalité. Combien mesure-t-il sur le plan ?
    right: <<n>> cm
    wrong:
      - choice: <<n * k * k>> cm
        mistake: |
          Tu as multiplié par <<k>>, comme pour passer du plan à la réalité. Ici, on va dans l'autre sens.
      - choice: <<n * k - k + 1>> cm
        mistake: |
          Tu as enlevé <<k - 1>>, comme pour passer de <<k>> à 1. Avec une échelle, on multiplie ou on divise.
      - choice: <<n * k>> cm
        mistake: |
          Tu as gardé <<n * k>>, comme si 1 cm représentait 1 m. Ici, il représente <<k>> m.
    explanation: |
      On cherche combien de fois il y a <<k>> m dans <<n * k>> m : $<<n * k>> \div <<k>> = <<n>>$. Sur le plan, le couloir mesure <<n>> cm.
    check: <<n * k>> \div <<k>>
  - draw: { k: [ 3, 4 ], n: [ 12 ] }
    prompt: |
      Sur un plan, 1 cm représente <<k>> m. Un couloir y mesure <<n>> cm. Combien mesure-t-il en réalité ?
    right: <<n * k>> m
    wrong:
      - choice: <<n / k>> m
        mistake: |
          Tu as divisé par <<k>>, comme pour passer de la réalité au plan. Ici, on va dans l'autre sens.
      - choice: <<n + k - 1>> m
        mistake: |
          Tu as ajouté <<k - 1>>, comme pour passer de 1 à <<k>>. Avec une échelle, on multiplie ou on divise.
      - choice: <<n>> m
        mistake: |
          Tu as gardé <<n>>, comme si 1 cm représentait 1 m. Ici, il représente <<k>> m.
    explanation: |
      Chaque centimètre représente <<k>> m : $<<n>> \times <<k>> = <<n * k>>$. En réalité, le couloir mesure <<n * k>> m.
    check: <<n>> \times <<k>>
escargot:
  cases:
    - { minutes: 2, asked: 7 }
    - { minutes: 6, asked: 11 }
  draw: { u: [ 4.5, 5.5, 7.5 ] }
  let:
    length: minutes * u
  prompt: |
    Un escargot parcourt <<length>> cm en <<minutes>> minutes. À la même allure, quelle distance parcourt-il en <<asked>> minutes ?
  drawing: escargots
  right: <<asked * u>> cm
  wrong:
    - choice: <<length + asked - minutes>> cm
      mistake: |
        Tu as ajouté <<asked - minutes>> aux deux grandeurs. En une minute, l'escargot avance de bien plus d'un centimètre.
    - choice: <<length * asked>> cm
      mistake: |
        Tu as compté <<length>> cm par minute. C'est la distance parcourue en <<minutes>> minutes.
    - choice: <<floor(u) * asked>> cm
      mistake: |
        Tu as arrêté la division de <<length>> par <<minutes>> à <<floor(u)>>. Il faut la poursuivre après la virgule.
    - choice: <<u>> cm
      mistake: |
        C'est la distance parcourue en une minute. Il reste à la multiplier par <<asked>>.
  explanation: |
    En une minute, il parcourt <<length>> divisé par <<minutes>>, soit <<u>> cm. En <<asked>> minutes, il parcourt <<asked>> fois plus, soit <<asked * u>> cm.
  check: \frac{<<length>>}{<<minutes>>} \times <<asked>>
