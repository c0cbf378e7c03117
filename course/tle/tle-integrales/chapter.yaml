title: |
  Calcul intégral
theme: analysis
order: 14
tools: []
