import { usePurchaseStore } from '../../appContext';
import Badge from '../../ui/Badge';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import ListRow from '../../ui/ListRow';
import SectionTitle from '../../ui/SectionTitle';
import Text from '../../ui/Text';
import { formatDate } from '../../ui/time';
import { CANCELLATION_TEXT, PRODUCTS } from '../products';
import { canBuyPack } from '../quota';

const { subscription, pack20 } = PRODUCTS;

function describeSubscription({ subActive, periodEnd }) {
  if (subActive) return { tone: 'success', title: subscription.name, subtitle: CANCELLATION_TEXT };
  const subtitle = periodEnd
    ? `${subscription.name} ended ${formatDate(periodEnd)}`
    : `Subscribe for ${subscription.benefits[0]}`;
  return { tone: 'neutral', title: 'No subscription', subtitle };
}

export default function SubscriptionSection({ quota }) {
  const { openPaywall } = usePurchaseStore();
  return (
    <>
      <SectionTitle>Subscription</SectionTitle>
      <Card>
        <ListRow icon="sparkles" {...describeSubscription(quota)}>
          {quota.subActive && <Badge tone="success" text="Active" />}
        </ListRow>
      </Card>
      {!quota.subActive && <Button label={subscription.actionLabel} onPress={openPaywall} />}
      <Button
        icon="add"
        variant={canBuyPack(quota) ? 'primary' : 'secondary'}
        label={pack20.actionLabel}
        disabled={!canBuyPack(quota)}
        onPress={openPaywall}
      />
      {!canBuyPack(quota) && (
        <Text variant="caption" isCentered>
          {quota.subActive
            ? 'Available once your monthly searches run out.'
            : 'Packs are for subscribers who run out.'}
        </Text>
      )}
    </>
  );
}
