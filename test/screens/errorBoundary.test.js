import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import AdaptersContext from '~context/AdaptersContext';
import ErrorBoundary from '~providers/ErrorBoundary';
import createCrashReporter from '../support/crashReporter';

const renderError = new Error('Render failed');
let shouldThrow;

const Content = () => {
  if (shouldThrow) {
    throw renderError;
  }
  return <Text>Toolkit</Text>;
};

const renderCrash = () => {
  const adapters = {
    crashReporter: createCrashReporter(),
    splash: {hideSplash: jest.fn()},
  };
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <AdaptersContext value={adapters}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </AdaptersContext>,
  );
  return adapters;
};

describe('ErrorBoundary', () => {
  it('reports the error', () => {
    const {crashReporter} = renderCrash();

    expect(crashReporter.recordError).toHaveBeenCalledWith(renderError);
  });

  it('renders its children again on restart', () => {
    renderCrash();
    shouldThrow = false;
    fireEvent.press(screen.getByRole('button', {name: 'Back to the start'}));

    expect(screen.getByText('Toolkit')).toBeOnTheScreen();
  });
});
