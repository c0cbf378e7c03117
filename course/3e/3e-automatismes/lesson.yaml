- id: calcul
  kind: definition
  title: Décimaux, relatifs et carrés
  keywords: [calcul mental, brevet, DNB, règle des signes]
  body: |
    Au brevet, les automatismes sont des questions courtes, **sans calculatrice**.
    - **Priorités** : parenthèses, puissances, multiplications et divisions, puis additions et soustractions. Ainsi, $4 - 3 \times 5 = -11$.
    - **Soustraire**, c'est ajouter l'opposé : $-2 - (-9) = 7$.
    - Le **produit** de deux nombres de même signe est positif ; de signes contraires, il est négatif.
    - **Décimaux** : des dixièmes multipliés par des dixièmes donnent des centièmes, comme $0,3 \times 0,2 = 0,06$.
    - **Carrés** : connais-les jusqu'à $12^2 = 144$. Distingue $(-4)^2 = 16$ et $-4^2 = -16$.
  tutor: |
    Avant de calculer, fais deux paris : le signe du résultat, et sa taille à peu près. Trois secondes suffisent, et la plupart des étourderies sautent aux yeux.
- id: fractions
  kind: method
  title: Calculer avec des fractions
  body: |
    Repère d'abord l'opération : chacune a sa règle.
  steps:
    - |
      Pour additionner ou soustraire, prends un dénominateur commun.
      $$\frac{1}{2} + \frac{1}{5} = \frac{5}{10} + \frac{2}{10} = \frac{7}{10}$$
    - |
      Pour multiplier, multiplie les numérateurs entre eux et les dénominateurs entre eux, en simplifiant.
      $$\frac{3}{7} \times \frac{7}{8} = \frac{3}{8}$$
    - |
      Pour diviser, multiplie par l'inverse.
      $$\frac{2}{5} \div \frac{3}{4} = \frac{2}{5} \times \frac{4}{3} = \frac{8}{15}$$
    - |
      Pour prendre les $\frac{2}{3}$ de 24, divise puis multiplie : $24 \div 3 \times 2 = 16$. Le quart **du reste** se calcule ensuite sur $24 - 16 = 8$ : il vaut 2.
  tutor: |
    Un doute sur l'addition ? Teste avec deux demi-pizzas. Tu dois trouver une pizza entière, pas deux quarts !
- id: pourcentages
  kind: example
  title: Des pourcentages de tête
  body: |
    | Prendre | C'est diviser par |
    | 50 % | 2 |
    | 25 % | 4 |
    | 10 % | 10 |
    | 1 % | 100 |
    Un sac coûte 60 €. Son prix baisse de 15 %. Combien le paie-t-on ?
  steps:
    - |
      10 % de 60 € font 6 €. Donc 5 % font la moitié, 3 €.
    - |
      La remise est de $6 + 3 = 9$ €.
    - |
      On paie $60 - 9 = 51$ €.
    - |
      **Une seconde baisse** se calcule sur le nouveau prix. Avec encore 10 % de moins, on paierait $51 - 5,10 = 45,90$ €.
  mood: warning
  tutor: |
    Un sac à 9 €, quelle affaire ! Hélas, 9 €, c'est la remise. Relis les derniers mots de la question : demande-t-on ce qu'on économise ou ce qu'on paie ?
- id: litteral
  kind: method
  title: Expressions et équations
  body: |
    Trois consignes reviennent souvent : calculer, réduire, résoudre.
  steps:
    - |
      Pour **calculer** $2x^2 + 1$ quand $x = -3$, remplace $x$ avec des parenthèses : $2 \times (-3)^2 + 1 = 19$.
    - |
      Pour **développer et réduire**, distribue, puis regroupe les termes de même sorte.
      $$3(x - 2) + 4x = 3x - 6 + 4x = 7x - 6$$
    - |
      Pour **résoudre** $5x + 4 = 19$, soustrais 4 aux deux membres : $5x = 15$. Puis divise par 5 : $x = 3$.
    - |
      Vérifie la solution : $5 \times 3 + 4 = 19$.
    - |
      Avec des $x$ **des deux côtés**, regroupe-les d'abord. Pour $7x - 6 = 4x + 9$, soustrais $4x$ et ajoute 6 : $3x = 15$, donc $x = 5$.
  tutor: |
    Entre le 5 et le $x$ se cache un signe fois. Pour t'en débarrasser, tu divises : soustraire 5 ne servirait à rien.
- id: conversions
  kind: example
  title: Convertir des unités et des durées
  body: |
    - 1 km = 1 000 m et 1 m = 100 cm.
    - 1 m² = 100 dm² = 10 000 cm².
    - 1 m³ = 1 000 L et 1 L = 1 000 cm³.
    - 1 h = 60 min et 1 min = 60 s.
    Un cycliste roule 1 h 30 min à 18 km/h, puis se repose pendant 0,2 h. Quelle distance parcourt-il ? Combien de minutes dure sa pause ?
  steps:
    - |
      30 min font une demi-heure : il roule pendant 1,5 h.
    - |
      Il parcourt $18 \times 1,5 = 27$ km.
    - |
      Sa pause dure $0,2 \times 60 = 12$ min.
    - |
      **Pour trouver une durée**, on divise la distance par la vitesse. Pour 45 km, il lui faut $45 \div 18 = 2,5$ h, soit 2 h 30 min. Parti à 9 h 40, il arriverait à 12 h 10.
  mood: warning
  tutor: |
    Une heure n'a pas 100 minutes ! Donc 1 h 30 min ne s'écrit pas 1,30 h. Garde en tête un cadran : un quart d'heure, c'est 0,25 h.
- id: mesures
  kind: definition
  title: Périmètres, aires et volumes
  keywords: [formulaire, formules]
  body: |
    | Figure | Périmètre | Aire |
    | Rectangle | $2(L + l)$ | $L \times l$ |
    | Disque | $2\pi r$ | $\pi r^2$ |
    | Triangle | Somme des côtés | $\frac{b \times h}{2}$ |
    Pour les volumes, on note $B$ l'aire de la base :
    - pavé, prisme droit, cylindre : $B \times h$ ;
    - pyramide, cône : $\frac{B \times h}{3}$ ;
    - boule : $\frac{4}{3}\pi r^3$.
    **Exemple.** Les côtés de l'angle droit d'un triangle rectangle mesurent 6 cm et 8 cm. D'après le théorème de Pythagore, le carré de l'hypoténuse vaut $36 + 64 = 100$ : elle mesure 10 cm. Le périmètre est $6 + 8 + 10 = 24$ cm.
  mood: warning
  tutor: |
    Une clôture s'achète en m, une pelouse en m², du sable en m³. Un périmètre en cm², c'est donc faux, même avec le bon nombre.
- id: geometrie
  kind: diagram
  title: Lire une figure et choisir son théorème
  keywords: [Pythagore, Thalès, coordonnées]
  body: |
    Dans un repère, on lit l'**abscisse** sur l'axe horizontal, puis l'**ordonnée** sur l'axe vertical.
    Les angles d'un triangle ont pour somme $180°$. Ici, le codage montre que $ABC$ est isocèle en $A$ : ses angles à la base sont égaux, donc $\widehat{BAC} = 180° - 2 \times 50° = 80°$.
    | Je connais | J'utilise |
    | Un angle droit, deux côtés | Pythagore |
    | Un angle droit, un angle aigu, un côté | La trigonométrie |
    | Deux parallèles, deux sécantes | Thalès |
    | Trois côtés, pour prouver un angle droit | La réciproque de Pythagore |
  figure: isocele
  mood: thinking
  tutor: |
    Crois les codages, jamais tes yeux. Un angle qui a l'air droit ne l'est que si un petit carré, l'énoncé ou une preuve te le dit.
- id: donnees
  kind: example
  title: Moyenne, médiane, fréquence et probabilité
  body: |
    Cinq cartes portent les nombres 9, 2, 15, 5 et 4. Résumons cette série.
  steps:
    - |
      **Moyenne** : on divise la somme par l'effectif, $35 \div 5 = 7$.
    - |
      **Médiane** : on range les valeurs, 2 ; 4 ; 5 ; 9 ; 15. Celle du milieu est 5. Avec un effectif pair, on prendrait la moyenne des deux valeurs centrales.
    - |
      **Fréquence** des nombres pairs : 2 cartes sur 5, soit $\frac{2}{5} = 0,4$, ou 40 %.
    - |
      **Probabilité** de tirer au hasard un nombre impair : 3 issues favorables sur 5 équiprobables, soit $\frac{3}{5}$.
    - |
      **Avec des effectifs**, lus dans un tableau ou sur des barres, chaque valeur compte plusieurs fois. Trois cartes « 2 » et deux cartes « 7 » ont pour moyenne $(3 \times 2 + 2 \times 7) \div 5 = 4$.
  tutor: |
    Pas de médiane sans rangement ! Ensuite, barre une valeur à chaque bout, et recommence : le milieu apparaît tout seul.
- id: graphique
  kind: diagram
  title: Lire un graphique
  keywords: [image, antécédent]
  body: |
    Regarde d'abord ce que porte chaque axe et ce que vaut un carreau.
    - Pour l'**image** de 2, pars de 2 sur l'axe horizontal, rejoins la courbe et lis l'ordonnée : ici, $f(2) = 3$.
    - Pour les **antécédents** de 3, pars de 3 sur l'axe vertical et cherche tous les points de la courbe à cette hauteur : ici, on lit 2 et 6.
    Une situation de proportionnalité est représentée par des points alignés avec l'origine.
  figure: courbe
  tutor: |
    Pose ta règle sur le graphique. Debout, elle cherche une image. Couchée, elle cherche des antécédents, et elle peut en trouver plusieurs.
- id: programme
  kind: method
  title: Suivre un petit programme
  keywords: [Scratch]
  body: |
    Que dit le lutin à la fin de ce script ?
  figure: script
  steps:
    - |
      Note la valeur de départ : $n$ vaut 1.
    - |
      Écris la nouvelle valeur après chaque tour de boucle : 3, puis 9, puis 27.
    - |
      Exécute une seule fois ce qui suit la boucle : $27 + 5 = 32$. Le lutin dit 32.
  tutor: |
    Joue au robot, comme moi : une ligne à la fois, sans rien deviner. Une variable ne garde qu'une valeur à la fois : la nouvelle efface l'ancienne.
