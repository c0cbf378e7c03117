title: Statistiques descriptives
theme: data_probability
order: 11
tools: [mean-median]
