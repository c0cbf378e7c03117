title: Proportions et évolutions
theme: data_probability
order: 8
tools: [percentages]
