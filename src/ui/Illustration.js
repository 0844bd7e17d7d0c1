import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import { colors } from './theme';

/** An icon inside rings that suggest a walking range. */
export default function Illustration({ icon, size = 148 }) {
  const getCircle = (scale) => ({ width: size * scale, height: size * scale, borderRadius: size });
  return (
    <View style={[styles.ring, styles.outer, getCircle(1)]}>
      <View style={[styles.ring, styles.middle, getCircle(0.75)]}>
        <View style={[styles.ring, styles.inner, getCircle(0.5)]}>
          <Icon name={icon} size={size / 4} color={colors.accent} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  outer: { borderWidth: 1, borderStyle: 'dashed', borderColor: `${colors.accent}55` },
  middle: { backgroundColor: colors.selected },
  inner: { backgroundColor: `${colors.primary}44` },
});
