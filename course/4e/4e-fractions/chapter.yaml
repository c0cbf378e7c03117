title: |
  Opérations sur les fractions
theme: numbers
order: 4
tools: [fractions]
essentials:
  - |
    Pour **comparer**, **additionner** ou **soustraire**, écris les fractions avec un même dénominateur positif, puis travaille sur les numérateurs.
  - |
    Pour **multiplier**, inutile d'avoir le même dénominateur. Avec $b$ et $d$ non nuls :
    $$\frac{a}{b} \times \frac{c}{d} = \frac{a \times c}{b \times d}$$
  - |
    Deux nombres sont **inverses** quand leur produit vaut 1. L'inverse de 4 est $\frac{1}{4}$ ; son opposé est $-4$.
  - |
    **Diviser** par un nombre non nul, c'est multiplier par son inverse : seule la deuxième fraction se retourne.
  - |
    On **simplifie** par un facteur commun, jamais en barrant un terme d'une somme.
  - |
    Prendre une **fraction d'un nombre**, c'est multiplier. Demande-toi : une fraction du tout, ou du reste ?
