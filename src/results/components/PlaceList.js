import { useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import StaticMap from '../../map/StaticMap';
import { playSelectionHaptic } from '../../ui/haptics';
import { GUTTER } from '../../ui/theme';
import PlaceCard from './PlaceCard';

const MAP_HEIGHT_SHARE = 0.27;

/** The map strip and the cards. A pin selects its card and scrolls to it. */
export default function PlaceList({
  pins,
  startPoint,
  searchTime,
  header,
  footer,
  onSelect,
  onOpen,
}) {
  const listRef = useRef(null);
  const animated = !useReducedMotion();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_SHARE);
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;

  const handlePinPress = (placeId) => {
    playSelectionHaptic();
    onSelect(placeId);
    listRef.current.scrollToIndex({ index: pins.findIndex(({ id }) => id === placeId), animated });
  };

  return (
    <>
      <StaticMap
        startPoint={startPoint}
        pins={pins}
        routePolyline={pins.find(({ isSelected }) => isSelected)?.place.routePolyline}
        onPinPress={handlePinPress}
        style={[styles.map, { height: mapHeight }]}
      />
      <FlatList
        ref={listRef}
        data={pins}
        keyExtractor={({ id, number }) => `${number} ${id}`}
        renderItem={({ item: { id, place, number, isSelected } }) => (
          <PlaceCard
            place={place}
            number={number}
            searchTime={searchTime}
            isSelected={isSelected}
            onPress={() => onOpen(id)}
          />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current.scrollToOffset({ offset: index * averageItemLength, animated })
        }
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { marginHorizontal: GUTTER, marginBottom: 10, borderRadius: 20 },
  header: { gap: 10 },
  content: { gap: 10, paddingHorizontal: GUTTER },
});
