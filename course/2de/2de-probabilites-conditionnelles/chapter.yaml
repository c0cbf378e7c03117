title: Probabilités conditionnelles et arbres
theme: data_probability
order: 15
tools: [fractions, percentages]
