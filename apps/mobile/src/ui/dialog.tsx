import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear } from './appear';
import { IconButton } from './button';
import { Row } from './layout';
import { Modal } from './modal';
import { Panel } from './panel';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RAISED_EDGE_WIDTH, SPACING } from './tokens';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Visible while mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal isTransparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingVertical: SPACING.lg + Math.max(insets.top, insets.bottom) },
          ]}
        >
          <Appear>
            <Panel gap="md" style={styles.panel}>
              <Row justify="space-between">
                <Text variant="heading" headingLevel={2}>
                  {title}
                </Text>
                <IconButton icon={X} label={t`Close`} onPress={onClose} />
              </Row>
              {children}
            </Panel>
          </Appear>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
  },
  panel: {
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    borderColor: colors.border,
    borderBottomWidth: RAISED_EDGE_WIDTH,
  },
}));
