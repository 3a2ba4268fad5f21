import type { DrugClass } from '../drugClass';
import type { DrugSchedule } from '../schedule';

export interface Ingredient {
  name: string;
  /** The federal schedule of the substance on its own; null when it is not controlled. */
  schedule: DrugSchedule | null;
  classes: DrugClass[];
  /** Abbreviations, other spellings, and brands that the picker does not offer. */
  aliases: string[];
}

/** Each entry reads `name` or `name: alias, alias`. */
function group(classes: DrugClass[], schedule: DrugSchedule | null, ...entries: string[]): Ingredient[] {
  return entries.map((entry) => {
    const [name = entry, aliases] = entry.split(': ');
    return { name, schedule, classes, aliases: aliases?.split(', ') ?? [] };
  });
}

// Hospital-only drugs are here too, though not in the picker: they turn up in allergy lists.
const CONTROLLED = [
  group(
    ['opioid'],
    'II',
    'alfentanil',
    'benzhydrocodone',
    'codeine',
    'dihydrocodeine',
    'fentanyl: fent, ionsys, sublimaze, lazanda, onsolis',
    'hydrocodone: hydrocod, hydroco, vantrela',
    'hydromorphone: exalgo',
    'levorphanol: levo dromoran',
    'meperidine: pethidine',
    'methadone',
    'morphine: mso4, msir, ms ir, ms er, mser, roxanol, arymo, morphabond, oramorph, avinza, duramorph, infumorph, mitigo',
    'oliceridine: olinvyk',
    'opium: laudanum',
    'oxycodone: oxy, oxycod, oxyir, oxecta, oxyfast',
    'oxymorphone: opana',
    'remifentanil: ultiva',
    'sufentanil: dsuvia',
    'tapentadol',
  ),
  group(['opioid'], 'III', 'buprenorphine: bup, bupe, subutex, buprenex', 'paregoric'),
  group(
    ['opioid'],
    'IV',
    'butorphanol: stadol',
    'pentazocine: talwin',
    'propoxyphene: darvon, dextropropoxyphene',
    'tramadol: ryzolt, rybix',
  ),
  group(['opioid antidiarrheal'], 'II', 'difenoxin', 'diphenoxylate'),
  group(['opioid antidiarrheal'], 'IV', 'eluxadoline'),
  group(
    ['benzodiazepine'],
    'IV',
    'alprazolam: niravam',
    'bromazepam',
    'chlordiazepoxide',
    'clobazam',
    'clonazepam',
    'clorazepate',
    'diazepam',
    'estazolam: prosom',
    'flunitrazepam: rohypnol',
    'flurazepam: dalmane',
    'halazepam',
    'lorazepam',
    'midazolam: versed',
    'nitrazepam',
    'oxazepam: serax',
    'prazepam',
    'quazepam',
    'remimazolam: byfavo',
    'temazepam',
    'triazolam',
  ),
  group(
    ['stimulant'],
    'II',
    'amphetamine: amfetamine, amphet',
    'dextroamphetamine: d amphetamine, dexamfetamine, dexamphetamine, dextroamp, dextroamphet, dextrostat',
    'lisdexamfetamine: ldx, lisdexamphetamine',
    'methamphetamine',
    'methylphenidate: mph, adhansia',
    'dexmethylphenidate: d mph, dex mph, dex methylphenidate',
  ),
  group(['stimulant'], 'III', 'benzphetamine: didrex', 'phendimetrazine: bontril'),
  group(
    ['stimulant'],
    'IV',
    'diethylpropion',
    'mazindol',
    'pemoline: cylert',
    'phentermine',
    'serdexmethylphenidate',
  ),
  group(['wakefulness agent'], 'IV', 'armodafinil', 'modafinil', 'solriamfetol'),
  group(['barbiturate'], 'II', 'amobarbital: amytal', 'pentobarbital: nembutal', 'secobarbital: seconal'),
  group(['barbiturate'], 'III', 'butabarbital: butisol', 'butalbital: butalb', 'thiopental: pentothal'),
  group(
    ['barbiturate'],
    'IV',
    'mephobarbital: mebaral',
    'methohexital: brevital',
    'phenobarbital: phenobarb, phenobarbitone, luminal, sezaby',
  ),
  group(['z-drug hypnotic'], 'IV', 'eszopiclone', 'zaleplon', 'zolpidem: intermezzo', 'zopiclone'),
  group(['orexin antagonist'], 'IV', 'daridorexant', 'lemborexant', 'suvorexant'),
  group(['carbamate'], 'IV', 'carisoprodol', 'meprobamate: miltown'),
  group(['cannabinoid'], 'II', 'dronabinol', 'nabilone'),
  group(
    ['androgen'],
    'III',
    'fluoxymesterone: androxy, halotestin',
    'methyltestosterone',
    'nandrolone: durabolin',
    'oxandrolone: oxandrin',
    'oxymetholone: anadrol',
    'stanozolol: winstrol',
    'testosterone: test cyp, t cyp, axiron, delatestryl, striant',
  ),
  group(['dissociative'], 'III', 'esketamine', 'ketamine'),
  group(['neurosteroid'], 'IV', 'brexanolone: zulresso', 'zuranolone'),
  group(['neurosteroid'], 'V', 'ganaxolone'),
  group(['gabapentinoid'], 'V', 'pregabalin'),
  group([], 'II', 'cocaine: goprelto, numbrino'),
  group([], 'III', 'oxybate: ghb, gamma hydroxybutyrate', 'perampanel'),
  group([], 'IV', 'chloral hydrate', 'dichloralphenazone: midrin', 'lorcaserin: belviq'),
  group([], 'V', 'brivaracetam', 'cenobamate', 'lacosamide', 'lasmiditan'),
];

// The partners in combination products, and their relatives.
const UNCONTROLLED = [
  group(
    [],
    null,
    'acetaminophen: apap, acetamin, paracetamol, tylenol',
    'caffeine: caff',
    'guaifenesin: mucinex',
    'topiramate: topamax',
    'estrogens: estrogen',
  ),
  group(
    ['NSAID'],
    null,
    'aspirin: asa, salicylate, salicylates',
    'ibuprofen: advil, motrin',
    'naproxen: aleve, naprosyn',
    'ketorolac: toradol',
    'meloxicam: mobic',
    'diclofenac: voltaren',
    'indomethacin',
  ),
  group(['NSAID', 'sulfonamide'], null, 'celecoxib: celebrex'),
  group(['sulfonamide'], null, 'sulfamethoxazole: bactrim, septra, smx'),
  group(
    ['antihistamine'],
    null,
    'brompheniramine',
    'chlorpheniramine',
    'dexbrompheniramine',
    'diphenhydramine: benadryl',
  ),
  group(
    ['anticholinergic'],
    null,
    'atropine',
    'belladonna',
    'clidinium',
    'homatropine',
    'hyoscyamine',
    'scopolamine',
  ),
  group(['decongestant'], null, 'phenylephrine', 'pseudoephedrine: sudafed'),
  group(['opioid antagonist'], null, 'naloxone: narcan, nx, nal', 'naltrexone: vivitrol'),
  group(['phenothiazine'], null, 'promethazine: phenergan', 'prochlorperazine: compazine'),
  group(['tricyclic'], null, 'amitriptyline: elavil', 'nortriptyline'),
  group(['gabapentinoid'], null, 'gabapentin: neurontin'),
  group(['barbiturate'], null, 'primidone: mysoline'),
];

export const INGREDIENTS: ReadonlyMap<string, Ingredient> = new Map(
  [...CONTROLLED, ...UNCONTROLLED].flat().map((ingredient) => [ingredient.name, ingredient]),
);

/** Everyday and former names of combination products. */
export const COMBINATION_NAMES: Readonly<Record<string, string[]>> = {
  'amphetamine/dextroamphetamine': [
    'amphetamine salts',
    'amphetamine salt',
    'd amphetamine salt',
    'mixed amphetamine',
    'amphetamine mixed',
    'mas',
  ],
  'acetaminophen/codeine': ['tylenol 2', 'tylenol 3', 'tylenol 4', 'tylenol no 3', 'tylenol no 4'],
  'hydrocodone/acetaminophen': [
    'lortab',
    'lorcet',
    'xodol',
    'anexsia',
    'maxidone',
    'zamicet',
    'hc apap',
    'hcd apap',
    'hydro apap',
  ],
  'hydrocodone/chlorpheniramine': ['tussicaps', 'vituz'],
  'hydrocodone/chlorpheniramine/pseudoephedrine': ['zutripro'],
  'butalbital/acetaminophen/caffeine/codeine': ['fioricet 3', 'fioricet no 3'],
  'butalbital/aspirin/caffeine/codeine': ['fiorinal 3', 'fiorinal no 3'],
  'carisoprodol/aspirin': ['soma compound'],
  'chlordiazepoxide/amitriptyline': ['limbitrol'],
  'promethazine/phenylephrine': ['promethazine vc', 'phenergan vc'],
  'oxycodone/acetaminophen': ['roxicet', 'tylox', 'xartemis'],
  'oxycodone/aspirin': ['percodan'],
  'propoxyphene/acetaminophen': ['darvocet'],
  'morphine/naltrexone': ['embeda'],
  'codeine/guaifenesin': ['robitussin ac', 'guaifenesin ac', 'guaiatussin ac', 'virtussin ac'],
};

/** How allergy lists name a whole class. */
export const CLASS_NAMES: Readonly<Partial<Record<DrugClass, string[]>>> = {
  opioid: ['opioid', 'opioids', 'opiate', 'opiates', 'narcotic', 'narcotics'],
  benzodiazepine: ['benzodiazepine', 'benzodiazepines', 'benzo', 'benzos', 'bzd'],
  stimulant: ['stimulant', 'stimulants', 'amphetamines', 'sympathomimetic', 'sympathomimetics'],
  barbiturate: ['barbiturate', 'barbiturates'],
  'z-drug hypnotic': ['z drug', 'z drugs'],
  carbamate: ['carbamate', 'carbamates'],
  cannabinoid: ['cannabinoid', 'cannabinoids', 'cannabis', 'marijuana', 'thc'],
  androgen: ['androgen', 'androgens', 'anabolic'],
  NSAID: ['nsaid', 'nsaids', 'nonsteroidal', 'non steroidal'],
  sulfonamide: ['sulfa', 'sulpha', 'sulfonamide', 'sulfonamides'],
  antihistamine: ['antihistamine', 'antihistamines'],
  anticholinergic: ['anticholinergic', 'anticholinergics'],
  phenothiazine: ['phenothiazine', 'phenothiazines'],
  tricyclic: ['tricyclic', 'tricyclics'],
};
