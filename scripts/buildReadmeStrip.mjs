// Joins some captured screens into the README's picture.
import sharp from 'sharp';

const SCREEN_NAMES = ['search', 'start-suggestions', 'results', 'detail', 'account'];
const SCREEN_WIDTH = 480;

const screens = await Promise.all(
  SCREEN_NAMES.map((name) =>
    sharp(`screenshots/390x844/${name}.png`).resize(SCREEN_WIDTH).ensureAlpha().toBuffer(),
  ),
);
await sharp(screens, { join: { across: screens.length, shim: 20, background: 'transparent' } })
  .png({ palette: true, dither: 0 })
  .toFile('docs/images/screens.png');
