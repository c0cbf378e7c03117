title: |
  Vecteurs du plan
theme: geometry
order: 5
tools: [pythagoras]
essentials:
  - |
    Deux vecteurs non nuls sont **égaux** s'ils ont même **direction**, même **sens** et même **norme**. Attention : $\vec{BA} = -\vec{AB}$.
  - |
    $ABCD$ est un **parallélogramme**, éventuellement aplati, si et seulement si $\vec{AB} = \vec{DC}$.
  - |
    **Relation de Chasles** : $\vec{AB} + \vec{BC} = \vec{AC}$. Les normes, elles, ne s'ajoutent pas en général.
  - |
    Deux vecteurs sont **colinéaires** si l'un est le produit de l'autre par un réel. La norme de $k\vec{u}$ est $|k| \times \lVert \vec{u} \rVert$.
  - |
    $A$, $B$ et $C$ sont **alignés** si et seulement si $\vec{AB}$ et $\vec{AC}$ sont colinéaires ; $(AB)$ et $(CD)$ sont **parallèles** si et seulement si $\vec{AB}$ et $\vec{CD}$ sont colinéaires.
  - |
    $I$ est le **milieu** de $[AB]$ si et seulement si $\vec{AI} = \vec{IB}$.
