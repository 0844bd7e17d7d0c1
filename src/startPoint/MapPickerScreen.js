import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../api/useIsOffline';
import { useServices, useStartPointStore } from '../appContext';
import { getZoomForWidth } from '../map/geometry';
import MapFrame from '../map/MapFrame';
import Button from '../ui/Button';
import Footer from '../ui/Footer';
import { formatCoordinates } from '../ui/format';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import { colors, GUTTER } from '../ui/theme';
import CenterPin from './components/CenterPin';
import LocationNotice from './components/LocationNotice';
import { useDebouncedRequest } from './hooks/useDebouncedRequest';
import { usePinPosition } from './hooks/usePinPosition';

/** Returns the name of the point, its coordinates when there is none, or null while it loads. */
function usePointLabel({ lat, lon }) {
  const { geo } = useServices();
  const isOffline = useIsOffline();
  const { status, data } = useDebouncedRequest(
    useMemo(
      () => (isOffline ? null : (signal) => geo.findLabel({ lat, lon }, signal)),
      [geo, lat, lon, isOffline],
    ),
  );
  return status === 'loading' ? null : (data ?? formatCoordinates({ lat, lon }));
}

function MapPicker({ onClose }) {
  const { MapCanvas, region } = useServices();
  const { choosePoint } = useStartPointStore();
  const insets = useSafeAreaInsets();
  const pin = usePinPosition();
  const label = usePointLabel(pin.point);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const isSettled = label !== null && !pin.isMoving;
  const { lat, lon } = pin.point;

  // A confirmation waits until the map has stopped and its label has loaded.
  useEffect(() => {
    if (!isConfirmed || !isSettled) return;
    choosePoint({ source: 'map', label, secondaryLabel: 'Picked on map', lat, lon });
    onClose();
  }, [isConfirmed, isSettled, label, lat, lon, choosePoint, onClose]);

  const renderCanvas = (canvasProps) => (
    <MapCanvas
      {...canvasProps}
      camera={pin.camera}
      markers={[]}
      lines={[]}
      gestures={{
        minZoom: Math.max(
          region.minZoom,
          Math.floor(getZoomForWidth(region.bounds, canvasProps.size.width)),
        ),
        maxZoom: region.maxZoom + 1,
        onDrag: pin.handleDrag,
        onMoveStart: pin.handleMoveStart,
        onMoveEnd: pin.handleMoveEnd,
      }}
    />
  );

  return (
    <View style={styles.screen}>
      <IconButton
        icon="chevron-back"
        label="Back"
        onPress={onClose}
        style={[styles.backButton, { top: insets.top + 10 }]}
      />
      {/* Under the status bar, MapKit's center would not be the center of the view. */}
      <MapFrame renderCanvas={renderCanvas} style={{ flex: 1, marginTop: insets.top }}>
        <CenterPin isLifted={pin.isMoving} />
        <IconButton
          icon="locate"
          label="Move to my location"
          color={colors.accent}
          isBusy={pin.isLocating}
          onPress={pin.moveToDevice}
          style={styles.locateButton}
        />
      </MapFrame>
      <Footer>
        <LocationNotice problem={pin.locationProblem} onRetry={pin.moveToDevice} />
        <ListRow
          icon="location"
          title={isSettled ? label : 'Finding this place…'}
          titleLineCount={1}
          subtitle="Move the map to set your start point"
        />
        <Button label="Use this point" isBusy={isConfirmed} onPress={() => setIsConfirmed(true)} />
      </Footer>
    </View>
  );
}

/** Mounts the picker only while it is shown, so that each visit starts at the last point. */
export default function MapPickerScreen({ navigation }) {
  return useIsFocused() ? <MapPicker onClose={navigation.goBack} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.bar },
  backButton: { position: 'absolute', left: GUTTER, zIndex: 1, backgroundColor: colors.bar },
  locateButton: { position: 'absolute', right: GUTTER, bottom: 34, backgroundColor: colors.bar },
});
