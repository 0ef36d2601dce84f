import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useColors } from '@/components/theme';
import { RunScreen } from '@/src/screens/checklists/RunScreen';
import { RunStartScreen } from '@/src/screens/checklists/RunStartScreen';
import { StepScreen } from '@/src/screens/checklists/StepScreen';
import { TemplateNameScreen } from '@/src/screens/checklists/TemplateNameScreen';
import { TemplateScreen } from '@/src/screens/checklists/TemplateScreen';
import { PartScreen } from '@/src/screens/inventory/PartScreen';
import { MotorFormScreen } from '@/src/screens/motors/MotorFormScreen';
import { MotorScreen } from '@/src/screens/motors/MotorScreen';
import { ComponentScreen } from '@/src/screens/rockets/ComponentScreen';
import { LabelScreen } from '@/src/screens/rockets/LabelScreen';
import { LogEntryScreen } from '@/src/screens/rockets/LogEntryScreen';
import { MotorPickerScreen } from '@/src/screens/rockets/MotorPickerScreen';
import { NewRocketScreen } from '@/src/screens/rockets/NewRocketScreen';
import { NotePhotosScreen } from '@/src/screens/rockets/NotePhotosScreen';
import { PhotoScreen } from '@/src/screens/rockets/PhotoScreen';
import { WeighInScreen } from '@/src/screens/rockets/WeighInScreen';
import type { RootRoutes } from '@/src/screens/routes';
import { RocketSections } from './RocketSections';
import { STACK_OPTIONS } from './stack-options';
import { Tabs } from './Tabs';
import { useBrowserBack } from './useBrowserBack';
import { withCrashScreen } from './withCrashScreen';

// A browser needs this, or hidden tabs stay within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const Stack = createStackNavigator<RootRoutes>();

// On iOS, with gesture-handler 2, a step can stick while dragged once its screen has been detached and attached again.
const OVER_DRAG_LIST = { detachPreviousScreen: Platform.OS !== 'ios' };

/** Screens are given by `getComponent`, so that each one's code first runs when it is opened. */
export function RootStack(): ReactElement {
  const { page } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } };
  const navigation = useNavigationContainerRef<RootRoutes>();
  useBrowserBack(navigation);
  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={withCrashScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Rocket" getComponent={() => RocketSections} />
        <Stack.Screen name="NewRocket" getComponent={() => NewRocketScreen} />
        <Stack.Screen name="Component" getComponent={() => ComponentScreen} />
        <Stack.Screen name="WeighIn" getComponent={() => WeighInScreen} />
        <Stack.Screen name="MotorPicker" getComponent={() => MotorPickerScreen} />
        <Stack.Screen name="LogEntry" getComponent={() => LogEntryScreen} />
        <Stack.Screen name="Label" getComponent={() => LabelScreen} />
        <Stack.Screen name="NotePhotos" getComponent={() => NotePhotosScreen} />
        <Stack.Screen name="Photo" getComponent={() => PhotoScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Motor" getComponent={() => MotorScreen} />
        <Stack.Screen name="MotorForm" getComponent={() => MotorFormScreen} />
        <Stack.Screen name="Part" getComponent={() => PartScreen} />
        <Stack.Screen name="Template" getComponent={() => TemplateScreen} />
        <Stack.Screen name="TemplateName" getComponent={() => TemplateNameScreen} options={OVER_DRAG_LIST} />
        <Stack.Screen name="Step" getComponent={() => StepScreen} options={OVER_DRAG_LIST} />
        <Stack.Screen name="RunStart" getComponent={() => RunStartScreen} />
        <Stack.Screen name="Run" getComponent={() => RunScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
