import { loadInstallId } from './installId';

test('the install ID is created once', async () => {
  const expected = await loadInstallId();

  expect(await loadInstallId()).toBe(expected);
});
