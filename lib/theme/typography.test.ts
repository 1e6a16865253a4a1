import { getMaxFontScale, typography, type TextVariant } from './typography';

function getMaxFontSize(variant: TextVariant) {
  const { fontSize } = typography[variant];
  return fontSize * getMaxFontScale(fontSize);
}

describe('getMaxFontScale', () => {
  it('lets body text reach 200%', () => {
    expect(getMaxFontScale(typography.body.fontSize)).toBe(2);
  });

  it.each(['title', 'sheetTitle', 'heading', 'subheading'] as const)(
    'keeps %s larger than a row title at the largest scale',
    (variant) => {
      expect(getMaxFontSize(variant)).toBeGreaterThan(getMaxFontSize('rowTitle'));
    },
  );
});
