import CaddieHomeScreen from '../screens/caddie/CaddieHomeScreen';
import SituationScreen from '../screens/caddie/SituationScreen';
import { Stack, useStackProps } from './stack';

/** The screens of the Caddie tab. */
export default function CaddieStackNavigator() {
  return (
    <Stack.Navigator {...useStackProps()}>
      <Stack.Screen name="CaddieHome" component={CaddieHomeScreen} />
      <Stack.Screen name="Situation" component={SituationScreen} />
    </Stack.Navigator>
  );
}
