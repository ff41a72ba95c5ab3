<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#f7faf8" />
    <meta name="description" content="Liste diyetisyeninizden, seçim sizden." />
    <title>Denk</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link
      rel="preload"
      as="font"
      href="./fonts/Literata-Regular.woff2"
      crossorigin
    />
    <link
      rel="preload"
      as="font"
      href="./fonts/Literata-SemiBold.woff2"
      crossorigin
    />
    <link
      rel="preload"
      as="font"
      href="./fonts/Literata-Bold.woff2"
      crossorigin
    />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Denk için JavaScript gerekir. Denk needs JavaScript.</noscript>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
