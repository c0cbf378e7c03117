title: |
  Continuité et valeurs intermédiaires
theme: analysis
order: 7
tools: []
