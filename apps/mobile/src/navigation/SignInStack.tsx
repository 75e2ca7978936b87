import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { SignInRoutes } from './signInRoutes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInStack({ isInvited }: { isInvited: boolean }) {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Screen name="Welcome">
          {(props) => <WelcomeScreen {...props} isInvited={isInvited} />}
        </Stack.Screen>
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
