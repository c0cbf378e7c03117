title: |
  Fonctions sinus et cosinus
theme: analysis
order: 13
tools: []
