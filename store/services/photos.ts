import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

/** Adds a stored PNG to the photo library. It asks only to add: Expo Go on Android throws if any right to read is named. */
export async function savePicture(path: string, _name: string): Promise<'saved' | 'denied'> {
  if (!(await requestPermissionsAsync(true, [])).granted) return 'denied';
  await Asset.create(await uriOf(path));
  return 'saved';
}

export async function sharePicture(path: string, name: string): Promise<void> {
  await shareAsync(await uriOf(path), { mimeType: 'image/png', UTI: 'public.png', dialogTitle: name });
}

async function uriOf(path: string): Promise<string> {
  const uri = await files.uri(path);
  if (!uri) throw new Error(`There is no file at ${path}`);
  return uri;
}
