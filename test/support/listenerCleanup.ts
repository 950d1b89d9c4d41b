/**
 * The Firestore emulator frees a listener only on `removeTarget`, and not when its connection ends.
 * It runs each leaked listener again on every write, so after some hundreds of killed apps a write
 * takes seconds. This follows the WebChannel requests of the SDK and sends the missing removals.
 */
export function createListenerCleanup(sendRequest = fetch) {
  const sessions = new Map();

  function recordMessages(sessionId: string, requestUrl: string, requestBody: string) {
    const messages = sessions.get(sessionId)?.messages ?? [];
    const form = new URLSearchParams(requestBody);
    for (let index = 0; index < Number(form.get('count')); index += 1) {
      messages[Number(form.get('ofs')) + index] = JSON.parse(form.get(`req${index}___data__`));
    }
    sessions.set(sessionId, { url: new URL(requestUrl), messages });
  }

  async function removeListeners(sessionId: string) {
    const { url, messages } = sessions.get(sessionId) ?? { messages: [] };
    sessions.delete(sessionId);
    const removals = messages
      .filter(
        ({ addTarget }) =>
          addTarget && !messages.some((message) => message.removeTarget === addTarget.targetId),
      )
      .map(({ database, addTarget }) => ({ database, removeTarget: addTarget.targetId }));
    if (removals.length === 0) return;

    // The earlier messages are repeated, because the server waits for any that it has not received.
    const allMessages = [...messages, ...removals];
    const body = new URLSearchParams({ count: String(allMessages.length), ofs: '0' });
    allMessages.forEach((message, index) =>
      body.set(`req${index}___data__`, JSON.stringify(message)),
    );
    url.searchParams.set('SID', sessionId);
    url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
    url.searchParams.set('AID', url.searchParams.get('AID') ?? '0');
    const headers = { connection: 'close', 'content-type': 'application/x-www-form-urlencoded' };
    await (await sendRequest(url.href, { method: 'POST', headers, body: body.toString() })).text();
  }

  return {
    /** Call before a request is sent. */
    async handleRequest(url: string, body: string) {
      const { searchParams } = new URL(url);
      const sessionId = searchParams.get('SID');
      if (!url.includes('/Listen/') || sessionId === null) return;
      if (searchParams.get('TYPE') === 'terminate') await removeListeners(sessionId);
      else if (body && sessions.has(sessionId)) recordMessages(sessionId, url, body);
    },
    /** Call with the reply to a request for which `isListenHandshake` is true. */
    handleHandshake(url: string, body: string, reply: string) {
      recordMessages(/"c","([^"]+)"/.exec(reply)[1], url, body);
    },
    removeAllListeners: () => Promise.all([...sessions.keys()].map(removeListeners)),
  };
}

export function isListenHandshake(url: string) {
  return url.includes('/Listen/') && !url.includes('SID=');
}
