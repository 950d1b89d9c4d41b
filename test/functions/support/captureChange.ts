/** Runs `writeDocument`, and returns the change that a trigger on `documentRef` receives. */
export async function captureChange(documentRef, writeDocument) {
  const before = await documentRef.get();
  await writeDocument();
  return { before, after: await documentRef.get() };
}
