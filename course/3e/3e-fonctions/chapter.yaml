title: |
  Notion de fonction
theme: functions
order: 5
tools: [equations]
