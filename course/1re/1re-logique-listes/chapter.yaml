title: |
  Logique, ensembles et listes Python
theme: algebra
order: 5
tools: []
essentials:
  - |
    L'**intersection** traduit « et », la **réunion** « ou », le **complémentaire** « non ». Le **produit cartésien** $A \times B$ est formé de couples : l'ordre compte.
  - |
    Si $P \Rightarrow Q$, alors $P$ est **suffisante** pour $Q$, et $Q$ est **nécessaire** pour $P$.
  - |
    Cette implication équivaut à sa **contraposée**, « si non $Q$, alors non $P$ », mais ne dit rien de sa **réciproque**.
  - |
    Pour **nier**, échange « pour tout » et « il existe », puis nie la propriété. Le contraire de « tous » n'est pas « aucun ».
  - |
    Une **liste** se crée en extension, par `append` ou en compréhension, comme `[k**2 for k in range(4)]`.
  - |
    Les **indices** vont de 0 à `len(L) - 1`, et `L[-1]` est le dernier élément.
