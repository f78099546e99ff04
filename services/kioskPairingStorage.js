const PAIRING_KEY = 'shiftmark.kioskPairing';

export async function readKioskPairing(storage) {
  return JSON.parse(await storage.getItem(PAIRING_KEY));
}

export function writeKioskPairing(storage, pairing) {
  return storage.setItem(PAIRING_KEY, JSON.stringify(pairing));
}

export function removeKioskPairing(storage) {
  return storage.removeItem(PAIRING_KEY);
}
