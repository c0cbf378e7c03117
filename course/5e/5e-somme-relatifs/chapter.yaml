title: Additionner et soustraire des relatifs
theme: numbers
order: 8
tools: []
