import AboutScreen from '../screens/profile/AboutScreen';
import AppearanceScreen from '../screens/profile/AppearanceScreen';
import HandednessScreen from '../screens/profile/HandednessScreen';
import LanguageScreen from '../screens/profile/LanguageScreen';
import LicencesScreen from '../screens/profile/LicencesScreen';
import ProfileHomeScreen from '../screens/profile/ProfileHomeScreen';
import { Stack, useStackProps } from './stack';

/** The screens of the Profile tab. */
export default function ProfileStackNavigator() {
  return (
    <Stack.Navigator {...useStackProps()}>
      <Stack.Screen name="ProfileHome" component={ProfileHomeScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Handedness" component={HandednessScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
