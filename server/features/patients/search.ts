import { sql, type RawBuilder } from 'kysely';
import { listName } from '../../../src/models/patients/names';
import {
  listedPatient,
  SEARCH_LIMIT,
  type ListedPatient,
  type PatientList,
} from '../../../src/models/patients/patient';
import type { SearchQuery } from '../../../src/models/patients/searchQuery';
import type { UserActor } from '../../db/actor';
import type { Database, Tx } from '../../db/database';
import { JsonList, jsonRow, type WithJsonLists } from '../../db/jsonRows';
import { texts } from '../../db/values';
import { LISTED_PATIENT } from './columns';
import { misspellingProbes, probesFor, type Probe } from './terms';

// Every way of finding a patient yields (id, way, place), and results are ordered by the last two.
type Hits = RawBuilder<unknown>;
const WAYS = { chart: 1, birth: 2, phone: 3, name: 4, similar: 100 } as const;

const ENOUGH = sql.lit(SEARCH_LIMIT + 1);
// One patient can lie in a range several times, under each word of a long name. Few do, so a
// search reads a few terms to spare, and goes deeper only when those were not enough.
const DEPTH = { usual: SEARCH_LIMIT + 10, deep: (SEARCH_LIMIT + 1) * 4 };
const MAX_TERMS_READ = sql.lit(2000);
const MAX_SPELLINGS = sql.lit(20);

/** Sorts after every character, so that `word || END` bounds the words that start with `word`. */
const END = sql.raw(`U&'\\+10FFFF'`);

const typedWord = sql`starts_with(own.word, wanted)`;
const similarWord = sql`(${typedWord} or spelling_variants(own.word) && spelling_variants(wanted))`;

function hasWords(id: string, words: RawBuilder<unknown>, match = typedWord): RawBuilder<boolean> {
  return sql`not exists (
    select from unnest(${words}) wanted
    where not exists (select from patient_term own where own.patient_id = ${sql.ref(id)} and ${match}))`;
}

// A number on a merged chart leads to the chart that replaced it.
function byChartNumber(numbers: string[]): Hits {
  return sql`
    select coalesce(merged_into, id) as id, ${sql.lit(WAYS.chart)} as way, 0 as place from patient
    where chart_key = any(array(select nullif(ltrim(plain_key(typed), '0'), '') from unnest(${texts(numbers)}) typed))
    limit ${ENOUGH}`;
}

// `offset 0` keeps the planner from walking the whole name index for the sake of its order.
function byBirth({ birth_dates, words }: SearchQuery, way: number, match = typedWord): Hits {
  return sql`
    select id, ${sql.lit(way)}, row_number() over (order by name_key) from (
      select id, name_key from patient
      where date_of_birth = any(${texts(birth_dates)}::date[]) and merged_into is null
        and ${hasWords('patient.id', texts(words), match)}
      offset 0
    ) born limit ${ENOUGH}`;
}

function byPhone(start: string): Hits {
  return sql`
    select id, ${sql.lit(WAYS.phone)}, row_number() over () from (
      select id from patient where phone >= ${start} and phone < ${start} || ${END} and merged_into is null
      order by phone limit ${ENOUGH}
    ) dialled`;
}

function probeRows(probes: Probe[]): RawBuilder<unknown> {
  return sql`unnest(
    ${texts(probes.map(({ word }) => word))},
    ${texts(probes.map(({ initial }) => initial))},
    ${texts(probes.map(({ other_word }) => other_word))},
    ${texts(probes.map(({ rest }) => rest.join(' ')))}
  ) with ordinality probe (word, initial, other_word, rest, number)`;
}

const WHERE_HAS_REST = sql`where probe.rest = '' or ${hasWords('term.patient_id', sql`string_to_array(probe.rest, ' ')`)}`;

function termsWhere(probes: Probe[], wordMatches: RawBuilder<unknown>, depth: number): RawBuilder<unknown> {
  return sql`
    select patient_id, row_number() over () as place from (
      select patient_id from patient_term term
      where term.initial = probe.initial and ${wordMatches}
        and term.other_word >= probe.other_word and term.other_word < probe.other_word || ${END}
      order by term.word, term.other_word, term.word_count
      limit ${MAX_TERMS_READ}
    ) term
    ${probes.some(({ rest }) => rest.length > 0) ? WHERE_HAS_REST : sql``}
    limit ${sql.lit(depth)}`;
}

function byName(words: string[], depth: number): Hits {
  const probes = probesFor(words);
  return sql`
    select term.patient_id, ${sql.lit(WAYS.name)} + probe.number, term.place
    from ${probeRows(probes)},
      lateral (${termsWhere(probes, sql`term.word >= probe.word and term.word < probe.word || ${END}`, depth)}) term`;
}

// Places restart with each spelling, so a common one cannot crowd out the others.
function bySimilarName(words: string[], depth: number): Hits {
  const probes = misspellingProbes(words);
  return sql`
    select term.patient_id, ${sql.lit(WAYS.similar)}, term.place
    from ${probeRows(probes)},
      lateral (
        select word from name_variant where variant = any(spelling_variants(probe.word))
        group by word order by count(*) desc, word limit ${MAX_SPELLINGS}
      ) spelling,
      lateral (${termsWhere(probes, sql`term.word = spelling.word`, depth)}) term`;
}

function waysAsTyped(query: SearchQuery, depth: number): Hits[] {
  const { words, birth_dates, chart_numbers, phone } = query;
  const ways = [byChartNumber(chart_numbers)];
  if (birth_dates.length > 0) ways.push(byBirth(query, WAYS.birth));
  else if (words.length > 0) ways.push(byName(words, depth));
  if (phone) ways.push(byPhone(phone));
  return ways;
}

function waysAsMisspelt(query: SearchQuery, depth: number): Hits[] {
  const isDated = query.birth_dates.length > 0;
  return [isDated ? byBirth(query, WAYS.similar, similarWord) : bySimilarName(query.words, depth)];
}

const LISTED_JSON = sql.raw(jsonRow(listedPatient.keyof().options));

interface Found {
  json: string;
  rank: number;
  /** The first rank at which a range ran out of depth. Patients may be missing after it. */
  cut: number | null;
}

async function ranked(tx: Tx, ways: Hits[], depth: number): Promise<Found[]> {
  const hits = sql.join(
    ways.map((way) => sql`(${way})`),
    sql` union all `,
  );
  const { rows } = await sql<Found>`
    select ${LISTED_JSON} as json, rank, cut from (
      select id as hit_id, min(rank) as rank, min(min(rank) filter (where place = ${sql.lit(depth)})) over () as cut
      from (select *, way * 1000000::bigint + place as rank from (${hits}) hit (id, way, place)) hit
      group by id order by 2 limit ${ENOUGH}
    ) hit, lateral (select ${LISTED_PATIENT} from patient where id = hit_id and merged_into is null offset 0) listed
    order by hit.rank`.execute(tx.db);
  return rows;
}

/** Usually one round trip. Similar spellings are looked up only when nothing matches as typed. */
export async function searchPatients(
  database: Database,
  actor: UserActor,
  query: SearchQuery,
): Promise<WithJsonLists<PatientList>> {
  async function find(
    ways: typeof waysAsTyped,
    depth = DEPTH.usual,
  ): Promise<{ items: JsonList<ListedPatient>; more: boolean }> {
    const rows = await database.withActor(actor, (tx) => tx.finish(ranked(tx, ways(query, depth), depth)));
    const mayLack = (rows[0]?.cut ?? Infinity) < (rows[SEARCH_LIMIT]?.rank ?? Infinity);
    if (mayLack && depth < DEPTH.deep) return find(ways, DEPTH.deep);
    return { items: new JsonList(rows.slice(0, SEARCH_LIMIT)), more: rows.length > SEARCH_LIMIT };
  }

  const exact = await find(waysAsTyped);
  if (exact.items.length > 0) return { ...exact, approximate: false, recent: 0 };

  const similar = await find(waysAsMisspelt);
  const items = similar.items.toJSON().sort((a, b) => listName(a).localeCompare(listName(b), 'en'));
  return { items, more: similar.more, approximate: items.length > 0, recent: 0 };
}
