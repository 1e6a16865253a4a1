import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own hook first yields to the event loop, where a pending timer can set state
// outside `act`. Import this module before the library, so that this hook runs first.
afterEach(cleanupAsync);
