import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { deferNextCall } from '../test/fakeServices';
import { getButton, renderApp } from '../test/renderApp';

test('no screen shows before the stored state has loaded', async () => {
  deferNextCall(AsyncStorage.getItem);

  await renderApp();

  expect(screen.queryByText('Nearfoot')).toBeNull();
});

test('a storage failure at launch offers a restart and overwrites nothing', async () => {
  const logError = jest.spyOn(console, 'error').mockReturnValue();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));

  await renderApp();

  logError.mockRestore();
  expect(getButton('Restart')).toBeOnTheScreen();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});
