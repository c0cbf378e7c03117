title: |
  Schémas, motifs et programmes
theme: algebra
order: 15
tools: []
essentials:
  - |
    Dans un **schéma en barres**, des quantités égales ont des barres de même longueur. S'il y a un **écart**, enlève-le du total avant de partager.
  - |
    Une **balance** reste en équilibre si tu enlèves la même chose des deux côtés.
  - |
    Pour un **motif**, cherche comment il commence et ce qui change à chaque étape. De l'étape 1 à l'étape 10, il y a **9 ajouts**, et non 10.
  - |
    Un **programme** s'exécute dans l'ordre. Pour retrouver le nombre de départ, pars de la fin avec les **opérations contraires**.
  - |
    Quand un robot **tourne**, il ne change pas de case. Pour sa gauche et sa droite, mets-toi à sa place.
  - |
    Une **boucle** ne répète que les blocs placés à l'intérieur.
