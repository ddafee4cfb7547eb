<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>{{title}}</title>
    <meta name="description" content="{{description}}" />
    <meta property="og:site_name" content="Aprumo" />
    <meta property="og:type" content="website" />
    <meta property="og:locale" content="pt_BR" />
    <meta property="og:title" content="{{title}}" />
    <meta property="og:description" content="{{description}}" />
    <meta property="og:image" content="{{image}}" />
    <meta property="og:url" content="{{url}}" />
    <link rel="stylesheet" href="/static/site.css" />
  </head>
  <body>
    <div id="root">
      <p>
        <strong>{{title}}</strong><br />
        Carregando…
        <noscript>Ative o JavaScript para continuar.</noscript>
      </p>
    </div>
  </body>
</html>
