import { documentIdSchema, parseContact, type PostType } from '@barsati/domain';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { findAuthUser } from '../functions/src/auth/authUsers';
import type { ServerContext } from '../functions/src/core/context';
import { backfillContactLinks, snapRequirementLocalities } from './migrations';
import { liftSuspension, restorePost, setModeratorRole } from './operatorActions';

type AdminClients = Pick<ServerContext, 'auth' | 'firestore'>;

const USAGE = `Usage: npm run operator -- --project <project id> <command> <target>

Commands:
  grant-moderator <user>
  revoke-moderator <user>
  lift-suspension <user>      Also restores the posts that the suspension hid
  restore-listing <id>        Sets a hidden listing to filled, for its owner to reopen
  restore-requirement <id>    Sets a hidden requirement to closed, for its owner to reopen
  migrate <file>              Updates the data of an earlier release; <file> holds HMAC_SECRET

<user> is a uid, an email address or a phone number.
The script uses Application Default Credentials (GOOGLE_APPLICATION_CREDENTIALS).`;

function parseDocumentId(target: string): string {
  if (documentIdSchema.safeParse(target).success) return target;
  throw new Error(`Invalid target "${target}"\n\n${USAGE}`);
}

async function resolveUserId({ auth }: AdminClients, target: string): Promise<string> {
  const contact = parseContact(target);
  if (contact === null) return parseDocumentId(target);
  const user = await findAuthUser(auth, contact);
  if (user === null) throw new Error(`No account has ${contact.type} ${contact.value}`);
  return user.uid;
}

async function runCommand(clients: AdminClients, command: string, target: string): Promise<string> {
  const { firestore } = clients;
  switch (command) {
    case 'grant-moderator':
    case 'revoke-moderator': {
      const userId = await resolveUserId(clients, target);
      const isModerator = command === 'grant-moderator';
      await setModeratorRole(firestore, userId, isModerator);
      return `Set isModerator of ${userId} to ${isModerator}`;
    }
    case 'lift-suspension': {
      const userId = await resolveUserId(clients, target);
      const postCount = await liftSuspension(firestore, userId);
      return `Lifted the suspension of ${userId} and restored ${postCount} post(s)`;
    }
    case 'restore-listing':
    case 'restore-requirement': {
      const postType: PostType = command === 'restore-listing' ? 'listing' : 'requirement';
      await restorePost(firestore, { postType, postId: parseDocumentId(target) });
      return `Restored ${postType} ${target}; its owner can reopen it`;
    }
    case 'migrate': {
      const hmacSecret = await readFile(target, 'utf8');
      if (hmacSecret === '') throw new Error(`Expected HMAC_SECRET in ${target}, which is empty`);
      const linkCount = await backfillContactLinks({ ...clients, getHmacSecret: () => hmacSecret });
      const snapCount = await snapRequirementLocalities(firestore);
      return `Linked ${linkCount} account(s) and snapped ${snapCount} requirement(s)`;
    }
    default:
      throw new Error(`Unknown command "${command}"\n\n${USAGE}`);
  }
}

/** Runs the command in `args`, and resolves to the text to print. */
export async function runOperator(
  args: string[],
  connectProject: (projectId: string) => AdminClients,
): Promise<string> {
  const { values, positionals } = parseArgs({
    args,
    options: { project: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return USAGE;
  const [command, target, ...extraArguments] = positionals;
  if (!values.project || !command || !target || extraArguments.length > 0) {
    throw new Error(`Expected --project, one command and one target\n\n${USAGE}`);
  }
  return runCommand(connectProject(values.project), command, target);
}
