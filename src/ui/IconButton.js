import { ActivityIndicator, StyleSheet } from 'react-native';
import Icon from './Icon';
import { colors, MIN_TOUCH_SIZE } from './theme';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color = colors.text,
  isBusy,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator color={color} /> : <Icon name={icon} size={22} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
