import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { addFontFaces } from './print-fonts';

/** In points. iOS takes the margins from this option, and Android from the `@page` rule. */
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** The web view that renders a print job cannot read local files. */
async function readAsDataUrl(asset: Asset): Promise<string> {
  const { localUri, uri } = await asset.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

/** Opens the system's print dialog, which can also save a PDF. `html` is a complete document. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html: await addFontFaces(html, readAsDataUrl), margins: PAGE_MARGINS });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}
