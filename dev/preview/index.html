<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ferrule preview</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <div class="phone">
      <div class="status-bar"></div>
      <iframe id="app" title="Ferrule" src="./app.html"></iframe>
    </div>
    <aside>
      <h1>Stand-in controls</h1>
      <section data-server="real">
        <h2>Mail</h2>
        <dl id="mail"></dl>
      </section>
      <section>
        <h2>Phone</h2>
        <label><input type="checkbox" id="offline" /> No signal</label>
        <label>
          Camera
          <select id="cameraPermission">
            <option value="undetermined">Not asked yet</option>
            <option value="granted">Allowed</option>
            <option value="denied">Denied</option>
          </select>
        </label>
        <label>
          Location
          <select id="locationPermission">
            <option value="undetermined">Not asked yet</option>
            <option value="granted">Allowed, in Leeds</option>
            <option value="denied">Denied</option>
            <option value="unavailable">Switched off</option>
            <option value="timeout">Times out</option>
          </select>
        </label>
        <button id="relaunch">Relaunch the app</button>
      </section>
      <section data-server="fake">
        <h2>Fake server</h2>
        <select id="serverMode" aria-label="Fake server mode"></select>
        Any email address and any 6-digit code sign in.
      </section>
      <section>
        <h2>Scan</h2>
        <form id="scan">
          <input
            id="barcode"
            aria-label="Barcode"
            list="barcodes"
            value="050000463916" />
          <datalist id="barcodes">
            <option value="050000463916">Insulating tape</option>
            <option value="9520000000103">Two products</option>
            <option value="SK2G-DP">A product code</option>
            <option value="4000000000006">Unknown</option>
          </datalist>
          <button>Show to the camera</button>
        </form>
      </section>
      <section data-server="real">
        <h2>Back office</h2>
        <button id="advance">Advance the newest open order</button>
        <output id="advanceResult"></output>
      </section>
      <section data-server="real">
        <h2>Demo logins</h2>
        <dl id="logins"></dl>
      </section>
      <section>
        <h2>Shared</h2>
        <dl id="shares"></dl>
      </section>
    </aside>
    <script type="module" src="./panel.js"></script>
  </body>
</html>
