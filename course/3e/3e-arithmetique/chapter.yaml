title: Arithmétique
theme: numbers
order: 1
tools: [prime-factors, gcd-lcm, fractions]
