import { initializeApp } from 'firebase-admin/app';
import { resolve } from 'node:path';

import { createFunctions } from '../../functions/src/createFunctions';
import { createDevContext } from '../devContext';
import { disableKeepAlive } from './disableKeepAlive';

// The bundle of this file is dev/functions/dist/index.js.
const DATA_DIRECTORY = resolve(__dirname, '../../.data');

disableKeepAlive();
module.exports = createFunctions(createDevContext(initializeApp(), DATA_DIRECTORY));
