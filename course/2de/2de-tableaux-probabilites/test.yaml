calculator: true
questions:
  - id: camping
    section: tableau-croise
    points: 1.5
    prompt: |
      Un camping compte 250 emplacements, dont 60 % sont ombragés. Parmi les 180 emplacements qui ont l'électricité, 110 sont ombragés. Combien n'ont ni ombre ni électricité ?
    right: $30$
    wrong:
      - choice: $70$
        mistake: |
          Tu n'as appliqué qu'une des deux conditions, ou compté ceux qui ont l'électricité sans ombre.
      - choice: $40$
        mistake: |
          Ce sont les emplacements ombragés sans électricité.
      - choice: $100$
        mistake: |
          Ce sont tous les emplacements sans ombre, avec ou sans électricité.
    explanation: |
      Il y a 150 emplacements ombragés, donc 100 sans ombre. Parmi ces derniers, $180 - 110 = 70$ ont l'électricité. Il en reste $100 - 70 = 30$.
    check: 250 - (0,6 \times 250 + 180 - 110)
  - id: donneurs
    section: frequences
    points: 1.5
    prompt: |
      Le tableau répartit 400 donneurs de sang. Parmi ceux de rhésus négatif, quelle est la fréquence du groupe O ?
      | Rhésus | O | A | Autre |
      | Positif | 144 | 152 | 44 |
      | Négatif | 24 | 28 | 8 |
    right: $\frac{2}{5}$
    wrong:
      - choice: $\frac{1}{7}$
        mistake: |
          Tu as divisé par les 168 donneurs du groupe O.
      - choice: $\frac{3}{50}$
        mistake: |
          Tu as divisé par les 400 donneurs.
      - choice: $\frac{21}{50}$
        mistake: |
          C'est la fréquence marginale du groupe O.
    explanation: |
      Il y a $24 + 28 + 8 = 60$ donneurs de rhésus négatif, et $\frac{24}{60} = \frac{2}{5}$.
    check: \frac{24}{24 + 28 + 8}
  - id: ou-dans-tableau
    section: formules
    points: 2
    prompt: |
      On choisit au hasard l'un de ces 200 spectateurs. Quelle est la probabilité qu'il soit abonné ou placé au balcon ?
      | | Parterre | Balcon |
      | Abonné | 66 | 24 |
      | Non abonné | 74 | 36 |
    right: $0,63$
    wrong:
      - choice: $0,75$
        mistake: |
          Les 24 abonnés du balcon sont comptés deux fois.
      - choice: $0,12$
        mistake: |
          C'est la probabilité qu'il soit abonné **et** au balcon.
      - choice: $0,51$
        mistake: |
          Tu as exclu les abonnés du balcon, alors que le « ou » les inclut.
    explanation: |
      Trois cases conviennent : $\frac{66 + 24 + 36}{200} = 0,63$.
    check: 1 - \frac{74}{200}
  - id: zone-coloree
    section: evenements
    points: 1.5
    prompt: |
      Quel évènement la zone colorée représente-t-elle ?
    figure: hors-des-deux
    right: $\overline{A} \cap \overline{B}$
    wrong:
      - choice: $\overline{A} \cup \overline{B}$
        mistake: |
          Tu as traduit « ni l'un ni l'autre » par une réunion. Elle contient aussi les issues qui ne sont que dans l'un des deux évènements.
      - choice: $\overline{A \cap B}$
        mistake: |
          Tu as pris le contraire de l'intersection, qui n'exclut que la zone commune.
      - choice: $A \cup B$
        mistake: |
          C'est la zone restée blanche.
    explanation: |
      Les issues colorées ne sont pas dans $A$ **et** ne sont pas dans $B$. C'est aussi le contraire de $A \cup B$.
    unchecked: read on the figure
  - id: six-favorise
    section: loi
    points: 2
    prompt: |
      Sur un dé truqué, les faces 1 à 5 sont équiprobables, et le 6 est trois fois plus probable que chacune d'elles. Quelle est la probabilité d'obtenir un nombre pair ?
    right: $\frac{5}{8}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as compté trois faces sur six, comme pour un dé équilibré.
      - choice: $\frac{5}{6}$
        mistake: |
          Tu as gardé $\frac{1}{6}$ pour les faces 1 à 5 : la somme des probabilités dépasserait 1.
      - choice: $\frac{3}{8}$
        mistake: |
          C'est la probabilité du 6 seul. Il manque le 2 et le 4.
    explanation: |
      Si $p$ est la probabilité du 1, alors $5p + 3p = 1$, donc $p = \frac{1}{8}$. Pour 2, 4 et 6 : $\frac{1}{8} + \frac{1}{8} + \frac{3}{8} = \frac{5}{8}$.
    check: \frac{1 + 1 + 3}{5 + 3}
  - id: deux-ascenseurs
    section: formules
    points: 2.5
    prompt: |
      Un immeuble a deux ascenseurs. Le premier est en panne avec la probabilité 0,12, le second avec la probabilité 0,09. Les deux fonctionnent avec la probabilité 0,83. Quelle est la probabilité qu'au moins l'un des deux fonctionne ?
    right: $0,96$
    wrong:
      - choice: $0,04$
        mistake: |
          C'est la probabilité que les deux soient en panne. Il reste à passer au contraire.
      - choice: $0,79$
        mistake: |
          Tu as retiré 0,12 et 0,09, comme si les deux pannes étaient incompatibles et que l'on cherchait « aucune panne ».
      - choice: $0,17$
        mistake: |
          C'est la probabilité qu'au moins un ascenseur soit en panne.
    explanation: |
      Au moins un est en panne avec la probabilité $1 - 0,83 = 0,17$. Les deux le sont avec la probabilité $0,12 + 0,09 - 0,17 = 0,04$. Le contraire a pour probabilité 0,96.
    check: (1 - 0,12) + (1 - 0,09) - 0,83
  - id: chaussettes
    section: denombrer
    points: 2.5
    prompt: |
      Un tiroir contient trois chaussettes noires et deux blanches. On en prend une au hasard, puis une autre sans remettre la première. Quelle est la probabilité qu'elles soient de la même couleur ?
    right: $\frac{2}{5}$
    wrong:
      - choice: $\frac{13}{25}$
        mistake: |
          Tu as compté comme si l'on pouvait tirer deux fois la même chaussette.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as donné la même chance aux quatre couples de couleurs. Il faut distinguer les cinq chaussettes.
      - choice: $\frac{3}{10}$
        mistake: |
          Tu as oublié la paire blanche.
    explanation: |
      Il y a $5 \times 4 = 20$ tirages équiprobables. Parmi eux, $3 \times 2 = 6$ donnent deux noires et 2 donnent deux blanches : $\frac{8}{20} = \frac{2}{5}$.
    check:
      python: |
        t = 'NNNBB'
        print(sum(t[i] == t[j] for i in range(5) for j in range(5) if i != j) / 20)
  - id: multiples
    section: filtrer
    points: 2.5
    prompt: |
      Un fichier contient les entiers de 1 à 100. Combien de lignes le filtre « NON (multiple de 4 OU multiple de 10) » garde-t-il ?
    right: $70$
    wrong:
      - choice: $65$
        mistake: |
          Tu as retiré deux fois les multiples de 20.
      - choice: $30$
        mistake: |
          C'est le nombre de lignes que le filtre écarte : tu as oublié le NON.
      - choice: $67$
        mistake: |
          Tu as pris les multiples de 40 comme multiples communs. Or 20, 60 et 100 en sont aussi.
    explanation: |
      Il y a 25 multiples de 4, 10 multiples de 10, et 5 nombres qui sont les deux. La réunion en compte $25 + 10 - 5 = 30$, et il reste 70 lignes.
    check:
      python: print(sum(not (n % 4 == 0 or n % 10 == 0) for n in range(1, 101)))
  - id: urne-opaque
    section: grands-nombres
    points: 2
    prompt: |
      Un sac contient 40 billes. On tire une bille au hasard, on note sa couleur et on la remet, 1 000 fois de suite. La courbe suit la fréquence des billes vertes. À combien peut-on estimer leur nombre dans le sac ?
    figure: billes-vertes
    right: $24$
    wrong:
      - choice: $16$
        mistake: |
          C'est l'estimation du nombre de billes qui ne sont pas vertes.
      - choice: $20$
        mistake: |
          Tu as supposé qu'une bille sur deux est verte. Il faut lire la fin de la courbe.
      - choice: $600$
        mistake: |
          C'est à peu près le nombre de tirages verts, pas le nombre de billes du sac.
    explanation: |
      La fréquence se stabilise près de 0,6, qui estime la proportion de billes vertes : $0,6 \times 40 = 24$.
    check: 0,6 \times 40
  - id: teletravail
    section: frequences
    points: 2
    prompt: |
      Une entreprise compte 120 cadres et 280 employés. Le télétravail concerne 70 % des cadres et 20 % des employés. Quelle est la fréquence des cadres parmi les personnes en télétravail ?
    right: 60 %
    wrong:
      - choice: 70 %
        mistake: |
          C'est la fréquence du télétravail parmi les cadres : le groupe de référence n'est pas le même.
      - choice: 21 %
        mistake: |
          Tu as divisé par les 400 salariés.
      - choice: 30 %
        mistake: |
          C'est la fréquence marginale des cadres.
    explanation: |
      Le télétravail concerne 84 cadres et 56 employés, soit 140 personnes. Parmi elles, $\frac{84}{140} = 0,6$.
    check: \frac{0,7 \times 120}{0,7 \times 120 + 0,2 \times 280}
