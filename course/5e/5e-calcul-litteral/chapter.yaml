title: Calcul littéral et premières équations
theme: algebra
order: 9
tools: []
