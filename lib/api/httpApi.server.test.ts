import WebSocket from 'ws';

import { describeApiContract } from '@/test/apiContract';

import { createHttpApi } from './httpApi';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

describeApiContract(createHttpApi(String(process.env.API_URL)));
