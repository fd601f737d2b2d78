import { useLingui } from '@lingui/react/macro';
import type { Suspect } from '@money-quests/rules/games/leak-detective';
import type { ReactNode } from 'react';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { AppTile } from './app-tile';
import { formatTransaction, getSuspectMessage } from './leak-detective-text';

interface ClueNotebookProps {
  suspects: Suspect[];
  openedAppIds: readonly string[];
}

/** Lists the unmatched clues that the player has read, so that they can be compared. */
export function ClueNotebook({ suspects, openedAppIds }: ClueNotebookProps): ReactNode {
  const { t } = useLingui();
  const unmatchedSuspects = suspects.filter(({ finding }) => !finding);
  if (unmatchedSuspects.length === 0) return null;
  return (
    <Panel gap="xs">
      <Text variant="caption" tone="textMuted" headingLevel={2}>{t`Your notebook`}</Text>
      {unmatchedSuspects.map((suspect) => {
        const isRead = openedAppIds.includes(suspect.id);
        return (
          <Row key={suspect.id}>
            <AppTile picture={suspect.picture} size={34} />
            <Text variant="small" tone={isRead ? 'text' : 'textMuted'} style={{ flex: 1 }}>
              {isRead ? getSuspectMessage(suspect) : t`Not read yet`}
            </Text>
            {suspect.receipt && <Tag label={formatTransaction(suspect.receipt)} />}
          </Row>
        );
      })}
    </Panel>
  );
}
