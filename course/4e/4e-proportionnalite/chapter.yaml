title: |
  Proportionnalité et grandeurs composées
theme: measures
order: 7
tools: [cross-multiplication, percentages, units]
