- id: multiple-diviseur
  kind: definition
  title: Multiples et diviseurs
  keywords: [division euclidienne, quotient, reste]
  body: |
    Dans la **division euclidienne** de 87 par 7, le quotient est 12 et le reste est 3 : $87 = 7 \times 12 + 3$. Le reste est toujours plus petit que le diviseur.
    Pour 84, le reste est nul : $84 = 7 \times 12$. On peut alors le dire de trois façons.
    - 84 est un **multiple** de 7.
    - 7 est un **diviseur** de 84.
    - 84 est **divisible** par 7.
    Ces mots s'emploient pour des nombres **entiers**, quand le reste de la division euclidienne est nul.
    **Le reste sert aussi.** Une guirlande répète un motif de 7 ampoules. Comme $87 = 7 \times 12 + 3$, l'ampoule numéro 87 arrive après 12 motifs complets : c'est la troisième du motif.
  mood: warning
  tutor: |
    Ne confonds pas les deux mots. Le multiple est le résultat de la **multipli**cation : c'est le gâteau entier. Le diviseur, c'est le nombre de parts.
- id: tous-les-diviseurs
  kind: method
  title: Trouver tous les diviseurs d'un nombre
  body: |
    Cherchons les diviseurs de 18. Cela revient à ranger 18 carreaux en rectangle, de toutes les façons possibles.
  figure: rectangles
  steps:
    - |
      Essaie 1, 2, 3… dans l'ordre. Chaque réussite donne deux diviseurs : $1 \times 18$, $2 \times 9$ et $3 \times 6$.
    - |
      Continue : 4 et 5 ne conviennent pas. Arrête-toi en arrivant à un nombre déjà trouvé, ici 6.
    - |
      Écris la liste dans l'ordre : 1, 2, 3, 6, 9 et 18.
  tutor: |
    Les diviseurs arrivent en couple, un petit avec un grand. N'oublie pas le tout premier couple : 1 et le nombre lui-même.
- id: criteres
  kind: definition
  title: Les critères de divisibilité
  keywords: [divisible par 3, divisible par 9]
  body: |
    Un entier est divisible :
    - **par 2** si son chiffre des unités est 0, 2, 4, 6 ou 8 ;
    - **par 5** si son chiffre des unités est 0 ou 5 ;
    - **par 10** si son chiffre des unités est 0 ;
    - **par 3** si la somme de ses chiffres est divisible par 3 ;
    - **par 9** si la somme de ses chiffres est divisible par 9.
    Sinon, il ne l'est pas.
    **Un chiffre à trouver.** Un nombre de trois chiffres commence par 58, et il est divisible par 9. On a déjà $5 + 8 = 13$ ; il manque 5 pour atteindre 18. C'est donc 585.
  mood: warning
  tutor: |
    Finir par 3 ne rend pas divisible par 3 : essaie de partager 13 bonbons entre trois amis ! Pour 3 et pour 9, additionne toujours les chiffres.
- id: tester
  kind: example
  title: Tester un nombre sans poser de division
  body: |
    Le nombre 2 715 est-il divisible par 2, par 5, par 10, par 3, par 9 ?
  steps:
    - |
      Son chiffre des unités est 5. Il est donc divisible par 5, mais pas par 2 ni par 10.
    - |
      La somme de ses chiffres est $2 + 7 + 1 + 5 = 15$.
    - |
      Le nombre 15 est dans la table de 3, mais pas dans celle de 9. Donc 2 715 est divisible par 3, mais pas par 9.
  mood: thinking
  tutor: |
    Un paquet de 9 se recoupe toujours en paquets de 3. Divisible par 9, c'est donc aussi divisible par 3. Dans l'autre sens, cela ne marche pas toujours.
- id: carre
  kind: diagram
  title: Le carré d'un nombre
  keywords: [exposant, puissance 2, carrés parfaits]
  body: |
    Le **carré** d'un nombre est le produit de ce nombre par lui-même. On écrit $4^2$, on lit « 4 au carré », et le petit 2 s'appelle l'**exposant**.
    $$4^2 = 4 \times 4 = 16$$
    C'est l'aire d'un carré de côté 4. Si l'on y découpe un carré de côté 3, l'aire restante est $4^2 - 3^2 = 16 - 9 = 7$.
    Un décimal a aussi un carré : $0,3^2 = 0,3 \times 0,3 = 0,09$.
    Les premiers carrés sont à connaître par cœur.
    | Nombre | 1 | 2 | 3 | 4 | 5 | 6 |
    | Carré | 1 | 4 | 9 | 16 | 25 | 36 |
    Et la suite :
    | Nombre | 7 | 8 | 9 | 10 | 11 | 12 |
    | Carré | 49 | 64 | 81 | 100 | 121 | 144 |
  figure: carre-ou-double
  mood: warning
  tutor: |
    Le carré n'est pas le double ! $5^2$, c'est cinq rangées de cinq, donc 25. Avec deux rangées seulement, tu n'aurais que 10 carreaux, et pas de carré du tout.
- id: cube
  kind: diagram
  title: Le cube d'un nombre
  keywords: [puissance 3]
  body: |
    Le **cube** d'un nombre est le produit de trois facteurs égaux à ce nombre. On écrit $3^3$ et on lit « 3 au cube ».
    $$3^3 = 3 \times 3 \times 3 = 27$$
    C'est le nombre de petits cubes dans un grand cube d'arête 3. Retiens aussi :
    $$10^3 = 10 \times 10 \times 10 = 1 000$$
    Avec 40 petits cubes, on ne peut pas construire de cube plein plus grand que celui de la figure, car $4^3$ dépasse 40. Il en reste $40 - 27 = 13$.
  figure: cube-de-trois
  tutor: |
    L'exposant ne participe pas au calcul : il compte seulement combien de fois on écrit le nombre. Ici, une fois pour la longueur, une pour la largeur, une pour la hauteur.
- id: priorites
  kind: method
  title: Calculer avec des carrés et des cubes
  body: |
    Les carrés et les cubes se calculent **avant les multiplications**, et juste après les parenthèses. Calculons :
    $$A = 5 \times 3^2 - (6 - 4)^3$$
  steps:
    - |
      Effectue les parenthèses : $A = 5 \times 3^2 - 2^3$.
    - |
      Calcule les carrés et les cubes : $A = 5 \times 9 - 8$.
    - |
      Fais les multiplications et les divisions, puis le reste : $A = 45 - 8 = 37$.
  tutor: |
    L'exposant est un chapeau : il ne coiffe que ce qui est juste sous lui. Dans $5 \times 3^2$, seul le 3 le porte. Pour coiffer tout un calcul, il faut des parenthèses.
- id: dallage
  kind: example
  title: Le plus grand carré possible
  body: |
    Ninon a 130 dalles carrées. Elle veut former le plus grand carré plein possible. Combien de dalles lui restera-t-il ?
  steps:
    - |
      Le nombre de dalles utilisées est le carré d'un entier, et il ne dépasse pas 130.
    - |
      On cherche parmi les carrés connus : $11^2 = 121$ convient, mais $12^2 = 144$ est trop grand.
    - |
      Elle forme un carré de 11 dalles de côté. Il lui reste $130 - 121 = 9$ dalles.
    - |
      Pour entourer ce carré d'une rangée, le côté gagnerait une dalle **à chaque bout**. La bordure compterait $13^2 - 11^2 = 169 - 121 = 48$ dalles.
  tutor: |
    Apprends tes carrés dans les deux sens, comme du vocabulaire : de 11 vers 121, et de 121 vers 11.
