const formatPoint = ({ lat, lon }) => `${lat.toFixed(6)},${lon.toFixed(6)}`;

function createAppUrl(platform, destination, origin) {
  // google.navigation: takes no origin, and always starts at the device's location.
  if (platform === 'android') return `google.navigation:q=${formatPoint(destination)}&mode=w`;
  const originParameter = origin ? `&saddr=${formatPoint(origin)}` : '';
  return `http://maps.apple.com/?dirflg=w&daddr=${formatPoint(destination)}${originParameter}`;
}

function createBrowserUrl(destination, origin) {
  const parameters = new URLSearchParams({
    api: '1',
    destination: formatPoint(destination),
    travelmode: 'walking',
  });
  if (origin) parameters.append('origin', formatPoint(origin));
  return `https://www.google.com/maps/dir/?${parameters}`;
}

export function createDirections({ platform, openApp, openBrowser }) {
  return {
    /** With a null origin, the walk starts at the device's location. */
    async openWalk(destination, origin) {
      // canOpenURL is false for google.navigation: on Android 11 and later, so the URL is just tried.
      await openApp(createAppUrl(platform, destination, origin)).catch(() =>
        openBrowser(createBrowserUrl(destination, origin)),
      );
    },
  };
}
