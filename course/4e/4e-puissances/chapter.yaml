title: |
  Puissances et notation scientifique
theme: numbers
order: 8
tools: []
