title: |
  Données et probabilités
theme: data_probability
order: 14
tools: []
