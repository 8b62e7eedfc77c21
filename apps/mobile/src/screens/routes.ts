import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PairingOffer } from '../model/invitation';
import type { CreatedCode } from '../model/pairingCode';
import type { PickedItem } from '../platform';

/** A route with a `contactId` parameter is removed from the stack when its contact is deleted. */
export type RouteParams = {
  /** `expiredContactId`: the contact whose expiry has just closed the user's screen. */
  Chats: { expiredContactId?: string } | undefined;
  Pair: undefined;
  /** `restoredCode`: the open code from before a restart. */
  ShowCode: { nickname: string | null; restoredCode?: CreatedCode };
  Join: { nickname: string | null };
  /** `prefersNickname`: the choice that the user has already made on Pair. */
  JoinLink: { offer: PairingOffer; prefersNickname?: boolean };
  Invitation: { lookupId: string };
  Paired: { contactId: string };
  Chat: { contactId: string };
  ContactDetails: { contactId: string };
  Verify: { contactId: string };
  AttachmentPreview: {
    contactId: string;
    pickedItems: PickedItem[];
    replyToId: string | null;
  };
  MediaViewer: { contactId: string; id: string };
  Reader: { contactId: string; id: string };
  Settings: undefined;
  AppLock: undefined;
  NewPasscode: { kind: 'passcode' | 'duress' };
  RelayData: undefined;
  About: undefined;
  Licenses: undefined;
  License: { name: string };
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** The type argument of `useNavigation`. */
export type Navigation = NativeStackNavigationProp<RouteParams>;
