import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import { radii, tones } from './theme';

export default function IconTile({ icon, tone = 'info' }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
