import SituationScreen from '../screens/caddie/SituationScreen';
import CoachChatScreen from '../screens/coach/CoachChatScreen';
import { Stack, useStackProps } from './stack';

/** The screens of the Coach tab. Situation opens from the offline search results. */
export default function CoachStackNavigator() {
  return (
    <Stack.Navigator {...useStackProps()}>
      <Stack.Screen name="CoachChat" component={CoachChatScreen} />
      <Stack.Screen name="Situation" component={SituationScreen} />
    </Stack.Navigator>
  );
}
