import {useState} from 'react';
import {spacing} from '~theme/metrics';
import useKeyboardDidShow from './useKeyboardDidShow';

const createFieldReveal = () => {
  const listRef = {current: null};
  let containerRef = null;
  let focusedFieldRef = null;
  let scrollOffset = 0;

  const measureBottom = (ref, onMeasured) =>
    ref?.current?.measureInWindow((_x, y, _width, height) =>
      onMeasured(y + height),
    );

  const revealFocusedField = () =>
    measureBottom(containerRef, containerBottom =>
      measureBottom(focusedFieldRef, fieldBottom => {
        const overflow = fieldBottom + spacing.section - containerBottom;
        if (overflow > 0) {
          listRef.current?.scrollToOffset({offset: scrollOffset + overflow});
        }
      }),
    );

  return {
    controller: {
      revealFocusedField,
      trackFocusedField: fieldRef => {
        focusedFieldRef = fieldRef;
        revealFocusedField();
      },
      releaseFocusedField: fieldRef => {
        if (focusedFieldRef === fieldRef) {
          focusedFieldRef = null;
        }
      },
    },
    listProps: {
      ref: listRef,
      // The container shrinks when the keyboard opens.
      onContainerLayout: event => {
        containerRef = event.containerRef;
        revealFocusedField();
      },
      onScrollOffsetChange: offset => {
        scrollOffset = offset;
      },
    },
  };
};

/**
 * Keeps the focused quantity of a DraggableFlatList above the keyboard, since
 * that list cannot take FieldScrollView. `controller` is the value for
 * FieldRevealContext, and `listProps` go to the list.
 */
const useListFieldReveal = () => {
  const [fieldReveal] = useState(createFieldReveal);
  useKeyboardDidShow(fieldReveal.controller.revealFocusedField);
  return fieldReveal;
};

export default useListFieldReveal;
