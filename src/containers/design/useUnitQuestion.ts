import type { Fork } from '@/components/Dialog';
import { widestDiameter } from '@/services/airframe';
import type { Design } from '@/services/new-rocket';
import type { Airframe } from '@/services/records';
import { createFormat } from '@/services/units';
import { designSchema } from '@/services/validation/design';
import { designFrom, type DesignForm } from '@/services/validation/design-form';
import { validOrNull } from '@/services/validation/fields';
import { finSetsAsText, likelyUnitsOf } from '@/services/validation/unit-slip';
import { selectSettings } from '@/stores/settings/selectors';
import { settingsChanged } from '@/stores/settings/slice';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

const WORDS = {
  metric: { unit: 'millimetres', both: 'millimetres and grams', why: 'hardly any motor would fit' },
  imperial: { unit: 'inches', both: 'inches and ounces', why: 'hardly any rocket is that wide' },
};

/** What to ask before saving a design whose figures look like those of the other units; or null. */
export function useUnitQuestion(
  stored: Airframe | undefined,
  save: (design: Design) => void,
): (design: Design, typed: DesignForm) => Fork | null {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const units = useAppSelector((state) => selectSettings(state).units);
  const region = useAppSelector((state) => state.session.region);

  return (design, typed) => {
    const likely = likelyUnitsOf(design, format);
    // A stored rocket that is already so odd has been asked about.
    if (likely === units || (stored && likelyUnitsOf(stored, format) === likely)) return null;
    const reread = validOrNull(
      designSchema(createFormat(likely, region.locale, region)),
      stored ? typed : { ...typed, finSets: finSetsAsText(typed, format) },
    );
    const inLikelyUnits = reread && {
      label: `I typed ${WORDS[likely].unit}`,
      detail: `The app changes to ${WORDS[likely].both}`,
      kind: 'primary' as const,
      onChoose() {
        dispatch(settingsChanged({ units: likely }));
        save(designFrom(reread));
      },
    };
    const width = format.show('length', widestDiameter(design));
    return {
      title: `Is it really ${width} wide?`,
      message: `The fields are in ${WORDS[units].unit}, and ${WORDS[units].why}.`,
      answers: [
        ...(inLikelyUnits ? [inLikelyUnits] : []),
        { label: `It is ${width} wide`, onChoose: () => save(design) },
      ],
    };
  };
}
