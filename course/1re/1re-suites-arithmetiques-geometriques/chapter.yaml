title: |
  Suites arithmétiques et géométriques
theme: sequences
order: 10
tools: [percentages]
