import type { ReactElement } from 'react';
import { massesOf, PREVIEW, type Build, type BuildEdit } from '@/services/masses/build';
import type { Component } from '@/services/masses/replay';
import type { Typed } from '@/services/validation/fields';
import { useTyped, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { Preview, useLoadoutOf } from '../rockets/Preview';

interface Props<Values extends object> {
  form: CheckedForm<Values>;
  build: Build;
  editOf: (values: Values) => BuildEdit;
  /** The one on the scale, which is marked among the others. */
  component?: Component;
}

/** The rocket as a weigh-in or a correction would leave it; or as it is, until a mass is typed. */
export function WeighInPreview<Values extends { massG: number; cgPositionMm: number | null }>({
  form,
  build,
  editOf,
  component,
}: Props<Values>): ReactElement {
  const loadoutOf = useLoadoutOf(build.rocket.id);
  const values = useValidValues(form);
  const isBlank = (useTyped(form).massG as Typed) === '';
  const shown = values ? editOf(values)(build, PREVIEW) : isBlank && build;
  return (
    <Preview
      airframe={build.rocket}
      loadout={shown ? loadoutOf(shown) : null}
      waiting="No margin until both figures are right."
      masses={component && massesOf(build).components.filter((each) => each !== component)}
      highlightMm={component && (values?.cgPositionMm ?? component.cgPositionMm)}
    />
  );
}
