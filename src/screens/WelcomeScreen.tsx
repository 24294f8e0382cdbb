import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GoalStep } from '../components/Welcome/GoalStep';
import { IntroStep } from '../components/Welcome/IntroStep';
import { RestoreStep } from '../components/Welcome/RestoreStep';
import { useSettings } from '../hooks/useSettings';
import { useStackOptions } from '../navigation/useStackOptions';

type WelcomeParams = { IntroStep: undefined; GoalStep: undefined; RestoreStep: undefined };

const Stack = createNativeStackNavigator<WelcomeParams>();

/** The steps form a stack, so that Android's back button and the iOS back gesture step back. */
export function WelcomeScreen() {
  const stackOptions = useStackOptions();
  const { changeSettings } = useSettings();
  const finishWelcome = () => changeSettings({ hasCompletedWelcome: true });
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="IntroStep">
        {({ navigation }) => (
          <IntroStep
            onRestore={() => navigation.navigate('RestoreStep')}
            onSkip={finishWelcome}
            onStart={() => navigation.navigate('GoalStep')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="GoalStep">{() => <GoalStep onFinish={finishWelcome} />}</Stack.Screen>
      <Stack.Screen name="RestoreStep">
        {() => <RestoreStep onFinish={finishWelcome} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
