title: |
  Thalès, agrandissement et réduction
theme: geometry
order: 10
tools: [cross-multiplication]
