import { useLingui } from '@lingui/react/macro';
import { pinConfirmationSchema, type IssuedRecoveryCode } from '@money-quests/api';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '@/forms/use-schema-form';
import { getLocalDate, useServices } from '@/services';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { FocusTarget } from '@/ui/focus-target';
import { formatDate } from '@/ui/format';
import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';
import { ToggleRow } from '@/ui/toggle-row';
import { PinField } from '../credential-fields';
import { useUpdateAccount } from '../use-account';
import { RecoveryCodeSign } from './recovery-code-sign';
import { useIsRenewalDue } from './use-is-renewal-due';

function PinCheckForm({ onIssued }: { onIssued: (code: IssuedRecoveryCode) => void }): ReactNode {
  const { t } = useLingui();
  const { sharedStore } = useServices();
  const updateAccount = useUpdateAccount();
  const [shouldRenew, setShouldRenew] = useState(useIsRenewalDue());
  const form = useSchemaForm({
    schema: pinConfirmationSchema,
    defaultValues: { pin: '' },
    errorFields: { invalid_credentials: 'pin' },
    async onSubmit(body) {
      const issuedCode = shouldRenew
        ? await sharedStore.renewRecoveryCode({ body })
        : await sharedStore.revealRecoveryCode({ body });
      await updateAccount({ recoveryCodeExpiresAt: issuedCode.expiresAt });
      onIssued(issuedCode);
    },
  });
  return (
    <>
      <Text>{t`Enter your PIN to show that it's you.`}</Text>
      <PinField control={form.control} name="pin" onSubmitEditing={form.submitForm} />
      <ToggleRow
        role="checkbox"
        label={t`Give me a new code`}
        description={t`The old one will stop working.`}
        isChecked={shouldRenew}
        onChange={setShouldRenew}
      />
      {form.formError ? <FieldError message={form.formError} /> : null}
      <Button label={t`Show code`} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

function IssuedCode({ recoveryCode, expiresAt }: IssuedRecoveryCode): ReactNode {
  const { t } = useLingui();
  const expiryMonth = formatDate(getLocalDate(new Date(expiresAt)), 'month');
  return (
    <>
      <FocusTarget>
        <Text>{t`Keep this code secret. It works until ${expiryMonth}.`}</Text>
      </FocusTarget>
      <RecoveryCodeSign recoveryCode={recoveryCode} />
    </>
  );
}

export function RecoveryCodeDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const [issuedCode, setIssuedCode] = useState<IssuedRecoveryCode | null>(null);
  return (
    <Dialog title={t`Recovery code`} onClose={onClose}>
      {issuedCode ? <IssuedCode {...issuedCode} /> : <PinCheckForm onIssued={setIssuedCode} />}
    </Dialog>
  );
}
