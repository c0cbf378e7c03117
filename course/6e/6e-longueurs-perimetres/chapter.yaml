title: |
  Longueurs et périmètres
theme: measures
order: 6
tools: [units]
essentials:
  - |
    Dans la liste km, hm, dam, m, dm, cm, mm, chaque unité vaut **10 fois** la suivante. Pour **convertir** vers une unité plus petite, multiplie ; vers une plus grande, divise.
  - |
    Le **périmètre** est la longueur du contour. Avant d'additionner, mets toutes les longueurs dans la **même unité**.
  - |
    **Carré** de côté $c$ : $P = 4 \times c$.
    **Rectangle** de longueur $L$ et de largeur $\ell$ : $P = 2 \times (L + \ell)$.
  - |
    **Disque** de diamètre $D$ : $P = \pi \times D$, avec $\pi \approx 3,14$. Si l'on te donne le **rayon**, double-le d'abord.
  - |
    Pour une **figure composée**, suis le contour avec ton doigt : les traits de l'intérieur ne comptent pas.
