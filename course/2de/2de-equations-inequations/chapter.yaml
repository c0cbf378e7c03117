title: |
  Équations et inéquations
theme: algebra
order: 6
tools: [equations]
