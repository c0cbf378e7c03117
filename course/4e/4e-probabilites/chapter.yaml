title: |
  Probabilités
theme: data_probability
order: 13
tools: [fractions, percentages]
