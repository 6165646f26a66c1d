import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {ensureByteOrderMark} from '~domain/csv';
import describeFileError from '~services/describeFileError';
import {fetchExport} from '~services/exportService';
import useAdapters from './useAdapters';
import useApi from './useApi';

/**
 * Downloads an export, writes it to a file and opens the share sheet. `result`
 * is then `{rowCount}`; with a rowCount of 0 no file was written.
 */
const useExportDownload = () => {
  const api = useApi();
  const {files, share} = useAdapters();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const generateFile = async request => {
    const {fileName, needsByteOrderMark} = request;
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    setReceivedBytes(0);

    const csv = await fetchExport(api, request, {
      abortController,
      onProgress: setReceivedBytes,
    });
    if (!csv) {
      return {rowCount: 0};
    }
    const text = needsByteOrderMark ? ensureByteOrderMark(csv.text) : csv.text;
    const path = await files.writeTextFile({fileName, text});
    if (!abortController.signal.aborted) {
      await share.shareFile({path, mimeType: 'text/csv', title: fileName});
    }
    return {rowCount: csv.rowCount};
  };

  const mutation = useMutation({mutationFn: generateFile});

  return {
    receivedBytes,
    isGenerating: mutation.isPending,
    result: mutation.data,
    errorMessage: mutation.error && describeFileError(mutation.error),
    startExport: mutation.mutate,
    /** Cancels an export in progress, and clears the last outcome. */
    resetExport: () => {
      mutation.reset();
      abortControllerRef.current?.abort();
    },
  };
};

export default useExportDownload;
