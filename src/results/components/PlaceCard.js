import { StyleSheet, View } from 'react-native';
import Card from '../../ui/Card';
import { formatDistance } from '../../ui/format';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { colors } from '../../ui/theme';
import { formatTime } from '../../ui/time';
import Touchable from '../../ui/Touchable';
import { useTextColumnStyle } from '../../ui/useTextColumnStyle';
import { describePlaceType, getEstimatePrefix } from '../descriptions';
import { getArrivalTime, listStatusBadges } from '../openStatus';
import StatusBadges from './StatusBadges';

function Rating({ place: { rating, ratingCount } }) {
  if (rating === null) return 'No rating';
  return (
    <>
      <Icon name="star" size={13} color={colors.rating} />
      <Text variant="smallLabel">{`\u00A0${rating.toFixed(1)}`}</Text>
      {ratingCount !== null && `\u00A0(${ratingCount})`}
    </>
  );
}

export default function PlaceCard({ place, number, searchTime, isSelected, onPress }) {
  const arrival = `${searchTime.isPast ? 'Arrival' : 'Arrive'} ${formatTime(getArrivalTime(place, searchTime), searchTime.timeZone)}`;
  const nameStyle = useTextColumnStyle(130);
  const estimatePrefix = getEstimatePrefix(place);
  const spokenParts = [
    `${number}. ${place.name}`,
    describePlaceType(place),
    `${estimatePrefix}${place.walkMin} min walk`,
    formatDistance(place.distanceM),
    place.rating === null ? 'No rating' : `Rated ${place.rating.toFixed(1)}`,
    ...listStatusBadges(place, searchTime).map(({ text }) => text),
    arrival,
  ];

  return (
    <Touchable
      testID="place-card"
      aria-label={spokenParts.join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
    >
      <Card isSelected={isSelected} style={styles.card}>
        <View style={styles.number}>
          <Text variant="smallLabel" color={colors.markerText} maxFontSizeMultiplier={1.2}>
            {number}
          </Text>
        </View>
        <View style={styles.details}>
          <Row canWrap style={styles.titleRow}>
            <Text variant="label" numberOfLines={3} style={[nameStyle, styles.name]}>
              {place.name}
            </Text>
            <Text variant="headline">
              <Text variant="caption">{estimatePrefix}</Text>
              {place.walkMin}
              <Text variant="caption"> min</Text>
            </Text>
          </Row>
          <Text variant="caption">
            {describePlaceType(place)} · <Rating place={place} /> ·{' '}
            {formatDistance(place.distanceM)}
          </Text>
          <Row gap={6} canWrap style={styles.statusRow}>
            <StatusBadges place={place} searchTime={searchTime} />
            <Text variant="caption" style={styles.arrival}>
              {arrival}
            </Text>
          </Row>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 11, paddingTop: 10, paddingBottom: 12 },
  number: {
    width: 24,
    height: 24,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.marker,
  },
  details: { flex: 1 },
  titleRow: { alignItems: 'flex-start', rowGap: 0 },
  name: { paddingVertical: 3 },
  statusRow: { marginTop: 7 },
  arrival: { marginLeft: 'auto' },
});
