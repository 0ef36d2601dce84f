import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DesignDiagram } from '@/components/drawing/diagrams';
import { Row } from '@/components/layout';
import { MarginChip } from '@/components/MarginChip';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { flightOf, verdictOf } from '@/services/advice/verdict';
import type { Dimension, Marks } from '@/services/diagram/design-drawing';
import { loadoutOf, type Loadout } from '@/services/loadout';
import type { Build } from '@/services/masses/build';
import type { Airframe } from '@/services/records';
import { selectMotor } from '@/stores/motors/selectors';
import { selectRocket } from '@/stores/rockets/selectors';
import { useAppSelector, useFormat } from '../hooks';

/** Makes the loadout that a build would have once saved. */
export function useLoadoutOf(rocketId: string | undefined): (build: Build) => Loadout {
  const motor = useAppSelector((state) =>
    selectMotor(state, selectRocket(state, rocketId ?? '')?.selectedMotorId),
  );
  const site = useAppSelector((state) => state.records.settings.site);
  return ({ rocket, components }) => loadoutOf(rocket, components, motor, site);
}

interface Props extends Pick<Marks, 'masses' | 'highlightMm'> {
  airframe: Airframe;
  /** What saving would give. Null while the form would be refused, so that no figure is ever of half an entry. */
  loadout: Loadout | null;
  focus?: Dimension | null;
}

/** Pinned over a form: the drawing and the margin of what is being typed. */
export function Preview({ airframe, loadout, focus = null, masses, highlightMm }: Props): ReactElement {
  const format = useFormat();
  const cgMm = loadout?.stability?.cgMm;
  const cpMm = loadout?.pressure.cpMm;
  return (
    <Bar edge="top">
      <DesignDiagram
        airframe={airframe}
        focus={focus}
        marks={{ cgMm, cpMm, masses, highlightMm }}
        format={format}
      />
      <View style={styles.figures} testID="preview">
        <Row gap="m">
          <Text
            variant="label"
            color="cg"
          >{`CG ${cgMm === undefined ? '–' : format.show('length', cgMm)}`}</Text>
          <Text
            variant="label"
            color="cp"
          >{`CP ${cpMm === undefined ? '–' : format.show('length', cpMm)}`}</Text>
        </Row>
        {loadout?.stability ? (
          <MarginChip verdict={verdictOf(loadout, flightOf(loadout), format)} />
        ) : (
          <Text variant="note">
            {loadout
              ? 'The margin follows once it is weighed.'
              : 'The margin follows once the fields are complete.'}
          </Text>
        )}
      </View>
    </Bar>
  );
}

// Tall enough for what it usually says, so that the fields under it stay put while they are typed in.
const styles = StyleSheet.create({ figures: { minHeight: 42, gap: 2 } });
