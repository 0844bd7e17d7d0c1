import { StyleSheet, View } from 'react-native';
import Row from './Row';
import { colors, radii } from './theme';

const TITLE_WIDTHS = ['62%', '45%', '54%'];

export default function SkeletonRows({ label }) {
  return (
    <View accessible role="progressbar" aria-label={label}>
      {TITLE_WIDTHS.map((width) => (
        <Row key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  tile: { width: 38, height: 38, borderRadius: radii.control, backgroundColor: colors.card },
  lines: { flex: 1, gap: 8 },
  line: { width: '30%', height: 11, borderRadius: 6, backgroundColor: colors.card },
});
