import { useLingui } from '@lingui/react/macro';
import { removeDuplicates } from '@money-quests/rules/collections';
import type { CurrencyCode } from '@money-quests/rules/money';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { ErrorText } from '@/forms/error-text';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { SPACING } from '@/ui/tokens';
import { CURRENCY_NAMES } from '../currency-names';
import { useChangeCurrency } from '../mutations';
import { getProposedCurrency, useOverviewQuery } from '../queries';
import { BUDGET_HREF } from '../routes';
import { useCurrencySearch } from './use-currency-search';

export function CurrencyScreen(): ReactNode {
  const { t } = useLingui();
  const overview = useOverviewQuery().data;
  const changeCurrency = useChangeCurrency();
  const [searchText, setSearchText] = useState('');
  const matches = useCurrencySearch(searchText);
  const suggestedCodes = overview
    ? [overview.currency, getProposedCurrency(), ...overview.usedCurrencies]
    : [];
  const codes = removeDuplicates([
    ...suggestedCodes.filter((code) => matches.includes(code)),
    ...matches,
  ]);

  function renderCurrency({ item: code }: { item: CurrencyCode }): ReactElement {
    const isSelected = code === overview?.currency;
    return (
      <OptionCard
        role="radio"
        aria-checked={isSelected}
        status={isSelected ? 'positive' : undefined}
        disabled={changeCurrency.isPending}
        onPress={() => changeCurrency.mutate(code, { onSuccess: () => goBack(BUDGET_HREF) })}
      >
        <Row>
          <Text style={{ flex: 1 }}>{t(CURRENCY_NAMES[code])}</Text>
          {isSelected && <Icon icon={Check} tone="positive" />}
          <Text variant="bodyStrong">{code}</Text>
        </Row>
      </OptionCard>
    );
  }

  return (
    <Screen title={t`Currency`} backHref={BUDGET_HREF} isScrollable={false}>
      <TextField
        label={t`Search currencies`}
        hint={t`For new entries and goals. What you have already logged keeps its currency.`}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ErrorText error={changeCurrency.error} />
      <FlatList
        role="radiogroup"
        aria-label={t`Currency`}
        data={codes}
        keyExtractor={(code) => code}
        renderItem={renderCurrency}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: SPACING.sm, paddingBottom: SPACING.lg }}
        ListEmptyComponent={
          <Text tone="textMuted">{t`No match. Try a three-letter code, like EUR.`}</Text>
        }
      />
    </Screen>
  );
}
