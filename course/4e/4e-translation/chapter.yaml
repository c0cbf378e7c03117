title: |
  Translation et triangles égaux
theme: geometry
order: 5
tools: []
