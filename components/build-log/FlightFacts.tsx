import type { ReactElement } from 'react';
import { errorText, launchText, motorNameOf } from '@/services/build-log/flights';
import type { LoggedFlight } from '@/services/records';
import type { Format } from '@/services/units';
import { Figure } from '../figures';
import { Spread, Stack } from '../layout';
import { Text } from '../Text';
import { MarkedText } from './MarkedText';

interface Props {
  flight: LoggedFlight;
  format: Format;
  query?: string;
}

/** Predicted beside measured, and what was flown. */
export function FlightFacts({ flight, format, query = '' }: Props): ReactElement {
  const { predictedApogeeM, measuredApogeeM } = flight;
  const error = errorText(flight, format);
  return (
    <Stack gap="xs" testID="flight">
      <MarkedText variant="strong" text={motorNameOf(flight)} query={query} />
      <Spread>
        <Figure label="Predicted" value={format.show('altitude', predictedApogeeM)} />
        {measuredApogeeM !== null && (
          <Figure label="Measured" value={format.show('altitude', measuredApogeeM)} />
        )}
        {error !== null && <Figure label="Error" value={error} />}
      </Spread>
      <Text variant="note">{launchText(flight, format)}</Text>
    </Stack>
  );
}
