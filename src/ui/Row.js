import { StyleSheet, View } from 'react-native';

/** `canWrap` moves children to a new line at large text sizes. `isSpread` pushes them apart. */
export default function Row({ gap = 12, canWrap, isSpread, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap },
        canWrap && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', rowGap: 6 },
  spread: { justifyContent: 'space-between' },
});
