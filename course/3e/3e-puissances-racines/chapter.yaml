title: Fractions, puissances et racines carrées
theme: numbers
order: 2
tools: [fractions]
