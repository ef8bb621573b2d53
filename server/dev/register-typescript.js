// Loaded with `node --import`. Unlike `--import tsx` on Node 20, this also takes effect in worker threads.
import { register } from 'tsx/esm/api';

register();
