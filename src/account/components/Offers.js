import { StyleSheet } from 'react-native';
import { usePurchaseStore } from '../../appContext';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import ListRow from '../../ui/ListRow';
import Notice from '../../ui/Notice';
import Row from '../../ui/Row';
import SkeletonRows from '../../ui/SkeletonRows';
import Text from '../../ui/Text';
import { colors, tones } from '../../ui/theme';
import { PRODUCTS } from '../products';

/** The product of `kind` with its price and terms, or the reason why it is not on offer. */
export default function Offers({ kind }) {
  const { productStatus, pricesByKind, loadProducts } = usePurchaseStore();
  const { name, priceSuffix, benefits, terms } = PRODUCTS[kind];

  if (productStatus === 'loading') return <SkeletonRows label="Loading prices" />;
  if (productStatus === 'failed') {
    return (
      <Notice
        message="Can't load prices from the store."
        actionLabel="Retry"
        onAction={loadProducts}
      />
    );
  }
  if (!pricesByKind[kind]) {
    return (
      <Notice
        tone="neutral"
        icon="bag-remove-outline"
        message="Purchases aren't available in this version of Nearfoot. Your History stays readable."
      />
    );
  }
  return (
    <>
      <Card isSelected style={styles.offer}>
        <Row canWrap isSpread>
          <Text variant="heading">{name}</Text>
          <Text variant="heading">
            {pricesByKind[kind]}
            <Text variant="caption">{priceSuffix}</Text>
          </Text>
        </Row>
        {benefits.map((benefit) => (
          <Row key={benefit} gap={8}>
            <Icon name="checkmark-circle" color={tones.success.text} />
            <Text color={colors.text}>{benefit}</Text>
          </Row>
        ))}
        <Text variant="caption">{terms}</Text>
      </Card>
      {kind === 'subscription' && (
        <Card>
          <ListRow
            icon="lock-closed-outline"
            tone="neutral"
            title={PRODUCTS.pack20.name}
            subtitle="For subscribers who run out. Never expires."
          >
            <Text variant="label">{pricesByKind.pack20}</Text>
          </ListRow>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 8, paddingVertical: 14 },
});
