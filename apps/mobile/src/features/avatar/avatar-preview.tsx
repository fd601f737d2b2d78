import { useLingui } from '@lingui/react/macro';
import type { Avatar } from '@money-quests/rules/avatars';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear } from '@/ui/appear';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import { AvatarImage } from './avatar-image';
import { AVATAR_PARTS, getOptionLabel } from './avatar-options';

interface AvatarPreviewProps {
  avatar: Avatar;
  nickname: string | null;
  onShuffle: () => void;
}

export function AvatarPreview({ avatar, nickname, onShuffle }: AvatarPreviewProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const optionNames = AVATAR_PARTS.map((part) => t(getOptionLabel(avatar[part]))).join(', ');
  const description = t`Preview: ${optionNames}`;
  useAnnouncement(description);
  return (
    <Sign gap="md" align="center" justify="center" style={!isWide && styles.row}>
      <View accessible role="img" aria-label={description}>
        <Appear key={description} effect="pop">
          <AvatarImage avatar={avatar} size={isWide ? 380 : 132} />
        </Appear>
      </View>
      <Column style={styles.details}>
        <Text variant={isWide ? 'title' : 'bodyStrong'} align="center">
          {nickname}
        </Text>
        <Button variant="secondary" icon={Shuffle} label={t`Shuffle`} onPress={onShuffle} />
      </Column>
    </Sign>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  details: { flexGrow: 1, maxWidth: '100%' },
});
