<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kilotally preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <iframe id="phone" title="Kilotally" src="./phone.html"></iframe>
    <form id="controls">
      <h1>Kilotally preview</h1>
      <button id="load-demo" type="button">Load demo data</button>
      <button id="reset" type="button">Reset to a fresh install</button>
      <label
        >Purchase outcome
        <select name="billingOutcome"></select
      ></label>
      <label>
        Storage
        <select name="storageFault">
          <option value="none">works</option>
          <option value="writes">writes fail</option>
          <option value="stalls">stalls (after a reload)</option>
          <option value="reads">reads fail (after a reload)</option>
        </select>
      </label>
      <label>
        Width
        <select name="width">
          <option>320</option>
          <option>390</option>
          <option>430</option>
        </select>
      </label>
      <label>
        Appearance
        <select name="colorScheme">
          <option value="light dark">system</option>
          <option>light</option>
          <option>dark</option>
        </select>
      </label>
    </form>
    <script type="module" src="./frame.js"></script>
  </body>
</html>
