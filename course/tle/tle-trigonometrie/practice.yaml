calculator: false
questions:
  - id: derivee-somme
    section: derivees
    prompt: |
      Soit $f(x) = 5\cos x + 3\sin x$ sur $\R$. Que vaut $f'(x)$ ?
    right: $3\cos x - 5\sin x$
    wrong:
      - choice: $3\cos x + 5\sin x$
        mistake: |
          La dérivée du cosinus est $-\sin$ : le signe moins manque.
      - choice: $5\sin x - 3\cos x$
        mistake: |
          Le signe moins est sur la mauvaise dérivée : tu as obtenu une primitive de $f$.
      - choice: $-5\sin x - 3\cos x$
        mistake: |
          Tu as aussi mis un signe moins en dérivant le sinus. Sa dérivée est $\cos$.
    explanation: |
      Comme $\cos' = -\sin$ et $\sin' = \cos$, on obtient $f'(x) = -5\sin x + 3\cos x$.
    check: \frac{d}{dx}(5\cos(x) + 3\sin(x))
  - id: valeur
    section: courbes
    prompt: |
      Soit $f(x) = \cos(2x)$ sur $\R$. Que vaut $f\left(-\frac{\pi}{6}\right)$ ?
    right: $\frac{1}{2}$
    wrong:
      - choice: $\sqrt{3}$
        mistake: |
          Tu as calculé $2\cos x$. Il faut doubler l'angle avant de prendre son cosinus.
      - choice: $-\frac{1}{2}$
        mistake: |
          Tu as sorti le signe moins, comme pour un sinus. Le cosinus est pair : changer le signe de l'angle ne change pas le résultat.
      - choice: $\frac{\sqrt{3}}{2}$
        mistake: |
          C'est le cosinus de $-\frac{\pi}{6}$ : l'angle n'a pas été doublé.
    explanation: |
      On calcule $\cos\left(-\frac{\pi}{3}\right)$. Par parité, il vaut $\cos\left(\frac{\pi}{3}\right) = \frac{1}{2}$.
    check: \cos(2 \times (-\frac{\pi}{6}))
  - id: plus-petite-periode
    section: periode
    prompt: |
      Quelle est la plus petite période strictement positive de la fonction $x \mapsto 3\sin(4x)$ ?
    right: $\frac{\pi}{2}$
    wrong:
      - choice: $8\pi$
        mistake: |
          Tu as multiplié $2\pi$ par 4. Ce facteur accélère les oscillations : il divise la période.
      - choice: $\frac{2\pi}{3}$
        mistake: |
          Tu as divisé $2\pi$ par 3. Ce facteur règle la hauteur des oscillations, pas leur période.
      - choice: $\frac{\pi}{4}$
        mistake: |
          Tu as divisé $\pi$ par 4. Un tour complet mesure $2\pi$.
    explanation: |
      L'angle $4x$ augmente de $2\pi$ quand $x$ augmente de $\frac{2\pi}{4} = \frac{\pi}{2}$.
    check:
      test: 3\sin(4(x + X)) = 3\sin(4x) \land X < \pi
      in: '[0,1 ; 0,7]'
  - id: reconnaitre
    section: periode
    prompt: |
      Quelle expression correspond à cette courbe ?
    figure: reconnaitre
    right: $\sin(2x)$
    wrong:
      - choice: $2\sin x$
        mistake: |
          Tu as mis le facteur 2 devant le sinus. Cette fonction monterait jusqu'à 2 et aurait pour période $2\pi$.
      - choice: $\cos(2x)$
        mistake: |
          Tu n'as vérifié que la période : cette fonction vaut 1 en 0.
      - choice: $\sin\left(\frac{x}{2}\right)$
        mistake: |
          Tu as divisé $x$ par 2 pour raccourcir la période. Cela l'allonge au contraire : elle vaudrait $4\pi$.
    explanation: |
      La courbe passe par l'origine, oscille entre $-1$ et 1 et se répète tous les $\pi$. C'est celle de $x \mapsto \sin(2x)$.
    check:
      test: X(0) = 0 \land X(\frac{\pi}{4}) = 1
  - id: derivee-composee
    section: composees
    prompt: |
      Soit $f(x) = \cos(5x - 2)$ sur $\R$. Que vaut $f'(x)$ ?
    right: $-5\sin(5x - 2)$
    wrong:
      - choice: $-\sin(5x - 2)$
        mistake: |
          Tu as oublié de multiplier par la dérivée de $5x - 2$.
      - choice: $5\sin(5x - 2)$
        mistake: |
          Le facteur 5 est là, mais tu as dérivé le cosinus sans son signe moins.
      - choice: $-\frac{1}{5}\sin(5x - 2)$
        mistake: |
          Tu as divisé par 5, comme pour une primitive. Pour dériver, on multiplie.
    explanation: |
      On applique $(\cos u)' = -u'\sin u$, avec $u(x) = 5x - 2$ et $u'(x) = 5$.
    check: \frac{d}{dx}(\cos(5x - 2))
  - id: impaire
    section: courbes
    prompt: |
      Laquelle de ces expressions définit une fonction impaire sur $\R$ ?
    right: $x\cos x$
    wrong:
      - choice: $x\sin x$
        mistake: |
          Tu as cru impair un produit de deux fonctions impaires. Les deux changements de signe se compensent : il est pair.
      - choice: $x + \cos x$
        mistake: |
          Seul le premier terme change de signe. Cette fonction n'est ni paire ni impaire.
      - choice: $1 + \sin x$
        mistake: |
          La constante ne change pas de signe. Une fonction impaire définie sur $\R$ s'annule en 0.
    explanation: |
      Comme le cosinus est pair, $(-x)\cos(-x) = -x\cos x$ pour tout réel $x$.
    check:
      test: X(-x) + X(x) = 0
  - id: equation-sinus
    section: equations
    prompt: |
      Quel est l'ensemble des solutions de $2\sin x = \sqrt{2}$ dans $[-\pi ; \pi]$ ?
    right: $\{\frac{\pi}{4} ; \frac{3\pi}{4}\}$
    wrong:
      - choice: $\{\frac{\pi}{4}\}$
        mistake: |
          Tu as oublié une solution. La droite horizontale coupe le cercle en un second point, associé à $\pi - \frac{\pi}{4}$.
      - choice: $\{-\frac{\pi}{4} ; \frac{\pi}{4}\}$
        mistake: |
          Tu as pris deux angles opposés, comme pour un cosinus. Leurs sinus, eux, sont opposés.
      - choice: $\{-\frac{3\pi}{4} ; \frac{\pi}{4}\}$
        mistake: |
          Tu as pris le point diamétralement opposé, dont le sinus est négatif.
    explanation: |
      L'équation s'écrit $\sin x = \frac{\sqrt{2}}{2}$. Les solutions sont $\frac{\pi}{4}$ et $\pi - \frac{\pi}{4} = \frac{3\pi}{4}$.
    check:
      solve: 2\sin(x) = \sqrt{2}
      in: '[-\pi ; \pi]'
  - id: primitive
    section: composees
    prompt: |
      Quelle expression définit une primitive sur $\R$ de $f(x) = 6\sin(3x)$ ?
    right: $-2\cos(3x)$
    wrong:
      - choice: $2\cos(3x)$
        mistake: |
          Tu as oublié le signe moins : la dérivée de ta fonction est $-6\sin(3x)$.
      - choice: $18\cos(3x)$
        mistake: |
          Tu as calculé la dérivée de $f$.
      - choice: $-6\cos(3x)$
        mistake: |
          Tu as oublié de diviser par 3, le facteur qui apparaît en dérivant.
    explanation: |
      La dérivée de $\cos(3x)$ est $-3\sin(3x)$. En multipliant par $-2$, on retrouve $6\sin(3x)$.
    check:
      test: X'(x) = 6\sin(3x)
  - id: inequation-cosinus
    section: inequations
    prompt: |
      Quel est l'ensemble des solutions de $\cos x \ge -\frac{1}{2}$ dans $[-\pi ; \pi]$ ?
    right: $[-\frac{2\pi}{3} ; \frac{2\pi}{3}]$
    wrong:
      - choice: $[\frac{2\pi}{3} ; \pi]$
        mistake: |
          Tu as écrit $x \ge \frac{2\pi}{3}$, comme si le cosinus était croissant.
      - choice: $[-\frac{5\pi}{6} ; \frac{5\pi}{6}]$
        mistake: |
          Tu as échangé deux valeurs remarquables : le cosinus de $\frac{5\pi}{6}$ vaut $-\frac{\sqrt{3}}{2}$, et non $-\frac{1}{2}$.
      - choice: $[-\frac{\pi}{3} ; \frac{\pi}{3}]$
        mistake: |
          Tu as résolu $\cos x \ge \frac{1}{2}$ : la droite verticale doit être à gauche de l'origine.
    explanation: |
      L'égalité a lieu en $-\frac{2\pi}{3}$ et en $\frac{2\pi}{3}$. On garde l'arc situé à droite de ces deux points, celui qui contient le point associé à 0.
    check:
      solve: \cos(x) \ge -\frac{1}{2}
      in: '[-\pi ; \pi]'
  - id: position-maximum
    section: etude
    prompt: |
      Soit $f(x) = x + 2\cos x$ sur $\left[0 ; \frac{\pi}{2}\right]$. En quelle valeur de $x$ la fonction $f$ atteint-elle son maximum ?
    right: $\frac{\pi}{6}$
    wrong:
      - choice: $\frac{\pi}{2}$
        mistake: |
          Tu as cru $f$ croissante, peut-être en dérivant $\cos$ en $\sin$. Sa dérivée, $1 - 2\sin x$, change de signe.
      - choice: $\frac{\pi}{3}$
        mistake: |
          Tu as résolu $\cos x = \frac{1}{2}$ au lieu de $\sin x = \frac{1}{2}$.
      - choice: $0$
        mistake: |
          Tu as cherché le maximum du seul cosinus, sans tenir compte du terme $x$.
    explanation: |
      $f'(x) = 1 - 2\sin x$ est positif tant que $\sin x \le \frac{1}{2}$, donc jusqu'à $\frac{\pi}{6}$, puis négatif. Le maximum est atteint en $\frac{\pi}{6}$.
    check:
      solve: \frac{d}{dx}(x + 2\cos(x)) = 0
      in: '[0 ; \frac{\pi}{2}]'
