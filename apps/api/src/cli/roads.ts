import { Config } from '../config/config';
import { demoSettings } from '../demo/settings';
import { OperatorError } from '../operator-error';
import { importRoads } from '../roads/import-roads';

export async function roads(file: string, isForDemo: boolean): Promise<void> {
  const { dataDir } = new Config(isForDemo ? demoSettings(process.env) : process.env);
  console.log('Building road routes. A large state takes several minutes.');
  await importRoads(file, dataDir).catch((error: Error) => {
    throw new OperatorError(error.message);
  });
  console.log(`The roads are in ${dataDir}. They are used from the next start.`);
}
