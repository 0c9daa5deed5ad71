import { run } from '../server/run';
import { buildWeb } from './web';

run(buildWeb);
