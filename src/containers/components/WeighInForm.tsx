import { useState, type ReactElement } from 'react';
import { massesOf, type BuildEdit } from '@/services/masses/build';
import { weighComponent } from '@/services/masses/edits';
import { measurementOf, weighInSchema, type WeighInValues } from '@/services/validation/masses';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useFormat } from '../hooks';
import { useMassForm } from './useMassForm';
import { WeighInFields } from './WeighInFields';
import { WeighInHistory } from './WeighInHistory';
import { WeighInPreview } from './WeighInPreview';

interface Props {
  rocketId: string;
  componentId: string;
  onCorrect: (lineId: string) => void;
  onDone: () => void;
}

/** One component on the scale. */
export function WeighInForm({ rocketId, componentId, onCorrect, onDone }: Props): ReactElement {
  const { build, saving } = useMassForm(rocketId);
  const component = massesOf(build).components.find(({ id }) => id === componentId);
  const [name] = useState(component?.name ?? '');
  const weighed = { build, component };
  // Going on to correct a line leaves the mass empty, which is no error until it is recorded.
  const form = useCheckedForm(
    weighInSchema(useFormat(), weighed, 'weighed'),
    { massG: '', cgPositionMm: '', isRelative: false, stillBalances: false },
    'onSubmit',
  );
  const editOf = (values: WeighInValues): BuildEdit =>
    weighComponent(componentId, measurementOf(values, weighed));
  return (
    <>
      <WeighInPreview form={form} build={build} component={component} editOf={editOf} />
      <Form
        form={form}
        saveLabel="Record weigh-in"
        saving={(values) => saving(editOf(values))}
        onDone={onDone}
      >
        <WeighInFields name={name} weighed={weighed} kind="weighed" autoFocus />
        <WeighInHistory build={build} componentId={componentId} onCorrect={onCorrect} />
      </Form>
    </>
  );
}
