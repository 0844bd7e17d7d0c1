import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../appContext';
import StaticMap from '../map/StaticMap';
import Button from '../ui/Button';
import Footer from '../ui/Footer';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import SheetHeader from '../ui/SheetHeader';
import Text from '../ui/Text';
import { colors, GUTTER } from '../ui/theme';
import { showToast } from '../ui/toast';
import PlaceFigures from './components/PlaceFigures';
import StatusBadges from './components/StatusBadges';
import WeekHours from './components/WeekHours';
import { describePlaceType } from './descriptions';
import { describeStay } from './openStatus';

const SHEET_HEIGHT_SHARE = 0.65;
const MIN_SHEET_HEIGHT = 400;

/** The sheet of one place, below a map of the route to it. */
export default function PlaceDetailSheet({ pin, startPoint, searchTime, onClose }) {
  const { directions } = useServices();
  const insets = useSafeAreaInsets();
  const sheetHeight = Math.max(MIN_SHEET_HEIGHT, useWindowDimensions().height * SHEET_HEIGHT_SHARE);
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);
  const { place } = pin;
  const stay = describeStay(place, searchTime);

  const openDirections = () =>
    directions
      .openWalk(place, startPoint.source === 'gps' ? null : startPoint)
      .catch(() => showToast({ tone: 'danger', message: "Can't open a map app or a browser." }));

  return (
    <>
      <View style={styles.mapLayer}>
        <StaticMap
          fitsRoute
          startPoint={startPoint}
          pins={[pin]}
          routePolyline={place.routePolyline}
          style={{ flex: 1, marginTop: insets.top, marginBottom: sheetHeight }}
        />
      </View>
      <Sheet hasClearBackdrop snapPoints={snapPoints} onClose={onClose}>
        <SheetHeader title={place.name} onClose={onClose} />
        <BottomSheetScrollView contentContainerStyle={styles.content}>
          <Text>{[describePlaceType(place), place.address].filter(Boolean).join(' · ')}</Text>
          <PlaceFigures place={place} searchTime={searchTime} />
          <Row gap={6} canWrap>
            <StatusBadges place={place} searchTime={searchTime} />
            {stay && (
              <Text variant="caption" style={styles.stay}>
                {stay}
              </Text>
            )}
          </Row>
          <WeekHours weeklyHours={place.weeklyHours} searchTime={searchTime} />
        </BottomSheetScrollView>
        <Footer>
          <Button icon="walk" label="Walk there" onPress={openDirections} />
        </Footer>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  mapLayer: { position: 'absolute', inset: 0, backgroundColor: colors.card },
  content: { gap: 12, paddingHorizontal: GUTTER },
  stay: { marginLeft: 'auto' },
});
