import type { ReactElement } from 'react';
import { Dimensions, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { DesignDiagram } from '@/components/drawing/diagrams';
import { useIsKeyboardOpen } from '@/components/keyboard';
import { Alarm } from '@/components/MarginChip';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import { flightOf, verdictOf } from '@/services/advice/verdict';
import { geometryOf } from '@/services/airframe';
import type { Focus } from '@/services/airframe/dimensions';
import type { Marks } from '@/services/diagram/design-drawing';
import { loadoutOf, type Loadout } from '@/services/loadout';
import type { Build } from '@/services/masses/build';
import type { Airframe } from '@/services/records';
import { selectMotor } from '@/stores/motors/selectors';
import { selectFlightsToMatch, selectRocket } from '@/stores/rockets/selectors';
import { useAppSelector, useFormat } from '../hooks';

/** Makes the loadout that a build would have once saved. */
export function useLoadoutOf(rocketId: string | undefined): (build: Build) => Loadout {
  const motor = useAppSelector((state) =>
    selectMotor(state, selectRocket(state, rocketId ?? '')?.selectedMotorId),
  );
  const settings = useAppSelector((state) => state.records.settings);
  const flights = useAppSelector((state) => selectFlightsToMatch(state, rocketId ?? ''));
  return (build) => loadoutOf(build, motor, settings, flights);
}

interface Props extends Pick<Marks, 'masses' | 'highlightMm'> {
  airframe: Airframe;
  /** What saving would give. Null while the form would be refused, so that no figure is ever of half an entry. */
  loadout: Loadout | null;
  focus?: Focus | null;
  /** What stands in the margin's place while there is no loadout. */
  waiting?: string;
}

const TALL_SCREEN = 700;
const OVER_KEYBOARD_HEIGHT = 76;

/** With the keyboard open, a small phone has room only for the margin and the fields. */
function useDrawingHeight(isTyping: boolean): number {
  const usual = Math.round(Math.min(200, useWindowDimensions().height * 0.14));
  if (!isTyping) return usual;
  return Dimensions.get('screen').height >= TALL_SCREEN ? Math.max(usual * 0.65, OVER_KEYBOARD_HEIGHT) : 0;
}

/** Pinned over a form: the drawing and the margin of what is being typed. */
export function Preview({
  airframe,
  loadout,
  focus = null,
  waiting = 'No margin until the fields are right.',
  masses,
  highlightMm,
}: Props): ReactElement {
  const format = useFormat();
  const isTyping = useIsKeyboardOpen();
  const height = useDrawingHeight(isTyping);
  const cgMm = loadout?.stability?.cgMm;
  const cpMm = loadout?.pressure.cpMm;
  const verdict = loadout?.stability && verdictOf(loadout, flightOf(loadout), format);
  const alarm = verdict?.alarm && <Alarm text={verdict.alarm} lines={1} />;
  return (
    <Bar edge="top">
      {height > 0 && (
        <DesignDiagram
          height={height}
          geometry={loadout?.geometry ?? geometryOf(airframe)}
          focus={focus}
          marks={{ cgMm, cpMm, masses, highlightMm }}
          format={format}
        />
      )}
      <View testID="preview">
        <View style={[styles.line, isTyping && styles.hidden]}>
          <Text
            variant="label"
            color="cg"
            style={styles.whole}
          >{`CG ${cgMm === undefined ? '–' : format.show('length', cgMm)}`}</Text>
          <Text
            variant="label"
            color="cp"
            style={styles.whole}
          >{`CP ${cpMm === undefined ? '–' : format.show('length', cpMm)}`}</Text>

          <Text variant="note" numberOfLines={1}>
            {verdict?.basis}
          </Text>
        </View>
        <View style={styles.line}>
          {verdict ? (
            <Badge tone={verdict.tone} text={verdict.label} testID="preview-margin" />
          ) : (
            <Text variant="note" numberOfLines={1}>
              {loadout ? 'No margin until it is weighed.' : waiting}
            </Text>
          )}
          {alarm}
        </View>
      </View>
    </Bar>
  );
}

// Two lines whatever they say, so that the fields under them stay put while they are typed in.
const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: 22 },
  hidden: { display: 'none' },
  whole: { flexShrink: 0 },
});
