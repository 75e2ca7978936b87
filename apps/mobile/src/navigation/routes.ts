import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Contacts: undefined;
  /** `backOf` names the scan whose back the next photo shows. */
  Scan: { backOf?: string } | undefined;
  Tasks: undefined;
  Share: undefined;
  Team: undefined;
};

/** The screens of someone in a team. All but `Tabs` open above the tab bar. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  ContactDetail: { contactId: string };
  /** Without an id, enters a new contact. */
  EditContact: { contactId?: string };
  CardPhoto: { url: string };
  Duplicates: undefined;
  MergeContacts: { firstId: string; secondId: string };
  DeletedContacts: undefined;

  /** `fromPile` walks on to the next scan after saving. */
  Review: { scanId: string; fromPile?: boolean };
  Pile: undefined;
  Unsent: undefined;

  /** Edits `taskId`, or makes one task for each of `contactIds`, or asks for the contact. */
  EditTask: { taskId?: string; contactIds?: string[] };

  EditCard: undefined;
  EditBooth: undefined;
  FullScreenCode: { title: string; value: string; caption: string };

  Members: undefined;
  Invite: undefined;
  TeamSettings: undefined;
  Account: undefined;
  Plan: undefined;
  Tags: undefined;
  EditTag: { tagId?: string };
  Events: undefined;
  EditEvent: { eventId?: string };
  EventSummary: { eventId: string };
  CustomFields: undefined;
  EditCustomField: { fieldId?: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;
