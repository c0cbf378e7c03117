title: |
  Translation et triangles égaux
theme: geometry
order: 5
tools: []
essentials:
  - |
    La **translation** qui transforme $A$ en $B$ fait glisser chaque point dans la **direction** de $(AB)$, dans le **sens** de $A$ vers $B$, de la **longueur** $AB$.
  - |
    Si $M$ n'est pas sur $(AB)$, son image est le point $M'$ tel que $ABM'M$ soit un **parallélogramme**. Attention à l'ordre des lettres !
  - |
    Une translation **conserve** les longueurs, les angles, les aires, l'alignement et le parallélisme.
  - |
    Deux **triangles égaux** sont superposables. Pour le prouver, il suffit de retrouver dans les deux les mêmes mesures pour :
    - les trois côtés ;
    - ou deux côtés et l'angle **compris entre eux** ;
    - ou deux angles et le côté **compris entre eux**.
  - |
    Avoir les mêmes angles **ne suffit pas** : il faut au moins une longueur.
