- id: additionner
  kind: definition
  title: Additionner et soustraire
  keywords: [nombres négatifs, opposé]
  body: |
    Un nombre relatif a un **signe** et une **distance à zéro**. Pour additionner deux nombres relatifs :
    - s'ils ont **le même signe**, on garde ce signe et on additionne les distances à zéro : $-6 + (-2) = -8$ ;
    - s'ils sont **de signes contraires**, on prend le signe du plus éloigné de zéro et on soustrait la plus petite distance à zéro de la plus grande : $-6 + 2 = -4$.
    La somme de deux nombres **opposés** est nulle : $-6 + 6 = 0$.
    **Soustraire un nombre, c'est ajouter son opposé.**
    $$5 - (-9) = 5 + 9 = 14$$
    $$-1 - 7 = -1 + (-7) = -8$$
  tutor: |
    Moi, je pense à un jeu. Je perds 6 points, puis j'en gagne 2 : au total, j'en ai perdu 4. Et si l'arbitre m'enlève une pénalité ? Mon score remonte !
- id: longue-somme
  kind: example
  title: Calculer une longue somme
  keywords: [somme algébrique]
  body: |
    Calculons $A = -8 + 3,5 - (-6) - 4,5 + (-2)$.
  steps:
    - |
      On simplifie l'écriture. Soustraire $-6$, c'est ajouter 6. Ajouter $-2$, c'est soustraire 2.
      $$A = -8 + 3,5 + 6 - 4,5 - 2$$
    - |
      On regroupe les termes positifs, puis les termes négatifs.
      $$A = 3,5 + 6 - 8 - 4,5 - 2$$
    - |
      On calcule chaque groupe, puis on termine.
      $$A = 9,5 - 14,5 = -5$$
  tutor: |
    Chaque nombre porte son signe comme un sac à dos. Quand tu le déplaces, le signe écrit devant lui voyage avec lui.
- id: comprendre-produit
  kind: diagram
  title: D'où vient le signe d'un produit ?
  body: |
    Multiplier $-2$ par 3, c'est faire trois bonds de 2 vers la gauche en partant de zéro.
    $$3 \times (-2) = (-2) + (-2) + (-2) = -6$$
    Dans la table de $-2$, quand l'autre facteur diminue de 1, le produit augmente de 2. On continue ainsi après zéro.
    | Calcul | Produit |
    | $2 \times (-2)$ | $-4$ |
    | $1 \times (-2)$ | $-2$ |
    | $0 \times (-2)$ | $0$ |
    | $(-1) \times (-2)$ | $2$ |
    | $(-2) \times (-2)$ | $4$ |
  figure: trois-bonds
  mood: thinking
  tutor: |
    Filme quelqu'un qui recule, puis passe la vidéo à l'envers : tu le vois avancer ! Multiplier par un nombre négatif inverse le sens de la même façon.
- id: multiplier
  kind: definition
  title: La règle des signes
  keywords: [moins par moins, multiplier des relatifs]
  body: |
    Pour **multiplier** deux nombres relatifs, on multiplie leurs distances à zéro et on applique la **règle des signes** :
    - le produit de deux nombres **de même signe** est **positif** ;
    - le produit de deux nombres **de signes contraires** est **négatif**.
    $$(-4) \times (-5) = 20$$
    $$(-4) \times 5 = -20$$
    Multiplier un nombre par $-1$ donne son opposé : $(-1) \times (-7) = 7$.
    Deux signes ne s'écrivent jamais côte à côte : on les sépare par une parenthèse, comme dans $4 \times (-5)$.
  mood: warning
  tutor: |
    Deux facteurs négatifs, et on a envie de garder un moins : $\false (-4) \times (-5) = -20$. Résiste ! Chaque moins fait faire un demi-tour. Après deux demi-tours, te revoilà du côté positif.
- id: diviser
  kind: method
  title: Diviser deux nombres relatifs
  body: |
    Le **quotient** de $a$ par un nombre $b$ non nul est le nombre qui, multiplié par $b$, donne $a$. La règle des signes est donc **la même que pour un produit**.
    Calculons $(-42) \div 6$ et $\frac{-9}{-2}$.
  steps:
    - |
      Cherche d'abord le signe. $-42$ et 6 sont de signes contraires : leur quotient est négatif. $-9$ et $-2$ ont le même signe : leur quotient est positif.
    - |
      Divise les distances à zéro.
      $$(-42) \div 6 = -7$$
      $$\frac{-9}{-2} = 4,5$$
    - |
      Vérifie en multipliant : $(-7) \times 6 = -42$ et $4,5 \times (-2) = -9$.
    - |
      Un facteur manquant se trouve par une division. Le nombre qui, multiplié par $-0,2$, donne 3 est $\frac{3}{-0,2} = -\frac{30}{2} = -15$.
  mood: warning
  tutor: |
    La règle des signes sert à multiplier et à diviser, jamais à additionner ! Perdre 9 billes puis en perdre 2 ne te fait rien gagner : $-9 + (-2) = -11$. Regarde toujours l'opération en premier.
- id: plusieurs-facteurs
  kind: method
  title: Trouver le signe d'un long produit
  body: |
    Dans un produit de facteurs non nuls :
    - si le nombre de facteurs négatifs est **pair**, le produit est **positif** ;
    - s'il est **impair**, le produit est **négatif**.
    Si l'un des facteurs est nul, le produit est nul.
    Calculons $B = (-25) \times 3 \times (-4) \times (-2)$.
  steps:
    - |
      Compte les facteurs négatifs. Il y en a trois : $-25$, $-4$ et $-2$.
    - |
      Conclus pour le signe : « 3 est impair, donc $B$ est négatif. »
    - |
      Multiplie les distances à zéro, dans l'ordre le plus pratique.
      $$B = -(25 \times 4 \times 3 \times 2) = -600$$
  tutor: |
    Chaque facteur négatif appuie sur un interrupteur : négatif, positif, négatif… Les facteurs positifs, eux, n'y touchent pas. Inutile de les compter !
- id: priorites
  kind: example
  title: Respecter les priorités
  keywords: [priorités opératoires]
  body: |
    On effectue dans l'ordre :
    1. les calculs entre parenthèses ;
    2. les carrés et les cubes ;
    3. les multiplications et les divisions, de gauche à droite ;
    4. les additions et les soustractions, de gauche à droite.
    Un trait de fraction joue le rôle de parenthèses autour du numérateur et du dénominateur.
    Calculons $C = 7 - 4 \times (2 - 5) + 18 \div (-3)$.
  steps:
    - |
      On commence par la différence entre parenthèses.
      $$C = 7 - 4 \times (-3) + 18 \div (-3)$$
    - |
      On effectue le produit et le quotient.
      $$C = 7 - (-12) + (-6)$$
    - |
      On termine de gauche à droite.
      $$C = 7 + 12 - 6 = 13$$
  tutor: |
    Le $7 - 4$ du début est tentant, mais le 4 est déjà pris par une multiplication. Mon astuce : je souligne le calcul prioritaire et je recopie tout le reste.
- id: carres
  kind: definition
  title: Carrés et signe moins
  body: |
    Le **carré** d'un nombre est le produit de ce nombre par lui-même. Les deux facteurs ont le même signe : un carré est donc **toujours positif**.
    $$(-3)^2 = (-3) \times (-3) = 9$$
    Sans parenthèses, le carré ne porte que sur 3. L'écriture $-3^2$ désigne **l'opposé du carré** de 3.
    $$-3^2 = -(3 \times 3) = -9$$
    Dans une fraction, on calcule le haut et le bas avant de diviser.
    $$\frac{-4^2 + 2}{1 - 3} = \frac{-16 + 2}{-2} = \frac{-14}{-2} = 7$$
  mood: warning
  tutor: |
    Le petit 2 est myope : il ne voit que ce qui est collé à lui. Sans parenthèses, il ne voit pas le signe moins. Voilà pourquoi $\false -3^2 = 9$ est faux.
- id: substituer
  kind: method
  title: Remplacer une lettre par un nombre négatif
  keywords: [substitution, valeur d'une expression]
  body: |
    Calculons $D = 2x^2 - 5x + 1$ pour $x = -4$.
  steps:
    - |
      Récris les signes $\times$ sous-entendus.
      $$D = 2 \times x^2 - 5 \times x + 1$$
    - |
      Remplace chaque $x$ par sa valeur, **entre parenthèses**.
      $$D = 2 \times (-4)^2 - 5 \times (-4) + 1$$
    - |
      Calcule en respectant les priorités.
      $$D = 2 \times 16 - (-20) + 1$$
      $$D = 32 + 20 + 1 = 53$$
  mood: thinking
  tutor: |
    À ton avis, $-x$ est-il toujours négatif ? Eh non ! Si $x$ vaut $-4$, alors $-x$ vaut 4. Dans ta tête, lis plutôt « l'opposé de $x$ ».
