import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Row from './Row';
import Text from './Text';
import { colors, GUTTER } from './theme';

/** A screen below the status bar. `accessory` stands beside the optional title. */
export default function Screen({ title, accessory, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {title && (
        <Row canWrap isSpread style={styles.header}>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 56, alignContent: 'center', rowGap: 0, paddingHorizontal: GUTTER },
});
