import type { Charge, Suspect } from '@money-quests/rules/games/leak-detective';
import { formatDollars } from '@money-quests/rules/money';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear } from '@/ui/appear';
import { Illustration } from '@/ui/drawing/illustration';
import { Icon } from '@/ui/icon';
import { ForegroundContext, INK_FOREGROUND, Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, PAINT, RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { getShortDayName } from '../format';
import { AppTile } from './app-tile';
import { DROP, DROP_VIEW_BOX, STAR, STAR_VIEW_BOX } from './leak-art';
import { describeCharge } from './leak-detective-text';

interface ChargeMarkProps {
  charge: Charge;
  matchedSuspect: Suspect | undefined;
  isSelected: boolean;
}

function ChargeMark({
  charge,
  matchedSuspect,
  isSelected,
  size,
}: ChargeMarkProps & { size: number }): ReactNode {
  if (matchedSuspect) return <AppTile picture={matchedSuspect.picture} size={size} />;
  if (charge.status === 'refunded') return <Icon icon={Undo2} size={size - 4} />;
  if (isSelected) return <Icon icon={Search} size={size - 4} />;
  if (!charge.isLeaking)
    return (
      <Text variant="heading" color={PAINT.slate}>
        ?
      </Text>
    );
  return (
    <Illustration drawing={DROP} viewBox={DROP_VIEW_BOX} style={{ width: size, height: size }} />
  );
}

interface ChargeTagProps extends ChargeMarkProps {
  isDisabled: boolean;
  onSelect: () => void;
}

export function ChargeTag({ isDisabled, onSelect, ...markProps }: ChargeTagProps): ReactNode {
  const { charge, matchedSuspect, isSelected } = markProps;
  const isWide = useIsWideLayout();
  const markSize = isWide ? 42 : 26;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeCharge(charge, matchedSuspect)}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.tag,
        isWide && styles.wideTag,
        charge.status !== 'unexplained' && styles.explained,
        isSelected && styles.selected,
      ]}
    >
      <ForegroundContext value={INK_FOREGROUND}>
        <Text variant={isWide ? 'bodyStrong' : 'caption'}>{getShortDayName(charge.dayIndex)}</Text>
        <Text
          variant={isWide ? 'title' : 'heading'}
          style={charge.status === 'refunded' && styles.refundedAmount}
        >
          {formatDollars(charge.amountCents)}
        </Text>
        <Appear key={charge.status} effect="pop">
          <View style={[styles.mark, { minHeight: markSize }]}>
            <ChargeMark {...markProps} size={markSize} />
          </View>
        </Appear>
      </ForegroundContext>
      {matchedSuspect?.isStarEligible && (
        <Appear effect="pop" delayMs={150} style={styles.starPosition}>
          <Illustration drawing={STAR} viewBox={STAR_VIEW_BOX} style={styles.star} />
        </Appear>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    minWidth: 46,
    padding: 2,
    borderRadius: RADIUS.small,
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 4,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.cream,
  },
  wideTag: { minWidth: 72, paddingVertical: SPACING.sm },
  explained: { backgroundColor: PAINT.mint },
  selected: { backgroundColor: PAINT.gold, transform: [{ rotate: '-4deg' }, { scale: 1.06 }] },
  refundedAmount: { textDecorationLine: 'line-through' },
  mark: { justifyContent: 'center' },
  starPosition: { position: 'absolute', top: -13, right: -8 },
  star: { width: 22, height: 22 },
});
