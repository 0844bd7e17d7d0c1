import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from './theme';

/** Keeps its children above the home indicator, where there is no tab bar. */
export default function Footer({ style, children }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + 4, 14);
  return <View style={[styles.footer, { paddingBottom }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 10 },
});
