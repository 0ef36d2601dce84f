import type { StackScreenProps } from '@react-navigation/stack';
import { createContext, useContext } from 'react';
import type { PhotoSet } from '@/src/containers/build-log/PhotoViewer';
import type { RunRoute } from '@/src/containers/checklists/RunSheet';

export type TabRoutes = Record<'Rockets' | 'Motors' | 'Inventory' | 'Checklists' | 'Settings', undefined>;

export type SectionRoutes = Record<
  'Design' | 'Components' | 'Stability' | 'Simulation' | 'BuildLog' | 'FlightCard',
  undefined
>;

export type RootRoutes = {
  Tabs: undefined;
  NewRocket: undefined;
  Rocket: { rocketId: string };
  Component: { rocketId: string; componentId?: string };
  Parts: { rocketId: string };
  WeighIn: { rocketId: string; componentId?: string; weighInId?: string };
  MotorPicker: { rocketId: string };
  LogEntry: { rocketId: string; entryId?: string };
  NotePhotos: { rocketId: string; noteId: string };
  Label: { rocketId: string; entryIds: string[] };
  Photo: { rocketId: string; entryId: string; among: PhotoSet };
  Motor: { motorId: string };
  MotorForm: { motorId?: string; designation?: string };
  Part: { partId?: string };
  Template: { templateId: string };
  TemplateName: { templateId?: string };
  Step: { templateId: string; stepId?: string };
  RunStart: { templateId: string };
  Run: RunRoute;
};

/** Any screen can reach the root stack's routes; a section can also reach its siblings. */
export type ScreenProps<Name extends keyof AllRoutes> = StackScreenProps<AllRoutes, Name>;

type AllRoutes = RootRoutes & SectionRoutes & TabRoutes;

export const OpenRocketContext = createContext('');

/** The rocket whose sections are showing. */
export const useOpenRocketId = (): string => useContext(OpenRocketContext);
