<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Order the water cycle</title>
    <link rel="stylesheet" href="game.css" />
  </head>
  <body>
    <svg id="scene" viewBox="0 0 480 320" aria-hidden="true">
      <circle cx="64" cy="60" r="44" fill="#fde68a" />
      <circle cx="64" cy="60" r="31" fill="#fbbf24" />
      <path d="m340 260 84-110 90 120zM200 300l140-166 174 166v20H200z" fill="#62b884" />
      <path d="m340 134 30 29-19-3-11 12-9-12-15 3z" fill="#fff" />
      <path
        d="M340 184c-14 22 14 30 2 50s-56 22-86 50l24 16c26-28 66-28 74-60s-18-36-14-56z"
        fill="#7cc0fb"
      />
      <path d="M0 252q36-14 72 0t74 0 80 4l96 64H0z" fill="#3b82f6" />
      <path class="vapour" d="M110 236q-12-26 0-52t0-52m70 104q-12-26 0-52t0-52" />
      <path class="rain" d="m284 90-14 70m44-70-10 50m62-50-8 44" />
      <path
        class="cloud"
        d="M268 82a20 20 0 0 1-2-40 26 26 0 0 1 42-12 31 31 0 0 1 55 12 20 20 0 0 1 3 40z"
      />
      <g id="droplet">
        <path
          d="M0-30C12-12 20-4 20 8A20 20 0 0 1-20 8C-20-4-12-12 0-30z"
          fill="#e0f2fe"
          stroke="#0369a1"
          stroke-width="2.5"
        />
        <path
          d="M-7 3v2M7 3v2M-7 13q7 7 14 0"
          fill="none"
          stroke="#0c4a6e"
          stroke-width="3"
          stroke-linecap="round"
        />
      </g>
    </svg>
    <main>
      <p id="round"></p>
      <h1 id="title"></h1>
      <p id="message" role="status"></p>
      <div id="cards"></div>
      <p id="stars" role="img" hidden></p>
      <button id="next" hidden></button>
    </main>
    <script src="game.js"></script>
  </body>
</html>
