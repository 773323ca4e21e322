import CertificateScreen from '../screens/learn/CertificateScreen';
import LessonScreen from '../screens/learn/LessonScreen';
import PaywallScreen from '../screens/premium/PaywallScreen';
import QuizScreen from '../screens/quiz/QuizScreen';
import RuleDetailScreen from '../screens/rules/RuleDetailScreen';
import TermScreen from '../screens/rules/TermScreen';
import { Stack, useStackProps } from './stack';
import TabNavigator from './TabNavigator';

/**
 * The tabs, and the screens that open over any tab. None is a native modal, because iOS cannot show
 * the app's dialog or toasts above one.
 */
export default function RootStackNavigator() {
  return (
    <Stack.Navigator {...useStackProps()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RuleDetail" component={RuleDetailScreen} />
      <Stack.Screen name="Term" component={TermScreen} />
      <Stack.Screen name="Lesson" component={LessonScreen} />
      <Stack.Screen name="Quiz" component={QuizScreen} />
      <Stack.Screen name="Certificate" component={CertificateScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Navigator>
  );
}
