import { expect, test } from 'vitest';
import type { PatientIdentity } from '../patients/patient';
import type { AppointmentStatus } from './appointment';
import {
  currentVisit,
  hasFormerProvider,
  lookAlikes,
  nextStatuses,
  roomsOf,
  isExpected,
  roomsTaken,
} from './day';

const at = (clock: string): string => `2027-01-15T${clock}:00Z`;
const visit = (clock: string, status: AppointmentStatus) => ({
  starts_at: at(clock),
  duration_min: 30,
  status,
});

test('the current visit is the first still to be seen, but not one left open hours ago', () => {
  const waiting = visit('13:00', 'checked_in');
  const day = [
    visit('08:00', 'scheduled'),
    visit('12:45', 'completed'),
    waiting,
    visit('14:00', 'scheduled'),
  ];
  expect(currentVisit(day, Date.parse(at('13:50')))).toBe(waiting);
  expect(currentVisit(day, Date.parse(at('20:00')))).toBeUndefined();
});

test('a visit on a later day can only be cancelled or restored', () => {
  expect(nextStatuses('scheduled', true)).toEqual(['cancelled']);
  expect(nextStatuses('cancelled', true)).toEqual(['scheduled']);
  expect(nextStatuses('scheduled', false)).toContain('checked_in');
});

test('rooms are offered once each, in counting order', () => {
  const rooms = ['10', null, '2', 'Exam A', '2'].map((room) => ({ room }));
  expect(roomsOf(rooms)).toEqual(['2', '10', 'Exam A']);
});

test('similar names are flagged, and one patient with two visits is not', () => {
  const day = [
    ['jon', 'Jon', 'Núñez'],
    ['john', 'John', 'Nunez'],
    ['ana', 'Ana', 'Nunez'],
    ['ana', 'Ana', 'Nunez'],
  ].map(([id, first_name, last_name]) => ({ patient: { id, first_name, last_name } as PatientIdentity }));
  expect([...lookAlikes(day)]).toEqual(['jon', 'john']);
});

test('a provider counts as gone only once the list of providers is known', () => {
  const lists = [[], [{ id: 'lee' }], [{ id: 'okafor' }]];
  expect(lists.map((providers) => hasFormerProvider({ provider_id: 'lee' }, providers))).toEqual([
    false,
    false,
    true,
  ]);
});

test('a deceased patient is not expected, and a room is taken only by someone else who is checked in', () => {
  expect(isExpected({ status: 'scheduled', patient: { deceased: false } })).toBe(true);
  expect(isExpected({ status: 'scheduled', patient: { deceased: true } })).toBe(false);
  const visits = ['checked_in', 'checked_in', 'completed'].map((status, at) => ({
    id: `v${at}`,
    status,
    room: String(at),
  }));
  expect(roomsTaken(visits, 'v0')).toEqual(['1']);
});
