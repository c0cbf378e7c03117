- id: racine-carree
  kind: definition
  title: Carré et racine carrée
  keywords: [carrés parfaits]
  body: |
    Le **carré** d'un nombre est le produit de ce nombre par lui-même : $7^2 = 7 \times 7 = 49$.
    La **racine carrée** d'un nombre positif $a$ est le nombre **positif** dont le carré est $a$. On la note $\sqrt{a}$.
    Ainsi $\sqrt{49} = 7$, car 7 est positif et $7^2 = 49$. Un carré d'aire 49 cm² a donc des côtés de 7 cm.
    Le carré d'un entier s'appelle un **carré parfait**. Voici ceux à connaître par cœur, avec $0^2 = 0$.
    | Nombre | Carré | Nombre | Carré |
    | 1 | 1 | 7 | 49 |
    | 2 | 4 | 8 | 64 |
    | 3 | 9 | 9 | 81 |
    | 4 | 16 | 10 | 100 |
    | 5 | 25 | 11 | 121 |
    | 6 | 36 | 12 | 144 |
  mood: warning
  tutor: |
    Imagine 36 carreaux rangés en un grand carré. Combien y en a-t-il sur un côté ? 6, et sûrement pas 18 ! La racine carrée n'est pas la moitié.
- id: encadrer
  kind: method
  title: Encadrer une racine carrée
  body: |
    Le nombre 40 n'est pas un carré parfait, donc $\sqrt{40}$ n'est pas un entier. On peut l'encadrer sans calculatrice, car des nombres positifs sont rangés dans le même ordre que leurs carrés.
  figure: droite-racines
  steps:
    - |
      Cherche les deux carrés parfaits qui entourent le nombre : $36 < 40 < 49$.
    - |
      Prends leurs racines carrées : $\sqrt{36} = 6$ et $\sqrt{49} = 7$.
    - |
      Conclus : $6 < \sqrt{40} < 7$.
    - |
      Pour plus de précision, utilise la touche « racine carrée » de la calculatrice : $\sqrt{40} \approx 6,3$ au dixième près.
  mood: thinking
  tutor: |
    Récite les carrés dans ta tête : 25, 36, 49… Stop, tu viens de dépasser 40 ! Ta racine est coincée entre les deux dernières étapes.
- id: hypotenuse
  kind: definition
  title: L'hypoténuse d'un triangle rectangle
  body: |
    Dans un triangle rectangle, l'**hypoténuse** est le côté opposé à l'angle droit. C'est le plus long des trois côtés.
    Les deux autres sont les **côtés de l'angle droit**.
    Le triangle $ABC$ ci-dessous est rectangle en $A$ : son hypoténuse est $[BC]$.
  figure: vocabulaire
  tutor: |
    Pas de figure ? Écris le nom du triangle et cache la lettre de l'angle droit avec ton doigt. Les deux lettres qui restent nomment l'hypoténuse.
- id: theoreme
  kind: diagram
  title: Le théorème de Pythagore
  keywords: [égalité de Pythagore, formule de Pythagore]
  body: |
    **Théorème.** Si un triangle est rectangle, alors le carré de la longueur de son hypoténuse est égal à la somme des carrés des longueurs des deux autres côtés.
    Si $ABC$ est rectangle en $A$, on a donc l'**égalité de Pythagore** :
    $$BC^2 = AB^2 + AC^2$$
    Sur la figure, on a construit un carré sur chaque côté. L'aire du grand carré est la somme des aires des deux autres : $25 = 16 + 9$.
  figure: trois-carres
  mood: warning
  tutor: |
    On additionne les carrés, jamais les longueurs. Ici, passer par $A$ fait $4 + 3 = 7$, alors que le chemin direct de $B$ à $C$ ne fait que 5. L'hypoténuse est un raccourci !
- id: calculer-hypotenuse
  kind: method
  title: Calculer l'hypoténuse
  keywords: [diagonale d'un rectangle]
  body: |
    Le triangle $RST$ est rectangle en $S$, avec $RS = 8$ cm et $ST = 6$ cm. On cherche $RT$.
    Avant de calculer, vérifie que les longueurs sont dans la même unité.
  figure: methode-hypotenuse
  steps:
    - |
      Cite l'angle droit et le théorème : « Le triangle $RST$ est rectangle en $S$. D'après le théorème de Pythagore : »
      $$RT^2 = RS^2 + ST^2$$
    - |
      Remplace par les longueurs connues, puis calcule.
      $$RT^2 = 8^2 + 6^2 = 64 + 36 = 100$$
    - |
      Une longueur est positive : prends la racine carrée.
      $$RT = \sqrt{100} = 10$$
    - |
      Conclus avec l'unité : « Le segment $[RT]$ mesure 10 cm. »
    - |
      Ce triangle se cache dans d'autres figures. La **diagonale d'un rectangle** de 8 cm sur 6 cm mesure 10 cm. Le **côté d'un losange** de diagonales 16 cm et 12 cm mesure aussi 10 cm, car ces diagonales se coupent à angle droit en leur milieu.
  mood: warning
  tutor: |
    Ne t'arrête pas à 100 ! Un côté de 100 cm à côté de 6 cm et 8 cm, ça ne tient pas debout. Tant qu'il reste un petit 2 sur $RT$, il manque la racine carrée.
- id: calculer-cote
  kind: method
  title: Calculer un côté de l'angle droit
  body: |
    Le triangle $KLM$ est rectangle en $K$, avec $LM = 9$ cm et $KL = 7$ cm. On cherche la longueur $KM$, arrondie au millimètre.
  figure: methode-cote
  steps:
    - |
      Commence toujours par l'hypoténuse, même si tu la connais : « Le triangle $KLM$ est rectangle en $K$. D'après le théorème de Pythagore : »
      $$LM^2 = KL^2 + KM^2$$
    - |
      Remplace par les longueurs connues.
      $$9^2 = 7^2 + KM^2$$
    - |
      Le terme qui manque dans une somme se trouve par une **soustraction**.
      $$KM^2 = 9^2 - 7^2 = 81 - 49 = 32$$
    - |
      Prends la racine carrée et conclus : $KM = \sqrt{32}$ cm. C'est la **valeur exacte**. La calculatrice donne $\sqrt{32} \approx 5,7$, donc $[KM]$ mesure environ 5,7 cm.
    - |
      Si $[KM]$ sert ensuite dans un second triangle rectangle, réutilise $KM^2 = 32$, et non l'arrondi. Avec un autre côté de l'angle droit de 2 cm, l'hypoténuse mesure exactement $\sqrt{32 + 4} = 6$ cm.
    - |
      Dans un triangle **isocèle**, la hauteur issue du sommet principal coupe la base en son milieu. Avec deux côtés de 17 cm et une base de 16 cm, elle mesure $\sqrt{17^2 - 8^2} = 15$ cm.
  mood: warning
  tutor: |
    Si tu additionnes ici, tu trouves environ 11,4 cm : plus long que l'hypoténuse, c'est impossible. Pour le grand côté, on additionne. Pour un petit côté, on soustrait.
- id: echelle
  kind: example
  title: Une échelle contre un mur
  body: |
    Une échelle de 4 m est posée contre un mur vertical. Son pied est sur le sol horizontal, à 120 cm du mur. À quelle hauteur touche-t-elle le mur ? On arrondira au centimètre.
  figure: echelle
  steps:
    - |
      Le mur est vertical et le sol horizontal, donc le triangle $HMP$ est rectangle en $M$. Son hypoténuse est l'échelle $[HP]$.
    - |
      On exprime tout en mètres : $HP = 4$ m et $MP = 1,2$ m.
    - |
      D'après le théorème de Pythagore, $HP^2 = MH^2 + MP^2$, donc :
      $$MH^2 = 4^2 - 1,2^2 = 16 - 1,44 = 14,56$$
    - |
      $$MH = \sqrt{14,56} \approx 3,82$$
      L'échelle touche le mur à environ 3,82 m de hauteur.
  mood: thinking
  tutor: |
    Dans un problème, l'angle droit se déguise : un mur et le sol, un mât et un pont, le coin d'un écran. Démasque-le d'abord, puis fais un croquis.
- id: reciproque
  kind: definition
  title: Reconnaître un triangle rectangle
  keywords: [réciproque de Pythagore, contraposée]
  body: |
    Quand on connaît les trois longueurs d'un triangle, on peut savoir s'il est rectangle.
    **Réciproque du théorème de Pythagore.** Si le carré de la longueur du plus grand côté est égal à la somme des carrés des longueurs des deux autres, alors le triangle est rectangle. Ce plus grand côté est son hypoténuse.
    **Si ces deux nombres sont différents**, alors le triangle n'est pas rectangle. En effet, s'il l'était, le théorème de Pythagore donnerait l'égalité. Ce raisonnement utilise la **contraposée** du théorème.
  tutor: |
    Le théorème part d'un angle droit et te donne une longueur. La réciproque fait le trajet retour : tu lui donnes trois longueurs, elle te sert d'équerre.
- id: tester
  kind: method
  title: Démontrer qu'un triangle est rectangle
  body: |
    Dans le triangle $EFG$, on a $EF = 5$ cm, $FG = 13$ cm et $EG = 12$ cm. Est-il rectangle ?
  steps:
    - |
      Repère le plus grand côté, ici $[FG]$, et calcule le carré de sa longueur.
      $$FG^2 = 13^2 = 169$$
    - |
      Calcule **séparément** la somme des deux autres carrés.
      $$EF^2 + EG^2 = 5^2 + 12^2 = 25 + 144 = 169$$
    - |
      Compare les deux résultats : « On constate que $FG^2 = EF^2 + EG^2$. »
    - |
      Conclus en nommant le sommet opposé au plus grand côté : « D'après la réciproque du théorème de Pythagore, le triangle $EFG$ est rectangle en $E$. »
  mood: thinking
  tutor: |
    C'est comme une balance : tu remplis chaque plateau à part. Tu n'as le droit d'écrire « égal » entre les deux qu'après avoir vu l'équilibre.
- id: etagere
  kind: example
  title: L'étagère est-elle bien posée ?
  keywords: [triangle non rectangle, contraposée]
  body: |
    Maëlle a fixé une étagère $[AB]$ sur un mur $(AC)$. Elle mesure $AB = 40$ cm, $AC = 70$ cm et $BC = 80$ cm. L'étagère est-elle perpendiculaire au mur ?
  figure: etagere
  steps:
    - |
      Dans le triangle $ABC$, le plus grand côté est $[BC]$.
      $$BC^2 = 80^2 = 6400$$
    - |
      D'autre part :
      $$AB^2 + AC^2 = 40^2 + 70^2 = 1600 + 4900 = 6500$$
    - |
      Comme $6400 \ne 6500$, l'égalité de Pythagore n'est pas vérifiée : le triangle $ABC$ n'est pas rectangle.
    - |
      L'étagère n'est donc pas perpendiculaire au mur.
  mood: warning
  tutor: |
    À l'œil, on jurerait que l'angle est droit. Mais un dessin ne prouve rien, et « presque égal » ne suffit pas. Pose une bille sur cette étagère : elle roulera !
