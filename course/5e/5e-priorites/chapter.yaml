title: Opérations et priorités
theme: numbers
order: 1
tools: []
