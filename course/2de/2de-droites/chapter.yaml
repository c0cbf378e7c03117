title: |
  Droites du plan
theme: geometry
order: 13
tools: [equations]
