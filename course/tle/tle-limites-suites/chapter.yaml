title: |
  Limites de suites
theme: sequences
order: 2
tools: []
