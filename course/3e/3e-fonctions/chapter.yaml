title: |
  Notion de fonction
theme: functions
order: 5
tools: [equations]
essentials:
  - |
    Une **fonction** $f$ associe à un nombre $x$ un unique nombre, noté $f(x)$. Cette écriture n'est pas une multiplication.
  - |
    Si $f(a) = b$, alors $b$ est **l'image** de $a$, et $a$ est **un antécédent** de $b$. Un nombre peut avoir zéro, un ou plusieurs antécédents.
  - |
    Pour **calculer une image**, remplace chaque $x$, avec des parenthèses pour un négatif. Pour **trouver un antécédent**, résous une équation.
  - |
    La **courbe** de $f$ est formée des points de coordonnées $(x ; f(x))$.
  - |
    Les antécédents se lisent **en abscisse**, les images **en ordonnée**. Une lecture graphique n'est en général qu'approchée.
