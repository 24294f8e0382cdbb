import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GoalStep } from '../components/Welcome/GoalStep';
import { IntroStep } from '../components/Welcome/IntroStep';
import { useSettings } from '../hooks/useSettings';
import { useStackOptions } from '../navigation/useStackOptions';

const Stack = createNativeStackNavigator<{ IntroStep: undefined; GoalStep: undefined }>();

/** The steps form a stack, so that Android's back button and the iOS back gesture step back. */
export function WelcomeScreen() {
  const stackOptions = useStackOptions();
  const { changeSettings } = useSettings();
  const finishWelcome = () => changeSettings({ hasCompletedWelcome: true });
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="IntroStep">
        {({ navigation }) => (
          <IntroStep onContinue={() => navigation.navigate('GoalStep')} onFinish={finishWelcome} />
        )}
      </Stack.Screen>
      <Stack.Screen name="GoalStep">{() => <GoalStep onFinish={finishWelcome} />}</Stack.Screen>
    </Stack.Navigator>
  );
}
