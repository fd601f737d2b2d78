import { useLingui } from '@lingui/react/macro';
import type { WorkedExample } from '@money-quests/rules/review';
import type { ReactNode } from 'react';
import { ReadAloud } from '@/features/player/read-aloud';
import { SpeechPanel } from '@/features/player/speech-panel';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

interface WorkedExampleDialogProps {
  example: WorkedExample;
  onClose: () => void;
}

export function WorkedExampleDialog({ example, onClose }: WorkedExampleDialogProps): ReactNode {
  const { t } = useLingui();
  const { belief, explanation } = example.misconception;
  const { speaker, prompt, reasoning, answer } = example.question;
  return (
    <Dialog title={t`Worked example`} onClose={onClose}>
      <Banner status="warning" title={t`The trap: “${belief}”`} message={explanation} />
      <SpeechPanel speaker={speaker} text={prompt} />
      {reasoning.map((line, index) => (
        <Row key={line} gap="md" align="flex-start">
          <Text variant="heading" tone="link" style={{ flexShrink: 0 }}>
            {index + 1}
          </Text>
          <Text>{line}</Text>
        </Row>
      ))}
      <Banner status="positive" title={answer} />
      <Button label={t`Got it`} onPress={onClose} />
      <ReadAloud text={[explanation, prompt, ...reasoning, answer].join('\n')} />
    </Dialog>
  );
}
