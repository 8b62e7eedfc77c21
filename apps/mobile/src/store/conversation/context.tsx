import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Platform } from '../../platform';
import type { Services } from '../../services';
import { useRequiredContext, useServices } from '../context';
import { usePlatform } from '../hooks';
import { createVoicePlayerStore, type VoicePlayerState } from '../media/voicePlayerStore';
import { createVoiceRecorderStore, type VoiceRecorderState } from '../media/voiceRecorderStore';
import { createComposerStore, type ComposerState } from './composerStore';
import { createConversationActions, type ConversationActions } from './conversationActions';
import { createEditStore, type EditState } from './editStore';
import { createMessageListStore, type MessageListState } from './messageListStore';
import { createRevealStore, type RevealState } from './revealStore';

function createConversation(services: Services, platform: Platform, contactId: string) {
  const messageList = createMessageListStore(services, platform.appState, contactId);
  return {
    actions: createConversationActions(services, contactId),
    stores: {
      messageList,
      reveal: createRevealStore(services, platform.screenReader, messageList, contactId),
      composer: createComposerStore(services, platform.appState, contactId),
      edit: createEditStore(services),
      voicePlayer: createVoicePlayerStore(services, platform.audioPlayer, contactId),
      voiceRecorder: createVoiceRecorderStore(services, contactId),
    },
  };
}

type Conversation = ReturnType<typeof createConversation>;

const ConversationContext = createContext<Conversation | null>(null);

/** Holds one chat's stores, so that its messages leave memory when its screen closes. */
export function ConversationProvider(props: { contactId: string; children: ReactNode }): ReactNode {
  const { contactId, children } = props;
  const services = useServices();
  const platform = usePlatform();
  const conversation = useMemo(
    () => createConversation(services, platform, contactId),
    [services, platform, contactId],
  );

  useEffect(() => {
    const stopFunctions = Object.values(conversation.stores).map((store) =>
      store.getState().start(),
    );
    return () => stopFunctions.forEach((stop) => stop());
  }, [conversation]);

  return <ConversationContext value={conversation}>{children}</ConversationContext>;
}

function useConversation(): Conversation {
  return useRequiredContext(ConversationContext, 'ConversationContext');
}

export function useConversationActions(): ConversationActions {
  return useConversation().actions;
}

export function useMessageListStore<Value>(selector: (state: MessageListState) => Value): Value {
  return useStore(useConversation().stores.messageList, selector);
}

/** For event handlers that need the current state without a render. */
export function useMessageListApi(): StoreApi<MessageListState> {
  return useConversation().stores.messageList;
}

export function useRevealStore<Value>(selector: (state: RevealState) => Value): Value {
  return useStore(useConversation().stores.reveal, selector);
}

export function useComposerStore<Value>(selector: (state: ComposerState) => Value): Value {
  return useStore(useConversation().stores.composer, selector);
}

export function useEditStore<Value>(selector: (state: EditState) => Value): Value {
  return useStore(useConversation().stores.edit, selector);
}

export function useVoicePlayerStore<Value>(selector: (state: VoicePlayerState) => Value): Value {
  return useStore(useConversation().stores.voicePlayer, selector);
}

export function useVoiceRecorderStore<Value>(
  selector: (state: VoiceRecorderState) => Value,
): Value {
  return useStore(useConversation().stores.voiceRecorder, selector);
}
