title: |
  Calculs avec les nombres relatifs
theme: numbers
order: 1
tools: []
