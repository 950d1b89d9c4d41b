import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { seedConversation } from '../../../dev/factories/documents';
import { MESSAGE_PAGE_SIZE } from '../../../mobile/src/api/messages';
import { connectToServerAs } from '../../support/clients';
import { pressButton } from '../../support/interactions';
import { buildBodies, seedMessages } from '../../support/messages';
import { setUpTestApp } from '../../support/testApp';
import { setUpTestServer } from '../../support/testServer';
import { findMessage, launchThread, openThread, seedChat } from './chatFixtures';

const app = setUpTestApp();
const server = setUpTestServer();

function setKeyboardVisibility(isVisible: boolean) {
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible }));
}

afterEach(() => setKeyboardVisibility(false));

/** The messages are in the project of `server`, where no trigger fires. Returns the newest row. */
async function openLongThread() {
  const { seeker, owner, listing, conversationId } = await seedChat(app);
  const bodies = buildBodies('Message', MESSAGE_PAGE_SIZE + 1);
  await seedConversation(server, listing, seeker.id);
  await seedMessages(server, conversationId, seeker.id, bodies);
  const backend = await app.launch(seeker, ['Chats']);
  backend.messages = connectToServerAs(server, seeker).messages;
  await openThread(owner.name);
  return findMessage('Sent', bodies.at(-1));
}

test('scrolling to the oldest loaded message loads the start of the thread', async () => {
  const newestRow = await openLongThread();
  expect(screen.queryByText('Never pay before you visit')).not.toBeOnTheScreen();

  fireEvent(newestRow, 'endReached');

  expect(await screen.findByText('Never pay before you visit')).toBeOnTheScreen();
});

test('after scrolling up, a button returns to the latest message', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  const newestRow = await openLongThread();
  expect(screen.queryByLabelText('Go to the latest message')).not.toBeOnTheScreen();

  fireEvent.scroll(newestRow, {
    nativeEvent: {
      contentOffset: { x: 0, y: 600 },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 500 },
    },
  });
  await pressButton('Go to the latest message');

  expect(scrollToOffset).toHaveBeenCalledWith(expect.objectContaining({ offset: 0 }));
});

test('the post summary is hidden while the keyboard is open', async () => {
  const { seeker, listing, conversationId } = await seedChat(app);
  setKeyboardVisibility(true);

  await launchThread(app, seeker, conversationId);

  expect(screen.queryByText(listing.title)).not.toBeOnTheScreen();
});
