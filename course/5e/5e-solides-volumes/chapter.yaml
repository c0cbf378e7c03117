title: |
  Prismes, cylindres et volumes
theme: measures
order: 13
tools: [units]
essentials:
  - |
    Un **prisme droit** a deux **bases**, des polygones parallèles et superposables, reliées par des rectangles. La base n'est pas toujours dessous !
  - |
    Volume d'un **pavé droit** : $L \times \ell \times h$. D'un **cube** : $c^3$. D'un **prisme droit** : l'aire d'une base fois la hauteur.
  - |
    Un **disque** de rayon $r$ a pour aire $\pi \times r^2$. Son périmètre, $2 \times \pi \times r$, est un côté du rectangle dans le patron du cylindre.
  - |
    Volume d'un **cylindre**, avec le rayon et non le diamètre :
    $$V = \pi \times r^2 \times h$$
  - |
    Les unités de volume vont **de 1 000 en 1 000**. Retiens : 1 dm³ = 1 L, 1 m³ = 1 000 L et 1 cm³ = 1 mL.
