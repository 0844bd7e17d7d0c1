import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { useHistoryStore, useStartPointStore } from '../appContext';
import Button from '../ui/Button';
import Footer from '../ui/Footer';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

export default function ClearHistorySheet({ onClose }) {
  const { clearEntries } = useHistoryStore();
  const { clearRecentPoints } = useStartPointStore();

  const clearHistory = () => {
    clearEntries();
    clearRecentPoints();
    onClose();
  };

  return (
    <Sheet onClose={onClose}>
      <BottomSheetScrollView>
        <Footer>
          <Text variant="headline" role="heading">
            Clear all history?
          </Text>
          <Text style={styles.message}>
            {
              "This deletes your searches and recent start points from this phone. It can't be undone."
            }
          </Text>
          <Button variant="destructive" label="Clear history" onPress={clearHistory} />
          <Button variant="secondary" label="Cancel" onPress={onClose} />
        </Footer>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 10 },
});
