import CatalogueScreen from '~screens/catalogue/CatalogueScreen';
import ProductScreen from '~screens/catalogue/ProductScreen';

export const catalogueScreens = {Catalogue: CatalogueScreen};

export const productScreens = {Product: ProductScreen};
