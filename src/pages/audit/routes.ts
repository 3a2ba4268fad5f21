import { documentTextOutline, listOutline, shieldCheckmarkOutline } from 'ionicons/icons';
import type { ScreenRoute } from '../../models/common/screens';

const loadLog: ScreenRoute['load'] = async () =>
  (await import('../records/PrescriptionLogPage')).PrescriptionLogPage;

export const auditRoutes: ScreenRoute[] = [
  {
    path: '/settings/users/:id/prescription-log',
    access: 'admin',
    load: loadLog,
  },
  {
    path: '/settings/prescription-log',
    access: 'provider',
    load: loadLog,
    settings: {
      group: 'Prescribing',
      label: 'Prescription log',
      detail: 'What you signed, by month',
      icon: documentTextOutline,
    },
  },
  {
    path: 'audit',
    access: 'admin',
    load: async () => (await import('./AuditPage')).AuditPage,
    settings: {
      group: 'Oversight',
      label: 'Audit trail',
      detail: 'Who viewed or changed what',
      icon: listOutline,
    },
  },
  {
    path: '/settings/incidents',
    access: 'admin',
    load: async () => (await import('./IncidentsPage')).IncidentsPage,
    settings: {
      group: 'Oversight',
      label: 'Incident reports',
      detail: 'Each day’s security events',
      icon: shieldCheckmarkOutline,
    },
  },
  {
    path: '/settings/incidents/:id',
    access: 'admin',
    load: async () => (await import('./IncidentPage')).IncidentPage,
  },
];
