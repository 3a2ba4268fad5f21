import { Command } from 'commander';

export const verifyAuditCommand = new Command('verify-audit');
