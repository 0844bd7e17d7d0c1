import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import Card from '../../ui/Card';
import { playSelectionHaptic } from '../../ui/haptics';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { colors, MIN_TOUCH_SIZE } from '../../ui/theme';
import { WALK_MINUTES } from '../filters';

export default function WalkTimeCard({ value, onChange }) {
  const handleChange = (sliderValue) => {
    const minutes = Math.round(sliderValue / WALK_MINUTES.step) * WALK_MINUTES.step;
    if (minutes === value) return;
    playSelectionHaptic();
    onChange(minutes);
  };

  return (
    <Card style={styles.card}>
      <Row canWrap isSpread>
        <Text variant="label">Walk up to</Text>
        <Text variant="headline">
          {value}
          <Text variant="caption"> min</Text>
        </Text>
      </Row>
      <Slider
        accessibilityLabel={`Walk up to ${value} minutes`}
        value={value}
        minimumValue={WALK_MINUTES.min}
        maximumValue={WALK_MINUTES.max}
        step={WALK_MINUTES.step}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        thumbSize={26}
        onValueChange={handleChange}
        style={styles.slider}
      />
      <Row isSpread aria-hidden>
        <Text variant="caption">{WALK_MINUTES.min} min</Text>
        <Text variant="caption">{WALK_MINUTES.max} min</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -4 },
});
