import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import {files} from '~native/files';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
}));

const TIMEOUT_MS = 15000;

/** Starts a download, and returns its result with controls for the transfer. */
const startDownload = (options = {}) => {
  const transfer = {};
  const task = new Promise((resolve, reject) => {
    transfer.respond = info => resolve({info: () => info});
    transfer.fail = reject;
  });
  task.cancel = () => transfer.fail(new Error('canceled'));
  task.progress = listener => {
    transfer.reportProgress = listener;
  };
  transfer.fetch = jest.fn(() => task);
  BlobUtil.config.mockReturnValue({fetch: transfer.fetch});

  transfer.result = files.downloadFile({
    url: 'https://api.example/statement',
    fileName: 'statement.pdf',
    timeoutMs: TIMEOUT_MS,
    ...options,
  });
  return transfer;
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  RNFS.exists.mockResolvedValue(true);
});

afterEach(() => jest.useRealTimers());

describe('writeTextFile', () => {
  it('writes UTF-8 to the cache directory', async () => {
    const text = '\uFEFF2.5 mm², 100% 🔌';
    await files.writeTextFile({fileName: 'list.csv', text});

    expect(RNFS.writeFile).toHaveBeenCalledWith(
      '/cache/list.csv',
      Buffer.from(text, 'utf8').toString('base64'),
      'base64',
    );
  });

  it('replaces the path separators in a file name', async () => {
    const path = await files.writeTextFile({fileName: '1/2 #4.csv', text: ''});

    expect(path).toBe('/cache/1-2 -4.csv');
  });
});

describe('deleteFile', () => {
  it('does not unlink a file that does not exist', async () => {
    RNFS.exists.mockResolvedValue(false);

    await files.deleteFile('/cache/list.csv');

    expect(RNFS.unlink).not.toHaveBeenCalled();
  });
});

describe('downloadFile', () => {
  it('sends the request headers', () => {
    const {fetch} = startDownload({headers: {Authorization: 'Bearer abc'}});

    expect(fetch).toHaveBeenCalledWith('GET', 'https://api.example/statement', {
      Authorization: 'Bearer abc',
    });
  });

  it.each(['Content-Type', 'content-type'])(
    'returns the path, the status and the %s header',
    async headerName => {
      const {respond, result} = startDownload();

      respond({status: 200, headers: {[headerName]: 'application/pdf'}});

      expect(await result).toEqual({
        path: '/cache/statement.pdf',
        status: 200,
        contentType: 'application/pdf',
      });
    },
  );

  it('resolves with the status of an error response', async () => {
    const {respond, result} = startDownload();

    respond({status: 401});

    expect(await result).toMatchObject({status: 401, contentType: null});
  });

  it('rejects and deletes the partial file when the connection drops', async () => {
    const {fail, result} = startDownload();

    fail(new Error('Download interrupted.'));

    await expect(result).rejects.toThrow('Download interrupted.');
    expect(RNFS.unlink).toHaveBeenCalledWith('/cache/statement.pdf');
  });

  it('rejects after timeoutMs without data', async () => {
    const {result} = startDownload();

    jest.advanceTimersByTime(TIMEOUT_MS);

    await expect(result).rejects.toThrow('canceled');
  });

  it('continues past timeoutMs while data arrives', async () => {
    const {reportProgress, respond, result} = startDownload();

    jest.advanceTimersByTime(TIMEOUT_MS - 1);
    reportProgress(0, -1);
    jest.advanceTimersByTime(TIMEOUT_MS - 1);
    respond({status: 200});

    expect(await result).toMatchObject({status: 200});
  });
});
