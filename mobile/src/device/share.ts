import Share from 'react-native-share';
import type { ShareFiles } from './share.types';

export const shareFiles: ShareFiles = async files => {
  const [{ uri, type }] = files;
  await Share.open({
    // Fewer Android apps accept a list of files, even a list of one.
    ...(files.length === 1
      ? { url: uri }
      : { urls: files.map(file => file.uri) }),
    type,
    failOnCancel: false,
  });
};
