import createScanFilter from '~domain/scanFilter';

const FRAME_INTERVAL_MS = 100;
const SOCKET = '5012345678900';
const TAPE = '050000463916';

/** Returns a camera that feeds a filter, and records the accepted `scans`. */
const createCamera = () => {
  const filter = createScanFilter();
  const scans = [];
  let now = 0;

  const showFrames = (codes, frameCount) => {
    for (let index = 0; index < frameCount; index += 1) {
      now += FRAME_INTERVAL_MS;
      scans.push(...[filter.readFrame(codes, now)].filter(Boolean));
    }
  };
  return {
    scans,
    showFrames,
    allowRepeat: filter.allowRepeat,
    pauseScanning: milliseconds => {
      filter.pauseSuppression(now);
      now += milliseconds;
      filter.resumeSuppression(now);
    },
    skipTime: milliseconds => {
      now += milliseconds;
    },
  };
};

describe('frame agreement', () => {
  it('accepts a code that three consecutive frames agree on', () => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 3);
    expect(camera.scans).toEqual([SOCKET]);
  });

  it('accepts nothing while a misread interrupts the frames', () => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 2);
    camera.showFrames([TAPE], 1);
    camera.showFrames([SOCKET], 2);
    expect(camera.scans).toEqual([]);
  });

  it('does not count frames that are a second apart as consecutive', () => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 2);
    camera.skipTime(1000);
    camera.showFrames([SOCKET], 2);
    expect(camera.scans).toEqual([]);
  });

  it("ignores Android's empty frames, which iOS does not report", () => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 2);
    camera.showFrames([], 1);
    camera.showFrames([SOCKET], 1);
    expect(camera.scans).toEqual([SOCKET]);
  });

  it('treats the 12-digit and 13-digit forms as one code', () => {
    const camera = createCamera();
    camera.showFrames([TAPE], 2);
    camera.showFrames([`0${TAPE}`], 1);
    expect(camera.scans).toHaveLength(1);
  });
});

describe('debounce', () => {
  it.each([
    [19, [SOCKET]],
    [20, [SOCKET, TAPE]],
  ])('%i frames of 100 ms after a scan, has accepted %j', (count, expected) => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 3);
    camera.showFrames([TAPE], count);
    expect(camera.scans).toEqual(expected);
  });
});

describe('a label that stays in view', () => {
  it('is accepted once in a minute', () => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 600);
    expect(camera.scans).toEqual([SOCKET]);
  });

  it('is not accepted again after the focus is lost for 1.5 s', () => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 30);
    camera.skipTime(1500);
    camera.showFrames([SOCKET], 30);
    expect(camera.scans).toEqual([SOCKET]);
  });

  it('is accepted again after 2 s out of view', () => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 3);
    camera.showFrames([], 20);
    camera.showFrames([SOCKET], 3);
    expect(camera.scans).toEqual([SOCKET, SOCKET]);
  });

  it('is accepted once when it carries two codes', () => {
    const camera = createCamera();
    camera.showFrames([SOCKET, 'SK2G-DP'], 100);
    expect(camera.scans).toEqual([SOCKET]);
  });

  it('stays suppressed across a pause', () => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 3);
    camera.pauseScanning(60000);
    camera.showFrames([SOCKET], 100);
    expect(camera.scans).toEqual([SOCKET]);
  });

  it('is not suppressed again by a pause after it left the view', () => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 3);
    camera.showFrames([], 20);
    camera.pauseScanning(60000);
    camera.showFrames([SOCKET], 3);
    expect(camera.scans).toEqual([SOCKET, SOCKET]);
  });

  it('is accepted once more when a repeat is allowed', () => {
    const camera = createCamera();
    camera.showFrames([SOCKET], 3);
    camera.allowRepeat();
    camera.showFrames([SOCKET], 100);
    expect(camera.scans).toEqual([SOCKET, SOCKET]);
  });
});
