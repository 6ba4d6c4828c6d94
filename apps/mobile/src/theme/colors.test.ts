import { palettes } from './colors';
import { readingThemes } from './readingThemes';

const TONES = ['primary', 'error', 'success', 'warning', 'listen', 'watch'] as const;

const TEXT_PAIRS = [
  ['text', 'background'],
  ['text', 'surface'],
  ['mutedText', 'background'],
  ['mutedText', 'surface'],
  ...TONES.flatMap((tone) => [
    [tone, 'background'],
    [tone, 'surface'],
    [tone, `${tone}Tint`],
    ['onPrimary', tone],
  ]),
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['light', 'dark'])(
  'gives every text pair of the %s palette a contrast ratio of 4.5',
  (scheme) => {
    const palette = palettes[scheme];

    const lowContrastPairs = TEXT_PAIRS.filter(
      ([foreground, background]) =>
        getContrastRatio(palette[foreground], palette[background]) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  },
);

it.each(['light', 'sepia', 'dark'])('gives the %s text view a contrast ratio of 4.5', (name) => {
  const { colors, highlight } = readingThemes[name];

  const ratios = [
    getContrastRatio(colors.text, colors.background),
    getContrastRatio(colors.text, highlight),
    getContrastRatio(colors.mutedText, colors.background),
    getContrastRatio(colors.listen, colors.listenTint),
  ];

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
