import { StyleSheet } from 'react-native';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import { GUTTER } from './theme';

export default function SheetHeader({ title, onClose }) {
  return (
    <Row isSpread style={styles.header}>
      <Text variant="headline" role="heading" numberOfLines={3} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
});
