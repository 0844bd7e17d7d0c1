import { StyleSheet, View } from 'react-native';
import Notice from '../../ui/Notice';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { describeTimeZone } from '../../ui/time';
import { listWeekRows } from '../weekRows';

export default function WeekHours({ weeklyHours, searchTime }) {
  if (!weeklyHours) {
    return (
      <Notice
        tone="neutral"
        icon="help-circle-outline"
        message="We don't know this place's opening hours. Check before you go."
      />
    );
  }
  const timeZoneNote = describeTimeZone(searchTime.fetchedAt, searchTime.timeZone);
  return (
    <View>
      {timeZoneNote && (
        <Text variant="caption" style={styles.row}>
          {timeZoneNote}
        </Text>
      )}
      {listWeekRows(weeklyHours, searchTime).map(({ weekday, date, intervals }, index) => {
        const variant = index === 0 ? 'label' : 'body';
        return (
          <Row
            key={weekday}
            accessible
            canWrap
            isSpread
            style={[styles.row, index === 0 && styles.today]}
          >
            <Text variant={variant}>
              {weekday} <Text variant="caption">{date}</Text>
            </Text>
            <Text variant={variant} style={styles.intervals}>
              {intervals.join('\n')}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', rowGap: 0, paddingHorizontal: 12, paddingVertical: 6 },
  today: { borderRadius: radii.control, backgroundColor: colors.card },
  intervals: { fontVariant: ['tabular-nums'] },
});
