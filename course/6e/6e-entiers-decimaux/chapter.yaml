title: |
  Nombres entiers et décimaux
theme: numbers
order: 1
tools: []
