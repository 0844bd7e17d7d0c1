import { useNavigation } from '@react-navigation/native';
import { usePurchaseStore, useSearchStore, useStartPointStore } from '../appContext';

/** Returns a function that searches with the current filters, and opens Results or the Paywall. */
export function useRunSearch() {
  const navigation = useNavigation();
  const { runSearch } = useSearchStore();
  const { openPaywall } = usePurchaseStore();
  const { resumeLocation } = useStartPointStore();

  return async () => {
    const { entry, accuracyM, isExhausted } = await runSearch();
    if (entry) {
      navigation.navigate('Search'); // Back leads to the filters even if the user changed tabs meanwhile.
      navigation.navigate('Results', { entry, accuracyM, isFromHistory: false });
    }
    if (isExhausted) {
      resumeLocation(); // Search is then ready after the purchase.
      openPaywall();
    }
  };
}
