import { cleanup } from '@testing-library/react-native/pure';

// The library's own hook yields to the event loop first, in which a scheduled render would run outside `act`.
// This module must be imported before the library, so that this hook runs before that one.
afterEach(cleanup);
