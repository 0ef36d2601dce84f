// In format 3 a flight knew its motor only by a name with the delay in it, such as "Estes C6-5".
import { bundledMotors } from '@/services/motors/library';
import { mapTable, withFields, type Old } from '../old-records';

// The three ways in which a delay was added to a motor's title.
const WITH_DELAY = /^(.*?)(?:-([\d.]+|[PSML])| at ([\d.]+|[SML]) s|, (p)lugged)$/;

const titleOf = (motor: Old): string => `${motor.manufacturer} ${motor.designation}`.trim();

/** A motor that has been deleted or renamed since is known by its title, so that its flights stay together. */
function motorOf({ motorName, curve, propMassG }: Old, motors: readonly Old[]): Old {
  const [, bare = motorName, ...delays] = WITH_DELAY.exec(motorName) ?? [];
  // A title may itself end in a delay. Of two motors with one title, the propellant tells which was flown.
  const named = [motorName, bare].flatMap((title) => motors.filter((each) => titleOf(each) === title));
  const motor = named.find((each) => each.propMassG === propMassG) ?? named.at(0);
  const title = motor ? titleOf(motor) : bare;
  const delay = delays.find(Boolean)?.toUpperCase() ?? null;
  return {
    motor: { id: motor?.id ?? title, title, curve, propMassG, totalMassG: motor?.totalMassG ?? propMassG },
    delay: title !== motorName || motor?.delays.includes(delay) ? delay : null,
  };
}

function entryOf(entry: Old, custom: Old[], loadedId: string | undefined): Old {
  if (!entry.flight) return entry;
  const { motorName, curve, propMassG, ...flight } = entry.flight;
  // A custom copy can have its original's title. The rocket's own motor is then the likelier.
  const motors: Old[] = [...custom, ...bundledMotors()];
  const { motor, delay } = motorOf(entry.flight, [...motors.filter(({ id }) => id === loadedId), ...motors]);
  const loadedAs = { motorId: motor.id, dryG: flight.liftoffMassG - motor.totalMassG };
  return { ...entry, flight: { ...flight, motor, delay, loadedAs, isLeftOut: false } };
}

export function migrateFlights(old: Old): Old {
  const custom = Object.values<Old>(old.motors);
  const migrated = (entry: Old): Old => entryOf(entry, custom, old.rockets[entry.rocketId]?.selectedMotorId);
  const draftOf = (draft: Old): Old => {
    if (!draft.newNote?.flight) return draft;
    // A flight with no edit no longer counts as unfinished, so each is given one that changes nothing.
    const edits = { liftoffMassG: draft.newNote.flight.liftoffMassG, ...draft.edits };
    return { ...draft, newNote: migrated(draft.newNote), edits };
  };
  return {
    ...old,
    rockets: withFields(old.rockets, () => ({ targetApogeeM: null })),
    log: mapTable(old.log, (entries) => entries.map(migrated)),
    drafts: mapTable(old.drafts, (drafts) => drafts.map(draftOf)),
  };
}
