<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="sentry-dsn" content="__SENTRY_DSN__" />
    <title>Park Guide</title>
    <link rel="icon" type="image/svg+xml" href="../src/assets/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="root"></main>
    <noscript>The park guide needs JavaScript.</noscript>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
