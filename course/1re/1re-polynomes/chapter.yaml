title: |
  Fonctions polynômes du second degré
theme: functions
order: 2
tools: [quadratic]
