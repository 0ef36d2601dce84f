import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Choice } from '@/components/fields/Choice';
import type { UnitSystem } from '@/services/records';
import type { DesignForm } from '@/services/validation/design-form';
import { finSetsAsText } from '@/services/validation/unit-slip';
import { selectSettings } from '@/stores/settings/selectors';
import { settingsChanged } from '@/stores/settings/slice';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

const UNITS = [
  { value: 'metric', label: 'mm and g' },
  { value: 'imperial', label: 'in and oz' },
] as const;

/** The app's own setting. The figures in the form stay, and are read in the new unit. */
export function UnitsChoice(): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const units = useAppSelector((state) => selectSettings(state).units);
  const { getValues, setValue, clearErrors } = useFormContext<DesignForm>();
  const choose = (chosen: UnitSystem): void => {
    for (const [index, { corners, finPosition }] of finSetsAsText(getValues(), format).entries()) {
      setValue(`finSets.${index}.corners`, corners);
      setValue(`finSets.${index}.finPosition`, finPosition);
    }
    clearErrors();
    dispatch(settingsChanged({ units: chosen }));
  };
  return <Choice label="Units" hideLabel options={UNITS} value={units} onChange={choose} />;
}
