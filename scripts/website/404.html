<!doctype html>
<html lang="fr">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Page introuvable · Maths avec Théo</title>
  <link rel="icon" href="/site/theo.png" />
  <link rel="stylesheet" href="/site/site.css" />
  <header>
    <img src="/site/theo.png" alt="" width="64" height="64" />
    <h1>Page introuvable</h1>
  </header>
  <main>
    <section>
      <p>Il n’y a ni corrigé ni fiche à cette adresse. Ouvre-les depuis leur chapitre, dans l’application.</p>
      <a href="/">Aller à l’application</a>
    </section>
  </main>
</html>
