import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Reminders } from '../components/tasks/Reminders';
import { AccountScreen } from '../screens/AccountScreen';
import { CardPhotoScreen } from '../screens/CardPhotoScreen';
import { ContactDetailScreen } from '../screens/ContactDetailScreen';
import { CustomFieldsScreen } from '../screens/CustomFieldsScreen';
import { DeletedContactsScreen } from '../screens/DeletedContactsScreen';
import { DuplicatesScreen } from '../screens/DuplicatesScreen';
import { EditBoothScreen } from '../screens/EditBoothScreen';
import { EditCardScreen } from '../screens/EditCardScreen';
import { EditContactScreen } from '../screens/EditContactScreen';
import { EditCustomFieldScreen } from '../screens/EditCustomFieldScreen';
import { EditEventScreen } from '../screens/EditEventScreen';
import { EditTagScreen } from '../screens/EditTagScreen';
import { EditTaskScreen } from '../screens/EditTaskScreen';
import { EventSummaryScreen } from '../screens/EventSummaryScreen';
import { EventsScreen } from '../screens/EventsScreen';
import { FullScreenCodeScreen } from '../screens/FullScreenCodeScreen';
import { InviteScreen } from '../screens/InviteScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { MergeContactsScreen } from '../screens/MergeContactsScreen';
import { PileScreen } from '../screens/PileScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { TagsScreen } from '../screens/TagsScreen';
import { TeamSettingsScreen } from '../screens/TeamSettingsScreen';
import { UnsentScreen } from '../screens/UnsentScreen';
import type { StackRoutes } from './routes';
import { TeamTabs } from './TeamTabs';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackRoutes>();

type TeamNavigator = typeof Stack;

// Gives `useNavigation` these routes wherever it is called.
declare module '@react-navigation/core' {
  interface RootNavigator extends TeamNavigator {}
}

const FADE_IN = { animation: 'fade' } as const;

/** The screens of someone in a team. Each draws its own header. */
export function TeamStack() {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const openTask = (taskId: string) =>
    navigation.dispatch(StackActions.push('EditTask', { taskId }));
  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TeamTabs} />
        <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
        <Stack.Screen name="EditContact" component={EditContactScreen} />
        <Stack.Screen name="CardPhoto" component={CardPhotoScreen} options={FADE_IN} />
        <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
        <Stack.Screen name="MergeContacts" component={MergeContactsScreen} />
        <Stack.Screen name="DeletedContacts" component={DeletedContactsScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Pile" component={PileScreen} />
        <Stack.Screen name="Unsent" component={UnsentScreen} />
        <Stack.Screen name="EditTask" component={EditTaskScreen} />
        <Stack.Screen name="EditCard" component={EditCardScreen} />
        <Stack.Screen name="EditBooth" component={EditBoothScreen} />
        <Stack.Screen name="FullScreenCode" component={FullScreenCodeScreen} options={FADE_IN} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="TeamSettings" component={TeamSettingsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="Tags" component={TagsScreen} />
        <Stack.Screen name="EditTag" component={EditTagScreen} />
        <Stack.Screen name="Events" component={EventsScreen} />
        <Stack.Screen name="EditEvent" component={EditEventScreen} />
        <Stack.Screen name="EventSummary" component={EventSummaryScreen} />
        <Stack.Screen name="CustomFields" component={CustomFieldsScreen} />
        <Stack.Screen name="EditCustomField" component={EditCustomFieldScreen} />
      </Stack.Navigator>
      {isReady && <Reminders onOpenTask={openTask} />}
    </NavigationContainer>
  );
}
