// Types any airframe of the reference files into the design editor.
import type { App } from './app';

const NOSES = {
  conical: 'Conical',
  ogive: 'Ogive',
  parabolic: 'Parabolic',
  elliptical: 'Elliptical',
  vonKarman: 'Von Kármán',
};

/** The fields of one fin set or transition. */
export function partOf(app: App, name) {
  const group = app.page.getByRole('group', { name, exact: true });
  const field = (label) => group.getByTestId(`field:${label}`);
  const input = (label) => field(label).locator('input');
  return {
    group,
    field,
    input,
    press: (label) => group.getByRole('button', { name: label, exact: typeof label === 'string' }).click(),
    choose: (label, option) => field(label).getByRole('radio', { name: option, exact: true }).click(),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await input(label).fill(String(value));
    },
  };
}

async function enterCorners(part, corners) {
  await part.choose('Fin outline', 'Corners');
  // It starts as a trapezoid, at the first of its two tip corners.
  if (corners.length === 3) await part.press('Remove this corner');
  for (const [at, { x, y }] of corners.slice(1).entries()) {
    if (at > 0) await part.press(at > 1 && at < corners.length - 2 ? 'Add a corner' : 'Next corner');
    await part.fill({ 'Distance back': x, 'Distance out': y });
  }
}

export async function enterAirframe(app: App, name, airframe) {
  const {
    noseType,
    noseLength,
    bodyDiameter,
    bodyLength,
    transition,
    moreTransitions = [],
    moreFins = [],
  } = airframe;
  await app.press('New rocket');
  await app.choose('Nose type', NOSES[noseType]);
  await app.fill({
    Name: name,
    'Nose length': `${noseLength}`,
    'Body diameter': `${bodyDiameter}`,
    'Body length': `${bodyLength}`,
  });
  for (const [at, each] of (transition ? [transition, ...moreTransitions] : []).entries()) {
    await app.press('Add a transition or boat tail');
    const part = partOf(app, at ? `Transition ${at + 1}` : 'Transition');
    if (each.curved) await part.choose('Transition shape', 'Curved');
    await part.fill({
      'Aft diameter': each.aftD,
      'Transition length': each.length,
      'Transition position': each.position,
    });
  }
  for (const [at, set] of [airframe, ...moreFins].entries()) {
    if (at) await app.press('Add a fin set');
    const part = partOf(app, at ? `Fin set ${at + 1}` : 'Fins');
    await part.choose('Fin count', String(set.finCount));
    if (Array.isArray(set.finOutline)) await enterCorners(part, set.finOutline);
    else {
      if (set.finOutline) await part.choose('Fin outline', 'Ellipse');
      else await part.fill({ 'Tip chord': set.finTip, 'Sweep length': set.finSweep });
      await part.fill({ 'Root chord': set.finRoot, 'Semi-span': set.finSpan });
    }
    await part.fill({ 'Fin position': set.finPosition });
    if (set.finThicknessMm) {
      await part.press(/^Thickness and edges/);
      await part.fill({ 'Fin thickness': set.finThicknessMm });
    }
  }
}
