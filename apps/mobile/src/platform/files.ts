import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, TextFile } from './file-types';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** A shared copy must outlive saveTextFile: on Android the receiving app reads it afterwards. */
export function deleteSharedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/** Opens the share sheet, from which the user saves or sends the file. */
export async function saveTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  deleteSharedFiles();
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Resolves to null if the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: Android providers report CSV files under many different MIME types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: asset.size ?? file.size, readText: () => file.text() };
}
