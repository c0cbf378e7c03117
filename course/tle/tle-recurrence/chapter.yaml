title: |
  Suites et raisonnement par récurrence
theme: sequences
order: 1
tools: []
