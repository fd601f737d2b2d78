import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { CharacterId } from '@money-quests/rules/curriculum';

const CHARACTER_NAMES: Record<CharacterId, MessageDescriptor> = {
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

export function getCharacterName(characterId: CharacterId): string {
  return t(CHARACTER_NAMES[characterId]);
}
