title: |
  Statistiques : moyenne et médiane
theme: data_probability
order: 11
tools: [mean-median, percentages]
