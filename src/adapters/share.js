import Share from 'react-native-share';

export const share = {
  /** Opens the system share sheet. Returns false if the user cancelled. */
  async shareFile({ uri, mimeType, title }) {
    const { success } = await Share.open({
      url: uri,
      type: mimeType,
      title,
      subject: title,
      failOnCancel: false,
    });
    return success;
  },
};
