import { ScrollView, StyleSheet, View } from 'react-native';
import Illustration from './Illustration';
import Text from './Text';
import { GUTTER } from './theme';

export default function EmptyState({ icon, title, message, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Illustration icon={icon} />
      <View accessible aria-label={`${title} ${message}`} style={styles.texts}>
        <Text variant="heading" isCentered>
          {title}
        </Text>
        <Text isCentered>{message}</Text>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, padding: GUTTER, paddingBottom: 40 },
  texts: { gap: 6 },
});
