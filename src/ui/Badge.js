import { StyleSheet, View } from 'react-native';
import Text from './Text';
import { radii, tones } from './theme';

export default function Badge({ text, tone = 'neutral' }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <Text variant="badge" color={tones[tone].text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 3, borderRadius: radii.badge },
});
