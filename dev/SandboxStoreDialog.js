import { Modal, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../src/ui/Button';
import Card from '../src/ui/Card';
import Text from '../src/ui/Text';
import { colors } from '../src/ui/theme';
import { dialogStore } from './fakeBilling';

const LABELS_BY_OUTCOME = {
  success: 'Succeed',
  cancel: 'Cancel',
  failure: 'Fail',
  invalid: 'Return an invalid receipt',
};

export default function SandboxStoreDialog() {
  const { chooseOutcome } = useStore(dialogStore);
  if (!chooseOutcome) return null;
  return (
    <Modal transparent onRequestClose={() => chooseOutcome('cancel')}>
      <View style={styles.backdrop}>
        <Card style={styles.dialog}>
          <Text variant="heading">Sandbox store</Text>
          <Text>No money moves. Choose how this purchase ends.</Text>
          {Object.entries(LABELS_BY_OUTCOME).map(([outcome, label]) => (
            <Button
              key={outcome}
              variant={outcome === 'success' ? 'primary' : 'secondary'}
              label={label}
              onPress={() => chooseOutcome(outcome)}
            />
          ))}
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 28, backgroundColor: colors.scrim },
  dialog: { gap: 8, paddingVertical: 14 },
});
