import { configure } from '@testing-library/react-native';

// The preset's Modal never reports the end of the native dismissal, which dialogs wait for on iOS.
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./DismissingModal'));

configure({ asyncUtilTimeout: 5000 });
