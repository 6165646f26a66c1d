import PackageX from 'lucide-react-native/icons/package-x';
import {StyleSheet, View} from 'react-native';
import ProductFacts from '~components/Catalogue/ProductFacts';
import ProductGallery from '~components/Catalogue/ProductGallery';
import ProductHeadline from '~components/Catalogue/ProductHeadline';
import Card from '~components/Common/Card';
import Notice from '~components/Common/Notice';
import {SkeletonBlock} from '~components/Common/Skeleton';
import QueryBoundary from '~containers/layouts/QueryBoundary';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import useProduct from '~hooks/useProduct';
import useSession from '~hooks/useSession';
import {spacing} from '~theme/metrics';
import ProductActions from './ProductActions';
import ProductStock from './ProductStock';

const ProductSkeleton = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading"
    style={styles.skeleton}>
    <Card>
      <SkeletonBlock height={190} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock width="85%" height={22} />
      <SkeletonBlock width="30%" height={30} />
    </Card>
    <Card>
      <SkeletonBlock height={110} />
    </Card>
  </View>
);

const ProductScreen = ({route}) => {
  const {isLinked} = useSession();
  const {query, stock} = useProduct(route.params.productId);
  const product = query.data;

  return (
    <ScreenLayout
      header={<ScreenHeader title={product?.categoryName ?? 'Product'} />}
      footer={
        product?.active && <ProductActions key={product.id} product={product} />
      }>
      <QueryBoundary query={query} skeleton={<ProductSkeleton />}>
        {() => (
          <ScrollContent query={query}>
            <ProductGallery urls={product.images ?? [product.imageUrl]} />
            <ProductHeadline product={product} isLinked={isLinked} />
            {product.active ? (
              <ProductStock stock={stock} isFetching={query.isFetching} />
            ) : (
              <Notice
                icon={PackageX}
                message="No longer sold. Ask your branch for an alternative."
              />
            )}
            <ProductFacts product={product} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  skeleton: {gap: spacing.gap, padding: spacing.gutter},
});

export default ProductScreen;
