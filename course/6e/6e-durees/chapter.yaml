title: |
  Horaires et durées
theme: measures
order: 13
tools: []
