calculator: false
questions:
  - id: denominateurs
    section: premier-degre
    points: 2
    prompt: |
      Quelle est la solution de $\frac{x}{2} - \frac{x - 4}{3} = 2$ ?
    right: $4$
    wrong:
      - choice: $20$
        mistake: |
          Tu as écrit $-2x - 8$. Le signe moins porte sur tout le numérateur : $-2(x - 4) = -2x + 8$.
      - choice: $-6$
        mistake: |
          Tu as multiplié le membre de gauche par 6, mais pas celui de droite.
      - choice: $8$
        mistake: |
          Dans $2(x - 4)$, tu as oublié de multiplier 4 par 2.
    explanation: |
      On multiplie par 6 : $3x - 2(x - 4) = 12$. Donc $x + 8 = 12$, soit $x = 4$.
    check:
      solve: \frac{x}{2} - \frac{x - 4}{3} = 2
  - id: carre-compose
    section: carre
    points: 2
    prompt: |
      Résous dans $\R$ l'équation $(2x + 3)^2 - 49 = 0$.
    right: $\{-5 ; 2\}$
    wrong:
      - choice: $\{2\}$
        mistake: |
          Tu as oublié le cas $2x + 3 = -7$.
      - choice: $\{-2 ; 2\}$
        mistake: |
          Ce sont les valeurs de $2x + 3$ qui sont opposées, pas celles de $x$.
      - choice: $\{-\sqrt{10} ; \sqrt{10}\}$
        mistake: |
          Tu as remplacé le carré par $4x^2 + 9$, sans double produit.
    explanation: |
      L'équation équivaut à $2x + 3 = -7$ ou $2x + 3 = 7$, soit $x = -5$ ou $x = 2$.
    check:
      solve: (2x + 3)^2 - 49 = 0
  - id: facteur-commun
    section: produit
    points: 2
    prompt: |
      Résous dans $\R$ l'équation $x(3x + 1) = x(x - 7)$.
    right: $\{-4 ; 0\}$
    wrong:
      - choice: $\{-4\}$
        mistake: |
          Tu as simplifié par $x$, qui peut être nul.
      - choice: $\{0 ; 3\}$
        mistake: |
          Tu n'as pas changé le signe de $-7$. Soustraire $x - 7$ revient à ajouter $-x + 7$.
      - choice: $\{-\frac{1}{3} ; 0 ; 7\}$
        mistake: |
          Tu as annulé chaque facteur, alors qu'aucun membre n'est égal à 0 au départ.
    explanation: |
      On regroupe et on factorise : $x(3x + 1 - x + 7) = 0$, soit $x(2x + 8) = 0$. Donc $x = 0$ ou $x = -4$.
    check:
      solve: x(3x + 1) = x(x - 7)
  - id: valeur-interdite
    section: quotient
    points: 2
    prompt: |
      Résous dans $\R$ l'équation $\frac{x^2}{x + 6} = \frac{36}{x + 6}$.
    right: $\{6\}$
    wrong:
      - choice: $\{-6 ; 6\}$
        mistake: |
          Tu as gardé $-6$, qui annule les dénominateurs.
      - choice: $\{-6\}$
        mistake: |
          Tu as écarté la mauvaise valeur : $x + 6$ s'annule en $-6$.
      - choice: $\{18\}$
        mistake: |
          Tu as confondu $x^2$ et $2x$.
    explanation: |
      Pour $x \ne -6$, l'équation équivaut à $x^2 = 36$. Parmi $-6$ et 6, seul 6 est autorisé.
    check:
      solve: \frac{x^2}{x + 6} = \frac{36}{x + 6}
  - id: lancers
    section: quotient
    points: 2
    prompt: |
      Une basketteuse a réussi 11 tirs sur 20. Combien de tirs doit-elle maintenant réussir d'affilée pour que sa proportion de réussite soit de 75 % ?
    right: $16$
    wrong:
      - choice: $4$
        mistake: |
          Tu as gardé 20 au dénominateur. Chaque nouveau tir augmente aussi le total.
      - choice: $15$
        mistake: |
          Tu as seulement calculé 75 % de 20.
      - choice: $36$
        mistake: |
          C'est le nombre total de tirs à la fin, pas le nombre de nouveaux tirs.
    explanation: |
      Après $x$ réussites de plus, $\frac{11 + x}{20 + x} = 0,75$. Donc $11 + x = 15 + 0,75x$, soit $0,25x = 4$ et $x = 16$.
    check:
      solve: \frac{11 + x}{20 + x} = 0,75
  - id: inequation-parentheses
    section: inequation
    points: 2
    prompt: |
      Résous dans $\R$ l'inéquation $5 - 2(x - 3) > 3x - 4$.
    right: $]-\infty ; 3[$
    wrong:
      - choice: $]3 ; +\infty[$
        mistake: |
          Tu as gardé le sens en divisant par $-5$. Diviser par un négatif le change.
      - choice: $]-\infty ; 0,6[$
        mistake: |
          Tu as développé $-2(x - 3)$ en $-2x - 6$. Le produit de $-2$ par $-3$ vaut 6.
      - choice: $]-\infty ; 3]$
        mistake: |
          Tu as inclus la borne. Pour $x = 3$, les deux membres sont égaux, or l'inégalité est stricte.
    explanation: |
      On développe : $11 - 2x > 3x - 4$. Donc $-5x > -15$, puis $x < 3$ en divisant par $-5$.
    check:
      solve: 5 - 2(x - 3) > 3x - 4
  - id: benefice
    section: encadrements
    points: 2
    prompt: |
      Un traiteur prévoit une recette entre 900 € et 1 200 €. Il paiera deux serveurs, chacun entre 150 € et 200 €. Quel intervalle décrit exactement les sommes qui peuvent lui rester, en euros ?
    right: $[500 ; 900]$
    wrong:
      - choice: $[600 ; 800]$
        mistake: |
          Tu as soustrait les encadrements membre à membre. Le pire cas associe la plus petite recette et les plus gros salaires.
      - choice: $[700 ; 1050]$
        mistake: |
          Tu n'as payé qu'un seul serveur.
      - choice: $[1200 ; 1600]$
        mistake: |
          Tu as ajouté les salaires au lieu de les retirer.
    explanation: |
      Le total $s$ des salaires vérifie $300 \le s \le 400$, donc $-400 \le -s \le -300$. On ajoute l'encadrement de la recette : il reste entre 500 € et 900 €.
    check: |
      [900 - 2 \times 200 ; 1200 - 2 \times 150]
  - id: imprimantes
    section: modeliser
    points: 2
    prompt: |
      Une imprimante coûte 60 €, puis 0,08 € par page. Une autre coûte 150 €, puis 0,03 € par page. À partir de combien de pages la seconde revient-elle **strictement** moins cher ?
    right: $1801$
    wrong:
      - choice: $1800$
        mistake: |
          Tu as négligé le mot « strictement ». Pour 1 800 pages, les deux coûts sont égaux.
      - choice: $181$
        mistake: |
          Tu as divisé 90 par 0,5. L'écart par page est de 0,05 €.
      - choice: $4201$
        mistake: |
          Tu as additionné les prix d'achat au lieu de les soustraire.
    explanation: |
      On résout $150 + 0,03n < 60 + 0,08n$, soit $90 < 0,05n$, donc $n > 1800$. Le premier entier qui convient est 1 801.
    check:
      python: print(next(n for n in range(9999) if 15000 + 3*n < 6000 + 8*n))
  - id: comparer-aires
    section: comparer
    points: 2
    prompt: |
      Soit $x > 3$. Un carré a pour côté $x$ et un rectangle a pour côtés $x - 3$ et $x + 5$. Pour quelles valeurs de $x$ l'aire du carré est-elle strictement supérieure à celle du rectangle ?
    right: $]3 ; 7,5[$
    wrong:
      - choice: $]7,5 ; +\infty[$
        mistake: |
          Tu as divisé par $-2$ sans changer le sens.
      - choice: $]-\infty ; 7,5[$
        mistake: |
          Tu as oublié la condition $x > 3$, sans laquelle le rectangle n'existe pas.
      - choice: $]3 ; +\infty[$
        mistake: |
          Tu as développé le produit en $x^2 - 15$ : il manque $2x$.
    explanation: |
      La différence des aires vaut $x^2 - (x^2 + 2x - 15) = 15 - 2x$. Elle est strictement positive pour $x < 7,5$. Avec $x > 3$, on obtient $]3 ; 7,5[$.
    check:
      solve: x^2 > (x - 3)(x + 5)
      in: |
        ]3 ; +\infty[
  - id: comparer-puissances
    section: comparer
    points: 2
    prompt: |
      On pose $A = 2^{13} \times 5^{10}$ et $B = 2^{10} \times 5^{11}$. Quelle comparaison est juste ?
    right: $A > B$, car le quotient de $A$ par $B$ vaut 1,6.
    wrong:
      - choice: $A < B$, car le quotient de $A$ par $B$ vaut 0,625.
        mistake: |
          Tu as calculé le quotient de $B$ par $A$.
      - choice: $A > B$, car le quotient de $A$ par $B$ vaut 40.
        mistake: |
          Tu as multiplié 8 par 5. Le facteur 5 qui reste est au dénominateur : il faut diviser par 5.
      - choice: $A > B$, car le quotient de $A$ par $B$ vaut 1,2.
        mistake: |
          Tu as remplacé $2^3$ par 6 au lieu de 8.
    explanation: |
      Les deux nombres sont strictement positifs et $\frac{A}{B} = \frac{2^3}{5} = 1,6$. Ce quotient dépasse 1, donc $A > B$.
    unchecked: each choice is a sentence with a comparison and its reason
