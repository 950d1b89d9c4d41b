import { existsSync, readFileSync } from 'node:fs';

function readRecords(fileName: string) {
  const path = `dev/.data/${fileName}`;
  const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n').slice(0, -1) : [];
  return lines.map((line) => JSON.parse(line));
}

/** The newest code that the Functions emulator sent to `recipient`. */
export function readSentCode(recipient: string): string {
  return readRecords('sent-codes.jsonl').findLast((record) => record.recipient === recipient).code;
}

export function readSentPushes(tokenValue: string) {
  return readRecords('sent-pushes.jsonl').filter((push) => push.token.value === tokenValue);
}
