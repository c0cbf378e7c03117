title: |
  Angles et bissectrice
theme: geometry
order: 4
tools: []
