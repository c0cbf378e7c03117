title: |
  Vecteurs du plan
theme: geometry
order: 5
tools: [pythagoras]
