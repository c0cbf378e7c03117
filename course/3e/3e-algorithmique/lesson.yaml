- id: variables
  kind: method
  title: Suivre les variables d'un script
  keywords: [Scratch, algorithme]
  body: |
    Un **algorithme** est une suite d'instructions. Dans Scratch, on l'écrit avec des blocs, assemblés en un **script** qui se lit de haut en bas.
    Une **variable** garde une seule valeur à la fois. « Mettre … à » remplace cette valeur ; « ajouter … à » lui ajoute un nombre. Les signes `*` et `/` servent à multiplier et à diviser.
    Cherchons ce que dit le lutin.
  figure: suivre-variables
  steps:
    - |
      Prépare un tableau, avec une colonne par variable et une ligne par bloc.
    - |
      Pour chaque bloc, calcule avec les valeurs de la ligne précédente. Ne modifie que la variable nommée après « mettre ».
      | Calcul | $a$ | $b$ |
      | Départ | 3 | … |
      | $3 + 4$ | 3 | 7 |
      | $3 \times 7$ | 21 | 7 |
      | $21 - 7$ | 21 | 14 |
    - |
      Lis la dernière ligne : le lutin dit 14.
  mood: warning
  tutor: |
    Une variable n'a aucun souvenir. Dès que $a$ vaut 21, le 3 a disparu pour toujours. Barre l'ancienne valeur sur ton brouillon : tu ne risqueras plus de la reprendre.
- id: repeter
  kind: definition
  title: Répéter un nombre de fois connu
  keywords: [boucle, Scratch]
  body: |
    La **boucle** « répéter … fois » exécute les blocs qu'elle entoure autant de fois qu'indiqué. Chaque passage s'appelle un **tour**, et repart des valeurs laissées par le précédent.
    Les blocs placés avant ou après la boucle ne sont exécutés qu'une fois.
    Ici, chaque tour double $n$, puis lui ajoute 1.
    | Tour | Départ | 1 | 2 | 3 |
    | $n$ | 1 | 3 | 7 | 15 |
    Après le troisième tour, on sort de la boucle : le lutin dit 15.
  figure: trois-tours
  mood: warning
  tutor: |
    « Répéter 3 fois », c'est trois fois en tout, pas une fois puis encore trois. Numérote tes tours avant de calculer, et pose ton crayon à la dernière case.
- id: imbriquees
  kind: example
  title: Une boucle dans une boucle
  keywords: [boucles imbriquées]
  body: |
    Deux boucles sont **imbriquées** quand l'une est à l'intérieur de l'autre. À chaque tour de la grande, la petite fait **tous** ses tours.
    Que dit le lutin ?
  figure: imbriquees
  steps:
    - |
      Premier tour de la grande boucle. La petite ajoute trois fois 5 : $n$ vaut 15. Puis on ajoute $-4$ : $n$ vaut 11.
    - |
      Second tour. La petite boucle recommence en entier : $n$ vaut 26. Puis on ajoute $-4$ : $n$ vaut 22.
    - |
      Le lutin dit 22. Le bloc « ajouter 5 » a été exécuté $2 \times 3 = 6$ fois, et le bloc « ajouter $-4$ » seulement 2 fois.
    - |
      **Si le nombre de tours est une variable**, on la relit à chaque entrée dans la petite boucle. Si elle vaut 3 la première fois et 4 la seconde, « ajouter 5 » est exécuté $3 + 4 = 7$ fois.
  tutor: |
    En sport, deux séries de trois pompes font six pompes, pas cinq. Et tu ne souffles qu'une fois par série : c'est le bloc placé juste sous la petite boucle.
- id: jusqua
  kind: example
  title: Répéter jusqu'à ce que
  keywords: [compteur, modulo, boucle conditionnelle]
  body: |
    Avec « **répéter jusqu'à ce que** », le nombre de tours n'est pas fixé. La condition est testée **avant chaque tour** : si elle est fausse, on fait un tour complet ; si elle est vraie, on sort.
    Dans ce script, la variable « tours » sert de **compteur**. Que dit le lutin ?
  figure: moities
  steps:
    - |
      Au départ, $n$ vaut 100 : la condition est fausse. Après un tour, $n$ vaut 50 et le compteur vaut 1.
    - |
      La condition est encore fausse. Après un nouveau tour, $n$ vaut 25 et le compteur vaut 2.
    - |
      25 n'est pas **strictement** inférieur à 25. On refait un tour : $n$ vaut 12,5 et le compteur vaut 3.
    - |
      Cette fois, $12,5 < 25$. On sort de la boucle et le lutin dit 3.
    - |
      **Un test fréquent dans ces boucles** utilise « modulo », le reste de la division euclidienne. Ainsi, « 50 modulo 2 » vaut 0, car 50 est pair, et « 25 modulo 2 » vaut 1.
  mood: warning
  tutor: |
    La condition est un feu rouge. Dès qu'il est allumé, pas de « dernier petit tour » ! Et s'il est déjà rouge quand tu arrives, la boucle ne tourne pas du tout.
- id: conditions
  kind: definition
  title: Choisir avec une condition
  keywords: [si alors sinon, test]
  body: |
    Le bloc « **si** … **alors** … **sinon** » teste une condition une seule fois, puis exécute **une seule** de ses deux branches : la première si la condition est vraie, la seconde si elle est fausse. Sans « sinon », une condition fausse fait simplement passer à la suite.
    Avec ce script, si l'on saisit 12, le lutin dit 4. Si l'on saisit 10, la condition est fausse et il dit 20.
    On peut combiner deux conditions :
    - « A **et** B » est vraie quand les deux sont vraies ;
    - « A **ou** B » est vraie quand l'une au moins est vraie.
    Pour $n = 8$, « $n < 3$ ou $n > 6$ » est vraie, mais « $n < 3$ et $n > 6$ » est fausse.
  figure: aiguillage
  mood: warning
  tutor: |
    Avec 12, la variable tombe à 4, qui ne dépasse plus 10. Faut-il alors la doubler ? Non : le choix est déjà fait. Cache l'autre branche avec ton pouce et file à la suite.
- id: evenements
  kind: definition
  title: Évènements et messages
  body: |
    Un **évènement** lance un script : un clic sur le drapeau vert, un appui sur une touche, un clic sur le lutin (appelé « sprite » dans Scratch)… Le script s'exécute **chaque fois** que son évènement se produit.
    Un script peut aussi **envoyer un message**, ce qui lance les scripts qui commencent par « quand je reçois » ce message.
    Ici, le drapeau vert **initialise** la variable : il lui donne sa valeur de départ. Chaque appui sur la touche espace ajoute un but. Au troisième, le message part et le lutin dit « Gagné ! ».
  figure: message
  tutor: |
    L'ordre des scripts sur la page ne compte pas. Ce sont des musiciens : chacun attend son signal pour jouer, et tous lisent les mêmes variables.
- id: scene
  kind: diagram
  title: Se déplacer sur la scène
  body: |
    La scène est munie d'un repère dont l'origine est au centre. Le bloc « aller à » place le lutin grâce à ses coordonnées. Le bloc « s'orienter à » choisit sa direction : 90 vers la droite, 0 vers le haut, $-90$ vers la gauche, 180 vers le bas.
    ![](orientations)
    « Avancer » déplace le lutin droit devant lui. « Tourner » le fait pivoter sur place, vers **sa** gauche (sens inverse des aiguilles d'une montre) ou vers **sa** droite.
    Ci-dessous, il part de $(-40 ; -30)$, orienté à 90. Il avance de 70 pas, tourne à gauche de 90°, puis avance de 50 pas. Il arrive en $(30 ; 20)$.
  figure: trajet
  mood: thinking
  tutor: |
    Ici, pense boussole plutôt que rapporteur : le 0 est au nord. Sur ton brouillon, dessine une petite flèche à chaque arrêt pour savoir où regarde le lutin.
- id: blocs
  kind: example
  title: Créer son propre bloc
  keywords: [bloc personnalisé, paramètre]
  body: |
    Un **bloc personnalisé** donne un nom à une suite d'instructions. On l'écrit une fois sous « définir », puis on l'**appelle** autant de fois que l'on veut. Il peut avoir un **paramètre**, dont la valeur est donnée à chaque appel.
    Que dessine ce programme ?
  figure: bloc-carre
  steps:
    - |
      On commence au drapeau vert. L'appel « carré 30 » exécute la définition, avec 30 à la place de « côté ».
    - |
      Le carré terminé, le lutin est revenu à son point de départ, dans la même direction, stylo relevé. Il avance de 50 pas sans tracer.
    - |
      L'appel « carré 60 » trace un carré de côté 60. Entre les deux carrés, il reste $50 - 30 = 20$ pas.
      ![](deux-carres)
  tutor: |
    « Définir », c'est écrire la recette : rien ne cuit encore. Le gâteau n'arrive que si on appelle le bloc. Et le paramètre, c'est la taille du moule.
- id: expression
  kind: method
  title: Traduire un script par une expression
  body: |
    Le bloc « réponse » garde le nombre saisi. Avec 2, ce lutin dit 12 ; avec 5, il dit 30. Prouvons qu'il multiplie toujours par 6.
  figure: en-expression
  steps:
    - |
      Appelle $x$ le nombre saisi.
    - |
      Écris le contenu de chaque variable en fonction de $x$. La variable $a$ vaut $x + 6$, puis $(x + 6) \times x$. La variable $b$ vaut $x^2$.
    - |
      Écris le résultat, puis développe et réduis.
      $$(x + 6) \times x - x^2 = x^2 + 6x - x^2 = 6x$$
    - |
      Utilise cette expression. Le lutin dit toujours 6 fois le nombre saisi. Pour qu'il dise 45, on résout $6x = 45$ : il faut saisir 7,5.
  mood: thinking
  tutor: |
    Quand tu remplaces une variable par son contenu, emporte la boîte avec : ce sont les parenthèses. Sans elles, seul le 6 serait multiplié par $x$.
- id: corriger
  kind: method
  title: Compléter ou corriger un dessin
  keywords: [frise, polygone régulier, lutin]
  body: |
    On veut tracer ces triangles équilatéraux. Le lutin part de D, tourné vers la droite.
    ![](frise-voulue)
    Le script suivant contient deux erreurs.
  figure: frise-fausse
  steps:
    - |
      Repère le motif et compte les répétitions : 4 triangles de 3 côtés. Les deux nombres de tours sont justes.
    - |
      Contrôle les angles. Pour dessiner un angle de 60°, le lutin doit tourner de $180 - 60 = 120$ degrés. Pour un polygone régulier à $n$ côtés, il tourne de $\frac{360}{n}$ degrés.
    - |
      Contrôle le passage d'un motif au suivant. Après un triangle, le lutin est revenu à son point de départ. Il doit avancer **à chaque tour** : le dernier bloc doit entrer dans la grande boucle.
    - |
      Écris le script corrigé et suis-le au crayon.
      ![](frise-corrigee)
    - |
      Pour **espacer** les motifs, ajoute l'espace voulu à leur largeur : avec un motif large de 50 pas et 10 pas d'espace, le lutin avance de 60 pas, stylo relevé.
  tutor: |
    Parole de robot : nous faisons ce qui est écrit, pas ce que tu voulais dire. Exécute le script sans rien deviner. Là où ton crayon quitte le modèle, tu tiens l'erreur.
