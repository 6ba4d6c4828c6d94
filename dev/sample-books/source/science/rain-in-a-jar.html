<style>
  .step {
    opacity: 0;
    animation: show-step 5s calc(var(--index) * 5s);
  }
  .water {
    transform-origin: 0 316px;
    animation: fill 2.5s 1s both;
  }
  .plate {
    animation: lower 1.5s 5.3s both;
  }
  .vapour {
    animation:
      appear 1s 10s both,
      rise 1s linear 25;
  }
  .droplets {
    animation: appear 3s 15s both;
  }
  .rain {
    opacity: 0;
    animation: fall 1.1s ease-in calc(20s + var(--index) * 0.35s) 4;
  }
  @keyframes show-step {
    8%,
    94% {
      opacity: 1;
    }
  }
  @keyframes fill {
    from {
      transform: scaleY(0);
    }
  }
  @keyframes lower {
    from {
      transform: translateY(-130px);
    }
  }
  @keyframes appear {
    from {
      opacity: 0;
    }
  }
  @keyframes rise {
    to {
      stroke-dashoffset: -26;
    }
  }
  @keyframes fall {
    from {
      opacity: 1;
    }
    to {
      opacity: 1;
      transform: translateY(128px);
    }
  }
</style>
<svg viewBox="0 0 640 360" style="display: block">
  <path d="M0 0h640v360H0z" fill="url(#sky)" />
  <path d="M0 320h640v40H0z" fill="#e2b783" />
  <rect x="80" y="100" width="160" height="218" rx="18" fill="#fff" opacity=".7" />
  <path class="water" d="M82 244h156v56a16 16 0 0 1-16 16H98a16 16 0 0 1-16-16z" fill="#60a5fa" />
  <path
    class="vapour"
    d="M120 234q-12-26 0-52t0-52m40 104q-12-26 0-52t0-52m40 104q-12-26 0-52t0-52"
    fill="none"
    stroke="#f97316"
    stroke-width="4"
    stroke-linecap="round"
    stroke-dasharray="2 11"
  />
  <path
    class="droplets"
    d="M100 106h124"
    stroke="#3b82f6"
    stroke-width="11"
    stroke-linecap="round"
    stroke-dasharray="0 20"
  />
  <g fill="#2563eb">
    <use class="rain" style="--index: 0" href="#drop" x="104" y="116" />
    <use class="rain" style="--index: 2" href="#drop" x="142" y="116" />
    <use class="rain" style="--index: 1" href="#drop" x="182" y="116" />
  </g>
  <path
    d="M80 102v198a18 18 0 0 0 18 18h124a18 18 0 0 0 18-18V102"
    fill="none"
    stroke="#64748b"
    stroke-width="4"
  />
  <g class="plate">
    <path
      d="M108 58h30v30h-30zM146 52h32v36h-32zM186 60h28v28h-28z"
      fill="#fff"
      stroke="#7dd3fc"
      stroke-width="4"
      stroke-linejoin="round"
    />
    <path d="M54 88h212l-22 14H76z" fill="#047857" />
  </g>
  <text x="304" y="92" fill="#047857" font-size="15" font-weight="700">MAKE IT RAIN IN A JAR</text>
  <g transform="translate(304 150)" fill="#1f2937" font-size="20">
    <g class="step" style="--index: 0">
      <text font-size="32" font-weight="800">1. Warm the sea</text>
      <text y="42">Ask an adult to pour hot water</text>
      <text y="70">into a heatproof jar.</text>
    </g>
    <g class="step" style="--index: 1">
      <text font-size="32" font-weight="800">2. Chill the sky</text>
      <text y="42">Cover the jar with a plate</text>
      <text y="70">of ice cubes.</text>
    </g>
    <g class="step" style="--index: 2">
      <text font-size="32" font-weight="800">3. Evaporation</text>
      <text y="42">Invisible vapour rises</text>
      <text y="70">from the hot water.</text>
    </g>
    <g class="step" style="--index: 3">
      <text font-size="32" font-weight="800">4. Condensation</text>
      <text y="42">Under the cold plate, the vapour</text>
      <text y="70">turns into droplets.</text>
    </g>
    <g class="step" style="--index: 4">
      <text font-size="32" font-weight="800">5. Precipitation</text>
      <text y="42">The drops grow heavy and fall.</text>
      <text y="70">You have made it rain!</text>
    </g>
  </g>
</svg>
