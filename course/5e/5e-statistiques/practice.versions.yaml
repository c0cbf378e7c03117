effectif-valeur:
  draw: { v: 2..6, a: 1..6, b: 1..6, c: 1..6, d: 1..6, e: 1..6, f: 1..6, g: 1..6, h: 1..6, i: 1..6, j: 1..6, size: 8..10 }
  let:
    rolls: '[a, b, c, d, e, f, g, h, i, j].slice(0, size)'
    n: rolls.filter((roll) => roll == v).length
  where: n > 1 && n < 6
  prompt: |
    Un dé a donné : <<list(rolls)>>. Quel est l'effectif de la valeur <<v>> ?
  right: $<<n>>$
  wrong:
    - choice: $<<v>>$
      mistake: |
        C'est la valeur. Son effectif est le nombre de fois où elle sort.
    - choice: $<<size>>$
      mistake: |
        C'est l'effectif total.
    - choice: $<<n * v>>$
      mistake: |
        Tu as additionné les <<v>>, au lieu de les compter.
    - choice: $<<n / size>>$
      when: whole(n / size, 2)
      mistake: |
        Tu as divisé par le nombre de lancers : c'est la fréquence.
  explanation: |
    On compte les <<v>> dans la liste : cette valeur est sortie <<n>> fois.
  check:
    python: print(<<rolls>>.count(<<v>>))
total:
  draw: { age: 10..15, a: 2..12, b: 5..19, c: 2..14 }
  where: b > a && b > c && b != age + 1
  prompt: |
    Voici l'âge des membres d'une troupe de théâtre. Combien compte-t-elle de membres ?
    | Âge | <<age>> | <<age + 1>> | <<age + 2>> |
    | Effectif | <<a>> | <<b>> | <<c>> |
  right: $<<a + b + c>>$
  wrong:
    - choice: $<<3 * age + 3>>$
      mistake: |
        Tu as additionné les âges. Les personnes se comptent dans la ligne des effectifs.
    - choice: $3$
      mistake: |
        C'est le nombre d'âges différents.
    - choice: $<<b>>$
      mistake: |
        Tu as pris le plus grand effectif : ce sont seulement les membres de <<age + 1>> ans.
    - choice: $<<3 * age + 3 + a + b + c>>$
      mistake: |
        Tu as additionné les deux lignes, âges compris.
  explanation: |
    On additionne les effectifs : $<<a>> + <<b>> + <<c>> = <<a + b + c>>$.
  check: <<a>> + <<b>> + <<c>>
au-moins:
  cases:
    - { counts: [4, 6, 8, 4, 2], bound: au moins, k: 2, from: 2, to: 5 }
    - { counts: [2, 6, 4, 10, 4], bound: au plus, k: 2, from: 0, to: 3 }
  let:
    kept: counts.slice(from, to)
  prompt: |
    Le diagramme donne le nombre de paniers réussis par chaque élève. Combien d'élèves en ont réussi <<bound>> <<k>> ?
  drawing: series-de-paniers
  right: $<<sum(kept)>>$
  wrong:
    - choice: $<<sum(kept) - counts[k]>>$
      mistake: |
        Tu as oublié ceux qui en ont réussi exactement <<k>> : « <<bound>> <<k>> » les comprend.
    - choice: $<<counts[k]>>$
      mistake: |
        Tu n'as compté que ceux qui en ont réussi exactement <<k>>.
    - choice: $<<sum(kept) / 2>>$
      mistake: |
        Tu as compté une unité par graduation. Chacune vaut 2 élèves.
    - choice: $<<sum(counts) - sum(kept) + counts[k]>>$
      mistake: |
        Tu as confondu « au moins » et « au plus ».
  explanation: |
    On additionne les effectifs des valeurs <<from>> à <<to - 1>> : $<<list(kept, ' + ')>> = <<sum(kept)>>$.
  check:
    python: print(sum(<<counts>>[<<from>>:<<to>>]))
frequence-gauchers:
  draw: { a: 2..12, total: [10, 20, 25, 40, 50] }
  let:
    b: total - a
  where: a / total <= 0.4
  prompt: |
    Dans un groupe, il y a <<a>> gauchers et <<b>> droitiers. Quelle est la fréquence des gauchers ?
  right: $<<a / total>>$
  wrong:
    - choice: $<<a>>$
      mistake: |
        C'est leur effectif. Une fréquence ne dépasse pas 1.
    - choice: $<<decimalOrFrac(a, b)>>$
      mistake: |
        Tu as divisé par le nombre de droitiers, au lieu de l'effectif total.
    - choice: $<<a / 100>>$
      mistake: |
        Tu as divisé par 100, mais le groupe compte <<total>> personnes.
    - choice: $<<b / total>>$
      mistake: |
        C'est la fréquence des droitiers.
  explanation: |
    Le groupe compte <<total>> personnes, et $\frac{<<a>>}{<<total>>} = <<a / total>>$.
  check: \frac{<<a>>}{<<a>> + <<b>>}
frequence-manquante:
  draw: { a: 0.1..0.4 by 0.1, b: 0.12..0.38 by 0.01, c: 0.1..0.3 by 0.1 }
  let:
    known: a + b + c
    slip: a / 10 + b + c / 10
  where: '!whole(b, 1) && known < 0.95 && known > 0.5'
  prompt: |
    Dans un parking, les fréquences des voitures blanches, grises et noires sont, dans l'ordre : <<a>> ; <<b>> ; <<c>>. Quelle est la fréquence des autres couleurs ?
  right: $<<1 - known>>$
  wrong:
    - choice: $<<known>>$
      mistake: |
        C'est la somme des trois fréquences connues.
    - choice: $<<1 - slip>>$
      mistake: |
        Tu as additionné <<10 * a>>, <<100 * b>> et <<10 * c>> sans aligner les virgules, et trouvé <<slip>>.
    - choice: $<<1 - a - b>>$
      mistake: |
        Tu as oublié de retirer l'une des trois fréquences.
    - choice: $0,25$
      mistake: |
        Tu as partagé en quatre parts égales, sans utiliser les fréquences données.
  explanation: |
    La somme des fréquences vaut 1, donc il reste $1 - <<known>> = <<1 - known>>$.
  check:
    solve: <<a>> + <<b>> + <<c>> + x = 1
quel-diagramme:
  - prompt: |
      Un club répartit son budget entre quatre dépenses. Quelle représentation montre le mieux la part de chacune dans le total ?
    right: Un disque partagé en secteurs
    wrong:
      - choice: Des points reliés, un par dépense
        mistake: |
          Tu as choisi le graphique d'une évolution, mais ces dépenses ne se suivent pas dans le temps.
      - choice: Une barre pour la moyenne
        mistake: |
          Tu as résumé les quatre dépenses par un seul nombre : leurs parts disparaissent.
      - choice: La courbe du budget, mois après mois
        mistake: |
          Tu as choisi de suivre le total dans le temps, sans montrer comment il se partage.
    explanation: |
      Un diagramme circulaire montre les parts d'un tout : le disque est le budget, et chaque secteur une dépense.
  - prompt: |
      On connaît la vitesse de pointe de cinq animaux. Quelle représentation permet le mieux de les comparer ?
    right: Un diagramme à cinq barres
    wrong:
      - choice: Un disque à cinq secteurs
        mistake: |
          Tu as traité ces vitesses comme les parts d'un tout, mais leur somme n'a pas de sens.
      - choice: Une courbe reliant cinq points
        mistake: |
          Tu as choisi le graphique d'une évolution. Entre deux animaux, il n'y a rien à lire.
      - choice: Une barre pour la moyenne
        mistake: |
          Tu as résumé les cinq vitesses par un nombre : on ne peut plus les comparer.
    explanation: |
      Avec une barre par animal, il suffit de comparer les hauteurs pour classer les vitesses.
angle-vingt:
  draw: { p: [5, 10, 15, 25, 30, 35, 40, 45, 60, 70, 75, 80, 90] }
  prompt: |
    Dans un diagramme circulaire, quel est l'angle d'un secteur qui représente <<p>> % du total ?
  right: <<3.6 * p>>°
  wrong:
    - choice: <<p>>°
      mistake: |
        Tu as recopié le pourcentage. Le disque entier mesure 360°, et non 100°.
    - choice: <<360 / p>>°
      when: whole(360 / p, 1) && p != 10
      mistake: |
        Tu as divisé 360 par <<p>>, au lieu d'en prendre <<p>> centièmes.
    - choice: <<1.8 * p>>°
      mistake: |
        Tu as pris <<p>> % de 180°, qui n'est qu'un demi-disque.
    - choice: <<360 - 3.6 * p>>°
      mistake: |
        C'est l'angle du reste du disque.
  explanation: |
    On prend <<p>> % du tour complet : $360 \times <<p / 100>> = <<3.6 * p>>$.
  check: 360 \times \frac{<<p>>}{100}
moyenne-simple:
  draw: { a: 3..19, b: 3..19, c: 3..19 }
  let:
    s: a + b + c
  where: distinct(a, b, c) && s % 3 == 0
  prompt: |
    Quelle est la moyenne de <<a>>, de <<b>> et de <<c>> ?
  right: $<<s / 3>>$
  wrong:
    - choice: $<<s>>$
      mistake: |
        C'est la somme. Il reste à la partager.
    - choice: $<<s / 2>>$
      mistake: |
        Tu as divisé par 2, mais il y a trois valeurs.
    - choice: $<<(min(a, b, c) + max(a, b, c)) / 2>>$
      mistake: |
        Tu as pris le milieu entre la plus petite et la plus grande valeur, en oubliant <<median([a, b, c])>>.
    - choice: $<<median([a, b, c])>>$
      mistake: |
        Tu as choisi la valeur située entre les deux autres, sans calculer.
  explanation: |
    $(<<a>> + <<b>> + <<c>>) \div 3 = <<s>> \div 3 = <<s / 3>>$.
  check: \mean(<<a>> ; <<b>> ; <<c>>)
peche:
  draw: { a: 2..18, b: 2..18, c: 2..18 }
  let:
    s: a + b + c
  where: distinct(a, b, c) && (s % 6 == 0 || s % 15 == 0)
  prompt: |
    En cinq sorties, un pêcheur a pris <<a>>, 0, <<b>>, 0 et <<c>> poissons. Quelle est sa moyenne par sortie ?
  right: $<<s / 5>>$
  wrong:
    - choice: $<<s / 3>>$
      mistake: |
        Tu as divisé par 3, en oubliant les deux sorties sans poisson.
    - choice: $<<s / 4>>$
      mistake: |
        Tu n'as compté qu'un seul des deux zéros.
    - choice: $<<a + b + c / 5>>$
      mistake: |
        Tu as oublié les parenthèses : seul le dernier nombre a été divisé par 5.
    - choice: $<<b>>$
      mistake: |
        Tu as pris le nombre écrit au milieu de la liste.
  explanation: |
    Il a pris <<s>> poissons en 5 sorties : $<<s>> \div 5 = <<s / 5>>$.
  check: \mean(<<a>> ; 0 ; <<b>> ; 0 ; <<c>>)
lire-secteur:
  cases:
    - { total: 40, angles: [135, 108, 45, 72], a: 45 }
    - { total: 90, angles: [120, 100, 80, 60], a: 80 }
  let:
    n: total * a / 360
  prompt: |
    Ce diagramme représente le sport préféré de <<total>> élèves. Combien préfèrent la natation ?
  drawing: sports-preferes
  right: $<<n>>$
  wrong:
    - choice: $<<total * a / 100>>$
      mistake: |
        Tu as lu <<a>>° comme <<a>> %.
    - choice: $<<360 / total>>$
      mistake: |
        C'est le nombre de degrés pour un élève. Il reste à diviser <<a>> par ce nombre.
    - choice: $<<2 * n>>$
      mistake: |
        Tu as comparé <<a>>° à un demi-disque, au lieu du disque entier.
    - choice: $<<a>>$
      mistake: |
        Tu as recopié l'angle du secteur.
  explanation: |
    Un élève correspond à $360 \div <<total>> = <<360 / total>>$ degrés. Le secteur de <<a>>° représente $<<a>> \div <<360 / total>> = <<n>>$ élèves.
  check: <<total>> \times \frac{<<a>>}{360}
