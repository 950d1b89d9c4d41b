import { PAGE_SIZE } from '@barsati/domain';

import { toDocumentData } from '../../dev/factories/documentData';
import { seedUser } from '../../dev/factories/documents';
import { buildListing } from '../../dev/factories/values';
import { closeAllBackends, connectToServerAs } from '../support/clients';
import { buildReport } from '../support/seedReport';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

afterEach(closeAllBackends);

test.each([50, 500])(
  'a queue of %i reports is read one page at a time, each report once',
  async (reportCount) => {
    const listing = buildListing();
    const reports = Array.from({ length: reportCount }, () =>
      buildReport(listing, { createdAt: 1 }),
    );
    const batch = server.firestore.batch();
    for (const report of reports)
      batch.set(server.firestore.doc(`reports/${report.id}`), toDocumentData(report));
    await batch.commit();
    const backend = connectToServerAs(server, await seedUser(server, { isModerator: true }));

    const firstPage = await backend.reports.fetchOpenReports('user', null);
    const secondPage = await backend.reports.fetchOpenReports('user', firstPage.nextCursor);

    const expectedIds = reports.map(({ id }) => id).sort();
    expect(firstPage.items.map(({ id }) => id)).toEqual(expectedIds.slice(0, PAGE_SIZE));
    expect(secondPage.items.map(({ id }) => id)).toEqual(
      expectedIds.slice(PAGE_SIZE, 2 * PAGE_SIZE),
    );
  },
);
