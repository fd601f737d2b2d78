import { Asset } from 'expo-asset';
import { FONT_SOURCES } from './fonts';

/** Adds the app's fonts to an HTML document. A font whose URL is unavailable uses its fallback. */
export async function addFontFaces(
  html: string,
  getFontUrl: (asset: Asset) => string | Promise<string>,
): Promise<string> {
  const results = await Promise.allSettled(
    Object.entries(FONT_SOURCES).map(async ([family, source]) => {
      const url = await getFontUrl(Asset.fromModule(source));
      return `@font-face { font-family: ${family}; font-display: swap; src: url("${url}"); }`;
    }),
  );
  const rules = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  return html.replace('</head>', `<style>${rules.join('')}</style></head>`);
}
