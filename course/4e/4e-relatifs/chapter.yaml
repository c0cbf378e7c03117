title: |
  Calculs avec les nombres relatifs
theme: numbers
order: 1
tools: []
essentials:
  - |
    **Soustraire** un nombre, c'est ajouter son opposé : $5 - (-9) = 5 + 9$.
  - |
    **Règle des signes** : le produit ou le quotient de deux nombres non nuls est **positif** s'ils ont le même signe, **négatif** sinon.
  - |
    Cette règle ne vaut **pas pour une somme** : $-9 + (-2) = -11$ et $-6 + 2 = -4$.
  - |
    Un produit de facteurs non nuls est positif si le nombre de facteurs négatifs est **pair**, négatif s'il est **impair**.
  - |
    **Priorités** : les parenthèses, puis les carrés et les cubes, puis les multiplications et les divisions, enfin les additions et les soustractions.
  - |
    Quand tu remplaces une lettre par un nombre négatif, mets des **parenthèses** : $(-3)^2 = 9$, alors que $-3^2 = -9$.
