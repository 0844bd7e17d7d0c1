import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../../ui/theme';

const LIFT_HEIGHT = 12;

/** A pin whose tip marks the center of its parent. */
export default function CenterPin({ isLifted }) {
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isLifted ? -LIFT_HEIGHT : 0, { duration: 140 }) }],
  }));
  return (
    <View style={styles.anchor}>
      <View style={styles.shadow} />
      <Animated.View style={[styles.pin, liftStyle]}>
        <View style={styles.head}>
          <View style={styles.dot} />
        </View>
        <View style={styles.stem} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { width: 40, alignItems: 'center', pointerEvents: 'none' },
  shadow: { width: 16, height: 6, borderRadius: 8, backgroundColor: colors.scrim },
  pin: { position: 'absolute', bottom: 3, alignItems: 'center' },
  head: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.primary,
  },
  dot: { width: 11, height: 11, borderRadius: 6, backgroundColor: colors.text },
  stem: { width: 3, height: 22, marginTop: -1, borderRadius: 2, backgroundColor: colors.text },
});
