import { scaleLinear } from 'd3-scale';
import { useEffect, useState, type ReactElement } from 'react';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';

// By then the screen has been drawn, and the next tap is still to come.
const WHILE_READING_MS = 400;

const Nothing = (): null => null;

/** Shows nothing. A module runs when it is first used, and the charts' take several frames, so this uses them early. */
export function ChartWarmUp(): ReactElement | false {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), WHILE_READING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isDue && (
      <Curve
        data={[]}
        scale={{ x: scaleLinear(), y: scaleLinear() }}
        interpolation="linear"
        pathComponent={<Nothing />}
      />
    )
  );
}
