import { TextInput } from 'react-native';

import { keyboard, nativeField } from '../support/keyboard';

Object.assign(TextInput.prototype, nativeField);

beforeEach(keyboard.reset);
