title: |
  Limites de fonctions
theme: analysis
order: 4
tools: []
