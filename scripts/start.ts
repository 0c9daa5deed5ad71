import { readConfig } from '../server/config';
import { run } from '../server/run';
import { serve } from '../server/serve';
import { buildWeb } from './web';

run(async () => {
  const config = readConfig();
  const [address] = await Promise.all([serve(config), buildWeb()]);
  console.log(`\nCalligraphy Dictionary is at ${address}`);
});
