title: |
  Combinatoire et dénombrement
theme: data_probability
order: 5
tools: []
