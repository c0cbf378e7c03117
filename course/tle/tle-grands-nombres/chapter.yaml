title: |
  Sommes de variables aléatoires et loi des grands nombres
theme: data_probability
order: 15
tools: []
essentials:
  - |
    L'espérance est toujours **linéaire** : $E(X + Y) = E(X) + E(Y)$ et $E(aX + b) = aE(X) + b$.
  - |
    $V(aX + b) = a^2 V(X)$. Si $X$ et $Y$ sont **indépendantes**, $V(X + Y) = V(X) + V(Y)$. Les écarts types ne s'ajoutent pas.
  - |
    Pour la **loi binomiale** $\mathcal{B}(n ; p)$ : $E(X) = np$ et $V(X) = np(1 - p)$.
  - |
    **Bienaymé-Tchebychev.** Si $X$ a pour espérance $\mu$ et pour variance $V$, pour tout $\delta > 0$ :
    $$P(|X - \mu| \ge \delta) \le \frac{V}{\delta^2}$$
    C'est une borne, pas la probabilité exacte.
  - |
    La **moyenne** $M_n$ d'un échantillon de taille $n$ a pour espérance $\mu$ et pour variance $\frac{V}{n}$, d'où l'inégalité de **concentration** :
    $$P(|M_n - \mu| \ge \delta) \le \frac{V}{n\delta^2}$$
  - |
    **Loi des grands nombres** : cette probabilité tend vers 0 quand $n$ tend vers $+\infty$.
