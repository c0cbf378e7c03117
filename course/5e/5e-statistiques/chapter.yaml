title: Statistiques
theme: data_probability
order: 12
tools: [percentages]
