title: Nombres relatifs et repérage
theme: numbers
order: 4
tools: []
