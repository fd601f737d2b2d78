import { useLingui } from '@lingui/react/macro';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { PAINT } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

const WARNING_THRESHOLD_SEC = 10;

export function TimerBar({
  limitMs,
  remainingMs,
}: {
  limitMs: number;
  remainingMs: number;
}): ReactNode {
  const { t } = useLingui();
  const remainingSec = Math.ceil(remainingMs / 1000);
  const isRunningOut = remainingSec <= WARNING_THRESHOLD_SEC;
  const tone = isRunningOut ? 'negative' : 'text';
  useAnnouncement(isRunningOut ? t`Time is nearly up` : '');
  return (
    <Row>
      <Icon icon={Timer} tone={tone} />
      <Column fill>
        <ProgressBar
          label={t`Time left`}
          value={remainingSec}
          maximum={Math.ceil(limitMs / 1000)}
          color={isRunningOut ? PAINT.coral : PAINT.gold}
        />
      </Column>
      <Text variant="smallStrong" tone={tone} align="right" style={{ minWidth: 40 }}>
        {t`${remainingSec} s`}
      </Text>
    </Row>
  );
}
