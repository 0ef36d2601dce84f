import { CachesDirectoryPath, DocumentDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs';

export const documentPath = (name: string): string => `${DocumentDirectoryPath}/${name}`;

export const cachePath = (name: string): string => `${CachesDirectoryPath}/${name}`;

/** Where the picker and the manipulator keep their copies. */
export const PHOTO_CACHES = ['ImagePicker', 'ImageManipulator'];

// react-native-fs takes plain paths and does not percent-decode; Expo's modules deal in URIs.
export const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOf = (path: string): string => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Removes a file, or a folder with all that is in it. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
