/** For a `jest.mock` factory. Returns the module's functions wrapped in mocks that record their calls. */
export function spyOnModule(moduleName) {
  const entries = Object.entries(jest.requireActual(moduleName));
  return Object.fromEntries(entries.map(([name, implementation]) => [name, jest.fn(implementation)]));
}
