import { StyleSheet } from 'react-native';
import { formatDuration } from '../../ui/format';
import IconButton from '../../ui/IconButton';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { colors } from '../../ui/theme';
import { STAY_MINUTES } from '../filters';

export default function StayOpenStepper({ value, onChange }) {
  const minutes = value ?? 0;
  const valueText = value ? formatDuration(value) : 'Off';
  const buttonProps = { hasHaptic: true, 'aria-valuetext': valueText, style: styles.button };

  return (
    <Row gap={4} canWrap isSpread style={styles.row}>
      <Text variant="label" style={styles.label}>
        Stay open at least
      </Text>
      <Row gap={2} isSpread style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Shorter stay"
          disabled={minutes === 0}
          onPress={() => onChange(minutes - STAY_MINUTES.step || null)}
          {...buttonProps}
        />
        <Text variant="label" isCentered style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          icon="add"
          label="Longer stay"
          disabled={minutes === STAY_MINUTES.max}
          onPress={() => onChange(minutes + STAY_MINUTES.step)}
          {...buttonProps}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 5 },
  // The label takes the spare width of a shared line. On a line of its own, the stepper does.
  label: { flexGrow: 1000 },
  stepper: { flexGrow: 1, flexShrink: 1, marginHorizontal: -3 },
  // The border belongs to the touch target but takes the card's color.
  button: {
    borderRadius: 14,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.raised,
  },
  value: { minWidth: 80 },
});
