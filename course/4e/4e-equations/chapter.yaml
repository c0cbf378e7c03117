title: |
  Équations du premier degré
theme: algebra
order: 9
tools: [equations]
