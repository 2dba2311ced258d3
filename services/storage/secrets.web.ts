import AsyncStorage from '@react-native-async-storage/async-storage';
import type { HashSecret, KeyValueStorage } from './types';

/** A browser has no keychain. Its localStorage is at least closed to other origins. */
export const secrets: KeyValueStorage = AsyncStorage;

export const hashSecret: HashSecret | undefined = undefined;
