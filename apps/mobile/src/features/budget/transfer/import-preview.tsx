import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getSignedCents, isBudgetEmpty, type ImportPlan } from '@money-quests/rules/budget';
import type { ReactNode } from 'react';
import { Banner } from '@/ui/banner';
import { FocusTarget } from '@/ui/focus-target';
import { formatDate } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useCategoryLabel } from '../category-appearances';
import { formatSignedMoney } from '../format';

const SAMPLE_ENTRY_COUNT = 5;

function getTitleMessage(plan: ImportPlan): MessageDescriptor {
  if (isBudgetEmpty(plan)) return msg`Nothing new to add`;
  const entryCount = plan.entries.length;
  const goalCount = plan.goals.length;
  const entries = plural(entryCount, { one: '# entry', other: '# entries' });
  const goals = plural(goalCount, { one: '# goal', other: '# goals' });
  if (entryCount > 0 && goalCount > 0) return msg`Ready to add ${entries} and ${goals}`;
  if (entryCount > 0) return msg`Ready to add ${entries}`;
  return goalCount > 0 ? msg`Ready to add ${goals}` : msg`Ready to add your settings`;
}

export function ImportPreview({
  fileName,
  plan,
}: {
  fileName: string;
  plan: ImportPlan;
}): ReactNode {
  const { t } = useLingui();
  const getCategoryLabel = useCategoryLabel();
  const { duplicateCount, conflictCount } = plan;
  const { currency } = plan.settings;
  const entryCount = plan.entries.length;
  return (
    <>
      <FocusTarget>
        <Banner status="positive" title={t(getTitleMessage(plan))} message={fileName} />
      </FocusTarget>
      {duplicateCount > 0 && (
        <Text>
          {t`${plural(duplicateCount, { one: '# row is', other: '# rows are' })} already in your budget and won't be added again.`}
        </Text>
      )}
      {conflictCount > 0 && (
        <Text>
          {t`${plural(conflictCount, { one: '# of those is', other: '# of those are' })} different in the file. What is on this device stays as it is.`}
        </Text>
      )}
      {currency && <Text>{t`New entries will be in ${currency}.`}</Text>}
      {entryCount > 0 && (
        <Section title={entryCount > SAMPLE_ENTRY_COUNT ? t`Some of the entries` : t`Entries`}>
          {plan.entries.slice(-SAMPLE_ENTRY_COUNT).map((entry) => (
            <Row key={entry.id} accessible>
              <Column gap="none" fill>
                <Text variant="bodyStrong">{getCategoryLabel(entry.category)}</Text>
                <Text variant="small" tone="textMuted">
                  {formatDate(entry.date, 'full')}
                </Text>
              </Column>
              <Text variant="bodyStrong">
                {formatSignedMoney(getSignedCents(entry), entry.currency)}
              </Text>
            </Row>
          ))}
        </Section>
      )}
    </>
  );
}
