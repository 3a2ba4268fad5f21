import { getCredentials } from '../../../src/interfaces/contract/credentials';
import { changePractice, getPractice } from '../../../src/interfaces/contract/practice';
import { getUser, listUsers } from '../../../src/interfaces/contract/users';
import type { Feature } from '../../http/feature';
import { route } from '../../http/route';
import { updatePractice } from './practice';
import { readPractice, readUser, readUsers } from './queries';
import { readCredentials } from './standing';

export const accountsFeature: Feature = {
  routes: [
    route(listUsers, async ({ tx }) => ({ items: await readUsers(tx) })),
    route(getUser, ({ tx, params }) => readUser(tx, params.id)),
    route(getCredentials, ({ platform, tx, params }) => readCredentials(platform, tx, params.id)),
    route(getPractice, ({ tx }) => readPractice(tx)),
    route(changePractice, ({ tx, body }) => updatePractice(tx, body)),
  ],
};
