title: |
  Demi-tour et symétrie centrale
theme: geometry
order: 3
tools: []
