/* global btoa */
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import createIdleTimer from '~utils/createIdleTimer';

/** Replaces path separators and URL delimiters in `fileName`. */
const getCachePath = fileName =>
  `${RNFS.CachesDirectoryPath}/${fileName.replace(/[/\\:?#%]/g, '-')}`;

/** Header names arrive in the case that the server or proxy sent. */
const getContentType = (headers = {}) =>
  Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  )?.[1] ?? null;

// The library's own encoder is JavaScript, and blocks for seconds on a catalogue.
const encodeUtf8AsBase64 = text => btoa(unescape(encodeURIComponent(text)));

const writeTextFile = async ({fileName, text}) => {
  const path = getCachePath(fileName);
  await RNFS.writeFile(path, encodeUtf8AsBase64(text), 'base64');
  return path;
};

const deleteFile = async path => {
  // unlink rejects when the file does not exist.
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
};

/**
 * Saves the response body, whatever its status. Rejects on a network failure,
 * or after `timeoutMs` without data.
 */
const downloadFile = async ({url, headers, fileName, timeoutMs}) => {
  const path = getCachePath(fileName);
  const task = BlobUtil.config({path}).fetch('GET', url, headers);

  // The library's timeout option does not cover reading a file on Android.
  const idleTimer = createIdleTimer(timeoutMs, () => task.cancel());
  task.progress(idleTimer.restart);

  try {
    const info = (await task).info();
    return {
      path,
      status: info.status,
      contentType: getContentType(info.headers),
    };
  } catch (error) {
    await deleteFile(path);
    throw error;
  } finally {
    idleTimer.stop();
  }
};

export const files = {writeTextFile, downloadFile, deleteFile};
