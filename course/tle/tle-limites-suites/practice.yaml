calculator: false
questions:
  - id: conjecture-graphique
    section: limite-finie
    prompt: |
      Le graphique montre les premiers termes d'une suite. Quelle conjecture peut-on faire ?
    figure: nuage-amorti
    right: Elle converge vers 2
    wrong:
      - choice: Elle converge vers 0
        mistake: |
          Ce sont les écarts entre les termes qui tendent vers 0. Lis la hauteur où les points se regroupent.
      - choice: Elle n'a pas de limite
        mistake: |
          Tu as pris les oscillations pour une absence de limite. Une suite peut osciller et converger, si ses oscillations s'éteignent.
      - choice: Elle converge vers 5
        mistake: |
          Tu as lu le premier terme, 5. La limite se lit pour les grands rangs.
    explanation: |
      Les points passent d'un côté à l'autre de la hauteur 2, en s'en approchant de plus en plus. La suite semble converger vers 2.
  - id: somme-simple
    section: operations
    prompt: |
      Pour $n \ge 1$, on pose $u_n = 7 - \frac{3}{n^2}$. Quelle est la limite de cette suite ?
    right: $7$
    wrong:
      - choice: $4$
        mistake: |
          C'est le premier terme. Quand $n$ grandit, $\frac{3}{n^2}$ ne reste pas égal à 3.
      - choice: $-\infty$
        mistake: |
          Tu as fait tendre la fraction vers l'infini. Or $n^2$ est au dénominateur : plus il grandit, plus elle est petite.
      - choice: $0$
        mistake: |
          C'est la limite de la fraction seule. Le terme 7 reste.
    explanation: |
      $n^2$ tend vers $+\infty$, donc $\frac{3}{n^2}$ tend vers 0. Par somme, la limite est 7.
    check: \lim_{x \to +\infty} (7 - \frac{3}{x^2})
  - id: geometrique-negative
    section: geometriques
    prompt: |
      Quelle est la limite de la suite géométrique de premier terme $u_0 = -5$ et de raison 1,2 ?
    right: $-\infty$
    wrong:
      - choice: $+\infty$
        mistake: |
          C'est la limite de $1,2^n$. Le facteur $-5$ change le signe.
      - choice: $0$
        mistake: |
          Tu as appliqué la règle du cas $-1 < q < 1$. Ici, la raison dépasse 1.
      - choice: Elle n'existe pas
        mistake: |
          C'est le premier terme qui est négatif, pas la raison : les signes n'alternent pas.
    explanation: |
      On a $u_n = -5 \times 1,2^n$. Comme $1,2 > 1$, $1,2^n$ tend vers $+\infty$. En multipliant par $-5$, on obtient la limite $-\infty$.
    check: \lim_{x \to +\infty} (-5 \times 1,2^x)
  - id: rang-du-seuil
    section: limite-infinie
    prompt: |
      La suite définie par $u_n = 2\sqrt{n}$ tend vers $+\infty$. Quel est le plus petit rang à partir duquel $u_n \ge 100$ ?
    right: $2500$
    wrong:
      - choice: $50$
        mistake: |
          C'est $\sqrt{n}$ qui doit atteindre 50. Il reste à élever au carré.
      - choice: $5000$
        mistake: |
          Tu n'as pas élevé le 2 au carré : le carré de $2\sqrt{n}$ est $4n$, et non $2n$.
      - choice: $8$
        mistake: |
          Tu as pris la racine carrée de 50 au lieu de son carré.
    explanation: |
      $2\sqrt{n} \ge 100$ équivaut à $\sqrt{n} \ge 50$, donc à $n \ge 2500$.
    check:
      python: print(next(n for n in range(10**5) if 2 * n**0.5 >= 100))
  - id: difference-infinie
    section: indetermination
    prompt: |
      Quelle est la limite de la suite définie par $u_n = 50n - 2n^2$ ?
    right: $-\infty$
    wrong:
      - choice: $0$
        mistake: |
          Tu as compensé les deux infinis. C'est une forme indéterminée, qu'il faut lever.
      - choice: $+\infty$
        mistake: |
          Tu as jugé sur les premiers termes, qui augmentent. Mais $2n^2$ finit par l'emporter sur $50n$.
      - choice: $-2$
        mistake: |
          Après avoir factorisé, tu n'as gardé que la limite de la parenthèse. Il reste le facteur $n^2$.
    explanation: |
      Pour $n \ge 1$, $u_n = n^2\left(\frac{50}{n} - 2\right)$. Les facteurs tendent vers $+\infty$ et $-2$, donc le produit tend vers $-\infty$.
    check: \lim_{x \to +\infty} (50x - 2x^2)
  - id: quotient-affine
    section: indetermination
    prompt: |
      Vers quoi tend $\frac{6n + 5}{2n + 1}$ quand $n$ tend vers $+\infty$ ?
    right: $3$
    wrong:
      - choice: $1$
        mistake: |
          Tu as simplifié l'infini par l'infini. Cette forme est indéterminée : factorise par $n$.
      - choice: $5$
        mistake: |
          Tu as gardé les constantes. Pour $n$ grand, ce sont les termes en $n$ qui dominent.
      - choice: $+\infty$
        mistake: |
          Tu as donné la limite du seul numérateur. Le dénominateur tend aussi vers $+\infty$.
    explanation: |
      En simplifiant par $n$, on obtient $\frac{6 + \frac{5}{n}}{2 + \frac{1}{n}}$, qui tend vers $\frac{6}{2} = 3$.
    check: \lim_{x \to +\infty} \frac{6x + 5}{2x + 1}
  - id: croissante-majoree
    section: convergence-monotone
    prompt: |
      Une suite est croissante et majorée par 10. Que peut-on affirmer ?
    right: Elle a une limite $\ell \le 10$
    wrong:
      - choice: Elle converge vers 10
        mistake: |
          Tu as pris le majorant pour la limite. Pourtant, $1 - 0,5^n$ est majoré par 10 et tend vers 1.
      - choice: Elle tend vers $+\infty$
        mistake: |
          Tu n'as retenu que la croissance. Or les termes ne dépassent jamais 10.
      - choice: Elle peut n'avoir aucune limite
        mistake: |
          Tu n'as pas utilisé la croissance. Une suite majorée peut osciller, mais pas si elle est croissante.
    explanation: |
      D'après le théorème de convergence monotone, la suite converge. Tous ses termes sont inférieurs ou égaux à 10, donc sa limite aussi.
  - id: gendarmes
    section: comparaison
    prompt: |
      Pour tout $n \ge 1$, une suite vérifie $4 - \frac{2}{n} \le u_n \le 4 + 0,5^n$. Quelle est sa limite ?
    right: $4$
    wrong:
      - choice: $0$
        mistake: |
          C'est la limite de $\frac{2}{n}$ et de $0,5^n$. Les deux bornes contiennent aussi le terme 4.
      - choice: $4,5$
        mistake: |
          C'est la borne de droite au rang 1. Il faut chercher la limite des bornes.
      - choice: On ne peut pas savoir
        mistake: |
          Tu as cru qu'il fallait connaître $u_n$. Ses deux bornes ont la même limite, et cela suffit.
    explanation: |
      $\frac{2}{n}$ et $0,5^n$ tendent vers 0, donc les deux bornes tendent vers 4. D'après le théorème des gendarmes, la suite converge vers 4.
    check: \lim_{x \to +\infty} (4 - \frac{2}{x})
  - id: condition-de-boucle
    section: seuil
    prompt: |
      Cette fonction doit renvoyer le premier rang $n$ tel que $u_n \le 5$. Quelle condition faut-il écrire ?
      ```python
      def seuil():
          n = 0
          u = 80
          while ...:
              u = 0.5 * u
              n = n + 1
          return n
      ```
    right: '`u > 5`'
    wrong:
      - choice: '`u <= 5`'
        mistake: |
          C'est le but. Cette condition est fausse au départ, donc la fonction renverrait 0.
      - choice: '`u >= 5`'
        mistake: |
          Tu as gardé l'égalité en niant $u_n \le 5$. Comme $u_4 = 5$ convient déjà, la boucle ferait un tour de trop.
      - choice: '`n > 5`'
        mistake: |
          Tu as testé le rang, alors que le seuil porte sur le terme `u`.
    explanation: |
      La boucle continue tant que le but n'est pas atteint. Le contraire de $u_n \le 5$ est $u_n > 5$. Les termes sont 80, 40, 20, 10 et 5 : la fonction renvoie 4.
    unchecked: the choices are Python conditions
  - id: somme-des-tiers
    section: somme-geometrique
    prompt: |
      On pose $S_n = 1 + \frac{1}{3} + \dots + \left(\frac{1}{3}\right)^n$. Quelle est la limite de $(S_n)$ ?
    right: $\frac{3}{2}$
    wrong:
      - choice: $+\infty$
        mistake: |
          Tu as supposé qu'une somme qui croît toujours tend vers $+\infty$. Calcule cette somme géométrique : elle reste majorée.
      - choice: $0$
        mistake: |
          C'est la limite du dernier terme, pas celle de la somme.
      - choice: $\frac{2}{3}$
        mistake: |
          Il faut diviser par $1 - \frac{1}{3}$, donc multiplier par son inverse.
    explanation: |
      $$S_n = \frac{1 - \left(\frac{1}{3}\right)^{n+1}}{1 - \frac{1}{3}}$$
      Le numérateur tend vers 1, et le dénominateur vaut $\frac{2}{3}$. La limite est $\frac{3}{2}$.
    check: \sum_{k=0}^{60} (\frac{1}{3})^k
