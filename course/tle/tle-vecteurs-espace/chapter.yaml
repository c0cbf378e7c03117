title: |
  Vecteurs, droites et plans de l'espace
theme: geometry
order: 3
tools: []
