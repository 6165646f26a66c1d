import Heading from '~components/Common/Heading';
import RowGroup from '~components/Common/RowGroup';
import Text from '~components/Common/Text';
import ValueRow from '~components/Common/ValueRow';

/** The description and specification, as far as `product` has them yet. */
const ProductFacts = ({product}) => {
  const {description, specs = [], barcodes = []} = product;
  const rows = [
    ...specs,
    {key: 'Brand', value: product.brand},
    {key: 'Product code', value: product.code},
    ...barcodes.map(barcode => ({key: 'Barcode', value: barcode})),
    {key: 'Unit', value: product.unit},
  ];
  return (
    <>
      {Boolean(description) && (
        <>
          <Heading>Description</Heading>
          <Text>{description}</Text>
        </>
      )}
      <Heading>Specification</Heading>
      <RowGroup>
        {rows
          .filter(({value}) => value)
          .map(({key, value}, index) => (
            <ValueRow key={index} label={key} value={value} />
          ))}
      </RowGroup>
    </>
  );
};

export default ProductFacts;
