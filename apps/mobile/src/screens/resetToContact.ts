import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

/** Replaces the pairing screens with one of the contact's, so that Back leads to Chats. */
export function resetToContact(
  navigation: { dispatch(action: (state: NavigationState) => NavigationAction): void },
  name: 'Paired' | 'Chat',
  contactId: string,
): void {
  navigation.dispatch((state) =>
    CommonActions.reset({
      ...state,
      index: 1,
      routes: [...state.routes.slice(0, 1), { name, params: { contactId } }],
    }),
  );
}
