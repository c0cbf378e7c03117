title: |
  Triangle rectangle et trigonométrie
theme: geometry
order: 6
tools: [pythagoras, cross-multiplication]
