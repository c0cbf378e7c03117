title: |
  Sommes de variables aléatoires et loi des grands nombres
theme: data_probability
order: 15
tools: []
