import {useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PackageSearch from 'lucide-react-native/icons/package-search';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import IconTile from '~components/Common/IconTile';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import ProductImage from '~components/Product/ProductImage';
import {describeOfferLength} from '~domain/electrical/cableOffers';
import {formatSize} from '~domain/electrical/figures';
import useAnnouncement from '~hooks/useAnnouncement';
import {sizes, spacing} from '~theme/metrics';
import OfferSheet from './OfferSheet';
import OfferSummary from './OfferSummary';

const STATUSES = {
  idle: {icon: ShoppingCart, message: 'Matching cable shows once it is sized'},
  loading: {icon: PackageSearch, message: 'Finding the best price…'},
  offline: {icon: WifiOff, message: 'Needs a connection'},
  empty: {
    icon: PackageSearch,
    message: 'None in the catalogue. Ask your branch',
  },
  error: {icon: CircleAlert, message: "Couldn't load prices"},
};

// The narrowest that the description gets before the button wraps below it.
const MIN_CONTENT_WIDTH = 150;

const useContentStyle = () => [
  styles.content,
  {flexBasis: MIN_CONTENT_WIDTH * useWindowDimensions().fontScale},
];

const Status = ({status, onRetry}) => {
  const {icon, message} = STATUSES[status];
  const contentStyle = useContentStyle();
  useAnnouncement(status === 'error' && message);
  return (
    <>
      <View accessible style={contentStyle}>
        <IconTile icon={icon} />
        <View style={styles.text}>
          <Text variant="rowTitle">Buy this cable</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {status === 'error' && (
        <Button label="Retry" variant="outline" isCompact onPress={onRetry} />
      )}
    </>
  );
};

const Offers = ({offers, params, branchName, onAddToOrder, onAddToList}) => {
  const [isOpen, setIsOpen] = useState(false);
  const pendingActionRef = useRef(null);
  const contentStyle = useContentStyle();
  const [cheapest] = offers;

  // Both actions can present a modal, so they wait for the sheet to close.
  const deferUntilClosed = action => offer => {
    pendingActionRef.current = () => action(offer.lines);
    setIsOpen(false);
  };

  const handleClosed = () => {
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  };

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={contentStyle}>
        <ProductImage
          url={cheapest.lines[0].product.imageUrl}
          size={sizes.touchTarget}
        />
        <View style={styles.text}>
          <Text variant="rowTitle">
            {formatSize(params.sizeMm2)} · {describeOfferLength(cheapest)}
          </Text>
          <OfferSummary
            offer={cheapest}
            params={params}
            branchName={branchName}
            linkLabel={offers.length > 1 ? 'Options' : 'Details'}
          />
        </View>
      </Touchable>
      <Button
        label="Add"
        aria-label="Add to order"
        isCompact
        onPress={() => onAddToOrder(cheapest.lines)}
      />
      <OfferSheet
        isOpen={isOpen}
        offers={offers}
        params={params}
        branchName={branchName}
        onAddToOrder={deferUntilClosed(onAddToOrder)}
        onAddToList={deferUntilClosed(onAddToList)}
        onClose={() => setIsOpen(false)}
        onClosed={handleClosed}
      />
    </>
  );
};

/** Present in every `status`, so that the inputs below stay still. */
const BuyCableCard = ({status, onRetry, ...props}) => (
  <Card role="region" aria-label="Buy this cable" style={styles.card}>
    {status === 'ready' ? (
      <Offers {...props} />
    ) : (
      <Status status={status} onRetry={onRetry} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: 78,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
  },
  // No flexShrink, or Yoga would ignore flexBasis and never wrap the button.
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.gap,
    maxWidth: '100%',
  },
  text: {flex: 1},
});

export default BuyCableCard;
