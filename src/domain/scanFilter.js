import {normalizeBarcode} from './barcodes';

const DEBOUNCE_MS = 2000;
// A misread can have a valid check digit, but rarely repeats.
const REQUIRED_FRAME_COUNT = 3;
// iOS reports no empty frames, so only time shows that a label left the view.
const MAX_FRAME_GAP_MS = 500;

/**
 * Creates the filter that turns camera frames into scans. A code is accepted
 * when consecutive frames agree and the previous scan is 2 s old. It is then
 * held: it is not accepted again until it has been out of view for 2 s.
 * Times are in milliseconds.
 */
const createScanFilter = () => {
  let frameCounts = new Map();
  let lastFrameAt = -Infinity;
  let lastScanAt = -Infinity;
  let heldCode = null;
  let heldAt = -Infinity;
  let pausedAt = Infinity;
  let isRepeatAllowed = false;

  const countFrame = (codes, now) => {
    const previousCounts =
      now - lastFrameAt > MAX_FRAME_GAP_MS ? new Map() : frameCounts;
    frameCounts = new Map(
      codes
        .map(normalizeBarcode)
        .map(code => [code, (previousCounts.get(code) ?? 0) + 1]),
    );
    lastFrameAt = now;
  };

  const isConfirmed = code =>
    frameCounts.get(normalizeBarcode(code)) >= REQUIRED_FRAME_COUNT;

  return {
    /** Returns the code that this frame completes, or null. */
    readFrame: (codes, now) => {
      if (codes.length === 0) {
        return null;
      }
      countFrame(codes, now);

      // The whole frame is skipped, because one label can carry two codes.
      if (frameCounts.has(heldCode) && now - heldAt < DEBOUNCE_MS) {
        heldAt = isRepeatAllowed ? heldAt : now;
        return null;
      }
      const code = codes.find(isConfirmed);
      if (!code || now - lastScanAt < DEBOUNCE_MS) {
        return null;
      }
      heldCode = normalizeBarcode(code);
      heldAt = now;
      lastScanAt = now;
      isRepeatAllowed = false;
      return code;
    },
    /** Stops the hold's clock: the label may not move while frames are ignored. */
    pauseHold: now => {
      pausedAt = now;
    },
    resumeHold: now => {
      if (pausedAt - heldAt < DEBOUNCE_MS) {
        heldAt = now;
      }
    },
    /** Lets the hold expire even if the label stays in view. */
    allowRepeat: () => {
      isRepeatAllowed = true;
    },
  };
};

export default createScanFilter;
