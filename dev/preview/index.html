<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Porchnote preview</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      display: grid;
      place-content: center;
      gap: 12px;
      height: 100dvh;
      margin: 0;
      background: #d1d5db;
      font:
        14px system-ui,
        sans-serif;
      text-align: center;
    }
    iframe {
      width: min(390px, 100vw);
      height: min(844px, 100dvh - 64px);
      border: 0;
      border-radius: 24px;
      box-shadow: 0 8px 32px #11182740;
    }
  </style>
  <!-- The frame gives modals and window dimensions a phone's size. -->
  <iframe title="Porchnote"></iframe>
  <label><input type="checkbox" /> Airplane mode</label>
  <script type="module" src="./frame.ts"></script>
</html>
