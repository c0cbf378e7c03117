title: |
  Cosinus d'un angle aigu
theme: geometry
order: 12
tools: [pythagoras, cross-multiplication]
