deux-sommes:
  cases:
    - { a: 4, b: 1 }
    - { a: 5, b: -2 }
  drawing: sommes-croisees
  right: $<<8 * a + 13 * b>>$
  wrong:
    - choice: $<<4 * (a + b)>>$
      mistake: |
        Pour calculer $b$, tu as gardé l'ancienne valeur de $a$, que le bloc précédent vient de remplacer.
    - choice: $<<21 * a + 34 * b>>$
      mistake: |
        Tu as fait quatre tours au lieu de trois.
    - choice: $<<5 * a + 8 * b>>$
      mistake: |
        C'est la valeur finale de $a$. Le lutin dit celle de $b$.
    - choice: $<<3 * a + 5 * b>>$
      mistake: |
        Tu n'as fait que deux tours sur les trois.
  explanation: |
    Au premier tour, $a$ devient $<<a>> + <<b>> = <<a + b>>$, puis $b$ devient $<<a + b>> + <<b>> = <<a + 2 * b>>$. Au deuxième, on obtient <<2 * a + 3 * b>> et <<3 * a + 5 * b>>. Au troisième, <<5 * a + 8 * b>> et <<8 * a + 13 * b>> : le lutin dit <<8 * a + 13 * b>>.
  check:
    python: |-
      a, b = <<a>>, <<b>>
      for _ in range(3):
          a = a + b
          b = a + b
      print(b)
deux-tests:
  - cases:
      - { n: 16, high: 12, b: -7, low: 9, k: 3 }
    let:
      m: n + b
    drawing: tests-enchaines
    right: $<<m + 1>>$
    wrong:
      - choice: $<<m * k>>$
        mistake: |
          Tu as suivi la première branche du second test, mais <<m>> n'est pas strictement inférieur à <<low>>.
      - choice: $<<n + 1>>$
        mistake: |
          Tu as fait le second test avec <<n>>. À ce moment, $n$ vaut <<m>>.
      - choice: $<<m * k + 1>>$
        mistake: |
          Dans le second test, tu as exécuté les deux branches.
      - choice: $<<m>>$
        mistake: |
          Tu as sauté le second test, ou sa branche « sinon ».
    explanation: |
      Comme $<<n>> > <<high>>$, la variable passe à <<m>>. Ce nombre n'est pas strictement inférieur à <<low>> : le second test exécute sa branche « sinon », et le lutin dit <<m + 1>>.
    check:
      python: |-
        n = <<n>>
        if n > <<high>>:
            n += <<b>>
        print(n * <<k>> if n < <<low>> else n + 1)
  - cases:
      - { n: 6, high: 6, b: -4, low: 10, k: 5 }
    drawing: tests-enchaines
    right: $<<n * k>>$
    wrong:
      - choice: $<<(n + b) * k>>$
        mistake: |
          Tu as ajouté <<b>>, mais <<n>> n'est pas strictement supérieur à <<high>>.
      - choice: $<<n + 1>>$
        mistake: |
          Tu as rattaché le « sinon » au premier test. Il appartient au second, dont la condition est vraie.
      - choice: $<<n * k + 1>>$
        mistake: |
          Dans le second test, tu as exécuté les deux branches.
      - choice: $<<n>>$
        mistake: |
          Tu as sauté le second test. Il est exécuté même si la première condition est fausse.
    explanation: |
      Le nombre <<n>> n'est pas strictement supérieur à <<high>> : le premier test ne change rien. Ensuite, $<<n>> < <<low>>$, donc la variable passe à $<<n>> \times <<k>> = <<n * k>>$.
    check:
      python: |-
        n = <<n>>
        if n > <<high>>:
            n += <<b>>
        print(n * <<k>> if n < <<low>> else n + 1)
grimpeur:
  cases:
    - { up: 20, limit: 60, fall: 50, n: 5, times: cinq, before: 4 }
    - { up: 40, limit: 100, fall: 110, n: 5, times: cinq, before: 3 }
  prompt: |
    Dans un jeu, $h$ est la hauteur d'un grimpeur. On clique sur le drapeau vert, puis on appuie <<times>> fois sur la touche espace. Que vaut $h$ ?
  drawing: grimpeurs
  right: $<<n * up - fall>>$
  wrong:
    - choice: $<<n * up>>$
      mistake: |
        Tu as ignoré le message « chute », envoyé dès que $h$ dépasse <<limit>>.
    - choice: $<<before * up - fall>>$
      mistake: |
        Tu as arrêté le jeu à la chute, alors qu'on appuie encore ensuite.
    - choice: $<<before * up>>$
      mistake: |
        Tu as arrêté le jeu dès que $h$ dépasse <<limit>>. Le test envoie seulement un message.
    - choice: $<<(n - before) * up>>$
      mistake: |
        Tu as remis $h$ à 0 lors de la chute, alors qu'elle lui retire <<fall>>.
  explanation: |
    Les premiers appuis donnent <<list(range(1, before).map((i) => i * up), ', puis ')>>. Comme $<<before * up>> > <<limit>>$, le message ramène $h$ à <<before * up - fall>>. Il reste <<counted(n - before, 'appui')>> : $h$ monte à <<n * up - fall>>, sans nouvelle chute.
  check:
    python: |-
      h = 0
      for _ in range(<<n>>):
          h += <<up>>
          if h > <<limit>>:
              h -= <<fall>>
      print(h)
boucle-variable:
  cases:
    - { k: 2, step: 3, gain: 4 }
    - { k: 5, step: -1, gain: 6 }
  let:
    turns: 3 * (k + step)
  drawing: boucles-variables
  right: $<<turns * gain>>$
  wrong:
    - choice: $<<3 * k * gain>>$
      mistake: |
        Tu as laissé $k$ à <<k>>, alors qu'il change à chaque tour de la grande boucle.
    - choice: $<<(turns + 3 * step) * gain>>$
      mistake: |
        Tu as modifié $k$ avant la petite boucle. Au premier passage, $k$ vaut encore <<k>>.
    - choice: $<<(turns + k + 3 * step) * gain>>$
      mistake: |
        Tu as fait un quatrième tour de la grande boucle, avec $k = <<k + 3 * step>>$.
    - choice: $<<(k + 2 * step) * gain>>$
      mistake: |
        Tu n'as compté que le dernier tour de la grande boucle : $n$ n'est jamais remis à 0.
    - choice: $<<turns>>$
      mistake: |
        C'est le nombre de passages dans la petite boucle. Chacun ajoute <<gain>>.
  explanation: |
    La petite boucle fait <<k>> tours, puis <<k + step>> tours, puis <<k + 2 * step>> tours. On ajoute donc <<turns>> fois le nombre <<gain>> : le lutin dit <<turns * gain>>.
  check:
    python: |-
      n, k = 0, <<k>>
      for _ in range(3):
          for _ in range(k):
              n += <<gain>>
          k += <<step>>
      print(n)
decote:
  cases:
    - { item: téléphone, cost: 800, rate: 50, limit: 50, years: 5 }
    - { item: scooter, cost: 2000, rate: 10, limit: 1500, years: 3 }
  let:
    prices: range(1, years).map((i) => cost * (1 - rate / 100) ** i)
  prompt: |
    Un <<item>> acheté <<cost>> € perd chaque année <<rate>> % de sa valeur. Ce script simule cette évolution. Que dit le lutin ?
  drawing: decotes
  right: $<<years>>$
  wrong:
    - choice: $<<years - 1>>$
      mistake: |
        Tu as quitté la boucle trop tôt. Après <<years - 1>> tours, le prix est <<prices.at(-2)>>, qui n'est pas strictement inférieur à <<limit>>.
    - choice: $<<years + 1>>$
      mistake: |
        Tu as compté un tour de trop. Le compteur part de 0 et s'arrête dès que le prix passe sous <<limit>>.
    - choice: $<<prices.at(-1)>>$
      mistake: |
        C'est le prix final. Le lutin dit le nombre d'années.
  explanation: |
    Le prix vaut successivement <<list(prices, ', puis ')>>. Il faut <<years>> tours pour qu'il passe strictement sous <<limit>> : le lutin dit <<years>>.
  check:
    python: |-
      prix, ans = <<cost>>, 0
      while not prix < <<limit>>:
          prix *= 1 - <<rate>> / 100
          ans += 1
      print(ans)
pair-impair:
  cases:
    - { n: 24, path: [ 12, 6, 3, 10, 5, 16, 8, 4, 2, 1 ] }
    - { n: 84, path: [ 42, 21, 64, 32, 16, 8, 4, 2, 1 ] }
  let:
    turns: path.length
  drawing: pairs-impairs
  right: $<<turns>>$
  wrong:
    - choice: $<<path.findIndex((value) => value % 2) + 1>>$
      mistake: |
        Tu as arrêté la boucle au premier nombre impair. Elle continue jusqu'à ce que $n$ vaille 1.
    - choice: $<<turns + 1>>$
      mistake: |
        Tu as compté la valeur de départ, <<n>>, comme un tour.
    - choice: $1$
      mistake: |
        C'est la valeur finale de $n$. Le lutin dit celle du compteur $k$, qui augmente à chaque tour.
    - choice: $<<turns - 1>>$
      mistake: |
        Il te manque un tour : le compteur augmente à chacun, y compris celui qui mène à 1.
  explanation: |
    Si $n$ est pair, on le divise par 2 ; sinon, on le triple et on ajoute 1. À partir de <<n>>, on obtient <<list(path.slice(0, -1), ', ')>> et 1. Le compteur $k$ a compté <<turns>> tours.
  check:
    python: |-
      n, k = <<n>>, 0
      while n != 1:
          n = n // 2 if n % 2 == 0 else 3 * n + 1
          k += 1
      print(k)
produit-variables:
  cases:
    - { k: 3, p: 2, m: -4 }
    - { k: 2, p: 5, m: -3 }
  drawing: produits-variables
  right: $<<poly(k * k, k * (p + m), p * m)>>$
  wrong:
    - choice: $<<poly(k * k, k * (p + 2 * m), m * (p + m))>>$
      mistake: |
        Tu as aussi ajouté <<m>> à $b$. Cette variable garde la valeur $<<poly(k, p)>>$ calculée plus tôt.
    - choice: $<<poly(k * k, k * p, 0)>>$
      mistake: |
        Tu as gardé l'ancienne valeur de $a$, sans lui ajouter <<m>>.
    - choice: $<<poly(k * k, 0, p * m)>>$
      mistake: |
        En développant, tu n'as calculé que deux produits sur quatre.
    - choice: $<<poly(k, k * p, 0)>>$
      mistake: |
        Tu as gardé l'ancienne valeur de $a$, puis écrit $<<k>>x^2$ pour $<<k>>x \times <<k>>x$.
  explanation: |
    La variable $a$ vaut $<<k>>x$, puis $b$ vaut $<<poly(k, p)>>$, puis $a$ devient $<<poly(k, m)>>$.
    $$(<<poly(k, m)>>)(<<poly(k, p)>>) = <<terms([k * k, 'x^2'], [k * p, 'x'], [k * m, 'x'], p * m)>> = <<poly(k * k, k * (p + m), p * m)>>$$
  check: (<<k>>x + <<m>>)(<<k>>x + <<p>>)
selon-signe:
  cases:
    - { relation: '>', b: 40, said: 25, r: 5, kind: positifs }
    - { relation: <, b: 21, said: 36, r: -6, kind: négatifs }
  let:
    s: said - b
  prompt: |
    Le lutin a dit <<said>>. Quels sont tous les nombres que l'on a pu saisir ?
  drawing: selon-signes
  right: $<<min(r, s)>>$ et $<<max(r, s)>>$
  wrong:
    - choice: $<<-abs(r)>>$ et $<<abs(r)>>$
      mistake: |
        Tu n'as étudié que la première branche, qui ne concerne que les nombres strictement <<kind>>.
    - choice: $<<-abs(r)>>$ ; $<<abs(r)>>$ et $<<s>>$
      mistake: |
        Tu as gardé <<-r>>, qui passe par la branche « sinon » et donne <<b - r>>.
    - choice: $<<s>>$ seulement
      mistake: |
        Tu n'as étudié que la branche « sinon ». Un carré peut aussi valoir <<said>>.
  explanation: |
    Si $x <<relation>> 0$, on résout $x^2 = <<said>>$ et on ne garde que <<r>>. Sinon, on résout $x + <<b>> = <<said>>$ : on trouve <<s>>, qui passe bien par la branche « sinon ».
  check:
    python: print(*[x for x in range(-100, 100) if (x * x if x <<relation>> 0 else x + <<b>>) == <<said>>], sep=" et ")
espacer-frise:
  cases:
    - { n: 4, count: quatre, side: 60, length: 300 }
    - { n: 6, count: six, side: 30, length: 240 }
  let:
    free: length - n * side
    gap: free / (n - 1)
  prompt: |
    On veut tracer cette frise de <<count>> carrés régulièrement espacés.
    ![](frise-de-<<n>>)
    Par quel nombre faut-il remplacer le point d'interrogation ?
  drawing: scripts-frise
  right: $<<side + gap>>$
  wrong:
    - choice: $<<gap>>$
      mistake: |
        C'est l'espace entre deux carrés. Le lutin repart du coin inférieur gauche : il doit aussi longer le carré.
    - choice: $<<length / n>>$
      mistake: |
        Tu as compté <<count>> espaces. Entre <<count>> carrés, il y en a un de moins.
    - choice: $<<length / (n - 1)>>$
      mistake: |
        Tu as divisé <<length>> par <<n - 1>> sans retirer la largeur du dernier carré.
    - choice: $<<side>>$
      mistake: |
        Tu n'as compté que le côté d'un carré : les carrés se toucheraient.
  explanation: |
    Les carrés occupent $<<n>> \times <<side>> = <<n * side>>$ pas. Les <<n - 1>> espaces se partagent <<free>> pas, soit <<gap>> pas chacun. D'un carré au suivant, le lutin avance de $<<side>> + <<gap>> = <<side + gap>>$ pas.
  check:
    solve: (<<n>> - 1)x + <<side>> = <<length>>
quel-dessin:
  cases:
    - { side: droite, other: gauche, first: 20, key: 1, turned: 4, resized: 2, both: 3, second: le bas, corner: en bas à droite }
    - { side: gauche, other: droite, first: 60, key: 3, turned: 2, resized: 4, both: 1, second: le haut, corner: en haut à gauche }
  prompt: |
    Quel dessin ce programme trace-t-il ? Le point orange marque le départ du lutin.
    ![](script-eventail-<<side>>)
  figure: eventails-croises
  right: Le dessin <<key>>
  wrong:
    - choice: Le dessin <<turned>>
      mistake: |
        Entre deux carrés, tu as fait tourner le lutin vers sa <<other>>.
    - choice: Le dessin <<resized>>
      mistake: |
        Tu as inversé l'ordre des tailles : le premier carré a pour côté <<first>>.
    - choice: Le dessin <<both>>
      mistake: |
        Tu as inversé l'ordre des tailles, et fait tourner le lutin vers sa <<other>> entre deux carrés.
  explanation: |
    Tourné vers la droite, le lutin trace un carré de côté <<first>> en haut à droite du départ. Tourné vers <<second>>, il en trace un de côté 40 <<corner>>. Tourné vers la gauche, il en trace un de côté <<80 - first>> en bas à gauche.
fin-de-spirale:
  cases:
    - { x: 20, y: 30, d: 10, side: gauche, other: droite, up: 1 }
    - { x: -15, y: -40, d: 15, side: droite, other: gauche, up: -1 }
  drawing: spirales
  right: $(<<x - 3 * d>> ; <<y - 6 * up * d>>)$
  wrong:
    - choice: $(<<x - 3 * d>> ; <<y + 6 * up * d>>)$
      mistake: |
        Tu l'as fait tourner à <<other>>. Après le premier virage à <<side>>, il <<up > 0 ? 'monte' : 'descend'>>.
    - choice: $(<<x>> ; <<y>>)$
      mistake: |
        Tu as laissé $d$ à <<d>>, ce qui trace un carré. Or $d$ double à chaque tour.
    - choice: $(<<-3 * d>> ; <<-6 * up * d>>)$
      mistake: |
        Tu as fait partir le lutin de l'origine, et non de $(<<x>> ; <<y>>)$.
    - choice: $(<<-3 * d>> ; <<6 * up * d>>)$
      mistake: |
        Tu as fait partir le lutin de l'origine, et tu l'as fait tourner à <<other>>.
  explanation: |
    Il avance de <<d>> vers la droite, de <<2 * d>> vers le <<up > 0 ? 'haut' : 'bas'>>, de <<4 * d>> vers la gauche, puis de <<8 * d>> vers le <<up > 0 ? 'bas' : 'haut'>>.
    Son abscisse est $<<terms(x, d, -4 * d)>> = <<x - 3 * d>>$ et son ordonnée $<<terms(y, 2 * up * d, -8 * up * d)>> = <<y - 6 * up * d>>$.
  check: (<<x>> + <<d>> - 2^2 \times <<d>> ; <<y>> + <<up>> \times (2 - 2^3) \times <<d>>)
