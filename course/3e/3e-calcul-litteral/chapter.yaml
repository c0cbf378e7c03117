title: |
  Développer et factoriser
theme: algebra
order: 4
tools: []
