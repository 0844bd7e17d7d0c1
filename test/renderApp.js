import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../src/App';
import { writeRecord } from '../src/storage/records';
import { createFakeServices } from './fakeServices';
import { STATION } from './fixtures';

export const advanceTime = (durationMs = 50) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Launches the app with fakes, which configureServices can adjust first, and returns them. */
export async function renderApp(configureServices) {
  const services = createFakeServices();
  configureServices?.(services);
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}

export async function renderAppAtStation(configureServices) {
  await writeRecord('startPoint', { ...STATION, source: 'typed' });
  return renderApp(configureServices);
}

export const getButton = (name) => screen.getByRole('button', { name });

export async function pressButton(name) {
  fireEvent.press(getButton(name));
  await advanceTime();
}

export async function chooseOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export const openTab = (name) => pressButton(new RegExp(`^${name}, tab`));

export async function returnToForeground() {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await advanceTime();
}

export async function runSearch() {
  fireEvent.press(screen.getByLabelText('Search'));
  await advanceTime();
}
