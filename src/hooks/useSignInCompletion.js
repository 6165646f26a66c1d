import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import useAddToOrder from './useAddToOrder';
import useCartRefresh from './useCartRefresh';
import useSession from './useSession';

/**
 * Adds a guest's `pendingLines` once they sign in, and leaves the flow once
 * they are linked: back if `shouldReturn`, else to Account after a first link.
 * Returns true from the moment that the link step is needed.
 */
const useSignInCompletion = ({pendingLines = [], shouldReturn = false}) => {
  const navigation = useNavigation();
  const {user, isLinked} = useSession();
  const addToOrder = useAddToOrder();
  const refreshCart = useCartRefresh();
  const isSignedIn = Boolean(user);

  const [hasLinkStep, setHasLinkStep] = useState(false);
  if (isSignedIn && !isLinked && !hasLinkStep) {
    setHasLinkStep(true);
  }

  const handleSignedIn = useEffectEvent(() => {
    if (pendingLines.length > 0) {
      addToOrder(pendingLines);
    }
  });

  const handleLinked = useEffectEvent(() => {
    // The guest's lines hold list prices. On failure the cart reprices them later.
    refreshCart(pendingLines.map(line => line.product.id)).catch(() => {});
    if (hasLinkStep && !shouldReturn) {
      navigation.popTo('Home', {screen: 'AccountTab'});
    } else {
      navigation.goBack();
    }
  });

  useEffect(() => {
    if (isSignedIn) {
      handleSignedIn();
    }
  }, [isSignedIn]);

  useEffect(() => {
    if (isLinked) {
      handleLinked();
    }
  }, [isLinked]);

  return hasLinkStep && isSignedIn;
};

export default useSignInCompletion;
