import { useLingui } from '@lingui/react/macro';
import {
  needsVerdict,
  type Charge,
  type LeakDetectiveMove,
  type LeakDetectiveObservation,
  type Suspect,
} from '@money-quests/rules/games/leak-detective';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { formatTransaction } from './leak-detective-text';
import { BANK_APP_ID, isSolved } from './phone-apps';

interface AppActionsProps {
  observation: LeakDetectiveObservation;
  openAppId: string;
  selectedCharge: Charge | undefined;
  onOpenApp: (appId: string) => void;
  onMove: (move: LeakDetectiveMove) => void;
}

function MatchActions({
  observation,
  suspect,
  selectedCharge,
  onMove,
}: AppActionsProps & { suspect: Suspect }): ReactNode {
  const { t } = useLingui();
  const suspectId = suspect.id;
  const charge = selectedCharge && formatTransaction(selectedCharge);
  return (
    <Row wrap>
      {!suspect.receipt && (
        <Button
          variant="secondary"
          label={observation.freeInspectionCount > 0 ? t`Free receipt` : t`Find receipt`}
          onPress={() => onMove({ type: 'inspect', suspectId })}
          style={styles.button}
        />
      )}
      <Button
        label={charge ? t`Pin ${charge}` : t`Pick a charge`}
        isDisabled={!selectedCharge || selectedCharge.excludedSuspectIds.includes(suspectId)}
        onPress={() =>
          selectedCharge && onMove({ type: 'match', suspectId, chargeIndex: selectedCharge.index })
        }
        style={styles.button}
      />
    </Row>
  );
}

function DisputeButton({ selectedCharge, onMove }: AppActionsProps): ReactNode {
  const { t } = useLingui();
  const charge = selectedCharge && formatTransaction(selectedCharge);
  return (
    <Button
      icon={Flag}
      label={charge ? t`Report ${charge}` : t`Pick a charge`}
      isDisabled={!selectedCharge || selectedCharge.isDisputeRejected}
      onPress={() =>
        selectedCharge && onMove({ type: 'dispute', chargeIndex: selectedCharge.index })
      }
    />
  );
}

export function AppActions(props: AppActionsProps): ReactNode {
  const { t } = useLingui();
  const { observation, openAppId, onOpenApp, onMove } = props;
  const { phase, suspects } = observation;
  if (phase === 'finished') return null;
  if (phase === 'review')
    return <Button label={t`Next case`} onPress={() => onMove({ type: 'nextCase' })} />;
  if (openAppId === BANK_APP_ID) return <DisputeButton {...props} />;

  const suspect = suspects.find(({ id }) => id === openAppId);
  if (!suspect) {
    return (
      <Button
        variant="secondary"
        icon={Play}
        label={t`Watch it for 1 battery`}
        onPress={() => onMove({ type: 'wait' })}
      />
    );
  }
  if (!suspect.finding) return <MatchActions {...props} suspect={suspect} />;
  if (needsVerdict(suspect)) {
    return (
      <Row wrap>
        <Button
          variant="secondary"
          icon={Heart}
          label={t`Keep it`}
          onPress={() => onMove({ type: 'keep', suspectId: suspect.id })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={Scissors}
          label={t`Cancel it`}
          onPress={() => onMove({ type: 'cancel', suspectId: suspect.id })}
          style={styles.button}
        />
      </Row>
    );
  }
  const nextSuspect = suspects.find((other) => !isSolved(other));
  if (!nextSuspect && !observation.canDispute) return null;
  return (
    <Button
      variant="secondary"
      icon={ArrowRight}
      label={nextSuspect ? t`Next clue` : t`Open the Bank app`}
      onPress={() => onOpenApp(nextSuspect?.id ?? BANK_APP_ID)}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 6 } });
