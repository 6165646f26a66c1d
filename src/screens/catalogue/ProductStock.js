import {useState} from 'react';
import ChooseBranchNotice from '~components/Branch/ChooseBranchNotice';
import BranchStockRow from '~components/Catalogue/BranchStockRow';
import RowGroup from '~components/Common/RowGroup';
import UserBranchSheet from '~containers/UserBranchSheet';

/** `stock` is useProduct's, and is empty while the user has no branch. */
const ProductStock = ({stock, isFetching}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {stock.length === 0 ? (
        <ChooseBranchNotice onPress={() => setIsSheetOpen(true)} />
      ) : (
        <RowGroup>
          {stock.map(({branch, qty}) => (
            <BranchStockRow
              key={branch.id}
              branch={branch}
              qty={qty}
              isLoading={qty === undefined && isFetching}
            />
          ))}
        </RowGroup>
      )}
      <UserBranchSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default ProductStock;
