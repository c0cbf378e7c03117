calculator: false
questions:
  - id: certain
    section: echelle
    points: 1.5
    prompt: |
      Un sac contient six jetons, marqués 6, 12, 15, 18, 24 et 30. On en tire un au hasard. Quel évènement est certain ?
    right: Obtenir un multiple de 3
    wrong:
      - choice: Obtenir un nombre pair
        mistake: |
          C'est très probable, mais le jeton 15 ne le réalise pas.
      - choice: Obtenir un nombre à deux chiffres
        mistake: |
          Le jeton 6 suffit pour que ce ne soit pas certain.
      - choice: Obtenir un multiple de 7
        mistake: |
          Aucun jeton ne convient : cet évènement est impossible.
    explanation: |
      Les six nombres sont dans la table de 3 : toutes les issues réalisent cet évènement.
  - id: diviseur-douze
    section: calculer
    points: 2
    prompt: |
      On lance un dé équilibré à vingt faces, numérotées de 1 à 20. Quelle est la probabilité d'obtenir un diviseur de 12 ?
    right: 30 %
    wrong:
      - choice: 5 %
        mistake: |
          Tu as cherché les multiples de 12.
      - choice: 20 %
        mistake: |
          Tu as oublié 1 et 12, qui divisent 12.
      - choice: 60 %
        mistake: |
          Tu as compté tous les nombres jusqu'à 12.
    explanation: |
      Les diviseurs de 12 sont 1, 2, 3, 4, 6 et 12. La probabilité est $\frac{6}{20} = \frac{30}{100}$.
    check:
      python: print(sum(12 % n == 0 for n in range(1, 21)) / 20)
  - id: refuge
    section: calculer
    points: 1.5
    prompt: |
      On choisit au hasard un animal de ce refuge pour l'affiche de l'année. Quelle est la probabilité que ce soit un jeune chat ?
      | | Jeunes | Adultes |
      | Chats | 9 | 15 |
      | Chiens | 3 | 9 |
    right: $\frac{1}{4}$
    wrong:
      - choice: $\frac{3}{8}$
        mistake: |
          Tu as divisé par les 24 chats, mais on choisit parmi tous les animaux.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as divisé par les 27 autres animaux, ou compté tous les jeunes.
      - choice: $\frac{3}{4}$
        mistake: |
          Tu as divisé par les 12 jeunes animaux seulement.
    explanation: |
      Il y a 9 jeunes chats parmi 36 animaux : $\frac{9}{36} = \frac{1}{4}$.
    check: \frac{9}{9 + 15 + 3 + 9}
  - id: secteur-restant
    section: roue
    points: 2
    prompt: |
      On fait tourner cette roue équilibrée. Quelle est la probabilité de gagner un livre ?
    figure: roue-lots
    right: $\frac{1}{6}$
    wrong:
      - choice: $\frac{1}{4}$
        mistake: |
          Tu as donné la même chance à chaque secteur. Or ils n'ont pas tous le même angle.
      - choice: $\frac{3}{5}$
        mistake: |
          Tu as lu 60° comme 60 %.
      - choice: $\frac{1}{5}$
        mistake: |
          Tu as divisé 60° par les 300° des autres secteurs.
    explanation: |
      Le secteur du livre mesure $360 - 150 - 105 - 45 = 60$ degrés, et $\frac{60}{360} = \frac{1}{6}$.
    check: \frac{360 - 150 - 105 - 45}{360}
  - id: troisieme-couleur
    section: roue
    points: 2
    prompt: |
      Un sac ne contient que des billes rouges, jaunes et noires. On en tire une au hasard. La probabilité de tirer une rouge est $\frac{1}{2}$, celle de tirer une jaune est $\frac{1}{5}$. Quelle est celle de tirer une noire ?
    right: $\frac{3}{10}$
    wrong:
      - choice: $\frac{7}{10}$
        mistake: |
          C'est la probabilité de tirer une rouge ou une jaune.
      - choice: $\frac{5}{7}$
        mistake: |
          Tu as additionné les dénominateurs, et trouvé deux septièmes pour les deux autres couleurs.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as donné un tiers à chaque couleur. Retire plutôt de 1 les deux probabilités connues.
    explanation: |
      La somme des trois probabilités vaut 1 : $\frac{10}{10} - \frac{5}{10} - \frac{2}{10} = \frac{3}{10}$.
    check:
      solve: \frac{1}{2} + \frac{1}{5} + x = 1
  - id: contenu-du-sac
    section: urne
    points: 2
    prompt: |
      Un bocal contient 40 perles. On en tire une au hasard. La probabilité qu'elle soit dorée est $\frac{3}{8}$. Combien de perles ne sont pas dorées ?
    right: $25$
    wrong:
      - choice: $15$
        mistake: |
          C'est le nombre de perles dorées.
      - choice: $37$
        mistake: |
          Tu n'as retiré que 3 perles. Il y a 3 perles dorées sur 8, et non 3 en tout.
      - choice: $5$
        mistake: |
          Tu as calculé un seul huitième du bocal, ou compté les perles non dorées d'un seul groupe de 8.
    explanation: |
      Un huitième du bocal fait 5 perles. Il y en a donc 15 dorées, et $40 - 15 = 25$ autres.
    check: 40 \times (1 - \frac{3}{8})
  - id: deja-mange
    section: sans-memoire
    points: 2.5
    prompt: |
      Une galette est coupée en 8 parts égales, et une seule contient la fève. Trois parts ont été mangées, sans fève. Tu prends au hasard l'une des parts restantes. Quelle est la probabilité d'avoir la fève ?
    right: $\frac{1}{5}$
    wrong:
      - choice: $\frac{1}{8}$
        mistake: |
          Tu as compté les 8 parts du départ. Trois parts ne sont plus sur le plat.
      - choice: $\frac{1}{4}$
        mistake: |
          Tu as divisé par les quatre parts sans fève, en oubliant celle qui la contient.
      - choice: $\frac{5}{8}$
        mistake: |
          C'est la fraction de galette qui reste.
    explanation: |
      Il reste $8 - 3 = 5$ parts équiprobables, dont une seule contient la fève.
    check: \frac{1}{8 - 3}
  - id: lire-frequence
    section: repeter
    points: 2
    prompt: |
      Le diagramme donne les résultats d'une série de lancers d'un dé à quatre faces. Quelle est la fréquence des résultats pairs ?
    figure: lancers
    right: 56 %
    wrong:
      - choice: 50 %
        mistake: |
          Ce serait la probabilité avec un dé équilibré. On demande ce qui a été observé.
      - choice: 28 %
        mistake: |
          Tu as donné l'effectif comme un pourcentage. Il y a 28 résultats pairs, mais sur 50 lancers, et non sur 100.
      - choice: 44 %
        mistake: |
          C'est la fréquence des résultats impairs.
    explanation: |
      Il y a $12 + 16 = 28$ résultats pairs sur 50 lancers : $\frac{28}{50} = \frac{56}{100}$.
    check: \frac{12 + 16}{13 + 12 + 9 + 16}
  - id: bouteille
    section: repeter
    points: 2
    prompt: |
      Une bouteille opaque contient 5 billes. En la retournant, on en voit une au hasard. Sur 1 000 essais, on voit 793 fois une bille blanche. Combien la bouteille contient-elle sans doute de billes blanches ?
    right: $4$
    wrong:
      - choice: $1$
        mistake: |
          C'est sans doute le nombre de billes qui ne sont pas blanches.
      - choice: $3$
        mistake: |
          Avec 3 billes blanches, on en verrait environ 600 sur 1 000.
      - choice: $5$
        mistake: |
          Si elles étaient toutes blanches, on en verrait une à chaque essai.
    explanation: |
      La fréquence est 0,793, très proche de $0,8 = \frac{4}{5}$.
    check:
      value: 5 \times \frac{793}{1000}
      round: 0
  - id: equilibrer
    section: comparer
    points: 2.5
    prompt: |
      Le sac de Lou contient 2 jetons gagnants et 6 perdants. Celui de Max contient 5 jetons gagnants. En tirant un jeton au hasard, ils ont la même probabilité de gagner. Combien de jetons perdants Max a-t-il ?
    right: $15$
    wrong:
      - choice: $9$
        mistake: |
          Tu as ajouté 3 des deux côtés. Il faut garder la même proportion, pas le même écart.
      - choice: $20$
        mistake: |
          C'est le nombre total de ses jetons.
      - choice: $10$
        mistake: |
          Tu as pris $\frac{2}{6}$ pour la probabilité de Lou, alors que c'est $\frac{2}{8}$.
    explanation: |
      Lou a une chance sur quatre. Max doit donc avoir $4 \times 5 = 20$ jetons, dont 15 perdants.
    check:
      solve: \frac{5}{5 + x} = \frac{2}{2 + 6}
