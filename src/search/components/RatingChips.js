import { StyleSheet, useWindowDimensions } from 'react-native';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { colors } from '../../ui/theme';
import { RATING_OPTIONS } from '../filters';
import Choice from './Choice';

const NARROW_WINDOW_WIDTH = 370;

export default function RatingChips({ value, onChange }) {
  const anyLabel = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'Any' : 'Any rating';
  return (
    <Row gap={6} canWrap role="radiogroup" aria-label="Minimum rating" style={styles.row}>
      {[null, ...RATING_OPTIONS].map((rating) => (
        <Choice
          key={String(rating)}
          aria-label={rating ? `Rated ${rating.toFixed(1)} or more` : 'Any rating'}
          isSelected={rating === value}
          onPress={() => onChange(rating)}
          style={styles.chip}
        >
          {rating && <Icon name="star" size={13} color={colors.rating} />}
          <Text variant="smallLabel">{rating?.toFixed(1) ?? anyLabel}</Text>
        </Choice>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  chip: { flexDirection: 'row', flexGrow: 1, paddingHorizontal: 3, backgroundColor: colors.bar },
});
