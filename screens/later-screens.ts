// Every screen but the first, and that one's swipe. A browser fetches them and their libraries as one part:
// Metro would move whatever two parts shared back into the start-up script.
export { SwipeSensor } from '@/components/SwipeSensor';
export { ChecklistsScreen } from '@/src/screens/checklists/ChecklistsScreen';
export { RunScreen } from '@/src/screens/checklists/RunScreen';
export { RunStartScreen } from '@/src/screens/checklists/RunStartScreen';
export { StepScreen } from '@/src/screens/checklists/StepScreen';
export { TemplateNameScreen } from '@/src/screens/checklists/TemplateNameScreen';
export { TemplateScreen } from '@/src/screens/checklists/TemplateScreen';
export { InventoryScreen } from '@/src/screens/inventory/InventoryScreen';
export { PartScreen } from '@/src/screens/inventory/PartScreen';
export { MotorFormScreen } from '@/src/screens/motors/MotorFormScreen';
export { MotorScreen } from '@/src/screens/motors/MotorScreen';
export { MotorsScreen } from '@/src/screens/motors/MotorsScreen';
export { ComponentScreen } from '@/src/screens/rockets/ComponentScreen';
export { LabelScreen } from '@/src/screens/rockets/LabelScreen';
export { LogEntryScreen } from '@/src/screens/rockets/LogEntryScreen';
export { MotorPickerScreen } from '@/src/screens/rockets/MotorPickerScreen';
export { NewRocketScreen } from '@/src/screens/rockets/NewRocketScreen';
export { NotePhotosScreen } from '@/src/screens/rockets/NotePhotosScreen';
export { PartsScreen } from '@/src/screens/rockets/PartsScreen';
export { PhotoScreen } from '@/src/screens/rockets/PhotoScreen';
export { WeighInScreen } from '@/src/screens/rockets/WeighInScreen';
export { SettingsScreen } from '@/src/screens/settings/SettingsScreen';
export { RocketSections } from './RocketSections';
