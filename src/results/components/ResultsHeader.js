import { StyleSheet, View } from 'react-native';
import IconButton from '../../ui/IconButton';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { describeResults } from '../descriptions';

export default function ResultsHeader({ entry, onBack }) {
  const { title, subtitle } = describeResults(entry);
  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  texts: { flex: 1 },
});
