<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="A free game about earning, saving and spending." />
    <meta name="theme-color" content="#0b6470" />
    <meta name="color-scheme" content="light dark" />
    <title>Money Quests</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#fbe8d8, #0e2027);
      }
      #root {
        display: flex;
      }
      /* Gold inside ink: one of the two has 3:1 contrast against every surface in both themes. */
      body :focus-visible {
        outline: 3px solid #ffc53d;
        outline-offset: -1px;
        box-shadow:
          0 0 0 4px #1b2233,
          inset 0 0 0 2px #1b2233;
      }
      /* Headings and messages take focus only so that a screen reader reads them. */
      body [tabindex='-1']:focus-visible {
        outline: none;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>Money Quests needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
