import { Asset } from 'expo-asset';
import { icon, layerGroup, marker, polyline, TileLayer } from 'leaflet';

export const convertToLatLng = ({ lat, lon }) => [lat, lon];

/** `tileFiles` maps the paths of the archive to their bytes. */
export function createTileLayer(tileFiles, { minZoom, maxZoom }) {
  const ArchiveTileLayer = TileLayer.extend({
    getTileUrl: ({ x, y, z }) =>
      URL.createObjectURL(new Blob([tileFiles[`${z}/${x}/${y}.png`] ?? ''])),
  });
  const layer = new ArchiveTileLayer('', {
    minNativeZoom: minZoom,
    maxNativeZoom: maxZoom,
    maxZoom: maxZoom + 1,
  });
  return layer.on('tileload tileerror', ({ tile }) => URL.revokeObjectURL(tile.src));
}

function createMarker({ point, image, label, zIndex = 0, onPress }) {
  const { uri, width, height } = Asset.fromModule(image);
  const iconOptions = { iconUrl: uri, iconSize: [width, height] };
  return marker(convertToLatLng(point), {
    icon: icon(iconOptions),
    alt: label,
    zIndexOffset: zIndex * 1000,
    interactive: Boolean(onPress),
    keyboard: Boolean(onPress),
  }).on('click', () => onPress());
}

export function createOverlayLayer(markers, lines) {
  return layerGroup([
    ...lines.map(({ points, color, width }) =>
      polyline(points.map(convertToLatLng), { color, weight: width, interactive: false }),
    ),
    ...markers.map(createMarker),
  ]);
}
