import { computeAreaIndex, snapToGrid, type RequirementInput } from '@barsati/domain';
import type { DocumentData } from 'firebase-admin/firestore';

/** These fields are public, and a phone can send the user's own position as a locality. */
export function buildLocalityFields(inputLocalities: RequirementInput['localities']): DocumentData {
  const localities = inputLocalities.map((locality) => ({ ...locality, ...snapToGrid(locality) }));
  return { localities, ...computeAreaIndex(localities) };
}
