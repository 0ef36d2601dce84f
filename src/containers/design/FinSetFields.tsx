import { memo, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '@/components/buttons';
import { Disclosure } from '@/components/Disclosure';
import { Choice, optionsOf } from '@/components/fields/Choice';
import { Columns } from '@/components/layout';
import { OUTLINES, usualFinThicknessMm, type Outline } from '@/services/airframe';
import { OUTLINE_DIMENSIONS } from '@/services/airframe/dimensions';
import { FIN_EDGES } from '@/services/records';
import { FIN_COUNTS } from '@/services/validation/design';
import { TIP_TOO_LONG } from '@/services/validation/design-conflicts';
import type { DesignForm } from '@/services/validation/design-form';
import { asCorners, unplacedRootOf } from '@/services/validation/design-sketch';
import { readTyped } from '@/services/validation/fields';
import { FormChoice, FormNumber, useFieldError } from '../forms/fields';
import { useFormat } from '../hooks';
import { CornerEditor } from './CornerEditor';
import { DimensionField } from './DimensionField';
import { PartSection, type PartProps } from './PartSection';

/** They matter only to the drag, so they wait behind a line. */
function ThicknessAndEdges({ index, onFocus }: Pick<PartProps, 'index' | 'onFocus'>): ReactElement {
  const format = useFormat();
  const name = `finSets.${index}` as const;
  const [thickness, edge, diameter] = useWatch<
    DesignForm,
    [`${typeof name}.finThicknessMm`, `${typeof name}.finEdge`, 'bodyDiameter']
  >({
    name: [`${name}.finThicknessMm`, `${name}.finEdge`, 'bodyDiameter'],
  });
  const typedMm = readTyped(format, 'length', thickness);
  const usualMm = usualFinThicknessMm(readTyped(format, 'length', diameter) || 0);
  return (
    <Disclosure
      label="Thickness and edges"
      summary={`${typedMm > 0 ? `${format.show('length', typedMm, 3)} thick` : 'Usual thickness'} · ${edge} edges`}
      mustShow={useFieldError(`${name}.finThicknessMm`) !== undefined}
    >
      <FormNumber
        name={`${name}.finThicknessMm`}
        quantity="length"
        label="Fin thickness"
        onFocus={() => onFocus(null)}
        help={`Empty is ${format.show('length', usualMm)}, which is usual for this tube.`}
      />
      <FormChoice name={`${name}.finEdge`} label="Fin edges" options={optionsOf(FIN_EDGES)} />
    </Disclosure>
  );
}

type Props = PartProps & { isUnplaced: boolean };

function OutlineFields({ index, isUnplaced, onFocus }: Props): ReactElement {
  const format = useFormat();
  const { getValues, setValue } = useFormContext<DesignForm>();
  const name = `finSets.${index}` as const;
  const outline = useWatch<DesignForm, `${typeof name}.outline`>({ name: `${name}.outline` });
  const isTipTooLong = useFieldError(`${name}.finTip`) === TIP_TOO_LONG;
  // Corners that were left by a slip come back, unless the plain outline has been typed in since.
  const [leftWith, setLeftWith] = useState<string | null>(null);

  const choose = (next: Outline): void => {
    if (next === outline) return;
    const set = getValues(name);
    const plain = JSON.stringify(OUTLINE_DIMENSIONS.trapezoid.map((dimension) => set[dimension]));
    if (outline === 'corners') setLeftWith(plain);
    if (next === 'corners' && plain !== leftWith)
      setValue(`${name}.corners`, asCorners(getValues(), index, format));
    setValue(`${name}.outline`, next, { shouldDirty: true });
    onFocus(null);
  };

  return (
    <>
      <Choice label="Fin outline" options={optionsOf(OUTLINES)} value={outline} onChange={choose} />
      {outline === 'corners' ? (
        <CornerEditor key={index} index={index} isUnplaced={isUnplaced} onFocus={() => onFocus(null)} />
      ) : (
        <Columns>
          {OUTLINE_DIMENSIONS[outline].map((dimension) => (
            <DimensionField
              key={dimension}
              part="fins"
              index={index}
              dimension={dimension}
              onFocus={onFocus}
            />
          ))}
        </Columns>
      )}
      {isTipTooLong && outline === 'trapezoid' && (
        <Button label="Use corners for this fin" onPress={() => choose('corners')} />
      )}
    </>
  );
}

/** Only the first set's may be left empty. The field then shows the figure that this gives. */
function FinPosition({ index, onFocus }: Pick<PartProps, 'index' | 'onFocus'>): ReactElement {
  const format = useFormat();
  const rootFrontMm = useWatch({
    compute: (form: DesignForm) => unplacedRootOf(form, 0, format)?.fromMm ?? null,
  });
  const whenEmpty = {
    placeholder:
      rootFrontMm === null
        ? 'At the tube’s end'
        : `${format.toField('length', rootFrontMm)}, at the tube’s end`,
    moreHelp: 'Leave empty if the root ends at the tail, or where a boat tail starts.',
  };
  return (
    <DimensionField
      part="fins"
      index={index}
      dimension="finPosition"
      onFocus={onFocus}
      {...(index === 0 && whenEmpty)}
    />
  );
}

export const FinSetFields = memo(function FinSetFields(props: Props): ReactElement {
  const { index, onFocus } = props;
  return (
    <PartSection {...props}>
      <FormChoice name={`finSets.${index}.finCount`} label="Fin count" options={optionsOf(FIN_COUNTS)} />
      <OutlineFields {...props} />
      <FinPosition index={index} onFocus={onFocus} />
      <ThicknessAndEdges index={index} onFocus={onFocus} />
    </PartSection>
  );
});
