title: |
  Droites, distances et cercles
theme: geometry
order: 2
tools: []
