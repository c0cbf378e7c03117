title: Nombres relatifs et repérage
theme: numbers
order: 4
tools: []
essentials:
  - |
    Un nombre **positif** est supérieur ou égal à 0, un nombre **négatif** est inférieur ou égal à 0. Le mot « strictement » exclut zéro.
  - |
    La **valeur absolue** est la distance à zéro. Deux nombres **opposés**, comme $-2,5$ et 2,5, ont la même valeur absolue et des signes contraires.
  - |
    De deux négatifs, **le plus petit est le plus loin de zéro** : $-7 < -2$.
  - |
    Sur une droite graduée, les négatifs se comptent **vers la gauche** : $-2,4$ est entre $-3$ et $-2$.
  - |
    Dans $P(-3 ; 2)$, on lit d'abord l'**abscisse**, sur l'axe horizontal, puis l'**ordonnée**, sur l'axe vertical.
