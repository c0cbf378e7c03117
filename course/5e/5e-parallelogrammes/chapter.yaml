title: |
  Parallélogrammes
theme: geometry
order: 10
tools: [units]
essentials:
  - |
    Un **parallélogramme** est un quadrilatère dont les côtés opposés sont parallèles deux à deux.
  - |
    Ses côtés opposés sont égaux, ses angles opposés aussi. Ses diagonales ont **le même milieu**, mais pas forcément la même longueur.
  - |
    **Pour en reconnaître un**, montre que ses diagonales ont le même milieu ou, s'il n'est pas croisé, que deux côtés opposés sont parallèles et égaux.
  - |
    Un parallélogramme qui a un angle droit, ou des diagonales égales, est un **rectangle**.
  - |
    S'il a deux côtés consécutifs égaux, ou des diagonales perpendiculaires, c'est un **losange**. Un **carré** est à la fois rectangle et losange.
  - |
    Son **aire** est $b \times h$ : la base fois la hauteur associée, qui lui est perpendiculaire.
