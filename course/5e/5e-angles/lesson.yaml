- id: adjacents
  kind: definition
  title: Angles adjacents et supplémentaires
  keywords: [angle plat, points alignés]
  body: |
    Deux angles sont **adjacents** s'ils ont le même sommet, un côté commun, et s'ils sont de part et d'autre de ce côté. Leurs mesures s'ajoutent pour donner celle du grand angle qu'ils forment.
    Deux angles sont **supplémentaires** si la somme de leurs mesures est $180°$.
    Par exemple, si l'un vaut le double de l'autre, cela fait 3 parts égales : le petit mesure $180° \div 3 = 60°$, et le grand $120°$.
    Sur la figure, $A$, $O$ et $B$ sont alignés : $\widehat{AOB}$ est plat. Donc $\widehat{AOC} = 180° - 50° = 130°$.
    À l'inverse, deux angles adjacents de $125°$ et $53°$ font $178°$ : leurs côtés extérieurs ne sont pas alignés.
  figure: supplementaires
  tutor: |
    Ouvre un livre bien à plat et soulève une page. Ce que l'angle gagne d'un côté, il le perd de l'autre : le total reste $180°$.
- id: opposes
  kind: definition
  title: Angles opposés par le sommet
  body: |
    Deux angles sont **opposés par le sommet** s'ils ont le même sommet et si les côtés de l'un prolongent ceux de l'autre.
    Deux angles opposés par le sommet ont **la même mesure**. En effet, ils sont symétriques par rapport à leur sommet.
    **Exemple.** Deux droites se coupent en formant un angle de $28°$. L'angle d'en face mesure aussi $28°$, et chacun des deux autres $180° - 28° = 152°$.
  figure: opposes
  tutor: |
    Quand deux droites se croisent, un seul angle te donne les quatre. Celui d'en face est son jumeau, et ses deux voisins le complètent à $180°$.
- id: alternes
  kind: diagram
  title: Angles alternes-internes
  keywords: [sécante, angles en Z]
  body: |
    Une droite qui en coupe deux autres, en deux points distincts, est une **sécante** à ces droites.
    Deux angles, un à chaque croisement, sont **alternes-internes** s'ils sont :
    - de part et d'autre de la sécante : ils sont « alternes » ;
    - entre les deux droites : ils sont « internes ».
    Il y a deux paires d'angles alternes-internes : une verte et une orange sur la figure.
  figure: alternes
  tutor: |
    Repasse les côtés des deux angles avec ton doigt : tu dessines un Z, parfois étiré ou retourné. Les angles se cachent dans ses deux coins.
- id: correspondants
  kind: diagram
  title: Angles correspondants
  body: |
    Deux angles, un à chaque croisement, sont **correspondants** s'ils sont :
    - du même côté de la sécante ;
    - l'un entre les deux droites, et l'autre à l'extérieur.
    Il y a quatre paires d'angles correspondants. La figure en montre deux, une par couleur.
  figure: correspondants
  mood: warning
  tutor: |
    N'échange pas les deux noms ! Les correspondants ont le même appartement à deux étages différents. Les alternes-internes, eux, changent de côté de la sécante.
- id: propriete
  kind: definition
  title: Avec des droites parallèles
  body: |
    Si deux droites **parallèles** sont coupées par une sécante, alors :
    - les angles alternes-internes ont la même mesure ;
    - les angles correspondants ont la même mesure.
    Pourquoi ? Le demi-tour autour du milieu $I$ de $[AB]$ échange les deux parallèles, donc aussi les angles verts, qui sont alors égaux. L'angle orange est opposé par le sommet à un angle vert : il a encore la même mesure.
  figure: preuve
  mood: warning
  tutor: |
    Pas de parallèles, pas d'égalité ! « Alternes-internes » dit seulement où sont les angles. Avant d'écrire un signe égal, cherche le mot « parallèles ».
- id: calculer
  kind: method
  title: Calculer un angle grâce aux parallèles
  body: |
    Les droites $(EF)$ et $(GH)$ sont parallèles. On cherche la mesure de $\widehat{ABH}$.
  figure: calculer
  steps:
    - |
      Repère les deux parallèles, puis la sécante : ici, c'est $(AB)$.
    - |
      Nomme la paire : « **On sait que** $\widehat{EAB}$ et $\widehat{ABH}$ sont alternes-internes et que $(EF) \parallel (GH)$. »
    - |
      Cite la propriété : « **Or** deux parallèles coupées par une sécante forment des angles alternes-internes de même mesure. »
    - |
      Conclus : « **Donc** $\widehat{ABH} = \widehat{EAB} = 58°$. »
  tutor: |
    Un contrôle rapide : avec deux parallèles et une sécante en biais, tous les angles aigus sont égaux, et tous les obtus aussi.
- id: deux-etapes
  kind: example
  title: Un calcul en deux étapes
  body: |
    Les droites $(EF)$ et $(GH)$ sont parallèles et $\widehat{SAF} = 112°$. Calculons $\widehat{ABG}$.
  figure: deux-etapes
  steps:
    - |
      Ces deux angles ne sont ni alternes-internes ni correspondants. Il faut passer par un troisième angle.
    - |
      $\widehat{SAF}$ et $\widehat{ABH}$ sont correspondants, et $(EF) \parallel (GH)$. Donc $\widehat{ABH} = 112°$.
    - |
      $G$, $B$ et $H$ sont alignés, donc $\widehat{ABG}$ et $\widehat{ABH}$ sont supplémentaires.
    - |
      Ainsi, $\widehat{ABG} = 180° - 112° = 68°$.
    - |
      **Et avec un zigzag entre deux parallèles ?** On trace une troisième parallèle, par sa pointe. Elle y coupe l'angle en deux morceaux, chacun alterne-interne avec un angle du bord. Si ceux du bord mesurent $20°$ et $45°$, l'angle de la pointe mesure $20° + 45° = 65°$.
  mood: thinking
  tutor: |
    Je traverse comme sur les pierres d'une rivière : un angle après l'autre. Note chaque mesure trouvée sur ton croquis.
- id: demontrer
  kind: method
  title: Démontrer que des droites sont parallèles
  keywords: [réciproque, prouver le parallélisme]
  body: |
    La propriété s'utilise aussi dans l'autre sens : c'est sa **réciproque**.
    Si deux droites coupées par une sécante forment deux angles alternes-internes **de même mesure**, alors elles sont **parallèles**. C'est vrai aussi avec deux angles correspondants.
  figure: demontrer
  steps:
    - |
      Trouve deux angles alternes-internes ou correspondants. Ici, $\widehat{SAF}$ et $\widehat{ABH}$ sont correspondants.
    - |
      Compare leurs mesures, données ou calculées : ils mesurent tous les deux $47°$.
    - |
      Rédige : « Les droites $(EF)$ et $(GH)$, coupées par la sécante $(AB)$, forment deux angles correspondants de même mesure. Donc elles sont parallèles. »
  tutor: |
    Tu connais déjà un cas particulier : deux droites perpendiculaires à une même troisième. Leurs angles correspondants mesurent $90°$ !
- id: pas-paralleles
  kind: example
  title: Des droites presque parallèles
  body: |
    Les droites $(EF)$ et $(GH)$ sont-elles parallèles ?
  figure: presque
  steps:
    - |
      $E$, $A$ et $F$ sont alignés, donc $\widehat{EAB} = 180° - 116° = 64°$.
    - |
      Les angles $\widehat{EAB}$ et $\widehat{ABH}$ sont alternes-internes. Ils mesurent $64°$ et $65°$.
    - |
      Si les droites étaient parallèles, ces angles auraient la même mesure. Ce n'est pas le cas.
    - |
      Donc $(EF)$ et $(GH)$ **ne sont pas parallèles**.
  mood: warning
  tutor: |
    Même mes caméras s'y trompent ! Un seul degré d'écart, et les droites se coupent loin de la feuille. Fie-toi aux données, jamais à l'allure du dessin.
