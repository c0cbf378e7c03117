title: |
  Horaires et durées
theme: measures
order: 13
tools: []
essentials:
  - |
    Un **horaire** répond à « Quand ? », une **durée** à « Combien de temps ? ».
  - |
    **1 min = 60 s** et **1 h = 60 min**, soit 3 600 s. Un jour dure 24 h, un siècle 100 ans, un millénaire 1 000 ans.
  - |
    Des heures aux minutes, **multiplie par 60**. Dans l'autre sens, fais une **division euclidienne par 60** : 205 min = 3 h 25 min.
  - |
    Un **quart d'heure** dure 15 min, une **demi-heure** 30 min et un **dixième d'heure** 6 min.
  - |
    Attention à la virgule : **1,5 h = 1 h 30 min**, et non 1 h 50 min.
  - |
    Quand tu additionnes des minutes ou des secondes, la **retenue** arrive à 60.
  - |
    Pour trouver une durée, avance **par bonds**, en passant par les heures rondes. Pour retrouver un début, recule.
