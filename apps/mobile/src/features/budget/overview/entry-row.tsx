import { useLingui } from '@lingui/react/macro';
import { getSignedCents, type BudgetEntry } from '@money-quests/rules/budget';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { BORDER_WIDTH, ENAMELS, PAINT, RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { BUCKET_APPEARANCES } from '../bucket-appearances';
import { useCategoryLabel } from '../category-appearances';
import { formatSignedMoney } from '../format';
import { getEntryHref } from '../routes';
import { CategoryTile } from './category-tile';

export const EntryRow = memo(function EntryRow({ entry }: { entry: BudgetEntry }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const getCategoryLabel = useCategoryLabel();
  const { id, type, category, bucket, note, currency } = entry;
  const kind = { income: t`Income`, need: t`Need`, want: t`Want`, savings: t`Saved` }[
    bucket ?? 'income'
  ];
  return (
    <Touchable onPress={() => router.navigate(getEntryHref({ id }))} style={styles.row}>
      <CategoryTile
        category={category}
        color={bucket ? PAINT.cream : PAINT.ink}
        backgroundColor={bucket ? ENAMELS[BUCKET_APPEARANCES[bucket].enamel].base : PAINT.gold}
      />
      <Column gap="none" fill>
        <Row gap="none" justify="space-between" wrap style={styles.titleLine}>
          <Text variant="bodyStrong">{getCategoryLabel(category)}</Text>
          <Text variant="bodyStrong" tone={type === 'income' ? 'positive' : 'text'}>
            {formatSignedMoney(getSignedCents(entry), currency)}
          </Text>
        </Row>
        <Text variant="small" tone="textMuted" numberOfLines={2}>
          {note === null ? kind : `${kind} · ${note}`}
        </Text>
      </Column>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  titleLine: { columnGap: SPACING.sm },
}));
