title: |
  Calculs avec les fractions et pourcentages
theme: numbers
order: 9
tools: [fractions, percentages]
essentials:
  - |
    Pour **additionner** ou **soustraire** des fractions, écris-les avec le **même dénominateur**, puis calcule avec les numérateurs. N'additionne jamais les dénominateurs !
    $$\frac{1}{4} + \frac{3}{8} = \frac{2}{8} + \frac{3}{8} = \frac{5}{8}$$
  - |
    Pour **multiplier par un entier**, multiplie seulement le numérateur : $3 \times \frac{2}{5} = \frac{6}{5}$.
  - |
    Pour prendre une **fraction d'une quantité**, divise par le dénominateur et multiplie par le numérateur.
  - |
    Un **pourcentage** est une fraction de dénominateur 100. Prendre 15 %, c'est multiplier par $\frac{15}{100}$.
  - |
    **50 %**, c'est la moitié ; **25 %**, le quart ; **10 %**, le dixième.
  - |
    Une **proportion** s'écrit avec la partie en haut et le tout en bas.
  - |
    Une **réduction** se calcule d'abord en euros, puis s'enlève du prix.
