title: |
  Aires, volumes et solides
theme: measures
order: 12
tools: [units]
