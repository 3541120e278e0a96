#!/usr/bin/env node
import { Command } from 'commander';
import dotenv from 'dotenv';
import { OperatorError } from '../platform/errors';
import { version } from '../platform/package-files';
import { adminCommand } from './admin.command';
import { backupCommand, restoreCommand } from './backup.command';
import { demoCommand } from './demo.command';
import { regionCommand } from './region.command';
import { serveCommand } from './serve.command';

dotenv.config({ quiet: true });

const program = new Command('yard-sale')
  .description('The server of the Yard Sale app')
  .version(version)
  .addCommand(serveCommand)
  .addCommand(demoCommand)
  .addCommand(regionCommand)
  .addCommand(adminCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) {
    throw error;
  }
  program.error(error.message);
}
