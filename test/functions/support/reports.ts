import { parseDocument, reportSchema, type Report } from '@barsati/domain';

export async function readReports(server): Promise<Report[]> {
  const { docs } = await server.firestore.collection('reports').orderBy('createdAt').get();
  return docs.map((snapshot) => parseDocument(reportSchema, snapshot));
}

function getReportTarget(target) {
  if ('ownerId' in target) return { targetType: 'listing', targetId: target.id };
  return { targetType: 'userId' in target ? 'requirement' : 'user', targetId: target.id };
}

/** Reports a seeded listing, requirement or user, and returns the reporter's open report on it. */
export async function submitReport(server, reporter, target, overrides = {}): Promise<Report> {
  const payload = { ...getReportTarget(target), reason: 'fake', ...overrides };
  // Gives each report its own createdAt, by which readReports orders them.
  server.setCurrentTime(server.getCurrentTime() + 1);
  await server.callAs(reporter, 'createReport', payload);
  return (await readReports(server)).find(
    ({ reporterId, targetId, status }) =>
      reporterId === reporter.id && targetId === target.id && status === 'open',
  );
}
