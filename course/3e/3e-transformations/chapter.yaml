title: |
  Rotations et homothéties
theme: geometry
order: 10
tools: []
