calculator: true
questions:
  - id: isoler-exposant
    section: definition
    prompt: |
      Quelle est la solution de l'équation $\e^{x - 1} = 6$ ?
    right: $1 + \ln 6$
    wrong:
      - choice: $\ln 7$
        mistake: |
          Tu as ajouté 1 avant d'appliquer $\ln$. Le $-1$ est dans l'exposant : commence par le logarithme.
      - choice: $\ln 6 - 1$
        mistake: |
          Dans $x - 1 = \ln 6$, tu as retranché 1 au lieu de l'ajouter.
      - choice: $1 + \e^6$
        mistake: |
          Tu as pris l'exponentielle de 6. Pour défaire une exponentielle, on applique $\ln$.
    explanation: |
      Par définition du logarithme, $x - 1 = \ln 6$. Donc $x = 1 + \ln 6$.
    check:
      solve: \e^{x - 1} = 6
  - id: somme-logarithmes
    section: proprietes
    prompt: |
      À quoi est égal $\ln 4 + \ln 7$ ?
    right: $\ln 28$
    wrong:
      - choice: $\ln 11$
        mistake: |
          Tu as additionné 4 et 7. Une somme de logarithmes est le logarithme du produit.
      - choice: $\ln 4 \times \ln 7$
        mistake: |
          Ce sont les nombres 4 et 7 que l'on multiplie, pas leurs logarithmes.
      - choice: $4\ln 7$
        mistake: |
          Tu as sorti le facteur 4 de $\ln(4 \times 7)$. Or $4\ln 7$ vaut $\ln(7^4)$.
    explanation: |
      Pour $a$ et $b$ strictement positifs, $\ln a + \ln b = \ln(ab)$. Ici, $\ln(4 \times 7) = \ln 28$.
    check: \ln(4) + \ln(7)
  - id: domaine
    section: equations
    prompt: |
      Quel est l'ensemble des réels $x$ pour lesquels $\ln(12 - 3x)$ existe ?
    right: $]-\infty ; 4[$
    wrong:
      - choice: $]0 ; +\infty[$
        mistake: |
          Tu as imposé $x > 0$. C'est $12 - 3x$ qui doit être strictement positif.
      - choice: $]-\infty ; 4]$
        mistake: |
          Tu as gardé la borne 4. Il faudrait alors calculer $\ln 0$, qui n'existe pas.
      - choice: $]4 ; +\infty[$
        mistake: |
          Tu as divisé $-3x > -12$ par $-3$ sans changer le sens de l'inégalité.
    explanation: |
      Le logarithme existe si et seulement si $12 - 3x > 0$, c'est-à-dire $x < 4$.
    check:
      solve: 12 - 3x > 0
  - id: simplifier-exponentielle
    section: simplifier
    prompt: |
      Pour $x > 0$, à quoi est égal $\e^{3\ln x - \ln 2}$ ?
    right: $\frac{x^3}{2}$
    wrong:
      - choice: $3x - 2$
        mistake: |
          Tu as effacé $\exp$ et $\ln$ terme à terme. Regroupe d'abord l'exposant en un seul logarithme.
      - choice: $x^3 - 2$
        mistake: |
          Tu as conservé la soustraction. Une différence de logarithmes est le logarithme d'un quotient.
      - choice: $\frac{3x}{2}$
        mistake: |
          Tu as transformé $3\ln x$ en $\ln(3x)$. Le facteur 3 devient un exposant : $\ln(x^3)$.
    explanation: |
      L'exposant vaut $\ln(x^3) - \ln 2 = \ln\left(\frac{x^3}{2}\right)$. Son exponentielle est donc $\frac{x^3}{2}$.
    check: \e^{3\ln(x) - \ln(2)}
  - id: deriver-ln-u
    section: derivee
    prompt: |
      Soit $f(x) = \ln(3x^2 + 2)$ sur $\R$. Que vaut $f'(x)$ ?
    right: $\frac{6x}{3x^2 + 2}$
    wrong:
      - choice: $\frac{1}{3x^2 + 2}$
        mistake: |
          Le numérateur doit être $u'(x)$ : la dérivée intérieure manque.
      - choice: $\frac{3x^2 + 2}{6x}$
        mistake: |
          Le quotient est à l'envers : $(\ln u)' = \frac{u'}{u}$.
      - choice: $6x\ln(3x^2 + 2)$
        mistake: |
          Tu as gardé le logarithme, comme on garde une exponentielle. La formule est $(\ln u)' = \frac{u'}{u}$.
    explanation: |
      $f = \ln u$ avec $u(x) = 3x^2 + 2 > 0$ et $u'(x) = 6x$. On applique $(\ln u)' = \frac{u'}{u}$.
    check: \frac{d}{dx}(\ln(3x^2 + 2))
  - id: reconnaitre-courbe
    section: courbe
    prompt: |
      Laquelle de ces courbes représente la fonction $x \mapsto \ln(x + 2)$ ?
    figure: quatre-courbes
    right: La courbe 2
    wrong:
      - choice: La courbe 1
        mistake: |
          C'est celle de $x \mapsto \ln x + \ln 2$. Or le logarithme d'une somme n'est pas la somme des logarithmes.
      - choice: La courbe 3
        mistake: |
          C'est celle de $x \mapsto \ln(x - 2)$. La condition $x + 2 > 0$ donne $x > -2$.
      - choice: La courbe 4
        mistake: |
          C'est celle de $x \mapsto \ln x + 2$ : tu as sorti le 2 de la parenthèse.
    explanation: |
      La fonction est définie pour $x > -2$ et s'annule quand $x + 2 = 1$, donc en $-1$. Seule la courbe 2 convient.
    unchecked: read on the figure
  - id: inequation-simple
    section: inequations
    prompt: |
      Quel est l'ensemble des solutions de l'inéquation $\ln(x - 5) < 0$ ?
    right: $]5 ; 6[$
    wrong:
      - choice: $]-\infty ; 6[$
        mistake: |
          Tu as oublié la condition d'existence $x - 5 > 0$.
      - choice: $\varnothing$
        mistake: |
          Tu as cru qu'un logarithme était toujours positif. Il est négatif pour les nombres strictement compris entre 0 et 1.
      - choice: $]-\infty ; 5[$
        mistake: |
          Tu as résolu $x - 5 < 0$. Or $0 = \ln 1$ : il faut comparer $x - 5$ à 1.
    explanation: |
      Il faut $x > 5$. L'inéquation s'écrit alors $\ln(x - 5) < \ln 1$, soit $x < 6$. Donc $S = ]5 ; 6[$.
    check:
      solve: \ln(x - 5) < 0
  - id: limite-quotient
    section: limites
    prompt: |
      Quelle est la limite de $\frac{3x + 2\ln x}{x}$ quand $x$ tend vers $+\infty$ ?
    right: $3$
    wrong:
      - choice: $5$
        mistake: |
          Tu as fait tendre $\frac{\ln x}{x}$ vers 1. Par croissances comparées, ce quotient tend vers 0.
      - choice: $+\infty$
        mistake: |
          Tu as fait gagner $\ln x$. C'est $x$ qui l'emporte.
      - choice: $0$
        mistake: |
          Tu as oublié le terme $\frac{3x}{x}$. Seul $\frac{2\ln x}{x}$ tend vers 0.
    explanation: |
      L'expression vaut $3 + 2 \times \frac{\ln x}{x}$. Par croissance comparée, $\frac{\ln x}{x}$ tend vers 0 : la limite est 3.
    check: \lim_{x \to +\infty} \frac{3x + 2\ln(x)}{x}
  - id: seuil-puissance
    section: seuil
    prompt: |
      Quels sont les entiers naturels $n$ tels que $0,6^n < 0,002$ ?
    right: $n \ge 13$
    wrong:
      - choice: $n \le 12$
        mistake: |
          Tu as divisé par $\ln 0,6$, qui est négatif, sans changer le sens de l'inégalité.
      - choice: $n \ge 12$
        mistake: |
          Tu as arrondi 12,17 au plus proche. Or $0,6^{12} \approx 0,0022$ est encore trop grand.
      - choice: $n \ge 6$
        mistake: |
          Tu as calculé $-\ln\left(\frac{0,002}{0,6}\right)$. Un quotient de logarithmes n'est pas le logarithme du quotient.
    explanation: |
      L'inéquation équivaut à $n\ln 0,6 < \ln 0,002$. Comme $\ln 0,6 < 0$, on obtient $n > \frac{\ln 0,002}{\ln 0,6}$, qui vaut environ 12,17. Donc $n \ge 13$.
    check:
      solve: 0,6^n < 0,002
      in: \N
  - id: fausse-solution
    section: equations
    prompt: |
      Quel est l'ensemble des solutions de l'équation $\ln x + \ln(x + 4) = \ln 12$ ?
    right: $\{2\}$
    wrong:
      - choice: $\{-6 ; 2\}$
        mistake: |
          Tu as gardé les deux racines du trinôme sans vérifier le domaine : $\ln(-6)$ n'existe pas.
      - choice: $\{4\}$
        mistake: |
          Tu as résolu $x + (x + 4) = 12$. La somme des logarithmes donne le produit $x(x + 4)$.
      - choice: $\{6\}$
        mistake: |
          Les signes des racines sont inversés : $x^2 + 4x - 12 = (x + 6)(x - 2)$.
    explanation: |
      On résout pour $x > 0$. L'équation équivaut à $x(x + 4) = 12$, de racines $-6$ et 2. Seule 2 est strictement positive.
    check:
      solve: \ln(x) + \ln(x + 4) = \ln(12)
