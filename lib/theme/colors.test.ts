import { darkColors, lightColors, type ColorName } from './colors';

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combinePairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceSecondary', 'receiptBackground'];
const TEXT_PAIRS = [
  ...combinePairs(['textPrimary', 'textSupporting', 'textSubtle', 'gain', 'loss', 'due'], SURFACES),
  ...combinePairs(
    ['textPrimary', 'textSupporting'],
    ['gainTint', 'lossTint', 'dueTint', 'segmentSelected'],
  ),
  ...combinePairs(['textOnFill'], ['accentFill', 'lossFill', 'dueFill']),
  ['gain', 'gainTint'],
  ['loss', 'lossTint'],
  ['due', 'dueTint'],
];
const GRAPHIC_PAIRS = combinePairs(
  ['chartGain', 'chartLoss', 'controlOutline'],
  ['background', 'surface'],
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_scheme, colors) => {
  function listPairsBelow(pairs, minContrast) {
    return pairs.filter(
      ([first, second]) => getContrast(colors[first], colors[second]) < minContrast,
    );
  }

  it('gives text a contrast of at least 4.5', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  it('gives chart lines and control outlines a contrast of at least 3', () => {
    expect(listPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});
