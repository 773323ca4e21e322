import SituationScreen from '../screens/caddie/SituationScreen';
import GlossaryScreen from '../screens/rules/GlossaryScreen';
import RulesListScreen from '../screens/rules/RulesListScreen';
import { Stack, useStackProps } from './stack';

/** The screens of the Rules tab. Situation is here so that Back returns to the search results. */
export default function RulesStackNavigator() {
  return (
    <Stack.Navigator {...useStackProps()}>
      <Stack.Screen name="RulesList" component={RulesListScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="Situation" component={SituationScreen} />
    </Stack.Navigator>
  );
}
