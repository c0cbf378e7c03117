title: |
  Pyramides, cônes et repérage dans l'espace
theme: measures
order: 14
tools: [units, pythagoras]
