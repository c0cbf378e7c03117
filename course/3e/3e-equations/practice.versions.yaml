annuler:
  draw: { a: 2..9, s: -9..9 }
  let: { b: -a * s }
  where: abs(s) > 1
  prompt: |
    Quelle est la solution de l'équation $<<poly(a, b)>> = 0$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<b / a>>$
      mistake: |
        Le terme constant a changé de membre sans changer de signe. On obtient $<<a>>x = <<-b>>$, et non $<<a>>x = <<b>>$.
    - choice: $<<-b - a>>$
      mistake: |
        Dans $<<a>>x = <<-b>>$, tu as soustrait <<a>>. Comme il multiplie $x$, il faut diviser par <<a>>.
    - choice: $<<frac(a, -b)>>$
      mistake: |
        Tu as divisé <<a>> par <<-b>>. C'est <<-b>> qu'il faut diviser par <<a>>.
    - choice: $<<-b>>$
      mistake: |
        C'est la valeur de $<<a>>x$ : tu as oublié de diviser par <<a>>.
  explanation: |
    On <<b > 0 ? 'soustrait' : 'ajoute'>> <<abs(b)>> : $<<a>>x = <<-b>>$. On divise par <<a>> : $x = <<s>>$.
  check:
    solve: <<poly(a, b)>> = 0
deux-facteurs:
  draw: { a: -12..12, b: -12..12 }
  where: abs(a) != abs(b)
  prompt: |
    Résous l'équation $(x <<signed(a)>>)(x <<signed(b)>>) = 0$.
  right: $<<-a>>$ et $<<-b>>$
  wrong:
    - choice: $<<a>>$ et $<<b>>$
      mistake: |
        Tu as recopié les nombres des parenthèses. Or $x <<signed(a)>>$ s'annule pour <<-a>>.
    - choice: $<<a>>$ et $<<-b>>$
      mistake: |
        Tu as gardé le signe écrit dans le premier facteur. Pour $x = <<a>>$, il vaut <<2 * a>>, et non 0.
    - choice: $<<-a>>$ et $<<b>>$
      mistake: |
        Tu as gardé le signe écrit dans le second facteur : $x <<signed(b)>> = 0$ donne $x = <<-b>>$.
  explanation: |
    Le produit est nul lorsque $x <<signed(a)>> = 0$ ou $x <<signed(b)>> = 0$. Les solutions sont <<-a>> et <<-b>>.
  check:
    solve: (x <<signed(a)>>)(x <<signed(b)>>) = 0
ages:
  cases:
    - { k: 2, multiple: double }
    - { k: 3, multiple: triple }
  draw: { name: [Nora, Lina, Maya], child: 5..15, gap: 22..38 }
  let: { father: child + gap, years: gap / (k - 1) - child }
  where: whole(years) && years > 1
  prompt: |
    <<name>> a <<child>> ans et son père <<father>> ans. Dans combien d'années l'âge du père sera-t-il le <<multiple>> de celui de <<name>> ?
  right: <<years>> ans
  wrong:
    - choice: <<father / k - child>> ans
      when: whole(father / k)
      mistake: |
        Tu as gardé <<father>> ans pour le père. Mais il aura vieilli lui aussi.
    - choice: <<child + years>> ans
      mistake: |
        C'est l'âge qu'aura <<name>> ce jour-là, pas le nombre d'années à attendre.
    - choice: <<father + years>> ans
      mistake: |
        C'est l'âge qu'aura alors le père. Relis ce que désigne l'inconnue.
    - choice: <<(father - k * child) / (k + 1)>> ans
      when: whole((father - k * child) / (k + 1))
      mistake: |
        En regroupant les $x$, tu as ajouté $x$ à $<<k>>x$ au lieu de le soustraire.
  explanation: |
    Dans $x$ années, on veut $<<father>> + x = <<k>>(<<child>> + x)$, soit $<<father>> + x = <<k * child>> + <<k>>x$. Donc $x = <<years>>$. Ils auront alors <<child + years>> ans et <<father + years>> ans.
  check:
    solve: <<father>> + x = <<k>>(<<child>> + x)
