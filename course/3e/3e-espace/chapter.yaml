title: |
  Sphères, sections et volumes
theme: measures
order: 13
tools: [units, pythagoras]
