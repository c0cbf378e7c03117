title: |
  Triangles
theme: geometry
order: 10
tools: []
essentials:
  - |
    On peut **construire** un triangle non aplati quand la plus grande longueur est plus petite que la somme des deux autres.
  - |
    Dans tout triangle, la **somme des angles** vaut $180°$.
  - |
    Un triangle **rectangle** a un angle droit. Ses deux angles aigus font $90°$ à eux deux.
  - |
    Un triangle **isocèle** a deux côtés de même longueur, et ses **angles à la base** sont égaux. Repère son sommet principal avant de calculer.
  - |
    Un triangle **équilatéral** a trois côtés de même longueur et trois angles de $60°$.
  - |
    Les trois **médiatrices** se coupent au centre du **cercle circonscrit**, qui passe par les trois sommets. Avec un angle obtus, ce centre est hors du triangle.
