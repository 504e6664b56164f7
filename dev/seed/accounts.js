import {
  createAdmin,
  createUser,
  createVerifiedLeader,
  createVerifiedProvider,
} from '../factories/index.js';
import { TEST_LOGINS } from '../testLogins.js';
import { LEADERS, PARTICIPANT_NAMES } from './catalog.js';

export async function seedAccounts(context) {
  const leaders = {};
  for (const [key, options] of Object.entries(LEADERS)) {
    const email = key === 'mara' ? TEST_LOGINS.leader.email : undefined;
    leaders[key] = await createVerifiedLeader(context, { ...options, email });
  }
  return {
    leaders,
    participants: await Promise.all(
      PARTICIPANT_NAMES.map((displayName) => createUser(context, { displayName })),
    ),
    users: {
      participant: await createUser(context, { email: TEST_LOGINS.participant.email }),
      leader: leaders.mara,
      provider: await createVerifiedProvider(context, { email: TEST_LOGINS.provider.email }),
      admin: await createAdmin(context, { email: TEST_LOGINS.admin.email }),
    },
  };
}
