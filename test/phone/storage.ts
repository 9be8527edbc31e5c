import { disk } from '../support/disk';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('../support/disk').asyncStorage,
);

beforeEach(() => disk.reset());
