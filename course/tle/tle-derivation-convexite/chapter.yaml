title: |
  Dérivation et convexité
theme: analysis
order: 6
tools: [quadratic]
