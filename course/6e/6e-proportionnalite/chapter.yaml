title: |
  Proportionnalité
theme: measures
order: 11
tools: []
