title: |
  Variations et optimisation
theme: analysis
order: 11
tools: [quadratic]
