title: |
  Fonctions dérivées
theme: analysis
order: 9
tools: []
