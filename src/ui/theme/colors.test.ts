import { DARK_COLORS, DARK_TINTS, LIGHT_COLORS, LIGHT_TINTS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_ROLE = {
  text: ['background', 'surface', 'surfaceMuted', 'primarySurface', 'warningSurface'],
  textSecondary: ['background', 'surface', 'surfaceMuted'],
  primary: ['background', 'surface', 'surfaceRaised', 'primarySurface'],
  link: ['background', 'surface'],
  income: ['background', 'surface'],
  danger: ['background', 'surface', 'dangerSurface'],
  warning: ['background', 'surface', 'warningSurface'],
  onPrimary: ['primary'],
  onHeader: ['header', 'headerTile'],
  onHeaderSecondary: ['header', 'headerTile'],
  onHeaderWarning: ['header'],
  accent: ['header', 'toast'],
  onAccent: ['accent'],
  onToast: ['toast'],
};

const ROLE_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_ROLE).flatMap(([textRole, backgroundRoles]) =>
  backgroundRoles.map((backgroundRole) => [textRole, backgroundRole]),
);

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS, LIGHT_TINTS],
  ['dark', DARK_COLORS, DARK_TINTS],
])('%s theme', (_scheme, colors, tints) => {
  test.each(ROLE_PAIRS)('%s on %s meets the minimum text contrast', (textRole, backgroundRole) => {
    expect(getContrast(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(tints))('the %s tint meets the minimum text contrast', (_name, tint) => {
    expect(getContrast(tint.foreground, tint.background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
