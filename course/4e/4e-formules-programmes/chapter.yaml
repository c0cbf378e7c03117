title: |
  Dépendance entre grandeurs et programmes
theme: functions
order: 15
tools: [equations]
