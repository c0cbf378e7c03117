title: |
  Logique, ensembles et listes Python
theme: algebra
order: 5
tools: []
