import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {describePeriod} from '~domain/billing';
import describeFileError from '~services/describeFileError';
import {
  downloadStatementPdf,
  fetchLatestStatement,
  PDF_MIME_TYPE,
} from '~services/statementService';
import useAdapters from './useAdapters';
import useApi from './useApi';
import {useScreenQuery} from './useScreenQuery';
import useSession from './useSession';

const QUERY_KEY = ['statement'];

/** The query's data is null before the account's first statement. */
export const useStatement = () => {
  const api = useApi();
  const {isLinked} = useSession();
  return useScreenQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchLatestStatement(api),
    enabled: isLinked,
  });
};

export const useStatementShare = statement => {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {files, share} = useAdapters();

  const {mutate, isPending, error} = useMutation({
    mutationFn: async () => {
      const path = await downloadStatementPdf(api, files, statement);
      if (navigation.isFocused()) {
        const title = `Statement, ${describePeriod(statement)}`;
        await share.shareFile({path, mimeType: PDF_MIME_TYPE, title});
      }
    },
    // The download bypasses the API client, so a refetch detects an ended session.
    onError: () => {
      queryClient.invalidateQueries({queryKey: QUERY_KEY});
    },
  });

  return {
    sharePdf: () => mutate(),
    isSharing: isPending,
    errorMessage: error && describeFileError(error),
  };
};
