import { usePurchaseStore } from '../../appContext';
import Notice from '../../ui/Notice';

export default function PendingNotice() {
  const { pendingPurchases, activity, retryPendingPurchases } = usePurchaseStore();
  if (pendingPurchases.length === 0 || (activity && activity !== 'retry')) return null;
  return (
    <Notice
      icon="hourglass-outline"
      message="Purchase pending. Your searches are added as soon as we can confirm it."
      actionLabel={activity ? 'Checking…' : 'Check now'}
      onAction={retryPendingPurchases}
    />
  );
}
