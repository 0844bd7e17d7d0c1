import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic() {
  // A device with no vibration motor rejects, and the selection works without feedback.
  selectionAsync().catch(() => undefined);
}
