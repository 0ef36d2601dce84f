import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/buttons';
import { confirmation } from '@/components/Dialog';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Build } from '@/services/masses/build';
import { PREVIEW, type BuildEdit } from '@/services/masses/edits';
import { weighingOf, type PastWeighIn } from '@/services/masses/weighing';
import type { Component } from '@/services/records';
import { weighInSchema, type WeighInForm as Values } from '@/services/validation/masses';
import { editBuild } from '@/stores/rockets/thunks';
import { FormNumber } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm, useTyped, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useBuild, useFormat } from '../hooks';
import { Preview, useLoadoutOf } from '../rockets/Preview';
import { landmarks, StillBalances } from './BalanceFields';

const RECENT = 5;

function History({
  history,
  onCorrect,
}: {
  history: PastWeighIn[];
  onCorrect: (weighInId: string) => void;
}): ReactElement | null {
  const format = useFormat();
  const [shown, setShown] = useState(RECENT);
  if (history.length === 0) return null;
  const firstG = history[0].previousMassG;
  return (
    <Section title="History">
      <View testID="weigh-in-history">
        {history
          .slice(-shown)
          .reverse()
          .map(({ id, at, massG, previousMassG, cgPositionMm }) => (
            <ListRow
              key={id}
              title={
                format.show('mass', massG) +
                (previousMassG === null ? '' : ` (${format.change('mass', massG - previousMassG)})`)
              }
              detail={
                format.when('date', at) +
                (cgPositionMm === null ? '' : ` · balanced at ${format.show('length', cgPositionMm)}`)
              }
              onPress={() => onCorrect(id)}
              trailing={
                <IconButton
                  icon="edit"
                  color="faint"
                  label={`Correct ${format.show('mass', massG)}`}
                  onPress={() => onCorrect(id)}
                />
              }
            />
          ))}
      </View>
      {history.length > shown && (
        <Button label="Show earlier weigh-ins" onPress={() => setShown(shown + 4 * RECENT)} />
      )}
      <Text variant="note">{`Tap one to correct or delete it.${firstG === null ? '' : ` First entered as ${format.show('mass', firstG)}.`}`}</Text>
    </Section>
  );
}

interface DrawingProps {
  form: CheckedForm<Values>;
  build: Build;
  component: Component | undefined;
  editOf: (values: Values) => BuildEdit;
}

function LiveDrawing({ form, build, component, editOf }: DrawingProps): ReactElement {
  const loadoutOf = useLoadoutOf(build.rocket.id);
  const values = useValidValues(form);
  const isBlank = useTyped(form).massG === '';
  const shown = values ? editOf(values)(build, PREVIEW) : isBlank && build;
  return (
    <Preview
      airframe={build.rocket}
      loadout={shown ? loadoutOf(shown) : null}
      masses={component && build.components.filter((each) => each !== component)}
      highlightMm={values?.cgPositionMm ?? component?.cgPositionMm}
    />
  );
}

interface Props {
  rocketId: string;
  /** Left out for the whole rocket. */
  componentId?: string;
  /** A past weigh-in to correct. */
  weighInId?: string;
  onCorrect: (weighInId: string) => void;
  onDone: () => void;
}

export function WeighInForm({ rocketId, componentId, weighInId, onCorrect, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  // It stops following the store once saved, so that "+200" is not added again while the screen slides away.
  const [left, setLeft] = useState<Build>();
  const stored = useBuild(rocketId);
  const build = left ?? stored;
  const component = build.components.find(({ id }) => id === componentId);
  const weighing = weighingOf(build, component);
  const past = weighing.history.find(({ id }) => id === weighInId);
  const beforeG = past ? past.previousMassG : weighing.massG;
  const form = useCheckedForm(weighInSchema(format, build, component, beforeG), {
    massG: past?.massG ?? '',
    cgPositionMm: past?.cgPositionMm ?? '',
    stillBalances: false,
  });

  const editOf = ({ massG, cgPositionMm, stillBalances }: Values): BuildEdit =>
    (past?.correct ?? weighing.record)({
      massG,
      cgPositionMm: cgPositionMm ?? (stillBalances && component ? component.cgPositionMm : null),
    });
  const apply = (edit: BuildEdit) => (): void => {
    setLeft(build);
    dispatch(editBuild(rocketId, edit));
  };
  const before =
    beforeG === null ? '' : ` It was ${format.show('mass', beforeG)}. To add to that, start with +.`;
  const question = {
    title: 'Delete this weigh-in?',
    message: 'The mass goes back to what the others give.',
    confirmLabel: 'Delete',
  };

  return (
    <>
      <LiveDrawing form={form} build={build} component={component} editOf={editOf} />
      <Form
        form={form}
        saveLabel={past ? 'Save' : 'Record weigh-in'}
        saving={(values) => apply(editOf(values))}
        deleting={past && confirmation(question, apply(past.correct(null)))}
        onDone={onDone}
      >
        <Text variant="heading">{component?.name ?? 'Whole rocket, without the motor'}</Text>
        <FormNumber
          name="massG"
          quantity="mass"
          label="Measured mass"
          help={
            (component
              ? 'Without the motor.'
              : 'With the parachute packed. It replaces the sum of the parts.') + before
          }
          autoFocus={!past}
          submits={component !== undefined}
        />
        <FormNumber
          name="cgPositionMm"
          quantity="length"
          label="Balance point"
          placeholder={component && 'Unchanged'}
          help={`${component ? 'From' : 'Its CG (center of gravity): rest it on a ruler’s edge until it lies level, and measure from'} the rocket’s nose tip. ${landmarks(build.rocket, format)}`}
          submits
        />
        {component && <StillBalances build={build} component={component} beforeG={beforeG} />}
        {!past && <History history={weighing.history} onCorrect={onCorrect} />}
      </Form>
    </>
  );
}
