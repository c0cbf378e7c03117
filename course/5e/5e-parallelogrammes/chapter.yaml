title: |
  Parallélogrammes
theme: geometry
order: 10
tools: [units]
