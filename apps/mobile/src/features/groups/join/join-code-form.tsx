import { useLingui } from '@lingui/react/macro';
import { joinRequestSchema, type GroupPreview } from '@money-quests/api';
import { JOIN_CODE_LENGTH } from '@money-quests/rules/groups';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { FormField } from '@/forms/form-field';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useServices } from '@/services';
import { Button } from '@/ui/button';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';

export interface PreviewedGroup extends GroupPreview {
  code: string;
}

interface JoinCodeFormProps {
  /** The code from an invitation link, which is submitted on mount, or an empty string. */
  initialCode: string;
  onPreview: (preview: PreviewedGroup) => void;
}

export function JoinCodeForm({ initialCode, onPreview }: JoinCodeFormProps): ReactNode {
  const { t } = useLingui();
  const { sharedStore } = useServices();
  const form = useSchemaForm({
    schema: joinRequestSchema,
    defaultValues: { code: initialCode },
    errorFields: { join_code_inactive: 'code' },
    async onSubmit(body) {
      onPreview({ ...(await sharedStore.previewGroup({ body })), code: body.code });
    },
  });

  const submitInitialCode = useEffectEvent(form.submitForm);
  useEffect(() => {
    if (initialCode) submitInitialCode();
  }, [initialCode]);

  return (
    <Panel gap="md">
      <Text>{t`Ask your Quest Leader for the code. You will see the group before you join it.`}</Text>
      <FormField
        control={form.control}
        name="code"
        label={t`Join code`}
        hint={t`${JOIN_CODE_LENGTH} letters and digits.`}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      {form.formError ? <FieldError message={form.formError} /> : null}
      <Button label={t`Find group`} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Panel>
  );
}
