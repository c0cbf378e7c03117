title: Statistiques
theme: data_probability
order: 9
tools: [mean-median, percentages]
