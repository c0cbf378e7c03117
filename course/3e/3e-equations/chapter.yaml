title: |
  Équations
theme: algebra
order: 7
tools: [equations]
