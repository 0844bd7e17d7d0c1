import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import TextButton from './TextButton';
import { radii, tones } from './theme';
import { useTextColumnStyle } from './useTextColumnStyle';

export default function Notice({
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  actionLabel,
  onAction,
}) {
  const messageStyle = useTextColumnStyle(124);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} color={tones[tone].text} />
      <Row canWrap style={styles.content}>
        <Text variant="caption" color={tones[tone].text} style={[messageStyle, styles.message]}>
          {message}
        </Text>
        {actionLabel && <TextButton label={actionLabel} onPress={onAction} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: radii.control },
  content: { flex: 1, rowGap: 0 },
  message: { paddingVertical: 12 },
});
