/** How much the directions use in a day. */
export interface DailyUse {
  /** `count` is tablets, patches and the like. */
  measure: 'count' | 'mL' | 'mg' | 'spray';
  most: number;
  /** Zero when the drug is taken as needed. */
  least: number;
  /** The largest single dose. */
  dose: number;
}

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

const REWRITES: readonly (readonly [RegExp, string])[] = [
  [/\b([a-z])\.(?=[a-z]\b|\s|$)/g, '$1'],
  [/(\d),(\d{3})/g, '$1$2'],
  [/\(\s*[\d.]+\s*(?:mg|mcg|ml)?(?: total)?\s*\)/g, ' '],
  [/\b(\d+)(?: and)? (?:a half|1[- ]half|1\/2)|\b(\d+) ?½/g, '$1$2.5'],
  [/\b(?:1[- ]|a )?half(?: of)?(?: an?\b)?|\b1\/2|½/g, '0.5'],
  [/\b1\/4|¼/g, '0.25'],
  [/\bonce\b/g, '1 times'],
  [/\btwice\b/g, '2 times'],
  [/\bbid\b/g, '2 times daily'],
  [/\btid\b/g, '3 times daily'],
  [/\bqid\b/g, '4 times daily'],
  [/\bq ?d(?:ay|aily)?\b|\b(?:every|each|per|a) day\b|\/ ?day\b/g, ' daily'],
  [/\b(?:every|each|per|a) week\b/g, 'weekly'],
  [/\bqod\b/g, 'every 2 days'],
  [/\bevery other\b/g, 'every 2'],
  [/\bevery hour\b|\bhourly\b/g, 'every 1 hour'],
  [/\bq ?am\b/g, 'morning'],
  [/\bq ?pm\b/g, 'evening'],
  [/\bq?hs\b|\b(?:night(?:ly)?|bed)\b/g, 'bedtime'],
];

// Directions that vary from day to day have no single daily amount.
const VARIES =
  /\b(then|taper|titrat|alternat|increas|decreas|reduc|repeat|additional|extra|except|skip|weekday|weekend|school|work ?day|(?:mon|tues|wednes|thurs|fri|satur|sun)day|with meals|each meal|each nostril)/;
const AS_NEEDED = /\b(as needed|if needed|when needed|as required|prn)\b/;

const N = String.raw`\d*\.?\d+`;
const TO = String.raw`\s*(?:-|–|to|or)\s*`;
const MEASURE = String.raw`ml|milliliters?|cc|mg|mcg|tsp|teaspoons?(?:ful)?|tbsp|tablespoons?|sprays?|puffs?|pumps?|actuations?`;
const LIMIT = new RegExp(
  String.raw`\b(?:max(?:imum)?|more than|exceed|up to)(?: daily)?(?: dose| amount)?(?: of|:)? (${N})\s*(?!times)([a-z]+)?\s*(?:daily|(?:in|per|/) ?24 ?h\w*)`,
);
const TERMS = new RegExp(
  [
    String.raw`(?:every|\bq)\s*(?<gap>${N})(?:${TO}(?<longGap>${N}))?\s*(?<gapUnit>[hdw])[a-z]*`,
    String.raw`(?<times>${N})(?:${TO}(?<mostTimes>${N}))?\s*(?:times?|x)\s*(?<period>daily|weekly)`,
    String.raw`(?<moment>\d+(?::\d\d)?\s*[ap]m\b|\b(?:morning|breakfast|noon|midday|lunch|afternoon|evening|dinner|supper|bedtime|am|pm)\b)`,
    String.raw`\b(?<plain>daily|weekly)\b`,
    String.raw`${N}(?:${TO}${N})?\s*(?:min|hour|hr|day|week|month|times)[a-z]*`,
    String.raw`(?<dose>${N})(?:${TO}(?<mostDose>${N}))?\s*(?<measure>(?:${MEASURE})\b)?`,
  ].join('|'),
  'g',
);

const HOURS: Record<string, number> = { h: 1, d: 24, w: 168 };
const SAME_MOMENT: Record<string, string> = {
  breakfast: 'morning',
  am: 'morning',
  lunch: 'noon',
  midday: 'noon',
  dinner: 'evening',
  supper: 'evening',
  pm: 'evening',
};

function measureOf(word = ''): [DailyUse['measure'], number] {
  if (/^(ml|milliliter|cc)/.test(word)) return ['mL', 1];
  if (/^(tsp|teaspoon)/.test(word)) return ['mL', 5];
  if (/^(tbsp|tablespoon)/.test(word)) return ['mL', 15];
  if (/^(spray|puff|pump|actuation)/.test(word)) return ['spray', 1];
  if (word === 'mcg') return ['mg', 0.001];
  return word === 'mg' ? ['mg', 1] : ['count', 1];
}

type Range = [least: number, most: number];

/** One amount and when it is taken. */
interface Step {
  dose?: Range;
  measure?: DailyUse['measure'];
  rates: Range[];
  moments: Set<string>;
  daily: boolean;
}

function timesPerDay({ rates, moments, daily }: Step): Range | null {
  // "Every 4 hours, up to 3 times daily": the lower rate is the limit.
  if (rates.length > 0) return rates.reduce((a, b) => (b[1] < a[1] ? b : a));
  const clocks = [...moments].filter((moment) => /\d/.test(moment)).length;
  const times = Math.max(clocks, moments.size - clocks) || Number(daily);
  return times > 0 ? [times, times] : null;
}

function stepsIn(text: string): Step[] {
  const newStep = (): Step => ({ rates: [], moments: new Set(), daily: false });
  let step = newStep();
  const steps = [step];
  for (const { groups: term = {} } of text.matchAll(TERMS)) {
    if (term.gap) {
      const perDay = (gap: string): number => 24 / (Number(gap) * (HOURS[term.gapUnit ?? 'h'] ?? 1));
      step.rates.push([perDay(term.longGap ?? term.gap), perDay(term.gap)]);
    } else if (term.times) {
      const days = term.period === 'weekly' ? 7 : 1;
      step.rates.push([Number(term.times) / days, Number(term.mostTimes ?? term.times) / days]);
    } else if (term.moment) step.moments.add(SAME_MOMENT[term.moment] ?? term.moment);
    else if (term.plain === 'weekly') step.rates.push([1 / 7, 1 / 7]);
    else if (term.plain) step.daily = true;
    else if (term.dose) {
      const [measure, scale] = measureOf(term.measure);
      // In "1 10 mg tablet" the second number is the strength.
      if (step.dose && measure === 'mg' && step.measure !== 'mg' && !timesPerDay(step)) continue;
      if (step.dose) steps.push((step = newStep()));
      step.dose = [Number(term.dose) * scale, Number(term.mostDose ?? term.dose) * scale];
      step.measure = measure;
    }
  }
  return steps;
}

function normalised(directions: string): string {
  const digits = directions.toLowerCase().replace(/[a-z]+/g, (word) => {
    const value = NUMBER_WORDS.indexOf(word);
    return value < 0 ? word : String(value);
  });
  return REWRITES.reduce((text, [pattern, plain]) => text.replace(pattern, plain), digits).replace(
    /\s+/g,
    ' ',
  );
}

export function isAsNeeded(directions: string): boolean {
  return AS_NEEDED.test(normalised(directions));
}

const DURATION = /\b(?:for|x) ?(?:up to )?(\d+) (day|week|dose)/;
const OWN_END = /\btaper|then stop|\b(?:before|prior to) (?:\w+ )?(?:procedure|surgery|flight|mri|scan)/;

/** Directions that name their own end: a taper, "for 5 days", a dose before a procedure. "For 30 days" is how many write a month. */
export function isOneOffCourse(directions: string): boolean {
  const text = normalised(directions);
  const [, count, unit] = DURATION.exec(text) ?? [];
  return OWN_END.test(text) || Number(count) < (unit === 'week' ? 4 : 28);
}

/** Reads the daily amount from English or Latin directions. Null when it cannot be sure. */
export function readDirections(directions: string): DailyUse | null {
  const text = normalised(directions);
  if (VARIES.test(text)) return null;
  const steps = stepsIn(text.replace(LIMIT, ' '));
  const measure = steps[0]?.measure;
  if (!measure) return null;

  const use = { measure, most: 0, least: 0, dose: 0 };
  for (const step of steps) {
    const times = timesPerDay(step);
    if (!step.dose || !times || step.measure !== measure) return null;
    use.least += step.dose[0] * times[0];
    use.most += step.dose[1] * times[1];
    use.dose = Math.max(use.dose, step.dose[1]);
  }

  const [, limit, limitWord] = LIMIT.exec(text) ?? [];
  const [limitMeasure, scale] = /^doses?$/.test(limitWord ?? '') ? [measure, use.dose] : measureOf(limitWord);
  if (limit && limitMeasure === measure) use.most = Math.min(use.most, Number(limit) * scale);
  use.least = AS_NEEDED.test(text) ? 0 : Math.min(use.least, use.most);
  return use.most > 0 && Number.isFinite(use.most) ? use : null;
}
