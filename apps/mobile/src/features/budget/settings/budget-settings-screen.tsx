import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { requestPersistentStorage } from '@/platform/persistent-storage';
import { Banner } from '@/ui/banner';
import { Column } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useOverviewQuery } from '../queries';
import { QueryFallback } from '../query-fallback';
import { BUDGET_HREF } from '../routes';
import { ExportButton } from '../transfer/export-button';
import { CurrencyLink, ImportLink } from './settings-links';

export function BudgetSettingsScreen(): ReactNode {
  const { t } = useLingui();
  const query = useOverviewQuery();
  const { data: isStoragePersistent } = useQuery({
    queryKey: ['persistent-storage'],
    queryFn: requestPersistentStorage,
  });
  return (
    <Screen title={t`Budget settings`} backHref={BUDGET_HREF}>
      <Panel>
        {query.data ? (
          <CurrencyLink currency={query.data.currency} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Panel>
      <Section title={t`Keep a copy`}>
        <Column>
          <Text>
            {t`Your budget is only on this device, with no backup. Export it to keep it safe, read it in a spreadsheet or move it to a new phone. Anyone who has the file can read it.`}
          </Text>
          <ExportButton />
          <ImportLink />
        </Column>
      </Section>
      {isStoragePersistent === false && (
        <Banner
          status="warning"
          message={t`This browser may clear your budget if it runs short of space. Export it now and then.`}
        />
      )}
    </Screen>
  );
}
