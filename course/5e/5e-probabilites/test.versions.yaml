certain:
  - prompt: |
      Un sac contient cinq jetons, marqués 5, 10, 20, 35 et 40. On en tire un au hasard. Quel évènement est impossible ?
    right: Obtenir un multiple de 3
    wrong:
      - choice: Obtenir un multiple de 7
        mistake: |
          Tu as oublié le jeton 35, qui est dans la table de 7.
      - choice: Obtenir un multiple de 5
        mistake: |
          Tous les jetons conviennent : cet évènement est certain.
      - choice: Obtenir moins de 10
        mistake: |
          C'est peu probable, mais le jeton 5 le réalise.
    explanation: |
      Aucun des cinq nombres n'est dans la table de 3 : aucune issue ne réalise cet évènement.
  - prompt: |
      Un sac contient cinq jetons, marqués 14, 16, 21, 28 et 42. On en tire un au hasard. Quel évènement est certain ?
    right: Obtenir un nombre à deux chiffres
    wrong:
      - choice: Obtenir un multiple de 7
        mistake: |
          C'est très probable, mais le jeton 16 ne le réalise pas.
      - choice: Obtenir un nombre pair
        mistake: |
          Tu as oublié le jeton 21, qui est impair.
      - choice: Obtenir un multiple de 5
        mistake: |
          Aucun jeton ne convient : cet évènement est impossible.
    explanation: |
      Les cinq nombres ont deux chiffres : toutes les issues réalisent cet évènement.
  - prompt: |
      Un sac contient cinq jetons, marqués 9, 15, 21, 27 et 33. On en tire un au hasard. Quel évènement n'est ni certain ni impossible ?
    right: Obtenir un multiple de 9
    wrong:
      - choice: Obtenir un multiple de 3
        mistake: |
          Les cinq nombres sont dans la table de 3 : cet évènement est certain.
      - choice: Obtenir un nombre impair
        mistake: |
          Ce n'est pas une chance sur deux : ici, tous les jetons sont impairs.
      - choice: Obtenir un nombre pair
        mistake: |
          Aucun jeton ne convient : cet évènement est impossible.
    explanation: |
      Les jetons 9 et 27 réalisent cet évènement, mais pas les trois autres.
diviseur-douze:
  - draw: { n: [6, 8, 9, 10, 14, 15, 16, 18, 20] }
    let:
      t: divisors(n).length
    prompt: |
      On lance un dé équilibré à vingt faces, numérotées de 1 à 20. Quelle est la probabilité d'obtenir un diviseur de <<n>> ?
    right: <<5 * t>> %
    wrong:
      - choice: <<5 * floor(20 / n)>> %
        mistake: |
          Tu as cherché les multiples de <<n>>.
      - choice: <<5 * (t - 2)>> %
        mistake: |
          Tu as oublié 1 et <<n>>, qui divisent <<n>>.
      - choice: <<5 * n>> %
        mistake: |
          Tu as compté tous les nombres jusqu'à <<n>>.
      - choice: <<t>> %
        mistake: |
          Tu as pris le nombre d'issues pour un pourcentage. Il y a <<t>> issues favorables, mais sur 20, et non sur 100.
      - choice: <<100 - 5 * t>> %
        mistake: |
          Tu as compté les nombres qui ne divisent pas <<n>>.
    explanation: |
      Voici les diviseurs de <<n>> : <<list(divisors(n))>>. La probabilité est $\frac{<<t>>}{<<20>>} = \frac{<<5 * t>>}{<<100>>}$.
    check:
      python: print(sum(<<n>> % k == 0 for k in range(1, 21)) / 20)
  - draw: { n: [3, 4, 5, 6, 8, 9] }
    let:
      t: floor(20 / n)
    prompt: |
      On lance un dé équilibré à vingt faces, numérotées de 1 à 20. Quelle est la probabilité d'obtenir un multiple de <<n>> ?
    right: <<5 * t>> %
    wrong:
      - choice: <<5 * divisors(n).length>> %
        mistake: |
          Tu as cherché les diviseurs de <<n>>.
      - choice: <<5 * (t - 1)>> %
        mistake: |
          Tu as oublié un multiple, peut-être <<n>> lui-même.
      - choice: <<t>> %
        mistake: |
          Tu as pris le nombre d'issues pour un pourcentage. Il y a <<t>> issues favorables, mais sur 20, et non sur 100.
      - choice: <<100 - 5 * t>> %
        mistake: |
          Tu as compté les nombres qui ne sont pas des multiples de <<n>>.
      - choice: <<5 * t + 5>> %
        mistake: |
          Tu as compté un multiple de trop, peut-être 0, qui n'est pas sur le dé.
    explanation: |
      Voici les multiples de <<n>> sur ce dé : <<list(range(1, t).map((k) => k * n))>>. La probabilité est $\frac{<<t>>}{<<20>>} = \frac{<<5 * t>>}{<<100>>}$.
    check:
      python: print(sum(k % <<n>> == 0 for k in range(1, 21)) / 20)
refuge:
  cases:
    - { i: 0, who: un jeune chat }
    - { i: 1, who: un chat adulte }
    - { i: 2, who: un jeune chien }
    - { i: 3, who: un chien adulte }
  draw: { a: 3..12, b: 4..16, c: 2..10, d: 4..15 }
  let:
    n: a + b + c + d
    f: '[a, b, c, d][i]'
    row: 'i < 2 ? a + b : c + d'
    column: 'i % 2 ? b + d : a + c'
  where: gcd(f, n) > 2 && [24, 30, 36, 40, 45].includes(n) && distinct(a, b, c, d)
  prompt: |
    On choisit au hasard un animal de ce refuge pour l'affiche de l'année. Quelle est la probabilité que ce soit <<who>> ?
    | | Jeunes | Adultes |
    | Chats | <<a>> | <<b>> |
    | Chiens | <<c>> | <<d>> |
  right: $<<frac(f, n)>>$
  wrong:
    - choice: $<<frac(f, row)>>$
      mistake: |
        Tu as divisé par les <<row>> <<i < 2 ? 'chats' : 'chiens'>>, mais on choisit parmi tous les animaux.
    - choice: $<<frac(f, n - f)>>$
      mistake: |
        Tu as divisé par les <<n - f>> autres animaux, et non par le total.
    - choice: $<<frac(f, column)>>$
      mistake: |
        Tu as divisé par les <<column>> <<i % 2 ? 'adultes' : 'jeunes'>> seulement.
    - choice: $\frac{<<1>>}{<<n>>}$
      mistake: |
        C'est la probabilité de choisir un animal précis. Ici, <<f>> animaux conviennent.
  explanation: |
    La bonne case compte <<f>> animaux, sur <<n>> en tout : $\frac{<<f>>}{<<n>>} = <<frac(f, n)>>$.
  check:
    python: print([<<a>>, <<b>>, <<c>>, <<d>>][<<i>>] / (<<a>> + <<b>> + <<c>> + <<d>>))
secteur-restant:
  cases:
    - { a: 135, b: 93, c: 60 }
    - { a: 110, b: 75, c: 55 }
  let:
    t: 360 - a - b - c
  drawing: roues-lots
  right: $<<frac(t, 360)>>$
  wrong:
    - choice: $\frac{1}{4}$
      mistake: |
        Tu as compté un secteur sur quatre, mais ils n'ont pas le même angle.
    - choice: $<<frac(t, 100)>>$
      when: t < 100
      mistake: |
        Tu as lu <<t>>° comme <<t>> %.
    - choice: $<<frac(t, 360 - t)>>$
      mistake: |
        Tu as divisé <<t>>° par les <<360 - t>>° des autres secteurs.
    - choice: $<<frac(360 - t, 360)>>$
      mistake: |
        C'est la probabilité de ne pas gagner de livre.
    - choice: $<<frac(t, 180)>>$
      when: t < 100
      mistake: |
        Tu as compté 180° pour un tour complet, au lieu de 360°.
  explanation: |
    Le secteur du livre mesure $360 - <<a>> - <<b>> - <<c>> = <<t>>$ degrés, et $\frac{<<t>>}{<<360>>} = <<frac(t, 360)>>$.
  check: \frac{360 - <<a>> - <<b>> - <<c>>}{360}
troisieme-couleur:
  draw: { a: 1..3, b: 2..5, d: 3..8 }
  let:
    m: lcm(b, d)
    u: a * m / b
    v: m / d
    t: m - u - v
  where: t > 0 && b != d && m <= 24 && gcd(a, b) == 1 && gcd(abs(t), m) == 1
  prompt: |
    Un sac ne contient que des billes rouges, jaunes et noires. On en tire une au hasard. La probabilité de tirer une rouge est $\frac{<<a>>}{<<b>>}$, celle de tirer une jaune est $\frac{<<1>>}{<<d>>}$. Quelle est celle de tirer une noire ?
  right: $\frac{<<t>>}{<<m>>}$
  wrong:
    - choice: $\frac{<<u + v>>}{<<m>>}$
      mistake: |
        C'est la probabilité de tirer une rouge ou une jaune.
    - choice: $<<frac(b + d - a - 1, b + d)>>$
      mistake: |
        Tu as additionné les dénominateurs, et trouvé $\frac{<<a + 1>>}{<<b + d>>}$ pour les deux autres couleurs.
    - choice: $\frac{1}{3}$
      mistake: |
        Tu as donné un tiers à chaque couleur, mais elles n'ont pas la même chance.
    - choice: $<<frac(b - a, b)>>$
      mistake: |
        Tu n'as retiré que la probabilité des rouges.
  explanation: |
    La somme des trois probabilités vaut 1 : $\frac{<<m>>}{<<m>>} - \frac{<<u>>}{<<m>>} - \frac{<<v>>}{<<m>>} = \frac{<<t>>}{<<m>>}$.
  check:
    solve: \frac{<<a>>}{<<b>>} + \frac{<<1>>}{<<d>>} + x = 1
contenu-du-sac:
  draw: { a: 2..7, b: 5..10, k: 3..9 }
  let:
    n: b * k
  where: a < b - 1 && gcd(a, b) == 1
  prompt: |
    Un bocal contient <<n>> perles. On en tire une au hasard. La probabilité qu'elle soit dorée est $\frac{<<a>>}{<<b>>}$. Combien de perles ne sont pas dorées ?
  right: $<<n - a * k>>$
  wrong:
    - choice: $<<a * k>>$
      mistake: |
        C'est le nombre de perles dorées.
    - choice: $<<n - a>>$
      mistake: |
        Tu as retiré <<a>> perles. Il y a <<a>> perles dorées sur <<b>>, et non <<a>> en tout.
    - choice: $<<b - a>>$
      mistake: |
        C'est le nombre de perles non dorées dans un groupe de <<b>>. Il y a <<k>> groupes.
    - choice: $<<k>>$
      mistake: |
        Tu as seulement calculé $\frac{<<1>>}{<<b>>}$ du bocal.
  explanation: |
    $\frac{<<1>>}{<<b>>}$ du bocal fait <<k>> perles. Il y en a donc <<a * k>> dorées, et $<<n>> - <<a * k>> = <<n - a * k>>$ autres.
  check: <<n>> \times (1 - \frac{<<a>>}{<<b>>})
deja-mange:
  draw: { n: [6, 8, 9, 10, 12], k: 2..7 }
  let:
    r: n - k
  where: r > 2 && n * k != 24
  prompt: |
    Une galette est coupée en <<n>> parts égales, et une seule contient la fève. On a mangé <<k>> parts, sans fève. Tu prends au hasard l'une des parts restantes. Quelle est la probabilité d'avoir la fève ?
  right: $\frac{<<1>>}{<<r>>}$
  wrong:
    - choice: $\frac{<<1>>}{<<n>>}$
      mistake: |
        Tu as compté toutes les parts, mais <<k>> ne sont plus sur le plat.
    - choice: $\frac{<<1>>}{<<r - 1>>}$
      mistake: |
        Tu as divisé par les <<r - 1>> parts sans fève qui restent, en oubliant celle qui la contient.
    - choice: $\frac{<<r>>}{<<n>>}$
      mistake: |
        C'est la fraction de galette qui reste.
    - choice: $\frac{<<1>>}{<<k>>}$
      when: k != r
      mistake: |
        Tu as divisé par le nombre de parts mangées.
  explanation: |
    Il reste $<<n>> - <<k>> = <<r>>$ parts équiprobables, dont une seule contient la fève.
  check: \frac{1}{<<n>> - <<k>>}
lire-frequence:
  cases:
    - { a: 7, b: 4, c: 9, d: 5, kind: impairs, other: pairs, i: 0 }
    - { a: 6, b: 3, c: 7, d: 4, kind: pairs, other: impairs, i: 1 }
  let:
    n: a + b + c + d
    f: 'i ? b + d : a + c'
  prompt: |
    Le diagramme donne les résultats d'une série de lancers d'un dé à quatre faces. Quelle est la fréquence des résultats <<kind>> ?
  drawing: series
  right: <<100 * f / n>> %
  wrong:
    - choice: 50 %
      mistake: |
        Ce serait la probabilité avec un dé équilibré. On demande ce qui a été observé.
    - choice: <<f>> %
      mistake: |
        Tu as donné l'effectif comme un pourcentage. Il y a <<f>> résultats <<kind>>, mais sur <<n>> lancers, et non sur 100.
    - choice: <<100 - 100 * f / n>> %
      mistake: |
        C'est la fréquence des résultats <<other>>.
  explanation: |
    Il y a $<<i ? b : a>> + <<i ? d : c>> = <<f>>$ résultats <<kind>> sur <<n>> lancers : $\frac{<<f>>}{<<n>>} = \frac{<<100 * f / n>>}{<<100>>}$.
  check:
    python: counts = [<<a>>, <<b>>, <<c>>, <<d>>]; print(sum(counts[<<i>>::2]) / sum(counts))
bouteille:
  draw: { n: [4, 5, 8, 10], k: 1..9, gap: -12..12 }
  let:
    f: 1000 * k / n + gap
  where: k < n && abs(gap) > 2
  prompt: |
    Une bouteille opaque contient <<n>> billes. En la retournant, on en voit une au hasard. Sur 1 000 essais, on voit <<f>> fois une bille blanche. Combien la bouteille contient-elle sans doute de billes blanches ?
  right: $<<k>>$
  wrong:
    - choice: $<<n - k>>$
      mistake: |
        C'est sans doute le nombre de billes qui ne sont pas blanches.
    - choice: $<<k - 1>>$
      when: k > 1 && gap < 0
      mistake: |
        Tu as arrondi trop bas : avec ce nombre, on verrait du blanc environ <<1000 * (k - 1) / n>> fois.
    - choice: $<<k + 1>>$
      when: gap > 0
      mistake: |
        Tu as arrondi trop haut : avec ce nombre, on verrait du blanc environ <<1000 * (k + 1) / n>> fois.
    - choice: $<<n>>$
      mistake: |
        C'est le nombre total de billes. Si elles étaient toutes blanches, on en verrait une à chaque essai.
    - choice: $<<round(f / 100, 0)>>$
      when: n < 8
      mistake: |
        Tu as raisonné comme s'il y avait 10 billes dans la bouteille.
  explanation: |
    La fréquence est <<f / 1000>>, très proche de $<<k / n>> = \frac{<<k>>}{<<n>>}$.
  check:
    value: <<n>> \times \frac{<<f>>}{1000}
    round: 0
equilibrer:
  draw: { a: 2..5, k: 2..5, c: 3..9 }
  let:
    b: a * k
  where: c > a
  prompt: |
    Le sac de Lou contient <<a>> jetons gagnants et <<b>> perdants. Celui de Max contient <<c>> jetons gagnants. En tirant un jeton au hasard, ils ont la même probabilité de gagner. Combien de jetons perdants Max a-t-il ?
  right: $<<c * k>>$
  wrong:
    - choice: $<<b + c - a>>$
      mistake: |
        Tu as ajouté <<c - a>> des deux côtés. Il faut garder la même proportion, pas le même écart.
    - choice: $<<c * k + c>>$
      mistake: |
        C'est le nombre total de ses jetons.
    - choice: $<<c * k - c>>$
      mistake: |
        Tu as pris $\frac{<<a>>}{<<b>>}$ pour la probabilité de Lou, alors que c'est $\frac{<<a>>}{<<a + b>>}$.
    - choice: $<<b>>$
      mistake: |
        Tu as gardé autant de perdants que chez Lou. Avec plus de gagnants, Max aurait plus de chances.
  explanation: |
    Lou a une chance sur <<k + 1>>. Max doit donc avoir $<<k + 1>> \times <<c>> = <<c * k + c>>$ jetons, dont <<c * k>> perdants.
  check:
    solve: \frac{<<c>>}{<<c>> + x} = \frac{<<a>>}{<<a>> + <<b>>}
