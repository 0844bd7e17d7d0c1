import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { colors } from '../../ui/theme';
import Touchable from '../../ui/Touchable';

const THUMB_TRAVEL = 20;

export default function OpenNowSwitch({ value, onChange }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable hasHaptic role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row isSpread style={styles.row}>
        <Text variant="label">Open now</Text>
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  track: { width: 51, padding: 2, borderRadius: 16, backgroundColor: colors.track },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 27, height: 27, borderRadius: 14, backgroundColor: colors.text },
});
