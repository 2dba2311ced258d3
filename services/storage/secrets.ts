import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { HashSecret, KeyValueStorage } from './types';

export const secrets: KeyValueStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};

export const hashSecret: HashSecret | undefined = (secret) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
