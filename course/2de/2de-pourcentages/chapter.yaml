title: Proportions et évolutions
theme: data_probability
order: 8
tools: [percentages]
essentials:
  - |
    Une **proportion** est le quotient de la partie par le tout. Pour un pourcentage de pourcentage, on **multiplie** les proportions.
  - |
    Le **taux d'évolution** de $V_D > 0$ à $V_A$ se calcule par rapport à la valeur de **départ** :
    $$t = \frac{V_A - V_D}{V_D}$$
  - |
    Le **coefficient multiplicateur** est $C = 1 + t$, et $V_A = C \times V_D$. Baisser de 30 %, c'est multiplier par 0,7.
  - |
    Pour des **évolutions successives**, on multiplie les coefficients. **Les taux ne s'additionnent pas.**
  - |
    L'**évolution réciproque** a pour coefficient $\frac{1}{C}$ : une hausse de 25 % s'annule par une baisse de 20 %.
  - |
    La différence de deux pourcentages s'exprime en **points**.
