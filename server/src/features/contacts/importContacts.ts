import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {
  createImportClassifier,
  type ImportDecision,
  type ImportResult,
  type ImportSkipReason,
} from '@porchnote/contracts';
import type {Database, Transaction} from '../../database/connection';
import {contacts} from '../../database/schema';
import {acquireTransactionLock} from '../../database/transactionLock';
import {listContactAddresses} from './queries';

// Parsing a batch blocks the event loop for about 10 ms; other requests run between batches.
const BATCH_SIZE = 200;

/** Returns each decision's skip reason, or undefined where the contact was added. */
async function insertBatch(
  transaction: Transaction,
  agentId: string,
  decisions: ImportDecision[],
): Promise<(ImportSkipReason | undefined)[]> {
  const entries = decisions.map(decision => ({...decision, id: randomUUID()}));
  const rows = entries.flatMap(({id, contact}) =>
    contact ? {...contact, id, agentId} : [],
  );
  const insertedRows =
    rows.length === 0
      ? []
      : await transaction
          .insert(contacts)
          .values(rows)
          // A contact that was added by hand during the import is a duplicate too.
          .onConflictDoNothing()
          .returning({id: contacts.id});
  const insertedIds = new Set(insertedRows.map(row => row.id));
  return entries.map(({id, skipReason = 'duplicate'}) =>
    insertedIds.has(id) ? undefined : skipReason,
  );
}

export function importContacts(
  database: Database,
  agentId: string,
  entries: unknown[],
): Promise<ImportResult> {
  return database.transaction(async transaction => {
    // Two imports that insert the same addresses in a different order would deadlock.
    await acquireTransactionLock(transaction, `contact_import:${agentId}`);
    const {emails, phones} = await listContactAddresses(transaction, agentId);
    const classifyEntry = createImportClassifier([...emails, ...phones]);

    const reasons: (ImportSkipReason | undefined)[] = [];
    for (let offset = 0; offset < entries.length; offset += BATCH_SIZE) {
      const decisions = entries
        .slice(offset, offset + BATCH_SIZE)
        .map(classifyEntry);
      await setImmediate();
      reasons.push(...(await insertBatch(transaction, agentId, decisions)));
    }
    const skipped = reasons.flatMap((reason, index) =>
      reason ? {index, reason} : [],
    );
    return {
      addedCount: entries.length - skipped.length,
      skippedCount: skipped.length,
      skipped,
    };
  });
}
