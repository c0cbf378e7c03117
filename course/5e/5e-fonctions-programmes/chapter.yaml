title: Formules, graphiques et programmes
theme: functions
order: 14
tools: []
