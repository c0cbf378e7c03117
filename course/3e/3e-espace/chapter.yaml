title: |
  Sphères, sections et volumes
theme: measures
order: 13
tools: [units, pythagoras]
essentials:
  - |
    La **sphère** est une surface ; la **boule** est pleine. Le volume d'une boule de rayon $r$ est :
    $$V = \frac{4}{3} \times \pi \times r^3$$
  - |
    Avec une base d'aire $B$, **prisme et cylindre** ont pour volume $B \times h$ ; **pyramide et cône**, $\frac{B \times h}{3}$. Et 1 dm³ = 1 L.
  - |
    La **latitude** (N ou S) part de l'équateur ; la **longitude** (E ou O), du méridien de Greenwich.
  - |
    La **section** d'une sphère par un plan est un cercle, dont le théorème de Pythagore donne le rayon. Celle d'un cône ou d'une pyramide, parallèlement à la base, est une réduction de la base.
  - |
    Quand toutes les longueurs sont multipliées par $k$, les **aires** le sont par $k^2$ et les **volumes** par $k^3$.
