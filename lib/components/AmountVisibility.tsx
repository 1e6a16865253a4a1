import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

const AmountsHiddenContext = createContext(false);

interface AmountVisibilityProviderProps {
  isHidden: boolean;
  children: ReactNode;
}

/** The nearest provider takes precedence, so a form or the DARF shows amounts under `isHidden={false}`. */
export function AmountVisibilityProvider({
  isHidden,
  children,
}: AmountVisibilityProviderProps): ReactElement {
  return <AmountsHiddenContext value={isHidden}>{children}</AmountsHiddenContext>;
}

export function useAmountsHidden(): boolean {
  return useContext(AmountsHiddenContext);
}
