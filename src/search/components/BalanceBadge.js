import { StyleSheet } from 'react-native';
import { countSearchesLeft } from '../../account/quota';
import { useQuotaStore } from '../../appContext';
import { formatCount } from '../../ui/format';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { tones } from '../../ui/theme';
import Touchable from '../../ui/Touchable';

function describeBalance(quota) {
  if (!quota) return { text: '– searches left', label: 'Balance unknown', tone: tones.neutral };
  const count = countSearchesLeft(quota);
  const text = `${formatCount(count, 'search', 'searches')} left`;
  return { text, label: text, tone: count === 0 ? tones.warning : tones.info };
}

export default function BalanceBadge({ onPress }) {
  const { text, label, tone } = describeBalance(useQuotaStore().quota);
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Row gap={5} style={[styles.badge, { backgroundColor: tone.background }]}>
        <Icon name="search" size={14} color={tone.text} />
        <Text variant="smallLabel" color={tone.text} maxFontSizeMultiplier={1.5}>
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 20 },
});
