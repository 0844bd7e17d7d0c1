import { colors, tones } from './theme';

function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const SURFACES = [colors.background, colors.bar, colors.card, colors.raised, colors.selected];

test.each([
  ...SURFACES.flatMap((surface) =>
    [colors.secondaryText, colors.accent].map((text) => [text, surface]),
  ),
  ...Object.values(tones).flatMap((tone) =>
    [tone.text, colors.accent].map((text) => [text, tone.background]),
  ),
  [colors.text, colors.primary],
  [colors.text, colors.destructive],
  [colors.marker, colors.markerText],
])('%s and %s have a contrast of 4.5', (lighter, darker) => {
  expect((getLuminance(lighter) + 0.05) / (getLuminance(darker) + 0.05)).toBeGreaterThanOrEqual(
    4.5,
  );
});
