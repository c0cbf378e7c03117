title: |
  Puissances, racines et calcul littéral
theme: algebra
order: 3
tools: [fractions, prime-factors]
