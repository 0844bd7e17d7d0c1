import { StyleSheet } from 'react-native';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { SORT_ORDERS } from '../sortPlaces';

export default function SortSwitch({ value, onChange }) {
  return (
    <Row gap={0} canWrap role="radiogroup" aria-label="Sort by" style={styles.track}>
      {Object.entries(SORT_ORDERS).map(([sortOrder, { label }]) => (
        <Touchable
          key={sortOrder}
          hasHaptic
          role="radio"
          aria-checked={sortOrder === value}
          onPress={() => onChange(sortOrder)}
          style={[styles.segment, sortOrder === value && styles.selected]}
        >
          <Text
            variant="smallLabel"
            isCentered
            color={sortOrder === value ? colors.text : colors.secondaryText}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { rowGap: 0, borderRadius: radii.control, backgroundColor: colors.card },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 6,
    borderRadius: radii.control,
    borderWidth: 3,
    borderColor: colors.card,
  },
  selected: { backgroundColor: colors.raised },
});
