title: |
  Fonction exponentielle
theme: analysis
order: 13
tools: []
