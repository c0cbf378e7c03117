title: |
  Angles et parallélisme
theme: geometry
order: 5
tools: []
essentials:
  - |
    Deux angles **supplémentaires** ont pour somme $180°$.
  - |
    Deux angles **opposés par le sommet** ont toujours la même mesure.
  - |
    Une sécante coupe deux droites ; on prend un angle à chaque croisement.
    - **Alternes-internes** : de part et d'autre de la sécante, entre les droites.
    - **Correspondants** : du même côté de la sécante, un seul entre les droites.
  - |
    **Si les droites sont parallèles**, les angles alternes-internes sont égaux, et les correspondants aussi. Sans parallèles, pas d'égalité !
  - |
    **Réciproque** : si deux angles alternes-internes, ou correspondants, sont égaux, les droites sont parallèles.
