import {useColorScheme} from 'react-native';
import ColorsContext from '~context/ColorsContext';
import {darkColors, lightColors} from '~theme/colors';

const ColorsProvider = ({children}) => {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
};

export default ColorsProvider;
