import { Command } from 'commander';

export const resetAccessCommand = new Command('reset-access');
