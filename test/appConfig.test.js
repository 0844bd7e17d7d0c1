import createConfig from '../app.config';

const originalEnvironment = process.env;

function loadConfig(environment) {
  process.env = environment;
  return createConfig({ config: { plugins: [] } });
}

afterEach(() => {
  process.env = originalEnvironment;
});

test.each([undefined, 'http://api.example.com', 'https://'])(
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
