calculator: true
questions:
  - id: album
    section: division-euclidienne
    points: 1.5
    prompt: |
      Maud colle 1 000 timbres dans un album, en remplissant les pages dans l'ordre, à raison de 36 timbres par page. Combien de timbres lui manque-t-il pour remplir la dernière page commencée ?
    right: $8$
    wrong:
      - choice: $28$
        mistake: |
          C'est le nombre de timbres déjà collés sur cette page.
      - choice: $27$
        mistake: |
          C'est le nombre de pages pleines.
      - choice: $22$
        mistake: |
          Tu as lu 27,78 sur la calculatrice et complété 78 à 100. La partie décimale n'est pas le reste.
    explanation: |
      $1 000 = 36 \times 27 + 28$. Il manque $36 - 28 = 8$ timbres.
    check: 36 - (1000 \bmod 36)
  - id: chiffre-efface
    section: criteres
    points: 1.5
    prompt: |
      Un nombre de quatre chiffres commence par 58 et se termine par 4. Il est divisible par 3, mais pas par 9. Lequel de ces chiffres peut être son chiffre des dizaines ?
    right: $7$
    wrong:
      - choice: $1$
        mistake: |
          Tu as oublié la seconde condition. La somme des chiffres serait 18 : le nombre serait divisible par 9.
      - choice: $3$
        mistake: |
          C'est la somme de tous les chiffres qui doit être un multiple de 3, et elle vaudrait 20.
      - choice: $6$
        mistake: |
          Tu as choisi un chiffre multiple de 3. Mais la somme des chiffres serait 23, qui n'est pas un multiple de 3.
    explanation: |
      Avec 7, la somme des chiffres est $5 + 8 + 7 + 4 = 24$ : c'est un multiple de 3, mais pas de 9.
    check:
      test: (5804 + 10X) \bmod 3 = 0 \land (5804 + 10X) \bmod 9 > 0
  - id: plus-grand-facteur
    section: decomposer
    points: 2
    prompt: |
      Quel est le plus grand nombre premier qui divise 4 998 ?
    right: $17$
    wrong:
      - choice: $119$
        mistake: |
          Tu as arrêté la décomposition trop tôt : $119 = 7 \times 17$.
      - choice: $833$
        mistake: |
          Tu as arrêté les divisions après 2 et 3. Or 833 est divisible par 7.
      - choice: $49$
        mistake: |
          C'est bien un diviseur, mais $49 = 7^2$ n'est pas premier.
    explanation: |
      $4 998 = 2 \times 3 \times 833$ et $833 = 7 \times 7 \times 17$. Le plus grand facteur premier est 17.
    check:
      python: print(max(p for p in range(2, 4999) if 4998 % p == 0 and all(p % d for d in range(2, p))))
  - id: format-ecran
    section: irreductible
    points: 2
    prompt: |
      Une image mesure 1 764 pixels de large et 1 260 pixels de haut. Quelle fraction irréductible est égale à sa largeur divisée par sa hauteur ?
    right: $\frac{7}{5}$
    wrong:
      - choice: $\frac{49}{35}$
        mistake: |
          Tu as simplifié par 36, mais il reste le facteur commun 7.
      - choice: $\frac{21}{15}$
        mistake: |
          Tu as simplifié par 84, mais il reste le facteur commun 3.
      - choice: $\frac{5}{7}$
        mistake: |
          Tu as divisé la hauteur par la largeur.
    explanation: |
      $1 764 = 2^2 \times 3^2 \times 7^2$ et $1 260 = 2^2 \times 3^2 \times 5 \times 7$. Après simplification, il reste $\frac{7}{5}$.
    check:
      value: \frac{1764}{1260}
      form: irreducible
  - id: colis-solidaires
    section: partage
    points: 2
    prompt: |
      Une association répartit 462 cahiers et 330 stylos dans le plus grand nombre possible de colis identiques, sans reste. Combien d'objets chaque colis contient-il en tout ?
    right: $12$
    wrong:
      - choice: $66$
        mistake: |
          C'est le nombre de colis.
      - choice: $24$
        mistake: |
          Tu as fait 33 colis, en oubliant le facteur commun 2.
      - choice: $132$
        mistake: |
          Tu as fait 6 colis, en oubliant le facteur commun 11.
    explanation: |
      $462 = 2 \times 3 \times 7 \times 11$ et $330 = 2 \times 3 \times 5 \times 11$. On fait 66 colis de 7 cahiers et 5 stylos, soit 12 objets.
    check: \frac{462 + 330}{\gcd(462 ; 330)}
  - id: navettes
    section: rendez-vous
    points: 2
    prompt: |
      Un bateau quitte le port toutes les 45 min, un autre toutes les 75 min. Ils partent ensemble à 8 h. À quelle heure partiront-ils de nouveau ensemble pour la première fois ?
    right: 11 h 45
    wrong:
      - choice: 8 h 15
        mistake: |
          Tu as pris le plus grand diviseur commun. À cette heure-là, aucun bateau ne part.
      - choice: 10 h 25
        mistake: |
          Tu as lu 225 min comme 2 h 25 min. Une heure compte 60 min, et non 100.
      - choice: 10 h 00
        mistake: |
          Tu as additionné les deux durées.
    explanation: |
      $45 = 3^2 \times 5$ et $75 = 3 \times 5^2$. Le plus petit multiple commun est $3^2 \times 5^2 = 225$. Or 225 min font 3 h 45 min.
    check:
      value: 8 \times 60 + \lcm(45 ; 75)
      unit: min
  - id: pedalier
    section: rendez-vous
    points: 2
    prompt: |
      Sur un vélo, la chaîne relie un plateau de 48 dents à un pignon de 18 dents. Combien de tours le pignon fait-il avant que tous deux retrouvent ensemble, pour la première fois, leur position de départ ?
    right: $8$
    wrong:
      - choice: $3$
        mistake: |
          C'est le nombre de tours du plateau. Le pignon, plus petit, tourne plus vite.
      - choice: $6$
        mistake: |
          C'est le plus grand diviseur commun à 48 et 18.
      - choice: $144$
        mistake: |
          C'est le nombre de dents qui ont défilé. Il reste à le convertir en tours.
    explanation: |
      Le plus petit multiple commun à 48 et 18 est $2^4 \times 3^2 = 144$. Le pignon fait $144 \div 18 = 8$ tours.
    check: \frac{\lcm(48 ; 18)}{18}
  - id: piquets
    section: diviseur-ou-multiple
    points: 2.5
    prompt: |
      On clôture ce terrain rectangulaire avec un piquet à chaque coin et le même espace entre deux piquets voisins. Cet espace est un nombre entier de mètres, le plus grand possible. Combien faut-il de piquets ?
    figure: terrain
    right: $26$
    wrong:
      - choice: $30$
        mistake: |
          Tu as compté deux fois chacun des quatre coins.
      - choice: $40$
        mistake: |
          Tu as calculé $8 \times 5$, comme pour carreler le terrain. Les piquets ne sont que sur le bord.
      - choice: $52$
        mistake: |
          Tu as espacé les piquets de 6 m, alors que 12 m conviennent.
    explanation: |
      Le plus grand diviseur commun à 96 et 60 est 12. Le périmètre mesure 312 m, et une boucle a autant de piquets que d'espaces : $312 \div 12 = 26$.
    check: \frac{2 \times (96 + 60)}{\gcd(96 ; 60)}
  - id: carre-de-briques
    section: diviseur-ou-multiple
    points: 2.5
    prompt: |
      On assemble des cartes rectangulaires de 14 cm sur 10 cm, toutes dans le même sens, pour former un carré plein. Combien faut-il de cartes au minimum ?
    right: $35$
    wrong:
      - choice: $70$
        mistake: |
          C'est le côté du carré, en centimètres.
      - choice: $140$
        mistake: |
          Tu as construit un carré de 140 cm de côté. Il en existe un plus petit.
      - choice: $12$
        mistake: |
          Tu as additionné 7 et 5. Il faut 7 rangées de 5 cartes : ces nombres se multiplient.
    explanation: |
      Le côté du carré est un multiple de 14 et de 10, donc au moins 70 cm. Il faut $5 \times 7 = 35$ cartes.
    check: \frac{\lcm(14 ; 10)^2}{14 \times 10}
  - id: groupes-de-visite
    section: partage
    points: 2
    prompt: |
      Pour visiter un musée, on répartit 108 collégiens et 72 écoliers en groupes de même composition, sans oublier personne. Il n'y a que 15 guides, un par groupe. Combien de groupes peut-on former au maximum ?
    right: $12$
    wrong:
      - choice: $36$
        mistake: |
          C'est le plus grand diviseur commun, mais il n'y aurait pas assez de guides.
      - choice: $15$
        mistake: |
          Tu as formé un groupe par guide. Le nombre 15 divise l'effectif total, 180, mais ni 108 ni 72.
      - choice: $9$
        mistake: |
          Ce nombre convient, mais il existe un diviseur commun plus grand qui ne dépasse pas 15.
    explanation: |
      Les diviseurs communs à 108 et 72 sont ceux de 36 : 1, 2, 3, 4, 6, 9, 12, 18 et 36. Le plus grand qui ne dépasse pas 15 est 12.
    check:
      python: print(max(n for n in range(1, 16) if 108 % n == 0 and 72 % n == 0))
