const DEFAULT_STATE = {
  token: null,
  isOnline: true,
  // granted, undetermined or denied
  cameraPermission: 'undetermined',
  isCameraBusy: false,
  // granted, undetermined, denied, unavailable or timeout
  locationPermission: 'undetermined',
  // The simulated answer to a permission prompt.
  promptAnswer: 'granted',
  position: {lat: 53.8008, lng: -1.5491},
  // The barcode in front of the camera, or null.
  visibleCode: null,
  // The text size that layouts are told about after the next resize.
  fontScale: 1,
};

/** Creates the state of a simulated phone, which its stand-in adapters read. */
const createDevice = initialState => {
  const listeners = new Set();
  let state = {...DEFAULT_STATE, ...initialState, visibleCode: null};

  return {
    /** `{title, text}` and `{title, mimeType, fileName, content}`, oldest first. */
    shares: [],
    getState: () => state,
    setState: changes => {
      state = {...state, ...changes};
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

export default createDevice;
