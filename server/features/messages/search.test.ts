import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import * as api from '../../../src/interfaces/contract/messages';
import { addTestPatient } from '../../testing/patients';
import { startTestServer, type Person } from '../../testing/server';
import { MAX_INDEX_HITS } from './search';

const server = await startTestServer();
afterAll(server.close);

async function talk(by: Person, other: Person, bodies: string[], more: object = {}) {
  const { id } = await by.call(api.createThread, { body: { member_ids: [other.id], ...more } });
  const sent = [];
  for (const body of bodies) sent.push(await by.call(api.sendMessage, { params: { id }, body: { body } }));
  return { id, sent };
}

const search = async (by: Person, q: string) =>
  (await by.call(api.searchThreads, { query: { q } })).items.map(({ thread, match }) => [
    thread.id,
    match?.body,
  ]);

it("searches words, subjects and names in one's own threads only", async () => {
  const { practice, staff, provider, admin, other_practice_staff } = await server.newPractice();
  const patient_id = (await addTestPatient(staff, { last_name: 'Bélanger' })).id;
  const level = 'Lithium/Depakote level is 0.8 👍';
  const labs = await talk(staff, provider, [level, 'Take 8 at 0700', 'Mistake'], {
    subject: 'Labs',
    patient_id,
  });
  await staff.call(api.deleteMessage, { params: { id: labs.sent[2].id } });
  await talk(admin, staff, ['Lithium is 100% back in stock'], { subject: 'Labs' });

  for (const q of ['LEVEL lithium', 'depak', '0.8', '👍'])
    expect(await search(provider, q)).toEqual([[labs.id, level]]);
  for (const q of ['labs', 'ana bela', 'Bélanger, A', 'marcus labs'])
    expect(await search(provider, q)).toEqual([[labs.id, undefined]]);
  for (const q of ['stock', 'mistake', 'hannah', '%', '_', '\\', "' | !", `#${practice.id}`])
    expect(await search(provider, q)).toEqual([]);
  expect(await search(other_practice_staff, 'labs')).toEqual([]);
});

it('takes a message that is one very long word', async () => {
  const { staff, provider } = await server.newPractice();
  const [longest, indexed] = ['é'.repeat(2000), 'é'.repeat(1022)];
  const { id } = await talk(staff, provider, [longest, indexed]);
  expect(await search(provider, 'é'.repeat(100))).toEqual([[id, indexed]]);
});

it('finds the same whether or not the words are too common for the index', async () => {
  const { practice, staff, provider, admin, transact } = await server.newPractice();
  const WORDS = ['refill', 'referral', 'prefer', 'Échelle', 'lab', 'labetalol'];
  const sentences = fc.array(fc.shuffledSubarray(WORDS, { minLength: 1, maxLength: 3 }), {
    minLength: 1,
    maxLength: 3,
  });
  const threads: { id: string; bodies: string[] }[] = [];
  for (const said of fc.sample(sentences, { seed: 5, numRuns: 8 })) {
    const bodies = said.map((words) => words.join(', '));
    threads.unshift({ id: (await talk(staff, provider, bodies)).id, bodies });
  }

  const prefix = fc
    .tuple(fc.constantFrom(...WORDS), fc.integer({ min: 3, max: 9 }))
    .map(([word, n]) => word.slice(0, n).toLowerCase());
  const agrees = fc.asyncProperty(fc.array(prefix, { minLength: 1, maxLength: 2 }), async (typed) => {
    const hasAll = (body: string) =>
      typed.every((start) =>
        body
          .toLowerCase()
          .split(', ')
          .some((word) => word.startsWith(start)),
      );
    const expected = threads
      .map(({ id, bodies }) => [id, bodies.findLast(hasAll)])
      .filter(([, body]) => body);
    expect(await search(provider, typed.join(' '))).toEqual(expected);
  });
  await fc.assert(agrees, { seed: 5, numRuns: 20 });

  const noise = await talk(admin, staff, []);
  await transact((tx) =>
    sql`insert into message (practice_id, thread_id, seq, sender_id, body)
      select ${practice.id}, ${noise.id}, n, ${admin.id}, ${WORDS.join(' ')}
      from generate_series(1, ${MAX_INDEX_HITS + 1}) n`.execute(tx.db),
  );
  await fc.assert(agrees, { seed: 5, numRuns: 20 });
});
