import { Redirect, useLocalSearchParams } from 'expo-router';

import { useDirectChat } from '../../api/inbox.js';
import { QueryContent, Screen } from '../../components/index.js';
import { ChatSkeleton } from './ChatSkeleton.js';

export function DirectChatScreen() {
  const { userId, roomId } = useLocalSearchParams();
  const query = useDirectChat({ userId, roomId });
  return (
    <Screen fallbackHref="/inbox">
      <QueryContent query={query} skeleton={<ChatSkeleton />}>
        {({ conversationId }) => <Redirect href={`/chat/${conversationId}`} />}
      </QueryContent>
    </Screen>
  );
}
