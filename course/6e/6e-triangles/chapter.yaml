title: |
  Triangles
theme: geometry
order: 10
tools: []
