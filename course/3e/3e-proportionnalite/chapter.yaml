title: Pourcentages, ratios et grandeurs composées
theme: measures
order: 8
tools: [percentages, cross-multiplication, units]
