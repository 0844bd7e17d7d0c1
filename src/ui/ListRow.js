import { StyleSheet, View } from 'react-native';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';
import { useTextColumnStyle } from './useTextColumnStyle';

/** An icon, a title with an optional subtitle, and children at the trailing edge. */
export default function ListRow({ icon, tone, title, titleLineCount, subtitle, children }) {
  const textsStyle = useTextColumnStyle(136);
  return (
    <Row style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Row canWrap isSpread style={styles.content}>
        <View style={textsStyle}>
          <Text variant="label" numberOfLines={titleLineCount}>
            {title}
          </Text>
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
});
