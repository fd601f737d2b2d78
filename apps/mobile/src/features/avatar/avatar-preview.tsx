import { useLingui } from '@lingui/react/macro';
import type { Avatar } from '@money-quests/rules/avatars';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear } from '@/ui/appear';
import { Button } from '@/ui/button';
import { useFontScale } from '@/ui/font-scale';
import { Column } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import { AvatarImage } from './avatar-image';
import { AVATAR_PARTS, getOptionLabel, PART_LABELS, type AvatarPart } from './avatar-options';

/** At a font scale of 1. Larger text moves the details under the avatar. */
const MIN_DETAILS_WIDTH = 116;

interface AvatarPreviewProps {
  avatar: Avatar;
  /** The part whose selected option is named under the heading. */
  part: AvatarPart;
  onShuffle: () => void;
}

export function AvatarPreview({ avatar, part, onShuffle }: AvatarPreviewProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const fontScale = useFontScale();
  const optionNames = AVATAR_PARTS.map((part) => t(getOptionLabel(avatar[part]))).join(', ');
  const description = t`Preview: ${optionNames}`;
  const partName = t(PART_LABELS[part]);
  const optionName = t(getOptionLabel(avatar[part]));
  useAnnouncement(description);
  return (
    <Sign gap="md" align="center" justify="center" style={!isWide && styles.row}>
      <View accessible role="img" aria-label={description}>
        <Appear key={description} effect="pop">
          <AvatarImage avatar={avatar} size={isWide ? 380 : 124} />
        </Appear>
      </View>
      <Column style={!isWide && { flex: 1, minWidth: MIN_DETAILS_WIDTH * fontScale }}>
        <View>
          <Text variant={isWide ? 'title' : 'heading'} align="center">
            {t`Pick your look`}
          </Text>
          <Text variant="small" align="center">
            {t`${partName}: ${optionName}`}
          </Text>
        </View>
        <Button variant="secondary" icon={Shuffle} label={t`Shuffle`} onPress={onShuffle} />
      </Column>
    </Sign>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
