- id: lettres-ananas
  stars: 1
  statement: |
    On écrit chaque lettre du mot ANANAS sur un carton. On tire un des six cartons au hasard et on lit sa lettre.
    a. Quelles sont les issues ?
    b. Donne la probabilité de chacune.
    c. Cite un évènement impossible.
  hint: |
    Les cartons ont tous la même chance d'être tirés, mais certaines lettres reviennent plusieurs fois.
  parts:
    a:
      section: vocabulaire
      right: A, N et S
      nudge: Une issue est un résultat que l'on peut lire sur le carton.
      wrong:
        1, 2, 3, 4, 5 et 6: On lit une lettre, pas un numéro.
        A et N: Une lettre présente une seule fois peut sortir aussi.
    b:
      section: calculer
      ask: Les probabilités, dans l'ordre alphabétique des issues
      expected: 1/2 ; 1/3 ; 1/6
      check: ((1+1+1)/6 ; (1+1)/6 ; 1/6)
      nudge: Ce sont les six cartons qui ont la même chance d'être tirés.
      wrong:
        1/3 ; 1/3 ; 1/3: Les lettres ne sont pas écrites le même nombre de fois.
    c:
      section: echelle
      right: Obtenir la lettre E
      nudge: Cherche un évènement qu'aucun carton ne réalise.
      wrong:
        Obtenir la lettre S: C'est peu probable, mais possible.
        Obtenir une voyelle: A est une voyelle.
  solution: |
    a. Les issues sont A, N et S.
    b. Trois cartons portent un A : sa probabilité est $\frac{3}{6} = \frac{1}{2}$. Celle de N est $\frac{2}{6} = \frac{1}{3}$ et celle de S est $\frac{1}{6}$.
    c. Par exemple, « obtenir la lettre E » est impossible : aucun carton ne porte cette lettre.
- id: playlist
  stars: 1
  statement: |
    Une liste de lecture contient 25 morceaux, dont 9 de rap. Le lecteur en choisit un au hasard.
    Quelle est la probabilité que ce soit du rap ? Donne-la sous forme de fraction, de nombre décimal et de pourcentage.
  hint: |
    Écris d'abord la fraction, puis transforme-la pour avoir 100 au dénominateur.
  parts:
    q1:
      section: calculer
      ask: La fraction
      expected: 9/25
      form: fraction
      check:
        python: print(sum(k<9 for k in range(25))/25)
      nudge: Compare les morceaux favorables à tous les morceaux.
      wrong:
        9/16: Le dénominateur compte aussi les morceaux de rap.
    q2:
      section: ecritures
      ask: Le nombre décimal
      expected: 0,36
      form: decimal
      check: 9/25
      nudge: Transforme ta fraction en centièmes.
      wrong:
        9,25: La barre de fraction est une division, pas une virgule.
    q3:
      ask: Le pourcentage
      expected: 36
      unit: '%'
      check: 9/25 \times 100
      nudge: Combien de morceaux de rap y aurait-il sur 100 ?
      wrong:
        9: Il y en a 9 sur 25, pas sur 100.
  solution: |
    Les 25 morceaux ont la même probabilité d'être choisis, et 9 sont favorables.
    $$\frac{9}{25} = \frac{36}{100} = 0,36$$
    La probabilité est $\frac{9}{25}$, soit 0,36 ou 36 %.
- id: contraire-roue
  stars: 1
  statement: |
    On fait tourner cette roue équilibrée, aux secteurs identiques. On note $A$ l'évènement « obtenir au moins 6 ».
    a. Calcule $P(A)$.
    b. Décris $\overline{A}$ par une phrase, puis calcule sa probabilité.
  figure: roue-huit
  hint: |
    Demande-toi dans quel camp se trouve le nombre 6.
  parts:
    a:
      section: calculer
      expected: 3/8
      check:
        python: print(sum(k>=6 for k in range(1,9))/8)
      nudge: Fais la liste des secteurs qui réalisent $A$.
      wrong:
        1/4: « Au moins 6 » comprend le 6.
    b1:
      section: contraire
      ask: La phrase
      right: Obtenir 5 ou moins
      nudge: Quels secteurs ne réalisent pas $A$ ?
      wrong:
        Obtenir au plus 6: Le 6 ne peut pas réaliser à la fois $A$ et son contraire.
        Obtenir moins de 5: Le 5 ne serait dans aucun des deux évènements.
    b2:
      ask: $P(\overline{A})$
      expected: 5/8
      check:
        python: print(sum(k<6 for k in range(1,9))/8)
      nudge: Que vaut la somme des probabilités de deux évènements contraires ?
      wrong:
        3/4: Tu as compté le 6, qui réalise $A$.
  solution: |
    a. Les 8 issues sont équiprobables. $A$ est réalisé par 6, 7 et 8, donc $P(A) = \frac{3}{8}$.
    b. $\overline{A}$ est l'évènement « obtenir 5 ou moins ». On a $P(\overline{A}) = 1 - \frac{3}{8} = \frac{5}{8}$.
- id: trois-stands
  stars: 2
  calculator: true
  statement: |
    À la kermesse, on tire un ticket au hasard dans le stand de son choix.
    | Stand | A | B | C |
    | Gagnants | 6 | 14 | 9 |
    | Perdants | 14 | 36 | 16 |
    Hugo choisit le stand B, « car il a le plus de tickets gagnants ». A-t-il fait le meilleur choix ?
  hint: |
    Le tableau ne donne pas le nombre total de tickets de chaque stand : calcule-le.
  parts:
    q1:
      section: comparer
      ask: Les probabilités de gagner en A, en B, puis en C
      expected: 0,3 ; 0,28 ; 0,36
      keys: /
      check: (6/(6+14) ; 14/(14+36) ; 9/(9+16))
      nudge: Calcule d'abord le nombre total de tickets de chaque stand.
      wrong:
        6/14 ; 14/36 ; 9/16: On divise par tous les tickets, pas par les perdants.
    q2:
      ask: A-t-il fait le meilleur choix ?
      right: Non, le meilleur est C.
      nudge: Écris les trois probabilités en centièmes pour les comparer.
      wrong:
        Non, le meilleur est A.: A a le moins de perdants, mais peu de gagnants aussi.
        Oui, le meilleur est B.: B a aussi le plus de tickets perdants.
  solution: |
    Les stands contiennent 20, 50 et 25 tickets. Les probabilités de gagner sont :
    - stand A : $\frac{6}{20} = 0,3$ ;
    - stand B : $\frac{14}{50} = 0,28$ ;
    - stand C : $\frac{9}{25} = 0,36$.
    Hugo a choisi le stand le moins favorable. Le meilleur est le stand C.
- id: de-vingt-faces
  stars: 2
  statement: |
    On lance un dé équilibré à 20 faces, numérotées de 1 à 20. Calcule la probabilité de chaque évènement.
    a. Obtenir un nombre premier.
    b. Ne pas obtenir un nombre premier.
    c. Obtenir un nombre à la fois impair et multiple de 4.
  hint: |
    Écris la liste des issues favorables. Un nombre premier a exactement deux diviseurs.
  parts:
    a:
      section: calculer
      expected: 2/5
      check:
        python: print(sum(all(n%d for d in range(2,n)) for n in range(2,21))/20)
      nudge: Écris la liste des nombres premiers jusqu'à 20.
      wrong:
        9/20: As-tu compté 1 ? Il n'est pas premier.
        7/20: As-tu oublié 2 ? Il est premier.
    b:
      section: passer-au-contraire
      expected: 3/5
      check: 1-8/20
      nudge: 'Inutile de recompter : sers-toi de la question précédente.'
      wrong:
        11/20: La face 1 réalise aussi cet évènement.
    c:
      section: echelle
      expected: 0
      check:
        python: print(sum(n%2==1 and n%4==0 for n in range(1,21))/20)
      nudge: Écris les multiples de 4 et observe-les.
      wrong:
        3/4: Il faut les deux conditions ensemble, pas l'une ou l'autre.
  solution: |
    a. Les 20 issues sont équiprobables. Les nombres premiers sont 2, 3, 5, 7, 11, 13, 17 et 19. La probabilité est $\frac{8}{20} = \frac{2}{5}$.
    b. C'est l'évènement contraire. Sa probabilité est $1 - \frac{2}{5} = \frac{3}{5}$.
    c. Tous les multiples de 4 sont pairs. L'évènement est impossible : sa probabilité est 0.
- id: feu-tricolore
  stars: 2
  statement: |
    Quand Mina arrive à un carrefour, le feu est vert, orange ou rouge. La probabilité qu'il soit vert est $\frac{5}{12}$ ; celle qu'il soit orange est $\frac{1}{12}$.
    a. Quelle est la probabilité qu'il soit rouge ?
    b. Mina y passe 240 fois par an. Combien de fois environ trouve-t-elle le feu vert ?
  hint: |
    Que vaut la somme des probabilités des trois issues ?
  parts:
    a:
      section: issues-inegales
      expected: 1/2
      check: 1-5/12-1/12
      nudge: Les trois couleurs couvrent tous les cas possibles.
      wrong:
        1/3: Les trois couleurs n'ont pas la même probabilité.
    b:
      section: frequences
      expected: 100
      unit: fois
      check: 240 \times 5/12
      nudge: Sur beaucoup de passages, la fréquence se rapproche de la probabilité.
      wrong:
        20: Tu n'as pris qu'un douzième des passages.
        80: Le feu n'est pas vert une fois sur trois.
  solution: |
    a. La somme des probabilités vaut 1. Celle du feu rouge est $1 - \frac{5}{12} - \frac{1}{12} = \frac{6}{12} = \frac{1}{2}$.
    b. Sur un grand nombre de passages, la fréquence est proche de la probabilité. Or $\frac{5}{12} \times 240 = 100$ : Mina trouve le feu vert environ 100 fois.
- id: tableau-langues
  stars: 3
  calculator: true
  statement: |
    Chacun des 120 élèves de 4e d'un collège étudie soit l'espagnol, soit l'allemand. Il y a 66 filles, dont 48 étudient l'espagnol. En tout, 30 élèves étudient l'allemand.
    a. On choisit un élève de 4e au hasard. Quelle est la probabilité que ce soit un garçon qui étudie l'espagnol ?
    b. On choisit maintenant au hasard un élève du groupe d'allemand. Quelle est la probabilité que ce soit une fille ?
  hint: |
    Range les effectifs dans un tableau. À chaque question, regarde parmi combien d'élèves on choisit.
  parts:
    a:
      section: calculer
      expected: 7/20
      check: (120-30-48)/120
      nudge: Construis un tableau qui croise filles et garçons avec les deux langues.
      wrong:
        42/54: On choisit parmi tous les élèves, pas parmi les garçons.
    b:
      expected: 3/5
      check: (66-48)/30
      nudge: Parmi combien d'élèves choisit-on maintenant ?
      wrong:
        18/120: Le tirage se fait dans le seul groupe d'allemand.
        18/66: On choisit parmi les germanistes, pas parmi les filles.
  solution: |
    Il y a $66 - 48 = 18$ filles en allemand, donc $30 - 18 = 12$ garçons en allemand. Sur les 54 garçons, $54 - 12 = 42$ étudient l'espagnol.
    | Élèves | Espagnol | Allemand | Total |
    | Filles | 48 | 18 | 66 |
    | Garçons | 42 | 12 | 54 |
    a. On choisit parmi 120 élèves. La probabilité est $\frac{42}{120} = 0,35$.
    b. On choisit parmi 30 élèves seulement. La probabilité est $\frac{18}{30} = 0,6$.
- id: regler-le-jeu
  stars: 3
  statement: |
    Un sac contient 6 jetons gagnants et 14 jetons perdants. On tire un jeton au hasard.
    a. Combien de jetons perdants faut-il ajouter pour que la probabilité de gagner soit 0,2 ?
    b. On repart du sac initial. Combien de jetons gagnants faut-il ajouter pour qu'elle soit 0,6 ?
  hint: |
    Dans chaque cas, une sorte de jetons garde le même effectif. Quelle part du nouveau total doit-elle représenter ?
  parts:
    a:
      section: calculer
      expected: 10
      unit: jetons
      check: 6/0,2-(6+14)
      nudge: Quel doit être le total pour que 6 jetons en soient le cinquième ?
      wrong:
        30: C'est le total à atteindre.
        24: Le sac contient déjà 14 perdants.
    b:
      section: passer-au-contraire
      expected: 15
      unit: jetons
      check:
        solve: 6+x=0,6(20+x)
      nudge: Le nombre de perdants ne bouge pas. Quelle doit être la probabilité de perdre ?
      wrong:
        6: Les jetons ajoutés augmentent aussi le total.
        21: C'est le nombre de gagnants à la fin.
  solution: |
    a. Les 6 jetons gagnants doivent représenter 0,2 du total. Il faut $6 \div 0,2 = 30$ jetons en tout : on ajoute $30 - 20 = 10$ jetons perdants.
    b. La probabilité de perdre doit être $1 - 0,6 = 0,4$. Avec 14 jetons perdants, il faut $14 \div 0,4 = 35$ jetons en tout : on ajoute $35 - 20 = 15$ jetons gagnants.
    On vérifie : $\frac{6}{30} = 0,2$ et $\frac{21}{35} = 0,6$.
- id: cube-peint
  stars: 3
  statement: |
    On peint les six faces d'un grand cube en bois, puis on le découpe en 27 petits cubes identiques. On tire un petit cube au hasard.
    a. Quelle est la probabilité qu'il ait trois faces peintes ?
    b. Qu'il ait exactement deux faces peintes ?
    c. Qu'il ait au moins une face peinte ?
  figure: cube-peint
  hint: |
    Trie les petits cubes selon leur place : à un sommet, au milieu d'une arête, au centre d'une face…
  parts:
    a:
      section: calculer
      expected: 8/27
      check: 2^3/27
      nudge: Où trois faces du grand cube se rencontrent-elles ?
      wrong:
        7/27: Un sommet est caché sur le dessin.
    b:
      expected: 4/9
      check: 12 \times (3-2)/27
      nudge: Regarde le long des arêtes, sans les coins.
      wrong:
        24/27: "Chacun de ces cubes est sur deux faces : tu l'as compté deux fois."
    c:
      section: passer-au-contraire
      expected: 26/27
      check: 1-(3-2)^3/27
      nudge: Compte plutôt les cubes sans aucune peinture.
      wrong:
        6/27: « Au moins une » comprend aussi deux ou trois faces.
  solution: |
    Les 27 petits cubes ont la même probabilité d'être tirés.
    a. Ceux qui ont trois faces peintes sont aux 8 sommets. La probabilité est $\frac{8}{27}$.
    b. Ceux qui en ont exactement deux sont au milieu des 12 arêtes. La probabilité est $\frac{12}{27} = \frac{4}{9}$.
    c. L'évènement contraire est « n'avoir aucune face peinte ». Seul le cube caché au centre le réalise. La probabilité cherchée est $1 - \frac{1}{27} = \frac{26}{27}$.
