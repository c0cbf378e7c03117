title: |
  Équations et inéquations du second degré
theme: algebra
order: 3
tools: [quadratic]
