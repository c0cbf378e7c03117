title: |
  Arithmétique et raisonnement
theme: numbers
order: 2
tools: [prime-factors, gcd-lcm, fractions]
