import { forgetEverything } from '../support/memory';

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const create = (initial) => {
    const store = zustand.create(initial);
    jest.requireActual('../support/memory').stores.add(store);
    return store;
  };
  return { ...zustand, create };
});

beforeEach(forgetEverything);
