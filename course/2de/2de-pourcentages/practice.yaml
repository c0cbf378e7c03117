calculator: false
questions:
  - id: chorale
    section: proportion
    prompt: |
      Une chorale de 40 personnes compte 8 ténors. Quelle est la proportion de ténors dans la chorale ?
    right: 20 %
    wrong:
      - choice: 8 %
        mistake: |
          Ce serait vrai dans une chorale de 100 personnes. Il faut diviser par l'effectif total.
      - choice: 5 %
        mistake: |
          Tu as divisé 40 par 8. C'est la partie que l'on divise par le tout.
      - choice: 25 %
        mistake: |
          Tu as comparé les 8 ténors aux 32 autres choristes, et non à la chorale entière.
    explanation: |
      On divise la partie par le tout : $\frac{8}{40} = \frac{1}{5} = 0,2$, soit 20 %.
    check: \frac{8}{40}
  - id: coefficient-baisse
    section: coefficient
    prompt: |
      Par quel nombre multiplie-t-on une quantité pour la diminuer de 6 % ?
    right: $0,94$
    wrong:
      - choice: $0,06$
        mistake: |
          Tu as donné la part que l'on retire. Le coefficient est la part qui reste.
      - choice: $1,06$
        mistake: |
          Tu as ajouté les 6 %. Un coefficient supérieur à 1 fait augmenter la quantité.
      - choice: $0,4$
        mistake: |
          Tu as retiré 0,6, c'est-à-dire 60 %. Or 6 % s'écrit 0,06.
    explanation: |
      Le taux est $t = -0,06$, donc le coefficient vaut $1 - 0,06 = 0,94$.
    check: 1 - \frac{6}{100}
  - id: lire-coefficient
    section: coefficient
    prompt: |
      Le nombre d'abonnés d'une chaîne a été multiplié par 2,4. De quel pourcentage a-t-il augmenté ?
    right: 140 %
    wrong:
      - choice: 240 %
        mistake: |
          Tu as converti 2,4 en pourcentage sans retirer 1. Les 100 premiers pour cent étaient déjà là.
      - choice: 40 %
        mistake: |
          Tu n'as lu que la partie décimale. Une hausse de 40 % correspond au coefficient 1,4.
      - choice: 2,4 %
        mistake: |
          Tu as pris le coefficient pour un pourcentage. Ici, le nombre d'abonnés a plus que doublé.
    explanation: |
      Le taux est $t = 2,4 - 1 = 1,4$, soit une hausse de 140 %.
    check: 2,4 - 1
  - id: billet
    section: taux
    prompt: |
      Un billet de train passe de 50 € à 40 €. Quel est le taux d'évolution de son prix ?
    right: $-20$ %
    wrong:
      - choice: $-25$ %
        mistake: |
          Tu as divisé l'écart par le prix d'arrivée. La référence est le prix de départ.
      - choice: $-10$ %
        mistake: |
          Tu as pris la baisse de 10 € pour un taux. Divise-la par le prix de départ.
      - choice: $-80$ %
        mistake: |
          Tu as pris le coefficient $\frac{40}{50} = 0,8$ pour le taux. Il faut encore lui retirer 1.
    explanation: |
      $t = \frac{40 - 50}{50} = -0,2$ : le prix a baissé de 20 %.
    check: \frac{40 - 50}{50}
  - id: randonnee
    section: retrouver-le-tout
    prompt: |
      Une randonneuse a parcouru 6 km, soit 30 % de son itinéraire. Quelle est la longueur de l'itinéraire ?
    right: 20 km
    wrong:
      - choice: 1,8 km
        mistake: |
          Tu as pris 30 % de 6 km, alors que les 6 km sont la partie et non le tout.
      - choice: 7,8 km
        mistake: |
          Tu as augmenté 6 km de 30 %. Ici, 30 % est une proportion, pas une évolution.
      - choice: 14 km
        mistake: |
          C'est la distance qu'il lui reste à parcourir.
    explanation: |
      La longueur $L$ vérifie $0,3 \times L = 6$, donc $L = \frac{6}{0,3} = 20$ km.
    check:
      solve: 0,3x = 6
  - id: verger
    section: proportion-de-proportion
    prompt: |
      Les pommiers forment 60 % des arbres d'un verger, et 20 % de ces pommiers donnent des reinettes. Quel pourcentage des arbres du verger donne des reinettes ?
    right: 12 %
    wrong:
      - choice: 40 %
        mistake: |
          Tu as soustrait deux pourcentages qui ne portent pas sur le même tout.
      - choice: 80 %
        mistake: |
          Tu as additionné. Les arbres à reinettes font partie des pommiers : ils ne peuvent pas être plus nombreux.
      - choice: 20 %
        mistake: |
          C'est leur proportion parmi les pommiers, pas parmi tous les arbres.
    explanation: |
      On prend 20 % de 60 % : $0,2 \times 0,6 = 0,12$, soit 12 %.
    check: \frac{60}{100} \times \frac{20}{100}
  - id: deux-hausses
    section: successives
    prompt: |
      Un loyer augmente de 10 %, puis de 20 %. Quel est le taux d'évolution global ?
    right: $+32$ %
    wrong:
      - choice: $+30$ %
        mistake: |
          Tu as additionné les taux. La seconde hausse porte aussi sur la première augmentation.
      - choice: $+2$ %
        mistake: |
          Tu as multiplié les taux, alors que ce sont les coefficients qui se multiplient.
      - choice: $+15$ %
        mistake: |
          Tu as fait la moyenne des taux, alors que les deux hausses se cumulent.
    explanation: |
      Le coefficient global est $1,1 \times 1,2 = 1,32$ : le loyer augmente de 32 %.
    check: (1 + 0,1)(1 + 0,2) - 1
  - id: manteau
    section: coefficient
    prompt: |
      Après une remise de 40 %, un manteau coûte 72 €. Quel était son prix avant la remise ?
    right: 120 €
    wrong:
      - choice: 100,80 €
        mistake: |
          Tu as ajouté 40 % de 72 €, mais la remise était calculée sur l'ancien prix.
      - choice: 180 €
        mistake: |
          Tu as divisé par 0,4. Les 72 € sont les 60 % qui restent à payer.
      - choice: 43,20 €
        mistake: |
          Tu as appliqué la remise une seconde fois.
    explanation: |
      L'ancien prix a été multiplié par 0,6. Il valait donc $\frac{72}{0,6} = 120$ €.
    check:
      solve: x(1 - 0,4) = 72
  - id: part-de-marche
    section: points
    prompt: |
      La part de marché d'une marque passe de 20 % à 23 %. Quel est le taux d'évolution de cette part ?
    right: $+15$ %
    wrong:
      - choice: $+3$ %
        mistake: |
          Tu as donné la variation absolue, 3 points. Il reste à la comparer aux 20 % du départ.
      - choice: $+115$ %
        mistake: |
          Tu as trouvé le coefficient 1,15, sans lui retirer 1.
      - choice: $+0,6$ %
        mistake: |
          Tu as multiplié l'écart par 20 % au lieu de le diviser.
    explanation: |
      $t = \frac{23 - 20}{20} = 0,15$. Gagner 3 points à partir de 20, c'est augmenter de 15 %.
    check: \frac{0,23 - 0,20}{0,20}
  - id: recolte
    section: reciproque
    prompt: |
      À cause du gel, une récolte d'abricots chute de 75 %. Quelle hausse permettrait de retrouver la récolte d'avant ?
    right: 300 %
    wrong:
      - choice: 75 %
        mistake: |
          Tu as repris le même taux. Une hausse de 75 % porterait sur la petite récolte : $0,25 \times 1,75$ est loin de 1.
      - choice: 400 %
        mistake: |
          Tu as converti le coefficient 4 en pourcentage. Pour obtenir le taux, retire-lui d'abord 1.
      - choice: 25 %
        mistake: |
          C'est la part de la récolte qui a résisté au gel.
    explanation: |
      La récolte a été multipliée par 0,25. Le coefficient réciproque est $\frac{1}{0,25} = 4$, et $4 - 1 = 3$ : il faut une hausse de 300 %.
    check:
      solve: (1 - 0,75)(1 + x) = 1
