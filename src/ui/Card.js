import { StyleSheet, View } from 'react-native';
import { colors, radii } from './theme';

export default function Card({ isSelected, style, ...viewProps }) {
  return <View style={[styles.card, style, isSelected && styles.selected]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
});
