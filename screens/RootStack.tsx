import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useColors } from '@/components/theme';
import type { RootRoutes } from '@/src/screens/routes';
import { later, LaterScreens } from './later';
import { Tabs } from './Tabs';
import { useBrowserBack } from './useBrowserBack';
import { withCrashScreen } from './withCrashScreen';

// A browser needs this, or hidden tabs stay within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const Stack = createStackNavigator<RootRoutes>();

// Without the flex, a browser lets a screen grow past the window instead of scrolling inside it.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// On iOS, with gesture-handler 2, a step can stick while dragged once its screen has been detached and attached again.
const OVER_DRAG_LIST = { detachPreviousScreen: Platform.OS !== 'ios' };

export function RootStack(): ReactElement {
  const { page } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } };
  const navigation = useNavigationContainerRef<RootRoutes>();
  useBrowserBack(navigation);
  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <LaterScreens>
        <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={withCrashScreen}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Rocket" getComponent={later('RocketSections')} />
          <Stack.Screen name="NewRocket" getComponent={later('NewRocketScreen')} />
          <Stack.Screen name="Component" getComponent={later('ComponentScreen')} />
          <Stack.Screen name="Parts" getComponent={later('PartsScreen')} />
          <Stack.Screen name="WeighIn" getComponent={later('WeighInScreen')} />
          <Stack.Screen name="MotorPicker" getComponent={later('MotorPickerScreen')} />
          <Stack.Screen name="LogEntry" getComponent={later('LogEntryScreen')} />
          <Stack.Screen name="Label" getComponent={later('LabelScreen')} />
          <Stack.Screen name="NotePhotos" getComponent={later('NotePhotosScreen')} />
          <Stack.Screen
            name="Photo"
            getComponent={later('PhotoScreen')}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Motor" getComponent={later('MotorScreen')} />
          <Stack.Screen name="MotorForm" getComponent={later('MotorFormScreen')} />
          <Stack.Screen name="Part" getComponent={later('PartScreen')} />
          <Stack.Screen name="Template" getComponent={later('TemplateScreen')} />
          <Stack.Screen
            name="TemplateName"
            getComponent={later('TemplateNameScreen')}
            options={OVER_DRAG_LIST}
          />
          <Stack.Screen name="Step" getComponent={later('StepScreen')} options={OVER_DRAG_LIST} />
          <Stack.Screen name="RunStart" getComponent={later('RunStartScreen')} />
          <Stack.Screen name="Run" getComponent={later('RunScreen')} />
        </Stack.Navigator>
      </LaterScreens>
    </NavigationContainer>
  );
}
