import { flightOf } from '../../services/advice/verdict';
import { metric } from '../../services/fixtures/builds';
import { theLargestRocket } from '../../services/fixtures/largest-card';
import { aLoadout } from '../../services/fixtures/samples';
import { flightCardOf } from '../../services/flight-card/card';
import { htmlOf } from '../../services/flight-card/html';
import { pageOf } from '../../services/flight-card/page';

/** The largest card, as a phone gives it to its printer. */
export function phonesPage(): string {
  const today = new Date().toISOString();
  const { rocket, history, motor, runs } = theLargestRocket(700, today);
  const loadout = aLoadout(rocket, history, motor);
  const card = flightCardOf(loadout, flightOf(loadout), runs, today, metric);
  return htmlOf(pageOf(card, metric), card.fileName);
}
