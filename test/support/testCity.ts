import { GrpcStatus } from 'firebase-admin/firestore';

import { admin } from './admin';

const CELL_SIZE_DEGREES = 0.5;
const ROW_COUNT = 50;
const COLUMN_COUNT = 36;

async function allocateCellIndex(): Promise<number> {
  const cells = admin.firestore.collection('testCityCells');
  const cellIndex = (await cells.count().get()).data().count;
  try {
    await cells.doc(String(cellIndex)).create({});
    return cellIndex % (ROW_COUNT * COLUMN_COUNT);
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return allocateCellIndex();
    throw error;
  }
}

/**
 * Positions a city where no other test has one. App tests share one emulator project, and the
 * distance keeps their searches apart, so they run in parallel and never clear the database.
 */
export async function allocateTestCity() {
  const cellIndex = await allocateCellIndex();
  const lat = 8 + (cellIndex % ROW_COUNT) * CELL_SIZE_DEGREES;
  const lng = 80 + Math.floor(cellIndex / ROW_COUNT) * CELL_SIZE_DEGREES;
  const buildLocality = (name: string, latOffset: number) => ({
    name,
    city: 'Bengaluru',
    lat: lat + latOffset,
    lng,
  });

  return {
    center: buildLocality('Bengaluru', 0),
    /** 2.2 km from the centre. */
    koramangala: buildLocality('Koramangala', -0.02),
    /** 3.3 km from Koramangala. */
    hsrLayout: buildLocality('HSR Layout', -0.05),
    /** 13 km from Koramangala. */
    whitefield: buildLocality('Whitefield', 0.1),
  };
}

export type TestCity = Awaited<ReturnType<typeof allocateTestCity>>;
