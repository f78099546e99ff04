import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

export function signInStaff(firebase, { email, password }) {
  return signInWithEmailAndPassword(firebase.auth, email, password);
}

export function signInKiosk(firebase, customToken) {
  return signInWithCustomToken(firebase.auth, customToken);
}

export function signOutUser(firebase) {
  return signOut(firebase.auth);
}

/** Firebase sends its default email, and the page behind the link, in `language`. */
export function sendPasswordReset(firebase, { email, language }) {
  firebase.auth.languageCode = language;
  return sendPasswordResetEmail(firebase.auth, email);
}

/** Calls `listener` with the signed-in user's uid, or null. Returns the unsubscribe function. */
export function subscribeToUserId(firebase, listener) {
  return onAuthStateChanged(firebase.auth, (user) => listener(user?.uid ?? null));
}

/** Returns the signed-in user's claims. It rejects offline when a new token is needed. */
export async function fetchClaims(firebase, { forceRefresh }) {
  const { claims } = await firebase.auth.currentUser.getIdTokenResult(forceRefresh);
  return claims;
}
