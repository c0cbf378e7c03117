title: Statistiques
theme: data_probability
order: 12
tools: [percentages]
essentials:
  - |
    L'**effectif** d'une valeur est le nombre de fois où elle apparaît. Ne le confonds pas avec la valeur elle-même.
  - |
    Sa **fréquence** est son effectif divisé par l'effectif total. La somme des fréquences vaut 1, soit 100 %.
  - |
    Des **barres** comparent, un **disque** partage un tout, une **courbe** montre une évolution. Vérifie si l'axe vertical part de zéro.
  - |
    Dans un **diagramme circulaire**, les angles sont proportionnels aux effectifs. Le total fait 360°, donc 25 % font 90°.
  - |
    La **moyenne** est la somme des valeurs divisée par leur nombre, **zéros compris**. Multiplie-la par ce nombre pour retrouver le total.
