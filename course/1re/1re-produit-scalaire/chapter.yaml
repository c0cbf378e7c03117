title: |
  Produit scalaire
theme: geometry
order: 12
tools: []
