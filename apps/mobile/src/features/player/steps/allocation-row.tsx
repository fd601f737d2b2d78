import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import { formatDollars } from '@money-quests/rules/money';
import {
  getConsequence,
  getDistanceCents,
  type AllocateStep,
  type AllocationBucket,
} from '@money-quests/rules/steps';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { SliderTrack } from '@/ui/slider-track';
import { Stepper } from '@/ui/stepper';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { PAINT } from '@/ui/tokens';

const BUCKET_COLORS = [PAINT.sea, PAINT.coral, PAINT.leaf, PAINT.lilac];

function AnswerTag({
  bucket,
  amountCents,
}: {
  bucket: AllocationBucket;
  amountCents: number;
}): ReactNode {
  const { t } = useLingui();
  if (getDistanceCents(bucket, amountCents) === 0)
    return <Tag status="positive" icon={Check} label={t`That works`} />;
  const minimum = formatDollars(bucket.answer.minCents);
  const maximum = formatDollars(bucket.answer.maxCents);
  return (
    <Tag
      status="negative"
      icon={X}
      label={minimum === maximum ? t`Aim for ${minimum}` : t`Aim for ${minimum} to ${maximum}`}
    />
  );
}

interface AllocationRowProps {
  step: AllocateStep;
  bucketIndex: number;
  amountCents: number;
  unallocatedCents: number;
  isRevealed: boolean;
  onChange: (amountCents: number) => void;
}

export function AllocationRow({
  step,
  bucketIndex,
  amountCents,
  unallocatedCents,
  isRevealed,
  onChange,
}: AllocationRowProps): ReactNode {
  const bucket = getItemAt(step.buckets, bucketIndex);
  const inputProps = {
    value: amountCents,
    maximum: amountCents + unallocatedCents,
    increment: step.incrementCents,
    onChange,
  };
  return (
    <Panel gap="xs">
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">{bucket.text}</Text>
        {isRevealed && <AnswerTag bucket={bucket} amountCents={amountCents} />}
        <Text variant="heading">{formatDollars(amountCents)}</Text>
      </Row>
      {!isRevealed && (
        <Stepper
          {...inputProps}
          label={bucket.text}
          format={(cents) => `${formatDollars(cents)}. ${getConsequence(bucket, cents)}`}
        >
          <SliderTrack
            {...inputProps}
            trackMaximum={step.totalCents}
            color={getItemAt(BUCKET_COLORS, bucketIndex)}
          />
        </Stepper>
      )}
      <Text variant="small" tone="textMuted">
        {getConsequence(bucket, amountCents)}
      </Text>
    </Panel>
  );
}
