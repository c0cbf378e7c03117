title: |
  Automatismes du brevet
theme: numbers
order: 15
tools: [fractions, percentages, equations, units, mean-median]
