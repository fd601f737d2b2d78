import { useLingui } from '@lingui/react/macro';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

const TOOLS = ['reinforce', 'insure'] as const;
export type Tool = (typeof TOOLS)[number];

export const TOOL_ICONS = { reinforce: BrickWall, insure: Umbrella };

interface ToolPickerProps {
  selectedTool: Tool;
  onChange: (tool: Tool) => void;
}

export function ToolPicker({ selectedTool, onChange }: ToolPickerProps): ReactNode {
  const { t } = useLingui();
  const names = { reinforce: t`Sandbags`, insure: t`Cover` };
  const details = { reinforce: t`Halve a risk for ever`, insure: t`Insure for one week` };
  return (
    <Row role="radiogroup" aria-label={t`Tool`} align="stretch" wrap>
      {TOOLS.map((tool) => {
        const isSelected = tool === selectedTool;
        return (
          <OptionCard
            minWidth={120}
            key={tool}
            role="radio"
            aria-checked={isSelected}
            status={isSelected ? 'warning' : undefined}
            onPress={() => onChange(tool)}
            style={styles.card}
          >
            <Row gap="xs">
              <Icon icon={TOOL_ICONS[tool]} size={16} />
              <Text variant="smallStrong">{names[tool]}</Text>
              {isSelected && <Icon icon={CircleCheck} size={16} />}
            </Row>
            <Text variant="caption" align="center">
              {details[tool]}
            </Text>
          </OptionCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
  },
});
