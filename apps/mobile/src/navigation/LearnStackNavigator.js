import DuelScreen from '../screens/groups/DuelScreen';
import GroupDetailScreen from '../screens/groups/GroupDetailScreen';
import GroupsScreen from '../screens/groups/GroupsScreen';
import OpponentPickerScreen from '../screens/groups/OpponentPickerScreen';
import WeeklyQuizScreen from '../screens/groups/WeeklyQuizScreen';
import LearnHomeScreen from '../screens/learn/LearnHomeScreen';
import ModuleDetailScreen from '../screens/learn/ModuleDetailScreen';
import ReadinessScreen from '../screens/learn/ReadinessScreen';
import SimulationScreen from '../screens/learn/SimulationScreen';
import { Stack, useStackProps } from './stack';

/** The screens of the Learn tab. */
export default function LearnStackNavigator() {
  return (
    <Stack.Navigator {...useStackProps()}>
      <Stack.Screen name="LearnHome" component={LearnHomeScreen} />
      <Stack.Screen name="ModuleDetail" component={ModuleDetailScreen} />
      <Stack.Screen name="Simulation" component={SimulationScreen} />
      <Stack.Screen name="Readiness" component={ReadinessScreen} />
      <Stack.Screen name="WeeklyQuiz" component={WeeklyQuizScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
      <Stack.Screen name="OpponentPicker" component={OpponentPickerScreen} />
      <Stack.Screen name="Duel" component={DuelScreen} />
    </Stack.Navigator>
  );
}
