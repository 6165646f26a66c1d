import Text from '~components/Common/Text';
import {isJointNeeded, isOfferInStock} from '~domain/electrical/cableOffers';
import {formatMoney} from '~domain/money';

/**
 * The price and stock of an offer, and a warning if it needs a joint.
 * `linkLabel` follows the price where the summary can be tapped.
 */
const OfferSummary = ({offer, params, branchName, linkLabel}) => {
  const isInStock = isOfferInStock(offer);
  return (
    <>
      <Text variant="caption" color="textSecondary">
        <Text variant="label" weight="semibold">
          {formatMoney(offer.total)}
        </Text>
        {linkLabel ? ' ex VAT · ' : ' ex VAT'}
        {linkLabel && (
          <Text variant="label" color="info">
            {linkLabel}
          </Text>
        )}
      </Text>
      {isInStock !== null && (
        <Text variant="caption" color={isInStock ? 'success' : 'warning'}>
          {isInStock ? 'In stock' : 'Not enough'} at {branchName}
        </Text>
      )}
      {isJointNeeded(offer, params) && (
        <Text variant="label" color="warning">
          Not one length: needs a joint
        </Text>
      )}
    </>
  );
};

export default OfferSummary;
