title: |
  Limites de suites
theme: sequences
order: 2
tools: []
essentials:
  - |
    Une suite **converge** vers $\ell$ si tout intervalle ouvert contenant $\ell$ contient tous ses termes à partir d'un certain rang.
  - |
    Devant une **forme indéterminée** (« $\infty - \infty$ », « $0 \times \infty$ », « $\frac{\infty}{\infty}$ », « $\frac{0}{0}$ »), change d'écriture : factorise par le terme dominant.
  - |
    **Comparaison** : si $u_n \le v_n$ et si $u_n$ tend vers $+\infty$, $v_n$ aussi. **Gendarmes** : si $u_n \le v_n \le w_n$ et si $u_n$ et $w_n$ tendent vers le même réel, $v_n$ aussi.
  - |
    La **puissance** $q^n$ tend vers $+\infty$ si $q > 1$, vers 0 si $-1 < q < 1$, et n'a pas de limite si $q \le -1$.
  - |
    Une suite **croissante et majorée**, ou décroissante et minorée, converge. Un majorant n'est pas forcément la limite.
  - |
    Une suite **croissante non majorée** tend vers $+\infty$.
