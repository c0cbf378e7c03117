title: |
  Prismes, cylindres et volumes
theme: measures
order: 13
tools: [units]
