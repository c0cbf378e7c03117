title: |
  Opérations sur les fractions
theme: numbers
order: 4
tools: [fractions]
