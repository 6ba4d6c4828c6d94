<section class="cover">
  <svg viewBox="0 0 600 800"><use href="#cover-art" /></svg><b>Science 6</b>
  <p>Our living planet</p>
</section>
<section data-label="2">
  <header>
    <p>Science 6</p>
    <h1>Contents</h1>
  </header>
  <svg viewBox="0 0 482 130"><use href="#contents-art" /></svg>
  <ol class="contents">
    <li>Ice, water and vapour <b>3</b></li>
    <li>The water cycle <b>4</b></li>
    <li>Cleaning water <b>5</b></li>
    <li>How plants make food <b>6</b></li>
    <li>Food chains <b>7</b></li>
    <li>Why we have seasons <b>8</b></li>
    <li>Be a weather watcher <b>9</b></li>
    <li>What have you learned? <b>10</b></li>
  </ol>
  <aside>
    <h2>This book belongs to</h2>
    <hr />
  </aside>
</section>
<section data-label="3">
  <header>
    <p>Unit 1 · Water</p>
    <h1>Ice, water and vapour</h1>
  </header>
  <p>
    Water is made of particles far too small to see. In ice they are locked together. In liquid
    water they slide past each other. In water vapour they fly about freely.
  </p>
  <svg viewBox="0 0 482 230"><use href="#states" /></svg>
  <p>
    Ice <b>melts</b> at 0 °C. At sea level, water <b>boils</b> at 100 °C. Cooling reverses both
    changes: vapour <b>condenses</b> and water <b>freezes</b>.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Name the change that happens when…</p>
    <div class="blanks">
      <p>a lolly drips</p>
      <p>a mirror mists</p>
      <p>a pond ices over</p>
      <p>a kettle bubbles</p>
    </div>
  </aside>
</section>
<section data-label="4">
  <header>
    <p>Unit 1 · Water</p>
    <h1>The water cycle</h1>
  </header>
  <p>
    The Sun warms seas and lakes, and some of the water turns into vapour. High in the sky the
    vapour cools and gathers into tiny drops that form clouds.
  </p>
  <svg viewBox="0 0 482 276"><use href="#water-cycle" /></svg>
  <p>
    When the drops grow heavy they fall as rain or snow. Rivers carry the water back to the sea, and
    the cycle starts again.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Why does a puddle dry faster on a sunny day?</p>
    <hr />
    <hr />
  </aside>
</section>
<section data-label="5">
  <header>
    <p>Unit 1 · Water</p>
    <h1>Cleaning water</h1>
  </header>
  <p>
    About 97% of the water on Earth is salty, and most of the rest is frozen or underground. The
    water we take from rivers must be cleaned. One step is <b>filtering</b>.
  </p>
  <svg viewBox="0 0 482 250"><use href="#filter" /></svg>
  <p>
    A filter like this one cannot remove germs, so never drink the water from your experiment.
    Waterworks kill germs with chlorine or ultraviolet light.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Would this filter take the salt out of sea water? Explain.</p>
    <hr />
    <hr />
  </aside>
</section>
<section data-label="6">
  <header>
    <p>Unit 2 · Living things</p>
    <h1>How plants make food</h1>
  </header>
  <p>
    A leaf is a tiny food factory. It uses the energy of light to turn water and carbon dioxide into
    sugar. This is called <b>photosynthesis</b>.
  </p>
  <svg viewBox="0 0 482 270"><use href="#plant" /></svg>
  <p>
    A green substance, <b>chlorophyll</b>, catches the light. The leaf gives out oxygen, the gas
    that we need to breathe.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>A plant is left in a dark cupboard for three weeks. Predict what happens, and say why.</p>
    <hr />
    <hr />
  </aside>
</section>
<section data-label="7">
  <header>
    <p>Unit 2 · Living things</p>
    <h1>Food chains</h1>
  </header>
  <p>
    Plants are <b>producers</b>: they make their own food. Animals are <b>consumers</b>: they must
    eat. Each arrow in a food chain shows where the energy goes.
  </p>
  <svg viewBox="0 0 482 200"><use href="#food-chain" /></svg>
  <p>
    If one link disappears, the others feel it. With fewer caterpillars, blue tits raise fewer
    chicks.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Draw a food chain with a fox, some grass and a rabbit.</p>
    <div class="drawing-area"></div>
  </aside>
</section>
<section data-label="8">
  <header>
    <p>Unit 3 · Earth and sky</p>
    <h1>Why we have seasons</h1>
  </header>
  <p>
    The Earth travels around the Sun once a year. Its <b>axis</b> is tilted by about 23 degrees, and
    points the same way all year round.
  </p>
  <svg viewBox="0 0 482 230"><use href="#seasons" /></svg>
  <p>
    When your half of the Earth leans towards the Sun, the days are longer and the Sun climbs
    higher. That is summer. Six months later it leans away, and winter comes.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Which season is it in Australia in December? Why?</p>
    <hr />
    <hr />
  </aside>
</section>
<section data-label="9">
  <header>
    <p>Unit 3 · Earth and sky</p>
    <h1>Be a weather watcher</h1>
  </header>
  <p>
    Scientists learn by observing carefully. Look at the sky at the same time each day, but never
    straight at the Sun.
  </p>
  <svg viewBox="0 60 600 340"><use href="#cumulus" /></svg>
  <aside>
    <h2>My weather diary</h2>
    <p>Write down the clouds you see and the temperature.</p>
    <div class="blanks">
      <p>Monday</p>
      <p>Tuesday</p>
      <p>Wednesday</p>
      <p>Thursday</p>
      <p>Friday</p>
      <p>Saturday</p>
    </div>
    <p style="margin-top: 16px">Which day was the warmest?</p>
    <hr />
  </aside>
</section>
<section data-label="10">
  <header>
    <p>Review</p>
    <h1>What have you learned?</h1>
  </header>
  <p>Answer in full sentences. Look back if you need a clue.</p>
  <aside>
    <h2>Water</h2>
    <p>1. Where does the water in a cloud come from?</p>
    <hr />
    <hr />
  </aside>
  <aside>
    <h2>Living things</h2>
    <p>2. Why do nearly all food chains begin with a plant?</p>
    <hr />
    <hr />
  </aside>
  <aside>
    <h2>Earth and sky</h2>
    <p>3. Why are summer days warmer than winter days?</p>
    <hr />
    <hr />
  </aside>
</section>
