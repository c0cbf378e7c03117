title: |
  Fonctions affines et tableaux de signes
theme: functions
order: 10
tools: [equations]
