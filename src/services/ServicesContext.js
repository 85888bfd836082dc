import { createContext, useContext } from 'react';

/** The value has the shape of `deviceServices`. The entry point chooses the implementation. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
