import { Command } from 'commander';

export const createPracticeCommand = new Command('create-practice');
