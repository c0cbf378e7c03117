title: |
  Épreuves successives et loi binomiale
theme: data_probability
order: 8
tools: []
