title: |
  Nombres premiers
theme: numbers
order: 3
tools: [prime-factors, fractions]
