title: |
  Schémas, motifs et programmes
theme: algebra
order: 15
tools: []
