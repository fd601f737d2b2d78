import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  MAX_BUDGET_FILE_MEGABYTES,
  type FileErrorCode,
  type FileProblem,
} from '@money-quests/rules/budget';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { BUDGET_INPUT_MESSAGES } from '@/forms/budget-input-messages';
import { SCROLL_REGION_PROPS } from '@/platform/accessibility';
import { Banner } from '@/ui/banner';
import { FocusTarget } from '@/ui/focus-target';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

const PROBLEM_MESSAGES: Record<FileErrorCode, MessageDescriptor> = {
  ...BUDGET_INPUT_MESSAGES,
  file_too_large: msg`This file is over ${MAX_BUDGET_FILE_MEGABYTES} MB, which is too big to import.`,
  encoding_invalid: msg`Some letters can't be read. In your spreadsheet, save the file as “CSV UTF-8”.`,
  header_missing: msg`This isn't a budget file. It needs the columns Type, Date, Amount, Currency and Category.`,
  column_missing: msg`This column is missing.`,
  quotes_invalid: msg`A quotation mark is out of place.`,
  too_many_cells: msg`This row has more cells than there are column names.`,
  version_unsupported: msg`A newer version of the app made this file. Update the app first.`,
  type_unknown: msg`Use income, expense or goal, or delete the row.`,
  currency_unknown: msg`Use a three-letter currency code, like USD.`,
  goal_unknown: msg`No goal with this name and currency could be read from the file.`,
  id_invalid: msg`This isn't an ID that the app made. Leave it empty for a row that you added.`,
};

function ProblemRow({ problem }: { problem: FileProblem }): ReactNode {
  const { t } = useLingui();
  const { code, rowNumber, columnName, value } = problem;
  return (
    <Panel accessible gap="none">
      {rowNumber !== undefined && (
        <Text variant="bodyStrong">
          {columnName ? t`Row ${rowNumber}, ${columnName}` : t`Row ${rowNumber}`}
        </Text>
      )}
      {value ? (
        <Text variant="small" tone="textMuted" numberOfLines={2}>{t`“${value}”`}</Text>
      ) : null}
      <Text>{t(PROBLEM_MESSAGES[code])}</Text>
    </Panel>
  );
}

export function ProblemList({ problems }: { problems: FileProblem[] }): ReactNode {
  const { t } = useLingui();
  const problemCount = problems.length;
  return (
    <FlatList
      {...SCROLL_REGION_PROPS}
      data={problems}
      renderItem={({ item }) => <ProblemRow problem={item} />}
      contentContainerStyle={{ gap: SPACING.sm, paddingBottom: SPACING.lg }}
      ListHeaderComponent={
        <FocusTarget>
          <Banner
            status="negative"
            title={t`Nothing was imported`}
            message={t`Fix ${plural(problemCount, { one: 'this problem', other: 'these # problems' })}, then choose the file again.`}
          />
        </FocusTarget>
      }
    />
  );
}
