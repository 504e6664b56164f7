import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { backend } from './backend.js';

export async function createCourseChat() {
  const course = await backend.createPublishedCourse();
  const { buyer, tickets } = await backend.createPaidOrder({ course });
  await backend.runDueJobs();
  return { course, buyer, tickets, conversationId: course.id, path: `/chat/${course.id}` };
}

export async function createDirectChat() {
  const room = await backend.createRoom();
  const leader = await backend.createVerifiedLeader();
  return {
    leader,
    provider: room.provider,
    path: `/direct-chat?userId=${room.ownerId}&roomId=${room.id}`,
  };
}

export async function sendText(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  fireEvent.press(await screen.findByLabelText('Send'));
}

export async function isStoredOnDevice(text) {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.some(([, value]) => value.includes(text));
}
