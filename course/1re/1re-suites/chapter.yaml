title: |
  Généralités sur les suites
theme: sequences
order: 4
tools: []
