import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TILE_GAP, Tiles } from '@/components/build-log/Tiles';
import { Button } from '@/components/buttons';
import { Checkbox } from '@/components/fields/Checkbox';
import { Choice } from '@/components/fields/Choice';
import { TextField } from '@/components/fields/TextField';
import { Columns, useContentWidth } from '@/components/layout';
import { List } from '@/components/List';
import { Bar } from '@/components/Screen';
import { inThrees, NO_FILTER, photosShown } from '@/services/build-log/timeline';
import { dayOf } from '@/services/dates';
import type { LogEntry, Stage } from '@/services/records';
import { capitalize } from '@/services/text';
import { checkField } from '@/services/validation/fields';
import { captionSchema } from '@/services/validation/simple-forms';
import { changeEntries } from '@/stores/build-log/entries';
import { selectEntries } from '@/stores/build-log/selectors';
import { photoImportChanged } from '@/stores/build-log/activity';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';
import { toggled } from './selection';
import { STAGE_OR_KEEP } from './SelectionForm';

/** A tick box for several photos at once, or a row of them. */
type Row = { label: string; photos: LogEntry[] } | LogEntry[];

const labelOf = ({ stage, text }: LogEntry): string =>
  [stage ? capitalize(stage) : 'No stage', text].filter(Boolean).join(' · ');

/** The photos of one import, by day: tick some, give them a stage and a caption, and go on to the next. */
export function BatchLabeller({
  rocketId,
  entryIds,
  onDone,
}: {
  rocketId: string;
  entryIds: string[];
  onDone: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const width = useContentWidth();
  const entries = useAppSelector((state) => selectEntries(state, rocketId));
  const photos = photosShown(
    entries.filter(({ id }) => entryIds.includes(id)),
    { ...NO_FILTER, kind: 'photo', oldestFirst: true },
  );
  const [selection, setSelection] = useState<ReadonlySet<string>>(() => new Set(photos.map(({ id }) => id)));
  const [stage, setStage] = useState<Stage | null | 'keep'>('keep');
  const [caption, setCaption] = useState('');
  const isFinished = useRef(false);
  const hasLabel = stage !== 'keep' || caption.trim() !== '';
  const checked = checkField(captionSchema(), caption);
  const problem = 'problem' in checked ? checked.problem : undefined;
  const canApply = hasLabel && !problem && selection.size > 0;
  useLeaveGuard(hasLabel, isFinished);

  const days = [...new Set(photos.map(({ at }) => dayOf(at)))].map((day) =>
    photos.filter(({ at }) => dayOf(at) === day),
  );
  const rows = days.flatMap((ofDay): Row[] => [
    { label: format.when('day', ofDay[0].at), photos: ofDay },
    ...inThrees(ofDay),
  ]);
  const tick = (some: LogEntry[], isOn: boolean): void => {
    const ids = some.map(({ id }) => id);
    setSelection(new Set(isOn ? [...selection, ...ids] : [...selection].filter((id) => !ids.includes(id))));
  };
  const apply = (): void => {
    dispatch(
      changeEntries(rocketId, selection, {
        stage: stage === 'keep' ? undefined : stage,
        caption: caption.trim(),
      }),
    );
    setSelection(new Set());
    setStage('keep');
    setCaption('');
  };
  const finish = (): void => {
    if (canApply) apply();
    // What could not be applied is asked about on leaving.
    isFinished.current = canApply || !hasLabel;
    dispatch(photoImportChanged({ rocketId, photoImport: null }));
    onDone();
  };

  return (
    <>
      <List
        data={days.length > 1 ? [{ label: `All ${photos.length} photos`, photos }, ...rows] : rows}
        keyOf={(row) => (Array.isArray(row) ? row[0].id : row.label)}
        renderItem={(row) =>
          Array.isArray(row) ? (
            <View style={{ paddingBottom: TILE_GAP }}>
              <Tiles
                entries={row}
                width={width}
                captionOf={labelOf}
                format={format}
                selection={selection}
                onPress={({ id }) => setSelection(toggled(selection, id))}
              />
            </View>
          ) : (
            <Checkbox
              label={row.label}
              value={row.photos.every(({ id }) => selection.has(id))}
              onChange={(isOn) => tick(row.photos, isOn)}
            />
          )
        }
      />
      <Bar edge="bottom">
        <Choice
          scrolls
          hideLabel
          label="Build stage"
          options={STAGE_OR_KEEP}
          value={stage}
          onChange={setStage}
        />
        <TextField
          label="Caption"
          hideLabel
          placeholder="Caption (optional)"
          value={caption}
          error={problem}
          onChange={setCaption}
        />
        <Columns least={110}>
          <Button label={`Apply to ${selection.size}`} disabled={!canApply} onPress={apply} />
          <Button kind="primary" label="Done" onPress={finish} />
        </Columns>
      </Bar>
    </>
  );
}
