import { StyleSheet, View } from 'react-native';
import Card from '../../ui/Card';
import { formatCount, formatDistance } from '../../ui/format';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { colors } from '../../ui/theme';
import { formatTime } from '../../ui/time';
import { getEstimatePrefix } from '../descriptions';
import { getArrivalTime } from '../openStatus';

function Figure({ value, caption, hasStar }) {
  return (
    <View accessible style={styles.figure}>
      <Row gap={4}>
        {hasStar && <Icon name="star" size={16} color={colors.rating} />}
        <Text variant="heading">{value}</Text>
      </Row>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}

function describeRating({ rating, ratingCount }) {
  if (rating === null) return { value: '–', caption: 'No rating' };
  const caption = ratingCount === null ? 'Rating' : formatCount(ratingCount, 'rating');
  return { value: rating.toFixed(1), caption, hasStar: true };
}

export default function PlaceFigures({ place, searchTime }) {
  return (
    <Card style={styles.card}>
      <Row gap={0} canWrap style={styles.figures}>
        <Figure
          value={`${getEstimatePrefix(place)}${place.walkMin} min`}
          caption={`${formatDistance(place.distanceM)} walk`}
        />
        <Figure
          value={formatTime(getArrivalTime(place, searchTime), searchTime.timeZone)}
          caption="Arrival"
        />
        <Figure {...describeRating(place)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 12 },
  // The divider of each line's first figure lies on the card's border.
  figures: { marginLeft: -1 },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 6,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
});
