title: |
  Vecteurs et coordonnées
theme: geometry
order: 9
tools: [pythagoras]
