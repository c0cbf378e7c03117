title: |
  Logarithme népérien
theme: analysis
order: 10
tools: [quadratic]
