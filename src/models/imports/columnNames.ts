import { foldName, foldWords } from '../patients/names';
import { JOINED_FIELDS, TABLE_KINDS, type Columns, type Field, type TableKind } from './tableKinds';

type Names = Partial<Record<Field, string>>;

// Headings as `foldName` gives them, the likeliest first.
const USUAL: Names = {
  patient_id: 'patientid patient ptid pid patientkey patientguid personid clientid subject externalid',
  chart_number:
    'chartnumber mrn chartno chartnum chart chartid medicalrecordnumber medicalrecordno medicalrecord ' +
    'medrecno medrec mr mrnumber recordnumber patientnumber patientno accountnumber accountno acctno acct account ' +
    'acctnumber prn pubpid',
  first_name: 'firstname first givenname given fname forename legalfirstname namefirst',
  last_name: 'lastname last familyname family surname lname legallastname namelast',
  full_name: 'fullname patientname name lastfirst lastnamefirstname namelastfirst legalname clientname',
  date_of_birth: 'dateofbirth dob birthdate birthday born birthdt datebirth bdate',
  sex: 'sex gender legalsex administrativesex administrativegender birthsex sexatbirth mf sexmf gendermf',
  phone:
    'phone phonenumber primaryphone preferredphone mobilephone cellphone mobile cell homephone ' +
    'telephone telephonenumber tel phoneno contactnumber mobilenumber cellnumber homenumber mainphone dayphone ' +
    'phonehome phonecell phonemobile phoneprimary',
  address_line: 'address addressline streetaddress street addr homeaddress mailingaddress apt',
  city: 'city town',
  region: 'state region st province stateprovince statecode',
  postal_code: 'zip zipcode postalcode postcode zippostalcode postal zip4 zip5 zipcode4',
  insurance_payer:
    'insurancepayer insurance primaryinsurance payer payor insurer insurancename insurancecompany ' +
    'insurancecarrier insuranceprovider carrier insuranceplan primarypayer primaryinsurancename',
  insurance_member_id:
    'insurancememberid memberid insuranceid subscriberid policynumber policyno membernumber policyid subscribernumber primaryinsuranceid',
  deceased: 'deceased died dead isdeceased status',
  deceased_on: 'deceasedon dateofdeath deathdate deceaseddate dod',
  allergies:
    'allergies allergy allergen allergens knownallergies drugallergies medicationallergies foodallergies ' +
    'otherallergies allergylist allergicto activeallergies drugallergy foodallergy allergyname',
  reactions: 'reaction reactions allergyreaction allergyreactions allergicreaction allergicreactions',
  problems:
    'problems problem problemlist diagnoses diagnosis conditions condition activeproblems medicalconditions chronicconditions',
  medications: 'medications medication meds currentmedications activemedications medicationlist currentmeds',
  record_id: 'id recordid rowid',
  kind: 'kind itemtype itemkind recordtype entrytype type category section',
  title: 'title item itemname description name display text',
  strength: 'strength dose dosage',
  detail: 'detail details comment comments note notes',
  code: 'code snomed snomedcode rxnorm rxcui rxnormcode icd10 icd10code icd icdcode loinc ndc',
  status: 'status clinicalstatus active isactive activity',
  start:
    'start startdate date recordedat recordeddate daterecorded recorded onset onsetdate datetime entered begdate',
  time: 'time starttime',
  end: 'stop stopdate end enddate resolveddate dateresolved discontinueddate abatement',
  value: 'value result reading',
  unit: 'unit units uom',
  blood_pressure: 'bloodpressure bp',
  systolic: 'systolic bpsystolic systolicbp sbp',
  diastolic: 'diastolic bpdiastolic diastolicbp dbp',
  pulse: 'pulse heartrate hr',
  temperature: 'temperature temp',
  respiration: 'respiratoryrate respirations resp rr',
  oxygen: 'oxygensaturation spo2 o2sat',
  weight: 'weight wt',
  height: 'height ht',
  duration: 'duration durationmin durationminutes minutes length mins',
  visit_type: 'appointmenttype appttype visittype type encounterclass encountertype',
  reason: 'reason reasonforvisit visitreason appointmentreason chiefcomplaint description notes',
  room: 'room examroom location',
  practitioner:
    'provider providername practitioner physician doctor clinician renderingprovider providerid resource ' +
    'appointmentprovider appointmentprovidername apptprovider schedulingprovider renderingprovidername',
  npi: 'npi providernpi npinumber',
};

// Tried before the usual names in a table of that kind.
const PARTICULAR: Partial<Record<TableKind, Names>> = {
  patients: { patient_id: 'patientid id identifier' },
  appointments: {
    record_id: 'appointmentid apptid encounterid visitid',
    start:
      'startsat start appointmentdatetime appointmentdate apptdate visitdate encounterdate dateofservice',
    time: 'appointmenttime appttime visittime appointmentstarttime apptstarttime',
    end: 'endtime endsat appointmentendtime apptendtime',
    status: 'appointmentstatus apptstatus visitstatus apptslotstatus',
  },
  allergies: {
    record_id: 'allergyid',
    title:
      'allergen allergy allergies substance allergyname allergenname allergicto agent drug medication ' +
      'allergydescription allergendescription allergydesc substancename drugname',
    detail:
      'reaction reactions severity criticality description allergyreaction allergyseverity reactiondescription',
    status: 'allergystatus',
  },
  medications: {
    record_id: 'medicationid prescriptionid rxid',
    title:
      'medication medicationname drug drugname medications med medname medicine medicationdescription drugdescription',
    detail: 'directions sig instructions frequency route',
    status: 'medicationstatus',
    start: 'dateprescribed prescribed prescribeddate',
  },
  problems: {
    record_id: 'problemid conditionid',
    title: 'problem diagnosis condition problemname diagnosisname diagnosisdescription problems diagnoses',
    code: 'diagnosiscode dxcode',
    status: 'problemstatus',
    start: 'datediagnosed diagnosisdate',
  },
  vitals: { title: 'vital vitalsign measurement observation' },
  notes: { title: 'title notetype subject', detail: 'notetext text body', start: 'notedate' },
  practitioners: { record_id: 'providerid', full_name: 'providername provider practitioner physician' },
};

/** A heading without case, punctuation or a remark such as "(MM/DD/YYYY)". */
export function plainHeading(heading: string): string {
  return foldName(heading.replace(/[([（].*$/s, '')) || foldName(heading);
}

const ABBREVIATIONS = new Map(
  Object.entries({
    no: 'number',
    num: 'number',
    nbr: 'number',
    ph: 'phone',
    ins: 'insurance',
    pri: 'primary',
    prim: 'primary',
    dt: 'date',
    cd: 'code',
    nm: 'name',
  }),
);

/** "Allergies/Reactions" and "Alerts & allergies" list allergies. "Has allergies" and "Allergies reviewed" do not. */
const ALLERGY_LIST =
  /^(?!has|any|no|num|count)\w*allerg(ies|ens)(and)?(reactions?|adversereactions?|adrs?|intolerances?|sensitivities|alerts?|list)?$/;

/** The names that a heading may stand for: "Pt. Home Ph #" is also `homephonenumber` and `homephone`. */
function readingsOf(heading: string): string[] {
  const words = foldWords(heading.replace(/[([（].*$/s, '').replaceAll('#', ' number'));
  const whole = words.map((word) => ABBREVIATIONS.get(word) ?? word).join('');
  return [plainHeading(heading), whole, whole.replace(/(?<=phone)number$/, '')];
}

const KNOWN = new Set(
  [USUAL, ...Object.values(PARTICULAR)].flatMap((names) => Object.values(names).join(' ').split(' ')),
);

const unprefixed = (heading: string): string => heading.replace(/^(patient|pt)(?=.{3})/, '');

/** An inactive "Patient status" says nothing of the allergy in that row. */
const OF_THE_ROW: Field[] = ['title', 'status', 'start', 'end'];

/** How many cells of a row read as column names, which tells a header from a title above it. */
export function countHeadings(row: readonly string[]): number {
  return new Set(row.map((cell) => unprefixed(plainHeading(cell))).filter((name) => KNOWN.has(name))).size;
}

/** A column headed "Patient" holds names in some files and identifiers in others. Its first value tells which. */
export function clarifiedHeadings(headings: readonly string[], examples: readonly string[]): string[] {
  return headings.map((heading, column) =>
    plainHeading(heading) === 'patient' && /\p{L}.*[ ,].*\p{L}/u.test(examples[column] ?? '')
      ? 'Patient name'
      : heading,
  );
}

/** Matches headings to the fields of a kind of table by their usual names. */
export function matchColumns(kind: TableKind, headings: readonly string[]): Columns {
  const readings = headings.map(readingsOf);
  const columns: Columns = headings.map(() => null);
  const fields: readonly Field[] = TABLE_KINDS[kind].fields;
  const namesOf = (name: Field): string[] =>
    `${PARTICULAR[kind]?.[name] ?? ''} ${USUAL[name]}`.trim().split(' ');

  // An item's name chooses first: beside a chart number, "Name" is the item's and not the patient's.
  const single = fields.filter((name) => !JOINED_FIELDS.includes(name));
  for (const name of single.toSorted((a, b) => Number(b === 'title') - Number(a === 'title'))) {
    for (const usual of namesOf(name)) {
      const index = readings.findIndex(
        (all, at) =>
          !columns[at] &&
          all.some(
            (heading) => heading === usual || (!OF_THE_ROW.includes(name) && unprefixed(heading) === usual),
          ),
      );
      if (index < 0) continue;
      columns[index] = name;
      break;
    }
  }
  for (const name of fields.filter((candidate) => JOINED_FIELDS.includes(candidate))) {
    const names = namesOf(name);
    const fits = (heading: string): boolean =>
      names.includes(unprefixed(heading).replace(/\d+$/, '')) ||
      (name === 'allergies' && ALLERGY_LIST.test(heading));
    for (const [index, all] of readings.entries()) if (all.some(fits)) columns[index] ??= name;
  }
  return columns;
}
