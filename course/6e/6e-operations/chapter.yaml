title: |
  Addition, soustraction et multiplication
theme: numbers
order: 3
tools: []
