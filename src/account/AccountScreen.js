import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useIsOffline } from '../api/useIsOffline';
import { usePurchaseStore, useQuotaStore, useServices } from '../appContext';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import OfflineNotice from '../ui/OfflineNotice';
import Screen from '../ui/Screen';
import SkeletonRows from '../ui/SkeletonRows';
import { colors, GUTTER } from '../ui/theme';
import Touchable from '../ui/Touchable';
import BalanceCard from './components/BalanceCard';
import PendingNotice from './components/PendingNotice';
import SubscriptionSection from './components/SubscriptionSection';

function BalanceStatus() {
  const { quota, refreshFailure, refreshQuota } = useQuotaStore();
  const isOffline = useIsOffline();
  const detail = quota ? 'This is your last known balance.' : 'Your balance is unknown.';

  if (isOffline) return <OfflineNotice message={`You're offline. ${detail}`} />;
  if (refreshFailure) {
    const cause =
      refreshFailure.code === 'rate_limited'
        ? 'Too many requests from your network.'
        : "Can't reach Nearfoot.";
    return <Notice message={`${cause} ${detail}`} actionLabel="Retry" onAction={refreshQuota} />;
  }
  return quota ? null : <SkeletonRows label="Loading your balance" />;
}

export default function AccountScreen() {
  const { region } = useServices();
  const { quota, refreshQuota } = useQuotaStore();
  const { activity, restorePurchases } = usePurchaseStore();
  const isOffline = useIsOffline();

  useFocusEffect(
    useCallback(() => {
      refreshQuota();
    }, [refreshQuota]),
  );

  return (
    <Screen title="Account">
      <ScrollView contentContainerStyle={styles.content}>
        <BalanceStatus />
        <PendingNotice />
        {quota && <BalanceCard quota={quota} />}
        {quota && <SubscriptionSection quota={quota} />}
        <Card style={styles.links}>
          <Touchable disabled={isOffline || activity !== null} onPress={restorePurchases}>
            <ListRow icon="refresh" tone="neutral" title="Restore purchases">
              {activity === 'restore' ? (
                <ActivityIndicator color={colors.accent} />
              ) : (
                <Icon name="chevron-forward" />
              )}
            </ListRow>
          </Touchable>
          <Divider />
          <ListRow
            icon="map-outline"
            tone="neutral"
            title={region.name}
            subtitle="Map data © OpenStreetMap contributors"
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  links: { marginTop: 6, paddingVertical: 2 },
});
