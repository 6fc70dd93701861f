<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Overfence preview</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #39424d;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: hidden;
      }
      @media (min-width: 500px) {
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 20px;
        }
      }
      /* As on a phone: no browser focus ring in text fields, and multiline fields grow with their text. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role="switch"]) {
        background: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
