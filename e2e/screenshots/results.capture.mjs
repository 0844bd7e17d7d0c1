import { test } from './capture.mjs';

const PLACES_WITH_EVERY_STATUS = [
  {
    name: 'Café Aalto',
    walkMin: 2,
    openingHours: '09:00-14:00,16:30-22:00; Su off',
    rating: 4.4,
    ratingCount: 212,
  },
  {
    name: 'Kaffa Roastery',
    walkMin: 3,
    openingHours: '08:00-18:00',
    rating: 4.6,
    ratingCount: 1530,
  },
  { name: 'Asema 24', walkMin: 3, openingHours: '24/7' },
  { name: 'Lounas', walkMin: 4, openingHours: '08:00-17:35', rating: 3.9 },
  { name: 'Ilta', walkMin: 4, openingHours: '17:35-23:00' },
  { name: 'Aamu', walkMin: 5, openingHours: '07:00-15:00' },
  { name: 'Kesäkahvila', walkMin: 5, openingHours: 'Jun-Aug 10:00-20:00' },
  { name: 'Kansalliskirjaston ystävien kahvila ja leipomo Rotunda', walkMin: 6, isEstimate: true },
];

test('real places', async ({ app, captureScreen }) => {
  await app.searchFromStation();
  await app.pressButton(/^Pin 2,/);
  await app.chooseOption('Walk time');
  await captureScreen('results');
  await app.placeCards.filter({ hasText: 'Open' }).last().click();
  await captureScreen('detail');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.chooseOption('Shop');
  await app.runSearch();
  await app.chooseOption('Rating');
  await captureScreen('results-dense');
});

test('short and empty lists', async ({ app, captureScreen }) => {
  await app.chooseOption('Pharmacy');
  await app.pressButton('Longer stay', 10);
  await app.searchFromStation();
  await captureScreen('results-short');
  await app.pressButton('Back');
  await app.chooseOption('Museum');
  await app.pressButton('Longer stay', 6);
  await app.runSearch();
  await captureScreen('results-empty');
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('every status', async ({ app, server, captureScreen }) => {
    await server.stubProvider({ places: PLACES_WITH_EVERY_STATUS });
    await app.searchFromStation();
    await captureScreen('results-open-statuses');
    await app.pressButton(/^Pin 5,/);
    await captureScreen('results-closed-statuses');
    for (const [index, name] of [
      [0, 'split-hours'],
      [3, 'closing'],
      [7, 'missing-fields'],
    ]) {
      await app.placeCards.nth(index).click();
      await captureScreen(`detail-${name}`);
      await app.pressButton('Close');
    }
  });
});
