import { configure } from '@testing-library/react-native';

// The default of one second would test the computer's speed.
configure({ asyncUtilTimeout: 20_000 });
