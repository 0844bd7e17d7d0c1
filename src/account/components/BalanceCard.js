import { StyleSheet, View } from 'react-native';
import Card from '../../ui/Card';
import Divider from '../../ui/Divider';
import ListRow from '../../ui/ListRow';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { colors } from '../../ui/theme';
import { formatDate } from '../../ui/time';
import { countSearchesLeft, FREE_SEARCH_COUNT, MONTHLY_SEARCH_COUNT } from '../quota';

function BalanceRow({ count, limit, ...rowProps }) {
  return (
    <View accessible aria-label={`${rowProps.title}: ${count} left. ${rowProps.subtitle}`}>
      <ListRow {...rowProps}>
        <Text variant="heading">
          {count}
          {limit && <Text variant="caption"> / {limit}</Text>}
        </Text>
      </ListRow>
      {limit && (
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${(100 * count) / limit}%` }]} />
        </View>
      )}
    </View>
  );
}

export default function BalanceCard({ quota }) {
  const total = countSearchesLeft(quota);
  return (
    <Card style={styles.card}>
      <Row gap={8} accessible canWrap style={styles.total}>
        <Text variant="display" maxFontSizeMultiplier={1.3}>
          {total}
        </Text>
        <Text>{total === 1 ? 'search' : 'searches'} left</Text>
      </Row>
      <BalanceRow
        icon="gift-outline"
        title="Free"
        subtitle={`${FREE_SEARCH_COUNT} included`}
        count={quota.freeLeft}
      />
      <Divider />
      <BalanceRow
        icon="calendar-outline"
        title="Monthly"
        subtitle={quota.subActive ? `Renews ${formatDate(quota.periodEnd)}` : 'With a subscription'}
        count={quota.monthlyLeft}
        limit={quota.subActive ? MONTHLY_SEARCH_COUNT : null}
      />
      <Divider />
      <BalanceRow
        icon="albums-outline"
        title="Packs"
        subtitle="Never expire"
        count={quota.packLeft}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 4 },
  total: { alignItems: 'baseline', marginBottom: 4 },
  track: {
    height: 5,
    marginLeft: 50,
    marginTop: -2,
    marginBottom: 12,
    borderRadius: 3,
    backgroundColor: colors.raised,
  },
  progress: { height: 5, borderRadius: 3, backgroundColor: colors.accent },
});
