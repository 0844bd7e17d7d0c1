import { StyleSheet, View } from 'react-native';
import { useServices, useStartPointStore } from '../appContext';
import StaticMap from '../map/StaticMap';
import Card from '../ui/Card';
import { formatDistance } from '../ui/format';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';
import { colors } from '../ui/theme';
import Touchable from '../ui/Touchable';
import { getStartPointIcon } from './startPoint';

function describeStartPoint({ startPoint, isLocating }, region) {
  if (isLocating) return { icon: 'navigate', title: 'Current location', subtitle: 'Locating…' };
  if (!startPoint) {
    return {
      icon: 'location',
      title: 'Choose a start point',
      subtitle: `Nearfoot covers ${region.name}`,
    };
  }
  const accuracy = startPoint.accuracyM
    ? `Accurate to ${formatDistance(startPoint.accuracyM)}`
    : null;
  return {
    icon: getStartPointIcon(startPoint),
    title: startPoint.label,
    subtitle: startPoint.secondaryLabel ?? accuracy ?? 'Start point',
  };
}

export default function StartPointCard({ onPress }) {
  const state = useStartPointStore();
  const description = describeStartPoint(state, useServices().region);

  return (
    <Touchable
      aria-label={`Start point: ${description.title}, ${description.subtitle}`}
      onPress={onPress}
      style={styles.button}
    >
      <Card style={styles.card}>
        <StaticMap startPoint={state.startPoint} hasRetryButton={false} style={styles.map} />
        <View style={styles.summary}>
          <ListRow {...description}>
            <Text variant="smallLabel" color={colors.accent}>
              {state.startPoint ? 'Change' : 'Choose'}
            </Text>
          </ListRow>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The map takes the height that the screen has to spare.
  button: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 92 },
  card: { flexGrow: 1, paddingHorizontal: 0, overflow: 'hidden' },
  summary: { paddingHorizontal: 14 },
});
