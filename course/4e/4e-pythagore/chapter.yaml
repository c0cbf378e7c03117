title: |
  Théorème de Pythagore et racine carrée
theme: geometry
order: 2
tools: [pythagoras]
