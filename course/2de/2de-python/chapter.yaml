title: Algorithmique et Python
theme: algebra
order: 4
tools: []
