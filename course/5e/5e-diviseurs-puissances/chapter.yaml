title: Multiples, diviseurs, carrés et cubes
theme: numbers
order: 2
tools: []
