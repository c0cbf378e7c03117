horloge-matin:
  draw: { h: [ 6, 7, 10 ], m: [ 40, 45, 50, 55 ] }
  where: abs(m / 5 - h - m / 60) > 1.5
  drawing: horloges
  right: <<clock(60 * h + m)>>
  wrong:
    - choice: <<clock(60 * h + 60 + m)>>
      mistake: |
        Tu as lu une heure de trop. La petite aiguille n'a pas encore atteint le <<h + 1>> : on lit le nombre qu'elle a dépassé.
    - choice: <<clock(60 * h + m / 5)>>
      mistake: |
        Tu as lu le <<m / 5>> comme <<m / 5>> minutes. La grande aiguille y indique <<m / 5>> fois 5 minutes.
    - choice: <<clock(12 * m + round(5 * h + m / 12, 0))>>
      mistake: |
        Tu as échangé les aiguilles : c'est la petite qui donne les heures.
    - choice: <<clock(60 * h + 120 - m)>>
      mistake: |
        Il est <<h + 1>> h moins <<60 - m>> minutes. Tu as ajouté ces minutes au lieu de les enlever.
  explanation: |
    La petite aiguille est entre le <<h>> et le <<h + 1>>. La grande est sur le <<m / 5>>, ce qui fait <<m>> minutes. Il est <<h>> h <<m>>.
siecles:
  - draw: { n: 2..3 }
    prompt: |
      Un olivier est âgé de <<n>> millénaires. Combien d'années cela fait-il ?
    right: <<1000 * n>> ans
    wrong:
      - choice: <<100 * n>> ans
        mistake: |
          Tu as compté <<n>> siècles. Un millénaire dure 1 000 ans.
      - choice: <<10 * n>> ans
        mistake: |
          Tu as compté <<n>> décennies. Un millénaire dure 1 000 ans.
      - choice: <<60 * n>> ans
        mistake: |
          Tu as multiplié par 60, comme pour des heures. Un millénaire dure 1 000 ans.
      - choice: <<1000000 * n>> ans
        mistake: |
          Tu as pensé à un million. Un millénaire dure mille ans.
    explanation: |
      Un millénaire dure 1 000 ans. L'olivier a donc <<1000 * n>> ans.
    check: <<n>> \times 1000
  - draw: { n: [ 6, 9, 12 ] }
    prompt: |
      Un olivier est âgé de <<100 * n>> ans. Combien de siècles cela fait-il ?
    right: <<n>> siècles
    wrong:
      - choice: <<10 * n>> siècles
        mistake: |
          Tu as compté les décennies. Un siècle dure 100 ans, et non 10.
      - choice: <<100 * n / 60>> siècles
        mistake: |
          Tu as divisé par 60, comme pour des minutes. Un siècle dure 100 ans.
      - choice: <<10000 * n>> siècles
        mistake: |
          Tu as multiplié par 100. Il faut chercher combien de fois il y a 100 ans.
    explanation: |
      Un siècle dure 100 ans, et $<<100 * n>> \div 100 = <<n>>$. L'olivier a <<n>> siècles.
    check: <<100 * n>> \div 100
heure-et-quart:
  cases:
    - { h: 1, q: 3, words: une heure trois quarts, hours: Une heure fait, part: trois quarts d'heure font }
    - { h: 2, q: 2, words: deux heures et demie, hours: Deux heures font, part: une demi-heure fait }
  prompt: |
    Un cours de danse dure <<words>>. Combien de minutes cela fait-il ?
  right: <<60 * h + 15 * q>> min
  wrong:
    - choice: <<60 * h + 25 * q>> min
      mistake: |
        Tu as partagé 100 min au lieu de 60 : <<part>> <<15 * q>> min, et non <<25 * q>>.
    - choice: <<100 * h + 15 * q>> min
      mistake: |
        Tu as compté 100 min par heure au lieu de 60.
    - choice: <<100 * h + 25 * q>> min
      mistake: |
        Tu as tout calculé avec des heures de 100 min. Une heure dure 60 min.
    - choice: <<60 * h + 15>> min
      mistake: |
        Tu n'as ajouté qu'un quart d'heure : <<part>> <<15 * q>> min.
  explanation: |
    <<hours>> <<60 * h>> minutes et <<part>> <<15 * q>> minutes. En tout, $<<60 * h>> + <<15 * q>> = <<60 * h + 15 * q>>$.
  check: (<<h>> + \frac{<<q>>}{4}) \times 60
chanson:
  draw: { m: [ 2, 4, 5 ], s: 15..55 by 10 }
  prompt: |
    Une chanson dure <<m>> minutes et <<s>> secondes. Quelle est sa durée en secondes ?
  right: <<60 * m + s>> s
  wrong:
    - choice: <<100 * m + s>> s
      mistake: |
        Tu as compté 100 secondes par minute, au lieu de 60.
    - choice: <<60 * m>> s
      mistake: |
        Tu as converti les <<m>> minutes, mais tu as oublié les <<s>> secondes.
    - choice: <<m + s>> s
      mistake: |
        Tu as ajouté <<m>> et <<s>> sans convertir les minutes en secondes.
  explanation: |
    <<m>> minutes font <<60 * m>> secondes, car $<<m>> \times 60 = <<60 * m>>$. Avec <<s>> secondes de plus, cela fait <<60 * m + s>> secondes.
  check: <<m>> \times 60 + <<s>>
film-minutes:
  cases:
    - { h: 1 }
    - { h: 2 }
  draw: { m: 12..58 }
  let:
    n: 60 * h + m
  where: n > 101 && n < 150 && n % 10 > 0
  prompt: |
    Un film dure <<n>> minutes. Quelle est sa durée en heures et minutes ?
  right: <<h>> h <<m>> min
  wrong:
    - choice: 1 h <<n - 100>> min
      mistake: |
        Tu as fait un paquet de 100 minutes. Une heure n'en contient que 60.
    - choice: 2 h <<n - 100>> min
      when: h == 2
      mistake: |
        Tu as enlevé 100 minutes pour les 2 heures. Elles en prennent 120.
    - choice: 2 h <<120 - n>> min
      when: h == 1
      mistake: |
        Tu as calculé ce qui manque pour faire 2 heures. Le film dure moins de 120 minutes.
    - choice: <<floor(n / 10)>> h <<n % 10>> min
      mistake: |
        Tu as fait des paquets de 10 minutes au lieu de 60.
    - choice: 1 h <<m>> min
      when: h == 2
      mistake: |
        Tu as enlevé deux fois 60 minutes, mais tu n'as compté qu'une heure.
  explanation: |
    <<h == 1 ? 'Une heure fait' : 'Deux heures font'>> <<60 * h>> minutes. On calcule $<<n>> - <<60 * h>> = <<m>>$. Le film dure <<h>> h <<m>> min.
  check:
    value: <<n>>
    unit: min
trajet-decimal:
  cases:
    - { f: 0.25, digits: 25, rank: centièmes, part: un quart }
    - { f: 0.2, digits: 2, rank: dixièmes, part: deux dixièmes }
  draw: { h: [ 2, 4, 5 ] }
  prompt: |
    Une traversée en bateau dure <<h + f>> heures. Combien cela fait-il d'heures et de minutes ?
  right: <<duration(60 * (h + f))>>
  wrong:
    - choice: <<duration(60 * h + digits)>>
      mistake: |
        Tu as lu la partie décimale comme des minutes. Or une heure entière en compte 60 : multiplie cette partie par 60.
    - choice: <<duration(60 * h + 20)>>
      when: digits == 2
      mistake: |
        Tu as compté 10 minutes par dixième d'heure, au lieu de 6.
    - choice: <<duration(60 * h + 4)>>
      when: digits == 25
      mistake: |
        Tu as reconnu un quart d'heure, mais il dure 15 minutes, et non 4.
    - choice: <<duration(100 * (h + f))>>
      mistake: |
        Tu as changé <<h + f>> h en <<100 * (h + f)>> min, comme si une heure durait 100 minutes.
  explanation: |
    Ce sont <<h>> heures et <<part>> d'heure. On prend <<part>> de 60 minutes : la traversée dure <<duration(60 * (h + f))>>.
  check:
    value: <<h + f>>
    unit: h
fin-entrainement:
  draw: { h: [ 9, 14, 15, 16 ], m: 35..55 by 5, d: 30..50 by 5 }
  let:
    t: 60 * h + m
  where: m + d > 65 && m != d
  prompt: |
    L'entraînement de Noam commence à <<h>> h <<m>> et dure 1 h <<d>> min. À quelle heure se termine-t-il ?
  right: <<clock(t + 60 + d)>>
  wrong:
    - choice: <<clock(t + d)>>
      mistake: |
        Il manque une heure : celle de la durée, ou celle que forment 60 minutes.
    - choice: <<clock(t - 60 - d)>>
      mistake: |
        Tu as reculé dans le temps. Pour trouver la fin, on ajoute la durée.
    - choice: <<clock(t + 60)>>
      mistake: |
        Tu as ajouté l'heure, mais pas les <<d>> minutes.
    - choice: <<clock(60 * h + 120 + d)>>
      mistake: |
        Après le bond jusqu'à <<h + 2>> h, tu as encore ajouté <<d>> minutes. Il n'en restait que <<m + d - 60>>.
  explanation: |
    Une heure plus tard, il est <<h + 1>> h <<m>>. Puis <<60 - m>> minutes mènent à <<h + 2>> h. Encore <<m + d - 60>> minutes, et il est <<clock(t + 60 + d)>>.
  check:
    value: <<h>> \times 60 + <<m>> + 60 + <<d>>
    unit: min
duree-visite:
  draw: { h: [ 9, 13, 14 ], m: [ 35, 40, 50 ], k: 2..3, e: [ 5, 15, 20 ] }
  let:
    v: 60 * k + e - m
  prompt: |
    Une classe entre au musée à <<h>> h <<m>> et en sort à <<clock(60 * (h + k) + e)>>. Combien de temps dure la visite ?
  right: <<duration(v)>>
  wrong:
    - choice: <<duration(60 * k + m - e)>>
      mistake: |
        Tu as calculé $<<h + k>> - <<h>>$ puis $<<m>> - <<e>>$ : la soustraction des minutes est à l'envers.
    - choice: <<duration(v + 60)>>
      mistake: |
        Tu as compté les heures depuis <<h>> h. Après le premier bond, il est déjà <<h + 1>> h.
    - choice: <<duration(60 * (k - 1) + m + e)>>
      mistake: |
        Tu as ajouté les minutes de l'heure d'entrée. De <<h>> h <<m>> à <<h + 1>> h, il y a <<60 - m>> minutes, et non <<m>>.
    - choice: <<duration(v - e)>>
      mistake: |
        Tu as compté jusqu'à <<h + k>> h, en oubliant les <<e>> dernières minutes.
  explanation: |
    Il y a <<60 - m>> minutes jusqu'à <<h + 1>> h, puis <<k == 2 ? 'une heure' : '2 heures'>>, puis <<e>> minutes. En tout, cela fait <<duration(v)>>.
  check:
    value: (<<h + k>> \times 60 + <<e>>) - (<<h>> \times 60 + <<m>>)
    unit: min
debut-concert:
  draw: { h: [ 17, 18, 21 ], m: [ 10, 20, 25 ], d: [ 35, 45, 50 ] }
  let:
    t: 60 * h + m
  prompt: |
    Un concert se termine à <<h>> h <<m>>. Il a duré 1 h <<d>> min. À quelle heure a-t-il commencé ?
  right: <<clock(t - 60 - d)>>
  wrong:
    - choice: <<clock(60 * (h - 1) + d - m)>>
      mistake: |
        Tu as calculé $<<d>> - <<m>>$ pour les minutes, alors qu'il faut enlever <<d>> minutes.
    - choice: <<clock(t + 60 + d)>>
      mistake: |
        Tu as ajouté la durée. Pour retrouver le début, il faut reculer.
    - choice: <<clock(t - d)>>
      mistake: |
        Tu as reculé de <<d>> minutes, mais il reste une heure à enlever.
    - choice: <<clock(t - 60 - d - m)>>
      mistake: |
        Après le bond jusqu'à <<h - 1>> h, tu as encore enlevé <<d>> minutes. Il n'en restait que <<d - m>>.
  explanation: |
    On recule d'une heure : <<h - 1>> h <<m>>. Puis de <<m>> minutes : <<h - 1>> h. Puis encore de <<d - m>> minutes : <<clock(t - 60 - d)>>.
  check:
    value: (<<h>> \times 60 + <<m>>) - (60 + <<d>>)
    unit: min
nuit-sommeil:
  draw: { h: [ 20, 22 ], m: [ 10, 15, 25, 35 ], k: 6..7, e: [ 30, 40, 45 ] }
  let:
    a: 1440 - 60 * h - m
    v: a + 60 * k + e
  where: e > m && v < 660 && e - m != 30
  prompt: |
    Lila s'endort à <<h>> h <<m>> et se réveille le lendemain à <<k>> h <<e>>. Combien de temps a-t-elle dormi ?
  right: <<duration(v)>>
  wrong:
    - choice: <<duration(1440 - v)>>
      mistake: |
        Tu as calculé la durée de <<k>> h <<e>> à <<h>> h <<m>> : c'est la journée, pas la nuit.
    - choice: <<duration(v + 60)>>
      mistake: |
        Tu as compté une heure de trop. De <<h>> h <<m>> à minuit, il y a <<duration(a)>>, et non <<duration(a + 60)>>.
    - choice: <<duration(v - 60)>>
      mistake: |
        Dans <<23 - h + k>> h <<60 - m + e>> min, tu as enlevé 60 minutes sans ajouter l'heure de retenue.
    - choice: <<duration(v + m)>>
      mistake: |
        Tu as compté à partir de <<h>> h. Lila s'endort <<m>> minutes plus tard.
  explanation: |
    Jusqu'à minuit, elle dort <<duration(a)>>. On ajoute <<k>> h <<e>> min : cela fait <<23 - h + k>> h <<60 - m + e>> min, soit <<duration(v)>>.
  check:
    value: ((24 + <<k>>) \times 60 + <<e>>) - (<<h>> \times 60 + <<m>>)
    unit: min
