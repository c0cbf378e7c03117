title: |
  Algorithmique et programmation
theme: algebra
order: 14
tools: [equations]
essentials:
  - |
    Une **variable** ne garde qu'une valeur : la nouvelle efface l'ancienne. Suis-la dans un tableau, bloc après bloc.
  - |
    Avec des **boucles imbriquées**, la petite fait tous ses tours à chaque tour de la grande.
  - |
    « **Répéter jusqu'à ce que** » teste sa condition avant chaque tour, et s'arrête si elle est vraie.
  - |
    « **Si … alors … sinon** » n'exécute qu'une de ses deux branches.
  - |
    Un **évènement** lance un script. Un **bloc personnalisé** n'agit que lorsqu'on l'appelle.
  - |
    Orienté à 90, le lutin regarde à droite ; à 0, vers le haut. Pour un **polygone régulier** à $n$ côtés, il tourne de $\frac{360}{n}$ degrés.
  - |
    Pour **traduire un script**, appelle $x$ le nombre saisi, et garde les parenthèses.
