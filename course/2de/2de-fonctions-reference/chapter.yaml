title: |
  Fonctions de référence
theme: functions
order: 12
tools: []
