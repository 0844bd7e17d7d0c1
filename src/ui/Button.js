import { ActivityIndicator, StyleSheet } from 'react-native';
import Icon from './Icon';
import Text from './Text';
import { colors } from './theme';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderColor: colors.border },
  destructive: { backgroundColor: colors.destructive, borderColor: colors.destructive },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  onPress,
  style,
}) {
  const iconColor = variant === 'secondary' ? colors.accent : colors.text;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, VARIANTS[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={iconColor} />
      ) : (
        icon && <Icon name={icon} color={iconColor} />
      )}
      <Text variant="label" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    padding: 10,
    borderRadius: 14,
    borderWidth: 1,
  },
});
