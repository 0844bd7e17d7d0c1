import { StyleSheet, View } from 'react-native';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';

/** An icon, a title with an optional subtitle, and children at the trailing edge. */
export default function ListRow({ icon, tone, title, subtitle, children }) {
  return (
    <Row style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Row canWrap isSpread style={styles.content}>
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  content: { flex: 1 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
});
