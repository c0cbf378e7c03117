title: |
  Triangles : angles, droites et aire
theme: geometry
order: 7
tools: []
