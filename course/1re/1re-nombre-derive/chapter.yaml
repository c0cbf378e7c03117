title: |
  Nombre dérivé et tangente
theme: analysis
order: 7
tools: []
