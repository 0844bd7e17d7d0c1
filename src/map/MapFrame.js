import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices, useTileStore } from '../appContext';
import Text from '../ui/Text';
import TextButton from '../ui/TextButton';
import { colors } from '../ui/theme';

/** Measures a map, shows its loading and error states, and credits its data. */
export default function MapFrame({ renderCanvas, hasRetryButton = true, style, children }) {
  const { region } = useServices();
  const { status, tileSource, isStorageFull, loadTiles } = useTileStore();
  const [size, setSize] = useState(null);
  const isFocused = useIsFocused();

  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View testID="map" style={[styles.frame, style]} onLayout={handleLayout}>
      {status === 'ready' && size && isFocused && renderCanvas({ region, tileSource, size })}
      {status === 'loading' && (
        <>
          <ActivityIndicator color={colors.secondaryText} />
          <Text variant="caption">Preparing the map…</Text>
        </>
      )}
      {status === 'failed' && (
        <>
          <Text variant="caption" isCentered>
            {isStorageFull ? 'Free up some storage to see the map' : "Can't load the map"}
          </Text>
          {hasRetryButton && <TextButton label="Try again" onPress={loadTiles} />}
        </>
      )}
      {status === 'ready' && children}
      <Text variant="attribution" maxFontSizeMultiplier={1} style={styles.attribution}>
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  attribution: {
    position: 'absolute',
    right: 8,
    bottom: 4,
    paddingHorizontal: 5,
    borderRadius: 5,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.scrim,
  },
});
