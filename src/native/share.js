import Share from 'react-native-share';

const openShareSheet = async options => {
  await Share.open({...options, failOnCancel: false});
};

export const share = {
  /**
   * On Android this resolves when the user picks an app, before that app has
   * read the file, so the caller must not delete the file straight away.
   */
  shareFile: ({path, mimeType, title}) =>
    openShareSheet({
      url: `file://${encodeURI(path)}`,
      type: mimeType,
      title,
      subject: title,
    }),

  shareText: ({title, text}) =>
    openShareSheet({message: text, title, subject: title}),
};
