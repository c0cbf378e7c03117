title: |
  Variables aléatoires
theme: data_probability
order: 15
tools: [fractions]
