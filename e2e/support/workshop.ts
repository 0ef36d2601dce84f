// A builder's data after one season, for screenshots and accessibility checks.
import { flightOf, verdictOf } from '../../services/advice/verdict';
import { loggedFlightOf } from '../../services/build-log/flights';
import {
  aComponent,
  aLoadout,
  aNote,
  aPart,
  aPhoto,
  aRocket,
  aWeighIn,
  ESTES_C6,
  ESTES_D12,
  recordsWith,
} from '../../services/fixtures/samples';
import { bundledMotor } from '../../services/motors/library';
import { createFormat } from '../../services/units';

const kestrel = aRocket({
  name: 'Kestrel',
  selectedMotorId: ESTES_D12,
  mountDiameterMm: 24,
  finCount: 4,
  finPosition: null,
  largestClass: 'D',
  railLength: 1200,
  delay: '5',
  createdAt: '2026-11-03T10:00:00.000Z',
  lastExportAt: '2026-12-05T09:00:00.000Z',
});
const dart = aRocket({
  name: 'Short dart',
  noseType: 'conical',
  noseLength: 70,
  bodyDiameter: 24.8,
  bodyLength: 180,
  finRoot: 45,
  finTip: 15,
  finSpan: 30,
  finSweep: 30,
  finPosition: 205,
  selectedMotorId: ESTES_C6,
  createdAt: '2026-11-02T10:00:00.000Z',
});
const heavy = aRocket({
  name: 'Level 2 project with a payload bay and a very long name too',
  noseType: 'elliptical',
  noseLength: 300,
  bodyDiameter: 102,
  bodyLength: 1300,
  finCount: 6,
  finRoot: 220,
  finTip: 80,
  finSpan: 90,
  finSweep: 160,
  finPosition: 1380,
  transition: { foreD: 102, aftD: 78, length: 120, position: 750 },
  selectedMotorId: '5f4294d20002310000000108',
});

const components = [
  aComponent(kestrel, 'Nose cone', 24, 62),
  aComponent(kestrel, 'Parachute', 12, 190),
  aComponent(kestrel, 'Body tube', 27, 350),
  aComponent(kestrel, 'Fins and mount', 16, 570),
  aComponent(dart, 'Whole rocket', 24, 138),
  aComponent(heavy, 'Whole rocket', 2400, 1200),
];

const STORY = [
  [
    aNote,
    '11-03T19:10',
    'BT-60 sport model for D motors. Four fins, so that it stands on the shelf.',
    'planning',
  ],
  [aPhoto, '11-03T19:30', 'Parts laid out', 'planning'],
  [aNote, '11-05T20:05', 'Cut the tube to 500 mm. Hardened both ends with thin CA.', 'airframe'],
  [aPhoto, '11-05T20:20', 'Spirals filled', 'airframe'],
  [aPhoto, '11-05T20:45', 'After sanding', 'airframe'],
  [
    aNote,
    '11-08T10:00',
    'Mount glued in with wood glue.\nThe hook sits between two fin lines.',
    'motor mount',
  ],
  [aPhoto, '11-08T10:15', null, 'motor mount'],
  [aNote, '11-10T18:40', 'Stack-sanded all four fins, then papered both sides.', 'fins'],
  [aPhoto, '11-10T19:00', 'Papered', 'fins'],
  [aPhoto, '11-10T19:05', 'In the jig', 'fins'],
  [aPhoto, '11-10T19:20', 'All four on', 'fins'],
  [aNote, '11-12T21:00', 'Two passes of fillets. The second one sagged on fin 3.', 'fins'],
  [aPhoto, '11-12T21:10', 'Fin 3 before the fix', 'fins'],
  [aNote, '11-15T11:30', 'Kevlar leader tied to the forward ring, then 900 mm of elastic.', 'recovery'],
  [aPhoto, '11-15T11:50', null, 'recovery'],
  [aNote, '11-21T14:00', 'Primer, two coats. Too cold in the garage, so warm the can first.', 'finishing'],
  [aPhoto, '11-22T15:00', 'White base coat', 'finishing'],
  [aPhoto, '11-22T15:30', 'Orange on', 'finishing'],
  [aNote, '11-28T16:00', 'Clear coat. Leave it a week before flying.', 'finishing'],
  [aNote, '12-05T11:20', 'First flight on a D12-5. Dead straight, and out just past the top.', 'flight'],
  [aPhoto, '12-05T11:40', 'Ready to fly', 'flight'],
  [aPhoto, '12-05T11:42', 'Hook taped', 'flight'],
  [aPhoto, '12-05T11:55', 'Back home', 'flight'],
  [aNote, '12-05T13:05', 'Second flight landed on the road and cracked a fillet.', 'flight'],
  [aPhoto, '12-06T10:00', 'The crack', 'repair'],
  [aPhoto, '12-06T10:40', 'Glued and touched up', 'repair'],
  [aNote, '12-06T10:50', 'Worked epoxy into the crack. Weigh it again before the next flight.', 'repair'],
] as const;

const onPad = aLoadout(
  kestrel,
  [...components.slice(0, 3), { ...components[3], massG: 20.6 }],
  bundledMotor(ESTES_D12),
);
const flown = loggedFlightOf(onPad, flightOf(onPad), verdictOf(onPad, null, createFormat('metric', 'en-US')));
const READINGS_M = { 19: 254, 23: 271 };

const PORTRAITS = /laid|sanding|jig|four|base coat|Orange|Ready|home|touched/;
const entries = STORY.map(([make, at, text, stage]) => make(kestrel, `2026-${at}`, text, stage));
const log = entries.map((entry, at) => ({
  ...entry,
  ...(entry.photoUri && PORTRAITS.test(entry.text ?? '') && { photoSize: { width: 480, height: 640 } }),
  ...(READINGS_M[at] && { flight: { ...flown, measuredApogeeM: READINGS_M[at] } }),
  // The first flight's note holds its three photos.
  ...(at >= 20 && at <= 22 && { noteId: entries[19].id }),
}));

const weighIns = [
  ['11-12T21:30', 18.4],
  ['11-28T16:10', 20.6],
  ['12-06T11:30', 21.5],
].map(([at, massG]) => aWeighIn(components[3], `2026-${at}`, massG));

export const WORKSHOP = recordsWith({
  rockets: [{ ...kestrel, coverEntryId: log[22].id, lastStage: 'repair' }, dart, heavy],
  components: [...components, ...weighIns],
  log,
  parts: [
    aPart('BT-60, 457 mm', 'tube', 4, 2),
    aPart('Estes D12-5', 'motor', 2, 3),
    aPart('Estes C6-5', 'motor', 6, 3),
    aPart('Wadding sheets', 'wadding', 120, 40),
  ],
});
WORKSHOP.housekeeping.knowsHowToKeep = true;
