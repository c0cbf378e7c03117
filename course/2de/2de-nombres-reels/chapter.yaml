title: |
  Nombres réels et intervalles
theme: numbers
order: 1
tools: [fractions]
