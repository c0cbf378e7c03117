title: |
  Cercle trigonométrique
theme: geometry
order: 8
tools: []
