calculator: false
questions:
  - id: notation
    section: traduire
    prompt: |
      On choisit un habitant au hasard. $J$ est l'évènement « il a un jardin » et $C$ l'évènement « il a un chien ». Quelle probabilité la phrase « 40 % de ceux qui ont un jardin ont un chien » donne-t-elle ?
    right: $P_J(C)$
    wrong:
      - choice: $P_C(J)$
        mistake: |
          Tu as échangé les deux évènements. C'est le groupe connu qui va en indice.
      - choice: $P(J \cap C)$
        mistake: |
          Tu as fait porter les 40 % sur tous les habitants. Ils ne portent que sur ceux qui ont un jardin.
      - choice: $P(C)$
        mistake: |
          Tu as oublié que la phrase ne parle que de ceux qui ont un jardin.
    explanation: |
      On se place parmi ceux qui ont un jardin : c'est la probabilité de $C$ sachant $J$.
    unchecked: a translation of words into notation
  - id: de-impair
    section: sachant-que
    prompt: |
      On tire au hasard un entier de 1 à 10. Sachant qu'il est impair, quelle est la probabilité qu'il soit un multiple de 3 ?
    right: $\frac{2}{5}$
    wrong:
      - choice: $\frac{3}{10}$
        mistake: |
          Tu n'as pas utilisé l'information : les nombres pairs sont écartés.
      - choice: $\frac{1}{5}$
        mistake: |
          Tu as divisé par 10, alors qu'il ne reste que cinq nombres possibles.
      - choice: $\frac{2}{3}$
        mistake: |
          C'est la probabilité d'être impair sachant qu'on est un multiple de 3.
    explanation: |
      Il reste 1, 3, 5, 7 et 9. Deux de ces cinq nombres sont des multiples de 3.
    check:
      python: |
        odd = range(1, 11, 2)
        print(sum(n % 3 == 0 for n in odd) / len(odd))
  - id: lire-tableau
    section: dans-un-tableau
    prompt: |
      On choisit au hasard l'un de ces 100 individus. Que vaut $P_B(A)$ ?
      | | $B$ | $\overline{B}$ | Total |
      | $A$ | 10 | 30 | 40 |
      | $\overline{A}$ | 40 | 20 | 60 |
      | Total | 50 | 50 | 100 |
    right: $0,2$
    wrong:
      - choice: $0,25$
        mistake: |
          Tu as divisé par le total de $A$ : c'est $P_A(B)$.
      - choice: $0,1$
        mistake: |
          Tu as divisé par l'effectif total : c'est $P(A \cap B)$.
      - choice: $0,8$
        mistake: |
          Tu as divisé le total de $A$ par celui de $B$. Il faut partir de leur case commune.
    explanation: |
      Sachant $B$, on reste dans sa colonne : $\frac{10}{50} = 0,2$.
    check: \frac{10}{10 + 40}
  - id: quotient
    section: sachant-que
    prompt: |
      On sait que $P(A) = 0,4$ et $P(A \cap B) = 0,1$. Que vaut $P_A(B)$ ?
    right: $0,25$
    wrong:
      - choice: $0,04$
        mistake: |
          Tu as multiplié. L'intersection est déjà le résultat du produit.
      - choice: $0,3$
        mistake: |
          Tu as soustrait au lieu de diviser. La différence donne $P(A \cap \overline{B})$.
      - choice: $4$
        mistake: |
          Le quotient est à l'envers : une probabilité ne dépasse pas 1.
    explanation: |
      $P_A(B) = \frac{0,1}{0,4} = 0,25$.
    check:
      solve: 0,4x = 0,1
  - id: branche-manquante
    section: arbre
    prompt: |
      D'après cet arbre, que vaut $P_{\overline{A}}(\overline{B})$ ?
    figure: arbre-partiel
    right: $0,6$
    wrong:
      - choice: $0,1$
        mistake: |
          Tu as complété le nœud $A$, alors qu'on sait que $A$ n'est pas réalisé.
      - choice: $0,8$
        mistake: |
          C'est $P(\overline{A})$, sur la première branche.
      - choice: $0,48$
        mistake: |
          C'est la probabilité du chemin entier. On ne demande que sa seconde branche.
    explanation: |
      Les deux branches issues de $\overline{A}$ totalisent 1 : $1 - 0,4 = 0,6$.
    check:
      solve: 0,4 + x = 1
  - id: produit-chemin
    section: chemin
    prompt: |
      D'après cet arbre, que vaut $P(A \cap B)$ ?
    figure: arbre-partiel
    right: $0,18$
    wrong:
      - choice: $1,1$
        mistake: |
          Tu as additionné le long du chemin, et dépassé 1.
      - choice: $0,9$
        mistake: |
          C'est $P_A(B)$ : cette probabilité suppose que $A$ est déjà réalisé.
      - choice: $0,36$
        mistake: |
          Tu as multiplié les deux branches qui mènent à $B$, mais elles ne sont pas sur le même chemin.
    explanation: |
      On multiplie le long du chemin : $0,2 \times 0,9 = 0,18$.
    check: 0,2 \times 0,9
  - id: permis
    section: construire
    prompt: |
      Un candidat réussit le code avec la probabilité 0,6. S'il l'a réussi, il réussit la conduite avec la probabilité 0,7. Quelle est la probabilité qu'il réussisse le code et échoue à la conduite ?
    right: $0,18$
    wrong:
      - choice: $0,42$
        mistake: |
          C'est la probabilité de réussir les deux épreuves.
      - choice: $0,3$
        mistake: |
          C'est la probabilité d'échouer sachant qu'il a le code. Il manque la première branche.
      - choice: $0,9$
        mistake: |
          Tu as additionné 0,6 et 0,3 au lieu de les multiplier.
    explanation: |
      Après le code, la branche de l'échec porte $1 - 0,7 = 0,3$. Le chemin a pour probabilité $0,6 \times 0,3 = 0,18$.
    check: 0,6 - 0,6 \times 0,7
  - id: deux-cles
    section: sans-remise
    prompt: |
      Parmi 5 piles, 2 sont usées. On en prend une au hasard, puis une autre, sans remise. Quelle est la probabilité que les deux soient usées ?
    right: $\frac{1}{10}$
    wrong:
      - choice: $\frac{4}{25}$
        mistake: |
          Tu as raisonné comme si la première pile était remise.
      - choice: $\frac{1}{5}$
        mistake: |
          Tu as compté deux piles usées à chaque fois. Au second tirage, il reste bien 4 piles, mais une seule est usée.
      - choice: $\frac{13}{20}$
        mistake: |
          Tu as additionné $\frac{2}{5}$ et $\frac{1}{4}$ le long du chemin.
    explanation: |
      $\frac{2}{5} \times \frac{1}{4} = \frac{1}{10}$ : après une pile usée, il en reste une sur quatre.
    check: \frac{1}{\binom{5}{2}}
  - id: specificite
    section: tests
    prompt: |
      Voici les résultats d'un test sur 200 personnes. Quelle est sa spécificité ?
      | | Positif | Négatif |
      | Malades | 38 | 2 |
      | Sains | 16 | 144 |
    right: 90 %
    wrong:
      - choice: 95 %
        mistake: |
          C'est la sensibilité, calculée parmi les malades.
      - choice: 72 %
        mistake: |
          Tu as divisé par les 200 personnes, au lieu des seules personnes saines.
      - choice: 10 %
        mistake: |
          C'est la proportion de faux positifs parmi les personnes saines.
    explanation: |
      Parmi les 160 personnes saines, 144 ont un test négatif : $\frac{144}{160} = 0,9$.
    check: \frac{144}{16 + 144}
  - id: positif-malade
    section: inverser
    prompt: |
      Sur 1 000 chats, 20 ont une maladie. Un test est positif pour 18 de ces malades et pour 42 chats sains. Un chat est positif : quelle est la probabilité qu'il soit malade ?
    right: $0,3$
    wrong:
      - choice: $0,9$
        mistake: |
          C'est la probabilité d'être positif sachant qu'on est malade : la condition est inversée.
      - choice: $0,018$
        mistake: |
          C'est la probabilité d'être malade et positif, parmi tous les chats.
      - choice: $0,7$
        mistake: |
          C'est la probabilité que ce chat soit un faux positif.
    explanation: |
      Il y a $18 + 42 = 60$ chats positifs, dont 18 malades : $\frac{18}{60} = 0,3$.
    check: \frac{18}{18 + 42}
