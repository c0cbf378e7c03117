ecran:
  cases:
    - { a: 4, b: 3, c: 5 }
    - { a: 12, b: 5, c: 13 }
  draw: { x: 3..15 }
  let: { diagonal: c * x }
  where: diagonal >= 35 && diagonal <= 70 && diagonal != 60
  prompt: |
    Un écran rectangulaire a pour longueur $<<a>>x$ et pour largeur $<<b>>x$, en centimètres. Sa diagonale mesure <<diagonal>> cm. Quel est son périmètre ?
  drawing: ecrans
  right: <<2 * (a + b) * x>> cm
  wrong:
    - choice: <<2 * diagonal>> cm
      mistake: |
        Tu as écrit $<<a>>x + <<b>>x = <<diagonal>>$. Le théorème de Pythagore porte sur les carrés des longueurs.
    - choice: <<(a + b) * x>> cm
      mistake: |
        Tu n'as additionné que deux des quatre côtés.
    - choice: <<x>> cm
      mistake: |
        C'est la valeur de $x$. Il reste à calculer le périmètre.
    - choice: <<2 * (a + b) * x ** 2>> cm
      mistake: |
        Tu as pris <<x ** 2>> pour la valeur de $x$, alors que c'est celle de $x^2$.
  explanation: |
    D'après le théorème de Pythagore, $(<<a>>x)^2 + (<<b>>x)^2 = <<diagonal>>^2$, soit $<<c ** 2>>x^2 = <<diagonal ** 2>>$ et $x^2 = <<x ** 2>>$.
    Une longueur est positive : on garde $x = <<x>>$. Le périmètre vaut $2 \times (<<a * x>> + <<b * x>>) = <<2 * (a + b) * x>>$ cm.
  check: 2 \times (<<a>> + <<b>>) \times \sqrt{\frac{<<diagonal>>^2}{<<a>>^2 + <<b>>^2}}
