import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, View, type ModalProps } from 'react-native';
import { Button, type ButtonProps } from './buttons';
import { Columns } from './layout';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

export interface Answer extends Pick<ButtonProps, 'label' | 'detail' | 'kind'> {
  onChoose: () => void;
}

/** A question with its answers. Cancelling is always one more. */
export interface Fork {
  title: string;
  message: string;
  answers: Answer[];
  cancelLabel?: string;
}

/** Asked before something is lost. */
export interface Question extends Omit<Fork, 'answers'> {
  confirmLabel: string;
}

export const confirmation = ({ confirmLabel, ...words }: Question, onChoose: () => void): Fork => ({
  ...words,
  answers: [{ label: confirmLabel, kind: 'danger', onChoose }],
});

const AskContext = createContext<(fork: Fork | null) => void>(() => undefined);
const IsAskingContext = createContext(false);

/** With null, closes what is open. */
export const useAsk = (): ((fork: Fork | null) => void) => useContext(AskContext);

export const useIsAsking = (): boolean => useContext(IsAskingContext);

export function useConfirm(): (question: Question, onConfirm: () => void) => void {
  const ask = useAsk();
  return (question, onConfirm) => ask(confirmation(question, onConfirm));
}

// On an iPhone a Modal is otherwise portrait only, and would turn the app with it.
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [asked, ask] = useState<Fork | null>(null);
  const close = (): void => ask(null);
  const cancel = (
    <Button
      label={asked?.cancelLabel ?? 'Cancel'}
      kind={asked?.answers.length === 1 ? 'outlined' : 'plain'}
      onPress={close}
    />
  );
  const answers = asked?.answers.map(({ onChoose, ...button }) => (
    <Button
      key={button.label}
      {...button}
      onPress={() => {
        close();
        onChoose();
      }}
    />
  ));
  return (
    <AskContext value={ask}>
      <IsAskingContext value={asked !== null}>{children}</IsAskingContext>
      {asked && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={ORIENTATIONS}
          onRequestClose={close}
          aria-label={asked.title}
        >
          <View style={styles.scrim}>
            <ScrollView style={styles.dialog} contentContainerStyle={styles.content} tabIndex={0}>
              <Text variant="heading" role="heading">
                {asked.title}
              </Text>
              <Text>{asked.message}</Text>
              {asked.answers.length === 1 ? (
                <Columns least={110}>
                  {cancel}
                  {answers}
                </Columns>
              ) : (
                <>
                  {answers}
                  {cancel}
                </>
              )}
            </ScrollView>
          </View>
          <TapShield />
        </Modal>
      )}
    </AskContext>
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
