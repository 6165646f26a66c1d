import {useFocusEffect} from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import {useCallback, useEffect, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import EmptyView from '~components/Common/EmptyView';
import FieldScrollView from '~components/Common/FieldScrollView';
import AccessGate from '~containers/layouts/AccessGate';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {useCartProductIds, useCartSelector} from '~hooks/useCart';
import useCartRefresh from '~hooks/useCartRefresh';
import useCheckout from '~hooks/useCheckout';
import useIsOnline from '~hooks/useIsOnline';
import useToast from '~hooks/useToast';
import {spacing} from '~theme/metrics';
import formatCount from '~utils/formatCount';
import CartFooter from './CartFooter';
import CartForm from './CartForm';
import CartLine from './CartLine';
import CartMenu from './CartMenu';
import ChangeReviewSheet from './ChangeReviewSheet';

// In a longer cart the form comes first, or it would be many screens down.
const MAX_LINES_ABOVE_FORM = 8;

// Small batches keep each render within a few frames.
const LINES_PER_BATCH = 2;

const renderScrollView = props => <FieldScrollView {...props} />;

const CartScreen = ({navigation}) => {
  const productIds = useCartProductIds();
  const isLocked = useCartSelector(cart => cart.pendingRequest !== null);
  const isOnline = useIsOnline();
  const refreshCart = useCartRefresh();
  const {hideToast} = useToast();
  const checkout = useCheckout();
  const [isFormFirst] = useState(productIds.length > MAX_LINES_ABOVE_FORM);
  const hasLines = productIds.length > 0;

  // A toast from the previous screen would cover the form, to offer this screen.
  useEffect(() => hideToast(), [hideToast]);

  useFocusEffect(
    useCallback(() => {
      if (isOnline) {
        // Best effort: the server checks the prices again on Submit.
        refreshCart().catch(() => {});
      }
    }, [isOnline, refreshCart]),
  );

  const form = (
    <CartForm
      errors={checkout.fieldErrors}
      setErrors={checkout.setFieldErrors}
      isLocked={isLocked}
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Current order"
          subtitle={hasLines && formatCount(productIds.length, 'line')}
          hasCartButton={false}
          actions={hasLines && !isLocked && <CartMenu />}
        />
      }
      footer={
        hasLines && <CartFooter checkout={checkout} isLocked={isLocked} />
      }>
      <AccessGate purpose="order" requiresAccount={false}>
        {hasLines ? (
          <FlatList
            data={productIds}
            keyExtractor={productId => productId}
            renderItem={({item, index}) => (
              <CartLine
                productId={item}
                isFirst={index === 0}
                isLast={index === productIds.length - 1}
                isLocked={isLocked}
              />
            )}
            renderScrollComponent={renderScrollView}
            initialNumToRender={
              isFormFirst ? LINES_PER_BATCH : MAX_LINES_ABOVE_FORM
            }
            maxToRenderPerBatch={LINES_PER_BATCH}
            windowSize={7}
            // Android drops the focus of a clipped TextInput.
            removeClippedSubviews={false}
            contentContainerStyle={styles.content}
            ListHeaderComponent={isFormFirst ? form : null}
            ListHeaderComponentStyle={styles.formAbove}
            ListFooterComponent={isFormFirst ? null : form}
            ListFooterComponentStyle={styles.formBelow}
          />
        ) : (
          <EmptyView
            icon={ShoppingCart}
            title="Nothing in your order yet"
            message="Add products from the catalogue, a scan or one of your lists."
            action={{
              label: 'Browse the catalogue',
              onPress: () => navigation.popTo('Home', {screen: 'CatalogueTab'}),
            }}
          />
        )}
      </AccessGate>
      <ChangeReviewSheet
        isOpen={checkout.isReviewing}
        onConfirm={checkout.confirmChanges}
        onClose={checkout.closeReview}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: {padding: spacing.gutter},
  formAbove: {marginBottom: spacing.gutter},
  formBelow: {marginTop: spacing.gap},
});

export default CartScreen;
