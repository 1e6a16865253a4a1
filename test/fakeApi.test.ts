import { describeApiContract } from './apiContract';
import { createFakeApi } from './fakeApi';

describeApiContract(createFakeApi());
