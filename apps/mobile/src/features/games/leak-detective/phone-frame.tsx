import { useLingui } from '@lingui/react/macro';
import { createRange } from '@money-quests/rules/collections';
import type { LeakDetectiveObservation } from '@money-quests/rules/games/leak-detective';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration } from '@/ui/drawing/illustration';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles, useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, PAINT, RADIUS, SPACING } from '@/ui/tokens';
import { CRACK, CRACK_VIEW_BOX } from './leak-art';

const LOW_BATTERY = 2;

interface PhoneFrameProps {
  observation: LeakDetectiveObservation;
  dock: ReactNode;
  children: ReactNode;
}

export function PhoneFrame({ observation, dock, children }: PhoneFrameProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { battery, maxBattery, caseIndex, caseCount, phase } = observation;
  const caseNumber = caseIndex + 1;
  const chargeColor = battery <= LOW_BATTERY ? PAINT.coral : PAINT.mint;
  return (
    <View style={[styles.phone, isWide && styles.widePhone]}>
      {isWide && <View style={styles.speaker} />}
      <Row justify="space-between" wrap style={styles.statusBar}>
        <Text variant="caption" color={PAINT.cream}>{t`Case ${caseNumber} of ${caseCount}`}</Text>
        <Row gap="none">
          <Text variant="caption" color={PAINT.cream}>{t`Battery ${battery}`}</Text>
          <View style={styles.battery}>
            {createRange(maxBattery).map((index) => (
              <View
                key={index}
                style={[styles.cell, index < battery && { backgroundColor: chargeColor }]}
              />
            ))}
          </View>
          <View style={styles.terminal} />
        </Row>
      </Row>
      <View style={styles.screen}>
        {dock}
        <Illustration drawing={CRACK} viewBox={CRACK_VIEW_BOX} style={styles.crack} />
        <Column
          gap="sm"
          justify="space-between"
          style={[
            styles.content,
            phase !== 'finished' && styles.contentWithActions,
            isWide && styles.wideContent,
          ]}
        >
          {children}
        </Column>
      </View>
      {isWide && <View style={styles.homeButton} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  phone: {
    padding: SPACING.xs,
    borderRadius: 22,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.slate,
    backgroundColor: PAINT.ink,
  },
  widePhone: { width: 370, gap: SPACING.sm, padding: SPACING.md, borderRadius: 44, borderWidth: 4 },
  speaker: {
    alignSelf: 'center',
    width: 64,
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: PAINT.slate,
  },
  homeButton: {
    alignSelf: 'center',
    width: 34,
    height: 34,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.slate,
  },
  statusBar: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  battery: {
    flexDirection: 'row',
    gap: 1,
    marginLeft: SPACING.sm,
    padding: 1,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: PAINT.cream,
  },
  cell: { width: 6, height: 10 },
  terminal: { width: 2, height: 6, backgroundColor: PAINT.cream },
  screen: { overflow: 'hidden', borderRadius: 16, backgroundColor: colors.surface },
  content: { padding: SPACING.sm },
  contentWithActions: { minHeight: 204 },
  wideContent: { minHeight: 340, padding: SPACING.md },
  crack: { position: 'absolute', top: 0, right: 0, width: 60, height: 60 },
}));
