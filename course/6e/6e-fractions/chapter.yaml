title: |
  Fractions : sens et comparaison
theme: numbers
order: 7
tools: [fractions]
