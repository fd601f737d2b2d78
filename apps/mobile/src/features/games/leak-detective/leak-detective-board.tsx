import { getItemAt } from '@money-quests/rules/collections';
import {
  listUnexplainedCharges,
  type LeakDetectiveMove,
  type LeakDetectiveObservation,
} from '@money-quests/rules/games/leak-detective';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FocusTarget } from '@/ui/focus-target';
import { Column } from '@/ui/layout';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { CoachTip } from '../coach-tip';
import type { BoardProps } from '../game-view';
import { AppActions } from './app-actions';
import { AppDock } from './app-dock';
import { BankMessage, VideoMessage } from './built-in-messages';
import { CaseSummary } from './case-summary';
import { CashReminder } from './cash-reminder';
import { ClueNotebook } from './clue-notebook';
import { describeStatus } from './leak-detective-text';
import { describeMoveResult, getTip } from './leak-detective-tips';
import { BANK_APP_ID, listPhoneApps, VIDEO_APP_ID } from './phone-apps';
import { PhoneFrame } from './phone-frame';
import { StatementScene } from './statement-scene';
import { SuspectMessage } from './suspect-message';

type LeakDetectiveBoardProps = BoardProps<LeakDetectiveObservation, LeakDetectiveMove>;

function CaseBoard({
  observation,
  lastTurn,
  moveCount,
  onMove,
}: LeakDetectiveBoardProps): ReactNode {
  const { phase, suspects, charges, pendingPurchase, battery } = observation;
  const isWide = useIsWideLayout();
  const [openedAppIds, setOpenedAppIds] = useState([getItemAt(suspects, 0).id]);
  const [selectedChargeIndex, setSelectedChargeIndex] = useState<number | null>(null);
  const [shortcutPressCount, setShortcutPressCount] = useState(0);
  useAnnouncement(describeStatus(observation));

  const openAppId = getItemAt(openedAppIds, -1);
  const openSuspect = suspects.find(({ id }) => id === openAppId);
  const selectedCharge = listUnexplainedCharges(observation).find(
    ({ index }) => index === selectedChargeIndex,
  );

  function openApp(appId: string): void {
    setOpenedAppIds([...openedAppIds, appId]);
  }

  // The shortcut button unmounts when pressed, so the message takes the focus, as after a move.
  function openAppByShortcut(appId: string): void {
    openApp(appId);
    setShortcutPressCount(shortcutPressCount + 1);
  }

  function renderNotice(): ReactNode {
    if (phase !== 'investigation') return <CaseSummary observation={observation} />;
    if (pendingPurchase) {
      return (
        <CashReminder
          purchase={pendingPurchase}
          battery={battery}
          onNote={() => onMove({ type: 'note' })}
        />
      );
    }
    const moveResult =
      lastTurn && describeMoveResult(lastTurn.observation, lastTurn.move, observation);
    return <CoachTip speaker="theo" text={moveResult ?? getTip(observation, selectedCharge)} />;
  }

  return (
    <Column gap="xs" style={isWide && styles.wideBoard}>
      <Column gap="xs" fill={isWide}>
        <StatementScene
          observation={observation}
          selectedChargeIndex={selectedCharge?.index}
          onSelectCharge={setSelectedChargeIndex}
        />
        <View style={styles.notice}>{renderNotice()}</View>
        {isWide && <ClueNotebook suspects={suspects} openedAppIds={openedAppIds} />}
      </Column>
      <PhoneFrame
        observation={observation}
        dock={
          <AppDock
            apps={listPhoneApps(observation, openedAppIds)}
            openAppId={openAppId}
            onOpenApp={openApp}
          />
        }
      >
        <FocusTarget focusKey={moveCount + shortcutPressCount}>
          {openSuspect && <SuspectMessage suspect={openSuspect} charges={charges} />}
          {openAppId === BANK_APP_ID && <BankMessage observation={observation} />}
          {openAppId === VIDEO_APP_ID && <VideoMessage observation={observation} />}
        </FocusTarget>
        <AppActions
          observation={observation}
          openAppId={openAppId}
          selectedCharge={selectedCharge}
          onOpenApp={openAppByShortcut}
          onMove={onMove}
        />
      </PhoneFrame>
    </Column>
  );
}

/** The key resets the open app and the selection for each case. */
export function LeakDetectiveBoard(props: LeakDetectiveBoardProps): ReactNode {
  return <CaseBoard key={props.observation.caseIndex} {...props} />;
}

const styles = StyleSheet.create({
  wideBoard: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xxl },
  // The fixed minimum keeps the phone still when the notice changes.
  notice: { minHeight: 52, justifyContent: 'center' },
});
