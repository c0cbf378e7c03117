title: |
  Fractions : sens et comparaison
theme: numbers
order: 7
tools: [fractions]
essentials:
  - |
    Le **dénominateur**, en bas, dit en combien de **parts égales** on partage l'unité. Le **numérateur**, en haut, dit combien on en prend.
  - |
    Si $b$ n'est pas 0, $\frac{a}{b}$ est le **quotient** $a \div b$ : le nombre qui, multiplié par $b$, donne $a$. Ainsi, $\frac{2}{5}$ vaut 0,4, et non 2,5.
  - |
    Pour obtenir une **fraction égale**, multiplie ou divise le haut et le bas par un même nombre, autre que 0.
  - |
    Pour **comparer** deux fractions, écris-les avec le même dénominateur : la plus grande a le plus grand numérateur.
  - |
    Une fraction est **inférieure à 1** quand son numérateur est inférieur à son dénominateur.
  - |
    Un **nombre mixte** montre les unités entières : $\frac{17}{5} = 3 + \frac{2}{5}$ est entre 3 et 4.
