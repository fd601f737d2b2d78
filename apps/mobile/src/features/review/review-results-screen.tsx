import { useLingui } from '@lingui/react/macro';
import type { CharacterId, Expression } from '@money-quests/rules/curriculum';
import type { PropsWithChildren, ReactNode } from 'react';
import { SpeakerSign } from '@/features/quests/speaker-sign';
import { Appear } from '@/ui/appear';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { SplitLayout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { useIsWideLayout } from '@/ui/theme';

interface ReviewResultsScreenProps extends PropsWithChildren {
  title: string;
  speaker: CharacterId;
  expression: Expression;
  summary: ReactNode;
}

/** The last screen of a practice round or a check-up. `children` holds the result of each question. */
export function ReviewResultsScreen({
  title,
  speaker,
  expression,
  summary,
  children,
}: ReviewResultsScreenProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const sign = (
    <Appear effect="pop">
      <FocusTarget>
        <SpeakerSign speaker={speaker} expression={expression}>
          {summary}
        </SpeakerSign>
      </FocusTarget>
    </Appear>
  );
  return (
    <Screen
      title={title}
      backHref="/home"
      width={isWide && children ? 'medium' : 'narrow'}
      footer={<Button label={t`Done`} onPress={() => goBack('/home')} />}
    >
      {children ? <SplitLayout start={sign} end={children} /> : sign}
    </Screen>
  );
}
