title: Proportionnalité et pourcentages
theme: measures
order: 11
tools: [percentages, units]
