import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

interface ResultsActionsProps {
  /** True when this or an earlier run of the activity has passed. */
  isCompleted: boolean;
  onReplay: () => void;
  onNext: () => void;
}

export function ResultsActions({ isCompleted, onReplay, onNext }: ResultsActionsProps): ReactNode {
  const { t } = useLingui();
  return isCompleted ? (
    <Row wrap>
      <Button variant="secondary" icon={RotateCcw} label={t`Play again`} onPress={onReplay} />
      <Button label={t`Next`} onPress={onNext} style={{ flexGrow: 1 }} />
    </Row>
  ) : (
    <Row wrap>
      <Button icon={RotateCcw} label={t`Try again`} onPress={onReplay} style={{ flexGrow: 1 }} />
      <Button variant="secondary" icon={Lock} label={t`Next`} isDisabled onPress={onNext} />
    </Row>
  );
}
