import { i18n } from '@lingui/core';
import { ENAMELS, LIGHT_COLORS, PAINT, type EnamelName } from '@/ui/tokens';
import { html, type Markup } from '../html';

// The font families are the keys of FONT_SOURCES, which platform/print declares.
const BASE_STYLES = html`<style>
  @page {
    margin: 14mm;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    text-rendering: geometricPrecision;
    margin: 0;
    color: var(--ink);
    font:
      10pt/1.4 RubikRegular,
      Helvetica,
      Arial,
      sans-serif;
  }
  h1,
  h2,
  .slab {
    font-family: AlfaSlabOne, Rockwell, Georgia, serif;
    font-weight: 400;
    overflow-wrap: anywhere;
  }
  h3,
  th,
  strong {
    font-family: RubikSemiBold, Helvetica, Arial, sans-serif;
    font-weight: 600;
    font-synthesis: none;
  }
  h1 {
    margin: 0;
    color: var(--enamel);
    font-size: 22pt;
    line-height: 1.2;
  }
  h2 {
    margin: 14pt 0 4pt;
    color: var(--enamel);
    font-size: 14pt;
    break-after: avoid;
  }
  h3 {
    margin: 9pt 0 3pt;
    font-size: 11pt;
    break-after: avoid;
  }
  p,
  li {
    margin: 0 0 4pt;
  }
  ol,
  ul {
    margin: 0;
    padding-left: 16pt;
  }
  li,
  tr {
    break-inside: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 2pt 3pt;
    border-bottom: 0.5pt solid var(--rule);
    text-align: center;
  }
  th:first-child {
    text-align: left;
  }
  thead th {
    border-bottom: 1.5pt solid var(--enamel);
    vertical-align: bottom;
  }
  .sign {
    padding: 12pt 16pt;
    border: 3pt solid var(--enamel);
    border-radius: 8pt;
    outline: 1pt solid var(--gold);
    outline-offset: -6pt;
  }
  .note {
    color: var(--muted);
    font-size: 9pt;
  }
</style>`;

interface DocumentOptions {
  title: string;
  enamel?: EnamelName;
  /** A `style` element with the document's own rules. */
  styles: Markup;
  body: Markup;
}

/** Returns a complete HTML document that fits both A4 and Letter paper in portrait. */
export function createDocumentHtml({
  title,
  enamel = 'teal',
  styles,
  body,
}: DocumentOptions): string {
  const colorVariables = [
    `--enamel: ${ENAMELS[enamel].base}`,
    `--ink: ${PAINT.ink}`,
    `--gold: ${PAINT.goldShade}`,
    `--rule: ${PAINT.stone}`,
    `--muted: ${LIGHT_COLORS.textMuted}`,
    `--low: ${ENAMELS.red.base}`,
    `--medium: ${LIGHT_COLORS.warningSurface}`,
    `--high: ${LIGHT_COLORS.positiveSurface}`,
  ].join(';');
  return html`<!doctype html>
    <html lang="${i18n.locale}" style="${colorVariables}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${BASE_STYLES} ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
