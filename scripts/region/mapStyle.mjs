// The MapLibre style of the tiles. MapLibre's zoom is the XYZ zoom minus 1.

export const LAND_COLOR = '#1C1F27';

const TRANSIT_COLOR = '#BCC5DB';
const CULTURE_COLOR = '#CDB0D6';
const CIVIC_COLOR = '#D3BE9C';

/** Label classes with an icon, in rising priority. `icon` names a Maki icon. `minAreaM2` applies below zoom 17. */
export const ICON_LABELS = {
  library: { icon: 'library', color: CULTURE_COLOR, minzoom: 16 },
  theatre: { icon: 'theatre', color: CULTURE_COLOR, minzoom: 16 },
  townhall: { icon: 'town-hall', color: CIVIC_COLOR, minzoom: 16 },
  museum: { icon: 'museum', color: CULTURE_COLOR, minzoom: 15 },
  worship: { icon: 'place-of-worship', color: CIVIC_COLOR, minzoom: 15, minAreaM2: 1200 },
  metro: { icon: 'rail-metro', color: TRANSIT_COLOR, minzoom: 15 },
  station: { icon: 'rail', color: '#DCE2F0', minzoom: 13 },
};

const scaleByZoom = (...stops) => ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];

function selectFeatures(layer, ...classes) {
  return ['all', ['==', ['get', 'layer'], layer], ['in', ['get', 'class'], ['literal', classes]]];
}

function createFill(className, minzoom, color) {
  const filter = selectFeatures('area', className);
  return { type: 'fill', filter, minzoom, paint: { 'fill-color': color } };
}

function createLine(className, minzoom, color, widthStops) {
  return {
    type: 'line',
    filter: selectFeatures('line', className),
    minzoom,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': scaleByZoom(...widthStops) },
  };
}

function createOutline(className, color) {
  const line = createLine(className, 15, color, [15, 0.4, 17, 0.8]);
  return { ...line, filter: selectFeatures('area', className) };
}

function createLabel(className, minzoom, color, layout = {}) {
  return {
    type: 'symbol',
    filter: selectFeatures('label', className),
    minzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Inter600'],
      'text-size': scaleByZoom(14, 10, 17, 12),
      'text-max-width': 7.5,
      'text-padding': 4,
      'symbol-sort-key': ['-', ['to-number', ['get', 'areaM2']]],
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': '#181A21CC', 'text-halo-width': 1.1 },
  };
}

function createStreetLabel(classes, minzoom, color) {
  const label = createLabel('', minzoom, color, {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-font': ['Inter500'],
    'text-size': scaleByZoom(14, 9.5, 17, 12.5),
    'text-letter-spacing': 0.02,
    'text-max-angle': 20,
    'text-padding': scaleByZoom(14, 3, 17, 22),
  });
  return { ...label, source: 'streets', filter: selectFeatures('street', ...classes) };
}

function requireArea(minAreaM2, label) {
  return { ...label, filter: [...label.filter, ['>=', ['get', 'areaM2'], minAreaM2]] };
}

const GROUND_LAYERS = [
  createFill('wood', 0, '#1B332C'),
  createFill('park', 0, '#1B3A30'),
  createFill('grass', 14, '#1D3E33'),
  createFill('pitch', 14, '#22483A'),
  createLine('stream', 12, '#17335A', [12, 0.6, 17, 4]),
  createFill('plaza', 14, '#2D3140'),
  createFill('water', 0, '#17335A'),
  createLine('path', 15, '#2B2F39', [15, 0.5, 17, 1.2]),
  createLine('park_path', 14, '#3D6353', [14, 0.5, 15, 0.9, 17, 2.4]),
  createFill('platform', 15, '#262933'),
  createLine('rail', 0, '#414457', [12, 0.3, 15, 0.7, 17, 1.3]),
  createLine('service', 14, '#2E333E', [14, 0.7, 15, 1.5, 17, 5]),
  createFill('building', 13, '#252934'),
  createFill('landmark', 13, '#35364D'),
  createOutline('building', '#2E3340'),
  createOutline('landmark', '#484A66'),
  createLine('pedestrian', 12, '#42465C', [12, 0.6, 14, 2.2, 15, 4.5, 17, 16]),
  createLine('minor', 11, '#3B4250', [12, 0.6, 14, 2.2, 15, 4.5, 17, 16]),
  createLine('medium', 0, '#4A5365', [12, 1, 14, 3.2, 15, 6, 17, 21]),
  createLine('major', 0, '#566178', [12, 1.5, 14, 4.2, 15, 7.5, 17, 24]),
  createLine('tram', 16, '#8A8FA838', [16, 0.5, 17, 0.7]),
];

// These hide everything outside the region and fade the map towards its border.
const BORDER_LAYERS = [
  { type: 'fill', source: 'outside', paint: { 'fill-color': LAND_COLOR } },
  {
    type: 'line',
    source: 'outside',
    paint: {
      'line-color': LAND_COLOR,
      'line-width': scaleByZoom(11, 6, 16, 64),
      'line-blur': scaleByZoom(11, 3, 16, 32),
    },
  },
];

const LABEL_LAYERS = [
  createLabel('square', 16, '#A8A8B3', { 'text-font': ['Inter500'] }),
  requireArea(['step', ['zoom'], 60000, 15, 12000, 16, 1500], createLabel('park', 14, '#7CC79F')),
  {
    ...createLabel('district', 12, '#8F96A8', {
      'text-size': scaleByZoom(13, 9, 15, 11.5),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.14,
    }),
    maxzoom: 15.5,
  },
  ...Object.entries(ICON_LABELS).map(([className, { color, minzoom, minAreaM2 = 0 }]) =>
    requireArea(
      ['step', ['zoom'], minAreaM2, 17, 0],
      createLabel(className, minzoom, color, {
        'icon-image': className,
        'text-anchor': 'top',
        'text-offset': [0, 1.05],
      }),
    ),
  ),
  { ...createLabel('city', 0, '#E4E7EF', { 'text-size': 13 }), maxzoom: 12.5 },
];

function createOutsidePolygon({ west, south, east, north }) {
  const createRing = (margin) => [
    [west - margin, south - margin],
    [east + margin, south - margin],
    [east + margin, north + margin],
    [west - margin, north + margin],
    [west - margin, south - margin],
  ];
  return { type: 'Polygon', coordinates: [createRing(1), createRing(0).reverse()] };
}

export function createMapStyle({ bounds, layersUrl, fontFaces }) {
  const layers = [
    ...GROUND_LAYERS,
    createStreetLabel(['minor', 'pedestrian'], 15, '#B0B3C0'),
    createStreetLabel(['major', 'medium'], 14, '#D8DCE6'),
    ...BORDER_LAYERS,
    ...LABEL_LAYERS,
  ];
  const isStreet = ['==', ['get', 'layer'], 'street'];
  return {
    version: 8,
    'font-faces': fontFaces,
    sources: {
      features: { type: 'geojson', data: layersUrl, tolerance: 0.1 },
      streets: { type: 'geojson', data: layersUrl, tolerance: 1.6, buffer: 256, filter: isStreet },
      outside: { type: 'geojson', data: createOutsidePolygon(bounds) },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': LAND_COLOR } },
      ...layers.map((layer, index) => ({ id: String(index), source: 'features', ...layer })),
    ],
  };
}
