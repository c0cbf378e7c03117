title: |
  Médiatrice et symétrie axiale
theme: geometry
order: 8
tools: []
essentials:
  - |
    La **médiatrice** d'un segment est la droite **perpendiculaire** à ce segment qui passe par son **milieu**.
  - |
    Si $M$ est sur la médiatrice de $[AB]$, alors $MA = MB$. **Dans l'autre sens**, si $MA = MB$, alors $M$ est sur la médiatrice de $[AB]$.
  - |
    Deux figures **symétriques** par rapport à une droite se superposent quand on plie le long de cet **axe**.
  - |
    Pour placer le **symétrique** d'un point, traverse l'axe à angle droit et reporte la même distance. Un point de l'axe ne bouge pas.
  - |
    La symétrie **conserve** les longueurs, les angles et l'alignement.
  - |
    Un carré a 4 **axes de symétrie**, un triangle équilatéral en a 3. Un rectangle non carré n'en a que 2 : ses diagonales n'en sont pas.
