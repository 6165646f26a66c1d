import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import AdaptersContext from '~context/AdaptersContext';
import ColorsProvider from '~providers/ColorsProvider';
import DialogProvider from '~providers/DialogProvider';
import ErrorBoundary from '~providers/ErrorBoundary';
import ModalQueueProvider from '~providers/ModalQueueProvider';
import SessionProvider from '~providers/SessionProvider';
import ToastProvider from '~providers/ToastProvider';
import RootStack from '~routes/RootStack';

/** `adapters` are the platform services; docs/architecture.md lists them. */
const App = ({adapters}) => (
  <GestureHandlerRootView style={styles.root}>
    <StatusBar barStyle="light-content" />
    <SafeAreaProvider>
      <AdaptersContext value={adapters}>
        <ColorsProvider>
          <SessionProvider>
            <ErrorBoundary>
              <ModalQueueProvider>
                <DialogProvider>
                  <ToastProvider>
                    <RootStack />
                  </ToastProvider>
                </DialogProvider>
              </ModalQueueProvider>
            </ErrorBoundary>
          </SessionProvider>
        </ColorsProvider>
      </AdaptersContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: {flex: 1},
});

export default App;
