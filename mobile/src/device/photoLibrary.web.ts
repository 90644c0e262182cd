import { download } from './download.web';
import type { SavePhoto } from './photoLibrary.types';

export const savePhoto: SavePhoto = async (uri, name) => {
  download(uri, name);
  return 'saved';
};
