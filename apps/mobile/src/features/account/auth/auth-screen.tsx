import type { CharacterId } from '@money-quests/rules/curriculum';
import { router, type Href } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FormSubmission } from '@/forms/use-schema-form';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { FieldError } from '@/ui/text-field';
import { GreetingScreen } from '../greeting-screen';

interface AuthScreenProps extends PropsWithChildren {
  title: string;
  speaker: CharacterId;
  greeting: string;
  form: FormSubmission;
  submitLabel: string;
  links?: { label: string; href: Href }[];
}

/** The layout of the sign-up, sign-in and recovery forms. `children` holds the fields. */
export function AuthScreen({
  form,
  submitLabel,
  links = [],
  children,
  ...props
}: AuthScreenProps): ReactNode {
  return (
    <GreetingScreen {...props} backHref="/welcome">
      <Panel gap="md">
        {children}
        {form.formError ? <FieldError message={form.formError} /> : null}
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      </Panel>
      <Column gap="none">
        {links.map(({ label, href }) => (
          <Button key={label} variant="plain" label={label} onPress={() => router.replace(href)} />
        ))}
      </Column>
    </GreetingScreen>
  );
}
