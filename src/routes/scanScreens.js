import ScanScreen from '~screens/scan/ScanScreen';
import ScanToListScreen from '~screens/scan/ScanToListScreen';

export const scanScreens = {Scan: ScanScreen};

export const scanRootScreens = {ScanToList: ScanToListScreen};
