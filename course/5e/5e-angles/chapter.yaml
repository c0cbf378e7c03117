title: |
  Angles et parallélisme
theme: geometry
order: 5
tools: []
