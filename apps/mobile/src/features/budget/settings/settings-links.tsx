import { useLingui } from '@lingui/react/macro';
import type { CurrencyCode } from '@money-quests/rules/money';
import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { LinkRow } from '@/ui/link-row';
import { CURRENCY_NAMES } from '../currency-names';

export function CurrencyLink({ currency }: { currency: CurrencyCode }): ReactNode {
  const { t } = useLingui();
  return (
    <LinkRow
      icon={Coins}
      label={t`Currency`}
      description={`${t(CURRENCY_NAMES[currency])} (${currency})`}
      onPress={() => router.navigate('/budget/currency')}
    />
  );
}

export function ImportLink(): ReactNode {
  const { t } = useLingui();
  return (
    <LinkRow
      icon={FileUp}
      label={t`Import a budget`}
      description={t`From a file you exported`}
      onPress={() => router.navigate('/budget/import')}
    />
  );
}
