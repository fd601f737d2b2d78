import type { CharacterId } from '@money-quests/rules/curriculum';
import { router, type Href } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import type { FormSubmission } from '@/forms/use-schema-form';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';
import { SPACING } from '@/ui/tokens';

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
  title,
  speaker,
  greeting,
  form,
  submitLabel,
  links = [],
  children,
}: AuthScreenProps): ReactNode {
  return (
    <Screen title={title} backHref="/welcome">
      <Column gap="none">
        <Row align="flex-end" style={{ paddingHorizontal: SPACING.sm }}>
          <CharacterPortrait characterId={speaker} expression="happy" size={84} />
          <Text
            variant="bodyStrong"
            style={{ flex: 1, alignSelf: 'center', paddingBottom: SPACING.xs }}
          >
            {greeting}
          </Text>
        </Row>
        <Panel gap="md">
          {children}
          {form.formError ? <FieldError message={form.formError} /> : null}
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </Panel>
      </Column>
      <Column gap="none">
        {links.map(({ label, href }) => (
          <Button key={label} variant="plain" label={label} onPress={() => router.replace(href)} />
        ))}
      </Column>
    </Screen>
  );
}
