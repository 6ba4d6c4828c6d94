<!doctype html>
<!-- chromium --headless --no-pdf-header-footer --print-to-pdf=water-cycle-diagram.pdf water-cycle-diagram.html -->
<html lang="en">
  <meta charset="utf-8" />
  <title>Water cycle diagram</title>
  <style>
    @page {
      size: A4;
      margin: 20mm;
    }
    body {
      margin: 0;
      color: #1f2937;
      font: 13pt/1.5 sans-serif;
    }
    header {
      color: #5f6775;
      font-size: 11pt;
    }
    h1 {
      margin: 8mm 0 2mm;
      color: #2f6fb5;
      font-size: 26pt;
    }
    h2 {
      break-before: page;
      color: #2f6fb5;
    }
    .words {
      padding: 4mm;
      border-radius: 3mm;
      background: #e8f1fb;
      text-align: center;
    }
    hr {
      margin-top: 11mm;
      border: 0;
      border-top: 1px solid #c4c9d1;
    }
    li {
      margin-bottom: 12mm;
    }
  </style>
  <header>Science · Name: ______________________________</header>
  <h1>The water cycle</h1>
  <p>Write the name of each stage in its box. Use each word once.</p>
  <p class="words">collection · condensation · evaporation · precipitation</p>
  <svg
    viewBox="0 0 640 620"
    role="img"
    aria-label="Water moves between the sea, clouds and a mountain"
  >
    <marker
      id="tip"
      viewBox="0 0 10 10"
      refX="5"
      refY="5"
      markerWidth="4"
      markerHeight="4"
      orient="auto"
    >
      <path d="M0 0 10 5 0 10z" fill="#1f2937" />
    </marker>
    <rect width="640" height="620" rx="12" fill="#eaf5fd" />
    <circle cx="75" cy="75" r="44" fill="#fbbf24" />
    <path d="M240 500 470 290l70 60 40-30 60 60v240H240z" fill="#7fb685" />
    <path d="M0 490h270q40 60 110 130H0z" fill="#60a5fa" />
    <path d="M470 330q-10 90-80 120t-110 60" fill="none" stroke="#60a5fa" stroke-width="16" />
    <path
      d="M190 180a30 30 0 0 1 5-60 45 45 0 0 1 85-10 36 36 0 0 1 15 70z"
      fill="#fff"
      stroke="#c4d7e8"
    />
    <path d="M440 180a30 30 0 0 1 5-60 45 45 0 0 1 85-10 36 36 0 0 1 15 70z" fill="#9ca3af" />
    <path d="m455 195-8 24m38-24-8 24m38-24-8 24m38-24-8 24" stroke="#2f6fb5" stroke-width="4" />
    <g fill="none" stroke="#1f2937" stroke-width="4" marker-end="url(#tip)">
      <path d="M110 475q-20-170 70-275" />
      <path d="M340 140h55" />
      <path d="M440 460q-40 40-100 55" />
    </g>
    <g fill="#fff" stroke="#1f2937">
      <rect x="130" y="330" width="190" height="46" rx="8" />
      <rect x="160" y="20" width="190" height="46" rx="8" />
      <rect x="430" y="232" width="190" height="46" rx="8" />
      <rect x="90" y="545" width="190" height="46" rx="8" />
    </g>
    <g font-size="18" font-weight="bold">
      <text x="140" y="360">1</text>
      <text x="170" y="50">2</text>
      <text x="440" y="262">3</text>
      <text x="100" y="575">4</text>
    </g>
  </svg>
  <h2>In your own words</h2>
  <ol>
    <li>
      Where does the energy that drives the water cycle come from?
      <hr />
      <hr />
      <hr />
    </li>
    <li>
      Why do clouds form high in the sky?
      <hr />
      <hr />
      <hr />
    </li>
    <li>
      A puddle disappears on a sunny day. Where has its water gone?
      <hr />
      <hr />
      <hr />
    </li>
  </ol>
</html>
