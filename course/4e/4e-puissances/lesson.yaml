- id: puissance
  kind: definition
  title: Les puissances d'un nombre
  keywords: [exposant]
  body: |
    Pour un nombre $a$ et un entier $n$ supérieur ou égal à 2, on note $a^n$ le **produit de $n$ facteurs égaux à $a$**. On lit « $a$ exposant $n$ » ou « $a$ puissance $n$ ». L'entier $n$ est **l'exposant**.
    $$2^5 = 2 \times 2 \times 2 \times 2 \times 2 = 32$$
    Les puissances servent à compter. Un code de 3 lettres, chacune choisie parmi 6, offre $6^3 = 216$ possibilités. Et 20 cellules qui doublent 4 fois deviennent $20 \times 2^4 = 320$ cellules.
    Par convention, $a^1 = a$ et, si $a$ n'est pas nul, $a^0 = 1$.
    Sur le dessin, le nombre de points double à chaque ligne.
  figure: doublements
  mood: warning
  tutor: |
    Non, $2^5$ ne vaut pas 10 ! L'exposant n'entre pas dans la multiplication : il compte les facteurs. Plie une feuille en deux, cinq fois de suite. Tu obtiens 32 épaisseurs.
- id: priorites
  kind: example
  title: Signes et priorités
  body: |
    Une puissance d'un nombre strictement négatif est **positive** si l'exposant est **pair**, et **négative** s'il est **impair**.
    Après les parenthèses, on calcule **les puissances avant les autres opérations**.
    Calculons $A = (-2)^4 - 5 \times (-2)^3$.
  steps:
    - |
      Quatre facteurs négatifs donnent un produit positif : $(-2)^4 = 16$. Trois donnent un produit négatif : $(-2)^3 = -8$.
      $$A = 16 - 5 \times (-8)$$
    - |
      On effectue ensuite la multiplication.
      $$A = 16 - (-40)$$
    - |
      On termine par la soustraction.
      $$A = 16 + 40 = 56$$
  mood: warning
  tutor: |
    Surveille les parenthèses ! Dans $(-2)^4$, le signe moins est répété quatre fois : on trouve 16. Dans $-2^4$, il attend dehors et ne sert qu'une fois : on trouve $-16$.
- id: puissances-de-dix
  kind: definition
  title: Les puissances de 10
  keywords: [exposant négatif, puissances de dix]
  body: |
    Soit $n$ un entier strictement positif.
    Le nombre $10^n$ s'écrit avec un 1 suivi de $n$ zéros.
    $$10^4 = 10000$$
    Un million s'écrit $10^6$ et un milliard $10^9$.
    On note $10^{-n}$ **l'inverse** de $10^n$. Dans son écriture décimale, le 1 est au rang $n$ après la virgule.
    $$10^{-2} = \frac{1}{10^2} = \frac{1}{100} = 0,01$$
    Sur le dessin, chaque pas vers la droite divise par 10, et l'exposant diminue de 1.
  figure: escalier
  mood: warning
  tutor: |
    Un exposant négatif ne rend pas le nombre négatif ! $10^{-2}$ euro, c'est un centime. Tu n'es pas riche, d'accord, mais tu n'as pas de dette.
- id: calculer
  kind: example
  title: Calculer en revenant à la définition
  body: |
    Écrivons $10^2 \times 10^3$, puis $\frac{10^2}{10^5}$, sous la forme d'une seule puissance de 10.
  steps:
    - |
      Le produit contient deux facteurs 10, puis trois autres : cinq en tout.
      $$10^2 \times 10^3 = 100 \times 1000 = 10^5$$
    - |
      Le quotient a deux facteurs 10 en haut et cinq en bas. On simplifie deux fois par 10 : il en reste trois en bas.
      $$\frac{10^2}{10^5} = \frac{1}{10 \times 10 \times 10} = 10^{-3}$$
    - |
      Pour une somme, on ne peut pas compter les facteurs. On passe par les écritures décimales.
      $$10^2 + 10^3 = 100 + 1000 = 1100$$
    - |
      Avec d'autres facteurs, on regroupe les puissances de 10. Pour multiplier $4 \times 10^2$ par $8 \times 10^3$, on calcule $4 \times 8 = 32$ et $10^2 \times 10^3 = 10^5$.
      $$32 \times 10^5 = 3,2 \times 10 \times 10^5 = 3,2 \times 10^6$$
  mood: thinking
  tutor: |
    Une puissance, c'est un accordéon replié. Au moindre doute, déplie-le, compte les facteurs, puis replie. Cela marche aussi avec des 2, des 3 ou des 7 !
- id: ecriture-decimale
  kind: method
  title: Multiplier par une puissance de 10
  body: |
    Soit $n$ un entier strictement positif. Multiplier par $10^n$ donne à chaque chiffre une valeur $10^n$ fois plus grande. Multiplier par $10^{-n}$, c'est **diviser** par $10^n$.
    Donnons l'écriture décimale de $6,25 \times 10^4$ et de $48 \times 10^{-3}$.
  steps:
    - |
      Regarde le signe de l'exposant. Le premier calcul est une multiplication par 10 000, le second une division par 1 000.
    - |
      Suis le chiffre des unités. Le 6 devient le chiffre des dizaines de milliers. Le 8 devient celui des millièmes.
    - |
      Place les autres chiffres et complète avec des zéros.
      $$6,25 \times 10^4 = 62500$$
      $$48 \times 10^{-3} = 0,048$$
  tutor: |
    L'exposant dit de combien de rangs les chiffres glissent. Il ne dit pas combien de zéros ajouter ! Les zéros viennent seulement boucher les places vides.
- id: notation-scientifique
  kind: definition
  title: La notation scientifique
  keywords: [écriture scientifique]
  body: |
    La **notation scientifique** d'un nombre décimal strictement positif est son unique écriture de la forme $a \times 10^n$, où :
    - $a$ est un nombre décimal tel que $1 \le a < 10$ ;
    - $n$ est un entier relatif.
    Le nombre $a$ a donc **un seul chiffre avant la virgule, et ce chiffre n'est pas 0**.
    $$370000 = 3,7 \times 10^5$$
    Les écritures $37 \times 10^4$ et $0,37 \times 10^6$ désignent le même nombre, mais ne sont pas sa notation scientifique.
    Pour un nombre négatif, on place un signe moins devant : $-820 = -8,2 \times 10^2$.
  mood: warning
  tutor: |
    Une puissance de 10 ne suffit pas pour faire scientifique ! Devant la virgule, il n'y a qu'un siège, interdit au zéro. Dans $37 \times 10^4$, deux chiffres s'y bousculent.
- id: ecrire
  kind: method
  title: Écrire en notation scientifique
  body: |
    Écrivons 0,000 52 en notation scientifique, puis faisons de même avec $520 \times 10^3$.
  steps:
    - |
      Repère le premier chiffre non nul et place la virgule juste après lui : tu obtiens 5,2.
    - |
      Cherche le rang de ce chiffre dans le nombre de départ. Le 5 est au quatrième rang après la virgule : l'exposant est $-4$.
      $$0,00052 = 5,2 \times 10^{-4}$$
    - |
      S'il y a déjà une puissance de 10, tu peux repasser par l'écriture décimale.
      $$520 \times 10^3 = 520000 = 5,2 \times 10^5$$
    - |
      Avec un exposant négatif, raisonne par compensation. Dans $73 \times 10^{-6}$, remplacer 73 par 7,3 divise par 10. Il faut donc une puissance 10 fois plus grande.
      $$73 \times 10^{-6} = 7,3 \times 10^{-5}$$
  tutor: |
    Voici mon contrôle express, pour un nombre positif. Plus petit que 1 ? L'exposant doit être négatif. Plus grand que 10 ? Il doit être positif.
- id: comparer
  kind: method
  title: Comparer deux nombres
  body: |
    Rangeons les nombres positifs $A = 8,9 \times 10^5$, $B = 31 \times 10^5$ et $C = 2,4 \times 10^6$.
  steps:
    - |
      Écris chaque nombre en notation scientifique. Ici, $B = 3,1 \times 10^6$.
    - |
      Compare les exposants. Comme $5 < 6$, le plus petit nombre est $A$.
    - |
      À exposants égaux, compare les nombres placés devant : $2,4 < 3,1$, donc $C < B$.
    - |
      Conclus : $A < C < B$.
  tutor: |
    L'exposant, c'est l'étage. Le nombre devant, c'est la taille de l'habitant. Un géant du cinquième reste plus bas qu'un bébé du sixième !
- id: prefixes
  kind: diagram
  title: Les préfixes, de nano à giga
  keywords: [kilo, méga, milli, micro, octets]
  body: |
    Un **préfixe** placé devant une unité la multiplie par une puissance de 10.
    | Préfixe | Symbole | Valeur |
    | giga | G | $10^9$ |
    | méga | M | $10^6$ |
    | kilo | k | $10^3$ |
    | milli | m | $10^{-3}$ |
    | micro | µ | $10^{-6}$ |
    | nano | n | $10^{-9}$ |
    Tu connais aussi hecto ($10^2$), déca ($10^1$), déci ($10^{-1}$) et centi ($10^{-2}$).
    Pour convertir, on remplace le préfixe par sa valeur : 4 gigaoctets (Go) font $4 \times 10^9$ octets, et 3 micromètres font $3 \times 10^{-6}$ m.
    Avant de diviser, on choisit une seule unité. 4 Go font 4 000 mégaoctets (Mo) : on y range $4000 \div 50 = 80$ vidéos de 50 Mo.
  figure: longueurs
  tutor: |
    Milli, micro, nano : à chaque mot, je rétrécis mille fois. Kilo, méga, giga : à chaque mot, je grandis mille fois. Et gare à la majuscule : M et m n'ont rien à voir !
- id: ordre-de-grandeur
  kind: example
  title: Utiliser un ordre de grandeur
  body: |
    Un **ordre de grandeur** est une valeur approchée très simple. On le donne souvent sous la forme d'une puissance de 10 proche du nombre.
    Le diamètre du Soleil mesure environ 1 390 000 km, celui de la Terre 12 700 km. Environ combien de fois le premier est-il plus grand ?
  steps:
    - |
      En notation scientifique, ces diamètres valent $1,39 \times 10^6$ km et $1,27 \times 10^4$ km.
    - |
      1,39 et 1,27 sont proches de 1. Les ordres de grandeur sont $10^6$ km et $10^4$ km.
    - |
      On les divise.
      $$\frac{10^6}{10^4} = \frac{1000000}{10000} = 100$$
      Le diamètre du Soleil est environ **100 fois** celui de la Terre.
    - |
      On compare de même de très petits nombres. De $10^{-6}$ m à $10^{-2}$ m, on multiplie quatre fois par 10 : la seconde longueur est $10^4$ fois plus grande.
  mood: thinking
  tutor: |
    Et pour $9,7 \times 10^4$ ? Comme 9,7 est presque 10, je monte à $10^5$. C'est comme un prix de 97 € : tu penses « environ 100 € ».
