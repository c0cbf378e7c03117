title: |
  Fonctions : courbes et variations
theme: functions
order: 7
tools: [equations]
