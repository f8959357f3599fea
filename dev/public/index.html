<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its size on a phone. At size zero, a list would render every row. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* On a desktop the app is shown at phone size. The transform also contains its sheets. */
      @media (hover: hover) and (min-width: 600px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
          background: #d8d5ce;
        }
        body {
          width: 390px;
          max-height: 844px;
          overflow: clip;
          border-radius: 28px;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
