title: |
  Calcul littéral
theme: algebra
order: 6
tools: []
