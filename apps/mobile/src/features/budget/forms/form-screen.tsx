import { useLingui } from '@lingui/react/macro';
import { router, usePreventRemove } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import { ErrorText } from '@/forms/error-text';
import type { SchemaForm } from '@/forms/use-schema-form';
import { Button, IconButton } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Screen } from '@/ui/screen';
import { FieldError } from '@/ui/text-field';
import { BUDGET_HREF } from '../routes';

interface FormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: SchemaForm<Values, Output>;
  /** True once the record is saved or deleted. The screen then returns to the budget. */
  isFinished: boolean;
  deletion: { label: string; error?: Error | null; onPress: () => void } | null;
}

export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  isFinished,
  deletion,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  'use no memo'; // react-hook-form mutates `errors` in place.
  const { t } = useLingui();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { isDirty, errors } = useFormState({ control: form.control });
  const hasOnlyDateError = 'date' in errors && Object.keys(errors).length === 1;
  const [blockedExit, setBlockedExit] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  usePreventRemove(isDirty && !isFinished && !isDiscarded, setBlockedExit);

  useEffect(() => {
    if (isFinished) router.dismissTo(BUDGET_HREF);
  }, [isFinished]);

  // An invalid text input takes focus and scrolls into view. The date, near the end, does not.
  useEffect(() => {
    if (hasOnlyDateError) scrollRef.current?.scrollToEnd({ animated: false });
  }, [hasOnlyDateError]);

  function submitForm(): void {
    // The keyboard could hide the error of a field that does not use it.
    Keyboard.dismiss();
    form.submitForm();
  }

  function discardChanges(): void {
    setIsDiscarded(true);
    setBlockedExit(null);
    blockedExit?.repeat();
  }

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      backHref={BUDGET_HREF}
      headerActions={
        deletion && <IconButton icon={Trash2} label={deletion.label} onPress={deletion.onPress} />
      }
      footer={
        <>
          {form.formError ? <FieldError message={form.formError} /> : null}
          <ErrorText error={deletion?.error ?? null} />
          <Button
            label={t`Save`}
            isLoading={form.isSubmitting || isFinished}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      {blockedExit && (
        <ConfirmDialog
          title={t`Leave without saving?`}
          message={t`What you entered here will be lost.`}
          confirmLabel={t`Leave`}
          onConfirm={discardChanges}
          onClose={() => setBlockedExit(null)}
        />
      )}
    </Screen>
  );
}
