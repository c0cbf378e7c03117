title: Tableaux croisés et probabilités
theme: data_probability
order: 14
tools: [fractions, percentages]
essentials:
  - |
    Une **fréquence marginale** se calcule sur l'effectif total, une **fréquence conditionnelle** sur le groupe qui suit le mot « parmi ».
  - |
    $A \cap B$ signifie « $A$ **et** $B$ », $A \cup B$ « $A$ **ou** $B$, ou les deux », et $\overline{A}$ « **non** $A$ ».
  - |
    La probabilité d'un évènement est la **somme** de celles de ses issues. Si les issues sont **équiprobables**, il suffit de compter :
    $$P(A) = \frac{\mathrm{Card}(A)}{\mathrm{Card}(\Omega)}$$
  - |
    Pour le **contraire**, $P(\overline{A}) = 1 - P(A)$. Pour la **réunion**, ne compte pas deux fois l'intersection : $P(A \cup B) = P(A) + P(B) - P(A \cap B)$.
  - |
    **Loi des grands nombres** : sur beaucoup de répétitions indépendantes, la fréquence est en général proche de la probabilité.
