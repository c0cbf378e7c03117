- id: pythagore
  kind: definition
  title: Pythagore et sa réciproque
  body: |
    **Théorème de Pythagore.** Si un triangle $ABC$ est rectangle en $A$, alors :
    $$BC^2 = AB^2 + AC^2$$
    Avec $AB = 4,8$ cm et $AC = 2$ cm, on obtient $BC^2 = 27,04$, donc $BC = \sqrt{27,04} = 5,2$ cm.
    Pour un côté de l'angle droit, on soustrait. Si $BC = 6,1$ cm et $AC = 1,1$ cm, alors $AB^2 = 6,1^2 - 1,1^2 = 36$, donc $AB = 6$ cm.
    **Réciproque.** Si le carré du plus grand côté d'un triangle est égal à la somme des carrés des deux autres, alors ce triangle est rectangle. Ce plus grand côté est son hypoténuse.
    Si l'égalité est fausse, le triangle n'est pas rectangle.
  figure: pythagore
  tutor: |
    Pythagore ne parle que de longueurs : tu lui en donnes deux, il te rend la troisième. Dès qu'un angle aigu entre en jeu, la trigonométrie prend le relais.
- id: cotes
  kind: diagram
  title: Nommer les côtés
  keywords: [hypoténuse, côté adjacent, côté opposé]
  body: |
    Dans un triangle rectangle, on choisit un angle aigu.
    - L'**hypoténuse** est le côté situé en face de l'angle droit.
    - Le **côté opposé** est celui qui est en face de l'angle choisi.
    - Le **côté adjacent** est celui qui forme l'angle choisi avec l'hypoténuse.
  figure: cotes
  mood: warning
  tutor: |
    Assieds-toi dans l'angle choisi : le seul côté que tu ne touches pas, c'est l'opposé. Change de coin, et l'opposé devient l'adjacent ! Marque donc ton angle avant tout.
- id: formules
  kind: definition
  title: Cosinus, sinus et tangente
  keywords: [SOH CAH TOA, CAH SOH TOA, SOHCAHTOA, trigo]
  body: |
    Dans un triangle rectangle, pour un angle aigu de mesure $a$ :
    $$\cos a = \frac{\text{côté adjacent}}{\text{hypoténuse}}$$
    $$\sin a = \frac{\text{côté opposé}}{\text{hypoténuse}}$$
    $$\tan a = \frac{\text{côté opposé}}{\text{côté adjacent}}$$
    Ces nombres n'ont pas d'unité et ne dépendent que de l'angle. L'hypoténuse étant le plus long côté, le cosinus et le sinus sont **entre 0 et 1**. La tangente peut dépasser 1.
    Sur la figure, $\cos \widehat{EFG} = \frac{8}{10}$, $\sin \widehat{EFG} = \frac{6}{10}$ et $\tan \widehat{EFG} = \frac{6}{8}$.
  figure: formules
  tutor: |
    Ma formule magique : CAH, SOH, TOA. Dans chaque syllabe, tu lis l'initiale de l'outil, puis celle du numérateur, puis celle du dénominateur.
- id: choisir
  kind: method
  title: Choisir la bonne formule
  body: |
    Chaque formule relie un angle et **deux** côtés. On prend celle qui contient les deux côtés du problème.
    | Côtés en jeu | Formule |
    | Adjacent et hypoténuse | Cosinus |
    | Opposé et hypoténuse | Sinus |
    | Opposé et adjacent | Tangente |
  steps:
    - |
      Vérifie que le triangle est rectangle. Si l'énoncé ne le dit pas, démontre-le.
    - |
      Marque l'angle aigu connu ou cherché.
    - |
      Nomme, par rapport à cet angle, les deux côtés connus ou cherchés.
    - |
      Écris la formule avec les lettres, puis avec les nombres.
    - |
      Par exemple, $ABC$ est rectangle en $A$ ; tu connais $\widehat{ABC} = 50°$ et $BC = 7$ cm, et tu cherches $AB$. L'adjacent et l'hypoténuse appellent le cosinus : $\cos \widehat{ABC} = \frac{AB}{BC}$, soit $\cos 50° = \frac{AB}{7}$. Donc $AB = 7 \times \cos 50° \approx 4,5$ cm.
  mood: thinking
  tutor: |
    Cherche plutôt le côté qui ne sert à rien, et barre-le. Tu as barré l'hypoténuse ? Il ne reste que la tangente.
- id: numerateur
  kind: method
  title: Calculer une longueur au numérateur
  body: |
    Le triangle $RST$ est rectangle en $R$, avec $ST = 9$ cm et $\widehat{RST} = 35°$. On cherche $RT$, au millimètre près.
  figure: numerateur
  steps:
    - |
      Repère les côtés : $[ST]$ est l'hypoténuse et $[RT]$ est opposé à l'angle. C'est donc le sinus.
    - |
      Rédige : « Dans le triangle $RST$ rectangle en $R$ : »
      $$\sin \widehat{RST} = \frac{RT}{ST}$$
    - |
      Remplace : $\sin 35° = \frac{RT}{9}$. Multiplie les deux membres par 9.
      $$RT = 9 \times \sin 35°$$
    - |
      Tape ce calcul en une fois et n'arrondis qu'à la fin : $RT \approx 5,2$ cm.
  tutor: |
    Teste ta calculatrice avec $\sin 30°$. Si elle ne répond pas 0,5, elle n'est pas réglée en degrés, et tous tes résultats seront faux.
- id: denominateur
  kind: example
  title: Calculer une longueur au dénominateur
  body: |
    Le triangle $KLM$ est rectangle en $K$, avec $KM = 4$ cm et $\widehat{KLM} = 28°$. Calculons $KL$, au millimètre près.
  figure: denominateur
  steps:
    - |
      Le côté $[KM]$ est opposé à l'angle et $[KL]$ lui est adjacent : on utilise la tangente.
    - |
      Dans le triangle $KLM$ rectangle en $K$, $\tan \widehat{KLM} = \frac{KM}{KL}$, soit $\tan 28° = \frac{4}{KL}$.
    - |
      On en déduit $KL \times \tan 28° = 4$, puis :
      $$KL = \frac{4}{\tan 28°}$$
    - |
      Donc $KL \approx 7,5$ cm.
  mood: warning
  tutor: |
    L'inconnue est en bas ? Ne multiplie pas par réflexe ! Pense à $2 = \frac{6}{3}$ : pour retrouver le 3, tu divises 6 par 2.
- id: angle
  kind: method
  title: Calculer un angle
  keywords: [arccos, arcsin, arctan, pente]
  body: |
    Le triangle $UVW$ est rectangle en $U$, avec $UW = 5$ cm et $VW = 7$ cm. On cherche $\widehat{UVW}$, au degré près.
  figure: angle
  steps:
    - |
      Nomme les côtés connus : $[UW]$ est opposé à l'angle cherché et $[VW]$ est l'hypoténuse.
    - |
      Rédige : « Dans le triangle $UVW$ rectangle en $U$ : »
      $$\sin \widehat{UVW} = \frac{UW}{VW} = \frac{5}{7}$$
    - |
      Tape `arcsin(5 ÷ 7)`. La touche est parfois notée $\sin^{-1}$. Pour un cosinus, on utilise `arccos` ; pour une tangente, `arctan`.
    - |
      Conclus : $\widehat{UVW} \approx 46°$.
    - |
      **Une pente** est une tangente. À 10 %, on monte de 10 m pour 100 m à l'horizontale : $\tan a = 0,1$, donc $a \approx 6°$.
    - |
      **Dans un triangle isocèle**, l'axe de symétrie crée deux triangles rectangles. Avec deux côtés de 5 cm et une base de 4 cm, la moitié de l'angle au sommet a pour sinus $\frac{2}{5}$. Elle mesure environ $23,6°$, et l'angle entier environ $47°$.
  mood: warning
  tutor: |
    Le quotient $\frac{5}{7}$ vaut environ 0,71, mais l'angle ne mesure pas $0,71°$ : il serait fin comme un cheveu ! Le sinus est un code. Il reste à le décoder avec la calculatrice.
- id: enchainer
  kind: example
  title: Prouver l'angle droit, puis calculer
  body: |
    Un triangle $PIN$ est tel que $PI = 2,8$ cm, $IN = 4,5$ cm et $PN = 5,3$ cm. Calculons ses angles, au degré près.
  steps:
    - |
      Le plus grand côté est $[PN]$. D'une part, $PN^2 = 5,3^2 = 28,09$. D'autre part, $PI^2 + IN^2 = 7,84 + 20,25 = 28,09$.
    - |
      D'après la réciproque du théorème de Pythagore, $PIN$ est rectangle en $I$.
    - |
      On peut donc écrire $\tan \widehat{IPN} = \frac{IN}{PI} = \frac{4,5}{2,8}$, d'où $\widehat{IPN} \approx 58°$.
    - |
      Les deux angles aigus ont pour somme $90°$, donc $\widehat{INP} \approx 32°$.
  tutor: |
    L'angle droit est ton ticket d'entrée : sans lui, pas de trigonométrie. Pour contrôler, vérifie que le plus petit angle fait face au plus petit côté.
- id: phare
  kind: example
  title: Mesurer une hauteur inaccessible
  body: |
    Maël se tient à 40 m d'un phare vertical, sur un sol horizontal. Son œil $O$ est à 1,70 m du sol. Il vise le sommet $S$ sous un angle de $33°$ avec l'horizontale. Quelle est la hauteur du phare, au dixième de mètre près ?
  figure: phare
  steps:
    - |
      On appelle $H$ le point du phare situé à hauteur d'œil. Le triangle $OHS$ est rectangle en $H$, avec $OH = 40$ m.
    - |
      On a $\tan 33° = \frac{HS}{40}$, donc $HS = 40 \times \tan 33°$, soit environ 26,0 m.
    - |
      On ajoute la hauteur de l'œil : le phare mesure environ 27,7 m.
    - |
      **Avec deux visées**, on calcule dans deux triangles rectangles, puis on soustrait les longueurs. Une fenêtre visée à $20°$ au-dessus de l'horizontale est à $40 \times \tan 33° - 40 \times \tan 20° \approx 11,4$ m sous le sommet.
  tutor: |
    Une verticale et une horizontale, et voilà un triangle rectangle gratuit ! Relis la question à la fin : ton triangle ne descend pas toujours jusqu'au sol.
