- id: enchainer-fractions
  kind: method
  title: Enchaîner des calculs de fractions
  body: |
    Pour additionner ou soustraire, il faut un dénominateur commun. Pour multiplier, on multiplie les numérateurs entre eux et les dénominateurs entre eux. Diviser par un nombre non nul, c'est multiplier par son inverse. Calculons :
    $$A = \frac{5}{6} - \frac{7}{6} \div \frac{14}{15}$$
  steps:
    - |
      Repère l'opération prioritaire, ici la division, et change-la en multiplication.
      $$A = \frac{5}{6} - \frac{7}{6} \times \frac{15}{14}$$
    - |
      Simplifie avant de multiplier.
      $$A = \frac{5}{6} - \frac{7 \times 3 \times 5}{2 \times 3 \times 2 \times 7} = \frac{5}{6} - \frac{5}{4}$$
    - |
      Termine avec un dénominateur commun, et donne une fraction irréductible.
      $$A = \frac{10}{12} - \frac{15}{12} = -\frac{5}{12}$$
    - |
      **Des parenthèses** passeraient avant la division.
      $$(\frac{5}{6} - \frac{7}{6}) \div \frac{14}{15} = -\frac{1}{3} \times \frac{15}{14} = -\frac{5}{14}$$
    - |
      Pour une **fraction du reste**, multiplie. Si tu dépenses le tiers d'une somme, il en reste $\frac{2}{3}$. Le cinquième de ce reste représente $\frac{1}{5} \times \frac{2}{3} = \frac{2}{15}$ de la somme.
  tutor: |
    Les deux dénominateurs 6 te font de l'œil pour que tu soustraies tout de suite. Résiste : les priorités sont les mêmes qu'avec des entiers.
- id: exposants
  kind: definition
  title: Exposants positifs et négatifs
  keywords: [puissances, puissance négative]
  body: |
    Pour un entier $n \ge 1$, $a^n$ est le produit de $n$ facteurs égaux à $a$. Si $a \ne 0$, on pose $a^0 = 1$, et $a^{-n}$ est **l'inverse** de $a^n$ :
    $$a^{-n} = \frac{1}{a^n}$$
    Ainsi $5^{-2} = \frac{1}{25}$. L'exposant ne porte que sur le nombre ou la parenthèse qui le précède immédiatement : $(-3)^2 = 9$, mais $-3^2 = -9$.
  mood: warning
  tutor: |
    Un exposant négatif ne rend pas le nombre négatif : il l'envoie au dénominateur. Le nombre $2^{-3}$ vaut un huitième, pas $-8$.
- id: escalier
  kind: diagram
  title: L'escalier des puissances
  body: |
    Quand l'exposant diminue de 1, une puissance de 2 est divisée par 2. En continuant ainsi, on retrouve $2^0 = 1$, puis les exposants négatifs. Les résultats se rapprochent de zéro, en restant positifs.
    Diviser par 4, c'est donc descendre deux marches : $2^{15} \div 4 = 2^{13}$.
  figure: moities
  tutor: |
    Plie une feuille en deux, encore et encore. Sa surface visible devient minuscule, mais elle ne passe jamais sous zéro.
- id: simplifier
  kind: method
  title: Simplifier en revenant à la définition
  keywords: [règles des puissances, puissance de puissance, produit de puissances]
  body: |
    Écrivons $B = \frac{7^2 \times 7^3}{7^8}$ sous la forme d'une seule puissance.
  steps:
    - |
      Compte les facteurs du numérateur : deux 7, puis trois autres, soit cinq.
      $$7^2 \times 7^3 = 7^5$$
    - |
      Simplifie par ces cinq facteurs. Sur les huit du dénominateur, il en reste trois.
      $$B = \frac{7^5}{7^5 \times 7^3} = \frac{1}{7^3}$$
    - |
      Conclus avec un exposant négatif : $B = 7^{-3}$.
    - |
      Pour une **puissance de puissance**, compte les paquets : deux paquets de quatre facteurs en font huit.
      $$(7^4)^2 = 7^4 \times 7^4 = 7^8$$
    - |
      Avec un **exposant négatif**, reviens à un quotient : $7^6 \times 7^{-2} = \frac{7^6}{7^2} = 7^4$.
    - |
      Avec le **même exposant**, groupe les facteurs par deux : $3^2 \times 5^2 = (3 \times 5) \times (3 \times 5) = 15^2$.
  mood: warning
  tutor: |
    Pour $3^2 \times 3^4$, ne multiplie pas les exposants. Deux wagons accrochés à quatre wagons font un train de six, pas de huit.
- id: scientifique
  kind: definition
  title: La notation scientifique
  keywords: [écriture scientifique, puissances de 10]
  body: |
    La **notation scientifique** d'un nombre décimal strictement positif est son écriture $a \times 10^n$, avec $1 \le a < 10$ et $n$ entier relatif.
    $$384 000 = 3,84 \times 10^5$$
    $$0,00072 = 7,2 \times 10^{-4}$$
    Pour comparer deux nombres écrits ainsi, on compare d'abord les exposants.
    **Exemple.** L'écriture $250 \times 10^{-7}$ n'est pas scientifique. Elle devient $2,5 \times 10^2 \times 10^{-7} = 2,5 \times 10^{-5}$. Ce nombre est plus petit que $7,2 \times 10^{-4}$, car $-5 < -4$.
  tutor: |
    C'est une balance à deux plateaux. Si tu rends le premier facteur dix fois plus petit, rends la puissance de 10 dix fois plus grande.
- id: calcul-scientifique
  kind: example
  title: Calculer en notation scientifique
  body: |
    La lumière parcourt environ $3 \times 10^5$ km par seconde. Combien de temps lui faut-il pour franchir les $1,5 \times 10^8$ km qui séparent le Soleil de la Terre ?
  steps:
    - |
      On divise la distance par la vitesse, en séparant les décimaux des puissances de 10.
      $$t = \frac{1,5}{3} \times \frac{10^8}{10^5}$$
    - |
      On calcule chaque quotient : $t = 0,5 \times 10^3$.
    - |
      On ajuste l'écriture : $t = 5 \times 10^2$ s. Il lui faut 500 s, soit 8 min 20 s.
    - |
      **Un produit** se trie de la même façon. En $7 \times 10^{-3}$ s, la lumière parcourt, en kilomètres :
      $$3 \times 7 \times 10^5 \times 10^{-3} = 21 \times 10^2 = 2,1 \times 10^3$$
    - |
      **Une somme** demande la même puissance de 10.
      $$6 \times 10^4 + 8 \times 10^3 = 6 \times 10^4 + 0,8 \times 10^4 = 6,8 \times 10^4$$
  mood: thinking
  tutor: |
    Ce tri ne marche que pour les produits et les quotients. Dans une somme, la puissance de 10 joue le rôle d'une unité : 6 mètres et 8 décimètres ne font pas 14 mètres.
- id: racine
  kind: definition
  title: La racine carrée
  keywords: [radical, encadrer une racine]
  body: |
    La **racine carrée** d'un nombre positif $a$ est le nombre **positif** dont le carré vaut $a$. On la note $\sqrt{a}$ : c'est le côté d'un carré d'aire $a$.
    Ainsi $\sqrt{36} = 6$ et $(\sqrt{20})^2 = 20$. Un nombre strictement négatif n'a pas de racine carrée.
    Comme $16 < 20 < 25$, on a $4 < \sqrt{20} < 5$. L'écriture $\sqrt{20}$ est la **valeur exacte**, et 4,47 en est une valeur approchée.
  figure: trois-carres
  mood: warning
  tutor: |
    La racine n'est pas la moitié. Si $\sqrt{16}$ valait 8, un carré de côté 8 aurait une aire de 16. Multiplie ta réponse par elle-même pour la tester.
- id: freinage
  kind: example
  title: Une racine carrée dans une formule
  body: |
    Une bille lâchée d'une hauteur de $h$ mètres touche le sol après environ $\sqrt{\frac{h}{5}}$ secondes. Combien de temps tombe-t-elle depuis 45 m ? Et depuis 90 m ?
  steps:
    - |
      On calcule d'abord ce qui est sous le radical : $\sqrt{\frac{45}{5}} = \sqrt{9} = 3$ s.
    - |
      De même, $\sqrt{\frac{90}{5}} = \sqrt{18}$. À la calculatrice, $\sqrt{18} \approx 4,2$ s.
    - |
      La hauteur a doublé, mais pas la durée : elles ne sont pas proportionnelles.
  tutor: |
    La barre du radical est un toit : tout ce qui est dessous se calcule avant de sortir. Ainsi, $\sqrt{9 + 16}$ vaut 5, et non $3 + 4$.
