import { addFontFaces } from './print-fonts';

const FRAME_ID = 'print-frame';

/** A `srcdoc` frame needs no request, so it loads offline and under `default-src 'none'`. */
function loadHiddenFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  // Without `allow-scripts`, nothing in the document can run. `print` requires `allow-modals`.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}

/** expo-print's browser build ignores `html` and prints the current page. */
export async function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = await loadHiddenFrame(await addFontFaces(html, (asset) => asset.uri));
  const frameWindow = frame.contentWindow;
  if (frameWindow === null) throw new Error('the print frame was detached before printing');
  await Promise.allSettled(Array.from(frameWindow.document.fonts, (font) => font.load()));
  // The document can hold a recovery code, so it must not outlive the dialog. The removal is
  // deferred because `afterprint` fires while `print` is still running.
  frameWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frameWindow.print();
}
