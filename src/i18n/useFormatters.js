import { createContext, useContext } from 'react';

/** The value is the result of `createFormatters`. */
export const FormattersContext = createContext(null);

export function useFormatters() {
  return useContext(FormattersContext);
}
