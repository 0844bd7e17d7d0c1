import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '../api/useIsOffline';
import { usePurchaseStore, useQuotaStore } from '../appContext';
import Button from '../ui/Button';
import Footer from '../ui/Footer';
import IconButton from '../ui/IconButton';
import Illustration from '../ui/Illustration';
import OfflineNotice from '../ui/OfflineNotice';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import TextButton from '../ui/TextButton';
import { GUTTER } from '../ui/theme';
import { formatDate } from '../ui/time';
import Offers from './components/Offers';
import PendingNotice from './components/PendingNotice';
import { PRODUCTS } from './products';
import { canBuyPack, FREE_SEARCH_COUNT, MONTHLY_SEARCH_COUNT } from './quota';

// The library limits this to the height of a smaller screen.
const SNAP_POINTS = [720];
const ILLUSTRATION_HEIGHT_SHARE = 0.17;

function describeSituation(quota) {
  if (canBuyPack(quota)) {
    return `You've used this month's ${MONTHLY_SEARCH_COUNT} searches. They renew ${formatDate(quota.periodEnd)}.`;
  }
  if (quota?.periodEnd) return `Your subscription ended ${formatDate(quota.periodEnd)}.`;
  return quota?.freeLeft === 0
    ? `You've used your ${FREE_SEARCH_COUNT} free searches.`
    : 'Get more searches every month.';
}

function PaywallActions({ kind }) {
  const { quota } = useQuotaStore();
  const { pricesByKind, pendingPurchases, activity, buyProduct, restorePurchases } =
    usePurchaseStore();
  const isOffline = useIsOffline();
  const isEligible = kind === 'pack20' ? canBuyPack(quota) : !quota?.subActive;
  // A pending purchase is already paid, so buying again would charge twice.
  const isBlocked = [
    isOffline,
    activity,
    pendingPurchases.length,
    !pricesByKind[kind],
    !isEligible,
  ].some(Boolean);

  return (
    <Footer style={styles.actions}>
      <Button
        label={activity === 'purchase' ? 'Purchasing…' : PRODUCTS[kind].actionLabel}
        isBusy={activity === 'purchase'}
        disabled={isBlocked}
        onPress={() => buyProduct(kind)}
      />
      <TextButton
        label={activity === 'restore' ? 'Restoring…' : 'Restore purchases'}
        disabled={isOffline || activity !== null}
        onPress={restorePurchases}
      />
    </Footer>
  );
}

function Paywall({ onClose }) {
  const { quota } = useQuotaStore();
  const kind = canBuyPack(quota) ? 'pack20' : 'subscription';
  const isOffline = useIsOffline();
  const illustrationSize = Math.round(useWindowDimensions().height * ILLUSTRATION_HEIGHT_SHARE);

  return (
    <Sheet snapPoints={SNAP_POINTS} onClose={onClose}>
      <IconButton icon="close" label="Close" onPress={onClose} style={styles.closeButton} />
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <Illustration icon="footsteps" size={illustrationSize} />
        <View style={styles.titles}>
          <Text variant="headline" role="heading" isCentered maxFontSizeMultiplier={1.5}>
            Keep exploring on foot
          </Text>
          <Text isCentered>{describeSituation(quota)}</Text>
        </View>
        {isOffline && <OfflineNotice />}
        <PendingNotice />
        <Offers kind={kind} />
      </BottomSheetScrollView>
      <PaywallActions kind={kind} />
    </Sheet>
  );
}

export default function PaywallSheet() {
  const { isPaywallOpen, closePaywall } = usePurchaseStore();
  return isPaywallOpen ? <Paywall onClose={closePaywall} /> : null;
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: 0, right: GUTTER, zIndex: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 6 },
  titles: { gap: 4, marginVertical: 4 },
  actions: { gap: 2 },
});
