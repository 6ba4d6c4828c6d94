<section class="cover">
  <svg viewBox="0 0 600 800"><use href="#cover-art" /></svg><b>History 6</b>
  <p>Ancient civilisations</p>
</section>
<section data-label="ii">
  <header>
    <p>History 6</p>
    <h1>Contents</h1>
  </header>
  <svg viewBox="0 64 482 234"><use href="#giza" /></svg>
  <ol class="contents">
    <li>Measuring the past <b>1</b></li>
    <li>The first cities <b>2</b></li>
    <li>The gift of the Nile <b>3</b></li>
    <li>Athens and democracy <b>4</b></li>
    <li>Roman builders <b>5</b></li>
    <li>Count like a Roman <b>6</b></li>
  </ol>
  <aside>
    <h2>This book belongs to</h2>
    <hr />
  </aside>
</section>
<section data-label="1">
  <header>
    <p>Unit 1 · Time</p>
    <h1>Measuring the past</h1>
  </header>
  <p>
    Historians put events in order on a <b>timeline</b>. Years before the Common Era (BCE) count
    backwards, so 3000 BCE is longer ago than 1000 BCE.
  </p>
  <svg viewBox="0 0 482 230"><use href="#timeline" /></svg>
  <p>
    We know about the past from <b>sources</b>: the buildings, tools, pictures and writing that
    people left behind.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Which three of your things would tell a future historian most about your life?</p>
    <hr />
    <hr />
  </aside>
</section>
<section data-label="2">
  <header>
    <p>Unit 2 · River lands</p>
    <h1>The first cities</h1>
  </header>
  <p>
    Mesopotamia means “between the rivers”. More than 5,000 years ago, villages near the Tigris and
    the Euphrates grew into cities such as Uruk and Ur.
  </p>
  <svg viewBox="0 56 482 250"><use href="#ziggurat" /></svg>
  <p>
    Their people built stepped temple towers called <b>ziggurats</b>. Scribes kept count of grain
    and sheep by pressing a reed into wet clay. We call their writing <b>cuneiform</b>.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Give two reasons to build a city beside a river.</p>
    <hr />
    <hr />
  </aside>
</section>
<section data-label="3">
  <header>
    <p>Unit 2 · River lands</p>
    <h1>The gift of the Nile</h1>
  </header>
  <p>
    Every summer the Nile flooded and left rich black mud on the fields. Egyptian farmers grew
    wheat, barley and flax in it, with desert on either side.
  </p>
  <svg viewBox="0 56 482 250"><use href="#giza" /></svg>
  <p>
    The Great Pyramid of Giza was built around 2560 BCE as a tomb for the <b>pharaoh</b> Khufu. It
    was about 146 metres tall and contains over two million blocks of stone.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>What might happen in a year when the flood was low?</p>
    <hr />
    <hr />
  </aside>
</section>
<section data-label="4">
  <header>
    <p>Unit 3 · Greece and Rome</p>
    <h1>Athens and democracy</h1>
  </header>
  <p>
    Around 508 BCE, Athens tried a new idea. Its citizens met on a hillside to debate laws and vote
    on them. <b>Democracy</b> means “rule by the people”.
  </p>
  <svg viewBox="0 56 482 250"><use href="#parthenon" /></svg>
  <p>
    Not everyone had a say. Women, foreigners and enslaved people could not vote. Above the city
    stood the <b>Parthenon</b>, a marble temple to the goddess Athena.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Was democracy in Athens fair? Give your reasons.</p>
    <hr />
    <hr />
  </aside>
</section>
<section data-label="5">
  <header>
    <p>Unit 3 · Greece and Rome</p>
    <h1>Roman builders</h1>
  </header>
  <p>
    At its largest, in 117 CE, the Roman Empire reached from Britain to the Persian Gulf. Paved
    roads joined its towns, and <b>aqueducts</b> brought them fresh water.
  </p>
  <svg viewBox="0 56 482 250"><use href="#aqueduct" /></svg>
  <p>
    An aqueduct sloped very gently, so that the water flowed downhill all the way. Where it met a
    valley, rows of stone arches carried the channel across.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>How did good roads help Rome to rule its empire?</p>
    <hr />
    <hr />
  </aside>
</section>
<section data-label="6">
  <header>
    <p>Unit 3 · Greece and Rome</p>
    <h1>Count like a Roman</h1>
  </header>
  <p>
    The Romans wrote numbers with seven letters. You can still see them on clocks and old buildings.
  </p>
  <svg viewBox="0 0 482 150"><use href="#numerals" /></svg>
  <p>
    Add the letters together: XVI is 10 + 5 + 1 = 16. When a smaller letter comes before a larger
    one, take it away: IX is 10 − 1 = 9.
  </p>
  <aside>
    <h2>Try it</h2>
    <div class="blanks">
      <p>a) XII =</p>
      <p>b) XXIV =</p>
      <p>c) LXV =</p>
      <p>d) CXC =</p>
    </div>
    <p style="margin-top: 20px">e) Write your age in Roman numerals.</p>
    <hr />
    <p>f) Write the year when you were born.</p>
    <hr />
  </aside>
</section>
