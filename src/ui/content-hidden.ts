import { createContext } from 'react';

/** True while no data may be visible. Each native window and modal wraps its content in `Concealable`. */
export const ContentHiddenContext = createContext(false);
