import { darkColors, getTint, lightColors } from './colors';
import { terminalPalette } from './terminalPalette';

const MIN_TEXT_CONTRAST = 4.5;

function parseColor(color) {
  const [red, green, blue, alpha = 255] = color.match(/\w\w/g).map(pair => parseInt(pair, 16));
  return { channels: [red, green, blue], opacity: alpha / 255 };
}

/** The WCAG relative luminance of `layers` painted in order. */
function getLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (below, { channels, opacity }) =>
        channels.map((value, index) => value * opacity + below[index] * (1 - opacity)),
      [0, 0, 0],
    )
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundLayers) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_name, colors) => {
  const tones = ['text', 'textSecondary', 'textMuted', 'accent', 'waiting', 'success', 'error'];
  const surfaces = [
    'page',
    'card',
    'waitingCard',
    'containerLow',
    'container',
    'input',
    'topBar',
    'bottomBar',
    'sheet',
  ];

  test.each(surfaces)('keeps every tone legible on %s', surface => {
    const illegibleTones = tones.filter(
      tone => getContrast(colors[tone], [colors.page, colors[surface]]) < MIN_TEXT_CONTRAST,
    );
    expect(illegibleTones).toEqual([]);
  });

  test.each(['card', 'waitingCard', 'topBar', 'sheet'])('keeps chips legible on %s', surface => {
    const illegibleTones = ['waiting', 'accent', 'textMuted'].filter(tone => {
      const layers = [colors.page, colors[surface], getTint(colors, tone).backgroundColor];
      return getContrast(colors[tone === 'textMuted' ? 'text' : tone], layers) < MIN_TEXT_CONTRAST;
    });
    expect(illegibleTones).toEqual([]);
  });

  test.each([
    ['onPrimary', 'primary'],
    ['onPrimary', 'error'],
    ['onWaitingBadge', 'waitingBadge'],
    ['page', 'text'],
  ])('keeps %s legible on a %s fill', (label, fill) => {
    expect(getContrast(colors[label], [colors[fill]])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('text in a code block is legible in the terminal colours and the dark tones', () => {
  const { background, foreground, ansi } = terminalPalette;
  const [, red, green, , blue] = ansi;
  const illegibleColors = [foreground, red, green, blue, darkColors.textMuted].filter(
    color => getContrast(color, [background]) < MIN_TEXT_CONTRAST,
  );
  expect(illegibleColors).toEqual([]);
});
