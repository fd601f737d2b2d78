import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { findCourseCompletionDate } from '@money-quests/rules/groups';
import { getTotalPoints } from '@money-quests/rules/progress';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { BadgeImage } from '@/features/badges/badge-image';
import { useLearnerProgress } from '@/sync';
import { EmptyState } from '@/ui/empty-state';
import { formatDate } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { PAINT, SPACING } from '@/ui/tokens';
import { createCertificateHtml, getQuestBadgeId, type Certificate } from './documents/certificate';
import { PrintButton } from './print-button';

const MAX_NAME_LENGTH = 50;

function CertificateForm({ completionDate, totalPoints }: Omit<Certificate, 'name'>): ReactNode {
  const { t } = useLingui();
  const nickname = useAccount().nickname ?? '';
  const [typedName, setTypedName] = useState('');
  const name = typedName.trim() || nickname;
  const date = formatDate(completionDate, 'full');
  return (
    <>
      <Sign gap="sm" align="center" style={{ paddingVertical: SPACING.xl }}>
        <Text
          variant="title"
          headingLevel={2}
          align="center"
          color={PAINT.gold}
          style={{ maxWidth: '100%' }}
        >
          {name}
        </Text>
        <Text align="center">{t`finished all four Quests on ${date}`}</Text>
        <Row justify="center" gap="xs" wrap>
          {COURSE.quests.map((quest) => (
            <BadgeImage key={quest.id} badgeId={getQuestBadgeId(quest)} size={60} />
          ))}
        </Row>
      </Sign>
      <Panel gap="md">
        <TextField
          label={t`Name to print (optional)`}
          hint={t`Your real name is fine here. Money Quests never stores it or sends it to the server.`}
          placeholder={nickname}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          value={typedName}
          onChangeText={setTypedName}
        />
        <PrintButton
          label={t`Print or save as PDF`}
          createHtml={() => createCertificateHtml({ name, completionDate, totalPoints })}
        />
      </Panel>
    </>
  );
}

export function CertificateScreen(): ReactNode {
  const { t } = useLingui();
  const { results, progress } = useLearnerProgress();
  const completionDate = findCourseCompletionDate(COURSE, results);
  return (
    <Screen title={t`Your certificate`} backHref="/home">
      {completionDate === null ? (
        <EmptyState
          icon={Lock}
          title={t`Not yet`}
          message={t`Finish all four Quests and your certificate will be waiting here.`}
        />
      ) : (
        <CertificateForm completionDate={completionDate} totalPoints={getTotalPoints(progress)} />
      )}
    </Screen>
  );
}
