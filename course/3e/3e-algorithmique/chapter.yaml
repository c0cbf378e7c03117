title: |
  Algorithmique et programmation
theme: algebra
order: 14
tools: [equations]
