import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { Button } from './buttons';
import { Columns } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

/** Asked before something is lost. */
export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

type Confirm = (question: Question, onConfirm: () => void) => void;

const ConfirmContext = createContext<Confirm>(() => undefined);

export const useConfirm = (): Confirm => useContext(ConfirmContext);

export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [asked, setAsked] = useState<(Question & { onConfirm: () => void }) | null>(null);
  const confirm = useCallback<Confirm>((question, onConfirm) => setAsked({ ...question, onConfirm }), []);
  const close = (): void => setAsked(null);
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={close}
          aria-label={asked.title}
        >
          <View style={styles.scrim}>
            <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
              <Text variant="heading" role="heading">
                {asked.title}
              </Text>
              <Text>{asked.message}</Text>
              <Columns least={110}>
                <Button label={asked.cancelLabel ?? 'Cancel'} onPress={close} />
                <Button
                  kind="danger"
                  label={asked.confirmLabel}
                  onPress={() => {
                    close();
                    asked.onConfirm();
                  }}
                />
              </Columns>
            </ScrollView>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: 64,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    backgroundColor: colors.sheet,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  content: { padding: SPACE.l, gap: SPACE.m },
}));
