import { files } from '../support/files';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../support/files').fileSystem,
);
jest.mock('expo-sharing', () => jest.requireActual('../support/files').sharing);
jest.mock(
  'expo-document-picker',
  () => jest.requireActual('../support/files').documentPicker,
);

beforeEach(files.reset);
