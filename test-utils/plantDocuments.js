/** Returns `{ [path]: fields }` for the plant's document and every document below it. */
export async function fetchPlantDocuments(plant) {
  const documents = { [plant.ref.path]: (await plant.ref.get()).data() };
  const keysRef = plant.ref.collection(`machines/${plant.machine.id}/idempotencyKeys`);
  const collections = [...(await plant.ref.listCollections()), keysRef];
  for (const result of await Promise.all(collections.map((collection) => collection.get()))) {
    result.forEach((snapshot) => {
      documents[snapshot.ref.path] = snapshot.data();
    });
  }
  return documents;
}
