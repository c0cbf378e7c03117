title: |
  Automatismes de l'épreuve anticipée
theme: numbers
order: 1
tools: [fractions, percentages, units]
