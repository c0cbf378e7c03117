title: |
  Théorème de Thalès et triangles semblables
theme: geometry
order: 3
tools: [cross-multiplication]
