import type { ReactNode } from 'react';

import { Spinner } from './spinner';
import { SPACE } from './tokens';

export function LoadingState(): ReactNode {
  return (
    <Spinner accessible accessibilityLabel="Loading" style={{ flexGrow: 1, padding: SPACE.huge }} />
  );
}
