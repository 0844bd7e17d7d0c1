import { StyleSheet } from 'react-native';
import { colors, radii } from '../../ui/theme';
import Touchable from '../../ui/Touchable';

export default function Choice({ isSelected, style, ...touchableProps }) {
  return (
    <Touchable
      hasHaptic
      role="radio"
      aria-checked={isSelected}
      style={[styles.choice, style, isSelected && styles.selected]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  choice: {
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
});
