import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../domain/deployment.js';

export function createFirebase(firebaseOptions) {
  const app = initializeApp(firebaseOptions);
  return {
    app,
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
