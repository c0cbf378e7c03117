title: |
  Fonctions linéaires et affines
theme: functions
order: 11
tools: [equations, percentages, cross-multiplication]
