title: Tableaux croisés et probabilités
theme: data_probability
order: 14
tools: [fractions, percentages]
