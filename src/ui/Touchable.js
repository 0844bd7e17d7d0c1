import { Pressable, StyleSheet } from 'react-native';
import { playSelectionHaptic } from './haptics';
import { MIN_TOUCH_SIZE } from './theme';

/** The base of every control: at least 44 pt, and dimmed while pressed or disabled. */
export default function Touchable({ onPress, hasHaptic, disabled, style, ...pressableProps }) {
  const handlePress = () => {
    if (hasHaptic) playSelectionHaptic();
    onPress();
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
