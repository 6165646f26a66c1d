import {useImperativeHandle, useMemo, useRef} from 'react';
import {ScrollView} from 'react-native';
import FieldRevealContext from '~context/FieldRevealContext';
import useKeyboardDidShow from '~hooks/useKeyboardDidShow';
import {spacing} from '~theme/metrics';

/**
 * A ScrollView that keeps the focused field above the keyboard and scrolls to
 * the first invalid field. Lists take it as `renderScrollComponent`.
 */
const FieldScrollView = ({ref, onLayout, onScroll, ...props}) => {
  const scrollRef = useRef(null);
  const viewport = useRef({offset: 0, height: 0}).current;
  useImperativeHandle(ref, () => scrollRef.current);

  const controller = useMemo(() => {
    let focusedFieldRef = null;
    let isRevealingError = false;

    const scrollToRange = (top, bottom) => {
      if (top < viewport.offset) {
        scrollRef.current?.scrollTo({y: top});
      } else if (bottom > viewport.offset + viewport.height) {
        scrollRef.current?.scrollTo({y: bottom - viewport.height});
      }
    };

    const revealField = fieldRef => {
      const content = scrollRef.current?.getInnerViewRef();
      if (content && viewport.height > 0) {
        fieldRef?.current?.measureLayout(content, (_x, y, _width, height) =>
          scrollToRange(y - spacing.gap, y + height + spacing.gap),
        );
      }
    };

    return {
      revealFocusedField: () => revealField(focusedFieldRef),
      trackFocusedField: fieldRef => {
        focusedFieldRef = fieldRef;
        revealField(fieldRef);
      },
      releaseFocusedField: fieldRef => {
        if (focusedFieldRef === fieldRef) {
          focusedFieldRef = null;
        }
      },
      // Effects run in tree order, so the first call of a commit is the top field.
      revealInvalidField: fieldRef => {
        if (!isRevealingError) {
          isRevealingError = true;
          requestAnimationFrame(() => {
            isRevealingError = false;
            revealField(fieldRef);
          });
        }
      },
    };
  }, [viewport]);

  useKeyboardDidShow(controller.revealFocusedField);

  const handleLayout = event => {
    viewport.height = event.nativeEvent.layout.height;
    controller.revealFocusedField();
    onLayout?.(event);
  };

  const handleScroll = event => {
    viewport.offset = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  };

  return (
    <FieldRevealContext value={controller}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        {...props}
        ref={scrollRef}
        onLayout={handleLayout}
        onScroll={handleScroll}
      />
    </FieldRevealContext>
  );
};

export default FieldScrollView;
