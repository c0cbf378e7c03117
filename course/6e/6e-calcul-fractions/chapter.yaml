title: |
  Calculs avec les fractions et pourcentages
theme: numbers
order: 9
tools: [fractions, percentages]
