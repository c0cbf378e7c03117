title: Formules, graphiques et programmes
theme: functions
order: 14
tools: []
essentials:
  - |
    Exprimer $h$ **en fonction de** $j$, c'est écrire une formule qui donne $h$ quand on connaît $j$, comme $h = 10 + 5j$.
  - |
    Chaque colonne d'un **tableau de valeurs** donne un point. La grandeur qui suit « en fonction de » va **en abscisse**.
  - |
    Pour **lire un graphique**, l'unité de la donnée te dit de quel axe partir.
  - |
    Une courbe n'est pas un paysage. Quand elle est **horizontale**, la grandeur ne change pas.
  - |
    Dans un programme, le bloc **le plus intérieur** se calcule en premier.
  - |
    Une **boucle** ne répète que les blocs qu'elle entoure. Pour un polygone régulier à $n$ côtés, le lutin tourne de $360 \div n$ degrés.
