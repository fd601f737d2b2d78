import { useLingui } from '@lingui/react/macro';
import type { Avatar } from '@money-quests/rules/avatars';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration } from '@/ui/drawing/illustration';
import { Icon } from '@/ui/icon';
import { OptionCard } from '@/ui/option-card';
import { createThemedStyles } from '@/ui/theme';
import { PAINT, RADIUS, SPACING } from '@/ui/tokens';
import { PORTRAIT_VIEW_BOX } from './art/geometry';
import { drawAvatar } from './art/portrait';
import { getOptionLabel, PART_LABELS, PART_OPTIONS, type AvatarPart } from './avatar-options';

/** Each thumbnail is cropped to the part that it changes. */
const THUMBNAIL_VIEW_BOXES: Record<AvatarPart, string> = {
  body: PORTRAIT_VIEW_BOX,
  skinTone: '22 22 76 76',
  hair: '8 0 104 104',
  outfit: '23 46 74 74',
  accessory: '10 20 100 100',
};

interface AvatarOptionGridProps {
  avatar: Avatar;
  part: AvatarPart;
  onChange: (avatar: Avatar) => void;
}

export function AvatarOptionGrid({ avatar, part, onChange }: AvatarOptionGridProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t(PART_LABELS[part])} style={styles.grid}>
      {PART_OPTIONS[part].map((option) => {
        const changedAvatar = { ...avatar, [part]: option };
        const isSelected = avatar[part] === option;
        return (
          <View key={String(option)} style={styles.cell}>
            <OptionCard
              role="radio"
              aria-label={t(getOptionLabel(option))}
              aria-checked={isSelected}
              onPress={() => onChange(changedAvatar)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Illustration
                drawing={drawAvatar(changedAvatar, 'neutral')}
                viewBox={THUMBNAIL_VIEW_BOXES[part]}
                style={styles.thumbnail}
              />
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon icon={Check} size={14} color={PAINT.cream} />
                </View>
              )}
            </OptionCard>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
  option: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  selectedOption: { backgroundColor: PAINT.sea, borderColor: colors.text },
  thumbnail: { width: '100%', aspectRatio: 1 },
  checkMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 3,
    borderBottomLeftRadius: RADIUS.small,
    backgroundColor: PAINT.ink,
  },
}));
