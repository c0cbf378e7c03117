title: |
  Aires, volumes et solides
theme: measures
order: 12
tools: [units]
essentials:
  - |
    L'**aire** mesure l'intérieur d'une figure, le **périmètre** mesure son contour. Deux figures de même périmètre n'ont pas toujours la même aire.
  - |
    Aire du **rectangle** : $L \times \ell$. Aire du **carré** : $c \times c$. Écris d'abord les longueurs dans la **même unité**.
  - |
    **1 m² = 100 dm²** et **1 dm² = 100 cm²** : c'est 100, et non 10 !
  - |
    Pour une **figure composée**, additionne les aires des morceaux, ou enlève ce qui est en trop.
  - |
    Le **cube** et le **pavé droit** ont 6 faces, 12 arêtes et 8 sommets.
  - |
    **1 cm³** est le volume d'un cube de 1 cm d'arête. Pour le **volume** d'un assemblage, compte les cubes étage par étage, même ceux qui sont cachés.
