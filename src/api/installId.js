import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { readRecord, writeRecord } from '../storage/records';

const RECORD_KEY = 'installId';

/** Resolves to the stored install ID, and creates it on the first launch. */
export async function loadInstallId() {
  const storedId = await readRecord(RECORD_KEY, z.uuid());
  if (storedId) return storedId;
  const installId = randomUUID();
  await writeRecord(RECORD_KEY, installId);
  return installId;
}
