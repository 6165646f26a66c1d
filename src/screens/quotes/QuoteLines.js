import {useNavigation} from '@react-navigation/native';
import PricedLines from '~components/Order/PricedLines';

const QuoteLines = ({quote}) => {
  const navigation = useNavigation();
  return (
    <PricedLines
      lines={quote.lines}
      totals={[{label: 'Total, ex VAT', amount: quote.total}]}
      onOpenProduct={productId => navigation.navigate('Product', {productId})}
    />
  );
};

export default QuoteLines;
