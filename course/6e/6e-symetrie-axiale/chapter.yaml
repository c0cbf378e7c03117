title: |
  Médiatrice et symétrie axiale
theme: geometry
order: 8
tools: []
