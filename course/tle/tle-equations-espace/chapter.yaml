title: |
  Représentations paramétriques et équations de plans
theme: geometry
order: 11
tools: []
