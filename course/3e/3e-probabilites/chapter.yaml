title: Probabilités
theme: data_probability
order: 12
tools: [fractions]
