const POSITIONS = {
  sea: [80, 272],
  air: [146, 160],
  cloud: [314, 56],
  mountain: [338, 176],
  river: [326, 256],
};

const ROUNDS = [
  {
    title: 'Take Drip on a journey',
    prompt: 'Drip is floating in the sea. Tap what happens first.',
    start: 'sea',
    steps: [
      { label: 'Drip rises as vapour', location: 'air', hint: 'The Sun is warming the sea.' },
      { label: 'A cloud forms', location: 'cloud', hint: 'It is cold high in the sky.' },
      { label: 'Rain falls', location: 'mountain', hint: 'The drops are getting heavy.' },
      { label: 'A river runs to the sea', location: 'sea', hint: 'Water flows downhill.' },
    ],
  },
  {
    title: 'Talk like a scientist',
    prompt: 'Drip is back in the sea. Tap the four stages in order.',
    start: 'sea',
    steps: [
      { label: 'Evaporation', location: 'air', hint: 'Which word means turning into vapour?' },
      { label: 'Condensation', location: 'cloud', hint: 'Which word means turning into droplets?' },
      {
        label: 'Precipitation',
        location: 'mountain',
        hint: 'Which word means rain, snow or hail?',
      },
      { label: 'Collection', location: 'sea', hint: 'The water gathers in one place.' },
    ],
  },
  {
    title: 'A winter adventure',
    prompt: 'This time Drip starts in a freezing cloud. What happens first?',
    start: 'cloud',
    steps: [
      {
        label: 'Snow falls on the peak',
        location: 'mountain',
        hint: 'The ice crystals are getting heavy.',
      },
      { label: 'Snow melts into a stream', location: 'river', hint: 'Spring is coming.' },
      { label: 'The river meets the sea', location: 'sea', hint: 'Water flows downhill.' },
      { label: 'Sea water evaporates', location: 'air', hint: 'The Sun is warming the sea.' },
    ],
  },
];

const getElement = (id) => document.getElementById(id);
const state = { roundIndex: 0, stepIndex: 0, mistakeCount: 0, starCount: 0 };

function moveDroplet(location) {
  const [x, y] = POSITIONS[location];
  getElement('droplet').style.transform = `translate(${x}px, ${y}px)`;
  getElement('scene').dataset.location = location;
}

function finishRound() {
  const starCount = Math.max(1, 3 - state.mistakeCount);
  const isLastRound = state.roundIndex === ROUNDS.length - 1;
  state.starCount += starCount;
  getElement('message').textContent = isLastRound
    ? `You did it! You collected ${state.starCount} of ${ROUNDS.length * 3} stars.`
    : 'Drip made it all the way round!';
  getElement('stars').textContent = '★'.repeat(starCount).padEnd(3, '☆');
  getElement('stars').setAttribute('aria-label', `${starCount} of 3 stars`);
  getElement('next').textContent = isLastRound ? 'Play again' : 'Next round';
  getElement('stars').hidden = getElement('next').hidden = false;
  getElement('cards').replaceChildren();
}

function selectCard(card, step) {
  const { steps } = ROUNDS[state.roundIndex];
  const expectedStep = steps[state.stepIndex];
  document.querySelector('.incorrect')?.classList.remove('incorrect');
  if (step !== expectedStep) {
    state.mistakeCount += 1;
    card.classList.add('incorrect');
    getElement('message').textContent = `Not yet. ${expectedStep.hint}`;
    return;
  }
  state.stepIndex += 1;
  card.disabled = true;
  card.textContent = `${state.stepIndex}. ${step.label}`;
  getElement('message').textContent = 'That’s right! What happens next?';
  moveDroplet(step.location);
  if (state.stepIndex === steps.length) finishRound();
}

function createCard(step) {
  const card = document.createElement('button');
  card.textContent = step.label;
  card.addEventListener('click', () => selectCard(card, step));
  return card;
}

function startRound(roundIndex) {
  const round = ROUNDS[roundIndex];
  Object.assign(state, { roundIndex, stepIndex: 0, mistakeCount: 0 });
  if (roundIndex === 0) state.starCount = 0;
  getElement('round').textContent = `Round ${roundIndex + 1} of ${ROUNDS.length}`;
  getElement('title').textContent = round.title;
  getElement('message').textContent = round.prompt;
  getElement('stars').hidden = getElement('next').hidden = true;
  const cards = round.steps.map((step) => ({ card: createCard(step), sortKey: Math.random() }));
  cards.sort((first, second) => first.sortKey - second.sortKey);
  getElement('cards').replaceChildren(...cards.map(({ card }) => card));
  moveDroplet(round.start);
}

getElement('next').addEventListener('click', () =>
  startRound((state.roundIndex + 1) % ROUNDS.length),
);
startRound(0);
