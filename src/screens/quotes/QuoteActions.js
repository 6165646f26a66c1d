import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Button from '~components/Common/Button';
import useIsOnline from '~hooks/useIsOnline';
import {useQuoteDecline} from '~hooks/useQuotes';
import {spacing} from '~theme/metrics';

const QuoteActions = ({quote}) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {confirmDecline, isDeclining} = useQuoteDecline(quote);
  const isOpen = quote.status === 'open';

  const openAcceptance = () =>
    navigation.navigate('AcceptQuote', {
      quoteId: quote.id,
      viewedTotal: quote.total,
    });

  return (
    <View style={styles.row}>
      {isOpen && (
        <Button
          label="Decline"
          variant="outline"
          disabled={!isOnline}
          isBusy={isDeclining}
          onPress={confirmDecline}
          style={styles.decline}
        />
      )}
      <Button
        label="Accept"
        disabled={!isOpen || !isOnline || isDeclining}
        onPress={openAcceptance}
        style={styles.accept}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  decline: {flexGrow: 1},
  accept: {flexGrow: 3},
});

export default QuoteActions;
