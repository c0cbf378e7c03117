title: |
  Longueurs et périmètres
theme: measures
order: 6
tools: [units]
