import { backUp } from '../backup/backup';
import { restore } from '../backup/restore';
import { Config } from '../config/config';

export async function backUpTo(file: string): Promise<void> {
  await backUp(new Config(process.env), file);
  console.log(`Wrote ${file}. It holds personal data, so keep it private and delete it on time.`);
}

export async function restoreFrom(file: string): Promise<void> {
  await restore(new Config(process.env), file);
  console.log(`Restored ${file}.`);
}
