import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { CharacterId } from '@money-quests/rules/curriculum';

export const CHARACTER_NAMES: Record<CharacterId, MessageDescriptor> = {
  nia: msg`Nia`,
  theo: msg`Theo`,
  rosa: msg`Rosa`,
  kofi: msg`Kofi`,
  nana: msg`Nana`,
  pip: msg`Pip`,
  lin: msg`Mr Lin`,
  vic: msg`Vic`,
  samira: msg`Samira`,
  blaze: msg`Blaze`,
};

export function useCharacterName(characterId: CharacterId): string {
  const { t } = useLingui();
  return t(CHARACTER_NAMES[characterId]);
}
