import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, TextFile } from './file-types';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** A browser download leaves no copy in the app's storage. */
export function deleteSharedFiles(): void {}

export async function saveTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
}
