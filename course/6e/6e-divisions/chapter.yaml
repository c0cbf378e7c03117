title: |
  Divisions
theme: numbers
order: 5
tools: []
