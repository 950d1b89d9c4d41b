import { colors, type ColorToken } from './colors';

type TokenPair = [text: ColorToken, background: ColorToken];

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TOKENS = ['foreground', 'muted', 'primary', 'success', 'warning', 'danger'] as const;
const BACKGROUND_TOKENS = ['background', 'surface', 'fill', 'primary-soft'] as const;
const AVATAR_TINTS = ['indigo', 'peach', 'pink', 'teal', 'amber', 'sky'] as const;

const TOKEN_PAIRS: TokenPair[] = [
  ...TEXT_TOKENS.flatMap((text) =>
    BACKGROUND_TOKENS.map((background): TokenPair => [text, background]),
  ),
  ...AVATAR_TINTS.map((tint): TokenPair => [`on-avatar-${tint}`, `avatar-${tint}`]),
  ['success', 'success-soft'],
  ['warning', 'warning-soft'],
  ['danger', 'danger-soft'],
  ['on-primary', 'primary'],
  ['on-primary', 'foreground'],
  ['on-danger', 'danger'],
  ['background', 'foreground'],
  ['background', 'danger'],
  ['on-gradient', 'gradient-start'],
  ['on-gradient', 'gradient-end'],
  ['on-photo', 'scrim'],
  ['on-photo', 'danger-scrim'],
  ['on-photo', 'photo-backdrop'],
];

/** WCAG relative luminance. A translucent colour is composited on white, the worst-case photo. */
function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0, alpha = 1] = Array.from(
    hexColor.matchAll(/\w\w/g),
    ([digits]) => parseInt(digits, 16) / 255,
  );
  function linearizeChannel(channel: number): number {
    const value = channel * alpha + 1 - alpha;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s theme', (themeName) => {
  test.each(TOKEN_PAIRS)('%s on %s reaches 4.5:1', (text, background) => {
    const contrastRatio = getContrastRatio(colors[themeName][text], colors[themeName][background]);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
