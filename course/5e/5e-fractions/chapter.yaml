title: |
  Fractions : comparer, additionner, soustraire
theme: numbers
order: 6
tools: [fractions, percentages]
