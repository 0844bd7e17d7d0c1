import { StyleSheet } from 'react-native';
import Text from './Text';
import { colors } from './theme';

export default function SectionTitle({ children }) {
  return (
    <Text variant="smallLabel" role="heading" color={colors.secondaryText} style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 8 },
});
