title: |
  Proportionnalité
theme: measures
order: 11
tools: []
essentials:
  - |
    Deux grandeurs sont **proportionnelles** si l'on passe de l'une à l'autre en multipliant **toujours par le même nombre**, autre que 0. S'il y a une seule exception, elles ne le sont pas.
  - |
    « 4 **fois plus** » : on multiplie par 4. « 4 **de plus** » : on ajoute 4.
  - |
    En proportionnalité, tu peux **multiplier ou diviser** les deux grandeurs par un même nombre, autre que 0. Leur ajouter un même nombre, c'est le piège !
  - |
    Tu peux aussi **réunir** deux quantités : le prix de 8 m est celui de 3 m plus celui de 5 m.
  - |
    Sans lien simple, fais un **retour à l'unité** : cherche la valeur pour 1, puis multiplie.
  - |
    Sur un plan **à l'échelle**, les longueurs dessinées sont proportionnelles aux longueurs réelles.
