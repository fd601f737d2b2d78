import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '@/forms/error-messages';
import { useServices } from '@/services';
import { Appear } from '@/ui/appear';
import { Button, IconButton } from '@/ui/button';
import { EnamelForeground } from '@/ui/sign';
import { Text } from '@/ui/text';
import { BORDER_WIDTH, ENAMELS, RADIUS, SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { useSaveEntry } from '../mutations';
import { useUpdateViewState, type Notice } from '../view-state';
import { ADD_BUTTON_SIZE } from './scroll-props';

const NOTICE_TIMEOUT_MS = 4000;

/** A notice that offers Undo has no timeout. */
export function NoticeBar({ notice }: { notice: Notice }): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  const updateViewState = useUpdateViewState();
  const saveEntry = useSaveEntry();
  const { deletedEntry } = notice;
  const message =
    deletedEntry && saveEntry.error ? t(getErrorMessage(saveEntry.error)) : notice.message;
  useAnnouncement(message);

  useEffect(() => {
    if (notice.deletedEntry) return;
    return clock.startTimer(() => updateViewState({ notice: null }), NOTICE_TIMEOUT_MS);
  }, [notice, clock, updateViewState]);

  return (
    <Appear style={styles.bar}>
      <EnamelForeground enamel="slate">
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {deletedEntry && (
          <>
            <Button
              variant="plain"
              label={t`Undo`}
              onPress={() => saveEntry.mutate(deletedEntry)}
            />
            <IconButton
              icon={X}
              label={t`Dismiss`}
              onPress={() => updateViewState({ notice: null })}
            />
          </>
        )}
      </EnamelForeground>
    </Appear>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 400,
    minHeight: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderColor: ENAMELS.slate.base,
    backgroundColor: ENAMELS.slate.shade,
  },
  message: { flex: 1, padding: SPACING.xs, paddingLeft: SPACING.md },
});
