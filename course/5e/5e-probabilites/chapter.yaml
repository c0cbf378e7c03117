title: Probabilités
theme: data_probability
order: 15
tools: [fractions]
