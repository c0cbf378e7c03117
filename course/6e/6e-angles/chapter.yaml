title: |
  Angles et bissectrice
theme: geometry
order: 4
tools: []
essentials:
  - |
    Dans $\widehat{AOB}$, le **sommet** est la lettre du milieu. La mesure ne dépend pas de la longueur des traits.
  - |
    Un angle **droit** mesure $90°$, un angle **plat** $180°$, un angle **plein** $360°$. Un angle **aigu** est entre $0°$ et $90°$, un angle **obtus** entre $90°$ et $180°$.
  - |
    **Rapporteur** : le centre sur le sommet, un zéro sur un côté. Suis la graduation qui part de **ce zéro**.
  - |
    Deux angles **adjacents** ont le même sommet, un côté commun, et sont de part et d'autre de ce côté. Leurs mesures s'ajoutent.
  - |
    Deux angles **supplémentaires** font $180°$ à eux deux.
  - |
    Deux angles **opposés par le sommet** ont la même mesure.
  - |
    La **bissectrice** partage un angle en deux angles adjacents de même mesure.
