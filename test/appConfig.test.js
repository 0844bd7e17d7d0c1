import createConfig from '../app.config';

const TEST_ENVIRONMENT = { NODE_ENV: 'test', EXPO_PUBLIC_API_URL: '', ANDROID_MAPS_API_KEY: '' };

function loadConfig(environment) {
  Object.assign(process.env, TEST_ENVIRONMENT, environment);
  return createConfig({ config: { plugins: [] } });
}

afterEach(() => {
  Object.assign(process.env, TEST_ENVIRONMENT);
});

test.each(['', 'http://api.example.com', 'https://'])(
  'a production build rejects the API URL %s',
  (apiUrl) => {
    expect(() => loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'EXPO_PUBLIC_API_URL',
    );
  },
);

test('a production bundle needs no Maps key', () => {
  expect(() =>
    loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' }),
  ).not.toThrow();
});

test('the Android manifest needs a Maps key', async () => {
  const { mods } = loadConfig({});

  await expect(mods.android.manifest({ modRequest: {} })).rejects.toThrow('ANDROID_MAPS_API_KEY');
});
