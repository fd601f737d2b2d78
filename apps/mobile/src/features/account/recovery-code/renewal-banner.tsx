import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RecoveryCodeDialog } from './recovery-code-dialog';
import { useIsRenewalDue } from './use-is-renewal-due';

/** Renders nothing until the recovery code is near its expiry. */
export function RenewalBanner(): ReactNode {
  const { t } = useLingui();
  const isRenewalDue = useIsRenewalDue();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {isRenewalDue && (
        <Banner
          status="warning"
          title={t`Time for a new recovery code`}
          message={t`Old codes stop working. Get a fresh one while you know your PIN.`}
        >
          <Button
            variant="secondary"
            label={t`Get a new code`}
            onPress={() => setIsDialogOpen(true)}
          />
        </Banner>
      )}
      {isDialogOpen && <RecoveryCodeDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
