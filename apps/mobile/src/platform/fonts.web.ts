import AlfaSlabOne from '@fontsource/alfa-slab-one/files/alfa-slab-one-latin-400-normal.woff2';
import RubikRegular from '@fontsource/rubik/files/rubik-latin-400-normal.woff2';
import RubikSemiBold from '@fontsource/rubik/files/rubik-latin-600-normal.woff2';

// The Latin subsets keep the first visit small. The generic families cover other scripts.
export const FONT_SOURCES = { AlfaSlabOne, RubikRegular, RubikSemiBold };

export const FONT_FAMILIES = {
  slab: 'AlfaSlabOne, serif',
  regular: 'RubikRegular, sans-serif',
  semibold: 'RubikSemiBold, sans-serif',
};
