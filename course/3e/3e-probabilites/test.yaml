calculator: true
questions:
  - id: diviseurs
    section: compter
    points: 1.5
    prompt: |
      On tire au hasard un jeton parmi quarante, numérotés de 1 à 40. Quelle est la probabilité que son numéro ne soit pas un diviseur de 36 ?
    right: $\frac{31}{40}$
    wrong:
      - choice: $\frac{9}{40}$
        mistake: |
          C'est la probabilité d'obtenir un diviseur de 36.
      - choice: $\frac{33}{40}$
        mistake: |
          Tu as oublié les diviseurs 1 et 36.
      - choice: $\frac{39}{40}$
        mistake: |
          Tu as écarté les multiples de 36, au lieu de ses diviseurs.
    explanation: |
      Le nombre 36 a neuf diviseurs : 1, 2, 3, 4, 6, 9, 12, 18 et 36. Il reste 31 jetons sur 40.
    check:
      python: print(sum(36 % n > 0 for n in range(1, 41)) / 40)
  - id: montres
    section: contraire
    points: 1.5
    prompt: |
      On choisit au hasard l'une de ces 150 montres. Quelle est la probabilité que ce ne soit pas une montre ronde à bracelet de cuir ?
      | | Cuir | Métal |
      | Ronde | 36 | 54 |
      | Carrée | 42 | 18 |
    right: $0,76$
    wrong:
      - choice: $0,12$
        mistake: |
          Tu n'as gardé que les carrées en métal. Il suffit qu'une des deux qualités manque.
      - choice: $0,24$
        mistake: |
          C'est la probabilité d'obtenir une montre ronde à bracelet de cuir.
      - choice: $0,6$
        mistake: |
          Tu n'as regardé que la ligne des montres rondes.
    explanation: |
      $1 - \frac{36}{150} = 0,76$.
    check: \frac{54 + 42 + 18}{150}
  - id: digicode
    section: tableau
    points: 2
    prompt: |
      Un code est formé d'une lettre parmi A, B et C, suivie d'un chiffre de 0 à 9. Maud se rappelle seulement que le chiffre est impair. Elle tape au hasard l'un des codes qui correspondent à ce souvenir. Quelle est la probabilité qu'il soit bon ?
    right: $\frac{1}{15}$
    wrong:
      - choice: $\frac{1}{30}$
        mistake: |
          Tu n'as pas utilisé son souvenir, qui écarte la moitié des codes.
      - choice: $\frac{1}{8}$
        mistake: |
          Tu as additionné 3 lettres et 5 chiffres, au lieu de les multiplier.
      - choice: $\frac{1}{5}$
        mistake: |
          Tu n'as compté que les chiffres. Il faut aussi deviner la lettre.
    explanation: |
      Il reste $3 \times 5 = 15$ codes, dont un seul est bon.
    check:
      python: print(1 / len([(a, n) for a in 'ABC' for n in range(10) if n % 2]))
  - id: somme-neuf
    section: deux-des
    points: 2
    prompt: |
      Pour gagner une partie, Éli doit obtenir au moins 9 en additionnant deux dés équilibrés à six faces. Quelle est la probabilité qu'il gagne ?
    right: $\frac{5}{18}$
    wrong:
      - choice: $\frac{4}{11}$
        mistake: |
          Tu as compté quatre sommes sur onze, mais elles ne sont pas équiprobables.
      - choice: $\frac{1}{6}$
        mistake: |
          Tu as oublié la somme 9 elle-même.
      - choice: $\frac{1}{9}$
        mistake: |
          Tu n'as compté que la somme 9.
    explanation: |
      Les sommes 9, 10, 11 et 12 occupent $4 + 3 + 2 + 1 = 10$ cases : $\frac{10}{36} = \frac{5}{18}$.
    check:
      python: print(sum(a + b >= 9 for a in range(1, 7) for b in range(1, 7)) / 36)
  - id: roues-relatifs
    section: tableau
    points: 2
    prompt: |
      On fait tourner ces deux roues équilibrées, partagées en secteurs égaux, et on multiplie les deux nombres. Quelle est la probabilité que le produit soit strictement positif ?
    figure: roues-nombres
    right: $\frac{5}{12}$
    wrong:
      - choice: $\frac{1}{4}$
        mistake: |
          Tu as oublié que deux facteurs négatifs donnent un produit positif.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as supposé les deux signes équiprobables : il faut compter les cases.
      - choice: $\frac{7}{12}$
        mistake: |
          C'est la probabilité d'un produit négatif.
    explanation: |
      Sur 12 couples, $1 \times 3 = 3$ ont deux nombres positifs, et $2 \times 1 = 2$ ont deux nombres négatifs. La probabilité est $\frac{5}{12}$.
    check:
      python: print(sum(a * b > 0 for a in [-3, -1, 2] for b in [1, -2, 4, 5]) / 12)
  - id: avec-remise
    section: sans-remise
    points: 2
    prompt: |
      Un sac contient 3 boules noires et une blanche. On tire une boule au hasard, on la remet, puis on en tire une seconde. Quelle est la probabilité d'obtenir deux couleurs différentes ?
    right: $\frac{3}{8}$
    wrong:
      - choice: $\frac{3}{16}$
        mistake: |
          Tu n'as compté qu'un ordre : la blanche peut sortir en premier ou en second.
      - choice: $\frac{1}{2}$
        mistake: |
          Ce serait le résultat sans remise, ou avec deux couleurs équiprobables.
      - choice: $\frac{5}{8}$
        mistake: |
          C'est la probabilité d'obtenir deux fois la même couleur.
    explanation: |
      Sur 16 issues, 3 donnent noire puis blanche, et 3 donnent blanche puis noire : $\frac{6}{16} = \frac{3}{8}$.
    check:
      python: print(sum(a != b for a in 'NNNB' for b in 'NNNB') / 16)
  - id: enveloppes
    section: au-moins-un
    points: 2.5
    prompt: |
      Parmi cinq enveloppes, deux contiennent un lot. Anouk en choisit deux différentes, au hasard. Quelle est la probabilité qu'elle gagne au moins un lot ?
    right: $0,7$
    wrong:
      - choice: $0,8$
        mistake: |
          Tu as doublé $\frac{2}{5}$, ce qui compte deux fois le cas des deux lots.
      - choice: $0,64$
        mistake: |
          Tu as fait comme si elle pouvait choisir deux fois la même enveloppe.
      - choice: $0,3$
        mistake: |
          C'est la probabilité de ne rien gagner.
    explanation: |
      Il y a $5 \times 4 = 20$ issues, dont $3 \times 2 = 6$ sans lot. La probabilité est $1 - \frac{6}{20} = 0,7$.
    check: 1 - \frac{\binom{3}{2}}{\binom{5}{2}}
  - id: composition
    section: contraire
    points: 2.5
    prompt: |
      Un sac contient des jetons rouges, des bleus et 14 verts. La probabilité de tirer un rouge est $\frac{1}{4}$, celle de tirer un bleu est $\frac{2}{5}$. Combien y a-t-il de jetons bleus ?
    right: $16$
    wrong:
      - choice: $40$
        mistake: |
          C'est le nombre total de jetons.
      - choice: $10$
        mistake: |
          C'est le nombre de jetons rouges.
      - choice: $8$
        mistake: |
          Tu as pris le dénominateur commun, 20, pour le nombre de jetons.
    explanation: |
      La probabilité d'un vert est $1 - \frac{5}{20} - \frac{8}{20} = \frac{7}{20}$. Un vingtième du sac fait donc 2 jetons, et il y a $8 \times 2 = 16$ bleus.
    check: \frac{2}{5} \times \frac{14}{1 - \frac{1}{4} - \frac{2}{5}}
  - id: etang
    section: frequences
    points: 2
    prompt: |
      On marque 60 poissons d'un étang. Ensuite, on pêche au hasard 500 fois un poisson, que l'on relâche aussitôt : il est marqué 40 fois. À combien peut-on estimer le nombre de poissons de l'étang ?
    right: $750$
    wrong:
      - choice: $520$
        mistake: |
          Tu as ajouté les effectifs, mais un même poisson peut être pêché plusieurs fois, ou jamais.
      - choice: $333$
        mistake: |
          Tu as échangé 40 et 60 dans le calcul.
      - choice: $7 500$
        mistake: |
          Tu as un zéro de trop. La fréquence est 0,08, et non 0,008.
    explanation: |
      La fréquence $\frac{40}{500} = 0,08$ estime la proportion de poissons marqués. Il y a environ $60 \div 0,08 = 750$ poissons.
    check:
      solve: \frac{60}{x} = \frac{40}{500}
  - id: simulation
    section: frequences
    points: 2
    prompt: |
      Ce programme simule 9 000 parties. De quel nombre la variable « gagnées » sera-t-elle sans doute proche à la fin ?
    figure: code-simulation
    right: $3 000$
    wrong:
      - choice: $1 800$
        mistake: |
          Tu as pris les cinq sommes possibles pour équiprobables.
      - choice: $2 000$
        mistake: |
          Tu as oublié le couple $(2 ; 2)$, ou l'un des deux ordres de 1 et 3.
      - choice: $4 500$
        mistake: |
          Tu as compté une partie sur deux. Gagner et perdre ne sont pas équiprobables.
    explanation: |
      Trois couples sur neuf ont pour somme 4. La fréquence sera proche de $\frac{1}{3}$, soit environ 3 000 parties.
    check:
      python: print(9000 * sum(a + b == 4 for a in range(1, 4) for b in range(1, 4)) / 9)
