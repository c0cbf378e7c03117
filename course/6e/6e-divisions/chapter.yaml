title: |
  Divisions
theme: numbers
order: 5
tools: []
essentials:
  - |
    **Division euclidienne** : le dividende est égal au diviseur multiplié par le quotient, plus le reste. Le **reste** est toujours **plus petit que le diviseur**.
    $$23 = (5 \times 4) + 3$$
  - |
    Chaque chiffre abaissé donne un chiffre au quotient, **même si c'est 0**.
  - |
    $42 = 6 \times 7$ : 42 est un **multiple** de 6, et 6 est un **diviseur** de 42.
  - |
    Un entier est divisible **par 2** s'il se termine par 0, 2, 4, 6 ou 8 ; **par 5** s'il se termine par 0 ou 5 ; **par 10** s'il se termine par 0.
  - |
    **Division décimale** : écris la virgule au quotient quand tu abaisses les dixièmes.
  - |
    Diviser par **10, 100 ou 1 000** fait glisser les chiffres de 1, 2 ou 3 rangs vers la droite.
  - |
    Dans un problème, demande-toi **ce que devient le reste**.
