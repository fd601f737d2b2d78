import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { SPACING } from '@/ui/tokens';
import { getEntryHref } from '../routes';
import { useViewState } from '../view-state';
import { NoticeBar } from './notice-bar';
import { ADD_BUTTON_SIZE } from './scroll-props';

/** Floats over the bottom of the screen. */
export function ActionBar({ hasAddButton }: { hasAddButton: boolean }): ReactNode {
  const { t } = useLingui();
  const notice = useViewState('notice');
  return (
    <Row justify="flex-end" align="flex-end" style={styles.bar}>
      {notice && <NoticeBar notice={notice} />}
      {hasAddButton && (
        <IconButton
          variant="primary"
          icon={Plus}
          label={t`Add entry`}
          onPress={() => router.navigate(getEntryHref())}
          style={styles.addButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  addButton: { width: ADD_BUTTON_SIZE, height: ADD_BUTTON_SIZE },
});
