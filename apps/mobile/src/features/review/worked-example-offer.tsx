import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { QUESTION_BANK } from '@money-quests/course/questions';
import type { Activity } from '@money-quests/rules/content';
import { findWorkedExample } from '@money-quests/rules/review';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactNode } from 'react';
import { useLearnerProgress } from '@/sync';
import { Button } from '@/ui/button';
import { WorkedExampleDialog } from './worked-example-dialog';

/** Renders nothing unless the learner is stuck on `activity`. */
export function WorkedExampleOffer({ activity }: { activity: Activity }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const example = findWorkedExample(COURSE, QUESTION_BANK, activity, useLearnerProgress().results);
  if (!example) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={LifeBuoy}
        label={t`Show me a worked example`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <WorkedExampleDialog example={example} onClose={() => setIsOpen(false)} />}
    </>
  );
}
