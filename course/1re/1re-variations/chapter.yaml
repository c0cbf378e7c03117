title: |
  Variations et optimisation
theme: analysis
order: 11
tools: [quadratic]
essentials:
  - |
    Sur un ensemble symétrique par rapport à $0$, $f$ est **paire** si $f(-x) = f(x)$ pour tout $x$ (symétrie par rapport à l'axe des ordonnées), **impaire** si $f(-x) = -f(x)$ pour tout $x$ (symétrie par rapport à l'origine).
  - |
    Soit $f$ dérivable sur un **intervalle**. Elle y est **croissante** si et seulement si $f' \ge 0$, **décroissante** si et seulement si $f' \le 0$.
  - |
    Pour un **tableau de variations** : dérive, étudie le signe de $f'$, puis calcule les images avec $f$.
  - |
    Sur un intervalle ouvert, un **extremum local** en $a$ impose $f'(a) = 0$. Cette égalité ne suffit pas : vérifie que $f'$ **change de signe**.
  - |
    Sur un intervalle fermé, le maximum ou le minimum peut être atteint à une **borne**.
  - |
    Pour prouver une inégalité ou comparer deux courbes, étudie le signe de la **différence** $f - g$.
