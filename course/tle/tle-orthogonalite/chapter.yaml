title: |
  Orthogonalité et distances dans l'espace
theme: geometry
order: 9
tools: []
