title: |
  Probabilités totales et indépendance
theme: data_probability
order: 6
tools: [fractions]
