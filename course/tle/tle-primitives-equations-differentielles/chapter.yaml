title: |
  Primitives et équations différentielles
theme: analysis
order: 12
tools: []
