import { AlfaSlabOne_400Regular } from '@expo-google-fonts/alfa-slab-one/400Regular';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';

export const FONT_SOURCES = {
  AlfaSlabOne: AlfaSlabOne_400Regular,
  RubikRegular: Rubik_400Regular,
  RubikSemiBold: Rubik_600SemiBold,
};

export const FONT_FAMILIES = {
  slab: 'AlfaSlabOne',
  regular: 'RubikRegular',
  semibold: 'RubikSemiBold',
};
