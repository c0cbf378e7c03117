title: |
  Dépendance entre grandeurs et programmes
theme: functions
order: 15
tools: [equations]
essentials:
  - |
    Exprimer $V$ **en fonction de** $t$, c'est écrire une formule comme $V = 4 + 2t$. Elle ne traduit pas toujours une proportionnalité.
  - |
    Sur son **graphique**, $t$ se lit en abscisse (axe horizontal) et $V$ en ordonnée (axe vertical).
  - |
    Une **variable** garde une valeur en mémoire. « **Mettre à** » la remplace ; « **ajouter à** » repart de la valeur actuelle.
  - |
    Une **boucle** répète seulement les blocs qu'elle contient. « Répéter jusqu'à ce que » teste sa condition avant chaque tour.
  - |
    Avec « **si … alors … sinon** », une seule des deux parties s'exécute.
  - |
    Pour un **polygone régulier** à $n$ côtés, le lutin tourne de $\frac{360}{n}$ degrés : 120° pour un triangle équilatéral, et non 60°.
