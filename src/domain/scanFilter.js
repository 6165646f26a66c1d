import {normalizeBarcode} from './barcodes';

const DEBOUNCE_MS = 2000;
// A misread can have a valid check digit, but rarely repeats.
const REQUIRED_FRAME_COUNT = 3;
// iOS reports no empty frames, so only time shows that a label left the view.
const MAX_FRAME_GAP_MS = 500;

/**
 * Creates the filter that turns camera frames into scans. A code is accepted
 * when consecutive frames agree and the previous scan is 2 s old. It is then
 * suppressed: not accepted again until it has been out of view for 2 s.
 * Times are in milliseconds.
 */
const createScanFilter = () => {
  let frameCounts = new Map();
  let lastFrameAt = -Infinity;
  let lastScanAt = -Infinity;
  let suppressedCode = null;
  let suppressedAt = -Infinity;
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
      if (frameCounts.has(suppressedCode) && now - suppressedAt < DEBOUNCE_MS) {
        suppressedAt = isRepeatAllowed ? suppressedAt : now;
        return null;
      }
      const code = codes.find(isConfirmed);
      if (!code || now - lastScanAt < DEBOUNCE_MS) {
        return null;
      }
      suppressedCode = normalizeBarcode(code);
      suppressedAt = now;
      lastScanAt = now;
      isRepeatAllowed = false;
      return code;
    },
    /** Pauses the suppression timer: the label may stay in view while paused. */
    pauseSuppression: now => {
      pausedAt = now;
    },
    resumeSuppression: now => {
      if (pausedAt - suppressedAt < DEBOUNCE_MS) {
        suppressedAt = now;
      }
    },
    /** Lets the suppression expire even if the label stays in view. */
    allowRepeat: () => {
      isRepeatAllowed = true;
    },
  };
};

export default createScanFilter;
