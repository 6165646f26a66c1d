import {StyleSheet} from 'react-native';
import Notice from '~components/Common/Notice';
import Text from '~components/Common/Text';
import {spacing} from '~theme/metrics';
import ScreenHeader from './ScreenHeader';
import ScreenLayout from './ScreenLayout';
import ScrollContent from './ScrollContent';

/** One step of sign-in. `error` shows above `action`, clear of the keyboard. */
const SignInStepLayout = ({title, instructions, error, action, children}) => (
  <ScreenLayout
    header={<ScreenHeader title={title} hasCartButton={false} />}
    footer={
      <>
        {Boolean(error) && <Notice message={error} />}
        {action}
      </>
    }>
    <ScrollContent style={styles.content}>
      <Text color="textSecondary">{instructions}</Text>
      {children}
    </ScrollContent>
  </ScreenLayout>
);

const styles = StyleSheet.create({
  content: {gap: spacing.gutter, paddingTop: spacing.section},
});

export default SignInStepLayout;
