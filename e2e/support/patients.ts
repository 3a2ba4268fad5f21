import type { Locator, Page } from '@playwright/test';
import { createPatient } from '../../src/interfaces/contract/patients';
import type { Patient } from '../../src/models/patients/patient';
import type { NewPatient } from '../../src/models/patients/patientInput';
import { SOMEONE } from '../../server/testing/patients';
import type { Api } from './api';
import { screen } from './screens';

export function addPatient(staff: Api, fields: Partial<NewPatient>): Promise<Patient> {
  return staff(createPatient, { body: { ...SOMEONE, ...fields } });
}

export function banner(page: Page): Locator {
  return screen(page).getByRole('region', { name: 'Patient', exact: true });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}
