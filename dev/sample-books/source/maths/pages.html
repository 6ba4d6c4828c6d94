<section class="cover">
  <svg viewBox="0 0 600 800"><use href="#cover-art" /></svg><b>Maths 6</b>
  <p>Numbers and shapes</p>
</section>
<section data-label="2">
  <header>
    <p>Maths 6</p>
    <h1>Contents</h1>
  </header>
  <svg viewBox="0 0 482 200"><use href="#contents-art" /></svg>
  <ol class="contents">
    <li>Place value <b>3</b></li>
    <li>Equivalent fractions <b>4</b></li>
    <li>Percentages <b>5</b></li>
    <li>Angles <b>6</b></li>
    <li>Area and perimeter <b>7</b></li>
    <li>Reading a bar chart <b>8</b></li>
  </ol>
  <aside>
    <h2>This book belongs to</h2>
    <hr />
  </aside>
</section>
<section data-label="3">
  <header>
    <p>Unit 1 · Numbers</p>
    <h1>Place value</h1>
  </header>
  <p>
    The value of a digit depends on its place. Each place is worth ten times as much as the place to
    its right.
  </p>
  <svg viewBox="0 0 482 220"><use href="#place-value" /></svg>
  <p>
    In 352.41 the digit 5 is worth fifty, and the digit 4 is worth four tenths. Multiply by 10 and
    every digit moves one place to the left: 3,524.1.
  </p>
  <aside>
    <h2>Try it</h2>
    <div class="blanks">
      <p>a) 4.7 × 10 =</p>
      <p>b) 0.36 × 100 =</p>
      <p>c) 82 ÷ 10 =</p>
      <p>d) 615 ÷ 100 =</p>
      <p>e) 2.05 × 1,000 =</p>
      <p>f) 9 ÷ 100 =</p>
    </div>
  </aside>
</section>
<section data-label="4">
  <header>
    <p>Unit 1 · Numbers</p>
    <h1>Equivalent fractions</h1>
  </header>
  <p>
    Cut a pizza into more slices and each slice gets smaller, but half a pizza is still half a
    pizza. Fractions that show the same amount are <b>equivalent</b>.
  </p>
  <svg viewBox="0 0 482 220"><use href="#fractions" /></svg>
  <p>
    To <b>simplify</b> a fraction, divide the numerator and the denominator by the same number. So
    6/9 becomes 2/3.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Write each fraction in its simplest form.</p>
    <div class="blanks">
      <p>a) 2/6 =</p>
      <p>b) 5/10 =</p>
      <p>c) 9/12 =</p>
      <p>d) 8/20 =</p>
      <p>e) 14/21 =</p>
      <p>f) 25/100 =</p>
    </div>
  </aside>
</section>
<section data-label="5">
  <header>
    <p>Unit 1 · Numbers</p>
    <h1>Percentages</h1>
  </header>
  <p>
    <b>Per cent</b> means “out of a hundred”. This grid has 100 squares and 25 of them are dark, so
    25% of it is dark.
  </p>
  <svg viewBox="0 0 482 230"><use href="#percentages" /></svg>
  <p>
    To find 10% of a number, divide it by 10. Then build up: 10% of 80 is 8, so 30% of 80 is 24.
  </p>
  <aside>
    <h2>Try it</h2>
    <div class="blanks">
      <p>a) 50% of 64 =</p>
      <p>b) 25% of 200 =</p>
      <p>c) 10% of 350 =</p>
      <p>d) 20% of 45 =</p>
    </div>
    <p style="margin-top: 16px">e) A £40 game is 15% off. What does it cost now?</p>
    <hr />
  </aside>
</section>
<section data-label="6">
  <header>
    <p>Unit 2 · Shapes</p>
    <h1>Angles</h1>
  </header>
  <p>
    An angle measures a turn. A full turn is 360 degrees, a half turn is 180° and a quarter turn is
    90°.
  </p>
  <svg viewBox="0 0 482 200"><use href="#angles" /></svg>
  <p>
    The three angles of a triangle always add up to 180°. If two of them are 60° and 70°, the third
    must be 50°.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Draw a triangle with one obtuse angle, and mark it.</p>
    <div class="drawing-area"></div>
  </aside>
</section>
<section data-label="7">
  <header>
    <p>Unit 2 · Shapes</p>
    <h1>Area and perimeter</h1>
  </header>
  <p>
    The <b>perimeter</b> is the distance all the way round a shape. The <b>area</b> is the amount of
    surface inside it.
  </p>
  <svg viewBox="0 0 482 230"><use href="#area" /></svg>
  <p>
    This garden needs 6 + 4 + 6 + 4 = 20 metres of fence. Its lawn covers 6 × 4 = 24 square metres.
  </p>
  <aside>
    <h2>Try it</h2>
    <p>Draw a different rectangle with a perimeter of 20 m. Is its area the same?</p>
    <div class="drawing-area"></div>
  </aside>
</section>
<section data-label="8">
  <header>
    <p>Unit 3 · Data</p>
    <h1>Reading a bar chart</h1>
  </header>
  <p>
    A bar chart lets you compare amounts at a glance. Check the <b>scale</b> first: here, each line
    stands for four more pupils.
  </p>
  <svg viewBox="0 0 482 250"><use href="#bar-chart" /></svg>
  <aside>
    <h2>Try it</h2>
    <p>a) How many pupils come by bike?</p>
    <hr />
    <p>b) How many more pupils walk than take the bus?</p>
    <hr />
    <p>c) How many pupils are in the class?</p>
    <hr />
  </aside>
</section>
