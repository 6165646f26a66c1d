import {StyleSheet, View} from 'react-native';
import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import Sheet from '~components/Common/Sheet';
import Text from '~components/Common/Text';
import ProductImage from '~components/Product/ProductImage';
import {describeLineLength} from '~domain/electrical/cableOffers';
import {spacing} from '~theme/metrics';
import FieldRow from './FieldRow';
import OfferSummary from './OfferSummary';

const OfferLine = ({line}) => (
  <View accessible style={styles.line}>
    <ProductImage url={line.product.imageUrl} size={44} />
    <View style={styles.text}>
      <Text weight="semibold">{describeLineLength(line)}</Text>
      <Text variant="caption">{line.product.name}</Text>
    </View>
  </View>
);

/** Every offer, cheapest first. Remaining props go to the Sheet. */
const OfferSheet = ({
  offers,
  params,
  branchName,
  onAddToOrder,
  onAddToList,
  ...props
}) => (
  <Sheet title="Buy this cable" {...props}>
    <Text variant="caption" color="textSecondary">
      For {params.lengthM} m, cheapest first. Nothing is added for terminations.
    </Text>
    {offers.map((offer, index) => (
      <Card key={offer.lines[0].product.id}>
        {offer.lines.map(line => (
          <OfferLine key={line.product.id} line={line} />
        ))}
        <OfferSummary offer={offer} params={params} branchName={branchName} />
        <FieldRow minColumnWidth={120}>
          <Button
            label="Add to list"
            variant="outline"
            isCompact
            onPress={() => onAddToList(offer)}
          />
          <Button
            label="Add to order"
            variant={index === 0 ? 'accent' : 'primary'}
            isCompact
            onPress={() => onAddToOrder(offer)}
          />
        </FieldRow>
      </Card>
    ))}
  </Sheet>
);

const styles = StyleSheet.create({
  line: {alignItems: 'center', flexDirection: 'row', gap: spacing.gap},
  text: {flex: 1},
});

export default OfferSheet;
