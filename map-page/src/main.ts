import { postPageMessage } from './bridge';
import { connectMap } from './connectMap';
import { createMap } from './createMap';

createMap()
  .then(connectMap)
  .catch((error: unknown) => postPageMessage({ type: 'failed', reason: String(error) }));
