import {useEffect, useEffectEvent, useRef} from 'react';

// Leaves part of the previous chip in view, which shows that the bar scrolls.
const LEADING_SPACE = 64;

/**
 * Scrolls a ChipBar to the chip of `selectedId`. Pass `barRef` to the bar, and
 * report each chip's layout with `trackChip(id, layout)`.
 */
const useChipReveal = selectedId => {
  const barRef = useRef(null);
  const layoutsRef = useRef(new Map());

  const revealChip = () => {
    const layout = layoutsRef.current.get(selectedId);
    const x = layout ? layout.x - LEADING_SPACE : 0;
    barRef.current?.scrollTo({x: Math.max(x, 0)});
  };

  const handleSelection = useEffectEvent(revealChip);
  useEffect(() => handleSelection(), [selectedId]);

  const trackChip = (id, layout) => {
    layoutsRef.current.set(id, layout);
    if (id === selectedId) {
      revealChip();
    }
  };

  return {barRef, trackChip};
};

export default useChipReveal;
