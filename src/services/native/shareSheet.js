import Share from 'react-native-share';

/** Resolves with no outcome: Android reports many completed shares as cancelled. */
export async function shareFile({ uri, mimeType }) {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}
