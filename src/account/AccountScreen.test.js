import { useNetInfo } from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { deferNextCall } from '../../test/fakeServices';
import { createHttpError, createQuota, createSubscribedQuota } from '../../test/fixtures';
import { advanceTime, getButton, openTab, pressButton, renderApp } from '../../test/renderApp';
import { writeRecord } from '../storage/records';

async function openAccount(quota) {
  await renderApp(({ api }) => api.getQuota.mockResolvedValue(quota));
  await openTab('Account');
}

test.each([
  ['Packs are for subscribers who run out.', createQuota()],
  ['Available once your monthly searches run out.', createSubscribedQuota(1)],
])('the pack is disabled with the reason "%s"', async (expected, quota) => {
  await openAccount(quota);

  expect(getButton('Buy 20-search pack')).toBeDisabled();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the last known balance shows offline', async () => {
  await writeRecord('quota', createSubscribedQuota(18));
  useNetInfo.mockReturnValue({ isConnected: false });
  await renderApp(({ api }) => api.getQuota.mockRejectedValue(new Error('no network')));

  await openTab('Account');

  expect(screen.getByLabelText('Monthly: 18 left. Renews 9 Feb')).toBeOnTheScreen();
});

test('a rate limit is explained', async () => {
  const error = createHttpError(429, { code: 'rate_limited' });
  await renderApp(({ api }) => api.getQuota.mockRejectedValue(error));

  await openTab('Account');

  expect(screen.getByText(/Too many requests from your network/)).toBeOnTheScreen();
});

test('an earlier read that fails late leaves a fresh balance without a notice', async () => {
  let resolveFirstRead;
  await renderApp(({ api }) => {
    resolveFirstRead = deferNextCall(api.getQuota);
  });
  await openTab('Account');

  resolveFirstRead(Promise.reject(new Error('timeout')));
  await advanceTime();

  expect(screen.queryByText(/Can't reach Nearfoot/)).toBeNull();
});

test('a restore that finds nothing says so', async () => {
  await openAccount(createQuota());

  await pressButton('Restore purchases');

  expect(screen.getByText('No purchases to restore.')).toBeOnTheScreen();
});
