import { memo, type ReactNode } from 'react';

/** `memo` for a component with type parameters, which the type of `memo` drops. */
export const memoiseField = memo as <Field extends (props: never) => ReactNode>(field: Field) => Field;
