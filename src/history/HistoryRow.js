import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { CATEGORIES } from '../search/categories';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import { formatCount, formatDuration } from '../ui/format';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { colors, radii } from '../ui/theme';
import { formatTime } from '../ui/time';
import Touchable from '../ui/Touchable';
import { useTextColumnStyle } from '../ui/useTextColumnStyle';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function listFilterLabels({ openNow, minOpenMin, minRating }) {
  return [
    openNow && 'Open now',
    minOpenMin && `Stay ${formatDuration(minOpenMin)}`,
    minRating && `Rated ${minRating.toFixed(1)}+`,
  ].filter(Boolean);
}

export default function HistoryRow({ entry, onOpen, onDelete }) {
  const { request, results } = entry;
  const category = CATEGORIES[request.placeType];
  const title = `${category.label} · ${request.maxWalkMin}\u00A0min`;
  const time = formatTime(entry.fetchedAt, entry.timeZone);
  const placeCount = results.length > 0 ? formatCount(results.length, 'place') : 'No places';
  const filterLabels = listFilterLabels(request);
  const startLabelStyle = useTextColumnStyle(120);

  const renderDeleteAction = () => (
    <Touchable aria-hidden testID="delete-entry" onPress={onDelete} style={styles.deleteAction}>
      <Icon name="trash-outline" size={22} color={colors.text} />
      <Text variant="badge">Delete</Text>
    </Touchable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      containerStyle={styles.container}
    >
      <RectButton
        accessible
        testID="history-entry"
        accessibilityRole="button"
        accessibilityLabel={[
          title,
          `from ${request.startLabel}`,
          time,
          placeCount,
          ...filterLabels,
        ].join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        underlayColor={colors.text}
        rippleColor={colors.track}
        onAccessibilityAction={onDelete}
        onPress={onOpen}
        style={styles.button}
      >
        <Card style={styles.card}>
          <IconTile icon={`${category.icon}-outline`} />
          <View style={styles.details}>
            <Row canWrap isSpread style={styles.line}>
              <Text variant="label">{title}</Text>
              <Text variant="caption">{time}</Text>
            </Row>
            <Row canWrap style={styles.line}>
              <Text variant="caption" numberOfLines={2} style={startLabelStyle}>
                {request.startLabel}
              </Text>
              <Text variant="caption" color={colors.text}>
                {placeCount}
              </Text>
            </Row>
            {filterLabels.length > 0 && (
              <Row gap={6} canWrap style={styles.filters}>
                {filterLabels.map((text) => (
                  <Badge key={text} text={text} />
                ))}
              </Row>
            )}
          </View>
        </Card>
      </RectButton>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  button: { borderRadius: radii.card, backgroundColor: colors.card },
  card: { flexDirection: 'row', gap: 12, paddingVertical: 13, backgroundColor: 'transparent' },
  details: { flex: 1, gap: 1 },
  line: { alignItems: 'baseline', rowGap: 0 },
  filters: { marginTop: 6 },
  deleteAction: {
    alignItems: 'center',
    gap: 4,
    marginLeft: 8,
    paddingHorizontal: 22,
    borderRadius: radii.card,
    backgroundColor: colors.destructive,
  },
});
