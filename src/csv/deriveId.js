import { v5 as createNameUuid } from 'uuid';

// Part of the data format: with another namespace, importing a file again would duplicate its rows that have no id.
const ID_NAMESPACE = '6f1d7c0e-52b4-4c8a-9a37-0d5e8b21c4f6';

/** Returns a UUID v5 that depends only on `name`. */
export function deriveId(name) {
  return createNameUuid(name, ID_NAMESPACE);
}
