import { WEDNESDAY_EVENING } from '../fixtures.mjs';
import { test } from './capture.mjs';

const SEARCH_TIMES = {
  Bar: '2027-01-05T20:12:00+02:00',
  Pharmacy: '2027-01-12T21:40:00+02:00',
  Restaurant: '2027-01-13T12:05:00+02:00',
  Café: WEDNESDAY_EVENING,
};

test('history', async ({ app, page, server, captureScreen }) => {
  await app.openTab('History');
  await captureScreen('history-empty');
  await app.pressButton('Find a place');
  await app.chooseStation();
  await page.getByRole('switch').click();
  for (const [category, now] of Object.entries(SEARCH_TIMES)) {
    await server.setClock(now);
    await app.chooseOption(category);
    await app.runSearch();
    await app.pressButton('Back');
    await app.pressButton('Longer stay');
  }
  await app.openTab('History');
  await app.historyEntries.last().click();
  await captureScreen('history-results');
  await app.pressButton('Back');
  await app.dragElement(app.historyEntries.nth(1), { x: -120 });
  await captureScreen('history');
  await app.pressButton('Clear all');
  await captureScreen('history-clear');
});
