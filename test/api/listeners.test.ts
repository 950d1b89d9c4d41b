import { getProfilePath } from '@barsati/domain';

import { seedUser } from '../../dev/factories/documents';
import { closeAllBackends, connectToServerAs } from '../support/clients';
import { setUpTestServer } from '../support/testServer';

afterEach(closeAllBackends);
const server = setUpTestServer();

test('a listener passes the parse error of a document to onError', async () => {
  const user = await seedUser(server);
  await server.firestore.doc(getProfilePath(user.id)).update({ occupation: 'retired' });
  const subscribe = connectToServerAs(server, user).profiles.watchProfile(user.id);

  await expect(new Promise(subscribe)).rejects.toMatchObject({
    issues: [{ path: ['occupation'] }],
  });
});
