minutes:
  draw: { n: [8, 12, 15, 16, 18, 20, 24, 36, 40, 42, 45, 50, 54] }
  let:
    g: gcd(n, 60)
    k: 'g % 2 ? 3 : 2'
  prompt: |
    Un trajet dure <<n>> minutes. Quelle fraction d'une heure cela représente-t-il ? Simplifie-la le plus possible.
  right: $<<frac(n, 60)>>$
  wrong:
    - choice: $<<frac(n, 100)>>$
      mistake: |
        Tu as compté 100 minutes dans une heure.
    - choice: $\frac{<<k * n / g>>}{<<k * 60 / g>>}$
      mistake: |
        Tu as arrêté de simplifier trop tôt. La valeur est juste, mais on peut encore simplifier par <<k>>.
    - choice: $<<frac(60, n)>>$
      mistake: |
        Tu as divisé à l'envers : <<n>> minutes font moins d'une heure.
    - choice: $<<frac(60 - n, 60)>>$
      mistake: |
        C'est la fraction qui manque pour faire une heure.
  explanation: |
    Une heure dure 60 minutes, et $\frac{<<n>>}{<<60>>} = \frac{<<n / g>> \times <<g>>}{<<60 / g>> \times <<g>>} = <<frac(n, 60)>>$.
  check:
    value: \frac{<<n>>}{60}
    form: irreducible
batteries:
  cases:
    - { i: 0 }
    - { i: 1 }
    - { i: 2 }
    - { i: 3 }
  draw: { a: 9..23, b: 7..19 by 2, c: 4..9, d: 35..92, s: [1, -1] }
  let:
    v: '[4 * a, 5 * b, 10 * c, d]'
    shown: '[''$'' + frac(a, 25) + ''$'', ''$'' + frac(b, 20) + ''$'', ''$'' + tex(c / 10) + ''$'', d + '' %'']'
  where: 'distinct(...v) && max(...v) - min(...v) < 13 && v[i] == (s > 0 ? max(...v) : min(...v)) && a % 5 > 0 && b % 5 > 0'
  prompt: |
    Quatre appareils affichent la part de batterie qui leur reste. Lequel est le <<s > 0 ? 'plus' : 'moins'>> chargé ?
  right: <<shown[i]>>
  wrong:
    - choice: <<shown[3]>>
      when: i != 3
      mistake: |
        Tu as sans doute comparé <<d>> aux autres nombres sans les convertir en centièmes.
    - choice: <<shown[2]>>
      when: i != 2
      mistake: |
        Ce nombre ne se compare pas tel quel à un pourcentage : il vaut <<10 * c>> %.
    - choice: <<shown[1]>>
      when: i != 1
      mistake: |
        Le numérateur seul ne suffit pas. En multipliant par 5 en haut et en bas, on trouve <<5 * b>> %.
    - choice: <<shown[0]>>
      when: i != 0
      mistake: |
        Il fallait convertir avant de choisir. En multipliant par 4 en haut et en bas, on trouve <<4 * a>> %.
  explanation: |
    $\frac{<<a>>}{<<25>>} = <<4 * a>>\%$, $\frac{<<b>>}{<<20>>} = <<5 * b>>\%$ et $<<c / 10>> = <<10 * c>>\%$. Avec <<d>> %, cela fait quatre pourcentages, dont le plus <<s > 0 ? 'grand' : 'petit'>> est <<v[i]>> %.
  check:
    test: <<s>> \times X = \max(<<s>> \times \frac{<<a>>}{25} ; <<s>> \times \frac{<<b>>}{20} ; <<s>> \times \frac{<<c>>}{10} ; <<s>> \times \frac{<<d>>}{100})
somme-simplifiee:
  draw: { a: 1..9, b: [4, 6, 10, 12, 14], c: 1..8, d: [6, 10, 14, 15, 20, 21] }
  let:
    m: lcm(b, d)
    u: m / b
    v: m / d
    t: a * u + c * v
  where: b < d && m > d && m <= 60 && a < b && c < d && gcd(a, b) * gcd(c, d) == 1 && gcd(t, m) > 1
  prompt: |
    Calcule $\frac{<<a>>}{<<b>>} + \frac{<<c>>}{<<d>>}$ et simplifie le plus possible.
  right: $<<frac(t, m)>>$
  wrong:
    - choice: $<<frac(a + c, b + d)>>$
      mistake: |
        Tu as additionné les numérateurs entre eux et les dénominateurs entre eux.
    - choice: $<<frac(a + c, m)>>$
      mistake: |
        Tu as mis <<m>> au dénominateur sans transformer les numérateurs.
    - choice: $<<frac(a * v + c * u, m)>>$
      mistake: |
        Tu as échangé les facteurs : <<a>> doit être multiplié par <<u>>, et <<c>> par <<v>>.
    - choice: $\frac{<<t>>}{<<m>>}$
      mistake: |
        La somme est juste, mais tu as oublié de simplifier par <<gcd(t, m)>>.
  explanation: |
    $\frac{<<a * u>>}{<<m>>} + \frac{<<c * v>>}{<<m>>} = \frac{<<t>>}{<<m>>} = <<frac(t, m)>>$.
  check:
    value: \frac{<<a>>}{<<b>>} + \frac{<<c>>}{<<d>>}
    form: irreducible
parentheses:
  draw: { n: 2..4, a: 2..7, b: 2..6, d: 3..9 }
  let:
    m: lcm(b, d)
    u: a * m / b
    v: m / d
    t: u - v
  where: m > max(b, d) && m <= 24 && gcd(a, b) == 1 && t > 0 && u + v < n * m
  prompt: |
    Combien vaut $<<n>> - \left(\frac{<<a>>}{<<b>>} - \frac{<<1>>}{<<d>>}\right)$ ?
  right: $\frac{<<n * m - t>>}{<<m>>}$
  wrong:
    - choice: $\frac{<<n * m - u - v>>}{<<m>>}$
      mistake: |
        Tu as calculé de gauche à droite, sans les parenthèses.
    - choice: $\frac{<<t>>}{<<m>>}$
      mistake: |
        C'est la valeur de la parenthèse. Il reste à la retirer de <<n>>.
    - choice: $\frac{<<n * m - a + 1>>}{<<m>>}$
      mistake: |
        Dans la parenthèse, tu as mis <<m>> au dénominateur sans changer les numérateurs.
    - choice: $\frac{<<n * m + t>>}{<<m>>}$
      mistake: |
        Tu as ajouté la parenthèse, au lieu de la retirer.
    - choice: $\frac{<<m - t>>}{<<m>>}$
      when: m > t
      mistake: |
        Tu as remplacé <<n>> par $\frac{<<m>>}{<<m>>}$, qui ne fait qu'une unité.
  explanation: |
    La parenthèse vaut $\frac{<<u>>}{<<m>>} - \frac{<<v>>}{<<m>>} = \frac{<<t>>}{<<m>>}$. Puis $\frac{<<n * m>>}{<<m>>} - \frac{<<t>>}{<<m>>} = \frac{<<n * m - t>>}{<<m>>}$.
  check: <<n>> - (\frac{<<a>>}{<<b>>} - \frac{<<1>>}{<<d>>})
entre-deux:
  draw: { m: [16, 32], t: 5..27 by 2 }
  let:
    lo: frac(t - 1, m)
    hi: frac(t + 1, m)
  where: t + 2 < m && abs(2 * t - m) > 2
  prompt: |
    Un bricoleur cherche une mèche plus grosse que $<<lo>>$ de pouce, mais plus fine que $<<hi>>$ de pouce. Quel diamètre, en pouces, convient ?
  right: $\frac{<<t>>}{<<m>>}$
  wrong:
    - choice: $\frac{<<t - 2>>}{<<m>>}$
      mistake: |
        Tu n'as vérifié que la seconde condition. Comme $<<lo>> = \frac{<<t - 1>>}{<<m>>}$, elle est trop fine.
    - choice: $\frac{<<t + 2>>}{<<m>>}$
      mistake: |
        Tu n'as vérifié que la première condition. Comme $<<hi>> = \frac{<<t + 1>>}{<<m>>}$, elle est trop grosse.
    - choice: $\frac{<<t>>}{<<m / 2>>}$
      mistake: |
        Tu as additionné les deux diamètres : cette mèche est plus grosse que chacun d'eux.
  explanation: |
    $<<lo>> = \frac{<<t - 1>>}{<<m>>}$ et $<<hi>> = \frac{<<t + 1>>}{<<m>>}$. Entre les deux se trouve $\frac{<<t>>}{<<m>>}$.
  check:
    test: <<lo>> < X \land X < <<hi>>
perimetre:
  cases:
    - { a: 5, b: 6, c: 3, d: 4 }
    - { a: 4, b: 5, c: 1, d: 2 }
  let:
    m: lcm(b, d)
    u: a * m / b
    v: c * m / d
  drawing: rectangles
  right: $<<frac(2 * (u + v), m)>>$
  wrong:
    - choice: $<<frac(u + v, m)>>$
      mistake: |
        Tu n'as compté qu'une longueur et une largeur.
    - choice: $\frac{<<2 * (a + c)>>}{<<2 * (b + d)>>}$
      mistake: |
        Tu as additionné les quatre numérateurs et les quatre dénominateurs.
    - choice: $\frac{<<2 * (a + c)>>}{<<m>>}$
      mistake: |
        Tu as mis <<m>> au dénominateur sans changer les numérateurs.
    - choice: $<<frac(4 * a, b)>>$
      mistake: |
        Tu as compté quatre fois la longueur, comme pour un carré.
  explanation: |
    Les côtés mesurent $\frac{<<u>>}{<<m>>}$ m et $\frac{<<v>>}{<<m>>}$ m. Le tour mesure $\frac{<<u>> + <<v>> + <<u>> + <<v>>}{<<m>>} = \frac{<<2 * (u + v)>>}{<<m>>} = <<frac(2 * (u + v), m)>>$ m.
  check: 2 \times (\frac{<<a>>}{<<b>>} + \frac{<<c>>}{<<d>>})
terme-manquant:
  draw: { a: 2..5, b: 5..12, c: 2..9, d: 3..10 }
  let:
    m: lcm(b, d)
    u: a * m / b
    v: c * m / d
  where: c < d && c > a && v > u && m > max(b, d) && m <= 36 && gcd(a, b) * gcd(c, d) * gcd(abs(v - u), m) == 1
  prompt: |
    Un réservoir est rempli aux $\frac{<<a>>}{<<b>>}$. Après la pluie, il est rempli aux $\frac{<<c>>}{<<d>>}$. Quelle fraction du réservoir la pluie a-t-elle apportée ?
  right: $\frac{<<v - u>>}{<<m>>}$
  wrong:
    - choice: $\frac{<<u + v>>}{<<m>>}$
      mistake: |
        Tu as additionné les deux niveaux, alors qu'on cherche leur écart.
    - choice: $\frac{<<c - a>>}{<<m>>}$
      mistake: |
        Tu as soustrait les numérateurs sans les transformer.
    - choice: $\frac{<<m - u>>}{<<m>>}$
      mistake: |
        C'est la partie qui était vide avant la pluie, mais le réservoir n'est pas plein.
    - choice: $\frac{<<m - v>>}{<<m>>}$
      mistake: |
        C'est la partie encore vide après la pluie.
  explanation: |
    $\frac{<<c>>}{<<d>>} - \frac{<<a>>}{<<b>>} = \frac{<<v>>}{<<m>>} - \frac{<<u>>}{<<m>>} = \frac{<<v - u>>}{<<m>>}$.
  check:
    solve: \frac{<<a>>}{<<b>>} + x = \frac{<<c>>}{<<d>>}
election:
  draw: { p: 15..55 by 5, a: 1..3, b: [4, 5, 10], n: [40, 60, 80, 120, 160, 200, 240, 300] }
  let:
    q: 100 * a / b
    t: 100 - p - q
  where: gcd(a, b) == 1 && [10, 20, 25, 30, 40].includes(t)
  prompt: |
    Lors d'une élection à trois candidats, Inès obtient <<p>> % des voix et Marius $\frac{<<a>>}{<<b>>}$ des voix. Les <<n>> votants ont tous choisi un candidat. Combien de voix le troisième obtient-il ?
  right: $<<n * t / 100>>$
  wrong:
    - choice: $<<n * (p + q) / 100>>$
      mistake: |
        C'est le total des voix d'Inès et de Marius.
    - choice: $<<t>>$
      mistake: |
        C'est son pourcentage, pas son nombre de voix.
    - choice: $<<n * q / 100>>$
      mistake: |
        C'est le nombre de voix de Marius.
    - choice: $<<n * p / 100>>$
      mistake: |
        Tu as calculé les voix d'Inès.
  explanation: |
    Comme $\frac{<<a>>}{<<b>>} = <<q>>\%$, il reste <<t>> % des voix : $<<n>> \times <<t / 100>> = <<n * t / 100>>$.
  check: <<n>> \times (1 - \frac{<<p>>}{100} - \frac{<<a>>}{<<b>>})
triathlon:
  cases:
    - { m: 20, a: 7, b: 10, k: 4 }
    - { m: 30, a: 4, b: 5, k: 6 }
    - { m: 12, a: 2, b: 3, k: 4 }
    - { m: 15, a: 3, b: 5, k: 3 }
    - { m: 12, a: 3, b: 4, k: 6 }
  draw: { r: 2..10 }
  let:
    u: a * m / b
  where: k * r / m <= 2
  prompt: |
    Dans un triathlon, la natation représente $\frac{<<1>>}{<<m>>}$ de la distance, et le vélo $\frac{<<a>>}{<<b>>}$. Il reste <<r>> km à courir. Quelle est la distance totale ?
  right: <<k * r>> km
  wrong:
    - choice: <<(k - 1) * r>> km
      mistake: |
        C'est la distance de la natation et du vélo, sans la course.
    - choice: <<r * k / (k - 1)>> km
      when: whole(r * k / (k - 1), 1)
      mistake: |
        Tu as fait correspondre les <<r>> km à la part de la natation et du vélo.
    - choice: <<r * b / (b - a)>> km
      when: whole(r * b / (b - a), 1)
      mistake: |
        Tu as oublié la natation, et pris les <<r>> km pour $\frac{<<b - a>>}{<<b>>}$ du parcours.
    - choice: <<r / k>> km
      when: whole(r / k, 2)
      mistake: |
        Tu as pris $\frac{<<1>>}{<<k>>}$ de <<r>> km, alors que ces <<r>> km sont $\frac{<<1>>}{<<k>>}$ du total.
    - choice: <<r * m>> km
      mistake: |
        Tu as pris les <<r>> km pour $\frac{<<1>>}{<<m>>}$ du parcours. Ils en font $\frac{<<m - u - 1>>}{<<m>>}$.
  explanation: |
    Natation et vélo font $\frac{<<1>>}{<<m>>} + \frac{<<u>>}{<<m>>} = \frac{<<u + 1>>}{<<m>>}$ du parcours. La course en fait $\frac{<<m - u - 1>>}{<<m>>} = \frac{<<1>>}{<<k>>}$. Le total est $<<k>> \times <<r>> = <<k * r>>$ km.
  check:
    solve: \frac{x}{<<m>>} + \frac{<<a>>x}{<<b>>} + <<r>> = x
deux-peintres:
  draw: { a: 3..8, b: 5..15, h: 2..3 }
  let:
    m: lcm(a, b)
    t: m / a + m / b
    r: m - h * t
  where: a < b && m > b && m <= 30 && r > 0
  prompt: |
    En une heure, Sofia peint $\frac{<<1>>}{<<a>>}$ d'un mur, et Lise $\frac{<<1>>}{<<b>>}$ du même mur. Elles travaillent ensemble pendant <<h>> heures. Quelle fraction du mur reste-t-il à peindre ?
  right: $<<frac(r, m)>>$
  wrong:
    - choice: $<<frac(m - t, m)>>$
      mistake: |
        C'est ce qui reste au bout d'une heure seulement.
    - choice: $<<frac(h * t, m)>>$
      mistake: |
        C'est la partie déjà peinte.
    - choice: $<<frac(a + b - 2 * h, a + b)>>$
      mistake: |
        Tu as trouvé $\frac{<<2>>}{<<a + b>>}$ par heure, en additionnant les dénominateurs.
    - choice: $<<frac(t, m)>>$
      mistake: |
        C'est ce qu'elles peignent en une heure.
  explanation: |
    En une heure, elles peignent $\frac{<<m / a>>}{<<m>>} + \frac{<<m / b>>}{<<m>>} = \frac{<<t>>}{<<m>>}$ du mur, donc $\frac{<<h * t>>}{<<m>>}$ en <<h>> heures. Il reste $1 - \frac{<<h * t>>}{<<m>>} = <<frac(r, m)>>$.
  check: 1 - <<h>> \times (\frac{<<1>>}{<<a>>} + \frac{<<1>>}{<<b>>})
