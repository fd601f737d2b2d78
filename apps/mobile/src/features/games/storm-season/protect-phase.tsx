import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  applyReinforcement,
  getProtectionCents,
  getRenewedProtection,
  listScenarios,
  type Protection,
} from '@money-quests/rules/games/storm-season';
import { formatDollars } from '@money-quests/rules/money';
import { useState, type ReactNode } from 'react';
import { SpeakerTile } from '@/features/player/speech-panel';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CoachTip } from '../coach-tip';
import { SceneLayout } from '../scene-layout';
import { FundChart } from './fund-chart';
import { Headland } from './headland';
import type { PhaseProps } from './phase-props';
import { ProtectableAsset } from './protectable-asset';
import { SeasonStatus } from './season-status';
import { getProtectionTip } from './storm-season-tips';
import { ToolPicker, type Tool } from './tool-picker';

export function ProtectPhase({ observation, onMove }: PhaseProps): ReactNode {
  const { t } = useLingui();
  const { level, weekIndex } = observation;
  const [tool, setTool] = useState<Tool>(weekIndex === 0 ? 'reinforce' : 'insure');
  const [draftProtection, setDraftProtection] = useState<Protection | null>(null);
  const protection = draftProtection ?? getRenewedProtection(observation);
  const week = getItemAt(level.weeks, weekIndex);
  const tip = getProtectionTip(observation, protection);
  const cost = formatDollars(getProtectionCents(observation, protection));

  return (
    <SceneLayout
      scene={
        <>
          <Headland
            assets={applyReinforcement(observation.assets, protection)}
            status={<SeasonStatus observation={observation} />}
            renderAsset={(asset) => (
              <ProtectableAsset
                observation={observation}
                asset={asset}
                tool={tool}
                protection={protection}
                onChange={setDraftProtection}
              />
            )}
          />
          <ToolPicker selectedTool={tool} onChange={setTool} />
        </>
      }
      controls={
        <>
          <Row>
            <SpeakerTile speaker={week.speaker} expression="neutral" size={36} />
            <Text variant="small">{week.text}</Text>
          </Row>
          <FundChart scenarios={listScenarios(observation, protection)} />
          {tip ? <CoachTip speaker="lin" text={tip} /> : null}
          <Button
            label={t`Face the week: ${cost}`}
            onPress={() => onMove({ type: 'protect', ...protection })}
          />
        </>
      }
    />
  );
}
