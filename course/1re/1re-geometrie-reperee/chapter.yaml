title: |
  Géométrie repérée : droites et cercles
theme: geometry
order: 14
tools: [quadratic]
