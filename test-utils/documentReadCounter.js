import { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

/**
 * Runs `work` and returns how many document reads Firestore would bill for this process's Admin
 * SDK calls: one for each document returned, and at least one for each query.
 */
export async function countDocumentReads(work) {
  const prototypes = [Query, DocumentReference, Transaction].map(({ prototype }) => prototype);
  const originalMethods = prototypes.map((prototype) => prototype.get);
  let readCount = 0;

  prototypes.forEach((prototype, index) => {
    prototype.get = async function getAndCount(...getArguments) {
      const snapshot = await originalMethods[index].apply(this, getArguments);
      readCount += Math.max(1, snapshot.size ?? 1);
      return snapshot;
    };
  });
  try {
    await work();
    return readCount;
  } finally {
    prototypes.forEach((prototype, index) => {
      prototype.get = originalMethods[index];
    });
  }
}
