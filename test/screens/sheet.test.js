import {NavigationContext} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, Modal, ScrollView} from 'react-native';
import Sheet from '~components/Common/Sheet';
import TextField from '~components/Common/TextField';
import ModalQueueProvider from '~providers/ModalQueueProvider';

const wrapper = ModalQueueProvider;

const getVisibleTitles = () =>
  screen.queryAllByRole('heading').map(heading => heading.props.children);

const pressScrim = () =>
  fireEvent.press(screen.UNSAFE_getAllByProps({tabIndex: -1})[0]);

const createSheets = firstProps => (
  <>
    {firstProps && <Sheet title="First" {...firstProps} />}
    <Sheet title="Second" isOpen />
  </>
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('two open sheets', () => {
  beforeEach(() => render(createSheets({isOpen: true}), {wrapper}));

  it('presents only the first', () => {
    expect(getVisibleTitles()).toEqual(['First']);
  });

  it('presents the second once the first is dismissed', () => {
    screen.rerender(createSheets({isOpen: false}));
    act(() => screen.UNSAFE_getAllByType(Modal)[0].props.onDismiss());

    expect(getVisibleTitles()).toEqual(['Second']);
  });

  it('presents nothing while an unmounted sheet fades out', () => {
    screen.rerender(createSheets(null));

    expect(getVisibleTitles()).toEqual([]);
  });

  it('presents the second after the first unmounts', () => {
    screen.rerender(createSheets(null));
    act(() => jest.runOnlyPendingTimers());

    expect(getVisibleTitles()).toEqual(['Second']);
  });
});

describe('a sheet', () => {
  it('closes on the back button', () => {
    const onClose = jest.fn();
    render(<Sheet isOpen onClose={onClose} />, {wrapper});
    screen.UNSAFE_getByType(Modal).props.onRequestClose();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes when its screen loses focus', () => {
    const onClose = jest.fn();
    const listeners = {};
    const navigation = {
      addListener: (type, listener) => {
        listeners[type] = listener;
      },
    };
    render(
      <NavigationContext value={navigation}>
        <Sheet isOpen onClose={onClose} />
      </NavigationContext>,
      {wrapper},
    );
    listeners.blur();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes on the scrim', () => {
    const onClose = jest.fn();
    render(<Sheet isOpen onClose={onClose} />, {wrapper});
    pressScrim();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open on the scrim while the keyboard is visible', () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    const onClose = jest.fn();
    render(<Sheet isOpen onClose={onClose} />, {wrapper});
    pressScrim();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('scrolls to the focused field once the keyboard has opened', () => {
    render(
      <Sheet isOpen>
        <TextField label="Notes" />
      </Sheet>,
      {wrapper},
    );
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    const {scrollTo, getInnerViewRef, measureLayout} = scrollView.instance;
    getInnerViewRef.mockReturnValue({});
    measureLayout.mockImplementation((_content, onMeasured) =>
      onMeasured(0, 400, 300, 70),
    );
    fireEvent(screen.getByLabelText('Notes'), 'focus');
    act(() =>
      scrollView.props.onLayout({nativeEvent: {layout: {height: 200}}}),
    );
    scrollTo.mockClear();

    act(() =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: {screenY: 500},
      }),
    );

    // The field's bottom (470) and a 12-point gap, less the height.
    expect(scrollTo).toHaveBeenCalledWith({y: 282});
  });
});
