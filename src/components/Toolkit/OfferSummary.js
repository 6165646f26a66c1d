import Text from '~components/Common/Text';
import {isJointNeeded, isOfferInStock} from '~domain/electrical/cableOffers';
import {formatMoney} from '~domain/money';

const describeStock = (offer, branchName) => {
  const isInStock = isOfferInStock(offer);
  if (isInStock === null) {
    return null;
  }
  return `${isInStock ? 'in stock' : 'not enough'} at ${branchName}`;
};

/** The price and stock of an offer, and a warning if it needs a joint. */
const OfferSummary = ({offer, params, branchName}) => (
  <>
    <Text variant="caption" color="textSecondary">
      <Text variant="rowTitle" weight="semibold">
        {formatMoney(offer.total)}
      </Text>{' '}
      {['ex VAT', describeStock(offer, branchName)].filter(Boolean).join(' · ')}
    </Text>
    {isJointNeeded(offer, params) && (
      <Text variant="label" color="warning">
        Not one length: needs a joint
      </Text>
    )}
  </>
);

export default OfferSummary;
